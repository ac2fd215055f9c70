import { afterAll, beforeAll, expect, test } from "vitest";
import { createLease } from "../../src/lease.js";
import { checkSnapshots } from "../../src/services/feed/check.js";
import { commitSnapshots } from "../../src/services/feed/store.js";
import { onPostgres, startTestApi } from "../support/api.js";
import { openMatch } from "../support/slips.js";

let api;
beforeAll(async () => {
    api = await startTestApi();
});
afterAll(() => api.close());

test("a lease stays with its holder until it runs out or is released", async () => {
    const [first, second] = [createLease(api.ctx, "job", 10_000), createLease(api.ctx, "job", 10_000)];
    expect([await first.hold(), await second.hold()]).toEqual([true, false]);
    api.clock.advance({ seconds: 9 });
    expect(await first.hold()).toBe(true);
    api.clock.advance({ seconds: 9 });
    await second.release();
    expect(await second.hold()).toBe(false);
    api.clock.advance({ seconds: 1 });
    expect([await second.hold(), await first.hold()]).toEqual([true, false]);
    await second.release();
    expect(await first.hold()).toBe(true);
});

test("a change that was stored but never announced still reaches sockets and the day's list, once", async () => {
    const match = await openMatch(api);
    const socket = await api.openSocket();
    await socket.emitWithAck("watch", [`match:${match.id}`]);
    await api.get("/matches");

    await commitSnapshots(api.ctx, checkSnapshots([match.next({ status: "ft", score: [2, 0] })]).valid, "feed");
    for (let sweeps = 0; sweeps < 4; sweeps++) await api.ctx.jobs.run("unannounced matches");

    await socket.emitWithAck("watch", []);
    expect(socket.received("matches")).toMatchObject([[{ status: "ft" }]]);
    expect((await api.get("/matches")).body.items).toMatchObject([{ status: "ft", scoreH: 2 }]);
});

test("a transaction's messages reach every instance if it commits, and none if it fails", async () => {
    const instances = onPostgres ? [api, await api.startSibling()] : [api];
    const heard = [];
    for (const { ctx } of instances) ctx.bus.subscribe("trial", (word) => heard.push(word));

    const failing = api.ctx.bus.transaction(async (trx, publish) => {
        publish("trial", "failed");
        throw new Error("rolled back");
    });
    await expect(failing).rejects.toThrow("rolled back");
    await api.ctx.bus.transaction(async (trx, publish) => publish("trial", "committed"));
    await expect.poll(() => heard, { timeout: 20_000 }).toEqual(instances.map(() => "committed"));
});
