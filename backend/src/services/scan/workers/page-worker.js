import { workerData } from "piscina";
import { decodeImage } from "../image/decode.js";
import { readPage } from "../image/page.js";
import { fromRaster } from "../image/raster.js";
import { startNetworks } from "./networks.js";

const networks = await startNetworks(workerData.threads);

/** Gives `{ page, sheet }`, the sheet as a JPEG to cut crops from; `{ page: null }` without text; or `{ broken }`. */
export default async function readImage(image) {
    const photo = await decodeImage(image).catch(() => null);
    if (!photo) return { broken: true };
    const reading = await readPage(networks, photo);
    if (!reading) return { page: null };
    return { page: reading.page, sheet: await fromRaster(reading.sheet).jpeg({ optimiseCoding: false }).toBuffer() };
}
