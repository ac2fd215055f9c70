// Text in the header or the footer can look like a leg: a shop above its town, or a decree with its number.
import { cellsOf, hasAmount, holds, isPriced, listNearbyLines } from "../lines/cells.js";
import { isSound, isUnresolved } from "./bet.js";

const hasEvidence = ({ teams, bets, lines }, { isTeam }) =>
    bets.some((bet) => isSound(bet) || (teams && bet.hasPick)) ||
    cellsOf(lines, "blur").length > 0 ||
    Boolean(teams && Object.values(teams).every(isTeam));

const isPricedBet = ({ bets, lines }) =>
    lines.some(isPriced) && (cellsOf(lines, "match").length > 0 || bets.some(({ named, hasPick }) => named && hasPick));

const hasStakeOrReturn = (lines) => hasAmount(lines, "stake", "potentialReturn");

const isHeader = (lines) =>
    cellsOf(lines, "terms").length > 0 &&
    lines.some(({ cells }) => cells.some((cell) => cell.isColumnHeader || cell.isStamp || cell.isPlacing));

/**
 * Whether `row` lies above the header or beyond every stake and return, as seen from `legs`. There, words of a bet are
 * a payment ("Debit card") or a promotion, unless the nearest leg lacks them.
 */
export function isBeyondTotals(row, legs, lines) {
    const isBelow = row > legs[0].firstRow;
    const nearestLeg = legs.at(isBelow ? -1 : 0);
    const [innerLines, outerLines] = isBelow
        ? [lines.slice(nearestLeg.lastRow + 1, row), lines.slice(row + 1)]
        : [lines.slice(row + 1, nearestLeg.firstRow), lines.slice(0, row)];
    const isComplete = nearestLeg.price.box && !nearestLeg.bets.every(isUnresolved);
    return (
        isComplete &&
        (hasStakeOrReturn(innerLines) || (!isBelow && isHeader(innerLines))) &&
        !hasStakeOrReturn(outerLines)
    );
}

/** Drops the legs beyond the totals that have no sure match, known team, priced player's bet or blur. */
function dropLegsBeyondTotals(legs, lines, { isTeam }) {
    const anchoredLegs = legs.filter(
        (leg) =>
            Object.values(leg.teams ?? {}).some(isTeam) ||
            (leg.price.box && leg.bets.some((bet) => bet.player && isSound(bet))) ||
            cellsOf(leg.lines, "match", "blur").some(({ role, strength }) => role === "blur" || strength >= 2),
    );
    if (anchoredLegs.length === 0) return legs;
    const getOuterRow = ({ firstRow, lastRow }) => (firstRow > anchoredLegs[0].firstRow ? lastRow : firstRow);
    return legs.filter((leg) => anchoredLegs.includes(leg) || !isBeyondTotals(getOuterRow(leg), anchoredLegs, lines));
}

/** Drops the leading pairs of names that have no bet or price, and whose separator is not the "v" of all other legs. */
function dropAddresses(legs) {
    const usesVersus = (leg) => cellsOf(leg.lines, "match").some(({ separator }) => separator === "versus");
    const firstIndex = legs.findIndex(
        (leg) => usesVersus(leg) || cellsOf(leg.lines, "price", "wording", "mark", "blur").length > 0,
    );
    return firstIndex > 0 && legs.slice(firstIndex).every(usesVersus) ? legs.slice(firstIndex) : legs;
}

/** Drops the legs that have no sure bet or match, and that a total or the slip's type separates from the others. */
export function dropFringeLegs(foundLegs, lines, knowledge) {
    const legs = dropLegsBeyondTotals(dropAddresses(foundLegs), lines, knowledge);
    const lastTotalRow = lines.findLastIndex((line) => holds(line, "total"));
    const sureLegs = legs.filter(
        (leg) => hasEvidence(leg, knowledge) || (leg.firstRow < lastTotalRow && isPricedBet(leg)),
    );
    if (sureLegs.length === 0) return legs;
    const areSeparated = (upper, lower) =>
        lines.slice(upper.lastRow + 1, lower.firstRow).some((line) => holds(line, "total", "terms"));
    return legs.filter((leg) => !areSeparated(leg, sureLegs[0]) && !areSeparated(sureLegs.at(-1), leg));
}

/** A leg above the slip's type and time stamp may belong to another slip that lies beside it. */
export function flagLegsAboveHeader(legs, lines) {
    const headerRow = lines.findIndex((line) => holds(line, "terms"));
    const legsAbove = legs.filter(({ lastRow }) => lastRow < headerRow);
    if (!isHeader(listNearbyLines(lines, headerRow, 2)) || legsAbove.length > legs.length / 2) return legs;
    return legs.map((leg) => (legsAbove.includes(leg) ? { ...leg, needsTotal: true } : leg));
}
