export const rightOf = (box) => box.x + box.width;
export const bottomOf = (box) => box.y + box.height;
export const middleOf = (box) => box.y + box.height / 2;

export function enclose(boxes) {
    const x = Math.min(...boxes.map((box) => box.x));
    const y = Math.min(...boxes.map((box) => box.y));
    return { x, y, width: Math.max(...boxes.map(rightOf)) - x, height: Math.max(...boxes.map(bottomOf)) - y };
}

/** The part that two boxes share. A negative width or height is the gap between them. */
export function intersect(one, other) {
    const x = Math.max(one.x, other.x);
    const y = Math.max(one.y, other.y);
    return {
        x,
        y,
        width: Math.min(rightOf(one), rightOf(other)) - x,
        height: Math.min(bottomOf(one), bottomOf(other)) - y,
    };
}

export function grow({ x, y, width, height }, across, down = across) {
    return { x: x - across, y: y - down, width: width + 2 * across, height: height + 2 * down };
}

/** The box in whole pixels of an image `scale` times as large. */
export function inPixels({ x, y, width, height }, scale = 1) {
    const round = (value) => Math.round(value * scale);
    return { x: round(x), y: round(y), width: round(width), height: round(height) };
}

/** The box that a band would fill if it lay level. */
export function boxOfBand({ x, y, length, thickness }) {
    return { x: x - length / 2, y: y - thickness / 2, width: length, height: thickness };
}

/** Returns the part of `band` between two distances along it, in pixels from its centre. */
export function sliceBand(band, start, end) {
    const shift = (start + end) / 2;
    const [x, y] = [band.x + shift * Math.cos(band.angle), band.y + shift * Math.sin(band.angle)];
    return { ...band, x, y, length: end - start };
}

export function bandOfBox(box) {
    return {
        x: box.x + box.width / 2,
        y: middleOf(box),
        length: box.width,
        thickness: box.height,
        angle: 0,
        spine: [],
    };
}

/** Whether a box and any of the others mostly cover one another. */
export function liesOn(box, others) {
    return others.some((other) => {
        const { width, height } = intersect(box, other);
        return width > Math.min(box.width, other.width) / 2 && height > Math.min(box.height, other.height) / 2;
    });
}

export const bandsOf = (items) => items.map(({ band }) => band);
export const boxesOf = (items) => bandsOf(items).map(boxOfBand);
