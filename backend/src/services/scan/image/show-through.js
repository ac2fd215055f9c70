import { bandOfBox, bandsOf, boxOfBand, grow } from "./boxes.js";
import { findUnreadInk, measureInk } from "./ink.js";
import { applyClosing } from "./morphology.js";
import { clamp, median, quantile, sum } from "./numbers.js";
import { cutSampleStrip, orient, runsAlong, scoreLegibility } from "./orient.js";
import { fromRaster, getBrightness, toRaster } from "./raster.js";
import { MEASURING_STRETCH, measureStrip } from "./strip.js";

// An opacity is the contrast of ink as a fraction of its background's brightness.
const MIN_FAINT_OPACITY = 0.03;
const MAX_FAINT_OPACITY = 0.24;
// Relative to the opacity of the page's strongest text.
const MAX_FAINT_RATIO = 0.5;
const MIN_ASPECT_RATIO = 1.7;
const MAX_BAND_COUNT = 150;
const MIN_SAMPLE_COUNT = 6;
const SAMPLE_RATIO = 0.3;
// In units of `scoreLegibility`, which gives a certain character 1.
const MIN_BACK_MARGIN = 4;
const MIN_FRONT_MARGIN = 1.5;
const MIN_FORWARD_SCORE = 2;
// Strokes are fully erased up to the erased opacity, and unchanged from this multiple of it.
const PRESERVED_OPACITY_RATIO = 1.5;
// Front print below this multiple of the erased opacity would lose its thin strokes.
const MIN_SAFE_OPACITY_RATIO = 2;
// Relative to the median opacity of the back print.
const NOISE_MARGIN = 1.25;
// In line heights. The detector marks only part of the height of a faint line.
const MIN_SAMPLE_HEIGHT = 0.8;
const MAX_STROKE_RADIUS = 0.14;

function measureOpacity(photo, band) {
    const { contrast, ground, lightInk } = measureStrip(cutSampleStrip(photo, band, band.angle, MEASURING_STRETCH));
    return { band, lightInk, opacity: contrast / ground[1] };
}

const getOpacities = (samples) => samples.map(({ opacity }) => opacity);

/** Splits the long bands of dark print into `faint` and `strong` samples, each `{ band, opacity }`, longest first. */
function splitByOpacity(photo, bands) {
    const samples = bands
        .filter(({ length, thickness }) => length > MIN_ASPECT_RATIO * thickness)
        .sort((first, second) => second.length - first.length)
        .slice(0, MAX_BAND_COUNT)
        .map((band) => measureOpacity(photo, band))
        .filter(({ lightInk }) => !lightInk);
    const threshold = Math.min(MAX_FAINT_OPACITY, MAX_FAINT_RATIO * quantile(getOpacities(samples), 0.9));
    return {
        faint: samples.filter(({ opacity }) => opacity > MIN_FAINT_OPACITY && opacity < threshold),
        strong: samples.filter(({ opacity }) => opacity >= threshold),
    };
}

/** Returns how much more legible `strip` is when mirrored, or 0 when it scores below `minForwardScore` unmirrored. */
async function measureMirrorMargin(networks, strip, minForwardScore) {
    const scoreStrip = async (raster) => Math.max(0, scoreLegibility(await networks.recognise(raster)));
    const forwardScore = await scoreStrip(strip);
    if (forwardScore < minForwardScore) return 0;
    return (await scoreStrip(await toRaster(fromRaster(strip).flop()))) - forwardScore;
}

/**
 * Detects print on the back of the paper: faint `bands` that are legible only when mirrored. Returns the
 * options for `eraseFaintStrokes`, or null. `preservedBands` are the faded print on the front.
 */
