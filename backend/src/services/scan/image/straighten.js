import { fitBend } from "./bend.js";
import { boxOfBand, enclose, grow, inPixels, intersect } from "./boxes.js";
import { detectBands } from "./detect.js";
import { fitLean } from "./lean.js";
import { clamp, median, quantile } from "./numbers.js";
import { orient, runsAlong } from "./orient.js";
import { findPaper } from "./paper.js";
import { cutUpright, turn } from "./warp.js";

const SURVEY_PIXELS = 400_000;
const SURVEY_MIN_WIDTH = 320;
const SURVEY_MIN_LINE = 10;
const FEWEST_LINES = 4;
const MARGIN_LINES = 5;
// The network reads lines 48 pixels high, so larger ones gain nothing.
const MAX_LINE_HEIGHT = 48;
const MAX_SHEET_PIXELS = 7_000_000;

/** The bands that a small copy shows, or a larger one where the text proves too fine for that. */
async function survey(networks, photo) {
    const { width, height } = photo;
    const scale = clamp(Math.sqrt(SURVEY_PIXELS / (width * height)), Math.min(1, SURVEY_MIN_WIDTH / width), 2);
    const bands = await detectBands(networks, photo, scale);
    const heights = bands.filter(({ spine }) => spine.length > 0).map(({ thickness }) => thickness * scale);
    const isClear = heights.length >= FEWEST_LINES && median(heights) > SURVEY_MIN_LINE;
    return isClear || scale >= 1 ? bands : detectBands(networks, photo, 2.1 * scale);
}

/**
 * Takes a quick look at a photo and gives its `sheet`: the slip's text, upright and with level lines. With it come
 * its `lineHeight`, and `shadowed` and `stretch` as in `orient`. Null when the photo has no text.
 */
export async function straighten(networks, photo) {
    const found = await survey(networks, photo);
    const pose = await orient(networks, photo, found);
    if (!pose) return null;

    const { angle, lineHeight } = pose;
    const corners = [0, photo.width].flatMap((x) => [0, photo.height].map((y) => turn({ x, y }, angle)));
    const whole = enclose(corners.map((corner) => ({ ...corner, width: 0, height: 0 })));
    const upright = found
        .filter((band) => runsAlong(band, angle))
        .map((band) => ({ ...band, ...turn(band, angle), spine: band.spine.map((point) => turn(point, angle)) }));
    const isOnPaper = await findPaper(photo, pose, whole, upright);
    const bands = upright.filter(isOnPaper);
    if (bands.length === 0) return null;

    const drop = fitBend(bands);
    const drops = bands.flatMap(({ spine }) => spine).map(({ x, y }) => Math.abs(drop(x, y)));
    // A screenshot is flat already, and resampling would only soften it.
    const bent = quantile(drops, 0.95) > lineHeight / 3;
    const text = grow(enclose(bands.map(boxOfBand)), lineHeight * MARGIN_LINES);
    const frame = inPixels(intersect(text, grow(whole, 0, bent ? lineHeight : 0)));
    const scale = Math.min(1, MAX_LINE_HEIGHT / lineHeight, Math.sqrt(MAX_SHEET_PIXELS / (frame.width * frame.height)));
    const shift = fitLean(bands, lineHeight);
    const sheet = cutUpright(photo, angle, frame, scale, {
        shift,
        drop: bent ? drop : undefined,
    });
    return { sheet, lineHeight: lineHeight * scale, shadowed: pose.shadowed, stretch: pose.stretch };
}
