import { withoutSmallTalk } from "./clauses.js";
import { careConcepts, nameHints, readConcepts } from "./concepts.js";
import { followUp } from "./follow-up.js";
import { guessedIntent, isByDefault } from "./guesses.js";
import { intentOf } from "./intent.js";
import { FOOTBALL_LEXICON, languageOf } from "./lexicon.js";
import { readMarket } from "./market.js";
import { findMentions, withPlaceholders } from "./mentions.js";
import { groupNames, isAtOwnGround, narrowed, withoutTowns } from "./names.js";
import { readPeriod } from "./period.js";
import { boundaryOf, smallTalkOf } from "./scope.js";
import { nameStrangers } from "./strangers.js";
import { tokenise } from "./tokens.js";

const wordsOf = (tokens) => tokens.map(({ word }) => word);
const isStray = (word) => word === "UNKNOWN" || (/^\p{Ll}/u.test(word) && !FOOTBALL_LEXICON.has(word));

function read(text, tokens, mentions, today) {
    const words = withPlaceholders(tokens, mentions);
    const { concepts, sentence } = readConcepts(words);
    const has = (...wanted) => wanted.some((concept) => concepts.has(concept));
    const names = groupNames(withoutTowns(mentions, tokens, has("weather")), text);
    const period = readPeriod(words, today, has("score", "lastMatch"));
    if (isAtOwnGround(names)) concepts.add("home");
    return {
        has,
        words,
        concepts: [...concepts],
        ...names,
        market: readMarket(sentence, has),
        period,
        isPast: period?.to < today,
        strayWords: words.filter(isStray).length,
    };
}

/**
 * What a question asks: `{ language, intent, boundary, teams, players, leagues, referees, stadiums, market, period,
 * concepts }`. Each name holds the `options` that it can mean; an option without an id is one we have no data for.
 * With `isGuess`, the user is asked what was meant before anything is answered.
 * `previous` is this function's result for the question before, and `language` is used when the words do not tell.
 * `choice` is the id of the option that the user picked for an ambiguous name.
 */
export function understand(text, { gazetteer, today, language, previous, choice }) {
    const typed = gazetteer.respell(tokenise(text));
    const tokens = withoutSmallTalk(typed, { gazetteer, today });
    const hints = nameHints(wordsOf(tokens), languageOf(wordsOf(typed), language), previous);
    const mentions = findMentions(tokens, gazetteer, hints).map((name) => narrowed(name, ({ id }) => id === choice));
    let question = read(text, tokens, mentions, today);
    const boundary = careConcepts(wordsOf(typed))[0] ?? boundaryOf(question);
    if (!boundary) {
        if (question.words.includes("UNKNOWN")) {
            question = read(text, tokens, nameStrangers(mentions, tokens, question), today);
        }
        question.intent = intentOf(question);
        if (previous) question = followUp(question, previous);
    }
    const guess = boundary || question.intent ? undefined : guessedIntent(question);
    const { has, words, strayWords, intent = guess, ...parts } = question;
    return {
        ...parts,
        language: languageOf([...words, ...wordsOf(typed.filter((token) => !tokens.includes(token)))], language),
        intent: intent ?? "out_of_scope",
        isGuess: Boolean(guess) || isByDefault(question),
        boundary: intent ? null : (boundary ?? smallTalkOf(question)),
    };
}
