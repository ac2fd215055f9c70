import sharp from "sharp";
import { toRaster } from "./raster.js";

const WORKING_PIXELS = 6_000_000;

/** sharp reads a HEIC file's header but not its pixels. The decoder is large, so it loads on first use. */
async function openHeic(bytes) {
    const { default: decodeHeic } = await import("heic-decode");
    const { data, width, height } = await decodeHeic({ buffer: bytes });
    return sharp(data, { raw: { width, height, channels: 4 } });
}

/** The pixels of an inspected upload, turned as its camera asks and no larger than reading needs. */
export async function decodeImage({ bytes, heic }) {
    const image = heic ? await openHeic(bytes) : sharp(bytes, { autoOrient: true, failOn: "error" });
    const { width, height } = (await image.metadata()).autoOrient;
    const scale = Math.min(1, Math.sqrt(WORKING_PIXELS / (width * height)));
    return toRaster(image.flatten({ background: "white" }).resize({ width: Math.ceil(width * scale) }));
}
