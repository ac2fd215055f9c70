// Reads the sizes that a system prints. `shape` comes from `describeLegs` in system.js.
import { CENT } from "./arithmetic.js";
import { cellsOf } from "./lines/cells.js";

/** Returns `{ k, n, combinations, amounts, isUnit }` for each size that a "terms" cell names. */
function readSizes(terms, { counts, getBestOdds }) {
    // A treble shows its price where the doubles show their stake.
    const isPrice = (amount) => terms.isFold && Math.abs(amount - getBestOdds(counts.size)) <= CENT;
    const amounts = terms.amounts.filter((value) => value && !isPrice(value));
    const isUnit = /x|@|\b(?:da|at?|of|per|each|cad)\b|^\W?\d+[.,]/i.test(terms.text.replace(/trixie/i, ""));
    if (terms.cover)
        return terms.cover.sizes.map((k) => ({ k, amounts: amounts.slice(0, 1), isUnit, hasSharedStake: true }));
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

export function listPlayedSizes(lines, shape) {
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
function listCandidateSizes({ k, n, combinations }, counts, bankers) {
    // A system of fewer legs than we read has a banker whose mark we missed.
    if (n < counts.size) return [];
    const options = [...new Set([k, k - bankers])].filter((size) => counts.has(size));
    const fitting = options.filter((size) => !combinations || counts.get(size) === combinations);
    return bankers && n ? fitting.filter((size) => size === (n > counts.size ? k - bankers : k)) : fitting;
}

/** Returns each played size without its bankers, or undefined for one that is in doubt. */
export function resolveSizes(listed, terms, { counts, bankerCount }) {
    const total = terms.find(
        ({ k, ratio, isFold, combinations }) => !k && !ratio && !isFold && combinations,
    )?.combinations;
    const options = listed.length
        ? listed.map((size) =>
              listCandidateSizes(
                  { ...size, combinations: size.combinations ?? (listed.length === 1 ? total : null) },
                  counts,
                  bankerCount,
              ),
          )
        : [[...counts.keys()].filter((k) => counts.get(k) === total)];
    // One size that can be read only one way shows how the slip counts all of them.
    const offsets = listed.flatMap(({ k }, index) => (options[index].length === 1 ? [k - options[index][0]] : []));
    return options.map((some, index) =>
        some.length === 1 ? some[0] : some.find((k) => listed[index]?.k - k === offsets[0]),
    );
}
