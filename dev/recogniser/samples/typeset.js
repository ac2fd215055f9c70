import { clamp } from "@novanta/backend/services/scan/image/numbers.js";
import { generateText } from "./text.js";

// In pixels. No glyph is narrower on average, so a text of one character for each this many always fills a strip.
const MIN_PITCH = 6;
const MIN_SPACE_TO_DIGIT_RATIO = 0.36;
const KERNED_PAIR = /[TVWYFP][Aa-z.,]|[AL][TVWY]|\/\S|\S\/|[rvy7][.,]|f[filt]/;

/** Returns the random typography of a strip of `height` pixels. Lengths are in pixels. */
export function chooseStyle(families, height, random) {
    const face = random.pick(random.pick(families));
    const capHeight = height * (random.chance(0.85) ? random.between(0.48, 0.74) : random.between(0.34, 0.86));
    const scaleY = capHeight / face.capHeight;
    // The exported model squeezes a strip to three quarters of its natural width.
    const stretch = random.chance(0.8) ? random.between(0.62, 0.95) : random.between(0.5, 1.2);
    const digitPitch = clamp(face.advances["0"] * scaleY * stretch, random.between(8, 10.5), 19);
    return {
        face,
        capHeight,
        scaleY,
        scaleX: digitPitch / face.advances["0"],
        baseline: (height + capHeight) / 2 + (height - capHeight) * random.between(-0.3, 0.2),
        tracking: digitPitch * (random.chance(0.75) ? random.between(-0.05, 0.04) : random.between(0, 0.22)),
        spaceScale:
            Math.max(1, (MIN_SPACE_TO_DIGIT_RATIO * face.advances["0"]) / face.advances[" "]) *
            random.between(0.85, 1.2),
    };
}

/** Returns the glyphs of random text from `left` to at most `right`, each `{ character, left, right }`. */
export function layOutGlyphs({ face, scaleX, tracking, spaceScale }, left, right, random) {
    const glyphs = [];
    let x = left;
    for (const character of generateText(random, (right - left) / MIN_PITCH)) {
        const spaceWidth = spaceScale * (random.chance(0.08) ? random.between(2, 3.5) : 1);
        const isSpace = character === " ";
        const advance = face.advances[character] * scaleX * (isSpace ? spaceWidth : 1) + tracking;
        const isKerned = KERNED_PAIR.test(`${glyphs.at(-1)?.character ?? " "}${character}`);
        if (isKerned && face.advances.i < face.advances.m) x -= face.advances["0"] * scaleX * random.between(0, 0.14);
        if (x + advance > right) break;
        glyphs.push({ character, left: x, right: x + advance });
        x += advance;
    }
    return glyphs.at(-1)?.character === " " ? glyphs.slice(0, -1) : glyphs;
}

export function drawGlyphs(context, glyphs, { face, scaleX, scaleY, baseline }) {
    context.save();
    context.translate(0, baseline);
    context.scale(scaleX, scaleY);
    context.font = face.font;
    for (const { character, left } of glyphs) context.fillText(character, left / scaleX, 0);
    context.restore();
}
