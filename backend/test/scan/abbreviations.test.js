import { describe, expect, test } from "vitest";
import { readBet } from "../../src/services/scan/text/wording/read-bet.js";
import { createSideMatcher } from "../../src/services/scan/text/wording/sides.js";

const sideOf = createSideMatcher({ home: "Inter", away: "PSG" });

/** Reads `printed`, in which " | " separates the cells of a bet. */
const readPrintedBet = (printed) => readBet(printed.split(" | "), { sideOf });

describe("an abbreviation", () => {
    test.each([
        ["a truncated word", "U/O CORN. 9,5 | OVER", { market: "corners", pick: "over", line: 9.5 }],
        ["a truncated word without its period", "ROSSI M. MARCAT", { market: "scorer", player: "ROSSI M." }],
        ["a word without vowels", "Ttl Crds | Undr 4.5", { market: "cards", pick: "under", line: 4.5 }],
        ["every word of a phrase", "Dbl Chnc | X2", { market: "double_chance", pick: "X2" }],
        ["a word that only its phrase identifies", "RIMB. PAR. | 2", { market: "draw_no_bet", pick: "2" }],
        ["a phrase without its last period", "RIS.ES | 1-1", { market: "correct_score", pick: "1-1" }],
        ["a single letter in a phrase", "U/O T. IN PORTA 7,5 | UNDER", { market: "shots_on_target" }],
        ["a market that we do not settle", "Lst Scorer | Tom Webb", { market: "other" }],
    ])("is expanded for %s", (_kind, printed, expected) => {
        const bet = readPrintedBet(printed);
        expect(bet.doubts).toEqual({});
        expect(bet).toMatchObject(expected);
    });

    test("is flagged when it fits several words", () => {
        expect(readPrintedBet("U/O SEG. 2,5 | OVER").doubts).toHaveProperty("market");
    });

    test.each(["ROSSI P.", "ROSSI S.", "Vincent Webb", "Mat. Rossi", "Al Dawsari", "Ole Berg"])(
        "is not found in %s",
        (player) => {
            expect(readPrintedBet(`${player} MARCATORE: SI`)).toMatchObject({ market: "scorer", player });
        },
    );

    test.each([
        ["Inter.", "1"],
        ["PSG", "2"],
        ["SSC Inter", "1"],
    ])("is not found in the team %s", (team, pick) => {
        expect(readPrintedBet(`1X2 | ${team}`)).toMatchObject({ market: "result", pick });
    });
});

test.each([
    ["a double chance", "Copertura | X2"],
    ["a scorer", "Marcatore comunque | Mario Rossi"],
    ["a market whose name looks like a scorer's", "Regular Scores"],
    ["a player's total", "Rossi azzecca 2+ tiri"],
    ["both teams to score", "Goal Festival (BTTS) | Yes"],
])("an unknown word is flagged when the bet may be %s", (_market, printed) => {
    expect(readPrintedBet(printed).doubts).toHaveProperty("market");
});

test("a No from another column does not reverse the pick of an over/under market", () => {
    expect(readPrintedBet("No | Over/Under 0.5: Over").doubts).toHaveProperty("pick");
});

test.each([
    ["a stray symbol", "Match &Result | Inter"],
    ["words that are fused around a keyword", "Leedstowiunthematch"],
    ["a symbol inside a word", "MUL*TI 1-3 | SI"],
])("a bet with %s is flagged", (_kind, printed) => {
    expect(readPrintedBet(printed).doubts).toHaveProperty("market");
});
