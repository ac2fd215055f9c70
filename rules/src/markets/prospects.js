// What more play can still do to a selection. `settleOn(pair)` gives its result on a final count.
import { atLeast, overUnder, totalOf } from "./picks.js";

const NEAR = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20];
const BEYOND_ANY_LINE = 1000;

const ADDITIONS_TO_A_TOTAL = [[BEYOND_ANY_LINE, 0]];
const NEAR_ADDITIONS = NEAR.flatMap((total) => NEAR.slice(0, total + 1).map((home) => [home, total - home]));
const ADDITIONS = [...NEAR_ADDITIONS, [BEYOND_ANY_LINE, 0], [0, BEYOND_ANY_LINE]];

const plus = ([home, away], [moreHome, moreAway]) => [home + moreHome, away + moreAway];

/** Whether the market compares one running count with a threshold. */
export const isThreshold = ({ settle }) => settle === overUnder || settle === atLeast;

export function isBeyondChange(market, settleOn, pair) {
    const result = settleOn(pair);
    const additions = isThreshold(market) ? ADDITIONS_TO_A_TOTAL : ADDITIONS;
    return additions.every((addition) => settleOn(plus(pair, addition)) === result);
}

function thresholdNeed({ pick, line }, value) {
    if (pick === "over" || pick === "yes") {
        const count = (pick === "over" ? Math.floor(line) + 1 : (line ?? 1)) - value;
        return count > 0 ? { kind: "more", count } : { kind: "reached" };
    }
    const count = Math.ceil(line ?? 1) - 1 - value;
    if (count >= 0) return { kind: "at_most", count };
    return { kind: value === line ? "refund" : "out_of_reach" };
}

function scoreNeed(market, settleOn, pair) {
    const wins = (addition) => settleOn(plus(pair, addition)) === "won";
    const nearest = NEAR_ADDITIONS.find(wins);
    if (!nearest) return { kind: "out_of_reach" };
    const count = totalOf(nearest);
    if (count === 0) return { kind: isBeyondChange(market, settleOn, pair) ? "reached" : "hold" };
    if (wins([count, 0]) && wins([0, count])) return { kind: "more", count };
    return { kind: "goals", home: nearest[0], away: nearest[1] };
}

/** What a selection in play still needs, as data. */
export function needOf(market, selection, settleOn, pair) {
    return isThreshold(market) ? thresholdNeed(selection, totalOf(pair)) : scoreNeed(market, settleOn, pair);
}
