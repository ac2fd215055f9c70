// Agency and shop receipts, each with its own header, totals and builder block.
import { buildCouponLines, buildOverCounterLines, buildTerminalLines } from "./british.js";
import { buildCenteredLines, buildCodeColumnLines, buildLeagueGroupLines } from "./italian.js";
import { getRetailWording } from "./wording.js";

const ITALIAN = { languages: ["it"], oddsFormats: ["comma", "comma", "point"], getWording: getRetailWording };
const BRITISH = { languages: ["en"], oddsFormats: ["fraction", "fraction", "point"], getWording: getRetailWording };

export const RETAIL_RECEIPTS = {
    leagueGroups: { ...ITALIAN, set: buildLeagueGroupLines },
    codeColumns: { ...ITALIAN, set: buildCodeColumnLines },
    centered: { ...ITALIAN, set: buildCenteredLines },
    overCounter: { ...BRITISH, set: buildOverCounterLines },
    coupon: { ...BRITISH, set: buildCouponLines },
    terminal: { ...BRITISH, set: buildTerminalLines },
};
