// What is printed beside a leg and not in it: its date, and sometimes its match or its market.
import { cellsOf, holds } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { isWholeRow, readBlock } from "./block.js";
import { gapBetween } from "./spacing.js";

const getLegSpan = (leg, lines) => lines.slice(leg.firstRow, leg.lastRow + 1);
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
        side.reduce(
            (sum, line, index) =>
                sum +
                (line && !getLegSpan(legs[index], lines).some(test) ? 10 - Math.min(9, gapOf(line, legs[index])) : 0),
            0,
        );
    const isAbove =
        closeness(above, (line, leg) => gapBetween(line, leg.lines[0])) >=
        closeness(below, (line, leg) => gapBetween(leg.lines.at(-1), line));
    return isAbove ? above : below;
}

/** Gives each leg the cell of its kick-off `date`, or null. */
export function withDates(legs, lines) {
    const dateIn = (line) => cellsOf([line], "date").find(isKickOff);
    const isDateLine = (line) => dateIn(line) && !holds(line, "terms", "total");
    const beside = neighbours(legs, lines, isDateLine).map((line) => line && dateIn(line));
    // One date at the head or foot of a slip is the slip's own, unless it stands by a single at a round time.
    const isAtOneEnd = beside.filter(Boolean).length === 1 && !beside.slice(1, -1).some(Boolean);
    const adjoinsSingle = ({ firstRow, lastRow }) =>
        [firstRow - 1, lastRow].some(
            (row) =>
                cellsOf(lines.slice(Math.max(0, row), row + 2), "date").includes(beside[0]) &&
                gapBetween(lines[row], lines[row + 1]) < 0.9,
        );
    const isOfSlip = isAtOneEnd && !(legs.length === 1 && beside[0].isRound && adjoinsSingle(legs[0]));
    return legs.map((leg, index) => {
        const inside = cellsOf(getLegSpan(leg, lines), "date").find(({ isStamp }) => !isStamp);
        return { ...leg, date: inside ?? (isOfSlip ? null : beside[index]) };
    });
}

/** The readings of the day on which the slip was placed, or null. */
export function placingDate(legs, lines) {
    const others = cellsOf(lines, "date").filter((cell) => !legs.some(({ date }) => date === cell));
    return (others.find((cell) => !isKickOff(cell)) ?? others[0])?.readings ?? null;
}

const isUnderMatch = ({ hasBetBelow, lines }) => hasBetBelow && !lines.some(isWholeRow);

/** A system may print a match once, above several picks on it. */
export function assignSharedMatches(legs, lines) {
    if (!cellsOf(lines, "terms").some(({ isSize }) => isSize)) return legs;
    // A gap narrower than the one between two matches has no room for a match line that faded away.
    const matchGaps = legs
        .slice(1)
        .flatMap((leg, index) => (leg.teams ? gapBetween(legs[index].lines.at(-1), leg.lines[0]) : []));
    const maxGap = matchGaps.length > 0 ? Math.max(1, Math.min(...matchGaps)) : 1;
    const shared = [];
    for (const leg of legs) {
        const above = shared.at(-1);
        const follows = above?.lastRow === leg.firstRow - 1 && gapBetween(above.lines.at(-1), leg.lines[0]) < maxGap;
        const isBareBet = !leg.teams && !cellsOf(leg.lines, "blur", "plain").length;
        shared.push(
            follows && isBareBet && isUnderMatch(above)
                ? { ...leg, teams: above.teams, date: above.date, hasBetBelow: true }
                : leg,
        );
    }
    return shared;
}

/** A coupon prints a market once, above all the matches that it applies to. */
export function assignSharedMarkets(legs, _lines, knowledge) {
    const hasMarketHeading = ({ hasBetAbove, lines: [line] }) =>
        hasBetAbove && holds(line, "wording", "plain") && !holds(line, "price", "match");
    return legs.map((leg, index) => {
        const headIndex = legs.slice(0, index).findLastIndex(hasMarketHeading);
        const followers = legs.slice(headIndex + 1, index + 1);
        const isBare = ({ teams, bets, hasBetAbove, lines }) =>
            teams && !hasBetAbove && bets.length === 1 && lines.length < legs[headIndex].lines.length;
        if (headIndex < 0 || !followers.every(isBare) || leg.bets[0].named) return leg;
        const { bets } = readBlock([legs[headIndex].lines[0], ...leg.lines], knowledge);
        // A gap with room for a line may have held the leg's own market.
        const hasGap = followers.some(
            ({ lines }, offset) => gapBetween(legs[headIndex + offset].lines.at(-1), lines[0]) > 1.4,
        );
        const isRegular = legs.filter(hasMarketHeading).length < legs.length / 2;
        return { ...leg, bets: hasGap && !isRegular ? [inDoubt(leg.bets[0], "ambiguous")] : bets };
    });
}
