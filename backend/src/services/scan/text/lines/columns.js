import { cellsOf, rightOf } from "./cells.js";

/** Where a line's second leg starts: after the last price that stands before its second match. */
function gutterOf(line) {
    const [, second] = cellsOf([line], "match").filter(({ strength }) => strength >= 1);
    if (!second) return null;
    const lead = line.cells.slice(0, line.cells.indexOf(second));
    const last = lead.findLast(({ role }) => !["banker", "noise", "time"].includes(role));
    return Math.max(rightOf(last), line.cells[lead.indexOf(last) + 1].box.x - 2 * line.box.height);
}

const half = (line, keep) => ({ ...line, isColumn: true, cells: line.cells.filter(keep) });

/** Where legs stand side by side, puts each left leg's lines before those of the leg on its right. */
export function unfoldColumns(lines) {
    const bands = [];
    for (const line of lines) {
        const gutter = gutterOf(line);
        if (gutter || !bands.length || cellsOf([line], "match", "total", "terms").length)
            bands.push({ gutter, lines: [] });
        bands.at(-1).lines.push(line);
    }
    return bands
        .flatMap(({ gutter, lines: band }) =>
            gutter
                ? [true, false].flatMap((isLeft) =>
                      band.map((line) => half(line, ({ box }) => box.x < gutter === isLeft)),
                  )
                : band,
        )
        .filter(({ cells }) => cells.length > 0);
}
