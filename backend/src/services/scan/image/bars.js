import { findBlobs, getBlobBounds } from "./blobs.js";
import { getByteQuantile, maxBy, median } from "./numbers.js";
import { getColourDistances } from "./strip.js";
import { cutBand } from "./warp.js";

// Sizes are in pixels of a patch that is one line height wide and two high.
const PATCH_WIDTH = 40;
const PATCH_HEIGHT = 80;
const MIN_GLYPH_HEIGHT = 10;
const DIGIT_SAMPLE_COUNT = 15;
const MIN_BAR_TO_DIGIT_RATIO = 1.18;
const MIN_BAR_ASPECT_RATIO = 5;
const STARTS_LIKE_BAR = /^[1IiLl|!]/;

/** Returns the bounds of the connected ink nearest to the centre of a patch around `position`, or undefined. */
function measureGlyph(sheet, position, lineHeight) {
    const band = { ...position, length: lineHeight, thickness: 2 * lineHeight, angle: 0 };
    const distances = getColourDistances(cutBand(sheet, band, PATCH_WIDTH, PATCH_HEIGHT));
    const threshold = 0.4 * getByteQuantile(distances, 0.99);
    const mask = distances.map((distance) => (distance > threshold ? 1 : 0));
    const glyphs = findBlobs(mask, PATCH_WIDTH)
        .map((blob) => getBlobBounds(blob, PATCH_WIDTH))
        .filter(({ y, height }) => height >= MIN_GLYPH_HEIGHT && y < PATCH_HEIGHT / 2 && y + height > PATCH_HEIGHT / 2);
    return maxBy(glyphs, ({ x, width }) => -Math.abs(x + width / 2 - PATCH_WIDTH / 2));
}

/**
 * Returns `cells` with each column separator spelled "|". The network reads one as 1, I or L with full confidence,
 * but it is thinner than a 1 and taller than the page's digits.
 */
export function correctColumnBars(sheet, cells, lineHeight) {
    const words = cells.flatMap((cell) => cell.words);
    const measureFirstGlyph = (word) => measureGlyph(sheet, word.position, lineHeight);
    const numbers = words.filter(({ text }) => /^\d\S/.test(text)).slice(-DIGIT_SAMPLE_COUNT);
    const digitHeight = median(numbers.flatMap((word) => measureFirstGlyph(word)?.height ?? []));

    function startsWithStroke(word, minHeight) {
        const glyph = STARTS_LIKE_BAR.test(word.text) && measureFirstGlyph(word);
        return glyph && glyph.height > Math.max(minHeight, MIN_BAR_ASPECT_RATIO * glyph.width);
    }

    const barHeight = MIN_BAR_TO_DIGIT_RATIO * digitHeight;
    const isOneGlyph = ({ text }) => text.length === 1;
    // A stroke of a digit's height can be the pick 1, or among other words the numeral of "I Tempo".
    const isAmbiguous = ({ text }, cell) => text === "1" || cell.words.length > 1;
    const certainBars = cells.flatMap((cell) =>
        cell.words.filter(
            (word) => isOneGlyph(word) && startsWithStroke(word, isAmbiguous(word, cell) ? barHeight : 0),
        ),
    );
    const isInBarColumn = ({ position }) =>
        certainBars.some((bar) => Math.abs(bar.position.x - position.x) < lineHeight / 3);

    function splitOffBar(word) {
        if (word.text === "|" && !isInBarColumn(word)) return [{ ...word, text: "I" }];
        // Some fonts draw a bar no taller than a digit. At the start of a word, such a stroke is the letter I.
        if (!isInBarColumn(word) || !startsWithStroke(word, isOneGlyph(word) ? 0 : barHeight)) return [word];
        return [
            { ...word, text: "|", doubtful: false },
            { ...word, text: word.text.slice(1) },
        ].filter(({ text }) => text);
    }

    return cells.map((cell) => ({ ...cell, words: cell.words.flatMap(splitOffBar) }));
}
