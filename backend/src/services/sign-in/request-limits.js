import ipaddr from "ipaddr.js";
import { sql } from "kysely";
import { Refusal } from "../../refusal.js";
import { keyedHash } from "../accounts/keyed-hash.js";

const ADDRESS_LIMITS = [
    { minutes: 15, max: 5 },
    { minutes: 24 * 60, max: 20 },
];

/** One IPv6 subscriber holds a whole /64. */
function networkOf(ip) {
    if (!ipaddr.isValid(ip)) return ip;
    const address = ipaddr.process(ip);
    return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
}

export function addressLimits(ctx, email) {
    return ADDRESS_LIMITS.map((limit) => ({ ...limit, key: keyedHash(ctx, "address", limit.minutes, email) }));
}

export function clientLimit(ctx, ip) {
    return { minutes: 60, max: ctx.config.SIGN_IN_REQUESTS_PER_CLIENT, key: keyedHash(ctx, "client", networkOf(ip)) };
}

/** A query that adds one to a count, or starts it again once its time is over. */
export function countIn(db, now, { key, minutes }) {
    const isOver = sql`request_counts.resets_at <= ${now}`;
    return db
        .insertInto("requestCounts")
        .values({ key, count: 1, resetsAt: new Date(now.getTime() + minutes * 60_000) })
        .onConflict((conflict) =>
            conflict.column("key").doUpdateSet({
                count: sql`case when ${isOver} then 1 else request_counts.count + 1 end`,
                resetsAt: sql`case when ${isOver} then excluded.resets_at else request_counts.resets_at end`,
            }),
        )
        .returningAll();
}

/** Counts a request against every limit, or refuses it and counts it against none. */
export function countRequest({ db, clock }, limits) {
    return db.transaction().execute(async (trx) => {
        for (const limit of limits) {
            const { count, resetsAt } = await countIn(trx, clock.now(), limit).executeTakeFirstOrThrow();
            if (count > limit.max) {
                throw new Refusal(429, "too_many_codes", "Too many codes were asked for. Try later.", { resetsAt });
            }
        }
    });
}

// These two touch one row a statement: holding two at once could deadlock with a count under way.
export async function uncountRequest({ db }, limits) {
    for (const { key } of limits) {
        await db
            .updateTable("requestCounts")
            .set({ count: sql`count - 1` })
            .where("key", "=", key)
            .execute();
    }
}

export async function clearCounts({ db }, limits) {
    for (const { key } of limits) await db.deleteFrom("requestCounts").where("key", "=", key).execute();
}

export async function forgetOldCounts({ db, clock }) {
    await db.deleteFrom("requestCounts").where("resetsAt", "<=", clock.now()).execute();
}
