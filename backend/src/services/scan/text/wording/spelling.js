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

/** Mends a long word that is one letter from a single word of the lexicon. A shorter one could be a name. */
export function mendSpelling(text) {
    return text.replace(/\p{L}{9,}/gu, (printed) => {
        const word = fold(printed);
        const neighbours = WORDS.has(word) ? [] : neighboursOf(word);
        // A letter too many at either end may be a word of its own whose space was lost: "FINALEX".
        return neighbours.length === 1 && !word.includes(neighbours[0]) ? neighbours[0] : printed;
    });
}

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
