// Turns the winning readings of a stretch of text into its words.
import { shapeOf } from "./glyphs.js";
import { maxBy, sum } from "./numbers.js";

// The general model has no currency signs, and reads a column bar as 1.
const SLIP_MODEL_CHARACTER = /[£€|]/;

// The likelihood that a space needs, by the end of the text that it would split. The models invent spaces inside numbers
// and beside narrow letters, and miss them beside separators.
const SPACE_THRESHOLDS = [
    [/\d[.,]\d$/, 0.9],
    [/\d[:/]?\d$/, 0.7],
    [/[+-]\d$/, 0.5],
    [/[Vv/+|&@].?$/, 0.1],
    [/([Iil]\p{L}|\p{L}[Iil])$/u, 0.7],
    [/.$/, 0.35],
];

const getSpaceThreshold = (text) => SPACE_THRESHOLDS.find(([pattern]) => pattern.test(text))[1];

export const joinCharacters = (glyphs) => glyphs.map(({ character }) => character).join("");

export function splitAtSpaces(glyphs) {
    const words = [];
    for (const glyph of glyphs) {
        const word = words.at(-1);
        if (!word || glyph.space > getSpaceThreshold(joinCharacters([...word, glyph]))) words.push([glyph]);
        else word.push(glyph);
    }
    return words;
}

/** Returns the candidates of the length that has the most votes. */
function selectEqualLength(candidates) {
    const preferred = candidates.filter(({ glyphs }) => SLIP_MODEL_CHARACTER.test(joinCharacters(glyphs)));
    const listEqualLength = ({ glyphs }) => candidates.filter((other) => other.glyphs.length === glyphs.length);
    const groups = (preferred.length > 0 ? preferred : candidates).map(listEqualLength);
    return maxBy(groups, (members) => sum(members.map(({ vote }) => vote)));
}

function voteOnGlyph(candidates, index) {
    const options = candidates.map(({ glyphs, weight }) => ({ ...glyphs[index], weight }));
    const listSame = ({ character }) => options.filter((option) => option.character === character);
    const countVotes = (glyph) => sum(listSame(glyph).map(({ weight, exactLikelihood }) => weight * exactLikelihood));
    return options.find(({ character }) => SLIP_MODEL_CHARACTER.test(character)) ?? maxBy(options, countVotes);
}

/** Returns the highest likelihood that `candidates` give a space between `precedingGlyphs` and `glyph`. */
function getSpaceLikelihood(candidates, precedingGlyphs, glyph) {
    const countShapes = (glyphs) => glyphs.filter(({ character }) => shapeOf(character)).length;
    const likelihoods = candidates.map(({ glyphs }) => {
        const isSameGlyph = ({ shape }, index) =>
            shape === glyph.shape && countShapes(glyphs.slice(0, index)) === countShapes(precedingGlyphs);
        return glyphs.find(isSameGlyph)?.space ?? 0;
    });
    return Math.max(...likelihoods);
}

/** Returns the glyphs of `candidates`, which have one shape but can differ in case, punctuation and spaces. */
export function mergeCandidates(candidates) {
    if (candidates.length === 1) return candidates[0].glyphs;
    const aligned = selectEqualLength(candidates);
    const glyphs = aligned[0].glyphs.map((_, index) => voteOnGlyph(aligned, index));
    return glyphs.map((glyph, index) => ({
        ...glyph,
        space: getSpaceLikelihood(candidates, glyphs.slice(0, index), glyph),
    }));
}
