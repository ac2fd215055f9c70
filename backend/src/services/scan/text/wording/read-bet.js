import { marketCode, parseMarket } from "@novanta/rules/markets/codes.js";
import { isPlausibleLine, isValidLine, needsLine } from "@novanta/rules/markets/lines.js";
import { bagOf } from "./bag.js";
import { readCombo } from "./combos.js";
import { readAnyGoal, readPlayerBet, total } from "./counts.js";
import { hasMisreadEnding, isDebris, isSpeck } from "./debris.js";
import { readHandicap } from "./handicaps.js";
import { PLAYER_KINDS, holds, isGoals, isWhole } from "./kinds.js";
import { OUTCOME_READERS } from "./outcomes.js";
import { isCommonText, takePlayer } from "./players.js";
import { meaningsOf } from "./senses.js";
import {
    applyCorrections,
    correctSpelling,
    findCorrections,
    findSuspectedErrors,
    holdsMisspelling,
} from "./spelling.js";

const READERS = [...OUTCOME_READERS, readHandicap, total, readAnyGoal, readCombo, readPlayerBet];
const PICK_KINDS = ["answer", "bound", "beyond", "sign", "side", "both", "parity", "pair", "atLeast", "atMost"];
const OUTCOME_KINDS = ["result", "doubleChance", "drawNoBet", "handicap", "oddEven", "range", "halfFull"];
/** Markets whose picks, such as "1X", "X/1" and "2-1", few others have. */
const DISTINCTIVE_KINDS = ["doubleChance", "halfFull", "exactScore"];
const MARKET_KINDS = [...OUTCOME_KINDS, "bothScore", "exactScore"];
const SEPARATORS = [" / ", ">"];
const LONGEST_WORDS = 300;
const MAX_UNCERTAIN_CORRECTION_COUNT = 3;
const MAX_SUSPECTED_ERROR_COUNT = 6;

export const BLANK_BET = {
    market: null,
    pick: null,
    line: null,
    player: null,
    withSubstitute: false,
    words: null,
    doubts: { market: "unreadable", pick: "unreadable" },
};

export function inDoubt(bet, cause) {
    const fields = ["market", "pick", ...(bet.line === null ? [] : ["line"])];
    return { ...bet, doubts: { ...Object.fromEntries(fields.map((field) => [field, cause])), ...bet.doubts } };
}

const isSupported = ({ market, doubts }) => market !== "other" && Object.keys(doubts).length === 0;

/** "Milani to score" is a bet on a player, unless the word is a misread "Milan". */
const mayBePlayerBet = ({ team, base }, tokens) =>
    Boolean(team) &&
    tokens.some(({ isFuzzyName }) => isFuzzyName) &&
    (Boolean(parseMarket(`player_${base}`)) || holds(tokens, "scores"));

function applyReader(reader, tokens) {
    const bag = bagOf(tokens);
    const reading = reader(bag);
    if (!reading) return null;
    const [half] = bag.tokens.filter(({ kind }) => kind === "half").map(({ value }) => value);
    bag.takeIf(({ kind, value }) => (half ? value === half : kind === "fullTime"));
    const market = marketCode({ half, ...reading });
    const doubts = mayBePlayerBet(reading, tokens) || hasMisreadEnding(tokens) ? ["market"] : reading.doubts;
    return parseMarket(market) && { ...reading, market, doubts, leftOver: bag.leftOver() };
}

/** Converts `reading` to a bet. `doubts` gives a cause for each field that is absent or must not be trusted. */
function createBet(reading, isCondition) {
    const { market, player = null, withSubstitute = false, named } = reading;
    const rules = parseMarket(market);
    const printedPick = reading.pick ?? reading.impliedPick;
    const pick = printedPick && rules.isPick(printedPick) ? printedPick : null;
    const hasLine = needsLine(market, pick);
    const line = hasLine && isValidLine(market, reading.line) ? reading.line : null;
    const doubts = Object.fromEntries((reading.doubts ?? []).map((field) => [field, "ambiguous"]));
    if (!pick || (!reading.pick && !isCondition)) doubts.pick = "unreadable";
    if (hasLine && !isPlausibleLine(market, line)) doubts.line = line === null ? "unreadable" : "implausible";
    if (rules.player && !player) doubts.player = "unreadable";
    const bet = { market, pick, line, player, withSubstitute, named, doubts };
    // The pick and the line are coded per market, so they are in doubt whenever the market is.
    return doubts.market ? inDoubt(bet, doubts.market) : bet;
}

