import { byKickoff, periodOf } from "./chronology.js";
import { figuresByKey, gamesOf, measure } from "./figures.js";
import { readArchive, resultRow, teamRef } from "./names.js";
import { recordOf } from "./team-stats.js";

const MEETINGS = 10;
const METRICS = ["goals", "over_2_5", "btts"];

/** The latest meetings of two teams, in any competition and season. Pairs and results are in the order of the ids. */
export async function headToHead(ctx, teamId, rivalId, { before, last = MEETINGS, split, metrics = METRICS } = {}) {
    const { archive, names } = await readArchive(ctx);
    const games = [...(archive.seasonsOfTeam.get(teamId) ?? [])]
        .flatMap((season) => gamesOf(season, teamId, { before, split }))
        .filter(({ match, atHome }) => (atHome ? match.awayId : match.homeId) === rivalId)
        .sort((first, second) => byKickoff(first.match, second.match))
        .slice(-last);
    const { won, drawn, lost, goalsFor, goalsAgainst } = recordOf(games);
    return {
        teams: [teamRef(names, teamId), teamRef(names, rivalId)],
        matches: games.length,
        ...periodOf(games.map(({ match }) => match)),
        wins: [won, lost],
        draws: drawn,
        goals: [goalsFor, goalsAgainst],
        figures: figuresByKey(metrics, (key) => measure(games, key)),
        lastMatches: games.toReversed().map((game) => resultRow(names, game)),
    };
}
