// What stands at the edge of each row and only looks like a pick: its number, and the cross that removes it.
import { rightOf } from "../../image/boxes.js";
import { mapFreeCells, overlap, pieceOf } from "./cells.js";

const ROW_NUMBER = /^(\d\d?)(?:[.)]\s?(?=\p{L})|[.)]\s|[.)]?$)/u;
const CROSS = /^x(?:\s|$)/i;

const withoutOpening = (lines, cells, pattern) =>
    mapFreeCells(lines, (cell) => (cells.includes(cell) ? pieceOf(cell, pattern.exec(cell.text)[0].length) : cell));

/** Drops "1.", "2." and so on, where they count up. Alone, "1." may begin a club's name, and a bare "1" and "2" may be picks. */
export function dropRowNumbers(lines) {
    const numbered = [];
    for (const { cells } of lines) {
        const isNext = Number(ROW_NUMBER.exec(cells[0].text)?.[1]) === numbered.length + 1;
        if (isNext && overlap(cells[0], numbered.at(-1) ?? cells[0])) numbered.push(cells[0]);
    }
    const least = numbered.some(({ text }) => /^\d+$/.test(text)) ? 3 : 2;
    return withoutOpening(lines, numbered.length >= least ? numbered : [], ROW_NUMBER).filter(
        ({ cells }) => cells.length,
    );
}

/** A column of crosses in the margin holds draws only if the slip's other picks stand in it too. */
export function dropCrosses(lines, { betOf }) {
    const cells = lines.flatMap((line) => line.cells);
    const free = cells.filter(({ role }) => !role);
    const left = Math.min(...cells.map(({ box }) => box.x));
    const right = Math.max(...cells.map(({ box }) => rightOf(box)));
    const isInMargin = ({ text, box }) =>
        Math.min(box.x - left, text.length === 1 ? right - rightOf(box) : Infinity) < 1.5 * box.height;
    const crosses = free.filter((cell) => CROSS.test(cell.text) && isInMargin(cell));
    if (crosses.length < 2) return lines;

    const picks = free.filter(({ text }) => !CROSS.test(text) && (/^[12]$/.test(text) || betOf([text]).hasPick));
    const isButton = (cross) => {
        const column = { box: { ...cross.box, width: Math.min(cross.box.width, cross.box.height) } };
        const inColumn = (some) => some.filter((cell) => overlap(cell, column));
        return inColumn(crosses).length > 1 && picks.length > 0 && inColumn(picks).length === 0;
    };
    return withoutOpening(lines, crosses.filter(isButton), CROSS);
}
