/** The connected groups of a mask's pixels that are 1, each a list of pixel indexes. */
export function findBlobs(mask, width) {
    const unseen = mask.slice();
    const blobs = [];

    function take(blob, pixel) {
        if (!unseen[pixel]) return;
        unseen[pixel] = 0;
        blob.push(pixel);
    }

    for (let start = unseen.indexOf(1); start >= 0; start = unseen.indexOf(1, start)) {
        const blob = [];
        take(blob, start);
        for (let next = 0; next < blob.length; next++) {
            const pixel = blob[next];
            const column = pixel % width;
            if (column > 0) take(blob, pixel - 1);
            if (column < width - 1) take(blob, pixel + 1);
            if (pixel >= width) take(blob, pixel - width);
            if (pixel + width < unseen.length) take(blob, pixel + width);
        }
        blobs.push(blob);
    }
    return blobs;
}

export function getBlobBounds(blob, width) {
    let [left, right, firstPixel, lastPixel] = [width, 0, Infinity, 0];
    for (const pixel of blob) {
        left = Math.min(left, pixel % width);
        right = Math.max(right, pixel % width);
        firstPixel = Math.min(firstPixel, pixel);
        lastPixel = Math.max(lastPixel, pixel);
    }
    const top = Math.floor(firstPixel / width);
    return { x: left, y: top, width: right - left + 1, height: Math.floor(lastPixel / width) - top + 1 };
}
