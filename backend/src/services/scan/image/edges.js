// Finds the long, nearly vertical edges of an upright photo. A mask is `{ pixels, width, height }`.
import sharp from "sharp";
import { getMaxChannel } from "./raster.js";
import { cutUpright, turn, warp } from "./warp.js";

/** Sizes are in pixels of a mask, in which a line of text is this high. */
export const LINE = 4;
const EDGE_REACH = 3;
const EDGE_CONTRAST = 0.07;
const MIN_EDGE_LENGTH = 8 * LINE;
const MAX_LEAN = 0.2;
const SAMPLES_PER_PIXEL = 5;
// In samples.
const THIN_LINE_RADIUS = 6;
const THIN_LINE_CONTRAST = 0.055;

/**
 * Returns a mask of the horizontal changes in brightness after a median filter removes the text.
 * The coloured stripe at the end of a paper roll makes no step. `frame` and `scale` are as in `cutUpright`.
 */
export async function findBrightnessSteps(photo, { angle, frame, scale }) {
    const thumbnail = cutUpright(photo, angle, frame, scale);
    const { width, height } = thumbnail;
    const brightness = await sharp(getMaxChannel(thumbnail), { raw: { width, height, channels: 1 } })
        .median(Math.min(2 * LINE - 1, width, height))
        .toColourspace("b-w")
        .raw()
        .toBuffer();
    const pixels = new Uint8Array(width * height);
    for (let index = 0; index < pixels.length; index++) {
        const x = index % width;
        const left = brightness[index - Math.min(x, EDGE_REACH)];
        const right = brightness[index + Math.min(width - 1 - x, EDGE_REACH)];
        if (Math.abs(right - left) > 4 + EDGE_CONTRAST * Math.max(right, left)) pixels[index] = 1;
    }
    return { pixels, width, height };
}

/** Returns a mask of the thin dark lines outside `bands`, such as the shadow of one sheet of paper on another. */
export function findThinLines(photo, { angle, frame, scale }, bands) {
    const [width, height] = [frame.width, frame.height].map((length) => Math.ceil(length * scale));
    const locateSample = (column, row) =>
        turn({ x: frame.x + column / SAMPLES_PER_PIXEL / scale, y: frame.y + (row + 0.5) / scale }, -angle);
    const levels = getMaxChannel(warp(photo, width * SAMPLES_PER_PIXEL, height, locateSample));
    const pixels = new Uint8Array(width * height);
    for (let index = THIN_LINE_RADIUS; index < levels.length - THIN_LINE_RADIUS; index++) {
        const sideLevel = Math.min(levels[index - THIN_LINE_RADIUS], levels[index + THIN_LINE_RADIUS]);
        if (sideLevel - levels[index] > 2 + THIN_LINE_CONTRAST * sideLevel)
            pixels[Math.floor(index / SAMPLES_PER_PIXEL)] = 1;
    }
    for (const { x, y, length } of bands) {
        // The end of a band can overlap the edge that cuts its text off.
        const radius = Math.max(1, (length - 1.5 * LINE) / 2);
        for (let row = Math.max(0, Math.round(y - LINE / 2)); row < y + LINE / 2; row++) {
            pixels.fill(0, row * width + Math.max(0, x - radius), row * width + x + radius);
        }
    }
    return { pixels, width, height };
}

/** The longest straight, nearly upright run of a mask's pixels on a line through a point, or null. */
function fitEdge({ pixels, width, height }, point, inward) {
    let best = { score: MIN_EDGE_LENGTH };
    for (let lean = -MAX_LEAN; lean <= MAX_LEAN; lean += 0.02) {
        for (let y = 0, top = 0, score = 0; y < height; y++) {
            const x = Math.round(point.x + lean * (y - point.y));
            score += x >= 0 && x < width && pixels[y * width + x] ? 1 : -1;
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

/** Returns the edges of `mask` outward from `centre`. `inward` is 1 for those on the left and -1 on the right. */
export function listEdges(mask, centre, inward) {
    const edges = [];
    for (let x = centre.x; x > 0 && x < mask.width; x -= inward) edges.push(fitEdge(mask, { x, y: centre.y }, inward));
    const isLocalMaximum = (edge, index) =>
        edges.slice(index + 1, index + 1 + EDGE_REACH).every((next) => !next || next.score <= 1.1 * edge.score);
    return edges.filter((edge, index) => edge && isLocalMaximum(edge, index));
}
