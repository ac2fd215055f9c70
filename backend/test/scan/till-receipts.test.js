import { expect, test } from "vitest";
import { rowsOf } from "./typed-pages.js";

test("a bare slash separates teams of several words", () => {
    const rows = rowsOf(
        "14:00 WERDER BREMEN/RB LEIPZIG",
        "  MATCH PRICES",
        "  DRAW               PRICE 3.10",
        "19:45 TORINO/ROMA",
        "  HALF TIME/FULL TIME",
        "  ROMA/TORINO        PRICE 21.00",
    );
    expect(rows).toEqual(["WERDER BREMEN/RB LEIPZIG result X @3.1", "TORINO/ROMA ht_ft 2/1 @21"]);
});

test("a misread league code below the date is no player", () => {
    const rows = rowsOf(
        "10/01 15:00   LAZIO - COMO",
        "ITAI          MARCATORE     PAVAN N.    2,04",
        "10/01 20:45   MILAN - NAPOLI",
        "ITA1          DC            1X          1,25",
    );
    expect(rows[0]).toBe("LAZIO/COMO scorer yes 1 PAVAN N. @2.04");
});

test("a league code that is also a word is no condition of a builder", () => {
    const rows = rowsOf(
        "FRA 1   MONACO - LILLE",
        "19991   MY COMBO              2.95",
        "        GOAL/NOGOAL: NOGOAL",
        "        U/O 2.5: OVER",
    );
    expect(rows).toEqual(["MONACO/LILLE btts no", "MONACO/LILLE goals over 2.5"]);
});

test("a digit in pen beside a builder's match is no condition", () => {
    const rows = rowsOf(
        "FULHAM - LIVERPOOL     2",
        "* TOTAL GOALS OVER 2.5",
        "* CORRECT SCORE 3-0",
        "BET BUILDER    9.05",
    );
    expect(rows).toEqual(["FULHAM/LIVERPOOL goals over 2.5", "FULHAM/LIVERPOOL correct_score 3-0"]);
});

test("a sign may end in a colon before its price", () => {
    expect(rowsOf("TORINO - ROMA", "ESITO FINALE 1X2      2: 2.07")).toEqual(["TORINO/ROMA result 2 @2.07"]);
});

test("DOPPIA between a match and its price is a market", () => {
    expect(rowsOf("Torino - Roma", "DOPPIA", "Esito 1X      quota 1,35")).toEqual([
        "Torino/Roma double_chance 1X @1.35",
    ]);
});

test("a bracket may close at the start of a wrapped line", () => {
    const rows = rowsOf("Bayer Leverkusen v Bayern Munich - BTTS (90   1.74", "Mins) - Yes");
    expect(rows).toEqual(["Bayer Leverkusen/Bayern Munich btts yes @1.74"]);
});

test("a competition's label that lost its colon makes no tournament bet", () => {
    const rows = rowsOf("Fiorentina - Inter", "Manif. Italia Serie A", "Risultato Esatto: 1-1    5,55");
    expect(rows).toEqual(["Fiorentina/Inter correct_score 1-1 @5.55"]);
});

test("a league's number and the day after it are no price", () => {
    const rows = rowsOf("Monaco v Lille", "Ligue 1,10 Jan 14:00", "Both Teams To Score: No    1.61");
    expect(rows).toEqual(["Monaco/Lille btts no @1.61"]);
});

test("a combined pick below a blurred line is flagged", () => {
    expect(rowsOf("Torino - Roma", "~~~~~~~~~~~~~~~~~~~~~~", "Draw & Over 2.5     3.10")[0]).toMatch(
        /^Torino\/Roma \? \?/,
    );
});
