// A record is a stored slip with its selections and their verdicts: what the rules evaluate.
import { waitingFor } from "@novanta/rules/markets/judge.js";
import { sql } from "kysely";
import { notFound } from "../../refusal.js";

const NUMBERS = [
    "stake",
    "totalOdds",
    "bonusPercent",
    "bonusAmount",
    "cashOut",
    "manualReturn",
    "manualBonus",
    "returnAmount",
    "computedReturn",
];

const selectionsOfSlip = sql`(
    select json_agg(selection order by position) from (
        select selections.id, slip_id as "slipId", position, selections.match_id as "matchId",
            event_name as "eventName", league_name as "leagueName", market, pick, line,
            player_id as "playerId", player_name as "playerName", with_substitute as "withSubstitute", odds, banker,
            "group", group_odds as "groupOdds", manual_result as "manualResult", attempt, verdict
        from selections left join outcomes on outcomes.id = outcome_id
        where slip_id = slips.id
    ) as selection
)`;

function toRecord(row) {
    for (const field of NUMBERS) row[field] &&= Number(row[field]);
    for (const selection of row.selections) Object.assign(selection, selection.verdict ?? waitingFor("owner"));
    return Object.assign(row, { computed: { status: row.computedStatus, returnAmount: row.computedReturn } });
}

/** The records of the slips that `narrow(query)` keeps. One statement reads them, so status and legs always agree. */
export async function findSlipRecords({ db }, narrow) {
    const rows = await narrow(
        db.selectFrom("slips").selectAll("slips").select(selectionsOfSlip.as("selections")),
    ).execute();
    return rows.map(toRecord);
}

export async function slipRecordsByIds(ctx, ids) {
    return ids.length === 0 ? [] : findSlipRecords(ctx, (query) => query.where("id", "=", sql`any(${ids})`));
}

/** Another person's slip is as absent as one that never was. */
export async function ownedRecord(ctx, ownerId, id) {
    const [record] = await slipRecordsByIds(ctx, [id]);
    if (record?.ownerId !== ownerId) throw notFound("slip");
    return record;
}

/** Inside a transaction: keeps settlement and other edits off the slip, then reads it. */
export async function lockedRecord(ctx, ownerId, id) {
    await sql`select from slips where id = ${id} and owner_id = ${ownerId} for no key update`.execute(ctx.db);
    return ownedRecord(ctx, ownerId, id);
}
