import { distance } from "fastest-levenshtein";

/** A score from here up names the thing, unless another scores about as well. */
export const LIKELY = 0.75;
/** A score from here up is worth offering. */
export const PLAUSIBLE = 0.6;

const LOOKALIKES = { 0: "o", 1: "i", l: "i", 5: "s", 8: "b", rn: "m" };

/** Maps characters that OCR confuses to one representative, so that "r0ma" and "roma" are equal. */
export const mergeLookalikes = (word) => word.replace(/[0158l]|rn/g, (chars) => LOOKALIKES[chars]);

/** Whether `given` is `word` with two adjacent letters swapped. */
export function isTransposition(given, word) {
    const index = [...given].findIndex((char, charIndex) => char !== word[charIndex]);
    return given.slice(0, index) + given[index + 1] + given[index] + given.slice(index + 2) === word;
}

/** Returns 0.8 to 0.95 when `given` is a misspelling or an OCR error of `word`, else 0. Longer words allow more edits. */
export function scoreSpelling(given, word) {
    const length = Math.max(given.length, word.length);
    const maxEdits = Math.min(given.length, word.length) >= 9 ? 2 : Number(length >= 5);
    if (Math.abs(given.length - word.length) > maxEdits) return 0;
    const editCount = distance(given, word);
    if (editCount > 3) return 0;
    if (mergeLookalikes(given) === mergeLookalikes(word)) return 0.95;
    if (editCount <= maxEdits) return 1 - editCount / length;
    return maxEdits && isTransposition(given, word) ? 0.8 : 0;
}

/** "utd" for "united", "nottm" for "nottingham". */
function isContraction(given, word) {
    if (given.length < 2 || given[0] !== word[0] || given.at(-1) !== word.at(-1)) return false;
    let from = 0;
    return [...given].every((letter) => (from = word.indexOf(letter, from) + 1) > 0);
}

function wordScore(given, word, hasCompany) {
    if (given === word) return 1;
    if (word.startsWith(given))
        return given.length >= 3 ? 0.8 + (0.15 * given.length) / word.length : 0.75 * hasCompany;
    if (hasCompany && word.length === 1 && given.startsWith(word)) return 0.85;
    return scoreSpelling(given, word) || (hasCompany && isContraction(given, word) ? 0.8 : 0);
}

/**
 * Pairs each given word with its own word of the name, in any order. Gives the mean score by length and the
 * places paired, or null when a given word fits nothing or only initials do.
 */
export function pairWords(givenWords, words) {
    const paired = new Set();
    let total = 0;
    let anchored = false;
    for (const given of givenWords.toSorted((a, b) => b.length - a.length)) {
        const scores = words.map((word, place) =>
            paired.has(place) ? 0 : wordScore(given, word, givenWords.length > 1),
        );
        const best = Math.max(0, ...scores);
        if (!best) return null;
        const place = scores.indexOf(best);
        paired.add(place);
        total += best * given.length;
        anchored ||= Math.min(given.length, words[place].length) >= (best === 1 ? 2 : 3);
    }
    return anchored ? { score: total / givenWords.join("").length, paired } : null;
}

/** Puts back lost spaces, where `glued` is the name's words, or their beginnings, run together in order. */
export function unglue(glued, words) {
    if (!glued) return [];
    for (const [place, word] of words.entries()) {
        if (word.startsWith(glued) || isContraction(glued, word)) return [glued];
        for (let length = word.length; length >= Math.min(3, word.length); length--) {
            const rest = glued.startsWith(word.slice(0, length)) && unglue(glued.slice(length), words.slice(place + 1));
            if (rest) return [word.slice(0, length), ...rest];
        }
    }
    return null;
}

/** Of entries sorted by `score`, those that cannot be told from the best. One entry means a clear winner. */
export function frontRunners(ranked) {
    const margin = ranked[0]?.score === 1 ? 0.01 : 0.08;
    return ranked.filter(({ score }) => score > ranked[0].score - margin);
}
