import { cellsOf, mapFreeCells } from "./cells.js";
import { unfoldColumns } from "./columns.js";
import { markBareDates, markDates } from "./dates.js";
import { markNoise } from "./noise.js";
import { markPrices } from "./prices.js";
import { markMatches } from "./teams.js";
import { markTerms } from "./terms.js";
import { tidyPage } from "./tidy.js";
import { markTotals } from "./totals.js";

/** A figure before the teams numbers the row, and an "X" after the price is the button that removes it. */
function isFurniture(mark, line) {
    const [[match], [price]] = [cellsOf([line], "match"), cellsOf([line], "price")];
    return mark.box.x < match?.box.x || (price?.isSure && mark.box.x > price.box.x);
}

/** A page's lines, with a role on every cell. */
export function markLines(page, index, knowledge) {
    const steps = [
        markDates,
        markTotals,
        markTerms,
        markNoise,
        (lines) => markPrices(lines, page),
        markBareDates,
        (lines) => markMatches(lines, knowledge),
        unfoldColumns,
    ];
    const lines = steps.reduce((marked, step) => step(marked), tidyPage(page, index));
    return mapFreeCells(lines, (cell, line) => {
        const role =
            knowledge.isTeam(cell.text) && !/[\d+-]/.test(cell.text) ? "plain" : knowledge.roleOf(cell.text).role;
        return { ...cell, role: role === "mark" && isFurniture(cell, line) ? "noise" : role };
    });
}
