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
    if (status) return { whole: status, legs };
    if (!legs.slice(1).some(Boolean)) return { whole: legs[0], legs: [] };
    return { whole: legs.find((word) => word === "cashed" || word === "partial") ?? null, legs };
}

/** A lost multiple does not tell which of its legs lost, nor a won system which won. */
function impliedResult(whole, { type, selections }) {
    const holdsForAll = selections.length === 1 || whole === "void" || (whole === "won" && type !== "system");
    return isResult(whole) && holdsForAll ? whole : null;
}

/** The amount paid as each column of the row gives it, stake included: `[column, amount]`. */
function amountsPaid(slip, head, outcome) {
    const [returned, profit, winnings] = ["returned", "profit", "winnings"].map((column) => readMoney(head, column));
    const plusStake = (amount) => (amount === null ? null : sumAmounts([amount, amountAtRisk(slip)]));
    // Many sheets fill in what a bet would pay, and leave it there when it does not win.
    const wasPaid = (amount) =>
        !(["lost", "void"].includes(outcome) && isNear(amount, potentialReturn(withResults(slip, () => null))));
    const stated = [
        ["returned", wasPaid(returned) && (returned || outcome !== "void") ? returned : null],
        ["profit", plusStake(profit)],
    ].filter(([, amount]) => amount !== null);
    if (stated.length > 0 || winnings === null || !wasPaid(winnings)) return stated;

    // "Winnings" include the stake for some people and not for others.
    const expected = settleSlip(slip).returnAmount ?? potentialReturn(slip);
    const isNet = winnings < 0 || isNear(plusStake(winnings), expected);
    return [["winnings", isNet ? plusStake(winnings) : winnings]];
}

function amountPaid(slip, head, outcome) {
    const amounts = amountsPaid(slip, head, outcome);
    if (amounts.length === 0) return { lost: 0, void: amountAtRisk(slip) }[outcome] ?? null;
    const [[, paid]] = amounts;
    const fitsOutcome = outcome === "lost" ? paid === 0 : paid > 0 || outcome !== "won" || amountAtRisk(slip) === 0;
    const wrong = amounts.find(([, amount]) => amount < 0 || !fitsOutcome || !isNear(amount, paid));
    if (wrong) throw new RowFault("contradicts", head, wrong[0]);
    return paid;
}

/** For a sheet with no column of results: the amount tells how the bet ended. */
function settledByAmount(slip, head) {
    const paid = amountPaid(slip, head, null);
    const outcomes = { lost: paid === 0, void: paid === amountAtRisk(slip), won: paid > amountAtRisk(slip) };
    const whole = Object.keys(outcomes).find((outcome) => outcomes[outcome]);
    return { ...withResults(slip, () => impliedResult(whole, slip)), paid, cashedOut: false };
}

/** The slip with each selection's `result`, the amount `paid` where the file gives one, and `cashedOut`. */
export function withOutcome(open, rows, head) {
    if (!head.sheet.headings.result && !head.sheet.headings.status) return settledByAmount(open, head);
    const { whole, legs } = statedOutcomes(rows, head);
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
