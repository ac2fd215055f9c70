import { describe, expect, test } from "vitest";
import { pageOfText } from "../../src/services/scan/text/pasted.js";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { photoOf, readPhotos, rowsOf, summaryOf } from "./typed-pages.js";

const createLeg = (bet) => `Sevilla - Villarreal\n${bet}      2.10`;
const readRow = (bet) => readPhotos(createLeg(bet)).rows[0];
const summarizeBet = (bet) => rowsOf(createLeg(bet))[0].replace(/^\S+ | @.*/g, "");

describe("a whole line that may have lost its fraction", () => {
    test.each([
        ["Total Goals: Over 2", 2],
        ["U/O 2.      OVER", 2],
        ["U/O 4. CARTELLINI      UNDER", 4],
        ["Total Corners: Less than 9", 8.5],
        ["5 TIRI IN PORTA      OVER", 5],
        ["HANDICAP ASIATICO: 1 (-1", -1],
    ])("is flagged and offered in %s", (bet, line) => {
        expect(readRow(bet)).toMatchObject({ line: null, causes: { line: "ambiguous" }, offers: { line } });
    });

    test.each([
        ["Over 8 Corners", "corners over 8"],
        ["Asian Total Goals: Over 2", "goals over 2"],
        ["Total Goals: Over 2.0", "goals over 2"],
        ["U/O 2: OVER", "goals over 2"],
        ["Total Corners: Over (9)", "corners over 9"],
        ["Corners O/U 9: Over 9", "corners over 9"],
        ["Goals 3-Way: Under 3", "goals under 2.5"],
        ["Total Goals: More than 2", "goals over 2.5"],
        ["Asian Handicap: Sevilla -1", "asian_handicap 1 -1"],
    ])("stands in %s", (bet, expected) => {
        expect(summarizeBet(bet)).toBe(expected);
    });

    test("stands in pasted text", () => {
        const slip = readSlip([pageOfText(createLeg("Total Goals: Over 2"))]);
        expect(summaryOf(slip)).toEqual(["Sevilla/Villarreal goals over 2 @2.1"]);
    });
});

describe("a market is flagged", () => {
    test.each([
        ["its line is lost, perhaps with a player", "FALLI COMMESSI      OVER"],
        ["no statistic is printed beside a line for corners", "U/O 7.5      OVER"],
        ["its signs contradict each other", "1st Half 12: Away"],
        ["a sign inside it has a rival in the pick's column", "X2 Finale      1"],
        ["the end of a keyword reads as a player", "tal Goals      Over 1.5"],
        ["the end of its statistic is lost", "MENSAH K. U/O 1.5 TIRI IN      OVER"],
        ["its plus is read as a letter", "1X2 + GG/NG      2 t NG"],
        ["a digit in a keyword leaves another market", "Both 7o Score: Yes"],
        ["a space leaves a word of another market in a name", "Ammonizione giocatore: Var gas D."],
        ["its line has lost its point", "Combo: 1 + Over 15"],
        ["SI may be read as the second half", "MULTIGOL 2-5      ST"],
        ["a preposition may be read as the first half", "Goals ih Match: Over 1.5"],
        ["a tab below it has a word of another market", "O/U 2.5 Goals      Over      Home Games"],
        ["an unknown word stands beside a word of another market", "Match Result Next Zorp: Draw"],
        ["only a joiner is left over", "COMBO + GOAL      SI"],
        ["a team has a start of its own sign", "Sevilla -1"],
        ["a win has a start of its own sign", "Villarreal to win -2"],
        ["a sign has an equal start", "1 (-1)"],
        ["an unused sign has a line of its own", "1\nOver 8.5 angoli"],
        ["its start is lost", "th Teams to Score: Yes"],
        ["a number before it may be a sign and an O", "20 OVER 2.5"],
        ["a heading beside it has a word of another market", "Each wayy No      Total Goals: Over 1.5"],
        ["it lists one of our bets after a comma", "Last scorer Varga, Total Corners Over 9.5"],
    ])("when %s", (_description, bet) => {
        expect(readRow(bet).market).toBeNull();
    });
});

