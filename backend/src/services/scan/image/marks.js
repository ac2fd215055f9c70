import { bandOfBox, grow } from "./boxes.js";
import { findUnreadInk } from "./ink.js";
import { clamp } from "./numbers.js";
import { cutStrip, edgeWidth, measureStrip, ridgeHeight } from "./strip.js";
import { isBlurred, vividness } from "./verdict.js";

const MAX_MARKS = 200;
const MAX_PALENESS = 1.5;
const PALE = 0.6;
const VIVID = 80;

/** A coloured disc, such as the tick beside a price that won. */
const isIcon = ({ width, height }, middle) => Math.abs(width - height) < height / 8 && vividness(middle) > VIVID;

/**
 * The marks of ink outside the `taken` boxes, as `{ box, band, blurred, pale, ridge }`.
 * `size` seeks marks that many times as large as the page's text.
 */
export async function findMarks(sheet, taken, usual, size = 1) {
    const { lineHeight, lightInk } = usual;
    const boxes = await findUnreadInk(sheet, taken, { ...usual, lineHeight: size * lineHeight });
    return boxes.slice(0, MAX_MARKS).map((box) => {
        const band = bandOfBox(grow(box, lineHeight / 5));
        const middle = measureStrip(cutStrip(sheet, { ...band, thickness: lineHeight }));
        // Blur also pales the ink, and then the camera's grain passes for sharp edges.
        const paleness = clamp(Math.sqrt(usual.contrast / middle.contrast), 1, MAX_PALENESS);
        const softness = edgeWidth(middle) * lineHeight * (box.width > lineHeight ? paleness : 1);
        return {
            box,
            band,
            blurred: isBlurred({ softness }, usual) && !isIcon(box, middle),
            pale: middle.contrast < PALE * usual.contrast,
            ridge: ridgeHeight(cutStrip(sheet, band), lightInk),
        };
    });
}

/** The cells whose middles are within `reach` of a band's, up or down. */
export const cellsNear = (cells, { y }, reach) => cells.filter(({ band }) => Math.abs(band.y - y) < reach);
