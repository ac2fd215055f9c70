const PLAYER_STATS = [
    "goals",
    "shots",
    "shots_on_target",
    "assists",
    "fouls",
    "cards",
    "yellow_cards",
    "saves",
    "rating",
];
const RESULT_STATS = ["win", "loss", "draw", "points"];

/** The facts about a question that the rules below are written in. */
function cluesOf(question) {
    const { has, market, teams, players, leagues, stadiums, period, strayWords } = question;
    const isNamed = teams.length + players.length + leagues.length + stadiums.length > 0;
    return {
        ...question,
        team: teams.length > 0,
        pair: teams.length > 1,
        player: players.length > 0,
        counts: Boolean(
            (market.stat && !RESULT_STATS.includes(market.stat)) || market.line || (market.half && !has("score")),
        ),
        habitual: has("frequency", "average", "season") || Boolean(market.last),
        aboutPlayers: has("playerNoun", "scorer") || Boolean(market.role),
        // Words such as "result" or "best" are about football only beside a name, or when nothing else is talked of.
        onTopic:
            isNamed ||
            strayWords === 0 ||
            has("matchNoun", "teamNoun", "playerNoun") ||
            (strayWords === 1 && Boolean(period)),
    };
}

function asksForScore({ has, team, pair, player, period, counts, habitual, market, onTopic }) {
    if (habitual || market.order || !onTopic || has("reading", "signal", "likely", "table")) return false;
    if (player) return false;
    if (has("form", "lately") && !period && !has("now")) return false;
    if (has("score", "realTime")) return !counts || has("now", "who", "lastMatch") || Boolean(period) || pair;
    if (has("now") && !has("form") && (has("fixtures", "matchNoun") || pair)) return true;
    return has("howIs") && !has("lately", "form") && (pair || has("now", "matchNoun") || (team && Boolean(period)));
}

function asksForMeetings({ has, pair, team, period, counts, market, onTopic }) {
    if (has("headToHead")) return pair || (onTopic && !counts && !(team && market.last));
    if (!pair || period || !has("past")) return false;
    return has("versus") || !(has("form") || (has("either") && counts && !has("between")));
}

function asksForSignals({ has, team, player, period, counts, market, aboutPlayers, onTopic }) {
    if (team || player || (!onTopic && !counts && !has("signalWord"))) return false;
    if (has("signalWord")) return true;
    if (aboutPlayers || (has("teamNoun") && !period)) return false;
    if (has("signal") || (has("reading") && !market.order)) return true;
    if (has("who") && PLAYER_STATS.includes(market.stat) && !market.pick) return false;
    if (has("matchNoun") && market.order === "best" && period) return true;
    const picksMatches = has("matchNoun") && !has("average") && (has("which") || market.order) && !has("who");
    return Boolean(market.stat) && (has("likely") || (counts && (Boolean(period) || Boolean(picksMatches))));
}

function asksForPlayerRanking({ has, team, market, aboutPlayers, onTopic }) {
    if (!onTopic && !market.stat) return false;
    if (aboutPlayers) return team || !has("teamNoun") || has("playerNoun", "pronoun");
    if (has("attack", "defence", "either") || market.side === "against") return false;
    if (team && has("who") && !market.stat) return has("best", "worst", "form") && !has("reading", "fixtures");
    if (!PLAYER_STATS.includes(market.stat) || (market.stat === "goals" && market.pick)) return false;
    if (team) return has("who", "opensWithRank", "table");
    return !has("teamNoun") && !market.half && !market.split && (has("who", "table") || Boolean(market.order));
}

function asksForTeamRanking({ has, team, market, onTopic, counts }) {
    if (team || !(onTopic || counts)) return false;
    const hasMeasure = Boolean(market.stat || market.half) || has("form", "goalTiming");
    if (market.order) return hasMeasure || has("teamNoun") || Boolean(market.split);
    return has("table") || (hasMeasure && (has("who") || (has("teamNoun") && !has("pronoun"))));
}

