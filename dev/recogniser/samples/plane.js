// A plane is `{ data, width, height }`, with one float for each pixel.
import { clamp, sum } from "@novanta/backend/services/scan/image/numbers.js";

export const createPlane = (width, height) => ({ data: new Float32Array(width * height), width, height });

/** Convolves the rows of `plane` with `kernel`, and returns the result transposed. */
function convolveAndTranspose({ data, width, height }, kernel) {
    const output = createPlane(height, width);
    const radius = (kernel.length - 1) / 2;
    const paddedRow = new Float32Array(width + 2 * radius);
    for (let y = 0; y < height; y++) {
        paddedRow.fill(data[y * width], 0, radius).fill(data[(y + 1) * width - 1], width + radius);
        paddedRow.set(data.subarray(y * width, (y + 1) * width), radius);
        for (let x = 0; x < width; x++) {
            let total = 0;
            for (let tap = 0; tap < kernel.length; tap++) total += kernel[tap] * paddedRow[x + tap];
            output.data[x * height + y] = total;
        }
    }
    return output;
}

function createGaussianKernel(sigma) {
    const radius = Math.round(2.2 * sigma);
    const weights = new Float32Array(2 * radius + 1).map((_, index) =>
        Math.exp(-(((index - radius) / sigma) ** 2) / 2),
    );
    const total = sum(weights);
    return weights.map((weight) => weight / total);
}

export function blurPlane(plane, sigmaX, sigmaY = sigmaX) {
    return convolveAndTranspose(
        convolveAndTranspose(plane, createGaussianKernel(sigmaX)),
        createGaussianKernel(sigmaY),
    );
}

/** Returns the bilinear interpolation of `plane` at a point, which is clamped to the plane. */
export function samplePlane({ data, width, height }, pointX, pointY) {
    const x = clamp(pointX, 0, width - 1.001);
    const y = clamp(pointY, 0, height - 1.001);
    const [left, top] = [Math.floor(x), Math.floor(y)];
    const index = top * width + left;
    const upper = data[index] + (data[index + 1] - data[index]) * (x - left);
    const lower = data[index + width] + (data[index + width + 1] - data[index + width]) * (x - left);
    return upper + (lower - upper) * (y - top);
}

/** Returns smooth noise between 0 and 1 of the size of `plane`, with features about `scale` pixels wide. */
export function createNoiseField({ width, height }, scale, random) {
    const grid = createPlane(Math.ceil(width / scale) + 2, Math.ceil(height / scale) + 2);
    for (let index = 0; index < grid.data.length; index++) grid.data[index] = random.between(0, 1);
    const field = new Float32Array(width * height);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) field[y * width + x] = samplePlane(grid, x / scale, y / scale);
    }
    return field;
}
