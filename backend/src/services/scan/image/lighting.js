import sharp from "sharp";
import { dropOutColours } from "./colour-dropout.js";
import { applyClosing } from "./morphology.js";
import { clamp, getByteQuantile, quantile } from "./numbers.js";
import { getBrightness, resized, toBytes } from "./raster.js";
import { MEASURING_STRETCH, cutStrip, measureStrip } from "./strip.js";

// In pixels of a copy of the sheet in which a line of text is this high.
const LINE = 8;
const PAPER_REACH = [1, 3, 6];
const MAX_GAIN = 2.5;
const SHADOW = 0.75;
// Black print keeps this much of its contrast when colours are dropped out.
const MIN_BLACK_CONTRAST_RATIO = 0.8;
const STROKE_CORE_RATIO = 0.7;
const MIN_BLACK_PRINT_SHARE = 0.75;

/** Whether the darkest pixels of a strip survive colour dropout. Coloured print does not, nor black with colour fringes. */
function isBlack({ strip, ground, contrast, ink }) {
    const remainingInk = measureStrip(dropOutColours(strip, ground)).ink;
    let [coreTotal, remainingTotal] = [0, 0];
    for (let index = 0; index < ink.length; index++) {
        if (ink[index] <= STROKE_CORE_RATIO * contrast) continue;
        coreTotal += ink[index];
        remainingTotal += remainingInk[index];
    }
    return remainingTotal > MIN_BLACK_CONTRAST_RATIO * coreTotal;
}

/**
 * Judges the paper behind `bands`. It is `shadowed` when it is unevenly lit and most print is dark. `paperColour` is
 * its colour in the light, or null unless nearly all print is black.
 */
export function measureLighting(photo, bands) {
    const darkStrips = bands
        .map((band) => cutStrip(photo, band, MEASURING_STRETCH))
        .map((strip) => ({ strip, ...measureStrip(strip) }))
        .filter(({ lightInk }) => !lightInk);
    const levelsByChannel = [0, 1, 2].map((channel) => darkStrips.map(({ ground }) => ground[channel]));
    const [, greenLevels] = levelsByChannel;
    const hasBlackPrint = darkStrips.filter(isBlack).length >= MIN_BLACK_PRINT_SHARE * bands.length;
    return {
        shadowed: darkStrips.length > bands.length / 2 && Math.min(...greenLevels) < SHADOW * Math.max(...greenLevels),
        paperColour: hasBlackPrint ? levelsByChannel.map((levels) => quantile(levels, 0.8)) : null,
    };
}

/** Returns the lifted value of a channel at the index `256 * paperLevel + value`. `litLevel` is that of lit paper. */
function createLiftTable(litLevel) {
    const gains = Float32Array.from({ length: 256 }, (_, level) => clamp(litLevel / level || 1, 1, MAX_GAIN));
    return new Uint8ClampedArray(256 * 256).map((_, index) => (index % 256) * gains[index >> 8]);
}

/** `paperLevels` has one pixel for each block of 2 x 2 pixels of the raster. */
function applyLiftTable({ data, width, height }, paperLevels, liftedValues) {
    const output = new Uint8Array(data.length);
    for (let y = 0, index = 0; y < height; y++) {
        const rowOffset = (y >> 1) * Math.ceil(width / 2);
        for (let x = 0; x < width; x++, index += 3) {
            const tableOffset = paperLevels[rowOffset + (x >> 1)] << 8;
            output[index] = liftedValues[tableOffset | data[index]];
            output[index + 1] = liftedValues[tableOffset | data[index + 1]];
            output[index + 2] = liftedValues[tableOffset | data[index + 2]];
        }
    }
    return output;
}

/** A sheet of dark print with its shadows lifted, by the brightness of the bare paper around each pixel. */
export async function liftShadows(sheet, lineHeight) {
    const view = await resized(sheet, LINE / lineHeight);
    const paper = applyClosing(getBrightness(view), [1, view.width], PAPER_REACH);
    const liftedValues = createLiftTable(getByteQuantile(paper, 0.9));
    const levels = await sharp(paper, { raw: { width: view.width, height: view.height, channels: 1 } })
        .resize(Math.ceil(sheet.width / 2), Math.ceil(sheet.height / 2), { fit: "fill", kernel: "linear" })
        .toColourspace("b-w")
        .raw()
        .toBuffer();

    return { ...sheet, data: applyLiftTable(sheet, toBytes(levels), liftedValues) };
}
