import { CLUBS } from "../../names/known/clubs.js";
import { COUNTRIES } from "../../names/known/countries.js";
import { LEXICON } from "../text/wording/lexicon.js";
import { shapeOf } from "./glyphs.js";

const phrases = LEXICON.filter(({ isClipped }) => !isClipped).map(({ phrase }) => phrase);
const KNOWN_SHAPES = new Set(
    [phrases, phrases.map((phrase) => phrase.replaceAll(" ", "")), CLUBS, COUNTRIES]
        .join(" ")
        .match(/\p{L}{4,}/gu)
        .map(shapeOf),
);

const PRICE = /^[£€$@+-]?\d+([.,]\d\d|\/\d+)$/;

/** Whether `text` is a price, or has words of four or more letters that are all betting words or known teams' names. */
export function isKnownText(text) {
    const words = text.match(/[\p{L}\d]{4,}/gu) ?? [];
    return PRICE.test(text) || (words.length > 0 && words.every((word) => KNOWN_SHAPES.has(shapeOf(word))));
}
