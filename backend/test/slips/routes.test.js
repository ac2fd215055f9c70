import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { onSlipChange } from "../../src/services/slips/changes.js";
import { savedTwinOf } from "../../src/services/slips/twins.js";
import { startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";

let api, me, first, second;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());
beforeEach(async () => {
    [me, first, second] = [await api.signIn(), await openMatch(api), await openMatch(api)];
});

const idsAt = async (url) => (await me.get(url)).body.items.map(({ id }) => id);

describe("saving", () => {
    test("a slip comes back with its selections in order, its odds and its potential return", async () => {
        const selections = [second.bet("result x", { odds: "1,85" }), first.bet("goals over 2.5", { odds: 1.75 })];
        const slip = await placeSlip(me, selections, { stake: 2, systemK: null, totalOdds: null });
        expect(slip).toMatchObject({
            status: "open",
            source: "manual",
            totalOdds: 3.2375,
            potentialReturn: 6.47,
            returnAmount: null,
            published: false,
        });
        expect(slip.selections).toMatchObject([
            { slipId: slip.id, pick: "X", odds: 1.85, leagueId: "serie-a", state: "pending", deciding: true },
            { matchId: first.id, line: 2.5, match: { home: { name: first.home.name } } },
        ]);
    });

    test("a slip on a finished match settles at once, and a fractional price pays to the cent", async () => {
        await first.send({ status: "ft", score: [2, 1] });
        const slip = await placeSlip(me, [first.bet("result 1", { odds: "1/3" })], { stake: 3 });
        expect(slip).toMatchObject({
            status: "won",
            returnAmount: 4,
            profit: 1,
            settledAt: api.clock.now().toISOString(),
        });
    });

    test("any fetched slip can be sent back unchanged", async () => {
        const builder = ["result 1", "btts yes"].map((text) => first.bet(text, { odds: null }));
        const grouped = [...builder.map((leg) => ({ ...leg, group: 0, groupOdds: 3 })), second.bet("result 1")];
        const systemSizes = [
            { k: 1, stake: 6 },
            { k: 2, stake: 4 },
        ];
        for (const { read, ...slip } of [
            await placeSlip(me, builder, { type: "builder", totalOdds: "10/3" }),
            await placeSlip(me, grouped, { bonusPercent: 5, stake: 0 }),
            await placeSlip(me, grouped, { type: "system", systemSizes }),
        ]) {
            expect((await me.put(`/slips/${slip.id}`, slip)).body).toEqual(slip);
        }
    });

    test("incomplete rows are refused by name, and nothing is saved", async () => {
        const selections = [first.bet("result 1"), second.bet("corners over", { odds: null }), { home: "Inter" }];
        const { status, body } = await me.post("/slips", { type: "multiple", stake: 5, selections });
        expect([status, body.reason]).toEqual([400, "incomplete_selection"]);
        expect(body.rows).toEqual([
            { index: 1, missing: ["line", "odds"] },
            { index: 2, missing: ["matchId", "market", "pick", "odds"] },
        ]);
        expect(await idsAt("/slips")).toEqual([]);
    });

    test.each([
        [{ stake: -1 }, {}, "invalid_input"],
        [{ stake: 1.005 }, {}, "invalid_input"],
        [{ stake: 1e300 }, {}, "invalid_input"],
        [{ selections: [] }, {}, "invalid_input"],
        [{ selections: [null] }, {}, "invalid_input"],
        [{}, { odds: 1 }, "invalid_input"],
        [{}, { odds: "abc" }, "invalid_input"],
        [{}, { market: "other", pick: "a\0b" }, "invalid_input"],
        [{}, { market: "scorer", pick: "yes", playerName: "\ud800" }, "invalid_input"],
        [{}, { matchId: "nowhere" }, "unknown_match"],
        [{}, { market: "__proto__" }, "incomplete_selection"],
        [{ type: "system", systemK: 2 }, {}, "invalid_slip"],
        [{ stake: null }, {}, "invalid_slip"],
    ])("%j with a selection of %j is refused as %s", async (terms, fields, reason) => {
        const slip = { type: "single", stake: 1, selections: [first.bet("result 1", fields)], ...terms };
        expect(await me.post("/slips", slip)).toMatchObject({ status: 400, body: { reason } });
    });

    test("a retried save makes one slip, with what was sent last", async () => {
        const save = (stake) => placeSlip(me, [first.bet("result 1")], { clientKey: "draft-1", stake });
        await Promise.all([save(5), save(5), save(5)]);
        await save(7);
        expect((await me.get("/slips")).body.items).toMatchObject([{ stake: 7 }]);
    });

    test("the currency is the one given, else the owner's last, else euros", async () => {
        const currencyOf = async (terms) => (await placeSlip(me, [first.bet("result 1")], terms)).currency;
        expect([await currencyOf(), await currencyOf({ currency: "gbp" }), await currencyOf()]).toEqual([
            "EUR",
            "GBP",
            "GBP",
        ]);
    });

    test("an edit settles the slip afresh, and edits and deletions run their added steps", async () => {
        const changes = [];
        onSlipChange(api.ctx, (_ctx, { before, after }) => changes.push([before.status, after?.status]));
        await first.send({ status: "ft", score: [0, 1] });
        const slip = await placeSlip(me, [first.bet("result 1")]);
        const edited = await me.put(`/slips/${slip.id}`, { ...slip, selections: [second.bet("result 1")] });
        expect(edited.body).toMatchObject({ status: "open", returnAmount: null, settledAt: null });
        expect((await me.delete(`/slips/${slip.id}`)).status).toBe(204);
        expect((await slip.read()).reason).toBe("not_found");
        expect(changes).toEqual([
            ["lost", "open"],
            ["open", undefined],
        ]);
    });
});

