import { toRaster } from "@novanta/backend/services/scan/image/raster.js";
import { warp } from "@novanta/backend/services/scan/image/warp.js";
import sharp from "sharp";
import { layOnTable } from "./table.js";

const PHOTO = { short: 1500, long: 2000 };

export function fromCanvas(canvas) {
    return sharp(canvas.data(), { raw: { width: canvas.width, height: canvas.height, channels: 4 } }).removeAlpha();
}

/**
 * Maps a point, relative to the slip's centre, onto the flat slip. Its ends are foreshortened, and look wider when
 * `endLift` is positive, because they curl towards the camera.
 */
function unrollPoint({ x, y }, paperHeight, endLift) {
    const lift = endLift * Math.min(1, ((2 * y) / paperHeight) ** 2);
    return { x: x * (1 - lift), y: y * (1 + 1.3 * Math.abs(lift)) };
}

/** The sheet on a table, as a hand-held camera frames it. */
export async function frameScene(sheet, damage, random) {
    const table = await toRaster(fromCanvas(layOnTable(sheet, damage, random)));
    const amount = (name, low, high) => (damage.includes(name) ? random.pick([-1, 1]) * random.between(low, high) : 0);
    const quarters = amount("sideways", 1, 1) + amount("upsideDown", 2, 2);
    const tilt = amount("tilt", 0.05, 0.3) + random.between(-0.02, 0.02);
    const [leanX, leanY] = [
        amount("perspective", 0.03, 0.14) / table.width,
        amount("perspective", 0.1, 0.25) / table.height,
    ];
    const [bow, twist] = [amount("curl", 15, 45), amount("curl", 5, 25)];
    const ripple = amount("crumpling", 2, 4);
    const endLift = amount("rolledEnds", 0.05, 0.1);

    const { width: paperWidth, height: paperHeight } = sheet.canvas;
    const slant = Math.abs(Math.sin(tilt));
    const fit = Math.max(
        (paperWidth + paperHeight * slant) / PHOTO.short,
        (paperHeight + paperWidth * slant) / PHOTO.long,
    );
    const zoom = fit * random.between(1.12, 1.4);
    const [cos, sin] = [Math.cos, Math.sin].map((part) => zoom * part(tilt + (quarters * Math.PI) / 2));
    const [width, height] = quarters % 2 ? [PHOTO.long, PHOTO.short] : [PHOTO.short, PHOTO.long];

    return warp(table, width, height, (column, row) => {
        const flatX = (column - width / 2) * cos - (row - height / 2) * sin;
        const flatY = (column - width / 2) * sin + (row - height / 2) * cos;
        const depth = 1 + leanX * flatX + leanY * flatY;
        const { x, y } = unrollPoint({ x: flatX / depth, y: flatY / depth }, paperHeight, endLift);
        const side = Math.max(-1.2, Math.min(1.2, (2 * x) / paperWidth));
        const wave = ripple && ripple * Math.sin(x / 70 + y / 110) * Math.cos(y / 90 - x / 160);
        const curl = side * side * (bow * (1 + y / paperHeight) + twist * side);
        return { x: table.width / 2 + x + wave, y: table.height / 2 + y + curl + wave };
    });
}
