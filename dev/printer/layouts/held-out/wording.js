// Wording variants by market code, each as [marketText, pickText].
import { capitalised } from "@novanta/rules/text.js";
import { formatDecimalComma, formatSignedLine } from "../../wording.js";
import {
    formatHandicap,
    formatOutcome,
    formatStartingScore,
    formatSurnameFirst,
    formatTotal,
    formatWinningScore,
    listOutcomes,
} from "../pick-formats.js";

export function getItalianVariants(bet) {
    const { line } = bet;
    const [pick, total, commaLine] = [capitalised(bet.pick), formatTotal(bet), formatDecimalComma(line)];
    const player = formatSurnameFirst(bet.player);
    const isYes = bet.pick === "yes";
    return {
        result: [
            "ESITO FINALE 1X2",
            "Finale",
            "1X2 Incontro",
            "Esito finale 1/X/2",
            "Risultato fin.",
            "1X2 (90 min.)",
        ].map((market) => [market, pick]),
        goals: [
            [`UNDER/OVER ${commaLine}`, pick],
            [`U/O ${line} gol`, pick],
            ["Under/Over finale", total],
            [`Tot. gol Under/Over ${commaLine}`, pick],
            [`Un/Ov ${line}`, total],
        ],
        btts: [
            ["GOAL/NO GOAL", isYes ? "GOAL" : "NO GOAL"],
            ["Gol/No Gol finale", isYes ? "Gol" : "No Gol"],
            ["Entrambe a segno", isYes ? "Sì" : "No"],
        ],
        double_chance: [
            ["Doppia Chance 1X2", pick],
            ["Dopp. chance", pick],
        ],
        result_1h: [["Esito 1X2 primo tempo", pick]],
        draw_no_bet: [["Draw No Bet 1/2", pick]],
        goals_1h: [[`Under/Over ${commaLine} primo tempo`, pick]],
        goals_2h: [[`Under/Over ${commaLine} secondo tempo`, pick]],
        goals_home: [[`Casa Under/Over ${line}`, pick]],
        goals_away: [[`Ospite Under/Over ${line}`, pick]],
        corners: [
            ["Calci d'angolo totali", total],
            [`U/O Angoli ${commaLine}`, pick],
        ],
        cards: [[`Cartellini Under/Over ${line}`, pick]],
        multigoal: [
            ["Multigol finale", pick],
            [`Multi Goal ${pick}`, "Sì"],
        ],
        correct_score: [["Risultato esatto 90 min.", pick]],
        ht_ft: [["Esito 1°T/Finale", pick]],
        handicap: [
            [`1X2 Handicap (${formatStartingScore(line, "-")})`, pick],
            [`Esito con handicap ${formatSignedLine(line)}`, pick],
        ],
        first_scorer: [["Marcatore primo gol", player]],
        player_card: [["Ammonito Sì/No", `${player} Sì`]],
        player_shots: [["Tiri giocatore", `${player} ${total}`]],
    };
}

export function getEnglishVariants(bet) {
    const { line, player, home, away } = bet;
    const [pick, total, outcome] = [capitalised(bet.pick), formatTotal(bet), formatOutcome(bet)];
    return {
        result: [
            "Match Betting",
            "Full Time Result",
            "Match Winner",
            "Result After 90 Mins",
            "Win Draw Win",
            "Match 1X2",
        ].map((market) => [market, outcome]),
        goals: [
            ["Total Goals", `${total} Goals`],
            [`Match Total Goals ${line}`, pick],
            ["Over/Under Goals", total],
            [`Total Goals O/U ${line}`, total],
            ["Goals Scored", total],
        ],
        btts: ["Both Teams To Score", "Both Teams to Score in Match", "BTTS Yes/No"].map((market) => [market, pick]),
        double_chance: [
            ["Double Chance", listOutcomes(bet).join("/")],
            ["Match Double Chance", listOutcomes(bet).join(" or ")],
        ],
        result_1h: [["First Half Betting", outcome]],
        draw_no_bet: [["Draw No Bet (90 Mins)", outcome]],
        goals_1h: [["First Half Over/Under Goals", total]],
        goals_2h: [["Second Half Over/Under Goals", total]],
        goals_home: [[`Total ${home} Goals`, total]],
        goals_away: [[`Total ${away} Goals`, total]],
        corners: [
            ["Number of Corners", total],
            [`Over/Under ${line} Corners`, pick],
        ],
        cards: [["Cards in Match", total]],
        multigoal: [["Total Goals Range", `${pick} Goals`]],
        correct_score: [["Correct Score Betting", formatWinningScore(bet)]],
        ht_ft: [["Half Time Full Time", listOutcomes(bet).join("/")]],
        handicap: [
            ["Match Handicap", formatHandicap(bet)],
            ["Handicap 3-Way", formatHandicap(bet)],
        ],
        first_scorer: [["First Goal Scorer", player]],
        player_card: [["To Be Shown a Card", player]],
        player_shots: [[`Player To Have ${Math.ceil(line)}+ Shots`, player]],
    };
}
