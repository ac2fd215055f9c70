// A list of bets, or a pile of slips, shows the footer of the bet above and the heading of the bet below.
import { getWidestGap } from "../legs/spacing.js";
import { cellsOf, hasAmount, holds, isPriced } from "./cells.js";

/** In line heights. */
const MIN_GAP_BETWEEN_SLIPS = 1.5;

const isHeading = (line) => cellsOf([line], "terms").some(({ isFold, isMultiple }) => isFold || isMultiple);

const isFooter = (lines) => hasAmount(lines, "stake") && hasAmount(lines, "potentialReturn");

/**
 * Drops the totals above a slip's heading, and a second heading below its footer with all that follows. A neighbor
 * that shows a match or a price is kept, so that no leg is lost.
 */
export function dropAdjacentSlips(lines) {
    const isLegLine = (line) => isPriced(line) || line.cells.some(({ strength }) => strength >= 2);
    const [firstRow, lastRow] = [lines.findIndex(isLegLine), lines.findLastIndex(isLegLine)];
    const headingRow = lines.findLastIndex((line, row) => row < firstRow && isHeading(line));
    if (headingRow < 0 || !isFooter(lines.slice(lastRow))) return lines;

    function followsTotals(row) {
        const totalRow = lines.slice(0, row).findLastIndex((line) => holds(line, "total"));
        return getWidestGap(lines.slice(totalRow, row + 1)) > MIN_GAP_BETWEEN_SLIPS;
    }
    const startRow =
        hasAmount(lines.slice(0, headingRow), "potentialReturn") && followsTotals(headingRow) ? headingRow : 0;
    const endRow = lines.findIndex(
        (line, row) => row > lastRow && isHeading(line) && isFooter(lines.slice(lastRow, row)) && followsTotals(row),
    );
    return lines.slice(startRow, endRow < 0 ? undefined : endRow);
}
