import { randomUUID } from "node:crypto";
import pg from "pg";

/** A new, empty database on a PostgreSQL server, with the function that drops it. */
export async function createScratchDatabase(serverUrl) {
    const name = `novanta_${randomUUID().replaceAll("-", "")}`;

    async function administer(statement) {
        const client = new pg.Client(serverUrl);
        await client.connect();
        await client.query(statement).finally(() => client.end());
    }

    await administer(`create database ${name}`);
    return {
        url: Object.assign(new URL(serverUrl), { pathname: name }).href,
        drop: () => administer(`drop database ${name} with (force)`),
    };
}
