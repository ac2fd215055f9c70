import { expect, test } from "vitest";
import { removeFalseSpaces } from "../../src/services/scan/image/monospace.js";

/** Returns a cell that was read as `text`, in which "_" is a space that was read but not printed. */
function createCell(text, narrowWidth, pointPosition) {
    const words = [[]];
    let offset = 0;
    for (const character of text) {
        const width = character === "_" ? 0 : /[il., ]/.test(character) ? narrowWidth : 1;
        if (/[_ ]/.test(character)) words.push([]);
        else words.at(-1).push({ character, offset: offset + (character === "." ? pointPosition : 0.5) * width });
        offset += width;
    }
    return {
        band: { thickness: 20 },
        words: words.map((glyphs) => ({ glyphs, text: glyphs.map(({ character }) => character).join("") })),
    };
}

function correctText(text, narrowWidth, pointPosition = 0.5) {
    const cells = [text, "Siviglia - Villarreal", "Lille - Liverpool"].map((line) =>
        createCell(line, narrowWidth, pointPosition),
    );
    return removeFalseSpaces(cells)[0].words.map((word) => word.text);
}

test("a space with no room in a monospaced font is removed", () => {
    expect(correctText("Mi_lan 1 3,_25", 1)).toEqual(["Milan", "1", "3,25"]);
});

test("a decimal point at the left of its space does not split a price", () => {
    expect(correctText("Q. 3._42", 1, 0.1)).toEqual(["Q.", "3.42"]);
});

test("a row number stays apart from the pick after it", () => {
    expect(correctText("3. 12", 1, 0.1)).toEqual(["3.", "12"]);
});

test("the narrow spaces of a proportional font are kept", () => {
    expect(correctText("Gol in casa 1, 25", 0.4)).toEqual(["Gol", "in", "casa", "1,", "25"]);
});
