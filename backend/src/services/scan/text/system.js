import { sumAmounts, toCents } from "@novanta/rules/money/amounts.js";
import { exact, product, toNumber } from "@novanta/rules/money/exact.js";
import { combinationSums, possibleSizes } from "@novanta/rules/slips/systems.js";
import { range, sum } from "../image/numbers.js";
import { CENT, isRead, isRoundAmount, paysTotal, toHundredths } from "./arithmetic.js";
import { cellsOf } from "./lines/cells.js";
import { MAX_UNPRINTED_BOOST, isMisreadStake } from "./mismatches.js";
import { remembered } from "./remembered.js";
import { listPlayedSizes, resolveSizes } from "./system-sizes.js";

/** Returns `{ counts, bankerCount, getBestOdds }`. `counts` maps each possible size to its number of combinations. */
export function describeLegs(legs) {
    const slots = legs.map(({ teams, banker }) => ({ matchId: teams && JSON.stringify(teams), banker }));
    const listPrices = (areBankers) =>
        legs.filter(({ banker }) => Boolean(banker) === areBankers).map(({ price }) => exact(price.value ?? 0));
    const sums = combinationSums(listPrices(false));
    return {
        counts: new Map(possibleSizes(slots).map(({ k, combinations }) => [k, combinations])),
        bankerCount: listPrices(true).length,
        getBestOdds: remembered((k) => toNumber(product([sums[k], ...listPrices(true)]))),
    };
}

/** The stake of each size, from unit stakes or from totals, whichever adds up to the slip's stake. */
function resolveStakes(sizes, { stake, unitStake, unlabelled }) {
    const everyCombination = sum(sizes.map(({ count }) => count));
    const sharedUnit =
        unitStake ?? (sizes.length === 1 || sizes[0].hasSharedStake ? toHundredths(stake / everyCombination) : null);
    const byUnit = sizes.map(({ amounts, count }) => sumAmounts([(amounts[0] ?? sharedUnit) * count]));
    const byTotal = sizes.map(({ amounts }) => amounts.at(-1));
    const shared = sizes.map(({ count }) => sumAmounts([sharedUnit * count]));
    // A second amount may be the size's return instead of its total stake.
    const isPerUnit = sizes.every(
        ({ isUnit, amounts }, index) => isUnit || amounts.length === 0 || amounts.slice(1).includes(byUnit[index]),
    );
    const isPrinted = (stakes) =>
        (sizes.length > 1 || (stakes === byUnit && everyCombination > 1)) && unlabelled.includes(sumAmounts(stakes));
    const options =
        stake === null
            ? [byUnit, byTotal].filter((stakes) => isPrinted(stakes) || (isPerUnit && stakes === byUnit))
            : [byUnit, byTotal, shared];
    return (
        options.find(
            (stakes) => stakes.length && stakes.every(Boolean) && sumAmounts(stakes) === (stake ?? sumAmounts(stakes)),
        ) ?? null
    );
}

/** Returns `{ ks, stake }` for the consecutive sizes that pay the printed return with one stake for each combination. */
function findSizesByReturn({ counts, getBestOdds }, { stake, stakes, potentialReturn, unlabelled }) {
    const sizeRanges = [...counts.keys()].flatMap((first) =>
        range(first, counts.size).map((last) => range(first, last)),
    );
    const candidateStakes = [...new Set(stake ? [stake, ...stakes] : unlabelled.filter(isRoundAmount))].filter(Boolean);
    const solutions = sizeRanges.flatMap((ks) => {
        const combinationCount = sum(ks.map((k) => counts.get(k)));
        const bestOdds = sum(ks.map(getBestOdds)) / combinationCount;
        const paysReturn = (amount) => {
            const difference = Math.abs(amount * bestOdds - potentialReturn);
            // With a whole number of cents on each combination, each may be rounded on its own.
            if (toCents(amount) % combinationCount === 0) return difference <= CENT * combinationCount;
            return ks.length === 1 && difference <= CENT;
        };
        return candidateStakes.filter(paysReturn).map((amount) => ({ ks, stake: amount }));
    });
    return solutions.length === 1 ? solutions[0] : null;
}

/** A bare "Stake" is that of one combination when a "Total" multiplies it. */
const getTotalStake = (sizes, { stake, stakes, inferredStakes }) =>
    [...stakes, ...inferredStakes].find((amount) => amount === sumAmounts(sizes.map(({ count }) => stake * count))) ??
    stake;

const NO_SIZE = { systemK: null, systemSizes: null };

/** Several singles on one image, each with the same stake, are a system of size 1. */
function asSingles(legs, { stakes }) {
    const isEven = legs.length > 1 && stakes.length === legs.length && new Set(stakes).size === 1;
    return isEven ? { ...NO_SIZE, systemK: 1, stake: sumAmounts(stakes) } : null;
}

