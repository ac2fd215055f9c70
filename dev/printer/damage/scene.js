import { toRaster } from "@novanta/backend/services/scan/image/raster.js";
import { warp } from "@novanta/backend/services/scan/image/warp.js";
import { createCanvas } from "@napi-rs/canvas";
import sharp from "sharp";

const BORDER = 330;
const PHOTO = { short: 1500, long: 2000 };
const TILL_ITEMS = ["ESPRESSO", "CAPPUCCINO", "TOAST", "COLA 33CL", "CROISSANT", "PANINO", "SNACK", "PIZZA"];

function drawOddsSheet(pen, { width, height }, random) {
    pen.fillStyle = "#b9b6ae";
    pen.fillRect(0, 0, width, height);
    for (let y = 60; y < height - 20; y += 64) {
        pen.fillStyle = "#a09d96";
        pen.fillRect(10, y + 14, width - 20, 6);
        pen.fillStyle = "#333333";
        for (let x = 20; x < width - 110; x += 125) pen.fillText(random.between(1, 9).toFixed(2), x, y);
    }
}

/** Draws a café's till receipt that sticks out from under the slip, and the slip's shadow on it. */
function drawUnderlyingReceipt(context, { width, height }, random) {
    const receiptHeight = height * random.between(0.55, 0.85);
    context.save();
    context.translate(BORDER + width / 2 + random.pick([-1, 1]) * random.between(130, 210), BORDER + height / 2);
    context.rotate(random.pick([-1, 1]) * random.between(0.04, 0.08));
    context.translate(-width / 2, -receiptHeight / 2);
    context.fillStyle = "#e6e5e2";
    context.fillRect(0, 0, width, receiptHeight);
    context.fillStyle = "#45434a";
    for (let y = 110; y < receiptHeight - 60; y += 58) {
        context.fillText(random.pick(TILL_ITEMS), 40, y);
        context.fillText((random.int(10, 65) / 10).toFixed(2), width - 130, y);
    }
    context.restore();

    context.filter = "blur(6px)";
    context.fillStyle = "#00000090";
    context.fillRect(BORDER - 3, BORDER - 3, width + 6, height + 6);
    context.filter = "none";
}

function drawLight(context, { width, height }, damage, random) {
    const [x, y] = [random.between(0.3, 0.7) * width, random.between(0.3, 0.7) * height];
    const lights = {
        shadow: [
            context.createLinearGradient(x, y, x + random.between(-90, 90), y + random.between(30, 120)),
            "#00000000",
            "#00001090",
        ],
        glare: [context.createRadialGradient(x, y, 30, x, y, 380), "#ffffffa0", "#ffffff00"],
        dimLight: [context.createRadialGradient(x, y, 100, x, y, height * 0.7), "#5a300058", "#201000b8"],
    };
    for (const [gradient, startColor, endColor] of damage.map((name) => lights[name]).filter(Boolean)) {
        gradient.addColorStop(0, startColor);
        gradient.addColorStop(1, endColor);
        context.fillStyle = gradient;
        context.fillRect(0, 0, width, height);
    }
}

function layOnTable(sheet, damage, random) {
    const canvas = createCanvas(sheet.canvas.width + 2 * BORDER, sheet.canvas.height + 2 * BORDER);
    const pen = canvas.getContext("2d");
    pen.font = sheet.spans[1].font;
    pen.fillStyle = random.pick(["#6b4a2f", "#2c2f36", "#9c8f7a", "#35563f", "#d2d0ca"]);
    pen.fillRect(0, 0, canvas.width, canvas.height);
    if (damage.includes("busyTable")) drawOddsSheet(pen, canvas, random);
    if (damage.includes("receiptStack")) drawUnderlyingReceipt(pen, sheet.canvas, random);
    pen.drawImage(sheet.canvas, BORDER, BORDER);
    drawLight(pen, canvas, damage, random);
    return toRaster(fromCanvas(canvas));
}

export function fromCanvas(canvas) {
    return sharp(canvas.data(), { raw: { width: canvas.width, height: canvas.height, channels: 4 } }).removeAlpha();
}

/** The sheet on a table, as a hand-held camera frames it. */
export async function frameScene(sheet, damage, random) {
    const table = await layOnTable(sheet, damage, random);
    const amount = (name, low, high) => (damage.includes(name) ? random.pick([-1, 1]) * random.between(low, high) : 0);
    const quarters = amount("sideways", 1, 1) + amount("upsideDown", 2, 2);
    const tilt = amount("tilt", 0.05, 0.3) + random.between(-0.02, 0.02);
    const [leanX, leanY] = [
        amount("perspective", 0.03, 0.14) / table.width,
        amount("perspective", 0.1, 0.25) / table.height,
    ];
    const [bow, twist] = [amount("curl", 15, 45), amount("curl", 5, 25)];
    const ripple = amount("crumpling", 2, 4);

    const { width: paperWidth, height: paperHeight } = sheet.canvas;
    const slant = Math.abs(Math.sin(tilt));
    const fit = Math.max(
        (paperWidth + paperHeight * slant) / PHOTO.short,
        (paperHeight + paperWidth * slant) / PHOTO.long,
    );
    const zoom = fit * random.between(1.12, 1.4);
    const [cos, sin] = [Math.cos, Math.sin].map((part) => zoom * part(tilt + (quarters * Math.PI) / 2));
    const [width, height] = quarters % 2 ? [PHOTO.long, PHOTO.short] : [PHOTO.short, PHOTO.long];

    return warp(table, width, height, (column, row) => {
        const flatX = (column - width / 2) * cos - (row - height / 2) * sin;
        const flatY = (column - width / 2) * sin + (row - height / 2) * cos;
        const depth = 1 + leanX * flatX + leanY * flatY;
        const x = flatX / depth;
        const y = flatY / depth;
        const side = Math.max(-1.2, Math.min(1.2, (2 * x) / paperWidth));
        const wave = ripple && ripple * Math.sin(x / 70 + y / 110) * Math.cos(y / 90 - x / 160);
        const curl = side * side * (bow * (1 + y / paperHeight) + twist * side);
        return { x: table.width / 2 + x + wave, y: table.height / 2 + y + curl + wave };
    });
}