test("a slip is its owner's alone", async () => {
    const slip = await placeSlip(me, [first.bet("result 1")]);
    const [stranger, url] = [await api.signIn(), `/slips/${slip.id}`];
    const answers = await Promise.all([
        stranger.get(url),
        stranger.put(url, slip),
        stranger.delete(url),
        stranger.post(`${url}/cash-out`, { amount: 1 }),
        stranger.patch(`${url}/corrections`, { manualReturn: 1 }),
        api.get(url),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 401]);
    expect((await stranger.get(`/slips?ids=${slip.id}`)).body.items).toEqual([]);
});

test("lists filter and page, and the calendar counts by day and match", async () => {
    await first.send({ status: "ft", score: [1, 0] });
    const won = await placeSlip(me, [first.bet("result 1")]);
    const both = await placeSlip(me, [first.bet("result 1"), second.bet("result 1"), second.bet("btts no")]);
    const later = await placeSlip(me, [second.bet("result 2")]);

    expect(await idsAt("/slips?status=open")).toEqual([later.id, both.id]);
    expect(await idsAt("/slips?status=settled")).toEqual([won.id]);
    expect(await idsAt(`/slips?matchId=${first.id}`)).toEqual([both.id, won.id]);
    expect(await idsAt(`/slips?ids=${won.id},${later.id}`)).toEqual([later.id, won.id]);
    const { body: page } = await me.get("/slips?limit=2");
    expect([page.openCount, await idsAt(`/slips?cursor=${page.next}`)]).toEqual([2, [won.id]]);

    const { days } = (await me.get("/slips/calendar?from=2027-01-01&to=2027-01-31")).body;
    expect(days).toMatchObject([{ day: "2027-01-10", slips: 3, open: 2 }]);
    expect(days[0].matches).toContainEqual({ id: first.id, slips: 2, open: 1 });
    expect(days[0].matches).toContainEqual({ id: second.id, slips: 2, open: 2 });
});

