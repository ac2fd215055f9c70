import { bandsOf, boxOfBand, boxesOf, liesOn } from "./boxes.js";
import { readCell } from "./cell.js";
import { findTextInGaps } from "./gap-text.js";
import { measureInk } from "./ink.js";
import { joinNeighbours } from "./join.js";
import { cellsNear, findMarks, getButtonInteriors } from "./marks.js";
import { maxBy } from "./numbers.js";
import { findSmudges, isSmudgedCell } from "./smudges.js";
import { isCertain, isLegible } from "./verdict.js";

const MAX_READ = 24;
// In line heights.
const WITHIN_WORD = 0.5;
const MIN_SMUDGED_LINE_LENGTH = 3;

/** A screen can hold both dark and light text, and each kind is sought near cells of that kind. */
function inksOf(cells) {
    const nearest = ({ y }) => maxBy(cells, ({ band }) => -Math.abs(band.y - y));
    const isCommon = (kind) => cells.filter(({ lightInk }) => lightInk === kind).length > cells.length / 4;
    const kinds = [false, true].filter(isCommon);
    return kinds.map((lightInk) => ({
        lightInk,
        belongs: (band) => kinds.length === 1 || nearest(band).lightInk === lightInk,
    }));
}

/** Reads the marks that can be sharp text, the pale ones last, and returns the cells that are certain. */
async function readMarks(networks, sheet, marks, cells, { lineHeight }) {
    const candidates = marks
        .filter(({ box, blurred }) => !blurred && box.height < 1.3 * lineHeight && !liesOn(box, boxesOf(cells)))
        .filter(({ band }) => band.length > 2 * lineHeight || cellsNear(cells, band, 1.5 * lineHeight).length > 0)
        .sort((first, second) => Boolean(first.pale) - Boolean(second.pale))
        .slice(0, MAX_READ);
    const readings = await Promise.all(candidates.map(({ band }) => readCell(networks, sheet, band)));
    return readings.filter(isCertain);
}

const joinCells = (cells) => joinNeighbours(bandsOf(cells), WITHIN_WORD, Infinity);

/** The detector can find just the "2.45" of 12.45, so an overlooked piece is read again with the cell it touches. */
function rejoin(networks, sheet, detected, overlooked) {
    const touched = detected.filter((cell) => overlooked.some((piece) => joinCells([cell, piece]).length === 1));
    const pieces = [...touched, ...overlooked];
    const cellOf = (band) => pieces.find((piece) => piece.band === band) ?? readCell(networks, sheet, band);
    return Promise.all([...detected.filter((cell) => !touched.includes(cell)), ...joinCells(pieces).map(cellOf)]);
}

const hasClearWord = ({ words }) => words.some(({ text, doubtful }) => /\p{L}{3}/u.test(text) && !doubtful);

/** Gaps can overlap, so the same text can be found twice. The longer cell is kept. */
function removeDuplicates(cells) {
    const longestFirst = cells.toSorted((first, second) => second.band.length - first.band.length);
    return longestFirst.filter(({ band }, index) => !liesOn(boxOfBand(band), boxesOf(longestFirst.slice(0, index))));
}

/** Whether a cell from a gap is text of its own, or the end of one of `detectedCells`. */
function isMissedText(cell, detectedCells) {
    if (detectedCells.some((detectedCell) => joinCells([detectedCell, cell]).length === 1)) return true;
    return (isCertain(cell) || hasClearWord(cell)) && !liesOn(boxOfBand(cell.band), boxesOf(detectedCells));
}

/**
 * Examines the ink outside the legible `readings`. Returns `cells`, which gain the text that the detector missed, and
 * the bands of unreadable text as `smudges`. `blackInkSheet` is `sheet` without its coloured ink.
 */
export async function readRemainingInk(networks, { sheet, blackInkSheet, isOnPaper }, readings, medianInk) {
    const smudgedCells = readings.filter((cell) => isSmudgedCell(cell, medianInk));
    const detectedCells = readings.filter((cell) => isLegible(cell) && !smudgedCells.includes(cell));
    const bands = bandsOf([...detectedCells, ...smudgedCells]);
    const { lineHeight } = medianInk;
    const missedCells = [];
    const smudges = [];
    for (const { lightInk, belongs } of inksOf(detectedCells)) {
        const ink = { ...medianInk, lightInk };
        const isInScope = (band) => isOnPaper(band) && belongs(band);
        const inkMap = await measureInk(sheet, ink);
        const gapBands = await findTextInGaps(networks, sheet, { bands, lineHeight, inkMap, isInScope });
        const gapCells = await Promise.all(gapBands.map((band) => readCell(networks, sheet, band)));
        const isSmudgedLine = (cell) =>
            cell.band.length > MIN_SMUDGED_LINE_LENGTH * lineHeight && isSmudgedCell(cell, ink);
        smudgedCells.push(...gapCells.filter(isSmudgedLine));
        missedCells.push(...removeDuplicates(gapCells.filter((cell) => isMissedText(cell, detectedCells))));

        const blackInkMap = blackInkSheet === sheet ? inkMap : await measureInk(blackInkSheet, ink);
        const readBoxes = boxesOf([...detectedCells, ...missedCells]);
        const marks = findMarks(blackInkSheet, blackInkMap, readBoxes, ink).filter(({ band }) => isInScope(band));
        missedCells.push(...(await readMarks(networks, sheet, marks, detectedCells, ink)));
        const unreadMarks = marks.filter(({ box }) => !liesOn(box, boxesOf(missedCells)));
        const buttonLabels = sheet.isScreenshot ? getButtonInteriors(unreadMarks, lineHeight) : [];
        missedCells.push(...(await readMarks(networks, sheet, buttonLabels, detectedCells, ink)));

        const cells = [...detectedCells, ...missedCells];
        const inkSmudges = await findSmudges(networks, blackInkSheet, { marks, cells, smudgedCells }, ink);
        smudges.push(...inkSmudges.filter(isInScope));
    }
    return { cells: (await rejoin(networks, sheet, detectedCells, missedCells)).filter(isLegible), smudges };
}
