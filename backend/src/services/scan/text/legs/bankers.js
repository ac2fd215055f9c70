// Assigns each banker mark to its leg.
import { median, range } from "../../image/numbers.js";
import { cellsOf, holds } from "../lines/cells.js";
import { getWidestGap } from "./spacing.js";

/** In line heights: the minimum difference between two gaps that shows which leg is nearer. */
const MIN_GAP_DIFFERENCE = 0.2;

/** "above" or "below": where the mark at `row` is printed relative to its own leg. Null if the spacing is ambiguous. */
function getMarkPosition(row, previous, next, lines) {
    if (!previous || !next) return previous ? "below" : "above";
    const difference =
        getWidestGap(lines.slice(previous.lastRow, row + 1)) - getWidestGap(lines.slice(row, next.firstRow + 1));
    if (Math.abs(difference) >= MIN_GAP_DIFFERENCE) return difference > 0 ? "above" : "below";
    const [{ box }] = lines[row].cells;
    const isIndented = box.x > median([previous, next].map((leg) => leg.lines[0].cells[0].box.x)) + box.height / 2;
    const hasCaption = (from, to) =>
        lines.slice(from, to).some((line) => holds(line, "date", "time", "heading", "noise"));
    if (hasCaption(previous.lastRow + 1, row + 1))
        return hasCaption(previous.firstRow - 1, previous.firstRow) ? "above" : "below";
    return isIndented ? "below" : null;
}

/** Each mark as `{ cell, leg }`. `leg` is null for a mark that could belong to either of two legs. */
function locateMarks(legs, lines) {
    const marks = lines.flatMap((line, row) => {
        const [cell] = cellsOf([line], "banker");
        if (!cell) return [];
        const leg = legs.find(({ firstRow, lastRow }) => firstRow <= row && row <= lastRow);
        if (leg) return { cell, leg };
        const previous = legs.findLast(({ lastRow }) => lastRow < row && row <= lastRow + 2);
        const next = legs.find(({ firstRow }) => firstRow > row && row >= firstRow - 3);
        return previous || next ? { cell, previous, next, position: getMarkPosition(row, previous, next, lines) } : [];
    });
    // A slip prints all of its marks in the same position.
    const positions = new Set(marks.map(({ position }) => position).filter(Boolean));
    const slipPosition = positions.size === 1 ? [...positions][0] : null;
    return marks.map(({ cell, leg, previous, next, position }) => {
        const legByPosition = { above: next, below: previous };
        return { cell, leg: leg ?? legByPosition[position ?? slipPosition] ?? null };
    });
}

/** The only line between two `legs` that is no part of one and no caption, or -1. */
function findUnknownHeadingRow(legs, lines) {
    const rows = legs
        .slice(1)
        .flatMap((leg, index) => range(legs[index].lastRow + 1, leg.firstRow - 1))
        .filter((row) => lines[row].cells.length === 1 && holds(lines[row], "plain", "noise", "terms"))
        .filter((row) => !lines[row].cells[0].isCaption);
    return rows.length === 1 ? rows[0] : -1;
}

/** The legs under a heading of bankers: null without such a heading, and empty if its section has no certain end. */
function listSectionBankers(legs, lines) {
    const findSectionRow = (name) => lines.findIndex(({ cells }) => cells[0]?.section === name);
    const [startRow, variableRow] = ["bankers", "variable"].map(findSectionRow);
    const legsBelow = legs.filter(({ lastRow }) => lastRow > startRow);
    if (startRow < 0 || legsBelow.length === 0) return null;
    if (legsBelow.length < legs.length && variableRow < startRow) return legsBelow;
    const endRow = variableRow > startRow ? variableRow : findUnknownHeadingRow(legs, lines);
    return legsBelow.filter(({ lastRow }) => lastRow < endRow);
}

/** The legs with an asterisk, such as the rest of "*F*", if the system's size counts exactly the others. Otherwise null. */
function listAsteriskBankers(legs, lines) {
    const markedLegs = legs.filter((leg) => leg.lines.some(({ hasAsterisk }) => hasAsterisk));
    const isCounted = cellsOf(lines, "terms").some(({ ratio }) => ratio?.[1] === legs.length - markedLegs.length);
    return markedLegs.length > 0 && isCounted ? markedLegs : null;
}

/**
 * Sets `banker`, and `isBankerUnclear` when a mark has no certain leg. Where every leg shows the mark it is a toggle,
 * which is on only if highlighted.
 */
export function assignBankers(legs, lines) {
    const marks = locateMarks(legs, lines);
    const impliedBankers = marks.length === 0 && (listSectionBankers(legs, lines) ?? listAsteriskBankers(legs, lines));
    if (impliedBankers) {
        const isBankerUnclear = impliedBankers.length === 0;
        return legs.map((leg) => ({ ...leg, banker: impliedBankers.includes(leg), isBankerUnclear }));
    }
    const cells = legs.map((leg) => marks.find((mark) => mark.leg === leg)?.cell);
    const unmarkedCount = legs.filter(({ teams }, index) => teams && !cells[index]).length;
    const areToggles = unmarkedCount < 2 && cells.filter(Boolean).length > 1;
    const isSelected = (cell) =>
        Boolean(cell) &&
        (areToggles ? cell.highlighted && cells.some((other) => other?.highlighted === false) : !cell.isLookalike);
    const isBankerUnclear = !areToggles && marks.some(({ cell, leg }) => !leg || cell.isLookalike);
    return legs.map((leg, index) => ({ ...leg, banker: isSelected(cells[index]), isBankerUnclear }));
}
