import { enclose, grow } from "@novanta/backend/services/scan/image/boxes.js";
import { createCanvas } from "@napi-rs/canvas";

// 80 mm of paper at 8 dots per mm.
const THERMAL_DOT_COUNT = 640;
const THERMAL_INK_THRESHOLD = 175;
const BACK_PRINT_WORDS =
    "conservare la ricevuta entro 90 giorni 18+ rules apply 0800 123 456 keep away from heat".split(" ");

/** Blurs one selection's row beyond reading, or only its `part`, such as "odds", or the last `share` of that. */
export function blurRow({ canvas, pen, spans, ground }, { row, part, strength = 0.22, share = 1 }) {
    const targets = spans.filter((span) => span.row === row && (!part || span.part === part));
    if (targets.length === 0) return;
    const { y, height, ...whole } = grow(enclose(targets.map(({ box }) => box)), 8, 3);
    const [x, width] = [whole.x + (1 - share) * whole.width, share * whole.width];
    const patch = createCanvas(Math.ceil(width), Math.ceil(height));
    patch.getContext("2d").drawImage(canvas, -x, -y);
    pen.fillStyle = ground;
    pen.fillRect(x, y, width, height);
    pen.filter = `blur(${targets[0].box.height * strength}px)`;
    pen.drawImage(patch, x, y);
    pen.filter = "none";
}

function wash({ canvas, pen }, gradient, colours) {
    colours.forEach((colour, at) => gradient.addColorStop(at / (colours.length - 1), colour));
    pen.fillStyle = gradient;
    pen.fillRect(0, 0, canvas.width, canvas.height);
}

function fading(sheet, random) {
    const { canvas, pen, ground } = sheet;
    const veils = Array.from({ length: 5 }, () => ground + random.int(60, 185).toString(16));
    wash(sheet, pen.createLinearGradient(0, 0, canvas.width, random.between(0, canvas.height)), veils);
}

function creases(sheet, random) {
    for (let count = random.int(1, 3); count > 0; count--) {
        const y = random.between(0.15, 0.85) * sheet.canvas.height;
        const gradient = sheet.pen.createLinearGradient(500, y - 14, 500 + random.between(-5, 5), y + 14);
        wash(sheet, gradient, [
            "#00000000",
            "#00000010",
            "#00000020",
            "#00000055",
            "#ffffffc0",
            "#ffffff30",
            "#ffffff00",
        ]);
    }
}

function penMarks({ pen, spans }, random) {
    pen.strokeStyle = random.pick(["#2a35a8d0", "#b02430d0", "#202028d0"]);
    pen.lineWidth = 3;
    for (const { box } of spans.filter(({ part }) => part && random.chance(0.4))) {
        const [x, y] = [box.x + box.width / 2 + random.between(-6, 6), box.y + box.height / 2 + random.between(-5, 5)];
        pen.beginPath();
        if (random.chance(0.6)) {
            pen.ellipse(
                x,
                y,
                box.width / 2 + random.between(12, 28),
                box.height * 0.8,
                random.between(-0.1, 0.1),
                0.3,
                6.4,
            );
        } else {
            pen.moveTo(box.x - 50, y);
            pen.lineTo(box.x - 36, y + 16);
            pen.lineTo(box.x - 6, y - 30);
        }
        pen.stroke();
    }
}

function stain(sheet, random) {
    const [x, y] = [random.between(0, sheet.canvas.width), random.between(0, sheet.canvas.height)];
    const gradient = sheet.pen.createRadialGradient(x, y, 150, x, y, 190);
    wash(sheet, gradient, ["#8a5a2028", "#8a5a2030", "#6a401070", "#8a5a2000"]);
}

function wornPrintHead({ canvas, pen, ground }, random) {
    pen.fillStyle = ground;
    for (let count = random.int(2, 6); count > 0; count--) {
        pen.fillRect(random.between(0, canvas.width), 0, random.between(1, 2.5), canvas.height);
    }
}

