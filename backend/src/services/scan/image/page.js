import { correctColumnBars } from "./bars.js";
import { fitBend } from "./bend.js";
import { bandsOf, boxOfBand, inPixels } from "./boxes.js";
import { readCell } from "./cell.js";
import { dropOutColours } from "./colour-dropout.js";
import { detectBands } from "./detect.js";
import { joinTouchingBands } from "./join.js";
import { readRemainingInk } from "./leftovers.js";
import { liftShadows } from "./lighting.js";
import { groupLines } from "./lines.js";
import { removeFalseSpaces } from "./monospace.js";
import { sum } from "./numbers.js";
import { runsAlong } from "./orient.js";
import { clipToPaper, findPaper } from "./paper.js";
import { detectFrontText, findUndetectedBands } from "./show-through.js";
import { doubtStampedWords } from "./stamps.js";
import { straightenPhoto } from "./straighten.js";
import { describeCell, isLegible, markHighlights, usualInk } from "./verdict.js";
import { isBackgroundPrint, isWatermark } from "./watermark.js";

const DETECTED_LINE_HEIGHT = 22;
const MAX_DETECTED_PIXELS = 4_000_000;
// In line heights. The longest slips hold half as much, and reading a newspaper would hold up the queue.
const MAX_TEXT_LENGTH = 3000;

/**
 * Returns `{ bands, undetectedBands, isOnPaper, blackInkSheet }` for `sheet`, a lit copy of the `straightened` one, or
 * null without text. On paper, text is detected without the coloured ink.
 */
async function detectText(networks, sheet, straightened) {
    const { lineHeight } = straightened;
    const { width, height, paperColour } = sheet;
    const blackInkSheet = paperColour ? dropOutColours(sheet, paperColour) : sheet;
    const scale = Math.min(DETECTED_LINE_HEIGHT / lineHeight, Math.sqrt(MAX_DETECTED_PIXELS / (width * height)));
    const bands = (await detectBands(networks, blackInkSheet, scale)).filter((band) => runsAlong(band, 0));
    if (bands.length === 0) return null;

    // The straightened sheet has more text to judge the paper's edges by, and the survey a wider view.
    const [isWithinEdges, undetectedBands] = await Promise.all([
        findPaper(straightened.sheet, bands),
        findUndetectedBands(sheet, bands, lineHeight),
    ]);
    const isOnPaper = (band) => isWithinEdges(band) && !straightened.isOuterPrint(band);
    return {
        bands: joinTouchingBands(bands.filter(isOnPaper).map((band) => clipToPaper(band, isOnPaper))),
        undetectedBands: undetectedBands.filter(isOnPaper),
        isOnPaper,
        blackInkSheet,
    };
}

function toPage({ width, height }, { cells, smudges }) {
    const drop = fitBend(bandsOf(cells));
    const levelBox = (band) => inPixels(boxOfBand({ ...band, y: band.y - drop(band.x, band.y) }));
    const smudged = smudges.map(levelBox);
    const described = cells.map((cell) => describeCell(cell, levelBox(cell.band), smudged));
    return { width, height, lines: groupLines(described).map(markHighlights), smudges: smudged };
}

async function readSheet(networks, straightened) {
    const { lineHeight, shadowed, stretch } = straightened;
    const litSheet = shadowed ? await liftShadows(straightened.sheet, lineHeight) : straightened.sheet;
    const detectSheetText = (raster) => detectText(networks, raster, straightened);
    // Show-through that was too faint for the survey can appear at this resolution.
    const { raster: sheet, detection } = straightened.detection
        ? { raster: litSheet, detection: straightened.detection }
        : await detectFrontText(networks, litSheet, detectSheetText);
    if (!detection) return null;

    const { bands, isOnPaper, blackInkSheet = sheet } = detection;
    if (sum(bands.map(({ length, thickness }) => length / thickness)) > MAX_TEXT_LENGTH) return null;

    const readings = await Promise.all(bands.map((band) => readCell(networks, sheet, band, stretch)));
    if (!readings.some(isLegible)) return null;

    const medianInk = usualInk(readings.filter(isLegible));
    const foreground = readings.filter((cell) => !isBackgroundPrint(cell, medianInk));
    const { cells, smudges } = await readRemainingInk(
        networks,
        { sheet, blackInkSheet, isOnPaper },
        foreground,
        medianInk,
    );
    const slipCells = correctColumnBars(sheet, removeFalseSpaces(cells), medianInk.lineHeight)
        .filter((cell) => isLegible(cell) && !isWatermark(cell, lineHeight))
        .map((cell) => doubtStampedWords(cell, medianInk));
    if (slipCells.length === 0) return null;
    return { sheet, page: toPage(sheet, { cells: slipCells, smudges }) };
}

/**
 * Reads a photo into a `page`, `{ width, height, lines: [{ box, cells }], smudges }`, whose boxes are in the pixels
 * of the straightened `sheet`. A smudge is the box of ink that is too blurred to read. Null when there is no text,
 * or far more than a slip holds.
 */
export async function readPage(networks, photo) {
    const straightened = await straightenPhoto(networks, photo);
    return straightened && readSheet(networks, straightened);
}
