import { BOUNDARY_WORDS } from "../vocabulary/boundaries.js";
import { CLUE_WORDS } from "../vocabulary/clues.js";
import { COMPOUNDS } from "../vocabulary/compounds.js";
import { MARKET_WORDS } from "../vocabulary/markets.js";
import { TOPIC_WORDS } from "../vocabulary/topics.js";
import { RANKINGS } from "./follow-up.js";
import { compile, conceptsIn, sentenceOf, wordsOf } from "./patterns.js";

const { despair, underAge, harm } = BOUNDARY_WORDS;
const CARE = compile({ despair, underAge, harm });
const { referee, headToHead, reading } = TOPIC_WORDS;
const REFEREES = compile({ referee, showsCards: CLUE_WORDS.showsCards });
const FIXTURES = compile({ headToHead, reading });
const { table, scorer, teamNoun } = MARKET_WORDS;
const LEAGUES = compile({ table, scorer, teamNoun, signalWord: CLUE_WORDS.signalWord });
const PHRASES = compile(COMPOUNDS);
const VOCABULARY = { ...MARKET_WORDS, ...TOPIC_WORDS, ...CLUE_WORDS, ...BOUNDARY_WORDS };
const WORDS = compile(VOCABULARY);
const MATCHERS = new Map(
    WORDS.map(([concept, pattern]) => [
        concept,
        { pattern, words: new Set(Object.values(VOCABULARY[concept]).flatMap(wordsOf)) },
    ]),
);

/** What the words suggest about the names among them. */
export function nameHints(words, language, previous) {
    const speaksOf = (concepts) => conceptsIn(sentenceOf(words), concepts).length > 0;
    return {
        isAboutReferees: speaksOf(REFEREES),
        expectsLeague: previous?.leagues.length > 0 || RANKINGS.includes(previous?.intent) || speaksOf(LEAGUES),
        isAboutFixture: speaksOf(FIXTURES),
        language,
    };
}

/** Read before names and compounds, so that no word of a call for help is taken for something else. */
export const careConcepts = (words) => conceptsIn(sentenceOf(words), CARE);

/** The words of `sentence` that the phrases of `concept` match, excluding those that only fill a wildcard. */
export function listMatchedWords(sentence, concept) {
    const matcher = MATCHERS.get(concept);
    const phrases = (matcher && sentence.match(matcher.pattern)) ?? [];
    return phrases.flatMap((phrase) => phrase.split(" ")).filter((word) => matcher.words.has(word));
}

/** The concepts that the words express, and the sentence with its compounds in capitals. */
export function readConcepts(words) {
    const concepts = new Set();
    let sentence = sentenceOf(words);
    for (const [concept, pattern] of PHRASES) {
        sentence = sentence.replace(pattern, (phrase) => {
            concepts.add(concept);
            return phrase.replace(/\S*[a-z]\S*/g, concept.toUpperCase());
        });
    }
    conceptsIn(sentence, WORDS).forEach((concept) => concepts.add(concept));
    return { concepts, sentence };
}
