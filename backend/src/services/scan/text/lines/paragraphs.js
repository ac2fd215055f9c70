// Geometry of wrapped text: whether two cells are consecutive lines of one paragraph.
import { middleOf, rightOf } from "../../image/boxes.js";

// In line heights.
const MAX_LINE_PITCH = 1.7;
const MAX_INDENT = 2.5;
const MAX_WORD_GAP = 1.2;

const MAX_HEIGHT_RATIO = 1.33;
const MIN_FILL_RATIO = 0.7;

/** A joined cell's `box` spans all of its lines, and `lastBox` is its last line. */
const getLastBox = (cell) => cell.lastBox ?? cell.box;

export const getCenterX = (box) => box.x + box.width / 2;

/** The x at which the text run of `cell` starts, including a date or code that precedes it. */
function getRunStart({ cell, line }) {
    if (cell.lastBox) return cell.lastBox.x;
    const isAdjacent = (box, start) => start - rightOf(box) < MAX_WORD_GAP * box.height;
    const start = line.cells
        .slice(0, line.cells.indexOf(cell))
        .reduceRight((x, { box }) => (isAdjacent(box, x) ? box.x : x), cell.box.x);
    // The line's box still covers a row number that was dropped.
    return start === line.cells[0].box.x ? line.box.x : start;
}

/** Whether `lower` is aligned directly below `upper`, in the same font size. Both are `{ cell, line }`. */
export function isNextParagraphLine(upper, lower) {
    const [upperBox, lowerBox] = [getLastBox(upper.cell), lower.cell.firstBox ?? lower.cell.box];
    const height = Math.max(upperBox.height, lowerBox.height);
    const pitch = (middleOf(lowerBox) - middleOf(upperBox)) / height;
    if (pitch < 0.6 || pitch > MAX_LINE_PITCH) return false;
    if (height > MAX_HEIGHT_RATIO * Math.min(upperBox.height, lowerBox.height)) return false;
    const isAlignedWith = (x) => lowerBox.x > x - height && lowerBox.x < x + MAX_INDENT * height;
    const runStart = getRunStart(upper);
    const cellStarts = upper.line.cells.map(({ box }) => box.x).filter((x) => x > runStart && x < upperBox.x);
    const isCentered = Math.abs(getCenterX(upperBox) - getCenterX(lowerBox)) < height / 2;
    return isCentered || [upperBox.x, runStart, ...cellStarts].some(isAlignedWith);
}

/**
 * Whether the first word of `lower` had no room after `upper`. The column extends at least to `columnEdge`, and at
 * most to the next cell on either line, or else to the page's edge.
 */
export function isLineFull(upper, lower, columnEdge = rightOf(getLastBox(upper.cell))) {
    const upperBox = getLastBox(upper.cell);
    const { text, box, firstText = text } = lower.cell;
    const wordEnd = rightOf(upperBox) + (box.width * (text.split(" ")[0].length + 1.5)) / firstText.length;
    const obstacles = [...upper.line.cells, ...lower.line.cells].filter((cell) => cell.box.x >= columnEdge);
    const limit = Math.min(upper.line.pageEdge, ...obstacles.map((cell) => cell.box.x));
    const start = getRunStart(upper);
    return wordEnd > columnEdge && wordEnd - start > MIN_FILL_RATIO * (limit - start);
}

export const isWrappedCell = (upper, lower) => isNextParagraphLine(upper, lower) && isLineFull(upper, lower);

/** Whether every cell of the line `below` continues a cell of the line `above`. */
export const isWrappedLine = (above, below) =>
    below.cells.every((lower) =>
        above.cells.some((upper) => isWrappedCell({ cell: upper, line: above }, { cell: lower, line: below })),
    );
