import { mkdir } from "node:fs/promises";
import { Mutex } from "async-mutex";
import { Piscina } from "piscina";
import lockfile from "proper-lockfile";

/** Two processes on one folder would corrupt it silently. A killed process's lock goes stale within the retries. */
async function lockFolder(folder) {
    await mkdir(folder, { recursive: true });
    const retries = { retries: 14, factor: 1, minTimeout: 500 };
    // A lock that lapses while the computer sleeps is still ours.
    return lockfile.lock(folder, { stale: 5_000, update: 1_000, retries, onCompromised() {} }).catch(() => {
        throw new Error(`Novanta is already running on ${folder}. Stop it first, or add --memory.`);
    });
}

/** PGlite in a worker thread, behind the part of pg's Pool that Kysely uses. With no folder it keeps nothing. */
export async function openEmbeddedPool(folder) {
    const unlock = folder ? await lockFolder(folder) : null;
    const thread = new Piscina({
        filename: new URL("./pglite-worker.js", import.meta.url).href,
        name: "query",
        workerData: { folder },
        minThreads: 1,
        maxThreads: 1,
        atomics: "disabled",
    });
    const onlyConnection = new Mutex();

    async function query(text, values) {
        const { result, error } = await thread.run({ text, values });
        if (error) throw Object.assign(new Error(error.message), error);
        return result;
    }

    return {
        connect: async () => ({ query, release: await onlyConnection.acquire() }),
        end: () =>
            onlyConnection.runExclusive(async () => {
                await thread.run(null, { name: "close" });
                await thread.destroy();
                await unlock?.();
            }),
    };
}
