import { distance } from "fastest-levenshtein";
import { foldedWords } from "./fold.js";
import { pairWords, scoreSpelling } from "./words.js";

/** A name made ready for `playerScore`. */
export function playerProfile(name) {
    const words = foldedWords(name).map((word) => (word === "jr" || word === "jnr" ? "junior" : word));
    return { words, compact: words.join("") };
}

/** The name as it reads when its spaces are lost: HARRYKANE, KANEHARRY, KANEH, HKANE, DEBRUYNE. */
function gluedForms(words) {
    const [first, ...rest] = words;
    const surname = rest.join("");
    return surname ? [...listCompactForms({ words }), surname] : [first];
}

function gluedScore(given, { words }) {
    const forms = gluedForms(words);
    if (forms.includes(given.compact)) return 0.9;
    const [first, ...rest] = words;
    const surname = rest.join("");
    if (given.words.length > 1) return 0;
    const spellsOutInitial = first.length === 1 && surname.length >= 4 && given.compact.length >= surname.length + 3;
    if (spellsOutInitial && given.compact.startsWith(surname + first)) return 0.8;
    if (spellsOutInitial && given.compact.startsWith(first) && given.compact.endsWith(surname)) return 0.8;
    return 0.9 * Math.max(...forms.slice(0, 2).map((form) => first.length > 1 && scoreSpelling(given.compact, form)));
}

/** Returns a profile's name without spaces, with the first name or its initial before or after the surname. */
export function listCompactForms({ words: [firstName, ...surnames] }) {
    const surname = surnames.join("");
    return [firstName, firstName[0]].flatMap((prefix) => [prefix + surname, surname + prefix]);
}

/** "THURAMK" is his brother, not a misspelling of M. Thuram. */
function hasOtherInitial({ compact }, { words: [first, ...rest] }) {
    return compact.slice(0, -1) === rest.join("") && compact.at(-1) !== first[0];
}

function wordsScore(givenWords, words) {
    const pairing = pairWords(givenWords, words);
    if (!pairing) return 0;
    if (pairing.paired.size === words.length) return pairing.score;
    const isFirstNameAlone = pairing.paired.size === 1 && pairing.paired.has(0);
    return pairing.score * (isFirstNameAlone ? 0.76 : 0.9);
}

/** Scores two full names that differ by one edit, or by the form of the first name: "Dani" and "Daniel", "Andy" and "Andrew". */
function scoreVariant(given, player) {
    const [firstName, ...surnames] = player.words;
    const hasFullNames = [given, player].every(
        ({ words }) => words.length > 1 && words.every((word) => word.length > 1),
    );
    if (!hasFullNames) return 0;
    const compactForms = [player.compact, surnames.join("") + firstName];
    if (compactForms.some((form) => distance(given.compact, form) === 1)) return 0.8;
    const [givenFirstName, ...extraWords] = given.words.filter((word) => !surnames.includes(word));
    if (extraWords.length > 0 || givenFirstName?.[0] !== firstName[0]) return 0;
    if (givenFirstName.startsWith(firstName)) return 0.85;
    return givenFirstName[1] === firstName[1] ? 0.7 : 0;
}

/** How well a printed or typed name fits a player, from 0 to 1. Both come from `playerProfile`. */
export function playerScore(given, player) {
    if (!given.compact || !player.compact) return 0;
    if (given.compact === player.compact) return 1;
    if (hasOtherInitial(given, player)) return 0;
    // A slip may print more of a name than the feed does: "Carlos Casemiro" for "Casemiro".
    const isFuller = given.words.length > player.words.length;
    const asFullerName = isFuller ? wordsScore(player.words, given.words) * (player.words.length > 1 ? 0.9 : 0.8) : 0;
    return Math.max(
        wordsScore(given.words, player.words),
        gluedScore(given, player),
        scoreVariant(given, player),
        asFullerName,
    );
}
