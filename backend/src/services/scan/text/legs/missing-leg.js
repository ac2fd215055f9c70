// What the totals and the leg counter say of a leg that may be missing: where it lay, or that there is none.
import { bottomOf, middleOf } from "../../image/boxes.js";
import { maxBy } from "../../image/numbers.js";
import { isRead, multiplyPrices } from "../arithmetic.js";
import { cellsOf, holds, isPriced } from "../lines/cells.js";
import { MIN_NET_RATIO } from "../mismatches.js";
import { inDoubt } from "../wording/read-bet.js";
import { isUnreadLine } from "./blurs.js";
import { findBodyEdges, listBodyLines } from "./measure-legs.js";
import { boxAround, regionOf } from "./spacing.js";

const MIN_MERGED_HEIGHT_RATIO = 1.7;

/** The tallest stretch of `lines` with no readable text, as a region, if one of `legs` fits there. */
function findEmptyRegion(legs, lines) {
    const [headerRow, footerRow] = findBodyEdges(legs, lines);
    const readLines = lines
        .slice(headerRow < 0 ? legs[0].firstRow : headerRow, Math.max(footerRow, legs.at(-1).lastRow) + 1)
        .filter((line) => !isUnreadLine(line));
    const column = boxAround(legs.map(({ region }) => region));
    const regions = readLines.slice(1).flatMap(({ page, box }, index) => {
        const y = bottomOf(readLines[index].box);
        return page === readLines[index].page ? { page, box: { ...column, y, height: box.y - y } } : [];
    });
    const region = maxBy(regions, ({ box }) => box.height);
    const minLegHeight = Math.min(...legs.map((leg) => leg.region.box.height));
    return region?.box.height >= Math.max(minLegHeight, 2.5 * legs[0].lines[0].box.height) ? region : undefined;
}

/** The region of the first line between the header and the footer that has part of a bet and is in none of `legs`. */
function findUnclaimedRegion(legs, lines) {
    const line = listBodyLines(legs, lines).find(
        (bodyLine) =>
            (holds(bodyLine, "wording") || isPriced(bodyLine)) && legs.every((leg) => !leg.lines.includes(bodyLine)),
    );
    return line && regionOf([line]);
}

/** The leg of one bet that is far taller than the others, as it holds the lines of two. */
function findMergedLeg(legs) {
    const [tallest, runnerUp] = legs
        .filter(({ bets }) => bets.length === 1)
        .toSorted((a, b) => b.region.box.height - a.region.box.height);
    if (!runnerUp || tallest.lines.length <= runnerUp.lines.length) return undefined;
    return tallest.region.box.height > MIN_MERGED_HEIGHT_RATIO * runnerUp.region.box.height ? tallest : undefined;
}

/** Moves a lone "not_shown" leg from the end of `legs` to where the slip has room for it, and flags a leg that holds its lines. */
export function positionMissingLeg(legs, lines) {
    const [missingLeg, shownLegs] = [legs.at(-1), legs.slice(0, -1)];
    const areLocated = shownLegs.length > 0 && shownLegs.every((leg) => leg.region && leg.lines.length > 0);
    if (!areLocated || missingLeg.price.doubt !== "not_shown") return legs;

    const mergedLeg = findMergedLeg(shownLegs);
    if (mergedLeg) {
        const { region, bets, price, lines: legLines } = mergedLeg;
        const halves = [
            { ...mergedLeg, bets: [inDoubt(bets[0], "ambiguous")], price: { ...price, doubt: "ambiguous" } },
            { ...missingLeg, region },
        ];
        const hasLowerMatch = cellsOf(legLines, "match").some(({ box }) => middleOf(box) > middleOf(region.box));
        return shownLegs.toSpliced(shownLegs.indexOf(mergedLeg), 1, ...(hasLowerMatch ? halves.reverse() : halves));
    }
    const region = findUnclaimedRegion(shownLegs, lines) ?? findEmptyRegion(shownLegs, lines);
    if (!region) return legs;
    const isAbove = ({ page, box }) => page < region.page || (page === region.page && box.y < region.box.y);
    return shownLegs.toSpliced(shownLegs.filter((leg) => isAbove(leg.region)).length, 0, { ...missingLeg, region });
}

/** Drops the blank rows of a slip whose counter and return both leave no room for them, although a fee lowers the return. */
export function dropUncountedRows(legs, { legCount, stake, potentialReturn }) {
    const shownLegs = legs.filter(({ teams, lines }) => teams || lines.length > 0);
    if (legCount !== shownLegs.length || !shownLegs.every((leg) => leg.teams && isRead(leg))) return legs;
    const netRatio = potentialReturn / (stake * multiplyPrices(shownLegs));
    return netRatio >= MIN_NET_RATIO && netRatio < 1 ? shownLegs : legs;
}
