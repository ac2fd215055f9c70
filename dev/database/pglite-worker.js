import { workerData } from "node:worker_threads";
import { PGlite } from "@electric-sql/pglite";
import { TYPE_PARSERS } from "@novanta/backend/db/connect.js";
import { blankDatabase } from "./blank.js";

const { folder } = workerData;
const storage = folder ? { dataDir: folder } : { loadDataDir: await blankDatabase() };
const database = await PGlite.create({ ...storage, parsers: TYPE_PARSERS });

export async function query({ text, values }) {
    try {
        const { rows, affectedRows } = await database.query(text, values);
        // Kysely reports a row count only for a command that writes.
        return { result: { command: "UPDATE", rows, rowCount: affectedRows ?? 0 } };
    } catch ({ message, code, constraint }) {
        // An Error would lose its own fields on the way between threads.
        return { error: { message, code, constraint } };
    }
}

export const close = () => database.close();
