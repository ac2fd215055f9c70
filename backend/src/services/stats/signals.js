import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { remembered } from "./archive.js";
import { playedBefore } from "./chronology.js";
import { countOfMarket, estimateMarket, expectedCounts, isOnRecord } from "./estimate.js";
import { gameOf, gamesOf, leagueFigure, measure, rounded } from "./figures.js";
import { seasonBefore } from "./seasons.js";

/** How many average matches are added to a team's or a referee's record. bench/signals tunes them. */
export const PRIOR_MATCHES = { goals: { team: 30 }, corners: { team: 30 }, cards: { team: 120, referee: 20 } };

/** The markets that pass bench/signals. No other gives a signal. */
export const SIGNAL_MARKETS = [
    "over_3_5",
    "btts",
    "over_0_5_2h",
    "corners_over_8_5",
    "cards_over_4_5",
    "cards_over_5_5",
];

/** Points from the league's rate. */
const WEAKEST_SIGNAL = 2;

const oppositeOf = (key) => (key === "btts" ? "no_btts" : key.replace("over", "under"));

function sharedSeason(archive, match) {
    const [home, away] = [match.homeId, match.awayId].map((id) => seasonBefore(archive, id, match));
    return home === away ? home : null;
}

/** What both teams and the referee had done before a fixture. Null unless the teams share a league and season. */
export function recordsBefore(archive, match) {
    const season = sharedSeason(archive, match);
    if (!season) return null;
    const before = new Date(match.kickoff).getTime();
    const [homeGames, awayGames] = [match.homeId, match.awayId].map((id) => gamesOf(season, id, { before }));
    const refereeGames = playedBefore(archive.referees.get(match.refereeId)?.matches ?? [], before)
        .filter((refereed) => refereed.season === season)
        .map((refereed) => gameOf(refereed, true));
    return { season, before, homeGames, awayGames, refereeGames };
}

/** A signal names the side of a market that is likelier than usual: the Under, where the Over is less likely. */
function signalOf(key, records, counts) {
    const league = leagueFigure(records.season, key, { split: "home", before: records.before });
    const { estimate, baseline } = estimateMarket(key, counts, league.value);
    // A distance that every fixture of the league shares says nothing about this one.
    if ((estimate - baseline) * Math.sign(estimate - league.value) < WEAKEST_SIGNAL) return null;
    const metric = estimate >= league.value ? key : oppositeOf(key);
    const [shown, leagueRate] = [estimate, league.value].map((rate) => rounded(metric === key ? rate : 100 - rate));
    return {
        metric,
        estimate: shown,
        leagueRate,
        leagueSample: league.sample,
        strength: rounded(shown - leagueRate),
        home: measure(records.homeGames, metric),
        away: measure(records.awayGames, metric),
        selection: teamMetric(metric).selection,
    };
}

function workOutSignals(records) {
    return Object.entries(PRIOR_MATCHES)
        .flatMap(([count, priors]) => {
            const counts = expectedCounts(records, count, priors);
            const markets = counts ? SIGNAL_MARKETS.filter((key) => countOfMarket(key) === count) : [];
            return markets.filter((key) => isOnRecord(records, key)).map((key) => signalOf(key, records, counts));
        })
        .filter((signal) => signal?.strength >= WEAKEST_SIGNAL)
        .sort((first, second) => second.strength - first.strength);
}

/** A fixture's signals, the strongest first, from the matches before it. */
export function signalsOf(archive, match) {
    const season = sharedSeason(archive, match);
    if (!season) return [];
    const key = JSON.stringify(["signals", match.homeId, match.awayId, match.refereeId, match.kickoff]);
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
