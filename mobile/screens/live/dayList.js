import { isInPlay } from "@novanta/rules/match/clock.js";

const FIRST_COUNTRIES = ["IT", "GB-ENG", "GB", "ES", "DE", "FR"];

const byId = (matches) => new Map(matches.map((match) => [match.id, match]));

/** A list and a pushed update can pass each other. The higher version wins; an unchanged match keeps its identity. */
export function keepNewest(known = [], incoming) {
    const held = byId(known);
    const merged = incoming.map((match) => (held.get(match.id)?.version >= match.version ? held.get(match.id) : match));
    return merged.length === known.length && merged.every((match, index) => match === known[index]) ? known : merged;
}

/** A day's list after pushed updates, which may also add a match to the day or move one out of it. */
export function applyUpdates(day, matches, updates) {
    const held = byId(matches);
    for (const match of updates) {
        if (!(held.get(match.id)?.version >= match.version)) held.set(match.id, match);
    }
    return [...held.values()].filter((match) => match.day === day);
}

const compare = (a, b) => Number(a > b) - Number(a < b);

function compareLeagues({ league: a }, { league: b }) {
    const rank = ({ country }) =>
        FIRST_COUNTRIES.includes(country) ? FIRST_COUNTRIES.indexOf(country) : FIRST_COUNTRIES.length;
    return rank(a) - rank(b) || compare(a.country ?? "", b.country ?? "") || compare(a.name, b.name);
}

const stageOf = ({ status }) => (status === "scheduled" ? 0 : 1);
const compareMatches = (a, b) => stageOf(a) - stageOf(b) || compare(a.kickoff, b.kickoff);

function groupByLeague(matches) {
    const groups = new Map();
    for (const match of matches) {
        if (!groups.has(match.leagueId)) groups.set(match.leagueId, { league: match.league, matches: [] });
        groups.get(match.leagueId).matches.push(match);
    }
    return [...groups.values()].sort(compareLeagues);
}

function leagueItems(part, matches, collapsedKeys) {
    return groupByLeague(matches).flatMap(({ league, matches: own }) => {
        const key = `${part}:${league.id}`;
        const collapsed = collapsedKeys.includes(key);
        const heading = { type: "league", key, league, collapsed, total: own.length };
        const rows = collapsed ? [] : own.sort(compareMatches);
        const itemOf = (match) => ({ type: "match", key: `match:${match.id}`, match, last: match === rows.at(-1) });
        return [heading, ...rows.map(itemOf)];
    });
}

/** The flat list that is drawn: what is in play, league by league, and then the rest of the day. */
export function listItems(matches, collapsedKeys) {
    const parts = Object.entries({
        inPlay: matches.filter(isInPlay),
        rest: matches.filter((match) => !isInPlay(match)),
    }).filter(([, own]) => own.length > 0);

    return parts.flatMap(([part, own]) => [
        ...(parts.length > 1 ? [{ type: "part", key: part }] : []),
        ...leagueItems(part, own, collapsedKeys),
    ]);
}
