import { isCounted } from "./market.js";

const MOST_UNREAD_WORDS = 2;
const BARE_NAME_WORDS = 3;
const FORM_CUES = ["form", "howIs", "lately", "statistics", "opinion", "about", "connector", "versus", "howMany"];
const SUMMARY_INTENTS = ["team_form", "player_stats"];
/** The intents that names alone can select, each with the concepts that request it explicitly. */
const EXPLICIT_CONCEPTS = {
    team_form: ["form", "lately"],
    team_market_pct: ["firstHalf", "secondHalf"],
    player_stats: ["form", "lately", "statistics"],
    top_players: ["form", "best", "worst"],
    top_teams: ["form", "best", "worst"],
    match_reading: ["reading", "signal", "likely", "statistics", "about"],
};

/** The likeliest intent of a question that clearly names something of ours, but that no rule can read. */
export function guessedIntent({ has, teams, players, leagues, market, strayWords }) {
    const [name, another] = [...teams, ...players, ...leagues];
    if (!name?.options[0].id || name.doubtful || another || strayWords > MOST_UNREAD_WORDS) return undefined;
    if (market.order && has("who") && players.length === 0) return "top_players";
    if (leagues.length > 0) return market.order && "top_teams";
    if (market.order || has("who", "which")) return undefined;
    if (players.length > 0) return "player_stats";
    return has("frequency", "average") ? "team_market_pct" : "team_form";
}

/** Whether the question states its intent's topic or a statistic, rather than getting the intent from its names. */
export function isIntentExplicit({ has, intent, market, teams, players, period }) {
    if (!intent) return false;
    if (intent === "fixtures") {
        const hasScheduleContext =
            has("scheduleQuestion", "matchNoun", "nextMatch") || Boolean(period) || teams.length > 1;
        return players.length === 0 && (has("kickOff") || (has("fixtures") && hasScheduleContext));
    }
    const hasStatistic = intent === "player_stats" ? isCounted(market) : Boolean(market.stat);
    return hasStatistic || !Object.hasOwn(EXPLICIT_CONCEPTS, intent) || has(...EXPLICIT_CONCEPTS[intent]);
}

/** Whether the question says more than its name, yet has no cue for the summary that a bare name gets. */
export function lacksSummaryCue({ has, intent, market, words, period }) {
    const hasSample = market.stat || market.split || market.last || market.dateRange || period;
    return SUMMARY_INTENTS.includes(intent) && words.length > BARE_NAME_WORDS && !hasSample && !has(...FORM_CUES);
}

/** Whether the user must confirm the intent before it is answered. */
export function needsConfirmation(question) {
    const { has, intent, unexplained } = question;
    if (isIntentExplicit(question)) return false;
    return unexplained.count > 0 || lacksSummaryCue(question) || (intent === "match_reading" && has("openQuestion"));
}
