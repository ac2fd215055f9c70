// A colour is `[red, green, blue]`, each from 0 to 1.
import { createPlane } from "./plane.js";

const PEN_COLOURS = [
    [0.15, 0.2, 0.65],
    [0.1, 0.15, 0.45],
    [0.72, 0.14, 0.18],
    [0.4, 0.2, 0.6],
    [0.2, 0.65, 0.35],
    [0.95, 0.55, 0.25],
];
const BLACK_PEN_COLOUR = [0.13, 0.13, 0.16];
const PATCH_COLOURS = [
    [1, 0.95, 0.2],
    [1, 0.5, 0.7],
    [0.5, 1, 0.4],
    [0.75, 0.55, 0.3],
    [0.5, 0.38, 0.25],
    [0.6, 0.6, 0.6],
    [0.4, 0.4, 0.4],
];

function choosePrintColours(random) {
    const chooseColour = (level, spread) => [0, 1, 2].map(() => level + random.between(-spread, spread));
    const isColourful = random.chance(0.15);
    const lightLevel = random.between(0.55, 0.95);
    const contrast = lightLevel * random.between(isColourful ? 0.5 : 0.2, 0.95);
    const light = chooseColour(lightLevel, isColourful ? 0.15 : 0.04);
    const tint = chooseColour(0, isColourful ? 0.2 : 0.08 * contrast);
    const dark = light.map((level, channel) => level * (1 - contrast / lightLevel) + tint[channel]);
    return random.chance(0.16) ? { paper: dark, ink: light } : { paper: light, ink: dark };
}

/** Returns the first or last words of `glyphs` as `{ left, right, colour }`, as an app colours a pick or a price. */
function chooseAccent(glyphs, paper, random) {
    const spaces = glyphs.filter(({ character }) => character === " ");
    if (spaces.length === 0) return null;
    const { left, right } = random.pick(spaces);
    const hue = random.pick(PEN_COLOURS);
    const colour = paper[1] > 0.45 ? hue.map((level) => level * paper[1]) : hue.map((level) => 1.15 - level);
    const boundary = (left + right) / 2;
    return random.chance(0.7) ? { left: boundary, right: Infinity, colour } : { left: 0, right: boundary, colour };
}

/** Returns random colours for the result of `drawStrip`. */
export function chooseColours({ glyphs, isPenBlack, hasPatch }, random) {
    const { paper, ink } = choosePrintColours(random);
    const patchColour = random.pick(PATCH_COLOURS).map((level, channel) => level * paper[channel]);
    const [tintColour, opacity] = hasPatch ? [patchColour, random.between(0.3, 1)] : [ink, random.between(0.08, 0.42)];
    return {
        paper,
        ink,
        tint: paper.map((level, channel) => level + opacity * (tintColour[channel] - level)),
        pen: isPenBlack ? BLACK_PEN_COLOUR : random.pick(PEN_COLOURS),
        penOpacity: random.between(0.4, 0.9),
        isPenOpaque: random.chance(0.4),
        accent: random.chance(0.1) ? chooseAccent(glyphs, paper, random) : null,
    };
}

/** Returns the red, green and blue planes of the coverage planes `ink`, `pen` and `tint` on paper. */
export function composePlanes({ ink, pen, tint }, colours) {
    const { accent } = colours;
    return [0, 1, 2].map((channel) => {
        const [paperLevel, inkLevel, penLevel] = [colours.paper, colours.ink, colours.pen].map((rgb) => rgb[channel]);
        const tintLevel = colours.tint[channel];
        const inkLevels = new Float32Array(ink.width).fill(inkLevel);
        if (accent) inkLevels.fill(accent.colour[channel], accent.left, accent.right);
        const plane = createPlane(ink.width, ink.height);
        for (let index = 0; index < plane.data.length; index++) {
            const background = paperLevel + tint.data[index] * (tintLevel - paperLevel);
            const printed = background + ink.data[index] * (inkLevels[index % ink.width] - background);
            const penOnPrint = penLevel * (colours.isPenOpaque ? paperLevel : printed);
            plane.data[index] = printed + colours.penOpacity * pen.data[index] * (penOnPrint - printed);
        }
        return plane;
    });
}
