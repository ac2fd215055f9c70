import { isShadowed } from "./lighting.js";
import { maxBy, median, sum } from "./numbers.js";
import { cutStrip } from "./strip.js";

const SAME_DIRECTION = 0.35;
const QUARTER_TURN = Math.PI / 2;
const NEGLIGIBLE_ANGLE = 0.006;
const LEADING_BANDS = 16;
const UPRIGHT_SAMPLES = 8;
const CLEAR_LEAD = 10;

/** The angle from one direction to another, where opposite directions are the same. */
const turnBetween = (from, to) => Math.atan(Math.tan(to - from));

export const runsAlong = (band, angle) =>
    band.spine.length === 0 || Math.abs(turnBetween(angle, band.angle)) < SAME_DIRECTION;

/** Reads bands both ways, until one way is clearly the more legible. */
async function isUpsideDown(networks, photo, bands, direction) {
    async function legibility(band, halfTurns) {
        const angle = direction + turnBetween(direction, band.angle) + halfTurns * Math.PI;
        const length = Math.min(band.length, band.thickness * 6);
        const glyphs = await networks.recognise(cutStrip(photo, { ...band, angle, length }));
        return sum(glyphs.map(({ character, likelihood }) => (/\w/.test(character) ? 2 * likelihood ** 4 - 1 : 0)));
    }

    let lead = 0;
    for (const band of bands.slice(0, UPRIGHT_SAMPLES)) {
        const [upright, inverted] = await Promise.all([legibility(band, 0), legibility(band, 1)]);
        lead += upright - inverted;
        if (Math.abs(lead) > CLEAR_LEAD) break;
    }
    return lead < 0;
}

/** `{ angle, lineHeight, shadowed }` of a photo's text, judged by its longest bands. Null when none is long. */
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
    return {
        angle: (await isUpsideDown(networks, photo, lines, direction)) ? direction + Math.PI : direction,
        shadowed: isShadowed(photo, lines),
        lineHeight: median(lines.map(({ thickness }) => thickness)),
    };
}
