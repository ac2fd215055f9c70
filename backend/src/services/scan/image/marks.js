import { bandOfBox, grow } from "./boxes.js";
import { findUnreadInk } from "./ink.js";

// As a fraction of a button's height.
const BUTTON_PADDING = 0.14;

/** Returns the marks of `inkMap` outside `excludedBoxes`, each `{ box, band }`. */
export function findMarks(inkMap, excludedBoxes, { lineHeight, contrast }) {
    const boxes = findUnreadInk(inkMap, excludedBoxes, contrast);
    return boxes.map((box) => ({ box, band: bandOfBox(grow(box, lineHeight / 5)) }));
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
