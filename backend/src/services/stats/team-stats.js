import { TEAM_METRICS, resultOf, teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { periodOf } from "./chronology.js";
import { figuresByKey, gamesOf, leagueFigure, measure, rounded } from "./figures.js";
import { leagueRef, readArchive, resultRow, teamRef } from "./names.js";
import { mainSeason, spellsOfTeam } from "./seasons.js";

export const FORM_MATCHES = 5;
const LISTED_MATCHES = 10;
const BANDS = 6;

/** A figure stands out from its league's when it is this far from it, over at least this many matches. */
const STANDS_OUT = { points: 10, share: 0.15, sample: 5 };

export function formOf(games) {
    return games
        .slice(-FORM_MATCHES)
        .map(({ own, other }) => resultOf(own, other))
        .join("");
}

export function recordOf(games) {
    const total = (key) => measure(games, key)?.total ?? 0;
    return {
        won: total("win"),
        drawn: total("draw"),
        lost: total("loss"),
        points: total("points"),
        goalsFor: total("goals_for"),
        goalsAgainst: total("goals_against"),
    };
}

export function goalBandsOf(games) {
    const timed = games.filter(({ own }) => own.bands !== undefined);
    if (timed.length === 0) return null;
    const bands = { for: Array(BANDS).fill(0), against: Array(BANDS).fill(0), sample: timed.length };
    for (const { own, other } of timed) {
        for (const band of own.bands) bands.for[band] += 1;
        for (const band of other.bands) bands.against[band] += 1;
    }
    return bands;
}

function besideLeague(games, season, key, scope) {
    const figure = measure(games, key);
    if (!figure) return null;
    const { kind } = teamMetric(key);
    const league = leagueFigure(season, key, scope);
    const delta = rounded(figure.value - league.value);
    const farEnough = kind === "pct" ? STANDS_OUT.points : league.value * STANDS_OUT.share;
    const standsOut = figure.sample >= STANDS_OUT.sample && delta !== 0 && Math.abs(delta) >= farEnough;
    return { ...figure, league: league.value, leagueSample: league.sample, delta, standsOut };
}

function chooseSeason(archive, teamId, { leagueId, season: label, before }) {
    if (!leagueId && !label) return mainSeason(archive, teamId, before);
    const isAsked = ({ season }) =>
        season.leagueId === (leagueId ?? season.leagueId) && season.label === (label ?? season.label);
    return spellsOfTeam(archive, teamId, before).find(isAsked)?.season ?? null;
}

/**
 * A team's figures beside its league's, over its latest season unless `leagueId` or `season` names another.
 * `last` keeps the latest matches only, and `before` (milliseconds) the earlier ones. Null for an unknown team.
 */
export async function teamStats(ctx, teamId, options = {}) {
    const { split = "all", last, before, metrics = Object.keys(TEAM_METRICS) } = options;
    const { archive, names } = await readArchive(ctx);
    if (!names.teams.has(teamId) && !archive.seasonsOfTeam.has(teamId)) return null;

    const season = chooseSeason(archive, teamId, options);
    const games = gamesOf(season, teamId, { split, last, before });
    const figures = figuresByKey(metrics, (key) => besideLeague(games, season, key, { split, before }));
    const percentages = Object.keys(figures).filter((key) => teamMetric(key).kind === "pct");
    return {
        teamId,
        team: teamRef(names, teamId),
        leagueId: season?.leagueId ?? null,
        league: season && leagueRef(names, season.leagueId),
        season: season?.label ?? null,
        split,
        matches: games.length,
        ...periodOf(games.map(({ match }) => match)),
        form: formOf(games),
        record: recordOf(games),
        marketPct: figuresByKey(percentages, (key) => figures[key].value),
        leagueAvgPct: figuresByKey(percentages, (key) => figures[key].league),
        figures,
        goalBands: goalBandsOf(games),
        lastMatches: games
            .slice(-LISTED_MATCHES)
            .reverse()
            .map((game) => resultRow(names, game)),
        seasons: spellsOfTeam(archive, teamId, before).map((spell) => ({
            league: leagueRef(names, spell.season.leagueId),
            season: spell.season.label,
            matches: spell.played,
        })),
    };
}
