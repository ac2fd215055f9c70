import { findBlobs } from "./blobs.js";
import { sum } from "./numbers.js";
import { resized } from "./raster.js";

const GRID = 32;
const TILE_PIXELS = 640_000;
const TILE_MARGIN = 64;
const TEXT_LIKELIHOOD = 0.3;
const MIN_BLOB_PIXELS = 10;
// The network marks only the core of a line; this ratio grows the core back to the whole line.
const UNCLIP_RATIO = 1.6;
// A blob shorter than this many times its thickness has no direction of its own.
const MIN_ELONGATION = 3;

const onGrid = (size) => Math.max(GRID, Math.round(size / GRID) * GRID);

/** Tall images go through in overlapping tiles, which bounds the network's memory. */
async function textMask(networks, { data, width, height }) {
    const mask = new Uint8Array(width * height);
    const tileHeight = Math.max(onGrid(TILE_PIXELS / width), TILE_MARGIN * 4);
    for (let done = 0; done < height;) {
        const top = Math.max(0, done - TILE_MARGIN);
        const bottom = Math.min(height, top + tileHeight);
        const tile = { data: data.subarray(top * width * 3, bottom * width * 3), width, height: bottom - top };
        const likelihoods = (await networks.detect(tile)).data;
        const end = bottom === height ? height : bottom - TILE_MARGIN;
        for (let pixel = done * width; pixel < end * width; pixel++) {
            mask[pixel] = likelihoods[pixel - top * width] > TEXT_LIKELIHOOD ? 1 : 0;
        }
        done = end;
    }
    return mask;
}

const centreOf = (points) => ({
    x: sum(points.map(({ x }) => x)) / points.length,
    y: sum(points.map(({ y }) => y)) / points.length,
});

/** The direction of the points' long axis, or null when they have none. */
function directionOf(points, centre) {
    let [xx, yy, xy] = [0, 0, 0];
    for (const { x, y } of points) {
        xx += (x - centre.x) ** 2;
        yy += (y - centre.y) ** 2;
        xy += (x - centre.x) * (y - centre.y);
    }
    const spread = Math.hypot(xx - yy, 2 * xy);
    const elongation = Math.sqrt((xx + yy + spread) / (xx + yy - spread));
    return elongation < MIN_ELONGATION ? null : Math.atan2(2 * xy, xx - yy) / 2;
}

function fitBand(points, pixelSize) {
    const centre = centreOf(points);
    const direction = directionOf(points, centre);
    const angle = direction ?? 0;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const offsets = points.map(({ x, y }) => (x - centre.x) * cos + (y - centre.y) * sin);
    const start = offsets.reduce((a, b) => Math.min(a, b));
    const end = offsets.reduce((a, b) => Math.max(a, b));
    const length = end - start + pixelSize;
    const thickness = (points.length * pixelSize ** 2) / length;
    const margin = (UNCLIP_RATIO * length * thickness) / (length + thickness);

    const pieces = Array.from({ length: Math.max(2, Math.round(length / thickness / 5)) }, () => []);
    points.forEach((point, at) => pieces[Math.floor(((offsets[at] - start) / length) * pieces.length)].push(point));
    return {
        x: centre.x + (cos * (start + end)) / 2,
        y: centre.y + (sin * (start + end)) / 2,
        length: length + margin,
        thickness: thickness + margin,
        angle,
        spine: direction === null ? [] : pieces.filter((piece) => piece.length > 0).map(centreOf),
    };
}

/**
 * Finds the runs of text, looking at the raster at the given scale. Each is a band in the raster's own pixels;
 * its `spine` is a few points along its middle, which bend as the paper does.
 */
export async function detectBands(networks, raster, scale) {
    const view = await resized(raster, scale, onGrid);
    const [stepX, stepY] = [raster.width / view.width, raster.height / view.height];
    const toPoint = (pixel) => ({
        x: ((pixel % view.width) + 0.5) * stepX,
        y: (Math.floor(pixel / view.width) + 0.5) * stepY,
    });
    return findBlobs(await textMask(networks, view), view.width)
        .filter((blob) => blob.length >= MIN_BLOB_PIXELS)
        .map((blob) => fitBand(blob.map(toPoint), Math.sqrt(stepX * stepY)));
}
