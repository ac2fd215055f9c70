import { sum } from "./numbers.js";

/** The network gives one guess for each this many columns of a strip. */
export const STEP = 8;
const LATIN = /^[!-~°£€•ÉËÓÜàáäèéìíòóúü]$/;
const LOOKALIKES = {
    "×": "X",
    "∈": "€",
    "—": "-",
    一: "-",
    "·": "•",
    "●": "•",
    "’": "'",
    "‘": "'",
    "´": "'",
    "。": ".",
};

/** Text without the differences that print hardly shows and that a slip's grammar settles, such as O and 0. */
export function shapeOf(text) {
    return text
        .toLowerCase()
        .replace(/[il|!]/g, "1")
        .replace(/o/g, "0")
        .replace(/(?<=\d)[.,](?=\d)/g, "_")
        .replace(/[^\p{L}\d_/+-]/gu, "");
}

/** The network's classes that a slip can hold. Class 0 is the blank, the dictionary follows, and the last is a space. */
export function latinAlphabet(dictionary) {
    return dictionary
        .split("\n")
        .map((name, at) => ({ index: at + 1, character: LOOKALIKES[name] ?? name.normalize("NFKC") }))
        .filter(({ character }) => LATIN.test(character))
        .map((entry) => ({ ...entry, shape: shapeOf(entry.character) }));
}

/** The likeliest character of a step. Its likelihood includes that of the characters shaped like it. */
function likeliest(alphabet, step) {
    const { character, shape } = alphabet.reduce((best, entry) =>
        step[entry.index] > step[best.index] ? entry : best,
    );
    const alike = alphabet.filter((entry) => entry.shape === shape);
    return { character, shape, likelihood: sum(alike.map(({ index }) => step[index])) };
}

/** One wide character can be guessed as O and then as 0, but narrow ones such as "il" do stand a step apart. */
const continues = (glyph, guess) =>
    glyph?.character === guess.character || (glyph?.shape === guess.shape && /[^1]/.test(guess.shape));

/**
 * Greedy CTC decoding of the network's output into glyphs, `{ character, likelihood, x, space }`.
 * `space` is the likelihood of a space before it.
 */
export function decodeGlyphs({ data, dims: [, steps, classCount] }, alphabet) {
    const glyphs = [];
    let current = null;
    let space = 0;
    for (let at = 0; at < steps; at++) {
        const step = data.subarray(at * classCount, (at + 1) * classCount);
        const guess = likeliest(alphabet, step);
        space = Math.max(space, step.at(-1));
        if (guess.likelihood < Math.max(step[0], step.at(-1))) {
            current = null;
        } else if (!continues(current, guess)) {
            current = { ...guess, x: (at + 0.5) * STEP, space };
            glyphs.push(current);
            space = 0;
        } else if (guess.likelihood > current.likelihood) {
            Object.assign(current, guess);
        }
    }
    return glyphs;
}
