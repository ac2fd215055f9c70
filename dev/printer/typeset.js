import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { GlobalFonts, createCanvas } from "@napi-rs/canvas";

const WIDTH = 1000;
const MARGIN = 45;
const MEASURE = WIDTH - 2 * MARGIN;
const LEADER_PITCH = 18;
const FRAME_PADDING = 14;
const QR_MODULE_COUNT = 25;
const SAMPLE = "ESITO FINALE 1X2 Over 2.5";
// The font files that Fontsource does not publish.
const FONT_FILES_BY_FAMILY = { "departure-mono": "@proj-airi/font-departure-mono/files/DepartureMono-Regular.woff2" };

function getFontPath(family, isBold) {
    const { resolve } = createRequire(import.meta.url);
    if (FONT_FILES_BY_FAMILY[family]) return resolve(FONT_FILES_BY_FAMILY[family]);
    return join(resolve(`@fontsource/${family}`), "../files", `${family}-latin-${isBold ? 700 : 400}-normal.woff2`);
}

/**
 * Registers one weight of `family` and returns its alias. Each weight needs its own, because the canvas draws all text
 * of an alias in the face registered last. A family without a bold file gets a synthetic bold.
 */
function loadFont(family, isBold) {
    const alias = isBold ? `${family}-bold` : family;
    if (GlobalFonts.has(alias)) return alias;
    const fontPath = getFontPath(family, isBold);
    if (isBold && !existsSync(fontPath)) return loadFont(family, false);
    GlobalFonts.registerFromPath(fontPath, alias);
    return alias;
}

const formatFont = (family, size, isBold) => `${isBold ? "bold " : ""}${size}px "${loadFont(family, isBold)}"`;

function wrap(pen, text, width) {
    const rows = [];
    for (const word of text.split(" ")) {
        const longer = `${rows.at(-1)} ${word}`;
        if (rows.length > 0 && pen.measureText(longer).width <= width) rows[rows.length - 1] = longer;
        else rows.push(word);
    }
    return rows;
}

/** Computes the bounding box of every span and ornament. */
function layOutLines(lines, { font: family, columns, leading }) {
    const context = createCanvas(1, 1).getContext("2d");
    context.font = formatFont(family, 100, false);
    const em = (100 * MEASURE * SAMPLE.length) / (columns * context.measureText(SAMPLE).width);
    let top = MARGIN;

    function placeSpan(span, pitch) {
        const { at, align, until = 1, maxWidth = Infinity, size = 1, widthScale = 1, bold, repeated } = span;
        const font = formatFont(family, Math.round(em * size), bold);
        context.font = font;
        const text = repeated
            ? span.text.repeat(Math.floor(MEASURE / context.measureText(span.text).width))
            : span.text;
        const wrapWidth = ((align === "left" ? until - at : maxWidth) * MEASURE) / widthScale;
        const rows = text.split("\n").flatMap((paragraph) => wrap(context, paragraph, wrapWidth));
        return rows.map((row, index) => {
            const width = context.measureText(row).width * widthScale;
            const x = MARGIN + at * MEASURE - width * { left: 0, center: 0.5, right: 1 }[align];
            const y = top + (index + 0.5) * pitch - (em * size) / 2;
            return { ...span, text: row, font, index, box: { x, y, width, height: em * size } };
        });
    }

    function placeFrame(frame) {
        const y = top;
        top += FRAME_PADDING / 2;
        const items = frame.lines.flatMap(placeLine);
        top += FRAME_PADDING / 2;
        const box = { x: MARGIN - FRAME_PADDING, y, width: MEASURE + 2 * FRAME_PADDING, height: top - y };
        return [...items, { ...frame, box }];
    }

    function placeLine(line) {
        if (line.ornament === "frame") return placeFrame(line);
        if (line.ornament) {
            const box = { x: MARGIN, y: top, width: MEASURE, height: line.height * em };
            top += box.height;
            return { ...line, box };
        }
        const pitch = em * leading * Math.max(...line.map(({ size = 1 }) => size));
        const spans = line.flatMap((span) => placeSpan(span, pitch));
        top += pitch * (1 + Math.max(...spans.map(({ index }) => index)));
        return spans;
    }

    const items = lines.flatMap(placeLine);
    return { items, height: Math.ceil(top + MARGIN) };
}

