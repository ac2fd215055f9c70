import { printSlip } from "@novanta/dev/printer/print.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeImage } from "../../src/services/scan/image/decode.js";
import { applyClosing, applyOpening } from "../../src/services/scan/image/morphology.js";
import { getByteQuantile, quantile } from "../../src/services/scan/image/numbers.js";
import { hasUniformBackground } from "../../src/services/scan/image/raster.js";

const pixelArrays = fc.uint8Array({ minLength: 1, maxLength: 50, size: "max" });

const filterWindows = (pixels, select) =>
    pixels.map((_, index) => select(...pixels.subarray(Math.max(0, index - 1), index + 2)));

test("closing is a maximum filter followed by a minimum filter", () => {
    const property = fc.property(pixelArrays, (pixels) => {
        expect(applyClosing(pixels, [1], [1])).toEqual(filterWindows(filterWindows(pixels, Math.max), Math.min));
    });
    fc.assert(property, { seed: 1 });
});

test("opening removes a narrow maximum and keeps a wide one", () => {
    const pixels = Uint8Array.of(0, 0, 9, 9, 0, 0, 200, 200, 200, 0, 0);
    expect([...applyOpening(pixels, [1], [1])]).toEqual([0, 0, 0, 0, 0, 0, 200, 200, 200, 0, 0]);
});

test("getByteQuantile equals quantile", () => {
    const property = fc.property(pixelArrays, fc.integer({ min: 0, max: 100 }), (pixels, percent) => {
        expect(getByteQuantile(pixels, percent / 100)).toBe(quantile(pixels, percent / 100));
    });
    fc.assert(property, { seed: 1 });
});

test.each([
    { name: "a screenshot", options: { layout: "shareCard" }, expected: true },
    { name: "a photo", options: { damage: ["noise"] }, expected: false },
])("hasUniformBackground is $expected for $name", async ({ options, expected }) => {
    const selections = [{ home: "Lecce", away: "Parma", market: "result", pick: "2", odds: 4.5 }];
    const { image } = await printSlip({ selections }, options);
    expect(hasUniformBackground(await decodeImage({ bytes: image }))).toBe(expected);
});
