// Finds phrases in which a fold has lost, added or changed a letter, and perhaps moved a space: "DRAW INO BE T".
import { distance } from "fastest-levenshtein";
import { fold } from "../../../names/fold.js";
import { range } from "../../image/numbers.js";
import { memoize } from "../memoize.js";
import { LEXICON, LEXICON_WORDS } from "./lexicon.js";

/** One edit can turn a shorter phrase into another. */
const MIN_PHRASE_LENGTH = 7;
const MAX_WORD_COUNT = 5;
const DIGIT_IN_WORD = /(?<=\p{L}{2})\d(?=\p{L})|(?<=\p{L})\d(?=\p{L}{2})/gu;

const compact = (text) => fold(text).replaceAll(" ", "");
const getDigits = (text) => text.replace(/\D/g, "");

/** In "II tempo" and "squadra B", one letter carries the meaning. */
const hasLetterOrdinal = ({ phrase }) => /^i+ | [ab]$/.test(phrase);

/** These name no supported market, and what is left of "esclusi supplementari" means its opposite. */
const UNRESTORABLE_KINDS = ["filler", "foreign", "outright", "fullTime", "extraTime", "word"];

const PHRASES_BY_LENGTH = [];
const PHRASES_BY_SUFFIX = new Map();
for (const { kind, phrase } of LEXICON.filter((entry) => !hasLetterOrdinal(entry))) {
    for (const keyword of kind === "count" ? [phrase, `total ${phrase}`, `${phrase} totali`] : [phrase]) {
        const letters = compact(keyword);
        if (letters.length >= MIN_PHRASE_LENGTH) (PHRASES_BY_LENGTH[letters.length] ??= []).push({ keyword, letters });
        if (UNRESTORABLE_KINDS.includes(kind)) continue;
        for (const index of range(1, letters.length - MIN_PHRASE_LENGTH))
            PHRASES_BY_SUFFIX.set(letters.slice(index), keyword);
    }
}

const findNearPhrases = memoize((printed) => {
    const printedLetters = compact(printed);
    // An extra letter at either end may be a pick or an initial.
    const isNear = ({ letters }) =>
        (letters[0] === printedLetters[0] || letters.endsWith(printedLetters.at(-1))) &&
        distance(letters, printedLetters) === 1 &&
        !printedLetters.includes(letters) &&
        getDigits(letters) === getDigits(printed.replace(DIGIT_IN_WORD, ""));
    return [-1, 0, 1].flatMap((offset) => PHRASES_BY_LENGTH[printedLetters.length + offset]?.filter(isNear) ?? []);
});

/** Returns `{ printed, index, keyword }` for each run of words in `text` that is one edit from a phrase, spaces aside. */
export function findDamagedPhrases(text) {
    const words = [...text.matchAll(/\p{L}+|\d+/gu)];
    const areUnknown = words.map(([word]) => /^\D/.test(word) && (word.length === 1 || !LEXICON_WORDS.has(fold(word))));
    return words.flatMap(({ index }, first) =>
        range(first, Math.min(first + MAX_WORD_COUNT, words.length) - 1).flatMap((last) => {
            const printed = text.slice(index, words[last].index + words[last][0].length);
            if (/[\n:]/.test(printed) || !areUnknown.slice(first, last + 1).includes(true)) return [];
            return findNearPhrases(printed).map(({ keyword }) => ({ printed, index, keyword }));
        }),
    );
}

/** Returns `{ printed, index, keyword }` for each line of `text` that starts with the end of a phrase: "th Teams to Score". */
export function findTruncatedPhrases(text) {
    return [...text.matchAll(/^[\p{L} ]+/gmu)].flatMap(({ 0: opening, index }) =>
        [...opening.matchAll(/\p{L}+/gu)].flatMap((word) => {
            const printed = opening.slice(0, word.index + word[0].length);
            const keyword = PHRASES_BY_SUFFIX.get(compact(printed));
            return keyword ? { printed, index, keyword } : [];
        }),
    );
}
