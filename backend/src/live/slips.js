import { sql } from "kysely";
import { userRoom } from "./sockets.js";

const hasSockets = ({ io }) => io.of("/").sockets.size > 0;
const isHere = ({ io }, userId) => io.of("/").adapter.rooms.has(userRoom(userId));

async function emitSettled({ db, live }, slipIds, run) {
    const slips = await db
        .selectFrom("slips")
        .innerJoin("users", "users.id", "ownerId")
        .select(["slips.id as slipId", "ownerId", "type", "status", "currency"])
        .select(sql`return_amount::float8`.as("returnAmount"))
        .where("slips.id", "=", sql`any(${slipIds})`)
        .where("settledRun", "=", run)
        .where("status", "<>", "open")
        .where("settledNotif", "=", true)
        .execute();
    for (const { ownerId, ...slip } of slips) live.io.to(userRoom(ownerId)).emit("settled", slip);
}

/** Tells the owners connected to this instance which of their slips a run of settlement moved or closed. */
export async function emitMovement(ctx, { matchIds, run, decided }) {
    if (!hasSockets(ctx.live)) return;
    const { rows } = await sql`
        select owner_id as owner, json_agg(slip_id) as ids, json_agg(outcomes.match_id) as matches
        from outcomes join selections on outcome_id = outcomes.id
        where outcomes.match_id = any(${matchIds}) and run >= ${run}
        group by owner_id`.execute(ctx.db);
    const present = rows.filter(({ owner }) => isHere(ctx.live, owner));
    for (const { owner, ids, matches } of present) {
        ctx.live.io.to(userRoom(owner)).emit("slips", { ids: [...new Set(ids)], matchIds: [...new Set(matches)] });
    }

    const slipIds = present.flatMap(({ ids }) => ids);
    if (decided && slipIds.length > 0) await emitSettled(ctx, slipIds, run);
}

/** One notice for each owner, however many of their open slips hold the match. It names the newest. */
export async function emitPenalty({ db, live }, penalty) {
    if (!hasSockets(live)) return;
    const { rows } = await sql`
        select distinct on (users.id) users.id as owner, slip_id
        from outcomes
        join selections on outcome_id = outcomes.id
        join slips on slips.id = slip_id
        join users on users.id = slips.owner_id
        where outcomes.match_id = ${penalty.matchId} and status = 'open' and penalty_notif
        order by users.id, number desc`.execute(db);
    for (const { owner, slipId } of rows.filter((row) => isHere(live, row.owner))) {
        live.io.to(userRoom(owner)).emit("penalty", { ...penalty, slipId });
    }
}
