import { markSettled, reviewMatches, unsettledMatches } from "./ledger.js";
import { reviseOutcomes } from "./outcomes.js";
import { settleSlipsOn } from "./slips.js";

/** A penalty that is first heard of after the match is no longer news. */
function penaltyNotices({ id: matchId, snapshot: { status, home, away }, penalties, newPenalties }) {
    if (status !== "live" && status !== "ht") return [];
    return newPenalties.map((penalty, index) => ({
        ...penalty,
        id: `${matchId}:${penalties.length + index + 1}`,
        matchId,
        home: home.name,
        away: away.name,
    }));
}

async function settleLocked(ctx, candidateIds) {
    const locked = await unsettledMatches(ctx, candidateIds).orderBy("matchId").forNoKeyUpdate("settlements").execute();
    if (locked.length === 0) return { penalties: [], changed: [] };
    const matchIds = locked.map(({ matchId }) => matchId);

    const matches = await reviewMatches(ctx, matchIds);
    const { changes, run } = await reviseOutcomes(ctx, matches);
    const decidedIds = changes.filter((change) => change.resultChanged).map(({ id }) => id);
    if (decidedIds.length > 0) await settleSlipsOn(ctx, decidedIds, run);
    await markSettled(ctx, [...matches.values()]);
    return {
        movement: changes.length > 0 && { matchIds, run, decided: decidedIds.length > 0 },
        penalties: [...matches.values()].flatMap(penaltyNotices),
        // Not a first bet or a deadline: those come long after the snapshot.
        changed: [...matches.values()].filter(
            ({ version, settledVersion }) => settledVersion > 0 && version > settledVersion,
        ),
    };
}

/** One transaction takes matches from their stored snapshots to their slips, so a crash leaves all of it to do again. */
export async function settleMatches(ctx, matchIds) {
    const { movement, penalties, changed } = await ctx.db
        .transaction()
        .execute((db) => settleLocked({ ...ctx, db }, matchIds));
    for (const { updatedAt } of changed) ctx.metrics?.noteSettled(updatedAt);
    for (const penalty of penalties) ctx.bus.publish("penalty", penalty);
    if (movement) ctx.bus.publish("settlement", movement);
}
