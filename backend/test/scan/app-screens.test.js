import { expect, test } from "vitest";
import { rowsOf } from "./typed-pages.js";

test("a half with a running clock is not the bet's period", () => {
    const rows = rowsOf("Over 1.5 Goals      2.50", "Over/Under 1.5 Goals", "Leeds v Fulham", "2nd Half 63:18");
    expect(rows).toEqual(["Leeds/Fulham goals over 1.5 @2.5"]);
});

test("FT after a final score is not part of the bet", () => {
    const rows = rowsOf("West Ham                   4/5", "Half Time", "West Ham 2 - 1 Brighton     FT");
    expect(rows).toEqual(["West Ham/Brighton result_1h 1 @1.8"]);
});

test("an empty stake input after the price is not a line", () => {
    const rows = rowsOf("Lecce v Como - Over/Under 3.5 Goals", "Over 3.5 Goals @ 1.54          0.00");
    expect(rows).toEqual(["Lecce/Como goals over 3.5 @1.54"]);
});

test("remove buttons in the column of the live scores are no draws", () => {
    const rows = rowsOf(
        "LIVE 57'                1 - 0",
        "Lecco - Novara              X",
        "1X2            1         2.10",
        "",
        "LIVE 52'                1 - 0",
        "Bari - Empoli               X",
        "U/O 2.5        Over      1.90",
    );
    expect(rows).toEqual(["Lecco/Novara result 1 @2.1", "Bari/Empoli goals over 2.5 @1.9"]);
});

test("a match after its market may wrap at its separator", () => {
    const rows = rowsOf(
        "Yes                                   4/7",
        "Both Teams To Score - Go Ahead Eagles v",
        "Feyenoord",
    );
    expect(rows).toEqual(["Go Ahead Eagles/Feyenoord btts yes @1.57"]);
});

test("a builder may print its match twice", () => {
    const rows = rowsOf(
        "Bet Builder    4.50",
        "Leeds v Fulham",
        "Leeds 1 - 0 Fulham",
        "Match Result: Leeds",
        "Total Goals: Over 2.5",
    );
    expect(rows).toEqual(["Leeds/Fulham result 1", "Leeds/Fulham goals over 2.5"]);
});

test("the pick beside a builder's heading is no condition", () => {
    const rows = rowsOf("ROMA - COMO", "MY COMBO        SI     4,65", " 1 TEMPO: ESITO 1X2: 1", " GOAL/NOGOAL: GOAL");
    expect(rows).toEqual(["ROMA/COMO result_1h 1", "ROMA/COMO btts yes"]);
});

test("an early-payout market keeps its row in a builder", () => {
    const rows = rowsOf(
        "BET BUILDER @ 3/1",
        "Leeds",
        "2Up&Win - Early Payout",
        "No",
        "Both Teams to Score",
        "Leeds v Fulham",
    );
    expect(rows).toHaveLength(2);
});

test("the winner of a match is no tournament bet", () => {
    const rows = rowsOf("Calcio - La Liga", "Vincente incontro 1X2    Siviglia    2,31", "Vincita potenziale  23,10");
    expect(rows).toEqual(["? ? ? @?"]);
});