/** "Corners 1X2" and "Card Handicap" are whole names of markets, though we settle those only on goals. */
function isOutcomeOfStatistic(tokens) {
    const statistic = tokens.find(({ kind, value }) => kind === "count" && value !== "goals");
    return tokens.some(({ kind, part }) => part === statistic?.part && OUTCOME_KINDS.includes(kind));
}

/** "SOMMA GOAL: 2" and "MULTIGOAL: 0" are complete bets on an exact total. */
const isExactTotal = (tokens) =>
    isWhole(tokens.at(-1)) &&
    tokens.some(({ kind, text }) => kind === "range" || (kind === "count" && /^somma/i.test(text)));

/** "1X2 + KANE H. SEGNA" combines a result with a player market, which `combo` cannot express. */
const isResultWithScorer = (tokens) =>
    holds(tokens, "and") && holds(tokens, "result", "exactScore") && holds(tokens, "scorer", "firstScorer", "scores");

/** A leading or trailing "+" or "&" is a bullet, or the remainder of a truncated combination. */
const hasDanglingConjunction = (tokens) =>
    (tokens[0].kind === "and" && tokens[1]?.kind !== "number") || tokens.at(-1).kind === "and";

/** Whether `reading` names its market in full. In "U/O 3.5 NUTMEGS", goals are only the default statistic. */
const hasMarketName = ({ named, base }, tokens) => named && (base !== "goals" || tokens.some(isGoals));

function isCompleteBet(tokens) {
    return READERS.map((reader) => applyReader(reader, tokens)).some(
        (reading) =>
            reading?.leftOver.length === 0 && hasMarketName(reading, tokens) && isSupported(createBet(reading)),
    );
}

/** Whether an unknown word may hide one of our bets: it stands beside a market's name, or the pick fits such a name. */
function mayHideSupportedBet(tokens, player) {
    const isCompletedBy = (index, meaning) => isCompleteBet(tokens.with(index, { ...tokens[index], ...meaning }));
    return tokens.some(
        ({ kind, text }, index) =>
            kind === "words" &&
            !isCommonText(text) &&
            (holds(tokens, ...MARKET_KINDS, ...(text === player ? [] : PLAYER_KINDS)) ||
                ["filler", ...DISTINCTIVE_KINDS].some((marketKind) => isCompletedBy(index, { kind: marketKind }))),
    );
}

function createOtherBet(tokens, words) {
    const action = tokens.find(({ kind }) => PLAYER_KINDS.includes(kind));
    const player = action
        ? (takePlayer(bagOf(tokens.filter(({ part }) => part === action.part))) ?? takePlayer(bagOf(tokens)))
        : null;
    const named =
        holds(tokens, "foreign", "outright", "extraTime") ||
        [isOutcomeOfStatistic, isExactTotal, isResultWithScorer].some((predicate) => predicate(tokens));
    const bet = { ...BLANK_BET, market: "other", pick: words, player, named, doubts: {} };
    const lacksMarket = tokens.every(({ kind }) => [...PICK_KINDS, "and", "or", "slash", "filler"].includes(kind));
    // Without a known market name, a fragment such as "GC" is more likely an OCR error than a word.
    const hasFragment = !named && tokens.some(({ kind, text }) => kind === "words" && text.length <= 3);
    const isMisread = tokens.some(
        ({ kind, text, part }) =>
            kind === "words" &&
            !text.endsWith(".") &&
            !(named && (text === player || !tokens.some((token) => token.part === part && token.kind === "foreign"))) &&
            holdsMisspelling(text, named || text === player ? 5 : 4),
    );
    const hasDebris = !named && tokens.some(isDebris);
    if (lacksMarket || hasFragment || isMisread || hasDebris || hasDanglingConjunction(tokens))
        return inDoubt(bet, "unreadable");
    return !named && mayHideSupportedBet(tokens, player) ? inDoubt(bet, "ambiguous") : bet;
}

