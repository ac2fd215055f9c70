import { usualColour } from "./raster.js";

// How much redder or bluer than the paper a pixel must be to count as ballpoint, in part and in full.
const FAINT_TINT = 14;
const FULL_TINT = 36;

/** The raster with red and blue ballpoint painted over in the paper's colour. */
export function withoutPen({ data, width, height }) {
    const paper = usualColour({ data, width, height });
    const [redness, blueness] = [paper[0] / (paper[1] + 1), paper[2] / (paper[1] + 1)];
    const clean = new Uint8ClampedArray(data);
    for (let at = 0; at < data.length; at += 3) {
        const tint = Math.max(data[at] - data[at + 1] * redness, data[at + 2] - data[at + 1] * blueness);
        if (tint <= FAINT_TINT || data[at + 1] > paper[1]) continue;
        const share = Math.min(1, (tint - FAINT_TINT) / (FULL_TINT - FAINT_TINT));
        for (let channel = 0; channel < 3; channel++)
            clean[at + channel] += share * (paper[channel] - data[at + channel]);
    }
    return { data: clean, width, height };
}
