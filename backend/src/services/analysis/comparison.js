import { figuresByKey, gamesOf, leagueFigure, measure } from "../stats/figures.js";
import { leagueRef, teamRef } from "../stats/names.js";
import { seasonBefore } from "../stats/seasons.js";
import { FORM_MATCHES, formOf, goalBandsOf, recordOf } from "../stats/team-stats.js";

function sideBefore(archive, match, venue) {
    const teamId = match[`${venue}Id`];
    const season = seasonBefore(archive, teamId, match);
    const before = new Date(match.kickoff).getTime();
    return { teamId, season, before, venue, games: gamesOf(season, teamId, { split: venue, before }) };
}

/** The home side's earlier games at home, and the away side's away. */
export const sidesBefore = (archive, match) => [sideBefore(archive, match, "home"), sideBefore(archive, match, "away")];

/** Whether either team had finished a match before this one. */
export const hasAnalysis = (archive, match) => sidesBefore(archive, match).some(({ season }) => season);

/** Each side's last results before a match, wherever they were played. */
export function formsBefore(archive, match) {
    const [home, away] = sidesBefore(archive, match).map(({ season, teamId, before }) =>
        formOf(gamesOf(season, teamId, { before })),
    );
    return { home, away };
}

/** A team that has yet to play at this venue is shown on all its matches, and its `split` says so. */
export function describeSide(names, { teamId, season, before, venue, games }, metrics) {
    const everyGame = gamesOf(season, teamId, { before });
    const [split, shown] = games.length > 0 ? [venue, games] : ["all", everyGame];

    function besideLeague(key) {
        const figure = measure(shown, key);
        return figure && { ...figure, league: leagueFigure(season, key, { split, before }).value };
    }
    return {
        team: teamRef(names, teamId),
        league: season && leagueRef(names, season.leagueId),
        season: season?.label ?? null,
        split,
        matches: shown.length,
        form: formOf(everyGame),
        formPoints: recordOf(everyGame.slice(-FORM_MATCHES)).points,
        figures: figuresByKey(metrics, besideLeague),
        goalBands: goalBandsOf(shown),
    };
}
