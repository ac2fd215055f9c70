import { withoutSmallTalk } from "./clauses.js";
import { careConcepts, nameHints, readConcepts } from "./concepts.js";
import { readDateRange } from "./date-range.js";
import { followUp } from "./follow-up.js";
import { guessedIntent, needsConfirmation } from "./guesses.js";
import { intentOf } from "./intent.js";
import { FOOTBALL_LEXICON, languageOf } from "./lexicon.js";
import { isCounted, readMarket } from "./market.js";
import { findMentions, withPlaceholders } from "./mentions.js";
import { readMinuteRange } from "./minute-range.js";
import { groupNames, isAtOwnGround, narrowed, withoutTowns } from "./names.js";
import { readPeriod } from "./period.js";
import { findBoundary, findFallbackBoundary, findIntentBoundary } from "./scope.js";
import { nameStrangers } from "./strangers.js";
import { tokenise } from "./tokens.js";
import { findUnexplainedWords } from "./unexplained.js";

/** These intents list what falls within a date range, instead of taking it as a sample. */
const CALENDAR_INTENTS = ["fixtures", "live_score", "my_slips", "strongest_signal", "weather", "tv"];

const wordsOf = (tokens) => tokens.map(({ word }) => word);
const isStray = (word) => word === "UNKNOWN" || (/^\p{Ll}/u.test(word) && !FOOTBALL_LEXICON.has(word));

function parseQuestion(text, tokens, mentions, today) {
    const words = withPlaceholders(tokens, mentions);
    const { concepts, sentence } = readConcepts(words);
    const hasConcept = (...candidates) => candidates.some((concept) => concepts.has(concept));
    const names = groupNames(withoutTowns(mentions, tokens, hasConcept("weather")), text);
    const isUpcoming = hasConcept("fixtures", "signal", "weather", "tv") && !hasConcept("lastMatch");
    const dateRange = readDateRange(words, today, isUpcoming);
    const period = dateRange ? null : readPeriod(words, today, hasConcept("score", "lastMatch"));
    const minuteRange = hasConcept("goalTiming") ? readMinuteRange(words, hasConcept) : undefined;
    if (isAtOwnGround(names)) concepts.add("home");
    return {
        has: hasConcept,
        words,
        concepts: [...concepts],
        ...names,
        market: readMarket(sentence, hasConcept, { dateRange, minuteRange }),
        period,
        isPast: period?.to < today,
        unexplained: findUnexplainedWords(sentence, [...concepts]),
        strayWords: words.filter(isStray).length,
    };
}

/** The parsed question with its `intent`, or with the `boundary` that keeps it from being answered. */
function interpretTokens(tokens, { text, gazetteer, today, hints, previous, choice }) {
    const mentions = findMentions(tokens, gazetteer, hints).map((name) => narrowed(name, ({ id }) => id === choice));
    let question = parseQuestion(text, tokens, mentions, today);
    const boundary = findBoundary(question);
    if (boundary) return { ...question, boundary };

    if (question.words.includes("UNKNOWN")) {
        question = parseQuestion(text, tokens, nameStrangers(mentions, tokens, question), today);
    }
    question.intent = intentOf(question);
    if (previous) question = followUp(question, previous);
    return { ...question, boundary: findIntentBoundary(question) };
}

/** An uncertain spelling correction cannot override a stated statistic: "cards accumulated" is not an accumulator. */
function interpretQuestion(tokens, context) {
    const corrected = interpretTokens(tokens, context);
    const isRevertible = ({ word, literalWord }) => literalWord && corrected.words.includes(word);
    if (!tokens.some(isRevertible)) return corrected;

    const literalTokens = tokens.map((token) => (isRevertible(token) ? { ...token, word: token.literalWord } : token));
    const literal = interpretTokens(literalTokens, context);
    const isOverridden = Boolean(corrected.boundary) || corrected.intent !== literal.intent;
    const statesStatistic = isCounted(literal.market) || literal.has("form", "lately");
    return isOverridden && statesStatistic && literal.intent ? literal : corrected;
}

/**
 * Parses `text` into `{ language, intent, boundary, teams, players, leagues, referees, stadiums, market, period,
 * concepts }`. Each name holds its candidate `options`; an option without an id has no data.
 * With `isGuess`, the user must confirm the intent before it is answered.
 * `previous` is this function's result for the preceding question, and `language` is the fallback language.
 * `choice` is the id of the option that the user selected for an ambiguous name.
 */
export function understand(text, { gazetteer, today, language, previous, choice }) {
    const allTokens = gazetteer.respell(tokenise(text));
    const tokens = withoutSmallTalk(allTokens, { gazetteer, today });
    const hints = nameHints(wordsOf(tokens), languageOf(wordsOf(allTokens), language), previous);
    const question = interpretQuestion(tokens, { text, gazetteer, today, hints, previous, choice });
    const boundary = careConcepts(wordsOf(allTokens))[0] ?? question.boundary;
    const intent = boundary ? undefined : (question.intent ?? guessedIntent(question));
    const { has, words, strayWords, unexplained, ...fields } = question;
    const smallTalkWords = wordsOf(allTokens.filter((token) => !tokens.includes(token)));
    const calendarRange = CALENDAR_INTENTS.includes(intent) ? question.market.dateRange : undefined;
    return {
        ...fields,
        period: question.period ?? calendarRange ?? null,
        language: languageOf([...words, ...smallTalkWords], language),
        intent: intent ?? "out_of_scope",
        isGuess: Boolean(intent) && (!question.intent || needsConfirmation(question)),
        boundary: intent ? null : (boundary ?? findFallbackBoundary(question)),
    };
}
