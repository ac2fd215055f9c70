import { HIT_RATES, PLAYER_METRICS, RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";
import { isOpen } from "../../analysis/entitlements.js";
import { figureOf } from "../../stats/figures.js";
import { playerStats } from "../../stats/player-stats.js";
import { idsOf } from "../understanding/names.js";
import { answerPlayerInMatch } from "./match-counts.js";
import { answer, basisOf, cite, citeFigure, linkTo, locked, mentions, missing, scopeOf, tiles } from "./parts.js";

const SUMMARY = { outfield: ["goals", "assists", "shots_on_target"], keeper: ["saves"] };

/** "Icardi contro il Milan" is his record against them. "Will he score against Milan?" is about his form. */
function rivalOf(question) {
    const looksAhead = question.period || question.market.line || mentions(question, "likely", "reading");
    const [{ teamId }] = question.players[0].options;
    const rival = question.teams.map(({ options }) => options[0]).find(({ id }) => id !== teamId);
    return mentions(question, "versus") && !looksAhead && rival;
}

/** The engine counts a player's latest matches, so a season is as many of them as belong to the latest one. */
async function statsOf({ ctx, question }) {
    const [id] = idsOf(question.players);
    const { market } = question;
    const isTally =
        mentions(question, "howMany") &&
        !mentions(question, "lately", "average") &&
        PLAYER_METRICS[market.stat]?.rankBy === "total";
    const usualLast = isTally ? undefined : RECENT_MATCHES.default;
    const { split, last } = scopeOf(market, mentions(question, "latestOnly") ? 1 : usualLast);
    const rival = rivalOf(question);
    const againstRival = rival && (await playerStats(ctx, id, { split, last, rivalId: rival.id }));
    if (againstRival?.matches > 0) return { ...againstRival, rival, isComplete: true };

    const stats = await playerStats(ctx, id, { split, last: last ?? RECENT_MATCHES.max });
    if (last) return stats;

    const { matches } = await ctx.stats.current();
    const seasons = stats.lastMatches.map(({ matchId }) => matches.get(matchId)?.season.label);
    const played = seasons.filter((season) => season === seasons[0]).length;
    const ofSeason = played === stats.matches ? stats : await playerStats(ctx, id, { split, last: played });
    return { ...ofSeason, isComplete: true };
}

/** In how many matches he passed the line that was asked, or scored or was booked at all. */
function hitRateOf(turn, stats, key) {
    const { market, language } = turn.question;
    if (
        !isOpen("playerSignals", turn.user) ||
        key === "rating" ||
        !(market.line || mentions(turn.question, "rate", "likely"))
    )
        return null;
    const { line = 0.5, pick = "over" } = market;
    const values = stats.lastMatches.flatMap(({ values }) => values[key] ?? []);
    const hits = values.filter((value) => value > line === (pick === "over")).length;
    const usual = Object.values(HIT_RATES).find(
        ({ count, atLeast }) => pick === "over" && count === key && atLeast === line + 0.5,
    );
    const label = usual?.label[language] ?? `${pick === "over" ? "Over" : "Under"} ${turn.say.number(line)}`;
    return { label, figure: figureOf(hits, values.length, "pct") };
}

function describeFigure(turn, stats, key) {
    const { say, question } = turn;
    const [figure, label] = [stats.figures[key], PLAYER_METRICS[key].label[question.language]];
    const isRating = key === "rating";
    const emphasis = isRating ? say.number(figure.value) : say.amount(figure.total, key);
    const hitRate = hitRateOf(turn, stats, key);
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

async function answerPlayer(turn) {
    const { market } = turn.question;
    if (market.stat === "untracked" || market.half || mentions(turn.question, "goalTiming"))
        return missing(turn, "statistic");
    const inMatch = await answerPlayerInMatch(turn);
    if (inMatch) return inMatch;
    if (market.line && !isOpen("playerSignals", turn.user)) return locked(turn, "playerSignals");

    const stats = await statsOf(turn);
    const isOneFigure = market.stat in PLAYER_METRICS;
    const wanted = isOneFigure ? [market.stat] : SUMMARY[stats.role === "GK" ? "keeper" : "outfield"];
    const keys = wanted.filter((key) => stats.figures[key]);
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
