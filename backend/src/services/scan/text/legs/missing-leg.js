// What the totals and the leg counter say of a leg that may be missing: where it lay, or that there is none.
import { bottomOf } from "../../image/boxes.js";
import { maxBy } from "../../image/numbers.js";
import { isRead, multiplyPrices } from "../arithmetic.js";
import { endsHeader, holds } from "../lines/cells.js";
import { MIN_NET_RATIO } from "../mismatches.js";
import { isUnread } from "./blurs.js";
import { boxAround } from "./spacing.js";

/** The stretches between the header and the footer with no readable text, as `{ row, page, y, height }`. */
function listEmptySpans(legs, lines) {
    const headerRow = lines.findLastIndex((line, row) => row < legs[0].firstRow && endsHeader(line));
    const footerRow = lines.findIndex((line, row) => row > legs.at(-1).lastRow && holds(line, "total", "terms"));
    const readLines = lines
        .slice(headerRow < 0 ? legs[0].firstRow : headerRow, Math.max(footerRow, legs.at(-1).lastRow) + 1)
        .filter(({ cells }) => cells.length === 0 || !cells.every(isUnread));
    return readLines.slice(1).flatMap((line, index) => {
        const y = bottomOf(readLines[index].box);
        const span = { row: lines.indexOf(line), page: line.page, y, height: line.box.y - y };
        return line.page === readLines[index].page ? span : [];
    });
}

/** Moves a lone "not_shown" leg from the end of `legs` to the tallest empty stretch, if a leg fits there. */
export function positionMissingLeg(legs, lines) {
    const [missingLeg, shownLegs] = [legs.at(-1), legs.slice(0, -1)];
    const areLocated = shownLegs.length > 0 && shownLegs.every((leg) => leg.region && leg.lines.length > 0);
    if (!areLocated || missingLeg.price.doubt !== "not_shown") return legs;
    const span = maxBy(listEmptySpans(shownLegs, lines), ({ height }) => height);
    const minLegHeight = Math.min(...shownLegs.map(({ region }) => region.box.height));
    if (!span || span.height < Math.max(minLegHeight, 2.5 * shownLegs[0].lines[0].box.height)) return legs;
    const box = { ...boxAround(shownLegs.map(({ region }) => region)), y: span.y, height: span.height };
    const index = shownLegs.filter(({ firstRow }) => firstRow < span.row).length;
    return shownLegs.toSpliced(index, 0, { ...missingLeg, region: { page: span.page, box } });
}

/** Drops the blank rows of a slip whose counter and return both leave no room for them, although a fee lowers the return. */
export function dropUncountedRows(legs, { legCount, stake, potentialReturn }) {
    const shownLegs = legs.filter(({ teams, lines }) => teams || lines.length > 0);
    if (legCount !== shownLegs.length || !shownLegs.every((leg) => leg.teams && isRead(leg))) return legs;
    const netRatio = potentialReturn / (stake * multiplyPrices(shownLegs));
    return netRatio >= MIN_NET_RATIO && netRatio < 1 ? shownLegs : legs;
}
