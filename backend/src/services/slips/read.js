import { sql } from "kysely";
import { toPage } from "../../paging.js";
import { resolveMatchId } from "../matches/matches.js";
import { presentSlips } from "./present.js";
import { findSlipRecords, ownedRecord } from "./records.js";

export async function slipOf(ctx, ownerId, id) {
    const [slip] = await presentSlips(ctx, [await ownedRecord(ctx, ownerId, id)]);
    return slip;
}

export const holdsMatch = (ownerId, matchId) =>
    sql`slips.id in (select slip_id from selections where owner_id = ${ownerId} and match_id = ${matchId})`;

async function countOpen({ db }, ownerId) {
    const { count } = await db
        .selectFrom("slips")
        .select(db.fn.countAll().as("count"))
        .where("ownerId", "=", ownerId)
        .where("status", "=", "open")
        .executeTakeFirst();
    return count;
}

/** Newest first: by when they settled for `status` "settled", else by when they were saved. */
export async function listSlips(ctx, ownerId, { status, matchId, ids, cursor, limit }) {
    const time = status === "settled" ? "settledAt" : "createdAt";
    const conditions = [
        sql`owner_id = ${ownerId}`,
        status && sql`(status = 'open') = ${status === "open"}`,
        matchId && holdsMatch(ownerId, await resolveMatchId(ctx, matchId)),
        ids && sql`id = any(${ids})`,
        cursor && sql`(${sql.ref(time)}, number) < (${cursor[0]}, ${cursor[1]})`,
    ].filter(Boolean);
    const [records, openCount] = await Promise.all([
        findSlipRecords(ctx, (query) =>
            query
                .where((eb) => eb.and(conditions))
                .orderBy(time, "desc")
                .orderBy("number", "desc")
                .limit(limit + 1),
        ),
        countOpen(ctx, ownerId),
    ]);
    const { items, next } = toPage(records, limit, (record) => [record[time], record.number]);
    return { items: await presentSlips(ctx, items), next, openCount };
}

/** The Rome days from `from` to `to` on which the owner has slips, and how many are on each day and match. */
export async function slipCalendar({ db }, ownerId, { from, to }) {
    const { rows } = await sql`
        select day, match_id as id, count(distinct slip_id) as slips,
            count(distinct slip_id) filter (where slips.status = 'open') as open
        from selections
        join matches on matches.id = match_id
        join slips on slips.id = slip_id
        where selections.owner_id = ${ownerId} and day between ${from} and ${to}
        group by day, rollup (match_id)
        order by day, match_id nulls first`.execute(db);
    const days = [];
    for (const { day, id, ...counts } of rows) {
        if (id === null) days.push({ day, ...counts, matches: [] });
        else days.at(-1).matches.push({ id, ...counts });
    }
    return { days };
}
