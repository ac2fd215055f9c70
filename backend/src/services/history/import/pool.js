import { Piscina } from "piscina";
import { Refusal } from "../../../refusal.js";
import { fileTooLarge } from "./faults.js";

const MOST_WAITING = 8;
const MOST_MS = 60_000;

const busy = () => new Refusal(429, "too_many_requests", "Many files are being read. Try again shortly.");

/** Reads files on a thread of its own, where a large one holds up no request and can use only so much memory. */
export function createFileReader({ clock, log }) {
    const worker = new Piscina({
        filename: new URL("./worker.js", import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: MOST_MS,
        resourceLimits: { maxOldGenerationSizeMb: 768 },
    }).on("error", (error) => log.error({ err: error }, "the file reader failed"));

    async function read(bytes) {
        if (worker.queueSize >= MOST_WAITING) throw busy();
        const signal = AbortSignal.timeout(MOST_MS);
        const { refusal, ...file } = await worker.run({ bytes, now: clock.now() }, { signal }).catch((error) => {
            if (error.code === "ERR_WORKER_OUT_OF_MEMORY") throw fileTooLarge();
            throw signal.aborted ? busy() : error;
        });
        if (refusal) throw new Refusal(...refusal);
        return file;
    }

    return { read, close: () => worker.destroy() };
}
