import { CLASSES } from "../model/classes.js";
import { maxBy, sum } from "./numbers.js";

/** Both recognisers output one frame for each this many columns of a strip. */
export const STEP = 8;
/** The distance from a glyph's centre to the end of its band, in line heights. */
export const GLYPH_MARGIN = 0.45;
const MIN_LIKELIHOOD = 0.05;
const RULE_CHARACTER = /[-*=#+%_.xX]/;
const MIN_RULE_LENGTH = 6;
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
    ";": ":",
};

/** Text without the differences that print hardly shows and that a slip's grammar settles, such as O and 0. */
export function shapeOf(text) {
    return text
        .normalize("NFD")
        .toLowerCase()
        .replace(/[il|!]/g, "1")
        .replace(/o/g, "0")
        .replace(/(?<=\d)[.,:](?=\d)/g, "_")
        .replace(/[^\p{L}\d_/+\uFFFD-]/gu, "");
}

export const isAlphanumeric = ({ character }) => /[\p{L}\d]/u.test(character);

/** Whether `glyphs` are a line of asterisks, dashes or the like, which can be misread as a row of X. */
export function isPrintedRule(glyphs) {
    const likelyGlyphs = glyphs.filter(
        ({ character, likelihood }) => likelihood > 0.8 || RULE_CHARACTER.test(character),
    );
    const crossCount = likelyGlyphs.filter(({ shape }) => shape === "x").length;
    return (
        likelyGlyphs.length >= MIN_RULE_LENGTH &&
        likelyGlyphs.every(({ character }) => RULE_CHARACTER.test(character)) &&
        (crossCount === 0 || crossCount > 2)
    );
}

/** Returns the entries of a recogniser's `classNames` that a slip can hold, each `{ index, character, shape }`. */
export function createAlphabet(classNames) {
    return classNames
        .map((name, index) => ({ index, character: LOOKALIKES[name] ?? name.normalize("NFKC") }))
        .filter(({ character }) => character.trim() && CLASSES.includes(character))
        .map((entry) => ({ ...entry, shape: shapeOf(entry.character) || entry.character.replace(/[,:]/, ".") }));
}

/** Returns the likeliest character of `frame`. Its likelihood includes that of the characters of the same shape. */
function findLikeliest(alphabet, frame) {
    const { character, shape, index } = alphabet.reduce((best, entry) =>
        frame[entry.index] > frame[best.index] ? entry : best,
    );
    const lookalikes = alphabet.filter((entry) => entry.shape === shape);
    const likelihood = sum(lookalikes.map((entry) => frame[entry.index]));
    return { character, shape, likelihood, exactLikelihood: frame[index] };
}

/** One wide character can be read as O and then as 0, but narrow ones such as "il" are in adjacent frames. */
const isSameGlyph = (glyph, guess) =>
    glyph?.character === guess.character || (glyph?.shape === guess.shape && guess.shape !== "1");

/** Lowers the likelihood of the glyph nearest to each of `rejectedGuesses`, which may be a character that it lost. */
function discountOmissions(glyphs, rejectedGuesses) {
    for (const { x, shape, likelihood } of rejectedGuesses) {
        const neighbours = [glyphs.findLast((glyph) => glyph.x < x), glyphs.find((glyph) => glyph.x > x)].filter(
            Boolean,
        );
        if (neighbours.length === 0 || neighbours.some((glyph) => glyph.shape === shape)) continue;
        const nearest = maxBy(neighbours, (glyph) => -Math.abs(glyph.x - x));
        nearest.likelihood = Math.min(nearest.likelihood, 1 - likelihood);
    }
}

/**
 * Greedy CTC decoding of a recogniser's output into glyphs, `{ character, shape, likelihood, x, space }`.
 * `space` is the likelihood of a space before the glyph. Its `frameLikelihoods` start at `x`, and those of an ILLEGIBLE
 * glyph cover the whole blurred run. Class 0 is the blank, and the last class is the space.
 */
export function decodeGlyphs({ data, dims: [, frameCount, classCount] }, alphabet) {
    const glyphs = [];
    const rejectedGuesses = [];
    let current = null;
    let space = 0;
    for (let index = 0; index < frameCount; index++) {
        const frame = data.subarray(index * classCount, (index + 1) * classCount);
        const x = (index + 0.5) * STEP;
        const gapLikelihood = frame[0] + frame.at(-1);
        const guess = gapLikelihood < 1 - MIN_LIKELIHOOD && findLikeliest(alphabet, frame);
        space = 1 - (1 - space) * (1 - frame.at(-1));
        if (!guess || guess.likelihood < gapLikelihood) {
            current = null;
            if (guess && shapeOf(guess.character)) rejectedGuesses.push({ ...guess, x });
        } else if (!isSameGlyph(current, guess)) {
            current = { ...guess, x, space, frameLikelihoods: [guess.likelihood] };
            glyphs.push(current);
            space = 0;
        } else {
            current.frameLikelihoods.push(guess.likelihood);
            if (guess.likelihood > current.likelihood) Object.assign(current, guess);
        }
    }
    discountOmissions(glyphs, rejectedGuesses);
    return glyphs;
}
