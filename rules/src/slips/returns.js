import { sumAmounts } from "../money/amounts.js";
import {
    HALF,
    ONE,
    ZERO,
    dividedBy,
    exact,
    minus,
    plus,
    product,
    sum,
    times,
    toMoney,
    toNumber,
} from "../money/exact.js";
import { bestCase } from "./best-case.js";
import { structureOf } from "./legs.js";
import { statusOf } from "./status.js";
import { combinationSums, countsBySize } from "./systems.js";

/** What a settled leg pays back of each unit staked on it, winnings aside. */
function stakeFactor({ result }) {
    if (result === "lost") return ZERO;
    return result === "half_lost" ? HALF : ONE;
}

function returnFactor(leg) {
    if (leg.result === "won") return exact(leg.odds);
    return leg.result === "half_won" ? times(plus(exact(leg.odds), ONE), HALF) : stakeFactor(leg);
}

/** Each size's stake is shared equally by its combinations. */
function payout({ fixed, slots, sizes }, factorOf) {
    const counts = countsBySize(slots);
    const sums = combinationSums(slots.map((slot) => sum(slot.map(factorOf))));
    const bySize = sizes.map(({ k, stake }) => times(exact(stake), dividedBy(sums[k], counts[k])));
    return times(product(fixed.map(factorOf)), sum(bySize));
}

/** A void leg removes a printed bonus: only the bookmaker knows the new figure. */
export function bonusLapsed(slip) {
    return (
        Boolean(slip.bonusPercent || slip.bonusAmount) && structureOf(slip).legs.some((leg) => leg.result === "void")
    );
}

function bonusOn(gross, slip) {
    if (bonusLapsed(slip)) return exact(slip.revisedBonus ?? 0);
    return slip.bonusPercent
        ? times(gross, dividedBy(exact(slip.bonusPercent), exact(100)))
        : exact(slip.bonusAmount ?? 0);
}

/** `{ status, returnAmount }` from each selection's `result`. The return is exact, then cut once to the cent. */
export function settleSlip(slip) {
    const structure = structureOf(slip);
    const status = statusOf(structure);
    if (status === "open") return { status, returnAmount: null };
    if (status === "lost") return { status, returnAmount: 0 };
    const gross = payout(structure, returnFactor);
    const bonus = status === "won" ? bonusOn(gross, slip) : ZERO;
    const withheld = slip.freeBet ? payout(structure, stakeFactor) : ZERO;
    return { status, returnAmount: toMoney(minus(plus(gross, bonus), withheld)) };
}

/** The most that the slip can still return. */
export const potentialReturn = (slip) => settleSlip(bestCase(slip)).returnAmount;

function exactTotalOdds(slip) {
    const selections = slip.selections.map((selection) => ({ ...selection, result: null }));
    const structure = structureOf(bestCase({ ...slip, selections }));
    const counts = countsBySize(structure.slots);
    const sizes =
        slip.stake > 0 ? structure.sizes : structure.sizes.map(({ k }) => ({ k, stake: toNumber(counts[k]) }));
    return dividedBy(payout({ ...structure, sizes }, returnFactor), sum(sizes.map(({ stake }) => exact(stake))));
}

/** The best return on each unit staked, as placed and before any bonus. It is not rounded. */
export const totalOddsOf = (slip) => toNumber(exactTotalOdds(slip));

/** The bonus that a multiple's printed total odds hold beyond its legs' product, or null where they hold none. */
export function bonusInPrintedOdds(slip, printedOdds) {
    const excess = sumAmounts([printedOdds, -toMoney(exactTotalOdds(slip))]);
    // A hundredth is the gap between a rounded total and a cut one.
    return excess > 0.01 ? toMoney(times(exact(slip.stake), exact(excess))) || null : null;
}
