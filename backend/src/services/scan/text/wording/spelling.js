import { distance } from "fastest-levenshtein";
import { fold, foldedWords } from "../../../names/fold.js";
import { LEXICON } from "./lexicon.js";

const WORDS = new Set(
    LEXICON.filter(({ isClipped }) => !isClipped)
        .flatMap(({ phrase }) => [...phrase.split(/[ /]/), phrase.replaceAll(" ", "")])
        .filter((word) => /^[a-z]{4,}$/.test(word)),
);

const neighboursOf = (word) =>
    [...WORDS].filter((known) => Math.abs(known.length - word.length) <= 1 && distance(known, word) === 1);

const MIN_CORRECTED_LENGTH = 9;

function correctWord(printed) {
    const word = fold(printed);
    if (WORDS.has(word)) return printed;
    if (WORDS.has(word.replace("m", "rn"))) return word.replace("m", "rn");
    if (WORDS.has(word.replace("rn", "m"))) return word.replace("rn", "m");
    const neighbours = word.length < MIN_CORRECTED_LENGTH ? [] : neighboursOf(word);
    // An extra letter at either end may be a separate token whose space was lost: "FINALEX".
    return neighbours.length === 1 && !word.includes(neighbours[0]) ? neighbours[0] : printed;
}

/**
 * Corrects the OCR confusion of "rn" with "m", and long words at edit distance 1 from exactly one lexicon word.
 * A word below MIN_CORRECTED_LENGTH could be a name.
 */
export const correctSpelling = (text) => text.replace(/\p{L}{5,}/gu, correctWord);

/** Whether an unknown word is more likely a misreading than a word that we lack. */
export function looksMisread(printed) {
    const word = fold(printed).replaceAll(" ", "");
    const isNear = (known) =>
        distance(known, word) <= word.length / 3 || (word.includes(known) && 2 * known.length >= word.length);
    return word.length <= 3 || !/[aeiouy]/.test(word) || /\d/.test(word) || [...WORDS].some(isNear);
}

/** Whether some word of a text is one letter away from a word that we know. */
export const holdsMisspelling = (text, shortest = 5) =>
    foldedWords(text).some((word) => word.length >= shortest && !WORDS.has(word) && neighboursOf(word).length > 0);
