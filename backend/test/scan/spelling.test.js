import { describe, expect, test } from "vitest";
import { readBet } from "../../src/services/scan/text/wording/read-bet.js";
import { createSideMatcher } from "../../src/services/scan/text/wording/sides.js";

const sideOf = createSideMatcher({ home: "Girona", away: "Como" });

/** Reads `printed`, in which " | " separates the cells of a bet. */
const readPrintedBet = (printed) => readBet(printed.split(" | "), { sideOf });

describe("a misread keyword", () => {
    test.each([
        ["DRAW INO BE T | 1", { market: "draw_no_bet", pick: "1" }],
        ["U/O 21.5 TIRI TO ALI | OVER", { market: "shots", pick: "over", line: 21.5 }],
        ["Both Tams To Score - Yes", { market: "btts", pick: "yes" }],
        ["Under/Oer 1,5 Squadra 1 | Over", { market: "goals_home", pick: "over" }],
        ["OL/NO GOL | NO GOL", { market: "btts", pick: "no" }],
        ["Ouer/Under 3,5 | Ouer", { market: "goals", pick: "over", line: 3.5 }],
        ["U/O 1,5 2T | UNOER", { market: "goals_2h", pick: "under", line: 1.5 }],
        ["DC + U/O 1.5 | 1X + DVER", { market: "combo", pick: "1X+over", line: 1.5 }],
        ["Both Teans to Score | No", { market: "btts", pick: "no" }],
        ["Bolh Ieams to Score | No", { market: "btts", pick: "no" }],
        ["Tatal Goals: Ovar 1.5", { market: "goals", pick: "over", line: 1.5 }],
        ["2 - 1X2 1° IEMPO", { market: "result_1h", pick: "2" }],
        ["Uincente incontro | Girona", { market: "result", pick: "1" }],
        ["Rinborso in caso di parita | 2", { market: "draw_no_bet", pick: "2" }],
        ["Half Tine/Full Tine | Draw/Awoy", { market: "ht_ft", pick: "X/2" }],
        ["TOTHL FOULS COMMITTED | UNDER 21.5", { market: "fouls", pick: "under", line: 21.5 }],
        ["U/O 9,5 CORNFR: OVER", { market: "corners", pick: "over", line: 9.5 }],
        ["U/O 9,5 Comer: OVER", { market: "corners", pick: "over", line: 9.5 }],
        ["U/O 2.5 | OVE", { market: "goals", pick: "over" }],
        ["Crner U/O 10,5 | Under", { market: "corners", pick: "under" }],
        ["Corner s | Under 10.5", { market: "corners", pick: "under" }],
        ["First H alf Corners | Over 4.5", { market: "corners_1h", pick: "over" }],
        ["Double Chance e Total Goals | Draw or Como Under 3.5", { market: "combo", pick: "X2+under" }],
        ["DOUBLE CHANCE 0 TOTAL GOALS: DRAW OR COMO 0 UNDER 1.5", { market: "combo", pick: "X2+under" }],
        ["MARSH 0. SEGNA | SI", { market: "scorer", player: "MARSH O." }],
        ["RISULTRTD ESATTO: 2-1", { market: "correct_score", pick: "2-1" }],
        ["KANE H. PRINO MARCATORE", { market: "first_scorer", player: "KANE H." }],
        ["Timo Werner Ouer 1.5 Shots on Tanget", { market: "player_shots_on_target", player: "Timo Werner" }],
    ])("is corrected in %s", (printed, expected) => {
        const { doubts, ...bet } = readPrintedBet(printed);
        expect(doubts).toEqual({});
        expect(bet).toMatchObject({ player: null, ...expected });
    });

    test.each([
        ["two of its letters differ", "U/O 2.5 | OXEX"],
        ["a letter is lost and the rest reads as a player", "2+ Mach Goals"],
        ["the misread letter is itself a token", "Totalo Girona | Over 1.5"],
        ["the word is a short pick", "GG/NG | HG"],
        ["the word is also valid as a player", "Cosa Over 0.5 Cartellini"],
        ["the word is also valid as a scorer", "Gama Over 0.5 Goals"],
    ])("is flagged when %s", (_reason, printed) => {
        expect(readPrintedBet(printed).doubts).toHaveProperty("pick");
    });
});

test.each(["Neuer", "SARR", "CASH M.", "Rick Karsdorp", "Sagna", "RUSSO A.", "Vittorio Parigini", "Drew Conner"])(
    "keeps the name %s, which resembles a keyword",
    (player) => {
        const bet = readPrintedBet(`${player} AMMONITO: SI`);
        expect([bet.market, bet.player, bet.doubts]).toEqual(["player_card", player, {}]);
    },
);

