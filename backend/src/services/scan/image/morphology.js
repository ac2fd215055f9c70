const WORD_BYTES = 4;
const HIGH_BITS = 0x80808080 | 0;

/** Returns the maximum of each pair of bytes in two 32-bit words, which compares four pixels without a branch. */
function getBytewiseMaximum(first, second) {
    const lowBitsDifference = ((first | HIGH_BITS) - (second & ~HIGH_BITS)) | 0;
    const firstIsGreater = ((first & ~second) | (~(first ^ second) & lowBitsDifference)) & HIGH_BITS;
    const mask = Math.imul(firstIsGreater >>> 7, 0xff);
    return (first & mask) | (second & ~mask);
}

/** Sets each pixel of `target` to the maximum of the `source` pixels at its index and `offset` before and after. */
function dilateByOffset(source, target, start, end, offset) {
    for (let index = start; index < end; index += WORD_BYTES) {
        const neighbours = getBytewiseMaximum(
            source.getInt32(index - offset, true),
            source.getInt32(index + offset, true),
        );
        target.setInt32(index, getBytewiseMaximum(source.getInt32(index, true), neighbours), true);
    }
}

function invertWords(view, start, end) {
    for (let index = start; index < end; index += WORD_BYTES) view.setInt32(index, ~view.getInt32(index, true), true);
}

/** Applies each of `operations`, "dilate" or "erode", to a copy of `pixels`. Erosion dilates the negative. */
function applyOperations(pixels, strides, steps, operations) {
    const offsets = strides.flatMap((stride) => steps.map((step) => step * stride));
    // Zero padding on both sides keeps every word read within bounds.
    const start = Math.max(...offsets) + WORD_BYTES;
    const end = start + pixels.length;
    let [source, target] = [new Uint8Array(end + start), new Uint8Array(end + start)];

    function invertSource() {
        invertWords(new DataView(source.buffer), start, end);
        source.fill(0, end);
    }

    source.set(pixels, start);
    for (const operation of operations) {
        if (operation === "erode") invertSource();
        for (const offset of offsets) {
            dilateByOffset(new DataView(source.buffer), new DataView(target.buffer), start, end, offset);
            [source, target] = [target.fill(0, end), source];
        }
        if (operation === "erode") invertSource();
    }
    return source.subarray(start, end);
}

export const dilatePixels = (pixels, strides, steps) => applyOperations(pixels, strides, steps, ["dilate"]);

export const erodePixels = (pixels, strides, steps) => applyOperations(pixels, strides, steps, ["erode"]);

/**
 * Morphological closing: returns a copy of `pixels` without the minima that are narrower than twice the sum of `steps`.
 * A stride of 1 is horizontal, and a stride of the image's width is vertical.
 */
export const applyClosing = (pixels, strides, steps) => applyOperations(pixels, strides, steps, ["dilate", "erode"]);

/** Morphological opening: like `applyClosing`, but removes narrow maxima. */
export const applyOpening = (pixels, strides, steps) => applyOperations(pixels, strides, steps, ["erode", "dilate"]);
