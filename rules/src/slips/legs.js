// A leg is what has one price: a selection, or the selections of a builder.

/** Groups items by a key, in order of first appearance. An item whose key is null stands alone. */
export function groupsOf(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item) ?? Symbol();
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return [...groups.values()];
}

/** A builder takes the first of these that any of its selections has. Null is unsettled. */
const PRECEDENCE = ["lost", null, "half_lost", "void", "half_won", "won"];

const jointResult = (selections) =>
    PRECEDENCE.find((result) => selections.some((selection) => (selection.result ?? null) === result));

export function legsOf({ type, totalOdds, selections }) {
    const isBuilder = type === "builder";
    return groupsOf(selections, ({ group }) => (isBuilder ? type : group)).map((members) => {
        const [{ matchId, group, groupOdds, odds }] = members;
        const ownOdds = group == null ? odds : groupOdds;
        return {
            selections: members,
            matchId,
            odds: isBuilder ? totalOdds : ownOdds,
            banker: members.some(({ banker }) => banker),
            result: jointResult(members),
        };
    });
}

/**
 * Every slip is a system. `fixed` legs are in each combination, which adds one leg from each of k `slots`;
 * legs on one match share a slot, so they never meet. A multiple has fixed legs alone, and one size with k = 0.
 */
export function structureOf(slip) {
    const legs = legsOf(slip);
    if (slip.type !== "system") return { legs, fixed: legs, slots: [], sizes: [{ k: 0, stake: slip.stake }] };
    const others = legs.filter((leg) => !leg.banker);
    return {
        legs,
        fixed: legs.filter((leg) => leg.banker),
        slots: groupsOf(others, (leg) => leg.matchId),
        sizes: slip.systemSizes ?? [{ k: slip.systemK, stake: slip.stake }],
    };
}
