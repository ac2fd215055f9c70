// Each layout's wording, as [marketText, pickText] by market code. Other markets take the shared wording.
import { capitalised } from "@novanta/rules/text.js";
import { formatDecimalComma, formatSignedLine } from "../../wording.js";
import { formatStartingScore, formatSurnameFirst } from "../pick-formats.js";

const DOUBLE_CHANCE_NAMES = { "1X": "IN", X2: "OUT", 12: "IN/OUT" };

export const ITALIAN_WORDINGS = {
    competitionCodes: ({ pick, line, player }) => ({
        result: ["1X2 FINALE", pick],
        result_1h: ["1X2 PRIMO TEMPO", pick],
        double_chance: [`DOPPIA CHANCE ${DOUBLE_CHANCE_NAMES[pick]}`, pick],
        btts: ["GOAL/NOGOAL", pick === "yes" ? "GOAL" : "NOGOAL"],
        goals: [`UNDER/OVER ${formatDecimalComma(line)}`, pick.toUpperCase()],
        goals_home: [`U/O CASA ${formatDecimalComma(line)}`, pick.toUpperCase()],
        goals_away: [`U/O OSPITE ${formatDecimalComma(line)}`, pick.toUpperCase()],
        first_scorer: ["PRIMO MARCATORE", formatSurnameFirst(player)],
    }),
    tallTotals: ({ pick, line, player }) => ({
        result: ["ESITO FINALE 1X2", pick],
        result_1h: ["ESITO 1 TEMPO 1X2", pick],
        goals_1h: [`1 TEMPO: UNDER/OVER ${line}`, pick.toUpperCase()],
        goals_2h: [`2 TEMPO: UNDER/OVER ${line}`, pick.toUpperCase()],
        corners_home: [`SQUADRA 1: U/O ${line} CORNER`, pick.toUpperCase()],
        multigoal: ["MULTIGOAL MULTIESITI", pick],
        handicap: [`1X2 HANDICAP: INIZIA DA ${formatStartingScore(line, "-")}`, pick],
        scorer: [`${formatSurnameFirst(player)?.toUpperCase()} SEGNA${line > 1 ? ` ALMENO ${line} GOAL` : ""}`, "SI"],
    }),
    framedLegs: ({ pick, line, player }) => ({
        result: ["1X2", pick],
        double_chance: ["Doppia Chance", pick],
        btts: ["Gol/NoGol", pick === "yes" ? "Gol" : "NoGol"],
        goals: ["Under/Over", `${capitalised(pick)} (${line})`],
        corners: [`U/O Angoli ${line}`, capitalised(pick)],
        cards: [`U/O Cartellini ${line}`, capitalised(pick)],
        multigoal_home: ["Multigol Casa", pick],
        handicap: [`1X2 Handicap (${formatStartingScore(line, ":")})`, pick],
        player_card: ["Giocatore Ammonito", formatSurnameFirst(player)],
    }),
    grid: ({ pick, line }) => ({
        result: ["ESITO FINALE", pick],
        result_1h: ["1X2 1°T", pick],
        btts: ["GG/NG", pick === "yes" ? "GOAL" : "NO GOAL"],
        goals: [`U/O GOAL ${formatDecimalComma(line)}`, pick.toUpperCase()],
        goals_1h: [`U/O GOAL ${formatDecimalComma(line)} 1°T`, pick.toUpperCase()],
        goals_2h: [`U/O GOAL ${formatDecimalComma(line)} 2°T`, pick.toUpperCase()],
        correct_score: ["RIS. ESATTO", pick],
        ht_ft: ["1°TEMPO/FINALE", pick],
    }),
    signs: ({ pick, line }) => ({
        result: ["", pick],
        double_chance: ["", `DC ${pick}`],
        draw_no_bet: ["", `${pick} DNB`],
        btts: ["", pick === "yes" ? "GG" : "NG"],
        goals: ["", `${capitalised(pick)} ${line}`],
        goals_home: ["", `${capitalised(pick)} ${line} Casa`],
        goals_away: ["", `${capitalised(pick)} ${line} Ospite`],
        multigoal: ["", `Multigol ${pick}`],
        odd_even: ["P/D", pick === "odd" ? "Dispari" : "Pari"],
    }),
    selfService: ({ pick, line, player }) => ({
        result: ["Esito Finale", pick],
        result_1h: ["Esito Primo Tempo", pick],
        double_chance: ["Doppia Chance", pick],
        draw_no_bet: ["Rimborso in caso di parità", pick],
        btts: ["Entrambe segnano", pick === "yes" ? "Sì" : "No"],
        goals: ["Totale gol", `${capitalised(pick)} ${formatDecimalComma(line)}`],
        corners: ["Totale calci d'angolo", `${capitalised(pick)} ${formatDecimalComma(line)}`],
        handicap: [`Esito con Handicap (${formatSignedLine(line)})`, pick],
        first_scorer: ["Primo marcatore", player],
    }),
};
