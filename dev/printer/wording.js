import { capitalised } from "@novanta/rules/text.js";

// How bookmakers word each market. An entry lists its variants, each as [market, pick].
export const STATISTICS = {
    corners: ["CORNER", "Corners"],
    cards: ["CARTELLINI", "Cards"],
    shots: ["TIRI TOTALI", "Shots"],
    shots_on_target: ["TIRI IN PORTA", "Shots on Target"],
    saves: ["PARATE", "Saves"],
    fouls: ["FALLI COMMESSI", "Fouls Committed"],
    assists: ["ASSIST", "Assists"],
};

export const formatSignedLine = (line) => (line > 0 ? `+${line}` : `${line}`);
export const formatDecimalComma = (line) => String(line).replace(".", ",");

function italian({ base, pick, line, player, home, away }) {
    const PICK = pick.toUpperCase();
    const yes = pick === "yes";
    const [first, ...surnames] = (player ?? "").toUpperCase().split(" ");
    const who = surnames.length > 0 ? `${surnames.join(" ")} ${first[0]}.` : first;
    const statistic = STATISTICS[base.replace("player_", "")]?.[0];
    const partName = (part) =>
        ({ over: `U/O ${line}`, under: `U/O ${line}`, gg: "GG/NG", ng: "GG/NG" })[part] ??
        (part.length > 1 ? "DC" : "1X2");
    const variants = {
        result: [
            ["1X2", pick],
            ["ESITO FINALE 1X2", pick],
            ["Risultato finale", { 1: home, X: "Pareggio", 2: away }[pick]],
        ],
        double_chance: [
            ["DOPPIA CHANCE", pick],
            [`DC ${{ "1X": "IN", X2: "OUT", 12: "IN/OUT" }[pick]}`, pick],
        ],
        draw_no_bet: [["DRAW NO BET", pick]],
        btts: [
            ["GG/NG", yes ? "GG" : "NG"],
            ["GOAL/NO GOAL", yes ? "GOAL" : "NOGOAL"],
        ],
        goals: [
            [`U/O ${formatDecimalComma(line)}`, PICK],
            [`UNDER/OVER ${line}`, PICK],
        ],
        multigoal: [
            [`MULTIGOL ${pick}`, "SI"],
            ["MULTIGOAL", pick],
        ],
        correct_score: [["RISULTATO ESATTO", pick]],
        ht_ft: [
            ["PARZIALE/FINALE", pick],
            ["ESITO 1 TEMPO/FINALE", pick.replace("/", "-")],
        ],
        odd_even: [["PARI/DISPARI", pick === "odd" ? "DISPARI" : "PARI"]],
        handicap: [[`1X2 HANDICAP (${formatSignedLine(line)})`, pick]],
        asian_handicap: [["HANDICAP ASIATICO", `${pick} (${formatSignedLine(line)})`]],
        combo: [[pick.split("+").map(partName).join(" + "), PICK.replace("+", " + ")]],
        scorer:
            line === 2
                ? [["DOPPIETTA", who]]
                : [
                      ["MARCATORE", who],
                      [`${who} SEGNA`, "SI"],
                  ],
        first_scorer: [["PRIMO MARCATORE", who]],
        player_card: [[`${who} CARTELLINO`, "SI"]],
        other: [["CASA VINCENTE A 0", "SI"]],
    };
    return variants[base] ?? [[`${who} U/O ${line} ${statistic}`.trim(), PICK]];
}

function english({ base, pick, line, player, home, away }) {
    const side = (sign) => ({ 1: home, X: "Draw", 2: away })[sign];
    const sides = (signs) => [...signs].map(side).join(" or ");
    const total = `${capitalised(pick)} ${line}`;
    const statistic = STATISTICS[base.replace("player_", "")]?.[1];
    const [signs, goals = "gg"] = pick.split("+");
    const outcome = signs.length > 1 ? "Double Chance" : "Result";
    const variants = {
        result: [
            ["Match Result", side(pick)],
            ["1X2", { 1: "Home", X: "Draw", 2: "Away" }[pick]],
        ],
        double_chance: [["Double Chance", sides(pick)]],
        draw_no_bet: [["Draw No Bet", side(pick)]],
        btts: [["Both Teams to Score", capitalised(pick)]],
        goals: [
            ["Total Goals", total],
            [`Over/Under ${line} Goals`, capitalised(pick)],
        ],
        multigoal: [["Goal Range", pick]],
        correct_score: [["Correct Score", pick]],
        ht_ft: [["Half Time/Full Time", pick.split("/").map(side).join(" / ")]],
        odd_even: [["Goals Odd/Even", capitalised(pick)]],
        handicap: [[`Handicap Result (${formatSignedLine(line)})`, pick]],
        asian_handicap: [["Asian Handicap", `${side(pick)} (${formatSignedLine(line)})`]],
        combo: line
            ? [[`${outcome} & Total Goals`, `${sides(signs)} & ${capitalised(goals)} ${line}`]]
            : [[`${outcome} & Both Teams to Score`, `${sides(signs)} & ${goals === "gg" ? "Yes" : "No"}`]],
        scorer: [[line === 2 ? "To Score 2 or More" : "Anytime Goalscorer", player]],
        first_scorer: [["First Goalscorer", player]],
        player_card: [["To Be Booked", player]],
        other: [["Home Team to Win to Nil", "Yes"]],
    };
    return variants[base] ?? [player ? [`Player ${statistic}`, `${player} - ${total}`] : [`Total ${statistic}`, total]];
}

/** The variants of a combo that does not join a result with a total or with both teams to score. */
function getIrregularComboVariants({ pick, line, home }, language) {
    const variantsByPick = {
        "gg+over": {
            it: [[`U/O ${line} + GG/NG`, "GG+OV"]],
            en: [["Both Teams to Score & Total Goals", `Yes & Over ${line}`]],
        },
        "1_or_over": { it: [[`1 O OVER ${line}`, "SI"]], en: [[`Home Team or Over ${line}`, "Yes"]] },
        "1X+1-3": { it: [["1X + MULTIGOL 1 3", "SI"]], en: [["Double Chance & Goal Range", `${home} or Draw & 1-3`]] },
    };
    return variantsByPick[pick]?.[language];
}

const SCOPES = {
    it: { home: "% CASA", away: "% OSPITE", "1h": "% 1° TEMPO", "2h": "% 2T" },
    en: { home: "Home Team %", away: "Away Team %", "1h": "1st Half %", "2h": "2nd Half %" },
};

/** A selection's `marketText` and `pickText`, as one bookmaker or another would print them. */
export function wordSelection(selection, language, random) {
    const [, base, ...scopes] = selection.market.match(/^(.+?)(?:_(home|away))?(?:_(1h|2h))?$/);
    const variants =
        getIrregularComboVariants(selection, language) ??
        { it: italian, en: english }[language]({ ...selection, base });
    const [market, pickText] = random.pick(variants);
    // A half's result is not a final one.
    const unscopedText = selection.market === "result_1h" ? market.replace(/ finale/i, "") : market;
    const marketText = scopes
        .filter(Boolean)
        .reduce((text, scope) => SCOPES[language][scope].replace("%", text), unscopedText);
    return { marketText, pickText };
}

const SUBSTITUTE_CLAUSES = { it: " O SOSTITUTO", en: " (Sub On Play On)" };

/** Appends the substitute clause to `wording.marketText` if `selection.withSubstitute` is set. */
export function addSubstituteClause(wording, selection, language) {
    if (!selection.withSubstitute) return wording;
    return { ...wording, marketText: wording.marketText + SUBSTITUTE_CLAUSES[language] };
}
