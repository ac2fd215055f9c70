import { PLAYER_METRICS } from "@novanta/rules/stats/player-metrics.js";
import { tallyPlayers } from "./appearance-table.js";
import { figureOf, gamesOf, rounded } from "./figures.js";
import { leagueRef, playerRef, readArchive, teamRef } from "./names.js";
import { playerFigure, seasonPlayers } from "./player-totals.js";
import { defaultMinSample, topRows } from "./ranking.js";
import { latestSeasons, mainSeason } from "./seasons.js";

/** The seasons to rank, each with the teams whose players count. */
function poolsOf(archive, { teamIds, leagueIds }) {
    if (!teamIds?.length) return latestSeasons(archive, leagueIds).map((season) => [season, [...season.teams.keys()]]);
    return teamIds.map((teamId) => [mainSeason(archive, teamId), [teamId]]).filter(([season]) => season);
}

/** A whole season's tallies are asked for most, and are few enough to keep. */
function talliesOf({ table, wholeSeason }, season, teamIds, { metric, split = "all", last }) {
    const gamesOfTeam = (teamId) => gamesOf(season, teamId, { split, last });
    const tally = () => tallyPlayers(table, [].concat(...teamIds.map(gamesOfTeam)), metric);
    if (split !== "all" || last || teamIds.length < season.teams.size) return tally();
    return (wholeSeason[metric] ??= tally());
}

/** One season after the other, so that a ranking of many leagues holds one connection at a time. */
async function rowsOf(db, pools, { by, role, ...scope }) {
    const rows = [];
    for (const [season, teamIds] of pools) {
        const players = await seasonPlayers(db, season);
        for (const { player, teamId, total, sample } of talliesOf(players, season, teamIds, scope)) {
            if (role && player.role !== role) continue;
            const value = rounded(total / (by === "total" ? 1 : sample));
            rows.push({ id: player.id, role: player.role, value, total, sample, teamId, season, roles: players.roles });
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
 * Players by one metric, over the latest season of `teamIds`, of some leagues or of all. `split` and `last` choose
 * each team's matches. `by` is "total" or "average". `norm` is the season's average for the player's role.
 */
export async function rankPlayers(ctx, options) {
    const { metric, order, minSample, limit = 10 } = options;
    const { by = PLAYER_METRICS[metric].rankBy, role = PLAYER_METRICS[metric].role } = options;
    const { archive, names } = await readArchive(ctx);

    const rows = await rowsOf(ctx.db, poolsOf(archive, options), { ...options, by, role });
    const mostPlayed = rows.reduce((most, { sample }) => Math.max(most, sample), 0);
    const least = minSample ?? (by === "total" ? 1 : defaultMinSample(mostPlayed));
    const eligible = rows.filter(({ sample, value }) => sample >= least && (value > 0 || order === "asc"));
    const top = topRows(withinReach(eligible, { order, limit }), { order, limit });
    const items = top.map(({ teamId, season, roles, ...row }) => {
        const { total, value: average } = figureOf(row.total, row.sample, "avg");
        return {
            ...row,
            ...playerRef(names, row.id),
            playerId: row.id,
            team: teamRef(names, teamId),
            league: leagueRef(names, season.leagueId),
            season: season.label,
            total,
            average,
            norm: row.role && (playerFigure(roles.get(row.role), metric)?.value ?? null),
        };
    });
    return { by, minSample: least, items };
}
