// Each layout's wording, as [marketText, pickText] by market code. Other markets take the shared wording.
import { capitalised } from "@novanta/rules/text.js";
import { formatHandicap, formatOutcome, formatTotal, formatWinningScore, listOutcomes } from "../pick-formats.js";

export const ENGLISH_WORDINGS = {
    kickoffHeadings: (bet) => ({
        result: ["90 Min Result", formatOutcome(bet)],
        result_1h: ["Result at Half Time", formatOutcome(bet)],
        btts: ["Both Teams to Score (BTTS)", capitalised(bet.pick)],
        goals: ["Goals in Match", formatTotal(bet)],
        corners: ["Corners in Match", formatTotal(bet)],
        correct_score: ["Exact Score", formatWinningScore(bet)],
        first_scorer: ["First to Score", bet.player],
    }),
    dottedPrices: (bet) => ({
        result: ["Home/Draw/Away", formatOutcome(bet)],
        double_chance: ["Double Chance (90 Mins)", listOutcomes(bet).join(" or ")],
        goals: [`Total Goals Under/Over ${bet.line}`, capitalised(bet.pick)],
        goals_1h: [`1st Half Goals Under/Over ${bet.line}`, capitalised(bet.pick)],
        ht_ft: ["Half Time/Full Time Result", listOutcomes(bet).join("/")],
        handicap: ["Match Handicap (3 Way)", formatHandicap(bet)],
        player_card: ["Player Shown a Card", bet.player],
    }),
    tillItem: (bet) => ({
        result: ["Match Outcome", formatOutcome(bet)],
        draw_no_bet: ["Draw-No-Bet", formatOutcome(bet)],
        btts: ["Both Teams Score?", capitalised(bet.pick)],
        goals: ["Goals Under/Over", formatTotal(bet)],
        cards: ["Cards Under/Over", formatTotal(bet)],
        odd_even: ["Goals Odd or Even", capitalised(bet.pick)],
        scorer: [bet.line > 1 ? `Player to Score ${bet.line}+` : "Player to Score", bet.player],
    }),
    framedNumbers: (bet) => ({
        result: ["Full Time 1X2", formatOutcome(bet)],
        result_1h: ["Half Time 1X2", formatOutcome(bet)],
        goals: ["Match Goals Over/Under", formatTotal(bet)],
        goals_home: [`${bet.home} Over/Under Goals`, formatTotal(bet)],
        goals_away: [`${bet.away} Over/Under Goals`, formatTotal(bet)],
        multigoal: ["Total Goals (Range)", bet.pick],
        player_shots: [`${Math.ceil(bet.line)}+ Shots`, bet.player],
    }),
    splitColumns: (bet) => ({
        result: ["Final Result", formatOutcome(bet)],
        btts: ["Both Teams to Score", capitalised(bet.pick)],
        goals: [`Over/Under ${bet.line}`, `${formatTotal(bet)} goals`],
        goals_2h: ["Goals in 2nd Half", formatTotal(bet)],
        corners_home: [`${bet.home} Corners`, formatTotal(bet)],
        fouls: ["Total Fouls", formatTotal(bet)],
        player_shots_on_target: [`${bet.player} Shots on Target`, `${Math.ceil(bet.line)} or more`],
    }),
    marketSuffix: (bet) => ({
        result: ["Match Result (W-D-W)", formatOutcome(bet)],
        double_chance: ["Double Chance", listOutcomes(bet).join("-")],
        btts: ["Both Teams To Score", capitalised(bet.pick)],
        goals: [`${bet.line} Goals Over/Under`, capitalised(bet.pick)],
        corners: [`${bet.line} Corners Over/Under`, capitalised(bet.pick)],
        correct_score: ["Correct Score (90 Mins)", formatWinningScore(bet)],
        scorer: [bet.line > 1 ? `To Score ${bet.line} or More Goals` : "Any Time Goalscorer", bet.player],
    }),
};
