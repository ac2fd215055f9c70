import { bandsOf, boxOfBand, boxesOf, liesOn } from "./boxes.js";
import { readCell } from "./cell.js";
import { findTextInGaps } from "./gap-text.js";
import { isAlphanumeric } from "./glyphs.js";
import { measureInk } from "./ink.js";
import { joinNeighbours } from "./join.js";
import { cellsNear, findMarks, getButtonInteriors } from "./marks.js";
import { maxBy } from "./numbers.js";
import { addInkRatio, isSmudgedCell, joinSmudges, probeUnreadInk, selectSmudges } from "./smudges.js";
import { locateGlyphs } from "./strip.js";
import { isCertain, isLegible } from "./verdict.js";

const MAX_MARK_COUNT = 60;
const GARBLED_TEXT_LIKELIHOOD = 0.85;
// In line heights.
const WITHIN_WORD = 0.5;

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

async function holdsText(networks, sheet, band) {
    const glyphs = await locateGlyphs(networks, sheet, { ...band, length: band.length + band.thickness / 2 });
    return glyphs.some(isAlphanumeric);
}

/** Reads the marks that can be text, and returns the cells that are certain. */
async function readMarks(networks, sheet, marks, cells, { lineHeight }) {
    const candidates = marks
        .filter(({ box }) => box.height < 1.3 * lineHeight && !liesOn(box, boxesOf(cells)))
        .filter(({ band }) => band.length > 2 * lineHeight || cellsNear(cells, band, 1.5 * lineHeight).length > 0)
        .slice(0, MAX_MARK_COUNT);
    const readMark = async ({ band }) => (await holdsText(networks, sheet, band)) && readCell(networks, sheet, band);
    return (await Promise.all(candidates.map(readMark))).filter((cell) => cell && isCertain(cell));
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

/** Lightly blurred print reads as doubtful letters, not as an illegible run. */
const isGarbled = ({ words }) => words.some(({ text, doubtful }) => /\p{L}{4}/u.test(text) && doubtful);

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
    const smudgedCells = readings.filter(isSmudgedCell);
    const detectedCells = readings.filter((cell) => isLegible(cell) && !smudgedCells.includes(cell));
    const bands = bandsOf([...detectedCells, ...smudgedCells]);
    const { lineHeight } = medianInk;
    const missedCells = [];
    const illegibleRuns = [];
    for (const { lightInk, belongs } of inksOf(detectedCells)) {
        const ink = { ...medianInk, lightInk };
        const isInScope = (band) => isOnPaper(band) && belongs(band);
        const inkMap = await measureInk(sheet, ink);
        const gapText = await findTextInGaps(networks, sheet, { bands, lineHeight, inkMap, isInScope });
        const gapCells = await Promise.all(gapText.textBands.map((band) => readCell(networks, sheet, band)));
        missedCells.push(...removeDuplicates(gapCells.filter((cell) => isMissedText(cell, detectedCells))));

        const blackInkMap = blackInkSheet === sheet ? inkMap : await measureInk(blackInkSheet, ink);
        const readBoxes = boxesOf([...detectedCells, ...missedCells]);
        const marks = findMarks(blackInkMap, readBoxes, ink).filter(({ band }) => isInScope(band));
        missedCells.push(...(await readMarks(networks, sheet, marks, detectedCells, ink)));
        const unreadMarks = marks.filter(({ box }) => !liesOn(box, boxesOf(missedCells)));
        const buttonLabels = sheet.isScreenshot ? getButtonInteriors(unreadMarks, lineHeight) : [];
        missedCells.push(...(await readMarks(networks, sheet, buttonLabels, detectedCells, ink)));

        const cells = [...detectedCells, ...missedCells];
        const addRuns = (runs) => illegibleRuns.push(...runs.map((run) => addInkRatio(run, cells, blackInkMap)));
        const garbledCells = gapCells.filter((cell) => isGarbled(cell) && !isMissedText(cell, detectedCells));
        addRuns([
            ...gapText.illegibleRuns,
            ...garbledCells.map(({ band }) => ({ ...band, likelihood: GARBLED_TEXT_LIKELIHOOD })),
        ]);
        const knownSmudges = [...bandsOf(smudgedCells), ...selectSmudges(illegibleRuns, cells)];
        const unreadInk = { marks, cells, knownSmudges, isInScope };
        addRuns(await probeUnreadInk(networks, blackInkSheet, unreadInk, ink));
    }
    const cells = (await rejoin(networks, sheet, detectedCells, missedCells)).filter(isLegible);
    return { cells, smudges: joinSmudges([...bandsOf(smudgedCells), ...selectSmudges(illegibleRuns, cells)]) };
}
