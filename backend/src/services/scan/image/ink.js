import { findBlobs, getBlobBounds } from "./blobs.js";
import { bottomOf, boxOfBand, grow, inPixels, intersect, rightOf } from "./boxes.js";
import { applyClosing, applyOpening } from "./morphology.js";
import { range, sum } from "./numbers.js";
import { getBrightness, resized } from "./raster.js";

// Sizes are in pixels of a copy of the sheet in which a line of text is this high.
const LINE = 16;
const GROUND_REACH = [1, 3, 9];
const RULE_REACH = [1, 1];
const WORD_REACH = [1, 2];
const MIN_INK_DEPTH = 9;
// As a fraction of the contrast of the page's text.
const MIN_MARK_CONTRAST = 0.13;

/** Subtracts `subtrahends` from `pixels` in place. */
function subtractPixels(pixels, subtrahends) {
    for (let index = 0; index < pixels.length; index++) pixels[index] -= subtrahends[index];
    return pixels;
}

/**
 * Returns the `depth` by which each pixel of a downscaled `sheet` is darker than its local background, or lighter with
 * `lightInk`, with the copy's `width`, `height` and `scale`. Shadows and card edges are too wide to count.
 */
export async function measureInk(sheet, { lineHeight, lightInk }) {
    const scale = LINE / lineHeight;
    const view = await resized(sheet, scale);
    const brightness = getBrightness(view);
    const strides = [1, view.width];
    const depth = lightInk
        ? subtractPixels(brightness, applyOpening(brightness, strides, GROUND_REACH))
        : subtractPixels(applyClosing(brightness, strides, GROUND_REACH), brightness);
    return { depth, width: view.width, height: view.height, scale };
}

/** Returns the mean depth of `inkMap` in the middle half of `band`. */
export function getMeanDepth({ depth, width, scale }, band) {
    const box = inPixels(grow(boxOfBand(band), 0, -band.thickness / 4), scale);
    const rowTotals = range(box.y, bottomOf(box) - 1).map((y) =>
        sum(depth.subarray(y * width + box.x, y * width + rightOf(box))),
    );
    return sum(rowTotals) / (box.width * box.height);
}

function createMask(depth, minDepth) {
    const maskValues = new Uint8Array(256).fill(1, Math.floor(minDepth) + 1);
    const mask = new Uint8Array(depth.length);
    for (let index = 0; index < mask.length; index++) mask[index] = maskValues[depth[index]];
    return mask;
}

function erase(mask, view, box) {
    const inside = intersect(box, { x: 0, y: 0, ...view });
    for (let y = inside.y; y < bottomOf(inside); y++)
        mask.fill(0, y * view.width + inside.x, y * view.width + rightOf(inside));
}

function looksLikeText({ box, area }) {
    const solid = area > 0.33 * box.width * box.height;
    const upright = box.height > 1.3 * LINE && box.width < 1.5 * box.height;
    const crease = box.width > LINE && area < 0.4 * LINE * box.width;
    return box.height >= 0.42 * LINE && box.width >= 2 && solid && !upright && !crease;
}

/**
 * Returns the boxes of text-shaped ink outside `readBoxes`. The detector misses single characters,
 * and finds nothing in a blurred row.
 */
export function findUnreadInk(inkMap, readBoxes, textContrast) {
    const minDepth = Math.max(MIN_INK_DEPTH, MIN_MARK_CONTRAST * textContrast);
    const { depth, width, scale } = inkMap;
    const mask = createMask(depth, minDepth);
    readBoxes.forEach((box) => erase(mask, inkMap, inPixels(box, scale)));

    const wordMask = applyClosing(mask, [1], WORD_REACH);
    const maskWithoutRules = applyOpening(wordMask, [width], RULE_REACH);
    return findBlobs(maskWithoutRules, width)
        .map((blob) => ({ box: getBlobBounds(blob, width), area: blob.length }))
        .filter(looksLikeText)
        .map(({ box }) => inPixels(box, 1 / scale));
}
