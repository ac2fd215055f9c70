import { describe, expect, test } from "vitest";
import { matchFacts } from "../src/match/facts.js";
import { event, finalScore, fullTime, halfTime, live, snapshot, times } from "./support/snapshots.js";

describe("scores", () => {
    test("an own goal counts for the side that gains, and is nobody's goal or shot", () => {
        const facts = matchFacts(fullTime([event("goal", "h9", 10), event("own_goal", "h4", 60)]));
        expect(facts.score).toEqual({ match: [1, 1], "1h": [1, 0], "2h": [0, 1] });
        expect(facts.goals[1]).toMatchObject({ side: "away", playerId: "h4", ownGoal: true });
        expect(facts.players.get("h4").counts).toMatchObject({ goals: 0, shots: 0 });
        expect(facts.stats.shots_on_target.match).toEqual([1, 0]);
    });

    test("the period decides the half, not the minute", () => {
        const facts = matchFacts(fullTime([event("goal", "a9", 47), event("goal", "h9", 50, { period: 1 })]));
        expect(facts.score["1h"]).toEqual([1, 0]);
        expect(facts.goals.map((goal) => goal.playerId)).toEqual(["h9", "a9"]);
    });

    test("extra time is left out of scores and statistics", () => {
        const extra = [event("goal", "h9", 100, { period: null }), event("corner", "home", 110, { period: 4 })];
        const facts = matchFacts(fullTime([...times(9, "corner", "home"), ...extra], { period: 4 }));
        expect(facts).toMatchObject({ extraTime: true, disputed: false, score: { match: [0, 0] } });
        expect(facts.stats.corners.match).toEqual([9, 0]);
        expect(facts.players.get("h9").counts.goals).toBe(0);
    });

    test("after extra time the 90-minute score is given or unknown", () => {
        const afterExtraTime = finalScore([3, 5], { period: 4, totals: { corners: [7, 5] } });
        expect(matchFacts(afterExtraTime).score.match).toBeNull();
        expect(matchFacts(afterExtraTime).stats.corners.match).toBeNull();
        expect(matchFacts({ ...afterExtraTime, regularScore: [0, 0] }).score.match).toEqual([0, 0]);
    });

    test("a postponed match has no score, whatever the feed says", () => {
        expect(matchFacts(snapshot({ status: "postponed", score: [0, 0] })).score.match).toBeNull();
    });

    test("tells a score behind its events from events behind their score", () => {
        const goals = times(3, "goal", "h9");
        const lagging = matchFacts(fullTime(goals, { score: [2, 0] }));
        const leading = matchFacts(fullTime(goals, { score: [4, 0] }));
        expect(lagging).toMatchObject({ disputed: true, scoreLags: { match: true } });
        expect(leading).toMatchObject({ disputed: true, scoreLags: { match: false } });
    });

    test("the interval ends the first half and does not begin the second", () => {
        const facts = matchFacts(halfTime([], { period: 2 }));
        expect(facts.ended).toEqual({ match: false, "1h": true, "2h": false });
        expect(facts.begun["2h"]).toBe(false);
    });
});

describe("statistics", () => {
    test("one that is not covered is unknown, and totals give the match alone", () => {
        const { stats } = matchFacts(finalScore([1, 0], { totals: { corners: [5, 3] } }));
        expect(stats.corners).toEqual({ match: [5, 3], "1h": null, "2h": null });
        expect(stats.saves.match).toBeNull();
    });

    test("a player counts for two cards at most", () => {
        const booked = ["h2", "h3", "a2", "a3"].map((id) => event("yellow", id, 20));
        const facts = matchFacts(fullTime([...booked, event("second_yellow", "a3", 70), event("red", "a3", 70)]));
        expect(facts.stats.cards.match).toEqual([2, 3]);
        expect(facts.players.get("a3")).toMatchObject({ minutes: 70, counts: { cards: 2, yellows: 1, reds: 1 } });
    });

    test("cards count in stoppage time, but not for staff, the bench or after the whistle", () => {
        const facts = matchFacts(
            fullTime([
                ...["h2", "h3", "a2", "a3"].map((id) => event("yellow", id, 20)),
                event("substitution", "h12", 60, { offId: "h9" }),
                event("yellow", "h5", 90, { added: 5 }),
                event("yellow", "h-coach", 80),
                event("yellow", "h9", 75),
                event("yellow", "a13", 75),
                event("red", "a5", 90, { added: 7, afterWhistle: true }),
            ]),
        );
        expect(facts.cards.map((card) => card.playerId)).toEqual(["h2", "h3", "a2", "a3", "h5"]);
        expect(facts.players.get("a13").played).toBe(false);
    });
});

test("knows who played, for how long, and who replaced him", () => {
    const { players } = matchFacts(fullTime([event("substitution", "h12", 90, { added: 2, offId: "h9" })]));
    expect(players.get("h9")).toMatchObject({ played: true, minutes: 90, replacedBy: "h12", left: true });
    expect(players.get("h12")).toMatchObject({ played: true, minutes: 1, starter: false });
    expect(players.get("h13")).toMatchObject({ played: false, minutes: 0 });
});

describe("the penalty badge", () => {
    const awarded = event("penalty_awarded", "home", 78);
    test.each([
        ["pending", live(78, [awarded])],
        ["missed", live(80, [awarded, event("penalty_missed", "h9", 79)])],
        ["cancelled", live(80, [event("penalty_cancelled", "home", 79)])],
        ["none", live(80, [awarded, event("goal", "h9", 79, { penalty: true })])],
        ["none", fullTime([awarded])],
    ])("%s", (badge, match) => {
        expect(matchFacts(match).penalty).toBe(badge);
        expect(matchFacts(match).penalties).toHaveLength(1);
    });
});

test("an event with no period is in the first half until the second has begun", () => {
    const play = { covers: ["corners"], events: [{ type: "corner", side: "home", minute: 47 }] };
    const inStoppage = matchFacts({ ...play, status: "live", period: 1, minute: 48 });
    expect([inStoppage.ended["1h"], inStoppage.stats.corners["1h"]]).toEqual([false, [1, 0]]);
    expect(matchFacts({ ...play, status: "ht" }).stats.corners["1h"]).toEqual([1, 0]);
    expect(matchFacts({ ...play, status: "live", period: 2 }).stats.corners["2h"]).toEqual([1, 0]);
});
