// Text in the header or the footer can look like a leg: a shop above its town, or a decree with its number.
import { cellsOf, holds, isPriced, listNearbyLines } from "../lines/cells.js";
import { isSound } from "./bet.js";

const hasEvidence = ({ teams, bets, lines }, { isTeam }) =>
    bets.some((bet) => isSound(bet) || (teams && bet.hasPick)) ||
    cellsOf(lines, "blur").length > 0 ||
    Boolean(teams && Object.values(teams).every(isTeam));

const isPricedBet = ({ bets, lines }) =>
    lines.some(isPriced) && (cellsOf(lines, "match").length > 0 || bets.some(({ named, hasPick }) => named && hasPick));

/** Drops the legs that have no sure bet or match, and that a total or the slip's type separates from the others. */
export function dropFringeLegs(legs, lines, knowledge) {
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
    const isHeader = listNearbyLines(lines, headerRow, 2).some(({ cells }) =>
        cells.some((cell) => cell.isColumnHeader || cell.isStamp || cell.isPlacing),
    );
    const legsAbove = legs.filter(({ lastRow }) => lastRow < headerRow);
    if (!isHeader || legsAbove.length > legs.length / 2) return legs;
    return legs.map((leg) => (legsAbove.includes(leg) ? { ...leg, needsTotal: true } : leg));
}
