import { FREE_PREVIEW_ROWS } from "@novanta/rules/access.js";
import { PLAYER_METRICS, RECENT_MATCHES } from "@novanta/rules/stats/player-metrics.js";
import { isOpen } from "../../analysis/entitlements.js";
import { rankPlayers } from "../../stats/player-rankings.js";
import { rankTeams } from "../../stats/team-rankings.js";
import { FORM_MATCHES } from "../../stats/team-stats.js";
import { idsOf } from "../understanding/names.js";
import { matchesIn } from "./find-matches.js";
import { daysAsked } from "./match-list.js";
import { obstacleTo, teamMetricsOf } from "./metrics.js";
import { answer, asShown, cite, clarify, linkTo, locked, mentions, missing, scopeOf, shown } from "./parts.js";
import { answerForm, pointsTable } from "./team.js";

const RANKED_ROWS = { default: 5, max: 10 };
const CONSIDERED_PLAYERS = 1_000;
const LOWER_IS_BETTER = /goals_against|loss|failed_to_score/;
const MISCONDUCT = /cards|fouls/;

export const rowsAsked = ({ market }) => Math.min(market.rows ?? RANKED_ROWS.default, RANKED_ROWS.max);

/** Without the feature, an account sees only the first rows. */
export function rowsAllowed({ user, question }, feature) {
    return Math.min(rowsAsked(question), isOpen(feature, user) ? Infinity : FREE_PREVIEW_ROWS);
}

function orderOf({ order }, key) {
    if (order === "best") return LOWER_IS_BETTER.test(key) ? "asc" : "desc";
    if (order === "worst") return LOWER_IS_BETTER.test(key) || MISCONDUCT.test(key) ? "desc" : "asc";
    return order === "least" ? "asc" : "desc";
}

/** A ranked list from rows of `{ rank, name, value, sample, note, link }`, led by a sentence on the first. */
export function rankingAnswer(turn, rows, { label, kind, order, amountOf, isTeam, among, split, basis }) {
    const { say, question } = turn;
    if (rows.length === 0) return missing(turn, "ranking");
    const [first] = rows;
    const [named, within] = question.teams.length
        ? [question.teams, say.withinTeam]
        : [question.leagues, say.withinLeague];
    const scope = [say.list(named.map(({ options }) => within(options[0].name))), among].filter(Boolean).join(" ");
    const [name, ...level] = rows
        .filter(({ rank }) => rank === first.rank)
        .map((row) => (isTeam ? say.club(row.name) : row.name));
    const largest = Math.max(...rows.map(({ value }) => value)) || 1;
    const norm = kind === "avg" && first.role && first.norm;
    const lead = {
        name,
        isTeam,
        scope,
        split,
        isLowest: order === "asc",
        isAverage: kind === "avg",
        isTotal: kind === "total",
        sample: first.sample,
    };
    const items = rows.map(({ rank, name, note, link, value }) => ({
        rank,
        name,
        note,
        link,
        value: kind === "avg" ? say.aligned(value) : shown(say, value, kind),
        share: value / largest,
    }));
    return answer(
        [
            say.leader({ ...lead, amount: amountOf(first.value) }),
            level.length > 0 && say.level(level),
            norm && say.roleNorm(first.role, norm),
        ],
        {
            emphasis: first.name,
            citations: [
                ...rows.map((row) => cite(`${row.name}: ${label}`, asShown(row.value, kind), row)),
                cite(say.labels.matches, first.sample, first),
                ...(norm ? [cite(say.labels.norm, norm)] : []),
            ],
            cards: [{ type: "ranking", items }],
            basis,
        },
    );
}

const rankingBasis = (say, rows, { split, last }) =>
    last ? say.sample(last, split, true) : `${say.labels.season} ${rows[0]?.season}`;

function playerMetricOf({ market }) {
    if (market.stat && market.stat !== "points") return market.stat;
    return market.role === "GK" && market.order === "most" ? "saves" : "rating";
}

/** "Who shoots most tonight?" is asked of the teams that play tonight. */
async function teamsPlaying(turn) {
    const { period, teams } = turn.question;
    if (!period || teams.length > 0) return null;
    return new Set((await matchesIn(turn, period)).flatMap(({ homeId, awayId }) => [homeId, awayId]));
}

