import { stemmer as englishStem } from "@orama/stemmers/english";
import { stemmer as italianStem } from "@orama/stemmers/italian";
import { closest } from "fastest-levenshtein";
import { BOUNDARY_WORDS } from "../vocabulary/boundaries.js";
import { DAY_WORDS, DIRECTION_WORDS, MONTHS, RANGE_WORDS, WEEKDAYS } from "../vocabulary/calendar.js";
import { CLUE_WORDS } from "../vocabulary/clues.js";
import { COMPOUNDS } from "../vocabulary/compounds.js";
import { EVERYDAY_WORDS, GRAMMAR_WORDS, QUALIFIER_WORDS } from "../vocabulary/everyday.js";
import { MARKET_WORDS } from "../vocabulary/markets.js";
import { TOPIC_WORDS } from "../vocabulary/topics.js";
import { wordsOf } from "./patterns.js";

const SHORTEST_STEM = 4;

const joined = ({ it, en }) => ({ it: it.join(" "), en: en.join(" ") });
const NEUTRAL_LISTS = [
    ...[DAY_WORDS, DIRECTION_WORDS].flatMap(Object.values),
    joined(WEEKDAYS),
    joined(MONTHS),
    RANGE_WORDS,
    GRAMMAR_WORDS,
    QUALIFIER_WORDS,
];
const FOOTBALL_LISTS = [...[COMPOUNDS, MARKET_WORDS, TOPIC_WORDS, CLUE_WORDS].flatMap(Object.values), ...NEUTRAL_LISTS];
const ALL_LISTS = [...FOOTBALL_LISTS, ...Object.values(BOUNDARY_WORDS), EVERYDAY_WORDS];

function wordsIn(lists, languages = ["it", "en", "any"]) {
    return new Set(lists.flatMap((list) => languages.flatMap((language) => wordsOf(list[language] ?? ""))));
}

/** The words of questions that we answer. */
export const FOOTBALL_LEXICON = wordsIn(FOOTBALL_LISTS);
/** Grammar words, calendar words and qualifiers, which need no concept to explain them. */
export const NEUTRAL_LEXICON = wordsIn(NEUTRAL_LISTS);
export const EVERYDAY_LEXICON = wordsIn([EVERYDAY_WORDS]);
export const LEXICON = wordsIn(ALL_LISTS);

const [ITALIAN, ENGLISH, SHARED] = ["it", "en", "any"].map((language) => wordsIn(ALL_LISTS, [language]));

function byStem(words, stemOf) {
    const families = new Map();
    for (const word of words) families.set(stemOf(word), [...(families.get(stemOf(word)) ?? []), word]);
    return (word) => (stemOf(word).length >= SHORTEST_STEM && families.get(stemOf(word))) || [];
}

const FAMILIES = [byStem(ITALIAN, italianStem), byStem(ENGLISH, englishStem)];

/** The nearest form that we know of an inflected word: "arbitreranno" is "arbitrera". */
export function knownInflection(word) {
    const singular = word.replace(/ano$/, "a").replace(/ono$/, "e");
    if (ITALIAN.has(singular)) return singular;
    const family = FAMILIES.flatMap((familyOf) => familyOf(word));
    return family.length ? closest(word, family) : undefined;
}

/** The language that more of the words belong to. Names and betting terms that both share say nothing. */
export function languageOf(words, fallback) {
    const lead = words
        .filter((word) => !SHARED.has(word) && !/^\d/.test(word))
        .reduce((sum, word) => sum + ITALIAN.has(word) - ENGLISH.has(word), 0);
    if (lead === 0) return fallback;
    return lead > 0 ? "it" : "en";
}