async function detectShowThrough(networks, photo, bands) {
    const { faint, strong } = splitByOpacity(photo, bands);
    const orientation = faint.length > 0 && (await orient(networks, photo, bandsOf(strong)));
    if (!orientation) return null;

    const { angle, lineHeight } = orientation;
    const compareSample = async ({ band, opacity }, minForwardScore) => {
        const thickness = Math.max(band.thickness, MIN_SAMPLE_HEIGHT * lineHeight);
        const strip = cutSampleStrip(photo, { ...band, thickness }, angle);
        return { band, opacity, mirrorMargin: await measureMirrorMargin(networks, strip, minForwardScore) };
    };
    const candidates = faint.filter(({ band }) => runsAlong(band, angle));
    const sampleCount = Math.max(MIN_SAMPLE_COUNT, Math.round(SAMPLE_RATIO * candidates.length));
    const results = await Promise.all(candidates.slice(0, sampleCount).map((sample) => compareSample(sample, 0)));
    const backPrint = results.filter(({ mirrorMargin }) => mirrorMargin > 0);
    if (sum(backPrint.map(({ mirrorMargin }) => mirrorMargin)) < MIN_BACK_MARGIN) return null;

    // The remaining candidates are read only to find faded print on the front.
    const remaining = candidates.slice(sampleCount);
    results.push(...(await Promise.all(remaining.map((sample) => compareSample(sample, MIN_FORWARD_SCORE)))));
    const backOpacity = NOISE_MARGIN * median(getOpacities(backPrint));
    // A price is too short to reach MIN_FRONT_MARGIN, so any margin suffices for ink darker than the back print.
    const isFrontPrint = ({ opacity, mirrorMargin }) => mirrorMargin < (opacity > backOpacity ? 0 : -MIN_FRONT_MARGIN);
    const opacity = Math.min(backOpacity, Math.min(...getOpacities(strong)) / PRESERVED_OPACITY_RATIO);
    const fadedPrint = results.filter(
        (result) => isFrontPrint(result) && result.opacity < MIN_SAFE_OPACITY_RATIO * opacity,
    );
    return { opacity, lineHeight, preservedBands: bandsOf(fadedPrint) };
}

/** Returns a mask of the pixels within `bands`, each extended by `lineHeight` at both ends for undetected glyphs. */
function createBandMask({ width, height }, bands, lineHeight) {
    const mask = new Uint8Array(width * height);
    for (const band of bands) {
        const [cos, sin] = [Math.cos(band.angle), Math.sin(band.angle)];
        const halfLength = band.length / 2 + lineHeight;
        const halfThickness = Math.max(band.thickness, lineHeight) / 2;
        // Half-pixel steps leave no gaps in a rotated band.
        for (let along = -halfLength; along <= halfLength; along += 0.5) {
            for (let across = -halfThickness; across <= halfThickness; across += 0.5) {
                const x = clamp(Math.round(band.x + along * cos - across * sin), 0, width - 1);
                const y = clamp(Math.round(band.y + along * sin + across * cos), 0, height - 1);
                mask[y * width + x] = 1;
            }
        }
    }
    return mask;
}

/**
 * Returns a copy of `photo` without the thin strokes of at most `opacity` outside `preservedBands`. Blurred text is
 * wider than a stroke, so it belongs to the background that replaces them and is preserved however faint it is.
 */
export function eraseFaintStrokes(photo, { opacity, lineHeight, preservedBands = [] }) {
    const brightness = getBrightness(photo);
    const radius = Math.max(2, Math.round(MAX_STROKE_RADIUS * lineHeight));
    const steps = [1, ...Array(Math.floor(radius / 2)).fill(2)];
    const background = applyClosing(brightness, [1, photo.width], steps);
    // Opacity is measured against bare paper, so that the low-contrast detail within soft print is unchanged.
    const paper = applyClosing(background, [1, photo.width], [radius, 3 * radius]);
    const preservedOpacity = PRESERVED_OPACITY_RATIO * opacity;
    const preservedMask = createBandMask(photo, preservedBands, lineHeight);
    const data = new Uint8ClampedArray(photo.data);
    for (let pixel = 0; pixel < brightness.length; pixel++) {
        const contrast = background[pixel] - brightness[pixel];
        if (contrast === 0 || preservedMask[pixel]) continue;
        const pixelOpacity = 1 - brightness[pixel] / paper[pixel];
        const weight = clamp((preservedOpacity - pixelOpacity) / (preservedOpacity - opacity), 0, 1);
        for (let index = pixel * 3; index < pixel * 3 + 3; index++) data[index] += weight * contrast;
    }
    return { ...photo, data: new Uint8Array(data.buffer) };
}

/** Returns bands for the word-shaped ink of an upright `sheet` outside `bands`. The detector skips most faint print. */
export async function findUndetectedBands(sheet, bands, lineHeight) {
    const inkMap = await measureInk(sheet, { lineHeight, lightInk: false });
    return findUnreadInk(inkMap, bands.map(boxOfBand), 0)
        .filter(({ height }) => height < lineHeight)
        .map((box) => bandOfBox(grow(box, lineHeight / 8)));
}

/**
 * Runs `detectText(raster)`, which resolves to `{ bands, undetectedBands? }` or null, and repeats it after erasing any
 * show-through. Returns the final `raster` and its `detection`.
 */
export async function detectFrontText(networks, raster, detectText) {
    const detection = await detectText(raster);
    const { bands = [], undetectedBands = [] } = detection ?? {};
    const showThrough = await detectShowThrough(networks, raster, [...bands, ...undetectedBands]);
    if (!showThrough) return { raster, detection };

    const cleaned = eraseFaintStrokes(raster, showThrough);
    return { raster: cleaned, detection: await detectText(cleaned) };
}
