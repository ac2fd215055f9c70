import { foldedWords } from "../../names/fold.js";
import { NUMBER_WORDS, SHORTHAND } from "../vocabulary/shorthand.js";

const DATE = String.raw`\d{4}-\d\d-\d\d|\d\d?/\d\d?(?:/\d{2,4})?`;
const WORD = String.raw`[\p{L}\p{M}\d]+(?:(?<=\d)[.,]\d\d?(?!\d))?(?:['’](?:s|t|m|re|ve|ll|d)(?!\p{L}))?`;
const PIECE = new RegExp(`${DATE}|${WORD}|[%€£&@]|(?<=\\d)\\+|(?<![\\p{L}\\d])[+-](?=\\d[.,]5)`, "giu");

const LINE_PICKS = {
    o: "over",
    ov: "over",
    over: "over",
    "+": "over",
    u: "under",
    un: "under",
    und: "under",
    under: "under",
    "-": "under",
};
const NUMBER_WITH_UNIT = /^(\d+)(anni|enne|yo|yrs|euro|quid|min|mins|gol)$/;
const TAKES_IS = /^(what|how|who|when|where|he|it|that|there)$/;
const TAKES_NUMBER = /^(ultim[ei]|prim[ei]|last|top|over|under|di|than|almeno|least)$/;

function expandPiece(piece) {
    const lower = piece.toLowerCase().replace(",", ".");
    if (/^\d[\d./-]*$/.test(lower)) return [lower];
    const quantity = NUMBER_WITH_UNIT.exec(lower);
    if (quantity) return quantity.slice(1);
    const [, pick, line] = /^([a-z]+)(\d[\d.]*)$/.exec(lower) ?? [];
    if (Object.hasOwn(LINE_PICKS, pick)) return [LINE_PICKS[pick], line];

    const [head, ending = ""] = lower.split(/['’]/);
    if (ending === "s") return TAKES_IS.test(head) ? [head, "is"] : foldedWords(head);
    const word = foldedWords(head + ending).join("") || lower;
    if (SHORTHAND.has(word)) return SHORTHAND.get(word).split(" ");
    return pick?.length > 3 || pick === "top" ? [pick, line] : [word];
}

/** Some words depend on their neighbours: "u 2.5" is an Under, and "sei" is a number only after "ultime". */
function inContext({ word, typed }, before = "", after = "") {
    const sign = word === "plus" ? typed : word;
    if (sign !== "un" && Object.hasOwn(LINE_PICKS, sign) && /^\d+\.\d/.test(after) && !/^\d/.test(before))
        return LINE_PICKS[sign];
    if (word === "messi" && /^(siamo|siete|sono)$/.test(before)) return "messe";
    if (word === "sei" && !TAKES_NUMBER.test(before)) return word;
    return NUMBER_WORDS.get(word) ?? word;
}

/**
 * The words of a question, folded and with shorthand spelt out, each with its place in the text.
 * `capital` marks a capital letter that was the writer's choice, and so hints at a name.
 */
export function tokenise(text) {
    const pieces = [...text.matchAll(PIECE)];
    const hasLowerCase = pieces.some(([typed]) => /^\p{Ll}/u.test(typed));
    const tokens = pieces.flatMap(({ 0: typed, index: start }) => {
        const opensSentence = /(^|[.?!])[^\p{L}\d]*$/u.test(text.slice(0, start));
        const capital = hasLowerCase && !opensSentence && /^\p{Lu}\p{Ll}/u.test(typed);
        const clause = text.slice(0, start).split(/[?!;]|[,.:] /).length;
        const afterDash = /[-–]\s*$/.test(text.slice(0, start));
        return expandPiece(typed).map((word) => ({
            word,
            typed,
            start,
            end: start + typed.length,
            capital,
            afterDash,
            clause,
        }));
    });
    return tokens.map((token, at) => ({
        ...token,
        word: inContext(token, tokens[at - 1]?.word, tokens[at + 1]?.word),
    }));
}
