import { PLAYER_METRICS, RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";

/** The first statistic whose concepts appear wins: "cartellini gialli" are yellows, and "over 9.5 corner" corners. */
const STATISTICS = {
    untracked: ["untrackedMarket", "untrackedStatistic", "foulsWon"],
    no_btts: ["noBtts"],
    btts: ["btts"],
    clean_sheet: ["cleanSheet"],
    failed_to_score: ["blank"],
    corners: ["corners"],
    saves: ["saves"],
    shots_on_target: ["shotsOnTarget"],
    yellow_cards: ["yellows"],
    cards: ["cards", "reds"],
    fouls: ["fouls"],
    shots: ["shots"],
    assists: ["assists"],
    rating: ["rating"],
    minutes: ["minutesPlayed"],
    goals: ["goals", "scorer", "over", "under", "conceded", "attack", "defence", "halves", "bothHalves"],
    draw: ["draws"],
    loss: ["losses"],
    win: ["wins"],
    points: ["points", "table"],
};

const ROLES = { GK: ["goalkeeper"], DF: ["defender"], MF: ["midfielder"], FW: ["forward"] };
const SPLITS = { both: ["homeAndAway"], away: ["away"], home: ["home"], all: ["overall"] };
const HALVES = { each: ["halves", "bothHalves"], "1h": ["firstHalf"], "2h": ["secondHalf"] };
const SIDES = { against: ["conceded", "defence"], for: ["scored", "attack"] };
const PICKS = { over: ["over", "atLeast"], under: ["under"] };

const OPPOSITES = { over: "under", under: "over", btts: "no_btts", no_btts: "btts" };
const GOALLESS = / (0 0|zero a zero|goalless) /;
const IMPLIED_LINES = [
    [GOALLESS, 0.5],
    [/ (doppiett[ae]|braces?) /, 1.5],
    [/ (triplett[ae]|hat tricks?) /, 2.5],
];
const ORDINALS = [/^second[oa]?$/, /^(third|terz[oa])$/, /^(fourth|quart[oa])$/, /^(fifth|quint[oa])$/];

const RESULT_STATS = ["win", "loss", "draw", "points"];

export const PLAYER_STATS = Object.keys(PLAYER_METRICS);

/** Whether a market is a statistic of football, rather than a word such as "win" that any contest has. */
export const isCounted = ({ stat }) => Boolean(stat) && !RESULT_STATS.includes(stat);

const firstOf = (table, has) => Object.keys(table).find((key) => has(...table[key]));

/** Lines end in .5. "Over 25" has lost its point, "more than 2" is Over 2.5, and "at least 2" is Over 1.5. */
function readLine(sentence, stat, pick) {
    const [, decimal] =
        / (\d\d?)\.\d+ /.exec(sentence) ?? /(?:over|under) (\d\d?) (?:5|e mezzo) /i.exec(sentence) ?? [];
    if (decimal) return Number(decimal) + 0.5;
    const impliedLine = IMPLIED_LINES.find(([pattern]) => pattern.test(sentence))?.[1];
    if (impliedLine && stat === "goals") return impliedLine;
    if (sentence.includes("ATLEAST")) {
        const [, least = 1] = /ATLEAST (\d\d?) /.exec(sentence) ?? / (\d\d?) ATLEAST/.exec(sentence) ?? [];
        return Math.max(least - 0.5, 0.5);
    }
    const [, whole] = / (?:over|under) (\d\d?) /i.exec(sentence) ?? [];
    if (!whole) return undefined;
    const lostItsPoint = /^\d5$/.test(whole) && (stat === "goals" || whole > 25);
    return lostItsPoint ? whole / 10 : Math.max(Number(whole) + (pick === "under" ? -0.5 : 0.5), 0.5);
}

function readSample(sentence, hasConcept) {
    const [, count] =
        / (?:ultim[ei]|last|past|previous|scorse) (\d+) (?!min|days|giorni|weeks|settimane|months|mesi)/.exec(
            sentence,
        ) ?? [];
    if (count) return Math.min(Math.max(Number(count), 1), RECENT_MATCHES.max);
    return hasConcept("season") ? "season" : undefined;
}

/** The length of a list: "top 10", "i 10 migliori" and "next 3", but not "top 5 leagues" or "primi 10 minuti". */
function readRows(sentence) {
    const [, count] =
        / (?:top|bottom|best|worst|prim[ei]|migliori|peggiori) ([1-9]\d*) (?!min|leagues|campionati|partite|giornate|ATLEAST)/.exec(
            sentence,
        ) ??
        / (?:next|prossim[ei]) ([1-9]\d*) (?!days|giorni|weeks|settimane)/.exec(sentence) ??
        / (?:START|the|i|le|gli|dei|delle) ([1-9]\d*) (?:best|worst|most|top|migliori|peggiori|piu|teams|players|squadre|giocatori) /.exec(
            sentence,
        ) ??
        [];
    return count && Number(count);
}

/** The table position in "chi è terzo" and "who is 7th", from the second down. */
function readPosition(sentence) {
    const [, ordinal = ""] = / (?:chi e|chi c e al|who is|who are) (?:in )?(\S+) /.exec(sentence) ?? [];
    const index = ORDINALS.findIndex((pattern) => pattern.test(ordinal));
    return index >= 0 ? index + 2 : parseInt(ordinal, 10) || undefined;
}

function readOrder(hasConcept) {
    // In "chi non fa over" the negation already inverts the pick.
    if (hasConcept("negatedSubject")) return hasConcept("negatedMarket") ? "most" : "least";
    if (hasConcept("least")) return "least";
    return hasConcept("worst") ? "worst" : ["best", "most"].find((concept) => hasConcept(concept));
}

/** Cards and fouls that a team "concedes" are its own, and a 0-0 concerns both sides. */
function readSide(sentence, stat, hasConcept) {
    if (GOALLESS.test(sentence)) return undefined;
    const side = firstOf(SIDES, hasConcept);
    return side && /cards|fouls/.test(stat) ? "for" : side;
}

/**
 * The statistic that a question requests and its sample. Only stated fields are set, so that a follow-up can inherit
 * the others. `ranges` holds the question's `dateRange` and `minuteRange`.
 */
export function readMarket(sentence, hasConcept, ranges) {
    const applyNegation = (value) => (hasConcept("negatedMarket") ? (OPPOSITES[value] ?? value) : value);
    const stat = firstOf(STATISTICS, hasConcept);
    const pick = firstOf(PICKS, hasConcept);
    const fields = {
        stat: applyNegation(stat),
        pick: applyNegation(pick),
        line: readLine(sentence, stat ?? "goals", pick),
        half: firstOf(HALVES, hasConcept),
        side: readSide(sentence, stat, hasConcept),
        split: firstOf(SPLITS, hasConcept),
        last: ranges.dateRange ? undefined : readSample(sentence, hasConcept),
        role: firstOf(ROLES, hasConcept),
        order: readOrder(hasConcept),
        rows: readRows(sentence),
        position: hasConcept("table") ? readPosition(sentence) : undefined,
        ...ranges,
    };
    return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
