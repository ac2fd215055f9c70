import { clubKey } from "../names/clubs.js";
import { fold } from "../names/fold.js";
import { withMatchDataLock } from "./lock.js";
import { upsert } from "./upsert.js";

/** Reads the imported lists of clubs, and gives a function that finds the one club that a team's name can mean. */
export async function loadListedClubs(db) {
    const index = new Map();
    const keysOf = (name) => [`name ${fold(name)}`, `key ${clubKey(name)}`];
    for (const club of await db.selectFrom("listedClubs").selectAll().execute()) {
        for (const key of new Set([club.name, ...club.aliases].flatMap(keysOf))) {
            index.set(key, [...(index.get(key) ?? []), club]);
        }
    }
    return ({ name, country }) => {
        const inCountry = (key) => (index.get(key) ?? []).filter((club) => !country || club.country === country);
        const clubs = keysOf(name)
            .map(inCountry)
            .find((found) => found.length > 0);
        return clubs?.length === 1 ? clubs[0] : null;
    };
}

/** A team's aliases, with all the names of its listed club. */
export function aliasesWith(team, club) {
    const names = new Set([...team.aliases, ...(club ? [club.name, ...club.aliases] : [])]);
    return [...names].filter((name) => name !== team.name);
}

/** Keeps `{ name, country, aliases }` for teams to come, and gives their aliases to the teams already here. */
export function storeListedClubs(ctx, clubs) {
    return withMatchDataLock(ctx, async (trx) => {
        await upsert(trx, "listed_clubs", clubs, { key: ["name", "country"] });
        const listedClubOf = await loadListedClubs(trx);
        const teams = await trx.selectFrom("teams").selectAll().execute();
        const named = teams.map((team) => ({ ...team, aliases: aliasesWith(team, listedClubOf(team)) }));
        await upsert(
            trx,
            "teams",
            named.filter(({ aliases }, index) => aliases.length > teams[index].aliases.length),
        );
    });
}