describe("the owner's word", () => {
    test("a cash-out closes the slip for good, while its legs go on settling", async () => {
        const slip = await placeSlip(me, [first.bet("result 1")]);
        const { body } = await me.post(`/slips/${slip.id}/cash-out`, { amount: "6,50" });
        expect(body).toMatchObject({ status: "partial", selections: [{ deciding: false }] });
        await first.send({ status: "ft", score: [1, 0] });
        expect(await slip.read()).toMatchObject({
            status: "partial",
            returnAmount: 6.5,
            profit: -3.5,
            computed: { status: "won", returnAmount: 20 },
            selections: [{ state: "won" }],
        });
        expect((await me.delete(`/slips/${slip.id}/cash-out`)).body).toMatchObject({ status: "won", corrected: false });
    });

    test("an edit that drops the corrected selection drops the mark too", async () => {
        const slip = await placeSlip(me, [first.bet("result 1")]);
        const selections = [{ id: slip.selections[0].id, manualResult: "won" }];
        await me.patch(`/slips/${slip.id}/corrections`, { selections });
        const { body } = await me.put(`/slips/${slip.id}`, { ...slip, selections: [first.bet("result 2")] });
        expect(body).toMatchObject({ status: "open", corrected: false });
    });

    test("a corrected result survives the feed and an edit, until it is taken back", async () => {
        const slip = await placeSlip(me, [first.bet("result 1")]);
        const correct = (manualResult) =>
            me.patch(`/slips/${slip.id}/corrections`, { selections: [{ id: slip.selections[0].id, manualResult }] });
        await correct("won");
        await first.send({ status: "ft", score: [2, 2] });
        expect((await me.put(`/slips/${slip.id}`, { ...slip, stake: 5 })).body).toMatchObject({
            status: "won",
            returnAmount: 10,
            computed: { status: "lost" },
            selections: [{ state: "won", manualResult: "won", computed: { state: "lost" } }],
        });
        expect((await correct(null)).body.status).toBe("lost");
    });

    test("selections in the owner's own words wait for them", async () => {
        const uncovered = first.bet("result 1", { matchId: null, eventName: "Borgo – Pieve" });
        const slip = await placeSlip(me, [uncovered, first.bet("other", { pick: "Palo o traversa" })]);
        await first.send({ status: "ft", score: [1, 0] });
        expect((await slip.read()).selections).toMatchObject([
            { waiting: "owner", match: null },
            { waiting: "owner", pick: "Palo o traversa" },
        ]);
        const selections = slip.selections.map(({ id }) => ({ id, manualResult: "won" }));
        const { body } = await me.patch(`/slips/${slip.id}/corrections`, { selections });
        expect(body).toMatchObject({ status: "won", returnAmount: 40, computed: { status: "open" } });
    });

    test("a void leg removes the bonus and asks for the new one", async () => {
        const slip = await placeSlip(me, [first.bet("result X"), first.bet("draw_no_bet 1")], { bonusPercent: 10 });
        await first.send({ status: "ft", score: [0, 0] });
        expect(await slip.read()).toMatchObject({ returnAmount: 20, bonusPrompt: true });
        const { body } = await me.patch(`/slips/${slip.id}/corrections`, { manualBonus: 1 });
        expect(body).toMatchObject({ returnAmount: 21, bonusPrompt: false });
    });
});

test("a scanned draft is known as saved, even with a row unread", async () => {
    const rows = [first.bet("result 1"), second.bet("btts yes"), second.bet("goals over 1.5")];
    const slip = await placeSlip(me, rows);
    const twinOf = (selections, stake = 10) =>
        savedTwinOf(api.ctx, me.user.id, { type: "multiple", stake, selections });
    expect(await twinOf([{}, rows[0], rows[2]])).toBe(slip.id);
    expect(await twinOf(rows, 5)).toBeNull();
    expect(await twinOf([rows[0], {}, {}])).toBeNull();
    expect(await twinOf([first.bet("result 2"), rows[1], rows[2]])).toBeNull();
});
