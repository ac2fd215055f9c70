import { afterAll, beforeAll, expect, test } from "vitest";
import { onPostgres, startTestApi } from "../support/api.js";
import { settleThreeSlips } from "../support/history.js";
import { openMatch, placeSlip } from "../support/slips.js";

let api, bettor, three;
beforeAll(async () => {
    // Half past midnight on the 11th in Rome.
    api = await startTestApi({ now: "2027-01-10T23:30:00Z" });
    bettor = await api.signIn({ kind: "free" });
    three = await settleThreeSlips(api, bettor);
});
afterAll(() => api.close());

const reportOf = async (client, query = "") => (await client.get(`/performance?${query}`)).body.currencies[0];
const totalOf = async (client) => (await reportOf(client))?.total;

test("three settled slips give their rates by market, odds band and league", async () => {
    expect(await reportOf(bettor)).toMatchObject({
        currency: "EUR",
        total: { slips: 3, staked: 30, profit: 2, won: 3, lost: 1, hitRate: 75 },
        byMarket: [
            { key: "goals", profit: 3, roi: 20, hitRate: 50 },
            { key: "result", profit: -1, hitRate: 100 },
        ],
        byOdds: [100, 100, 100, 0].map((hitRate) => ({ hitRate })),
        byLeague: [
            { name: "Serie A", country: "IT", profit: 7 },
            { name: "Premier League", profit: -5 },
        ],
        curve: [{ day: "2027-01-11", profit: 2 }],
    });
    expect(await reportOf(await api.signIn())).toBeUndefined();
});

test("a range is of Rome days, both ends included", async () => {
    expect(await reportOf(bettor, "to=2027-01-10")).toBeUndefined();
    expect((await reportOf(bettor, "from=2027-01-11&to=2027-01-11")).total.slips).toBe(3);
    expect((await bettor.get("/performance?from=2027-01-12&to=2027-01-11")).status).toBe(400);
});

test("the assistant gives the same figures", async () => {
    const ask = async (text) => (await bettor.post("/assistant", { text })).body;
    expect(await ask("what's my ROI?")).toMatchObject({
        text: "In all: 3 slips settled, 2 won, for a profit of +€2.00. ROI: 6.7%. Selections won: 75%.",
        link: { kind: "performance" },
    });
    expect((await ask("quanto ho vinto oggi?")).text).toMatch(/^Oggi: 3 schedine concluse.* ROI: 6,7%/);
});

test("the next read follows every change to a slip", async () => {
    const client = await api.signIn();
    const [early, late] = [await openMatch(api), await openMatch(api)];
    const slip = await placeSlip(client, [early.bet("result 1"), late.bet("result 1")]);
    expect(await totalOf(client)).toBeUndefined();

    await early.send({ status: "ft", score: [0, 1] });
    expect(await totalOf(client)).toMatchObject({ profit: -10, won: 0, lost: 1 });
    await early.send({ status: "ft", score: [2, 1] });
    expect(await totalOf(client)).toBeUndefined();
    await client.post(`/slips/${slip.id}/cash-out`, { amount: 17.4 });
    expect(await totalOf(client)).toMatchObject({ profit: 7.4, won: 1, lost: 0 });
    await late.send({ status: "ft", score: [0, 0] });
    expect(await totalOf(client)).toMatchObject({ profit: 7.4, won: 1, lost: 1 });
    await client.patch(`/slips/${slip.id}/corrections`, {
        selections: [{ id: slip.selections[1].id, manualResult: "won" }],
    });
    expect(await totalOf(client)).toMatchObject({ won: 2, lost: 0 });
    await client.put(`/slips/${slip.id}`, { ...(await slip.read()), stake: 5 });
    expect(await totalOf(client)).toMatchObject({ staked: 5, profit: 12.4 });
    await client.delete(`/slips/${slip.id}`);
    expect(await totalOf(client)).toBeUndefined();
});

test.runIf(onPostgres)("a change that commits after a later one is not missed", async () => {
    const client = await api.signIn();
    const { slips } = await settleThreeSlips(api, client);
    await api.ctx.db.transaction().execute(async (db) => {
        await db.updateTable("slips").set({ returnAmount: 114 }).where("id", "=", slips[0].id).execute();
        await client.delete(`/slips/${slips[2].id}`);
        expect((await totalOf(client)).profit).toBe(12);
    });
    expect((await totalOf(client)).profit).toBe(112);
});

test.each([
    ["q=atletico", [2, 1, 0]],
    ["q=KINGS", [2]],
    ["q=over 2,5", [1]],
    ["q=esito premier", [2]],
    ["q=%25", []],
    ["status=won", [1, 0]],
    ["type=multiple", [2]],
    ["market=goals", [2, 1]],
    ["market=goals&band=2-3", []],
    ["league=premier", [2]],
    ["currency=GBP", []],
    ["to=2027-01-10", []],
])("the history with %s", async (query, places) => {
    const { items, count } = (await bettor.get(`/slips/history?${query}`)).body;
    expect(items.map(({ id }) => id)).toEqual(places.map((place) => three.slips[place].id));
    expect(count).toBe(places.length);
});

test("the history is paged, and holds only one's own slips", async () => {
    const first = (await bettor.get("/slips/history?limit=2")).body;
    const second = (await bettor.get(`/slips/history?limit=2&cursor=${first.next}`)).body;
    expect(second).toMatchObject({ items: [{ id: three.slips[0].id }], next: null, count: 3 });
    expect((await (await api.signIn()).get("/slips/history")).body.count).toBe(0);
});
