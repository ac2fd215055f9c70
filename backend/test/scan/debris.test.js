import { describe, expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

const FIRST_LEG = ["TORINO - UDINESE", "ESITO FINALE 1X2      1        1,85"];
const SECOND_LEG = ["ROMA - LAZIO", "U/O 2,5               OVER     2,10"];

const readLines = (...lines) => readPhotos(lines.join("\n"));

describe("a bet with OCR debris", () => {
    test.each([
        ["a stray number", "81 TEMPO: ESITO 1X2: X"],
        ["a row number", "05 Draw Full Time Result Yes"],
        ["a letter fused to a word", "3 TEMPO:OESITO 1X2: X"],
        ["an initial read as a digit", "MUNOZ 1. TIRI OVER 0.5 IN PORTA"],
        ["a team that fits neither side", "Double Chance & Total Goals: Draw or Lqzlqo & Under 3.5"],
        ["a zero read as a letter", "Total Corners: Over 1O"],
        ["SI read as ST", "LINDQVIST E. AMMONITO: ST"],
    ])("has its market flagged for %s", (_description, text) => {
        const { rows } = readLines("ROMA - LAZIO", `${text}     2,10`);
        expect(rows).toMatchObject([{ home: "ROMA", market: null }]);
    });

    test("is flagged when two bets share one price", () => {
        const { rows } = readLines("ROMA - LAZIO", "Full Time Result: Draw     Total Corners: Over 9.5     2,10");
        expect(rows).toMatchObject([{ market: null, causes: { market: "ambiguous" } }]);
    });

    test.each([
        ["a plus before its line", "U/O +2,5     OV", "goals over 2.5"],
        ["& read as 8", "Double Chance 8 Total Goals: Draw or Lazio 8 Under 1.5", "combo X2+under 1.5"],
        ["& read as 8 before the market", "Lazio 8 No     Result 8 Both Teams to Score", "combo 2+ng"],
        ["the initial I read as 1", "MUNOZ 1. U/O 0.5 ASSIST: OVER", "player_assists over 0.5 MUNOZ I."],
        ["the row number 01", "01 Lazio     Match Odds", "result 2"],
    ])("is read despite %s", (_description, text, expected) => {
        expect(rowsOf("ROMA - LAZIO", `${text}     2,60`)).toEqual([`ROMA/LAZIO ${expected} @2.6`]);
    });
});

describe("an unreadable leg with a doubtful number", () => {
    const legs = [...FIRST_LEG, "ROMA - LAZIO", "U/O 2,5 91x06?        OVER     2,10"];

    test("has its price offered when no total confirms it", () => {
        expect(readLines(...legs).rows[1]).toMatchObject({ market: null, odds: null, offers: { odds: 2.1 } });
    });

    test("keeps a price that the total confirms", () => {
        expect(readLines(...legs, "QUOTA TOTALE 3,88").rows[1]).toMatchObject({ market: null, odds: 2.1 });
    });
});

describe("an amount in the footer", () => {
    test("is not the price of a single when it follows a count of lines", () => {
        const rows = rowsOf("Leeds v Fulham", "Match Result: Draw", "Single     1 x 7.50", "Total Stake     7.50");
        expect(rows).toEqual(["Leeds/Fulham result X @?"]);
    });

    test("is not the total odds of a multiple when it follows a count of lines", () => {
        const slip = readLines(...FIRST_LEG, ...SECOND_LEG, "Double     1 x 20.00", "Total Stake     20.00");
        expect(slip).toMatchObject({ totalOdds: 3.88, warnings: [] });
    });

    test("belongs to its label across doubtful text", () => {
        expect(readLines(...FIRST_LEG, "IMPORTO SCOMMESSO     6W6?     10,00").stake).toBe(10);
    });

    test("is not read with a leading zero", () => {
        expect(readLines(...FIRST_LEG, "Stake: 080").stake).toBeNull();
    });

    test("is flagged as a price when it equals the stake and contradicts the return", () => {
        const { rows } = readLines("Leeds v Fulham", "Match Result: Draw     2.00", "Stake 2.00", "Returns 2.89");
        expect(rows).toMatchObject([{ odds: null, causes: { odds: "total_differs" } }]);
    });
});

describe("a builder without a readable match keeps a row for each condition", () => {
    test("when its heading is blurred", () => {
        const conditions = [
            "Double Chance & Total Goals - Freiburg or Draw & Over 2.5",
            "2nd Half Total Goals - Over 0.5",
        ];
        const { rows } = readLines(
            ...FIRST_LEG,
            "",
            "~~~~~~~~~~~~",
            "~~~~~~~~~~~                    ~~~~",
            ...conditions,
            "",
            ...SECOND_LEG,
        );
        expect(rows.map(({ words }) => words)).toEqual(expect.arrayContaining(conditions));
    });

    test("when several conditions are garbled", () => {
        const conditions = [
            "Full Time Result - Man City",
            "Total Shots Over 24.5",
            "Total Shotsr on Targeti c Under 8.5",
            "Asian Handicap - Aston Villa (-0.5)",
        ];
        const { rows } = readLines(
            ...FIRST_LEG,
            "",
            "BET BUILDER                    1,33",
            ...conditions,
            "",
            ...SECOND_LEG,
        );
        expect(rows.filter(({ group }) => group).map(({ words }) => words)).toEqual(conditions);
    });
});

test("a garbled first leg keeps a row when its line has a time and a price", () => {
    const rows = rowsOf(
        "17:30   Nottmq Forestq             6,00",
        "",
        ...FIRST_LEG.map((line) => `    ${line}`),
        "",
        ...SECOND_LEG.map((line) => `    ${line}`),
    );
    expect(rows).toHaveLength(3);
});

test("a condition with a misread initial is not joined to the one above", () => {
    const rows = rowsOf("ROMA - LAZIO", "G/NG: GOL", "MUNOZ 1. U/O 0.5 ASSIST: OVER", "My Combo     3,10");
    expect(rows).toEqual(["ROMA/LAZIO btts yes", "ROMA/LAZIO player_assists over 0.5 MUNOZ I."]);
});

test("a market that is fused with its pick keeps the words that wrap below it", () => {
    const rows = rowsOf("ROMA - LAZIO", "DYBALA P. U/O 0.5 TIRI OVER     2,10", "IN PORTA", "", ...FIRST_LEG);
    expect(rows[0]).toBe("ROMA/LAZIO player_shots_on_target over 0.5 DYBALA P. @2.1");
});

describe("no extra row", () => {
    test("comes from a blurred line of column headers", () => {
        expect(
            readLines("SCOMMESSA?   ~~~~~~   ESITO?   QUOTA?", "ROMA - LAZIO   1X2: 1          1,85").rows,
        ).toHaveLength(1);
    });

    test("comes from the receipt's date and number", () => {
        expect(readLines(...FIRST_LEG, ...SECOND_LEG, "Giocata del 10/01/27 09:43 - Ric. 413941").rows).toHaveLength(2);
    });
});
