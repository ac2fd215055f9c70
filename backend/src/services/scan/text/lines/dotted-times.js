// Times and dates that look like prices or scores: "18.30", "07.02", "07-02".
import { rightOf } from "../../image/boxes.js";
import { cellsOf, holds, mapCells } from "./cells.js";

const TIME = /^(?:1\d|2[0-3])[.,][0-5]\d$/;
export const KICK_OFF_TIME = /^(?:1\d|2[0-3])\.(?:00|15|30|45)$/;
const TIME_LABEL = /(?:^| )(?:k\.?[o0]\.?|kick.?off|time|ora|h)[.:]?$/i;
/** No price or score has a leading zero. */
const PADDED_DATE = /^(?:0[1-9][.-](?:0[1-9]|1[012])|[123]\d-0[1-9])$/;

function followsDateOrLabel(cell, { cells }) {
    const previous = cells[cells.indexOf(cell) - 1];
    if (!previous || (!previous.isPlacing && cell.box.x - rightOf(previous.box) >= 1.5 * cell.box.height)) return false;
    return previous.role === "date" ? !/\d:\d/.test(previous.text) : TIME_LABEL.test(previous.text);
}

/** The prices that look like kick-off times on a line with no bet or before another price, if every match has a price without them. */
function listSurplusTimes(lines, { roleOf }) {
    const isCaptionLine = (line) =>
        line.cells.every(({ role, text }) => role || roleOf(text).role !== "wording") && !holds(line, "builder");
    const precedesPrice = ({ cells }) =>
        cells[0]?.role === "price" && cells.length > 2 && cells.at(-1).role === "price";
    const times = [
        ...cellsOf(lines.filter(isCaptionLine), "price"),
        ...lines.filter(precedesPrice).map(({ cells }) => cells[0]),
    ].filter(({ text }) => KICK_OFF_TIME.test(text));
    const prices = cellsOf(lines, "price").filter((cell) => !cell.isBroken && !times.includes(cell));
    // Stacked teams are not marked as matches, but their lines may start with the date and the time.
    const legCount =
        cellsOf(lines, "match").filter(({ strength }) => strength >= 1).length ||
        lines.filter(
            ({ cells }, row) =>
                times.includes(cells[0]) && cells[1] && !cells[1].role && lines[row - 1]?.cells[0]?.role === "date",
        ).length;
    return legCount > 0 && times.length >= legCount / 2 && prices.length >= legCount ? times : [];
}

/** The figures before the matches, if every match has one that looks like a kick-off time. */
function listLeadingTimes(lines) {
    const times = lines.flatMap(({ cells: [first, second] }) =>
        second?.role === "match" && KICK_OFF_TIME.test(first.text) ? first : [],
    );
    return times.length === cellsOf(lines, "match").length ? times : [];
}

export function markDottedTimes(lines, knowledge) {
    const kickOffTimes = [...listSurplusTimes(lines, knowledge), ...listLeadingTimes(lines)];
    return mapCells(lines, (cell, line) => {
        const isTime =
            kickOffTimes.includes(cell) ||
            (TIME.test(cell.text) && followsDateOrLabel(cell, line)) ||
            (PADDED_DATE.test(cell.text) && cell.role !== "value");
        return isTime ? { ...cell, role: "time", isSure: false } : cell;
    });
}
