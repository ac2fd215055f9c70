import { intentOf } from "./intent.js";
import { PLAYER_STATS } from "./market.js";

const NAME_KINDS = ["teams", "players", "referees", "stadiums"];
const TOPICS = [
    "slip",
    "weather",
    "referee",
    "tv",
    "headToHead",
    "goalTiming",
    "score",
    "signal",
    "reading",
    "fixtures",
    "kickOff",
    "form",
    "howIs",
    "who",
    "which",
    "scorer",
    "table",
    "teamNoun",
    "playerNoun",
    "statistics",
];
const OF_A_MATCH = ["referee", "weather", "tv", "fixtures", "live_score", "match_reading", "head_to_head"];
const OF_A_TEAM = ["team_form", "team_market_pct", "team_goal_bands"];
export const RANKINGS = ["top_players", "top_teams", "strongest_signal"];
const TAKES_A_MARKET = [...RANKINGS, "team_market_pct", "player_stats", "match_reading", "head_to_head", "referee"];
const COUNTS = [...PLAYER_STATS, "corners"];
const NEARBY_LINE = 2;

const hasSubject = (question) => NAME_KINDS.some((kind) => question[kind].length > 0);
const subjectOf = (question) => Object.fromEntries(NAME_KINDS.map((kind) => [kind, question[kind]]));

/** After corners Over 9.5, "e over 10.5?" and "e subiti?" are still on corners, though alone they would be on goals. */
function keepsStatistic(earlier, { market, has }) {
    if (!market.stat) return true;
    if (market.stat !== "goals" || has("goals", "scorer") || !COUNTS.includes(earlier.stat)) return false;
    return Boolean(market.side) || Math.abs((market.line ?? earlier.line) - earlier.line) <= NEARBY_LINE;
}

/** A new statistic resets the line and the half, and keeps the split and the sample. */
function mergeMarkets(previousMarket, question) {
    const { market } = question;
    const stat = keepsStatistic(previousMarket, question) ? previousMarket.stat : market.stat;
    const { last, dateRange, ...inherited } = previousMarket;
    const sample = market.last || market.dateRange ? {} : { last, dateRange };
    const { split, order, role, rows } = inherited;
    if (stat !== inherited.stat) return { split, order, role, rows, ...sample, ...market, stat };
    // After "best defence", "top 10" changes the row count but not the sort order.
    const keepsOrder = order && !rows && market.rows && market.order === "most";
    return { ...inherited, ...sample, ...market, stat, ...(keepsOrder && { order }) };
}

/** "e contro la Roma?" keeps the first team, and "e il Milan?" replaces whoever was named. */
function mergeSubjects(previous, question) {
    if (!hasSubject(question)) return subjectOf(question.leagues.length ? question : previous);
    const addsRival =
        question.teams.length === 1 &&
        previous.teams.length > 0 &&
        (question.has("versus") || previous.intent === "head_to_head");
    return { ...subjectOf(question), ...(addsRival && { teams: [previous.teams[0], ...question.teams] }) };
}

/** After a score, "quanti angoli?" are that match's. */
function asksForCountSoFar({ has, market: { stat, ...rest } }) {
    return COUNTS.includes(stat) && Object.keys(rest).length === 0 && !has("average", "frequency");
}

/** The last intent, unless what has changed no longer fits it. */
function carriedIntent({ intent }, question, merged) {
    const teamIntent = merged.market.stat ? "team_market_pct" : "team_form";
    if (question.players.length) return "player_stats";
    if (question.referees.length) return "referee";
    if (question.teams.length) {
        if (merged.teams.length > 1 && !OF_A_MATCH.includes(intent))
            return question.teams.length > 1 ? "match_reading" : "head_to_head";
        if (intent === "strongest_signal") return "match_reading";
        if (["player_stats", "top_teams", "my_slips"].includes(intent)) return teamIntent;
    }
    const { stat, pick, half, line } = question.market;
    if (intent === "top_players" && stat && !PLAYER_STATS.includes(stat))
        return merged.teams.length ? "team_market_pct" : "top_teams";
    if (!(stat || half || line) || TAKES_A_MARKET.includes(intent) || intent === "my_slips") return intent;
    if (intent === "live_score" && asksForCountSoFar(question)) return intent;
    if (intent === "team_goal_bands" && (stat ?? "goals") === "goals" && !pick) return intent;
    return intentOf(merged) ?? intent;
}

