import sharp from "sharp";
import { dropOutColours } from "./colour-dropout.js";
import { applyClosing } from "./morphology.js";
import { quantile, sum } from "./numbers.js";
import { getBrightness, resized } from "./raster.js";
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
    const isStrokeCore = (_, index) => ink[index] > STROKE_CORE_RATIO * contrast;
    return sum(remainingInk.filter(isStrokeCore)) > MIN_BLACK_CONTRAST_RATIO * sum(ink.filter(isStrokeCore));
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

/** A sheet of dark print with its shadows lifted, by the brightness of the bare paper around each pixel. */
export async function liftShadows(sheet, lineHeight) {
    const view = await resized(sheet, LINE / lineHeight);
    const paper = applyClosing(getBrightness(view), [1, view.width], PAPER_REACH);
    const lit = quantile(paper, 0.9);
    const gains = Float32Array.from({ length: 256 }, (_, level) => Math.min(MAX_GAIN, Math.max(1, lit / level)));
    const levels = await sharp(paper, { raw: { width: view.width, height: view.height, channels: 1 } })
        .resize(sheet.width, sheet.height, { fit: "fill", kernel: "linear" })
        .toColourspace("b-w")
        .raw()
        .toBuffer();

    const data = new Uint8ClampedArray(sheet.data);
    for (let pixel = 0; pixel < levels.length; pixel++) {
        const gain = gains[levels[pixel]];
        for (let at = pixel * 3; gain > 1 && at < pixel * 3 + 3; at++) data[at] *= gain;
    }
    return { ...sheet, data: new Uint8Array(data.buffer) };
}
