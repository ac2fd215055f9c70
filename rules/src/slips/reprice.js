import { legsOf } from "./legs.js";

const isVoid = ({ result }) => result === "void";

/** The builders that a void selection cancels, though the bookmaker may have kept the rest at a new price. */
export const buildersToReprice = (slip) =>
    legsOf(slip).filter(
        ({ result, selections }) => result !== "lost" && selections.some(isVoid) && !selections.every(isVoid),
    );

/** The slip without that builder's void selections, and the rest at `odds`. One left alone is no longer a builder. */
export function repriced(slip, builder, odds) {
    const alone = builder.selections.filter((selection) => !isVoid(selection)).length === 1;
    const price = alone ? { odds, group: null, groupOdds: null } : { groupOdds: odds };
    const selections = slip.selections.flatMap((selection) => {
        if (!builder.selections.includes(selection)) return selection;
        return isVoid(selection) ? [] : { ...selection, ...price };
    });
    if (slip.type !== "builder") return { ...slip, selections };
    return { ...slip, type: alone ? "single" : "builder", totalOdds: odds, selections };
}
