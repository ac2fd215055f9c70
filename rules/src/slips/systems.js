import { toCents } from "../money/amounts.js";
import { ONE, ZERO, exact, plus, sum, times, toNumber } from "../money/exact.js";
import { structureOf } from "./legs.js";

export const MOST_SYSTEM_LEGS = 30;

export const NAMED_COVERS = {
    trixie: { name: "Trixie", legs: 3, sizes: [2, 3] },
    patent: { name: "Patent", legs: 3, sizes: [1, 2, 3] },
    yankee: { name: "Yankee", legs: 4, sizes: [2, 3, 4] },
    lucky15: { name: "Lucky 15", legs: 4, sizes: [1, 2, 3, 4] },
};

/** At index k, the sum of the products of every k of the values, found without listing them. */
export function combinationSums(values) {
    const sums = [ONE, ...values.map(() => ZERO)];
    values.forEach((value, index) => {
        for (let k = index + 1; k > 0; k -= 1) sums[k] = plus(sums[k], times(sums[k - 1], value));
    });
    return sums;
}

export const countsBySize = (slots) => combinationSums(slots.map((slot) => exact(slot.length)));

/** The sizes that a system on these selections can have: `[{ k, combinations }]`. */
export function possibleSizes(selections) {
    const counts = countsBySize(structureOf({ type: "system", selections }).slots);
    return counts.map((count, k) => ({ k, combinations: toNumber(count) })).slice(1);
}

/** The `systemSizes` that put one unit stake on each combination of the sizes `ks`. */
export function sizesAtUnitStake(selections, ks, unitStake) {
    return possibleSizes(selections)
        .filter(({ k }) => ks.includes(k))
        .map(({ k, combinations }) => ({ k, stake: (toCents(unitStake) * combinations) / 100 }));
}

/** "Trixie" and its kin for a system that is one, else null. */
export function coverName(slip) {
    const { legs, slots, sizes } = structureOf(slip);
    const ks = String(sizes.map(({ k }) => k));
    const cover = Object.values(NAMED_COVERS).find((each) => each.legs === legs.length && String(each.sizes) === ks);
    if (!cover || slots.length !== legs.length) return null;
    const counts = countsBySize(slots);
    const unitStakes = new Set(sizes.map(({ k, stake }) => toCents(stake) / toNumber(counts[k])));
    return unitStakes.size === 1 ? cover.name : null;
}

/** A system's n, which counts a builder once and no banker, and its combinations over all sizes. */
export function systemShape(slip) {
    if (slip.type !== "system") return { systemN: null, combinations: 1 };
    const { slots, sizes } = structureOf(slip);
    const counts = countsBySize(slots);
    return { systemN: slots.flat().length, combinations: toNumber(sum(sizes.map(({ k }) => counts[k]))) };
}
