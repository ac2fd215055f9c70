import { PLAYER_STATS, isCounted } from "./market.js";

/** The facts about a question that the rules below are written in. */
function cluesOf(question) {
    const { has, market, teams, players, leagues, stadiums, period, strayWords } = question;
    const isNamed = teams.length + players.length + leagues.length + stadiums.length > 0;
    return {
        ...question,
        team: teams.length > 0,
        pair: teams.length > 1,
        player: players.length > 0,
        counts: isCounted(market) || Boolean(market.line || (market.half && !has("score"))),
        habitual:
            (has("frequency", "average", "season") && !has("now") && !(period && !market.stat)) || market.last > 0,
        aboutPlayers: has("playerNoun", "scorer") || Boolean(market.role) || (has("foulsWon") && has("who")),
        // Words such as "result" or "best" are about football only beside a name, or when nothing else is talked of.
        onTopic:
            isNamed ||
            strayWords === 0 ||
            has("matchNoun", "teamNoun", "playerNoun") ||
            (strayWords === 1 && Boolean(period)),
    };
}

/** One match as it stands or ended: "quanto sta l'Inter?", "how's the Spurs game going?". */
function asksForScore({ has, team, pair, player, period, isPast, counts, habitual, market, onTopic }) {
    if (habitual || (market.order && !has("now")) || !onTopic || has("signal", "likely", "table")) return false;
    if (has("reading") && !has("now")) return false;
    if (player) return false;
    if (has("form", "lately") && !period && !has("now")) return false;
    if (has("unsupportedCondition") && !period) return false;
    if (isPast && !has("form") && (counts ? team || !has("who") : !has("fixtures") && (team || !has("matchNoun"))))
        return true;
    if (has("score", "realTime")) return !counts || has("now", "who", "lastMatch") || Boolean(period) || pair;
    if (has("now") && !has("form") && (has("fixtures", "matchNoun") || pair)) return true;
    return has("howIs") && !has("lately", "form") && (pair || has("now", "matchNoun") || (team && Boolean(period)));
}

/** Named outright, or two teams and a word of the past: "has Stoke ever beaten Chelsea?". */
function asksForMeetings({ has, pair, team, player, period, counts, market, onTopic }) {
    if (player) return false;
    if (has("headToHead")) return pair || (onTopic && !counts && !(team && market.last));
    if (pair && !period && has("versus") && has("frequency") && !counts) return true;
    if (!pair || period || !has("past")) return false;
    return has("versus") || !((has("form") && !has("score")) || (has("either") && counts && !has("between")));
}

/** The best of a day's matches, with no team named: "cosa gioco stasera?", "best games for corners". */
function asksForSignals({ has, team, player, period, counts, market, aboutPlayers, onTopic }) {
    if (team || player || (!onTopic && !counts && !has("signalWord"))) return false;
    if (has("signalWord")) return true;
    if (aboutPlayers || (has("teamNoun") && !period)) return false;
    if (has("signal") || (has("reading") && !market.order)) return true;
    if (has("who") && PLAYER_STATS.includes(market.stat) && !market.pick) return false;
    if (period && !market.stat && !has("who") && (has("likely", "statistics") || /best|most/.test(market.order)))
        return true;
    const picksMatches = has("matchNoun") && !has("average") && (has("which") || market.order) && !has("who");
    return Boolean(market.stat) && (has("likely") || (counts && (Boolean(period) || Boolean(picksMatches))));
}

/** "Who…?" on a statistic that players have means players, unless teams are spoken of. */
function asksForPlayerRanking({ has, team, market, aboutPlayers, onTopic }) {
    if (!onTopic && !market.stat) return false;
    if (aboutPlayers) return team || !has("teamNoun") || has("playerNoun", "pronoun");
    if (has("attack", "defence", "either") || market.side === "against") return false;
    if (team && has("who") && !market.stat) return has("best", "worst", "form") && !has("reading", "fixtures");
    if (!PLAYER_STATS.includes(market.stat) || (market.stat === "goals" && market.pick)) return false;
    if (team) return has("who", "opensWithRank", "table");
    if (market.stat === "goals" && (has("average") || market.split)) return false;
    return !has("teamNoun") && !market.half && (has("who", "table") || Boolean(market.order));
}

function asksForTeamRanking({ has, team, market, onTopic, counts }) {
    if (team || !(onTopic || counts)) return false;
    const hasMeasure = Boolean(market.stat || market.half) || has("form", "goalTiming");
    if (market.order) return hasMeasure || has("teamNoun") || Boolean(market.split);
    return has("table", "attack", "defence") || (hasMeasure && (has("who") || (has("teamNoun") && !has("pronoun"))));
}

