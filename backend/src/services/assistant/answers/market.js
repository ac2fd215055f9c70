import { periodOf } from "../../stats/chronology.js";
import { leagueFigure } from "../../stats/figures.js";
import { latestSeasons } from "../../stats/seasons.js";
import { FORM_MATCHES } from "../../stats/team-stats.js";
import { isCount, obstacleTo, teamMetricsOf } from "./metrics.js";
import {
    answer,
    asShown,
    bars,
    basisOf,
    cite,
    citeFigure,
    linkTo,
    mentions,
    missing,
    scopeOf,
    shown,
    tiles,
} from "./parts.js";
import { loadTeamStats } from "./team.js";

const RESULTS = ["win", "draw", "loss"];

async function answerForLeague(turn, [{ key, kind, label }]) {
    const { ctx, say, question } = turn;
    const [league] = question.leagues[0].options;
    const { split } = scopeOf(question.market);
    const [season] = latestSeasons(await ctx.stats.current(), [league.id]);
    const figure = season && leagueFigure(season, key, { split });
    if (!figure) return missing(turn, "figures", league.name);

    const [name, value] = [label[question.language], shown(say, figure.value, kind)];
    const source = { matches: figure.sample, split, ...periodOf(season.matches) };
    return answer([say.leagueFigure(name, league.name, value, source, kind === "pct")], {
        emphasis: value,
        citations: [cite(name, asShown(figure.value, kind), source), cite(say.labels.matches, figure.sample, source)],
        cards: [
            tiles(say, [
                [name, value],
                [say.labels.matches, figure.sample],
            ]),
        ],
        basis: basisOf(turn, source),
    });
}

function describe(say, { key, kind, name, stats, figure }) {
    if (kind === "pct") return say.teamRate(name, stats, figure);
    return /_for|_against|points/.test(key)
        ? say.teamAverage(name, stats, figure)
        : say.matchAverage(name, stats, figure);
}

/** Names a bar by what tells it from the others. */
function barLabel({ say, question }, { name, stats }) {
    if (question.teams.length > 1) return stats.team.name;
    return question.market.split === "both" ? say.labels[stats.split] : name;
}

async function answerForTeams(turn, metrics) {
    const { say, question } = turn;
    const { stat, half, side, last, dateRange } = question.market;
    const breakdown = isCount(stat) && !half ? { for: `${stat}_for`, against: `${stat}_against`, total: stat } : {};
    const defaultLast = mentions(question, "lately") && !dateRange ? FORM_MATCHES : undefined;
    const allStats = await loadTeamStats(turn, {
        defaultLast,
        metrics: [...metrics.map(({ key }) => key), ...Object.values(breakdown)],
    });
    if (!allStats) return missing(turn, "condition");
    const rows = allStats.flatMap((stats) =>
        metrics.map(({ key, kind, label }) => ({
            key,
            kind,
            name: label[question.language],
            stats,
            figure: stats.figures[key],
        })),
    );
    const empty = rows.find(({ figure }) => !figure);
    if (empty) return missing(turn, "figures", empty.stats.team.name);

    const [{ key: firstKey, kind, stats, figure }] = rows;
    const isSingle = rows.length === 1;
    const averages = Object.entries(breakdown).map(([side, key]) => [say.labels[side], stats.figures[key]?.value]);
    // Without a stated side the question can mean either, so the answer gives both.
    const givesBothSides = isSingle && !side && Object.values(breakdown).includes(firstKey);
    const sideAverages = givesBothSides ? averages.slice(0, 2) : [];
    const [own, opponents] = sideAverages.map(([, value]) => value);
    return answer(
        [
            ...rows.map((row) => describe(say, row)),
            givesBothSides &&
                (firstKey === breakdown.total ? say.sideAverages(own, opponents) : say.opponentAverage(opponents)),
            isSingle && (kind === "pct" ? say.leagueRate : say.leagueAverage)(figure.league),
        ],
        {
            emphasis: shown(say, figure.value, kind),
            citations: [
                ...rows.flatMap((row) =>
                    citeFigure(say, `${row.stats.team.name}: ${row.name}`, row.kind, row.figure, row.stats),
                ),
                ...sideAverages.map(([label, value]) =>
                    cite(`${stats.team.name}: ${label}`, value, { ...stats, sample: figure.sample }),
                ),
            ],
            cards: [
                ...(isSingle && kind === "avg" && averages.length ? [tiles(say, averages)] : []),
                bars(
                    say,
                    rows.map((row) => ({ ...row, label: barLabel(turn, row) })),
                ),
            ],
            basis:
                allStats.length === 1
                    ? basisOf(turn, stats, last > 0 || defaultLast)
                    : `${say.labels.season} ${stats.season}`,
            link: linkTo("team", stats.team),
        },
    );
}

/** "How often do they not win?" is answered with the other two results. */
function listTeamMetrics(question) {
    const { market } = question;
    if (!mentions(question, "negatedResult") || !RESULTS.includes(market.stat) || market.half)
        return teamMetricsOf(question);
    const otherResults = RESULTS.filter((stat) => stat !== market.stat);
    return otherResults.flatMap((stat) => teamMetricsOf({ ...question, market: { stat } }));
}

export async function answerMarket(turn) {
    const { question } = turn;
    const { market } = question;
    if (question.teams.length > 0) {
        const metrics = listTeamMetrics(question);
        return obstacleTo(turn, metrics) ?? answerForTeams(turn, metrics);
    }
    if (market.dateRange || market.last > 0) return missing(turn, "condition");
    const metrics = teamMetricsOf({ ...question, market: { ...market, side: undefined } }, null);
    return obstacleTo(turn, metrics) ?? answerForLeague(turn, metrics);
}
