import { parseMarket } from "@novanta/rules/markets/codes.js";
import { judge } from "@novanta/rules/markets/judge.js";
import { playerProfile, playerScore } from "../names/players.js";
import { LIKELY, frontRunners } from "../names/words.js";

/** The one player in the line-ups whom the name fits. Between two who fit alike, we do not choose. */
function playerNamed(name, { players }) {
    const given = playerProfile(name);
    const ranked = [...players.values()]
        .map((player) => ({ id: player.id, score: playerScore(given, playerProfile(player.name ?? "")) }))
        .sort((first, second) => second.score - first.score);
    const [best, rival] = frontRunners(ranked);
    return best?.score >= LIKELY && !rival ? best.id : null;
}

/** A bet that has only a player's name also gets the `playerId` that the name is bound to. */
export function verdictOn(bet, terms) {
    if (!bet.playerName) return judge(bet, terms.facts, terms);
    const playerId = playerNamed(bet.playerName, terms.facts);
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
