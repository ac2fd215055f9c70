import { parseMarket } from "@novanta/rules/markets/codes.js";
import { isPlausibleLine, isValidLine, needsLine } from "@novanta/rules/markets/lines.js";
import { findDamagedPhrases, findTruncatedPhrases } from "./damaged-phrases.js";
import { isSpeck } from "./debris.js";
import { PICK_KINDS, holds } from "./kinds.js";
import { findUnconfirmedField } from "./lost-text.js";
import { describeOtherBet, exceedsOneBet } from "./other-bets.js";
import { listReadings } from "./readings.js";
import { meaningsOf } from "./senses.js";
import { applyCorrections, correctSpelling, findCorrections, findSuspectedErrors } from "./spelling.js";

/** A slash may have lost one of its spaces, or both after a question mark or a bracket. */
const SEPARATORS = [/ \/ ?|\/ |(?<=[?)])\//, ">"];
/** Other short keywords are one edit from names and ordinary words: "home", "casa", "even". */
const RESTORABLE_KEYWORD = /^(?:.{5,}|over|draw|goal)$/;
/** A longer text is no bet, so only its start is read. */
const MAX_TEXT_LENGTH = 300;
const MAX_CORRECTABLE_TOKEN_COUNT = 12;
const MAX_UNCERTAIN_CORRECTION_COUNT = 3;
const MAX_DAMAGED_PHRASE_COUNT = 8;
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
    // "1" and "Goal" are picks only under a market that takes them.
    const hasPick = Boolean(named && pick && reading.pick && !rules.player);
    const bet = { market, pick, line, player, withSubstitute, named, hasPick, doubts };
    // The pick and the line are coded per market, so they are in doubt whenever the market is.
    return doubts.market ? inDoubt(bet, doubts.market) : bet;
}

function createOtherBet(tokens, words, isNegation = false) {
    const { player, named, cause } = describeOtherBet(tokens, isNegation);
    const bet = { ...BLANK_BET, market: "other", pick: words, player, named, doubts: {} };
    return cause ? inDoubt(bet, cause) : bet;
}

function interpretTokens(tokens, words, isCondition) {
    const [closest] = listReadings(tokens);
    if (!closest) return tokens.every(isSpeck) ? BLANK_BET : createOtherBet(tokens, words);
    const { leftOver: unusedTokens } = closest;
    const bet = createBet(closest, isCondition);
    if (unusedTokens.length === 0) return bet;
    const mayBePick =
        closest.named && !bet.pick && unusedTokens.every(({ kind }) => ["words", "or", "slash"].includes(kind));
    const isStrayMark = (token) => isSpeck(token) || (token.opensPart && token.text === "+");
    if (mayBePick || (unusedTokens.length <= 2 && unusedTokens.every(isStrayMark))) return inDoubt(bet, "unreadable");
    const isNegation =
        isCertain(bet) &&
        unusedTokens.every((token) => token.value === "no" && [tokens[0], tokens.at(-1)].includes(token));
    const other = createOtherBet(tokens, words, isNegation);
    if (Object.keys(bet.doubts).length > 0) return other;
    if (unusedTokens.every(({ kind }) => kind === "extraTime")) return { ...other, named: true, inNormalTime: bet };
    // A name next to a complete bet may change its rule, or may be unrelated text such as a shop's name.
    const hasOnlyUnknownText = unusedTokens.every((token) => token.kind === "words" || isSpeck(token));
    return !other.named && hasOnlyUnknownText ? inDoubt(other, "ambiguous") : other;
}

/** Each correction reads the text again, which is wasted on more `tokens` than one bet has. */
const mayBeOneBet = (tokens) =>
    tokens.filter(({ kind }) => kind !== "filler").length <= MAX_CORRECTABLE_TOKEN_COUNT && !exceedsOneBet(tokens);

function readText(text, { words, sideOf, isCondition }) {
    const tokens = meaningsOf(text, sideOf);
    const bet = interpretTokens(tokens, words, isCondition);
    return {
        ...bet,
        text,
        words: words || null,
        hasPick: bet.hasPick || holds(tokens, ...PICK_KINDS),
        isOutright: holds(tokens, "outright"),
        isCorrectable: mayBeOneBet(tokens),
        unconfirmedField: findUnconfirmedField(bet, tokens),
    };
}

