import { describe, expect, test } from "vitest";
import { judge } from "../src/markets/judge.js";
import { matchFacts } from "../src/match/facts.js";
import { bet } from "./support/bets.js";
import { event, finalScore, fullTime, halfTime, live, snapshot, times } from "./support/snapshots.js";

const verdictOf = (text, match, options) => judge(bet(text), matchFacts(match), options);
const stateOf = (...args) => verdictOf(...args).state;

describe("a match that ends 2-1 after 0-1 at the break", () => {
    const match = finalScore([2, 1], { halfTimeScore: [0, 1] });
    const EXPECTED = {
        won: `result 1, result_1h 2, result_2h 1, double_chance 12, draw_no_bet 1, btts yes, btts_2h no, goals over 2.5,
            goals_away under 1.5, goals_home_1h under 0.5, multigoal 1-3, multigoal_away 1-2, correct_score 2-1, ht_ft 2/1,
            odd_even odd, odd_even_home even, handicap X -1, handicap 2 -2, asian_handicap 2 1.5, combo 1+over 2.5,
            combo 1+gg, combo 1X+1-3, combo 2_or_over 2.5, combo gg+over 2.5`,
        lost: `result X, double_chance X2, draw_no_bet 2, btts no, goals under 2.5, multigoal 4-6, correct_score 1-2,
            ht_ft 1/1, odd_even even, handicap 1 -1, asian_handicap 1 -1.5, combo X2+under 3.5, combo 1+ng, combo X_or_ng`,
        void: "goals over 3, goals under 3, asian_handicap 1 -1, asian_handicap 2 1, combo 1+over 3",
        half_won: "goals over 2.75, goals under 3.25, asian_handicap 1 -0.75, asian_handicap 2 1.25",
        half_lost: "goals over 3.25, goals under 2.75, asian_handicap 1 -1.25, asian_handicap 2 0.75",
    };
    const cases = Object.entries(EXPECTED).flatMap(([result, bets]) =>
        bets.split(/,\s+/).map((text) => [text, result]),
    );
    test.each(cases)("%s is %s", (text, result) => expect(verdictOf(text, match).result).toBe(result));
});

describe("early results", () => {
    const corners = (count) => live(71, times(count, "corner", "home"));

    test("the tenth corner wins Over 9.5 and loses the Under, and a correction reopens both", () => {
        expect(verdictOf("corners over 9.5", corners(10))).toMatchObject({ state: "won", liveValue: 10 });
        expect(stateOf("corners under 9.5", corners(10))).toBe("lost");
        expect(verdictOf("corners over 9.5", corners(9))).toMatchObject({ state: "live_losing", result: null });
        expect(stateOf("corners under 9.5", corners(9))).toBe("live_winning");
    });

    test.each(["corners under 10", "corners over 10", "corners over 9.75"])("%s waits at ten corners", (text) => {
        expect(verdictOf(text, corners(10)).result).toBeNull();
    });

    test("goal markets and fouls wait for the whistle", () => {
        const match = live(60, [...times(2, "goal", "h9"), event("goal", "a9", 50), ...times(3, "foul", "h4")]);
        for (const text of ["goals over 2.5", "btts yes", "scorer yes 2 h9", "fouls over 1.5"]) {
            expect(stateOf(text, match)).toBe("live_winning");
        }
        expect(stateOf("goals under 2.5", match)).toBe("live_losing");
    });

    test("saves count for the match, a half, a side and a keeper", () => {
        const match = live(70, [...times(2, "save", "h1"), ...times(3, "save", "a1", 50)]);
        const values = ["saves", "saves_1h", "saves_home", "saves_away", "saves_away_1h"].map(
            (market) => verdictOf(`${market} over 2.5`, match).liveValue,
        );
        expect(values).toEqual([5, 2, 2, 3, 0]);
        expect(stateOf("saves_1h over 2.5", match)).toBe("lost");
        expect(stateOf("player_saves over 2.5 a1", match)).toBe("won");
    });
});

describe("periods", () => {
    test("first-half markets settle at the break, on the event's period", () => {
        expect(stateOf("goals_1h over 0.5", halfTime([event("goal", "h9", 45, { added: 2 })]))).toBe("won");
        expect(stateOf("goals_1h over 0.5", live(48, [event("goal", "h9", 47)]))).toBe("lost");
        expect(stateOf("goals_2h over 0.5", halfTime())).toBe("pending");
    });

    test("extra time changes nothing", () => {
        const regular = [event("goal", "h9", 20), event("goal", "a9", 30), ...times(9, "corner", "home")];
        const extra = [event("goal", "h9", 99), ...times(3, "corner", "away", 100)];
        const match = fullTime([...regular, ...extra.map((each) => ({ ...each, period: 3 }))], { period: 4 });
        const states = ["result X", "goals over 2.5", "corners over 9.5"].map((text) => stateOf(text, match));
        expect(states).toEqual(["won", "lost", "lost"]);
    });

    test("a shoot-out changes nothing, and without a 90-minute score nothing settles", () => {
        const match = finalScore([3, 5], { period: 4 });
        for (const text of ["result X", "goals under 2.5"]) {
            expect(stateOf(text, { ...match, regularScore: [0, 0] })).toBe("won");
            expect(verdictOf(text, match)).toMatchObject({ state: "pending", waiting: "no_data" });
        }
    });
});

