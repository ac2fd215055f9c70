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

/** A new raster whose pixel (x, y) comes from the place in `source` that `locate(x, y, point)` writes into `point`. */
export function warp(source, width, height, locate) {
    const data = new Uint8Array(width * height * 3);
    const pixels = source.data;
    const stride = source.width * 3;
    const point = new Float64Array(2);
    for (let y = 0, out = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            locate(x, y, point);
            const fromX = Math.max(0, Math.min(source.width - 1.001, point[0]));
            const fromY = Math.max(0, Math.min(source.height - 1.001, point[1]));
            const across = fromX - (fromX | 0);
            const down = fromY - (fromY | 0);
            const first = (fromY | 0) * stride + (fromX | 0) * 3;
            for (let at = first; at < first + 3; at++) {
                const upper = pixels[at] + (pixels[at + 3] - pixels[at]) * across;
                const lower = pixels[at + stride] + (pixels[at + stride + 3] - pixels[at + stride]) * across;
                data[out++] = upper + (lower - upper) * down + 0.5;
            }
        }
    }
    return { data, width, height };
}

/** Cuts out a band, `{ x, y, length, thickness, angle }` about its centre, as a level strip of the given size. */
export function cutBand(source, band, width, height) {
    const cos = Math.cos(band.angle);
    const sin = Math.sin(band.angle);
    return warp(source, width, height, (x, y, point) => {
        const along = ((x + 0.5) / width - 0.5) * band.length;
        const across = ((y + 0.5) / height - 0.5) * band.thickness;
        point[0] = band.x + along * cos - across * sin - 0.5;
        point[1] = band.y + along * sin + across * cos - 0.5;
    });
}

/** The median red, green and blue of a scatter of pixels: under text, the colour of the ground. */
export function usualColour({ data, width, height }) {
    const samples = Array.from(
        { length: COLOUR_SAMPLES },
        (_, at) => Math.floor(((at * GOLDEN_RATIO) % 1) * width * height) * 3,
    );
    return [0, 1, 2].map((channel) => median(samples.map((at) => data[at + channel])));
}

/** Cuts `frame` out of the photo as it looks once turned by `angle`, undoing each pixel's `shift` and `drop`. */
export function cutUpright(photo, angle, frame, scale, { shift = () => 0, drop = () => 0 } = {}) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return warp(photo, Math.ceil(frame.width * scale), Math.ceil(frame.height * scale), (x, y, point) => {
        const along = frame.x + (x + 0.5) / scale + shift(frame.x + x / scale, frame.y + y / scale);
        const across = frame.y + (y + 0.5) / scale + drop(x / scale, y / scale);
        point[0] = along * cos - across * sin - 0.5;
        point[1] = along * sin + across * cos - 0.5;
    });
}
