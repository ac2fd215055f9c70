import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";
import { event, events, lineup } from "../support/snapshots.js";

let api, me, match;
beforeAll(async () => {
    api = await startTestApi();
    me = await api.signIn();
});
afterAll(() => api.close());
beforeEach(async () => {
    match = await openMatch(api);
});

const statesOf = async (slip) => (await slip.read()).selections.map(({ state }) => state);
const hoursAhead = (hours) => new Date(api.clock.now().getTime() + hours * 3_600_000).toISOString();

async function wait(duration) {
    api.clock.advance(duration);
    await api.ctx.jobs.run("settlement deadlines");
}

test("the tenth corner wins Over 9.5 before full time, and a correction reopens the slip", async () => {
    const slip = await placeSlip(me, [match.bet("corners over 9.5", { odds: 1.9 })]);
    await match.send({ status: "live", events: events(10, "corner", "home") });
    expect(await slip.read()).toMatchObject({ status: "won", returnAmount: 19, selections: [{ liveValue: 10 }] });
    await match.send({ status: "live", events: events(9, "corner", "home") });
    expect(await slip.read()).toMatchObject({
        status: "open",
        returnAmount: null,
        settledAt: null,
        selections: [{ state: "live_losing", deciding: true, need: { kind: "more", count: 1 } }],
    });
});

test("a 2/3 system at 2, 2, 2 for 30 returns 40 when two win", async () => {
    const matches = [match, await openMatch(api), await openMatch(api)];
    const slip = await placeSlip(
        me,
        matches.map((each) => each.bet("result 1")),
        { type: "system", systemK: 2, stake: 30 },
    );
    expect(slip).toMatchObject({ systemN: 3, combinations: 3, totalOdds: 4, potentialReturn: 120 });
    await match.send({ status: "ft", score: [0, 1] });
    expect((await slip.read()).selections.map(({ deciding }) => deciding)).toEqual([false, true, true]);
    await api.feed(matches.slice(1).map((each) => each.next({ status: "ft", score: [1, 0] })));
    expect(await slip.read()).toMatchObject({ status: "partial", returnAmount: 40, profit: 10 });
});

test("a player saved by name is bound when he appears, unless two fit", async () => {
    const slip = await placeSlip(
        me,
        ["FERRI L.", "Rossi"].map((playerName) => match.bet("scorer yes", { playerName })),
    );
    const names = { h9: "Luca Ferri", h10: "Marco Rossi", h11: "Paolo Rossi" };
    const lineups = {
        home: lineup("h").map((each) => ({ ...each, name: names[each.id] ?? each.name })),
        away: lineup("a"),
    };
    await match.send({ status: "ft", lineups, events: [event("goal", "home", 9, { playerId: "h9" })] });
    expect((await slip.read()).selections).toMatchObject([
        { state: "won", playerId: "h9", player: { name: "Luca Ferri" } },
        { state: "pending", playerId: null, waiting: "player_unknown" },
    ]);
});

test("a player whom another source lists under its own id is not void, and an absent one is not his look-alike", async () => {
    const named = (prefix, names) =>
        lineup(prefix).map((each, index) => ({ ...each, name: names[index] ?? each.name }));
    const earlier = await openMatch(api, { home: match.home, kickoff: hoursAhead(-200) });
    await earlier.send({
        status: "ft",
        lineups: { home: named("old", ["Nicolò Sarti", "Luca Ferri", "Dario"]), away: [] },
    });
    const slip = await placeSlip(
        me,
        ["old1", "old2", "old3"].map((playerId) => match.bet("scorer yes", { playerId })),
    );
    const lineups = { home: named("h", ["N. Sarti", "Luca Ferro"]), away: named("a", ["Dario"]) };
    await match.send({ status: "ft", lineups, events: [event("goal", "home", 9, { playerId: "h1" })] });
    expect(await statesOf(slip)).toEqual(["won", "void", "void"]);
});

test("a first half settled from running totals stays settled", async () => {
    const slip = await placeSlip(me, [match.bet("corners_1h under 4.5")]);
    await match.send({ status: "ht", covers: [], totals: { corners: [2, 1] } });
    await match.send({ status: "ft", covers: [], totals: { corners: [6, 4] } });
    expect((await slip.read()).status).toBe("won");
});

