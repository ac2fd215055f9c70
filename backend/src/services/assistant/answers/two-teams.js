import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { describeSide, sidesBefore } from "../../analysis/comparison.js";
import { isOpen, openMetrics } from "../../analysis/entitlements.js";
import { readingOf } from "../../analysis/reading.js";
import { headToHead } from "../../stats/head-to-head.js";
import { readArchive } from "../../stats/names.js";
import { signalsOf } from "../../stats/signals.js";
import { idsOf } from "../understanding/names.js";
import { comingMatches, matchesIn, wholeDay } from "./find-matches.js";
import { matchList, noMatches } from "./match-list.js";
import { obstacleTo, teamMetricsOf } from "./metrics.js";
import { answer, bars, basisOf, cite, citeFigure, linkTo, locked, missing, scopeOf, tiles } from "./parts.js";
import { citeSignal } from "./signals.js";

/** The market asked of both teams together. Who wins is what the rest of the answer is about. */
function askedMetrics({ question }) {
    const { stat, half, line } = question.market;
    if (/^(win|loss|points)$/.test(stat) || !(stat || half || line)) return [];
    return teamMetricsOf({ ...question, market: { ...question.market, side: undefined } }, null);
}

function citeMeetings({ labels }, meetings) {
    const { teams, wins, draws, matches } = meetings;
    const numbers = [
        [labels.matches, matches],
        ...teams.map(({ name }, side) => [`${name}: ${labels.won}`, wins[side]]),
        [labels.drawn, draws],
    ];
    return numbers.map(([label, value]) => cite(label, value, meetings));
}

const asMatch = ({ matchId, score: [scoreH, scoreA], ...row }) => ({
    ...row,
    id: matchId,
    status: "ft",
    scoreH,
    scoreA,
});

export async function answerMeetings(turn) {
    const { ctx, say, question } = turn;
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
    const asked = metrics
        .filter(({ key }) => figures[key])
        .map(({ key, kind, label }) => [label[question.language], kind, figures[key]]);
    const summary = meetings.matches === 1 ? say.onlyMeeting(lastMatches[0]) : say.meetings(meetings);
    return answer(
        [summary, ...asked.map(([label, kind, figure]) => (kind === "pct" ? say.hits : say.perMatch)(label, figure))],
        {
            citations: [
                ...citeMeetings(say, meetings),
                ...asked.flatMap((one) => citeFigure(say, ...one, meetings)),
                ...lastMatches.map((meeting) => cite(say.fixture(meeting), meeting.score.join("–"))),
            ],
            cards: [
                tiles(say, [
                    [teams[0].name, wins[0]],
                    [say.labels.drawn, draws],
                    [teams[1].name, wins[1]],
                ]),
                matchList(turn, lastMatches.map(asMatch)),
            ],
            basis: basisOf(turn, meetings),
        },
    );
}

/** Two teams with no match in the calendar are read as if the first were at home today. */
async function fixtureOf(turn) {
    const { ctx, question } = turn;
    const [asked] = await matchesIn(turn, question.period ?? wholeDay({ day: turn.today }));
    const match = asked ?? (await comingMatches(turn, 1))[0];
    const [homeId, awayId] = idsOf(question.teams);
    return match ?? (awayId && { homeId, awayId, kickoff: ctx.clock.now() });
}

function comparedRows({ question }, sides, metrics) {
    return metrics.flatMap(({ key, kind, label }) =>
        sides
            .filter(({ figures }) => figures[key])
            .map((side) => ({
                label: `${side.team.name}: ${label[question.language]}`,
                name: label[question.language],
                kind,
                figure: side.figures[key],
                side,
            })),
    );
}

const canOpen = ({ matches, unlockedMatchIds }, { id }) => matches.left !== 0 || unlockedMatchIds.includes(id);

export async function answerReading(turn) {
    const { ctx, user, usage, say, today, question } = turn;
    const metrics = askedMetrics(turn) ?? [];
    const obstacle = obstacleTo(turn, metrics);
    if (obstacle) return obstacle;
    const match = await fixtureOf(turn);
    if (!match) return noMatches(turn);

    const { archive, names } = await readArchive(ctx);
    const keys = [...openMetrics(user), ...metrics.map(({ key }) => key)];
    const sides = sidesBefore(archive, match).map((side) => describeSide(names, side, keys));
    const meetings = await headToHead(ctx, match.homeId, match.awayId, { before: new Date(match.kickoff).getTime() });
    const reading = readingOf(...sides, meetings);
    if (!reading) return missing(turn, "figures", say.fixture({ home: sides[0].team, away: sides[1].team }));
    if (!canOpen(usage, match)) return locked(turn, "matchAnalysis");

    const rowsOf = (...shown) =>
        comparedRows(
            turn,
            sides,
            shown.map((key) => ({ key, ...teamMetric(key) })),
        );
    const [lead, goals] = [rowsOf(reading.metric), rowsOf("goals_for", "goals_against")];
    const asked = comparedRows(
        turn,
        sides,
        metrics.filter(({ key }) => key !== reading.metric),
    );
    const [signal] = match.id && isOpen("signals", user) && metrics.length === 0 ? signalsOf(archive, match) : [];
    const signalLabel = signal && teamMetric(signal.metric).label[question.language];
    const sentences = [
        match.id ? `${say.fixture(match)}, ${say.when(match, today)}.` : say.noFixture,
        ...asked.map(({ name, kind, side, figure }) =>
            (kind === "pct" ? say.teamRate : say.matchAverage)(name, side, figure),
        ),
        asked.length === 0 && reading[question.language],
        signal && say.matchSignal(signalLabel, signal),
    ];
    return answer([sentences.filter(Boolean).join("\n\n")], {
        emphasis: match.id && say.fixture(match),
        citations: [
            ...[...asked, ...lead, ...goals].flatMap(({ label, kind, figure }) => citeFigure(say, label, kind, figure)),
            ...sides.map(({ team, form, formPoints }) =>
                cite(`${team.name}: ${say.labels.points}`, formPoints, { sample: form.length }),
            ),
            ...citeMeetings(say, meetings),
            ...(signal ? citeSignal(say, signalLabel, signal) : []),
        ],
        cards: [
            bars(say, asked.length ? asked : lead),
            ...sides
                .filter(({ form }) => form)
                .map(({ team, form }) => ({ type: "form", label: team.name, results: form })),
        ],
        basis: say.labels.noPromise,
        link: match.id && linkTo("analysis", match),
        unlocks: match.id,
    });
}
