import { HIT_RATES, PLAYER_METRICS, RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";
import { isOpen } from "../../analysis/entitlements.js";
import { figureOf } from "../../stats/figures.js";
import { playerStats } from "../../stats/player-stats.js";
import { idsOf } from "../understanding/names.js";
import { answerPlayerInMatch } from "./match-counts.js";
import { answer, basisOf, cite, citeFigure, linkTo, locked, mentions, missing, scopeOf, tiles } from "./parts.js";

const SUMMARY = { outfield: ["goals", "assists", "shots_on_target"], keeper: ["saves"] };

/** The engine counts a player's latest matches, so a season is as many of them as belong to the latest one. */
async function statsOf({ ctx, question }) {
    const [id] = idsOf(question.players);
    const { market } = question;
    const isTally =
        mentions(question, "howMany") &&
        !mentions(question, "lately", "average") &&
        PLAYER_METRICS[market.stat]?.rankBy === "total";
    const { split, last } = scopeOf(market, isTally ? undefined : RECENT_MATCHES.default);
    const stats = await playerStats(ctx, id, { split, last: last ?? RECENT_MATCHES.max });
    if (last) return stats;

    const { matches } = await ctx.stats.current();
    const seasons = stats.lastMatches.map(({ matchId }) => matches.get(matchId)?.season.label);
    const played = seasons.filter((season) => season === seasons[0]).length;
    const ofSeason = played === stats.matches ? stats : await playerStats(ctx, id, { split, last: played });
    return { ...ofSeason, isSeason: true };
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
    const sentences = [
        isRating ? say.playerRating(stats, figure) : say.playerFigure(stats, emphasis, figure),
        figure.band && say.playerNorm(stats.role, figure),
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
    return { ...reply, basis: basisOf(turn, stats, !stats.isSeason), link: linkTo("player", stats.player) };
}

/** Several players are answered one after the other, so that they can be compared. */
export async function answerPlayers(turn) {
    const { question } = turn;
    const replies = await Promise.all(
        question.players.map((player) => answerPlayer({ ...turn, question: { ...question, players: [player] } })),
    );
    if (replies.length === 1) return replies[0];
    const named = ({ cards }, at) => cards.map((card) => ({ ...card, label: question.players[at].options[0].name }));
    return (
        replies.find(({ kind }) => kind !== "answer") ??
        answer(
            replies.map(({ text }) => text),
            { citations: replies.flatMap(({ citations }) => citations), cards: replies.flatMap(named) },
        )
    );
}
