// A row is a selection while it is being edited: its numbers are the text that was typed.
import { isValidLine, needsLine } from "@novanta/rules/markets/lines.js";
import { missingFields, tidySelection } from "@novanta/rules/markets/selection.js";
import { decimalText, parseDecimal } from "@novanta/rules/money/numbers.js";
import { oddsInputText, parseOdds } from "@novanta/rules/money/odds.js";

const ASKING_ORDER = ["matchId", "market", "pick", "playerId", "line", "odds", "groupOdds"];

export const numberText = (number, language) => (number == null ? "" : decimalText(number, language));
export const oddsText = (odds, language) => (odds == null ? "" : oddsInputText(odds, language));
export const pairing = (home, away) => `${home} – ${away}`;

export const nextKey = (rows) => Math.max(-1, ...rows.map(({ key }) => key)) + 1;

function readingOf({ home, away, player, words, causes, offers, candidates, inNormalTime }) {
    const event = home && away ? pairing(home, away) : null;
    return { event, player, words, causes, offers, candidates, inNormalTime };
}

/** The row of a saved, scanned or partial selection. A scanned one keeps what was read of it as `reading`. */
export function rowOf(selection, key, language) {
    const { match, eventName, market, pick, line, playerId, playerName } = tidySelection(selection);
    return {
        key,
        match: match ?? null,
        eventName: eventName ?? null,
        market: market ?? null,
        pick: pick ?? null,
        // A line that could not be read must not fall back on the market's implied one.
        line: selection.causes?.line ? "" : numberText(line, language),
        playerId: playerId ?? selection.player?.id ?? null,
        playerName: selection.player?.name ?? playerName ?? null,
        withSubstitute: Boolean(selection.withSubstitute),
        odds: oddsText(selection.odds, language),
        banker: Boolean(selection.banker),
        group: selection.group ?? null,
        groupOdds: oddsText(selection.groupOdds, language),
        reading: selection.causes ? readingOf(selection) : null,
    };
}

export const rowsOf = (selections, language) => selections.map((selection, key) => rowOf(selection, key, language));

function lineOf({ market, pick, line }) {
    const value = parseDecimal(line);
    return needsLine(market, pick) && isValidLine(market, value) ? value : null;
}

export function selectionOf(row) {
    const { key, match, reading, ...fields } = row;
    return {
        ...fields,
        matchId: match?.id ?? null,
        playerName: row.playerId ? null : row.playerName,
        line: lineOf(row),
        odds: row.group ? null : parseOdds(row.odds),
        groupOdds: parseOdds(row.groupOdds),
    };
}

export const selectionsOf = (rows) => rows.map(selectionOf);

/** The row in the shape that the market labels read. */
export const betOf = (row) => ({ ...row, line: lineOf(row) });

/** The fields that a row still needs, in the order in which they are asked for. */
export function missingOf(row, slipType) {
    const selection = selectionOf(row);
    const missing = [
        ...missingFields(selection, slipType),
        row.reading?.causes.matchId && !row.match && !row.eventName && "matchId",
        needsLine(row.market, row.pick) && selection.line === null && "line",
    ];
    return ASKING_ORDER.filter((field) => missing.includes(field));
}

/** Whether the row is complete except for the price of its bet builder. */
export const needsOnlyGroupOdds = (row, slipType) => missingOf(row, slipType)[0] === "groupOdds";

export const flaggedRows = (rows, slipType) => rows.filter((row) => missingOf(row, slipType).length > 0);

/** Returns the first flagged row from `startKey` on, wrapping around. A builder's conditions come before its price. */
export function findNextFlaggedRow(rows, startKey, slipType) {
    const flagged = flaggedRows(rows, slipType);
    const nextRow = flagged.find(({ key }) => key >= startKey) ?? flagged[0];
    if (!nextRow?.group) return nextRow;
    return flagged.find((row) => row.group === nextRow.group && !needsOnlyGroupOdds(row, slipType)) ?? nextRow;
}
