// The slip model ignores a pen's circle, so one view often ignores a closing bracket at the end of a band too.
import { joinCharacters } from "./words.js";

const CLOSING_BRACKETS = { "(": ")", "[": "]" };

/** Returns the bracket that would close the one that `words` leave open, or undefined. */
export function findMissingBracket(words) {
    const text = joinCharacters(words.flatMap(({ glyphs }) => glyphs));
    return CLOSING_BRACKETS[/([([])[^()[\]]+$/.exec(text)?.[1]];
}

/** Returns `words` with their missing closing bracket, if any of `readings` ends with it. */
export function restoreClosingBracket(words, readings) {
    const bracket = findMissingBracket(words);
    if (!bracket || !readings.some(({ glyphs }) => glyphs.at(-1)?.character === bracket)) return words;
    return words.with(-1, { ...words.at(-1), text: words.at(-1).text + bracket });
}
