import { readdirSync } from "node:fs";
import { basename } from "node:path";
import { Migrator, sql } from "kysely";

const folder = new URL("./migrations/", import.meta.url);

/** A migration file default-exports its SQL statements. Migrations only go forward. */
async function loadMigration(file) {
    const { default: statements } = await import(new URL(file, folder).href);
    async function up(db) {
        for (const statement of statements) await sql.raw(statement).execute(db);
    }
    return [basename(file, ".js"), { up }];
}

const provider = {
    getMigrations: async () => Object.fromEntries(await Promise.all(readdirSync(folder).map(loadMigration))),
};

export async function migrate(db) {
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
}
