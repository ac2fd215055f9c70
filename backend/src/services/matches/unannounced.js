import { announceMatches } from "../feed/store.js";

/**
 * A crash or an outage can come between storing a change and announcing it, and the feed's retry is then no news.
 * `sweep` announces each change that this instance has not `heard` of a whole sweep after it was stored.
 */
export async function watchForUnannounced(ctx) {
    const { db } = ctx;
    const heardVersions = new Map();

    async function latestVersion() {
        const { version } = await db
            .selectFrom("matches")
            .select(db.fn.max("version").as("version"))
            .executeTakeFirst();
        return version ?? 0;
    }

    let checked = await latestVersion();
    let due = checked;

    async function announceDue() {
        const changes = await db
            .selectFrom("matches")
            .select(["id", "version"])
            .where("version", ">", checked)
            .where("version", "<=", due)
            .execute();
        const missed = changes.filter(({ id, version }) => (heardVersions.get(id) ?? 0) < version);
        await announceMatches(ctx, { ids: missed.map(({ id }) => id), moves: [] });
        checked = due;
        for (const [id, version] of heardVersions) if (version <= checked) heardVersions.delete(id);
    }

    return {
        heard(matches) {
            for (const { id, version } of matches) heardVersions.set(id, version);
        },

        async sweep() {
            if (due > checked) await announceDue();
            due = await latestVersion();
        },
    };
}
