// Layouts reserved for measuring. Do not tune the reader on them.
import { BRITISH, ITALIAN, defineLayout } from "../define-layout.js";
import { BRITISH_COUNTERS } from "./british-counters.js";
import { BRITISH_TERMINALS } from "./british-terminals.js";
import { ITALIAN_COUNTERS } from "./italian-counters.js";
import { ITALIAN_TERMINALS } from "./italian-terminals.js";
import { buildReceiptLines } from "./receipt.js";
import { getEnglishVariants, getItalianVariants } from "./wording.js";

/** The receipts take a market's wording variants in rotation, followed by the shared wording. */
function defineLayouts(locale, receiptsByName, getVariantsByMarket) {
    return Object.entries(receiptsByName).map(([name, receipt], index) => {
        const selectVariant = ([market, variants]) => [market, variants[index % (variants.length + 1)]];
        const getWordingByMarket = (bet) =>
            Object.fromEntries(Object.entries(getVariantsByMarket(bet)).map(selectVariant));
        const buildLines = (ticket, random) => buildReceiptLines(receipt, ticket, random);
        return [name, { ...defineLayout(locale, buildLines, getWordingByMarket), maxSystemSize: 3 }];
    });
}

export const HELD_OUT_RECEIPTS = Object.fromEntries([
    ...defineLayouts(ITALIAN, { ...ITALIAN_COUNTERS, ...ITALIAN_TERMINALS }, getItalianVariants),
    ...defineLayouts(BRITISH, { ...BRITISH_COUNTERS, ...BRITISH_TERMINALS }, getEnglishVariants),
]);
