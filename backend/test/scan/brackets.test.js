import { expect, test } from "vitest";
import { restoreClosingBracket } from "../../src/services/scan/image/brackets.js";

const createWord = (text) => ({ text, glyphs: [...text].map((character) => ({ character })) });

test.each([
    { voted: "(SERIE A", otherReading: "(SERIE A)", expected: "(SERIE A)" },
    { voted: "[2-1", otherReading: "[2-1]", expected: "[2-1]" },
    { voted: "BTTS (90", otherReading: "BTTS (90", expected: "BTTS (90" },
    { voted: "(X) 1.85", otherReading: "(X) 1.85)", expected: "(X) 1.85" },
])("$voted is $expected when another view reads $otherReading", ({ voted, otherReading, expected }) => {
    const words = restoreClosingBracket(voted.split(" ").map(createWord), [createWord(otherReading)]);
    expect(words.map(({ text }) => text).join(" ")).toBe(expected);
});
