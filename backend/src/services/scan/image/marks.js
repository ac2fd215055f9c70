import { bandOfBox, grow } from "./boxes.js";
import { findUnreadInk } from "./ink.js";
import { cutStrip, edgeWidth, measureStrip } from "./strip.js";
import { getSoftnessFactor, isBlurred, vividness } from "./verdict.js";

const MAX_MARKS = 200;
// As a fraction of a button's height.
const BUTTON_PADDING = 0.14;
const PALE = 0.6;
const VIVID = 80;

/** A coloured disc, such as the tick beside a price that won. */
const isIcon = ({ width, height }, middle) => Math.abs(width - height) < height / 8 && vividness(middle) > VIVID;

/** Returns the marks of `inkMap` outside `excludedBoxes`, each `{ box, band, blurred, pale }`. */
export function findMarks(sheet, inkMap, excludedBoxes, medianInk) {
    const { lineHeight, contrast } = medianInk;
    const boxes = findUnreadInk(inkMap, excludedBoxes, contrast);
    return boxes.slice(0, MAX_MARKS).map((box) => {
        const band = bandOfBox(grow(box, lineHeight / 5));
        const measures = measureStrip(cutStrip(sheet, { ...band, thickness: lineHeight }));
        const factor = box.width > lineHeight ? getSoftnessFactor(measures.contrast, medianInk) : 1;
        const softness = edgeWidth(measures) * lineHeight * factor;
        return {
            box,
            band,
            blurred: isBlurred({ softness }, medianInk) && !isIcon(box, measures),
            pale: measures.contrast < PALE * contrast,
        };
    });
}

/** Returns the interior of each button-sized mark as `{ box, band }`. The network reads no label inside an outline. */
export function getButtonInteriors(marks, lineHeight) {
    const isButtonSized = ({ width, height }) =>
        [width, height].every((side) => side > 0.9 * lineHeight && side < 1.8 * lineHeight);
    return marks
        .filter(({ box }) => isButtonSized(box))
        .map(({ box }) => grow(box, -BUTTON_PADDING * box.height))
        .map((box) => ({ box, band: bandOfBox(box) }));
}

/** The cells whose middles are within `reach` of a band's, up or down. */
export const cellsNear = (cells, { y }, reach) => cells.filter(({ band }) => Math.abs(band.y - y) < reach);
