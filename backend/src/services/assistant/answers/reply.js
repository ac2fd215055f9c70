import { needsCare } from "../understanding/scope.js";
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
import { answerForm, answerGoalBands } from "./team.js";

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

function guessesAt({ suggestions: suggest }, question) {
    const [[player], [home, away]] = [question.players, question.teams].map((names) =>
        names.map(({ options }) => options[0]),
    );
    if (question.intent.startsWith("top_")) return [suggest.shooters(home), suggest.scorers(home)];
    if (player) return [suggest.player(player)];
    if (away) return [suggest.reading, suggest.score, suggest.meetings].map((write) => write({ home, away }));
    return home
        ? [suggest.form(home), suggest.overs(home), suggest.next(home)]
        : [suggest.fixtures(), suggest.signal()];
}

async function write(turn) {
    const { say, question } = turn;
    const { intent, boundary, teams, players, leagues, referees } = question;
    if (boundary) return { kind: needsCare(question) ? "care" : "refusal", text: say.boundaries[boundary] };

    const names = [...players, ...teams, ...leagues, ...referees];
    const unknown = names.find(({ options }) => options.every(({ id }) => !id));
    if (unknown) return missing(turn, "name", unknown.typed);
    const ambiguous = [...players, ...teams, ...referees].find(({ options }) => options.length > 1);
    if (ambiguous) return offerChoices(turn, ambiguous);

    if (question.isGuess) {
        return clarify(
            say.unsure,
            guessesAt(say, question).map((text) => ({ label: text, text })),
        );
    }

    const { write: writeAnswer, teams: needed = 0, orLeague, seasonal } = ANSWERS[intent];
    if (teams.length < needed && !(orLeague && leagues.length > 0))
        return clarify(needed > 1 ? say.whichTeams : say.whichTeam);
    // Red cards are counted only together with yellows.
    if (seasonal && mentions(question, "reds") && !mentions(question, "yellows")) return missing(turn, "statistic");
    return seasonal && mentions(question, "earlierSeason") ? missing(turn, "season") : writeAnswer(turn);
}

const distinct = (citations) => [
    ...new Map(citations.map((citation) => [JSON.stringify(citation), citation])).values(),
];

/** The reply to an understood question. `unlocks` is the match whose analysis it shows. Nothing is spent here. */
export async function replyTo(turn) {
    const { citations = [], cards = [], choices = [], emphasis, basis, link, lock, ...reply } = await write(turn);
    const optional = { emphasis: emphasis ?? null, basis: basis ?? null, link: link ?? null, lock: lock ?? null };
    const { intent, language } = turn.question;
    return { ...reply, ...optional, intent, language, citations: distinct(citations), cards, choices };
}
