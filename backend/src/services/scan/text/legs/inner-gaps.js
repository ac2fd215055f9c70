// A slip spaces all of its legs alike, so a wider gap inside one shows a lost line or a missed boundary.
import { median } from "../../image/numbers.js";
import { holds } from "../lines/cells.js";
import { inDoubt } from "../wording/read-bet.js";
import { isSound } from "./bet.js";
import { readLegAt } from "./block.js";
import { isUnreadLine } from "./blurs.js";
import { gapBetween, getWidestGap } from "./spacing.js";

/** In line heights. */
const MIN_GAP_DIFFERENCE = 0.4;

/** The widest gap between the lines of `leg` that hold its match, bet, price or a blur. */
function getInnerGap(leg, lines) {
    const rows = leg.lines
        .filter((line) => holds(line, "match", "wording", "price", "blur"))
        .map((line) => lines.indexOf(line));
    return Math.max(0, getWidestGap(lines.slice(rows[0], rows.at(-1) + 1)));
}

/** A pick with no market implies one, unless its leg has room for a line that faded away. */
export function flagFadedMarkets(legs, lines) {
    const usualGap = median(lines.slice(1).map((line, row) => gapBetween(lines[row], line)));
    return legs.map((leg) => {
        const isBarePick = leg.bets.length === 1 && !leg.bets[0].named;
        const minPeerGap = Math.min(...legs.filter((other) => other !== leg).map((other) => getInnerGap(other, lines)));
        const hasRoom = isBarePick && getInnerGap(leg, lines) > (legs.length > 1 ? minPeerGap : usualGap) + 1;
        return hasRoom ? { ...leg, bets: [inDoubt(leg.bets[0], "unreadable")] } : leg;
    });
}

/** Where wide gaps separate the legs, an unreadable leg with such a gap inside it is two. */
export function splitMergedLegs(legs, lines, knowledge) {
    const outerGap = median(
        legs.slice(1).map((leg, index) => getWidestGap(lines.slice(legs[index].lastRow, leg.firstRow + 1))),
    );
    return legs.flatMap((leg) => {
        if (legs.length < 2 || leg.bets.length > 1 || isSound(leg.bets[0])) return leg;
        const peerGap = Math.max(...legs.filter((other) => other !== leg).map((other) => getInnerGap(other, lines)));
        const minBoundaryGap = (peerGap + outerGap) / 2;
        if (outerGap < peerGap + MIN_GAP_DIFFERENCE || getInnerGap(leg, lines) < minBoundaryGap) return leg;
        const rows = leg.lines.map((line) => lines.indexOf(line));
        const boundary = rows.findIndex(
            (row, index) => index > 0 && getWidestGap(lines.slice(rows[index - 1], row + 1)) >= minBoundaryGap,
        );
        const halves = [leg.lines.slice(0, boundary), leg.lines.slice(boundary)].map((half) =>
            readLegAt(half, lines, knowledge),
        );
        return halves.every((half) => half.teams || half.price.isLegible || half.lines.every(isUnreadLine))
            ? halves
            : leg;
    });
}