describe("corrections", () => {
    test("apply for 72 hours after full time, and no longer", async () => {
        const slip = await placeSlip(me, [match.bet("result 1")]);
        await match.send({ status: "ft", score: [1, 1] });
        await wait({ hours: 71 });
        await match.send({ status: "ft", score: [2, 1] });
        expect((await slip.read()).status).toBe("won");
        await wait({ hours: 2 });
        await match.send({ status: "ft", score: [0, 3] });
        await match.send({ status: "abandoned", score: [0, 3] });
        expect((await slip.read()).status).toBe("won");
    });

    test("a score that never catches up with its events stands when they end", async () => {
        const slip = await placeSlip(me, [match.bet("goals under 2.5")]);
        await match.send({ status: "ft", score: [2, 0], events: events(3, "goal", "home") });
        expect(await statesOf(slip)).toEqual(["pending"]);
        await wait({ hours: 72 });
        expect(await statesOf(slip)).toEqual(["won"]);
    });
});

describe("a postponed match", () => {
    test("is void 48 elapsed hours after the kick-off that was called off, across a clock change", async () => {
        api.clock.set("2018-03-24T10:00:00Z");
        const [called, played] = [await openMatch(api, { kickoff: "2018-03-24T15:00:00+01:00" }), await openMatch(api)];
        const slip = await placeSlip(me, [called.bet("goals under 2.5"), played.bet("result 1", { odds: 1.8 })]);
        await played.send({ status: "ft", score: [1, 0] });
        await called.send({ status: "postponed", score: [0, 0], kickoff: "2018-04-18T18:00:00Z" });
        api.clock.set("2018-03-26T15:58:00+02:00");
        await wait({ minutes: 1 });
        expect(await statesOf(slip)).toEqual(["pending", "won"]);
        await wait({ minutes: 1 });
        expect(await slip.read()).toMatchObject({ status: "won", returnAmount: 18 });
    });

    test("revives nothing when it is replayed, even after an edit, while slips for the new date stand", async () => {
        const kickoff = hoursAhead(200);
        const early = await placeSlip(me, [match.bet("result 1")]);
        await match.send({ status: "postponed" });
        await match.send({ kickoff });
        const late = await placeSlip(me, [match.bet("result 1")]);
        await wait({ hours: 202 });
        await match.send({ kickoff, status: "ft", score: [1, 0] });
        await me.put(`/slips/${early.id}`, { ...early, stake: 5 });
        expect([await statesOf(early), await statesOf(late)]).toEqual([["void"], ["won"]]);
    });

    test.each([
        [47, "won"],
        [49, "void"],
    ])("that starts after %i hours, under its old kick-off, is %s", async (hours, state) => {
        const slip = await placeSlip(me, [match.bet("result 1")]);
        await match.send({ status: "postponed" });
        api.clock.advance({ hours });
        await match.send({ status: "live" });
        await wait({ hours: 2 });
        await match.send({ status: "ft", score: [1, 0] });
        expect(await statesOf(slip)).toEqual([state]);
    });

    test("that starts in time and is then abandoned keeps what play decided", async () => {
        const slip = await placeSlip(me, [match.bet("goals over 0.5"), match.bet("result 1")]);
        await match.send({ status: "postponed" });
        await wait({ hours: 24 });
        const play = { kickoff: hoursAhead(0), score: [1, 0] };
        await match.send({ ...play, status: "live" });
        await match.send({ ...play, status: "abandoned" });
        await wait({ hours: 48 });
        expect(await statesOf(slip)).toEqual(["won", "void"]);
    });
});

test.each([
    [24, ["won", "lost", "lost", "won"]],
    [49, ["won", "lost", "void", "void"]],
])("a match abandoned at 2-1 and finished 2-2 after %i hours gives %j", async (hours, states) => {
    const bets = ["goals over 2.5", "goals under 2.5", "result 1", "goals over 3.5"];
    const slip = await placeSlip(
        me,
        bets.map((text) => match.bet(text)),
    );
    await match.send({ status: "abandoned", score: [2, 1] });
    api.clock.advance({ hours });
    await match.send({ status: "ft", score: [2, 2] });
    await wait({ hours: 48 });
    expect(await statesOf(slip)).toEqual(states);
});
