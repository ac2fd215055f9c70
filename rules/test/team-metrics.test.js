import { expect, test } from "vitest";
import { parseMarket } from "../src/markets/codes.js";
import { FILTER_RANGES } from "../src/stats/filters.js";
import { leaderboardMetric } from "../src/stats/leaderboards.js";
import { HIT_RATES, bandOf } from "../src/stats/player-metrics.js";
import { COMPARED_METRICS, TEAM_METRICS, teamMetric } from "../src/stats/team-metrics.js";

const own = { goals: 2, goals_1h: 0, corners: 7, shots_on_target: 5 };
const other = { goals: 1, goals_1h: 1, corners: 2, shots_on_target: 3 };

test.each([
    ["over_2_5", 1, "Over 2.5", "Over 2,5"],
    ["under_2_5", 0, "Under 2.5", "Under 2,5"],
    ["over_0_5_1h", 1, "Goal in the 1st half", "Gol nel 1° tempo"],
    ["corners_over_9_5", 0, "Corners Over 9.5", "Angoli Over 9,5"],
    ["corners_against_under_4_5", 1, "Corners conceded Under 4.5", "Angoli concessi Under 4,5"],
    ["goals_for_over_0_5_1h", 0, "Goals scored Over 0.5 1st half", "Gol fatti Over 0,5 1° tempo"],
    ["goals_against_1h", 1, "Goals conceded 1st half", "Gol subiti 1° tempo"],
    ["shots_on_target", 8, "Shots on target", "Tiri in porta"],
])("%s is counted and named", (key, value, en, it) => {
    expect(teamMetric(key).of(own, other)).toBe(value);
    expect(teamMetric(key).label).toEqual({ en, it });
});

test.each(["cards", "cards_for", "cards_under_4_5", "over_0_5_2h"])("%s is no number when it is unknown", (key) => {
    expect(Number.isFinite(teamMetric(key).of(own, other))).toBe(false);
});

test.each(["", "constructor", "over_2", "corners_1h", "offsides"])("%j is no metric", (key) => {
    expect(teamMetric(key)).toBeNull();
});

test("every row of the comparison and every slider is in the table", () => {
    expect(Object.keys(TEAM_METRICS)).toEqual(
        expect.arrayContaining([...COMPARED_METRICS, ...Object.keys(FILTER_RANGES)]),
    );
});

test("every bet that a metric describes is one that a slip can hold", () => {
    const selections = Object.values({ ...TEAM_METRICS, ...HIT_RATES }).flatMap(({ selection }) => selection ?? []);
    for (const { market, pick } of selections) expect(parseMarket(market).picks).toContain(pick);
});

test("a band ignores a small gap from a small norm", () => {
    expect([0.1, 0.3].map((value) => bandOf("goals", value, 0.04))).toEqual(["normal", "above"]);
    expect(bandOf("shots", 1.2, 2)).toBe("below");
});

test("players can be ranked by the code of a player market", () => {
    const codes = ["scorer", "player_shots", "player_card", "first_scorer", "player_shots_1h"];
    const keys = codes.map((code) => leaderboardMetric("players", code)?.key);
    expect(keys).toEqual(["goals", "shots", "cards", undefined, undefined]);
});
