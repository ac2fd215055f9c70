import { parseMarket } from "../markets/codes.js";
import { STATE_OF_RESULT } from "../markets/judge.js";
import { toCents } from "../money/amounts.js";
import { amountAtRisk, profitOf } from "../slips/evaluate.js";
import { legsOf } from "../slips/legs.js";
import { bandOf } from "./bands.js";

const NOTHING = { staked: 0, profit: 0 };

function partOf(cents, count, place) {
    const spare = cents % count;
    return (cents - spare) / count + (place < Math.abs(spare) ? Math.sign(spare) : 0);
}

/** `[item, money]` for each item. Void ones get none, unless all are void and the money has nowhere else to go. */
function divide({ staked, profit }, items) {
    const standing = items.filter(({ result }) => result !== "void");
    const takers = standing.length > 0 ? standing : items;
    return items.map((item) => {
        const place = takers.indexOf(item);
        if (place < 0) return [item, NOTHING];
        return [item, { staked: partOf(staked, takers.length, place), profit: partOf(profit, takers.length, place) }];
    });
}

/**
 * A settled slip's stake and profit in cents, as one share for each selection. Legs take equal parts, spare cents
 * going to the first, and a builder's selections divide its part and use its price.
 */
export function sharesOf(slip) {
    const money =
        slip.status === "void" ? NOTHING : { staked: toCents(amountAtRisk(slip)), profit: toCents(profitOf(slip)) };
    return divide(money, legsOf(slip)).flatMap(([leg, part]) =>
        divide(part, leg.selections).map(([{ market, league, result }, { staked, profit }]) => ({
            market: parseMarket(market).base,
            band: bandOf(leg.odds),
            league,
            state: STATE_OF_RESULT[result],
            staked,
            profit,
        })),
    );
}

/** Whether a share adds anything to its rows. */
export const isCounted = ({ state, staked, profit }) =>
    state === "won" || state === "lost" || staked !== 0 || profit !== 0;
