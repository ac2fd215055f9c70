import { STEP } from "./glyphs.js";
import { clamp, getByteQuantile, median, quantile } from "./numbers.js";
import { getBackgroundColour } from "./raster.js";
import { cutBand } from "./warp.js";

export const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 2400;
// The rows of a strip that hold its own text rather than its neighbours'.
const [FIRST_ROW, LAST_ROW] = [5, 41];

/** A band at the height that the network reads, `stretch` times as wide as is natural. */
export function cutStrip(raster, band, stretch = 1) {
    const width = Math.round((stretch * STRIP_HEIGHT * band.length) / band.thickness / STEP) * STEP;
    return cutBand(raster, band, clamp(width, STEP * 3, MAX_STRIP_WIDTH), STRIP_HEIGHT);
}

// JPEG keeps brightness sharp and smears colour, so only brightness can show blur.
const lumaAt = (data, at) => 0.3 * data[at] + 0.59 * data[at + 1] + 0.11 * data[at + 2];

/** The difference in ink `across` a pixel, summed with its two neighbours `along` the edge to suppress noise. */
function sumGradient(ink, index, across, along) {
    const ahead = ink[index + across - along] + ink[index + across] + ink[index + across + along];
    const behind = ink[index - across - along] + ink[index - across] + ink[index - across + along];
    return Math.abs(ahead - behind);
}

function measureColumns(ink, width) {
    const darkest = new Float32Array(width);
    const steepest = new Float32Array(width);
    for (let x = 1; x < width - 1; x++) {
        let maxInk = 0;
        let maxGradient = 0;
        for (let index = FIRST_ROW * width + x; index <= LAST_ROW * width + x; index += width) {
            maxInk = Math.max(maxInk, ink[index]);
            maxGradient = Math.max(
                maxGradient,
                sumGradient(ink, index, 1, 2 * width),
                sumGradient(ink, index, width, 2),
            );
        }
        darkest[x] = maxInk;
        // Three differences, each over two pixels.
        steepest[x] = maxGradient / 6;
    }
    return { darkest, steepest };
}

/**
 * Measures a strip: its background colour (`ground`), each pixel's luma difference from it (`ink`), and each column's
 * maximum ink (`darkest`) and maximum gradient (`steepest`). `lightInk` is true for text lighter than its background.
 */
export function measureStrip(strip) {
    const { data, width, height } = strip;
    const ground = getBackgroundColour(strip);
    const groundLuma = lumaAt(Uint8Array.from(ground), 0);
    const ink = new Uint8Array(width * height);
    let lightness = 0;
    for (let pixel = 0; pixel < ink.length; pixel++) {
        const difference = lumaAt(data, pixel * 3) - groundLuma;
        ink[pixel] = Math.abs(difference);
        lightness += difference;
    }

    const { darkest, steepest } = measureColumns(ink, width);
    return { width, height, ground, ink, darkest, steepest, contrast: quantile(darkest, 0.9), lightInk: lightness > 0 };
}

/** Returns each pixel's largest difference from the background in any channel. */
export function getColourDistances({ data, width, height }) {
    const [red, green, blue] = getBackgroundColour({ data, width, height });
    const distances = new Uint8Array(width * height);
    for (let pixel = 0, index = 0; pixel < distances.length; pixel++, index += 3) {
        distances[pixel] = Math.max(
            Math.abs(data[index] - red),
            Math.abs(data[index + 1] - green),
            Math.abs(data[index + 2] - blue),
        );
    }
    return distances;
}

/** Returns the strip as black text on white, whatever its colours. */
export function normalizeContrast({ data, width, height }) {
    const distances = getColourDistances({ data, width, height });
    const blackDistance = getByteQuantile(distances, 0.98);
    const output = new Uint8ClampedArray(data.length);
    for (let pixel = 0, index = 0; pixel < distances.length; pixel++, index += 3) {
        output[index] = output[index + 1] = output[index + 2] = 245 - (225 * distances[pixel]) / blackDistance;
    }
    return { data: new Uint8Array(output.buffer), width, height };
}

/** The share of the strip's height that the ink takes to reach full strength. Blur raises it. */
export function edgeWidth({ darkest, steepest, height }) {
    return quantile(darkest, 0.85) / Math.max(1, quantile(steepest, 0.85)) / height;
}

/** Whether an unbroken stroke runs through the middle of the text between the columns `from` and `to`. */
export function isStruck({ ink, darkest, width, height }, from, to) {
    // Relative to the word itself, because a struck price is usually dimmer than the one that replaces it.
    const threshold = 0.6 * quantile(darkest.subarray(from, to), 0.9);
    const getInkedRatio = (y) =>
        ink.subarray(y * width + from, y * width + to).filter((value) => value > threshold).length / (to - from);
    const ratios = Array.from({ length: height / 2 }, (_, index) => getInkedRatio(height / 4 + index));
    return ratios.slice(height / 8, -height / 8).includes(1) && median(ratios) < 0.6;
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
