import { goalsOf } from "@novanta/rules/match/scores.js";
import { EVENTS_OF_STATISTIC, seasonOf } from "@novanta/rules/match/snapshot.js";
import { SIDES, tally, timelineOf } from "@novanta/rules/match/timeline.js";
import { eventsOf } from "./events.js";
import { lineupOf, substitutionsOf } from "./lineups.js";
import { leagueOf, personName, teamOf, unescapeName, wyscoutId } from "./names.js";

const STATUSES = {
    Played: "ft",
    Fixture: "scheduled",
    Postponed: "postponed",
    Cancelled: "postponed",
    Suspended: "abandoned",
};

/** The file's own `scoreHT` and `winner` are wrong in places, so the half-time score is counted from the goals. */
function playOf(match, sides, log, players) {
    const events = log ? eventsOf(log, sides) : [];
    const regularScore = sides.map(({ score }) => score);
    const scores =
        match.duration === "Regular"
            ? { period: 2, score: regularScore }
            : { period: 4, regularScore, score: sides.map(({ scoreET }) => scoreET) };
    const counts = log && {
        halfTimeScore: tally(goalsOf(events), "1h"),
        covers: Object.keys(EVENTS_OF_STATISTIC),
        events,
    };
    if (players.size === 0 || !sides.every(({ formation }) => formation?.lineup)) return { ...scores, ...counts };

    const [home, away] = sides.map((side) => lineupOf(side, players));
    const changes = sides.flatMap((side) => substitutionsOf(side, { match, events, sightings: log?.sightings }));
    return { ...scores, ...counts, lineups: { home, away }, events: timelineOf({ events: [...events, ...changes] }) };
}

/** `log` is what `logEvent` kept of the match, if its events were read. `tables` are Maps by Wyscout's ids. */
export function snapshotOf(match, log, { competitions, teams, players, referees }) {
    const sides = SIDES.map((name) => Object.values(match.teamsData).find(({ side }) => side === name));
    const [home, away] = sides.map(({ teamId }) => teamOf(teamId, teams.get(teamId)));
    const referee = referees.get(match.referees?.find(({ role }) => role === "referee")?.refereeId);
    const kickoff = `${match.dateutc.replace(" ", "T")}.000Z`;
    const status = STATUSES[match.status];
    return {
        id: wyscoutId(match.wyId),
        // A later import that has more of the set replaces an earlier one.
        seq:
            Number(status === "ft") +
            Number(Boolean(referee)) +
            2 * Number(players.size > 0) +
            4 * Number(Boolean(log)),
        season: seasonOf(kickoff),
        kickoff,
        league: leagueOf(match.competitionId, competitions.get(match.competitionId)),
        home,
        away,
        status,
        stadium: unescapeName(match.venue ?? "") || undefined,
        referee: referee && { id: wyscoutId(referee.wyId), name: personName(referee) },
        ...(status === "ft" && playOf(match, sides, log, players)),
    };
}
