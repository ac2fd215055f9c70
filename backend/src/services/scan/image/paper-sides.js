// Chooses the paper's left and right sides among the boundaries of an upright thumbnail. Sizes are in its pixels.
import { fitBend } from "./bend.js";
import { formsCorner, isAlongside, isVisibleAt, listBeyond } from "./boundaries.js";
import { LINE } from "./edges.js";
import { sum } from "./numbers.js";

const MIN_CLUTTER_COUNT = 6;
const MIN_DENSE_CLUTTER_COUNT = 16;
const COLUMN_WIDTH = 3 * LINE;
const MAX_LEVEL_DIFFERENCE = LINE / 6;
// About a third of unrelated bands are level with a line by chance.
const CHANCE_ALIGNED_RATIO = 0.33;
const MIN_ALIGNED_RATIO = 0.7;
const MIN_ENCLOSED_ALIGNED_RATIO = 0.5;
const MIN_SPANNED_RATIO = 0.8;
const MIN_HALF_WIDTH = 3 * LINE;
// The detector extends a band beyond its text.
const BAND_OVERHANG = 1.5 * LINE;
const MAX_CROSSING_RATIO = 0.07;
const MAX_SIDE_SLOPE = 0.17;
const MAX_MARGIN_WIDTH = 3 * LINE;
const CROSSING_DEPTHS = [-1.5 * LINE, 1.5 * LINE];

/** Whether there is so much print beyond `side` that the slip lies on other paper. */
export const hasClutter = (side, bands) => listBeyond(side, bands).length >= MIN_CLUTTER_COUNT;

/** Returns the first column of `outerBands`. Beyond a fold it is the slip's, however much print lies on the table. */
function listNearestColumn(side, outerBands) {
    const getGap = (band) => Math.max(0, -side.getDepth(band) - band.width / 2);
    const nearestFirst = outerBands.toSorted((first, second) => getGap(first) - getGap(second));
    return nearestFirst.filter(
        (band, index) => index < MIN_CLUTTER_COUNT || getGap(band) < getGap(nearestFirst[0]) + COLUMN_WIDTH,
    );
}

/** The detector can join a few lines of the slip to dense print beside it, so those are allowed to cross. */
function isCrossedByText(side, bands) {
    const crossingBands = bands.filter(
        (band) => isAlongside(side, band) && Math.abs(side.getDepth(band)) < band.width / 2 - BAND_OVERHANG,
    );
    return crossingBands.length > MAX_CROSSING_RATIO * listNearestColumn(side, listBeyond(side, bands)).length;
}

/** The paper's sides are nearly square to its text. The edge of a shadow can have any angle. */
const isOblique = ({ getX, top, bottom }) => Math.abs(getX(bottom) - getX(top)) > MAX_SIDE_SLOPE * (bottom - top);

/** Returns the fraction of `column` that is level with a line of `innerBands`. */
function getAlignedRatio(column, innerBands) {
    const candidates = column.filter(({ canBeSlipText }) => canBeSlipText);
    if (candidates.length === 0 || innerBands.length === 0) return 0;

    function countAligned(drop) {
        const getLevel = ({ x, y }) => y - drop(x, y);
        const innerLevels = innerBands.map(getLevel);
        const isAligned = (level) => innerLevels.some((other) => Math.abs(level - other) < MAX_LEVEL_DIFFERENCE);
        return candidates.map(getLevel).filter(isAligned).length;
    }

    // The column's own slopes follow a curl, but those of short prices are noisy.
    const drops = [fitBend(innerBands), fitBend([...innerBands, ...candidates])];
    return Math.max(...drops.map(countAligned)) / column.length;
}

const hasCorners = (side, horizontal) => horizontal.every((ends) => ends.some((end) => formsCorner(side, end)));

const countCrossingRules = (side, horizontal) =>
    horizontal.flat().filter((rule) => isVisibleAt(rule, side, CROSSING_DEPTHS)).length;