export const isCertain = ({ named, doubts }) => named && Object.keys(doubts).length === 0;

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

/** Returns the complete bets that `text` gives when one damaged phrase is restored. */
function readRestoredBets(text, options) {
    const corrections = excludeTeamNames(findDamagedPhrases(text), options);
    if (corrections.length > MAX_DAMAGED_PHRASE_COUNT) return [];
    const bets = corrections
        .map((correction) => readSeparatedText(applyCorrections(text, [correction]), options))
        .filter((bet) => isCertain(bet) && text.includes(bet.player ?? ""));
    return bets.some(isSupported) ? bets : [];
}

/** Returns `{ bet, keyword }` for each complete bet that one edit of an unknown word gives, as in "2+ Mtch Goals". */
function readEditedBets(printedText, options) {
    const text = correctSpelling(printedText);
    return excludeTeamNames(findSuspectedErrors(text), options)
        .slice(0, MAX_SUSPECTED_ERROR_COUNT)
        .map((correction) => ({ ...correction, bet: readSeparatedText(applyCorrections(text, [correction]), options) }))
        .filter(({ bet }) => isSupported(bet));
}

/** Returns the only complete bet that one edit makes of `printedBet`, which has a named market or a pick, or else `printedBet`. */
function restoreKeyword(printedBet, text, options) {
    if (!printedBet.named && !printedBet.hasPick) return printedBet;
    const edits = readEditedBets(text, options);
    const isReliable = ({ bet, keyword }) =>
        RESTORABLE_KEYWORD.test(keyword) &&
        bet.named &&
        isSameSelection(bet, edits[0].bet) &&
        text.includes(bet.player ?? "");
    return edits.length > 0 && edits.every(isReliable) ? edits[0].bet : printedBet;
}

/** Whether an `other` bet would be one of ours if a line of its `text` had lost its start. */
const mayBeTruncated = ({ market }, text, options) =>
    market === "other" &&
    findTruncatedPhrases(text).some((correction) =>
        isSupported(readSeparatedText(applyCorrections(text, [correction]), options)),
    );

/** Whether `bet` needs no correction. "Cosa Over 0.5 Gol" is a player's bet, although "casa" would fit too. */
const isValidAsPrinted = (bet) =>
    isCertain(bet) || (bet.market !== "other" && Boolean(bet.player) && bet.doubts.pick !== "unreadable");

/**
 * Reads one bet from its printed `parts`. A market is recognised only when it accounts for every token. Otherwise the
 * bet is `other`, or has `doubts` when the remaining tokens look like OCR errors. `isCondition` marks a builder's leg.
 */
export function readBet(parts, { sideOf, isCondition = false } = {}) {
    const text = parts.join("\n").slice(0, MAX_TEXT_LENGTH);
    const options = { words: text.replaceAll("\n", " "), sideOf, isCondition };
    const printedBet = readSeparatedText(text, options);
    if (!printedBet.isCorrectable) return printedBet;
    const isIntact = isValidAsPrinted(printedBet) && printedBet.market !== "other";
    const restoredBets = isIntact ? [] : readRestoredBets(text, options);
    // What is left of a damaged phrase may name another market, as "no bet" does.
    const isRemnant = printedBet.market === "other" && restoredBets.length > 0;
    const printedBets = isValidAsPrinted(printedBet) && !isRemnant ? [printedBet] : [];
    const validBets = [...printedBets, ...readCorrectedBets(text, options), ...restoredBets];
    const [bet = printedBet, ...alternativeBets] = validBets;
    if (!alternativeBets.every((alternativeBet) => isSameSelection(bet, alternativeBet)))
        return inDoubt(printedBet, "ambiguous");
    if (bet !== printedBet) return bet;
    if (bet.doubts.market) return isValidAsPrinted(bet) ? bet : restoreKeyword(bet, text, options);
    const mayHideKeyword = readEditedBets(text, options).some((edit) => !isSameSelection(bet, edit.bet));
    return mayHideKeyword || mayBeTruncated(bet, text, options) ? inDoubt(bet, "unreadable") : bet;
}
