import { bandsOf, boxesOf, liesOn } from "./boxes.js";
import { readCell } from "./cell.js";
import { measureInk } from "./ink.js";
import { joinNeighbours } from "./join.js";
import { cellsNear, findGlyphsInNoise, findMarks, getButtonInteriors } from "./marks.js";
import { maxBy } from "./numbers.js";
import { removePenMarks } from "./pen.js";
import { findSmudges, isSmudgedCell } from "./smudges.js";
import { isCertain, isLegible } from "./verdict.js";

const MAX_READ = 24;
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

/** The detector can find just the "2.45" of 12.45, so an overlooked piece is read again with the cell it touches. */
function rejoin(networks, sheet, detected, overlooked) {
    const joined = (cells) => joinNeighbours(bandsOf(cells), WITHIN_WORD, Infinity);
    const touched = detected.filter((cell) => overlooked.some((piece) => joined([cell, piece]).length === 1));
    const pieces = [...touched, ...overlooked];
    const cellOf = (band) => pieces.find((piece) => piece.band === band) ?? readCell(networks, sheet, band);
    return Promise.all([...detected.filter((cell) => !touched.includes(cell)), ...joined(pieces).map(cellOf)]);
}

/**
 * Examines the ink outside the legible `readings`. Returns `cells`, which gain its sharp text (mostly single
 * characters such as the pick "1"), and the bands of its unreadable text as `smudges`.
 */
export async function readRemainingInk(networks, sheet, readings, medianInk, isOnPaper) {
    const smudgedCells = readings.filter((cell) => isSmudgedCell(cell, medianInk));
    const detectedCells = readings.filter((cell) => isLegible(cell) && !smudgedCells.includes(cell));
    const detectedBoxes = boxesOf(detectedCells);
    const missedCells = [];
    const smudges = [];
    for (const { lightInk, belongs } of inksOf(detectedCells)) {
        const ink = { ...medianInk, lightInk };
        const surface = lightInk ? sheet : removePenMarks(sheet);
        const isInScope = (band) => isOnPaper(band) && belongs(band);
        const inkMap = await measureInk(surface, ink);
        const marks = findMarks(surface, inkMap, detectedBoxes, ink).filter(({ band }) => isInScope(band));
        missedCells.push(...(await readMarks(networks, surface, marks, detectedCells, ink)));
        const unreadMarks = marks.filter(({ box }) => !liesOn(box, boxesOf(missedCells)));
        const hiddenGlyphs = sheet.isScreenshot
            ? getButtonInteriors(unreadMarks, ink.lineHeight)
            : findGlyphsInNoise(inkMap, [...detectedCells, ...missedCells], marks, ink).filter(({ band }) =>
                  isInScope(band),
              );
        missedCells.push(...(await readMarks(networks, surface, hiddenGlyphs, detectedCells, ink)));
        const cells = [...detectedCells, ...missedCells];
        smudges.push(...(await findSmudges(surface, { marks, cells, smudgedCells }, ink)).filter(isInScope));
    }
    return { cells: (await rejoin(networks, sheet, detectedCells, missedCells)).filter(isLegible), smudges };
}