/** A fold or a stripe runs from one end of the sheet of `outerSide` to the other, and a shadow runs on past them. */
function runsAcrossSheet(side, outerSide, horizontal) {
    const overhangs = [outerSide.top - side.top, side.bottom - outerSide.bottom];
    const isLongerSheet = Math.max(...overhangs) > MAX_MARGIN_WIDTH && hasCorners(side, horizontal);
    return Math.min(...overhangs) > -MAX_MARGIN_WIDTH && hasCorners(outerSide, horizontal) && !isLongerSheet;
}

/** Whether the paper continues from `side` to `outerSide`, which runs beside most of its text. */
function continuesTo(side, outerSide, { bands, innerBands, centre, horizontal }) {
    const enclosedBands = listBeyond(side, bands).filter((band) => outerSide.getDepth(band) > 0);
    const sideBands = [...innerBands, ...enclosedBands];
    const spannedCount = sideBands.filter((band) => isAlongside(outerSide, band)).length;
    if (spannedCount < MIN_SPANNED_RATIO * sideBands.length) return false;
    if (enclosedBands.length === 0) return outerSide.getDepth(centre) - side.getDepth(centre) < MAX_MARGIN_WIDTH;

    const column = listNearestColumn(side, enclosedBands);
    if (!column.some(({ canBeSlipText }) => canBeSlipText)) return false;
    const alignedRatio = getAlignedRatio(column, innerBands);
    if (column.length >= MIN_DENSE_CLUTTER_COUNT && alignedRatio < CHANCE_ALIGNED_RATIO) return false;
    if (spannedCount === sideBands.length && runsAcrossSheet(side, outerSide, horizontal)) return true;
    // In a ruled table, a price can be centred between the lines of its row.
    const ruleCount = countCrossingRules(side, horizontal);
    return ruleCount > column.length / 2 || alignedRatio > MIN_ENCLOSED_ALIGNED_RATIO;
}

/** The slip continues beyond a fold, a shadow or a table's rule, and the edge of a stain spans only part of the text. */
function isSideOfPaper(side, outerSides, scene) {
    const { bands, horizontal } = scene;
    const nearBands = bands.filter((band) => band.canBeSlipText && side.getDepth(band) > 0);
    const innerBands = nearBands.filter((band) => isAlongside(side, band));
    const sumWeights = (group) => sum(group.map(({ length }) => length ** 2));
    const spansText = sumWeights(innerBands) >= MIN_SPANNED_RATIO * sumWeights(nearBands);
    const outerBands = listBeyond(side, bands);
    const isClosed = hasCorners(side, horizontal);
    if (!spansText && !isClosed && outerBands.length < MIN_DENSE_CLUTTER_COUNT) return false;
    if (outerSides.some((outerSide) => continuesTo(side, outerSide, { ...scene, innerBands }))) return false;
    // The lines of a similar slip underneath can all be level with these.
    if (spansText && isClosed && countCrossingRules(side, horizontal) === 0) return true;
    const minAlignedRatio = spansText || isClosed ? MIN_ALIGNED_RATIO : MIN_ENCLOSED_ALIGNED_RATIO;
    return getAlignedRatio(listNearestColumn(side, outerBands), innerBands) < minAlignedRatio;
}

/** Returns the visible sides of the paper in `scene`: `{ bands, centre }` and the result of `findBoundaries`. */
export function findSides(scene) {
    const { bands, centre, vertical } = scene;
    const [leftCandidates, rightCandidates] = vertical.map((boundaries) =>
        boundaries.filter(
            (side) => side.getDepth(centre) > MIN_HALF_WIDTH && !isCrossedByText(side, bands) && !isOblique(side),
        ),
    );

    function selectSide(candidates, oppositeCandidates) {
        // An odds sheet's rows are level on both sides of the slip.
        const oppositeSide = oppositeCandidates.find((side) => hasClutter(side, bands));
        const nearScene = { ...scene, bands: bands.filter((band) => !(oppositeSide?.getDepth(band) <= 0)) };
        return candidates.find((side, index) => isSideOfPaper(side, candidates.slice(index + 1), nearScene));
    }

    return [selectSide(leftCandidates, rightCandidates), selectSide(rightCandidates, leftCandidates)].filter(Boolean);
}
