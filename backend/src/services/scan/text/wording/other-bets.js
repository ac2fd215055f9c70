// Tells a market that we do not settle from one of ours that was misread or is worded in an unknown way.
import { parseMarket } from "@novanta/rules/markets/codes.js";
import { isKnownCoach } from "../../../names/coaches.js";
import { bagOf, distinct } from "./bag.js";
import { isDebris } from "./debris.js";
import { PICK_KINDS, PLAYER_KINDS, holds, isWhole } from "./kinds.js";
import { isCommonText, takePlayer } from "./players.js";
import { listReadings } from "./readings.js";
import { holdsMisspelling } from "./spelling.js";

const MAX_EXACT_TOTAL = 9;
const MAX_PERIOD_MINUTES = 75;
const MAX_TOKEN_COUNT = 18;
const OUTCOME_KINDS = ["result", "doubleChance", "drawNoBet", "handicap", "oddEven", "range", "halfFull"];
const TOTAL_KINDS = ["overUnder", "bound", "range", "pair", "number", "atLeast", "goal", "count"];
const MARKET_KINDS = [...OUTCOME_KINDS, ...PLAYER_KINDS, "bothScore", "exactScore", "overUnder", "wins"];

/** "Corners 1X2" and "Card Handicap" are whole names of markets, though we settle those only on goals. */
function isOutcomeOfStatistic(tokens) {
    const statistic = tokens.find(({ kind, value }) => kind === "count" && value !== "goals");
    return tokens.some(({ kind, part }) => part === statistic?.part && OUTCOME_KINDS.includes(kind));
}

/** "SOMMA GOAL: 2" and "MULTIGOAL: 0" are complete bets on an exact total. */
function isExactTotal(tokens) {
    const [total, ...otherNumbers] = tokens.filter(({ kind }) => kind === "number");
    if (!isWhole(total) || total.value > MAX_EXACT_TOTAL || otherNumbers.length > 0) return false;
    return tokens.some(
        ({ kind, text }) => (kind === "range" && total.value === 0) || (kind === "count" && /^(somma|sum)/i.test(text)),
    );
}

/** A `combo` has none of these, so beside a joiner each makes another market. */
const JOINED_KINDS = ["half", "exactScore", "halfFull", "parity", "scores", "scorer", "firstScorer", "booked"];

/** Each lists the kinds of token that together make a market that we do not settle, although every word is one of ours. */
const UNSUPPORTED_FORMS = [
    // "U/O 0.5 1T + U/O 0.5 2T", "2 primo tempo o 2 finale", "Kane to score or be booked"
    ...["and", "or"].flatMap((joiner) => JOINED_KINDS.map((kind) => [joiner, kind])),
    ["blank"], // "Kane not to score"
    ["slash", "pair"], // "0-0 / 1-1"
    ["slash", "both"], // "GG 1T/2T"
    ["exactScore", "halfFull"],
    ...["range", "wins", "bothScore", "fragment"].map((kind) => [kind, "atLeast"]), // "Both teams 2+ cards"
    ...["substitute", "keeper", "player"].map((kind) => [kind, "scores"]), // "Goalkeeper to score"
    ["team", "fragment", "count"], // "Squadra primo cartellino"
];

const countKinds = (tokens, ...kinds) => tokens.filter(({ kind }) => kinds.includes(kind)).length;

/** Whether a team stands directly beside a total, as in "1 + OVER 1.5 CASA". */
const hasTeamScope = (tokens) =>
    tokens.some(
        (token, index) =>
            token.kind === "side" &&
            [tokens[index - 1], tokens[index + 1]].some(
                (other) => other?.part === token.part && TOTAL_KINDS.includes(other.kind),
            ),
    );

/** Whether `tokens` have the form of a real market. Any other mix of our own words is one of our markets, misread. */
function hasUnsupportedForm(tokens, player) {
    const kinds = tokens.map(({ kind }) => kind).filter((kind) => kind !== "filler");
    const hasStatistic = tokens.some(({ kind, value }) => kind === "count" && value !== "goals");
    const lastValue = tokens.at(-1).value;
    return (
        UNSUPPORTED_FORMS.some((form) => form.every((kind) => kinds.includes(kind))) ||
        (holds(tokens, "and", "or") &&
            (hasStatistic || lastValue === "no" || hasTeamScope(tokens) || countKinds(tokens, "pair") > 1)) ||
        tokens.some(({ kind, text }) => kind === "words" && isCommonText(text)) ||
        Boolean(player && isKnownCoach(player)) ||
        (hasStatistic && holds(tokens, "pair", "goal", "fragment") && !holds(tokens, "bound", "beyond")) ||
        // "Score Draw", "Pareggio con gol" and "Numero gol casa: 2".
        /scores sign|sign goal$/.test(kinds.join(" ")) ||
        (/^(?:goal|count)(?: side| half)* number$/.test(kinds.join(" ")) &&
            !hasStatistic &&
            lastValue <= MAX_EXACT_TOTAL)
    );
}

/** "1X2 + KANE H. SEGNA" combines a result with a player market, which `combo` cannot express. */
const isResultWithScorer = (tokens) =>
    holds(tokens, "and") && holds(tokens, "result", "exactScore") && holds(tokens, "scorer", "firstScorer", "scores");

/** A leading or trailing "+" or "&" is a bullet, or the remainder of a truncated combination. */
const hasDanglingConjunction = (tokens) =>
    (tokens[0].kind === "and" && tokens[1]?.kind !== "number") ||
    tokens.findLast(({ kind }) => kind !== "filler")?.kind === "and";

