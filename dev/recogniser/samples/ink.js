import { clamp } from "@novanta/backend/services/scan/image/numbers.js";
import { blurPlane, createNoiseField, createPlane, samplePlane } from "./plane.js";

// Each function returns a damaged copy of `ink`, a plane of coverage from 0 to 1.

function mapPixels(ink, getCoverage) {
    const output = createPlane(ink.width, ink.height);
    for (let y = 0, index = 0; y < ink.height; y++) {
        for (let x = 0; x < ink.width; x++, index++) output.data[index] = getCoverage(ink.data[index], x, y, index);
    }
    return output;
}

/** Prints in the dots of a thermal or dot-matrix head. */
export function rasterizeInk(ink, capHeight, random) {
    const dotHeight = capHeight / random.between(11, 22);
    const dotWidth = dotHeight * random.between(0.6, 0.8);
    const threshold = random.between(0.25, 0.5);
    const gapCoverage = random.pick([1, 1, 0.6, 0.2]);
    const snapToDot = (position, size) => (Math.floor(position / size) + 0.5) * size;
    return mapPixels(ink, (_, x, y) => {
        if (samplePlane(ink, snapToDot(x, dotWidth), snapToDot(y, dotHeight)) < threshold) return 0;
        return y % dotHeight < 1 ? gapCoverage : 1;
    });
}

/** Thickens the strokes and rounds their corners. */
export function spreadInk(ink, random) {
    const gain = random.between(1.5, 3);
    return mapPixels(blurPlane(ink, random.between(0.7, 1.4)), (coverage) => Math.min(1, coverage * gain));
}

/** Fades the ink in grains or in large patches. */
export function fadeInk(ink, random) {
    const field = createNoiseField(ink, random.pick([4, 7, 20, 50, 120]), random);
    const minOpacity = random.between(0.15, 0.6);
    return mapPixels(ink, (coverage, x, y, index) => coverage * clamp(2.4 * field[index] - 0.4, minOpacity, 1));
}

/** Erases small spots of the ink, as worn or dusty thermal paper does. */
export function chipInk(ink, random) {
    const field = createNoiseField(ink, random.between(1.5, 4), random);
    const threshold = random.between(0.15, 0.36);
    return mapPixels(ink, (coverage, x, y, index) => (field[index] > threshold ? coverage : 0));
}

/** Adds a weaker copy of the ink, as a double strike or a reflection does. */
export function doubleInk(ink, random) {
    const [dx, dy, opacity] = [random.between(-4, 4), random.between(-6, 6), random.between(0.25, 0.6)];
    return mapPixels(ink, (coverage, x, y) => Math.max(coverage, opacity * samplePlane(ink, x + dx, y + dy)));
}

/** Erases a few columns, as dead dots of a print head do, and weakens some rows, as an uneven paper feed does. */
export function streakInk(ink, random) {
    const columnOpacities = new Float32Array(ink.width).fill(1);
    for (let count = random.int(0, 1 + ink.width / 64); count > 0; count--) {
        const x = random.int(0, ink.width);
        columnOpacities.fill(random.between(0, 0.3), x, x + random.int(1, 3));
    }
    const rowOpacities = new Float32Array(ink.height).fill(1);
    for (let count = random.int(0, 2); count > 0; count--) {
        const [y, rowCount] = [random.int(0, ink.height), random.pick([2, 3, 4, 5, 10, 20])];
        rowOpacities.fill(random.between(rowCount > 4 ? 0.2 : 0, 0.5), y, y + rowCount);
    }
    return mapPixels(ink, (coverage, x, y) => coverage * columnOpacities[x] * rowOpacities[y]);
}

/** Draws a fold: a grey line beside a highlight that hides most of the ink. */
export function creaseInk(ink, random) {
    const isVertical = random.chance(0.3);
    const angle = (isVertical ? 0 : Math.PI / 2) + random.pick([0, Math.PI]) + random.between(-0.15, 0.15);
    const [normalX, normalY] = [Math.cos(angle), Math.sin(angle)];
    const [originX, originY] = [random.between(0, ink.width), random.between(0.15, 0.85) * ink.height];
    const halfWidth = random.between(2.5, isVertical ? 5 : 8);
    const [shade, veil] = [random.between(0.1, 0.6), random.between(0.5, 1)];
    return mapPixels(ink, (coverage, x, y) => {
        const distance = ((x - originX) * normalX + (y - originY) * normalY) / halfWidth;
        const shaded = coverage + (1 - coverage) * shade * Math.max(0, 1 - Math.abs(distance + 1));
        return shaded * (1 - veil * Math.max(0, 1 - (distance - 0.3) ** 2));
    });
}

/** Resamples the ink as a small screenshot does, in which a capital is 7 to 11 pixels high. */
export function undersampleInk(ink, capHeight, random) {
    const stepY = capHeight / random.between(7, 11);
    const stepX = 0.75 * stepY;
    const blurred = blurPlane(ink, 0.35 * stepX, 0.35 * stepY);
    const grid = createPlane(Math.ceil(ink.width / stepX), Math.ceil(ink.height / stepY));
    const samples = mapPixels(grid, (_, x, y) => samplePlane(blurred, x * stepX, y * stepY));
    return mapPixels(ink, (_, x, y) => samplePlane(samples, x / stepX, y / stepY));
}

/** Smears the ink along a short line, as camera shake does. */
export function shakeInk(ink, random) {
    const [dx, dy] = [random.between(-3.5, 3.5), random.between(-5, 5)];
    return mapPixels(
        ink,
        (coverage, x, y) => (coverage + samplePlane(ink, x + dx, y + dy) + samplePlane(ink, x - dx, y - dy)) / 3,
    );
}

/** Blurs the columns from `left` to `right` by `sigma`, or covers them with a blot when `sigma` is null. */
export function smudgeInk(ink, left, right, sigma) {
    const isInside = (x) => x >= left && x < right;
    const getBlotCoverage = (x, y) => {
        const distance = Math.hypot((2 * x - left - right) / (right - left + 6), (2.2 * y) / ink.height - 1.1);
        return distance < 1 ? 1 : 0;
    };
    const smudge = sigma
        ? blurPlane(
              mapPixels(ink, (coverage, x) => (isInside(x) ? coverage : 0)),
              0.75 * sigma,
              sigma,
          )
        : mapPixels(ink, (_, x, y) => getBlotCoverage(x, y));
    return mapPixels(ink, (coverage, x, y, index) => Math.min(1, (isInside(x) ? 0 : coverage) + smudge.data[index]));
}

/** Halves the resolution, and bends the line by `{ slope, shear, amplitude, frequency, phase }`. */
export function downsampleInk(ink, { slope, shear, amplitude, frequency, phase }) {
    const output = createPlane(ink.width / 2, ink.height / 2);
    for (let x = 0; x < output.width; x++) {
        const drop = slope * (x / output.width - 0.5) + amplitude * Math.sin(x * frequency + phase);
        for (let y = 0; y < output.height; y++) {
            const shift = shear * (y / output.height - 0.5);
            output.data[y * output.width + x] = samplePlane(ink, 2 * x + 0.5 + shift, 2 * y + 0.5 + drop);
        }
    }
    return output;
}
