import { expect, test } from "vitest";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { photoOf, rowsOf, summaryOf } from "./typed-pages.js";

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

test.each([
    ["O 2-4", "Home Team Goal Range", "multigoal_home 2-4"],
    ["X X/1", "Half Time/Full Time", "ht_ft X/1"],
    ["x Under 1.5", "Total Goals", "goals under 1.5"],
])("the icon that hangs before %j is not part of the pick", (pick, market, expected) => {
    expect(rowsOf(`${pick}        9/4`, `  ${market}`, "  Verona v Lecce")).toEqual([`Verona/Lecce ${expected} @3.25`]);
});

test("a cross before a team is an icon if it precedes another pick too", () => {
    const firstLeg = ["X Under 1.5      9/4", "  Total Goals", "  Verona v Lecce"];
    const rows = rowsOf(...firstLeg, "X Fulham         6/5", "  Match Result", "  Leeds v Fulham");
    expect(rows[1]).toBe("Leeds/Fulham result 2 @2.2");
});

test("the doubt about a ring does not spread to the pick", () => {
    const page = photoOf("o Over 2.5    4/9\nTotal Goals\nLeeds v Fulham");
    Object.assign(page.lines[0].cells[0], { doubtful: true, doubts: ["o"] });
    expect(summaryOf(readSlip([page]))).toEqual(["Leeds/Fulham goals over 2.5 @1.44"]);
});

test("a score of nil may be read as a letter", () => {
    const rows = rowsOf("Verona           2", "Fiorentina       o", "1X2 Finale", "1             3.16");
    expect(rows).toEqual(["Verona/Fiorentina result 1 @3.16"]);
});

test.each(["Double Chance +2", "Double Chance ACCA BOOST"])("the badge in %j is not part of the market", (market) => {
    expect(rowsOf("Leeds or Draw     1.57", market, "Leeds v Fulham")).toEqual(["Leeds/Fulham double_chance 1X @1.57"]);
});

test("a button far below the last leg is not its player", () => {
    const rows = rowsOf("Real Madrid vs Girona", "U/O 5.5 PARATE    OVER    2.84", "", "Rigiocala Subito");
    expect(rows).toEqual(["Real Madrid/Girona saves over 5.5 @2.84"]);
});

test("a cross in the corner of a lost single is no draw", () => {
    const rows = rowsOf("Atalanta - Napoli                  X", "Asian Handicap    1 (-1.5)      2.52");
    expect(rows).toEqual(["Atalanta/Napoli asian_handicap 1 -1.5 @2.52"]);
});

test("the half and the minute after a score are not part of the bet", () => {
    const rows = rowsOf("Lecce 0:1 Milan       1T 38", "Under 2.5              2.00", "Totale gol");
    expect(rows).toEqual(["Lecce/Milan goals under 2.5 @2"]);
});

test("a scoreboard may be split before its score", () => {
    const rows = rowsOf("Man City   1-1 Wolves", "Correct Score", "2-1                          7.50");
    expect(rows).toEqual(["Man City/Wolves correct_score 2-1 @7.5"]);
});

test("Home in the tab bar is not part of the last bet", () => {
    const rows = rowsOf("Leeds v Fulham", "Over 2.5       6/4", "Total Goals", "Home   Sports   In-Play   My Bets");
    expect(rows).toEqual(["Leeds/Fulham goals over 2.5 @2.5"]);
});

test("a fraction is a price if its decimal is printed below it", () => {
    const rows = rowsOf("Leeds v Fulham", "Total Corners", "Under 9.5       10/11", "         Decimal 1.91");
    expect(rows).toEqual(["Leeds/Fulham corners under 9.5 @1.91"]);
});

test("a final score beside the date is not part of the bet", () => {
    const rows = rowsOf(
        "SERIE A  10/01 - 15:00     FINALE 4-2",
        "LECCE - LAZIO",
        "GG/NG: GOAL                      1.56",
    );
    expect(rows).toEqual(["LECCE/LAZIO btts yes @1.56"]);
});

test("a button after the live score is not part of the bet", () => {
    const rows = rowsOf("Verona @ 2/7", "Match Result", "Como v Verona", "LIVE  0-1 43 mins  WATCH");
    expect(rows).toEqual(["Como/Verona result 2 @1.29"]);
});

test("a word far below the last leg does not change its market", () => {
    const legs = [
        "Leeds v Fulham",
        "Draw          5/2",
        "Match Result",
        "Como v Roma",
        "Under 3.5     4/6",
        "Total Goals",
    ];
    expect(rowsOf(...legs, "", "Home")[1]).toBe("Como/Roma goals under 3.5 @1.67");
});

test.each(["10 Mins", "Minuto 30"])("%j with no score is not dropped as a clock", (period) => {
    expect(rowsOf("Arsenal v Chelsea", "Match Result", period, "Draw  1.20")[0]).not.toContain("result X");
});

test("a live score above the price is no bet", () => {
    const rows = rowsOf("Arsenal v Chelsea", "Match Result: Arsenal", "Score: 1-0", "1.45");
    expect(rows).toEqual(["Arsenal/Chelsea result 1 @1.45"]);
});

test("(+2) above 3-Way is no payout badge", () => {
    expect(rowsOf("Arsenal v Chelsea", "Chelsea (+2)  1.45", "3-Way")[0]).not.toContain("result 2");
});

test("+2 after the market may be a handicap", () => {
    expect(rowsOf("Arsenal v Chelsea", "Match Result +2", "Chelsea  1.45")[0]).not.toContain("result 2");
});

test("an X before a pick with its own line may be a draw", () => {
    const rows = rowsOf("  Inter - Milan", "X Under 2.5  4.50", "  Roma - Lazio", "1 Over 2.5  2.85");
    expect(rows[0]).not.toContain("goals under");
});
