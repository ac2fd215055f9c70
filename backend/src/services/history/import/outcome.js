import { sumAmounts, toCents } from "@novanta/rules/money/amounts.js";
import { amountAtRisk } from "@novanta/rules/slips/evaluate.js";
import { resultInput } from "@novanta/rules/slips/input.js";
import { potentialReturn, settleSlip } from "@novanta/rules/slips/returns.js";
import { readMoney, readOutcome } from "./cells.js";
import { RowFault } from "./faults.js";

const isResult = (outcome) => resultInput.options.includes(outcome);

/** A sheet rounds where we cut, so a cent apart is the same amount. */
const isNear = (first, second) => Math.abs(toCents(first) - toCents(second)) <= 1;

const withResults = (slip, resultAt) => ({
    ...slip,
    selections: slip.selections.map((selection, index) => ({ ...selection, result: resultAt(index) })),
});

/** The slip's own outcome and each leg's. A word that stands alone on a slip's first row speaks for the whole slip. */
function statedOutcomes(rows, head) {
    const { headings } = head.sheet;
    const legs = rows.map((row) => readOutcome(row, headings.result ? "result" : "status"));
    const status = headings.result ? readOutcome(head, "status") : null;
    if (status && status !== "closed") return { whole: status, legs };
    if (!legs.slice(1).some(Boolean)) return { whole: legs[0], legs: [] };
    return { whole: legs.find((word) => word === "cashed" || word === "partial") ?? null, legs };
}

/** A lost multiple does not tell which of its legs lost, nor a won system which won. */
function impliedResult(whole, { type, selections }) {
    const holdsForAll = selections.length === 1 || whole === "void" || (whole === "won" && type !== "system");
    return isResult(whole) && holdsForAll ? whole : null;
}

/** What the row says came back, as `[column, amount]`. The amount is null where it was only what the bet would pay. */
function statedReturn(slip, head, outcome) {
    const column = head.cells.returned ? "returned" : "winnings";
    const amount = readMoney(head, column);
    const wasNotWon = outcome === "lost" || outcome === "void";
    const isUnpaid = wasNotWon && (!amount || isNear(amount, potentialReturn(withResults(slip, () => null))));
    return [column, isUnpaid ? null : amount];
}

/** The amount paid, stake included, or null where the row gives none. */
function amountPaid(slip, head, outcome) {
    const atRisk = amountAtRisk(slip);
    const plusStake = (amount) => sumAmounts([amount, atRisk]);
    const [column, returned] = statedReturn(slip, head, outcome);
    const profit = readMoney(head, "profit");
    // Some sheets count gains alone, and give a lost bet none.
    const byProfit = profit === null || (profit === 0 && outcome === "lost") ? null : plusStake(profit);
    if (returned === null && byProfit === null) return { lost: 0, void: atRisk }[outcome] ?? null;

    // A return includes the stake for some people and not for others.
    const expected = byProfit ?? potentialReturn(slip);
    const isNet = returned < 0 || (!isNear(returned, expected) && isNear(plusStake(returned), expected));
    const paid = returned !== null && isNet ? plusStake(returned) : (returned ?? byProfit);
    const fitsOutcome = { lost: paid === 0, won: paid >= atRisk }[outcome] ?? paid >= 0;
    if (fitsOutcome && isNear(paid, byProfit ?? paid)) return paid;
    throw new RowFault("contradicts", head, returned === null ? "profit" : column);
}

/** Where no word does, the amount tells how the bet ended. */
function settledByAmount(slip, head) {
    const paid = amountPaid(slip, head, null);
    const outcomes = { lost: paid === 0, void: paid === amountAtRisk(slip), won: paid > amountAtRisk(slip) };
    const whole = Object.keys(outcomes).find((outcome) => outcomes[outcome]);
    return { ...withResults(slip, () => impliedResult(whole, slip)), paid, cashedOut: false };
}

/** The slip with each selection's `result`, the amount `paid` where the file gives one, and `cashedOut`. */
export function withOutcome(open, rows, head) {
    const { result, status: statusHeading } = head.sheet.headings;
    const { whole, legs } = statedOutcomes(rows, head);
    if (whole === "closed" || !(result || statusHeading)) return settledByAmount(open, head);
    const slip = withResults(open, (index) => {
        if (!legs[index]) return impliedResult(whole, open);
        return isResult(legs[index]) ? legs[index] : null;
    });
    const { status, returnAmount } = settleSlip(slip);
    const outcome = whole ?? status;
    if (outcome === "open") return { ...slip, paid: null, cashedOut: false };

    const paid = amountPaid(slip, head, outcome) ?? (outcome === status ? returnAmount : null);
    if (paid === null) throw new RowFault("no_amount", head);
    return { ...slip, paid, cashedOut: outcome === "cashed" };
}
