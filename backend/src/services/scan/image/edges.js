// Traces the long, nearly vertical edges of a plane: `{ pixels, width, height }`, with one byte for each pixel.
import { applyClosing, dilatePixels, erodePixels } from "./morphology.js";
import { clamp, maxBy, range } from "./numbers.js";

/** Sizes are in pixels of a plane, in which a line of text is this high. */
export const LINE = 8;
const TEXT_REACH = [1, 1, 3];
// An edge changes the brightness by this many 8-bit levels plus this fraction.
const MIN_LEVEL_CHANGE = 4;
const MIN_RELATIVE_CHANGE = 0.03;
// An edge is a chain of straight segments. Each is this high, and moves sideways by one of SHIFTS.
const SEGMENT_HEIGHT = 12;
const SHIFTS = range(-3, 3);
const BEND_COST = 1.5;
const MIN_SCORE = 6 * LINE;
const MIN_EDGE_DISTANCE = 0.7 * LINE;
const MAX_SHARED_RATIO = 0.3;
const MIN_VISIBLE_RATIO = 0.85;

export function transposePlane({ pixels, width, height }) {
    const transposed = new Uint8Array(pixels.length);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) transposed[x * height + y] = pixels[y * width + x];
    }
    return { pixels: transposed, width: height, height: width };
}

/** Returns 1 for each pixel at a step in brightness or on a thin line, once the text is removed, and -1 for any other. */
function scorePixels({ pixels, width }) {
    // Thickening keeps a slanted line unbroken through the vertical closing.
    const background = applyClosing(erodePixels(pixels, [1], [1]), [width], TEXT_REACH);
    const [maxLevels, minLevels] = [dilatePixels, erodePixels].map((filter) => filter(background, [1], [1, 1]));
    const scores = new Int8Array(pixels.length);
    for (let index = 0; index < scores.length; index++) {
        const change = maxLevels[index] - minLevels[index];
        scores[index] = change > MIN_LEVEL_CHANGE + MIN_RELATIVE_CHANGE * maxLevels[index] ? 1 : -1;
    }
    return scores;
}

/** Returns the score of the segment with `shift` from each pixel of `startRow`. `direction` is -1 for up, 1 for down. */
function scoreSegments({ scores, width }, startRow, direction, shift) {
    const totals = new Float32Array(width);
    for (let step = 0; step < SEGMENT_HEIGHT; step++) {
        const offset = (startRow + direction * step) * width + Math.round((shift * step) / SEGMENT_HEIGHT);
        for (let x = SHIFTS.length; x < width - SHIFTS.length; x++) totals[x] += scores[offset + x];
    }
    return totals;
}

/**
 * Finds the best chains from `startRow` by dynamic programming. Returns one `{ shift, totals, successors }` for each
 * of SHIFTS: by start column, the score of the best chain that begins with that shift, and the entry that continues it.
 */
function findChains(scoreMap, startRow, direction) {
    const endRow = startRow + direction * SEGMENT_HEIGHT;
    if (endRow < 0 || endRow >= scoreMap.height) return [];
    const continuations = findChains(scoreMap, endRow, direction);
    return SHIFTS.map((shift) => {
        const totals = scoreSegments(scoreMap, startRow, direction, shift);
        const gains = new Float32Array(totals.length);
        const successors = new Array(totals.length).fill(null);
        for (const continuation of continuations) {
            const bendCost = BEND_COST * (continuation.shift - shift) ** 2;
            for (let x = SHIFTS.length; x < totals.length - SHIFTS.length; x++) {
                const gain = continuation.totals[x + shift] - bendCost;
                if (gain <= gains[x]) continue;
                gains[x] = gain;
                successors[x] = continuation;
            }
        }
        for (let x = 0; x < totals.length; x++) totals[x] += gains[x];
        return { shift, totals, successors };
    });
}

/** Returns the `score` of the best of `chains` from column `startX`, and the `columns` at which its segments end. */
function followChain(chains, startX) {
    const first = maxBy(chains, ({ totals }) => totals[startX]);
    const columns = [];
    for (let chain = first, x = startX; chain;) {
        [chain, x] = [chain.successors[x], x + chain.shift];
        columns.push(x);
    }
    return { score: first?.totals[startX] ?? 0, columns };
}

function createEdge({ scores, width }, { top, columns }) {
    const lastIndex = columns.length - 1;
    const meanShift = (columns[lastIndex] - columns[0]) / lastIndex;

    function getX(y) {
        const position = (y - top) / SEGMENT_HEIGHT;
        const index = clamp(Math.floor(position), 0, lastIndex);
        const shift = position > 0 && index < lastIndex ? columns[index + 1] - columns[index] : meanShift;
        return columns[index] + shift * (position - index);
    }

    function isVisible(startY, endY) {
        const rows = range(Math.round(Math.min(startY, endY)), Math.round(Math.max(startY, endY)));
        return rows.filter((y) => scores[y * width + Math.round(getX(y))] > 0).length > MIN_VISIBLE_RATIO * rows.length;
    }

    return { top, bottom: top + lastIndex * SEGMENT_HEIGHT, getX, isVisible };
}

/** Whether a chain runs along `edge` for much of its length, as one that starts on blank paper does. */
function mergesWith({ top, columns }, edge) {
    const isShared = (x, index) => Math.abs(x - edge.getX(top + index * SEGMENT_HEIGHT)) < MIN_EDGE_DISTANCE;
    return columns.filter(isShared).length > MAX_SHARED_RATIO * columns.length;
}

/**
 * Returns the edges of `plane` that cross `row`. An edge can bend and have gaps. It has a `top`, a
 * `bottom`, `getX(y)`, which continues straight beyond both, and `isVisible(startY, endY)`.
 */
export function traceEdges(plane, row) {
    const scoreMap = { ...plane, scores: scorePixels(plane) };
    const [upwardChains, downwardChains] = [-1, 1].map((direction) => findChains(scoreMap, row, direction));
    const chains = range(0, plane.width - 1).map((x) => {
        const [upward, downward] = [followChain(upwardChains, x), followChain(downwardChains, x)];
        const columns = [...upward.columns.toReversed(), x, ...downward.columns];
        return { score: upward.score + downward.score, top: row - upward.columns.length * SEGMENT_HEIGHT, columns };
    });
    const edges = [];
    for (const chain of chains.sort((first, second) => second.score - first.score)) {
        if (chain.score < MIN_SCORE) break;
        if (!edges.some((edge) => mergesWith(chain, edge))) edges.push(createEdge(scoreMap, chain));
    }
    return edges;
}
