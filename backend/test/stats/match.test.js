import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { event, events, lineup } from "../support/snapshots.js";
import { fixture, played, result, smallSeason } from "./league.js";

let api, premium;
const detailOf = async (id) => (await api.get(`/matches/${id}`)).body;

const live = (...list) =>
    fixture("tonight", "roma", "lazio", {
        status: "live",
        minute: 80,
        referee: { id: "r1", name: "Paolo Neri" },
        lineups: { home: lineup("roma"), away: lineup("lazio").with(0, { ...lineup("lazio")[0], rating: 4.1 }) },
        events: list,
    });

beforeAll(async () => {
    api = await startTestApi();
    premium = await api.signIn();
    await api.feed(smallSeason(), fixture("derby", "inter", "milan"), fixture("opener", "pisa", "como"));
});
afterAll(() => api.close());

describe("a match's detail", () => {
    test("gives a guest the statistics, timeline, line-ups and the referee's average", async () => {
        await api.feed(
            live(
                events(3, "corner", "home"),
                event("goal", "home", 47, { period: 1, playerId: "roma9", assistId: "roma8" }),
                event("corner", "away", 50),
                event("yellow", "away", 55, { playerId: "lazio4" }),
                event("substitution", "away", 60, { playerId: "lazio13", offId: "lazio4" }),
                event("own_goal", "away", 70, { playerId: "lazio2" }),
            ),
        );
        const match = await detailOf("tonight");
        expect(match.stats).toMatchObject({ goals: [2, 0], corners: [3, 1], corners_1h: [3, 0], corners_2h: [0, 1] });
        expect(match.referee).toMatchObject({ name: "Paolo Neri", cardAverage: 3.1667, cards: { sample: 12 } });
        expect(match.timeline).toMatchObject([
            { type: "goal", minute: 45, added: 2, assist: { id: "roma8" }, score: [1, 0] },
            { type: "yellow" },
            { type: "substitution", player: { id: "lazio13" }, off: { id: "lazio4" } },
            { type: "own_goal", side: "home", score: [2, 0] },
        ]);
        expect(match.booked).toMatchObject([{ player: { id: "lazio4" }, minute: 55 }]);
        expect(match.lineups.away.starters[3]).toMatchObject({ card: "yellow", minutes: 60, wentOff: { minute: 60 } });
        expect(match.lineups.away.bench.map(({ minutes }) => minutes)).toEqual([null, 20, null, null]);
        expect(match.bestPlayers[0]).toMatchObject({ id: "roma9", rating: 7.4 });
        expect(match.worstPlayers[0]).toMatchObject({ id: "lazio1", rating: 4.1 });
    });

    test("keeps each scorer's place as more goals come", async () => {
        const goals = ["roma10", "roma9", "roma9"].map((playerId, index) =>
            event("goal", "home", 10 + index, { playerId }),
        );
        await api.feed(live(...goals.toReversed()));
        const { scorers } = await detailOf("tonight");
        expect(scorers.map((row) => [row.player.id, row.goals.length])).toEqual([
            ["roma10", 1],
            ["roma9", 2],
        ]);
    });

    test("leaves out what the source lacks", async () => {
        await api.feed(result(0, "bari", "siena", [2, 1], { id: "bare", league: { id: "b", name: "Serie B" } }));
        const empty = { referee: null, lineups: null, timeline: [], bestPlayers: [] };
        expect(await detailOf("bare")).toMatchObject(empty);
        expect((await detailOf("bare")).stats).toEqual({ goals: [2, 1] });
        expect((await detailOf("derby")).stats).toEqual({});
        expect((await api.get("/matches/none")).status).toBe(404);
    });
});

