import { HOUR_MS, addDays, romeDayStart } from "@novanta/rules/days.js";
import { sql } from "kysely";
import { findMatches } from "../../matches/matches.js";
import { idsOf } from "../understanding/names.js";
import { mentions } from "./parts.js";

const MOST_MATCHES = 5_000;
/** A match that the feed never started stops being "next" this long after its kick-off. */
const LATE_START_MS = 3 * HOUR_MS;
/** The evening runs from 18:00 to midnight in Rome. */
const EVENING_DURATION_MS = 6 * HOUR_MS;

const optionsOf = (names) => names.flatMap(({ options }) => options);

function teamIdsOf({ teams, players }) {
    return teams.length ? idsOf(teams) : [...new Set(optionsOf(players).map(({ teamId }) => teamId))];
}

/** Whether the question is about one team's or one ground's match, rather than a day's. */
export const namesOneMatch = (question) => teamIdsOf(question).length + question.stadiums.length > 0;

function named(query, question) {
    const teamIds = teamIdsOf(question);
    const leagueIds = idsOf(question.leagues);
    const grounds = teamIds.length > 1 ? [] : optionsOf(question.stadiums);
    const sides = { home: ["homeId"], away: ["awayId"] }[teamIds.length === 1 && question.market.split] ?? [
        "homeId",
        "awayId",
    ];
    const plays = (eb) => sides.map((side) => eb(side, "in", teamIds));
    return query
        .$if(teamIds.length > 0, (some) =>
            some.where((eb) => (teamIds.length > 1 ? eb.and(plays(eb)) : eb.or(plays(eb)))),
        )
        .$if(leagueIds.length > 0, (some) => some.where("leagueId", "in", leagueIds))
        .$if(grounds.length > 0, (some) =>
            some.where("homeId", "=", sql`any(${grounds.flatMap((ground) => ground.teamIds)})`),
        );
}

export function matchesIn({ ctx, question }, { from, to }) {
    return findMatches(ctx, (query) =>
        named(query, question).where("day", ">=", from).where("day", "<=", to).limit(MOST_MATCHES),
    );
}

/** Matches in play or yet to start, the soonest first. */
export function comingMatches({ ctx, question, today }, limit, statuses = ["scheduled", "live", "ht"]) {
    const since = new Date(ctx.clock.now() - LATE_START_MS);
    return findMatches(ctx, (query) =>
        named(query, question)
            .where("day", ">=", addDays(today, -1))
            .where("kickoff", ">", since)
            .where("status", "in", statuses)
            .limit(limit),
    );
}

export const nextMatches = (turn, limit) => comingMatches(turn, limit, ["scheduled"]);

export function latestMatch({ ctx, question }) {
    return findMatches(ctx, (query) =>
        named(query, question)
            .where("status", "in", ["live", "ht", "ft"])
            .clearOrderBy()
            .orderBy("day", "desc")
            .orderBy("kickoff", "desc")
            .limit(1),
    );
}

export const wholeDay = ({ day }) => ({ from: day, to: day });

const isEveningMatch = ({ day, kickoff, dateOnly }) =>
    dateOnly || romeDayStart(addDays(day, 1)) - Date.parse(kickoff) <= EVENING_DURATION_MS;

/**
 * The `matches` of the requested period, or else of the next day that has any, with the period's `periodLabel`.
 * An evening without matches falls back to its whole day.
 */
export async function findPeriodMatches(turn, findNext = comingMatches) {
    const { say, today, question } = turn;
    const period = question.period ?? (await findNext(turn, 1)).map(wholeDay)[0];
    if (!period) return { matches: [] };
    const matches = await matchesIn(turn, period);
    const eveningMatches = period.isEvening ? matches.filter(isEveningMatch) : [];
    return eveningMatches.length > 0
        ? { matches: eveningMatches, periodLabel: say.evening(period.from, today) }
        : { matches, periodLabel: say.period(period, today) };
}

/** The one match that a question means: on the day that it names, else the next one, else the last. */
export async function oneMatch(turn) {
    if (turn.question.period) return (await matchesIn(turn, turn.question.period))[0];
    const finders = [() => comingMatches(turn, 1), () => latestMatch(turn)];
    const [first, second] = mentions(turn.question, "lastMatch") ? finders.toReversed() : finders;
    return (await first())[0] ?? (await second())[0];
}
