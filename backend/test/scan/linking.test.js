import { describe, expect, test } from "vitest";
import { indexTeams } from "../../src/services/names/directory.js";
import { hasMisspeltWord } from "../../src/services/names/misread-names.js";
import { playerProfile } from "../../src/services/names/players.js";
import { addSimilarTeams, chooseFixture, scoreTeams } from "../../src/services/scan/fixtures/find-fixture.js";
import { choosePlayer } from "../../src/services/scan/fixtures/squads.js";

const TODAY = "2026-08-01";

/** Links the printed names to `fixtures`, given as `[home, away, day]`. A match's id is its index in `fixtures`. */
function linkFixture([home, away], fixtures, when = {}) {
    const meetings = fixtures.map(([homeId, awayId, day = TODAY], id) => ({ id, homeId, awayId, day }));
    const teams = fixtures
        .flatMap((fixture) => fixture.slice(0, 2))
        .map((name) => ({ id: name, name, ownAliases: [] }));
    const scores = addSimilarTeams(scoreTeams({ findTeams: indexTeams(teams).find }, [home, away]), teams);
    return chooseFixture(meetings, {
        homes: scores.get(home),
        aways: scores.get(away),
        when: { today: TODAY, ...when },
    });
}

describe("team names", () => {
    test.each([
        ["R0MA", "AS Roma"],
        ["H0FFENHElM", "TSG 1899 Hoffenheim"],
        ["RO MA", "AS Roma"],
        ["Toirno", "Torino FC"],
        ["Wigan Athletic", "Wigan"],
        ["Racing Strasbourg", "RC Strasbourg Alsace"],
        ["Nottingham F", "Nottingham Forest FC"],
        ["Athletic B", "Athletic Club"],
        ["G.A. Eagles", "Go Ahead Eagles"],
        ["Guimaraes", "Vitória SC"],
        ["Vitoria Guima", "Vitória SC"],
        ["CUMO", "Como 1907"],
        ["OPR", "Queens Park Rangers"],
        ["Rona", "AS Roma"],
        ["Ualencla", "Valencia CF"],
    ])("links %s to %s", (printed, stored) => {
        expect(linkFixture([printed, "Fulham"], [[stored, "Fulham"]]).matchId).toBe(0);
    });

    test("only offers a match when both names have extra words", () => {
        expect(linkFixture(["Arsenal SRL", "Fulham SRL"], [["Arsenal", "Fulham"]])).toMatchObject({
            matchId: null,
            candidateIds: [0],
        });
    });

    test("only offers a match when an extra word may name another club", () => {
        const fixture = linkFixture(["Independiente Rivadavia", "Lanus"], [["Independiente", "Lanus"]]);
        expect(fixture).toMatchObject({ matchId: null, candidateIds: [0] });
    });

    test("only offers a match when both names are misread", () => {
        expect(linkFixture(["Rona", "Cono"], [["Roma", "Como"]])).toMatchObject({ matchId: null, candidateIds: [0] });
    });

    test("does not link a short name that differs by dissimilar glyphs", () => {
        expect(linkFixture(["Rosa", "Fulham"], [["Roma", "Fulham"]]).matchId).toBeNull();
    });

    test("does not link a reserve team to the first team", () => {
        expect(linkFixture(["Barcelona B", "Girona"], [["Barcelona", "Girona"]]).matchId).toBeNull();
    });

    test("only offers an inexact match when the exact teams meet on another date", () => {
        const fixtures = [
            ["Aurelia Nova", "Fulham"],
            ["Aurelia", "Fulham", "2026-03-01"],
        ];
        expect(linkFixture(["Aurelia", "Fulham"], fixtures)).toMatchObject({ matchId: null, candidateIds: [0] });
    });
});

describe("a date without a year", () => {
    const linkByDate = (matchDay, when) => linkFixture(["Lazio", "Cagliari"], [["Lazio", "Cagliari", matchDay]], when);

    test("links a match one month ahead", () => {
        expect(linkByDate("2026-08-30", { date: [{ day: 30, month: 8 }] }).matchId).toBe(0);
    });

    test("does not link a match three months ahead", () => {
        expect(linkByDate("2026-11-03", { date: [{ day: 4, month: 11 }] }).cause).toBe("other_date");
    });

    test("does not link a settled slip to a match one month ahead", () => {
        expect(linkByDate("2026-08-30", { date: [{ day: 30, month: 8 }], isSettled: true }).cause).toBe("other_date");
    });

    test("takes its year from a placement date that has the month first", () => {
        const listReadings = (year) => [
            { day: 1, month: 10, year },
            { day: 10, month: 1, year },
        ];
        expect(linkByDate("2026-01-10", { date: listReadings(null), placed: listReadings(2026) }).matchId).toBe(0);
    });

    test("never puts the placement date in the future", () => {
        expect(linkByDate("2026-08-30", { placed: [{ day: 28, month: 8 }] }).cause).toBe("other_date");
    });
});

test("offers a player whose first name has another form", () => {
    const squads = [{ id: "robertson", name: "Andrew Robertson" }];
    expect(choosePlayer(squads, "Andy Robertson")).toEqual({
        candidates: [expect.objectContaining({ id: "robertson" })],
    });
});

test("offers both players of a surname when one is stored without a first name", () => {
    const squads = [{ name: "Montoya" }, { name: "Walter Montoya" }];
    expect(choosePlayer(squads, "MONTOYA").candidates).toMatchObject(squads);
});

describe("a name that matches no player", () => {
    const squads = ["Nico Pavan", "Harry Kane", "Daan van Dijk", "Marcus Thuram", "Rodri"].map((name) => ({ name }));

    test.each([
        ["PAURN N.", "Nico Pavan"],
        ["PAVAN M.", "Nico Pavan"],
        ["KANF H.", "Harry Kane"],
        ["ANE H.", "Harry Kane"],
        ["KAMEH", "Harry Kane"],
        ["UAN DIJX D.", "Daan van Dijk"],
        ["BDDRI", "Rodri"],
    ])("offers the player that %s may be a misreading of", (printed, name) => {
        expect(choosePlayer(squads, printed)).toEqual({ candidates: [expect.objectContaining({ name })] });
    });

    test.each(["THURAM K.", "Khephren Thuram", "Harry Wilson", "PELLEGRINI N."])("leaves %s unknown", (printed) => {
        expect(choosePlayer(squads, printed)).toEqual({ candidates: [] });
    });
});

test("links a full name that is printed surname first and has one wrong letter", () => {
    expect(choosePlayer([{ name: "Ciro Esposito" }], "ESPOSITO CTRO").found).toMatchObject({ name: "Ciro Esposito" });
});

describe("the candidates of a row", () => {
    test("say which of them has the teams the other way round", () => {
        expect(linkFixture(["Roma", "Torino"], [["Torino", "Roma"]])).toMatchObject({
            candidateIds: [0],
            reversedIds: [0],
        });
    });

    test("start with the nearest of equal rivals", () => {
        const fixtures = ["2026-08-09", "2026-08-02"].map((day) => ["Roma", "Torino", day]);
        expect(linkFixture(["Roma", "Torino"], fixtures).candidateIds).toEqual([1, 0]);
    });
});

test("a d read as cl is a misspelling of a player's name", () => {
    expect(hasMisspeltWord(playerProfile("Anclre Da Costa"), playerProfile("Andre Da Costa"))).toBe(true);
});