function asksForReading({ has, team, pair, period, counts, habitual, market }) {
    if (!team) return has("reading") && has("matchNoun", "pronoun");
    if (pair && has("either") && !has("between") && (counts || has("form")) && !period) return false;
    if (pair && has("reading", "signal", "likely")) return true;
    if (pair && has("either") && (has("form") || (counts && (habitual || market.order)))) return false;
    if (pair) return !has("form") && (counts || !has("fixtures", "kickOff"));
    const isOneMatch = Boolean(period) || has("nextMatch");
    if (has("signal")) return !habitual;
    if (has("reading")) return isOneMatch || !(habitual || has("form") || (has("opinion") && !has("matchNoun")));
    return isOneMatch && !habitual && (has("likely", "statistics") || Boolean(market.stat));
}

function asksForFixtures({ has, team, leagues, stadiums, period, market, habitual, counts, onTopic, strayWords }) {
    if (has("kickOff")) return true;
    if (counts || market.stat || habitual || !onTopic || has("form", "howIs", "statistics", "lately")) return false;
    if (has("fixtures")) return true;
    if (has("matchNoun")) return strayWords <= 1 || Boolean(period);
    return (
        Boolean(period) &&
        strayWords === 0 &&
        (team || leagues.length + stadiums.length > 0 || !has("greeting", "thanks"))
    );
}

function asksForMarket({ has, team, leagues, market, counts, onTopic }) {
    if (counts)
        return (
            (onTopic || Boolean(market.line)) &&
            (team || Boolean(market.stat)) &&
            !(has("form") && market.stat === "goals" && !market.pick && !market.half && !has("average"))
        );
    return (
        Boolean(market.stat) &&
        (team || leagues.length > 0) &&
        (has("rate", "average") || (market.stat === "draw" && !has("wins", "form")))
    );
}

function asksForForm({ has, team, teams, market, strayWords, onTopic }) {
    if (!team) return has("form") && onTopic;
    if (has("form", "howIs", "lately", "statistics") || market.stat || market.last) return true;
    return strayWords === 0 && !has("who") && !(teams[0].doubtful && has("thanks", "greeting"));
}

function asksAboutPlayer({ has, player, players, market, strayWords }) {
    if (!player || (has("fixtures", "kickOff") && !market.stat && !has("form", "howIs", "howMany", "statistics")))
        return false;
    if (market.stat || market.last || has("form", "statistics", "goalTiming")) return true;
    return strayWords <= (players[0].doubtful ? 0 : Number(has("howIs", "lately", "howMany", "season")) * 2);
}

/** The first rule that holds names the intent. */
const RULES = [
    ["my_slips", ({ has }) => has("slip") && (has("mine") || !has("signal")) && !has("slipAside")],
    ["weather", ({ has, stadiums, team }) => has("weather") || (has("forecast") && stadiums.length > 0 && !team)],
    ["referee", ({ has, referees, player }) => has("referee") || (referees.length > 0 && !player)],
    [
        "tv",
        ({ has, counts, onTopic }) =>
            has("tv") && onTopic && !counts && !has("form", "statistics", "table", "headToHead"),
    ],
    ["head_to_head", (clues) => !clues.player && asksForMeetings(clues)],
    [
        "team_goal_bands",
        ({ has, team, player, onTopic, counts }) =>
            has("goalTiming") && !player && (team || ((onTopic || counts) && !has("teamNoun", "who"))) && !has("clock"),
    ],
    ["live_score", asksForScore],
    ["player_stats", asksAboutPlayer],
    ["strongest_signal", asksForSignals],
    ["top_players", asksForPlayerRanking],
    ["top_teams", asksForTeamRanking],
    ["match_reading", asksForReading],
    ["fixtures", asksForFixtures],
    ["team_market_pct", asksForMarket],
    ["team_form", asksForForm],
];

export function intentOf(question) {
    const clues = cluesOf(question);
    return RULES.find(([, holds]) => holds(clues))?.[0];
}

/** Whether a name that we do not know is more likely a player's than a team's. */
export function soundsLikePlayer({ has, market }) {
    if (has("unknownTeam", "goalTiming", "headToHead", "fixtures", "score")) return false;
    const isTeamMarket =
        market.side === "against" || market.half || market.split || (market.stat === "goals" && market.pick);
    return PLAYER_STATS.includes(market.stat) && !isTeamMarket;
}
