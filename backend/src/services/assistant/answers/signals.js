import { hasStarted } from "@novanta/rules/match/clock.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { isOpen } from "../../analysis/entitlements.js";
import { filterFixtures } from "../../analysis/fixtures.js";
import { SIGNAL_MARKETS, strongestSignals } from "../../stats/signals.js";
import { findPeriodMatches, nextMatches } from "./find-matches.js";
import { matchList, noMatches } from "./match-list.js";
import { isCount, obstacleTo, teamMetricsOf } from "./metrics.js";
import { answer, asShown, cite, mentions, missing, shown } from "./parts.js";
import { rowsAllowed } from "./rankings.js";

export function citeSignal(say, label, { estimate, leagueRate, leagueSample, home, away }) {
    return [
        cite(`${label} (${say.labels.estimate})`, asShown(estimate, "pct"), {
            sample: (home?.sample ?? 0) + (away?.sample ?? 0),
        }),
        cite(`${label} (${say.labels.league})`, asShown(leagueRate, "pct"), { sample: leagueSample }),
    ];
}

/** Whether a signal's metric is on the market that was asked, whichever its pick. */
function isOnMarket(key, { stat, line, half }) {
    const { selection } = teamMetric(key);
    const base = { no_btts: "btts", yellow_cards: "cards" }[stat] ?? stat;
    const market = half ? `${base ?? "goals"}_${half}` : base;
    return (!market || selection.market === market) && (!line || selection.line === line);
}

function hasPick(key, { stat, pick }) {
    return /btts/.test(stat) ? key === stat : !pick || teamMetric(key).selection.pick === pick;
}

async function describeSignals(turn, matches, market) {
    const { ctx, user, say, today, question } = turn;
    const accepts = (key) => isOnMarket(key, market) && hasPick(key, market) && isOpen(teamMetric(key).feature, user);
    const found = (await strongestSignals(ctx, matches, { accepts })).slice(0, rowsAllowed(turn, "signals"));
    if (found.length === 0) return missing(turn, "signals");

    const labelOf = ({ metric }) => teamMetric(metric).label[question.language];
    const details = found.map(({ signal }) => ({
        value: say.percent(signal.estimate),
        note: `${labelOf(signal)} · ${say.labels.league} ${say.percent(signal.leagueRate)}`,
    }));
    const [{ match, signal }] = found;
    return answer([say.topSignal(match, say.when(match, today), labelOf(signal), signal)], {
        emphasis: labelOf(signal),
        citations: found.flatMap((one) =>
            citeSignal(say, `${say.fixture(one.match)}: ${labelOf(one.signal)}`, one.signal),
        ),
        cards: [
            matchList(
                turn,
                found.map((one) => one.match),
                details,
            ),
        ],
        basis: say.labels.noPromise,
    });
}

/** A market that gives no signals is answered with what the two teams have done so far, and says so. */
async function describeRecords(turn, matches, { key, kind, label }) {
    const { ctx, say, today, question } = turn;
    const ids = new Set(matches.map(({ id }) => id));
    const recordsOn = (date) => filterFixtures(ctx, { date, days: 1, thresholds: { [key]: 0 } }, { limit: Infinity });
    const found = (await Promise.all([...new Set(matches.map(({ day }) => day))].map(recordsOn)))
        .flatMap(({ items }) => items.filter(({ match }) => ids.has(match.id)))
        .map(({ match, numbers: [record] }) => ({ ...record, match }))
        .sort((first, second) => second.value - first.value)
        .slice(0, rowsAllowed(turn, "signals"));
    if (found.length === 0) return missing(turn, "ranking");

    const name = label[question.language];
    const details = found.map(({ value }) => ({ value: shown(say, value, kind), note: name }));
    const [{ match }] = found;
    return answer([say.topRecord(match, say.when(match, today), name, details[0].value)], {
        emphasis: say.fixture(match),
        citations: found.map((one) =>
            cite(`${say.fixture(one.match)}: ${name}`, asShown(one.value, kind), {
                sample: one.home.sample + one.away.sample,
            }),
        ),
        cards: [
            matchList(
                turn,
                found.map((one) => one.match),
                details,
            ),
        ],
        basis: say.labels.homeAndAway,
    });
}

/** "Where are the cards?" requests an Over, whereas "corner signals" accepts either pick. */
function getSignalMarket(question) {
    const { market } = question;
    if (/^(win|loss|points)$/.test(market.stat)) return {};
    if (market.pick || !isCount(market.stat) || mentions(question, "signalWord")) return market;
    return { ...market, pick: market.order === "least" ? "under" : "over" };
}

export async function answerSignals(turn) {
    const { question } = turn;
    const market = getSignalMarket(question);
    const metrics = market.stat || market.half || market.line ? teamMetricsOf(question, null) : [];
    const obstacle = obstacleTo(turn, metrics);
    if (obstacle) return obstacle;

    const { matches: periodMatches } = await findPeriodMatches(turn, nextMatches);
    const matches = periodMatches.filter(({ status }) => status === "scheduled");
    if (matches.length === 0) return periodMatches.some(hasStarted) ? missing(turn, "unstarted") : noMatches(turn);
    const givesSignals = SIGNAL_MARKETS.some((key) => isOnMarket(key, market));
    return givesSignals ? describeSignals(turn, matches, market) : describeRecords(turn, matches, metrics[0]);
}
