import { bandOfBox, boxOfBand, grow, intersect } from "./boxes.js";
import { readCell } from "./cell.js";
import { findUnreadInk } from "./ink.js";
import { joinNeighbours } from "./join.js";
import { clamp, maxBy } from "./numbers.js";
import { withoutPen } from "./pen.js";
import { cutStrip, edgeWidth, measureStrip, ridgeHeight } from "./strip.js";
import { isBlurred, isCertain } from "./verdict.js";

const MAX_MARKS = 200;
const MAX_READ = 24;
const MIN_RIDGE = 7;
const MAX_PALENESS = 1.5;
const WORD_GAP = 1;
// Heavy blur melts a row's lines into one cloud, which shows as text would if it were this much larger.
const CLOUD_SIZE = 2.2;

function liesOn(box, others) {
    return others.some((other) => {
        const { width, height } = intersect(box, other);
        return width > Math.min(box.width, other.width) / 2 && height > Math.min(box.height, other.height) / 2;
    });
}

async function findMarks(sheet, taken, usual, size = 1) {
    const { lineHeight, lightInk } = usual;
    const boxes = await findUnreadInk(sheet, taken, { ...usual, lineHeight: size * lineHeight });
    return boxes.slice(0, MAX_MARKS).map((box) => {
        const band = bandOfBox(grow(box, lineHeight / 5));
        const middle = measureStrip(cutStrip(sheet, { ...band, thickness: lineHeight }));
        // Blur also pales the ink, and then the camera's grain passes for sharp edges.
        const paleness = clamp(Math.sqrt(usual.contrast / middle.contrast), 1, MAX_PALENESS);
        const blurred = isBlurred({ softness: edgeWidth(middle) * lineHeight * paleness }, usual);
        const isWide = box.width > (size * lineHeight) / 3;
        return {
            box,
            band,
            blurred,
            smudge:
                blurred &&
                isWide &&
                ridgeHeight(cutStrip(sheet, band), lightInk) > Math.max(MIN_RIDGE, usual.contrast / 15),
        };
    });
}

const isNear = (band, other, reach) => band !== other && Math.abs(band.y - other.y) < reach;

async function readOverlooked(networks, sheet, marks, cells, { lineHeight }) {
    const read = cells.map(({ band }) => boxOfBand(band));
    const candidates = marks
        .filter(({ box, blurred }) => !blurred && box.height < 1.3 * lineHeight && !liesOn(box, read))
        .filter(
            ({ band }) =>
                band.length > 2 * lineHeight || cells.some((cell) => isNear(band, cell.band, 1.5 * lineHeight)),
        );
    const readings = await Promise.all(
        candidates.slice(0, MAX_READ).map(({ band }) => readCell(networks, sheet, band)),
    );
    return readings.filter(isCertain);
}

async function findSmudges(sheet, marks, cells, usual) {
    const { lineHeight, lightInk } = usual;
    const taken = [...cells, ...marks].map(({ band }) => boxOfBand(band));
    const clouds = (await findMarks(sheet, taken, usual, CLOUD_SIZE)).filter(
        ({ box }) => box.width > 3 * lineHeight && !liesOn(box, taken.slice(0, cells.length)),
    );
    const smudges = joinNeighbours(
        [...marks, ...clouds].filter(({ smudge }) => smudge).map(({ band }) => band),
        WORD_GAP,
    );
    return smudges.filter((band) => {
        const beside = cells.filter((cell) => isNear(band, cell.band, lineHeight / 3));
        const isSpeck = band.length < 1.5 * lineHeight && beside.length === 0;
        const isTitleBar = beside.length > 0 && beside.every((cell) => cell.lightInk !== lightInk);
        // A crease runs anywhere, but a row stands level with its neighbours or has room for a line of its own.
        const isSqueezed = beside.length === 0 && cells.some((cell) => isNear(band, cell.band, 0.6 * lineHeight));
        return !isSpeck && !isTitleBar && !(isSqueezed && band.thickness < 1.3 * lineHeight);
    });
}

/** A screen can hold both dark and light text, and each kind is sought near cells of that kind. */
function inksOf(cells) {
    const nearest = ({ y }) => maxBy(cells, ({ band }) => -Math.abs(band.y - y));
    const kinds = [false, true].filter(
        (kind) => cells.filter(({ lightInk }) => lightInk === kind).length > cells.length / 4,
    );
    return kinds.map((lightInk) => ({
        lightInk,
        belongs: (band) => kinds.length === 1 || nearest(band).lightInk === lightInk,
    }));
}

/**
 * Looks at the ink that the detector passed over. Gives the cells of the sharp text in it, which are mostly lone
 * picks such as "1", and the bands of the `smudges`.
 */
export async function readLeftovers(networks, sheet, cells, usual, isOnPaper) {
    const read = cells.map(({ band }) => boxOfBand(band));
    const [overlooked, smudges] = [[], []];
    for (const { lightInk, belongs } of inksOf(cells)) {
        const ink = { ...usual, lightInk };
        const surface = lightInk ? sheet : withoutPen(sheet);
        const isWanted = (band) => isOnPaper(band) && belongs(band);
        const marks = (await findMarks(surface, read, ink)).filter(({ band }) => isWanted(band));
        overlooked.push(...(await readOverlooked(networks, surface, marks, cells, ink)));
        smudges.push(...(await findSmudges(surface, marks, cells, ink)).filter(isWanted));
    }
    return { overlooked, smudges };
}
