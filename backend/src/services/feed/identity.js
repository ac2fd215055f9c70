import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import { isListing, trustRank } from "./sources.js";
import { upsert } from "./upsert.js";

const ID_TABLES = { leagues: "league_ids", teams: "team_ids" };

async function rowsByGivenId(trx, table, ids) {
    const found = await trx
        .selectFrom(`${ID_TABLES[table]} as given`)
        .innerJoin(table, `${table}.id`, "given.knownAs")
        .selectAll(table)
        .select("given.id as givenId")
        .where("given.id", "=", sql`any(${ids})`)
        .execute();
    const rows = new Map(found.map(({ givenId, ...row }) => [row.id, row]));
    return new Map(found.map(({ givenId, id }) => [givenId, rows.get(id)]));
}

/** The rows that a new id might stand for. Two ids of one source are two things, unless it makes ids from names. */
async function candidatesFor(trx, table, source, known) {
    const hasIdFromSource = sql`exists (
        select from ${sql.table(ID_TABLES[table])} given
        where given.known_as = ${sql.ref(`${table}.id`)} and given.source = ${source})`;
    const rows = await trx
        .selectFrom(table)
        .selectAll()
        .$if(!isListing(source), (query) => query.where(sql`not ${hasIdFromSource}`))
        .execute();
    const loaded = new Map([...known.values()].map((row) => [row.id, row]));
    return rows.map((row) => loaded.get(row.id) ?? row);
}

/** The most trusted source names a row and gives it its id. Every other name stays as an alias. */
function describedBy(row, given, source) {
    const leads =
        given.id === row.id ? trustRank(source) <= trustRank(row.source) : trustRank(source) < trustRank(row.source);
    const { id, name } = leads ? given : row;
    const next = { ...row, id, name, country: row.country ?? given.country, source: leads ? source : row.source };
    if (!row.aliases) return next;
    const names = new Set([...row.aliases, row.name, given.name, ...given.aliases]);
    return { ...next, aliases: [...names].filter((alias) => alias !== name) };
}

/**
 * Finds or makes the row of `table`, "leagues" or "teams", for each one that a source gives.
 * `recognise(strangers, candidates, known)` adds to the Map `known` those new ids that are a candidate, or an earlier
 * stranger, by another name. Gives the rows by the source's ids, and the ids of rows that are now shown differently.
 */
export async function identify(trx, table, givens, { source, recognise }) {
    const known = await rowsByGivenId(
        trx,
        table,
        givens.map(({ id }) => id),
    );
    const strangers = givens.filter(({ id }) => !known.has(id));
    if (strangers.length > 0) await recognise(strangers, await candidatesFor(trx, table, source, known), known);

    const newcomers = new Set(strangers.filter(({ id }) => !known.has(id)));
    const latest = new Map([...newcomers].map((given) => [given, { ...given, source }]));
    const originalOf = (given) => known.get(given.id) ?? given;
    for (const given of givens) {
        const original = originalOf(given);
        latest.set(original, describedBy(latest.get(original) ?? original, given, source));
    }

    const changes = [...latest].filter(([before, after]) => !isDeepStrictEqual(before, after));
    const relabelled = changes.filter(
        ([before, after]) => !newcomers.has(before) && (before.id !== after.id || before.name !== after.name),
    );
    for (const [before, after] of relabelled) {
        await trx.updateTable(table).set({ id: after.id }).where("id", "=", before.id).execute();
    }
    const rows = new Map(givens.map((given) => [given.id, latest.get(originalOf(given))]));
    await upsert(
        trx,
        table,
        changes.map(([, after]) => after),
    );
    await upsert(
        trx,
        ID_TABLES[table],
        strangers.map(({ id }) => ({ id, source, knownAs: rows.get(id).id })),
    );
    return { rows, relabelledIds: relabelled.map(([, after]) => after.id) };
}
