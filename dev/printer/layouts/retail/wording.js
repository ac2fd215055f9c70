// Market wording of the retail layouts. A variant is [marketText, pickText].
import { capitalised } from "@novanta/rules/text.js";
import { STATISTICS, formatSignedLine, formatDecimalComma, wordSelection } from "../../wording.js";

const RETAIL_WORDING_PROBABILITY = 0.6;

function listItalianVariants({ market, pick, line, player }) {
    const upperPick = pick.toUpperCase();
    const overUnder = `U/O ${formatDecimalComma(line)}`;
    const playerName = player?.toUpperCase();
    const variantsByMarket = {
        result: [
            ["1X2 ESITO FINALE", pick],
            ["ESITO FINALE", pick],
        ],
        result_1h: [
            ["1 TEMPO: ESITO 1X2", pick],
            ["1X2 PRIMO TEMPO", pick],
        ],
        double_chance: [["DC", pick]],
        btts: [
            ["G/NG", pick === "yes" ? "GOL" : "NOGOL"],
            ["GOL/NO GOL", pick === "yes" ? "GOL" : "NO GOL"],
        ],
        goals: [
            [overUnder, upperPick.slice(0, 2)],
            ["UNDER/OVER", `${upperPick} ${formatDecimalComma(line)}`],
        ],
        goals_1h: [[`${overUnder} 1T`, upperPick]],
        goals_2h: [[`${overUnder} TEMPO 2`, upperPick]],
        goals_home: [[`${overUnder} SQUADRA 1`, upperPick]],
        goals_away: [[`${overUnder} SQUADRA 2`, upperPick]],
        corners: [[`${overUnder} CALCI D'ANGOLO`, upperPick]],
        multigoal_home: [["MULTIGOAL SQUADRA 1", pick]],
        correct_score: [["RISULTATO ESATTO 26 ESITI", pick]],
        handicap: [[`1X2 H (${formatSignedLine(line)})`, pick]],
        scorer: [[line === 2 ? "DOPPIETTA" : "MARCATORE", playerName]],
        first_scorer: [["1° MARCATORE", playerName]],
        player_card: [[`${playerName} AMMONITO`, "SI"]],
    };
    return variantsByMarket[market] ?? [];
}

function listEnglishVariants({ market, pick, line, player, home, away }) {
    const outcomes = { 1: home, X: "Draw", 2: away };
    const total = `${capitalised(pick)} ${line}`;
    const statistic = STATISTICS[market.replace("player_", "")]?.[1];
    if (player && statistic) return [[`${Math.ceil(line)}+ ${statistic}`, player]];
    const variantsByMarket = {
        result: [
            ["Full Time Result", outcomes[pick]],
            ["Match Odds", outcomes[pick]],
        ],
        result_1h: [["Half Time Result", outcomes[pick]]],
        btts: [["BTTS", capitalised(pick)]],
        goals: [
            ["Total Goals Over/Under", total],
            ["Match Goals", total],
        ],
        goals_1h: [["First Half Goals", total]],
        goals_home: [["Home Team Over/Under", total]],
        goals_away: [["Away Team Over/Under", total]],
        corners: [["Corners Over/Under", total]],
        ht_ft: [["HT/FT", pick.replace(/[1X2]/g, (sign) => outcomes[sign])]],
        player_card: [["Player Shown a Card", player]],
    };
    return variantsByMarket[market] ?? [];
}

/** Returns `{ marketText, pickText }` in a retail variant, or in the wording that all layouts share. */
export function getRetailWording(selection, language, random) {
    const variants = language === "it" ? listItalianVariants(selection) : listEnglishVariants(selection);
    if (variants.length === 0 || !random.chance(RETAIL_WORDING_PROBABILITY)) {
        return wordSelection(selection, language, random);
    }
    const [marketText, pickText] = random.pick(variants);
    return { marketText, pickText };
}
