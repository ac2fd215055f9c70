import { LEADERBOARDS, leaderboardMetric } from "@novanta/rules/stats/leaderboards.js";
import { Refusal } from "../../refusal.js";
import { resolveTeamId } from "../matches/matches.js";
import { leagueRef, readArchive } from "../stats/names.js";
import { rankPlayers } from "../stats/player-rankings.js";
import { latestSeasons } from "../stats/seasons.js";
import { rankTeams } from "../stats/team-rankings.js";
import { pageAt } from "./offsets.js";
import { ownLeagueIds } from "./lookups.js";

const LONGEST = 500;

/** The leagues that have a finished match, by name. */
async function rankedLeagues(ctx) {
    const { archive, names } = await readArchive(ctx);
    return latestSeasons(archive)
        .map(({ leagueId, matches }) => ({ ...leagueRef(names, leagueId), matches: matches.length }))
        .sort((first, second) => first.name.localeCompare(second.name));
}

export async function leaderboard(
    ctx,
    { of, market = LEADERBOARDS[of][0], league, team, cursor = 0, limit, ...options },
) {
    const metric = leaderboardMetric(of, market)?.key;
    if (!metric)
        throw new Refusal(400, "unknown_market", `Rank ${of} by a market such as ${LEADERBOARDS[of].join(", ")}.`);

    const rank = of === "teams" ? rankTeams : rankPlayers;
    const depth = Math.min(cursor + limit + 1, LONGEST);
    const leagueIds = await ownLeagueIds(ctx, league);
    const teamIds = team && [await resolveTeamId(ctx, team)];
    const ranking = await rank(ctx, { ...options, metric, leagueIds, teamIds, limit: depth });
    return {
        of,
        market: metric,
        ...ranking,
        ...pageAt(ranking.items, { cursor, limit }),
        leagues: await rankedLeagues(ctx),
    };
}
