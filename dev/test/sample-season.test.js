import { checkSnapshots } from "@novanta/backend/services/feed/check.js";
import { clubProfile } from "@novanta/backend/services/names/clubs.js";
import { matchFacts } from "@novanta/rules/match/facts.js";
import { expect, it } from "vitest";
import { createLeagues } from "../season/sample/leagues.js";
import { sampleSeason } from "../season/sample/season.js";
import { stageOf, unfold } from "../season/unfold.js";

const origin = Date.parse("2027-01-10T12:00:00Z");
const fixturesAt = (time, season = sampleSeason()) => season.fixtures({ time, origin, unfinishedIds: [] });
const fixtures = fixturesAt(origin);
const finished = fixtures.map((fixture) => ({
    ...unfold(fixture, 200),
    seq: 1,
    kickoff: new Date(fixture.startsAt).toISOString(),
}));
const facts = finished.map(matchFacts);

it("gives valid snapshots, the same each time", () => {
    expect(checkSnapshots(finished).rejected).toEqual([]);
    expect(unfold(fixturesAt(origin)[7], 200)).toEqual(unfold(fixtures[7], 200));
});

it("uses no known club's name, and no person's twice", () => {
    const clubs = createLeagues().flatMap((league) => league.clubs);
    const playerIds = clubs.flatMap(({ squad }) => squad.map(({ id }) => id));
    expect(clubs.filter(({ name }) => clubProfile(name).known)).toEqual([]);
    expect(new Set(playerIds.filter(Boolean)).size).toBe(clubs.length * 18);
});

it.each([
    ["goals", 2.5, 3],
    ["corners", 9, 11],
    ["cards", 3.5, 5],
    ["shots", 22, 27],
    ["saves", 5, 7],
    ["fouls", 22, 28],
])("averages as many %s as real football", (statistic, low, high) => {
    const mean =
        facts.reduce((sum, { stats }) => sum + stats[statistic].match[0] + stats[statistic].match[1], 0) / facts.length;
    expect(mean).toBeGreaterThan(low);
    expect(mean).toBeLessThan(high);
});

it("shares a club's matches evenly between home and away", () => {
    for (const { id } of createLeagues()[0].clubs) {
        const [home, away] = ["home", "away"].map((side) => finished.filter((match) => match[side].id === id).length);
        expect(Math.abs(home - away)).toBeLessThanOrEqual(2);
    }
});

it.each(["2027-03-27", "2027-10-30", "2031-06-30"])(
    "has a match in play at every moment of the two days from %s",
    (day) => {
        const nearby = fixturesAt(Date.parse(day));
        for (let minutes = 0; minutes < 2 * 1440; minutes += 13) {
            const elapsed = ({ startsAt }) => minutes + (Date.parse(day) - startsAt) / 60_000;
            const recent = nearby.filter((fixture) => elapsed(fixture) >= 0 && elapsed(fixture) < 120);
            expect(recent.some((fixture) => unfold(fixture, stageOf(elapsed(fixture))).status === "live")).toBe(true);
        }
    },
);

it("shows a penalty as pending before video review cancels it, and announces stoppage time", () => {
    const fixture =
        fixtures[facts.findIndex(({ penalties }) => penalties.length === 1 && penalties[0].result === "cancelled")];
    const minutes = Array.from({ length: 120 }, (_, minute) => unfold(fixture, minute));
    expect([...new Set(minutes.map((snapshot) => matchFacts(snapshot).penalty))]).toEqual([
        "none",
        "pending",
        "cancelled",
    ]);
    expect([...new Set(minutes.filter(({ stoppage }) => stoppage).map(({ minute }) => minute))]).toEqual([45, 90]);
});
