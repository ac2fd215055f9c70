// The detector sometimes ends a cell at an ordinary space, which would cut a name or a market in two. It also
// runs on across a narrow gap between two columns.
import { middleOf, rightOf } from "../../image/boxes.js";
import { maxBy } from "../../image/numbers.js";
import { areAligned } from "../legs/spacing.js";
import { isPriced, joinAdjacentCells, mapFreeCells, pieceOf } from "./cells.js";
import { isControl } from "./noise.js";

/** In average character widths. */
const MAX_SPACE_WIDTH = 1.4;
const MAX_HEIGHT_RATIO = 1.4;
/** A lone sign or a price is a field of its own, however near. */
const FIELD = /^(?:[12x]|\W*\d+[.,]\d\d|\W*\d+\/\d+)$/i;

const isJoinable = ({ role, text, highlighted }) => !role && !highlighted && !FIELD.test(text) && !isControl(text);

function areOneSpaceApart(left, right) {
    const heights = [left.box.height, right.box.height];
    const characterWidth = (left.box.width + right.box.width) / (left.text.length + right.text.length);
    return (
        !right.followsBar &&
        Math.max(...heights) < MAX_HEIGHT_RATIO * Math.min(...heights) &&
        Math.abs(middleOf(left.box) - middleOf(right.box)) < Math.min(...heights) / 3 &&
        right.box.x - rightOf(left.box) < MAX_SPACE_WIDTH * characterWidth
    );
}

/** Joins the cells of each line that are one space apart. */
export const joinSplitCells = (lines) =>
    lines.map((line) => {
        const cells = [];
        for (const cell of line.cells) {
            const previous = cells.at(-1);
            const isSplit =
                previous?.text.length > 1 && areOneSpaceApart(previous, cell) && [previous, cell].every(isJoinable);
            cells.push(isSplit ? joinAdjacentCells(cells.pop(), cell) : cell);
        }
        return { ...line, cells };
    });

/** In average character widths. */
const MAX_BOUNDARY_ERROR = 2;
const MIN_ROW_COUNT = 2;

/** The x at which the priced `lines` start the cell after the one in the column of `cell`, if they agree on it. */
function findNextColumnX(cell, lines) {
    const boxes = lines.filter(isPriced).flatMap(({ cells }) => {
        const index = cells.findIndex(({ box }) => areAligned(box, cell.box));
        return index >= 0 && cells[index + 1] && !cells[index + 1].role ? cells[index + 1].box : [];
    });
    return boxes.length >= MIN_ROW_COUNT && boxes.every((box) => areAligned(box, boxes[0])) ? boxes[0].x : undefined;
}

/** Splits a market that runs into the column of picks, so that its wrapped line continues the market and not the pick. */
export const splitFusedCells = (lines) =>
    mapFreeCells(lines, (cell, line) => {
        const nextLine = lines[lines.indexOf(line) + 1];
        if (!nextLine || isPriced(nextLine) || line.cells[line.cells.indexOf(cell) + 1]?.role !== "price") return cell;
        const columnX = findNextColumnX(cell, lines);
        const isWrappedLine = ({ role, box }) => !role && areAligned(box, cell.box) && rightOf(box) < columnX;
        if (!nextLine.cells.some(isWrappedLine)) return cell;
        const offset = (cell.text.length * (columnX - cell.box.x)) / cell.box.width;
        const wordStarts = [...cell.text.matchAll(/ /g)].map(({ index }) => index + 1);
        const boundary = maxBy(wordStarts, (index) => -Math.abs(index - offset));
        return Math.abs(boundary - offset) < MAX_BOUNDARY_ERROR
            ? [pieceOf(cell, 0, boundary - 1), pieceOf(cell, boundary)]
            : cell;
    });
