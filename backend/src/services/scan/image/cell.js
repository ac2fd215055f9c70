import { STEP, shapeOf } from "./glyphs.js";
import { maxBy, sum } from "./numbers.js";
import { isOccluded } from "./occlusion.js";
import { removePenMarks } from "./pen.js";
import { cutStrip, edgeWidth, isStruck, measureStrip, normalizeContrast, softestPatch } from "./strip.js";
import { eraseWatermark, isFaintText, measureGlyphContrasts, overlapsWatermark } from "./watermark.js";
import { splitWords } from "./words.js";

const SURE = 0.9;
const SURE_LETTER = 0.7;
const MIN_DIGIT_LIKELIHOOD = 0.7;
const MIN_LETTER_LIKELIHOOD = 0.4;
const SHORT_CELL_GLYPHS = 7;
const LONG_BAND = 4;
const DECIMAL = /^\d+[.,]\d\d?$/;
const TOTAL_LINE = /(over|under) \d+[.,]5$/i;
const UNFINISHED_PRICE = /^@?\d+[.,]\d$/;

// Different preprocessings of a band. The network rarely makes the same error in two of them.
const VIEWS = [
    { padding: [0.2, 0], filter: (strip) => strip },
    { padding: [0.5, 0.1], stretch: 1.35, filter: normalizeContrast },
    { padding: [0.3, -0.08], stretch: 1.1, filter: removePenMarks },
];

function padded(band, along, across) {
    return { ...band, length: band.length + along * band.thickness, thickness: band.thickness * (1 + across) };
}

const isSignificant = ({ character }) => /[\p{L}\d]/u.test(character);
const isNumeric = ({ text }) => /\d/.test(text) && !/\p{L}{3}/u.test(text);
const weakestOf = (word) => Math.min(1, ...word.glyphs.filter(isSignificant).map(({ likelihood }) => likelihood));

async function readView(networks, strip) {
    const measures = measureStrip(strip);
    const glyphs = await networks.recognise(strip);
    const words = splitWords(glyphs, measures);
    return { strip, measures, glyphs, words, shape: words.map(({ text }) => shapeOf(text)).join("") };
}

function deservesSecondLook({ words, glyphs }) {
    const isShort = glyphs.length <= SHORT_CELL_GLYPHS;
    return (
        glyphs.length === 1 ||
        words.some((word) => (isNumeric(word) ? isShort || weakestOf(word) < SURE : weakestOf(word) < SURE_LETTER))
    );
}

const votesFor = (word, readings) => readings.filter(({ shape }) => shape.includes(shapeOf(word.text))).length;

function bestOf(readings) {
    return maxBy(readings, ({ shape, glyphs }) => {
        const agreeing = readings.filter((other) => other.shape === shape).length;
        return shape ? 100 * agreeing + sum(glyphs.map(({ likelihood }) => likelihood - 0.85)) : 0;
    });
}

function isInDoubt(word, readings) {
    const floor = isNumeric(word) || word.text.length === 1 ? MIN_DIGIT_LIKELIHOOD : MIN_LETTER_LIKELIHOOD;
    return weakestOf(word) < floor || votesFor(word, readings) <= readings.length / 2;
}

/** Two views do not outvote a third that is sure of another price. */
function hasRival({ text }, readings) {
    const isRival = (word) => DECIMAL.test(word.text) && shapeOf(word.text) !== shapeOf(text) && weakestOf(word) > SURE;
    return DECIMAL.test(text) && readings.some(({ words }) => words.some(isRival));
}

/** A number is as soft as its softest digit, counting the places on either side, where one may have been lost. */
function softnessOf(word, measures, from, to) {
    const digit = measures.height / 2;
    const whole = edgeWidth(measures, from - digit / 2, to + digit / 2);
    return isNumeric(word) ? Math.max(whole, softestPatch(measures, from - 1.5 * digit, to + 1.5 * digit)) : whole;
}

