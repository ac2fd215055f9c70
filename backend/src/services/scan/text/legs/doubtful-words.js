// Which of the words that OCR read with low confidence could change a bet.
import { meaningsOf } from "../wording/senses.js";

/** Tokens that no misreading of a pick or a line gives, although they hold digits: "1X2", "1T/FINALE". */
const MARKET_NAME_KINDS = ["result", "halfFull"];

/** Each predicate takes a word, its cell's text and `{ cells, roleOf }`, and says that the word is confirmed. */
const CONFIRMATIONS = [
    (word) => !/[\p{L}\d]/u.test(word),
    // A long word of the lexicon is no misreading of another.
    (word, _text, { roleOf }) => !/\d/.test(word) && /\p{L}{4}|^yes$/iu.test(word) && roleOf(word).isAllKnown,
    (word) => /\d/.test(word) && meaningsOf(word).every(({ kind }) => MARKET_NAME_KINDS.includes(kind)),
    (word, text, { roleOf }) =>
        /^(?:le|di|in|to|on)$/i.test(word) && roleOf(text).isOnePhrase && roleOf(text).isAllKnown,
    (word, text) => /^\(?90$/.test(word) && /90 min/i.test(text),
    // Before "Over", an "O" changes nothing whether it is a letter or a ring bullet.
    (word, text) => word === "O" && /^O over/i.test(text),
    // Another cell repeats the line clearly.
    (word, _text, { cells }) =>
        /^\d+[.,]5$/.test(word) &&
        cells.some(({ text, doubts }) => text.split(" ").includes(word) && !doubts.includes(word)),
];

export const listDoubtfulWords = (cells, { roleOf }) =>
    cells.flatMap(({ text, doubts }) =>
        doubts.filter((word) => !CONFIRMATIONS.some((isConfirmed) => isConfirmed(word, text, { cells, roleOf }))),
    );
