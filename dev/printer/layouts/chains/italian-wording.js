// Each layout's wording, as [marketText, pickText] by market code. Other markets take the shared wording.
import { capitalised } from "@novanta/rules/text.js";
import { formatDecimalComma } from "../../wording.js";
import { formatStartingScore, formatSurnameFirst, formatTotal } from "../pick-formats.js";

export const ITALIAN_WORDINGS = {
    eventHeadings: ({ pick, line, player }) => ({
        result: ["ESITO FINALE 1-X-2", pick],
        result_1h: ["ESITO PRIMO TEMPO 1X2", pick],
        btts: ["GOAL / NOGOAL", pick === "yes" ? "GOAL" : "NOGOAL"],
        goals: [`UNDER/OVER GOAL ${formatDecimalComma(line)}`, pick.toUpperCase()],
        goals_home: [`SQUADRA CASA U/O ${formatDecimalComma(line)}`, pick.toUpperCase()],
        goals_away: [`SQUADRA OSPITE U/O ${formatDecimalComma(line)}`, pick.toUpperCase()],
        corners: [`TOTALE ANGOLI U/O ${formatDecimalComma(line)}`, pick.toUpperCase()],
        first_scorer: ["1° MARCATORE INCONTRO", formatSurnameFirst(player)],
    }),
    pickBesideMatch: ({ pick, line }) => ({
        result: ["1X2 Tempi regolamentari", pick],
        double_chance: ["Doppia Chance (DC)", pick],
        btts: ["Gol/Nogol", pick === "yes" ? "Gol" : "Nogol"],
        goals: [`Under/Over (${line})`, capitalised(pick)],
        goals_1h: [`Primo tempo Under/Over (${line})`, capitalised(pick)],
        multigoal: ["Multigol totale", pick],
        ht_ft: ["Parziale - Finale", pick],
        handicap: [`Handicap ${formatStartingScore(line, ":")}`, pick],
    }),
    letteredLegs: ({ pick, line }) => ({
        result: ["RIS. FINALE", pick],
        double_chance: ["DOPPIA CH.", pick],
        btts: ["GOL/NO GOL", pick === "yes" ? "GG" : "NG"],
        goals: ["U/O", formatTotal({ pick, line })],
        goals_2h: ["U/O 2° TEMPO", formatTotal({ pick, line })],
        cards: ["U/O CARTELLINI", formatTotal({ pick, line })],
        odd_even: ["GOL PARI/DISPARI", pick === "odd" ? "DISPARI" : "PARI"],
    }),
    narrowRoll: ({ pick, line, player }) => ({
        result: ["Esito 1X2 finale", pick],
        draw_no_bet: ["Draw no bet (DNB)", pick],
        btts: ["Goal/Nogoal", pick === "yes" ? "Goal" : "Nogoal"],
        goals: ["", `${formatTotal({ pick, line })} gol`],
        corners: ["", `${formatTotal({ pick, line })} calci d'angolo`],
        correct_score: ["Ris. esatto finale", pick],
        player_card: ["Cartellino giocatore", player],
    }),
    headedSections: ({ pick, line, player, home, away }) => ({
        result: ["Esito incontro", { 1: home, X: "Pareggio", 2: away }[pick]],
        btts: ["Segnano entrambe le squadre", pick === "yes" ? "Sì" : "No"],
        goals: ["Gol totali", `${capitalised(pick)} ${formatDecimalComma(line)}`],
        goals_home: [`Gol ${home}`, `${capitalised(pick)} ${formatDecimalComma(line)}`],
        goals_away: [`Gol ${away}`, `${capitalised(pick)} ${formatDecimalComma(line)}`],
        scorer: [line > 1 ? `Segna almeno ${line} gol` : "Marcatore in qualsiasi momento", player],
        player_shots_on_target: ["Tiri in porta giocatore", `${player} ${formatTotal({ pick, line })}`],
    }),
    labelRows: ({ pick, line }) => ({
        result: ["1X2 Finale 90'", pick],
        result_1h: ["1X2 1°Tempo", pick],
        double_chance: ["DC Finale", pick],
        btts: ["GG/NG Finale", pick === "yes" ? "GG" : "NG"],
        goals: [`U/O ${line} Finale`, capitalised(pick)],
        corners_1h: [`U/O ${line} Angoli 1°Tempo`, capitalised(pick)],
        multigoal_home: ["MultiGoal Casa", pick],
        shots_on_target: [`U/O ${line} Tiri in porta totali`, capitalised(pick)],
    }),
};
