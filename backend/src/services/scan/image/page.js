import { fitBend } from "./bend.js";
import { bandsOf, boxOfBand, inPixels } from "./boxes.js";
import { readCell } from "./cell.js";
import { detectBands } from "./detect.js";
import { joinNeighbours } from "./join.js";
import { withLeftovers } from "./leftovers.js";
import { liftShadows } from "./lighting.js";
import { groupLines } from "./lines.js";
import { sum } from "./numbers.js";
import { runsAlong } from "./orient.js";
import { findPaper } from "./paper.js";
import { straighten } from "./straighten.js";
import { describeCell, isLegible, markHighlights, usualInk } from "./verdict.js";

const DETECTED_LINE_HEIGHT = 22;
const MAX_DETECTED_PIXELS = 4_000_000;
// In line heights. The longest slips hold half as much, and reading a newspaper would hold up the queue.
const MAX_TEXT_LENGTH = 3000;
// Bands this close would each read a letter of the other.
const TOUCHING = 0.15;

async function findBands(networks, sheet, lineHeight) {
    const scale = Math.min(
        DETECTED_LINE_HEIGHT / lineHeight,
        Math.sqrt(MAX_DETECTED_PIXELS / (sheet.width * sheet.height)),
    );
    const bands = (await detectBands(networks, sheet, scale)).filter((band) => runsAlong(band, 0));
    return joinNeighbours(bands, TOUCHING);
}

function toPage({ width, height }, { cells, smudges }, usual) {
    const drop = fitBend(bandsOf(cells));
    const levelBox = (band) => inPixels(boxOfBand({ ...band, y: band.y - drop(band.x, band.y) }));
    const smudged = smudges.map(levelBox);
    const described = cells.map((cell) => describeCell(cell, levelBox(cell.band), smudged, usual));
    return { width, height, lines: groupLines(described).map(markHighlights), smudges: smudged };
}

async function readSheet(networks, { sheet: asLit, lineHeight, shadowed, stretch }) {
    const sheet = shadowed ? await liftShadows(asLit, lineHeight) : asLit;
    const found = await findBands(networks, sheet, lineHeight);
    if (found.length === 0) return null;

    const { width, height } = sheet;
    const isOnPaper = await findPaper(asLit, { angle: 0, lineHeight }, { x: 0, y: 0, width, height }, found);
    const bands = found.filter(isOnPaper);
    if (sum(bands.map(({ length, thickness }) => length / thickness)) > MAX_TEXT_LENGTH) return null;

    const readings = await Promise.all(bands.map((band) => readCell(networks, sheet, band, stretch)));
    const detected = readings.filter(isLegible);
    if (detected.length === 0) return null;

    const usual = usualInk(detected);
    return { sheet, page: toPage(sheet, await withLeftovers(networks, sheet, detected, usual, isOnPaper), usual) };
}

/**
 * Reads a photo into a `page`, `{ width, height, lines: [{ box, cells }], smudges }`, whose boxes are in the pixels
 * of the straightened `sheet`. A smudge is the box of ink that is too blurred to read. Null when there is no text,
 * or far more than a slip holds.
 */
export async function readPage(networks, photo) {
    const straight = await straighten(networks, photo);
    return straight && readSheet(networks, straight);
}
