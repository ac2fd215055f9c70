import { describe, expect, test } from "vitest";
import { isShading, isSmudgedCell, listIllegibleRuns, selectSmudges } from "../../src/services/scan/image/smudges.js";
import { ILLEGIBLE } from "../../src/services/scan/model/classes.js";

const createBand = (x, length) => ({ x, y: 100, length, thickness: 20, angle: 0 });
const createRun = (length, likelihood, x = 500) => ({ ...createBand(x, length), likelihood });

test("an illegible run has the extent and the mean likelihood of its frames", () => {
    const glyphs = [
        { character: "1", x: 380, endX: 380, frameLikelihoods: [1] },
        { character: ILLEGIBLE, x: 400, endX: 450, frameLikelihoods: [0.5, 1] },
    ];
    expect(listIllegibleRuns(createBand(400, 200), glyphs)).toEqual([createRun(60, 0.75, 425)]);
});

test.each([
    { runLevel: 178, expected: true },
    { runLevel: 140, expected: false },
])("isShading is $expected for a run of level $runLevel beside text on paper of 180", ({ runLevel, expected }) => {
    const sheet = { data: new Uint8Array(600 * 200 * 3).fill(runLevel), width: 600, height: 200 };
    const cell = {
        words: [{ text: "Over" }],
        confidence: 1,
        band: createBand(400, 100),
        ground: [180, 180, 180],
        contrast: 120,
    };
    expect(isShading(sheet, createRun(100, 0.9), [cell])).toBe(expected);
});

describe("selectSmudges", () => {
    const blurredDigit = createRun(20, 0.9);
    const blurredPrice = createRun(40, 0.9);
    const blurredLine = createRun(200, 0.98);
    const shadows = Array(30).fill({ ...createRun(20, 0.6), inkRatio: 0.3 });

    test("keeps a blurred price", () => {
        expect(selectSmudges([blurredPrice], [])).toEqual([blurredPrice]);
    });

    test("drops a spot on blank paper", () => {
        expect(selectSmudges([blurredDigit], [])).toEqual([]);
    });

    test("drops a halo, which has far less ink than the text near it", () => {
        expect(selectSmudges([{ ...blurredPrice, inkRatio: 0.25 }], [])).toEqual([]);
    });

    test("keeps a long blurred line whose ink a highlighter hides", () => {
        const highlightedLine = { ...createRun(400, 0.93), inkRatio: 0.1 };
        expect(selectSmudges([highlightedLine], [])).toEqual([highlightedLine]);
    });

    test("keeps a spot at the end of a cell", () => {
        expect(selectSmudges([blurredDigit], [{ band: createBand(470, 40) }])).toEqual([blurredDigit]);
    });

    test("does not take the fragments of lightly blurred text for mottled light", () => {
        const fragments = shadows.map((run) => ({ ...run, inkRatio: 0.9 }));
        expect(selectSmudges([...fragments, blurredPrice], [])).toEqual([blurredPrice]);
    });

    test("keeps only long runs in mottled light", () => {
        expect(selectSmudges([...shadows, blurredPrice, blurredLine], [])).toEqual([blurredLine]);
    });
});

describe("isSmudgedCell", () => {
    const illegibleWord = { text: ILLEGIBLE, doubtful: true };

    test("is true when one word is illegible and the others are doubtful", () => {
        expect(isSmudgedCell({ words: [illegibleWord, { text: "Rona", doubtful: true }] })).toBe(true);
    });

    test("is false when a word is certain", () => {
        expect(isSmudgedCell({ words: [illegibleWord, { text: "Roma", doubtful: false }] })).toBe(false);
    });
});
