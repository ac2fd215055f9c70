import { STEP } from "./glyphs.js";
import { clamp, median, quantile, range, sum } from "./numbers.js";
import { usualColour } from "./raster.js";
import { cutBand } from "./warp.js";

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 2400;
const INKED = 0.4;
const FAINT = 0.18;
// The rows of a strip that hold its own text rather than its neighbours'.
const [FIRST_ROW, LAST_ROW] = [5, 41];

/** A band at the height that the network reads, `stretch` times as wide as is natural. */
export function cutStrip(raster, band, stretch = 1) {
    const width = Math.round((stretch * STRIP_HEIGHT * band.length) / band.thickness / STEP) * STEP;
    return cutBand(raster, band, clamp(width, STEP * 3, MAX_STRIP_WIDTH), STRIP_HEIGHT);
}

// JPEG keeps brightness sharp and smears colour, so only brightness can show blur.
const lumaAt = (data, at) => 0.3 * data[at] + 0.59 * data[at + 1] + 0.11 * data[at + 2];

/** How fast the ink changes `across` a pixel, averaged with its neighbours `along` the edge to quiet the grain. */
function slopeAt(ink, at, across, along) {
    const ahead = ink[at + across - along] + ink[at + across] + ink[at + across + along];
    const behind = ink[at - across - along] + ink[at - across] + ink[at - across + along];
    return Math.abs(ahead - behind) / 6;
}

/**
 * Measures a strip: its `ground` colour, the `ink` of each pixel as its difference in brightness, and for each
 * column the `darkest` ink and the `steepest` change. `lightInk` says that the text is lighter than its ground.
 */
export function measureStrip(strip) {
    const { data, width, height } = strip;
    const ground = usualColour(strip);
    const groundLuma = lumaAt(ground, 0);
    const ink = new Uint8Array(width * height);
    let lightness = 0;
    for (let pixel = 0; pixel < ink.length; pixel++) {
        const difference = lumaAt(data, pixel * 3) - groundLuma;
        ink[pixel] = Math.abs(difference);
        lightness += difference;
    }

    const darkest = new Float32Array(width);
    const steepest = new Float32Array(width);
    for (let y = FIRST_ROW; y <= LAST_ROW; y++) {
        for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
            darkest[x] = Math.max(darkest[x], ink[at]);
            steepest[x] = Math.max(steepest[x], slopeAt(ink, at, 1, 2 * width), slopeAt(ink, at, width, 2));
        }
    }
    return { width, height, ground, ink, darkest, steepest, contrast: quantile(darkest, 0.9), lightInk: lightness > 0 };
}

/** The strip as black on white, whatever its colours were. */
export function inBlackOnWhite({ data, width, height }) {
    const ground = usualColour({ data, width, height });
    const apart = (pixel, channel) => Math.abs(data[pixel * 3 + channel] - ground[channel]);
    const distances = new Uint8Array(width * height).map((_, pixel) =>
        Math.max(apart(pixel, 0), apart(pixel, 1), apart(pixel, 2)),
    );
    const black = quantile(distances, 0.98);
    return {
        data: new Uint8ClampedArray(data.length).map((_, at) => 245 - (225 * distances[(at / 3) | 0]) / black),
        width,
        height,
    };
}

/** The share of the strip's height that the ink takes to reach full strength, between two columns. Blur raises it. */
export function edgeWidth({ darkest, steepest, height }, from = 0, to = darkest.length) {
    const strongOf = (columns) => quantile(columns.subarray(Math.max(0, from), to), 0.85);
    return strongOf(darkest) / Math.max(1, strongOf(steepest)) / height;
}

/** The `edgeWidth` of the softest patch of ink between two columns, which finds one blurred digit among sharp ones. */
export function softestPatch({ ink, darkest, steepest, width, height, contrast }, from, to) {
    const columns = range(Math.max(1, from), Math.min(width - 2, to));
    const edges = columns.map((x) => {
        const strength = darkest[x] - Math.max(ink[FIRST_ROW * width + x], ink[LAST_ROW * width + x]);
        return strength > FAINT * contrast ? strength / Math.max(1, steepest[x]) / height : 0;
    });
    return Math.max(0, ...edges.slice(STEP).map((_, at) => Math.min(...edges.slice(at, at + STEP))));
}

/** The widest run of blank columns between two columns. */
export function widestGap({ darkest, height }, from, to) {
    const strongestNear = (x) => Math.max(...darkest.subarray(Math.max(0, x - height / 4), x + height / 4));
    const threshold = INKED * Math.min(strongestNear(from), strongestNear(to));
    let widest = 0;
    for (let x = from, run = 0; x < to; x++) {
        run = darkest[x] < threshold ? run + 1 : 0;
        widest = Math.max(widest, run);
    }
    return widest;
}

/** Whether one unbroken stroke runs through the middle of the text, from one column to another. */
export function isStruck({ ink, width, height, contrast }, from, to) {
    const inkedShare = (y) =>
        sum(ink.subarray(y * width + from, y * width + to).map((value) => value > 0.6 * contrast)) / (to - from);
    const shares = Array.from({ length: height / 2 }, (_, at) => inkedShare(height / 4 + at));
    return shares.slice(height / 8, -height / 8).includes(1) && median(shares) < 0.6;
}

/** How much the middle of a strip differs from both its top and its bottom, as a line of text does and an edge does not. */
export function ridgeHeight({ data, width, height }, lightInk) {
    const shadeAt = (y) =>
        (lightInk ? -1 : 1) * median(Array.from({ length: width }, (_, x) => data[(y * width + x) * 3 + 1]));
    const rims = [
        [0, 3, 6],
        [height - 7, height - 4, height - 1],
    ].map((rows) => rows.map(shadeAt));
    const middles = [3, 4, 5].map((eighths) => shadeAt((height * eighths) / 8));
    return Math.min(...rims.map((shades) => Math.max(...shades))) - Math.min(...middles);
}

/** Whether a full stroke near column `x` leans forward, and none there stands upright. */
export function isSlash({ ink, width, height, contrast }, x) {
    const rows = range(height / 4, (height * 3) / 4 - 1);
    const strength = (middle, slant) =>
        Math.min(...rows.map((y) => ink[y * width + Math.round(middle + slant * (height / 2 - y))]));
    const strongest = (slants) =>
        Math.max(...range(x - STEP, x + STEP).flatMap((middle) => slants.map((slant) => strength(middle, slant))));
    return strongest([0.2, 0.3, 0.4, 0.5]) > Math.max(0.75 * contrast, 1.2 * strongest([-0.04, 0, 0.04]));
}
