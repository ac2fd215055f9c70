import { sql } from "kysely";

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const list = (names) => sql.raw(names.map((name) => `"${name}"`).join(", "));

/** A statement that inserts these `fields` of any number of rows, with one parameter. */
export function insertion(table, rows, fields = Object.keys(rows[0])) {
    const columns = fields.map(snakeCase);
    const records = rows.map((row) => Object.fromEntries(fields.map((field, index) => [columns[index], row[field]])));
    return sql`
        insert into ${sql.table(table)} (${list(columns)})
        select ${list(columns)} from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::text::jsonb)`;
}

/**
 * The same, replacing rows that exist. `reset` names columns that take their default again, and `when` limits which
 * rows are replaced.
 */
export function replacement(table, rows, { key = ["id"], reset = [], when = sql`true` } = {}) {
    const changes = [...Object.keys(rows[0]).map(snakeCase), ...reset]
        .filter((name) => !key.includes(name))
        .map((name) => `${name} = excluded.${name}`);
    return sql`${insertion(table, rows)}
        on conflict (${list(key)}) do update set ${sql.raw(changes.join(", "))} where ${when}`;
}

export async function upsert(db, table, rows, options) {
    if (rows.length > 0) await replacement(table, rows, options).execute(db);
}
