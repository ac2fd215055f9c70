/**
 * A concept is a list of phrases for each language (`any` for both), separated by commas, in lower case without accents.
 *   tir(o|i)     one of several endings or words        [il|la] x   an optional word
 *   ...          up to five words                       #           a number
 *   START, END   the ends of the question               NAME        a team, a player, or words that we do not know
 *   TEAM, PLAYER, LEAGUE, STADIUM, REFEREE              a recognised name
 */
const phrasesOf = (list) => list.split(",").map((phrase) => phrase.trim().replace(/\|\s+/g, "|").replace(/\s+/g, " "));

function toSource(phrase) {
    return `${phrase} `
        .replaceAll("(", "(?:")
        .replace(/\[([^\]]+)\] /g, "(?:(?:$1) )?")
        .replaceAll("... ", "(?:\\S+ ){0,5}")
        .replaceAll("#", "\\d[\\d.]*(?:st|nd|rd|th|esimo|esima)?")
        .replaceAll("NAME", "(?:TEAM|PLAYER|UNKNOWN(?: UNKNOWN)?)");
}

/** Makes `{ concept: phrases by language }` into `[concept, pattern]` pairs, for sentences of `sentenceOf`. */
export function compile(concepts) {
    return Object.entries(concepts).map(([concept, lists]) => {
        const sources = Object.values(lists).flatMap(phrasesOf).map(toSource);
        return [concept, new RegExp(`(?<= )(?:${sources.join("|")})`, "g")];
    });
}

export const sentenceOf = (words) => ` START ${words.join(" ")} END `;

export function conceptsIn(sentence, compiled) {
    return compiled.filter(([, pattern]) => sentence.search(pattern) >= 0).map(([concept]) => concept);
}

/** Every whole word that a list of phrases can spell. */
export function wordsOf(list) {
    const withEndings = list.replace(
        /(?:\(([a-z|]+)\)|([a-z]+))\(([a-z|]*)\)([a-z]*)/g,
        (_, stems, stem, endings, tail) =>
            (stems ?? stem)
                .split("|")
                .flatMap((start) => endings.split("|").map((ending) => start + ending + tail))
                .join(" "),
    );
    return withEndings.match(/[a-z\d]+/g) ?? [];
}
