import { sumAmounts } from "@novanta/rules/money/amounts.js";
import { exact, product, toNumber } from "@novanta/rules/money/exact.js";
import { combinationSums, possibleSizes } from "@novanta/rules/slips/systems.js";
import { sum } from "../image/numbers.js";
import { CENT, toHundredths } from "./arithmetic.js";
import { cellsOf } from "./lines/cells.js";

/** Returns `{ counts, bankerCount, getBestOdds }`. `counts` maps each possible size to its number of combinations. */
function describeLegs(legs) {
    const slots = legs.map(({ teams, banker }) => ({ matchId: teams && JSON.stringify(teams), banker }));
    const listPrices = (areBankers) =>
        legs.filter(({ banker }) => Boolean(banker) === areBankers).map(({ price }) => exact(price.value ?? 0));
    const sums = combinationSums(listPrices(false));
    return {
        counts: new Map(possibleSizes(slots).map(({ k, combinations }) => [k, combinations])),
        bankerCount: listPrices(true).length,
        getBestOdds: (k) => toNumber(product([sums[k], ...listPrices(true)])),
    };
}

/** Returns `{ k, n, combinations, amounts, isUnit }` for each size that a "terms" cell names. */
function readSizes(terms, { counts, getBestOdds }) {
    // A treble shows its price where the doubles show their stake.
    const isPrice = (amount) => terms.isFold && Math.abs(amount - getBestOdds(counts.size)) <= CENT;
    const amounts = terms.amounts.filter((value) => value && !isPrice(value));
    const isUnit = /x|@|\b(?:da|at?|of|per|each|cad)\b|^\W?\d+[.,]/i.test(terms.text.replace(/trixie/i, ""));
    if (terms.cover) return terms.cover.sizes.map((k) => ({ k, amounts: amounts.slice(0, 1), isUnit, isCover: true }));
    const size = { combinations: terms.combinations ?? terms.count, amounts, isUnit };
    if (terms.errorCount && !terms.ratio) return [{ ...size, k: counts.size - terms.errorCount, n: counts.size }];
    const [k, n] = terms.ratio ?? [terms.k];
    if (terms.isSize && k) return [{ ...size, k, n }];
    return terms.isFold ? [{ ...size, k: terms.legCount, isSingular: !terms.isSize }] : [];
}

/** Returns the "terms" cells, each with the stakes on its line, or on the next line if every size has them there. */
function listTermsWithStakes(lines) {
    const listStakes = (line) =>
        cellsOf([line], "total")
            .filter(({ field, isAside }) => /stake/i.test(field) && !isAside)
            .map(({ value }) => value);
    const namesSize = (line) => cellsOf([line], "terms").some(({ k, ratio, isFold }) => k || ratio || isFold);
    const listDetails = (line) =>
        !line || namesSize(line)
            ? []
            : [...listStakes(line), ...cellsOf([line], "terms").flatMap(({ amounts }) => amounts)];
    const sizeRows = lines.flatMap((line, row) => (namesSize(line) ? row : []));
    const hasStakesBelow = sizeRows.length > 1 && sizeRows.every((row) => listDetails(lines[row + 1]).length > 0);
    return lines.flatMap((line, row) =>
        cellsOf([line], "terms").map((terms) => ({
            ...terms,
            amounts: [...terms.amounts, ...listStakes(line), ...(hasStakesBelow ? listDetails(lines[row + 1]) : [])],
        })),
    );
}

function listPlayedSizes(lines, shape) {
    const named = listTermsWithStakes(lines).flatMap((terms) => readSizes(terms, shape));
    // "Double" heads a multiple. It is a size with several combinations ("Double x3"), or with a stake among other sizes.
    const isSize = ({ isSingular, k, combinations }) =>
        !isSingular ||
        (combinations > 1 && [k, k - shape.bankerCount].some((size) => shape.counts.get(size) === combinations));
    const sizes = named.filter((size) => isSize(size) || (size.amounts.length > 0 && named.some(isSize)));
    // A basket lists every size, and only those with a stake are played.
    const staked = sizes.filter(({ amounts }) => amounts.length);
    return [...new Map((staked.length ? staked : sizes).map((size) => [size.k, size])).values()];
}

/** Some bookmakers count the bankers in a size and some do not. The printed n or number of combinations tells. */
function sizeWithoutBankers({ k, n, combinations }, counts, bankers) {
    // A system of fewer legs than we read has a banker whose mark we missed.
    if (n < counts.size) return [];
    const options = [...new Set([k, k - bankers])].filter((size) => counts.has(size));
    const fitting = options.filter((size) => !combinations || counts.get(size) === combinations);
    return bankers && n ? fitting.filter((size) => size === (n > counts.size ? k - bankers : k)) : fitting;
}

