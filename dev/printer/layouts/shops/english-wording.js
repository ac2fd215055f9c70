// Each layout's wording, as [marketText, pickText] by market code. Other markets take the shared wording.
import { capitalised } from "@novanta/rules/text.js";
import { formatHandicap, formatOutcome, formatTotal, formatWinningScore, listOutcomes } from "../pick-formats.js";

export const ENGLISH_WORDINGS = {
    cashTill: (bet) => ({
        result: ["Match Betting", formatOutcome(bet)],
        result_1h: ["First Half Result", formatOutcome(bet)],
        goals: ["Over/Under Total Goals", formatTotal(bet)],
        correct_score: ["Correct Score", formatWinningScore(bet)],
        odd_even: ["Total Goals Odd or Even", capitalised(bet.pick)],
        player_card: ["Player To Be Carded", bet.player],
    }),
    inlinePrices: (bet) => ({
        result: ["90 Minutes", formatOutcome(bet)],
        result_1h: ["1st Half Betting", formatOutcome(bet)],
        goals: ["Total Match Goals", formatTotal(bet)],
        corners: ["Total Match Corners", formatTotal(bet)],
        cards: ["Total Match Cards", formatTotal(bet)],
        ht_ft: ["Double Result", listOutcomes(bet).join("/")],
        handicap: ["3-Way Handicap", formatHandicap(bet)],
    }),
    longList: (bet) => ({
        result: ["", bet.pick === "X" ? "Draw" : `${formatOutcome(bet)} to Win`],
        goals: ["", `${formatTotal(bet)} Goals`],
        corners: ["", `${formatTotal(bet)} Corners`],
        cards: ["", `${formatTotal(bet)} Cards`],
        scorer: ["", `${bet.player} to Score ${bet.line > 1 ? `${bet.line} or More` : "Anytime"}`],
        first_scorer: ["", `${bet.player} to Score First`],
        player_card: ["", `${bet.player} to Be Booked`],
    }),
    summaryFirst: (bet) => ({
        result: ["Win-Draw-Win", formatOutcome(bet)],
        double_chance: ["Double Chance", listOutcomes(bet).join(" And ")],
        goals: [`Over/Under ${bet.line} Goals`, `${formatTotal(bet)} Goals`],
        goals_home: ["Home Team Goals", formatTotal(bet)],
        goals_away: ["Away Team Goals", formatTotal(bet)],
        player_shots: [`Player To Have ${Math.ceil(bet.line)} Or More Shots`, bet.player],
        player_fouls: [`Player To Commit ${Math.ceil(bet.line)} Or More Fouls`, bet.player],
    }),
    fieldList: (bet) => ({
        result: ["Match Result (1X2)", formatOutcome(bet)],
        double_chance: ["Double Chance", listOutcomes(bet).join("/")],
        btts: ["Both Teams To Score?", capitalised(bet.pick)],
        goals: [`Total Goals O/U ${bet.line}`, capitalised(bet.pick)],
        goals_2h: [`Second Half Goals O/U ${bet.line}`, capitalised(bet.pick)],
        handicap: ["Handicap Match Result", formatHandicap(bet)],
        first_scorer: ["First Player To Score", bet.player],
    }),
    competitionPaths: (bet) => ({
        result: ["Match Winner", formatOutcome(bet)],
        goals: ["Under/Over Goals", formatTotal(bet)],
        goals_home: [`${bet.home} Total Goals`, formatTotal(bet)],
        goals_away: [`${bet.away} Total Goals`, formatTotal(bet)],
        corners_home: [`${bet.home} Total Corners`, formatTotal(bet)],
        correct_score: ["Correct Score", formatWinningScore(bet)],
        ht_ft: ["Half-Time/Full-Time", listOutcomes(bet).join(" / ")],
    }),
};
