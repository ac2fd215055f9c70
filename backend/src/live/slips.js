import { groupsOf } from "@novanta/rules/slips/legs.js";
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

/** The selections that a run moved, of owners connected here. A busy match has too many to read as a row each. */
async function movedHere({ db, live }, matchIds, run) {
    const { rows } = await sql`
        select outcomes.match_id, json_agg(owner_id) as owners, json_agg(slip_id) as slip_ids
        from outcomes join selections on outcome_id = outcomes.id
        where outcomes.match_id = any(${matchIds}) and run >= ${run}
        group by outcomes.match_id`.execute(db);
    return rows.flatMap(({ matchId, owners, slipIds }) =>
        owners.flatMap((owner, index) => (isHere(live, owner) ? { owner, matchId, slipId: slipIds[index] } : [])),
    );
}

/** Tells the owners connected to this instance which of their slips a run of settlement moved or closed. */
export async function emitMovement(ctx, { matchIds, run, decided }) {
    if (!hasSockets(ctx.live)) return;
    const moved = await movedHere(ctx, matchIds, run);
    for (const own of groupsOf(moved, ({ owner }) => owner)) {
        const distinct = (field) => [...new Set(own.map((selection) => selection[field]))];
        ctx.live.io
            .to(userRoom(own[0].owner))
            .emit("slips", { ids: distinct("slipId"), matchIds: distinct("matchId") });
    }

    const slipIds = moved.map(({ slipId }) => slipId);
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
