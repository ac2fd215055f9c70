import { leagueNames } from "../names/leagues.js";
import { findCountry, homeNation } from "./countries.js";
import { identify } from "./identity.js";

// England and Scotland each have a Championship.
const countryOf = ({ country }) => homeNation(country) && (findCountry(country)?.code ?? country.toUpperCase());

function isSameLeague(given, candidate) {
    const [own, theirs] = [given, candidate].map(countryOf);
    if (own && theirs && own !== theirs) return false;
    const [name] = leagueNames(given);
    return leagueNames({ name: candidate.name, country: theirs }).includes(name);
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
