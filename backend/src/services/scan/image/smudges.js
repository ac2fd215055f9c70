import { ILLEGIBLE } from "../model/classes.js";
import { bandsOf, boxOfBand, boxesOf, intersect, liesOn } from "./boxes.js";
import { getMeanDepth, measureInk } from "./ink.js";
import { areNeighbours, joinNeighbours } from "./join.js";
import { cellsNear, findMarks } from "./marks.js";
import { getMean, median } from "./numbers.js";
import { getBackgroundColour } from "./raster.js";
import { MEASURING_STRETCH, cutStrip, locateGlyphs } from "./strip.js";
import { isCertain } from "./verdict.js";

// Heavy blur melts a row's lines into one cloud, which shows as text would if it were this much larger.
const CLOUD_SIZE = 2.2;
const MAX_CANDIDATE_COUNT = 40;
// In line heights.
const WORD_GAP = 1;
const RUN_PADDING = 0.5;
const MAX_TOUCHING_GAP = 0.3;
const SMUDGE_LIMITS = { minLikelihood: 0.8, minLength: 1.3 };
const CELL_END_LIMITS = { minLikelihood: 0.75, minLength: 0.8 };
// Under a highlighter, colour dropout removes the ink of a blurred line too.
const LONG_RUN_LIMITS = { minLikelihood: 0.9, minLength: 10 };
const BLURRED_LINE_LIMITS = { minLikelihood: 0.95, minLength: 4 };
// Blur spreads the ink of text but keeps most of it. A halo or a tint has far less.
const MIN_INK_RATIO = 0.45;
// Relative to the contrast of the text beside it. Blurred print measures 0.2 or more.
const MAX_SHADING_CONTRAST = 0.1;
const NEARBY_CELL_COUNT = 5;
// Mottled light gives many faint, unlikely runs, and a few short likely ones.
const MAX_UNLIKELY_RUN_COUNT = 7;
const MOTTLED_PAGE_LIMITS = { minLikelihood: 0.9, minLength: 2.2 };

/** Returns a band with a `likelihood` for each illegible run among the `glyphs` of `band`, which come from `locateGlyphs`. */
export function listIllegibleRuns(band, glyphs) {
    return glyphs
        .filter(({ character }) => character === ILLEGIBLE)
        .map(({ x: startX, endX, frameLikelihoods }) => {
            const x = (startX + endX) / 2;
            const length = endX - startX + RUN_PADDING * band.thickness;
            const likelihood = getMean(frameLikelihoods);
            return { ...band, x, y: band.y + (x - band.x) * Math.tan(band.angle), length, likelihood };
        });
}

/** A crease or a stain lies anywhere, but text stands level with its neighbours or has room for a line of its own. */
function standsLikeText(band, cells, { lineHeight, lightInk }) {
    const beside = cellsNear(cells, band, lineHeight / 3);
    if (beside.length > 0) return beside.some((cell) => cell.lightInk === lightInk);
    const hasRoom = band.thickness > 1.3 * lineHeight || cellsNear(cells, band, 0.6 * lineHeight).length === 0;
    return hasRoom && band.length > 1.5 * lineHeight;
}

/** The part of a dark button above or below its light label looks like a smudge of dark ink, and vice versa. */
function isButtonPadding(band, cells, { lightInk }) {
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

/** Whether a cell is so blurred that none of its words is certain. */
export const isSmudgedCell = ({ words }) =>
    words.some(({ text }) => text.includes(ILLEGIBLE)) && words.every(({ doubtful }) => doubtful);

const meetsLimits = ({ likelihood, length, thickness }, { minLikelihood, minLength }) =>
    likelihood > minLikelihood && length > minLength * thickness;

/** Whether `run` has the colour of the paper behind a cell that it touches, as a band of shade or a soft fold has. */
export function isShading(sheet, run, cells) {
    const cell = cells.find(({ band }) => areNeighbours(band, run, RUN_PADDING, Infinity));
    if (!cell || !isCertain(cell)) return false;
    const middleStrip = cutStrip(sheet, { ...run, thickness: run.thickness / 2 }, MEASURING_STRETCH);
    const darkening = cell.ground[1] - getBackgroundColour(middleStrip)[1];
    return (cell.lightInk ? -darkening : darkening) < MAX_SHADING_CONTRAST * cell.contrast;
}

/** Returns `run` with its `inkRatio`: its darkness in `inkMap` relative to that of the nearest `cells`. */
export function addInkRatio(run, cells, inkMap) {
    const getDistance = ({ x, y }) => Math.hypot(x - run.x, y - run.y);
    const nearbyDepths = bandsOf(cells)
        .sort((first, second) => getDistance(first) - getDistance(second))
        .slice(0, NEARBY_CELL_COUNT)
        .map((band) => getMeanDepth(inkMap, band));
    return { ...run, inkRatio: getMeanDepth(inkMap, run) / median(nearbyDepths) };
}

/** Returns the `illegibleRuns` that are blurred print. One at the end of a cell can be as short as a digit. */
export function selectSmudges(illegibleRuns, cells) {
    const unlikelyRuns = illegibleRuns.filter(
        ({ likelihood, inkRatio }) => likelihood < SMUDGE_LIMITS.minLikelihood && inkRatio < MIN_INK_RATIO,
    );

    function getLimits(run) {
        if (run.inkRatio < MIN_INK_RATIO) return BLURRED_LINE_LIMITS;
        if (unlikelyRuns.length > MAX_UNLIKELY_RUN_COUNT) return MOTTLED_PAGE_LIMITS;
        const touchesCell = cells.some(({ band }) => areNeighbours(band, run, MAX_TOUCHING_GAP));
        return touchesCell ? CELL_END_LIMITS : SMUDGE_LIMITS;
    }

    return illegibleRuns.filter((run) => meetsLimits(run, LONG_RUN_LIMITS) || meetsLimits(run, getLimits(run)));
}

/** Joins the words of each blurred line into one band. */
export const joinSmudges = (bands) => joinNeighbours(bands, WORD_GAP);

/** Returns the ink map of `sheet` in which a heavily blurred row shows. */
export const measureCoarseInk = (sheet, ink) => measureInk(sheet, { ...ink, lineHeight: CLOUD_SIZE * ink.lineHeight });

/** Returns the illegible runs in `marks` and in the large blurs of `coarseInkMap`, outside `cells` and `knownSmudges`. */
export async function probeUnreadInk(networks, sheet, unreadInk, medianInk) {
    const { marks, coarseInkMap, cells, knownSmudges, isInScope } = unreadInk;
    const { lineHeight } = medianInk;
    const coveredBoxes = [...boxesOf(cells), ...knownSmudges.map(boxOfBand)];
    const largeBlurs = findMarks(coarseInkMap, [...coveredBoxes, ...boxesOf(marks)], medianInk).filter(
        ({ box }) => box.width > 3 * lineHeight && !isShadow(box, cells, medianInk),
    );
    const unreadMarks = [...marks, ...largeBlurs].filter(({ box }) => !liesOn(box, coveredBoxes));
    const candidates = joinSmudges(bandsOf(unreadMarks))
        .filter((band) => isInScope(band) && standsLikeText(band, cells, medianInk))
        .filter((band) => !isButtonPadding(band, cells, medianInk))
        .slice(0, MAX_CANDIDATE_COUNT)
        .map((band) => ({
            ...band,
            length: band.length + lineHeight,
            thickness: Math.max(band.thickness, lineHeight),
        }));
    const runs = candidates.map(async (band) => listIllegibleRuns(band, await locateGlyphs(networks, sheet, band)));
    return (await Promise.all(runs)).flat();
}
