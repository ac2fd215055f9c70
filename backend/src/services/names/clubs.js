import { foldedWords } from "./fold.js";
import { CLUBS } from "./known/clubs.js";
import { COUNTRIES } from "./known/countries.js";
import { mergeLookalikes, pairWords, scoreSpelling, unglue } from "./words.js";

const FILLER = new Set(
    `fc afc cf cfc ac acf as asd ss ssc ssd us usd uc sc bc cd ud sd rc rcd ca sl sv vfb vfl fsv tsg bsc rsc ogc osc
    hsc sco fco aj ea estac fk nk gnk hnk sk kv krc kaa bk if ff cp club clube calcio football futbol de di del the and e`.split(
        /\s+/,
    ),
);

const SQUADS = [
    ["women", / (?:w|f|women|womens|ladies|wfc|fem|femm|femminile|femenino|feminin|feminine|frauen|donne)$/],
    ["u", / ?(?:u|under) ?(1[5-9]|2[0-3])$/],
    ["u19", / ?(?:primavera|youth)$/],
    ["reserves", / (?:b|ii|2|res|reserves|riserve|next ?gen|futuro|castilla)$|^jong /],
];

/** Splits "Juventus Women" into the club and which of its sides is meant. "Slovan B." is only a cut name. */
function splitSquad(name) {
    let text = foldedWords(
        name
            .replace("(D)", "donne")
            .replace(/\([A-Z]{3}\)$/, "")
            .replace(/\b(\p{Lu})\.(?=\p{Lu}\b)/gu, "$1"),
    ).join(" ");
    let squad = "";
    if (/ \p{L}\.$/u.test(name)) return { text, squad };
    for (const [kind, pattern] of SQUADS) {
        const found = text.match(pattern);
        if (!found) continue;
        squad += kind + (found[1] ?? "");
        text = text.replace(pattern, "");
    }
    return { text, squad };
}

function spell(name) {
    const { text, squad } = splitSquad(name);
    const allWords = text.split(" ").filter(Boolean);
    const telling = allWords.filter((word) => !FILLER.has(word) && !/^\d+$/.test(word));
    const words = telling.length ? telling : allWords;
    return { words, allWords, compact: words.join(""), squad };
}

/** Our table of well-known clubs and national teams, each with its `names` and `nicknames`. */
export const KNOWN_TEAMS = [...CLUBS, ...COUNTRIES].map((row) => {
    const [names, nicknames = []] = row.split("; ").map((part) => part.split("|"));
    return { names, nicknames, spellings: names.map(spell), nicknameSpellings: nicknames.map(spell) };
});

const knownByName = new Map(KNOWN_TEAMS.flatMap((known) => known.spellings.map(({ compact }) => [compact, known])));

const knownByMergedName = new Map([...knownByName].map(([compact, known]) => [mergeLookalikes(compact), known]));

/** Equal for two names of one team ("FC Internazionale Milano", "Inter"). It never guesses, so it can merge records. */
export function clubKey(name) {
    const { compact, squad } = spell(name);
    return [knownByName.get(compact)?.spellings[0].compact ?? compact, squad].filter(Boolean).join(":");
}

/** A name made ready for `clubScore`, with its aliases and all that our table knows of it. */
export function clubProfile(name, aliases = []) {
    const own = [name, ...aliases].map(spell);
    const known = own.map(({ compact }) => knownByMergedName.get(mergeLookalikes(compact))).find(Boolean) ?? null;
    return {
        squad: own[0].squad,
        known,
        spellings: [...own, ...(known?.spellings ?? [])],
        nicknames: known?.nicknameSpellings ?? [],
    };
}

function nameScore(given, name) {
    if (given.compact === name.compact || given.allWords.join("") === name.allWords.join("")) return 1;
    const byWords = (words, nameWords) => {
        const pairing = words && pairWords(words, nameWords);
        return pairing ? pairing.score * (0.78 + (0.19 * pairing.paired.size) / nameWords.length) : 0;
    };
    return Math.max(
        scoreSpelling(given.compact, name.compact),
        byWords(given.words, name.words) || byWords(unglue(given.compact, name.allWords), name.allWords),
        withoutGluedFiller(given.compact, name.compact),
    );
}

/** "acmilan" for a club that we hold as "Milan". */
function withoutGluedFiller(given, name) {
    return (given.startsWith(name) || given.endsWith(name)) && FILLER.has(given.replace(name, "")) ? 0.97 : 0;
}

/** How well a printed or typed name fits a club, from 0 to 1. Both come from `clubProfile`. */
export function clubScore(given, club) {
    const [spelling] = given.spellings;
    if (given.squad !== club.squad || !spelling.compact) return 0;
    if (club.nicknames.some(({ compact }) => compact === spelling.compact)) return given.known ? 0.8 : 0.98;
    if (given.known && club.known) return Number(given.known === club.known);
    return Math.max(...club.spellings.map((name) => nameScore(spelling, name)));
}