/** Past the sheet's edge a strip repeats the last pixels, so ink that the edge cuts reaches the strip's end. */
function runsOffSheet(sheet, band, { darkest, contrast }) {
    return band.x + band.length / 2 >= sheet.width && darkest.at(-2) > contrast / 2;
}

/** Whether ink follows a number with one decimal. After "Over 2.5" that is a pen's circle or a highlighter's end. */
export function hasUnreadDigit(words, { darkest, contrast, height }, lastColumn) {
    if (!UNFINISHED_PRICE.test(words.at(-1).text) || TOTAL_LINE.test(words.map(({ text }) => text).join(" ")))
        return false;
    const nextColumn = lastColumn + Math.round(0.55 * height);
    return Math.max(...darkest.subarray(nextColumn, nextColumn + STEP)) > contrast / 3;
}

function describeWord(word, { best, readings, sheet, band, occluded }) {
    const [{ measures }] = readings;
    const getColumn = (glyph) => Math.round((glyph.x * measures.width) / best.measures.width);
    const [from, to] = [word.glyphs[0], word.glyphs.at(-1)].map(getColumn);
    const isLast = word === best.words.at(-1);
    const isTruncated = isLast && (runsOffSheet(sheet, band, measures) || hasUnreadDigit(best.words, measures, to));
    const pixelsPerColumn = best.band.length / best.measures.width;
    const offset = (word.glyphs[0].x - best.measures.width / 2) * pixelsPerColumn;
    return {
        text: word.text,
        position: { x: band.x + offset * Math.cos(band.angle), y: band.y + offset * Math.sin(band.angle) },
        gapBefore: (word.gapBefore * pixelsPerColumn) / band.thickness,
        struck: word.glyphs.length > 2 && isStruck(measures, from, to),
        doubtful:
            occluded ||
            isTruncated ||
            isInDoubt(word, readings) ||
            (best.words.length === 1 && hasRival(word, readings)),
        softness: softnessOf(word, measures, from, to) * band.thickness,
    };
}

/** Reads the first of VIEWS, and the others only as far as needed. `eraseOverlay` is applied to each strip first. */
async function readViews(networks, { sheet, band, stretch }, eraseOverlay = (strip) => strip) {
    const defaultStretch = band.length > LONG_BAND * band.thickness ? stretch : 1;

    async function readViewAt(index) {
        const view = VIEWS[index];
        const paddedBand = padded(band, ...view.padding);
        const strip = view.filter(eraseOverlay(cutStrip(sheet, paddedBand, view.stretch ?? defaultStretch)));
        return { band: paddedBand, ...(await readView(networks, strip)) };
    }

    const readings = [await readViewAt(0)];
    if (deservesSecondLook(readings[0])) readings.push(await readViewAt(1));
    if (readings.at(-1).shape !== readings[0].shape) readings.push(await readViewAt(2));
    return readings;
}

/**
 * Reads one band of `sheet`, and on a screenshot reads it again without a watermark that overlaps it. Returns the
 * measurements of its ink and its `words`, each `{ text, position, gapBefore, struck, doubtful, softness }`.
 */
export async function readCell(networks, sheet, band, stretch = 1) {
    const source = { sheet, band, stretch };
    let readings = await readViews(networks, source);
    const [{ strip, glyphs }] = readings;
    const glyphContrasts = sheet.isScreenshot ? measureGlyphContrasts(strip, glyphs.filter(isSignificant)) : [];
    if (overlapsWatermark(glyphContrasts)) readings = await readViews(networks, source, eraseWatermark);

    const best = bestOf(readings);
    const occluded = Boolean(sheet.isScreenshot) && best.words.length > 0 && isOccluded(sheet, band);
    const [{ measures }] = readings;
    return {
        band,
        words: best.words.map((word) => describeWord(word, { best, readings, sheet, band, occluded })),
        confidence: Math.min(1, ...best.words.map(weakestOf)),
        softness: edgeWidth(measures) * band.thickness,
        ground: measures.ground,
        contrast: measures.contrast,
        lightInk: measures.lightInk,
        faint: isFaintText(glyphContrasts),
    };
}
