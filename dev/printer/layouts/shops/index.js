// Receipts from the counters and terminals of betting shops, each with its own market wording.
import { BRITISH, ITALIAN, defineLayout } from "../define-layout.js";
import { buildCashTillLines, buildInlinePriceLines, buildLongListLines } from "./british-counters.js";
import { buildCompetitionPathLines, buildFieldListLines, buildSummaryFirstLines } from "./british-terminals.js";
import { ENGLISH_WORDINGS } from "./english-wording.js";
import { buildCompetitionCodeLines, buildFramedLegLines, buildTallTotalLines } from "./italian-counters.js";
import { buildGridLines, buildSelfServiceLines, buildSignLines } from "./italian-terminals.js";
import { ITALIAN_WORDINGS } from "./italian-wording.js";

export const SHOP_RECEIPTS = {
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
