import { needsCare } from "../understanding/scope.js";
import { answerGoalBands } from "./goal-bands.js";
import { answerMarket } from "./market.js";
import { answerTv, answerWeather } from "./match-day.js";
import { answerMeetings } from "./meetings.js";
import { offerChoices } from "./namesakes.js";
import { clarify, mentions, missing } from "./parts.js";
import { answerPlayers } from "./player.js";
import { answerTopPlayers, answerTopTeams } from "./rankings.js";
import { answerReading } from "./reading.js";
import { answerReferee } from "./referee.js";
import { answerFixtures, answerScore } from "./scores.js";
import { answerSignals } from "./signals.js";
import { answerSlips } from "./slips.js";
import { answerForm } from "./team.js";

/** Each intent's answer, how many teams it cannot do without, and whether it is made of the latest season. */
const ANSWERS = {
    team_form: { write: answerForm, teams: 1, seasonal: true },
    team_market_pct: { write: answerMarket, teams: 1, orLeague: true, seasonal: true },
    team_goal_bands: { write: answerGoalBands, teams: 1, seasonal: true },
    head_to_head: { write: answerMeetings, teams: 2 },
    match_reading: { write: answerReading, teams: 1 },
    player_stats: { write: answerPlayers, seasonal: true },
    top_players: { write: answerTopPlayers, seasonal: true },
    top_teams: { write: answerTopTeams, seasonal: true },
    strongest_signal: { write: answerSignals },
    referee: { write: answerReferee },
    weather: { write: answerWeather },
    tv: { write: answerTv },
    fixtures: { write: answerFixtures },
    live_score: { write: answerScore },
    my_slips: { write: answerSlips },
};

export const INTENTS = [...Object.keys(ANSWERS), "out_of_scope"];

function listGuesses({ say: { suggestions }, question }) {
    const [[player], [home, away]] = [question.players, question.teams].map((names) =>
        names.map(({ options }) => options[0]),
    );
    if (question.intent.startsWith("top_")) return [suggestions.shooters(home), suggestions.scorers(home)];
    if (player) return [suggestions.player(player)];
    if (away)
        return [suggestions.reading, suggestions.score, suggestions.meetings].map((write) => write({ home, away }));
    return home
        ? [suggestions.form(home), suggestions.overs(home), suggestions.next(home)]
        : [suggestions.fixtures(), suggestions.signal()];
}

const listGuessChoices = (turn) => listGuesses(turn).map((text) => ({ label: text, text }));

/** An unknown topic may be an unfamiliar phrasing, so its refusal offers supported questions on the same names. */
function writeBoundaryReply(turn) {
    const { say, question } = turn;
    const { boundary, teams, players } = question;
    const hasResolvedNames = [...teams, ...players].every(({ options }) => options.length === 1 && options[0].id);
    return {
        kind: needsCare(question) ? "care" : "refusal",
        text: say.boundaries[boundary],
        choices: boundary === "unknownTopic" && hasResolvedNames ? listGuessChoices(turn) : [],
    };
}

/** The key in `say.missing` of a filter that the engine does not support, or undefined. */
function findUnsupportedFilter(question, isSeasonal) {
    if (mentions(question, "roundNumber")) return "round";
    // The engine counts red cards only together with yellows. On slips, "in the red" is a balance.
    const asksForRedCards = mentions(question, "reds") && !mentions(question, "yellows", "slip");
    if (asksForRedCards) return "statistic";
    if (!isSeasonal) return undefined;
    if (mentions(question, "earlierSeason")) return "season";
    return mentions(question, "unsupportedCondition", "scoreline") ? "condition" : undefined;
}

async function writeReply(turn) {
    const { say, question } = turn;
    const { intent, boundary, teams, players, leagues, referees } = question;
    if (boundary) return writeBoundaryReply(turn);

    const names = [...players, ...teams, ...leagues, ...referees];
    const unknown = names.find(({ options }) => options.every(({ id }) => !id));
    if (unknown) return missing(turn, "name", unknown.typed);
    const ambiguous = [...players, ...teams, ...referees].find(({ options }) => options.length > 1);
    if (ambiguous) return offerChoices(turn, ambiguous);

    const { write: writeAnswer, teams: minTeamCount = 0, orLeague, seasonal } = ANSWERS[intent];
    const unsupportedFilter = findUnsupportedFilter(question, seasonal);
    if (unsupportedFilter) return missing(turn, unsupportedFilter);
    if (question.isGuess) return clarify(say.unsure, listGuessChoices(turn));
    if (teams.length < minTeamCount && !(orLeague && leagues.length > 0))
        return clarify(minTeamCount > 1 ? say.whichTeams : say.whichTeam);
    return writeAnswer(turn);
}

const distinct = (citations) => [
    ...new Map(citations.map((citation) => [JSON.stringify(citation), citation])).values(),
];

/** The reply to an understood question. `unlocks` is the match whose analysis it shows. Nothing is spent here. */
export async function replyTo(turn) {
    const { citations = [], cards = [], choices = [], emphasis, basis, link, lock, ...reply } = await writeReply(turn);
    const optional = { emphasis: emphasis ?? null, basis: basis ?? null, link: link ?? null, lock: lock ?? null };
    const { intent, language } = turn.question;
    return { ...reply, ...optional, intent, language, citations: distinct(citations), cards, choices };
}
