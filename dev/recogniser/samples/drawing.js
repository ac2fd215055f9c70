import { createCanvas } from "@napi-rs/canvas";
import * as clutter from "./clutter.js";
import { chooseNote, drawNote } from "./handwriting.js";
import { drawIcon } from "./icons.js";
import { createPlane } from "./plane.js";
import { chooseStyle, drawGlyphs, layOutGlyphs } from "./typeset.js";

export const SUPERSAMPLING = 2;

// Each layer is drawn in one channel of the canvas. Its entries are [probability, drawing function].
const LAYERS = {
    ink: [
        [0.55, clutter.drawAdjacentLines],
        [0.14, clutter.drawRule],
        [0.05, clutter.drawSpecks],
        [0.04, clutter.drawFrame],
    ],
    blackPen: [
        [0.12, clutter.drawStroke],
        [0.18, clutter.drawCircle],
        [0.08, clutter.drawTick],
        [0.04, clutter.drawFeltTipBox],
    ],
    colouredPen: [
        [0.04, clutter.drawStroke],
        [0.08, clutter.drawCircle],
        [0.03, clutter.drawTick],
        [0.04, clutter.drawFeltTipBox],
        [0.06, clutter.drawScribble],
        [0.06, clutter.drawForeignText],
    ],
    faintPrint: [
        [0.2, clutter.drawForeignText],
        [0.08, clutter.drawScribble],
        [0.06, clutter.drawSpecks],
        [0.05, clutter.drawWavyPattern],
        [0.08, clutter.drawFacet],
    ],
    patch: [
        [0.4, clutter.drawPatch],
        [0.35, clutter.drawStainRim],
        [0.06, clutter.drawWavyPattern],
        [0.12, clutter.drawFacet],
    ],
};

function drawLayer(scene, layer, channelColour, random) {
    Object.assign(scene.context, { fillStyle: channelColour, strokeStyle: channelColour });
    for (const [probability, draw] of layer) if (random.chance(probability)) draw(scene, random);
}

function extractChannels(canvas) {
    const bytes = canvas.data();
    return [0, 1, 2].map((channel) => {
        const plane = createPlane(canvas.width, canvas.height);
        for (let index = 0; index < plane.data.length; index++) plane.data[index] = bytes[4 * index + channel] / 255;
        return plane;
    });
}

/** Returns a handwritten `note` that stands alone or after `glyphs`. */
function layOutNote(style, left, right, random) {
    const note = chooseNote(style.capHeight, random);
    const gap = random.between(4, 25);
    const glyphs = random.chance(0.3) ? [] : layOutGlyphs(style, left, right - note.width - gap, random);
    return { glyphs, note: { ...note, left: glyphs.length > 0 ? glyphs.at(-1).right + gap : left } };
}

/** Returns the `glyphs` of a strip, and at times a `note` or an `icon`, `{ left, size }`, before or after them. */
function layOutStrip(style, width, random) {
    const chooseMargin = () => random.between(0, random.chance(0.85) ? 11 : width / 3);
    const [left, right] = [chooseMargin(), width - chooseMargin() / 2];
    if (random.chance(0.09)) return { glyphs: [] };
    if (random.chance(0.06)) return layOutNote(style, left, right, random);
    if (random.chance(0.92)) return { glyphs: layOutGlyphs(style, left, right, random) };

    const size = style.capHeight * random.between(1.4, 2.2);
    const gap = random.between(1, 9);
    const iconWidth = 0.75 * size + gap;
    if (random.chance(0.5)) {
        return { icon: { left, size }, glyphs: layOutGlyphs(style, left + iconWidth, right, random) };
    }
    const glyphs = layOutGlyphs(style, left, right - iconWidth, random);
    return { glyphs, icon: { left: glyphs.length > 0 ? glyphs.at(-1).right + gap : left, size } };
}

/** Mirrors `context` horizontally, vertically or both ways. */
function flipContext(context, width, height, random) {
    const scaleX = random.pick([-1, -1, 1]);
    const scaleY = scaleX > 0 ? -1 : random.pick([-1, 1]);
    context.transform(scaleX, 0, 0, scaleY, scaleX < 0 ? width : 0, scaleY < 0 ? height : 0);
}

/**
 * Draws a random line of text with its clutter, SUPERSAMPLING times as large as `width` and `height`. Returns the
 * coverage planes of its `ink`, of `pen` marks and of the paper's `tint`, with the choices that were made.
 */
export function drawStrip(families, width, height, random) {
    const style = chooseStyle(families, height, random);
    const { glyphs, icon, note } = layOutStrip(style, width, random);

    const canvas = createCanvas(SUPERSAMPLING * width, SUPERSAMPLING * height);
    const context = canvas.getContext("2d");
    context.scale(SUPERSAMPLING, SUPERSAMPLING);
    const isFlipped = glyphs.length > 10 && random.chance(0.02);
    if (isFlipped) flipContext(context, width, height, random);
    context.globalCompositeOperation = "lighter";
    const scene = { context, width, height, families, style, glyphs };
    const [isPenBlack, hasPatch] = [random.chance(0.3), random.chance(0.2)];
    drawLayer(scene, LAYERS.ink, "#f00", random);
    drawGlyphs(context, glyphs, style);
    if (icon) {
        context.fillStyle = random.pick(["#f00", "#f00", "#900", "#0f0"]);
        drawIcon(context, icon, style, random);
    } else if (note) {
        context.strokeStyle = random.pick(["#f00", "#900", "#0f0", "#0f0"]);
        drawNote(context, note, style.baseline - style.capHeight / 2, random);
    } else if (glyphs.length === 0 && random.chance(0.2)) {
        clutter.drawBarcode(scene, random);
    }
    // Without text of its own, a strip's foreign text would look like the text to read.
    if (glyphs.length > 0) {
        drawLayer(scene, isPenBlack ? LAYERS.blackPen : LAYERS.colouredPen, "#0f0", random);
        drawLayer(scene, hasPatch ? LAYERS.patch : LAYERS.faintPrint, "#00f", random);
    } else {
        drawLayer(scene, LAYERS.blackPen, "#0f0", random);
        drawLayer(scene, LAYERS.patch, "#00f", random);
    }

    const [ink, pen, tint] = extractChannels(canvas);
    return { ink, pen, tint, style, glyphs, isFlipped, isPenBlack, hasPatch };
}
