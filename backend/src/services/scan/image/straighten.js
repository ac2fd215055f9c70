import { fitBend } from "./bend.js";
import { boxOfBand, enclose, grow, inPixels, intersect, liesOn } from "./boxes.js";
import { detectBands } from "./detect.js";
import { joinTouchingBands } from "./join.js";
import { fitLean } from "./lean.js";
import { clamp, median, quantile, sum } from "./numbers.js";
import { orient, runsAlong } from "./orient.js";
import { findPaper } from "./paper.js";
import { hasUniformBackground } from "./raster.js";
import { detectFrontText } from "./show-through.js";
import { cutUpright, getTurnedBox, turn } from "./warp.js";

const SURVEY_PIXELS = 400_000;
// One detector tile, which shows the text of a phone's screen at about the size that a second detection would.
const SCREENSHOT_SURVEY_PIXELS = 600_000;
const MIN_REUSABLE_LINE_HEIGHT = 16;
const SURVEY_MIN_WIDTH = 320;
const SURVEY_MIN_LINE = 10;
// In line heights.
const MIN_TEXT_LENGTH = 50;
export const SHEET_MARGIN = 5;
// The network reads lines 48 pixels high, so larger ones gain nothing.
const MAX_LINE_HEIGHT = 48;
const MAX_SHEET_PIXELS = 7_000_000;

/** Returns the `bands` of a downscaled copy and its `scale`, which is raised when the text is too small. */
async function surveyText(networks, photo, pixelCount) {
    const { width, height } = photo;
    const detectAtScale = async (scale) => ({ scale, bands: await detectBands(networks, photo, scale) });
    const scale = clamp(Math.sqrt(pixelCount / (width * height)), Math.min(1, SURVEY_MIN_WIDTH / width), 2);
    const survey = await detectAtScale(scale);
    const lines = survey.bands.filter(({ spine }) => spine.length > 0);
    // Most lines are missed or merged when they are too small, and the rest then seem large enough.
    const isSufficient =
        sum(lines.map(({ length, thickness }) => length / thickness)) >= MIN_TEXT_LENGTH &&
        median(lines.map(({ thickness }) => thickness * scale)) > SURVEY_MIN_LINE;
    return isSufficient || scale >= 1 ? survey : detectAtScale(2.1 * scale);
}

/** The detector fits a band of one or two glyphs so tightly that the network reads F as E. */
function loosenShortBand(band, lineHeight) {
    const isTight = band.length < 1.5 * lineHeight && band.thickness < lineHeight;
    const margin = isTight ? Math.min(lineHeight - band.thickness, band.thickness / 4) : 0;
    return { ...band, length: band.length + margin, thickness: band.thickness + margin };
}

/**
 * Returns the `sheet` of a photo: the slip's text, upright and with horizontal lines. Also returns its `lineHeight`,
 * `shadowed` and `stretch` as in `orient`, and `isOuterPrint(band)`, for the print that the survey saw around the
 * paper. A screenshot that needs no correction is its own sheet, and then
 * `detection` holds the survey's `{ bands, isOnPaper }`. Returns null when the photo has no text.
 */
export async function straightenPhoto(networks, original) {
    const isScreenshot = hasUniformBackground(original);
    const { raster: photo, detection: survey } = isScreenshot
        ? { raster: original, detection: await surveyText(networks, original, SCREENSHOT_SURVEY_PIXELS) }
        : await detectFrontText(networks, original, (raster) => surveyText(networks, raster, SURVEY_PIXELS));
    const isOnPaper = await findPaper({ ...photo, isScreenshot }, survey.bands);
    const paperBands = survey.bands.filter(isOnPaper);
    const orientation = await orient(networks, photo, paperBands);
    if (!orientation) return null;

    const { angle, lineHeight, shadowed, stretch } = orientation;
    const photoBox = getTurnedBox(photo, angle);
    const bands = paperBands
        .filter((band) => runsAlong(band, angle))
        .map((band) => ({ ...band, ...turn(band, angle), spine: band.spine.map((point) => turn(point, angle)) }));
    const drop = fitBend(bands);
    const displacements = bands.flatMap(({ spine }) => spine).map(({ x, y }) => Math.abs(drop(x, y)));
    // Correcting a negligible bend would only blur the text.
    const isBent = quantile(displacements, 0.95) > lineHeight / 3;
    const textBox = grow(enclose(bands.map(boxOfBand)), lineHeight * SHEET_MARGIN);
    const shift = fitLean(bands, lineHeight);
    const isSkewed = bands.some(({ x, y }) => Math.abs(shift(x, y)) > lineHeight / 3);
    const isAxisAligned = angle === 0 && !isBent && !isSkewed;
    if (isScreenshot && isAxisAligned && lineHeight * survey.scale >= MIN_REUSABLE_LINE_HEIGHT) {
        const isInTextArea = (band) => isOnPaper(band) && liesOn(boxOfBand(band), [textBox]);
        const textBands = joinTouchingBands(bands).map((band) => loosenShortBand(band, lineHeight));
        const detection = { bands: textBands, isOnPaper: isInTextArea };
        return {
            sheet: { ...photo, isUprightScreenshot: true, isScreenshot },
            lineHeight,
            shadowed,
            stretch,
            detection,
        };
    }

    const frame = inPixels(intersect(textBox, grow(photoBox, 0, isBent ? lineHeight : 0)));
    const scale = Math.min(1, MAX_LINE_HEIGHT / lineHeight, Math.sqrt(MAX_SHEET_PIXELS / (frame.width * frame.height)));
    const paperColour = isScreenshot ? null : orientation.paperColour;
    const corrections = { shift, drop: isBent ? drop : undefined };
    const { locateInPhoto, ...raster } = cutUpright(photo, angle, frame, scale, corrections);
    return {
        sheet: { ...raster, isScreenshot, paperColour },
        isOuterPrint: (band) =>
            paperBands.length < survey.bands.length && !isOnPaper({ ...band, ...locateInPhoto(band.x, band.y) }),
        lineHeight: lineHeight * scale,
        shadowed,
        stretch,
    };
}
