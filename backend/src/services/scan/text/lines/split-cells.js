// The detector sometimes ends a cell at an ordinary space, which would cut a name or a market in two.
import { middleOf, rightOf } from "../../image/boxes.js";
import { joinAdjacentCells } from "./cells.js";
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
