// The texts of which a bet may be a misreading by one character.
import { distance } from "fastest-levenshtein";
import { fold } from "../../../names/fold.js";
import { memoize } from "../memoize.js";
import { SUPPORTED_WORDS } from "./lexicon.js";
import { meaningsOf } from "./senses.js";

const KEYWORDS = [...SUPPORTED_WORDS, "of", "risult"].filter((word) => /^[a-z]{2,}$/.test(word));

/** Each pattern finds a symbol that was lost or misread, or a stray space, and comes with what was printed. */
const SYMBOL_REPAIRS = [
    [/(?<= )[t48](?= )/g, "+"], // "2 t NG"
    [/(?<=\d) ?(?=5\b)/g, "."], // "Over 15"
    [/(?<=\b\d)[ :;.]?(?=\d\b)/g, "-"], // "ESATTO 31"
    [/(?<= )(?=[.,]5\b)/g, "1"], // "OVER .5"
    [/(?<=\p{L})7(?=\p{L})/gu, "/"], // "O7U"
    [/(?<=\p{L}) (?=\p{L}{1,4}(?![\p{L}./]))|(?<=(?<![\p{L}/])\p{L}{1,3})(?<!pi[uù]) (?=\p{L})/giu, ""], // "Var gas"
];

const findKeywords = memoize((word) =>
    KEYWORDS.filter((keyword) => keyword.length >= word.length && distance(keyword, word) === 1),
);

const replaceMatch = (text, { index, 0: printed }, replacement) =>
    text.slice(0, index) + replacement + text.slice(index + printed.length);

/** Returns `text` with one symbol repaired, or with one word changed by one edit into a word of our markets. */
export function listNearTexts(text) {
    // One edit cannot remove two words of other markets.
    if (meaningsOf(text).filter(({ kind }) => ["foreign", "extraTime"].includes(kind)).length > 1) return [];
    const isSuspect = ([word]) =>
        /\p{L}/u.test(word) && (word.length === 1 ? /\p{Ll}/u.test(word) : !SUPPORTED_WORDS.has(fold(word)));
    const wordVariants = [...text.matchAll(/[\p{L}\d]+/gu)]
        .filter(isSuspect)
        .flatMap((match) => findKeywords(fold(match[0])).map((keyword) => replaceMatch(text, match, keyword)));
    const symbolVariants = SYMBOL_REPAIRS.flatMap(([pattern, symbol]) =>
        [...text.matchAll(pattern)].map((match) => replaceMatch(text, match, symbol)),
    );
    return [...wordVariants, ...symbolVariants];
}
