import { boxOfBand, enclose } from "./boxes.js";

const SAME_LEVEL = 0.25;
const SAME_SIZE = 1.5;
const MAX_TOUCHING_GAP = 0.25;

function adjoins(left, right, reach, sizeRatio) {
    const [thin, thick] = [left.thickness, right.thickness].sort((a, b) => a - b);
    const gap = right.x - left.x - (left.length + right.length) / 2;
    return gap < reach * thick && Math.abs(left.y - right.y) < SAME_LEVEL * thick && thick < sizeRatio * thin;
}

function joined(left, right) {
    const { x, width } = enclose([left, right].map(boxOfBand));
    const longer = left.length > right.length ? left : right;
    const middle = x + width / 2;
    return {
        ...longer,
        x: middle,
        y: longer.y + (middle - longer.x) * Math.tan(longer.angle),
        length: width,
        thickness: Math.max(left.thickness, right.thickness),
    };
}

/** Joins level bands of about one size that lie less than `reach` times their thickness apart. */
export function joinNeighbours(bands, reach, sizeRatio = SAME_SIZE) {
    const runs = [];
    for (const band of bands.toSorted((a, b) => a.x - a.length / 2 - (b.x - b.length / 2))) {
        const at = runs.findIndex((run) => adjoins(run, band, reach, sizeRatio));
        if (at < 0) runs.push(band);
        else runs[at] = joined(runs[at], band);
    }
    return runs;
}

/** Whether `joinNeighbours` would join the bands `first` and `second`. */
export const areNeighbours = (first, second, reach, sizeRatio) =>
    joinNeighbours([first, second], reach, sizeRatio).length === 1;

/** Joins the bands that are so close that the strip of each would include a letter of the other. */
export const joinTouchingBands = (bands) => joinNeighbours(bands, MAX_TOUCHING_GAP);
