// In a monospaced font, OCR may read a space beside a narrow letter: "Corner s", "I nter".
import { isKnownText } from "../../image/vocabulary.js";
import { LEXICON_WORDS } from "../wording/lexicon.js";

const SPACE_BETWEEN_WORDS = /(?<=(?<![\p{L}\d/'])(\p{L}+)) (?=(\p{L}+)(?![\p{L}\d.']))/gu;

const isKnownWord = (word) => isKnownText(word) || (word.length > 1 && LEXICON_WORDS.has(word.toLowerCase()));

/** Removes each space whose two sides are one known word. After a known word, a capital may be an initial or a pick. */
export const joinSplitWords = (text) =>
    text.replace(SPACE_BETWEEN_WORDS, (space, left, right) => {
        if (!isKnownText(left + right)) return space;
        const areTwoWords = isKnownWord(left) && (isKnownWord(right) || /^\p{Lu}$/u.test(right));
        const changesCase = /\p{Ll}$/u.test(left) && /^\p{Lu}/u.test(right);
        // A known word is not extended by doubling a letter, as in "entrambi i".
        const repeatsLetter = left.at(-1) === right[0] && [left, right].some(isKnownText);
        return areTwoWords || changesCase || repeatsLetter ? space : "";
    });
