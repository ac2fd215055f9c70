import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { listen } from "./db/listen.js";

const CHANNEL = "novanta";
const MAX_NOTIFY_BYTES = 7_999;

/**
 * Messages between instances, over PostgreSQL's NOTIFY. They are hints, and the tables hold the truth:
 * where one may have been lost, subscribers of "resync" are told to read the tables again.
 */
export async function openBus({ db, url, log }) {
    const instance = randomUUID();
    const subscribers = new Map();
    const underWay = new Set();
    let closed = false;

    function track(topic, work) {
        const done = work()
            .catch((error) => log.error({ err: error, topic }, "a bus message failed"))
            .finally(() => underWay.delete(done));
        underWay.add(done);
        return done;
    }

    function deliver(topic, payload, local) {
        const handlers = closed ? [] : (subscribers.get(topic) ?? []);
        return Promise.all(handlers.map((handler) => track(topic, async () => handler(payload, { local }))));
    }

    function notifyOthers(connection, topic, payload) {
        const message = JSON.stringify({ instance, topic, payload });
        if (Buffer.byteLength(message) > MAX_NOTIFY_BYTES) return notifyOthers(connection, "resync", {});
        return sql`select pg_notify(${CHANNEL}, ${message})`.execute(connection);
    }

    function onMessage(text) {
        const message = JSON.parse(text);
        if (message.instance !== instance) deliver(message.topic, message.payload, false);
    }

    const onReconnect = () => deliver("resync", {}, false);
    const stopListening = url ? await listen({ url, channel: CHANNEL, log, onMessage, onReconnect }) : null;

    return {
        subscribe(topic, handler) {
            subscribers.set(topic, [...(subscribers.get(topic) ?? []), handler]);
        },

        /** Never rejects. Resolves once this instance's subscribers are done, for callers that want to wait. */
        publish(topic, payload) {
            if (url && !closed) track(topic, () => notifyOthers(db, topic, payload));
            return deliver(topic, payload, true);
        },

        /** Runs `work(trx, publish)` in a transaction. What it publishes is sent by the commit, so no crash can part the two. */
        async transaction(work) {
            const messages = [];
            const result = await db.transaction().execute(async (trx) => {
                const outcome = await work(trx, (topic, payload) => messages.push([topic, payload]));
                if (url) for (const message of messages) await notifyOthers(trx, ...message);
                return outcome;
            });
            for (const message of messages) deliver(...message, true);
            return result;
        },

        async close() {
            closed = true;
            await stopListening?.();
            await Promise.all(underWay);
        },
    };
}
