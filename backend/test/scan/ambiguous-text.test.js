import { describe, expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

const HOME_WIN = "1X2            1         2.10";

describe("a league code whose digit is read as a letter", () => {
    test.each(["ITAI", "ITAi", "4410 ITAl"])("%s is removed before a known team", (code) => {
        expect(rowsOf(`${code} TORINO - LAZIO`, HOME_WIN)).toEqual(["TORINO/LAZIO result 1 @2.1"]);
    });

    test("the same letters stay in an unknown team's name", () => {
        expect(rowsOf("BELI MANASTIR - OSIJEK", HOME_WIN)).toEqual(["BELI MANASTIR/OSIJEK result 1 @2.1"]);
    });
});

describe("a rule of asterisks that is read as letters", () => {
    test.each(["X X X X X X * X X X X X X X X X X X X?", "** * X * * k ** * A * ** * X * * *?"])(
        "%s is not part of the bet above it",
        (rule) => {
            expect(rowsOf("Torino - Lazio", "Doppia Chance: 1X        1.40", rule)).toEqual([
                "Torino/Lazio double_chance 1X @1.4",
            ]);
        },
    );
});

describe("a builder with dashes for bullets", () => {
    const readBuilderRows = (...conditions) =>
        rowsOf("Everton v Fulham", "Bet Builder                   4.20", "- Match Result - Draw", ...conditions);

    test("a condition that wraps before its own dash is one row", () => {
        expect(readBuilderRows("- Away Team Total Corners", "- Under 3.5")).toEqual([
            "Everton/Fulham result X",
            "Everton/Fulham corners_away under 3.5",
        ]);
    });

    test("a bare goals line after a complete condition keeps its row", () => {
        expect(readBuilderRows("- Total Corners - Over 8.5", "- Under 3.5")).toHaveLength(3);
    });

    test("a bare goals line after an implied Yes keeps its row", () => {
        expect(readBuilderRows("- Both Teams To Score", "- Over 2.5")).toHaveLength(3);
    });
});

describe("a second figure after a single's price", () => {
    const readSingleRows = (returnLine) =>
        rowsOf("Everton v Fulham", "Match Result", "Everton @ 1.70          30.00", returnLine);

    test("is the stake input if the return is their product", () => {
        expect(readSingleRows("Estimated Returns: 51.00")).toEqual(["Everton/Fulham result 1 @1.7"]);
    });

    test("leaves the price flagged if the return is another amount", () => {
        expect(readSingleRows("Estimated Returns: 90.00")).toEqual(["Everton/Fulham result 1 @?"]);
    });
});

test("a day with a misread digit gives no date", () => {
    const { rows } = readPhotos(["Serie A - sab l6 gen 18:00", "Torino - Lazio", HOME_WIN].join("\n"));
    expect(rows[0].date).toBeNull();
});

test("a blurred first leg priced 2/1 keeps its row", () => {
    const createLeg = (match, market, selection) => [
        `Event:        ${match}`,
        "Starts:       10/01/27 14:00",
        `Market:       ${market}`,
        `Selection:    ${selection}`,
        "",
    ];
    const rows = rowsOf(
        ...createLeg("~~~~~~~~~~~~~~~~~~", "Player Shots", "1 \ufffd?           2/1"),
        ...createLeg("Torino v Lazio", "Match Result", "Draw           9/4"),
        ...createLeg("Everton v Fulham", "Both Teams To Score", "Yes            4/5"),
        ...createLeg("Leeds v Burnley", "Both Teams To Score", "No             5/4"),
    );
    expect(rows.map((row) => row.split(" ")[0])).toEqual(["?", "Torino/Lazio", "Everton/Fulham", "Leeds/Burnley"]);
});

test("a builder's bare 2 that no condition uses keeps a flagged row in printed order", () => {
    const conditions = ["2", "MULTIGOL 1-3 OSPITE: SI", "U/O 8.5 CORNER:", "OVER"];
    expect(rowsOf("Torino - Lazio", "Bet Builder                   4.20", ...conditions)).toEqual([
        "Torino/Lazio ? ?",
        "Torino/Lazio multigoal_away 1-3",
        "Torino/Lazio corners over 8.5",
    ]);
});
