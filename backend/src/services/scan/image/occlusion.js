import { getByteQuantile, range } from "./numbers.js";
import { cutStrip, measureStrip } from "./strip.js";

const HEIGHT_FACTOR = 1.3;
// Rows are compared as a whole, so a narrow strip is enough.
const STRETCH = 0.4;
const MIN_OVERLAY_CONTRAST = 10;
// The rows of a strip over which resampling spreads the overlay's edge.
const EDGE_ROW_COUNT = 2;
const CORNER_COLUMN_COUNT = 10;

/**
 * Whether a fixed header or footer, or the image's edge, cuts off the top or bottom of a band's text on a screenshot.
 * The network reads 7/4 without its top as 1/4, with full confidence.
 */
export function isOccluded(sheet, band) {
    const thickness = HEIGHT_FACTOR * band.thickness;
    const strip = cutStrip(sheet, { ...band, thickness, length: band.length + thickness / 4, angle: 0 }, STRETCH);
    const { ink } = measureStrip(strip);
    const rows = range(0, strip.height - 1).map((y) => ink.subarray(y * strip.width, (y + 1) * strip.width));
    const middleRow = rows[strip.height / 2];
    const textContrast = Math.max(...middleRow);
    // Dense, soft text shifts the strip's background colour, and blank pixels then measure as this much ink.
    const blankLevel = Math.min(middleRow[0], middleRow.at(-1));
    const isOverlayRow = (row) => getByteQuantile(row, 0.05) > blankLevel + MIN_OVERLAY_CONTRAST;
    // The ends of a row can hold the rounded corners of a button.
    const margin = Math.min(CORNER_COLUMN_COUNT, strip.width / 4);
    const hasText = (row) => Math.max(...row.subarray(margin, -margin)) > textContrast / 2;

    function isEdgeOccluded(orderedRows, isOutsideSheet) {
        const overlayRowCount = orderedRows.findIndex((row) => !isOverlayRow(row));
        if (overlayRowCount === 0) return isOutsideSheet && hasText(orderedRows[0]);
        return (
            overlayRowCount > 0 &&
            overlayRowCount < strip.height / 2 &&
            hasText(orderedRows[overlayRowCount + EDGE_ROW_COUNT])
        );
    }

    return (
        isEdgeOccluded(rows, band.y < thickness / 2) ||
        isEdgeOccluded(rows.toReversed(), band.y + thickness / 2 > sheet.height)
    );
}
