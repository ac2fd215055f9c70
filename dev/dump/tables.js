import pg from "pg";
import { runSql } from "../database/scratch.js";

/** Each table's rows as text, in a fixed order, by the table's name. */
export async function rowsByTable(url) {
    const { rows: tables } = await runSql(
        url,
        "select tablename from pg_tables where schemaname = 'public' order by 1",
    );
    const found = {};
    for (const { tablename } of tables) {
        const { rows } = await runSql(
            url,
            `select whole::text from ${pg.escapeIdentifier(tablename)} whole order by 1`,
        );
        found[tablename] = rows.map(({ whole }) => whole);
    }
    return found;
}

export async function emptyTables(url) {
    const tables = await rowsByTable(url);
    return Object.keys(tables).filter((name) => tables[name].length === 0);
}
