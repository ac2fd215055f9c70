import { romeDay } from "@novanta/rules/days.js";
import { HIT_RATES, PLAYER_METRICS, RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";
import { capitalised } from "@novanta/rules/text.js";
import { isOpen } from "../../analysis/entitlements.js";
import { figureOf } from "../../stats/figures.js";
import { playerStats } from "../../stats/player-stats.js";
import { isCounted } from "../understanding/market.js";
import { idsOf } from "../understanding/names.js";
import { answerPlayerInMatch } from "./match-counts.js";
import { matchList, toFinishedMatch } from "./match-list.js";
import {
    answer,
    basisOf,
    cite,
    citeFigure,
    citePastGame,
    linkTo,
    locked,
    mentions,
    missing,
    scopeOf,
    tiles,
} from "./parts.js";

const GOAL_STATS = ["goals", "failed_to_score"];
const SUMMARY = { outfield: ["goals", "assists", "shots_on_target"], keeper: ["saves"] };

/** "Icardi contro il Milan" is his record against them. "Will he score against Milan?" is about his form. */
function rivalOf(question) {
    const looksAhead = question.period || question.market.line || mentions(question, "likely", "reading");
    const [{ teamId }] = question.players[0].options;
    const rival = question.teams.map(({ options }) => options[0]).find(({ id }) => id !== teamId);
    return mentions(question, "versus") && !looksAhead && rival;
}

/** The engine selects only a player's latest appearances, so this is null when he has played since `dateRange`. */
async function loadDateRangeStats(ctx, playerId, split, { from, to }) {
    const { lastMatches } = await playerStats(ctx, playerId, { split, last: RECENT_MATCHES.max });
    const days = lastMatches.map(({ kickoff }) => romeDay(kickoff)).filter((day) => day >= from);
    if (days.length === 0 || days[0] > to) return null;
    return { ...(await playerStats(ctx, playerId, { split, last: days.length })), isComplete: true };
}

/** The engine selects a player's latest appearances, so a season is the count of them that belong to the latest one. */
async function loadPlayerStats({ ctx, question }) {
    const [playerId] = idsOf(question.players);
    const { market } = question;
    const asksForTotal =
        mentions(question, "howMany") &&
        !mentions(question, "lately", "average") &&
        PLAYER_METRICS[market.stat]?.rankBy === "total";
    const defaultLast = asksForTotal ? undefined : RECENT_MATCHES.default;
    const { split, last } = scopeOf(market, mentions(question, "latestOnly") ? 1 : defaultLast);
    const rival = rivalOf(question);
    if (market.dateRange && rival) return null;
    if (market.dateRange) return loadDateRangeStats(ctx, playerId, split, market.dateRange);
    const rivalStats = rival && (await playerStats(ctx, playerId, { split, last, rivalId: rival.id }));
    if (rivalStats?.matches > 0) return { ...rivalStats, rival, isComplete: true };

    const stats = await playerStats(ctx, playerId, { split, last: last ?? RECENT_MATCHES.max });
    if (last) return stats;

    const { matches } = await ctx.stats.current();
    const seasons = stats.lastMatches.map(({ matchId }) => matches.get(matchId)?.season.label);
    const appearanceCount = seasons.filter((season) => season === seasons[0]).length;
    const seasonStats =
        appearanceCount === stats.matches ? stats : await playerStats(ctx, playerId, { split, last: appearanceCount });
    return { ...seasonStats, isComplete: true };
}

/** The share of appearances that met the requested line, or had at least one `key` event without a line. */
function computeHitRate(turn, stats, key) {
    const { market, language } = turn.question;
    const isRequested = market.line || mentions(turn.question, "rate", "likely");
    if (!isOpen("playerSignals", turn.user) || key === "rating" || !isRequested) return null;
    const { line = 0.5, pick = "over" } = market;
    const values = stats.lastMatches.flatMap(({ values }) => values[key] ?? []);
    const hitCount = values.filter((value) => (pick === "over" ? value > line : value <= line)).length;
    const preset = Object.values(HIT_RATES).find(
        ({ count, atLeast }) => pick === "over" && count === key && atLeast === line + 0.5,
    );
    const lineLabel = `${PLAYER_METRICS[key].label[language]} ${capitalised(pick)} ${turn.say.number(line)}`;
    return { label: preset?.label[language] ?? lineLabel, figure: figureOf(hitCount, values.length, "pct") };
}

function describeFigure(turn, stats, key) {
    const { say, question } = turn;
    const [figure, label] = [stats.figures[key], PLAYER_METRICS[key].label[question.language]];
    const isRating = key === "rating";
    const emphasis = isRating ? say.number(figure.value) : say.amount(figure.total, key);
    const hitRate = computeHitRate(turn, stats, key);
    const isOneMatch = stats.matches === 1;
    const tally = isOneMatch ? say.playerSummary(stats, [emphasis]) : say.playerFigure(stats, emphasis, figure);
    const sentences = [
        isRating ? say.playerRating(stats, figure) : tally,
        figure.band && !isOneMatch && say.playerNorm(stats.role, figure),
        hitRate && say.hits(hitRate.label, hitRate.figure),
    ];
    return answer(sentences, {
        emphasis,
        citations: [
            ...citeFigure(say, label, "avg", figure, stats),
            ...(figure.band ? [cite(say.labels.norm, figure.norm, { sample: figure.normSample })] : []),
            ...(hitRate ? citeFigure(say, hitRate.label, "pct", hitRate.figure, stats) : []),
        ],
        cards: [
            tiles(say, [
                [say.labels.total, isRating ? null : figure.total],
                [isRating ? label : say.labels.average, figure.value],
                [say.labels.norm, figure.norm],
            ]),
        ],
    });
}

function describeAll(turn, stats, keys) {
    const { say, question } = turn;
    const labelOf = (key) => PLAYER_METRICS[key].label[question.language];
    const totals = keys.map((key) => say.amount(stats.figures[key].total, key));
    const { rating } = stats.figures;
    return answer([say.playerSummary(stats, totals)], {
        emphasis: totals[0],
        citations: [
            ...keys.flatMap((key) => citeFigure(say, labelOf(key), "avg", stats.figures[key], stats)),
            cite(say.labels.matches, stats.matches, stats),
            ...(rating ? [cite(labelOf("rating"), rating.value, { ...stats, ...rating })] : []),
        ],
        cards: [
            tiles(say, [
                ...keys.slice(0, 2).map((key) => [labelOf(key), stats.figures[key].total]),
                [labelOf("rating"), rating?.value],
            ]),
        ],
    });
}

async function answerLastGoal(turn) {
    const { ctx, say, today, question } = turn;
    const { split } = scopeOf(question.market);
    const stats = await playerStats(ctx, idsOf(question.players)[0], { split, last: RECENT_MATCHES.max });
    if (!stats.figures.goals) return missing(turn, "figures", stats.player.name);
    const link = linkTo("player", stats.player);
    const gamesSince = stats.lastMatches.findIndex(({ values }) => values.goals > 0);
    if (gamesSince < 0) return { ...describeFigure(turn, stats, "goals"), link };

    const game = stats.lastMatches[gamesSince];
    return answer([say.lastGoal(stats, game, say.when(toFinishedMatch(game), today), gamesSince)], {
        emphasis: say.fixture(game),
        citations: citePastGame(say, game, gamesSince),
        cards: [matchList(turn, [toFinishedMatch(game)])],
        link,
    });
}

async function answerPlayer(turn) {
    const { market } = turn.question;
    if (mentions(turn.question, "lastGoal") && GOAL_STATS.includes(market.stat)) return answerLastGoal(turn);
    const isTeamStatistic = isCounted(market) && !(market.stat in PLAYER_METRICS) && !GOAL_STATS.includes(market.stat);
    if (isTeamStatistic || market.half || market.side === "against" || mentions(turn.question, "goalTiming"))
        return missing(turn, "statistic");
    const inMatch = await answerPlayerInMatch(turn);
    if (inMatch) return inMatch;
    if (market.line && !isOpen("playerSignals", turn.user)) return locked(turn, "playerSignals");

    const stats = await loadPlayerStats(turn);
    if (!stats) return missing(turn, "condition");
    const isOneFigure = market.stat in PLAYER_METRICS && !mentions(turn.question, "goalsAndAssists");
    const requestedKeys = isOneFigure ? [market.stat] : SUMMARY[stats.role === "GK" ? "keeper" : "outfield"];
    const keys = requestedKeys.filter((key) => stats.figures[key]);
    if (keys.length === 0) return missing(turn, "figures", stats.player.name);
    const reply = isOneFigure ? describeFigure(turn, stats, market.stat) : describeAll(turn, stats, keys);
    return { ...reply, basis: basisOf(turn, stats, !stats.isComplete), link: linkTo("player", stats.player) };
}

/** Several players, or home and away, are answered one after the other, so that they can be compared. */
export async function answerPlayers(turn) {
    const { question } = turn;
    const { market } = question;
    const splits = market.split === "both" ? ["home", "away"] : [market.split];
    const parts = question.players.flatMap((player) =>
        splits.map((split) => ({ players: [player], market: { ...market, split } })),
    );
    const replies = await Promise.all(
        parts.map((part) => answerPlayer({ ...turn, question: { ...question, ...part } })),
    );
    if (replies.length === 1) return replies[0];
    const labelOf = ({ players: [{ options }], market: { split } }) =>
        [options[0].name, turn.say.labels[split]].filter(Boolean).join(" · ");
    const named = ({ cards }, at) => cards.map((card) => ({ ...card, label: labelOf(parts[at]) }));
    return (
        replies.find(({ kind }) => kind !== "answer") ??
        answer(
            replies.map(({ text }) => text),
            { citations: replies.flatMap(({ citations }) => citations), cards: replies.flatMap(named) },
        )
    );
}
