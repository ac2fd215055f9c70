import { fitBend } from "./bend.js";
import { LINE, findBrightnessSteps, findThinLines, listEdges } from "./edges.js";
import { maxBy, sum } from "./numbers.js";

const CLUTTER = 6;
const COLUMN_WIDTH = 3 * LINE;
const MIN_COLUMN_COUNT = 3;
const MAX_ALIGNED_SHARE = 0.65;
// In line heights.
const EDGE_ERROR = 2;
const NEAREST_BAND_COUNT = 20;
const MIN_PAPER_WIDTH = 14 * LINE;
// Relative to the distance from an edge to the centre of the text.
const INSIDE_DEPTH_RATIO = 1.6;
const MIN_SPANNED_TEXT_RATIO = 0.8;
const MIN_HALF_WIDTH = 3 * LINE;

const isAlongside = ({ top, bottom }, { y }) => y > top && y < bottom;
const beyond = (edge, bands) => bands.filter((band) => isAlongside(edge, band) && edge.depthOf(band) <= 0);
const listAligned = (bands, others) =>
    bands.filter((band) => others.some(({ level }) => Math.abs(level - band.level) < LINE / 6));

/** Returns the bands from `edge` to well before the opposite side, beyond which print is level with that beyond `edge`. */
function listInside({ depthOf }, bands, centre) {
    const maxDepth = Math.max(MIN_PAPER_WIDTH, INSIDE_DEPTH_RATIO * depthOf(centre));
    return bands.filter((band) => depthOf(band) > 0 && depthOf(band) < maxDepth);
}

/** A fold, a shadow or a tinted column is an edge too, but text crosses it or carries on level beyond it. */
function isSideOfPaper(edge, bands, centre) {
    const { depthOf } = edge;
    const alongside = bands.filter((band) => isAlongside(edge, band));
    const inside = listInside(edge, alongside, centre).filter(({ length }) => length > 3 * LINE);
    // Beyond a fold, the nearest text is the slip's, however much print lies on the table.
    const outside = beyond(edge, bands)
        .sort((first, second) => depthOf(second) - depthOf(first))
        .slice(0, NEAREST_BAND_COUNT);
    const crossing = alongside.filter((band) => Math.abs(depthOf(band)) < band.length / 2 - 1.5 * LINE);
    const aligned = listAligned(outside, inside);
    // The detector can join one line of the slip to dense print beside it.
    const maxCrossingCount = outside.length - aligned.length > MAX_ALIGNED_SHARE * NEAREST_BAND_COUNT ? 1 : 0;
    return crossing.length <= maxCrossingCount && aligned.length <= MAX_ALIGNED_SHARE * outside.length;
}

/** Counts the bands of the first column beyond `edge`. Beyond a fold or a rule, they are level with the slip's text. */
function countNearestColumn(edge, bands, centre) {
    const outside = beyond(edge, bands);
    const nearestDepth = Math.max(...outside.map(edge.depthOf));
    const column = outside.filter((band) => edge.depthOf(band) > nearestDepth - COLUMN_WIDTH);
    const alignedCount = listAligned(column, listInside(edge, bands, centre)).length;
    return { alignedCount, unalignedCount: column.length - alignedCount };
}

function getSpannedRatio(edge, bands) {
    const sumWeights = (group) => sum(group.map(({ length }) => length ** 2));
    const innerBands = bands.filter((band) => edge.depthOf(band) > 0);
    return sumWeights(innerBands.filter((band) => isAlongside(edge, band))) / sumWeights(innerBands);
}

/**
 * Whether an edge is long enough for a side. The edge of a shadow or a stain spans only part of the text. So can a side
 * that fades into the table, which is accepted when there is clutter beyond it to exclude.
 */
