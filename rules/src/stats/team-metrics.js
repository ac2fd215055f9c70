/**
 * What can be measured of a team. `of(own, other)` gives one match's value from the two sides' counts, and no
 * number where a count is unknown. A "pct" metric is 1 or 0 in each match; an "avg" metric is averaged.
 * `feature` is the row of the access table that opens it, and `selection` is the bet that it describes.
 */
import { SCOPE_LABELS, UNITS } from "../markets/labels.js";
import { decimalText } from "../money/numbers.js";
import { COUNT_NAMES } from "./count-names.js";

export const METRIC_GROUPS = {
    goals: { feature: "profiles", label: { en: "Goals", it: "Gol" } },
    halves: { feature: "profiles", label: { en: "Goals by half", it: "Gol per tempo" } },
    results: { feature: "profiles", label: { en: "Results", it: "Risultati" } },
    corners: { feature: "cornersAndCards", label: { en: "Corners", it: "Angoli" } },
    cards: { feature: "cornersAndCards", label: { en: "Cards", it: "Cartellini" } },
    play: { feature: "cornersAndCards", label: { en: "Shots and fouls", it: "Tiri e falli" } },
};

const GROUP_OF_COUNT = {
    goals: "goals",
    corners: "corners",
    cards: "cards",
    shots: "play",
    shots_on_target: "play",
    fouls: "play",
    saves: "play",
};

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
const inBoth = (write) => ({ en: write("en"), it: write("it") });

function rate(group, label, when, of, selection = null) {
    const help = { en: `The share of matches ${when.en}.`, it: `La percentuale di partite ${when.it}.` };
    return { kind: "pct", group, feature: METRIC_GROUPS[group].feature, label, help, of, selection };
}

function average(group, label, what, of) {
    const help = { en: `${what.en}, on average in a match.`, it: `${what.it}, in media a partita.` };
    return { kind: "avg", group, feature: METRIC_GROUPS[group].feature, label, help, of, selection: null };
}

function averagesOf(count) {
    const { own, other } = COUNT_NAMES[count];
    const both = inBoth((language) => UNITS[count][language][1]);
    const group = GROUP_OF_COUNT[count];
    const [total, made, faced] = [both, own, other].map((name) => inBoth((language) => capitalised(name[language])));
    const byBoth = { en: `${total.en} of both teams`, it: `${total.it} delle due squadre` };
    return [
        [count, average(group, total, byBoth, (side, opponent) => side[count] + opponent[count])],
        [`${count}_for`, average(group, made, made, (side) => side[count])],
        [`${count}_against`, average(group, faced, faced, (side, opponent) => opponent[count])],
    ];
}

function lineLabel({ count, pick, line, half }, language) {
    if (half && pick === "over" && line === 0.5) {
        return `${{ en: "Goal in the", it: "Gol nel" }[language]} ${SCOPE_LABELS[half][language]}`;
    }
    const subject = count === "goals" ? null : capitalised(UNITS[count][language][1]);
    return [subject, capitalised(pick), decimalText(line, language), SCOPE_LABELS[half]?.[language]]
        .filter(Boolean)
        .join(" ");
}

function lineCondition({ count, pick, line, half }) {
    const bound = pick === "over" ? Math.ceil(line) : Math.floor(line);
    const name = inBoth((language) => UNITS[count][language][bound === 1 ? 0 : 1]);
    const limit = pick === "over" ? { en: "at least", it: "almeno" } : { en: "at most", it: "al massimo" };
    return {
        en: `with ${limit.en} ${bound} ${name.en}${half ? ` in the ${SCOPE_LABELS[half].en}` : ""}, counting both teams`,
        it: `con ${limit.it} ${bound} ${name.it}${half ? ` nel ${SCOPE_LABELS[half].it}` : ""}, sommando le due squadre`,
    };
}

function lineMetric(parts) {
    const { count, pick, line, half } = parts;
    const market = half ? `${count}_${half}` : count;
    const isOver = pick === "over";
    const of = (own, other) => {
        const total = own[market] + other[market];
        return Number.isNaN(total) ? NaN : Number(total > line === isOver);
    };
    const label = inBoth((language) => lineLabel(parts, language));
    return rate(half ? "halves" : GROUP_OF_COUNT[count], label, lineCondition(parts), of, { market, pick, line });
}

