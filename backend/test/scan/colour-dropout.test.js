import { expect, test } from "vitest";
import { dropOutColours } from "../../src/services/scan/image/colour-dropout.js";

const PAPER = [240, 220, 180];

const dropOutPixel = (colour) => [
    ...dropOutColours({ data: Uint8Array.from(colour), width: 1, height: 1 }, PAPER).data,
];

test.each([
    { name: "blue pen", colour: [40, 50, 170] },
    { name: "yellow highlighter", colour: [240, 210, 40] },
])("$name becomes the colour of the paper", ({ colour }) => {
    expect(dropOutPixel(colour)).toEqual(PAPER.map((level) => expect.closeTo(level, -1)));
});

test("grey print in warm light is unchanged", () => {
    expect(dropOutPixel([120, 110, 90])).toEqual([120, 110, 90]);
});

test("black print under highlighter stays dark", () => {
    expect(Math.max(...dropOutPixel([40, 35, 7]))).toBeLessThan(70);
});
