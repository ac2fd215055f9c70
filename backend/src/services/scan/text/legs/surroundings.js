// What is printed beside a leg and not in it: its date and its banker's mark.
import { cellsOf } from "../lines/cells.js";
import { gapBetween } from "./spacing.js";

const isKickOff = (cell) => !cell.isPlacing && !cell.isStamp;

/** For each leg, the nearest line outside it that passes the test, on the side where this slip prints such lines. */
function neighbours(legs, lines, test) {
    const above = legs.map((leg, index) =>
        lines.slice(Math.max(leg.firstRow - 2, (legs[index - 1]?.lastRow ?? -1) + 1), leg.firstRow).findLast(test),
    );
    const below = legs.map((leg, index) =>
        lines.slice(leg.lastRow + 1, Math.min(leg.lastRow + 3, legs[index + 1]?.firstRow ?? Infinity)).find(test),
    );
    const closeness = (side, gapOf) =>
        side.reduce((sum, line, index) => sum + (line ? 10 - Math.min(9, gapOf(line, legs[index])) : 0), 0);
    const isAbove =
        closeness(above, (line, leg) => gapBetween(line, leg.lines[0])) >=
        closeness(below, (line, leg) => gapBetween(leg.lines.at(-1), line));
    return isAbove ? above : below;
}

const spanOf = (leg, lines) => lines.slice(leg.firstRow, leg.lastRow + 1);

/** Gives each leg its `date`, and finds when the slip was `placed`. Both are lists of readings, or null. */
export function withDates(legs, lines) {
    const dateIn = (some) => cellsOf(some, "date").find(isKickOff);
    const inside = legs.map((leg) => cellsOf(spanOf(leg, lines), "date").find(({ isStamp }) => !isStamp));
    const beside = neighbours(legs, lines, (line) => dateIn([line]) && !cellsOf([line], "terms", "total").length).map(
        (line) => line && dateIn([line]),
    );
    // One date at the head or foot of a slip is the slip's own, not a kick-off.
    const isOwn =
        beside.filter(Boolean).length === 1 &&
        !beside.slice(1, -1).some(Boolean) &&
        !(legs.length === 1 && beside[0].isRound);
    const dates = inside.map((date, index) => date ?? (isOwn ? null : beside[index]));
    const others = cellsOf(lines, "date").filter((cell) => !dates.includes(cell));
    const placed = others.find((cell) => !isKickOff(cell)) ?? others[0];
    // With the placing known, the date beside a single's only leg is its kick-off.
    const lone = legs.length === 1 && beside[0] !== placed ? beside[0] : null;
    return {
        legs: legs.map((leg, index) => ({ ...leg, date: (dates[index] ?? lone)?.readings ?? null })),
        placed: placed?.readings ?? null,
    };
}

/** Sets `banker`. Where every leg shows the mark it is a switch, and only its colour says that it is on. */
export function withBankers(legs, lines) {
    const beside = neighbours(legs, lines, (line) => cellsOf([line], "banker").length > 0);
    const marks = legs.map(
        (leg, index) => cellsOf([...spanOf(leg, lines), beside[index]].filter(Boolean), "banker")[0],
    );
    const areSwitches = marks.every(Boolean);
    const isOn = (mark) =>
        Boolean(mark) && (!areSwitches || (mark.highlighted && !marks.every(({ highlighted }) => highlighted)));
    return legs.map((leg, index) => ({ ...leg, banker: isOn(marks[index]) }));
}
