import { ILLEGIBLE } from "@novanta/backend/services/scan/model/classes.js";
import { photographPlanes } from "./camera.js";
import { chooseColours, composePlanes } from "./colours.js";
import { SUPERSAMPLING, drawStrip } from "./drawing.js";
import {
    chipInk,
    creaseInk,
    doubleInk,
    downsampleInk,
    fadeInk,
    rasterizeInk,
    shakeInk,
    smudgeInk,
    spreadInk,
    streakInk,
    undersampleInk,
} from "./ink.js";

function damageInk(cleanInk, capHeight, random) {
    let ink = cleanInk;
    if (random.chance(0.22)) ink = rasterizeInk(ink, SUPERSAMPLING * capHeight, random);
    if (random.chance(0.1)) ink = spreadInk(ink, random);
    if (random.chance(0.2)) ink = fadeInk(ink, random);
    if (random.chance(0.08)) ink = chipInk(ink, random);
    if (random.chance(0.04)) ink = doubleInk(ink, random);
    if (random.chance(0.12)) ink = streakInk(ink, random);
    if (random.chance(0.12)) ink = creaseInk(ink, random);
    if (random.chance(0.06)) ink = shakeInk(ink, random);
    return ink;
}

/** Makes a run of `glyphs` illegible, and returns the `ink` and the `glyphs` with that run replaced by ILLEGIBLE. */
function smudgeGlyphs(ink, glyphs, capHeight, random) {
    const count = Math.min(glyphs.length, random.pick([1, 1, 2, 4, 100, 100, 100]));
    const start = random.pick([0, glyphs.length - count, random.int(0, glyphs.length - count)]);
    const smudged = glyphs.slice(start, start + count);
    if (smudged.every(({ character }) => !/\w/.test(character))) return { ink, glyphs };
    const [left, right] = [smudged[0].left, smudged.at(-1).right];
    const sigma = count < 4 && random.chance(0.15) ? null : capHeight * random.between(0.19, count > 4 ? 0.55 : 0.38);
    return {
        ink: smudgeInk(ink, left, right, sigma),
        glyphs: glyphs.toSpliced(start, count, { character: ILLEGIBLE, left, right }),
    };
}

function chooseBend(random) {
    return {
        slope: random.chance(0.5) ? random.between(-8, 8) : 0,
        shear: random.chance(0.5) ? random.between(-7, 7) : 0,
        amplitude: random.chance(0.25) ? random.between(0, 4) : 0,
        frequency: random.between(0.01, 0.09),
        phase: random.between(0, 2 * Math.PI),
    };
}

/** Returns a random line of damaged print: its three colour `planes`, and its `glyphs` as in `layOutGlyphs`. */
export function generateStrip(families, width, height, random) {
    const drawing = drawStrip(families, width, height, random);
    const { capHeight } = drawing.style;
    const bend = chooseBend(random);
    const [pen, tint] = [drawing.pen, drawing.tint].map((plane) => downsampleInk(plane, bend));
    let ink = downsampleInk(damageInk(drawing.ink, capHeight, random), bend);
    let { glyphs } = drawing;
    if (random.chance(0.07)) ({ ink, glyphs } = smudgeGlyphs(ink, glyphs, capHeight, random));
    const isUndersampled = random.chance(0.12);
    if (isUndersampled) ink = undersampleInk(ink, capHeight, random);

    const planes = composePlanes({ ink, pen, tint }, chooseColours(drawing, random));
    const maxSigma = (isUndersampled ? 0.02 : 0.12) * capHeight;
    // Shadows on blank paper are the main thing that resembles blurred print.
    const hasPatchyShadows = random.chance(glyphs.length === 0 ? 0.6 : 0.15);
    return {
        planes: photographPlanes(planes, { maxSigma, hasPatchyShadows }, random),
        // Mirrored and upside-down text must read as nothing.
        glyphs: drawing.isFlipped ? [] : glyphs,
    };
}
