import { expect, test } from "vitest";
import { createAlphabet, decodeGlyphs, isPrintedRule } from "../../src/services/scan/image/glyphs.js";
import { CLASSES } from "../../src/services/scan/model/classes.js";

const BLANK = { "": 1 };

/** Decodes `frames`, each of which maps characters to their probabilities. */
function decodeFrames(frames) {
    const data = Float32Array.from(frames.flatMap((frame) => CLASSES.map((character) => frame[character] ?? 0)));
    return decodeGlyphs({ data, dims: [1, frames.length, CLASSES.length] }, createAlphabet(CLASSES));
}

test.each([
    { name: "a repeated letter", frames: [{ T: 1 }, { T: 1 }], expected: "T" },
    { name: "a letter repeated after a blank", frames: [{ T: 1 }, BLANK, { T: 1 }], expected: "TT" },
    { name: "a point and then a comma", frames: [{ ".": 0.75, "": 0.25 }, { ",": 1 }], expected: "," },
    { name: "two narrow letters", frames: [{ i: 1 }, { l: 1 }], expected: "il" },
])("$name decodes to $expected", ({ frames, expected }) => {
    expect(decodeFrames(frames).map(({ character }) => character)).toEqual([...expected]);
});

test("a glyph's likelihood includes its lookalikes", () => {
    expect(decodeFrames([{ O: 0.75, 0: 0.25 }])).toMatchObject([{ character: "O", likelihood: 1 }]);
});

test("a rejected character lowers the likelihood of the nearest glyph", () => {
    expect(decodeFrames([{ 1: 1 }, { "": 0.75, X: 0.25 }])).toMatchObject([{ character: "1", likelihood: 0.75 }]);
});

test.each([
    { text: "********", expected: true },
    { text: "X-X-X-X-", expected: true },
    { text: ".......X", expected: false },
    { text: "***F***", expected: false },
])("isPrintedRule is $expected for $text", ({ text, expected }) => {
    const glyphs = decodeFrames([...text].flatMap((character) => [{ [character]: 1 }, BLANK]));
    expect(isPrintedRule(glyphs)).toBe(expected);
});
