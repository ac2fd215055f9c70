import { mapFreeCells, rightOf } from "./cells.js";

const AFTER_SEPARATOR = /\p{L}.*(?:\svs?\.?\s|-)\s*([\p{L} .'&]+)$/iu;

/** Joins "Werder Bremen v RB" to the "Leipzig" below it. */
export function joinWrappedNames(lines, { isTeam }) {
    const moved = new Set();
    return mapFreeCells(lines, (cell, line) => {
        if (moved.has(cell)) return [];
        const [, start] = AFTER_SEPARATOR.exec(cell.text) ?? [];
        const isRest = ({ role, box, text }) =>
            !role && box.x < rightOf(cell) && /^[\p{L} .'&]{3,}$/u.test(text) && isTeam(`${start} ${text}`);
        const rest = start && lines[lines.indexOf(line) + 1]?.cells.find(isRest);
        if (!rest) return cell;
        moved.add(rest);
        return { ...cell, text: `${cell.text} ${rest.text}` };
    });
}