describe("a pick is flagged", () => {
    test.each([
        ["it is the end of one team and the start of the other", "Match Result: villa"],
        ["its N may be a No", "GOL/NOGOL: N GOL"],
        ["it may be half of a starting score", "European Handicap 02 (Sevilla)"],
        ["its score has ten goals", "Correct Score: 10-2"],
    ])("when %s", (_description, bet) => {
        expect(readRow(bet).pick).toBeNull();
    });
});

test.each([
    ["20 OVER 2.5      SI", "combo 2_or_over 2.5"],
    ["10 OVER 2.5      SI", "combo 1_or_over 2.5"],
    ["20OVER 2.5      SI", "combo 2_or_over 2.5"],
    ["SI\n10 OVER 2.5", "combo 1_or_over 2.5"],
    ["Sevilla o Pareggio\nDoppia chance +2", "double_chance 1X"],
    ["FRA 1      PRIMO MARCATORE: ROUX B.", "first_scorer yes ROUX B."],
    ["2\n1-2 (rimborso con X)", "draw_no_bet 2"],
    ["U/O ANGOLI      OVER 9 , 5", "corners over 9.5"],
    ["Doppia chance: Sevilla 0 Pareggio", "double_chance 1X"],
    ["BTTS (90\nMins) - Yes", "btts yes"],
    ["DOPPIA IN/OUT      (12)", "double_chance 12"],
    ["MULTIGOL 1-3 SO. CASA      SI", "multigoal_home 1-3"],
    ["Match Goals Band\n1to 3 Goals", "multigoal 1-3"],
    ["SI\nMG OSPITE 1-3 - 19592", "multigoal_away 1-3"],
    ["G/NG 1 T. GOAL", "btts_1h yes"],
    ["UNDER 3.5 GOALS\nTOTAL MATCH GOAL S", "goals under 3.5"],
    ["Double Chance/Goal: Home or Draw & Over 2.5", "combo 1X+over 2.5"],
    ["Match Result with Handicap: Sevilla +1", "handicap 1 1"],
    ["Over\nO/U 2.5 GIs", "goals over 2.5"],
    ["Red Card in Match: Yes", "other"],
    ["B/T/T/S      No", "btts no"],
    ["Teams To Score: Both      No", "btts no"],
    ["Parziale/Finale      Pari/Casa", "ht_ft X/1"],
    ["Marcatore Più ONUACHU P.      SI", "other"],
    ["ESPOSITO P. ALMENO 1 TIRI IN PORTA IN\nENTRAMBI I TEMPI SI/NO: SI", "other"],
    ["Marcatore 1° gol      Greco P.", "first_scorer yes Greco P."],
    ["Second Half Prices - Villarreal", "result_2h 2"],
    ["Pareggio / Villarreal\nFine 1° tempo/Fine partita", "ht_ft X/2"],
    ["Combo Dce Gol/NoGol      1X e Gol", "combo 1X+gg"],
    ["RISULTATO ESATTO (26): 2-1", "correct_score 2-1"],
    ["DC & U/O 3,5      1X 8 OVER", "combo 1X+over 3.5"],
    ["DOPPIA CHANCE: 1 0 2", "double_chance 12"],
    ["SEVILLA 0 VILLARREAL\nDOPPIA CHANCE", "double_chance 12"],
    ["U/O GOL 3,5 - 0", "goals over 3.5"],
    ["Pau Ribera\nPlayer To Be Booked In 90\nMins", "player_card yes Pau Ribera"],
    ["PARZIALE / FINALE\nES. PAREGGIO / VILLARREAL", "ht_ft X/2"],
    ["ESATTO: 2:1", "correct_score 2-1"],
    ["CHANCE MIX: 1 0 OVER 2,5", "combo 1_or_over 2.5"],
    ["1X2 HANDICAP 0:2 - 1", "handicap 1 -2"],
    ["GOAL - GOAL NO GOAL", "btts yes"],
    ["Match Goals Odd Of Even\nTip: Even", "odd_even even"],
    ["DOPPIA CHANCE: 10 2", "double_chance 12"],
    ["B. T. T. S.      Yes", "btts yes"],
    ["U/ GOAL 3.5      UNDER", "goals under 3.5"],
    ["GOAL/NO GOAL 2T. GOAL", "btts_2h yes"],
    ["Lukas Roth (To Score Anytime", "scorer yes 1 Lukas Roth"],
    ["Scomm. VILLA M. U/O 0.5 PARATE      Es.: OVER", "player_saves over 0.5 VILLA M."],
    ["6. Draw (90 mins)", "result X"],
    ["9o Minutes: Sevilla", "result 1"],
    ["Draw No Bet finale      1", "draw_no_bet 1"],
])("%s is read as %s", (bet, expected) => {
    expect(summarizeBet(bet)).toBe(expected);
});

