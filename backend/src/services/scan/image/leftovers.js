import { bandOfBox, boxOfBand, grow, intersect } from "./boxes.js";
import { readCell } from "./cell.js";
import { findUnreadInk } from "./ink.js";
import { joinNeighbours } from "./join.js";
import { withoutPen } from "./pen.js";
import { cutStrip, edgeWidth, measureStrip, ridgeHeight } from "./strip.js";
import { isBlurred, isCertain } from "./verdict.js";

const MAX_READ = 24;
const MIN_RIDGE = 7;
const WORD_GAP = 1;

function liesOn(box, other) {
    const { width, height } = intersect(box, other);
    return width > Math.min(box.width, other.width) / 2 && height > Math.min(box.height, other.height) / 2;
}

/**
 * Looks at the ink that the detector passed over. Gives the cells of the sharp text in it, which are mostly lone
 * picks such as "1", and the bands of the `smudges`.
 */
export async function readLeftovers(networks, sheet, cells, usual, isOnPaper) {
    const { lineHeight, lightInk } = usual;
    const clean = withoutPen(sheet);
    const read = cells.map(({ band }) => boxOfBand(band));
    const marks = (await findUnreadInk(clean, read, usual))
        .map((box) => ({ box, band: bandOfBox(grow(box, lineHeight / 5)) }))
        .filter(({ band }) => isOnPaper(band))
        .map(({ box, band }) => {
            const middle = measureStrip(cutStrip(clean, { ...band, thickness: lineHeight }));
            const blurred = isBlurred({ softness: edgeWidth(middle) * lineHeight }, usual);
            return { box, band, blurred, ridge: ridgeHeight(cutStrip(clean, band), lightInk) };
        });

    const smudges = marks.filter(
        ({ box, blurred, ridge }) => blurred && ridge > MIN_RIDGE && box.width > lineHeight / 3,
    );
    const isInLine = ({ y, length }) =>
        length > 2 * lineHeight || cells.some(({ band }) => Math.abs(band.y - y) < lineHeight / 2);
    const sharp = marks.filter(
        ({ box, band, blurred }) =>
            !blurred && box.height < 1.3 * lineHeight && isInLine(band) && !read.some((other) => liesOn(box, other)),
    );
    const overlooked = await Promise.all(sharp.slice(0, MAX_READ).map(({ band }) => readCell(networks, clean, band)));
    return {
        overlooked: overlooked.filter(isCertain),
        smudges: joinNeighbours(
            smudges.map(({ band }) => band),
            WORD_GAP,
        ),
    };
}
