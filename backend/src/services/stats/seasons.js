import { DAY_MS } from "@novanta/rules/days.js";
import { countBefore } from "./chronology.js";

// A competition whose last match is this much older than the team's latest is one that the team has left.
const STILL_PLAYING_MS = 45 * DAY_MS;

/** Each season in which the team had played by then, with its number of matches, the most recently played first. */
export function spellsOfTeam(archive, teamId, before) {
    return [...(archive.seasonsOfTeam.get(teamId) ?? [])]
        .map((season) => {
            const { matches } = season.teams.get(teamId);
            const played = countBefore(matches, before);
            return { season, played, lastKickoff: matches[played - 1]?.kickoff };
        })
        .filter(({ played }) => played > 0)
        .sort((first, second) => second.lastKickoff - first.lastKickoff);
}

/** The team's latest season in its main competition: its league, rather than a cup that it plays beside it. */
export function mainSeason(archive, teamId, before) {
    const spells = spellsOfTeam(archive, teamId, before);
    const isLatestOfLeague = (spell) =>
        spell === spells.find(({ season }) => season.leagueId === spell.season.leagueId);
    const running = spells
        .filter((spell) => spells[0].lastKickoff - spell.lastKickoff <= STILL_PLAYING_MS && isLatestOfLeague(spell))
        .sort((first, second) => second.played - first.played);
    return running[0]?.season ?? null;
}

/** The season that tells how a team comes to a fixture: the fixture's own, once the team has played in it. */
export function seasonBefore(archive, teamId, { leagueId, season, kickoff }) {
    const before = new Date(kickoff).getTime();
    const own = archive.leagues.get(leagueId)?.get(season);
    return own?.teams.get(teamId)?.matches[0]?.kickoff < before ? own : mainSeason(archive, teamId, before);
}

/** The latest season of each of these leagues, or of every league. */
export function latestSeasons(archive, leagueIds) {
    const lastKickoff = (season) => season.matches.at(-1).kickoff;
    return [...(leagueIds?.length ? new Set(leagueIds) : archive.leagues.keys())].flatMap((leagueId) =>
        [...(archive.leagues.get(leagueId)?.values() ?? [])]
            .filter(({ matches }) => matches.length > 0)
            .sort((first, second) => lastKickoff(second) - lastKickoff(first))
            .slice(0, 1),
    );
}
