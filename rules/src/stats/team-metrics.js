/**
 * What can be measured of a team. `of(own, other)` gives one match's value from the two sides' counts, and no
 * number where a count is unknown. A "pct" metric is 1 or 0 in each match; an "avg" metric is averaged.
 * `feature` is the row of the access table that opens it, and `selection` is the bet that it describes.
 */
import { countedMetric } from "./counted-metrics.js";
import { average, rate } from "./metric-kinds.js";
import { TEAM_COUNTS } from "./team-counts.js";

const counted = (...keys) => Object.fromEntries(keys.map((key) => [key, countedMetric(key)]));
const bothScore = (own, other) => own.goals > 0 && other.goals > 0;
const POINTS = { W: 3, D: 1, L: 0 };

export function resultOf(own, other) {
    if (own.goals === other.goals) return "D";
    return own.goals > other.goals ? "W" : "L";
}

const endedIn = (result) => (own, other) => Number(resultOf(own, other) === result);

/** In the order of the team profile. */
export const TEAM_METRICS = {
    ...counted("over_0_5", "over_1_5", "over_2_5", "over_3_5", "over_4_5", "under_1_5", "under_2_5", "under_3_5"),
    btts: rate(
        "goals",
        { en: "Both teams to score", it: "Goal (GG)" },
        { en: "in which both teams scored", it: "in cui hanno segnato entrambe le squadre" },
        (own, other) => Number(bothScore(own, other)),
        { market: "btts", pick: "yes", line: null },
    ),
    no_btts: rate(
        "goals",
        { en: "BTTS No", it: "No Goal (NG)" },
        { en: "in which at least one team did not score", it: "in cui almeno una squadra non ha segnato" },
        (own, other) => Number(!bothScore(own, other)),
        { market: "btts", pick: "no", line: null },
    ),
    clean_sheet: rate(
        "goals",
        { en: "Clean sheet", it: "Porta inviolata" },
        { en: "with no goal conceded", it: "senza gol subiti" },
        (own, other) => Number(other.goals === 0),
    ),
    failed_to_score: rate(
        "goals",
        { en: "Failed to score", it: "Senza segnare" },
        { en: "with no goal scored", it: "senza gol fatti" },
        (own) => Number(own.goals === 0),
    ),
    ...counted("over_0_5_1h", "over_1_5_1h", "over_0_5_2h", "over_1_5_2h"),
    win: rate("results", { en: "Wins", it: "Vittorie" }, { en: "won", it: "vinte" }, endedIn("W")),
    draw: rate("results", { en: "Draws", it: "Pareggi" }, { en: "drawn", it: "pareggiate" }, endedIn("D")),
    loss: rate("results", { en: "Defeats", it: "Sconfitte" }, { en: "lost", it: "perse" }, endedIn("L")),
    points: average(
        "results",
        { en: "Points", it: "Punti" },
        { en: "Points won", it: "Punti conquistati" },
        (own, other) => POINTS[resultOf(own, other)],
    ),
    ...counted("corners_over_7_5", "corners_over_8_5", "corners_over_9_5", "corners_over_10_5", "corners_over_11_5"),
    ...counted("cards_over_2_5", "cards_over_3_5", "cards_over_4_5", "cards_over_5_5"),
    ...counted(...Object.keys(TEAM_COUNTS).flatMap((count) => [count, `${count}_for`, `${count}_against`])),
};

/** An entry of the table, or any other key that `countedMetric` reads. Null for an unknown key. */
export function teamMetric(key) {
    return Object.hasOwn(TEAM_METRICS, key) ? TEAM_METRICS[key] : countedMetric(key);
}

/** The rows of a match's comparison, in order. */
export const COMPARED_METRICS = [
    ...["over_1_5", "over_2_5", "over_3_5", "btts", "over_0_5_1h", "over_0_5_2h"],
    ...["goals", "goals_for", "goals_against", "clean_sheet", "win"],
    ...["corners", "corners_for", "corners_over_8_5", "corners_over_9_5", "corners_over_10_5"],
    ...["cards", "cards_for", "cards_over_3_5", "cards_over_4_5", "cards_over_5_5"],
    ...["shots_for", "shots_on_target_for", "fouls_for"],
];
