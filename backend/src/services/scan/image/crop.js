import sharp from "sharp";
import { enclose, grow, inPixels, intersect } from "./boxes.js";
import { median } from "./numbers.js";

const MAX_SIDE = 720;

/** A picture of the rows that `box` covers, as wide as the slip's text: `{ uri, aspectRatio }`, or null off the page. */
export async function cropRows({ page, sheet }, { y, height }) {
    const boxes = page.lines.map(({ box }) => box);
    const margin = median(boxes.map((box) => box.height)) / 4;
    const rows = grow({ ...enclose([...boxes, ...page.smudges]), y, height }, 2 * margin, margin);
    const area = intersect(inPixels(rows), { x: 0, y: 0, width: page.width, height: page.height });
    if (area.width <= 0 || area.height <= 0) return null;

    const jpeg = await sharp(sheet)
        .extract({ left: area.x, top: area.y, width: area.width, height: area.height })
        .resize(MAX_SIDE, MAX_SIDE, { fit: "inside", withoutEnlargement: true })
        .jpeg({ quality: 65 })
        .toBuffer();
    return { uri: `data:image/jpeg;base64,${jpeg.toString("base64")}`, aspectRatio: area.width / area.height };
}
