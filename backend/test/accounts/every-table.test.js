import { sql } from "kysely";
import { afterAll, beforeAll, expect, test } from "vitest";
import { unlockMatch } from "../../src/services/usage/usage.js";
import { startTestApi } from "../support/api.js";

const NAMES_A_PERSON = /(user|owner|author|curator|follower|reporter|blocker|blocked|account)_ids?$/;
const [CASCADE, SET_NULL] = ["c", "n"];

let api;
let columns;
let foreignKeys;

const rowsOf = async (query) => (await query.execute(api.ctx.db)).rows;

beforeAll(async () => {
    api = await startTestApi();
    columns = await rowsOf(sql`select table_name as table, column_name as column
        from information_schema.columns join information_schema.tables using (table_schema, table_name)
        where table_schema = 'public' and table_type = 'BASE TABLE'`);
    foreignKeys = await rowsOf(sql`select conrelid::regclass::text as table, attname::text as column,
            confrelid::regclass::text as target, confdeltype::text as on_delete
        from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey) where contype = 'f'`);
});
afterAll(() => api.close());

async function tablesHolding(text) {
    const holders = [];
    for (const table of new Set(columns.map((column) => column.table))) {
        const rows = await rowsOf(
            sql`select 1 from ${sql.table(table)} as entry where strpos(entry::text, ${text}) > 0`,
        );
        if (rows.length > 0) holders.push(table);
    }
    return holders.sort();
}

test("every column that names a person is a foreign key that cascades", () => {
    const personal = [
        ...columns.filter(({ column }) => NAMES_A_PERSON.test(column)),
        ...foreignKeys.filter(({ target }) => target === "users"),
    ];
    const cascades = ({ table, column }) =>
        foreignKeys.some((key) => key.table === table && key.column === column && key.onDelete === CASCADE);

    expect(personal).toContainEqual({ table: "sessions", column: "user_id" });
    expect(personal.filter((column) => !cascades(column))).toEqual([]);
});

test("no table that hangs from a user, however far down, can block the deletion", () => {
    const reached = new Set(["users"]);
    const blocking = [];
    for (const table of reached) {
        for (const key of foreignKeys.filter(({ target }) => target === table)) {
            if (key.onDelete === CASCADE) reached.add(key.table);
            else if (key.onDelete !== SET_NULL) blocking.push(key);
        }
    }
    expect(reached).toContain("usage");
    expect(blocking).toEqual([]);
});

test("after a deletion no table holds the account's id or address", async () => {
    const { user, ...client } = await api.signIn({ kind: "free" });
    await unlockMatch(api.ctx, user, "m1");
    await api.post("/auth/request", { email: user.email });
    expect(await tablesHolding(user.id)).toEqual(["sessions", "usage", "users"]);
    expect(await tablesHolding(user.email)).toEqual(["sign_in_codes", "users"]);

    await client.delete("/me");
    expect([...(await tablesHolding(user.id)), ...(await tablesHolding(user.email))]).toEqual([]);
});
