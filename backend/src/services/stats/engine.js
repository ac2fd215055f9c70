import { createArchive } from "./archive.js";
import { digestsAfter } from "./digest-store.js";

const BATCH = 5_000;

/**
 * `current()` gives the archive with every digest that was stored before the call, by any instance or import.
 * When nothing has changed it costs one indexed query, which calls that arrive together share.
 */
export function createStatsEngine(db) {
    const archive = createArchive();
    let revision = 0;
    let underWay = Promise.resolve();
    let next = null;

    async function catchUp() {
        next = null;
        for (;;) {
            const digests = await digestsAfter(db, revision, BATCH);
            for (const digest of digests) archive.apply(digest);
            revision = digests.at(-1)?.revision ?? revision;
            if (digests.length < BATCH) return archive;
        }
    }

    function current() {
        if (!next) {
            next = underWay.then(catchUp, catchUp);
            underWay = next;
        }
        return next;
    }

    return { current };
}
