import { median, quantile, sum } from "./numbers.js";
import { getBackgroundColour } from "./raster.js";
import { getColourDistances } from "./strip.js";

// In 8-bit levels from the background. The dimmest labels of an app have about 80.
const MAX_WATERMARK_CONTRAST = 62;
// In columns of a strip.
const GLYPH_RADIUS = 12;
const MIN_WATERMARK_GLYPH_COUNT = 2;
const MIN_CONTRAST_RATIO = 1.6;
const MIN_BODY_TEXT_LENGTH = 4;
const MAX_BODY_TEXT_SIZE = 1.25;
const MAX_BODY_TEXT_ANGLE = 0.1;
// Relative to the page's text.
const MIN_BACKGROUND_SIZE = 1.8;
const MAX_BACKGROUND_CONTRAST = 0.4;

const isFaint = (contrast) => contrast < MAX_WATERMARK_CONTRAST;

/** Returns the contrast of each glyph of `strip` by colour, because blue text on dark grey has little in luma. */
export function measureGlyphContrasts(strip, glyphs) {
    const distances = getColourDistances(strip);
    return glyphs.map(({ x }) => {
        const startColumn = Math.max(0, x - GLYPH_RADIUS);
        const endColumn = Math.min(strip.width, x + GLYPH_RADIUS);
        let maxDistance = 0;
        for (let row = strip.height / 4; row < (strip.height * 3) / 4; row++) {
            for (let column = startColumn; column < endColumn; column++) {
                maxDistance = Math.max(maxDistance, distances[row * strip.width + column]);
            }
        }
        return maxDistance;
    });
}

export const isFaintText = (glyphContrasts) => glyphContrasts.length > 0 && glyphContrasts.every(isFaint);

/** Whether the glyphs of a cell split into a faint and a strong group. Fading changes gradually, so it does not. */
export function overlapsWatermark(glyphContrasts) {
    const faintContrasts = glyphContrasts.filter(isFaint);
    const strongContrasts = glyphContrasts.filter((contrast) => !isFaint(contrast));
    return (
        faintContrasts.length >= MIN_WATERMARK_GLYPH_COUNT &&
        quantile(strongContrasts, 0.1) > MIN_CONTRAST_RATIO * median(faintContrasts)
    );
}

/** Whether a whole cell is a watermark or a fragment of one. Faint body text is not: it can be a disabled selection. */
export function isWatermark({ band, words, faint }, lineHeight) {
    const isBodyText =
        sum(words.map(({ text }) => text.length)) >= MIN_BODY_TEXT_LENGTH &&
        band.thickness < MAX_BODY_TEXT_SIZE * lineHeight &&
        Math.abs(band.angle) < MAX_BODY_TEXT_ANGLE;
    return faint && !isBodyText;
}

/** Returns a copy of `strip` in which the faint pixels have the background colour. */
export function eraseWatermark(strip) {
    const background = getBackgroundColour(strip);
    const data = new Uint8Array(strip.data);
    getColourDistances(strip).forEach((distance, pixel) => {
        if (isFaint(distance)) data.set(background, pixel * 3);
    });
    return { ...strip, data };
}

/** Whether a cell is large, pale lettering, such as the logo that is printed on a roll of receipt paper. */
export function isBackgroundPrint({ band, contrast }, medianInk) {
    return (
        band.thickness > MIN_BACKGROUND_SIZE * medianInk.lineHeight &&
        contrast < MAX_BACKGROUND_CONTRAST * medianInk.contrast
    );
}
