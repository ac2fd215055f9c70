import { z } from "zod";
import { Refusal } from "../../refusal.js";
import { checkSnapshots } from "./check.js";
import { announceMatches, commitSnapshots } from "./store.js";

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
        const done = written.then(async ({ stored, ids }) => {
            await announceMatches(ctx, ids);
            return stored;
        });
        return { batches, done };
    }

    async function receive(inputs) {
        const { valid, rejected } = checkSnapshots(inputs);
        if (valid.length === 0 && rejected.length > 0) {
            throw new Refusal(400, "invalid_input", `No snapshot is valid. ${rejected[0].message}`, { rejected });
        }
        waiting ??= openGroup();
        waiting.batches.push(valid);
        const news = await waiting.done;
        const stored = valid.filter((snapshot) => news.has(snapshot)).length;
        return { stored, ignored: valid.length - stored, rejected };
    }

    return { receive };
}
