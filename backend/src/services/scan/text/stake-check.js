// Checks the stake of a slip that is not a system against its return and its other amounts.
import { CENT, isRead, isRoundAmount, multiplyPrices, paysTotal, toHundredths } from "./arithmetic.js";
import { BONUS_PER_LEG, MAX_UNPRINTED_BOOST, MIN_NET_RATIO, isMisreadStake } from "./mismatches.js";

/** The round stake that pays the printed return at the prices of `legs`, or null. */
function getImpliedStake(legs, { potentialReturn, bonus, bonusPercent, freeBet }) {
    if (!potentialReturn || legs.length === 0 || !legs.every(isRead) || freeBet || (bonusPercent && !bonus))
        return null;
    const odds = multiplyPrices(legs);
    const stake = toHundredths((potentialReturn - bonus) / odds);
    const paysReturn = paysTotal(stake, odds, potentialReturn - bonus, 2);
    return stake > 0 && isRoundAmount(stake) && paysReturn ? stake : null;
}

/** On curled paper, each amount may lie beside the label above its own, so `stake` may be the odds or the return. */
function mayBeOtherTotal(legs, { stake, clearStakes, inferredStakes, potentialReturn }) {
    const odds = multiplyPrices(legs);
    if (legs.length > 1 && !isRoundAmount(stake) && Math.abs(stake - odds) < CENT) return true;
    const paysStake = (amount) => amount > 0 && amount < stake && stake >= MIN_NET_RATIO * amount * odds;
    return !potentialReturn && odds > 1 && [...clearStakes, ...inferredStakes].some(paysStake);
}

/** Returns `{ stake, offer }`, where `stake` is null if it is in doubt. */
export function checkStake(legs, printed) {
    const { stake, stakes, unclearStake, clearStakes, totalOdds, unlabelled } = printed;
    const impliedStake = getImpliedStake(legs, printed);
    const withOffer = (offer) => ({ stake: null, offer });
    if (stake === null) {
        const isPrinted = impliedStake && [unclearStake, ...unlabelled].includes(impliedStake);
        return isPrinted ? { stake: impliedStake, offer: null } : withOffer(impliedStake ?? unclearStake);
    }
    // The stake is printed twice, and has lost its decimal separator once.
    if (clearStakes.includes(stake / 100)) return withOffer(stake / 100);
    if (mayBeOtherTotal(legs, printed)) return withOffer(impliedStake);
    if (!impliedStake) {
        const hasRival = stakes.includes(stake) && stakes.some((amount) => amount && amount !== stake);
        return hasRival ? withOffer(stake) : { stake, offer: null };
    }
    const isMisread =
        (totalOdds && impliedStake !== stake && unlabelled.includes(impliedStake)) ||
        isMisreadStake(stake, impliedStake, totalOdds ? BONUS_PER_LEG + CENT : MAX_UNPRINTED_BOOST);
    return isMisread ? withOffer(impliedStake) : { stake, offer: null };
}
