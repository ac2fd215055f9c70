/** Replaces each pixel by the highest or lowest of those around it, `stride` apart and as far as the steps add up to. */
function spread(pixels, stride, steps, highest) {
    return steps.reduce((from, step) => {
        const to = from.slice();
        const jump = step * stride;
        for (let at = jump; at < from.length; at++) {
            if (from[at - jump] > to[at] === highest) to[at] = from[at - jump];
            if (from[at] > to[at - jump] === highest) to[at - jump] = from[at];
        }
        return to;
    }, pixels);
}

const spreadAll = (pixels, strides, steps, highest) =>
    strides.reduce((from, stride) => spread(from, stride, steps, highest), pixels);

/** Fills the dips that are narrower than twice the sum of `steps`. A stride is 1 for across, the width for down. */
export const fillDips = (pixels, strides, steps) =>
    spreadAll(spreadAll(pixels, strides, steps, true), strides, steps, false);

/** The reverse of `fillDips`: cuts off narrow peaks. */
export const cutPeaks = (pixels, strides, steps) =>
    spreadAll(spreadAll(pixels, strides, steps, false), strides, steps, true);
