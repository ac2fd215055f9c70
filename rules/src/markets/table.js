import * as rule from "./picks.js";

const SIGNS = ["1", "X", "2"];
const YES_NO = ["yes", "no"];
const OVER_UNDER = ["over", "under"];

const words = (text) => text.split(" ");
const joined = (firsts, joiner, seconds) => firsts.flatMap((first) => seconds.map((second) => first + joiner + second));

/** `typical` is what a whole match tends to hold; bookmakers' lines run from `least` to `most`. */
const totalLine = (typical, least, most) => ({ step: 0.25, typical, least, most });

const GOALS_LINE = totalLine(2.7, 0.5, 8.5);

const market = (group, [en, it], fields) => ({
    group,
    label: { en, it },
    line: null,
    byTeam: false,
    byHalf: true,
    player: false,
    early: false,
    isPick: (pick) => fields.picks.includes(pick),
    ...fields,
});

const onScore = (group, label, picks, settle, fields) =>
    market(group, label, { counts: "goals", picks, settle, ...fields });

const onTotal = (group, label, counts, line, fields) =>
    market(group, label, { counts, line, picks: OVER_UNDER, settle: rule.overUnder, byTeam: true, ...fields });

const onPlayer = (label, counts, fields) =>
    market("players", label, { counts, player: true, picks: OVER_UNDER, settle: rule.overUnder, ...fields });

const early = true;

/**
 * Every market, by its base code.
 *
 * - `picks` are those that a picker offers; `isPick` accepts any that can be settled.
 * - `line` is null where there is none. `byTeam` and `byHalf` are the scopes that the code can take.
 * - `counts` is the statistic that it reads, and `settle` its rule.
 * - `early` markets settle the moment that more play cannot change them. The rest wait for their period's end.
 */
export const MARKETS = {
    result: onScore("result", ["Result", "Esito finale"], SIGNS, rule.sign),
    double_chance: onScore("result", ["Double chance", "Doppia chance"], ["1X", "12", "X2"], rule.sign),
    draw_no_bet: onScore("result", ["Draw no bet", "Draw no bet"], ["1", "2"], rule.drawNoBet),
    handicap: onScore("result", ["Handicap", "Handicap"], SIGNS, rule.handicap, {
        line: { step: 0.5, usual: [-3, -2, -1, 1, 2, 3], initial: -1, least: -6, most: 6 },
    }),
    asian_handicap: onScore("result", ["Asian handicap", "Handicap asiatico"], ["1", "2"], rule.asianHandicap, {
        line: {
            step: 0.25,
            usual: [-2, -1.5, -1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1, 1.5, 2],
            initial: -0.5,
            least: -6,
            most: 6,
        },
    }),
    ht_ft: onScore("result", ["Half-time/full-time", "Parziale/finale"], joined(SIGNS, "/", SIGNS), rule.halfAndFull, {
        byHalf: false,
    }),
    correct_score: onScore(
        "result",
        ["Correct score", "Risultato esatto"],
        joined(words("0 1 2 3 4"), "-", words("0 1 2 3 4")),
        rule.exactScore,
        { isPick: rule.isScore },
    ),

    goals: onTotal("goals", ["Goals", "Gol"], "goals", GOALS_LINE),
    btts: onScore("goals", ["Both teams to score", "Goal/No Goal"], YES_NO, rule.bothScore),
    multigoal: onScore(
        "goals",
        ["Goal range", "Multigol"],
        words("0-1 1-2 1-3 1-4 1-5 2-3 2-4 2-5 2-6 3-4 3-5 3-6 4-6"),
        rule.inRange,
        { isPick: rule.isRange, byTeam: true },
    ),
    odd_even: onScore("goals", ["Odd or even goals", "Pari/dispari"], ["odd", "even"], rule.oddEven, { byTeam: true }),
    combo: onScore(
        "goals",
        ["Combo", "Combo"],
        [
            ...joined(words("1 X 2 1X 12 X2"), "+", words("over under gg ng")),
            ...joined(words("gg ng"), "+", OVER_UNDER),
            ...joined(words("1 2 1X X2"), "+", words("1-3 2-4")),
            ...joined(SIGNS, "_or_", words("over gg")),
        ],
        rule.combo,
        { isPick: rule.isCombo, line: { ...GOALS_LINE, forPicks: /over|under/ } },
    ),

    corners: onTotal("statistics", ["Corners", "Angoli"], "corners", totalLine(9.8, 2.5, 18.5), { early }),
    cards: onTotal("statistics", ["Cards", "Cartellini"], "cards", totalLine(4.3, 0.5, 10.5), { early }),
    shots: onTotal("statistics", ["Shots", "Tiri"], "shots", totalLine(24, 10.5, 42.5), { early }),
    shots_on_target: onTotal(
        "statistics",
        ["Shots on target", "Tiri in porta"],
        "shots_on_target",
        totalLine(8.5, 1.5, 17.5),
        { early },
    ),
    saves: onTotal("statistics", ["Saves", "Parate"], "saves", totalLine(5.8, 0.5, 13.5), { early }),
    fouls: onTotal("statistics", ["Fouls", "Falli"], "fouls", totalLine(24, 10.5, 42.5)),

    scorer: onPlayer(["Scorer", "Marcatore"], "goals", {
        picks: ["yes"],
        settle: rule.atLeast,
        line: { step: 1, usual: [1, 2, 3], initial: 1, implied: 1, least: 1, most: 3 },
    }),
    first_scorer: onPlayer(["First scorer", "Primo marcatore"], "goals", {
        picks: ["yes"],
        settle: rule.atLeast,
        firstOnly: true,
    }),
    player_card: onPlayer(["Player carded", "Cartellino giocatore"], "cards", {
        picks: YES_NO,
        settle: rule.atLeast,
        early,
    }),
    player_shots: onPlayer(["Player shots", "Tiri giocatore"], "shots", { line: totalLine(1.5, 0.5, 8.5), early }),
    player_shots_on_target: onPlayer(["Player shots on target", "Tiri in porta giocatore"], "shots_on_target", {
        line: totalLine(0.7, 0.5, 5.5),
        early,
    }),
    player_fouls: onPlayer(["Player fouls", "Falli giocatore"], "fouls", { line: totalLine(1.2, 0.5, 5.5) }),
    player_assists: onPlayer(["Player assists", "Assist giocatore"], "assists", { line: totalLine(0.2, 0.5, 2.5) }),
    player_saves: onPlayer(["Goalkeeper saves", "Parate portiere"], "saves", { line: totalLine(2.9, 0.5, 9.5), early }),

    other: market("other", ["Another market", "Altro mercato"], {
        counts: null,
        picks: [],
        isPick: (pick) => pick.length > 0,
        settle: null,
        byHalf: false,
    }),
};

export const MARKET_GROUPS = {
    result: { en: "Result", it: "Esito" },
    goals: { en: "Goals", it: "Gol" },
    statistics: { en: "Corners, cards and shots", it: "Angoli, cartellini e tiri" },
    players: { en: "Players", it: "Giocatori" },
    other: { en: "Other", it: "Altro" },
};
