import { addDays, romeDayStart } from "@novanta/rules/days.js";
import { gamesOf } from "../../stats/figures.js";
import { readArchive, resultRow } from "../../stats/names.js";
import { mainSeason, spellsOfTeam } from "../../stats/seasons.js";
import { rankTeams } from "../../stats/team-rankings.js";
import { FORM_MATCHES, teamStats } from "../../stats/team-stats.js";
import { idsOf } from "../understanding/names.js";
import { toFinishedMatch } from "./match-list.js";
import { answer, basisOf, cite, citePastGame, linkTo, mentions, missing, scopeOf, tiles } from "./parts.js";

/** The points a match from which form earns each word. Fewer matches than this earn none. */
const MOODS = { great: 2.4, good: 1.7, mixed: 1, poor: 0 };
const MOOD_SAMPLE = 3;

/**
 * The engine's `last` and `before` options that select a team's matches within `dateRange`.
 * The engine reads one season at a time, so this is null when those matches belong to several.
 */
async function getDateRangeScope(ctx, teamId, split, dateRange) {
    const { archive } = await readArchive(ctx);
    const [start, before] = [dateRange.from, addDays(dateRange.to, 1)].map((day) => romeDayStart(day).getTime());
    const season = mainSeason(archive, teamId, before);
    const spansSeasons = spellsOfTeam(archive, teamId, before).some(
        (spell) => spell.lastKickoff >= start && spell.season.label !== season.label,
    );
    if (spansSeasons) return null;
    const countGamesBefore = (instant) => gamesOf(season, teamId, { split, before: instant }).length;
    return { before, last: countGamesBefore(before) - countGamesBefore(start) };
}

/**
 * The statistics of each named team, with one entry per venue when home is compared with away.
 * Null when the question's date range is unsupported.
 */
export async function loadTeamStats({ ctx, question }, { defaultLast, metrics }) {
    const { market } = question;
    const scope = scopeOf(market, defaultLast);
    const splits = market.split === "both" ? ["home", "away"] : [scope.split];
    async function loadSplit(teamId, split) {
        const rangeScope = market.dateRange ? await getDateRangeScope(ctx, teamId, split, market.dateRange) : {};
        return rangeScope && teamStats(ctx, teamId, { ...scope, ...rangeScope, split, metrics });
    }
    const allStats = await Promise.all(
        idsOf(question.teams).flatMap((teamId) => splits.map((split) => loadSplit(teamId, split))),
    );
    return allStats.includes(null) ? null : allStats;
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

function describeForm({ say, question }, stats, isLatest) {
    const { record, matches } = stats;
    const points = say.amount(record.points, "points");
    if (question.market.dateRange) return say.rangeForm(stats, points);
    if (!isLatest) return say.seasonForm(stats, points);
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

/** The last win or defeat, for "when did they last win?" and "da quanto non perde?". `games` are newest first. */
function describeLastResult({ say, today, question }, stats, games) {
    const result = question.market.stat === "win" ? "W" : "L";
    const gamesSince = games.findIndex((game) => game.result === result);
    if (gamesSince < 0) {
        return {
            sentence: say.noSuchResult(stats, result, games.length),
            citations: [cite(say.labels.matches, games.length)],
        };
    }
    const game = games[gamesSince];
    return {
        sentence: say.lastTime(stats, result, game, say.when(toFinishedMatch(game), today), gamesSince),
        citations: citePastGame(say, game, gamesSince),
    };
}

/** The current sequence of equal results. `games` are newest first. */
function describeCurrentRun({ say }, stats, games) {
    const [{ result }] = games;
    const breakIndex = games.findIndex((game) => game.result !== result);
    const length = breakIndex < 0 ? games.length : breakIndex;
    return {
        sentence: say.currentRun(stats, result, length),
        citations: [cite(say.labels.run, length, { from: games[length - 1].kickoff, to: games[0].kickoff })],
    };
}

async function describeStreak(turn, stats) {
    const { ctx, question } = turn;
    if (!mentions(question, "streak", "consecutive") || question.market.dateRange) return null;
    const { archive, names } = await readArchive(ctx);
    const games = gamesOf(mainSeason(archive, stats.teamId), stats.teamId, { split: stats.split })
        .map((game) => resultRow(names, game))
        .reverse();
    return (mentions(question, "streak") ? describeLastResult : describeCurrentRun)(turn, stats, games);
}

export async function answerForm(turn) {
    const { say, question } = turn;
    const { market } = question;
    const asksForSeason = mentions(question, "table") || (market.stat && !mentions(question, "form", "lately"));
    const defaultLast = asksForSeason || market.dateRange ? undefined : FORM_MATCHES;
    const allStats = await loadTeamStats(turn, { defaultLast, metrics: [] });
    if (!allStats) return missing(turn, "condition");
    const empty = allStats.find(({ matches }) => matches === 0);
    if (empty) return missing(turn, "figures", empty.team.name);

    const [stats] = allStats;
    const isSingle = allStats.length === 1;
    const isLatest = Boolean(scopeOf(market, defaultLast).last);
    const position = isSingle && (await positionOf(turn, stats));
    const streak = isSingle && (await describeStreak(turn, stats));
    const buildCards = ({ team, split, form, record }) => [
        { type: "form", label: say.labels[split] ?? team.name, results: form },
        tiles(say, [
            [say.labels.points, record.points],
            [say.labels.scored, record.goalsFor],
            [say.labels.conceded, record.goalsAgainst],
        ]),
    ];
    const sentences = [
        streak && streak.sentence,
        position && say.position(stats, position.rank),
        ...allStats.map((entry) => describeForm(turn, entry, isLatest)),
        isSingle && !streak && (market.stat || stats.matches > FORM_MATCHES) && say.record(stats.record),
    ];
    return answer(sentences, {
        emphasis: say.amount(stats.record.points, "points"),
        citations: [
            ...allStats.flatMap((entry) => citeRecord(say, entry)),
            ...(streak ? streak.citations : []),
            ...(position ? [cite(say.labels.position, position.rank, position)] : []),
        ],
        cards: allStats.flatMap(buildCards),
        basis: basisOf(turn, stats, isLatest),
        link: linkTo("team", stats.team),
    });
}
