import { describe, expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

const HEADING = ["Torino - Udinese", "Bet Builder                                       4,60"];
const FLAGGED = expect.stringMatching(/^\? \?/);

const readConditions = (...lines) => rowsOf(...HEADING, ...lines).map((row) => row.replace("Torino/Udinese ", ""));

describe("a condition keeps a flagged row", () => {
    test("when its market is unknown", () => {
        const rows = readConditions("Doppia chance: 1X", "Sfida bomber: Zapata", "Goal/No Goal: Goal");
        expect(rows).toEqual(["double_chance 1X", FLAGGED, "btts yes"]);
    });

    test("when its unknown market opens a list", () => {
        const rows = readConditions("Sfida bomber Zapata / Entrambe segnano No / Doppia chance 12");
        expect(rows).toEqual([FLAGGED, "btts no", "double_chance 12"]);
    });

    test("when it is the last and garbled", () => {
        const rows = readConditions("Doppia chance: 1X", "Goal/No Goal: Goal", "Undao/Orir. Ovon?");
        expect(rows).toEqual(["double_chance 1X", "btts yes", FLAGGED]);
    });

    test("when it is the last and only a long blur of its end is left", () => {
        const rows = readConditions("Doppia chance: 1X", "Goal/No Goal: Goal", " ".repeat(12) + "~".repeat(32));
        expect(rows).toEqual(["double_chance 1X", "btts yes", FLAGGED]);
    });

    test("when only a gap of one line is left of it", () => {
        const rows = readConditions("Doppia chance: 1X", "", "Goal/No Goal: Goal");
        expect(rows).toEqual(["double_chance 1X", FLAGGED, "btts yes"]);
    });

    test("when it is the first and only a gap of one line is left of it", () => {
        expect(readConditions("", "Doppia chance: 1X", "Goal/No Goal: Goal")).toEqual([
            FLAGGED,
            "double_chance 1X",
            "btts yes",
        ]);
    });

    test("when only its number is left of it", () => {
        const rows = readConditions("1) Doppia chance: 1X", "2) Goal/No Goal: Goal", "3) ..-", "4) Multigol: 1-3");
        expect(rows).toEqual(["double_chance 1X", "btts yes", FLAGGED, "multigoal 1-3"]);
    });

    test("when the heading counts it, also in a multiple", () => {
        const builder = ["Torino - Udinese", "Bet Builder (3 selezioni)    4,60", "1X2: 1", "Goal/No Goal: Goal"];
        const { rows } = readPhotos([...builder, "Roma - Lazio", "1X2: X    3,10"].join("\n"));
        expect(rows[2]).toMatchObject({ groupOdds: 4.6, causes: { market: "not_shown" } });
    });

    test("when the first of its two lines is blurred", () => {
        const rows = readConditions("Doppia chance", "1X", "~~~~~~~~~~~~", "Under 4.5 Corner", "Multigol", "1-3");
        expect(rows).toEqual(["double_chance 1X", FLAGGED, "multigoal 1-3"]);
    });

    test("when it lacks the separate pick that the others have", () => {
        const rows = readConditions("Double Chance        1X", "Total Goals          Over 2.5", "Both Teams to Score");
        expect(rows).toEqual(["double_chance 1X", "goals over 2.5", FLAGGED]);
    });

    test("when it lacks the separate market that the others have", () => {
        const rows = readConditions("                     2", "Doppia chance        X2", "Multigol             1-3");
        expect(rows).toEqual([FLAGGED, "double_chance X2", "multigoal 1-3"]);
    });
});

test("a pick stays with the market above it when the other conditions have that order", () => {
    const rows = readConditions("Goal/NoGoal", "Goal", "Somma Goal Finale", "2", "Esito Finale", "1");
    expect(rows).toEqual(["btts yes", "other", "result 1"]);
});

test("a player's name that wraps in the pick column stays whole", () => {
    const rows = readConditions(
        "Doppia chance      1X",
        "Marcatore          Ricky van",
        "                   Wolfswinkel",
    );
    expect(rows).toEqual(["double_chance 1X", "scorer yes 1 Ricky van Wolfswinkel"]);
});

test("To win is a market when no amount follows it", () => {
    expect(readConditions("To win            Udinese", "Total Goals       Over 2.5")).toEqual([
        "result 2",
        "goals over 2.5",
    ]);
});

test("combined odds below the last builder of a multiple are its price when the return confirms it", () => {
    const builder = ["Torino - Udinese", "Bet Builder", "1X2: 1", "Goal/No Goal: Goal", "Combined odds    4.00"];
    const slip = readPhotos(["Roma - Lazio", "1X2: X    3.10", ...builder, "Stake 10.00", "Returns 124.00"].join("\n"));
    expect(slip).toMatchObject({ totalOdds: 12.4, rows: [{ odds: 3.1 }, { groupOdds: 4 }, { groupOdds: 4 }] });
});

test("a comma divides two complete conditions that would also read as one", () => {
    expect(readConditions("Zapata Goalscorer, Over 2.5 Goals")).toEqual(["scorer yes 1 Zapata", "goals over 2.5"]);
});

test.each([" | ", ": "])("two conditions with %j before each pick are a builder without a heading", (separator) => {
    const slip = readPhotos(`Torino - Udinese\n1X2${separator}1 + U/O Ospite 0.5${separator}Over    4,60`);
    expect(slip).toMatchObject({ type: "builder", rows: [{ market: "result" }, { market: "goals_away" }] });
});

describe("a heading that may also name a market", () => {
    const readType = (...lines) => readPhotos(["Torino - Udinese", "Combo partita    4,60", ...lines].join("\n")).type;

    test("heads a builder above two bets", () => {
        expect(readType("DC: 12", "Ultimo Marcatore Zapata: Si")).toBe("builder");
    });

    test("heads a single above one combined market", () => {
        expect(readType("1X2 + U/O 2.5: 1 + Over")).toBe("single");
    });
});

test("a row number beside the shared price does not prevent a builder without a heading", () => {
    const conditions = ["First Goalscorer - Joel Piroe", "Number Of Goals - 2-5", "Both Teams To Score - Yes"];
    const slip = readPhotos(["1  Leeds - Fulham        @6.10", "657  AMI", ...conditions].join("\n"));
    expect(slip).toMatchObject({ type: "builder", rows: { length: 3 } });
});

test("a whole bet below several blurred lines keeps a flagged row above it", () => {
    const rows = rowsOf(
        "~~~~~~~~~~~~~~~~",
        "~~~~~~~~~~~                    ~~~~",
        "~~~~~~~~~~~~~~~~~~",
        "Goal/No Goal: Goal",
        "",
        "Puntata 10,00",
        "Vincita 46,00",
    );
    expect(rows).toEqual([FLAGGED, FLAGGED]);
});

test("a market that lost its pick is not merged with the condition below it", () => {
    const rows = readConditions("Multigol             1-3", "Doppia chance", "1X2 Cartellini       2");
    expect(rows).toEqual(["multigoal 1-3", "double_chance ?", "other"]);
});

test("a row of a table may label both its market and its pick", () => {
    const rows = readConditions("Scomm. 1: 1X2 + GG/NG         Es.: 1 + GG", "Scomm. 2: U/O 9.5 CORNER      Es.: OVER");
    expect(rows).toEqual(["combo 1+gg", "corners over 9.5"]);
});

test("a score beside the match is no condition", () => {
    const rows = rowsOf("Torino - Udinese     2-2     My Combo     4,60", "GG/NG: NG", "U/O 2.5: UNDER");
    expect(rows).toEqual(["Torino/Udinese btts no", "Torino/Udinese goals under 2.5"]);
});

test("unknown words that end in a colon beside the price are a builder's heading", () => {
    const rows = rowsOf("Torino - Udinese", "Mega Mix, all to win:        4,60", "GG/NG: NG", "U/O 2.5: UNDER");
    expect(rows).toEqual(["Torino/Udinese btts no", "Torino/Udinese goals under 2.5"]);
});

test("a gap between the last condition and the builder's price keeps a flagged row", () => {
    const lines = ["Torino - Udinese", "Doppia chance: 1X", "Goal/No Goal: Goal", "", HEADING[1]];
    expect(rowsOf(...lines)).toHaveLength(3);
});

test("a gap below a builder that no other leg has keeps a flagged row", () => {
    const otherLegs = ["Roma - Lazio", "1X2: X          3,10", "Como - Lecce", "1X2: 1          1,80"];
    expect(readConditions("Doppia chance: 1X", "Goal/No Goal: Goal", "", ...otherLegs)[2]).toEqual(FLAGGED);
});

test("a condition does not mean yes while a No beside it is unused", () => {
    const rows = readConditions("Over 9.5 Corners", "Both Teams To Score", "Status       No", "Over 2.5 Goals");
    expect(rows).not.toContain("btts yes");
});

test("bars in running text are no columns of a table", () => {
    const lines = ["DC | X2 + O/U OSPITE 0.5 | OVER + TOTALE      9.95", "CORNER | OVER 9.5 + GG/NG PT | GG"];
    expect(rowsOf("Torino - Udinese", ...lines)).toHaveLength(4);
});

test.each(["\n", ", "])("a total that %j parts from a scorer is a second condition", (separator) => {
    const rows = rowsOf("Torino - Udinese", `Sam Long to score${separator}Over 2.5 goals`, "@ 4/1");
    expect(rows).toEqual(["Torino/Udinese scorer yes 1 Sam Long", "Torino/Udinese goals over 2.5"]);
});
