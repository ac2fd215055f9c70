import { getBackgroundColour } from "./raster.js";

// How much redder or bluer than the paper a pixel must be to count as ballpoint, in part and in full.
const FAINT_TINT = 14;
const FULL_TINT = 36;

/** Returns a copy of the raster in which red and blue ballpoint is blended into the paper's colour. */
export function removePenMarks({ data, width, height }) {
    const paper = getBackgroundColour({ data, width, height });
    const paperGreen = paper[1];
    const redRatio = paper[0] / (paperGreen + 1);
    const blueRatio = paper[2] / (paperGreen + 1);
    const output = new Uint8ClampedArray(data);
    for (let index = 0; index < data.length; index += 3) {
        const green = data[index + 1];
        const redTint = data[index] - green * redRatio;
        const blueTint = data[index + 2] - green * blueRatio;
        if ((redTint <= FAINT_TINT && blueTint <= FAINT_TINT) || green > paperGreen) continue;
        const opacity = Math.min(1, (Math.max(redTint, blueTint) - FAINT_TINT) / (FULL_TINT - FAINT_TINT));
        for (let channel = 0; channel < 3; channel++) {
            output[index + channel] += opacity * (paper[channel] - data[index + channel]);
        }
    }
    return { data: new Uint8Array(output.buffer), width, height };
}
