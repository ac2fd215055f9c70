// How likely a market is in a fixture. Each side's count is taken as Poisson, and the fixture's chance is set against
// that of an average fixture: the difference moves the league's rate.
import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { leagueFigure, measure } from "./figures.js";

const MIN_MATCHES = 3;
const NEVER_CERTAIN = 0.01;

// A league's share of Overs is noisier than its average count, so the rate that the average implies steadies it.
const OBSERVED_WEIGHT = 1 / 3;

function logOdds(chance) {
    const bounded = Math.min(Math.max(chance, NEVER_CERTAIN), 1 - NEVER_CERTAIN);
    return Math.log(bounded / (1 - bounded));
}

function chanceOver(line, mean) {
    let term = Math.exp(-mean);
    let under = term;
    for (let count = 1; count < line; count += 1) {
        term *= mean / count;
        under += term;
    }
    return 1 - under;
}

/** An average as a multiple of the league's, as if `prior` average matches had been played too. */
function leaning({ total, sample }, leagueAverage, prior) {
    return (total + prior * leagueAverage) / ((sample + prior) * leagueAverage);
}

/** Whether both teams have enough matches in which a metric is known. A source can give goals and not their halves. */
export function isOnRecord({ homeGames, awayGames }, key) {
    return [homeGames, awayGames].every((games) => measure(games, key)?.sample >= MIN_MATCHES);
}

/** `{ usual, expected }`: each side's count in an average fixture and in this one. Null with too few matches. */
export function expectedCounts({ season, homeGames, awayGames, refereeGames, before }, count, priors) {
    const [made, faced] = [`${count}_for`, `${count}_against`];
    if (!isOnRecord({ homeGames, awayGames }, made)) return null;

    const [home, away] = [homeGames, awayGames].map((games) => [measure(games, made), measure(games, faced)]);
    const usual = [made, faced].map((key) => leagueFigure(season, key, { split: "home", before }).value);
    const average = (usual[0] + usual[1]) / 2;
    if (average === 0) return null;
    const lean = (figure) => leaning(figure, average, priors.team);
    const refereed = priors.referee && measure(refereeGames, count);
    const strictness = refereed ? leaning(refereed, 2 * average, priors.referee) : 1;
    const leanings = [lean(home[0]) * lean(away[1]), lean(away[0]) * lean(home[1])];
    return { usual, expected: usual.map((value, side) => value * leanings[side] * strictness) };
}

/** The count whose averages tell of a market. */
export function countOfMarket(key) {
    const { group } = teamMetric(key);
    return group === "halves" ? "goals" : group;
}

// Of the goals in Europe's five main leagues, 44% come before the break.
const SHARE_OF_GOALS = { goals_1h: 0.44, goals_2h: 0.56 };

function modelChance(key, [home, away]) {
    const { market, line } = teamMetric(key).selection;
    if (market === "btts") return chanceOver(0.5, home) * chanceOver(0.5, away);
    return chanceOver(line, (home + away) * (SHARE_OF_GOALS[market] ?? 1));
}

/**
 * The chance of an Over or of both teams scoring, from 0 to 100 like `leagueRate`: `baseline` for an average fixture of
 * the league, and `estimate` for this one.
 */
export function estimateMarket(key, { usual, expected }, leagueRate) {
    const modelled = modelChance(key, usual);
    const baseline = (OBSERVED_WEIGHT * leagueRate) / 100 + (1 - OBSERVED_WEIGHT) * modelled;
    const shift = logOdds(modelChance(key, expected)) - logOdds(modelled);
    return { baseline: 100 * baseline, estimate: 100 / (1 + Math.exp(-logOdds(baseline) - shift)) };
}
