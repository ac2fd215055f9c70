import { matchFacts } from "@novanta/rules/match/facts.js";
import { expect, it } from "vitest";
import { mergeSnapshots } from "../../src/services/feed/merge.js";
import { event, events, snapshot } from "../support/snapshots.js";

const finished = (fields) => snapshot({ status: "ft", ...fields });
const factsOf = (...snapshots) => matchFacts(mergeSnapshots(snapshots));
const detailed = finished({ events: [events(4, "corner", "home"), event("save", "away", 70)] });

it("lets the more trusted source decide what it covers, and no more", () => {
    const { stats } = factsOf(finished({ covers: ["corners"], events: events(3, "corner", "home") }), detailed);
    expect([stats.corners.match, stats.saves.match]).toEqual([
        [3, 0],
        [0, 1],
    ]);
});

it("splits trusted totals into halves only by events that agree with them", () => {
    const cornersWith = (corners) => factsOf(finished({ covers: [], totals: { corners } }), detailed).stats.corners;
    expect(cornersWith([4, 0])).toMatchObject({ match: [4, 0], "1h": [4, 0] });
    expect(cornersWith([5, 0])).toMatchObject({ match: [5, 0], "1h": null });
});

it("never takes a running count for a final one", () => {
    const merged = mergeSnapshots([{ ...detailed, status: "live" }, finished({ covers: [], score: [1, 0] })]);
    expect([merged.status, matchFacts(merged).stats.corners.match]).toEqual(["ft", null]);
});

it("drops goals that contradict the trusted score", () => {
    const facts = factsOf(finished({ covers: [], score: [0, 0] }), finished({ events: [event("goal", "home", 5)] }));
    expect(facts).toMatchObject({ goals: [], disputed: false });
});

it("counts one player's events from two sources under one id", () => {
    const lineups = (prefix, ...names) => ({
        home: names.map((name, index) => ({ id: prefix + index, name })),
        away: [],
    });
    const { players } = factsOf(
        finished({
            covers: ["goals"],
            lineups: lineups("a", "Luca Ferri", "Dario Valli"),
            events: [event("goal", "home", 9, { playerId: "a0" })],
        }),
        finished({
            lineups: lineups("b", "D. Valli", "L. Ferri"),
            events: [
                event("goal", "home", 10, { playerId: "b1", assistId: "b0" }),
                event("shot_off", "home", 30, { playerId: "b1" }),
            ],
        }),
    );
    expect([...players.values()]).toMatchObject([
        { id: "a0", counts: { goals: 1, shots: 2 } },
        { id: "a1", counts: { assists: 1 } },
    ]);
});
