import { MAX_PRESETS } from "@novanta/rules/stats/filters.js";
import { Refusal, notFound } from "../../refusal.js";

export function listPresets({ db }, user) {
    return db
        .selectFrom("presets")
        .selectAll()
        .where("ownerId", "=", user.id)
        .orderBy("createdAt")
        .orderBy("name")
        .execute();
}

export function savePreset({ db, clock }, user, { name, thresholds }) {
    return db.transaction().execute(async (trx) => {
        // With the owner's row locked, saves that arrive together cannot pass the limit.
        await trx.selectFrom("users").select("id").where("id", "=", user.id).forNoKeyUpdate().execute();
        if ((await listPresets({ db: trx }, user)).length >= MAX_PRESETS) {
            const message = `You can keep ${MAX_PRESETS} presets. Delete one first.`;
            throw new Refusal(409, "preset_limit", message, { limit: MAX_PRESETS });
        }
        return trx
            .insertInto("presets")
            .values({ ownerId: user.id, name, thresholds: JSON.stringify(thresholds), createdAt: clock.now() })
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}

export function changePreset({ db }, user, id, { name, thresholds }) {
    return db
        .updateTable("presets")
        .set({ name, thresholds: thresholds && JSON.stringify(thresholds) })
        .where("id", "=", id)
        .where("ownerId", "=", user.id)
        .returningAll()
        .executeTakeFirstOrThrow(() => notFound("preset"));
}

export async function deletePreset({ db }, user, id) {
    await db
        .deleteFrom("presets")
        .where("id", "=", id)
        .where("ownerId", "=", user.id)
        .returning("id")
        .executeTakeFirstOrThrow(() => notFound("preset"));
}
