import { romeDay } from "@novanta/rules/days.js";
import { hasStarted, isInPlay, minuteText } from "@novanta/rules/match/clock.js";
import { latestMatch, nextMatches } from "./find-matches.js";
import { linkTo, missing } from "./parts.js";

export const LISTED_MATCHES = 8;

export const scoreOf = ({ scoreH, scoreA }) => `${scoreH}–${scoreA}`;
export const clockOf = (say, match) =>
    match.status === "live" && match.minute !== null ? minuteText(match) : say.statuses[match.status];

function timeOf({ say, today }, match) {
    return ["scheduled", "ft"].includes(match.status) ? say.shortDay(match.kickoff, today) : clockOf(say, match);
}

/** Converts a result row of the statistics engine to the shape of a match. */
export function toFinishedMatch({ matchId, score: [scoreH, scoreA], ...row }) {
    return { ...row, id: matchId, day: romeDay(row.kickoff), status: "ft", scoreH, scoreA };
}

/** A card of matches. `details` may give each row its own `value` and `note`; the value is otherwise the score. */
export function matchList(turn, matches, details = []) {
    const items = matches.slice(0, LISTED_MATCHES).map((match, at) => ({
        home: match.home,
        away: match.away,
        time: timeOf(turn, match),
        kickoff: match.status === "scheduled" && !match.dateOnly ? match.kickoff : null,
        live: isInPlay(match),
        value: hasStarted(match) ? scoreOf(match) : null,
        note: match.league.name,
        link: linkTo("match", match),
        ...details[at],
    }));
    return { type: "matches", items };
}

export const daysAsked = ({ say, today, question: { period } }) => (period ? say.period(period, today) : undefined);

/** Says that no match fits, and points to the next one, or else to the last. */
export async function noMatches(turn) {
    const match = (await nextMatches(turn, 1))[0] ?? (await latestMatch(turn))[0];
    const nearest = match && turn.say.nearestMatch(match, turn.say.when(match, turn.today));
    return missing(turn, "matches", [daysAsked(turn), nearest], { link: match && linkTo("match", match) });
}
