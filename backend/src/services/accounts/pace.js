import { sql } from "kysely";
import { Refusal } from "../../refusal.js";
import { countIn } from "../sign-in/request-limits.js";
import { keyedHash } from "./keyed-hash.js";

/** Counts a request against an account's hourly limit, which the setting of this name holds, on all instances at once. */
export async function keepPace(ctx, user, setting) {
    const limit = ctx.config[setting];
    const key = keyedHash(ctx, setting, user.id);
    const { count, resetsAt } = await countIn(ctx.db, ctx.clock.now(), { key, minutes: 60 })
        // A count is not worth a wait for the disk, which would put all of an account's writes in a queue.
        .returning(sql`set_config('synchronous_commit', 'off', true)`.as("commit"))
        .executeTakeFirstOrThrow();
    if (count > limit) {
        throw new Refusal(429, "too_many_requests", `An account can do this ${limit} times an hour.`, {
            limit,
            resetsAt,
        });
    }
}
