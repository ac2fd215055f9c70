import { SCAN_PIXELS } from "@novanta/rules/slips/scan-limits.js";
import { Piscina } from "piscina";
import sharp from "sharp";
import { toRaster } from "./raster.js";

/** An image's pixels, no more of them than reading needs. */
export async function toWorkingRaster(image) {
    const { width, height } = (await image.metadata()).autoOrient;
    const scale = Math.min(1, Math.sqrt(SCAN_PIXELS / (width * height)));
    return toRaster(image.flatten({ background: "white" }).resize({ width: Math.ceil(width * scale) }));
}

/** sharp cannot decode HEIC, and the decoder that can frees its memory only when its thread ends. */
async function decodeHeic(bytes) {
    const filename = new URL("../workers/heic-worker.js", import.meta.url).href;
    const worker = new Piscina({ filename, minThreads: 0, maxThreads: 1 });
    return worker.run(bytes).finally(() => worker.destroy());
}

/** The raster of an inspected upload, turned as its camera asks. */
export async function decodeImage({ bytes, heic }) {
    return heic ? decodeHeic(bytes) : toWorkingRaster(sharp(bytes, { autoOrient: true, failOn: "error" }));
}
