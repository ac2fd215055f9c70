// Free of branches, which the grain of a photo would make the processor mispredict.
const higher = (one, other) => one - ((one - other) & ((one - other) >> 31));

/** Replaces each pixel by the highest or lowest of those around it, `stride` apart and as far as the steps add up to. */
function spread(pixels, stride, steps, highest) {
    const flip = highest ? 0 : 255;
    let from = pixels;
    for (const step of steps) {
        const { length } = from;
        const to = new Uint8Array(length);
        const jump = step * stride;
        for (let at = 0; at < length; at++) {
            const before = from[at >= jump ? at - jump : at] ^ flip;
            const after = from[at + jump < length ? at + jump : at] ^ flip;
            to[at] = higher(from[at] ^ flip, higher(before, after)) ^ flip;
        }
        from = to;
    }
    return from;
}

const spreadAll = (pixels, strides, steps, highest) =>
    strides.reduce((from, stride) => spread(from, stride, steps, highest), pixels);

/** Fills the dips that are narrower than twice the sum of `steps`. A stride is 1 for across, the width for down. */
export const fillDips = (pixels, strides, steps) =>
    spreadAll(spreadAll(pixels, strides, steps, true), strides, steps, false);

/** The reverse of `fillDips`: cuts off narrow peaks. */
export const cutPeaks = (pixels, strides, steps) =>
    spreadAll(spreadAll(pixels, strides, steps, false), strides, steps, true);
