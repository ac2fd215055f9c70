import { ILLEGIBLE } from "../model/classes.js";
import { listGaps } from "./gaps.js";
import { GLYPH_MARGIN, isAlphanumeric, isPrintedRule } from "./glyphs.js";
import { getByteQuantile, range } from "./numbers.js";
import { listIllegibleRuns } from "./smudges.js";
import { locateGlyphs } from "./strip.js";

// In line heights.
const MAX_GLYPH_DISTANCE = 1.6;
const CONTEXT_LENGTH = 1.2;
const EDGE_TOLERANCE = 0.15;
// Bounds the time that a page full of noise can take.
const MAX_PROBED_LENGTH = 700;
// In 8-bit levels above the paper's noise.
const MIN_INK_DEPTH = 6;
const MIN_GLYPH_LIKELIHOOD = 0.5;

/** Splits `points`, which are sorted by `x`, wherever two neighbours are more than `maxDistance` apart. */
function splitIntoRuns(points, maxDistance) {
    const runs = [];
    for (const point of points) {
        if (runs.length === 0 || point.x - runs.at(-1).at(-1).x > maxDistance) runs.push([]);
        runs.at(-1).push(point);
    }
    return runs;
}

/** Returns the band of a gap from the first to the last of `points`, with `margin` line heights at each end. */
function createBand({ thickness, getY }, points, margin) {
    const [left, right] = [points[0].x, points.at(-1).x];
    const x = (left + right) / 2;
    const angle = Math.atan2(getY(right) - getY(left), Math.max(right - left, 3 * thickness));
    return { x, y: getY(x), length: right - left + 2 * margin * thickness, thickness, angle, spine: [] };
}

/** Returns the runs of points at which the middle of `gap` has ink. */
function findInkRuns(gap, { depth, width, scale }, minDepth) {
    const radius = Math.round((gap.thickness * scale) / 5);

    function samplePoint(column) {
        const middleRow = Math.round(gap.getY(column / scale) * scale);
        let maxDepth = 0;
        for (let row = middleRow - radius; row <= middleRow + radius; row++) {
            maxDepth = Math.max(maxDepth, depth[row * width + column] ?? 0);
        }
        return { x: column / scale, depth: maxDepth };
    }

    const columns = range(Math.max(0, Math.ceil(gap.left * scale)), Math.min(width - 1, Math.floor(gap.right * scale)));
    const points = columns.map(samplePoint).filter((point) => point.depth > minDepth);
    return splitIntoRuns(points, 2 * CONTEXT_LENGTH * gap.thickness).filter((run) => run.length > 1);
}

const isText = (glyphs) =>
    glyphs.some((glyph) => isAlphanumeric(glyph) && glyph.likelihood > MIN_GLYPH_LIKELIHOOD) ||
    (glyphs.length === 1 && /[+-]/.test(glyphs[0].character));

const isLeaderPoint = (glyphs, index) =>
    glyphs[index].character === "." &&
    ![index - 1, index + 1].every((other) => glyphs[other] && isAlphanumeric(glyphs[other]));

/** Returns the bands of the legible text among the `glyphs` of `gap`. */
function listTextBands(gap, glyphs) {
    // A narrow gap can hide a decimal point.
    if (gap.right - gap.left < gap.thickness) return glyphs.length > 0 ? [createBand(gap, glyphs, GLYPH_MARGIN)] : [];
    const textGlyphs = glyphs.filter(
        ({ character }, index) => character !== ILLEGIBLE && !isLeaderPoint(glyphs, index),
    );
    return splitIntoRuns(textGlyphs, MAX_GLYPH_DISTANCE * gap.thickness)
        .filter(isText)
        .map((run) => createBand(gap, run, GLYPH_MARGIN));
}

/** Reads `band`, which is a run of ink with its context, and returns the `textBands` and `illegibleRuns` within `gap`. */
async function probeInkRun(networks, sheet, { gap, band }, isInScope) {
    const tolerance = EDGE_TOLERANCE * gap.thickness;
    const bandGlyphs = await locateGlyphs(networks, sheet, band);
    const glyphs = (isPrintedRule(bandGlyphs) ? [] : bandGlyphs).filter(
        ({ x, endX }) => endX > gap.left - tolerance && x < gap.right + tolerance && isInScope({ ...band, x }),
    );
    return { textBands: listTextBands(gap, glyphs), illegibleRuns: listIllegibleRuns(band, glyphs) };
}

/**
 * Returns the `textBands` that the detector missed around `bands`, such as a lone pick, the letters at a fold or a faded
 * line, and the `illegibleRuns` of blurred print. The recogniser tells both from the other ink of `inkMap`.
 */
export async function findTextInGaps(networks, sheet, { bands, lineHeight, inkMap, isInScope }) {
    const minDepth = MIN_INK_DEPTH + 2 * getByteQuantile(inkMap.depth, 0.5);
    const listProbes = (gap) =>
        findInkRuns(gap, inkMap, minDepth).map((inkRun) => ({
            gap,
            maxDepth: Math.max(...inkRun.map(({ depth }) => depth)),
            band: createBand(gap, inkRun, CONTEXT_LENGTH),
        }));
    // A whole line can be a leg, and print is darker than a shadow.
    const getPriority = ({ gap, maxDepth }) => (gap.isWholeLine ? 255 : maxDepth);
    const probes = listGaps(bands, lineHeight, inkMap)
        .flatMap(listProbes)
        .filter(({ band }) => isInScope(band))
        .sort((first, second) => getPriority(second) - getPriority(first));

    const results = [];
    let probedLength = 0;
    for (const probe of probes) {
        probedLength += probe.band.length;
        if (probedLength > MAX_PROBED_LENGTH * lineHeight) break;
        results.push(probeInkRun(networks, sheet, probe, isInScope));
    }
    const findings = await Promise.all(results);
    return {
        textBands: findings.flatMap(({ textBands }) => textBands).filter(isInScope),
        illegibleRuns: findings.flatMap(({ illegibleRuns }) => illegibleRuns),
    };
}
