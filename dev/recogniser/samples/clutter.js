import { chooseStyle, drawGlyphs, layOutGlyphs } from "./typeset.js";

// Each function draws something that the network must ignore, on a `scene` of
// `{ context, width, height, families, style, glyphs }`.

function strokePath(context, lineWidth, addSegments) {
    context.lineWidth = lineWidth;
    context.beginPath();
    addSegments();
    context.stroke();
}

export function drawAdjacentLines({ context, width, height, style }, random) {
    const leading = style.capHeight * random.between(1.35, 2);
    for (const baseline of [style.baseline - leading, style.baseline + leading]) {
        const isVisible = baseline > -style.capHeight / 3 && baseline < height + style.capHeight;
        if (!isVisible || random.chance(0.3)) continue;
        drawGlyphs(context, layOutGlyphs(style, random.between(-10, 20), width + 10, random), { ...style, baseline });
    }
}

/** An underline, or a solid or dashed rule above or below the text. */
export function drawRule({ context, width, style: { baseline, capHeight } }, random) {
    const y = random.chance(0.65) ? baseline + random.between(1.5, 7) : baseline - capHeight - random.between(2.5, 7);
    const period = random.between(4, 12);
    const dashLength = period * random.pick([1, 1, 0.6]);
    const thickness = random.between(0.6, 2);
    for (let x = 0; x < width; x += period) context.fillRect(x, y, dashLength, thickness);
}

/** A scratch, fold, strike-through or pen stroke across the whole strip. */
export function drawStroke({ context, width, height }, random) {
    const [x, y] = [random.between(0, width), random.between(0, height)];
    const angle = random.chance(0.5) ? random.between(-0.12, 0.12) : random.between(-0.9, 0.9);
    const [dx, dy] = [Math.cos(angle), Math.sin(angle)].map((component) => component * Math.max(width, 80));
    strokePath(context, random.between(0.7, 2.2), () => {
        context.moveTo(x - dx, y - dy);
        context.quadraticCurveTo(x, y + random.between(-12, 12), x + dx, y + dy);
    });
}

/** A circle around the first or last few glyphs, or all of them. */
export function drawCircle({ context, height, glyphs }, random) {
    const count = random.int(1, 6);
    const circled = random.pick([glyphs.slice(0, count), glyphs.slice(-count), glyphs]);
    if (circled.length === 0) return;
    const [left, right] = [circled[0].left, circled.at(-1).right];
    const centre = [(left + right) / 2 + random.between(-5, 5), height / 2 + random.between(-5, 5)];
    const radii = [(right - left) / 2 + random.between(2, 16), random.between(13, 26)];
    strokePath(context, random.between(1, 2.6), () =>
        context.ellipse(...centre, ...radii, random.between(-0.2, 0.2), 0, 2 * Math.PI),
    );
}

/** A pen's tick before or after the text. */
export function drawTick({ context, height, glyphs }, random) {
    if (glyphs.length === 0) return;
    const x = random.pick([glyphs[0].left - random.between(3, 14), glyphs.at(-1).right + random.between(5, 12)]);
    const y = height * random.between(0.7, 1.05);
    strokePath(context, random.between(1, 2.4), () => {
        context.moveTo(x - random.between(4, 8), y - random.between(6, 13));
        context.lineTo(x, y);
        context.lineTo(x + random.between(9, 20), y - random.between(24, 40));
    });
}

/** The border of a button or of a table's cell. */
export function drawFrame({ context, glyphs, style: { baseline, capHeight } }, random) {
    if (glyphs.length === 0) return;
    const [left, right] = [glyphs[0].left - random.between(2, 10), glyphs.at(-1).right + random.between(2, 10)];
    const padding = capHeight * random.between(0.35, 0.9);
    const radius = random.pick([0, 0, 4, 12]);
    strokePath(context, random.between(0.6, 1.8), () =>
        context.roundRect(left, baseline - capHeight - padding, right - left, capHeight + 2 * padding, radius),
    );
}