/** Whether a slip that lists no size says in another way that it is a system. */
function hasSystemMark(terms, legs, printed) {
    const isOfSystem = ({ isSystem, isSize, isMultiple, isFold, combinations, text }) =>
        isSystem ||
        (!isSize &&
            combinations > 1 &&
            !(
                (isMultiple || isFold || /scommesse\W*\d+$/i.test(text)) &&
                (combinations === legs.length || /x ?\d+$/i.test(text))
            ));
    // Beside total odds or a multiple's heading, a stray "F" does not make a system.
    const isMultiple =
        printed.totalOdds || terms.some((cell) => cell.isMultiple || (cell.isFold && cell.legCount === legs.length));
    return terms.some(isOfSystem) || (legs.some(({ banker }) => banker) && !isMultiple);
}

/** Whether the only leg with a match is the whole bet, by its return or by a count of one, whatever a tab says. */
function isSingleAmongStains(legs, terms, { stake, potentialReturn }) {
    const [leg, ...otherLegs] = legs.filter(({ teams, price }) => teams || price.value);
    if (!leg || otherLegs.length > 0) return false;
    const counts = terms.flatMap(({ combinations }) => combinations ?? []);
    const paysReturn = isRead(leg) && stake > 0 && paysTotal(stake, leg.price.value, potentialReturn);
    return paysReturn || (counts.length === 1 && counts[0] === 1);
}

/** `{ systemK, systemSizes, stake }` for a system, with null for what is in doubt. Null for any other slip. */
export function readSystem(lines, legs, printed) {
    const terms = cellsOf(lines, "terms");
    if (legs.length < 2 || isSingleAmongStains(legs, terms, printed)) return null;
    const shape = describeLegs(legs);
    const listed = listPlayedSizes(lines, shape);
    if (listed.length === 1 && listed[0].k >= legs.length && !listed[0].n) return null;
    // Under a label that we cannot place, such as "Vincita min/max", the best return is the largest amount.
    const largestAmount = listed.length > 0 ? Math.max(0, ...printed.unlabelled) : null;
    const implied = [printed.potentialReturn, largestAmount]
        .map((potentialReturn) => potentialReturn && findSizesByReturn(shape, { ...printed, potentialReturn }))
        .find(Boolean);
    // A basket lists sizes that are not played, but its return is that of the multiple.
    if (implied?.ks[0] === legs.length && !listed[0]?.n && !listed[1]?.amounts.length) return null;
    // So is that of a slip whose only sign of a system is a stray banker's mark.
    if (implied?.ks[0] === shape.counts.size && !listed.length && !terms.some(({ isSystem }) => isSystem)) return null;
    const unsized = {
        ...NO_SIZE,
        // Of several different stakes, any may be that of one size.
        stake: printed.stakes.some((amount) => amount > printed.stake) ? null : printed.stake,
        offers: implied?.ks.length === 1 ? { systemK: implied.ks[0] } : {},
    };
    if (!listed.length && !hasSystemMark(terms, legs, printed)) {
        if (printed.totalOdds) return null;
        // A heading that we do not know leaves only the return to show a system.
        return (
            asSingles(legs, printed) ??
            (printed.stake && implied?.ks[0] < shape.counts.size && legs.length > 2 ? unsized : null)
        );
    }
    const lacksBanker = terms.some(({ bankerCount = shape.bankerCount }) => bankerCount !== shape.bankerCount);
    const printedKs = resolveSizes(listed, terms, shape);
    const ks = printedKs.every(Boolean) && (listed.length > 0 || !implied) ? printedKs : implied?.ks;
    if (lacksBanker || legs.some(({ isBankerUnclear }) => isBankerUnclear) || !ks) return unsized;

    const isConfirmed = String(ks) === String(implied?.ks);
    const sizes = ks.map((k, index) => ({
        amounts: [],
        ...(isConfirmed ? { hasSharedStake: true } : listed[index]),
        k,
        count: shape.counts.get(k),
    }));
    const totalStake = isConfirmed ? implied.stake : getTotalStake(sizes, printed);
    const stakes = resolveStakes(sizes, { ...printed, stake: totalStake });
    const stake = totalStake ?? (stakes && sumAmounts(stakes));
    // Stakes that do not add up to the total show that a size or an amount is unread.
    const hasPartialStake = sizes[0].amounts.length > 0 || printed.unitStake || printed.stakes.length > 1;
    if (!stakes && (ks.length > 1 || (stake && hasPartialStake))) {
        const impliedStake = sumAmounts(resolveStakes(sizes, { ...printed, stake: null }) ?? []);
        const isMisread = stake && impliedStake && isMisreadStake(stake, impliedStake, MAX_UNPRINTED_BOOST);
        return isMisread
            ? { ...unsized, stake: null, offers: { ...unsized.offers, stake: impliedStake } }
            : { ...unsized, stake };
    }
    if (ks.length === 1) return { ...NO_SIZE, systemK: ks[0], stake };
    const systemSizes = ks.map((k, index) => ({ k, stake: stakes[index] })).sort((a, b) => a.k - b.k);
    return { systemK: systemSizes[0].k, systemSizes, stake };
}
