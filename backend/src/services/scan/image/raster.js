import sharp from "sharp";
import { median } from "./numbers.js";

const COLOUR_SAMPLES = 300;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

// The cache would keep users' images in memory, and none is ever opened twice.
sharp.cache(false);

/** A raster is `{ data, width, height }`, with three bytes (red, green, blue) a pixel. */
export async function toRaster(image) {
    const { data, info } = await image.toColourspace("srgb").raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
}

export const fromRaster = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });

/** A copy `scale` times as large, with each side made whole by `round`. */
export function resized(raster, scale, round = Math.ceil) {
    return toRaster(
        fromRaster(raster).resize(round(raster.width * scale), round(raster.height * scale), { fit: "fill" }),
    );
}

/** One byte a pixel. Green stands for brightness. */
export const brightnessOf = ({ data, width, height }) =>
    new Uint8Array(width * height).map((_, at) => data[at * 3 + 1]);

/** The median red, green and blue of a scatter of pixels: under text, the colour of the ground. */
export function usualColour({ data, width, height }) {
    const samples = Array.from(
        { length: COLOUR_SAMPLES },
        (_, at) => Math.floor(((at * GOLDEN_RATIO) % 1) * width * height) * 3,
    );
    return [0, 1, 2].map((channel) => median(samples.map((at) => data[at + channel])));
}
