// Checks the prices of a system against its printed maximum return.
import { sum } from "../image/numbers.js";
import { CENT, isRead, multiplyPrices, toHundredths } from "./arithmetic.js";
import {
    MAX_UNPRINTED_BOOST,
    flagMisreadPrices,
    flagPrices,
    hasOtherExplanation,
    isMisreadStake,
    repriced,
} from "./mismatches.js";
import { describeLegs } from "./system.js";

/** The relative error of a return that was computed from fractional prices rounded to two decimals. */
const FRACTION_TOLERANCE = 0.01;

/** The return of each of `sizes`, `{ k, stake }`, when every leg wins. */
function listBestReturns(legs, sizes) {
    const { counts, getBestOdds } = describeLegs(legs);
    return sizes.map(({ k, stake }) => (stake * getBestOdds(k)) / counts.get(k));
}

/** The returns of the best and the worst single combination of each of `sizes`, which some slips print instead. */
function listCombinationReturns(legs, sizes, counts) {
    const sortedLegs = legs.filter(({ banker }) => !banker).sort((a, b) => a.price.value - b.price.value);
    const bankerOdds = multiplyPrices(legs.filter(({ banker }) => banker));
    return sizes.flatMap(({ k, stake }) =>
        [sortedLegs.slice(0, k), sortedLegs.slice(-k)].map(
            (combination) => (stake * bankerOdds * multiplyPrices(combination)) / counts.get(k),
        ),
    );
}

/** Returns `{ impliedPrice, fitsTotal }` for the leg at `index`. The return is linear in each price. */
function solveForPrice(legs, index, { sizes, potentialReturn, tolerance }) {
    const [baseReturn, unitReturn] = [0, 1].map((value) =>
        sum(listBestReturns(legs.with(index, repriced(legs[index], value)), sizes)),
    );
    const slope = unitReturn - baseReturn;
    return {
        impliedPrice: toHundredths((potentialReturn - baseReturn) / slope),
        fitsTotal: (value) => Math.abs(baseReturn + slope * value - potentialReturn) <= tolerance,
    };
}

/**
 * Returns `{ legs, isWhole, terms }` for the result of `readSystem`. `isWhole` means that the prices pay the return,
 * and `terms` overrides fields of the slip.
 */
export function checkSystemPrices(legs, { systemK, systemSizes, stake }, printed) {
    const { potentialReturn, bonus, bonusPercent, returns, unlabelled } = printed;
    // Two picks on one match cannot both win.
    const matchCount = new Set(legs.map(({ teams }) => (teams ? JSON.stringify(teams) : Symbol()))).size;
    if (!systemK || !stake || !potentialReturn || !legs.every(isRead) || matchCount < legs.length) return { legs };
    const sizes = systemSizes ?? [{ k: systemK, stake }];
    const { counts } = describeLegs(legs);
    const sizeReturns = listBestReturns(legs, sizes);
    const bestReturn = sum(sizeReturns);
    // Each combination may be rounded on its own.
    const tolerance = CENT * sum(sizes.map(({ k }) => counts.get(k)));
    const areEqual = (first, second) => Math.abs(first - second) <= tolerance;
    const isPrinted = (value) => [...returns, ...unlabelled].some((amount) => areEqual(amount, value));
    if ([bestReturn, bestReturn + bonus].some(isPrinted)) return { legs, isWhole: true };
    const partialReturns = [bestReturn - stake, ...sizeReturns, ...listCombinationReturns(legs, sizes, counts)];
    if (partialReturns.some((value) => areEqual(value, potentialReturn)) || bonus || bonusPercent) return { legs };

    const impliedStake = Math.round((10 * stake * potentialReturn) / bestReturn) / 10;
    const paysReturn = areEqual((bestReturn * impliedStake) / stake, potentialReturn);
    if (!systemSizes && paysReturn && isMisreadStake(stake, impliedStake, MAX_UNPRINTED_BOOST))
        return { legs, terms: { stake: null, offers: { stake: impliedStake } } };
    const isFractional = legs.some(({ price }) => price.style !== "decimal");
    if (isFractional && Math.abs(potentialReturn / bestReturn - 1) < FRACTION_TOLERANCE) return { legs, isWhole: true };
    const checkedLegs = flagMisreadPrices(legs, (_leg, index) =>
        solveForPrice(legs, index, { sizes, potentialReturn, tolerance }),
    );
    if (!checkedLegs.every(isRead) || hasOtherExplanation(bestReturn / stake, { ...printed, stake }))
        return { legs: checkedLegs };
    return { legs: flagPrices(legs), terms: { warnings: ["total_differs"] } };
}
