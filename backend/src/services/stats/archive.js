import LruCache from "lru-cache";
import { insertMatch, removeMatch } from "./chronology.js";
import { readSide } from "./digest.js";

const REMEMBERED_PER_SEASON = 600;

function entryOf(map, key, create) {
    if (!map.has(key)) map.set(key, create());
    return map.get(key);
}

/** A result that holds until one of the season's matches changes. */
export function remembered(season, key, work) {
    season.results ??= new LruCache({ max: REMEMBERED_PER_SEASON });
    if (!season.results.has(key)) season.results.set(key, work());
    return season.results.get(key);
}

/**
 * Every finished match, in memory, without its players. A season is one league's: `{ leagueId, label, matches, teams }`.
 * `leagues` maps a league's id to its seasons by label, and `seasonsOfTeam` a team's id to the seasons it played in.
 */
export function createArchive() {
    const archive = { matches: new Map(), leagues: new Map(), seasonsOfTeam: new Map(), referees: new Map() };

    function seasonFor({ leagueId, season: label }) {
        const seasons = entryOf(archive.leagues, leagueId, () => new Map());
        return entryOf(seasons, label, () => ({ leagueId, label, matches: [], teams: new Map() }));
    }

    /** Returns the id as first seen, so that all the team's matches share one string. */
    function enrol(season, id) {
        entryOf(archive.seasonsOfTeam, id, () => new Set()).add(season);
        return entryOf(season.teams, id, () => ({ id, matches: [] })).id;
    }

    function matchOf(digest) {
        const { id, kickoffMs, referee, sides } = digest;
        const season = seasonFor(digest);
        return {
            id,
            season,
            kickoff: kickoffMs,
            homeId: enrol(season, digest.homeId),
            awayId: enrol(season, digest.awayId),
            referee: referee && entryOf(archive.referees, referee.id, () => ({ ...referee, matches: [] })),
            home: readSide(sides[0]),
            away: readSide(sides[1]),
        };
    }

    function changeLists(match, change) {
        const { season, homeId, awayId, referee } = match;
        for (const holder of [season, season.teams.get(homeId), season.teams.get(awayId), referee]) {
            if (holder) change(holder.matches, match);
        }
        season.results = null;
        season.players = null;
    }

    /** Adds a digest's match, replaces it, or drops it if it is no longer finished. */
    function apply(digest) {
        const known = archive.matches.get(digest.id);
        if (known) changeLists(known, removeMatch);
        archive.matches.delete(digest.id);
        if (!digest.sides) return;
        const match = matchOf(digest);
        archive.matches.set(match.id, match);
        changeLists(match, insertMatch);
    }

    return { ...archive, apply };
}
