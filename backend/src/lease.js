import { randomUUID } from "node:crypto";
import { sql } from "kysely";

/** A turn that one instance has at a time. It passes on when released, or `lastsMs` after it was last held. */
export function createLease({ db, clock }, name, lastsMs) {
    const instance = randomUUID();

    /** Takes or renews the lease, and says whether it is ours. */
    async function hold() {
        const now = clock.now();
        const claim = { instance, expiresAt: new Date(now.getTime() + lastsMs) };
        const isOursOrFree = sql`leases.instance = ${instance} or leases.expires_at <= ${now}`;
        const held = await db
            .insertInto("leases")
            .values({ name, ...claim })
            .onConflict((conflict) => conflict.column("name").doUpdateSet(claim).where(isOursOrFree))
            .returning("name")
            .executeTakeFirst();
        return Boolean(held);
    }

    const release = () => db.deleteFrom("leases").where("instance", "=", instance).execute();

    return { hold, release };
}
