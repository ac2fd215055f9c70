import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";

const { INT8, DATE, NUMERIC } = pg.types.builtins;

/** Days and decimals stay text, so that no time zone or float touches them. */
export const TYPE_PARSERS = { [INT8]: Number, [DATE]: String, [NUMERIC]: String };

export const CONNECTION_OPTIONS = { connectionTimeoutMillis: 10_000, keepAlive: true };

export async function openPool({ DATABASE_URL, DATABASE_POOL_SIZE }, log) {
    const pool = new pg.Pool({
        ...CONNECTION_OPTIONS,
        connectionString: DATABASE_URL,
        max: DATABASE_POOL_SIZE,
        types: { getTypeParser: (oid, format) => TYPE_PARSERS[oid] ?? pg.types.getTypeParser(oid, format) },
    });
    // With no listener, a connection that drops would end the process.
    const noteLoss = (error) => log.warn({ code: error.code }, "lost a database connection");
    pool.on("error", noteLoss).on("connect", (client) => client.on("error", noteLoss));

    await pool.query("select 1").catch((error) => {
        throw new Error(`DATABASE_URL is wrong: ${error.message || error.code}`);
    });
    return pool;
}

export function createDb(pool) {
    return new Kysely({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}
