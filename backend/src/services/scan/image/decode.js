import { SCAN_PIXELS } from "@novanta/rules/slips/scan-limits.js";
import { Piscina } from "piscina";
import sharp from "sharp";
import { toRaster } from "./raster.js";

/** Returns the factor, at most 1, that reduces an image to SCAN_PIXELS. */
export const getWorkingScale = ({ width, height }) => Math.min(1, Math.sqrt(SCAN_PIXELS / (width * height)));

/** sharp cannot decode HEIC, and the decoder that can frees its memory only when its thread ends. */
async function decodeHeic(bytes) {
    const filename = new URL("../workers/heic-worker.js", import.meta.url).href;
    const worker = new Piscina({ filename, minThreads: 0, maxThreads: 1 });
    return worker.run(bytes).finally(() => worker.destroy());
}

/** Returns the raster of an inspected upload, with its orientation applied and at most SCAN_PIXELS pixels. */
export async function decodeImage({ bytes, heic }) {
    if (heic) return decodeHeic(bytes);
    const image = sharp(bytes, { autoOrient: true, failOn: "error" });
    const size = (await image.metadata()).autoOrient;
    return toRaster(
        image.flatten({ background: "white" }).resize({ width: Math.ceil(size.width * getWorkingScale(size)) }),
    );
}
