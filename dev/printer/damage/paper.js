import { enclose, grow } from "@novanta/backend/services/scan/image/boxes.js";
import { createCanvas } from "@napi-rs/canvas";

const LOOP_ANGLE_STEP = 0.15;
const FINGERPRINT_RADIUS = 90;
const AREA_PER_FIBER = 40;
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

/** Circles some picks and prices two or three times, with a ballpoint whose pressure varies. */
function drawPenLoops({ pen: context, spans }, random) {
    const targets = random.shuffle(spans.filter(({ part }) => part));
    context.save();
    context.strokeStyle = random.pick(["#28349a", "#30303a"]);
    for (const { box } of targets.slice(0, random.int(1, 3))) {
        const [startAngle, sweep] = [random.between(0, 2 * Math.PI), 2 * Math.PI * random.between(1.8, 2.8)];
        const slant = random.between(-6, 6);
        const getPoint = (angle) => [
            box.x + box.width / 2 + (0.56 * box.width + 10 + angle) * Math.cos(startAngle + angle),
            box.y +
                box.height / 2 +
                (0.6 * box.height + 0.6 * angle) * Math.sin(startAngle + angle) +
                slant * Math.cos(startAngle + 1.1 * angle),
        ];
        for (let angle = 0; angle < sweep; angle += LOOP_ANGLE_STEP) {
            context.lineWidth = 2 + 0.7 * Math.sin(1.3 * angle);
            context.beginPath();
            context.moveTo(...getPoint(angle));
            context.lineTo(...getPoint(angle + LOOP_ANGLE_STEP));
            context.stroke();
        }
    }
    context.restore();
}

/** Shades the ends of a slip that keeps the curve of its roll. `frameScene` bends it to match. */
function shadeRolledEnds(sheet, random) {
    const colors = ["#00000068", "#00000020", "#00000000", "#00000000", "#ffffff30", "#00000030"];
    const gradient = sheet.pen.createLinearGradient(0, 0, 0, sheet.canvas.height);
    wash(sheet, gradient, random.chance(0.5) ? colors : colors.toReversed());
}

/** Draws the ridges of dirty fingerprints over some of the text. */
function drawFingerprints({ pen: context, spans }, random) {
    context.save();
    context.strokeStyle = random.pick(["#3a342e", "#2c3450"]);
    context.lineWidth = 2.5;
    for (const { box } of random.shuffle(spans).slice(0, random.int(3, 6))) {
        const [x, rotation] = [box.x + random.between(0, box.width), random.between(0, Math.PI)];
        for (let radius = 4; radius < FINGERPRINT_RADIUS; radius += 6) {
            context.globalAlpha = random.between(0.18, 0.3) * (1 - (radius / FINGERPRINT_RADIUS) ** 3);
            context.setLineDash([random.int(15, 70), random.int(2, 9)]);
            context.beginPath();
            context.ellipse(x, box.y + radius / 5, radius, 1.35 * radius, rotation, 0, 2 * Math.PI);
            context.stroke();
        }
    }
    context.restore();
}

/** Shades a slip held against a lamp: cloudy paper fibres, and the silhouettes of three fingers behind it. */
function drawBacklight({ canvas, pen: context }, random) {
    const { width, height } = canvas;
    context.save();
    context.globalCompositeOperation = "multiply";
    context.fillStyle = "#fcfcfb";
    for (let fiberCount = (width * height) / AREA_PER_FIBER; fiberCount > 0; fiberCount--) {
        context.fillRect(random.int(-10, width), random.int(-10, height), random.int(3, 16), random.int(3, 22));
    }
    context.translate(random.pick([0, width]), height * random.between(0.35, 0.65));
    context.rotate(random.between(-0.5, 0.5));
    context.filter = "blur(14px)";
    context.fillStyle = "#bca498";
    context.beginPath();
    for (const y of [-260, -80, 100]) {
        const length = random.int(380, 560);
        context.roundRect(-length, y, 2 * length, 155, 77);
    }
    context.fill();
    context.restore();
}

/** What can happen to the paper before it is photographed. */
export const PAPER_DAMAGE = {
    fading,
    creases,
    penMarks,
    stain,
    wornPrintHead,
    showThrough: drawShowThrough,
    rollEndStripe: drawRollEndStripe,
    penLoops: drawPenLoops,
    rolledEnds: shadeRolledEnds,
    fingerprints: drawFingerprints,
    backlight: drawBacklight,
};
