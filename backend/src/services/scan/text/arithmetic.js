// Recognises the stake, bonus and return of a slip from stake x odds + bonus = return, whatever their labels.
import { isSound } from "./legs/bet.js";
import { cellsOf } from "./lines/cells.js";

export const CENT = 0.01;
/** With more amounts than this, some would fit by chance. */
const MAX_UNLABELLED_COUNT = 12;

export const multiplyPrices = (legs) => legs.reduce((product, { price }) => product * price.value, 1);
export const isRead = ({ price }) => price.value !== null && !price.doubt;
export const toHundredths = (value) => Math.round(value * 100) / 100;
export const isRoundAmount = (amount) => Math.round(amount * 100) % 5 === 0;

/** Whether `stake` at `odds` pays `total`, give or take `centCount` cents. */
export const paysTotal = (stake, odds, total, centCount = 1) => Math.abs(stake * odds - total) <= centCount * CENT;

/** A row with none of these may be a total under an unknown label. */
export const isLikelyLeg = ({ teams, bets, lines }) =>
    Boolean(teams) || bets.some(isSound) || cellsOf(lines, "blur").length > 0;

/** Removes one occurrence of each leg's price from `amounts`. */
function excludePrices(amounts, legs) {
    const remaining = amounts.filter((amount) => amount > 0);
    for (const { price } of legs) {
        if (remaining.includes(price.value)) remaining.splice(remaining.indexOf(price.value), 1);
    }
    return remaining;
}

/** Returns each `{ stake, bonus, potentialReturn }` that fits `odds`, taking from `amounts` what has no label. */
function listSolutions(printed, amounts, odds) {
    // Without a labelled return, a "1 €" button and the total odds would also fit.
    const mayBeStake = (amount) => isRoundAmount(amount) && (amount !== 1 || printed.potentialReturn);
    const stakes = printed.stake ? [printed.stake] : amounts.filter(mayBeStake);
    const bonuses = printed.bonus || !printed.stake ? [printed.bonus] : [null, ...amounts];
    const returns = printed.returns.length > 0 ? printed.returns : amounts;
    // Some bookmakers multiply the stake by the rounded total odds.
    const isRoundedProduct = ({ stake, bonus, potentialReturn }) =>
        !printed.stake &&
        Math.abs((potentialReturn - bonus) / stake - printed.totalOdds) < CENT &&
        printed.totalOdds > 1;
    const isProduct = ({ stake, bonus, potentialReturn }) =>
        bonus < stake * odds && Math.abs(stake * odds + bonus - potentialReturn) <= CENT;
    return stakes
        .flatMap((stake) =>
            bonuses.flatMap((bonus) => returns.map((potentialReturn) => ({ stake, bonus, potentialReturn }))),
        )
        .filter((solution) => isProduct(solution) || isRoundedProduct(solution));
}

/** A printed return may leave out the bonus or the stake. A single is excluded, as a misread price looks the same. */
function getGrossReturn({ stake, bonus, potentialReturn, freeBet }, legs) {
    const grossReturn = stake * multiplyPrices(legs) + bonus;
    const omittedAmount = [bonus, stake].find(
        (amount) => amount && Math.abs(potentialReturn + amount - grossReturn) <= CENT,
    );
    return omittedAmount && legs.length > 1 && !freeBet
        ? toHundredths(potentialReturn + omittedAmount)
        : potentialReturn;
}

/** Whether a stake under an inferred label, such as "Totale", is really the total odds or the return. */
const isStakeContradicted = ({ stake, isStakeInferred, potentialReturn }, legs) =>
    isStakeInferred &&
    ((legs.length > 1 && Math.abs(stake - multiplyPrices(legs)) < CENT) || stake >= (potentialReturn ?? Infinity));

/** Whether the return shows that the amount labelled "Bonus" is a round account balance or a multiplier. */
function isBonusContradicted({ stake, bonus, potentialReturn }, odds) {
    const paysReturn = (factor) => paysTotal(stake, odds * factor, potentialReturn);
    return Boolean(bonus && stake) && ((Number.isInteger(bonus) && paysReturn(1)) || paysReturn(bonus));
}

/**
 * Of several amounts labelled as the stake, the one that makes the return at `odds`. The others may be on a card
 * receipt stapled to the slip. On a settled slip, the return may itself be labelled like a stake: "Totale pagato".
 */
function findConfirmedStake({ stake, mayStakeBePayout, clearStakes, returns, bonus }, odds) {
    const pays = (amount, total) => paysTotal(amount, odds, total, Math.max(1, amount));
    const isConfirmed = (amount) => returns.some((total) => pays(amount, total - bonus));
    if (!odds || isConfirmed(stake)) return undefined;
    const makesPayout = (amount) => mayStakeBePayout && pays(amount, stake);
    return clearStakes.find((amount) => amount !== stake && (isConfirmed(amount) || makesPayout(amount)));
}

/** Returns `labelled` with the totals that the prices of `foundLegs` identify. Only a printed amount is ever used. */
export function reconcileTotals(labelled, foundLegs) {
    const legs = foundLegs.filter(isLikelyLeg);
    const isPriced = legs.length > 0 && legs.every(isRead);
    const odds = isPriced ? multiplyPrices(legs) : labelled.totalOdds;
    const confirmedStake = findConfirmedStake(labelled, odds);
    const printed = {
        ...labelled,
        ...(isStakeContradicted(labelled, legs) && { stake: null }),
        ...(confirmedStake && { stake: confirmedStake }),
        ...(isBonusContradicted(labelled, odds) && { bonus: null }),
    };
    const amounts = excludePrices(printed.unlabelled, legs).filter((amount) => amount !== printed.stake);
    if (!odds || amounts.length > MAX_UNLABELLED_COUNT) return printed;
    const [solution] = listSolutions(printed, amounts, odds);
    if (!solution) return isPriced ? { ...printed, potentialReturn: getGrossReturn(printed, legs) } : printed;
    return {
        ...printed,
        ...solution,
        reconciledAmounts: amounts.filter((amount) => Object.values(solution).includes(amount)),
    };
}
