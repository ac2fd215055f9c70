import sharp from "sharp";
import { fitBend } from "./bend.js";
import { sum } from "./numbers.js";
import { getMaxChannel } from "./raster.js";
import { cutUpright } from "./warp.js";

// Sizes are in pixels of a thumbnail in which a line of text is this high.
const LINE = 4;
const EDGE_REACH = 3;
const EDGE_CONTRAST = 0.07;
const MIN_EDGE_LENGTH = 8 * LINE;
const MAX_LEAN = 0.2;
const CLUTTER = 6;
const MAX_ALIGNED_SHARE = 0.65;
// In line heights.
const EDGE_ERROR = 2;
const NEAREST_BAND_COUNT = 20;
const MIN_PAPER_WIDTH = 14 * LINE;
const MIN_SPANNED_TEXT_RATIO = 0.8;
const MIN_HALF_WIDTH = 3 * LINE;

/**
 * Returns `steps`, a mask of the horizontal changes in brightness after a median filter removes the text.
 * The coloured stripe at the end of a paper roll makes no step.
 */
async function findBrightnessSteps(thumbnail) {
    const { width, height } = thumbnail;
    const brightness = await sharp(getMaxChannel(thumbnail), { raw: { width, height, channels: 1 } })
        .median(Math.min(2 * LINE - 1, width, height))
        .toColourspace("b-w")
        .raw()
        .toBuffer();
    const steps = new Uint8Array(width * height);
    for (let index = 0; index < steps.length; index++) {
        const x = index % width;
        const left = brightness[index - Math.min(x, EDGE_REACH)];
        const right = brightness[index + Math.min(width - 1 - x, EDGE_REACH)];
        if (Math.abs(right - left) > 4 + EDGE_CONTRAST * Math.max(right, left)) steps[index] = 1;
    }
    return { steps, width, height };
}

/** The longest straight, nearly upright run of steps on a line through a point, or null. */
function edgeThrough({ steps, width, height }, point, inward) {
    let best = { score: MIN_EDGE_LENGTH };
    for (let lean = -MAX_LEAN; lean <= MAX_LEAN; lean += 0.02) {
        for (let y = 0, top = 0, score = 0; y < height; y++) {
            const x = Math.round(point.x + lean * (y - point.y));
            score += x >= 0 && x < width && steps[y * width + x] ? 1 : -1;
            if (score <= 0) {
                score = 0;
                top = y;
            }
            if (score > best.score && top < point.y && y > point.y) best = { score, top, bottom: y, lean };
        }
    }
    if (best.lean === undefined) return null;
    return { ...best, depthOf: ({ x, y }) => inward * (x - point.x - best.lean * (y - point.y)) };
}

const isAlongside = ({ top, bottom }, { y }) => y > top && y < bottom;
const beyond = (edge, bands) => bands.filter((band) => isAlongside(edge, band) && edge.depthOf(band) <= 0);

/** A fold, a shadow or a tinted column is an edge too, but text crosses it or carries on level beyond it. */
function isSideOfPaper(edge, bands, centre) {
    const { depthOf } = edge;
    const alongside = bands.filter((band) => isAlongside(edge, band));
    // Print beyond the opposite side is level with the print beyond this one.
    const paperWidth = Math.max(MIN_PAPER_WIDTH, 2 * depthOf(centre));
    const inside = alongside.filter(
        (band) => depthOf(band) > 0 && depthOf(band) < paperWidth && band.length > 3 * LINE,
    );
    // Beyond a fold, the nearest text is the slip's, however much print lies on the table.
    const outside = beyond(edge, bands)
        .sort((first, second) => depthOf(second) - depthOf(first))
        .slice(0, NEAREST_BAND_COUNT);
    const crossing = alongside.filter((band) => Math.abs(depthOf(band)) < band.length / 2 - 1.5 * LINE);
    const aligned = outside.filter((band) => inside.some(({ level }) => Math.abs(level - band.level) < LINE / 6));
    // The detector can join one line of the slip to dense print beside it.
    const maxCrossingCount = outside.length - aligned.length > MAX_ALIGNED_SHARE * NEAREST_BAND_COUNT ? 1 : 0;
    return crossing.length <= maxCrossingCount && aligned.length <= MAX_ALIGNED_SHARE * outside.length;
}

/**
 * Whether an edge is long enough for a side. The edge of a shadow or a stain spans only part of the text. So can a side
 * that fades into the table, which is accepted when there is clutter beyond it to exclude.
 */
function spansText(edge, bands, centre) {
    const sumWeights = (group) => sum(group.map(({ length }) => length ** 2));
    const innerBands = bands.filter((band) => edge.depthOf(band) > 0);
    const spannedRatio = sumWeights(innerBands.filter((band) => isAlongside(edge, band))) / sumWeights(innerBands);
    const excludesClutter = beyond(edge, bands).length >= CLUTTER && edge.depthOf(centre) > MIN_HALF_WIDTH;
    return spannedRatio >= MIN_SPANNED_TEXT_RATIO || excludesClutter;
}

/** Returns the first side of the paper outward from `centre`. `inward` is 1 for the left side and -1 for the right. */
function findSide(stepMask, bands, centre, inward) {
    const edges = [];
    for (let x = centre.x; x > 0 && x < stepMask.width; x -= inward) {
        edges.push(edgeThrough(stepMask, { x, y: centre.y }, inward));
    }
    const isLocalMaximum = (edge, index) =>
        edges.slice(index + 1, index + 1 + EDGE_REACH).every((next) => !next || next.score <= 1.1 * edge.score);
    return edges.find(
        (edge, index) =>
            edge && isLocalMaximum(edge, index) && isSideOfPaper(edge, bands, centre) && spansText(edge, bands, centre),
    );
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

    const map = await findBrightnessSteps(cutUpright(photo, angle, frame, scale));
    const middle = { x: meanOf("x"), y: meanOf("y") };
    const sides = [1, -1].map((inward) => findSide(map, small, middle, inward)).filter(Boolean);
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
