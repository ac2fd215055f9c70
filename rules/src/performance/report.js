import { groupsOf } from "../slips/legs.js";
import { ODDS_BANDS } from "./bands.js";
import { isCounted } from "./shares.js";

const percentOf = (part, whole) => (whole > 0 ? (part * 100) / whole : null);

function figuresOf(shares) {
    let [staked, profit, won, lost] = [0, 0, 0, 0];
    for (const share of shares) {
        staked += share.staked;
        profit += share.profit;
        if (share.state === "won") won += 1;
        if (share.state === "lost") lost += 1;
    }
    const rates = { roi: percentOf(profit, staked), hitRate: percentOf(won, won + lost) };
    return { staked: staked / 100, profit: profit / 100, won, lost, ...rates };
}

const tableOf = (shares, field) =>
    groupsOf(shares, (share) => share[field]).map((row) => ({ key: row[0][field], ...figuresOf(row) }));

const bestFirst = (first, second) => second.profit - first.profit || (first.key < second.key ? -1 : 1);
const shortestFirst = (first, second) => ODDS_BANDS.indexOf(first.key) - ODDS_BANDS.indexOf(second.key);

/** The profit so far at the end of each day on which a slip settled. */
function curveOf(entries) {
    let cents = 0;
    return groupsOf(entries, ({ day }) => day)
        .sort(([first], [second]) => (first.day < second.day ? -1 : 1))
        .map((ofDay) => {
            for (const { shares } of ofDay) for (const { profit } of shares) cents += profit;
            return { day: ofDay[0].day, profit: cents / 100 };
        });
}

function reportOf(entries) {
    const shares = [];
    for (const entry of entries) shares.push(...entry.shares.filter(isCounted));
    return {
        currency: entries[0].currency,
        total: { slips: entries.length, ...figuresOf(shares) },
        byMarket: tableOf(shares, "market").sort(bestFirst),
        byOdds: tableOf(shares, "band").sort(shortestFirst),
        byLeague: tableOf(shares, "league").sort(bestFirst),
        curve: curveOf(entries),
    };
}

/** A report for each currency, the most used first. An entry is a settled slip's `{ day, currency, shares }`. */
export function reportsOf(entries) {
    return groupsOf(entries, ({ currency }) => currency)
        .map(reportOf)
        .sort((first, second) => second.total.slips - first.total.slips || (first.currency < second.currency ? -1 : 1));
}
