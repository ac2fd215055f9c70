// `npm run sample-dump`: keeps a dump of this version's tables, and what the routes said of it, for later versions to restore.
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { startTestApi } from "../../backend/test/support/api.js";
import { createTestClock } from "../../backend/test/support/clock.js";
import { startTestStore } from "../billing/test-store.js";
import { postgresProgram } from "../database/postgres.js";
import { fillEveryTable } from "./fill.js";
import { emptyTables } from "./tables.js";

const { version } = createRequire(import.meta.url)("../../package.json");
const folder = new URL(`../../test/release/dumps/${version}/`, import.meta.url);

async function answersTo(client, paths) {
    const answers = {};
    for (const path of paths) {
        const { status, body } = await client.get(path);
        if (status !== 200) throw new Error(`${path} answered ${status}`);
        answers[path] = body;
    }
    return answers;
}

const clock = createTestClock("2027-01-10T12:00:00Z");
const store = await startTestStore(clock);
const settings = { PUBLIC_URL: "https://novanta.example", APP_URL: "novanta://app" };
const api = await startTestApi({ clock, settings: { ...settings, ...store.settings }, extend: store.extend });
try {
    const { DATABASE_URL } = api.ctx.config;
    const { reader, paths, ending } = await fillEveryTable(api, store);
    const empty = await emptyTables(DATABASE_URL);
    if (empty.length > 0) throw new Error(`dev/dump/fill.js leaves these tables empty: ${empty.join(", ")}`);

    const expected = {
        now: clock.now(),
        settings,
        email: reader.user.email,
        ending,
        answers: await answersTo(reader, paths),
    };
    mkdirSync(folder, { recursive: true });
    writeFileSync(new URL("dump.sql", folder), execFileSync(postgresProgram("pg_dump"), ["--no-owner", DATABASE_URL]));
    writeFileSync(new URL("expected.json", folder), `${JSON.stringify(expected)}\n`);
    console.log(`Wrote test/release/dumps/${version}/`);
} finally {
    await api.close();
}
