// Finds abbreviated phrases of the lexicon: "RIS. ESATT.", "Dbl Chnc", "U/O CORN.".
import { KNOWN_TEAMS } from "../../../names/clubs.js";
import { fold } from "../../../names/fold.js";
import { memoize } from "../memoize.js";
import { PLAYER_KINDS } from "./kinds.js";
import { LEXICON, LEXICON_WORDS, SUPPORTED_WORDS } from "./lexicon.js";
import { createShortFormIndex } from "./short-forms.js";

/** Abbreviations that fit several words or a team, but that bookmakers use for only one word. */
const CONVENTIONS = new Map(
    Object.entries({
        angoli: "ang",
        cartellini: "cart amm ammon",
        dispari: "disp dis",
        esito: "es",
        finale: "fin",
        giocatore: "gioc giocat",
        last: "lst",
        marcatore: "marcat",
        over: "ovr",
        ospite: "osp",
        pronostico: "pron",
        risultato: "ris res",
        scommessa: "scomm",
        segna: "segn scr",
        trasferta: "trasf",
        under: "und",
        vincente: "vinc",
    }).flatMap(([word, abbreviations]) => abbreviations.split(" ").map((abbreviation) => [abbreviation, word])),
);

/** A shorter word is too ambiguous to identify a phrase. */
const MIN_ANCHOR_LENGTH = 3;
const WORD = /\p{L}+(?:[01]\p{L}+)*|\d+(?:st|nd)?|\//giu;

const findFullWords = createShortFormIndex([...LEXICON_WORDS].filter((word) => /^[a-z]+$/.test(word)));
const TEAM_WORDS = KNOWN_TEAMS.flatMap(({ spellings }) => spellings.flatMap(({ allWords }) => allWords));
const PLAYER_PHRASES = new Set(LEXICON.filter(({ kind }) => PLAYER_KINDS.includes(kind)).map(({ phrase }) => phrase));

const ENTRIES_BY_FIRST_WORD = new Map();
for (const entry of LEXICON) {
    const words = entry.phrase.match(WORD) ?? [];
    if (!ENTRIES_BY_FIRST_WORD.has(words[0])) ENTRIES_BY_FIRST_WORD.set(words[0], []);
    ENTRIES_BY_FIRST_WORD.get(words[0]).push({ ...entry, words });
}

/** Returns the words of one part of a bet. `readings` lists the lexicon words that each can stand for. */
function listWords(part) {
    const matches = [...part.matchAll(WORD)];
    const texts = matches.map(([printed]) => fold(printed) || printed);
    return matches.map(({ 0: printed, index: start }, index) => {
        const text = texts[index];
        // OCR may split a word: "ESAT TO".
        const isKnown = (text.length > 1 && LEXICON_WORDS.has(text)) || LEXICON_WORDS.has(text + texts[index + 1]);
        const isUnknown = /^\p{L}/u.test(text) && !isKnown;
        const isDotted = part[start + printed.length] === ".";
        const mayBeShortened = isUnknown || isDotted || CONVENTIONS.has(text) || !/[aeiou]/.test(text);
        // The "T" of "2 T." is a half, and "ACC6" is a code.
        const belongsToNumber =
            text === "t" ? /[12]°? ?$/.test(part.slice(0, start)) : /^acc\d/i.test(part.slice(start));
        const readings = mayBeShortened && !belongsToNumber ? [text, ...findFullWords(text)] : [text];
        return { text, start, end: start + printed.length, isUnknown, isDotted, readings };
    });
}

const mayBeName = (word) =>
    /^\p{L}{2}/u.test(word?.text ?? "") && !SUPPORTED_WORDS.has(word.text) && !CONVENTIONS.has(word.text);

/** Whether a single letter at either end of `span` may be a player's initial: "ROSSI P. MARCATORE". */
function mayHoldInitial(span, { words }, { previous, next }) {
    const isInitial = ({ text, isDotted }, adjacent, neighbour, otherWords) =>
        text.length === 1 &&
        /\p{L}/u.test(text) &&
        !words.includes(text) &&
        adjacent.text !== "/" &&
        (!isDotted || mayBeName(neighbour) || PLAYER_PHRASES.has(otherWords.join(" ")));
    return (
        isInitial(span[0], span[1], previous, words.slice(1)) ||
        isInitial(span.at(-1), span.at(-2), next, words.slice(0, -1))
    );
}

