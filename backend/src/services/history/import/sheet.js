import { z } from "zod";
import { createDayReader } from "../../import/dates.js";
import { unguardText } from "../cell-text.js";
import { isHeader, placeColumns } from "./headings.js";

const BLANK = /^([-–—?.]+|#?n\/?[ad]|null|[€£$]\s*-|-\s*[€£$])$/i;
const SUMMARY = /^(tot|(sub|grand )?total[ei]?|somma|sum|media|average|saldo|bilancio|balance|roi|yield)\b/i;
const NUMERIC_COLUMNS = ["stake", "returned", "profit", "winnings", "odds"];

const isUuid = (text) => z.regexes.uuid().test(text);

function tidy(cell) {
    const text = cell.replaceAll("\0", "").trim();
    return BLANK.test(text) ? "" : unguardText(text);
}

/** Titles, notes and totals sit among the bets, and are none. */
function isBet({ cells }) {
    const filled = Object.values(cells).filter(Boolean);
    const isDated = /\d/.test(cells.placed ?? cells.settled) && !SUMMARY.test(cells.placed);
    const isLeg = cells.code || (cells.odds && (cells.bet || cells.market));
    return filled.length > 1 && Boolean(isDated || isLeg || !filled.some((text) => SUMMARY.test(text)));
}

/** What only the whole sheet can tell about one cell: the order of its dates, its decimal mark, its letters. */
function habitsOf(rows) {
    const textsOf = (...columns) => rows.flatMap(({ cells }) => columns.flatMap((column) => cells[column] || []));
    const marks = new Set(textsOf(...NUMERIC_COLUMNS).flatMap((text) => /([.,])\d{1,2}(?!\d)/.exec(text)?.[1] ?? []));
    return {
        readDay: createDayReader(textsOf("placed", "settled")),
        decimalMark: marks.size === 1 ? [...marks][0] : null,
        outcomeWords: new Set(textsOf("result", "status").map((text) => text.toLowerCase())),
    };
}

/** The rows under a grid's header, as `{ sheet, number, cells, overflows }` with cells by column. Null with no header. */
export function readSheet({ name, rows: grid }) {
    const start = grid.findIndex(isHeader);
    if (start < 0) return null;
    const [header, ...body] = grid.slice(start).map((cells) => cells.map(tidy));
    const places = [...placeColumns(header, body)];
    const byColumn = (cells) => Object.fromEntries(places.map(([column, place]) => [column, cells[place] ?? ""]));
    const sheet = { name, headings: byColumn(header) };
    const rows = body
        .map((cells, index) => ({
            sheet,
            number: start + index + 2,
            cells: byColumn(cells),
            overflows: cells.slice(header.length).some(Boolean),
        }))
        .filter((row) => isBet(row) && !(row.cells.stake && row.cells.stake === sheet.headings.stake));
    Object.assign(sheet, habitsOf(rows));
    return sheet.headings.stake ? rows : null;
}

/** The id that an export gave the row's slip, or null. */
export const exportedIdOf = ({ cells }) => (isUuid(cells.slipId) ? cells.slipId.toLowerCase() : null);

function continues({ cells }, [{ cells: first }]) {
    const agrees = (column) => !cells[column] || cells[column] === first[column];
    if (/\d/.test(cells.slipId ?? "")) return agrees("slipId") && (!cells.stake || agrees("placed"));
    return !cells.stake && !cells.placed && !cells.settled;
}

/**
 * The rows of each slip. A row joins the slip above when it has its number, or has neither a date nor a stake.
 * The rows of an export find each other wherever sorting has put them.
 */
export function groupRows(rows) {
    const groups = new Map();
    let last;
    for (const row of rows) {
        last = exportedIdOf(row) ?? (last && continues(row, groups.get(last)) ? last : row);
        if (!groups.has(last)) groups.set(last, []);
        groups.get(last).push(row);
    }
    return [...groups.values()];
}
