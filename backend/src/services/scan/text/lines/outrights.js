// Finds tournament bets whose market is part of a heading: "Serie A 2026/27", "Vincente", "Inter".
import { anywhere, cellsOf, holds, isPriced, textOf } from "./cells.js";

const OUTRIGHT_MARKET = anywhere(
    "(?:vincente|vincitore)(?! (?:incontro|partita|match|gara))|(?<!match )winner|to win|promoss[ao]|promozione|promotion|promoted|to finish",
);
const MAX_ROW_DISTANCE = 2;

/** The unpriced lines next to `lines[row]` in the direction `step`, up to the first competition heading. */
function findCaption(lines, row, step) {
    const caption = [];
    for (let index = row + step; caption.length < MAX_ROW_DISTANCE; index += step) {
        if (!lines[index] || holds(lines[index], "price", "match", "total", "terms")) break;
        caption.push(lines[index]);
        if (holds(lines[index], "heading"))
            return holds(lines[index + step] ?? { cells: [] }, "match") && step > 0 ? [] : caption;
    }
    return [];
}

/** After the price, "Vincente" is the status of a settled bet. */
const listCaptionCells = (line) =>
    cellsOf([line], "heading", "settled", "wording").filter(({ box }) =>
        cellsOf([line], "price").every((price) => box.x < price.box.x),
    );

/** Turns the market line of each such bet into one "wording" cell with `isOutright`. */
export function markOutrights(lines) {
    if (cellsOf(lines, "match").length >= lines.filter(isPriced).length) return lines;
    const marketLines = lines.flatMap((line, row) => {
        if (!holds(line, "price") || !holds(line, "plain") || holds(line, "match", "mark")) return [];
        const caption = [...findCaption(lines, row, -1), ...findCaption(lines, row, 1)];
        const candidates = caption.length > 0 || holds(line, "heading") ? [line, ...caption] : [];
        return candidates.find((candidate) => textOf(listCaptionCells(candidate)).search(OUTRIGHT_MARKET) >= 0) ?? [];
    });
    return lines.map((line) => {
        if (!marketLines.includes(line)) return line;
        const parts = listCaptionCells(line);
        const market = { ...parts[0], text: textOf(parts), role: "wording", isOutright: true };
        return { ...line, cells: [market, ...line.cells.filter((cell) => !parts.includes(cell))] };
    });
}
