// The chroma, in 8-bit levels, from which a pixel is removed in part and in full. Sensor noise stays below both.
const MIN_CHROMA = 20;
const FULL_CHROMA = 42;
const CHROMA_GAIN = 0.45;

/**
 * Returns a copy of `raster` without coloured ink, such as pen marks, stamps, highlighter and a logo printed on the
 * paper. Black print under translucent ink stays dark.
 */
export function dropOutColours(raster, paperColour) {
    const { data } = raster;
    const paperLevel = Math.max(...paperColour);
    const [redGain, greenGain, blueGain] = paperColour.map((level) => (paperLevel + 1) / (level + 1));
    const output = new Uint8ClampedArray(data);
    for (let index = 0; index < data.length; index += 3) {
        const red = (data[index] * redGain) | 0;
        const green = (data[index + 1] * greenGain) | 0;
        const blue = (data[index + 2] * blueGain) | 0;
        const maxLevel = Math.max(red, green, blue);
        const chroma = maxLevel - Math.min(red, green, blue);
        if (chroma <= MIN_CHROMA) continue;
        const weight = Math.min(1, (chroma - MIN_CHROMA) / (FULL_CHROMA - MIN_CHROMA));
        const level = Math.min(paperLevel, maxLevel + CHROMA_GAIN * chroma);
        output[index] += (weight * (level - red)) / redGain;
        output[index + 1] += (weight * (level - green)) / greenGain;
        output[index + 2] += (weight * (level - blue)) / blueGain;
    }
    return { ...raster, data: new Uint8Array(output.buffer) };
}
