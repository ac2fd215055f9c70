import { sumAmounts } from "@novanta/rules/money/amounts.js";
import { exact, product, toNumber } from "@novanta/rules/money/exact.js";
import { combinationSums, possibleSizes } from "@novanta/rules/slips/systems.js";
import { cellsOf } from "./lines/cells.js";

/** Each size that is printed: `{ k, n, combinations, amounts, isUnit }`. */
function printedSizes(lines) {
    const sizes = cellsOf(lines, "terms")
        .filter(({ isSize }) => isSize)
        .flatMap((terms) => {
            const line = lines.find(({ cells }) => cells.includes(terms));
            const stakes = cellsOf([line], "total").filter(({ field, value }) => /stake/i.test(field) && value);
            const amounts = [...terms.amounts, ...stakes.map(({ value }) => value)].filter(Boolean);
            const isUnit = /x|@|\b(?:da|at|of|per|each)\b|^\W?\d+[.,]/i.test(terms.text.replace(/trixie/i, ""));
            if (terms.cover)
                return terms.cover.sizes.map((k) => ({ k, amounts: amounts.slice(0, 1), isUnit, isCover: true }));
            const [k, n] = terms.ratio ?? [terms.k];
            return k ? [{ k, n, combinations: terms.combinations ?? terms.count, amounts, isUnit }] : [];
        });
    // A basket lists every size, and only those with a stake are played.
    const staked = sizes.filter(({ amounts }) => amounts.length);
    return [...new Map((staked.length ? staked : sizes).map((size) => [size.k, size])).values()];
}

/** Some bookmakers count the bankers in a size and some do not. The printed n or number of combinations tells. */
function sizeWithoutBankers({ k, n, combinations }, counts, bankers) {
    // A system of fewer legs than we read has a banker whose mark we missed.
    if (n < counts.size) return [];
    const options = [...new Set([k, k - bankers])].filter((size) => counts.has(size));
    const fitting = options.filter((size) => counts.get(size) === combinations);
    if (bankers && n)
        return (combinations ? fitting : options).filter((size) => size === (n > counts.size ? k - bankers : k));
    return fitting.length || (bankers && combinations) ? fitting : options;
}

/** The stake of each size, from unit stakes or from totals, whichever adds up to the slip's stake. */
function stakesOf(sizes, { stake, unitStake }) {
    const everyCombination = sizes.reduce((sum, { count }) => sum + count, 0);
    const sharedUnit = unitStake ?? (sizes.length === 1 || sizes[0].isCover ? stake / everyCombination : null);
    const byUnit = sizes.map(({ amounts, count }) => sumAmounts([(amounts[0] ?? sharedUnit) * count]));
    const byTotal = sizes.map(({ amounts }) => amounts.at(-1));
    const shared = sizes.map(({ count }) => sumAmounts([sharedUnit * count]));
    const isPerUnit = sizes.every(({ isUnit, amounts }) => isUnit || amounts.length !== 1);
    const options = stake === null ? [isPerUnit ? byUnit : []] : [byUnit, byTotal, shared];
    return (
        options.find(
            (stakes) => stakes.length && stakes.every(Boolean) && sumAmounts(stakes) === (stake ?? sumAmounts(stakes)),
        ) ?? null
    );
}

/** The one size whose best return is the printed one. */
function offeredSize(legs, counts, { stake, potentialReturn }) {
    const pricesOf = (areBankers) =>
        legs.filter(({ banker }) => Boolean(banker) === areBankers).map(({ price }) => exact(price.value ?? 0));
    const sums = combinationSums(pricesOf(false));
    const bestReturn = (k) => (stake / counts.get(k)) * toNumber(product([sums[k], ...pricesOf(true)]));
    const systemK =
        potentialReturn && [...counts.keys()].find((k) => Math.abs(bestReturn(k) / potentialReturn - 1) < 0.005);
    return systemK ? { systemK } : {};
}

const NO_SIZE = { systemK: null, systemSizes: null };

/** Several singles on one image, each with the same stake, are a system of size 1. */
function asSingles(legs, { stakes }) {
    const isEven = legs.length > 1 && stakes.length === legs.length && new Set(stakes).size === 1;
    return isEven ? { ...NO_SIZE, systemK: 1, stake: sumAmounts(stakes) } : null;
}

/** `{ systemK, systemSizes, stake }` for a system, with null for what is in doubt. Null for any other slip. */
export function readSystem(lines, legs, printed) {
    const terms = cellsOf(lines, "terms");
    const slots = legs.map(({ teams, banker }) => ({ matchId: teams && JSON.stringify(teams), banker }));
    const counts = new Map(possibleSizes(slots).map(({ k, combinations }) => [k, combinations]));
    const bankers = legs.filter(({ banker }) => banker).length;
    const listed = printedSizes(lines);
    const isWholeSlip = listed.length === 1 && listed[0].k >= legs.length && !listed[0].n;
    if (legs.length < 2 || isWholeSlip) return null;
    const hasSystemTerms = terms.some(
        ({ isSystem, isSize, isMultiple, combinations }) =>
            isSystem || (!isSize && combinations > 1 && !(isMultiple && combinations === legs.length)),
    );
    // Beside total odds or a multiple's heading, a stray "F" does not make a system.
    if (
        !listed.length &&
        !hasSystemTerms &&
        (!bankers || printed.totalOdds || terms.some(({ isMultiple }) => isMultiple))
    )
        return printed.totalOdds ? null : asSingles(legs, printed);
    if (legs.some(({ isBankerUnclear }) => isBankerUnclear)) return { ...NO_SIZE, stake: printed.stake };

    const total = terms.find(({ isSize, combinations }) => !isSize && combinations)?.combinations;
    const options = listed.length
        ? listed.map((size) =>
              sizeWithoutBankers({ ...size, combinations: size.combinations ?? total }, counts, bankers),
          )
        : [[...counts.keys()].filter((k) => counts.get(k) === total)];
    // One size that can be read only one way shows how the slip counts all of them.
    const offsets = listed.flatMap(({ k }, index) => (options[index].length === 1 ? [k - options[index][0]] : []));
    const ks = options.map((some, index) =>
        some.length === 1 ? some[0] : some.find((k) => listed[index]?.k - k === offsets[0]),
    );
    if (!ks.every(Boolean)) return { ...NO_SIZE, stake: printed.stake, offers: offeredSize(legs, counts, printed) };
    const stakes = stakesOf(
        ks.map((k, index) => ({ amounts: [], ...listed[index], count: counts.get(k) })),
        printed,
    );
    const stake = printed.stake ?? (stakes && sumAmounts(stakes));
    if (ks.length === 1) return { ...NO_SIZE, systemK: ks[0], stake };
    if (!stakes) return { ...NO_SIZE, stake };
    const systemSizes = ks.map((k, index) => ({ k, stake: stakes[index] })).sort((a, b) => a.k - b.k);
    return { systemK: systemSizes[0].k, systemSizes, stake };
}
