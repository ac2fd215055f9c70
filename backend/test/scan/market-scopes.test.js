import { marketCode, parseMarket } from "@novanta/rules/markets/codes.js";
import { defaultLine } from "@novanta/rules/markets/lines.js";
import { MARKETS } from "@novanta/rules/markets/table.js";
import { describe, expect, test } from "vitest";
import { readBet } from "../../src/services/scan/text/wording/read-bet.js";

/** `[pick, Italian wording, English wording]` by base code. "#" is replaced by the line. */
const WORDINGS = {
    result: ["X", "ESITO 1X2: X", "Result: Draw"],
    double_chance: ["1X", "DOPPIA CHANCE: 1X", "Double Chance: Home or Draw"],
    draw_no_bet: ["2", "Rimborso in caso di parità: 2", "Draw No Bet: Away"],
    handicap: ["1", "1X2 HANDICAP (#): 1", "Handicap Result: Home #"],
    asian_handicap: ["1", "HANDICAP ASIATICO (#): 1", "Asian Handicap: Home #"],
    ht_ft: ["X/1", "PARZIALE/FINALE: X/1", "Half Time/Full Time: Draw/Home"],
    correct_score: ["2-1", "RISULTATO ESATTO: 2-1", "Correct Score: 2-1"],
    goals: ["over", "U/O #: OVER", "Total Goals: Over #"],
    btts: ["no", "GOAL/NO GOAL: NOGOAL", "Both Teams to Score: No"],
    multigoal: ["1-3", "MULTIGOL 1-3: SI", "Goal Range: 1-3"],
    odd_even: ["odd", "PARI/DISPARI: DISPARI", "Odd/Even: Odd"],
    combo: ["1+over", "1X2 + U/O #: 1 + OVER", "Result & Total Goals: Home & Over #"],
    corners: ["over", "U/O # CALCI D'ANGOLO: OVER", "Total Corners: Over #"],
    cards: ["under", "U/O # CARTELLINI: UNDER", "Total Cards: Under #"],
    shots: ["over", "U/O # TIRI TOTALI: OVER", "Total Shots: Over #"],
    shots_on_target: ["over", "U/O # TIRI IN PORTA: OVER", "Shots on Target: Over #"],
    saves: ["over", "U/O # PARATE: OVER", "Goalkeeper Saves: Over #"],
    fouls: ["under", "U/O # FALLI COMMESSI: UNDER", "Fouls Committed: Under #"],
    scorer: ["yes", "KANE H. MARCATORE: SI", "Anytime Goalscorer: Harry Kane"],
    first_scorer: ["yes", "PRIMO MARCATORE: KANE H.", "First Goalscorer: Harry Kane"],
    player_card: ["yes", "KANE H. AMMONITO: SI", "To Be Booked: Harry Kane"],
    player_shots: ["over", "KANE H. U/O # TIRI TOTALI: OVER", "Harry Kane - Over # Shots"],
    player_shots_on_target: ["over", "KANE H. U/O # TIRI IN PORTA: OVER", "Harry Kane - Over # Shots on Target"],
    player_fouls: ["over", "KANE H. U/O # FALLI COMMESSI: OVER", "Harry Kane - Over # Fouls Committed"],
    player_assists: ["over", "KANE H. U/O # ASSIST: OVER", "Harry Kane - Over # Assists"],
    player_saves: ["over", "RAYA D. U/O # PARATE: OVER", "David Raya - Over # Saves"],
};

const SCOPES = {
    home: ["SQUADRA CASA", "Home Team"],
    away: ["SQUADRA OSPITE", "Away Team"],
    "1h": ["1° TEMPO", "1st Half"],
    "2h": ["2° TEMPO", "2nd Half"],
};

const codes = Object.keys(MARKETS)
    .flatMap((base) =>
        [null, "home", "away"].flatMap((team) => [null, "1h", "2h"].map((half) => marketCode({ base, team, half }))),
    )
    .filter((code) => code !== "other" && parseMarket(code));

describe.each([
    ["Italian", 0],
    ["English", 1],
])("in %s", (_language, languageIndex) => {
    test.each(codes)("reads %s", (code) => {
        const { base, team, half } = parseMarket(code);
        const [pick, ...wordings] = WORDINGS[base];
        const line = defaultLine(code);
        const scopes = [half, team].filter(Boolean).map((scope) => SCOPES[scope][languageIndex]);

        const bet = readBet([[...scopes, wordings[languageIndex].replace("#", line)].join(" ")]);

        expect([bet.market, bet.pick, bet.line, bet.doubts]).toEqual([code, pick, line, {}]);
    });
});
