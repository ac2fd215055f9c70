import { enclose, grow } from "@novanta/backend/services/scan/image/boxes.js";
import { createCanvas } from "@napi-rs/canvas";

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

/** What can happen to the paper before it is photographed. */
export const PAPER_DAMAGE = { fading, creases, penMarks, stain, wornPrintHead };