function spansText(edge, bands, centre) {
    const { alignedCount, unalignedCount } = countNearestColumn(edge, bands, centre);
    const continuesSlip = alignedCount >= Math.max(MIN_COLUMN_COUNT, 1.5 * unalignedCount);
    const excludesClutter =
        beyond(edge, bands).length >= CLUTTER && edge.depthOf(centre) > MIN_HALF_WIDTH && !continuesSlip;
    return getSpannedRatio(edge, bands) >= MIN_SPANNED_TEXT_RATIO || excludesClutter;
}

/** Whether a thin line is the side of a slip that lies on other print. */
function isOverlapEdge(edge, bands, centre) {
    const { alignedCount, unalignedCount } = countNearestColumn(edge, bands, centre);
    return (
        edge.depthOf(centre) > MIN_HALF_WIDTH &&
        unalignedCount >= Math.max(MIN_COLUMN_COUNT, alignedCount / 4) &&
        getSpannedRatio(edge, bands) >= MIN_SPANNED_TEXT_RATIO &&
        isSideOfPaper(edge, bands, centre)
    );
}

/** Returns the first side of the paper outward from `centre`. `inward` is 1 for the left side and -1 for the right. */
function findSide({ stepMask, overlapMask }, bands, centre, inward) {
    const sides = [
        listEdges(stepMask, centre, inward).find(
            (edge) => isSideOfPaper(edge, bands, centre) && spansText(edge, bands, centre),
        ),
        listEdges(overlapMask, centre, inward).find((edge) => isOverlapEdge(edge, bands, centre)),
    ];
    return maxBy(sides.filter(Boolean), (side) => -side.depthOf(centre));
}

/**
 * Tells a slip from the print that it lies on, such as an odds sheet, by the paper's sides.
 * `frame` and `bands` are upright, as in `cutUpright`. Gives a test of whether a band is on the slip.
 */
export async function findPaper(photo, { angle, lineHeight }, frame, bands) {
    const scale = LINE / lineHeight;
    const shrink = ({ x, y, length }) => ({
        x: (x - frame.x) * scale,
        y: (y - frame.y) * scale,
        length: length * scale,
    });
    const drop = fitBend(bands);
    const small = bands.map((band) => ({ ...shrink(band), level: (band.y - drop(band.x, band.y)) * scale }));
    const meanOf = (axis) =>
        sum(small.map((band) => band[axis] * band.length ** 2)) / sum(small.map(({ length }) => length ** 2));

    const view = { angle, frame, scale };
    const stepMask = await findBrightnessSteps(photo, view);
    const lineMask = findThinLines(photo, view, small);
    // A side is a thin line over other paper, and a step over the table.
    const overlapMask = { ...lineMask, pixels: lineMask.pixels.map((isSet, index) => isSet | stepMask.pixels[index]) };
    const middle = { x: meanOf("x"), y: meanOf("y") };
    const sides = [1, -1].map((inward) => findSide({ stepMask, overlapMask }, small, middle, inward)).filter(Boolean);
    const cluttered = sides.some((side) => beyond(side, small).length >= CLUTTER);
    return (band) => {
        const place = shrink(band);
        const alongside = sides.filter((side) => isAlongside(side, place));
        // A side can fade into the table before the paper ends, so a long line beyond its ends is kept.
        if (cluttered && alongside.length === 0 && band.length < 4 * band.thickness) return false;
        return (cluttered ? sides : alongside).every(({ depthOf }) => depthOf(place) > 0);
    };
}

/** Returns `band` without the part of it that the detector joined from print beside the paper. */
export function clipToPaper(band, isOnPaper) {
    const { x, length, thickness, angle } = band;
    const [start, end] = [-1, 1].map((direction) => {
        const isInside = (distance) => distance <= 0 || isOnPaper({ ...band, x: x + direction * distance });
        let distance = length / 2;
        if (isInside(distance - EDGE_ERROR * thickness)) return direction * distance;
        while (!isInside(distance)) distance -= thickness / 4;
        return direction * Math.max(distance, thickness / 2);
    });
    const shift = (start + end) / 2;
    return { ...band, x: x + shift, y: band.y + shift * Math.tan(angle), length: end - start };
}
