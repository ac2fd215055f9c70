// Traces the long, nearly vertical edges of a plane: `{ pixels, width, height }`, with one byte for each pixel.
import { applyClosing, dilatePixels, erodePixels } from "./morphology.js";
import { clamp, maxBy, range } from "./numbers.js";

/** Sizes are in pixels of a plane, in which a line of text is this high. */
export const LINE = 8;
const TEXT_REACH = [1, 1, 3];
// An edge changes the brightness by this many 8-bit levels plus this fraction.
const MIN_LEVEL_CHANGE = 4;
const MIN_RELATIVE_CHANGE = 0.03;
const MIN_CHANGE_BY_LEVEL = new Uint8Array(256).map((_, level) => MIN_LEVEL_CHANGE + MIN_RELATIVE_CHANGE * level);
// An edge is a chain of straight segments. Each is this high, and moves sideways by one of SHIFTS.
const SEGMENT_HEIGHT = 12;
const SHIFTS = range(-3, 3);
const MARGIN = SHIFTS.length;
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
        const isEdge = maxLevels[index] - minLevels[index] > MIN_CHANGE_BY_LEVEL[maxLevels[index]];
        scores[index] = 2 * Number(isEdge) - 1;
    }
    return scores;
}

/** Returns the score of the segment with `shift` from each pixel of `startRow`. `direction` is -1 for up, 1 for down. */
function scoreSegments({ scores, width }, startRow, direction, shift) {
    const totals = new Int8Array(width);
    const endX = width - MARGIN;
    for (let step = 0; step < SEGMENT_HEIGHT; step++) {
        const offset = ((startRow + direction * step) * width + Math.round((shift * step) / SEGMENT_HEIGHT)) | 0;
        for (let x = MARGIN; x < endX; x++) totals[x] += scores[offset + x];
    }
    return totals;
}

const getBendCost = (shift, continuation) => BEND_COST * (continuation.shift - shift) ** 2;

/**
 * Finds the best chains from `startRow` by dynamic programming. Returns one `{ shift, totals, continuations }` for each
 * of SHIFTS: by start column, the score of the best chain that begins with that shift, and the next row's entries.
 */
function findChains(scoreMap, startRow, direction) {
    const endRow = startRow + direction * SEGMENT_HEIGHT;
    if (endRow < 0 || endRow >= scoreMap.height) return [];
    const continuations = findChains(scoreMap, endRow, direction);
    const endX = scoreMap.width - MARGIN;
    return SHIFTS.map((shift) => {
        const totals = new Float32Array(scoreMap.width);
        for (const continuation of continuations) {
            const [nextTotals, bendCost] = [continuation.totals, getBendCost(shift, continuation)];
            for (let x = MARGIN; x < endX; x++) {
                const gain = nextTotals[x + shift] - bendCost;
                if (gain > totals[x]) totals[x] = gain;
            }
        }
        const segmentScores = scoreSegments(scoreMap, startRow, direction, shift);
        for (let x = MARGIN; x < endX; x++) totals[x] += segmentScores[x];
        return { shift, totals, continuations };
    });
}

const findBestChain = (chains, x) => maxBy(chains, ({ totals }) => totals[x]);

/** Returns the columns at which the segments of the best of `chains` from column `startX` end. */
function followChain(chains, startX) {
    const columns = [];
    for (let chain = findBestChain(chains, startX), x = startX; chain;) {
        const { shift, continuations } = chain;
        x += shift;
        columns.push(x);
        const getGain = (continuation) => continuation.totals[x] - getBendCost(shift, continuation);
        const next = maxBy(continuations, getGain);
        chain = next && getGain(next) > 0 ? next : null;
    }
    return columns;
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

    function isVisible(startY, endY, offsetX = 0) {
        const rows = range(Math.round(Math.min(startY, endY)), Math.round(Math.max(startY, endY)));
        const visibleRows = rows.filter((y) => scores[y * width + Math.round(getX(y) + offsetX)] > 0);
        return visibleRows.length > MIN_VISIBLE_RATIO * rows.length;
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
 * `bottom`, `getX(y)`, which continues straight beyond both, and `isVisible(startY, endY, offsetX)`.
 */
export function traceEdges(plane, row) {
    const scoreMap = { ...plane, scores: scorePixels(plane) };
    const [upwardChains, downwardChains] = [-1, 1].map((direction) => findChains(scoreMap, row, direction));
    const getScore = (chains, x) => findBestChain(chains, x)?.totals[x] ?? 0;
    const starts = range(0, plane.width - 1)
        .map((x) => ({ x, score: getScore(upwardChains, x) + getScore(downwardChains, x) }))
        .filter(({ score }) => score >= MIN_SCORE)
        .sort((first, second) => second.score - first.score);
    const edges = [];
    for (const { x } of starts) {
        const upwardColumns = followChain(upwardChains, x);
        const columns = [...upwardColumns.toReversed(), x, ...followChain(downwardChains, x)];
        const chain = { top: row - upwardColumns.length * SEGMENT_HEIGHT, columns };
        if (!edges.some((edge) => mergesWith(chain, edge))) edges.push(createEdge(scoreMap, chain));
    }
    return edges;
}
