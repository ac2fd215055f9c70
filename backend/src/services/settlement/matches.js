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

async function settleLocked(ctx, candidateIds, publish) {
    const locked = await unsettledMatches(ctx, candidateIds).orderBy("matchId").forNoKeyUpdate("settlements").execute();
    if (locked.length === 0) return [];
    const matchIds = locked.map(({ matchId }) => matchId);

    const matches = await reviewMatches(ctx, matchIds);
    const { changes, run } = await reviseOutcomes(ctx, matches);
    const decidedIds = changes.filter((change) => change.resultChanged).map(({ id }) => id);
    if (decidedIds.length > 0) await settleSlipsOn(ctx, decidedIds, run);
    const settled = [...matches.values()];
    await markSettled(ctx, settled);

    for (const penalty of settled.flatMap(penaltyNotices)) publish("penalty", penalty);
    if (changes.length > 0) publish("settlement", { matchIds, run, decided: decidedIds.length > 0 });
    return settled;
}

/** One transaction takes matches from their stored snapshots to their slips, so a crash leaves all of it to do again. */
export async function settleMatches(ctx, matchIds) {
    const settled = await ctx.bus.transaction((db, publish) => settleLocked({ ...ctx, db }, matchIds, publish));
    for (const { version, settledVersion, updatedAt } of settled) {
        // Not a first bet or a deadline: those come long after the snapshot.
        if (settledVersion > 0 && version > settledVersion) ctx.metrics?.noteSettled(updatedAt);
    }
}