export async function answerTopPlayers(turn) {
    const { ctx, user, say, question } = turn;
    const { market } = question;
    const metric = playerMetricOf(question);
    if (!(metric in PLAYER_METRICS) || market.half) return missing(turn, "statistic");
    if (market.dateRange) return missing(turn, "condition");
    if (!isOpen("leaderboards", user) && /cards/.test(metric)) return locked(turn, "leaderboards");

    const by = mentions(question, "average") ? "average" : PLAYER_METRICS[metric].rankBy;
    const teamIds = idsOf(question.teams);
    const scope = scopeOf(market, teamIds.length && by === "average" ? RECENT_MATCHES.default : undefined);
    const order = orderOf(market, metric);
    const limit = rowsAllowed(turn, "leaderboards");
    const playing = await teamsPlaying(turn);
    const { items } = await rankPlayers(ctx, {
        metric,
        by,
        order,
        limit: playing ? CONSIDERED_PLAYERS : limit,
        teamIds,
        leagueIds: idsOf(question.leagues),
        role: market.role,
        ...scope,
    });
    const rows = items
        .filter(({ team }) => !playing || playing.has(team.id))
        .slice(0, limit)
        .map((row) => ({
            ...row,
            note: teamIds.length === 1 ? null : row.team.name,
            link: linkTo("player", row),
        }));
    const label = PLAYER_METRICS[metric].label[question.language];
    return rankingAnswer(turn, rows, {
        label,
        amountOf: (value) => say.amount(value, metric),
        kind: by === "average" ? "avg" : "total",
        among: playing && say.amongPlaying(daysAsked(turn)),
        order,
        split: scope.split,
        basis: rankingBasis(say, rows, scope),
    });
}

/** The table is made of results, which everyone sees. Every other ranking of teams is a leaderboard. */
async function rankByPoints({ ctx, say, question }, options) {
    const table = await pointsTable(ctx, options);
    const order = orderOf(question.market, "points");
    return {
        items: (order === "asc" ? table.toReversed() : table).slice(0, rowsAsked(question)),
        label: say.labels.points,
        kind: "total",
        order,
        amountOf: (value) => say.amount(value, "points"),
    };
}

async function rankByMetric({ ctx, say, question }, options, { key, kind, label }) {
    const order = orderOf(question.market, key);
    const { items } = await rankTeams(ctx, { ...options, metric: key, order, limit: rowsAsked(question) });
    const name = label[question.language];
    const amountOf = (value) =>
        kind === "pct" ? say.rateOf(name, value) : `${say.number(value)} ${name.toLowerCase()}`;
    return { items, label: name, kind, order, amountOf };
}

/** "Who is third?" gets the record of the team in that row of one league's table. */
async function answerPosition(turn) {
    const { ctx, say, question } = turn;
    const table = await pointsTable(ctx, { leagueIds: idsOf(question.leagues) });
    if (new Set(table.map(({ league }) => league.id)).size > 1) return clarify(say.whichLeague);
    const row = table[question.market.position - 1];
    if (!row) return missing(turn, "ranking");
    return answerForm({ ...turn, question: { ...question, teams: [{ options: [row] }] } });
}

export async function answerTopTeams(turn) {
    const { user, say, question } = turn;
    const { stat = "points", half, split, last, dateRange, position } = question.market;
    if (mentions(question, "goalTiming")) return missing(turn, "statistic");
    if (dateRange) return missing(turn, "condition");
    if (position && stat === "points" && !split && !last) return answerPosition(turn);
    const metrics = stat === "points" && !half ? [] : teamMetricsOf(question);
    if (metrics?.length && !isOpen("leaderboards", user)) return locked(turn, "leaderboards");
    const obstacle = obstacleTo(turn, metrics);
    if (obstacle) return obstacle;

    const scope = scopeOf(question.market, mentions(question, "form", "lately") ? FORM_MATCHES : undefined);
    const options = { ...scope, leagueIds: idsOf(question.leagues) };
    const { items, ...ranking } = await (metrics.length
        ? rankByMetric(turn, options, metrics[0])
        : rankByPoints(turn, options));
    const rows = items.map((row) => ({
        ...row,
        note: options.leagueIds.length === 1 ? null : row.league.name,
        link: linkTo("team", row),
    }));
    return rankingAnswer(turn, rows, {
        ...ranking,
        isTeam: true,
        split: scope.split,
        basis: rankingBasis(say, rows, scope),
    });
}
