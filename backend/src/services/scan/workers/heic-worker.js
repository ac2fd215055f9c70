import decodeHeic from "heic-decode";
import sharp from "sharp";
import { toWorkingRaster } from "../image/decode.js";

export default async function readHeic(bytes) {
    const { data, width, height } = await decodeHeic({ buffer: bytes });
    return toWorkingRaster(sharp(data, { raw: { width, height, channels: 4 } }));
}
