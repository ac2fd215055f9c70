// Explains or flags prices that do not make a printed total.
import { parseOdds } from "@novanta/rules/money/odds.js";
import { distance } from "fastest-levenshtein";
import { range } from "../image/numbers.js";
import { CENT, isRead, multiplyPrices, toHundredths } from "./arithmetic.js";
import { cellsOf } from "./lines/cells.js";

/** The least part of a return that is left after tax. */
export const MIN_NET_RATIO = 0.8;
export const MAX_UNPRINTED_BOOST = 1.25;
/** Multiples earn a bonus of up to about this much for each leg from the third, and some doubles once. */
export const BONUS_PER_LEG = 1.05;
const BONUS_STEP = 0.025;
const MAX_BONUS_STEPS_PER_LEG = 4;
const COMPOUND_RATES = [1.03, 1.035, 1.04, 1.05];

const differInOneDigit = (a, b) => distance(a.toFixed(2), b.toFixed(2)) === 1;
const mayBeMisread = (printedAmount, amount) =>
    printedAmount === toHundredths(amount * 100) || differInOneDigit(printedAmount, amount);

export const repriced = (leg, value, doubt) => ({ ...leg, price: { ...leg.price, value, doubt } });

export const flagPrices = (legs) =>
    legs.map((leg) => (isRead(leg) ? repriced(leg, leg.price.value, "total_differs") : leg));

/** The fractional prices that are one changed or lost digit away from that of `leg`. */
function listFractionVariants({ lines, price }) {
    const priceCell = cellsOf(lines, "price").find(({ box }) => box === price.box);
    const [text = ""] = /\d+\/\d+/.exec(priceCell?.text) ?? [];
    const variants = [...text, ""].flatMap((_, index) =>
        [..."0123456789"].flatMap((digit) =>
            [0, 1].map((length) => text.slice(0, index) + digit + text.slice(index + length)),
        ),
    );
    return variants
        .filter((variant) => /^[1-9]\d*\/[1-9]\d?$/.test(variant))
        .map((variant) => parseOdds(variant))
        .filter(Boolean);
}

/** The price, one digit away from that of `leg`, that `fitsTotal` accepts. `impliedPrice` is the decimal that fits best. */
function findMisreadPrice(leg, { impliedPrice, fitsTotal }) {
    const isOneDigitAway =
        leg.price.style === "decimal" && impliedPrice > 1 && differInOneDigit(leg.price.value, impliedPrice);
    return (isOneDigitAway ? [impliedPrice] : listFractionVariants(leg)).find(fitsTotal);
}

/**
 * Flags each of `legs` of which one misread digit explains a total, and offers the price that fits.
 * `solveForLeg(leg, index)` returns `{ impliedPrice, fitsTotal }` for that leg, given the other prices.
 */
export const flagMisreadPrices = (legs, solveForLeg) =>
    legs.map((leg, index) => {
        const correctedPrice = findMisreadPrice(leg, solveForLeg(leg, index));
        return correctedPrice ? repriced(leg, correctedPrice, "total_differs") : leg;
    });

/**
 * Whether `target` is the odds of `legs` with a customary bonus: a round percentage of the return or of the winnings, or
 * 3 to 5% for each leg from the fifth, as in Italy.
 */
export function hasUnprintedBonus(legs, { value, slack }) {
    const odds = multiplyPrices(legs);
    const isTarget = (boostedOdds, tolerance = slack) => Math.abs(boostedOdds - value) <= tolerance;
    const isRoundBonus = range(1, MAX_BONUS_STEPS_PER_LEG * (legs.length - 2)).some((stepCount) =>
        [odds, odds - 1].some((base) => isTarget(odds + base * stepCount * BONUS_STEP)),
    );
    const compoundFactors = COMPOUND_RATES.flatMap((rate) => range(1, legs.length - 4).map((count) => rate ** count));
    return isRoundBonus || compoundFactors.some((factor) => isTarget(odds * factor, slack + CENT * factor));
}

/** Whether `stake` is a misreading of `impliedStake`. A round one within `maxBonus` of it may leave out an unprinted bonus. */
export const isMisreadStake = (stake, impliedStake, maxBonus) =>
    (mayBeMisread(stake, impliedStake) || impliedStake.toFixed(2).endsWith(`.${stake}`)) &&
    (!Number.isInteger(stake) || Math.abs(impliedStake / stake - 1) > maxBonus - 1);

/** Whether tax, a boost, a void leg, a cash-out or a misread amount may be why the return is not `stake` x `odds`. */
export function hasOtherExplanation(odds, { stake, potentialReturn, bonus, isBoosted, isSettled, isCashedOut }) {
    const expectedReturn = stake * odds + bonus;
    const ratio = potentialReturn / expectedReturn;
    const impliedStake = toHundredths((potentialReturn - bonus) / odds);
    const isDeduction = ratio < 1 && (ratio >= MIN_NET_RATIO || isSettled || isCashedOut);
    return (
        isDeduction ||
        (ratio > 1 && (isBoosted || ratio <= MAX_UNPRINTED_BOOST)) ||
        Math.abs(potentialReturn + stake - expectedReturn) <= CENT ||
        Number.isInteger(2 * impliedStake) ||
        [Math.floor, Math.round].some((round) => mayBeMisread(potentialReturn, round(expectedReturn * 100) / 100))
    );
}
