// Runs the reader of every market on the tokens of one bet.
import { marketCode, parseMarket } from "@novanta/rules/markets/codes.js";
import { bagOf } from "./bag.js";
import { readCombo } from "./combos.js";
import { readAnyGoal, readPlayerBet, total } from "./counts.js";
import { hasMisreadToken } from "./debris.js";
import { readHandicap } from "./handicaps.js";
import { holds } from "./kinds.js";
import { OUTCOME_READERS } from "./outcomes.js";

const READERS = [...OUTCOME_READERS, readHandicap, total, readAnyGoal, readCombo, readPlayerBet];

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
    const doubts = mayBePlayerBet(reading, tokens) || hasMisreadToken(tokens) ? ["market"] : reading.doubts;
    return parseMarket(market) && { ...reading, market, doubts, leftOver: bag.leftOver() };
}

/** Returns the readings of `tokens`, with the one that leaves the fewest unused first. */
export const listReadings = (tokens) =>
    READERS.map((reader) => applyReader(reader, tokens))
        .filter(Boolean)
        .sort((a, b) => a.leftOver.length - b.leftOver.length);
