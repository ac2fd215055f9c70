import { expect, test } from "vitest";
import { range } from "../../src/services/scan/image/numbers.js";
import { findPaper } from "../../src/services/scan/image/paper.js";

const FRAME = { x: 0, y: 0, width: 600, height: 800 };
const LINE_HEIGHT = 20;

const createBand = (x, y, length) => ({ x, y, length, thickness: LINE_HEIGHT, angle: 0, spine: [] });

/** Whether a price at x = 520 is on the paper when the photo has `colour` right of x = 400, from `top` to `bottom`. */
async function isPriceOnPaper({ top, bottom, colour = [150, 150, 150] }) {
    const { width, height } = FRAME;
    const data = new Uint8Array(width * height * 3).fill(235);
    for (let y = top; y < bottom; y++) {
        for (let x = 400; x < width; x++) data.set(colour, (y * width + x) * 3);
    }
    const price = createBand(520, 415, 60);
    const bands = [...range(0, 20).map((row) => createBand(200, 100 + 30 * row, 260)), price];

    const isOnPaper = await findPaper({ data, width, height }, { angle: 0, lineHeight: LINE_HEIGHT }, FRAME, bands);
    return isOnPaper(price);
}

/** Returns how many of 8 prices at x = 470, `priceStep` pixels apart, are on the paper beyond a thin line at x = 400. */
async function countPricesBeyondLine(priceStep) {
    const { width, height } = FRAME;
    const data = new Uint8Array(width * height * 3).fill(235);
    for (let y = 40; y < 760; y++) data.fill(150, (y * width + 400) * 3, (y * width + 403) * 3);
    const prices = range(0, 7).map((row) => createBand(470, 160 + priceStep * row, 60));
    const bands = [...range(0, 20).map((row) => createBand(200, 100 + 30 * row, 260)), ...prices];

    const isOnPaper = await findPaper({ data, width, height }, { angle: 0, lineHeight: LINE_HEIGHT }, FRAME, bands);
    return prices.filter(isOnPaper).length;
}

test("the prices of a receipt under the slip are off the paper", async () => {
    expect(await countPricesBeyondLine(67)).toBe(0);
});

test("prices that are level with their rows beyond a table's rule are on the paper", async () => {
    expect(await countPricesBeyondLine(60)).toBe(8);
});

test("text beyond an edge that spans the slip is off the paper", async () => {
    expect(await isPriceOnPaper({ top: 40, bottom: 760 })).toBe(false);
});

test("text beyond the edge of a stain is on the paper", async () => {
    expect(await isPriceOnPaper({ top: 280, bottom: 540 })).toBe(true);
});

test("text on the pink stripe at the end of a roll is on the paper", async () => {
    expect(await isPriceOnPaper({ top: 40, bottom: 760, colour: [230, 150, 175] })).toBe(true);
});
