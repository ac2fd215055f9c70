import { isShadowed } from "./lighting.js";
import { clamp, maxBy, median, sum } from "./numbers.js";
import { cutStrip } from "./strip.js";

const SAME_DIRECTION = 0.35;
const QUARTER_TURN = Math.PI / 2;
const NEGLIGIBLE_ANGLE = 0.02;
const LEADING_BANDS = 16;
const UPRIGHT_SAMPLES = 8;
const CLEAR_LEAD = 10;
const BEST_PITCH = 20;

/** The angle from one direction to another, where opposite directions are the same. */
const turnBetween = (from, to) => Math.atan(Math.tan(to - from));

export const runsAlong = (band, angle) =>
    band.spine.length === 0 || Math.abs(turnBetween(angle, band.angle)) < SAME_DIRECTION;

const legibility = ({ readings }) =>
    sum(readings.flat().map(({ character, likelihood }) => (/\w/.test(character) ? 2 * likelihood ** 4 - 1 : 0)));

/** Reads bands both ways up until one is clearly the more legible, and gives that way's `angle` and `readings`. */
async function readUpright(networks, photo, bands, direction) {
    const ways = [direction, direction + Math.PI].map((angle) => ({ angle, readings: [] }));
    for (const band of bands.slice(0, UPRIGHT_SAMPLES)) {
        const length = Math.min(band.length, band.thickness * 6);
        const read = (angle) =>
            networks.recognise(cutStrip(photo, { ...band, length, angle: angle + turnBetween(angle, band.angle) }));
        await Promise.all(ways.map(async ({ angle, readings }) => readings.push(await read(angle))));
        if (Math.abs(legibility(ways[0]) - legibility(ways[1])) > CLEAR_LEAD) break;
    }
    return maxBy(ways, legibility);
}

/** Squeezing a wide face saves time, and stretching a narrow one keeps its double letters apart. */
function stretchFor(readings) {
    const pitches = readings
        .filter(({ length }) => length > 4)
        .map((glyphs) => (glyphs.at(-1).x - glyphs[0].x) / (glyphs.length - 1));
    return pitches.length > 0 ? clamp(BEST_PITCH / Math.min(...pitches), 0.8, 1.15) : 1;
}

/**
 * Judges a photo's text by its longest bands: the `angle` at which it reads, its `lineHeight`, whether it is
 * `shadowed`, and the `stretch` that suits its letters. Null when no band is long.
 */
export async function orient(networks, photo, bands) {
    const longest = bands
        .filter(({ spine }) => spine.length > 0)
        .sort((a, b) => b.length / b.thickness - a.length / a.thickness)
        .slice(0, LEADING_BANDS);
    if (longest.length === 0) return null;

    const groups = longest.map(({ angle }) => longest.filter((band) => runsAlong(band, angle)));
    const lines = maxBy(groups, (group) => sum(group.map(({ length }) => length)));
    const measured = lines[0].angle + median(lines.map((band) => turnBetween(lines[0].angle, band.angle)));
    const square = Math.round(measured / QUARTER_TURN) * QUARTER_TURN;
    const direction = Math.abs(measured - square) < NEGLIGIBLE_ANGLE ? square : measured;
    const { angle, readings } = await readUpright(networks, photo, lines, direction);
    return {
        angle,
        stretch: stretchFor(readings),
        shadowed: isShadowed(photo, lines),
        lineHeight: median(lines.map(({ thickness }) => thickness)),
    };
}