/** Outlines `box`, with a vertical line at each of `dividers`, which are fractions of the text width. */
function drawFrame(context, { x, y, width, height }, dividers) {
    const dividerXs = dividers.map((fraction) => MARGIN + fraction * MEASURE);
    for (const lineX of [x, ...dividerXs, x + width]) context.fillRect(lineX, y, 2, height + 2);
    for (const lineY of [y, y + height]) context.fillRect(x, lineY, width, 2);
}

/** Draws random modules and three finder patterns, centred in `box`. The code holds no data. */
function drawQrCode(context, box, random) {
    const moduleSize = Math.floor(box.height / (QR_MODULE_COUNT + 2));
    const x = Math.round(box.x + (box.width - QR_MODULE_COUNT * moduleSize) / 2);
    const y = Math.round(box.y + (box.height - QR_MODULE_COUNT * moduleSize) / 2);
    const [near, far] = [3, QR_MODULE_COUNT - 4];
    for (let row = 0; row < QR_MODULE_COUNT; row++) {
        for (let column = 0; column < QR_MODULE_COUNT; column++) {
            const getDistance = (centerRow, centerColumn) =>
                Math.max(Math.abs(row - centerRow), Math.abs(column - centerColumn));
            const finderDistance = Math.min(getDistance(near, near), getDistance(near, far), getDistance(far, near));
            const isDark = finderDistance > 4 ? random.chance(0.5) : [0, 1, 3].includes(finderDistance);
            if (isDark) context.fillRect(x + column * moduleSize, y + row * moduleSize, moduleSize, moduleSize);
        }
    }
}

function drawOrnament(pen, { ornament, box, dividers }, { palette, dashed }, random) {
    pen.fillStyle = palette.quiet;
    if (ornament === "frame") drawFrame(pen, box, dividers);
    if (ornament === "qrCode") drawQrCode(pen, box, random);
    if (ornament === "rule") {
        for (let x = 0; x < box.width; x += 18) pen.fillRect(box.x + x, box.y + box.height / 2, dashed ? 11 : 18, 2);
    }
    if (ornament === "barcode") {
        for (let x = 120; x < box.width - 120; x += random.int(9, 16))
            pen.fillRect(box.x + x, box.y + 12, random.int(2, 8), box.height - 12);
    }
}

/** Draws dots from the end of `box` to `leaderEnd`, a fraction of the text width. */
function drawLeader(context, box, leaderEnd) {
    for (let x = MARGIN + leaderEnd * MEASURE; x > box.x + box.width + LEADER_PITCH; x -= LEADER_PITCH) {
        context.fillRect(x, box.y + box.height * 0.84 - 3, 3, 3);
    }
}

function drawSpan(context, { text, font, box, tone = "ink", pill, inverse, leaderEnd, widthScale = 1 }, { palette }) {
    if (pill) {
        context.fillStyle = palette.accent;
        context.beginPath();
        context.roundRect(box.x - 20, box.y - 10, box.width + 40, box.height + 20, 20);
        context.fill();
    }
    if (inverse) {
        context.fillStyle = palette.ink;
        context.fillRect(MARGIN, box.y - 4, MEASURE, box.height + 8);
    }
    context.font = font;
    context.fillStyle = pill || inverse ? palette.ground : palette[tone];
    context.setTransform(widthScale, 0, 0, 1, 0, 0);
    context.fillText(text, box.x / widthScale, box.y + box.height * 0.84);
    context.resetTransform();
    if (leaderEnd) drawLeader(context, box, leaderEnd);
}

/** Draws a layout's lines. Returns the canvas, and the spans with the boxes that damage functions target. */
export function typeset(lines, style, random) {
    const { items, height } = layOutLines(lines, style);
    const canvas = createCanvas(WIDTH, height);
    const pen = canvas.getContext("2d");
    pen.fillStyle = style.palette.ground;
    pen.fillRect(0, 0, WIDTH, height);
    items.forEach((item) => (item.ornament ? drawOrnament : drawSpan)(pen, item, style, random));
    return { canvas, pen, ground: style.palette.ground, spans: items.filter(({ ornament }) => !ornament) };
}