function interpretTokens(tokens, words, isCondition) {
    const [closest] = READERS.map((reader) => applyReader(reader, tokens))
        .filter(Boolean)
        .sort((a, b) => a.leftOver.length - b.leftOver.length);
    if (!closest) return tokens.every(isSpeck) ? BLANK_BET : createOtherBet(tokens, words);
    const { leftOver: unusedTokens } = closest;
    const bet = createBet(closest, isCondition);
    if (unusedTokens.length === 0) return bet;
    const mayBePick =
        closest.named && !bet.pick && unusedTokens.every(({ kind }) => ["words", "or", "slash"].includes(kind));
    const isStrayMark = (token) => isSpeck(token) || (token.opensPart && token.text === "+");
    if (mayBePick || (unusedTokens.length <= 2 && unusedTokens.every(isStrayMark))) return inDoubt(bet, "unreadable");
    const other = createOtherBet(tokens, words);
    if (Object.keys(bet.doubts).length > 0) return other;
    if (unusedTokens.every(({ kind }) => kind === "extraTime")) return { ...other, named: true, inNormalTime: bet };
    // Unknown words next to a complete bet may change its rule, or may be unrelated text such as a shop's name.
    const hasOnlyUnknownText = unusedTokens.every((token) => token.kind === "words" || isSpeck(token));
    if (!other.named && hasOnlyUnknownText && hasMarketName(closest, tokens)) return inDoubt(other, "ambiguous");
    const isNegated = bet.named && unusedTokens.every(({ value }) => value === "no");
    return { ...other, named: other.named || isNegated };
}

function readText(text, { words, sideOf, isCondition }) {
    const tokens = meaningsOf(text, sideOf);
    return {
        ...interpretTokens(tokens, words, isCondition),
        words: words || null,
        hasPick: holds(tokens, ...PICK_KINDS),
        isOutright: holds(tokens, "outright"),
    };
}

const isCertain = ({ named, doubts }) => named && Object.keys(doubts).length === 0;

/** Reads `text`, where one of SEPARATORS may only divide the market from the pick: "Total Corners / Over 9.5", "1X2 > 2". */
function readSeparatedText(text, options) {
    const bet = readText(text, options);
    if (isCertain(bet)) return bet;
    const splitBets = SEPARATORS.filter((separator) => text.split(separator).length === 2).map((separator) =>
        readText(text.replace(separator, "\n"), options),
    );
    return splitBets.find(isCertain) ?? bet;
}

const isSameSelection = (first, second) =>
    ["market", "pick", "line", "withSubstitute"].every((field) => first[field] === second[field]);

/** A team of the match is not a misread keyword, although "Como" is one edit from "combo". */
const excludeTeamNames = (corrections, { sideOf }) =>
    corrections.filter(({ printed }) => !sideOf?.(printed, { strict: true }));

/**
 * Returns the complete bets that `text` gives when words that could also be names, such as "Cosa", are corrected
 * one at a time or all together. No correction may end up in a player's name.
 */
function readCorrectedBets(text, options) {
    const corrections = excludeTeamNames(findCorrections(text), options).filter((correction) => !correction.isCertain);
    if (corrections.length > MAX_UNCERTAIN_CORRECTION_COUNT) return [];
    return [...corrections.map((correction) => [correction]), ...(corrections.length > 1 ? [corrections] : [])]
        .map((subset) => readSeparatedText(applyCorrections(text, subset), options))
        .filter((bet) => bet.named && isSupported(bet) && text.includes(bet.player ?? ""));
}

/** Whether one edit of an unknown word turns `bet` into another complete bet, as in "2+ Mtch Goals". */
function mayHideKeyword(bet, printedText, options) {
    const text = correctSpelling(printedText);
    return excludeTeamNames(findSuspectedErrors(text), options)
        .slice(0, MAX_SUSPECTED_ERROR_COUNT)
        .some((correction) => {
            const correctedBet = readSeparatedText(applyCorrections(text, [correction]), options);
            return isSupported(correctedBet) && !isSameSelection(bet, correctedBet);
        });
}

/** Whether `bet` needs no correction. "Cosa Over 0.5 Gol" is a player's bet, although "casa" would fit too. */
const isValidAsPrinted = (bet) =>
    isCertain(bet) || (bet.market !== "other" && Boolean(bet.player) && bet.doubts.pick !== "unreadable");

/**
 * Reads one bet from its printed `parts`. A market is recognised only when it accounts for every token. Otherwise the
 * bet is `other`, or has `doubts` when the remaining tokens look like OCR errors. `isCondition` marks a builder's leg.
 */
export function readBet(parts, { sideOf, isCondition = false } = {}) {
    const text = parts.join("\n");
    const options = { words: parts.join(" ").slice(0, LONGEST_WORDS), sideOf, isCondition };
    const printedBet = readSeparatedText(text, options);
    const validBets = [printedBet].filter(isValidAsPrinted).concat(readCorrectedBets(text, options));
    const [bet = printedBet, ...alternativeBets] = validBets;
    if (!alternativeBets.every((alternativeBet) => isSameSelection(bet, alternativeBet)))
        return inDoubt(printedBet, "ambiguous");
    if (bet !== printedBet || bet.doubts.market) return bet;
    return mayHideKeyword(bet, text, options) ? inDoubt(bet, "unreadable") : bet;
}
