import { isInPlay } from "@novanta/rules/match/clock.js";

const FIRST_COUNTRIES = ["IT", "GB-ENG", "GB", "ES", "DE", "FR"];
const STAGES = { live: 0, ht: 0, scheduled: 1, ft: 2 };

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

const stageOf = ({ status }) => STAGES[status] ?? STAGES.ft;
const compareMatches = (a, b) => stageOf(a) - stageOf(b) || compare(a.kickoff, b.kickoff);

function groupByLeague(matches) {
    const groups = new Map();
    for (const match of matches) {
        if (!groups.has(match.leagueId)) groups.set(match.leagueId, { league: match.league, matches: [] });
        groups.get(match.leagueId).matches.push(match);
    }
    return [...groups.values()].sort(compareLeagues);
}

/** The flat list that is drawn: each league's heading, then its matches, those in play first. */
export function listItems(matches, collapsedIds) {
    return groupByLeague(matches).flatMap(({ league, matches: own }) => {
        const collapsed = collapsedIds.includes(league.id);
        const heading = {
            key: `league:${league.id}`,
            league,
            collapsed,
            total: own.length,
            inPlay: own.filter(isInPlay).length,
        };
        const rows = collapsed ? [] : own.sort(compareMatches);
        return [heading, ...rows.map((match) => ({ key: `match:${match.id}`, match, last: match === rows.at(-1) }))];
    });
}
