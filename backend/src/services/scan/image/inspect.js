import sharp from "sharp";
import { Refusal } from "../../../refusal.js";

const FORMATS = ["jpeg", "png", "webp", "heif"];
const MAX_MEGAPIXELS = 60;
const MIN_SIDE = 32;
const MAX_ELONGATION = 40;

export const notAnImage = () => new Refusal(415, "not_an_image", "This is not a whole JPEG, PNG, WebP or HEIC image.");

export const noSlip = () => new Refusal(422, "no_slip", "No betting slip could be read there.");

/** Checks an upload by its header alone, so that a refusal never waits for a worker. */
export async function inspectImage(bytes) {
    let header;
    try {
        header = await sharp(bytes, { limitInputPixels: false }).metadata();
    } catch {
        throw notAnImage();
    }
    if (!FORMATS.includes(header.format)) throw notAnImage();

    const { width, height } = header.autoOrient;
    if (width * height > MAX_MEGAPIXELS * 1e6) {
        const message = `An image can have up to ${MAX_MEGAPIXELS} megapixels.`;
        throw new Refusal(413, "too_many_pixels", message, { limit: MAX_MEGAPIXELS });
    }
    const shortSide = Math.min(width, height);
    if (shortSide < MIN_SIDE || Math.max(width, height) > shortSide * MAX_ELONGATION) throw noSlip();
    return { bytes, width, height, heic: header.compression === "hevc" };
}
