import { enclose } from "./boxes.js";

const MESH = 16;
const EVEN_BYTES = 0x00ff00ff;

/** Linear interpolation of the two bytes of EVEN_BYTES at once. `weight` and both 16-bit results are in 256ths. */
const interpolateBytes = (first, second, weight) =>
    (Math.imul(first & EVEN_BYTES, 256 - weight) + Math.imul(second & EVEN_BYTES, weight)) | 0;

/** Linear interpolation of two results of `interpolateBytes`, rounded to a byte. */
const interpolateLevels = (upper, lower, weight) => ((upper << 8) + Math.imul(lower - upper, weight) + 32768) >> 16;

/** Fills the RGB `row` by bilinear sampling along the polyline `xs`, `ys`, which has a vertex every MESH pixels. */
function sampleRow({ pixels, width, height }, row, xs, ys) {
    const stride = (width * 3) | 0;
    const maxX = ((width - 1) * 256 - 1) | 0;
    const maxY = ((height - 1) * 256 - 1) | 0;
    for (let vertex = 0, offset = 0; offset < row.length; vertex++) {
        const startX = xs[vertex] * 256;
        const startY = ys[vertex] * 256;
        const stepX = (xs[vertex + 1] * 256 - startX) / MESH;
        const stepY = (ys[vertex + 1] * 256 - startY) / MESH;
        for (let step = 0; step < MESH && offset < row.length; step++, offset += 3) {
            const x = Math.max(0, Math.min(maxX, (startX + step * stepX) | 0));
            const y = Math.max(0, Math.min(maxY, (startY + step * stepY) | 0));
            const index = (Math.imul(y >> 8, stride) + Math.imul(x >> 8, 3)) | 0;
            // The right pixel is read from one byte earlier, which keeps the raster's last one within bounds.
            const topLeft = pixels.getInt32(index, true);
            const topRight = pixels.getInt32(index + 2, true) >> 8;
            const bottomLeft = pixels.getInt32(index + stride, true);
            const bottomRight = pixels.getInt32(index + stride + 2, true) >> 8;
            const topRedBlue = interpolateBytes(topLeft, topRight, x & 255);
            const bottomRedBlue = interpolateBytes(bottomLeft, bottomRight, x & 255);
            const topGreen = interpolateBytes(topLeft >> 8, topRight >> 8, x & 255) & 0xffff;
            const bottomGreen = interpolateBytes(bottomLeft >> 8, bottomRight >> 8, x & 255) & 0xffff;
            row[offset] = interpolateLevels(topRedBlue & 0xffff, bottomRedBlue & 0xffff, y & 255);
            row[offset + 1] = interpolateLevels(topGreen, bottomGreen, y & 255);
            row[offset + 2] = interpolateLevels(topRedBlue >>> 16, bottomRedBlue >>> 16, y & 255);
        }
    }
}

/**
 * Returns a raster whose pixel (x, y) is sampled at the point `locate(x, y)` of `source`.
 * `locate` must be smooth, because it is evaluated only every MESH pixels.
 */
export function warp(source, width, height, locate) {
    const data = new Uint8Array(width * height * 3);
    const pixels = new DataView(source.data.buffer, source.data.byteOffset, source.data.length);
    const sourceView = { pixels, width: source.width, height: source.height };
    const vertexCount = Math.ceil(width / MESH) + 1;
    const locateVertices = (y) => Array.from({ length: vertexCount }, (_, column) => locate(column * MESH, y));
    const [xs, ys] = [new Float64Array(vertexCount), new Float64Array(vertexCount)];
    let upper = locateVertices(0);
    for (let top = 0; top < height; top += MESH) {
        const lower = locateVertices(top + MESH);
        for (let y = top; y < Math.min(height, top + MESH); y++) {
            const weight = (y - top) / MESH;
            for (let vertex = 0; vertex < vertexCount; vertex++) {
                xs[vertex] = upper[vertex].x + (lower[vertex].x - upper[vertex].x) * weight;
                ys[vertex] = upper[vertex].y + (lower[vertex].y - upper[vertex].y) * weight;
            }
            sampleRow(sourceView, data.subarray(y * width * 3, (y + 1) * width * 3), xs, ys);
        }
        upper = lower;
    }
    return { data, width, height };
}

/** Where a point of a photo lies once the photo is turned so that text at `angle` is level. */
export function turn({ x, y }, angle) {
    return { x: x * Math.cos(angle) + y * Math.sin(angle), y: y * Math.cos(angle) - x * Math.sin(angle) };
}

/** Returns the box that encloses a raster once it is turned by `angle`. */
export function getTurnedBox({ width, height }, angle) {
    const corners = [0, width].flatMap((x) => [0, height].map((y) => turn({ x, y }, angle)));
    return enclose(corners.map((corner) => ({ ...corner, width: 0, height: 0 })));
}

/** Cuts out a band, `{ x, y, length, thickness, angle }` about its centre, as a level strip of the given size. */
export function cutBand(source, band, width, height) {
    return warp(source, width, height, (x, y) => {
        const offset = turn(
            { x: ((x + 0.5) / width - 0.5) * band.length, y: ((y + 0.5) / height - 0.5) * band.thickness },
            -band.angle,
        );
        return { x: band.x + offset.x - 0.5, y: band.y + offset.y - 0.5 };
    });
}

/**
 * Cuts `frame` out of the photo as it looks once turned by `angle`, undoing each point's `shift` and `drop`.
 * The result's `locateInPhoto(column, row)` maps its pixels back.
 */
export function cutUpright(photo, angle, frame, scale, { shift = () => 0, drop = () => 0 } = {}) {
    function locateInPhoto(column, row) {
        const [left, y] = [frame.x + (column + 0.5) / scale, frame.y + (row + 0.5) / scale];
        const x = left + shift(left, y);
        const point = turn({ x, y: y + drop(x, y) }, -angle);
        return { x: point.x - 0.5, y: point.y - 0.5 };
    }
    const [width, height] = [Math.ceil(frame.width * scale), Math.ceil(frame.height * scale)];
    return { ...warp(photo, width, height, locateInPhoto), locateInPhoto };
}
