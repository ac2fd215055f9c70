import sharp from "sharp";
import { bottomOf, intersect, rightOf } from "../image/boxes.js";
import { getWorkingScale } from "../image/decode.js";
import { openHeic } from "../image/heic.js";
import { toRaster } from "../image/raster.js";

function pasteRaster(target, { data, width, height }, left, top) {
    for (let row = 0; row < height; row++) {
        target.data.set(data.subarray(row * width * 3, (row + 1) * width * 3), ((top + row) * target.width + left) * 3);
    }
}

/** Returns the working raster of a HEIC file. Each tile is downscaled as it is decoded, which bounds the memory. */
export default async function decodeHeicTiles(bytes) {
    const { tiles, ...size } = openHeic(bytes);
    const scaleLength = (length) => Math.round(length * getWorkingScale(size));
    const [width, height] = [size.width, size.height].map(scaleLength);
    const raster = { data: new Uint8Array(width * height * 3), width, height };

    for (const { box, data, raw } of tiles) {
        const visible = intersect(box, { x: 0, y: 0, ...size });
        const [left, top, right, bottom] = [visible.x, visible.y, rightOf(visible), bottomOf(visible)].map(scaleLength);
        if (right <= left || bottom <= top) continue;
        const tile = sharp(data, { raw })
            .extract({ left: 0, top: 0, width: visible.width, height: visible.height })
            .flatten({ background: "white" })
            .resize(right - left, bottom - top, { fit: "fill" });
        pasteRaster(raster, await toRaster(tile), left, top);
    }
    return raster;
}
