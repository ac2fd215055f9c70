import { randomUUID } from "node:crypto";
import pg from "pg";

/** Runs SQL on a connection of its own. */
export async function runSql(url, text) {
    const client = new pg.Client(url);
    await client.connect();
    return client.query(text).finally(() => client.end());
}

/** A new, empty database on a PostgreSQL server, with the function that drops it. */
export async function createScratchDatabase(serverUrl) {
    const name = `novanta_${randomUUID().replaceAll("-", "")}`;
    await runSql(serverUrl, `create database ${name}`);
    return {
        url: Object.assign(new URL(serverUrl), { pathname: name }).href,
        drop: () => runSql(serverUrl, `drop database ${name} with (force)`),
    };
}
