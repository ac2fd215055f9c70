import { evaluateSlip } from "@novanta/rules/slips/evaluate.js";
import { evidentSettlement } from "@novanta/rules/slips/status.js";
import { sql } from "kysely";
import { slipRecordsByIds } from "../slips/records.js";

/** `run` marks the slips that close now, so that their owners can be told. */
async function storeSettlements({ db, clock }, settlements, run) {
    if (settlements.length === 0) return;
    const column = (valueOf) => settlements.map(valueOf);
    await sql`
        update slips set
            status = given.status,
            return_amount = given.amount,
            computed_status = given.computed,
            computed_return = given.computed_amount,
            settled_at = case when given.status <> 'open' then coalesce(settled_at, ${clock.now()}) end,
            settled_run = case when given.status <> slips.status then ${run}::bigint else settled_run end
        from unnest(
            ${column(({ id }) => id)}::uuid[],
            ${column(({ status }) => status)}::text[],
            ${column(({ returnAmount }) => returnAmount)}::numeric[],
            ${column(({ computed }) => computed.status)}::text[],
            ${column(({ computed }) => computed.returnAmount)}::numeric[]
        ) as given (id, status, amount, computed, computed_amount)
        where slips.id = given.id`.execute(db);
}

const isSame = (first, second) => first.status === second.status && first.returnAmount === second.returnAmount;

/** Brings locked slips in line with their selections' results and their owners' corrections. */
export async function settleSlips(ctx, slipIds, run = null) {
    const changed = (await slipRecordsByIds(ctx, slipIds)).flatMap((slip) => {
        const settlement = evaluateSlip(slip);
        const stands = isSame(settlement, slip) && isSame(settlement.computed, slip.computed);
        return stands ? [] : { id: slip.id, ...settlement };
    });
    await storeSettlements(ctx, changed, run);
}

/**
 * Settles every slip that holds one of these outcomes. They are locked, oldest first, before their results are read,
 * so when two matches end together, the second to get a shared slip sees what the first did.
 */
export async function settleSlipsOn(ctx, outcomeIds, run) {
    // For a busy match, PostgreSQL's defaults sort on disk and compile these statements for longer than they run.
    await sql`select set_config('jit', 'off', true), set_config('work_mem', '32MB', true)`.execute(ctx.db);
    const { rows: slips } = await sql`
        select id, type, status, corrected, to_json(outcome_ids) as outcomes from slips
        where id in (select slip_id from selections where outcome_id = any(${outcomeIds}))
        order by number for no key update`.execute(ctx.db);
    const { rows: settled } = await sql`
        select id, result from outcomes
        where id = any(${[...new Set(slips.flatMap((slip) => slip.outcomes))]}) and result is not null`.execute(ctx.db);
    const results = new Map(settled.map(({ id, result }) => [id, result]));

    // Most slips are plainly lost or still open, and their prices need not be read.
    const [evident, toPrice] = [[], []];
    for (const { id, type, status, corrected, outcomes } of slips) {
        const slipResults = outcomes.map((outcomeId) => results.get(outcomeId) ?? null);
        const settlement = corrected ? null : evidentSettlement(type, slipResults);
        if (!settlement) toPrice.push(id);
        else if (settlement.status !== status) evident.push({ id, ...settlement, computed: settlement });
    }
    await storeSettlements(ctx, evident, run);
    await settleSlips(ctx, toPrice, run);
}