/** Two letters do not stand for these: "SO. CASA" is "SQ. CASA", "Ne Gol" is "No Gol", and "ES. PAREGGIO" is "esito". */
const RARE_WORDS = ["solo", "nessun", "escluso"];
const isUnlikelyExpansion = ([{ text }], { words }) => text.length < MIN_ANCHOR_LENGTH && RARE_WORDS.includes(words[0]);

/** Returns the phrase of `entries` if they all mean the same, else null. */
function getUniquePhrase(entries) {
    const getMeaning = ({ kind, value }) => (kind === "goal" ? "count:goals" : `${kind}:${value}`);
    return new Set(entries.map(getMeaning)).size === 1 ? entries[0].phrase : null;
}

/** Expands a word on its own. It is uncertain where it may belong to a name, as in "Vincent" and "SSC Napoli". */
function expandWord({ text, isDotted, isUnknown }, entries, { previous, next }) {
    const isBesideName = mayBeName(next) || (!isDotted && mayBeName(previous));
    if (CONVENTIONS.has(text)) return { keyword: CONVENTIONS.get(text), isCertain: isDotted || !mayBeName(next) };
    if (!isUnknown || entries.length === 0 || TEAM_WORDS.some((teamWord) => teamWord.startsWith(text)))
        return { keyword: null };
    const isContraction = /^.[^aeiouy][^aeiou]*$/.test(text) && entries[0].kind !== "foreign";
    return { keyword: getUniquePhrase(entries), isCertain: (isContraction || isDotted) && !isBesideName };
}

/** Returns `{ wordCount, keyword, isCertain }` for the longest phrase at `index`. `keyword` is null unless it is abbreviated. */
function matchPhrase(words, index) {
    const getSpan = (entry) => words.slice(index, index + entry.words.length);
    const entries = words[index].readings
        .flatMap((word) => ENTRIES_BY_FIRST_WORD.get(word) ?? [])
        .filter((entry) => entry.words.every((word, offset) => words[index + offset]?.readings.includes(word)))
        .filter((entry) => {
            const span = getSpan(entry);
            const neighbours = { previous: words[index - 1], next: words[index + span.length] };
            const hasAnchor = span.some(({ text }) => text.length >= MIN_ANCHOR_LENGTH);
            return (
                hasAnchor &&
                !isUnlikelyExpansion(span, entry) &&
                (span.length === 1 || !mayHoldInitial(span, entry, neighbours))
            );
        });
    const wordCount = Math.max(1, ...entries.map((entry) => entry.words.length));
    const longestEntries = entries.filter((entry) => entry.words.length === wordCount);
    const isExact = (entry) => getSpan(entry).every(({ text }, offset) => text === entry.words[offset]);
    if (longestEntries.some(isExact)) return { wordCount, keyword: null };
    if (wordCount > 1) return { wordCount, keyword: getUniquePhrase(longestEntries), isCertain: true };
    return {
        wordCount,
        ...expandWord(words[index], longestEntries, { previous: words[index - 1], next: words[index + 1] }),
    };
}

const findPartAbbreviations = memoize((part) => {
    const words = listWords(part);
    if (words.every(({ readings }) => readings.length === 1)) return [];
    const abbreviations = [];
    for (let index = 0; index < words.length;) {
        const { wordCount, keyword, isCertain } = matchPhrase(words, index);
        const [{ start }, { end }] = [words[index], words[index + wordCount - 1]];
        if (keyword) abbreviations.push({ printed: part.slice(start, end), index: start, keyword, isCertain });
        index += wordCount;
    }
    return abbreviations;
});

/** Returns `{ printed, index, keyword, isCertain }` for each abbreviation in `text` that has only one meaning. */
export const findAbbreviations = (text) =>
    [...text.matchAll(/[^\n:]+/g)].flatMap(({ 0: part, index: offset }) =>
        findPartAbbreviations(part).map((abbreviation) => ({ ...abbreviation, index: offset + abbreviation.index })),
    );
