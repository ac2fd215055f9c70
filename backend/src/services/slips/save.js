import { randomUUID } from "node:crypto";
import { DEFAULT_CURRENCY } from "@novanta/rules/money/amounts.js";
import { isCorrected } from "@novanta/rules/slips/evaluate.js";
import { totalOddsOf } from "@novanta/rules/slips/returns.js";
import { sql } from "kysely";
import { outcomeIdsFor } from "../settlement/outcomes.js";
import { settleSlips } from "../settlement/slips.js";
import { changeSlip, runSlipSteps } from "./changes.js";
import { checkedSlip } from "./check.js";
import { slipOf } from "./read.js";
import { lockedRecord, ownedRecord } from "./records.js";

export const BET_FIELDS = [
    "matchId",
    "eventName",
    "market",
    "pick",
    "line",
    "playerId",
    "playerName",
    "withSubstitute",
];

export const lastCurrency = (ownerId) => sql`coalesce(
    (select currency from slips where owner_id = ${ownerId} order by number desc limit 1), ${DEFAULT_CURRENCY})`;

export function slipColumns(slip, outcomeIds, otherwiseCurrency) {
    const { selections, systemSizes, currency, ...terms } = slip;
    return {
        ...terms,
        systemSizes: systemSizes && JSON.stringify(systemSizes),
        currency: currency ?? otherwiseCurrency,
        totalOdds: totalOddsOf(slip),
        outcomeIds,
    };
}

/** A selection that is still the same bet keeps its id, and any result that its owner gave it. */
async function storeSelections(ctx, { id: slipId, ownerId, selections }, outcomeIds, earlier = []) {
    const unclaimed = new Set(earlier);
    const rows = selections.map((selection, position) => {
        const same = [...unclaimed].find((other) => BET_FIELDS.every((field) => other[field] === selection[field]));
        unclaimed.delete(same);
        const { id = randomUUID(), manualResult = null, leagueName = null } = same ?? {};
        return {
            ...selection,
            id,
            manualResult,
            leagueName,
            slipId,
            ownerId,
            position,
            outcomeId: outcomeIds[position],
        };
    });
    await ctx.db.insertInto("selections").values(rows).execute();
    await settleSlips(ctx, [slipId]);
}

async function rewriteSlip(ctx, ownerId, id, slip) {
    // An edit must not move a bet on a postponed match to its new date.
    const { selections } = await ownedRecord(ctx, ownerId, id);
    const attempts = new Map(selections.map(({ matchId, attempt }) => [matchId, attempt]));
    // Matches are locked before slips, as settlement locks them.
    const outcomeIds = await outcomeIdsFor(ctx, slip.selections, attempts);
    const before = await lockedRecord(ctx, ownerId, id);

    await ctx.db
        .updateTable("slips")
        .set(slipColumns(slip, outcomeIds, before.currency))
        .where("id", "=", id)
        .execute();
    await ctx.db.deleteFrom("selections").where("slipId", "=", id).execute();
    await storeSelections(ctx, { ...slip, id, ownerId }, outcomeIds, before.selections);
    const after = await ownedRecord(ctx, ownerId, id);
    if (after.corrected && !isCorrected(after)) {
        await ctx.db.updateTable("slips").set({ corrected: false }).where("id", "=", id).execute();
    }
    await runSlipSteps(ctx, { before, after });
    return id;
}

async function insertSlip(ctx, ownerId, slip, origin) {
    const outcomeIds = await outcomeIdsFor(ctx, slip.selections);
    const inserted = await ctx.db
        .insertInto("slips")
        .values({
            ...slipColumns(slip, outcomeIds, lastCurrency(ownerId)),
            ownerId,
            createdAt: ctx.clock.now(),
            ...origin,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirst();
    if (inserted) {
        await storeSelections(ctx, { ...slip, id: inserted.id, ownerId }, outcomeIds);
        return inserted.id;
    }
    const retried = await ctx.db
        .selectFrom("slips")
        .select("id")
        .where("ownerId", "=", ownerId)
        .where("clientKey", "=", origin.clientKey)
        .executeTakeFirstOrThrow();
    return rewriteSlip(ctx, ownerId, retried.id, slip);
}

async function save(ctx, ownerId, input, write) {
    const slip = await checkedSlip(ctx, input);
    const id = await changeSlip(ctx, ownerId, (inTransaction) => write(inTransaction, slip));
    // Settlement passes over a match with no bets, so news that came during the first save on it is still to apply.
    await ctx.settlement.catchUp(slip.selections.flatMap(({ matchId }) => matchId ?? []));
    return slipOf(ctx, ownerId, id);
}

/**
 * Saves a parsed `slipInput`, settled as far as its matches have got. `origin` has its `source`, and may have
 * `copiedFromId`, `createdAt` and `clientKey`. Saving again under one key replaces the slip, and makes no second one.
 */
export const createSlip = (ctx, ownerId, input, origin) =>
    save(ctx, ownerId, input, (inTransaction, slip) => insertSlip(inTransaction, ownerId, slip, origin));

export const replaceSlip = (ctx, ownerId, id, input) =>
    save(ctx, ownerId, input, (inTransaction, slip) => rewriteSlip(inTransaction, ownerId, id, slip));

export async function deleteSlip(ctx, ownerId, id) {
    await changeSlip(ctx, ownerId, async (inTransaction) => {
        await runSlipSteps(inTransaction, { before: await lockedRecord(inTransaction, ownerId, id), after: null });
        await inTransaction.db.deleteFrom("slips").where("id", "=", id).execute();
        return id;
    });
}
