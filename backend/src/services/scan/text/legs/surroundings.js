// What is printed beside a leg and not in it: its date, and sometimes its match or its market.
import { cellsOf, holds, isPriced } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { readBlock } from "./block.js";
import { gapBetween, getWidestGap } from "./spacing.js";

const getLegSpan = (leg, lines) => lines.slice(leg.firstRow, leg.lastRow + 1);
const isKickOff = (cell) => !cell.isPlacing && !cell.isStamp;

/** For each leg, the nearest line outside it that passes the test, on the side where this slip prints such lines. */
function neighbours(legs, lines, test) {
    // A line is empty once its text is joined to the line above.
    const listLinesBetween = (upper, lower) =>
        lines.slice((upper?.lastRow ?? -1) + 1, lower?.firstRow).filter(({ cells }) => cells.length > 0);
    const above = legs.map((leg, index) =>
        listLinesBetween(legs[index - 1], leg)
            .slice(-2)
            .findLast(test),
    );
    const below = legs.map((leg, index) =>
        listLinesBetween(leg, legs[index + 1])
            .slice(0, 2)
            .find(test),
    );
    const closeness = (side, gapOf) =>
        side.reduce(
            (sum, line, index) =>
                sum +
                (line && !getLegSpan(legs[index], lines).some(test) ? 10 - Math.min(9, gapOf(line, legs[index])) : 0),
            0,
        );
    const isAbove =
        closeness(above, (line, leg) => getWidestGap(lines.slice(lines.indexOf(line), leg.firstRow + 1))) >=
        closeness(below, (line, leg) => getWidestGap(lines.slice(leg.lastRow, lines.indexOf(line) + 1)));
    return isAbove ? above : below;
}

/** Gives each leg the cell of its kick-off `date`, or null. */
export function withDates(legs, lines) {
    // A slip is placed once, so a label such as "Date" between its legs is a kick-off's.
    const hasLabelledKickOffs = cellsOf(lines.slice(legs[0]?.lastRow, legs.at(-1)?.firstRow), "date").some(
        ({ isPlacing }) => isPlacing,
    );
    const dateIn = (line) =>
        cellsOf([line], "date").find((cell) => isKickOff(cell) || (hasLabelledKickOffs && !cell.isStamp));
    const isDateLine = (line) => dateIn(line) && !holds(line, "terms", "total");
    const beside = neighbours(legs, lines, isDateLine).map((line) => line && dateIn(line));
    // One date at the head or foot of a slip is the slip's own, unless it stands by a single at a round time.
    const isAtOneEnd = beside.filter(Boolean).length === 1 && !beside.slice(1, -1).some(Boolean);
    function adjoinsSingle({ firstRow, lastRow }) {
        const row = lines.findIndex(({ cells }) => cells.includes(beside[0]));
        return getWidestGap(row < firstRow ? lines.slice(row, firstRow + 1) : lines.slice(lastRow, row + 1)) < 0.9;
    }
    const isOfSlip = isAtOneEnd && !(legs.length === 1 && beside[0].isRound && adjoinsSingle(legs[0]));
    return legs.map((leg, index) => {
        const dates = cellsOf(getLegSpan(leg, lines), "date").filter(({ isStamp }) => !isStamp);
        const inside = [...dates, !isOfSlip && beside[index]].find((date) => date?.isRound) ?? dates[0];
        return { ...leg, date: inside ?? (isOfSlip ? null : beside[index]) };
    });
}

/** The readings of the day on which the slip was placed, or null. */
export function placingDate(legs, lines) {
    const others = cellsOf(lines, "date").filter((cell) => !legs.some(({ date }) => date === cell));
    return (others.find((cell) => !isKickOff(cell)) ?? others[0])?.readings ?? null;
}

const isUnderMatch = ({ hasBetAbove, hasBetBelow, lines }) =>
    hasBetBelow && !hasBetAbove && !lines.some((line) => holds(line, "match") && isPriced(line));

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
        const isBareBet = !leg.teams && !cellsOf(getLegSpan(leg, lines), "blur", "plain", "date", "time").length;
        shared.push(
            follows && isBareBet && isUnderMatch(above)
                ? { ...leg, teams: above.teams, date: above.date, hasBetBelow: true, hasSharedMatch: true }
                : leg,
        );
    }
    return shared;
}

/** A coupon prints a market once, above all the matches that it applies to. */
export function assignSharedMarkets(legs, lines, knowledge) {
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
        const hasBlur = cellsOf(lines.slice(legs[headIndex].lastRow, leg.lastRow), "blur").length > 0;
        return { ...leg, bets: hasBlur || (hasGap && !isRegular) ? [inDoubt(leg.bets[0], "ambiguous")] : bets };
    });
}
