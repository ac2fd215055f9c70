import { expect, test } from "vitest";
import { doubtStampedWords, measureNeutrality } from "../../src/services/scan/image/stamps.js";
import { measureStrip } from "../../src/services/scan/image/strip.js";

test.each([
    { name: "a pink stamp", paper: [240, 238, 230], ink: [230, 160, 175], expected: true },
    { name: "faded print", paper: [240, 238, 230], ink: [190, 188, 184], expected: false },
    { name: "faded print under a highlighter", paper: [240, 235, 90], ink: [190, 186, 72], expected: false },
])("doubtful is $expected for $name", ({ paper, ink, expected }) => {
    const pixels = Array.from({ length: 48 * 48 }, (_, index) => (index % 4 === 0 ? ink : paper));
    const strip = { data: Uint8Array.from(pixels.flat()), width: 48, height: 48 };
    const measures = measureStrip(strip);
    const words = [{ text: "IT", doubtful: false }];
    const cell = { words, contrast: measures.contrast, neutrality: measureNeutrality(strip, measures) };
    expect(doubtStampedWords(cell, { contrast: 200 }).words[0].doubtful).toBe(expected);
});
