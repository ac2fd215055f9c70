import { rightOf } from "../../image/boxes.js";
import { cellsOf, holds, isPriced } from "./cells.js";
import { HALF_AND_FULL } from "./teams.js";

/** Where a line's second leg starts: after whatever stands before its second match. */
function gutterOf(line) {
    const [, second] = cellsOf([line], "match").filter(({ strength }) => strength >= 1);
    if (!second) return null;
    const lead = line.cells.slice(0, line.cells.indexOf(second));
    const last = lead.findLast(({ role }) => !["banker", "noise", "time"].includes(role));
    const isPick = last.role === "match" || HALF_AND_FULL.test(last.text);
    if (isPick && holds(line, "price")) return null;
    return Math.max(rightOf(last.box), line.cells[lead.indexOf(last) + 1].box.x - 2 * line.box.height);
}

/** The x after a price that has a match on either side of it, each before a price on its own line. Otherwise null. */
function findPriceGutter(lines) {
    const rows = lines.flatMap((line) =>
        cellsOf([line], "match").flatMap((match) => {
            const price = cellsOf([line], "price").find(({ isSure, box }) => isSure && box.x > match.box.x);
            return price && match.strength >= 2 ? { start: match.box.x, end: rightOf(price.box) } : [];
        }),
    );
    return rows.find(({ end }) => rows.some(({ start }) => start > end))?.end ?? null;
}

const half = (line, keep) => ({ ...line, isColumn: true, cells: line.cells.filter(keep) });

/** Where legs stand side by side, puts each left leg's lines before those of the leg on its right. */
export function unfoldColumns(lines) {
    const usual = lines.map(gutterOf).find(Boolean) ?? findPriceGutter(lines);
    const bands = [{ gutter: null, lines: [] }];
    for (const line of lines) {
        const band = bands.at(-1);
        const startsLeg = holds(line, "match", "blur") || (isPriced(line) && band.lines.some(isPriced));
        if (startsLeg) bands.push({ gutter: gutterOf(line) ?? usual, lines: [line] });
        else if (holds(line, "total", "terms")) bands.push({ gutter: null, lines: [line] });
        else band.lines.push(line);
    }
    const unfold = ({ gutter, lines: band }) =>
        gutter
            ? [true, false].flatMap((isLeft) => band.map((line) => half(line, ({ box }) => box.x < gutter === isLeft)))
            : band;
    return bands.flatMap(unfold).filter(({ cells, isColumn }) => cells.length > 0 || !isColumn);
}
