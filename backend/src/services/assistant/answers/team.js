import { romeDay } from "@novanta/rules/days.js";
import { gamesOf } from "../../stats/figures.js";
import { readArchive, resultRow } from "../../stats/names.js";
import { mainSeason } from "../../stats/seasons.js";
import { rankTeams } from "../../stats/team-rankings.js";
import { FORM_MATCHES, teamStats } from "../../stats/team-stats.js";
import { idsOf } from "../understanding/names.js";
import { answer, basisOf, cite, linkTo, mentions, missing, scopeOf, tiles } from "./parts.js";

/** The points a match from which form earns each word. Fewer matches than this earn none. */
const MOODS = { great: 2.4, good: 1.7, mixed: 1, poor: 0 };
const MOOD_SAMPLE = 3;
const BAND_MINUTES = 15;

/** The statistics of each team that was named, twice over when home is compared with away. */
export function statsOfTeams({ ctx, question }, { usualLast, metrics }) {
    const scope = scopeOf(question.market, usualLast);
    const splits = question.market.split === "both" ? ["home", "away"] : [scope.split];
    return Promise.all(
        idsOf(question.teams).flatMap((id) => splits.map((split) => teamStats(ctx, id, { ...scope, split, metrics }))),
    );
}

/** Leagues break ties in different ways, so teams level on points share a place. */
export async function pointsTable(ctx, options) {
    const { items } = await rankTeams(ctx, { ...options, metric: "points", minSample: 1, limit: Infinity });
    const rows = items.toSorted((first, second) => second.total - first.total);
    return rows.map((row) => ({
        ...row,
        value: row.total,
        rank: rows.findIndex(({ total }) => total === row.total) + 1,
    }));
}

function describeForm(say, stats, isSeason) {
    const { record, matches } = stats;
    const points = say.amount(record.points, "points");
    if (isSeason) return say.seasonForm(stats, points);
    const mood = matches >= MOOD_SAMPLE && Object.keys(MOODS).find((key) => record.points / matches >= MOODS[key]);
    return say.form(stats, mood, points);
}

function citeRecord({ labels }, stats) {
    const { points, goalsFor, goalsAgainst, won, drawn, lost } = stats.record;
    const numbers = { points, matches: stats.matches, scored: goalsFor, conceded: goalsAgainst, won, drawn, lost };
    return Object.entries(numbers).map(([key, value]) => cite(`${stats.team.name}: ${labels[key]}`, value, stats));
}

async function positionOf({ ctx, question }, { teamId, leagueId }) {
    if (!mentions(question, "table")) return null;
    return (await pointsTable(ctx, { leagueIds: [leagueId] })).find(({ id }) => id === teamId);
}

/** The season's last win or defeat, for "when did they last win?" and "da quanto non perde?". */
async function streakOf({ ctx, say, today, question }, { team, teamId, split }) {
    if (!mentions(question, "streak")) return null;
    const result = question.market.stat === "win" ? "W" : "L";
    const { archive, names } = await readArchive(ctx);
    const games = gamesOf(mainSeason(archive, teamId), teamId, { split })
        .map((game) => resultRow(names, game))
        .reverse();
    const since = games.findIndex((game) => game.result === result);
    if (since < 0) return null;
    const game = games[since];
    const day = romeDay(game.kickoff);
    return {
        sentence: say.lastTime({ team, split }, result, game, say.period({ from: day, to: day }, today), since),
        citations: [
            cite(say.fixture(game), game.score.join("–")),
            cite(say.labels.matches, since, { from: game.kickoff }),
        ],
    };
}

export async function answerForm(turn) {
    const { say, question } = turn;
    const wantsSeason = mentions(question, "table") || (question.market.stat && !mentions(question, "form", "lately"));
    const usualLast = wantsSeason ? undefined : FORM_MATCHES;
    const all = await statsOfTeams(turn, { usualLast, metrics: ["goals_for", "goals_against"] });
    const empty = all.find(({ matches }) => matches === 0);
    if (empty) return missing(turn, "figures", empty.team.name);

    const [stats] = all;
    const isAlone = all.length === 1;
    const isSeason = !scopeOf(question.market, usualLast).last;
    const position = isAlone && (await positionOf(turn, stats));
    const streak = isAlone && (await streakOf(turn, stats));
    const cardsOf = ({ team, split, form, record, figures }) => [
        { type: "form", label: say.labels[split] ?? team.name, results: form },
        tiles(say, [
            [say.labels.points, record.points],
            [say.labels.scored, figures.goals_for.value],
            [say.labels.conceded, figures.goals_against.value],
        ]),
    ];
    const sentences = [
        streak && streak.sentence,
        position && say.position(stats, position.rank),
        ...all.map((one) => describeForm(say, one, isSeason)),
        isAlone && (question.market.stat || stats.matches > FORM_MATCHES) && say.record(stats.record),
    ];
    return answer(sentences, {
        emphasis: say.amount(stats.record.points, "points"),
        citations: [
            ...all.flatMap((one) => citeRecord(say, one)),
            ...(streak ? streak.citations : []),
            ...(position ? [cite(say.labels.position, position.rank, position)] : []),
        ],
        cards: all.flatMap(cardsOf),
        basis: basisOf(turn, stats, !isSeason),
        link: linkTo("team", stats.team),
    });
}

const minutesOf = (band) => [band * BAND_MINUTES + 1, (band + 1) * BAND_MINUTES];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export async function answerGoalBands(turn) {
    const { say, question } = turn;
    const [stats] = await statsOfTeams(turn, { metrics: [] });
    const bands = stats.goalBands;
    const sides = (question.market.side === "against" ? ["against", "for"] : ["for", "against"]).filter(
        (side) => bands && sum(bands[side]) > 0,
    );
    if (sides.length === 0) return missing(turn, "figures", stats.team.name);

    const peakOf = (side) => bands[side].lastIndexOf(Math.max(...bands[side]));
    const peaks = sides.map((side) =>
        say.band(side, minutesOf(peakOf(side)), bands[side][peakOf(side)], sum(bands[side])),
    );
    const asked = [mentions(question, "early") && 0, mentions(question, "late") && bands.for.length - 1].filter(
        (band) => band !== false,
    );
    const source = { ...stats, matches: bands.sample };
    const citations = Object.entries({ for: say.labels.scored, against: say.labels.conceded }).flatMap(
        ([side, label]) => [
            cite(label, sum(bands[side]), source),
            ...bands[side].map((goals, band) => cite(`${label} ${minutesOf(band).join("–")}`, goals, source)),
        ],
    );
    return answer(
        [
            say.bands(stats, peaks),
            ...asked.map((band) => say.askedBand(minutesOf(band), bands.for[band], bands.against[band])),
        ],
        {
            emphasis: minutesOf(peakOf(sides[0])).join("–"),
            citations,
            cards: [{ type: "bands", for: bands.for, against: bands.against }],
            basis: basisOf(turn, source),
            link: linkTo("team", stats.team),
        },
    );
}
