import { romeOffset } from "@novanta/rules/days.js";
import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { decimalText } from "@novanta/rules/money/numbers.js";
import Papa from "papaparse";
import { betCode, guardText } from "./cell-text.js";
import { COLUMNS } from "./columns.js";
import { wholeHistory } from "./whole-history.js";
import { ANSWERS, OUTCOMES, TYPES } from "./words.js";

const EXPORTED =
    `placed settled type league event bet odds result stake currency totalOdds status returned profit freeBet
    bonus system banker group groupOdds player slipId code matchId playerId`.split(/\s+/);

const SEPARATORS = { en: ",", it: ";" };
const SIZE_WORD = { en: "size", it: "da" };

function romeTime(instant) {
    const wallClock = new Date(instant.getTime() + romeOffset(instant) * 60_000);
    return wallClock.toISOString().slice(0, 19).replace("T", " ");
}

const amountText = (amount, language) => (amount === null ? null : decimalText(amount.toFixed(2), language));
const oddsText = (odds, language) => odds && decimalText(odds, language);
const flagText = (flag, language) => (flag ? ANSWERS.write(true, language) : null);

function sizesText({ systemSizes, systemK, stake }, language) {
    return (systemSizes ?? [{ k: systemK, stake }])
        .map((size) => `${SIZE_WORD[language]} ${size.k}: ${amountText(size.stake, language)}`)
        .join(" + ");
}

function slipCells(slip, language) {
    const { type, totalOdds, bonusPercent } = slip;
    return {
        placed: romeTime(slip.createdAt),
        settled: slip.settledAt && romeTime(slip.settledAt),
        type: TYPES.write(type, language),
        system: type === "system" ? sizesText(slip, language) : null,
        stake: amountText(slip.stake, language),
        currency: slip.currency,
        freeBet: flagText(slip.freeBet, language),
        totalOdds: oddsText(type === "builder" ? totalOdds : Number(totalOdds.toFixed(4)), language),
        bonus: bonusPercent ? `${decimalText(bonusPercent, language)}%` : amountText(slip.bonusAmount, language),
        status: OUTCOMES.write(slip.cashOut === null ? slip.status : "cashed", language),
        returned: amountText(slip.returnAmount, language),
        profit: amountText(slip.profit, language),
    };
}

function selectionCells(selection, language) {
    return {
        slipId: selection.slipId,
        league: guardText(selection.leagueName),
        event: guardText(selection.eventName),
        bet: guardText(selectionLabel(selection, language)),
        odds: oddsText(selection.odds, language),
        result: OUTCOMES.write(selection.result ?? "open", language),
        banker: flagText(selection.banker, language),
        group: guardText(selection.group),
        groupOdds: oddsText(selection.groupOdds, language),
        player: guardText(selection.playerName),
        code: betCode(selection),
        matchId: guardText(selection.matchId),
        playerId: guardText(selection.playerId),
    };
}

/** A row for each selection. Only the first has the slip's own cells, so a column of stakes or profits can be summed. */
function rowsOf(slip, language) {
    return slip.selections.map((selection, index) => {
        const cells = { ...selectionCells(selection, language), ...(index === 0 && slipCells(slip, language)) };
        return EXPORTED.map((column) => cells[column]);
    });
}

/** The owner's slips as pieces of a CSV file, written as a spreadsheet in that language expects. */
export async function* exportHistory(ctx, ownerId, language) {
    const lines = (rows) => `${Papa.unparse(rows, { delimiter: SEPARATORS[language] })}\r\n`;
    yield Papa.BYTE_ORDER_MARK + lines([EXPORTED.map((column) => COLUMNS[column][language])]);
    for await (const slips of wholeHistory(ctx, ownerId)) yield lines(slips.flatMap((slip) => rowsOf(slip, language)));
}
