import { MAX_BATCH_BYTES, batchSchema } from "./intake.js";

const LONGEST_BACK_OFF_MS = 60_000;

async function readBody(response) {
    const chunks = [];
    let size = 0;
    for await (const chunk of response.body) {
        size += chunk.length;
        if (size > MAX_BATCH_BYTES) throw new Error(`its answer is over ${MAX_BATCH_BYTES} bytes`);
        chunks.push(chunk);
    }
    return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
}

/** The snapshots at FEED_URL and their ETag, or null when there is nothing new. */
async function fetchBatch({ FEED_URL, FEED_URL_AUTHORIZATION }, etag, signal) {
    const headers = {
        accept: "application/json",
        ...(etag && { "if-none-match": etag }),
        ...(FEED_URL_AUTHORIZATION && { authorization: FEED_URL_AUTHORIZATION }),
    };
    // A redirect could lead to a host that no setting names.
    const response = await fetch(FEED_URL, { headers, signal, redirect: "manual" });
    if (response.status === 204 || response.status === 304) return null;
    if (!response.ok) throw new Error(`it answered ${response.status}`);

    const body = await readBody(response);
    const { data } = batchSchema.safeParse(Array.isArray(body) ? { matches: body } : body);
    if (!data) throw new Error('its answer is not { "matches": [snapshot] }');
    return { matches: data.matches, etag: response.headers.get("etag") };
}

/** Gives a function that asks FEED_URL once, unless it is backing off: the wait doubles with each failure in a row. */
export function createPuller({ config, clock, log, feed }) {
    let etag = null;
    let failures = 0;
    let notBefore = 0;

    return async function pull() {
        if (clock.now() < notBefore) return;
        const request = new AbortController();
        const timer = setTimeout(
            () => request.abort(new Error("it did not answer in time")),
            config.FEED_TIMEOUT_SECONDS * 1000,
        );
        try {
            const batch = await fetchBatch(config, etag, request.signal);
            if (batch) {
                const { rejected } = await feed.receive(batch.matches);
                if (rejected.length > 0)
                    log.warn({ count: rejected.length, first: rejected[0] }, "FEED_URL gave bad snapshots");
                etag = batch.etag;
            }
            failures = 0;
        } catch (error) {
            const waitMs = Math.min(config.FEED_POLL_SECONDS * 1000 * (2 ** failures++ - 1), LONGEST_BACK_OFF_MS);
            notBefore = clock.now().getTime() + waitMs;
            log.warn({ cause: error.cause?.code ?? error.message, waitMs }, "could not pull from FEED_URL");
        } finally {
            clearTimeout(timer);
            request.abort();
        }
    };
}
