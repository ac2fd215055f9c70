import { resultOf } from "@novanta/rules/stats/team-metrics.js";

/** The archive, with the names of everything in it. */
export async function readArchive(ctx) {
    const archive = await ctx.stats.current();
    const names = await ctx.names.current();
    return { archive, names };
}

export const teamRef = (names, id) => ({ id, name: names.teams.get(id)?.name ?? id });
export const playerRef = (names, id) => ({ id, name: names.players.get(id)?.name ?? id });

export function leagueRef(names, id) {
    const { name = id, country = null } = names.leagues.get(id) ?? {};
    return { id, name, country };
}

/** A game as a row of a list of results. `result` is from the side whose game it is. */
export function resultRow(names, { match, atHome, own, other }) {
    return {
        matchId: match.id,
        kickoff: new Date(match.kickoff),
        league: leagueRef(names, match.season.leagueId),
        home: teamRef(names, match.homeId),
        away: teamRef(names, match.awayId),
        score: [match.home.goals, match.away.goals],
        atHome,
        result: resultOf(own, other),
    };
}
