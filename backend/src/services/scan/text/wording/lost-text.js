// Signs that a bet has lost part of its text, although what is left can be read. They apply to images, not to typed text.
import { signOf } from "./bag.js";
import { PICK_KINDS, holds, inSamePart, isGoals, isWhole } from "./kinds.js";
import { isCommonText } from "./players.js";
import { listReadings } from "./readings.js";

/** With no statistic printed, a higher line more likely belongs to a lost "corners" than to goals. */
const MAX_UNNAMED_GOAL_LINE = 6.5;

/** Whether "Over 2" may be "Over 2.5" without its end, or "5 Corners" may be "9.5 Corners" without its start. */
function mayBeTruncatedLine({ line }, tokens) {
    const [number, ...otherNumbers] = tokens.filter(({ kind }) => kind === "number");
    if (!isWhole(number) || otherNumbers.length > 0 || line === number.value + 0.5) return false;
    if (/^[.,]/.test(number.trail) || /[( ][.,]$/.test(number.lead)) return true;
    const isAtEnd = !inSamePart(tokens[tokens.indexOf(number) + 1]) && !/[:)]/.test(number.trail);
    return (isAtEnd || (number.opensPart && number.value === 5)) && !holds(tokens, "asian", "twoWay", "threeWay");
}

/** Whether an Asian handicap ends inside its figure: "(-1" or "-0". */
function mayBeTruncatedHandicap(tokens) {
    const isTruncated = ({ lead, trail, value, direction }, index) =>
        !inSamePart(tokens[index + 1]) &&
        !trail.includes(")") &&
        direction !== 0 &&
        (value === 0 || (direction > 0 ? tokens[index - 1].lead : lead).includes("("));
    // "Handicap 0:" is half of a starting score.
    const isHalfOfScore = ({ value, lead, trail }) =>
        value === 0 && (lead.endsWith(":") || /^[:;]/.test(trail)) && !holds(tokens, "asian");
    return tokens.some((token, index) => isWhole(token) && (isTruncated(token, index) || isHalfOfScore(token)));
}

/** A lower-case name that opens a line may be the end of a keyword: "rect Score". */
const startsWithFragment = ({ player }, tokens) =>
    tokens.some(({ text, opensPart }) => opensPart && text === player && !/\p{Lu}/u.test(text));

const endsWithPreposition = (tokens, index) =>
    /^(?:in|nello)$/i.test(inSamePart(tokens[index + 1])?.text) && !inSamePart(tokens[index + 2]);

/** Whether the damage that a field of `bet` shows may also have changed its market, or removed a team, half or player. */
function mayHaveOtherMarket({ market, line, player, named, doubts }, tokens) {
    if (startsWithFragment({ player }, tokens)) return true;
    // "TIRI IN" has lost "PORTA".
    if (tokens.some((token, index) => /^shots/.test(token.value) && endsWithPreposition(tokens, index))) return true;
    if (!named && Object.keys(doubts).length > 0) return true;
    const hasUnusablePick = doubts.pick && tokens.some((token) => PICK_KINDS.includes(token.kind) || signOf(token));
    if (hasUnusablePick && !holds(tokens, "handicap", "asian", "overUnder")) return true;
    const isImpliedGoals = market.startsWith("goals") && !tokens.some(isGoals);
    if (isImpliedGoals && (doubts.line || line > MAX_UNNAMED_GOAL_LINE)) return true;
    const lacksLine = doubts.line && holds(tokens, "bound") && !holds(tokens, "number", "overUnder");
    return lacksLine || tokens.every(({ kind }) => ["half", "fullTime", "filler"].includes(kind));
}

/** Whether an `other` bet has the market and the pick of one of ours, and words that nothing accounts for. */
function mayHideSupportedBet({ player }, tokens) {
    const isUnexplained = ({ kind, text }) => kind === "words" && text !== player && !isCommonText(text);
    // Stray text rarely has two words of other markets, and never a rule on extra time. An outright names teams.
    if (holds(tokens, "extraTime", "outright") || tokens.filter(({ kind }) => kind === "foreign").length > 1)
        return false;
    return tokens.some(isUnexplained) && listReadings(tokens).some(({ named, pick }) => named && pick);
}

/** The field of `bet` that its `tokens` leave unconfirmed: "market", "line" or null. */
export function findUnconfirmedField(bet, tokens) {
    if (!bet.market) return null;
    if (bet.market === "other")
        return mayHideSupportedBet(bet, tokens) || startsWithFragment(bet, tokens) ? "market" : null;
    if (mayHaveOtherMarket(bet, tokens)) return "market";
    if (bet.market.startsWith("asian_handicap")) return mayBeTruncatedHandicap(tokens) ? "line" : null;
    const hasThreshold = bet.line !== null && holds(tokens, "overUnder", "bound", "beyond");
    return hasThreshold && mayBeTruncatedLine(bet, tokens) ? "line" : null;
}
