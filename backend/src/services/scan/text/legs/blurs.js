// What a blurred line puts in doubt in the text that was read around it.
import { cellsOf, holds, isAllBlur } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { isWholeRow } from "./block.js";

export const isUnread = ({ role, doubts, text }) =>
    role === "blur" || (text.length > 3 && doubts.join(" ").length > text.length / 2);

const isUnreadLine = (line) => line?.cells.length > 0 && line.cells.every(isUnread);

function hasInnerBlur({ lines }) {
    const readRows = [...lines.keys()].filter((row) => holds(lines[row], "match", "price", "wording", "plain"));
    return lines.slice(readRows[0], readRows.at(-1)).some(isAllBlur);
}

/** A pick with no market implies one, and a lone name is the player, unless the real one may be a blurred line nearby. */
export function flagBetsBesideBlur(leg, legs, lines) {
    const isSelfContained =
        leg.lines.some(isWholeRow) && !legs.some(({ hasBetAbove, hasBetBelow }) => hasBetAbove || hasBetBelow);
    const neighbors = isSelfContained ? [] : [lines[leg.firstRow - 1], lines[leg.lastRow + 1]];
    if (![...leg.lines, ...neighbors].some(isUnreadLine)) return leg;
    const isLoneName = (player) => leg.lines.some(({ cells }) => cells.length === 1 && cells[0].text === player);
    const flagBet = (bet) =>
        bet.named && (bet.market !== "other" || bet.hasPick)
            ? { ...bet, isPlayerUnclear: bet.isPlayerUnclear || isLoneName(bet.player) }
            : inDoubt(bet, "unreadable");
    // Two unknown names may be a title above the blurred match.
    const mayBeTitle = hasInnerBlur(leg) && cellsOf(leg.lines, "match").some(({ isKnown }) => !isKnown);
    return {
        ...leg,
        bets: leg.bets.map(flagBet),
        isPairingUnclear: leg.isPairingUnclear || (mayBeTitle && leg.bets.length === 1),
    };
}

/** Whether the match or most bets of `leg` are unreadable, and a doubtfully read number in it could be its real price. */
function mayHidePrice({ teams, bets, lines }) {
    const isUnreadable = !teams || bets.filter(({ doubts }) => doubts.market).length > bets.length / 2;
    const doubtfulWords = lines.flatMap(({ cells }) => cells.flatMap(({ doubts }) => doubts));
    return isUnreadable && doubtfulWords.some((word) => /\d.*\d/.test(word));
}

/**
 * Flags the fields of `leg` that only the printed total could confirm. A blurred line inside it may be the boundary of
 * another leg, so that the match, bets and price on its two sides do not belong together.
 */
export function flagUnconfirmedLeg(leg) {
    const price = { ...leg.price, doubt: leg.price.doubt ?? "ambiguous" };
    if (hasInnerBlur(leg) || leg.needsTotal) return { ...leg, price, isPairingUnclear: Boolean(leg.teams) };
    return mayHidePrice(leg) ? { ...leg, price } : leg;
}