const LINE_KEY = /^(?:([a-z_]+)_)?(over|under)_(\d{1,2})_5(?:_([12]h))?$/;

/** Reads keys such as over_2_5, under_1_5_1h and corners_over_9_5. Only goals are kept by half. */
function metricOfLineKey(key) {
    const [, count = "goals", pick, whole, half] = LINE_KEY.exec(key) ?? [];
    if (!pick || !Object.hasOwn(GROUP_OF_COUNT, count) || (half && count !== "goals")) return null;
    return lineMetric({ count, pick, line: Number(whole) + 0.5, half });
}

const lines = (...keys) => Object.fromEntries(keys.map((key) => [key, metricOfLineKey(key)]));
const bothScore = (own, other) => own.goals > 0 && other.goals > 0;
const POINTS = { W: 3, D: 1, L: 0 };

export function resultOf(own, other) {
    if (own.goals === other.goals) return "D";
    return own.goals > other.goals ? "W" : "L";
}

const endedIn = (result) => (own, other) => Number(resultOf(own, other) === result);

/** In the order of the team profile. */
export const TEAM_METRICS = {
    ...lines("over_0_5", "over_1_5", "over_2_5", "over_3_5", "over_4_5", "under_1_5", "under_2_5", "under_3_5"),
    btts: rate(
        "goals",
        { en: "Both teams score", it: "Segnano entrambe" },
        { en: "in which both teams scored", it: "in cui hanno segnato entrambe le squadre" },
        (own, other) => Number(bothScore(own, other)),
        { market: "btts", pick: "yes", line: null },
    ),
    no_btts: rate(
        "goals",
        { en: "Not both teams score", it: "Non segnano entrambe" },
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
    ...lines("over_0_5_1h", "over_1_5_1h", "over_0_5_2h", "over_1_5_2h"),
    win: rate("results", { en: "Wins", it: "Vittorie" }, { en: "won", it: "vinte" }, endedIn("W")),
    draw: rate("results", { en: "Draws", it: "Pareggi" }, { en: "drawn", it: "pareggiate" }, endedIn("D")),
    loss: rate("results", { en: "Defeats", it: "Sconfitte" }, { en: "lost", it: "perse" }, endedIn("L")),
    points: average(
        "results",
        { en: "Points", it: "Punti" },
        { en: "Points won", it: "Punti conquistati" },
        (own, other) => POINTS[resultOf(own, other)],
    ),
    ...lines("corners_over_7_5", "corners_over_8_5", "corners_over_9_5", "corners_over_10_5", "corners_over_11_5"),
    ...lines("cards_over_2_5", "cards_over_3_5", "cards_over_4_5", "cards_over_5_5"),
    ...Object.fromEntries(Object.keys(GROUP_OF_COUNT).flatMap(averagesOf)),
    yellow_cards: average(
        "cards",
        { en: "Yellow cards", it: "Ammonizioni" },
        { en: "Yellow cards of both teams", it: "Ammonizioni delle due squadre" },
        (own, other) => own.yellow_cards + other.yellow_cards,
    ),
};

/** An entry of the table, or any other Over or Under on a half line. Null for an unknown key. */
export function teamMetric(key) {
    return Object.hasOwn(TEAM_METRICS, key) ? TEAM_METRICS[key] : metricOfLineKey(key);
}

/** The rows of a match's comparison, in order. */
export const COMPARED_METRICS = [
    ...["over_1_5", "over_2_5", "over_3_5", "btts", "over_0_5_1h", "over_0_5_2h"],
    ...["goals", "goals_for", "goals_against", "clean_sheet", "win"],
    ...["corners", "corners_for", "corners_over_8_5", "corners_over_9_5", "corners_over_10_5"],
    ...["cards", "cards_for", "cards_over_3_5", "cards_over_4_5", "cards_over_5_5"],
    ...["shots_for", "shots_on_target_for", "fouls_for"],
];