describe("players", () => {
    const change = event("substitution", "h12", 60, { offId: "h9" });

    test("an own goal counts for the score and never for its player", () => {
        const match = fullTime([event("goal", "h9", 10), event("own_goal", "h9", 50), event("own_goal", "h4", 70)]);
        const states = ["btts yes", "scorer yes 1 h9", "scorer yes 2 h9", "scorer yes 1 h4"].map((text) =>
            stateOf(text, match),
        );
        expect(states).toEqual(["won", "won", "lost", "lost"]);
    });

    test("the first scorer is the first who scored for his own side", () => {
        const match = fullTime([event("own_goal", "a4", 5), event("goal", "a9", 10), event("goal", "h9", 20)]);
        expect(stateOf("first_scorer yes - a9", match)).toBe("won");
        expect(stateOf("first_scorer yes - h9", match)).toBe("lost");
    });

    test("a card in stoppage time counts, whatever its colour", () => {
        const match = fullTime([event("red", "h4", 90, { added: 5 })]);
        expect(stateOf("player_card yes - h4", match)).toBe("won");
        expect(stateOf("player_card no - h4", match)).toBe("lost");
        expect(stateOf("player_card no - h5", match)).toBe("won");
    });

    test("three booked and one sent off for two yellows lose Over 5.5", () => {
        const booked = ["h2", "h3", "a2", "a3"].map((id) => event("yellow", id, 20));
        const match = fullTime([...booked, event("second_yellow", "a3", 70)]);
        expect(verdictOf("cards over 5.5", match)).toMatchObject({ state: "lost", liveValue: 5 });
    });

    test("one who does not play is void at full time, only if line-ups prove it", () => {
        for (const text of ["scorer yes 1 h13", "player_shots under 1.5 h13", "scorer yes 1 stranger"]) {
            expect(stateOf(text, fullTime())).toBe("void");
            expect(stateOf(text, live(80))).toBe("pending");
        }
        expect(stateOf("scorer yes 1 h13", fullTime([], { lineups: undefined }))).toBe("lost");
        expect(stateOf("scorer yes 1 h12", fullTime([{ ...change, minute: 89 }]))).toBe("lost");
    });

    test("a replacement counts only where the selection says so", () => {
        const again = event("substitution", "h13", 70, { offId: "h12" });
        const facts = matchFacts(fullTime([change, again, event("goal", "h13", 80)]));
        expect(judge(bet("scorer yes 1 h9"), facts).state).toBe("lost");
        expect(judge(bet("scorer yes 1 h9", { withSubstitute: true }), facts).state).toBe("won");
    });

    test("a scorer is not lost while one of his side's goals has no name", () => {
        const unnamed = fullTime([event("goal", "home", 10)]);
        expect(verdictOf("scorer yes 1 h9", unnamed).waiting).toBe("disputed");
        expect(stateOf("scorer yes 1 a9", unnamed)).toBe("lost");
        expect(verdictOf("scorer yes 1 h9", fullTime([], { score: [1, 0] })).waiting).toBe("disputed");
    });
});

describe("faulty and missing data", () => {
    test("a statistic that is not covered never wins an Under", () => {
        const verdict = verdictOf("saves under 5.5", fullTime([], { covers: ["goals"] }));
        expect(verdict).toMatchObject({ state: "pending", waiting: "no_data", liveValue: null });
    });

    test("a score behind its events waits, until it catches up or corrections end", () => {
        const goals = [...times(2, "goal", "h9"), event("goal", "a9", 50)];
        const lagging = fullTime(goals, { score: [1, 1] });
        expect(verdictOf("goals over 2.5", lagging)).toMatchObject({ state: "pending", waiting: "disputed" });
        expect(stateOf("goals over 2.5", fullTime(goals))).toBe("won");
        expect(stateOf("goals over 2.5", lagging, { final: true })).toBe("lost");
    });
});

describe("matches that are called off", () => {
    test("a postponed match wins nothing, and is void when its time runs out", () => {
        const match = snapshot({ status: "postponed", score: [0, 0] });
        expect(verdictOf("goals under 2.5", match)).toMatchObject({ state: "pending", waiting: "postponed" });
        expect(stateOf("goals under 2.5", match, { expired: true })).toBe("void");
    });

    test.each([
        ["goals over 2.5", "won"],
        ["goals under 2.5", "lost"],
        ["btts yes", "won"],
        ["result_1h 1", "won"],
        ["correct_score 1-0", "lost"],
        ["ht_ft X/1", "lost"],
        ["scorer yes 2 h9", "won"],
        ["first_scorer yes - a9", "lost"],
        ["goals over 2.75", "half_won"],
        ["result 1", "void"],
        ["goals over 3.5", "void"],
        ["correct_score 2-1", "void"],
        ["multigoal 4-6", "void"],
        ["scorer yes 1 h10", "void"],
    ])("abandoned at 2-1, %s is %s", (text, result) => {
        const match = live(60, [...times(2, "goal", "h9"), event("goal", "a9", 50)], { status: "abandoned" });
        expect(verdictOf(text, match, { expired: true }).result).toBe(result);
    });
});
