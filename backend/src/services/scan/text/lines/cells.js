// Each step of reading gives a `role` to the cells, or the pieces of cells, that it understands.
import { intersect, rightOf } from "../../image/boxes.js";

const LOOKALIKES = { o: "[o0]", i: "[il1]", l: "[l1i]", " ": "[\\s.]*" };

/** The source of a pattern for lower-case words that also fits them with lost spaces and swapped lookalikes. */
export const loosely = (words) =>
    `(?:${words.replace(/\s*\n\s*/g, "").replace(/\[.*?\]|[oil ]/g, (part) => LOOKALIKES[part] ?? part)})`;

/** Fits a text that is one of the words and nothing else. */
export const wholly = (words) => new RegExp(`^[^\\p{L}\\d]*${loosely(words)}[^\\p{L}\\d]*$`, "iu");

/** Finds the words inside a text. */
export const anywhere = (words) => new RegExp(`(?<!\\p{L})${loosely(words)}(?!\\p{L})`, "giu");

export function cellsOf(lines, ...roles) {
    const found = [];
    for (const { cells } of lines) for (const cell of cells) if (roles.includes(cell.role)) found.push(cell);
    return found;
}

export const holds = (line, ...roles) => line.cells.some(({ role }) => roles.includes(role));

export const isAllBlur = ({ cells }) => cells.length > 0 && cells.every(({ role }) => role === "blur");

export const isPriced = (line) => line.cells.some(({ role, isSure }) => role === "price" && isSure);

/** The line at `row`, and those within `distance` rows of it. */
export const listNearbyLines = (lines, row, distance) => lines.slice(Math.max(0, row - distance), row + distance + 1);

/** The slip's type, a total, a time stamp or a column header comes after the shop's name and address. */
export const endsHeader = ({ cells }) =>
    cells.some(
        (cell) => ["terms", "total"].includes(cell.role) || cell.isColumnHeader || cell.isStamp || cell.isPlacing,
    );

export const textOf = (cells) => cells.map(({ text }) => text).join(" ");

export const overlap = (a, b) => intersect(a.box, b.box).width > 0;

/** The fields that a cell joined from `cells` inherits. `isDamaged` means that some of its characters are unreadable. */
export const mergeDoubts = (cells) => ({
    doubts: cells.flatMap(({ doubts }) => doubts),
    isDamaged: cells.some(({ isDamaged }) => isDamaged),
});

export const joinAdjacentCells = (left, right) => ({
    ...left,
    text: [left.text, left.openEnd && !left.text.endsWith(left.openEnd) && left.openEnd, right.text]
        .filter(Boolean)
        .join(" "),
    box: { ...left.box, width: rightOf(right.box) - left.box.x },
    ...mergeDoubts([left, right]),
    openEnd: right.openEnd,
});

/** Whether `word` is a word of `text` only outside `from` to `to`, as "0" is beside the price in "0 1,30". */
function isOutsideRange(word, text, from, to) {
    const occurrences = [...text.matchAll(/\S+/g)].filter(([found]) => found === word);
    return occurrences.length > 0 && occurrences.every(({ index }) => index >= to || index + word.length <= from);
}

/** Part of a cell, with its share of the box and of the doubt. Null when only punctuation is left. */
export function pieceOf(cell, from, to = cell.text.length) {
    const text = cell.text
        .slice(from, to)
        .replace(/^(?:[\s,:;)\]=~»]|-(?!\d)|\/+ )+|(?:[\s,;([@*=~»-]|(?<= )[/>]+(?= ))+$/g, "");
    if (!/[\p{L}\d]/u.test(text)) return null;
    const perChar = cell.box.width / cell.text.length;
    const doubts = cell.doubts.filter(
        (word) => (text.includes(word) || word.includes(text)) && !isOutsideRange(word, cell.text, from, to),
    );
    return {
        ...cell,
        text,
        doubts,
        box: { ...cell.box, x: cell.box.x + from * perChar, width: (to - from) * perChar },
    };
}

export const mapCells = (lines, transformCell) =>
    lines.map((line) => ({ ...line, cells: line.cells.map((cell) => transformCell(cell, line)) }));

/** Replaces each cell that has no role yet with what `change(cell, line)` gives: a cell, several, or none. */
export function mapFreeCells(lines, change) {
    return lines.map((line) => {
        const cells = [];
        for (const cell of line.cells) {
            const replacement = cell.role ? cell : change(cell, line);
            if (Array.isArray(replacement)) cells.push(...replacement.filter(Boolean));
            else if (replacement) cells.push(replacement);
        }
        return { ...line, cells };
    });
}

/** Cuts out each match of a global pattern for which `describe(match, cell)` gives fields, `role` among them. */
export function carve(cell, pattern, describe) {
    // `matchAll` compiles a copy of `pattern`, which is slow for a long one.
    if (cell.text.search(pattern) < 0) return [cell];
    const pieces = [];
    let from = 0;
    for (const match of cell.text.matchAll(pattern)) {
        const to = match.index + match[0].length;
        const piece = pieceOf(cell, match.index, to);
        const fields = piece && describe(match, cell);
        if (!fields) continue;
        pieces.push(pieceOf(cell, from, match.index), { ...piece, ...fields });
        from = to;
    }
    return pieces.length ? [...pieces, pieceOf(cell, from)].filter(Boolean) : [cell];
}

export const carveAll = (lines, pattern, describe) => mapFreeCells(lines, (cell) => carve(cell, pattern, describe));

/** Whether `lines` print an amount for one of the totals in `fields`. */
export const hasAmount = (lines, ...fields) =>
    cellsOf(lines, "total").some(({ field, value, isAside }) => fields.includes(field) && value !== null && !isAside);
