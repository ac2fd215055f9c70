import { romeDay } from "@novanta/rules/days.js";
import { isAmount } from "@novanta/rules/money/amounts.js";
import { MOST_SELECTIONS, slipInput } from "@novanta/rules/slips/input.js";
import { slipProblems } from "@novanta/rules/slips/problems.js";
import { currencyIn, readCurrency, readFlag, readInstant, readMoney, readOdds, readSystem, readType } from "./cells.js";
import { RowFault } from "./faults.js";
import { withOutcome } from "./outcome.js";
import { leagueNameOf } from "./selection.js";
import { exportedIdOf } from "./sheet.js";

function checkRows(rows, head) {
    if (rows.length > MOST_SELECTIONS) throw new RowFault("invalid", head);
    for (const row of rows) {
        if (row.overflows) throw new RowFault("extra_cells", row);
        if (row === head || !row.cells.stake) continue;
        if (row.cells.stake !== head.cells.stake) throw new RowFault("contradicts", row, "stake");
        if (JSON.stringify(row.cells) === JSON.stringify(head.cells)) throw new RowFault("repeated", row);
    }
}

function stakeOf(head) {
    const stake = readMoney(head, "stake");
    if (!isAmount(stake)) throw new RowFault(stake === null ? "missing" : "unreadable", head, "stake");
    return stake;
}

function currencyOf(head) {
    const amounts = [head.cells, head.sheet.headings].flatMap(({ stake, returned, profit, winnings }) => [
        stake,
        returned,
        profit,
        winnings,
    ]);
    return readCurrency(head, "currency") ?? amounts.map((text) => currencyIn(text)).find(Boolean);
}

function bonusOf(head) {
    const { bonus } = head.cells;
    return bonus?.endsWith("%") ? { bonusPercent: bonus.slice(0, -1) } : { bonusAmount: readMoney(head, "bonus") };
}

function termsOf(head, selections) {
    const [first] = selections;
    const isOneRow = selections.length === 1;
    const type = readType(head, "type") ?? (isOneRow ? "single" : "multiple");
    const usesTotal = type === "builder" || (isOneRow && !first.odds && !first.groupOdds);
    const totalOdds = usesTotal ? (readOdds(head, "totalOdds") ?? first.odds) : null;
    return {
        type,
        stake: stakeOf(head),
        currency: currencyOf(head),
        freeBet: readFlag(head, "freeBet"),
        totalOdds,
        ...bonusOf(head),
        ...(type === "system" && (readSystem(head, "system") ?? { systemK: isOneRow ? 1 : null })),
        selections: usesTotal && type !== "builder" ? [{ ...first, odds: totalOdds }] : selections,
    };
}

/** An imported slip passes the same checks as a typed one. */
function checked(terms, rows, head) {
    const { data: slip } = slipInput.safeParse(terms);
    if (!slip) throw new RowFault("invalid", head);
    const {
        rows: [incomplete],
        faults,
    } = slipProblems(slip);
    if (incomplete?.missing.includes("odds")) {
        throw new RowFault("missing", rows[incomplete.index], head.sheet.headings.odds ? "odds" : "totalOdds");
    }
    if (incomplete || faults.length > 0) throw new RowFault("invalid", rows[incomplete?.index] ?? head);
    const selections = slip.selections.map((each, index) => ({ ...each, leagueName: leagueNameOf(rows[index]) }));
    return { ...slip, selections };
}

/** With one date, a slip was placed and settled on that day. */
function datesOf(head, isSettled, now) {
    const [placed, settled] = ["placed", "settled"].map((column) => readInstant(head, column));
    if (!placed && !settled) throw new RowFault("missing", head, head.sheet.headings.placed ? "placed" : "settled");
    const settledAt = isSettled ? (settled ?? placed) : null;
    if (settledAt > now && romeDay(settledAt) > romeDay(now))
        throw new RowFault("future", head, settled ? "settled" : "placed");
    return { createdAt: placed ?? settled, settledAt };
}

/** A slip from its rows, as `{ slip, paid, cashedOut, createdAt, settledAt, exportedId }`. Throws a RowFault. */
export function readSlipRows(rows, { readSelection, now }) {
    const head = rows.find(({ cells }) => cells.stake) ?? rows[0];
    checkRows(rows, head);
    const open = checked(termsOf(head, rows.map(readSelection)), rows, head);
    const { paid, cashedOut, ...slip } = withOutcome(open, rows, head);
    return { slip, paid, cashedOut, ...datesOf(head, paid !== null, now), exportedId: exportedIdOf(head) };
}
