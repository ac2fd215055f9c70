import { remembered } from "./archive.js";
import { gamesOf, leagueFigure, measure } from "./figures.js";
import { leagueRef, readArchive, teamRef } from "./names.js";
import { defaultMinSample, topRows } from "./ranking.js";
import { latestSeasons } from "./seasons.js";

function rowsOf(season, metric, { split, last }) {
    return remembered(season, `teams ${metric} ${split} ${last}`, () =>
        [...season.teams.keys()].flatMap((id) => {
            const figure = measure(gamesOf(season, id, { split, last }), metric);
            return figure ? [{ id, season, ...figure }] : [];
        }),
    );
}

/** Teams by one metric, over the latest season of some leagues or of all. `norm` is the league's own figure. */
export async function rankTeams(ctx, { metric, leagueIds, split = "all", last, order, minSample, limit = 10 }) {
    const { archive, names } = await readArchive(ctx);
    const rows = latestSeasons(archive, leagueIds).flatMap((season) => rowsOf(season, metric, { split, last }));
    const least = minSample ?? defaultMinSample(rows.reduce((most, { sample }) => Math.max(most, sample), 0));
    const eligible = rows.filter(({ sample }) => sample >= least);
    const items = topRows(eligible, { order, limit }).map(({ season, ...row }) => ({
        ...row,
        ...teamRef(names, row.id),
        teamId: row.id,
        league: leagueRef(names, season.leagueId),
        season: season.label,
        norm: leagueFigure(season, metric, { split }).value,
    }));
    return { by: "average", minSample: least, items };
}
