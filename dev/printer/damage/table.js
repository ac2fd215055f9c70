import { createCanvas } from "@napi-rs/canvas";

const BORDER = 330;
const AREA_PER_CHIP = 1100;
const CHIP_COLORS = ["#2f2e30", "#5c5a58", "#8d8880", "#a5654a", "#56675c", "#f6f4ee"];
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

function drawSlipShadow(context, { width, height }) {
    context.filter = "blur(6px)";
    context.fillStyle = "#00000090";
    context.fillRect(BORDER - 3, BORDER - 3, width + 6, height + 6);
    context.filter = "none";
}

/** Draws a pale stone counter whose dark chips are about the size of characters. */
function drawTerrazzo(context, { width, height }, random) {
    context.fillStyle = random.pick(["#dedad0", "#cfc8bb", "#e6e2da"]);
    context.fillRect(0, 0, width, height);
    for (let chipCount = (width * height) / AREA_PER_CHIP; chipCount > 0; chipCount--) {
        const radius = random.chance(0.2) ? random.between(12, 30) : random.between(3, 11);
        const [x, y] = [
            random.between(radius + 2, width - radius - 2),
            random.between(radius + 2, height - radius - 2),
        ];
        context.fillStyle = random.pick(CHIP_COLORS);
        context.beginPath();
        for (let angle = 0; angle < 2 * Math.PI; angle += random.between(0.7, 1.7)) {
            const distance = radius * random.between(0.5, 1);
            context.lineTo(x + distance * Math.cos(angle), y + distance * Math.sin(angle));
        }
        context.fill();
    }
    drawSlipShadow(context, { width: width - 2 * BORDER, height: height - 2 * BORDER });
}

/** Draws a metal table whose rows of punched holes have about the pitch of text. */
function drawPerforatedTable(context, { width, height }, random) {
    const pitch = random.int(30, 52);
    context.fillStyle = random.pick(["#c4c7cb", "#e4e4e0", "#8fa39a"]);
    context.fillRect(0, 0, width, height);
    context.fillStyle = "#26241f";
    for (let row = 1; row < height / pitch - 1; row++) {
        for (let x = pitch * (1 + (row % 2) / 2); x < width - pitch; x += pitch) {
            context.beginPath();
            context.arc(x, row * pitch, 0.27 * pitch, 0, 2 * Math.PI);
            context.fill();
        }
    }
    drawSlipShadow(context, { width: width - 2 * BORDER, height: height - 2 * BORDER });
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
    drawSlipShadow(context, { width, height });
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

/** Shades the scene in blue, except for four slanted patches of sunlight from a window's panes. */
function drawWindowLight(context, { width, height }, random) {
    const light = createCanvas(width, height);
    const lightContext = light.getContext("2d");
    lightContext.fillStyle = random.pick(["#8890a8", "#98a0b4", "#a4a8b8"]);
    lightContext.fillRect(0, 0, width, height);
    lightContext.translate(width * random.between(0.35, 0.65), height * random.between(0.35, 0.65));
    lightContext.rotate(random.between(-0.8, 0.8));
    lightContext.transform(1, 0, random.between(-0.5, 0.5), 1, 0, 0);
    lightContext.filter = `blur(${random.int(4, 9)}px)`;
    lightContext.fillStyle = "#fff8e6";
    const [paneWidth, paneHeight, barWidth] = [random.int(280, 420), random.int(400, 560), random.int(40, 80)];
    for (const x of [-paneWidth, barWidth]) {
        for (const y of [-paneHeight, barWidth]) lightContext.fillRect(x, y, paneWidth, paneHeight);
    }
    context.globalCompositeOperation = "multiply";
    context.drawImage(light, 0, 0);
    context.globalCompositeOperation = "source-over";
}

/** A canvas of the lit table, with `sheet` at its centre. */
export function layOnTable(sheet, damage, random) {
    const canvas = createCanvas(sheet.canvas.width + 2 * BORDER, sheet.canvas.height + 2 * BORDER);
    const pen = canvas.getContext("2d");
    pen.font = sheet.spans[1].font;
    pen.fillStyle = random.pick(["#6b4a2f", "#2c2f36", "#9c8f7a", "#35563f", "#d2d0ca"]);
    pen.fillRect(0, 0, canvas.width, canvas.height);
    if (damage.includes("busyTable")) drawOddsSheet(pen, canvas, random);
    if (damage.includes("terrazzo")) drawTerrazzo(pen, canvas, random);
    if (damage.includes("perforatedTable")) drawPerforatedTable(pen, canvas, random);
    if (damage.includes("receiptStack")) drawUnderlyingReceipt(pen, sheet.canvas, random);
    pen.drawImage(sheet.canvas, BORDER, BORDER);
    drawLight(pen, canvas, damage, random);
    if (damage.includes("windowLight")) drawWindowLight(pen, canvas, random);
    return canvas;
}