describe("a match's analysis", () => {
    test("sets the home side at home against the away side away, and reads it in both languages", async () => {
        const { body } = await premium.get("/matches/derby/analysis");
        expect(body.comparison.find(({ metric }) => metric === "over_2_5")).toEqual({
            metric: "over_2_5",
            home: { value: 100, total: 3, sample: 3, league: 58.3333 },
            away: { value: 100, total: 3, sample: 3, league: 58.3333 },
            selection: { market: "goals", pick: "over", line: 2.5 },
        });
        expect(body.headToHead).toMatchObject({ matches: 2, wins: [1, 0], draws: 1, goals: [4, 2] });
        expect(body.reading.en).toContain(
            "Over 2.5 came in 3 of Inter's 3 home matches and 3 of Milan's 3 away matches, against 58% in the league.",
        );
        expect(body.reading.it).toContain("L'Over 2,5 è uscito in 3 partite su 3");
        expect(body.playerSignals).toContainEqual(
            expect.objectContaining({ key: "goals_1", player: { id: "milan9", name: "Player milan9" }, total: 6 }),
        );
        expect(body.signals[0].estimate).toBeGreaterThan(body.signals[0].leagueRate);
    });

    test("uses only the matches before it", async () => {
        const { body } = await premium.get("/matches/inter-lazio-2/analysis");
        expect(body.home).toMatchObject({ split: "home", matches: 1, form: "WL" });
        expect(body.home.figures.over_2_5.league).toBe(50);
        expect(body).toMatchObject({ headToHead: { matches: 0 }, signals: [], playerSignals: [] });
        expect((await detailOf("inter-lazio-2")).referee.cards.sample).toBe(4);
    });

    test("shows a team on all its matches until it has played at this venue", async () => {
        const { body } = await premium.get("/matches/lazio-milan-1/analysis");
        expect(body.home).toMatchObject({ split: "all", matches: 1 });
        expect(body.reading.en).toMatch(/^There are few matches to go on. Lazio scored 0 and conceded 0 in 1 match;/);
    });

    test("says so when the two records pull opposite ways", async () => {
        await api.feed(fixture("clash", "inter", "roma"), played(6, "lazio", "roma", [0, 0]));
        const { reading } = (await premium.get("/matches/clash/analysis")).body;
        expect(reading.en).toMatch(/^Two opposite records meet. Over 2.5 came in 3 of .* and 1 of Roma's 4 away/);
    });
});

describe("a free account", () => {
    test("reads nothing until it unlocks, and then nothing of Premium", async () => {
        const free = await api.signIn({ kind: "free" });
        expect(await free.get("/matches/derby/analysis")).toMatchObject({
            status: 403,
            body: { reason: "locked", left: 5 },
        });

        await free.post("/usage/unlock", { matchId: "derby" });
        const { body } = await free.get("/matches/derby/analysis");
        expect(body).toMatchObject({ signals: null, playerSignals: null, unlocks: { left: 4, limit: 5 } });
        expect(JSON.stringify({ ...body, locked: null })).not.toMatch(/corner|card|shot|foul/);
    });

    test("opens five matches a day, and reopens them freely", async () => {
        const free = await api.signIn({ kind: "free" });
        const ids = smallSeason()
            .map(({ id }) => id)
            .slice(6);
        const answers = [];
        for (const matchId of [...ids, ids[0]]) answers.push(await free.post("/usage/unlock", { matchId }));
        expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 403, 200]);
        expect(answers[5].body).toMatchObject({ reason: "unlock_limit", resetsAt: "2027-01-10T23:00:00.000Z" });
        expect((await free.get(`/matches/${ids[5]}/analysis`)).status).toBe(403);
    });

    test("spends nothing on a match with nothing to show, or on an unknown one", async () => {
        const free = await api.signIn({ kind: "free" });
        expect((await free.post("/usage/unlock", { matchId: "none" })).status).toBe(404);
        expect((await free.post("/usage/unlock", { matchId: "opener" })).body.matches.left).toBe(5);
        expect((await free.get("/matches/opener/analysis")).body).toMatchObject({ available: false, reading: null });
    });
});
