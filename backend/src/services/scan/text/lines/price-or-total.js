// A label such as "Quota" or "Combined odds" may belong to one leg or to the whole slip. Its position decides.
import { cellsOf, holds, mapCells } from "./cells.js";

/** One "Quota" among unlabelled prices or unpriced matches is the price of the whole slip. */
export function markLoneTotal(lines) {
    const named = lines.flatMap(({ cells }, row) => {
        const isUnderLabel = lines[row - 1]?.cells.every(({ isPriceLabel }) => isPriceLabel);
        const isNamed = (cell, index) => /\p{L}{4}/u.test(cell.label ?? "") || cells[index - 1]?.isPriceLabel;
        return cells.filter((cell, index) => cell.role === "price" && (isUnderLabel || isNamed(cell, index)));
    });
    const others = cellsOf(lines, "price").filter((cell) => cell.isSure && cell !== named[0]);
    // The last figure may be a stake, which can exceed the total.
    const ofLegs = others.length > 1 ? others.slice(0, -1) : others;
    const hasOtherLegs =
        ofLegs.length > 0 || cellsOf(lines, "match").filter(({ strength }) => strength >= 2).length > 1;
    if (named.length !== 1 || !hasOtherLegs || ofLegs.some(({ value }) => value > named[0].value)) return lines;
    const parts = cellsOf(lines, "price", "builder").filter(({ role, isSure }) => isSure || role === "builder");
    const followsBuilder = parts[parts.indexOf(named[0]) - 1]?.role === "builder";
    const product = others.reduce((total, { value }) => total * value, 1);
    const hasMatchAfter = (cells) => cells.slice(cells.indexOf(named[0])).some(({ strength }) => strength >= 2);
    const legCells = cellsOf(lines, "price", "match");
    const isBetweenLegs = [legCells, legCells.toReversed()].every(hasMatchAfter);
    if ((followsBuilder || isBetweenLegs) && Math.abs(named[0].value / product - 1) > 0.02) return lines;
    const asTotal = (cell) => (cell === named[0] ? { ...cell, role: "total", field: "totalOdds" } : cell);
    return lines.map((line) =>
        holds(line, "builder", "match", "mark", "wording") ? line : { ...line, cells: line.cells.map(asTotal) },
    );
}

const getLabel = ({ text }) => text.replace(/\P{L}/gu, "");

/** Total odds are a leg's price where a match lacks one, and they stand between matches or before greater total odds. */
export function markLegTotals(lines) {
    const cells = cellsOf(lines, "match", "total", "price").filter(
        (cell) => cell.strength >= 1 || cell.isSure || (cell.field === "totalOdds" && cell.value),
    );
    const [matches, totals, prices] = ["match", "total", "price"].map((role) =>
        cells.filter((cell) => cell.role === role),
    );
    if (matches.length < 2 || prices.length >= matches.length) return lines;
    const isBetweenMatches = (cell) => [-1, 1].every((step) => cells[cells.indexOf(cell) + step]?.role === "match");
    function isLegPrice(cell) {
        const similarTotals = totals.filter((total) => getLabel(total) === getLabel(cell));
        const followsMatch = cells[cells.indexOf(cell) - 1]?.role === "match";
        const isBeforeSlipTotal = totals.slice(totals.indexOf(cell)).some(({ value }) => value > cell.value);
        if (followsMatch && isBeforeSlipTotal && cells[0].role === "match") return true;
        return similarTotals.some(isBetweenMatches) && (followsMatch || similarTotals.length === matches.length);
    }
    return mapCells(lines, (cell) =>
        totals.includes(cell) && isLegPrice(cell)
            ? {
                  ...cell,
                  role: "price",
                  field: null,
                  style: cell.text.includes("/") ? "fraction" : "decimal",
                  isSure: true,
              }
            : cell,
    );
}
