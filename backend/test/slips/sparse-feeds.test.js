import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";
import { events, lineup } from "../support/snapshots.js";

let api, me;
beforeAll(async () => {
    api = await startTestApi();
    me = await api.signIn();
});
afterAll(() => api.close());

const BARE = { period: null, minute: null, halfTimeScore: null, covers: null };
const hoursAgo = (hours) => new Date(api.clock.now() - hours * 3_600_000).toISOString();

/** The states of some bets after snapshots that hold only the given fields. */
async function statesAfter(bets, ...snapshots) {
    const match = await openMatch(api);
    const slip = await placeSlip(
        me,
        bets.map((text) => match.bet(text)),
    );
    for (const fields of snapshots) await match.send({ ...BARE, ...fields });
    return (await slip.read()).selections.map(({ state }) => state);
}

test("the score at the break settles the halves when later snapshots leave it out", async () => {
    const bets = ["ht_ft 1/2", "goals_2h over 1.5"];
    const [interval, end] = [
        { status: "ht", score: [1, 0] },
        { status: "ft", score: [1, 2] },
    ];
    expect(await statesAfter(bets, interval, { status: "live", minute: 60, score: [1, 1] }, end)).toEqual([
        "won",
        "won",
    ]);
    expect(await statesAfter(bets, { status: "live", minute: 44, score: [1, 0] }, end)).toEqual(["pending", "pending"]);
    expect(await statesAfter(bets, interval, { status: "ft", score: [0, 2] })).toEqual(["pending", "pending"]);
    expect(await statesAfter(bets, interval, { ...end, halfTimeScore: [1, 1] })).toEqual(["lost", "lost"]);
});

test("play after the break is the second half, also with no period or minute", async () => {
    const snapshots = [
        { status: "ht", score: [0, 0] },
        { status: "live", score: [1, 0] },
        { status: "live", score: [2, 0] },
    ];
    expect(await statesAfter(["result_1h X", "goals_2h over 1.5"], ...snapshots)).toEqual(["won", "live_winning"]);
});

test("a bare final score after extra time does not settle as the 90 minutes", async () => {
    const extraTime = { status: "live", period: 3, score: [1, 1] };
    const end = { status: "ft", score: [2, 1] };
    expect(await statesAfter(["result X"], { status: "live", period: 2, score: [1, 1] }, extraTime, end)).toEqual([
        "won",
    ]);
    expect(await statesAfter(["result X"], { ...extraTime, regularScore: [1, 1] }, end)).toEqual(["won"]);
    expect(await statesAfter(["result X"], extraTime, end)).toEqual(["pending"]);
    expect(await statesAfter(["result X"], { ...end, minute: 120 })).toEqual(["pending"]);
});

test("a covered statistic with a total and no events counts its total", async () => {
    const end = {
        status: "ft",
        covers: ["corners", "shots", "saves"],
        totals: { corners: [6, 5], shots_on_target: [4, 2] },
    };
    const bets = ["corners over 9.5", "shots_on_target over 5.5", "corners_1h under 1.5", "saves under 0.5"];
    expect(await statesAfter(bets, end)).toEqual(["won", "won", "pending", "won"]);
});

test("the 48 hours run from a called-off kick-off that is corrected to an earlier time", async () => {
    const postponed = (hours) => ({ status: "postponed", kickoff: hoursAgo(hours) });
    expect(await statesAfter(["result 1"], postponed(47))).toEqual(["pending"]);
    expect(await statesAfter(["result 1"], postponed(49))).toEqual(["void"]);
    expect(await statesAfter(["result 1"], postponed(47), postponed(49))).toEqual(["void"]);
});

test("a player's count is unknown where the events name nobody", async () => {
    const match = await openMatch(api);
    const keepers = ["h1", "a1"].map((playerId) => match.bet("player_saves under 2.5", { playerId }));
    const slip = await placeSlip(me, keepers);
    const lineups = { home: lineup("h"), away: lineup("a") };
    await match.send({ status: "ft", lineups, events: events(4, "save", "home") });
    expect((await slip.read()).selections).toMatchObject([{ state: "pending", waiting: "no_data" }, { state: "won" }]);
});
