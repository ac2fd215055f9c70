import { afterAll, beforeAll, expect, it } from "vitest";
import { storeSnapshots } from "../../src/services/feed/store.js";
import { startTestApi } from "../support/api.js";
import { snapshot } from "../support/snapshots.js";

let api;
beforeAll(async () => {
    api = await startTestApi({ now: "2027-01-09T23:30:00Z" });
    const days = ["2026-12-20", "2027-01-10", "2027-01-10", "2027-01-17", "2027-03-01"];
    await api.feed(days.map((day, index) => snapshot({ id: `m${index}`, kickoff: `${day}T19:45:00Z` })));
});
afterAll(() => api.close());

const status = async () => (await api.get("/status")).body;

it("gives the Rome day and the server's time", async () => {
    expect(await status()).toMatchObject({
        today: "2027-01-10",
        now: "2027-01-09T23:30:00.000Z",
        data: "real",
        credits: [],
    });
});

it("calls the feed silent only while news is due", async () => {
    const silentAt = async (time) => {
        api.clock.set(`2027-01-10T${time}:00Z`);
        return (await status()).feed.silent;
    };
    expect([await silentAt("19:00"), await silentAt("20:10")]).toEqual([false, true]);
    await api.feed(snapshot({ status: "live" }), snapshot({ id: "m2", status: "postponed" }));
    expect([await silentAt("20:12"), await silentAt("20:30")]).toEqual([false, true]);
    await api.feed(snapshot({ status: "ht" }));
    expect([await silentAt("20:44"), await silentAt("20:55")]).toEqual([false, true]);
});

it("lists the days with matches, and the nearest on each side", async () => {
    expect((await api.get("/calendar?from=2027-01-01&to=2027-01-31")).body).toEqual({
        days: [
            { day: "2027-01-10", matches: 2 },
            { day: "2027-01-17", matches: 1 },
        ],
        before: "2026-12-20",
        after: "2027-03-01",
    });
    expect((await api.get("/calendar?from=2027-04-01&to=2027-04-01")).body).toEqual({
        days: [],
        before: "2027-03-01",
        after: null,
    });
});

it.each(["from=2027-02-01&to=2027-01-01", "from=2000-01-01&to=2027-01-01", "from=2027-01-01&to=soon", ""])(
    "refuses the calendar range %j",
    async (query) => expect((await api.get(`/calendar?${query}`)).status).toBe(400),
);

it("lists leagues", async () => {
    expect((await api.get("/leagues")).body).toEqual({
        items: [{ id: "serie-a", name: "Serie A", country: "IT" }],
        next: null,
    });
});

it("says that a replay is one, with its credit", async () => {
    const league = { id: "old", name: "Ligue 1", country: "FR" };
    await storeSnapshots(api.ctx, [snapshot({ id: "old", league, kickoff: "2018-01-01T12:00:00Z" })], {
        source: "replay",
    });
    expect(await status()).toMatchObject({ data: "replay", credits: [{ source: "wyscout", licence: "CC BY 4.0" }] });
});