/** "e in trasferta?": the same question with one part changed. */
function vary(previous, question) {
    const merged = {
        ...question,
        ...mergeSubjects(previous, question),
        leagues:
            question.leagues.length || hasSubject(question) || question.has("everyLeague")
                ? question.leagues
                : previous.leagues,
        period: question.period ?? (hasSubject(question) ? null : previous.period),
        market: mergeMarkets(previous.market, question),
    };
    const intent = carriedIntent(previous, question, merged);
    return {
        ...merged,
        intent,
        concepts:
            intent === previous.intent ? [...new Set([...previous.concepts, ...question.concepts])] : question.concepts,
    };
}

function isVariation(question, previous) {
    const { has, market, period, leagues, strayWords } = question;
    const changes = [
        hasSubject(question) || leagues.length > 0,
        period,
        Object.keys(market).length > 0,
        has("everyLeague", "balance"),
    ].filter(Boolean).length;
    if (changes === 0 || strayWords > 1) return false;
    if (has(...TOPICS)) return has("connector") && question.intent === previous.intent && !hasSubject(question);
    if (hasSubject(question)) return has("connector") && !(market.stat && question.teams.length === 1);
    return (
        has("connector") || (strayWords === 0 && changes === 1 && !has("matchNoun") && !(market.order && market.stat))
    );
}

/** "chi arbitra?": a new question about what was just named. */
function leansOnLastSubject({ has, intent, period, leagues, strayWords }) {
    if (leagues.length || has("everyLeague") || ["my_slips", "top_teams"].includes(intent)) return false;
    if (has("pronoun")) return true;
    if (period || (!intent && strayWords > 0)) return false;
    return (
        has("connector") ||
        OF_A_TEAM.includes(intent) ||
        (OF_A_MATCH.includes(intent) && !has("manyMatches", "most")) ||
        (has("reading") && !has("signal"))
    );
}

/** A bare name after "Which team?" or "Who do you mean?" goes where the last question lacked one. */
function supplyName(previous, question) {
    const clearOnes = (kind) => previous[kind].filter(({ options }) => options.length === 1);
    const names = NAME_KINDS.map((kind) => [
        kind,
        question[kind].length > 1 ? question[kind] : [...clearOnes(kind), ...question[kind]],
    ]);
    const { intent, market, period, leagues, concepts } = previous;
    const merged = { ...question, ...Object.fromEntries(names), market, period, leagues, concepts };
    const asked = intent === "player_stats" ? "players" : "teams";
    return question[asked].length + question.referees.length > 0 ? { ...merged, intent } : question;
}

/** Completes a question from the one before it, where it cannot stand alone. */
export function followUp(question, previous) {
    const isBareName = hasSubject(question) && !question.has(...TOPICS) && !question.market.stat;
    if (previous.awaitsName && isBareName) return supplyName(previous, question);
    if (isVariation(question, previous)) return vary(previous, question);
    const addsRival = question.has("pronoun") && question.has("versus") && question.teams.length === 1;
    if (!addsRival && (hasSubject(question) || !leansOnLastSubject(question))) {
        const keepsLeague = question.has("connector") && RANKINGS.includes(question.intent) && !question.leagues.length;
        return keepsLeague && !question.has("everyLeague") ? { ...question, leagues: previous.leagues } : question;
    }
    const merged = { ...question, ...mergeSubjects(previous, question), leagues: previous.leagues };
    return { ...merged, intent: intentOf(merged) };
}