/** The stake of each size, from unit stakes or from totals, whichever adds up to the slip's stake. */
function stakesOf(sizes, { stake, unitStake, unlabelled }) {
    const everyCombination = sum(sizes.map(({ count }) => count));
    const sharedUnit =
        unitStake ?? (sizes.length === 1 || sizes[0].isCover ? toHundredths(stake / everyCombination) : null);
    const byUnit = sizes.map(({ amounts, count }) => sumAmounts([(amounts[0] ?? sharedUnit) * count]));
    const byTotal = sizes.map(({ amounts }) => amounts.at(-1));
    const shared = sizes.map(({ count }) => sumAmounts([sharedUnit * count]));
    const isPerUnit = sizes.every(({ isUnit, amounts }) => isUnit || amounts.length !== 1);
    const isPrinted = (stakes) => sizes.length > 1 && unlabelled.includes(sumAmounts(stakes));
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

/** Whether `sizes`, which are `{ k, stake }`, pay the printed return when every leg wins. */
function paysPrintedReturn(sizes, { counts, getBestOdds }, { potentialReturn }) {
    const bestReturn = sum(sizes.map(({ k, stake }) => (stake / counts.get(k)) * getBestOdds(k)));
    // Each combination may be rounded on its own.
    return bestReturn > 0 && Math.abs(bestReturn - potentialReturn) <= CENT * sum(sizes.map(({ k }) => counts.get(k)));
}

/** Returns the size that pays the printed return for the printed stake, if there is one. */
const findSizeByReturn = (shape, printed) =>
    [...shape.counts.keys()].findLast((k) => paysPrintedReturn([{ k, stake: printed.stake }], shape, printed));

/** Returns the total stake of a system whose combinations have equal stakes, also when its label is unknown. */
function findTotalStake(sizes, shape, printed) {
    const combinationCount = sum(sizes.map(({ count }) => count));
    // A bare "Stake" may be that of one combination.
    const isTotal = (amount) =>
        printed.stake === null
            ? paysPrintedReturn(
                  sizes.map(({ k, count }) => ({ k, stake: (amount * count) / combinationCount })),
                  shape,
                  printed,
              )
            : amount === sumAmounts([printed.stake * combinationCount]);
    return (printed.stake === null ? printed.unlabelled : printed.inferredStakes).find(isTotal) ?? printed.stake;
}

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
            !((isMultiple || isFold) && (combinations === legs.length || /x ?\d+$/i.test(text))));
    // Beside total odds or a multiple's heading, a stray "F" does not make a system.
    const isMultiple = printed.totalOdds || terms.some((cell) => cell.isMultiple);
    return terms.some(isOfSystem) || (legs.some(({ banker }) => banker) && !isMultiple);
}

/** Returns each played size without its bankers, or undefined for one that is in doubt. */
function resolveSizes(listed, terms, shape, printed) {
    const { counts, bankerCount } = shape;
    const total = terms.find(
        ({ k, ratio, isFold, combinations }) => !k && !ratio && !isFold && combinations,
    )?.combinations;
    const options = listed.length
        ? listed.map((size) =>
              sizeWithoutBankers(
                  { ...size, combinations: size.combinations ?? (listed.length === 1 ? total : null) },
                  counts,
                  bankerCount,
              ),
          )
        : [[...counts.keys()].filter((k) => counts.get(k) === total)];
    if (options.length === 1 && options[0].length > 1)
        return [options[0].find((k) => k === findSizeByReturn(shape, printed))];
    // One size that can be read only one way shows how the slip counts all of them.
    const offsets = listed.flatMap(({ k }, index) => (options[index].length === 1 ? [k - options[index][0]] : []));
    return options.map((some, index) =>
        some.length === 1 ? some[0] : some.find((k) => listed[index]?.k - k === offsets[0]),
    );
}

/** `{ systemK, systemSizes, stake }` for a system, with null for what is in doubt. Null for any other slip. */
export function readSystem(lines, legs, printed) {
    if (legs.length < 2) return null;
    const terms = cellsOf(lines, "terms");
    const shape = describeLegs(legs);
    const listed = listPlayedSizes(lines, shape);
    if (listed.length === 1 && listed[0].k >= legs.length && !listed[0].n) return null;
    const impliedSize = findSizeByReturn(shape, printed);
    // A basket lists sizes that are not played, but its return is that of the multiple.
    if (impliedSize === legs.length && !listed[0]?.n) return null;
    const unsized = { ...NO_SIZE, stake: printed.stake, offers: impliedSize ? { systemK: impliedSize } : {} };
    if (!listed.length && !hasSystemMark(terms, legs, printed)) {
        if (printed.totalOdds) return null;
        // A heading that we do not know leaves only the return to show a system.
        return asSingles(legs, printed) ?? (impliedSize < shape.counts.size && legs.length > 2 ? unsized : null);
    }
    const lacksBanker = terms.some(({ bankerCount = shape.bankerCount }) => bankerCount !== shape.bankerCount);
    const ks = resolveSizes(listed, terms, shape, printed);
    if (lacksBanker || legs.some(({ isBankerUnclear }) => isBankerUnclear) || !ks.every(Boolean)) return unsized;

    const sizes = ks.map((k, index) => ({ amounts: [], ...listed[index], k, count: shape.counts.get(k) }));
    const totalStake = findTotalStake(sizes, shape, printed);
    const stakes = stakesOf(sizes, { ...printed, stake: totalStake });
    const stake = totalStake ?? (stakes && sumAmounts(stakes));
    // Stakes that do not add up to the total show that a size or an amount is unread.
    const hasPartialStake = sizes[0].amounts.length > 0 || printed.unitStake || printed.stakes.length > 1;
    if (!stakes && (ks.length > 1 || (stake && hasPartialStake))) return { ...unsized, stake };
    if (ks.length === 1) return { ...NO_SIZE, systemK: ks[0], stake };
    const systemSizes = ks.map((k, index) => ({ k, stake: stakes[index] })).sort((a, b) => a.k - b.k);
    return { systemK: systemSizes[0].k, systemSizes, stake };
}
