const MOST_UNREAD_WORDS = 2;
const BARE_NAME_WORDS = 3;
const FORM_CUES = ["form", "howIs", "lately", "statistics", "opinion", "about", "connector"];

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

/** Whether the intent is only what the names get by default, though the question says more than its names. */
export function isByDefault({ has, intent, market, words, strayWords }) {
    if (market.stat) return false;
    if (intent === "team_form")
        return words.length > BARE_NAME_WORDS && !(has(...FORM_CUES) || market.split || market.last);
    if (intent === "fixtures") return strayWords > 0 && !has("fixtures", "kickOff");
    return intent === "match_reading" && strayWords > 0 && !has("reading", "signal", "likely", "statistics", "about");
}
