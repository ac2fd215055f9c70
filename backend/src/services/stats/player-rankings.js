import { PLAYER_METRICS } from "@novanta/rules/stats/player-metrics.js";
import { PLAYER_VALUES } from "./digest.js";
import { appearancesIn } from "./digest-store.js";
import { gamesOf, rounded } from "./figures.js";
import { leagueRef, playerRef, readArchive, teamRef } from "./names.js";
import { playerFigure, seasonPlayers, sumByPlayer } from "./player-totals.js";
import { defaultMinSample, topRows } from "./ranking.js";
import { latestSeasons, mainSeason } from "./seasons.js";

/** One after the other, so that a ranking of many leagues holds one connection and one league's matches at a time. */
async function leaguePools(db, archive, { leagueIds }) {
    const pools = [];
    for (const season of latestSeasons(archive, leagueIds))
        pools.push({ season, ...(await seasonPlayers(db, season)) });
    return pools;
}

async function squadPools(db, archive, { teamIds, split, last }) {
    const pools = [];
    for (const teamId of teamIds) {
        const season = mainSeason(archive, teamId);
        if (!season) continue;
        const matches = gamesOf(season, teamId, { split, last }).map(({ match }) => match);
        const own = (await appearancesIn(db, matches)).filter((appearance) => appearance.teamId === teamId);
        pools.push({ season, ...(await seasonPlayers(db, season)), sums: sumByPlayer(own) });
    }
    return pools;
}

function rowsOf(pools, { metric, by, role }) {
    const index = PLAYER_VALUES.indexOf(metric);
    const rows = [];
    for (const pool of pools) {
        for (const sum of pool.sums) {
            const sample = sum.samples[index];
            if (sample === 0 || (role && sum.role !== role)) continue;
            const value = rounded(sum.totals[index] / (by === "total" ? 1 : sample));
            rows.push({ id: sum.playerId, value, sample, sum, pool });
        }
    }
    return rows;
}

/** Sorting bare numbers is many times quicker than sorting rows, so the cut is found first. */
function withinReach(rows, { order, limit }) {
    if (rows.length <= limit) return rows;
    const values = new Float64Array(rows.map(({ value }) => value)).sort();
    const cut = order === "asc" ? values[limit - 1] : values.at(-limit);
    return rows.filter(({ value }) => (order === "asc" ? value <= cut : value >= cut));
}

/**
 * Players by one metric: within `teamIds` (where `split` and `last` choose the team's matches), else over the latest
 * season of some leagues or of all. `by` is "total" or "average". `norm` is the average of the player's role.
 */
export async function rankPlayers(ctx, options) {
    const { metric, teamIds, order, minSample, limit = 10 } = options;
    const { by = PLAYER_METRICS[metric].rankBy, role = PLAYER_METRICS[metric].role } = options;
    const { archive, names } = await readArchive(ctx);
    const pools = await (teamIds?.length ? squadPools : leaguePools)(ctx.db, archive, options);

    const rows = rowsOf(pools, { metric, by, role });
    const mostPlayed = rows.reduce((most, { sample }) => Math.max(most, sample), 0);
    const least = minSample ?? (by === "total" ? 1 : defaultMinSample(mostPlayed));
    const eligible = rows.filter(({ sample, value }) => sample >= least && (value > 0 || order === "asc"));
    const top = topRows(withinReach(eligible, { order, limit }), { order, limit });
    const items = top.map(({ sum, pool, ...row }) => {
        const { total, value: average } = playerFigure(sum, metric);
        return {
            ...row,
            ...playerRef(names, row.id),
            playerId: row.id,
            role: sum.role,
            team: teamRef(names, sum.teamId),
            league: leagueRef(names, pool.season.leagueId),
            season: pool.season.label,
            total,
            average,
            norm: sum.role && (playerFigure(pool.roles.get(sum.role), metric)?.value ?? null),
        };
    });
    return { by, minSample: least, items };
}
