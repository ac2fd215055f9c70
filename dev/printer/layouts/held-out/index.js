// Layouts reserved for measuring. Do not tune the reader on them.
import { buildCouponLines, buildOverCounterLines, buildTerminalLines } from "./british.js";
import { buildCenteredLines, buildCodeColumnLines, buildLeagueGroupLines } from "./italian.js";
import { getHeldOutWording } from "./wording.js";

const ITALIAN = { languages: ["it"], oddsFormats: ["comma", "comma", "point"], getWording: getHeldOutWording };
const BRITISH = { languages: ["en"], oddsFormats: ["fraction", "fraction", "point"], getWording: getHeldOutWording };

export const HELD_OUT_RECEIPTS = {
    leagueGroups: { ...ITALIAN, set: buildLeagueGroupLines },
    codeColumns: { ...ITALIAN, set: buildCodeColumnLines },
    centered: { ...ITALIAN, set: buildCenteredLines },
    overCounter: { ...BRITISH, set: buildOverCounterLines },
    coupon: { ...BRITISH, set: buildCouponLines },
    terminal: { ...BRITISH, set: buildTerminalLines },
};
