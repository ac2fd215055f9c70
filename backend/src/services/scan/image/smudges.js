import { ILLEGIBLE } from "../model/classes.js";
import { bandsOf, boxOfBand, boxesOf, intersect, liesOn } from "./boxes.js";
import { measureInk } from "./ink.js";
import { joinNeighbours } from "./join.js";
import { cellsNear, findMarks } from "./marks.js";
import { cutStrip, ridgeHeight } from "./strip.js";
import { getSoftnessFactor, isBlurred, isCertain } from "./verdict.js";
import { hasIllegibleGlyph, isAlphanumeric } from "./glyphs.js";

const MIN_RIDGE = 7;
const MIN_INLINE_SMUDGE_LIKELIHOOD = 0.9;
const WORD_GAP = 1;
// Heavy blur melts a row's lines into one cloud, which shows as text would if it were this much larger.
const CLOUD_SIZE = 2.2;
// In line heights.
const MIN_SMUDGED_CELL_LENGTH = 1.6;

/** Smeared or pixelated text keeps some sharp edges, but it loses contrast as blurred text does. */
function isUnreadableText(sheet, { box, band, blurred, pale }, { lineHeight, contrast, lightInk }) {
    const isWide = blurred ? box.width > lineHeight / 3 : pale && box.width > 2 * lineHeight;
    return isWide && ridgeHeight(cutStrip(sheet, band), lightInk) > Math.max(MIN_RIDGE, contrast / 15);
}

/** A crease or a stain lies anywhere, but text stands level with its neighbours or has room for a line of its own. */
function standsLikeText(band, cells, { lineHeight, lightInk }) {
    const beside = cellsNear(cells, band, lineHeight / 3);
    if (beside.length > 0) return beside.some((cell) => cell.lightInk === lightInk);
    const hasRoom = band.thickness > 1.3 * lineHeight || cellsNear(cells, band, 0.6 * lineHeight).length === 0;
    return hasRoom && band.length > 1.5 * lineHeight;
}

/** The part of a dark button above or below its light label looks like a smudge of dark ink, and vice versa. */
function isButtonPadding({ band }, cells, { lightInk }) {
    return boxesOf(cells.filter((cell) => cell.lightInk !== lightInk && isCertain(cell)))
        .map((box) => intersect(box, boxOfBand(band)))
        .some(({ width, height }) => height > 0 && width > 0.7 * band.length);
}

/** Whether a large blur lies over legible text or beside several legible lines. A blurred row replaces its lines. */
export function isShadow(box, cells, { lineHeight }) {
    const overlaps = boxesOf(cells.filter(isCertain))
        .filter((cellBox) => intersect(box, cellBox).height > 0.9 * cellBox.height)
        .map((cellBox) => intersect(box, cellBox));
    return overlaps.some(({ y, width }) => width > lineHeight || Math.abs(y - overlaps[0].y) > lineHeight / 2);
}

/** Whether a detected cell is so blurred that its text is noise. A short one stays a doubtful cell. */
export function isSmudgedCell(cell, medianInk) {
    const { band, words, contrast } = cell;
    if (words.length > 0 && words.every(({ text }) => text === ILLEGIBLE)) return true;
    const softness = cell.softness * getSoftnessFactor(contrast, medianInk);
    return (
        words.every(({ doubtful }) => doubtful) &&
        band.length > MIN_SMUDGED_CELL_LENGTH * medianInk.lineHeight &&
        isBlurred({ softness }, medianInk)
    );
}

/** Whether the recogniser finds print in `band`, legible or not. It finds none in a crease, a stain or a shadow. */
async function holdsPrint(networks, sheet, band, { cells, lineHeight }) {
    // A line of its own can be a whole row, so it needs less evidence.
    const minLikelihood = cellsNear(cells, band, lineHeight / 3).length > 0 ? MIN_INLINE_SMUDGE_LIKELIHOOD : 0;
    const paddedBand = {
        ...band,
        length: band.length + lineHeight / 2,
        thickness: Math.max(band.thickness, lineHeight),
    };
    const glyphs = await networks.recognise(cutStrip(sheet, paddedBand));
    return hasIllegibleGlyph(glyphs, minLikelihood) || glyphs.filter(isAlphanumeric).length > 1;
}

/** Returns the bands of unreadable text: `smudgedCells`, some of `marks`, and large blurs outside both and `cells`. */
export async function findSmudges(networks, sheet, { marks, cells, smudgedCells }, medianInk) {
    const { lineHeight } = medianInk;
    const cellBoxes = boxesOf(cells);
    const coarseInkMap = await measureInk(sheet, { ...medianInk, lineHeight: CLOUD_SIZE * lineHeight });
    const largeBlurs = findMarks(sheet, coarseInkMap, [...cellBoxes, ...boxesOf(marks)], medianInk).filter(
        ({ box, blurred, pale }) => blurred && pale && box.width > 3 * lineHeight && !isShadow(box, cells, medianInk),
    );
    const unreadableMarks = [...marks, ...largeBlurs].filter(
        (mark) =>
            !liesOn(mark.box, cellBoxes) &&
            !isButtonPadding(mark, cells, medianInk) &&
            isUnreadableText(sheet, mark, medianInk),
    );
    const candidates = joinNeighbours(bandsOf(unreadableMarks), WORD_GAP).filter((band) =>
        standsLikeText(band, cells, medianInk),
    );
    const verdicts = await Promise.all(
        candidates.map((band) => holdsPrint(networks, sheet, band, { cells, lineHeight })),
    );
    const markBands = candidates.filter((_, index) => verdicts[index]);
    const cellBands = bandsOf(smudgedCells).filter((band) => !liesOn(boxOfBand(band), markBands.map(boxOfBand)));
    return [...markBands, ...cellBands];
}
