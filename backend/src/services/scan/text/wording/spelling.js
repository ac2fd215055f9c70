import { distance } from "fastest-levenshtein";
import { fold, foldedWords } from "../../../names/fold.js";
import { countConfusions, getConfusableLetters } from "../../../names/glyphs.js";
import { LEXICON } from "./lexicon.js";

const WORDS = new Set(
    LEXICON.filter(({ isClipped }) => !isClipped)
        .flatMap(({ phrase }) => [...phrase.split(/[ /]/), phrase.replaceAll(" ", "")])
        .filter((word) => /^[a-z]{4,}$/.test(word)),
);

const neighboursOf = (word) =>
    [...WORDS].filter((known) => Math.abs(known.length - word.length) <= 1 && distance(known, word) === 1);

/** Shorter words, such as "NO", "GG" and "OV", carry a whole pick in one letter and are never corrected. */
const CORRECTABLE_WORD = /\p{L}{4,}/gu;
/** From this length, a word that resembles a keyword is unlikely to be a name. */
const MIN_DISTINCTIVE_LENGTH = 7;
/** From this length, any one edit or two glyph confusions are corrected. */
const MIN_LONG_WORD_LENGTH = 9;

const LIGATURE_CONFUSIONS = [
    ["m", "rn"],
    ["rn", "m"],
    ["cl", "d"],
    ["vv", "w"],
];

/** The phrases of supported markets, and each pair of adjacent words in them. */
const SUPPORTED_PHRASES = new Set(
    LEXICON.filter(({ kind, isClipped }) => !isClipped && !["foreign", "outright"].includes(kind)).flatMap(
        ({ phrase }) => {
            const words = phrase.split(/ ?\/ ?| /);
            return [words.join(""), ...words.slice(1).map((word, index) => `${words[index]} ${word}`)];
        },
    ),
);

/** Returns the lexicon words of which `printed` can be a misreading, from the first kind of error that explains it. */
function findKeywords(printed) {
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
    const neighbours = neighboursOf(word);
    // An extra letter at either end may be a separate token whose space was lost: "FINALEX".
    if (neighbours.some((neighbour) => word.includes(neighbour))) return [];
    return neighbours.length > 0 ? neighbours : [...WORDS].filter((keyword) => countConfusions(word, keyword) === 2);
}

const getSyllablePattern = (word) => word.replace(/[^aeiouy]+/g, "C").replace(/[aeiouy]+/g, "V");

/** Whether `word` could be a name or a real word instead of `keyword`, as "Drew" and "Cash" could and "Ouer" could not. */
function mayBeIntended(word, keyword, isInPhrase) {
    if (word.length >= MIN_LONG_WORD_LENGTH) return false;
    if (word.slice(0, -1) === keyword.slice(0, -1)) return true;
    if (isInPhrase) return false;
    if (!SUPPORTED_PHRASES.has(keyword)) return true;
    return keyword.length < MIN_DISTINCTIVE_LENGTH && getSyllablePattern(word) === getSyllablePattern(keyword);
}

/** Whether `keyword` forms a part of a supported phrase with the word before or after it. */
const continuesPhrase = (textBefore, keyword, textAfter) =>
    SUPPORTED_PHRASES.has(`${foldedWords(textBefore).at(-1)} ${keyword}`) ||
    SUPPORTED_PHRASES.has(`${keyword} ${foldedWords(textAfter)[0]}`);

/** Returns `{ printed, index, keyword, isCertain }` for each word of `text` that is an OCR error of exactly one keyword. */
export function findCorrections(text) {
    return [...text.matchAll(CORRECTABLE_WORD)].flatMap(({ 0: printed, index }) => {
        const keywords = findKeywords(printed);
        const phraseKeywords = keywords.filter((keyword) =>
            continuesPhrase(text.slice(0, index), keyword, text.slice(index + printed.length)),
        );
        const [keyword, ...otherKeywords] = phraseKeywords.length > 0 ? phraseKeywords : keywords;
        if (!keyword || otherKeywords.length > 0) return [];
        const isCertain = !mayBeIntended(fold(printed), keyword, phraseKeywords.length > 0);
        return { printed, index, keyword, isCertain };
    });
}

/** Applies `corrections`, which are in the order of `findCorrections`, to `text`. */
export const applyCorrections = (text, corrections) =>
    corrections.reduceRight(
        (result, { printed, index, keyword }) =>
            result.slice(0, index) + keyword + result.slice(index + printed.length),
        text,
    );

/** Applies the corrections of `text` that hold whatever the rest of the bet says. */
export function correctSpelling(text) {
    const corrections = findCorrections(text).filter(({ isCertain }) => isCertain);
    return applyCorrections(text, corrections);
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
