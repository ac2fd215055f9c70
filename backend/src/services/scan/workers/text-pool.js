import { Piscina } from "piscina";
import { Refusal } from "../../../refusal.js";
import { busy } from "./pool.js";
import { WARM_UP_PAGE } from "./warm-up-slip.js";

const MOST_CELLS = 1_000;
const MOST_MS = 20_000;

export const tooLong = () => new Refusal(422, "too_many_selections", "This is longer than a slip can be.");

/** The workers that turn pages of text into a slip. A long one takes too long for the event loop. */
export function createTextPool({ config: { SCAN_WORKERS, SCAN_QUEUE }, log }) {
    const workers = new Piscina({
        filename: new URL("./text-worker.js", import.meta.url).href,
        minThreads: 0,
        maxThreads: SCAN_WORKERS,
        idleTimeout: Infinity,
        resourceLimits: { maxYoungGenerationSizeMb: 8 },
    }).on("error", (error) => log.error({ err: error }, "a text worker failed"));

    let serializedTeams = null;

    /** One string is much faster to copy to a worker than thousands of objects. */
    function serializeTeams({ teams, version }) {
        if (serializedTeams?.version !== version)
            serializedTeams = { version, teamsJson: JSON.stringify([...teams.values()]) };
        return serializedTeams;
    }

    async function read(pages, names) {
        if (pages.flatMap(({ lines }) => lines).flatMap(({ cells }) => cells).length > MOST_CELLS) throw tooLong();
        if (workers.queueSize >= SCAN_QUEUE) throw busy();
        const signal = AbortSignal.timeout(MOST_MS);
        return workers.run({ pages, ...serializeTeams(names) }, { signal }).catch((error) => {
            throw signal.aborted ? busy() : error;
        });
    }

    /** Starts and warms up the first worker ahead of its first slip. */
    const wake = (names) => workers.threads.length === 0 && read([WARM_UP_PAGE], names);

    return { read, wake, close: () => workers.close() };
}
