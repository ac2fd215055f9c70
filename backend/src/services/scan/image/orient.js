import { isAlphanumeric } from "./glyphs.js";
import { measureLighting } from "./lighting.js";
import { clamp, maxBy, median, sum } from "./numbers.js";
import { cutStrip } from "./strip.js";

const SAME_DIRECTION = 0.35;
const QUARTER_TURN = Math.PI / 2;
const NEGLIGIBLE_ANGLE = 0.02;
const LEADING_BANDS = 16;
const UPRIGHT_SAMPLES = 8;
const CLEAR_LEAD = 10;
const BEST_PITCH = 20;
// In line heights.
const SAMPLE_LENGTH = 6;

/** The angle from one direction to another, where opposite directions are the same. */
export const turnBetween = (from, to) => Math.atan(Math.tan(to - from));

export const runsAlong = (band, angle) =>
    band.spine.length === 0 || Math.abs(turnBetween(angle, band.angle)) < SAME_DIRECTION;

/** Adds 1 for each certain alphanumeric glyph, and much less for an uncertain one. */
export const scoreLegibility = (glyphs) => sum(glyphs.filter(isAlphanumeric).map(({ likelihood }) => likelihood ** 4));

/** Returns a strip of the middle of `band`, in the one of its two reading directions that is nearer to `angle`. */
export function cutSampleStrip(photo, band, angle, stretch = 1) {
    const length = Math.min(band.length, band.thickness * SAMPLE_LENGTH);
    // The centre of a curved band lies off its text.
    const middle = band.spine.length > 2 ? band.spine[Math.floor(band.spine.length / 2)] : band;
    return cutStrip(
        photo,
        { ...band, x: middle.x, y: middle.y, length, angle: angle + turnBetween(angle, band.angle) },
        stretch,
    );
}

/** A rule of asterisks can read as one letter repeated, in either direction. */
const listDistinctGlyphs = (glyphs) => [...new Map(glyphs.map((glyph) => [glyph.shape, glyph])).values()];

/** Reads `bands` in both directions until one is clearly more legible. Returns its `angle`, `readings` and `lead`. */
async function compareDirections(networks, photo, bands, direction, modelName) {
    const candidates = [direction, direction + Math.PI].map((angle) => ({ angle, readings: [] }));
    const getScore = ({ readings }) => scoreLegibility(readings.flatMap(listDistinctGlyphs));
    const getLead = () => Math.abs(getScore(candidates[0]) - getScore(candidates[1]));
    for (const band of bands.slice(0, UPRIGHT_SAMPLES)) {
        const readBand = (angle) => networks.recognise(cutSampleStrip(photo, band, angle), modelName);
        await Promise.all(candidates.map(async ({ angle, readings }) => readings.push(await readBand(angle))));
        if (getLead() > CLEAR_LEAD) break;
    }
    return { ...maxBy(candidates, getScore), lead: getLead() };
}

async function readUpright(networks, photo, bands, direction) {
    const slipResult = await compareDirections(networks, photo, bands, direction, "slip");
    if (slipResult.lead > CLEAR_LEAD) return slipResult;
    const generalResult = await compareDirections(networks, photo, bands, direction, "general");
    return maxBy([slipResult, generalResult], ({ lead }) => lead);
}

/** Squeezing a wide face saves time, and stretching a narrow one keeps its double letters apart. */
function stretchFor(readings) {
    const pitches = readings
        .filter(({ length }) => length > 4)
        .map((glyphs) => (glyphs.at(-1).x - glyphs[0].x) / (glyphs.length - 1));
    return pitches.length > 0 ? clamp(BEST_PITCH / Math.min(...pitches), 0.85, 1.3) : 1;
}

/** Returns the `direction` in which most of the length of `bands` runs, and the `lines` that run that way. */
export function findDirection(bands) {
    const groups = bands.map(({ angle }) => bands.filter((band) => runsAlong(band, angle)));
    const lines = maxBy(groups, (group) => sum(group.map(({ length }) => length)));
    const measured = lines[0].angle + median(lines.map((band) => turnBetween(lines[0].angle, band.angle)));
    const square = Math.round(measured / QUARTER_TURN) * QUARTER_TURN;
    return { direction: Math.abs(measured - square) < NEGLIGIBLE_ANGLE ? square : measured, lines };
}

/**
 * Judges a photo's text by its longest bands: the `angle` at which it reads, its `lineHeight`, the `stretch` that
 * suits its letters, and the result of `measureLighting`. Null when no band is long.
 */
export async function orient(networks, photo, bands) {
    const longest = bands
        .filter(({ spine }) => spine.length > 0)
        .sort((a, b) => b.length / b.thickness - a.length / a.thickness)
        .slice(0, LEADING_BANDS);
    if (longest.length === 0) return null;

    const { direction, lines } = findDirection(longest);
    const { angle, readings } = await readUpright(networks, photo, lines, direction);
    return {
        angle,
        stretch: stretchFor(readings),
        ...measureLighting(photo, lines),
        lineHeight: median(lines.map(({ thickness }) => thickness)),
    };
}
