import { describe, expect, test } from "vitest";
import { hasUnreadDigit } from "../../src/services/scan/image/cell.js";
import { findGlyphsInNoise } from "../../src/services/scan/image/marks.js";
import { isShadow, isSmudgedCell } from "../../src/services/scan/image/smudges.js";
import { describeCell } from "../../src/services/scan/image/verdict.js";
import { isBackgroundPrint, overlapsWatermark } from "../../src/services/scan/image/watermark.js";
import { joinSplitWords } from "../../src/services/scan/image/words.js";

const MEDIAN_INK = { lineHeight: 30, softness: 2, contrast: 200 };

describe("joinSplitWords", () => {
    function joinWords({ words: [left, right], gap, pageGap }) {
        const referenceCell = { words: ["a", "b", "c", "d"].map((text) => ({ text, gapBefore: pageGap })) };
        const [cell] = joinSplitWords([{ words: [{ text: left }, { text: right, gapBefore: gap }] }, referenceCell]);
        return cell.words.map(({ text }) => text).join(" ");
    }

    test.each([
        { words: ["FIORENT", "INA"], gap: 0.25, pageGap: 0.7, expected: "FIORENTINA" },
        { words: ["18:", "30"], gap: 0.3, pageGap: 0.7, expected: "18:30" },
        { words: ["REAL", "MADRID"], gap: 0.6, pageGap: 0.7, expected: "REAL MADRID" },
        { words: ["Total", "corners"], gap: 0, pageGap: 0.7, expected: "Total corners" },
        { words: ["1", "2.50"], gap: 0.3, pageGap: 0.7, expected: "1 2.50" },
        { words: ["Il", "gioco"], gap: 0.15, pageGap: 0.3, expected: "Il gioco" },
    ])("returns $expected for a gap of $gap among spaces of $pageGap", ({ expected, ...input }) => {
        expect(joinWords(input)).toBe(expected);
    });
});

describe("isSmudgedCell", () => {
    const cell = { band: { length: 120 }, words: [{ doubtful: true }], softness: 3, contrast: 50 };

    test("is true for pale, soft text whose words are all doubtful", () => {
        expect(isSmudgedCell(cell, MEDIAN_INK)).toBe(true);
    });

    test("is false when a word is certain", () => {
        expect(isSmudgedCell({ ...cell, words: [{ doubtful: false }] }, MEDIAN_INK)).toBe(false);
    });
});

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
    expect(describeCell({ words }, box, [], MEDIAN_INK)).toMatchObject({ text: "2.16", doubtful: false });
});

test.each([
    { position: "over", x: 140, expected: true },
    { position: "beside", x: 195, expected: false },
])("isShadow is $expected for a dark area $position legible text", ({ x, expected }) => {
    const cell = { band: { x: 100, y: 50, length: 200, thickness: 30 }, words: [{ text: "Udinese" }], confidence: 1 };
    expect(isShadow({ x, y: 0, width: 200, height: 100 }, [cell], MEDIAN_INK)).toBe(expected);
});

test.each([
    { label: "Odds", expected: true },
    { label: "Over", expected: false },
])("hasUnreadDigit is $expected for ink after $label 2.5", ({ label, expected }) => {
    const measures = { darkest: new Float32Array(200).fill(150), contrast: 200, height: 48 };
    expect(hasUnreadDigit([{ text: label }, { text: "2.5" }], measures, 100)).toBe(expected);
});

test("a glyph is found in noise that exceeds the threshold of marks", () => {
    const box = { x: 100, y: 15, width: 5, height: 10 };
    const inkMap = { depth: new Uint8Array(200 * 40).fill(20), width: 200, height: 40, scale: 1 };
    for (let y = box.y; y < box.y + box.height; y++) {
        const start = y * inkMap.width + box.x;
        inkMap.depth.fill(70, start, start + box.width);
    }
    const cell = { band: { x: 30, y: 20, length: 50, thickness: 16 } };

    expect(findGlyphsInNoise(inkMap, [cell], [], { lineHeight: 16, contrast: 100 })).toMatchObject([{ box }]);
});
