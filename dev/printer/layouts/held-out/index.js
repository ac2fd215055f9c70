// Layouts reserved for measuring. Do not tune the reader on them.
import { wordSelection } from "../../wording.js";
import { buildCashTillLines, buildInlinePriceLines, buildLongListLines } from "./british-shops.js";
import { buildCompetitionPathLines, buildFieldListLines, buildSummaryFirstLines } from "./british-terminals.js";
import { ENGLISH_WORDINGS } from "./english-wording.js";
import { buildCompetitionCodeLines, buildFramedLegLines, buildTallTotalLines } from "./italian-agencies.js";
import { buildGridLines, buildSelfServiceLines, buildSignLines } from "./italian-terminals.js";
import { ITALIAN_WORDINGS } from "./italian-wording.js";

const ITALIAN = { languages: ["it"], oddsFormats: ["comma", "comma", "point"] };
const BRITISH = { languages: ["en"], oddsFormats: ["fraction", "fraction", "point"] };

function defineLayout(locale, buildLines, getWordingByMarket) {
    function getWording(selection, language, random) {
        const wording = getWordingByMarket(selection)[selection.market];
        if (!wording) return wordSelection(selection, language, random);
        const [marketText, pickText] = wording;
        return { marketText, pickText };
    }
    return { ...locale, set: buildLines, getWording };
}

export const HELD_OUT_RECEIPTS = {
    competitionCodes: defineLayout(ITALIAN, buildCompetitionCodeLines, ITALIAN_WORDINGS.competitionCodes),
    cashTill: defineLayout(BRITISH, buildCashTillLines, ENGLISH_WORDINGS.cashTill),
    tallTotals: defineLayout(ITALIAN, buildTallTotalLines, ITALIAN_WORDINGS.tallTotals),
    inlinePrices: defineLayout(BRITISH, buildInlinePriceLines, ENGLISH_WORDINGS.inlinePrices),
    framedLegs: defineLayout(ITALIAN, buildFramedLegLines, ITALIAN_WORDINGS.framedLegs),
    longList: defineLayout(BRITISH, buildLongListLines, ENGLISH_WORDINGS.longList),
    grid: defineLayout(ITALIAN, buildGridLines, ITALIAN_WORDINGS.grid),
    summaryFirst: defineLayout(BRITISH, buildSummaryFirstLines, ENGLISH_WORDINGS.summaryFirst),
    signs: defineLayout(ITALIAN, buildSignLines, ITALIAN_WORDINGS.signs),
    fieldList: defineLayout(BRITISH, buildFieldListLines, ENGLISH_WORDINGS.fieldList),
    selfService: defineLayout(ITALIAN, buildSelfServiceLines, ITALIAN_WORDINGS.selfService),
    competitionPaths: defineLayout(BRITISH, buildCompetitionPathLines, ENGLISH_WORDINGS.competitionPaths),
};
