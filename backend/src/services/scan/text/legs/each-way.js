import { textOf } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";

const EACH_WAY = /\b(?:each[- ]?way|e\/w)\b(?![: ]*no\b)/i;

/** Flags each first-scorer bet of an each-way slip: half of its stake also wins on a later goal, which we do not settle. */
export function flagEachWayBets(legs, lines) {
    if (!lines.some(({ cells }) => EACH_WAY.test(textOf(cells)))) return legs;
    const flagBet = (bet) => (bet.market === "first_scorer" ? inDoubt(bet, "ambiguous") : bet);
    return legs.map((leg) => ({ ...leg, bets: leg.bets.map(flagBet) }));
}
