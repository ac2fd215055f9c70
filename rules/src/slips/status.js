import { structureOf } from "./legs.js";

/** Whether some combination has only legs that pass the test. */
function hasCombination({ fixed, slots, sizes }, passes) {
    const usable = slots.filter((slot) => slot.some(passes)).length;
    return fixed.every(passes) && sizes.some(({ k }) => k <= usable);
}

const isAlive = ({ result }) => result !== "lost";
const isSafe = ({ result }) => result !== "lost" && result !== null;

/** The status comes from the legs, never from the amount, so a slip with no stake settles like any other. */
export function statusOf(structure) {
    const results = structure.legs.map((leg) => leg.result);
    if (!hasCombination(structure, isAlive)) return "lost";
    if (results.includes(null)) return "open";
    if (results.includes("lost") || results.includes("half_lost")) return "partial";
    return results.every((result) => result === "void") ? "void" : "won";
}

/** The settlement that the selections' results give with no look at prices or sizes, or null where those matter. */
export function evidentSettlement(type, results) {
    if (results.includes("lost")) return type === "system" ? null : { status: "lost", returnAmount: 0 };
    return results.includes(null) ? { status: "open", returnAmount: null } : null;
}

/** For each selection: whether it is unsettled and its result changes the status, or alone secures a return. */
export function decidingFlags(slip) {
    const isOpen = statusOf(structureOf(slip)) === "open";

    function prospectIf(position, result) {
        const selections = slip.selections.map((each, index) => (index === position ? { ...each, result } : each));
        const structure = structureOf({ ...slip, selections });
        return `${statusOf(structure)} ${hasCombination(structure, isSafe)}`;
    }

    return slip.selections.map(
        ({ result }, position) => isOpen && !result && prospectIf(position, "won") !== prospectIf(position, "lost"),
    );
}
