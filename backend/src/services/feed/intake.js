import { z } from "zod";
import { Refusal } from "../../refusal.js";
import { checkSnapshots } from "./check.js";
import { announceMatches, commitSnapshots, storeSnapshots } from "./store.js";

export const MAX_BATCH_BYTES = 64 * 1024 * 1024;

/** Each snapshot is checked by itself, so that a bad one does not lose the rest. */
export const batchSchema = z.object({ matches: z.array(z.unknown()).max(10_000) });

/** Takes in the operator's feed. Batches that arrive during a write share the next one. */
export function createIntake(ctx) {
    let waiting = null;
    let lastWrite = Promise.resolve();

    function openGroup() {
        const batches = [];
        const written = lastWrite.then(() => {
            waiting = null;
            return commitSnapshots(ctx, batches.flat(), "feed");
        });
        lastWrite = Promise.allSettled([written]);
        const done = written.then(async ({ stored, ...changes }) => {
            await announceMatches(ctx, changes);
            return stored;
        });
        return { batches, done };
    }

    async function store(snapshots) {
        const { batches, done } = (waiting ??= openGroup());
        batches.push(snapshots);
        try {
            const news = await done;
            const stored = snapshots.filter((snapshot) => news.has(snapshot)).length;
            return { stored, ignored: snapshots.length - stored };
        } catch (error) {
            if (batches.length === 1) throw error;
            // The fault may lie in another batch of the shared write.
            return storeSnapshots(ctx, snapshots, { source: "feed" });
        }
    }

    async function receive(inputs) {
        const { valid, rejected } = checkSnapshots(inputs);
        if (valid.length === 0 && rejected.length > 0) {
            throw new Refusal(400, "invalid_input", `No snapshot is valid. ${rejected[0].message}`, { rejected });
        }
        return { ...(await store(valid)), rejected };
    }

    return { receive };
}
