import { findBlobs } from "./blobs.js";
import { bottomOf, inPixels, intersect, rightOf } from "./boxes.js";
import { applyClosing, applyOpening, invertPixels } from "./morphology.js";
import { getBrightness, resized } from "./raster.js";

// Sizes are in pixels of a copy of the sheet in which a line of text is this high.
const LINE = 16;
const GROUND_REACH = [1, 3, 9];
const RULE_REACH = [1, 1];
const WORD_REACH = [1, 2];
const FAINTEST_SHARE = 0.13;
const FAINTEST_INK = 9;

/** Returns 1 for each pixel that is darker than its local background. Shadows and card edges are too wide to count. */
function createInkMask(view, { lightInk, contrast }) {
    const brightness = lightInk ? invertPixels(getBrightness(view)) : getBrightness(view);
    const background = applyClosing(brightness, [1, view.width], GROUND_REACH);
    const threshold = Math.max(FAINTEST_INK, FAINTEST_SHARE * contrast);
    const mask = new Uint8Array(brightness.length);
    for (let index = 0; index < mask.length; index++) {
        if (background[index] - brightness[index] > threshold) mask[index] = 1;
    }
    return mask;
}

function erase(mask, view, box) {
    const inside = intersect(box, { x: 0, y: 0, ...view });
    for (let y = inside.y; y < bottomOf(inside); y++)
        mask.fill(0, y * view.width + inside.x, y * view.width + rightOf(inside));
}

function boundsOf(blob, width) {
    let [left, right, first, last] = [width, 0, Infinity, 0];
    for (const pixel of blob) {
        left = Math.min(left, pixel % width);
        right = Math.max(right, pixel % width);
        first = Math.min(first, pixel);
        last = Math.max(last, pixel);
    }
    const top = Math.floor(first / width);
    return { x: left, y: top, width: right - left + 1, height: Math.floor(last / width) - top + 1 };
}

function looksLikeText({ box, area }) {
    const solid = area > 0.33 * box.width * box.height;
    const upright = box.height > 1.3 * LINE && box.width < 1.5 * box.height;
    const crease = box.width > LINE && area < 0.4 * LINE * box.width;
    return box.height >= 0.42 * LINE && box.width >= 2 && solid && !upright && !crease;
}

/**
 * The boxes of ink, shaped like text, that lies outside the `read` boxes. The detector overlooks lone characters,
 * and sees nothing at all in a blurred row.
 */
export async function findUnreadInk(sheet, read, { lineHeight, lightInk, contrast }) {
    const scale = LINE / lineHeight;
    const view = await resized(sheet, scale);
    const mask = createInkMask(view, { lightInk, contrast });
    read.forEach((box) => erase(mask, view, inPixels(box, scale)));

    const words = applyClosing(mask, [1], WORD_REACH);
    const withoutRules = applyOpening(words, [view.width], RULE_REACH);
    return findBlobs(withoutRules, view.width)
        .map((blob) => ({ box: boundsOf(blob, view.width), area: blob.length }))
        .filter(looksLikeText)
        .map(({ box }) => inPixels(box, 1 / scale));
}
