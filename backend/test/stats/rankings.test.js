import { LEADERBOARDS } from "@novanta/rules/stats/leaderboards.js";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { played, result, smallSeason } from "./league.js";

let api, premium, free;
const read = async (url) => (await premium.get(url)).body;
const ranked = async (query) => (await read(`/leaderboards?${query}`)).items.map(({ id, value }) => [id, value]);

beforeAll(async () => {
    api = await startTestApi();
    premium = await api.signIn();
    free = await api.signIn({ kind: "free" });
    await api.feed(smallSeason(), result(0, "bari", "siena", [6, 6], { league: { id: "b", name: "Serie B" } }));
});
afterAll(() => api.close());

describe("a player's profile", () => {
    test("sets his last matches beside the norm of his role", async () => {
        const striker = await read("/players/inter9");
        expect(striker).toMatchObject({ role: "FW", matches: 6, perMatch: { goals: 2 }, roleNorm: { goals: 0.4306 } });
        expect(striker.figures).toMatchObject({ goals: { total: 12, band: "above" }, fouls: { band: "normal" } });
        expect(striker.perMatch).not.toHaveProperty("saves");
        expect(striker.lastMatches.map(({ values }) => values.goals)).toEqual([2, 4, 1, 2, 0, 3]);
        expect((await read("/players/inter10")).figures.goals.band).toBe("below");
        expect((await read("/players/inter9?last=2")).perMatch.goals).toBe(3);
        expect((await read("/players/inter9?split=away")).perMatch.goals).toBe(1);
    });

    test("has no averages for an unused substitute", async () => {
        const { matches, perMatch } = await read("/players/inter15");
        expect([matches, perMatch]).toEqual([0, {}]);
    });

    test("keeps hit rates for Premium", async () => {
        expect((await read("/players/inter9")).hitRates).toContainEqual({
            key: "goals_1",
            value: 83.3333,
            total: 5,
            sample: 6,
        });
        expect((await free.get("/players/inter9")).body).toMatchObject({ perMatch: { goals: 2 }, hitRates: null });
    });
});

describe("leaderboards", () => {
    test("rank teams, leaving out those with too few matches", async () => {
        expect((await ranked("of=teams&market=corners"))[0]).toEqual(["inter", 10]);
        expect((await ranked("of=teams&market=goals"))[0]).toEqual(["milan", 3.1667]);
        expect((await ranked("of=teams&market=goals&minSample=1"))[0]).toEqual(["bari", 12]);
        expect(await ranked("of=teams&market=corners&league=b")).toEqual([]);
        expect(await ranked("of=teams&market=goals&league=b&league=serie-a&minSample=1")).toHaveLength(6);
        expect(await ranked("of=teams&market=goals&league=unknown")).toEqual([]);
    });

    test("rank players by total or average, in a league or a team", async () => {
        expect((await ranked("of=players&market=goals")).slice(0, 2)).toEqual([
            ["inter9", 12],
            ["milan9", 9],
        ]);
        expect((await ranked("of=players&market=shots"))[0]).toEqual(["inter9", 2]);
        expect(await ranked("of=players&market=goals&team=roma&last=1")).toEqual([["roma9", 3]]);
        expect(await ranked("of=players&market=goals&team=unknown")).toEqual([]);
    });

    test("ranks a league's players over each team's last, home or away matches", async () => {
        const goals = async (scope) => Object.fromEntries(await ranked(`of=players&market=goals&${scope}`));
        expect(await goals("last=2")).toEqual({ inter9: 6, milan9: 4, roma9: 3, lazio9: 2 });
        expect(await goals("split=away")).toEqual({ milan9: 5, inter9: 3, lazio9: 2, roma9: 1 });
        expect(await goals("split=home&last=1")).toEqual({ inter9: 4, roma9: 3, milan9: 2, lazio9: 1 });
    });

    test("give equal values one rank, across pages", async () => {
        const first = await read("/leaderboards?of=players&market=goals&limit=3");
        const second = await read(`/leaderboards?of=players&market=goals&limit=3&cursor=${first.next}`);
        expect([...first.items, ...second.items].map(({ rank }) => rank)).toEqual([1, 2, 3, 3]);
        expect(second.next).toBeNull();
    });

    test("answer for every offered market, to Premium alone", async () => {
        for (const [of, markets] of Object.entries(LEADERBOARDS)) {
            for (const market of markets)
                expect((await read(`/leaderboards?of=${of}&market=${market}`)).market).toBe(market);
        }
        expect((await read("/leaderboards?of=players&market=constructor")).reason).toBe("unknown_market");
        expect((await free.get("/leaderboards?of=teams&market=goals")).body.reason).toBe("premium_required");
    });

    test("follow a correction", async () => {
        await api.feed(played(5, "roma", "milan", [3, 7]));
        expect((await ranked("of=players&market=goals"))[0]).toEqual(["milan9", 14]);
    });
});

test("search finds a name as far as it is typed, by another of its names, or misspelt", async () => {
    for (const text of ["INT", "internaz", "internazionle"]) {
        expect((await read(`/search?q=${text}`)).teams[0]).toMatchObject({ id: "inter", league: { name: "Serie A" } });
    }
    expect((await read("/search?q=roma1 pla")).players[0]).toMatchObject({ id: "roma1", team: { name: "Roma" } });
    expect(await read("/search?q=%25")).toEqual({ teams: [], players: [] });
});
