import { STEP } from "./glyphs.js";
import { clamp, getByteQuantile, median, quantile } from "./numbers.js";
import { getBackgroundColour } from "./raster.js";
import { cutBand } from "./warp.js";

export const STRIP_HEIGHT = 48;
/** Colours and contrast can be measured on a much narrower strip than text can be read from. */
export const MEASURING_STRETCH = 0.2;
const MAX_STRIP_WIDTH = 2400;
// The rows of a strip that hold its own text rather than its neighbours'.
const [FIRST_ROW, LAST_ROW] = [5, 41];

/** A band at the height that the network reads, `stretch` times as wide as is natural. */
export function cutStrip(raster, band, stretch = 1) {
    const width = Math.round((stretch * STRIP_HEIGHT * band.length) / band.thickness / STEP) * STEP;
    return cutBand(raster, band, clamp(width, STEP * 3, MAX_STRIP_WIDTH), STRIP_HEIGHT);
}

/** Reads `band` with the slip model, and returns its glyphs with their `x` and `endX` in pixels of `raster`. */
export async function locateGlyphs(networks, raster, band) {
    const strip = cutStrip(raster, band);
    const toRasterX = (column) => band.x + (column / strip.width - 0.5) * band.length;
    const glyphs = await networks.recognise(strip);
    return glyphs.map((glyph) => ({
        ...glyph,
        x: toRasterX(glyph.x),
        endX: toRasterX(glyph.x + (glyph.frameLikelihoods.length - 1) * STEP),
    }));
}

// JPEG keeps brightness sharp and smears colour.
const lumaAt = (data, at) => 0.3 * data[at] + 0.59 * data[at + 1] + 0.11 * data[at + 2];

function getColumnMaxima(ink, width) {
    const maxima = new Uint8Array(width);
    for (let row = FIRST_ROW; row <= LAST_ROW; row++) {
        for (let x = 0; x < width; x++) maxima[x] = Math.max(maxima[x], ink[row * width + x]);
    }
    return maxima;
}

/**
 * Measures a strip: its background colour (`ground`), each pixel's luma difference from it (`ink`), and each column's
 * maximum ink (`darkest`). `lightInk` is true for text lighter than its background.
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

    const darkest = getColumnMaxima(ink, width);
    return { width, height, ground, ink, darkest, contrast: getByteQuantile(darkest, 0.9), lightInk: lightness > 0 };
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

/** Whether an unbroken stroke runs through the middle of the text between the columns `from` and `to`. */
export function isStruck({ ink, darkest, width, height }, from, to) {
    // Relative to the word itself, because a struck price is usually dimmer than the one that replaces it.
    const threshold = 0.6 * quantile(darkest.subarray(from, to), 0.9);

    function getInkedRatio(y) {
        let inkedCount = 0;
        for (let x = from; x < to; x++) inkedCount += Number(ink[y * width + x] > threshold);
        return inkedCount / (to - from);
    }

    const ratios = Array.from({ length: height / 2 }, (_, index) => getInkedRatio(height / 4 + index));
    return ratios.slice(height / 8, -height / 8).includes(1) && median(ratios) < 0.6;
}
