import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { postgresProgram } from "@novanta/dev/database/postgres.js";
import { createScratchDatabase } from "@novanta/dev/database/scratch.js";
import { emptyTables, rowsByTable } from "@novanta/dev/dump/tables.js";
import { describe, expect, onTestFinished, test } from "vitest";
import { startTestApi } from "../../backend/test/support/api.js";
import { placeSlip } from "../../backend/test/support/slips.js";
import { bet } from "../../rules/test/support/bets.js";
import { signInByMail } from "./support/client.js";
import { ROOT, shell } from "./support/shell.js";

const DUMPS = join(ROOT, "test/release/dumps");

const emptyDatabase = async () => (await createScratchDatabase(process.env.TEST_DATABASE_URL)).url;

describe.each(readdirSync(DUMPS))("the dump of version %s", (version) => {
    const cwd = join(DUMPS, version);

    async function restore() {
        const url = await emptyDatabase();
        await shell(`${postgresProgram("psql")} --no-psqlrc --set ON_ERROR_STOP=1 --file dump.sql ${url}`, { cwd });
        return url;
    }

    test("migrates, reads as it did, and carries on settling and saving", async () => {
        const { now, settings, email, answers, ending } = JSON.parse(readFileSync(join(cwd, "expected.json"), "utf8"));
        const api = await startTestApi({ now, settings: { ...settings, DATABASE_URL: await restore() } });
        onTestFinished(api.close);
        const reader = await signInByMail(api.url, api.inbox, email);
        for (const [path, answer] of Object.entries(answers)) {
            expect((await reader.get(path)).body, path).toMatchObject(answer);
        }

        await api.feed(ending.snapshot);
        expect((await reader.get(`/slips/${ending.slipId}`)).body).toMatchObject({ status: "won", returnAmount: 40 });
        expect(await placeSlip(reader, [bet("result 2", { matchId: ending.snapshot.id })])).toMatchObject({
            status: "lost",
        });
    });

    test("has rows in every table, and a backup of it restores them all", async () => {
        const [original, copy] = [await restore(), await emptyDatabase()];
        const restoring = `${postgresProgram("pg_restore")} --single-transaction --no-owner --dbname ${copy}`;
        await shell(`${postgresProgram("pg_dump")} --format custom ${original} | ${restoring}`);
        expect(await emptyTables(original)).toEqual([]);
        expect(await rowsByTable(copy)).toEqual(await rowsByTable(original));
    });
});
