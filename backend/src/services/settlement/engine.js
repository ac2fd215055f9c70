import { dueMatches, unsettledMatches } from "./ledger.js";
import { settleMatches } from "./matches.js";

const BATCH_SIZE = 32;
// More than one, so that full time in a busy match does not hold up the others.
const BATCHES_AT_ONCE = 2;

/** Settles matches in batches: those that change while one is under way share the next. */
export function createEngine(ctx) {
    const waiting = new Map();
    let batchesUnderWay = 0;

    /** A match that fails stays unsettled in the table for the next sweep, and takes no other with it. */
    async function settleBatch(matchIds) {
        try {
            await settleMatches(ctx, matchIds);
        } catch (error) {
            ctx.log.error({ err: error, matchIds }, "settlement failed");
            if (matchIds.length > 1) for (const matchId of matchIds) await settleBatch([matchId]);
        }
    }

    async function drain() {
        batchesUnderWay += 1;
        while (waiting.size > 0) {
            const batch = new Map([...waiting].slice(0, BATCH_SIZE));
            for (const matchId of batch.keys()) waiting.delete(matchId);
            await settleBatch([...batch.keys()]);
            for (const done of [...batch.values()].flat()) done();
        }
        batchesUnderWay -= 1;
    }

    async function settleAll(query) {
        const enqueue = ({ matchId }) =>
            new Promise((done) => waiting.set(matchId, [...(waiting.get(matchId) ?? []), done]));
        const settled = (await query.execute()).map(enqueue);
        while (waiting.size > 0 && batchesUnderWay < BATCHES_AT_ONCE) drain();
        await Promise.all(settled);
    }

    return {
        /** Resolves once these matches, or all if none are named, are settled as they are stored now. */
        catchUp: (matchIds) => settleAll(unsettledMatches(ctx, matchIds)),
        meetDeadlines: () => settleAll(dueMatches(ctx)),
    };
}
