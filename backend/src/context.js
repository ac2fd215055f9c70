import { openBus } from "./bus.js";
import { createDb, openPool } from "./db/connect.js";
import { migrate } from "./db/migrate.js";
import { createJobs } from "./jobs.js";

const systemClock = { now: () => new Date() };

/** What every service takes first. A `pool` of the caller's own replaces DATABASE_URL, and serves one instance alone. */
export async function openContext({ config, log, pool, clock = systemClock }) {
    const db = createDb(pool ?? (await openPool(config, log)));
    await migrate(db);
    const bus = await openBus({ db, log, url: pool ? null : config.DATABASE_URL });
    const jobs = createJobs(log);

    async function close() {
        await jobs.stop();
        await bus.close();
        await db.destroy();
    }

    return { config, log, clock, db, bus, jobs, close };
}
