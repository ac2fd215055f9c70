import { afterAll, beforeAll, expect, test } from "vitest";
import { onPostgres, startTestApi } from "../support/api.js";

let api;
beforeAll(async () => {
    api = await startTestApi({ settings: { WRITES_PER_HOUR: 3, SCANS_PER_HOUR: 1 } });
});
afterAll(() => api.close());

const write = (client) => client.patch("/me", { language: "it" });
const statusesOf = async (...clients) => (await Promise.all(clients.map(write))).map(({ status }) => status).sort();

test("an account over its limit waits out the hour, and troubles no other", async () => {
    const [hasty, calm] = [await api.signIn(), await api.signIn()];
    expect(await statusesOf(hasty, hasty, hasty, hasty, calm)).toEqual([200, 200, 200, 200, 429]);
    expect((await write(hasty)).body).toMatchObject({
        reason: "too_many_requests",
        limit: 3,
        resetsAt: "2027-01-10T13:00:00.000Z",
    });
    api.clock.advance({ hours: 1 });
    expect(await statusesOf(hasty)).toEqual([200]);
});

test("it can still read, and leave", async () => {
    const hasty = await api.signIn();
    await statusesOf(hasty, hasty, hasty);
    expect((await hasty.get("/slips")).status).toBe(200);
    expect((await hasty.delete("/me")).status).toBe(204);
});

test("scans have a limit of their own", async () => {
    const bettor = await api.signIn();
    const scan = async () => (await bettor.post("/slips/scan", {})).status;
    expect([await scan(), await scan()]).toEqual([400, 429]);
    expect(await statusesOf(bettor, bettor, bettor)).toEqual([200, 200, 200]);
});

test.runIf(onPostgres)("instances share the count", async () => {
    const here = await api.signIn();
    const there = (await api.startSibling()).withToken(here.token);
    expect(await statusesOf(here, there, here, there)).toEqual([200, 200, 200, 429]);
});
