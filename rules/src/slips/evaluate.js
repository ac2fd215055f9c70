import { sumAmounts } from "../money/amounts.js";
import { settleSlip } from "./returns.js";

/** A free bet's stake is not the owner's money. */
export const amountAtRisk = ({ stake, freeBet }) => (freeBet ? 0 : stake);

export const profitOf = (slip) =>
    slip.returnAmount == null ? null : sumAmounts([slip.returnAmount, -amountAtRisk(slip)]);

export function isCorrected({ cashOut, manualReturn, manualBonus, selections }) {
    return (cashOut ?? manualReturn ?? manualBonus) != null || selections.some(({ manualResult }) => manualResult);
}

/** The slip as its owner sees it: a result or a bonus that they set replaces ours. */
export function withCorrections(slip) {
    const selections = slip.selections.map((each) => ({ ...each, result: each.manualResult ?? each.result }));
    return { ...slip, selections, revisedBonus: slip.manualBonus };
}

function closedAt(returnAmount, slip) {
    const atRisk = amountAtRisk(slip);
    if (returnAmount === 0) return { status: "lost", returnAmount };
    if (returnAmount === atRisk) return { status: "void", returnAmount };
    return { status: returnAmount > atRisk ? "won" : "partial", returnAmount };
}

function ownersSettlement(slip) {
    const { cashOut, manualReturn } = slip;
    if (cashOut != null) return closedAt(cashOut, slip);
    const settlement = settleSlip(withCorrections(slip));
    if (manualReturn == null || manualReturn === settlement.returnAmount) return settlement;
    const staysPartial = settlement.status === "partial" && manualReturn > 0;
    return staysPartial ? { status: "partial", returnAmount: manualReturn } : closedAt(manualReturn, slip);
}

/**
 * A slip's two settlements. `computed` comes from match data alone, through each selection's `result`.
 * `status` and `returnAmount` also follow the owner: `manualResult`, `manualBonus`, `manualReturn` and `cashOut`.
 */
export function evaluateSlip(slip) {
    const computed = settleSlip(slip);
    return { ...(isCorrected(slip) ? ownersSettlement(slip) : computed), computed };
}
