import { expect, test } from "vitest";
import { isShadow } from "../../src/services/scan/image/smudges.js";
import { describeCell } from "../../src/services/scan/image/verdict.js";
import { isBackgroundPrint, overlapsWatermark } from "../../src/services/scan/image/watermark.js";

const MEDIAN_INK = { lineHeight: 30, contrast: 200 };

test("gradual fading is not a watermark", () => {
    expect(overlapsWatermark([48, 55, 64, 75, 90, 120, 160])).toBe(false);
});

test.each([
    { contrast: 50, expected: true },
    { contrast: 190, expected: false },
])("isBackgroundPrint is $expected for large lettering with contrast $contrast", ({ contrast, expected }) => {
    expect(isBackgroundPrint({ band: { thickness: 80 }, contrast }, MEDIAN_INK)).toBe(expected);
});

test("a doubtful V before a price is removed as a tick", () => {
    const words = [{ text: "V", doubtful: true }, { text: "2.16" }];
    const box = { x: 0, y: 0, width: 90, height: 30 };
    expect(describeCell({ words }, box, [])).toMatchObject({ text: "2.16", doubtful: false });
});

test.each([
    { position: "over", x: 140, expected: true },
    { position: "beside", x: 195, expected: false },
])("isShadow is $expected for a dark area $position legible text", ({ x, expected }) => {
    const cell = { band: { x: 100, y: 50, length: 200, thickness: 30 }, words: [{ text: "Udinese" }], confidence: 1 };
    expect(isShadow({ x, y: 0, width: 200, height: 100 }, [cell], MEDIAN_INK)).toBe(expected);
});

test.each([
    { text: "(X", expected: "X" },
    { text: "2.17)", expected: "2.17" },
    { text: "1,28v", expected: "1,28" },
    { text: "(2.40)", expected: "(2.40)" },
])("the lone word $text is $expected, without a pen's circle or tick", ({ text, expected }) => {
    const box = { x: 0, y: 0, width: 90, height: 30 };
    expect(describeCell({ words: [{ text }] }, box, []).text).toBe(expected);
});

test("a word that a smudge touches is marked as partly illegible", () => {
    const box = { x: 100, y: 0, width: 80, height: 30 };
    const smudge = { ...box, x: 60, width: 45 };
    expect(describeCell({ words: [{ text: "GOAL" }] }, box, [smudge]).doubts).toEqual(["GOAL\uFFFD"]);
});
