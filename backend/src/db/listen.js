import pg from "pg";
import { CONNECTION_OPTIONS } from "./connect.js";

const RETRY_MS = 500;

/** Keeps one connection listening on a channel. Resolves to the function that stops it. */
export async function listen({ url, channel, log, onMessage, onReconnect }) {
    let client;
    let retry;
    let stopped = false;
    const noteLoss = (error) => log.warn({ code: error.code }, "not listening to the database");

    async function connect() {
        client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: url });
        client.on("notification", ({ payload }) => onMessage(payload));
        client.on("error", noteLoss);
        client.once("end", () => {
            if (!stopped) retry = setTimeout(() => connect().then(onReconnect, noteLoss), RETRY_MS);
        });
        await client.connect();
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    }

    await connect();
    return async () => {
        stopped = true;
        clearTimeout(retry);
        await client.end();
    };
}
