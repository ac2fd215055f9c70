import { leagueNames } from "../names/leagues.js";
import { homeNation } from "./countries.js";
import { identify } from "./identity.js";

function isSameLeague(given, candidate) {
    const nations = [given, candidate].map(({ country }) => homeNation(country));
    if (nations.every(Boolean) && nations[0] !== nations[1]) return false;
    const [name] = leagueNames(given);
    return leagueNames({ name: candidate.name, country: nations[1] }).includes(name);
}

function recognise(strangers, candidates, known) {
    const free = new Set(candidates);
    for (const given of strangers) {
        const fits = [...free].filter((candidate) => isSameLeague(given, candidate));
        if (fits.length !== 1) continue;
        known.set(given.id, fits[0]);
        free.delete(fits[0]);
    }
}

export function identifyLeagues(trx, snapshots, source) {
    const givens = new Map(snapshots.map(({ league: { id, name, country = null } }) => [id, { id, name, country }]));
    return identify(trx, "leagues", [...givens.values()], { source, recognise });
}
