import sharp from "sharp";
import { getByteQuantile } from "./numbers.js";

const SAMPLE_COUNT = 300;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const SAMPLE_POSITIONS = Array.from({ length: SAMPLE_COUNT }, (_, index) => (index * GOLDEN_RATIO) % 1);
// In pixels. JPEG can flatten the noise within one block, so the compared pixels are in different blocks.
const UNIFORM_DISTANCE = 16;
const MIN_UNIFORM_RATIO = 0.42;

// The cache would keep users' images in memory, and none is ever opened twice.
sharp.cache(false);

/** Pixel loops run at half speed once they have seen more than one kind of array, such as a Buffer. */
export const toBytes = (buffer) => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

/** A raster is `{ data, width, height }`, with three bytes (red, green, blue) a pixel. */
export async function toRaster(image) {
    const { data, info } = await image.toColourspace("srgb").raw().toBuffer({ resolveWithObject: true });
    return { data: toBytes(data), width: info.width, height: info.height };
}

export const fromRaster = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });

/** A copy `scale` times as large, with each side made whole by `round`. */
export function resized(raster, scale, round = Math.ceil) {
    return toRaster(
        fromRaster(raster).resize(round(raster.width * scale), round(raster.height * scale), { fit: "fill" }),
    );
}

/** Returns one byte for each pixel: the green channel, which approximates brightness. */
export function getBrightness({ data, width, height }) {
    const brightness = new Uint8Array(width * height);
    for (let index = 0; index < brightness.length; index++) brightness[index] = data[index * 3 + 1];
    return brightness;
}

/** Returns the byte offsets of SAMPLE_COUNT pixels that are spread evenly over a raster. */
function getSampleOffsets({ width, height }) {
    return SAMPLE_POSITIONS.map((position) => Math.floor(position * width * height) * 3);
}

/** Returns the median red, green and blue of a sample of pixels. */
export function getBackgroundColour(raster) {
    const offsets = getSampleOffsets(raster);
    const sampleChannel = (channel) => new Uint8Array(offsets.map((offset) => raster.data[offset + channel]));
    return [0, 1, 2].map((channel) => getByteQuantile(sampleChannel(channel), 0.5));
}

/** Whether much of the raster is exactly uniform in colour, which sensor noise and uneven light prevent in a photo. */
export function hasUniformBackground(raster) {
    const { data } = raster;
    const isUniform = (offset) =>
        [0, 1, 2].every((channel) => data[offset + channel] === data[offset + channel + UNIFORM_DISTANCE * 3]);
    return getSampleOffsets(raster).filter(isUniform).length > MIN_UNIFORM_RATIO * SAMPLE_COUNT;
}
