// What a blurred line puts in doubt in the text that was read around it.
import { cellsOf, holds, isAllBlur } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { isWholeRow } from "./block.js";
import { LEG_ROLES } from "./costs.js";

export const isUnread = ({ role, doubts, text }) =>
    role === "blur" || (text.length > 3 && doubts.join(" ").length > text.length / 2);

export const isUnreadLine = (line) => line?.cells.length > 0 && line.cells.every(isUnread);

/** A time or a code may stay legible on a line whose other text is blurred. */
export const isBlurredLine = (line) =>
    holds(line, "blur") && cellsOf([line], ...LEG_ROLES).every(({ role }) => role === "blur");

export function hasInnerBlur({ lines }) {
    const readRows = [...lines.keys()].filter((row) => holds(lines[row], "match", "price", "wording", "plain"));
    return lines.slice(readRows[0], readRows.at(-1)).some(isAllBlur);
}

/** A pick with no market implies one, and a lone name is the player, unless the real one may be a blurred line nearby. */
export function flagBetsBesideBlur(leg, legs, lines) {
    const isSelfContained =
        leg.lines.some(isWholeRow) &&
        legs.length > 1 &&
        !legs.some(({ hasBetAbove, hasBetBelow }) => hasBetAbove || hasBetBelow);
    const nextLine = lines.slice(leg.lastRow + 1).find(({ cells }) => cells.length > 0);
    const neighbors = isSelfContained ? [] : [lines[leg.firstRow - 1], nextLine];
    if (![...leg.lines, ...neighbors].some(isUnreadLine)) return leg;
    const isLoneName = (player) => leg.lines.some(({ cells }) => cells.length === 1 && cells[0].text === player);
    // A combined pick names its market only by implication.
    const hasMarket = ({ named, market, cellCount, words }) =>
        named &&
        (market !== "combo" ||
            cellCount > 1 ||
            /[:(]| - /.test(words) ||
            (!isUnreadLine(lines[leg.firstRow - 1]) && !hasInnerBlur(leg)));
    const flagBet = (bet) =>
        (hasMarket(bet) || /\p{L}: /u.test(bet.words)) &&
        (bet.market !== "other" || (bet.hasPick && bet.cellCount <= 2))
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
