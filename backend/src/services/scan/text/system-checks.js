// Checks the prices of a system against its printed maximum return.
import { sum } from "../image/numbers.js";
import { CENT, isRead, toHundredths } from "./arithmetic.js";
import { differInOneDigit, flagPrices, hasOtherExplanation, mayBeMisread, repriced } from "./mismatches.js";
import { describeLegs } from "./system.js";

/** Combinations of this many legs may earn a bonus that the slip does not print. */
const MIN_BONUS_LEG_COUNT = 5;
/** The relative error of a return that was computed from fractional prices rounded to two decimals. */
const FRACTION_TOLERANCE = 0.01;

/** The return of each of `sizes`, `{ k, stake }`, when every leg wins. */
function listBestReturns(legs, sizes) {
    const { counts, getBestOdds } = describeLegs(legs);
    return sizes.map(({ k, stake }) => (stake * getBestOdds(k)) / counts.get(k));
}

/** Flags each leg of which one misread digit explains `potentialReturn`, and offers the price that fits. */
function flagMisreadPrices(legs, sizes, potentialReturn, tolerance) {
    return legs.map((leg, index) => {
        const getReturn = (value) => sum(listBestReturns(legs.with(index, repriced(leg, value)), sizes));
        // The return is linear in each price.
        const value = toHundredths(1 + (potentialReturn - getReturn(1)) / (getReturn(2) - getReturn(1)));
        const isMisread =
            leg.price.style === "decimal" &&
            value > 1 &&
            differInOneDigit(leg.price.value, value) &&
            Math.abs(getReturn(value) - potentialReturn) <= tolerance;
        return isMisread ? repriced(leg, value, "total_differs") : leg;
    });
}

/** Returns `{ legs, warnings, isWhole }` for the terms from `readSystem`. `isWhole` means that the prices pay the return. */
export function checkSystemPrices(legs, { systemK, systemSizes, stake }, printed) {
    const { potentialReturn, bonus, bonusPercent, returns, unlabelled } = printed;
    // Two picks on one match cannot both win.
    const matchCount = new Set(legs.map(({ teams }) => (teams ? JSON.stringify(teams) : Symbol()))).size;
    if (!systemK || !stake || !potentialReturn || !legs.every(isRead) || matchCount < legs.length) return { legs };
    const sizes = systemSizes ?? [{ k: systemK, stake }];
    const { counts, bankerCount } = describeLegs(legs);
    const sizeReturns = listBestReturns(legs, sizes);
    const bestReturn = sum(sizeReturns);
    const isDecimal = legs.every(({ price }) => price.style === "decimal");
    const tolerance =
        CENT * sum(sizes.map(({ k }) => counts.get(k))) + (isDecimal ? 0 : FRACTION_TOLERANCE * bestReturn);
    const isPrinted = (value) => [...returns, ...unlabelled].some((amount) => Math.abs(amount - value) <= tolerance);
    if ([bestReturn, bestReturn + bonus].some(isPrinted)) return { legs, isWhole: true };
    if (sizeReturns.some(isPrinted) || bonus || bonusPercent) return { legs };

    const mayHaveBonus = sizes.at(-1).k + bankerCount >= MIN_BONUS_LEG_COUNT && potentialReturn > bestReturn;
    if (!mayHaveBonus && !mayBeMisread(potentialReturn, bestReturn)) {
        const checkedLegs = flagMisreadPrices(legs, sizes, potentialReturn, tolerance);
        if (!checkedLegs.every(isRead)) return { legs: checkedLegs };
    }
    if (hasOtherExplanation(bestReturn / stake, { ...printed, stake })) return { legs };
    return { legs: flagPrices(legs), warnings: ["total_differs"] };
}
