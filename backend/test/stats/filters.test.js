import { MAX_PRESETS } from "@novanta/rules/stats/filters.js";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { fixture, smallSeason } from "./league.js";

let api, premium, free;
const filter = async (thresholds, scope) => (await premium.post("/filters", { thresholds, ...scope })).body;
const GOALS = { name: "Goals", thresholds: { over_2_5: 65 } };

beforeAll(async () => {
    api = await startTestApi();
    premium = await api.signIn({ kind: "premium" });
    free = await api.signIn({ kind: "free" });
    await api.feed(
        smallSeason(),
        fixture("derby", "inter", "milan"),
        fixture("opener", "pisa", "como", { league: { id: "b", name: "Serie B" } }),
        fixture("monday", "roma", "lazio", { kickoff: "2027-01-11T19:45:00Z" }),
    );
});
afterAll(() => api.close());

describe("the day's fixtures", () => {
    test("come with form, and with the strongest signal for Premium alone", async () => {
        const { items, leagues } = (await premium.get("/analysis")).body;
        expect(items).toMatchObject([
            { match: { id: "derby" }, form: { home: "LWDWW" }, hasAnalysis: true },
            { match: { id: "opener" }, hasAnalysis: false, signal: null },
        ]);
        expect(items[0].signal).toEqual((await premium.get("/matches/derby/analysis")).body.signals[0]);
        expect(leagues.map(({ id }) => id)).toEqual(["serie-a", "b"]);
        expect((await free.get("/analysis?league=serie-a")).body.items).toMatchObject([{ signal: null }]);
    });

    test("begin with those still to come, and share their form with the match", async () => {
        const at = (hour, status) => ({
            kickoff: `2027-01-09T${hour}:00:00Z`,
            status,
            league: { id: "c", name: "Serie C" },
        });
        await api.feed(
            fixture("over", "bari", "lecce", at(12, "ft")),
            fixture("playing", "monza", "parma", at(15, "live")),
            fixture("coming", "genoa", "empoli", at(18, "scheduled")),
        );
        const { items } = (await free.get("/analysis?date=2027-01-09")).body;
        expect(items.map(({ match }) => match.id)).toEqual(["coming", "playing", "over"]);
        expect((await api.get("/matches/derby")).body.form.home).toBe("LWDWW");
    });
});

describe("filters", () => {
    test("count the fixtures that reach every threshold, and show their numbers", async () => {
        const found = await filter({ over_2_5: 65, corners: 10 }, { days: 2 });
        expect(found).toMatchObject({ count: 1, considered: 3, items: [{ match: { id: "derby" } }] });
        expect(found.items[0].numbers).toMatchObject([
            { metric: "over_2_5", value: 100 },
            { metric: "corners", value: 10.5, home: { value: 11, sample: 3 }, away: { value: 10 } },
        ]);
        expect((await filter({ corners: 10.5 })).count).toBe(1);
        expect((await filter({ corners: 11 })).count).toBe(0);
    });

    test("never pass a fixture on numbers that are unknown", async () => {
        expect((await filter({ corners: 0 }, { league: ["b"] })).count).toBe(0);
    });

    test("refuse an unknown slider, a value out of range and a free account", async () => {
        expect((await filter({ offsides: 3 })).reason).toBe("invalid_input");
        expect((await filter({ over_2_5: 101 })).reason).toBe("invalid_input");
        expect((await free.post("/filters", { thresholds: {} })).body.reason).toBe("premium_required");
    });
});

describe("presets", () => {
    test("are saved, renamed and deleted by their owner alone", async () => {
        const { id } = (await premium.post("/presets", GOALS)).body;
        const other = await api.signIn();
        expect((await other.patch(`/presets/${id}`, { name: "Mine" })).status).toBe(404);
        expect((await other.delete(`/presets/${id}`)).status).toBe(404);

        await premium.patch(`/presets/${id}`, { name: " Many goals " });
        expect((await premium.get("/presets")).body.items).toMatchObject([{ ...GOALS, name: "Many goals" }]);
        await premium.delete(`/presets/${id}`);
        expect((await premium.get("/presets")).body.items).toEqual([]);
    });

    test("stop at the limit, however many arrive together", async () => {
        const owner = await api.signIn();
        const answers = await Promise.all(Array.from({ length: MAX_PRESETS + 2 }, () => owner.post("/presets", GOALS)));
        expect(answers.filter(({ body }) => body.reason === "preset_limit")).toHaveLength(2);
    });

    test("are kept while Premium has ended", async () => {
        const owner = await api.signIn({ email: "keeper@novanta.example" });
        await owner.post("/presets", GOALS);
        api.clock.advance({ days: 15 });
        expect((await owner.get("/presets")).status).toBe(403);
        const paying = await api.signIn({ email: "keeper@novanta.example", kind: "premium" });
        expect((await paying.get("/presets")).body.items).toMatchObject([GOALS]);
    });
});
