import { enclose, intersect, middleOf } from "./boxes.js";
import { median } from "./numbers.js";

// As shares of a cell's height.
const MAX_STEP = 0.45;
const MAX_OVERLAP = 0.9;
// As a fraction of a cell's width.
const MIN_REPEATED_OVERLAP = 0.75;

const heightOf = (one, other) => (one.box.height + other.box.height) / 2;
const stepBetween = (one, other) => Math.abs(middleOf(one.box) - middleOf(other.box)) / heightOf(one, other);
const overlapOf = (one, other) => intersect(one.box, other.box).width / heightOf(one, other);

function clash(one, other) {
    const step = stepBetween(one, other);
    return step > 2 * MAX_STEP || (step > MAX_STEP && overlapOf(one, other) > MAX_OVERLAP);
}

/** The end of a curved line lies outside its band, and can be read a second time as a cell of its own. */
function isRepeatedPart(cell, lineCells) {
    const containsCell = ({ text, box }) =>
        text !== cell.text &&
        text.includes(cell.text) &&
        intersect(box, cell.box).width > MIN_REPEATED_OVERLAP * cell.box.width;
    return lineCells.some(containsCell);
}

/** Groups cells into lines, top to bottom. Near and level neighbours join first, so a line follows its own course. */
export function groupLines(cells) {
    const cost = ([one, other]) => stepBetween(one, other) - overlapOf(one, other) / 100;
    const pairs = cells
        .flatMap((one, at) => cells.slice(at + 1).map((other) => [one, other]))
        .filter(([one, other]) => stepBetween(one, other) < MAX_STEP)
        .sort((a, b) => cost(a) - cost(b));

    const groupOf = new Map(cells.map((cell) => [cell, [cell]]));
    for (const pair of pairs) {
        const [left, right] = pair.map((cell) => groupOf.get(cell));
        if (left === right || left.some((one) => right.some((other) => clash(one, other)))) continue;
        const joined = [...left, ...right];
        joined.forEach((cell) => groupOf.set(cell, joined));
    }

    const levelOf = (group) => median(group.map(({ box }) => middleOf(box)));
    return [...new Set(groupOf.values())]
        .sort((a, b) => levelOf(a) - levelOf(b))
        .map((group) => ({
            box: enclose(group.map(({ box }) => box)),
            cells: group.filter((cell) => !isRepeatedPart(cell, group)).sort((a, b) => a.box.x - b.box.x),
        }));
}
