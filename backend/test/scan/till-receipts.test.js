import { expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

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

test("a digit beside a builder's match is flagged, as it may be in pen or a printed pick", () => {
    const rows = rowsOf(
        "FULHAM - LIVERPOOL     2",
        "* TOTAL GOALS OVER 2.5",
        "* CORRECT SCORE 3-0",
        "BET BUILDER    9.05",
    );
    expect(rows).toEqual([
        "FULHAM/LIVERPOOL ? ?",
        "FULHAM/LIVERPOOL goals over 2.5",
        "FULHAM/LIVERPOOL correct_score 3-0",
    ]);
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

test("an event's code after the market is not part of it", () => {
    const rows = rowsOf("Marsiglia - Lille      OV     3.03", "UND/OV 2,5 - 9324 - 10/01 20:45");
    expect(rows).toEqual(["Marsiglia/Lille goals over 2.5 @3.03"]);
});

test("the sport and country of the next leg do not continue a pick", () => {
    const rows = rowsOf("PALERMO - CATANZARO", "DOPPIA CHANCE        1X  2,10", "PAL.37031            CALCIO FRA");
    expect(rows).toEqual(["PALERMO/CATANZARO double_chance 1X @2.1"]);
});

test.each(["1.28v", "1.28ok"])("a tick in pen does not hide the price in %j", (price) => {
    expect(rowsOf("MONACO V LILLE", `UNDER 2.5 GOALS    ${price}`)).toEqual(["MONACO/LILLE goals under 2.5 @1.28"]);
});

test("COMBINATA below a match heads a builder, whose price is not the total", () => {
    const builder = ["PALERMO-CATANZARO", "SCOMMESSA COMBINATA", "DOPPIA CH.      12", "1X2 1T          X"];
    const rows = rowsOf("LAZIO-COMO", "1X2             1         1,50", ...builder, "                QUOTA     2,57");
    expect(rows.slice(1)).toEqual(["PALERMO/CATANZARO double_chance 12 @2.57", "PALERMO/CATANZARO result_1h X @2.57"]);
});

test("a market that runs into its pick wraps in its own column", () => {
    const rows = rowsOf(
        "Como - Verona    Esito Finale       1         2,05",
        "Lazio - Genoa    Esito Finale       X         3,05",
        "Roma - Parma     Number of Shots on Over 9.5  1,37",
        "                 Target",
    );
    expect(rows[2]).toBe("Roma/Parma shots_on_target over 9.5 @1.37");
});

test("a dotted kick-off time before a bet is not its price", () => {
    const rows = rowsOf(
        "4692    Leeds - Fulham",
        "19.45   Draw No Bet: Home      2/7",
        "1004    Man City - Wolves",
        "17.30   Draw No Bet: Home     8/11",
        "1302    Burnley - Everton",
        "19.45   Draw No Bet: Home    11/10",
    );
    expect(rows.map((row) => row.split("@")[1])).toEqual(["1.29", "1.73", "2.1"]);
});

test("a known away name may wrap in its own column", () => {
    const rows = rowsOf(
        "Wolfsburg       v       Borussia",
        "                        Dortmund",
        "Draw No Bet: Away     4/5",
    );
    expect(rows).toEqual(["Wolfsburg/Borussia Dortmund draw_no_bet 2 @1.8"]);
});

test.each(["Outcome", "Result"])("%s labels the pick where no other label does", (label) => {
    const rows = rowsOf(
        "Selection details                Price",
        "Event     Como v Lazio",
        "Market    Both Teams To Score",
        `${label.padEnd(10)}No                      1.83`,
    );
    expect(rows).toEqual(["Como/Lazio btts no @1.83"]);
});

test("a range may be fused with its price", () => {
    const rows = rowsOf("Lazio v Como", "2-5-4/5", "Home Team Goal Range");
    expect(rows).toEqual(["Lazio/Como multigoal_home 2-5 @1.8"]);
});

test("a shop's address is no match among legs that use v", () => {
    const rows = rowsOf("      FULHAM ROAD - CHELSEA", "", "DRAW                 11/4", "MATCH RESULT", "LAZIO V COMO");
    expect(rows).toEqual(["LAZIO/COMO result X @3.75"]);
});

test("Wager before a market does not start the footer", () => {
    const rows = rowsOf("Game     Leeds v Fulham", "Wager    Shown A Card", "Result   Kevin Schade    4/9");
    expect(rows).toEqual(["Leeds/Fulham player_card yes Kevin Schade @1.44"]);
});

test("H. before a time is no handicap", () => {
    const rows = rowsOf("NORWICH - LEEDS", "SEGNO 1X2                  X", "H.  15:00         QUOTA 3.09");
    expect(rows).toEqual(["NORWICH/LEEDS result X @3.09"]);
});

test("a bar may be read as I before Total", () => {
    expect(rowsOf("Leeds v Fulham", "Over 2.5 I Total Goals    13/8")).toEqual(["Leeds/Fulham goals over 2.5 @2.63"]);
});

test("a final score above its price is the bet", () => {
    expect(rowsOf("LECCE V NAPOLI", "FINAL SCORE / 3-1", "             @ 9/1")).toEqual([
        "LECCE/NAPOLI correct_score 3-1 @10",
    ]);
});

test("ES. labels a pick", () => {
    const rows = rowsOf("LAZIO - ROMA", "PARZIALE / FINALE", "ES. PAREGGIO / ROMA      Q. 3.24");
    expect(rows).toEqual(["LAZIO/ROMA ht_ft X/2 @3.24"]);
});

test("a league code in brackets is not part of the bet", () => {
    const rows = rowsOf("Marsiglia-Lione", "06/02 20:45 [FRA1]", "Marcatore:Tolisso      2.34");
    expect(rows).toEqual(["Marsiglia/Lione scorer yes 1 Tolisso @2.34"]);
});

test("a stamped date in a leg is not its kick-off", () => {
    const firstLeg = ["Serie A   10/01 14:00", "Lazio v Roma", "Draw - Match Result    5/2"];
    const secondLeg = ["Ligue 1   10/01 14:00", "Nice v Lille", "Draw - Match Result    9/4    3 JAN 2027"];
    const { rows } = readPhotos([...firstLeg, "", ...secondLeg].join("\n"));
    expect(rows[1].date).toEqual(rows[0].date);
});

test("the B of a wrapped league marks no banker", () => {
    const rows = rowsOf("17915 JUVE STABIA - PALERMO (SERIE", "B)", "G/NG: GOL        2,85");
    expect(rows).toEqual(["JUVE STABIA/PALERMO btts yes @2.85"]);
});

test("the counter of a single is no pick", () => {
    const rows = rowsOf("EVENTO 1/1", "NIZZA VS LIONE", "RISULTATO ESATTO - 1-0", "QUOTA: 6,44");
    expect(rows).toEqual(["NIZZA/LIONE correct_score 1-0 @6.44"]);
});

test("a coupon's name above the column headers is no bet", () => {
    const rows = rowsOf(
        "        Goal Rush",
        "Match            Selection         Odds",
        "Verona v Como    FT Result: Draw   11/4",
    );
    expect(rows).toEqual(["Verona/Como result X @3.75"]);
});

test("Home and Away may head the columns of the teams", () => {
    const rows = rowsOf(
        "Home           Away         Price",
        "Leeds    v     Fulham         4/5",
        "Total Goals - Over 2.5",
    );
    expect(rows).toEqual(["Leeds/Fulham goals over 2.5 @1.8"]);
});

test("dotted kick-off times do not make 2/1 a pick", () => {
    const rows = rowsOf("14.00  NICE - LYON", "       TOTAL GOALS   UNDER 3.5    2/1");
    expect(rows).toEqual(["NICE/LYON goals under 3.5 @3"]);
});

test("a pick below stacked teams is not the home team of the next leg", () => {
    const firstLeg = [
        "Verona                Serie A",
        "Lecce                   15:00",
        "Lecce   Esito Finale     1,70",
    ];
    const secondLeg = [
        "Sampdoria             Serie B",
        "Catanzaro               18:30",
        "Pareggio  Esito Finale   3,45",
    ];
    expect(rowsOf(...firstLeg, ...secondLeg)).toEqual([
        "Verona/Lecce result 2 @1.7",
        "Sampdoria/Catanzaro result X @3.45",
    ]);
});

test("a zero before a line is the O of over", () => {
    expect(rowsOf("0 1.5        8/11", "Nice vs Lyon", "O/U Goals")).toEqual(["Nice/Lyon goals over 1.5 @1.73"]);
});

test("the next match is no wrapped line of a market that spans two columns", () => {
    const rows = rowsOf(
        "Torino - Roma",
        "1X2         X             3,00",
        "Lazio - Como",
        "GG/NG       GG            1,50",
        "Genoa - Parma",
        "Multigol 2° Tempo: 1-2    3,14",
        "Fiorentina - Bologna",
        "1X2         1             2,00",
    );
    expect(rows[2]).toBe("Genoa/Parma multigoal_2h 1-2 @3.14");
});
