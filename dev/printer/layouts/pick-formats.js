// Picks as the wording tables of several layouts print them.
import { capitalised } from "@novanta/rules/text.js";
import { formatSignedLine } from "../wording.js";

/** The team or "Draw" for each sign in `pick`. */
export const listOutcomes = ({ pick, home, away }) =>
    (pick.match(/[1X2]/g) ?? []).map((sign) => ({ 1: home, X: "Draw", 2: away })[sign]);

export const formatOutcome = (bet) => listOutcomes(bet)[0];
export const formatTotal = ({ pick, line }) => `${capitalised(pick)} ${line}`;

/** A score with the winner and the winner's goals first: the pick 0-2 is "Everton 2-0". */
export function formatWinningScore({ pick, home, away }) {
    const [homeGoals, awayGoals] = pick.split("-").map(Number);
    if (homeGoals === awayGoals) return `Draw ${pick}`;
    return homeGoals > awayGoals ? `${home} ${pick}` : `${away} ${awayGoals}-${homeGoals}`;
}

/** A three-way handicap with the picked team's own line. `line` is the home team's. */
export function formatHandicap({ pick, line, home, away }) {
    if (pick === "X") return `Draw (${home} ${formatSignedLine(line)})`;
    return pick === "1" ? `${home} (${formatSignedLine(line)})` : `${away} (${formatSignedLine(-line)})`;
}

export const formatSurnameFirst = (player) => player?.split(" ").reverse().join(" ");

/** A home handicap as the starting score: a `line` of -1 is 0:1. */
export const formatStartingScore = (line, separator) => [Math.max(line, 0), Math.max(-line, 0)].join(separator);
