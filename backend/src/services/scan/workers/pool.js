import { SHARE_ENV } from "node:worker_threads";
import { Piscina } from "piscina";
import { Refusal } from "../../../refusal.js";

export const busy = () => new Refusal(429, "reader_busy", "Many slips are being read. Try again in a few seconds.");

/** The workers that read images. They start with the first scan, since they are slow to load and large. */
export function createScanPool({ config: { SCAN_WORKERS, SCAN_THREADS, SCAN_QUEUE }, log }) {
    let workers = null;
    let pending = 0;

    function requireRoom(count = 1) {
        if (pending > 0 && pending + count > SCAN_WORKERS + SCAN_QUEUE) {
            throw busy();
        }
    }

    async function read(images) {
        requireRoom(images.length);
        workers ??= new Piscina({
            filename: new URL("./page-worker.js", import.meta.url).href,
            minThreads: 1,
            maxThreads: SCAN_WORKERS,
            idleTimeout: Infinity,
            atomics: "disabled",
            env: SHARE_ENV,
            workerData: { threads: SCAN_THREADS },
            resourceLimits: { maxYoungGenerationSizeMb: 16 },
        }).on("error", (error) => log.error({ err: error }, "a scan worker failed"));
        pending += images.length;
        return Promise.all(images.map((image) => workers.run(image).finally(() => pending--)));
    }

    return {
        read,
        requireRoom,
        /** How many images are being read or waiting. */
        queueLength: () => pending,
        close: () => workers?.close(),
    };
}
