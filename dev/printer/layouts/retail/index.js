// Agency and shop receipts, each with its own header, totals and builder block.
import { BRITISH, ITALIAN } from "../define-layout.js";
import { buildCouponLines, buildOverCounterLines, buildTerminalLines } from "./british.js";
import { buildCenteredLines, buildCodeColumnLines, buildLeagueGroupLines } from "./italian.js";
import { getRetailWording } from "./wording.js";

const defineRetailLayout = (locale, buildLines) => ({ ...locale, set: buildLines, getWording: getRetailWording });

export const RETAIL_RECEIPTS = {
    leagueGroups: defineRetailLayout(ITALIAN, buildLeagueGroupLines),
    codeColumns: defineRetailLayout(ITALIAN, buildCodeColumnLines),
    centered: defineRetailLayout(ITALIAN, buildCenteredLines),
    overCounter: defineRetailLayout(BRITISH, buildOverCounterLines),
    coupon: defineRetailLayout(BRITISH, buildCouponLines),
    terminal: defineRetailLayout(BRITISH, buildTerminalLines),
};
