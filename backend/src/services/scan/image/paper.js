import { findBoundaries, isAlongside, isWithinSide } from "./boundaries.js";
import { sliceBand } from "./boxes.js";
import { LINE } from "./edges.js";
import { median, range, sum } from "./numbers.js";
import { findDirection, runsAlong, turnBetween } from "./orient.js";
import { findEnds } from "./paper-ends.js";
import { findSides, hasClutter } from "./paper-sides.js";
import { getBrightness, resized } from "./raster.js";
import { cutUpright, getTurnedBox, turn } from "./warp.js";

const CENTRAL_BAND_COUNT = 12;
// As a fraction of the photo's shorter side.
const CENTRAL_RADIUS = 0.3;
// Relative to the brightness of lit paper.
const MIN_SHADOW_RATIO = 0.3;
// In line heights.
const MAX_WEIGHTED_LENGTH = 8;
const MIN_LINE_LENGTH = 4;
const EDGE_ERROR = 1;

/** Returns the long bands nearest to the centre of `photo`, where the user aims the camera. */
function listCentralBands({ width, height }, bands) {
    function getWeight({ x, y, length, thickness }) {
        const distance = Math.hypot(x - width / 2, y - height / 2) / (CENTRAL_RADIUS * Math.min(width, height));
        return Math.min(length / thickness, MAX_WEIGHTED_LENGTH) * Math.exp(-(distance ** 2));
    }
    return bands
        .filter(({ spine }) => spine.length > 0)
        .sort((first, second) => getWeight(second) - getWeight(first))
        .slice(0, CENTRAL_BAND_COUNT);
}

/** Returns the brightness of `photo`, turned by `angle` and scaled by `scale`, and `locate(point)` to map into it. */
async function createThumbnail(photo, angle, scale) {
    const smallPhoto = await resized(photo, scale);
    const frame = getTurnedBox(smallPhoto, angle);
    const upright = cutUpright(smallPhoto, angle, frame, 1);

    function locate(point) {
        const { x, y } = turn(point, angle);
        return { x: x * scale - frame.x, y: y * scale - frame.y };
    }

    return { pixels: getBrightness(upright), width: upright.width, height: upright.height, angle, scale, locate };
}

/** Returns a band of the photo in the pixels of the thumbnail, with its horizontal extent as `width`. */
function projectBand({ angle: thumbnailAngle, scale, locate }, band) {
    const angle = band.spine.length > 0 ? turnBetween(thumbnailAngle, band.angle) : 0;
    const [length, thickness] = [band.length * scale, band.thickness * scale];
    return {
        ...locate(band),
        length,
        thickness,
        angle,
        width: length * Math.cos(angle),
        spine: band.spine.map(locate),
    };
}

function getBackgroundLevel({ pixels, width, locate }, band) {
    const { x, y } = locate(band);
    const centreIndex = Math.round(y) * width + Math.round(x);
    return median(range(-LINE / 2, LINE / 2).map((rowOffset) => pixels[centreIndex + rowOffset * width] ?? 0));
}

/**
 * Tells a slip from the print around it, such as an odds sheet or another slip, by the paper's outline. Returns a test
 * of whether a band of `photo` is on the slip.
 */
export async function findPaper(photo, photoBands) {
    const centralBands = listCentralBands(photo, photoBands);
    if (centralBands.length === 0) return () => true;

    const { direction, lines } = findDirection(centralBands);
    const scale = Math.min(1, LINE / median(lines.map(({ thickness }) => thickness)));
    const thumbnail = await createThumbnail(photo, direction, scale);
    const minLevel = MIN_SHADOW_RATIO * median(lines.map((band) => getBackgroundLevel(thumbnail, band)));
    const bands = photoBands.map((band) => ({
        ...projectBand(thumbnail, band),
        canBeSlipText: runsAlong(band, direction) && getBackgroundLevel(thumbnail, band) > minLevel,
    }));
    const getMean = (axis) =>
        sum(lines.map((band) => band[axis] * band.length)) / sum(lines.map(({ length }) => length));
    const centre = thumbnail.locate({ x: getMean("x"), y: getMean("y") });

    const scene = { bands, centre, ...findBoundaries(thumbnail, centre) };
    const sides = findSides(scene);
    const clutteredSideCount = sides.filter((side) => hasClutter(side, bands)).length;
    // The edges in an upright screenshot are those of its cards, unless it shows a slip on other print.
    if (photo.isScreenshot && direction === 0 && clutteredSideCount < 2) return () => true;

    const isCluttered = clutteredSideCount > 0;
    const ends = findEnds(scene, sides, isCluttered);
    return (band) => {
        const point = thumbnail.locate(band);
        const adjacentSides = sides.filter((side) => isAlongside(side, point));
        // A side can fade into the table before the paper ends, so a long line beyond its ends is kept.
        if (isCluttered && adjacentSides.length === 0 && band.length < MIN_LINE_LENGTH * band.thickness) return false;
        const isWithinEnds = adjacentSides.length === 2 || ends.every(({ getDepth }) => getDepth(point) > 0);
        return isWithinEnds && (isCluttered ? sides : adjacentSides).every((side) => isWithinSide(side, point));
    };
}

/** Returns `band` without the part of it that the detector joined from print beside the paper. */
export function clipToPaper(band, isOnPaper) {
    const { x, length, thickness } = band;
    const [start, end] = [-1, 1].map((direction) => {
        const isInside = (distance) => distance <= 0 || isOnPaper({ ...band, x: x + direction * distance });
        let distance = length / 2;
        if (isInside(distance - EDGE_ERROR * thickness)) return direction * distance;
        while (!isInside(distance)) distance -= thickness / 4;
        return direction * Math.max(distance, thickness / 2);
    });
    return sliceBand(band, start, end);
}
