import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { storeSnapshots } from "../../src/services/feed/store.js";
import { createStatsEngine } from "../../src/services/stats/engine.js";
import { teamStats } from "../../src/services/stats/team-stats.js";
import { onPostgres, startTestApi } from "../support/api.js";
import { event } from "../support/snapshots.js";
import { fixture, played, result, smallSeason } from "./league.js";

let api, premium, free;
const statsOf = async (path) => (await premium.get(`/teams/${path}`)).body;
const inLeague = (id) => ({ league: { id, name: id } });

beforeAll(async () => {
    api = await startTestApi();
    premium = await api.signIn();
    free = await api.signIn({ kind: "free" });
    await api.feed(smallSeason(), fixture("derby", "inter", "milan"));
});
afterAll(() => api.close());

describe("a team's profile", () => {
    test("sets its season beside the league's", async () => {
        const inter = await statsOf("inter");
        expect(inter).toMatchObject({
            teamId: "inter",
            leagueId: "serie-a",
            split: "all",
            matches: 6,
            form: "LWDWW",
            record: { won: 4, drawn: 1, lost: 1, points: 13, goalsFor: 12, goalsAgainst: 5 },
            marketPct: { over_2_5: 66.6667, btts: 66.6667, corners_over_9_5: 50 },
            leagueAvgPct: { over_2_5: 58.3333, corners_over_9_5: 25 },
            goalBands: { for: [9, 0, 0, 0, 0, 3], against: [3, 0, 0, 0, 0, 2], sample: 6 },
            nextMatch: { id: "derby" },
        });
        expect(inter.figures.goals_for).toMatchObject({ value: 2, league: 1.2917, leagueSample: 12, standsOut: true });
        expect(inter.lastMatches[0]).toMatchObject({ home: { name: "Lazio" }, score: [1, 2], result: "W" });
    });

    test("splits home from away, and can keep the last matches only", async () => {
        expect(await statsOf("inter?split=home")).toMatchObject({ form: "WWW", marketPct: { over_2_5: 100 } });
        expect(await statsOf("inter?split=away")).toMatchObject({ form: "LDW", leagueAvgPct: { win: 16.6667 } });
        expect((await statsOf("inter?last=2")).figures.goals_for).toMatchObject({ total: 6, sample: 2 });
    });

    test("gives a free account form and goals, and nothing on corners or cards", async () => {
        const { body } = await free.get("/teams/inter");
        expect(body).toMatchObject({ form: "LWDWW", marketPct: { over_2_5: 66.6667 }, locked: ["cornersAndCards"] });
        expect(JSON.stringify({ ...body, locked: null })).not.toMatch(/corner|card|shot|foul/);
    });

    test("has no figures for a team that has not played, and none at all for an unknown one", async () => {
        await api.feed(fixture("opener", "pisa", "como"));
        expect(await statsOf("pisa")).toMatchObject({ matches: 0, form: "", goalBands: null });
        expect((await statsOf("pisa")).marketPct).toEqual({});
        expect((await premium.get("/teams/nobody")).status).toBe(404);
    });
});

describe("what counts", () => {
    test("a match without a statistic is left out of its sample", async () => {
        const league = inLeague("mixed");
        await api.feed(played(0, "bari", "pescara", [1, 0], league), result(1, "bari", "pescara", [0, 0], league));
        const { figures, goalBands } = await statsOf("bari");
        expect(figures).toMatchObject({
            goals: { sample: 2 },
            corners: { value: 9, sample: 1 },
            over_0_5_1h: { sample: 1 },
        });
        expect(goalBands.sample).toBe(1);
    });

    test("stoppage time ends its half, an own goal is the other side's, and extra time is left out", async () => {
        const events = [
            event("goal", "home", 47, { period: 1 }),
            event("own_goal", "home", 46),
            event("goal", "home", 100, { period: 3 }),
        ];
        await api.feed(played(0, "lecce", "empoli", [0, 0], { ...inLeague("cup"), period: 4, events }));
        expect(await statsOf("lecce")).toMatchObject({
            form: "D",
            goalBands: { for: [0, 0, 1, 0, 0, 0], against: [0, 0, 0, 1, 0, 0] },
        });
    });

    test("postponed and abandoned matches are in no form", async () => {
        const stopped = ["postponed", "abandoned", "ft"].map((status, round) =>
            result(round, "parma", "modena", [1, 0], { ...inLeague("rainy"), status }),
        );
        await api.feed(stopped);
        expect((await statsOf("parma")).form).toBe("W");
    });

    test("the latest season of the league comes before an older one, and before a cup", async () => {
        await api.feed(
            [-3, -2, -1].map((round) =>
                result(round, "genoa", "siena", [0, 3], { ...inLeague("b"), season: "2025/26" }),
            ),
            [0, 1].map((round) => result(round, "genoa", "siena", [2, 0], inLeague("b"))),
            result(2, "genoa", "siena", [1, 1], inLeague("shield")),
        );
        expect(await statsOf("genoa")).toMatchObject({ leagueId: "b", season: "2026/27", form: "WW" });
        expect((await statsOf("genoa?league=shield")).form).toBe("D");
        expect((await statsOf("genoa?season=2025/26")).form).toBe("LLL");
    });
});

describe("the numbers follow the feed", () => {
    test("when a match ends, is corrected, and turns out to have been abandoned", async () => {
        const formAfter = async (score, status) => {
            await api.feed(result(0, "torino", "monza", score, { ...inLeague("north"), status }));
            return (await statsOf("torino")).form;
        };
        expect(await formAfter([1, 0], "live")).toBe("");
        expect(await formAfter([1, 0], "ft")).toBe("W");
        expect(await formAfter([1, 2], "ft")).toBe("L");
        expect(await formAfter([1, 2], "abandoned")).toBe("");
    });

    test("when the feed gives its own id to an imported team", async () => {
        const league = { id: "liga", name: "La Liga", country: "ES" };
        const imported = result(0, "sevilla", "getafe", [2, 0], { league });
        await storeSnapshots(api.ctx, [imported], { source: "openfootball" });
        expect((await statsOf("sevilla")).form).toBe("W");

        await api.feed(result(9, "sevilla", "girona", [0, 1], { league, home: { id: "t77", name: "Sevilla" } }));
        expect(await statsOf("sevilla")).toMatchObject({ teamId: "t77", form: "WL" });
    });

    test("after a restart", async () => {
        const restarted = { ...api.ctx, stats: createStatsEngine(api.ctx.db) };
        expect(await teamStats(restarted, "inter")).toEqual(await teamStats(api.ctx, "inter"));
    });

    test.runIf(onPostgres)("on another instance, at once", async () => {
        const other = (await api.startSibling()).withToken(premium.token);
        for (let round = 1; round <= 5; round += 1) {
            await api.feed(result(round, "ascoli", "ternana", [1, 0], inLeague("centre")));
            expect((await other.get("/teams/ascoli")).body.matches).toBe(round);
        }
    });
});
