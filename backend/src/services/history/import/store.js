import { randomUUID } from "node:crypto";
import { isCorrected } from "@novanta/rules/slips/evaluate.js";
import { sql } from "kysely";
import { insertion } from "../../feed/upsert.js";
import { outcomeIdsFor } from "../../settlement/outcomes.js";
import { settleSlips } from "../../settlement/slips.js";
import { slipColumns } from "../../slips/save.js";

/** Names are stored only for what has no id. */
const withoutSpareNames = (bet) => ({
    ...bet,
    ...(bet.matchId && { eventName: null, leagueName: null }),
    ...(bet.playerId && { playerName: null }),
});

/** The row to store for each selection. A result that match data does not give is kept as the owner's own. */
async function selectionRows(ctx, selections) {
    const outcomeIds = await outcomeIdsFor(ctx, selections);
    const { rows } = await sql`select id, result from outcomes where id = any(${outcomeIds.filter(Boolean)})`.execute(
        ctx.db,
    );
    const ours = new Map(rows.map(({ id, result }) => [id, result]));
    return new Map(
        selections.map((selection, index) => {
            const [{ result, ...bet }, outcomeId] = [selection, outcomeIds[index]];
            const manualResult = result === ours.get(outcomeId) ? null : result;
            return [selection, { ...withoutSpareNames(bet), id: randomUUID(), outcomeId, manualResult }];
        }),
    );
}

async function insertSlips(ctx, ownerId, prepared) {
    const rowOf = await selectionRows(
        ctx,
        prepared.flatMap(({ slip }) => slip.selections),
    );
    const selectionsOf = new Map();
    const slips = prepared.map(({ slip, corrections, origin }) => {
        const id = randomUUID();
        const selections = slip.selections.map((each, position) => ({
            ...rowOf.get(each),
            slipId: id,
            ownerId,
            position,
        }));
        selectionsOf.set(id, selections);
        const outcomeIds = selections.map(({ outcomeId }) => outcomeId);
        const corrected = isCorrected({ ...corrections, selections });
        return { ...slipColumns(slip, outcomeIds), ...corrections, ...origin, id, ownerId, corrected };
    });
    const inserted = await ctx.db
        .insertInto("slips")
        .values(slips)
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .execute();

    const ids = inserted.map(({ id }) => id);
    const selections = ids.flatMap((id) => selectionsOf.get(id));
    const fields = [...new Set(selections.flatMap(Object.keys))];
    if (ids.length > 0) await insertion("selections", selections, fields).execute(ctx.db);
    await settleSlips(ctx, ids);
    return ids.length;
}

/** Saves prepared readings in one transaction, and counts those that no other import had saved first. */
export async function storeReadings(ctx, ownerId, prepared) {
    const count = await ctx.db.transaction().execute((db) => insertSlips({ ...ctx, db }, ownerId, prepared));
    const matchIds = prepared.flatMap(({ slip }) => slip.selections.flatMap(({ matchId }) => matchId ?? []));
    await ctx.settlement.catchUp(matchIds);
    return count;
}
