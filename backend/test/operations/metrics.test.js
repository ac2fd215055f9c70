import getPort from "get-port";
import { afterAll, beforeAll, expect, test } from "vitest";
import { commitSnapshots } from "../../src/services/feed/store.js";
import { checkSnapshots } from "../../src/services/feed/check.js";
import { startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";

let api, port;
beforeAll(async () => {
    port = await getPort({ host: "127.0.0.1" });
    api = await startTestApi({ settings: { METRICS_PORT: port } });
});
afterAll(() => api.close());

const scrape = async () => (await fetch(`http://127.0.0.1:${port}/metrics`)).text();

test("the public port has no metrics", async () => {
    expect((await api.get("/metrics")).status).toBe(404);
});

test("a feed that never spoke has no age, rather than an age of zero", async () => {
    expect(await scrape()).not.toMatch(/^novanta_feed_age_seconds/m);
});

test("metrics follow the feed, settlement, sockets and routes, and name no id", async () => {
    const [bettor, match] = [await api.signIn(), await openMatch(api)];
    const slip = await placeSlip(bettor, [match.bet("result 1")]);
    await slip.read();
    await api.openSocket(bettor.token);

    const threeSecondsAgo = { now: () => new Date(api.clock.now() - 3_000) };
    const { valid } = checkSnapshots([match.next({ status: "ft", score: [1, 0] })]);
    await commitSnapshots({ ...api.ctx, clock: threeSecondsAgo }, valid, "feed");
    await api.ctx.settlement.catchUp();

    const text = await scrape();
    expect(text.split("\n")).toEqual(
        expect.arrayContaining([
            "novanta_feed_age_seconds 3",
            "novanta_feed_silent 0",
            "novanta_settlement_delay_seconds_sum 3",
            "novanta_settlement_delay_seconds_count 1",
            "novanta_unsettled_matches 0",
            "novanta_scan_queue_images 0",
            "novanta_sockets 1",
            'novanta_request_duration_seconds_count{method="GET",route="/slips/:id",status="200"} 1',
        ]),
    );
    expect(text).not.toContain(slip.id);
});
