// The chroma, in 8-bit levels, from which a pixel is removed in part and in full. Sensor noise stays below both.
const MIN_CHROMA = 20;
const FULL_CHROMA = 42;
const CHROMA_GAIN = 0.45;

const createGainTable = (gain) => new Int32Array(256).map((_, level) => level * gain);

/**
 * Returns a copy of `raster` without coloured ink, such as pen marks, stamps, highlighter and a logo printed on the
 * paper. Black print under translucent ink stays dark.
 */
export function dropOutColours(raster, paperColour) {
    const { data } = raster;
    const paperLevel = Math.max(...paperColour);
    const [redGain, greenGain, blueGain] = paperColour.map((level) => (paperLevel + 1) / (level + 1));
    const [redLevels, greenLevels, blueLevels] = [redGain, greenGain, blueGain].map(createGainTable);
    const output = new Uint8ClampedArray(data);
    for (let index = 0; index < data.length; index += 3) {
        const red = redLevels[data[index]];
        const green = greenLevels[data[index + 1]];
        const blue = blueLevels[data[index + 2]];
        // Equal to the maximum minus the minimum, without their unpredictable branches.
        const chroma = (Math.abs(red - green) + Math.abs(green - blue) + Math.abs(blue - red)) >> 1;
        if (chroma <= MIN_CHROMA) continue;
        const weight = Math.min(1, (chroma - MIN_CHROMA) / (FULL_CHROMA - MIN_CHROMA));
        const level = Math.min(paperLevel, Math.max(red, green, blue) + CHROMA_GAIN * chroma);
        output[index] += (weight * (level - red)) / redGain;
        output[index + 1] += (weight * (level - green)) / greenGain;
        output[index + 2] += (weight * (level - blue)) / blueGain;
    }
    return { ...raster, data: new Uint8Array(output.buffer) };
}
