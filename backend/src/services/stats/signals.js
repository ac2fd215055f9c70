import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { remembered } from "./archive.js";
import { countOfMarket, estimateMarket, expectedCounts } from "./estimate.js";
import { gamesOf, leagueFigure, measure, rounded } from "./figures.js";
import { seasonBefore } from "./seasons.js";

/** How many average matches are added to each team's record. bench/signals tunes them. */
export const PRIOR_MATCHES = { goals: 20, corners: 20, cards: 20 };

/** The markets that pass bench/signals. No other gives a signal. */
export const SIGNAL_MARKETS = ["over_1_5", "over_2_5", "over_3_5", "corners_over_9_5", "cards_over_4_5"];

/** Points from the league's rate. */
const WEAKEST_SIGNAL = 2;

const oppositeOf = (key) => (key === "btts" ? "no_btts" : key.replace("over", "under"));

/** What both teams had done before a fixture. Null unless they come from the same league and season. */
export function recordsBefore(archive, match) {
    const [season, awaySeason] = [match.homeId, match.awayId].map((id) => seasonBefore(archive, id, match));
    if (!season || season !== awaySeason) return null;
    const before = new Date(match.kickoff).getTime();
    const [homeGames, awayGames] = [match.homeId, match.awayId].map((id) => gamesOf(season, id, { before }));
    return { season, before, homeGames, awayGames };
}

/** A signal names the side of a market that is likelier than usual: the Under, where the Over is less likely. */
function signalOf(key, records, counts) {
    const league = leagueFigure(records.season, key, { split: "home", before: records.before });
    const estimate = estimateMarket(key, counts, league.value);
    const metric = estimate >= league.value ? key : oppositeOf(key);
    const [shown, leagueRate] = [estimate, league.value].map((rate) =>
        rounded(metric === key ? rate : 100 - rate, "pct"),
    );
    return {
        metric,
        estimate: shown,
        leagueRate,
        leagueSample: league.sample,
        strength: rounded(shown - leagueRate, "pct"),
        home: measure(records.homeGames, metric),
        away: measure(records.awayGames, metric),
        selection: teamMetric(metric).selection,
    };
}

function workOutSignals(records) {
    return Object.entries(PRIOR_MATCHES)
        .flatMap(([count, prior]) => {
            const counts = records && expectedCounts(records, count, prior);
            const markets = counts ? SIGNAL_MARKETS.filter((key) => countOfMarket(key) === count) : [];
            return markets.map((key) => signalOf(key, records, counts));
        })
        .filter(({ strength }) => strength >= WEAKEST_SIGNAL)
        .sort((first, second) => second.strength - first.strength);
}

/** A fixture's signals, the strongest first, from the matches before it. */
export function signalsOf(archive, match) {
    const season = seasonBefore(archive, match.homeId, match);
    if (!season) return [];
    const key = JSON.stringify(["signals", match.homeId, match.awayId, match.kickoff]);
    return remembered(season, key, () => workOutSignals(recordsBefore(archive, match)));
}

/** `{ match, signal }` for each Match that has a signal, the strongest first. `accepts(key)` narrows the markets. */
export async function strongestSignals(ctx, matches, { accepts = () => true } = {}) {
    const archive = await ctx.stats.current();
    return matches
        .map((match) => ({ match, signal: signalsOf(archive, match).find(({ metric }) => accepts(metric)) }))
        .filter(({ signal }) => signal)
        .sort((first, second) => second.signal.strength - first.signal.strength);
}
