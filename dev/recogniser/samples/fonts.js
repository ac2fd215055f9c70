import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { GlobalFonts, createCanvas } from "@napi-rs/canvas";
import { CLASSES } from "@novanta/backend/services/scan/model/classes.js";

const FONT_SIZE = 50;

function loadFace(path, alias) {
    GlobalFonts.registerFromPath(path, alias);
    const context = createCanvas(1, 1).getContext("2d");
    const font = `${FONT_SIZE}px "${alias}"`;
    context.font = font;
    return {
        font,
        capHeight: context.measureText("H").actualBoundingBoxAscent,
        advances: Object.fromEntries(CLASSES.map((character) => [character, context.measureText(character).width])),
    };
}

/**
 * Returns one family for each line of `fontList`, which is in the format of fonts.txt: a package's name, and then the
 * names of font files at any depth in `directory`. A family is a list of faces, `{ font, capHeight, advances }`.
 */
export function loadFontFamilies(directory, fontList) {
    const paths = readdirSync(directory, { recursive: true });
    const pathsByName = new Map(paths.map((path) => [basename(path), join(directory, path)]));

    function loadFile(fileName) {
        if (!pathsByName.has(fileName)) throw new Error(`The font directory ${directory} has no file ${fileName}`);
        return loadFace(pathsByName.get(fileName), `training-${fileName}`);
    }

    return fontList
        .trim()
        .split("\n")
        .map((line) => line.split(" ").slice(1).map(loadFile));
}