test("finds the side of a short team name that has a confused glyph", () => {
    const bet = readPrintedBet("FULL TIME RESULT | CUMO");
    expect([bet.market, bet.pick, bet.doubts]).toEqual(["result", "2", {}]);
});

test("does not take a team of the match for a misread keyword", () => {
    const bet = readPrintedBet("Como Over 1.5 Goals");
    expect([bet.market, bet.doubts]).toEqual(["goals_away", {}]);
});

test("a stray space in a team's name leaves no word of a bet", () => {
    const bet = readBet(["Match Result", "Le eds"], { sideOf: createSideMatcher({ home: "Leeds", away: "Fulham" }) });
    expect(bet).toMatchObject({ market: "result", pick: "1" });
});

test.each([
    ["Both Teams to Score Y/N | No", { market: "btts", pick: "no" }],
    ["Double Chance 1X/12/X2 | 1X", { market: "double_chance", pick: "1X" }],
    ["Match Result (90 Mins + Injury Time) | Como", { market: "result", pick: "2" }],
    ["Who wins the match? | Como", { market: "result", pick: "2" }],
    ["Total No. Goals | Over 1.5", { market: "goals", pick: "over" }],
    ["Match Stats - Total Shots | Over 24.5", { market: "shots", pick: "over" }],
    ["Total Corners (Both Teams) | Over 9.5", { market: "corners", pick: "over" }],
    ["Match Result (Normal Time Only) | Girona", { market: "result", pick: "1" }],
    ["Calcio - 1X2 + GG/NG | 2 + Gol", { market: "combo", pick: "2+gg" }],
])("the decoration in %s changes no rule", (printed, expected) => {
    expect(readPrintedBet(printed)).toEqual(expect.objectContaining({ ...expected, doubts: {} }));
});

test("a dash after a handicap's line divides it from the pick", () => {
    expect(readPrintedBet("1X2 H-2 - 1")).toMatchObject({ market: "handicap", pick: "1", line: -2 });
});

test.each(["2 - Handicap Result (-1)", "2 (HANDICAP 1X2 -1)"])("the line in %s is the home team's", (printed) => {
    expect(readPrintedBet(printed)).toEqual(expect.objectContaining({ pick: "2", line: -1, doubts: {} }));
});

test("an address does not name the second half", () => {
    expect(readPrintedBet("Main St | Both Teams to Score | No").doubts).toHaveProperty("market");
});

test("the start of a player's name does not extend a keyword", () => {
    expect(readPrintedBet("ASSIST EDIN DZEKO | SI")).toMatchObject({ market: "player_assists", player: "EDIN DZEKO" });
});

test.each([
    ["a lost decimal separator", "Total Cards | Over 5 5"],
    ["a lost last digit", "Total Goals | Under 3."],
    ["a lost first digit", "Home Goals | Over .5"],
    ["a lost period", "1X2 1° | 1"],
    ["a lost digit of the period", "1X2 (0 MIN.) - X"],
    ["a lost ordinal", "ST GOALSCORER | KANE"],
    ["a lost score separator", "Handicap europeo (0 1) | 1"],
    ["a lost sign of a double chance", "DC + U/O 1,5 | 2+OV"],
    ["a lost range separator", "Multigol Casa | 12"],
    ["a lost goal of a score", "Risultato esatto | 1"],
    ["a lost joiner", "WIN BTTS | Girona"],
    ["a lost plus", "Home Team Corners | 4"],
    ["a stray digit beside the line", "First Half Goals: Under 1.5 2"],
    ["a stray digit beside a combination", "GG + OVER 2.5 SI 1"],
    ["a second bet after it", "TOTAL THROW-INS - OVER 38.5 | PLAYER SHOTS - KANE OVER 1.5"],
    ["unrelated prose", "Serie goal derby per Milan coach said match una league after over minuti tifosi"],
])("a bet with %s is flagged", (_damage, printed) => {
    expect(readPrintedBet(printed).doubts).not.toEqual({});
});

test.each(["Entrambe le squadre Over 0,5 cartellini totali", "Goal In 1st Half Only | Yes", "Gol al 90° | Sì"])(
    "the qualifier in %s is not taken for decoration",
    (printed) =>
        expect(readPrintedBet(printed)).toSatisfy(({ market, doubts }) => market === "other" || Boolean(doubts.market)),
);
