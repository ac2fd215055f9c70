// The ways in which narrow receipts shorten a word.
import { range } from "../../image/numbers.js";

const MIN_CONSONANT_RATIO = 0.6;

/** Returns the truncations of `word` ("risult") and its contractions, which keep its first and last consonants ("rslt"). */
function listShortForms(word) {
    const consonants = word[0] + word.slice(1).replace(/[aeiou]/g, "");
    const truncations = range(1, word.length - 1).map((length) => word.slice(0, length));
    const contractions = range(1, consonants.length)
        .flatMap((headLength) =>
            range(headLength, consonants.length).map(
                (index) => consonants.slice(0, headLength) + consonants.slice(index),
            ),
        )
        .filter(({ length }) => word.length > 3 && length >= MIN_CONSONANT_RATIO * consonants.length);
    const withFinalVowel = word[0] + word.slice(1).replace(/[aeiou](?!$)/g, "");
    return new Set([...truncations, ...contractions, withFinalVowel]);
}

/** Returns a function that lists the `words` of which a lower-case text is a short form. */
export function createShortFormIndex(words) {
    const wordsByShortForm = new Map();
    for (const word of words) {
        for (const shortForm of listShortForms(word)) {
            if (!wordsByShortForm.has(shortForm)) wordsByShortForm.set(shortForm, []);
            if (shortForm !== word) wordsByShortForm.get(shortForm).push(word);
        }
    }
    return (text) => wordsByShortForm.get(text) ?? [];
}
