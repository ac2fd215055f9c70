import { expect, test } from "vitest";
import { shapeOf } from "../../src/services/scan/image/glyphs.js";
import { voteOnWords } from "../../src/services/scan/image/voting.js";
import { ILLEGIBLE } from "../../src/services/scan/model/classes.js";

/** Returns a reading with one character of `text` for each half line height. An underscore is a missed character. */
function createReading(modelName, text) {
    const glyphs = [...text].map((character, index) => ({
        character,
        shape: shapeOf(character) || character,
        likelihood: 0.95,
        exactLikelihood: 0.95,
        offset: index / 2,
        space: text[index - 1] === " " ? 1 : 0,
    }));
    return { modelName, weight: 1, glyphs: glyphs.filter(({ character }) => !/[ _]/.test(character)) };
}

function voteOnTexts({ slip, general = [] }) {
    const slipReadings = slip.map((text) => createReading("slip", text));
    return voteOnWords([...slipReadings, ...general.map((text) => createReading("general", text))]);
}

const getWinningText = (texts) =>
    voteOnTexts(texts)
        .map(({ text }) => text)
        .join(" ");

test("a reading does not vote on the words outside its span", () => {
    const partialReading = { ...createReading("general", "___12"), span: [1, Infinity] };
    const words = voteOnWords([createReading("slip", "GG 12"), partialReading]);
    expect(words.map(({ dissent }) => dissent)).toEqual([0, 0]);
});

test("each word has its own majority", () => {
    expect(getWinningText({ slip: ["GG 1Z", "G6 12"], general: ["GG 12"] })).toBe("GG 12");
});

test("two prices with equal votes have a dissent of 1", () => {
    expect(voteOnTexts({ slip: ["1.30"], general: ["1.80"] })).toMatchObject([{ dissent: 1 }]);
});

test("a known word outvotes an unknown one", () => {
    expect(getWinningText({ slip: ["FIMALE", "FIMALE"], general: ["FINALE"] })).toBe("FINALE");
});

test("a known word does not outvote a longer one", () => {
    expect(getWinningText({ slip: ["HOGOAL", "HOGOAL"], general: ["__GOAL"] })).toBe("HOGOAL");
});

test("a signed number is as well known as an unsigned one", () => {
    expect(getWinningText({ slip: ["£5.00", "£5.00"], general: ["25.00"] })).toBe("£5.00");
});

test("a guessed digit does not outvote an illegible one", () => {
    const smudgedPrice = `3,9${ILLEGIBLE}`;
    expect(getWinningText({ slip: [smudgedPrice, smudgedPrice], general: ["3,90"] })).toBe(smudgedPrice);
});

test.each([
    { text: "2.14", misreading: "2_14" },
    { text: "4/6", misreading: "416" },
])("$misreading is no vote against $text", ({ text, misreading }) => {
    expect(voteOnTexts({ slip: [text], general: [misreading, misreading] })).toMatchObject([{ text, dissent: 0 }]);
});

test("a space that only one model reads is kept", () => {
    expect(getWinningText({ slip: ["U/O 2,5 OVER"], general: ["U/O_2,5_OVER", "U/O_2,5_OVER"] })).toBe("U/O 2,5 OVER");
});

test("a currency sign is kept although the general model lacks it", () => {
    expect(getWinningText({ slip: ["£5.00"], general: ["_5.00", "_5.00"] })).toBe("£5.00");
});

test("punctuation follows the majority", () => {
    expect(getWinningText({ slip: ["19.00", "19:00"], general: ["19:00"] })).toBe("19:00");
});
