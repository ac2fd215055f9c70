import { setTimeout as pause } from "node:timers/promises";
import { startPostgres } from "@novanta/dev/database/postgres.js";
import { runSql } from "@novanta/dev/database/scratch.js";
import { startInbox } from "@novanta/dev/inbox/smtp.js";
import { expect, onTestFinished, test } from "vitest";
import { prepareSite, startInstance } from "./support/backend.js";
import { clientOf, signInByMail } from "./support/client.js";
import { openPhone, startLoad, startProvider } from "./support/load.js";
import { startNginx } from "./support/nginx.js";

const OUTAGE_MS = 2_000;

// The database itself records every snapshot stored and every write of a slip's result.
const AUDIT = `
    create table audit (kind text, value text);
    create function audit() returns trigger language plpgsql as $$
        begin insert into audit values (tg_table_name, to_jsonb(new) ->> tg_argv[0]); return null; end $$;
    create trigger audit after insert or update on match_reports for each row execute function audit('seq');
    create trigger audit after update of status on slips for each row execute function audit('id')`;

async function startCluster() {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const [site, provider] = [await prepareSite(postgres.url), await startProvider()];
    const feed = { FEED_URL: provider.url, FEED_POLL_SECONDS: 1, FEED_TIMEOUT_SECONDS: 5 };
    const start = (name, settings) =>
        startInstance(site, { settings: { ...feed, FEED_URL_AUTHORIZATION: name, ...settings } });
    const [first, second] = await Promise.all([start("first"), start("second")]);
    const nginx = await startNginx([first, second]);
    await runSql(site.settings.DATABASE_URL, AUDIT);
    return { postgres, site, provider, start, instances: { first, second }, url: nginx.url };
}

async function killThePuller({ provider: { callers }, instances, start }) {
    await expect.poll(() => callers.length).toBeGreaterThan(3);
    const [puller, ...others] = new Set(callers);
    expect(others).toEqual([]);
    await instances[puller].stop("SIGKILL");
    await expect.poll(() => callers.at(-1)).not.toBe(puller);
    await start(puller, { PORT: instances[puller].port });
}

async function crashPostgres({ postgres, url }) {
    await postgres.stop("immediate");
    const health = await clientOf(url).get("/health");
    await pause(OUTAGE_MS);
    await postgres.start();
    expect(health).toMatchObject({ status: 503, body: { reason: "unavailable" } });
}

async function restartPostgres({ postgres }) {
    await postgres.stop();
    await postgres.start();
}

async function stopFeedAndMail({ provider, site, url }) {
    provider.stop();
    provider.endMatch();
    await site.inbox.close();
    const refused = await clientOf(url).post("/auth/request", { email: "bruno@novanta.example" });
    expect(refused).toMatchObject({ status: 503, body: { reason: "mail_unavailable" } });
    await pause(OUTAGE_MS);

    await provider.start();
    const inbox = await startInbox({ port: Number(new URL(site.inbox.url).port) });
    await signInByMail(url, inbox, "bruno@novanta.example").finally(inbox.close);
}

test("through each failure nothing acknowledged is lost, nothing settles twice, and phones catch up", async () => {
    const cluster = await startCluster();
    const { site, url } = cluster;
    const bettor = await signInByMail(url, site.inbox);
    const phones = [];
    for (const server of [cluster, ...Object.values(cluster.instances)])
        phones.push(await openPhone(server.url, bettor));
    const { acks, finish } = await startLoad({ bettor, feeder: clientOf(url, site.settings.FEED_TOKEN) });

    for (const fail of [killThePuller, stopFeedAndMail, restartPostgres, crashPostgres]) {
        await fail(cluster);
        await expect.poll(() => acks.snapshots.length).toBeGreaterThan(acks.snapshots.length + 6);
    }
    await finish();

    const column = async (query) => (await runSql(site.settings.DATABASE_URL, query)).rows.map(({ value }) => value);
    const repeatsIn = (list) => list.filter((item, index) => list.indexOf(item) !== index);
    await expect
        .poll(() => column("select concat_ws(' ', id, status, return_amount::float8) as value from slips order by id"))
        .toEqual(acks.slipIds.toSorted().map((id) => `${id} won 20`));
    const storedSeqs = await column("select value::int from audit where kind = 'match_reports'");
    expect(storedSeqs).toEqual(expect.arrayContaining(acks.snapshots.map(({ seq }) => seq)));
    const settledIds = await column("select value from audit where kind = 'slips'");
    expect(settledIds.length).toBeGreaterThan(20);
    expect(repeatsIn(settledIds)).toEqual([]);

    const allEnded = new Set(["pulled ft", ...acks.snapshots.map(({ id }) => `${id} ft`)]);
    for (const phone of phones) {
        await expect
            .poll(() => new Set([...phone.matches].map(([id, { status }]) => `${id} ${status}`)))
            .toEqual(allEnded);
        await expect.poll(() => phone.openSlips).toBe(0);
        expect(phone.settledIds.length).toBeGreaterThan(0);
        expect(repeatsIn(phone.settledIds)).toEqual([]);
    }
    expect(phones.some(({ connections }) => connections > 1)).toBe(true);
    console.info(`Acknowledged and kept: ${acks.slipIds.length} slips, ${acks.snapshots.length} snapshots`);
});
