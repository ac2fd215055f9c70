import { sql } from "kysely";

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Writes any number of like rows in one statement with one parameter. `reset` names columns that take their default
 * again, and `when` limits which existing rows are replaced.
 */
export async function upsert(db, table, rows, { key = ["id"], reset = [], when = sql`true` } = {}) {
    if (rows.length === 0) return;
    const fields = Object.keys(rows[0]);
    const columns = fields.map(snakeCase);
    const records = rows.map((row) => Object.fromEntries(fields.map((field, index) => [columns[index], row[field]])));
    const list = (names) => sql.raw(names.join(", "));
    const changes = [...columns, ...reset]
        .filter((name) => !key.includes(name))
        .map((name) => `${name} = excluded.${name}`);

    await sql`
        insert into ${sql.table(table)} (${list(columns)})
        select ${list(columns)} from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::text::jsonb)
        on conflict (${list(key)}) do update set ${list(changes)} where ${when}
    `.execute(db);
}
