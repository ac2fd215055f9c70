// Chooses the paper's top and bottom among the boundaries of an upright thumbnail. Sizes are in its pixels.
import { formsCorner, isVisibleAt } from "./boundaries.js";
import { LINE } from "./edges.js";
import { sum } from "./numbers.js";

const OUTER_DEPTHS = [-LINE, -3 * LINE];
// A side that runs on this far beyond a line shows that the line is a fold or a printed rule.
const CONTINUING_DEPTHS = [2 * LINE, -7 * LINE];
const NEAREST_TEXT_DEPTH = 6 * LINE;
const ANGLE_RADIUS = 5 * LINE;
// In radians.
const MAX_ANGLE_DIFFERENCE = 0.04;
const MIN_CONTINUING_RATIO = 0.7;
const MIN_SIGN_COUNT = 3;

const stopsAt = (side, end) => formsCorner(side, end) && !isVisibleAt(side, end, OUTER_DEPTHS);

/** Whether the nearest text beyond `end` lies parallel to it and between `sides`, as a footer below a printed frame does. */
function continuesSlip(end, sides, bands) {
    const outerBands = bands.filter(
        (band) => end.getDepth(band) <= 0 && sides.every((side) => side.getDepth(band) > -band.width / 2),
    );
    const minDepth = Math.max(...outerBands.map(end.getDepth)) - NEAREST_TEXT_DEPTH;
    const nearestBands = outerBands.filter((band) => end.getDepth(band) > minDepth);

    function isContinuation(band) {
        const rise = end.getX(band.x + ANGLE_RADIUS) - end.getX(band.x - ANGLE_RADIUS);
        const angles = [0, Math.atan2(rise, 2 * ANGLE_RADIUS)];
        return (
            sides.every((side) => side.getDepth(band) > band.width / 2 - LINE) &&
            angles.some((angle) => Math.abs(band.angle - angle) < MAX_ANGLE_DIFFERENCE)
        );
    }

    const sumLengths = (group) => sum(group.map(({ length }) => length));
    return sumLengths(nearestBands.filter(isContinuation)) >= MIN_CONTINUING_RATIO * sumLengths(nearestBands);
}

/** Returns the ends of the paper that have other print beyond them. A fold or a printed frame shows fewer signs. */
export function findEnds({ bands, horizontal }, sides, isCluttered) {
    function isEndOfPaper(end) {
        if (sides.some((side) => isVisibleAt(side, end, CONTINUING_DEPTHS))) return false;
        const signs = [...sides.map((side) => stopsAt(side, end)), isCluttered, !continuesSlip(end, sides, bands)];
        return signs.filter(Boolean).length >= MIN_SIGN_COUNT;
    }

    return sides.length === 2 ? horizontal.flatMap((boundaries) => boundaries.find(isEndOfPaper) ?? []) : [];
}
