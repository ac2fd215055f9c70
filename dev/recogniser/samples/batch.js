import { range } from "@novanta/backend/services/scan/image/numbers.js";
import { fromRaster, toRaster } from "@novanta/backend/services/scan/image/raster.js";
import { CLASSES, ILLEGIBLE } from "@novanta/backend/services/scan/model/classes.js";
import { toPlanes } from "@novanta/backend/services/scan/workers/network.js";
import sharp from "sharp";
import { COLUMNS_PER_FRAME, INPUT_HEIGHT } from "../network/layers.js";
import { generateStrip } from "./strip.js";

const BATCH_COLUMN_COUNT = 5760;
const STRIP_WIDTHS = [32, 64, 96, 96, 160, 160, 192, 192, 192, 288, 288, 288];
// In frames. Narrow double letters need room for the blank between them.
const ALIGNMENT_TOLERANCE = 1;

function createTarget({ character, left, right }) {
    const firstFrame = Math.round(left / COLUMNS_PER_FRAME);
    const lastFrame = Math.round(right / COLUMNS_PER_FRAME) - 1;
    return {
        classIndex: CLASSES.indexOf(character),
        firstFrame: firstFrame - ALIGNMENT_TOLERANCE,
        lastFrame: lastFrame + ALIGNMENT_TOLERANCE,
        // An illegible run is marked along its whole length, so that the reader knows its extent.
        requiredFrames: character === ILLEGIBLE ? range(firstFrame + 1, lastFrame - 1) : [],
    };
}

function stackStrips(strips, width) {
    const pixelCount = width * INPUT_HEIGHT;
    const data = new Uint8ClampedArray(strips.length * pixelCount * 3);
    for (const [stripIndex, { planes }] of strips.entries()) {
        for (const [channel, plane] of planes.entries()) {
            for (let pixel = 0; pixel < pixelCount; pixel++) {
                data[(stripIndex * pixelCount + pixel) * 3 + channel] = 255 * plane.data[pixel];
            }
        }
    }
    return { data, width, height: strips.length * INPUT_HEIGHT };
}

/** Returns JPEG-compressed strips of one width: stacked as a `raster`, as the tensor `pixels`, and `targetsByStrip`. */
export async function generateBatch(families, random) {
    const width = random.pick(STRIP_WIDTHS);
    const length = BATCH_COLUMN_COUNT / width;
    const strips = Array.from({ length }, () => generateStrip(families, width, INPUT_HEIGHT, random));
    const jpeg = fromRaster(stackStrips(strips, width)).jpeg({ quality: random.int(45, 100), optimiseCoding: false });
    const raster = await toRaster(sharp(await jpeg.toBuffer()));

    const data = new Float32Array(raster.data.length);
    for (let offset = 0; offset < data.length; offset += data.length / length) {
        data.set(toPlanes({ data: raster.data.subarray(offset), width, height: INPUT_HEIGHT }), offset);
    }
    const targetsByStrip = strips.map(({ glyphs }) => glyphs.map(createTarget));
    return { raster, pixels: { dims: [length, 3, INPUT_HEIGHT, width], data }, targetsByStrip };
}
