import { headToHead } from "../../stats/head-to-head.js";
import { idsOf } from "../understanding/names.js";
import { matchList, toFinishedMatch } from "./match-list.js";
import { obstacleTo, teamMetricsOf } from "./metrics.js";
import { answer, basisOf, cite, citeFigure, missing, scopeOf, tiles } from "./parts.js";

/** The market asked of both teams together. Who wins is what the rest of the answer is about. */
export function askedMetrics({ question }) {
    const { stat, half, line } = question.market;
    if (/^(win|loss|points)$/.test(stat) || !(stat || half || line)) return [];
    return teamMetricsOf({ ...question, market: { ...question.market, side: undefined } }, null);
}

export function citeMeetings({ labels }, meetings) {
    const { teams, wins, draws, matches } = meetings;
    const numbers = [
        [labels.matches, matches],
        ...teams.map(({ name }, side) => [`${name}: ${labels.won}`, wins[side]]),
        [labels.drawn, draws],
    ];
    return numbers.map(([label, value]) => cite(label, value, meetings));
}

export async function answerMeetings(turn) {
    const { ctx, say, today, question } = turn;
    const metrics = askedMetrics(turn);
    const obstacle = obstacleTo(turn, metrics);
    if (obstacle) return obstacle;
    const [teamId, rivalId] = idsOf(question.teams);
    const meetings = await headToHead(ctx, teamId, rivalId, {
        ...scopeOf(question.market),
        metrics: metrics.map(({ key }) => key),
    });
    if (meetings.matches === 0) return missing(turn, "meetings", meetings.teams);

    const { teams, wins, draws, lastMatches, figures } = meetings;
    const [latest] = lastMatches;
    const requestedFigures = metrics
        .filter(({ key }) => figures[key])
        .map(({ key, kind, label }) => [label[question.language], kind, figures[key]]);
    const latestDay = say.when(toFinishedMatch(latest), today);
    const hasSeveral = meetings.matches > 1;
    return answer(
        [
            hasSeveral ? say.meetings(meetings) : say.onlyMeeting(latest, latestDay),
            ...requestedFigures.map(([label, kind, figure]) =>
                (kind === "pct" ? say.hits : say.perMatch)(label, figure),
            ),
            hasSeveral && say.latestMeeting(latest, latestDay),
        ],
        {
            citations: [
                ...citeMeetings(say, meetings),
                ...requestedFigures.flatMap((entry) => citeFigure(say, ...entry, meetings)),
                ...lastMatches.map((meeting) => cite(say.fixture(meeting), meeting.score.join("–"))),
            ],
            cards: [
                tiles(say, [
                    [teams[0].name, wins[0]],
                    [say.labels.drawn, draws],
                    [teams[1].name, wins[1]],
                ]),
                matchList(turn, lastMatches.map(toFinishedMatch)),
            ],
            basis: basisOf(turn, meetings),
        },
    );
}