/** Redraws the sheet as the 1-bit raster of a thermal head, with uneven heat from dot to dot. */
function rasterizeToDots({ canvas, pen: context, ground }, random) {
    const raster = createCanvas(THERMAL_DOT_COUNT, Math.round((canvas.height * THERMAL_DOT_COUNT) / canvas.width));
    const rasterContext = raster.getContext("2d");
    rasterContext.drawImage(canvas, 0, 0, raster.width, raster.height);
    const pixels = rasterContext.getImageData(0, 0, raster.width, raster.height);
    for (let offset = 0; offset < pixels.data.length; offset += 4) {
        const alpha = pixels.data[offset + 1] < THERMAL_INK_THRESHOLD ? random.int(150, 255) : 0;
        pixels.data.set([38, 36, 42, alpha], offset);
    }
    rasterContext.putImageData(pixels, 0, 0);
    context.fillStyle = ground;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(raster, 0, 0, canvas.width, canvas.height);
}

/** Draws the terms printed on the back of the roll, mirrored and faint. */
function drawShowThrough({ canvas, pen: context, spans }, random) {
    context.save();
    context.setTransform(-1, 0, 0, 1, canvas.width, 0);
    context.font = spans[1].font;
    context.fillStyle = "#20305a";
    context.globalAlpha = random.between(0.08, 0.15);
    const lineHeight = random.int(44, 60);
    for (let y = random.int(20, 60); y < canvas.height; y += lineHeight) {
        context.fillText(random.shuffle(BACK_PRINT_WORDS).join(" "), 40, y);
    }
    context.restore();
}

/** Draws the pink band that marks the last metre of a paper roll. */
function drawRollEndStripe(sheet, random) {
    const width = random.between(110, 190);
    const inset = random.between(10, 70);
    const x = random.pick([inset, sheet.canvas.width - inset - width]);
    sheet.pen.globalCompositeOperation = "multiply";
    const colors = ["#ffffff", "#fab0c4", "#f79cb4", "#fab4c6", "#f79cb4", "#ffffff"];
    wash(sheet, sheet.pen.createLinearGradient(x, 0, x + width, 0), colors);
    sheet.pen.globalCompositeOperation = "source-over";
}

/** Compresses a few bands vertically, as a slipping feed roller does, and moves the span boxes to match. */
function compressFeedBands({ canvas, pen: context, spans }, random) {
    const { width, height } = canvas;
    for (let y = random.int(100, 400); y < height - 200; y += random.int(200, 450)) {
        const bandHeight = random.int(30, 70);
        const lostHeight = Math.round(bandHeight * random.between(0.2, 0.35));
        const copy = createCanvas(width, height - y);
        copy.getContext("2d").drawImage(canvas, 0, -y);
        const restHeight = copy.height - bandHeight;
        context.drawImage(copy, 0, 0, width, bandHeight, 0, y, width, bandHeight - lostHeight);
        context.drawImage(copy, 0, bandHeight, width, restHeight, 0, y + bandHeight - lostHeight, width, restHeight);

        const mapY = (sourceY) => sourceY - lostHeight * Math.min(1, Math.max(0, (sourceY - y) / bandHeight));
        for (const span of spans) {
            const { box } = span;
            span.box = { ...box, y: mapY(box.y), height: mapY(box.y + box.height) - mapY(box.y) };
        }
    }
}

/** Damage done by the printer. It precedes `blurRow`, whose grey levels a 1-bit raster would erase. */
export const PRINT_DAMAGE = { thermalDots: rasterizeToDots, feedSlip: compressFeedBands };

/** What can happen to the paper before it is photographed. */
export const PAPER_DAMAGE = {
    fading,
    creases,
    penMarks,
    stain,
    wornPrintHead,
    showThrough: drawShowThrough,
    rollEndStripe: drawRollEndStripe,
};
