/** The connected groups of a mask's set pixels, each a list of pixel indexes. */
export function findBlobs(mask, width) {
    const unseen = mask.slice();
    const blobs = [];
    for (let start = 0; start < unseen.length; start++) {
        if (!unseen[start]) continue;
        const blob = [];
        const take = (pixel) => {
            if (!unseen[pixel]) return;
            unseen[pixel] = 0;
            blob.push(pixel);
        };
        take(start);
        for (let next = 0; next < blob.length; next++) {
            const pixel = blob[next];
            const column = pixel % width;
            if (column > 0) take(pixel - 1);
            if (column < width - 1) take(pixel + 1);
            if (pixel >= width) take(pixel - width);
            if (pixel + width < unseen.length) take(pixel + width);
        }
        blobs.push(blob);
    }
    return blobs;
}