test.each([
    ["le", "Entrambe le squadre segnano      Si", "btts yes"],
    ["Yes", "Both Teams To Score: Yes", "btts yes"],
    ["1T/FINALE", "2/2 - 1T/FINALE", "ht_ft 2/2"],
    ["(90", "Match Result (90 Mins): Draw", "result X"],
    ["O", "O Over 8.5      Total Corners", "corners over 8.5"],
    ["1T", "1X2 1T: X", "? ?"],
    ["No", "Both Teams To Score: No", "? ?"],
])("with %s in doubt, %s is read as %s", (word, bet, expected) => {
    const page = photoOf(createLeg(bet));
    Object.assign(page.lines[1].cells[0], { doubtful: true, doubts: [word] });
    expect(summaryOf(readSlip([page]))).toEqual([`Sevilla/Villarreal ${expected} @2.1`]);
});

test("a payment card is no booking", () => {
    expect(rowsOf("CORRAL      Connect card", "", createLeg("Match Result: Draw"))).toHaveLength(1);
});

test.each([
    ["Combo 1X2 + Goal/No      1 + Goal", "Goal", "combo 1+gg"],
    ["Combo 1X2 + Goal/No 1 + Goal", "Goal", "combo 1+gg"],
    ["Riceve un      Tomas Kovar", "cartellino", "player_card yes Tomas Kovar"],
    ["Number of Shots on Over 9.5", "Target in Match", "shots_on_target over 9.5"],
])("the market of %s continues below with %s", (bet, tail, expected) => {
    expect(rowsOf(createLeg(bet), tail)).toEqual([`Sevilla/Villarreal ${expected} @2.1`]);
});

test("a pick may spell out a team that the match cuts short", () => {
    const rows = rowsOf("BORUSSIA DOR V FREIBURG", "DOUBLE CHANCE: BORUSSIA DORTMUND OR DRAW      3.27");
    expect(rows).toEqual(["BORUSSIA DOR/FREIBURG double_chance 1X @3.27"]);
});

test("a misread keyword is restored in the pick of an other bet", () => {
    expect(readRow("OSPTTE VINCE A ZERO: NO")).toMatchObject({ market: "other", pick: "OSPITE VINCE A ZERO: NO" });
});

test("an inflected keyword stays as printed in the pick of an other bet", () => {
    expect(readRow("Rigore assegnato: Si").pick).toBe("Rigore assegnato: Si");
});

test("a pick below its market is not taken for the market's end", () => {
    expect(readRow("1      Handicap Result (-2)\n       X").pick).not.toBe("1");
});

test("a zero read as a letter is restored in the pick of an other bet", () => {
    expect(readRow("CASA VINCE A O: SI")).toMatchObject({ market: "other", pick: "CASA VINCE A 0: SI" });
});

test("a reserve side is not the club of the match", () => {
    expect(readPhotos("Real Madrid v Girona\nMatch Result: Real Madrid Castilla      2.10").rows[0].pick).toBeNull();
});