/** A felt-tip pen's box or underline, which can touch the text. */
export function drawFeltTipBox({ context, glyphs, style: { baseline, capHeight } }, random) {
    if (glyphs.length === 0) return;
    const [left, right] = [glyphs[0].left - random.between(1, 20), glyphs.at(-1).right + random.between(1, 20)];
    const chooseTop = () => baseline - capHeight - random.between(-2, 9);
    const chooseBottom = () => baseline + random.between(-2, 9);
    strokePath(context, random.between(2, 5), () => {
        context.moveTo(left, chooseTop());
        context.lineTo(right, chooseTop());
        context.lineTo(right + random.between(-3, 3), chooseBottom());
        context.lineTo(left + random.between(-3, 3), chooseBottom());
        context.closePath();
    });
}

/** The fine wavy lines of security paper. */
export function drawWavyPattern({ context, width, height }, random) {
    const [spacing, amplitude, wavelength] = [random.between(4, 16), random.between(0, 20), random.between(8, 40)];
    const phase = random.between(0, 2 * Math.PI);
    strokePath(context, random.between(0.6, 1.6), () => {
        for (let y = -amplitude; y < height + amplitude; y += spacing) {
            context.moveTo(-8, y);
            for (let x = -4; x < width + 4; x += 4) context.lineTo(x, y + amplitude * Math.sin(x / wavelength + phase));
        }
    });
}

/** A shaded facet of crumpled paper. */
export function drawFacet({ context, width, height }, random) {
    const x = random.between(0, width);
    context.beginPath();
    for (let corner = 0; corner < 3; corner++) {
        context.lineTo(x + random.between(-110, 110), random.between(-1.5 * height, 2.5 * height));
    }
    context.fill();
}

export function drawScribble({ context, width, height }, random) {
    const x = random.between(0, width);
    const choosePoint = () => [x + random.between(-30, 30), random.between(-height / 2, 1.5 * height)];
    strokePath(context, random.between(1, 2.4), () => {
        context.moveTo(...choosePoint());
        for (let count = random.int(1, 3); count > 0; count--) {
            context.quadraticCurveTo(...choosePoint(), ...choosePoint());
        }
    });
}

/** A stamp, a watermark, or mirrored print from the back of the paper. */
export function drawForeignText({ context, width, height, families }, random) {
    const style = chooseStyle(families, height, random);
    const scale = random.pick([1, 1, 1.5, 2.5]);
    context.save();
    context.translate(width / 2, random.between(-height, height / 2));
    context.rotate(random.chance(0.5) ? 0 : random.between(-0.7, 0.7));
    context.scale(random.pick([-scale, scale]), scale);
    for (let count = random.int(1, 2); count > 0; count--) {
        drawGlyphs(context, layOutGlyphs(style, -width / 2 / scale - 10, width / 2 / scale + 10, random), style);
        context.translate(0, height * random.between(1, 1.4));
    }
    context.restore();
}

export function drawSpecks({ context, width, height }, random) {
    for (let count = random.int(1, width / 8); count > 0; count--) {
        const size = [random.between(0.5, 1.6), random.between(0.5, 2)];
        context.fillRect(random.between(0, width), random.between(0, height), ...size);
    }
}

/** A highlighter mark, a stain, tape or a button. */
export function drawPatch({ context, width, height }, random) {
    const corner = [random.between(-40, width - 10), random.between(-height, height / 2)];
    context.beginPath();
    context.roundRect(...corner, random.between(20, 160), random.between(0.7, 2.5) * height, random.between(0, 25));
    context.fill();
}

/** The rim of a stain, or the shadow of a vertical fold. */
export function drawStainRim({ context, width, height }, random) {
    const x = random.between(0, width);
    const slant = random.pick([0, random.between(-50, 50)]);
    strokePath(context, random.between(1.5, 12), () => {
        context.moveTo(x - slant, -10);
        context.lineTo(x + slant, height + 10);
    });
}

export function drawBarcode({ context, width, height }, random) {
    const top = random.between(-height / 2, height / 4);
    for (let x = 0; x < width; x += random.between(4, 9)) context.fillRect(x, top, random.between(1, 4), 1.3 * height);
}
