import { capitalised } from "@novanta/rules/text.js";
import { distance } from "fastest-levenshtein";
import { fold, foldedWords } from "../../../names/fold.js";
import { countConfusions, getConfusableLetters } from "../../../names/glyphs.js";
import { range } from "../../image/numbers.js";
import { memoize } from "../memoize.js";
import { findAbbreviations } from "./abbreviations.js";
import { LEXICON, LEXICON_WORDS } from "./lexicon.js";

const WORDS = new Set(
    LEXICON.flatMap(({ phrase }) => [...phrase.split(/[ /]/), phrase.replaceAll(" ", "")]).filter((word) =>
        /^[a-z]{4,}$/.test(word),
    ),
);

const WORDS_BY_LENGTH = [];
for (const word of WORDS) (WORDS_BY_LENGTH[word.length] ??= []).push(word);

const listKeywords = (length) => WORDS_BY_LENGTH[length] ?? [];

/** Returns the keywords at edit distance 1 from `word`. */
const findNeighbours = memoize((word) => {
    // One edit leaves the first or the last letter in place, which is much cheaper to test.
    const isNeighbour = (keyword) =>
        (keyword[0] === word[0] || keyword.endsWith(word.at(-1))) && distance(keyword, word) === 1;
    return [-1, 0, 1].flatMap((offset) => listKeywords(word.length + offset).filter(isNeighbour));
});

/** Shorter words, such as "NO", "GG" and "OV", carry a whole pick in one letter and are never corrected. */
const CORRECTABLE_WORD = /\p{L}{4,}/gu;
/** From this length, a word that resembles a keyword is unlikely to be a name. */
const MIN_DISTINCTIVE_LENGTH = 7;
/** From this length, any one edit or two glyph confusions are corrected. */
const MIN_LONG_WORD_LENGTH = 9;

const HALF_LINE = /\d[.,]5(?!\d)/;

const LIGATURE_CONFUSIONS = [
    ["m", "rn"],
    ["rn", "m"],
    ["cl", "d"],
    ["vv", "w"],
];

/** The phrases of supported markets, and each pair of adjacent words in them. */
const SUPPORTED_PHRASES = new Set(
    LEXICON.filter(({ kind }) => !["foreign", "outright"].includes(kind)).flatMap(({ phrase, kind }) => {
        const words = phrase.split(/ ?\/ ?| /);
        const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
        const statisticPairs =
            kind === "count" ? [`total ${phrase}`, `match ${phrase}`, `totale ${phrase}`, `${phrase} totali`] : [];
        return [words.join(""), ...wordPairs, ...statisticPairs];
    }),
);

/** Returns the lexicon words of which `printed` can be a misreading, from the first kind of error that explains it. */
const findKeywords = memoize((printed) => {
    const word = fold(printed);
    if (WORDS.has(word)) return [];
    const variants = [
        ...[...printed].flatMap((glyph, index) =>
            [...getConfusableLetters(glyph)].map((letter) => word.slice(0, index) + letter + word.slice(index + 1)),
        ),
        ...LIGATURE_CONFUSIONS.map((pair) => word.replace(...pair)),
    ];
    const keywords = variants.filter((variant) => WORDS.has(variant));
    if (keywords.length > 0 || word.length < MIN_LONG_WORD_LENGTH) return keywords;
    const neighbours = findNeighbours(word);
    // An extra letter at either end may be a separate token whose space was lost: "FINALEX".
    if (neighbours.some((neighbour) => word.includes(neighbour))) return [];
    return neighbours.length > 0
        ? neighbours
        : listKeywords(word.length).filter((keyword) => countConfusions(word, keyword) === 2);
});

const getSyllablePattern = (word) => word.replace(/[^aeiouy]+/g, "C").replace(/[aeiouy]+/g, "V");

/** Whether `word` could be a name or a real word instead of `keyword`, as "Drew" and "Cash" could and "Ouer" could not. */
function mayBeIntended(word, keyword, isInPhrase) {
    if (word.length >= MIN_LONG_WORD_LENGTH) return false;
    if (word.slice(0, -1) === keyword.slice(0, -1)) return true;
    if (isInPhrase) return false;
    if (!SUPPORTED_PHRASES.has(keyword)) return true;
    return keyword.length < MIN_DISTINCTIVE_LENGTH && getSyllablePattern(word) === getSyllablePattern(keyword);
}

/** Whether `keyword`, in place of `printed` at `index`, forms a supported phrase with an adjacent word of `text`. */
const continuesPhrase = (text, { printed, index, keyword }) =>
    SUPPORTED_PHRASES.has(`${foldedWords(text.slice(0, index)).at(-1)} ${keyword}`) ||
    SUPPORTED_PHRASES.has(`${keyword} ${foldedWords(text.slice(index + printed.length))[0]}`);

/** Whether the word at `index` may be a surname: "Lukas Roth to Score" is not "both to score". */
function followsFirstName(text, index) {
    const [, previousWord] = /(\p{Lu}\p{L}{2,}) $/u.exec(text.slice(0, index)) ?? [];
    return Boolean(previousWord) && !LEXICON_WORDS.has(fold(previousWord)) && findKeywords(previousWord).length === 0;
}

