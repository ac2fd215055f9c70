import { sql } from "kysely";
import { upsert } from "../feed/upsert.js";
import { digestOf, readAppearance } from "./digest.js";

const anyOf = (ids) => sql`any(${ids}::text[])`;

/**
 * Runs in the transaction that stores the snapshots. Those take turns, so revisions are committed in rising order.
 * `wasFinished(id)` says whether a match may have a digest to withdraw.
 */
export async function storeDigests(trx, snapshots, wasFinished) {
    const digests = snapshots.map(digestOf);
    const unfinished = snapshots.filter(({ id }, index) => !digests[index] && wasFinished(id)).map(({ id }) => id);
    if (unfinished.length > 0) {
        await trx
            .updateTable("matchDigests")
            .set({ revision: sql`default`, sides: null, appearances: "[]", playerIds: [] })
            .where("id", "=", anyOf(unfinished))
            .where("sides", "is not", null)
            .execute();
    }
    await upsert(trx, "match_digests", digests.filter(Boolean), { reset: ["revision"] });
}

export function digestsAfter(db, revision, limit) {
    return db
        .selectFrom("matchDigests")
        .select(["id", "revision", "leagueId", "season", "kickoffMs", "homeId", "awayId", "referee", "sides"])
        .where("revision", ">", revision)
        .orderBy("revision")
        .limit(limit)
        .execute();
}

/** Every appearance in these matches of the archive, in their order. */
export async function appearancesIn(db, matches) {
    const rows = await db
        .selectFrom("matchDigests")
        .select(["id", sql`appearances::text`.as("packed")])
        .where("id", "=", anyOf(matches.map(({ id }) => id)))
        .execute();
    const packedOf = new Map(rows.map(({ id, packed }) => [id, packed]));
    return matches.flatMap((match) => JSON.parse(packedOf.get(match.id)).map((one) => readAppearance(one, match)));
}

export async function matchIdsOfPlayer(db, playerId) {
    const rows = await db
        .selectFrom("matchDigests")
        .select("id")
        .where("playerIds", "@>", sql`array[${playerId}::text]`)
        .execute();
    return rows.map(({ id }) => id);
}
