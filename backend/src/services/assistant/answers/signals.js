import { FREE_PREVIEW_ROWS } from "@novanta/rules/access.js";
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { isOpen } from "../../analysis/entitlements.js";
import { SIGNAL_MARKETS, strongestSignals } from "../../stats/signals.js";
import { dayOfMatches } from "./find-matches.js";
import { LISTED_MATCHES, matchList, noMatches } from "./match-list.js";
import { obstacleTo, teamMetricsOf } from "./metrics.js";
import { answer, asShown, cite, missing } from "./parts.js";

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

export async function answerSignals(turn) {
    const { ctx, user, say, today, question } = turn;
    const market = /^(win|points)$/.test(question.market.stat) ? {} : question.market;
    const obstacle = market.stat && obstacleTo(turn, teamMetricsOf(question));
    if (obstacle) return obstacle;
    if (!SIGNAL_MARKETS.some((key) => isOnMarket(key, market))) {
        const offered = SIGNAL_MARKETS.map(teamMetric).filter(({ feature }) => isOpen(feature, user));
        return missing(
            turn,
            "signalMarket",
            offered.map(({ label }) => label[question.language]),
        );
    }

    const matches = (await dayOfMatches(turn)).matches.filter(({ status }) => status === "scheduled");
    if (matches.length === 0) return noMatches(turn);
    const accepts = (key) => isOnMarket(key, market) && hasPick(key, market) && isOpen(teamMetric(key).feature, user);
    const limit = isOpen("signals", user) ? LISTED_MATCHES : FREE_PREVIEW_ROWS;
    const found = (await strongestSignals(ctx, matches, { accepts })).slice(0, limit);
    if (found.length === 0) return missing(turn, "signals");

    const labelOf = ({ metric }) => teamMetric(metric).label[question.language];
    const signals = new Map(found.map(({ match, signal }) => [match, signal]));
    const [{ match, signal }] = found;
    return answer([say.topSignal(match, say.when(match, today), labelOf(signal), signal)], {
        emphasis: labelOf(signal),
        citations: found.flatMap((one) =>
            citeSignal(say, `${say.fixture(one.match)}: ${labelOf(one.signal)}`, one.signal),
        ),
        cards: [
            matchList(turn, [...signals.keys()], (one) => ({
                value: say.percent(signals.get(one).estimate),
                note: labelOf(signals.get(one)),
            })),
        ],
        basis: say.labels.noPromise,
    });
}
