import { PLAYER_METRICS, RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";

/** The first statistic whose concepts appear wins: "cartellini gialli" are yellows, and "over 9.5 corner" corners. */
const STATISTICS = {
    untracked: ["untrackedMarket", "foulsWon"],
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
    if (sentence.includes("ATLEAST")) {
        const [, least = 1] = /ATLEAST (\d\d?) /.exec(sentence) ?? / (\d\d?) ATLEAST/.exec(sentence) ?? [];
        return Math.max(least - 0.5, 0.5);
    }
    const [, whole] = / (?:over|under) (\d\d?) /i.exec(sentence) ?? [];
    if (!whole) return undefined;
    const lostItsPoint = /^\d5$/.test(whole) && (stat === "goals" || whole > 25);
    return lostItsPoint ? whole / 10 : Math.max(Number(whole) + (pick === "under" ? -0.5 : 0.5), 0.5);
}

function readSample(sentence, has) {
    const [, count] = / (?:ultim[ei]|last|past|previous|scorse) (\d+) (?!min)/.exec(sentence) ?? [];
    if (count) return Math.min(Math.max(Number(count), 1), RECENT_MATCHES.max);
    return has("season") ? "season" : undefined;
}

/** The length of a ranking: "top 10" and "i 10 migliori", but not "top 5 leagues" or "primi 10 minuti". */
function readRows(sentence) {
    const [, count] =
        / (?:top|bottom|best|worst|prim[ei]|migliori|peggiori) ([1-9]\d*) (?!min|leagues|campionati|partite|giornate|ATLEAST)/.exec(
            sentence,
        ) ??
        / (?:START|the|i|le|gli|dei|delle) ([1-9]\d*) (?:best|worst|most|top|migliori|peggiori|piu|teams|players|squadre|giocatori) /.exec(
            sentence,
        ) ??
        [];
    return count && Number(count);
}

function readOrder(has) {
    if (has("least")) return "least";
    return has("worst") ? "worst" : ["best", "most"].find((concept) => has(concept));
}

/** What a question counts and over which matches. Only what it says is set, so a follow-up can fill in the rest. */
export function readMarket(sentence, has) {
    const half = firstOf(HALVES, has);
    const named = firstOf(STATISTICS, has);
    const line = readLine(sentence, named ?? "goals", firstOf(PICKS, has));
    const parts = {
        stat: named,
        pick: firstOf(PICKS, has),
        line,
        half,
        side: firstOf(SIDES, has),
        split: firstOf(SPLITS, has),
        last: readSample(sentence, has),
        role: firstOf(ROLES, has),
        order: readOrder(has),
        rows: readRows(sentence),
    };
    return Object.fromEntries(Object.entries(parts).filter(([, value]) => value !== undefined));
}
