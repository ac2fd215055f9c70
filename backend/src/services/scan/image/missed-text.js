// Reads the text that the detector missed.
import { bandsOf, boxOfBand, boxesOf, liesOn } from "./boxes.js";
import { readCell } from "./cell.js";
import { isAlphanumeric } from "./glyphs.js";
import { areNeighbours, joinNeighbours } from "./join.js";
import { cellsNear, getButtonInteriors } from "./marks.js";
import { locateGlyphs } from "./strip.js";
import { isCertain } from "./verdict.js";

const MAX_MARK_COUNT = 60;
const GARBLED_TEXT_LIKELIHOOD = 0.85;
// In line heights.
const WITHIN_WORD = 0.5;

async function holdsText(networks, sheet, band) {
    const glyphs = await locateGlyphs(networks, sheet, { ...band, length: band.length + band.thickness / 2 });
    return glyphs.some(isAlphanumeric);
}

/** Reads the marks that can be text, and returns the cells that are certain. */
async function readCertainMarks(networks, sheet, marks, cells, { lineHeight }) {
    const candidates = marks
        .filter(({ box }) => box.height < 1.3 * lineHeight && !liesOn(box, boxesOf(cells)))
        .filter(({ band }) => band.length > 2 * lineHeight || cellsNear(cells, band, 1.5 * lineHeight).length > 0)
        .slice(0, MAX_MARK_COUNT);
    const readMark = async ({ band }) => (await holdsText(networks, sheet, band)) && readCell(networks, sheet, band);
    return (await Promise.all(candidates.map(readMark))).filter((cell) => cell && isCertain(cell));
}

/** Returns the cells that `marks` hold, and on a screenshot the labels of those that are buttons. */
export async function readMarks(networks, sheet, marks, detectedCells, ink) {
    const cells = await readCertainMarks(networks, sheet, marks, detectedCells, ink);
    if (!sheet.isUprightScreenshot) return cells;
    const unreadMarks = marks.filter(({ box }) => !liesOn(box, boxesOf(cells)));
    const buttonInteriors = getButtonInteriors(unreadMarks, ink.lineHeight);
    return [...cells, ...(await readCertainMarks(networks, sheet, buttonInteriors, detectedCells, ink))];
}

const areTouching = (first, second) => areNeighbours(first.band, second.band, WITHIN_WORD, Infinity);

const joinCells = (cells) => joinNeighbours(bandsOf(cells), WITHIN_WORD, Infinity);

/** The detector can find just the "2.45" of 12.45, so an overlooked piece is read again with the cell it touches. */
export function mergeMissedCells(networks, sheet, detected, overlooked) {
    const touched = detected.filter((cell) => overlooked.some((piece) => areTouching(cell, piece)));
    const pieces = [...touched, ...overlooked];
    const cellOf = (band) => pieces.find((piece) => piece.band === band) ?? readCell(networks, sheet, band);
    return Promise.all([...detected.filter((cell) => !touched.includes(cell)), ...joinCells(pieces).map(cellOf)]);
}

const hasClearWord = ({ words }) => words.some(({ text, doubtful }) => /\p{L}{3}/u.test(text) && !doubtful);

/** Lightly blurred print reads as doubtful letters, not as an illegible run. */
const isGarbled = ({ words }) => words.some(({ text, doubtful }) => /\p{L}{4}/u.test(text) && doubtful);

/** Gaps can overlap, so the same text can be found twice. The longer cell is kept. */
function removeDuplicates(cells) {
    const longestFirst = cells.toSorted((first, second) => second.band.length - first.band.length);
    return longestFirst.filter(({ band }, index) => !liesOn(boxOfBand(band), boxesOf(longestFirst.slice(0, index))));
}

/** Whether a cell from a gap is text of its own, or the end of one of `detectedCells`. */
function isMissedText(cell, detectedCells) {
    if (detectedCells.some((detectedCell) => areTouching(detectedCell, cell))) return true;
    return (isCertain(cell) || hasClearWord(cell)) && !liesOn(boxOfBand(cell.band), boxesOf(detectedCells));
}

/** Reads the `textBands` of `findTextInGaps`. Returns the new `cells`, and the blurred ones as `garbledRuns`. */
export async function readGapText(networks, sheet, textBands, detectedCells) {
    const cells = await Promise.all(textBands.map((band) => readCell(networks, sheet, band)));
    const missedCells = cells.filter((cell) => isMissedText(cell, detectedCells));
    const garbledCells = cells.filter((cell) => isGarbled(cell) && !missedCells.includes(cell));
    return {
        cells: removeDuplicates(missedCells),
        garbledRuns: garbledCells.map(({ band }) => ({ ...band, likelihood: GARBLED_TEXT_LIKELIHOOD })),
    };
}
