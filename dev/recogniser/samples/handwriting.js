// Bettors write results on their slips. Read as print, a score would join the bet beside it.

// Each character's forms. A form is its strokes, and a stroke is "xy" points on a grid of 0 to 9.
const FORMS_BY_CHARACTER = {
    0: ["50 11 06 39 88 93 60 31", "70 20 04 19 79 95 70"],
    1: ["50 49", "13 60 60 59", "22 50 50 59, 19 99"],
    2: ["12 40 80 84 09 09 99", "12 50 92 57 19 07 37 99"],
    3: ["11 60 92 44 44 96 69 08", "10 80 80 34 34 95 89 09"],
    4: ["40 06 06 96, 73 69", "69 70 70 06 06 96"],
    5: ["90 20 20 14 14 73 97 59 08"],
    6: ["70 22 07 49 97 64 16"],
    "-": ["15 85", "25 74"],
};
const GOAL_COUNTS = "000111122233456";
const GRID_SIZE = 9;

/** Adds a smooth curve from the first to the last of `points`. A repeated point makes a corner. */
function addCurve(context, points) {
    context.moveTo(...points[0]);
    for (let index = 1; index < points.length - 1; index++) {
        const [[x, y], [nextX, nextY]] = points.slice(index);
        context.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
    }
    context.lineTo(...points.at(-1));
}

/** Returns a random handwritten score, `{ text, width, height }`, beside print of `capHeight`. */
export function chooseNote(capHeight, random) {
    const text = `${random.pick(GOAL_COUNTS)}-${random.pick(GOAL_COUNTS)}`;
    const height = capHeight * random.between(1, 1.6);
    return { text, width: text.length * height * random.between(0.45, 0.7), height };
}

/** Draws a note of `chooseNote` from `left`, centred on `middleY`. */
export function drawNote(context, { text, width, height, left }, middleY, random) {
    const pitch = width / text.length;
    const slant = random.between(-0.1, 0.35);
    context.save();
    Object.assign(context, { lineWidth: height * random.between(0.04, 0.09), lineCap: "round", lineJoin: "round" });
    context.beginPath();
    for (const [index, character] of [...text].entries()) {
        const glyphWidth = pitch * random.between(0.6, 0.95);
        const glyphHeight = height * random.between(0.85, 1.15);
        const centreY = middleY + height * random.between(-0.12, 0.12);

        function locatePoint(point) {
            const [x, y] = [...point].map((digit) => (Number(digit) + random.between(-0.5, 0.5)) / GRID_SIZE - 0.5);
            return [left + (index + 0.5) * pitch + x * glyphWidth - slant * y * glyphHeight, centreY + y * glyphHeight];
        }

        for (const stroke of random.pick(FORMS_BY_CHARACTER[character]).split(", ")) {
            addCurve(context, stroke.split(" ").map(locatePoint));
        }
    }
    context.stroke();
    context.restore();
}