const isCompleteBet = (tokens) =>
    listReadings(tokens).some(
        (reading) =>
            reading.leftOver.length === 0 && reading.named && parseMarket(reading.market).isPick(reading.pick ?? ""),
    );

/** Whether the bet is one of ours without a single character, which OCR may have added. */
const hasStrayCharacter = (tokens) =>
    tokens.some(
        (token, index) =>
            /^\D$/.test(token.text) &&
            token.kind !== "or" &&
            isCompleteBet(tokens.with(index, { ...token, kind: "filler" })),
    );

/** Whether the bet is one of ours but for a period that no bookmaker offers, as "1X2 (0 MIN.)" is for "90 MIN.". */
function hasMisreadPeriod(tokens) {
    const index = tokens.findIndex(({ text }) => /^min(?:s|ut[ei]s?)?$/i.test(text));
    if (index < 1 || !/\d|\($/.test(tokens[index - 1].text + tokens[index].lead)) return false;
    const { kind, value } = tokens[index - 1];
    if (kind === "number" && value % 5 === 0 && value > 0 && value <= MAX_PERIOD_MINUTES) return false;
    return isCompleteBet(
        tokens.map((token, position) =>
            position === index || (position === index - 1 && kind === "number") ? { ...token, kind: "filler" } : token,
        ),
    );
}

/** The market "Teams to Score" has teams as its picks, so with a yes or no it is "Both Teams to Score", misread. */
const isTruncatedBothScore = (tokens) =>
    holds(tokens, "answer") && tokens.some(({ text }) => /^teams ?to ?score$/i.test(text));

/** Whether a word beside the name of an unsupported market is a damaged keyword, which may have made it one of ours. */
function hasMisreadKeyword(tokens, player) {
    return tokens.some(
        (token, index) =>
            token.kind === "words" &&
            token.text !== player &&
            !isCommonText(token.text) &&
            !token.text.endsWith(".") &&
            tokens.some(({ part, kind }) => part === token.part && kind === "foreign") &&
            (holdsMisspelling(token.text) || (token.lead === "" && tokens[index - 1]?.kind === "foreign")),
    );
}

/** Whether `tokens` have more picks, lines or unknown words than one bet has, as merged bets and unrelated prose do. */
export function exceedsOneBet(tokens) {
    const clauseCount = 1 + countKinds(tokens, "and", "or", "slash");
    const countValues = (predicate) => distinct(tokens.filter(predicate).map(({ value }) => value)).length;
    return (
        tokens.length - countKinds(tokens, "filler") > MAX_TOKEN_COUNT ||
        countKinds(tokens, "words") > clauseCount + 2 ||
        countValues(({ value }) => value % 1 === 0.5) > clauseCount ||
        ["answer", "bound"].some((pickKind) => countValues(({ kind }) => kind === pickKind) > clauseCount)
    );
}

/** Whether a comma parts one of our bets from the rest of `tokens`, as in a list of a builder's conditions. */
const hasListedBet = (tokens) =>
    tokens.some(
        ({ lead }, index) =>
            /[,;] /.test(lead) &&
            holds(tokens.slice(0, index), ...MARKET_KINDS) &&
            holds(tokens.slice(index), ...MARKET_KINDS) &&
            [tokens.slice(0, index), tokens.slice(index).with(0, { ...tokens[index], opensPart: true })].some(
                isCompleteBet,
            ),
    );

/**
 * Returns `{ player, named, cause }` for `tokens` that no reader accounts for. A `cause` means that the bet is in doubt.
 * `isNegation` says that they are one of our bets with the answer "No".
 */
export function describeOtherBet(tokens, isNegation) {
    const action =
        tokens.find(({ kind }) => [...PLAYER_KINDS, "blank"].includes(kind)) ??
        tokens.find(({ kind }) => kind === "player");
    const player = action
        ? (takePlayer(bagOf(tokens.filter(({ part }) => part === action.part))) ?? takePlayer(bagOf(tokens)))
        : null;
    const named =
        isNegation ||
        holds(tokens, "foreign", "outright", "extraTime") ||
        [isOutcomeOfStatistic, isExactTotal, isResultWithScorer].some((predicate) => predicate(tokens));
    const lacksMarket = tokens.every(({ kind }) => [...PICK_KINDS, "and", "or", "slash", "filler"].includes(kind));
    // Unless a known word rules out our markets, an unknown one may be a name for any of them.
    const isUnknown = ({ kind, text }) =>
        kind === "words" && !isCommonText(text) && (text !== player || holds(tokens, ...OUTCOME_KINDS));
    const isFragment = ({ kind, text }) => kind === "words" && text.length <= 3;
    const isDamaged = named
        ? hasMisreadKeyword(tokens, player) || hasMisreadPeriod(tokens) || isTruncatedBothScore(tokens)
        : tokens.some(isFragment) || tokens.some(isDebris) || hasStrayCharacter(tokens);
    if (lacksMarket || isDamaged || hasDanglingConjunction(tokens)) return { player, named, cause: "unreadable" };
    const isAmbiguous =
        (!named && (tokens.some(isUnknown) || !hasUnsupportedForm(tokens, player))) ||
        exceedsOneBet(tokens) ||
        hasListedBet(tokens);
    return { player, named, cause: isAmbiguous ? "ambiguous" : null };
}
