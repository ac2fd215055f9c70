const MESH = 16;

/** Fills `count` pixels from `out` on, sampling the source along a straight line. Weights are in 256ths. */
function sampleRun({ data: pixels, width, height }, data, out, count, x, y, stepX, stepY) {
    const stride = width * 3;
    const [maxX, maxY] = [(width - 1) * 256 - 1, (height - 1) * 256 - 1];
    for (let step = 0; step < count; step++) {
        const fromX = Math.max(0, Math.min(maxX, ((x + step * stepX) * 256) | 0));
        const fromY = Math.max(0, Math.min(maxY, ((y + step * stepY) * 256) | 0));
        const across = fromX & 255;
        const down = fromY & 255;
        const first = (fromY >> 8) * stride + (fromX >> 8) * 3;
        for (let at = first; at < first + 3; at++) {
            const upper = pixels[at] * (256 - across) + pixels[at + 3] * across;
            const lower = pixels[at + stride] * (256 - across) + pixels[at + stride + 3] * across;
            data[out++] = (upper * (256 - down) + lower * down + 32768) >> 16;
        }
    }
}

/**
 * A new raster whose pixel (x, y) comes from the point `locate(x, y)` of the source.
 * `locate` must be smooth: it is asked only at the corners of a mesh.
 */
export function warp(source, width, height, locate) {
    const data = new Uint8Array(width * height * 3);
    const cornersAt = (y) =>
        Array.from({ length: Math.ceil(width / MESH) + 1 }, (_, column) => locate(column * MESH, y));
    let upper = cornersAt(0);
    for (let top = 0; top < height; top += MESH) {
        const lower = cornersAt(top + MESH);
        for (let y = top; y < Math.min(height, top + MESH); y++) {
            const share = (y - top) / MESH;
            const xs = upper.map((corner, at) => corner.x + (lower[at].x - corner.x) * share);
            const ys = upper.map((corner, at) => corner.y + (lower[at].y - corner.y) * share);
            for (let at = 0, left = 0; left < width; at++, left += MESH) {
                const stepX = (xs[at + 1] - xs[at]) / MESH;
                const stepY = (ys[at + 1] - ys[at]) / MESH;
                sampleRun(
                    source,
                    data,
                    (y * width + left) * 3,
                    Math.min(MESH, width - left),
                    xs[at],
                    ys[at],
                    stepX,
                    stepY,
                );
            }
        }
        upper = lower;
    }
    return { data, width, height };
}

/** Where a point of a photo lies once the photo is turned so that text at `angle` is level. */
export function turn({ x, y }, angle) {
    return { x: x * Math.cos(angle) + y * Math.sin(angle), y: y * Math.cos(angle) - x * Math.sin(angle) };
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

/** Cuts `frame` out of the photo as it looks once turned by `angle`, undoing each point's `shift` and `drop`. */
export function cutUpright(photo, angle, frame, scale, { shift = () => 0, drop = () => 0 } = {}) {
    return warp(photo, Math.ceil(frame.width * scale), Math.ceil(frame.height * scale), (column, row) => {
        const [left, y] = [frame.x + (column + 0.5) / scale, frame.y + (row + 0.5) / scale];
        const x = left + shift(left, y);
        const point = turn({ x, y: y + drop(x, y) }, -angle);
        return { x: point.x - 0.5, y: point.y - 0.5 };
    });
}