/** Returns `{ printed, index, keyword, isCertain }` for each word of `text` that is an OCR error of exactly one keyword. */
function findMisreadings(text) {
    return [...text.matchAll(CORRECTABLE_WORD)].flatMap(({ 0: printed, index }) => {
        const keywords = findKeywords(printed);
        const phraseKeywords = keywords.filter((keyword) => continuesPhrase(text, { printed, index, keyword }));
        const [keyword, ...otherKeywords] = phraseKeywords.length > 0 ? phraseKeywords : keywords;
        if (!keyword || otherKeywords.length > 0) return [];
        const isBoundOfLine = ["over", "under"].includes(keyword) && HALF_LINE.test(text);
        const isInPhrase = phraseKeywords.length > 0 && !followsFirstName(text, index);
        const isCertain = isBoundOfLine || !mayBeIntended(fold(printed), keyword, isInPhrase);
        return { printed, index, keyword, isCertain };
    });
}

/** Returns the abbreviations and the misreadings of `text`, in order. A word that could be either is an abbreviation. */
export const findCorrections = memoize((text) => {
    const abbreviations = findAbbreviations(text);
    const isAbbreviated = (word) =>
        abbreviations.some(({ printed, index }) => word.index >= index && word.index < index + printed.length);
    const misreadings = findMisreadings(text).filter((misreading) => !isAbbreviated(misreading));
    return [...abbreviations, ...misreadings].sort((a, b) => a.index - b.index);
});

/**
 * Returns `{ printed, index, keyword }` for each keyword that is one arbitrary edit from an unknown word of `text`.
 * That is evidence enough to flag a valid bet, and to correct only one that is not valid as printed.
 */
export function findSuspectedErrors(text) {
    return [...text.matchAll(/\p{L}{3,}/gu)].flatMap(({ 0: printed, index }) => {
        const word = fold(printed);
        if (WORDS.has(word) || LEXICON_WORDS.has(word)) return [];
        return findNeighbours(word)
            .filter((keyword) => SUPPORTED_PHRASES.has(keyword) || continuesPhrase(text, { printed, index, keyword }))
            .map((keyword) => ({ printed, index, keyword }));
    });
}

/** Applies `corrections`, which are in the order of `findCorrections`, to `text`. */
export const applyCorrections = (text, corrections) =>
    corrections.reduceRight(
        (result, { printed, index, keyword }) =>
            result.slice(0, index) + keyword + result.slice(index + printed.length),
        text,
    );

/** Removes a space inside a keyword: "H alf", "Corner s". A capital letter on its own may be an initial or a pick. */
const joinSplitKeywords = (text) =>
    text.replace(/(\p{L}+) (?=(\p{L}+)(?![\p{L}.']))/gu, (printed, head, tail) => {
        const word = fold(head + tail);
        if (word.length <= 3 || !LEXICON_WORDS.has(word) || /^\p{Lu}$/u.test(tail)) return printed;
        return tail !== "s" && [head, tail].every((part) => LEXICON_WORDS.has(fold(part))) ? printed : head;
    });

/** Applies the corrections of `printedText` that hold whatever the rest of the bet says. */
export function correctSpelling(printedText) {
    const text = joinSplitKeywords(printedText);
    const corrections = findCorrections(text).filter(({ isCertain }) => isCertain);
    // A corrected word can be the context that confirms its neighbour: "Bolh Ieams to Score".
    return corrections.length > 0 ? correctSpelling(applyCorrections(text, corrections)) : text;
}

/** Returns `text` with its certainly misread keywords restored in their own case. Abbreviations stay as printed. */
export function restoreMisreadWords(text) {
    const matchCase = ({ printed, keyword }) =>
        printed === printed.toUpperCase()
            ? keyword.toUpperCase()
            : /^\p{Lu}/u.test(printed)
              ? capitalised(keyword)
              : keyword;
    // Another last letter is more likely an inflection: "RISULTATI".
    const isGlyphError = (word, keyword) => countConfusions(word, keyword) < Infinity && word.at(-1) === keyword.at(-1);
    const corrections = findMisreadings(text)
        .filter(({ isCertain, printed, keyword }) => isCertain && isGlyphError(fold(printed), keyword))
        .map((correction) => ({ ...correction, keyword: matchCase(correction) }));
    return applyCorrections(text, corrections);
}

/** Whether an unknown word is more likely a misreading than a word that we lack. */
export const looksMisread = memoize((printed) => {
    const word = fold(printed).replaceAll(" ", "");
    if (word.length <= 3 || !/[aeiouy]/.test(word) || /\d/.test(word)) return true;
    const isNear = (keyword) => word.includes(keyword) || distance(keyword, word) <= word.length / 3;
    const lengths = range(Math.ceil(word.length / 2), Math.floor((4 * word.length) / 3));
    return lengths.some((length) => listKeywords(length).some(isNear));
});

/** Whether some word of a text is one letter away from a word that we know. */
export const holdsMisspelling = (text) =>
    foldedWords(text).some((word) => word.length > 4 && !WORDS.has(word) && findNeighbours(word).length > 0);
