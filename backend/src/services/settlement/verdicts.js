import { parseMarket } from "@novanta/rules/markets/codes.js";
import { judge } from "@novanta/rules/markets/judge.js";
import { listedIdOf } from "./players.js";

/** Where the player was found by name, the verdict also has the `playerId` that the line-ups give him. */
export function verdictOn(bet, terms) {
    const playerId = listedIdOf(bet, terms.facts);
    if (!playerId) return judge(bet, terms.facts, terms);
    return { ...judge({ ...bet, playerId }, terms.facts, terms), playerId };
}

/**
 * The verdict that replaces a stored outcome's, or null where its result stands. Data that has gone is no correction:
 * running totals settle a first half at the break, and say nothing of it afterwards.
 */
export function revisedVerdict({ bet, result }, terms) {
    if (result && terms.frozen) return null;
    const verdict = verdictOn(bet, terms);
    const { half, early } = parseMarket(bet.market);
    return result && verdict.waiting === "no_data" && (half || early) ? null : verdict;
}
