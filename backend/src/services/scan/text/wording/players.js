// Finds the player that a bet is about.
import { foldedWords } from "../../../names/fold.js";
import { playerProfile, playerScore } from "../../../names/players.js";
import { LIKELY } from "../../../names/words.js";
import { SUPPORTED_WORDS } from "./lexicon.js";

const MAX_NAME_WORD_COUNT = 5;

/** Ordinary words that are absent from the lexicon and would otherwise be read as a name: "Any Defender to Score". */
const COMMON_WORDS = new Set(
    `to be on at target porta specchio has have any anyone all every another same with without from his their when which there teams sides
    substitute substitutes sub bench starter captain defender midfielder forward striker winger
    fastest quickest earliest late early opening winning second third direct head foot volley assisted
    involvement contributions special specials super premium gold xl combined missed saved faced against allowed double treble
    chi quale who qualsiasi qualunque tutti tutte stesso senza suo sua squadre subentrato titolare capitano difensore
    centrocampista attaccante miglior secondo terzo decisivo giornata speciale speciali solo unico rovesciata volo tacco piede
    concessi sbagliato parato annullato doppio triplo combinati all`.split(/\s+/),
);

export const isCommonText = (text) => foldedWords(text).every((word) => COMMON_WORDS.has(word));

function canBeName(text) {
    // A lower-case word after a capitalised one is the rest of a sentence: "Rossi compie". "J" is often read as "j".
    if (/\p{Lu}.* (?!j)\p{Ll}{4,}$/u.test(text)) return false;
    if (foldedWords(text).every((word) => SUPPORTED_WORDS.has(word) && word.length > 4)) return false;
    return text.split(" ").length <= MAX_NAME_WORD_COUNT && !foldedWords(text).some((word) => COMMON_WORDS.has(word));
}

/** Removes and returns the only player name in `bag`, which may be printed twice. Returns null for none or several. */
export function takePlayer(bag) {
    const names = bag.leftOver().filter(({ kind, text }) => kind === "words" && /\p{L}.*\p{L}.*\p{L}/u.test(text));
    const [longestName] = names.toSorted((a, b) => b.text.length - a.text.length);
    const isSamePlayer = ({ text }) => playerScore(playerProfile(text), playerProfile(longestName.text)) >= LIKELY;
    if (!longestName || !canBeName(longestName.text) || !names.every(isSamePlayer)) return null;
    bag.takeIf((token) => names.includes(token));
    return longestName.text;
}
