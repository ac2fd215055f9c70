import { fold } from "./fold.js";
import { LEAGUES } from "./known/leagues.js";

const known = LEAGUES.map(([country, names]) => ({ country, names: names.split("|").map(fold) }));

/** Every folded name of every competition in our table. */
export const KNOWN_LEAGUE_NAMES = known.flatMap(({ names }) => names);

/** The folded names that people use for a league, its own first. The country tells Italy's Serie A from Brazil's. */
export function leagueNames({ name, country }) {
    const own = fold(name).replace(/ \d{4}( \d{2,4})?$/, "");
    const isHere = (league) => !country || !league.country || league.country.split("|").includes(country.toUpperCase());
    const league = known.find((entry) => entry.names.includes(own) && isHere(entry));
    return [...new Set([own, ...(league?.names ?? [])])];
}