/** One match that is still to come. Two teams side by side are enough, unless they are being compared. */
function asksForReading({ has, team, pair, period, counts, habitual, market }) {
    if (!team) return has("reading") && has("matchNoun", "pronoun");
    if (pair && has("reading") && has("matchNoun") && !has("manyMatches")) return true;
    if (pair && has("either") && !has("between") && (counts || has("form")) && !period) return false;
    if (pair && has("reading", "signal", "likely")) return true;
    if (pair && has("either") && (has("form") || (counts && (habitual || market.order)))) return false;
    if (pair) return !has("form") && (counts || !has("fixtures", "kickOff"));
    const isOneMatch = Boolean(period) || has("nextMatch");
    if (has("signal")) return !habitual;
    if (has("about") && has("matchNoun") && !has("manyMatches", "fixtures", "kickOff", "form", "lately", "average"))
        return true;
    if (has("reading")) return isOneMatch || !(habitual || has("form") || (has("opinion") && !has("matchNoun")));
    return isOneMatch && !habitual && (has("likely", "statistics") || Boolean(market.stat));
}

function asksForFixtures({ has, team, leagues, stadiums, period, market, habitual, counts, onTopic, strayWords }) {
    if (has("kickOff")) return true;
    if (counts || market.stat || market.last || !onTopic || has("form", "howIs", "statistics", "lately")) return false;
    if (has("fixtures") || (has("nextMatch") && (team || leagues.length > 0) && strayWords === 0)) return true;
    if (habitual) return false;
    if (has("matchNoun")) return strayWords <= 1 || Boolean(period);
    return (
        Boolean(period) &&
        strayWords === 0 &&
        (team || leagues.length + stadiums.length > 0 || !has("greeting", "thanks", "addressee"))
    );
}

/** A team's usual figure. Goals beside "form", and results without "how often", are form instead. */
function asksForMarket({ has, team, leagues, market, counts, onTopic }) {
    if (has("form") && market.stat === "goals" && !market.pick && !market.half && !has("average")) return false;
    if (counts) return (onTopic || Boolean(market.line)) && (team || Boolean(market.stat));
    return (
        Boolean(market.stat) &&
        (team || leagues.length > 0) &&
        (has("rate", "average") || (market.stat === "draw" && !has("wins", "form")))
    );
}

/** Also what a team's bare name gets. */
function asksForForm({ has, team, teams, market, strayWords, onTopic }) {
    if (!team) return has("form") && onTopic;
    if (has("form", "howIs", "lately", "statistics") || market.stat || market.last || market.split) return true;
    return strayWords === 0 && !has("who") && !(teams[0].doubtful && has("thanks", "greeting"));
}

function asksAboutPlayer({ has, player, players, market, strayWords }) {
    if (!player) return false;
    if (market.stat || market.last || has("form", "statistics", "goalTiming")) return true;
    if (has("howIs", "lately", "howMany") && !players[0].doubtful) return strayWords <= 2;
    if (players[0].doubtful && has("matchNoun", "signal")) return false;
    return strayWords === 0 && (has("howIs") || !has("fixtures", "kickOff"));
}

/** "My acca", but not "build me an acca". */
function asksAboutSlips({ has, team, unexplained }) {
    if (has("slipBreakdown")) return true;
    if (has("betNoun") && has("mine") && unexplained.count === 0 && !has("signal", "slipAside")) return true;
    if (has("betNoun") && has("score", "howIs", "lastMatch") && !team && !has("signal", "matchNoun")) return true;
    return has("slip") && (has("mine") || !has("signal")) && (has("need") || !has("slipAside"));
}

function asksForWeather({ has, stadiums, team }) {
    return has("weather") || (has("forecast") && stadiums.length > 0 && !team);
}

function asksAboutReferee({ has, referees, player }) {
    return has("referee") || (!player && (referees.length > 0 || has("showsCards")));
}

/** "Dove vedo la Juve?", but not "dove vedo le statistiche?". */
function asksForChannel({ has, counts, onTopic }) {
    return has("tv") && onTopic && !counts && !has("form", "statistics", "table", "headToHead");
}

function asksForGoalTimes({ has, team, pair, player, period, market, onTopic, counts }) {
    if (player || has("clock")) return false;
    if (!has("goalTiming"))
        return team && !pair && !period && market.stat === "goals" && has("timeWord") && !has("lately", "score");
    if (has("form") && !counts && !has("timeWord", "early", "late")) return false;
    return team || ((onTopic || counts) && !has("teamNoun", "who"));
}

/** The first rule that holds names the intent. */
const RULES = Object.entries({
    my_slips: asksAboutSlips,
    weather: asksForWeather,
    referee: asksAboutReferee,
    tv: asksForChannel,
    head_to_head: asksForMeetings,
    team_goal_bands: asksForGoalTimes,
    live_score: asksForScore,
    player_stats: asksAboutPlayer,
    strongest_signal: asksForSignals,
    top_players: asksForPlayerRanking,
    top_teams: asksForTeamRanking,
    match_reading: asksForReading,
    fixtures: asksForFixtures,
    team_market_pct: asksForMarket,
    team_form: asksForForm,
});

export function intentOf(question) {
    const clues = cluesOf(question);
    return RULES.find(([, holds]) => holds(clues))?.[0];
}
