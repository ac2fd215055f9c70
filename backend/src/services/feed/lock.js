import { sql } from "kysely";

/**
 * A transaction that writes match data. They take turns across instances, so two sources cannot each make the same
 * club or match, and versions are committed in rising order.
 */
export function withMatchDataLock(ctx, work) {
    return ctx.db.transaction().execute(async (trx) => {
        await sql`select pg_advisory_xact_lock(hashtext('match data'))`.execute(trx);
        return work(trx);
    });
}
