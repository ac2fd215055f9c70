import { bandsOf, boxesOf, liesOn } from "./boxes.js";
import { joinNeighbours } from "./join.js";
import { cellsNear, findMarks } from "./marks.js";

const MIN_RIDGE = 7;
const WORD_GAP = 1;
// Heavy blur melts a row's lines into one cloud, which shows as text would if it were this much larger.
const CLOUD_SIZE = 2.2;

/** Smeared or pixelated text keeps some sharp edges, but it pales as blurred text does. */
function isLostText({ box, blurred, pale, ridge }, { lineHeight, contrast }) {
    const isWide = blurred ? box.width > lineHeight / 3 : pale && box.width > 2 * lineHeight;
    return isWide && ridge > Math.max(MIN_RIDGE, contrast / 15);
}

/** A crease or a stain lies anywhere, but text stands level with its neighbours or has room for a line of its own. */
function standsLikeText(band, cells, { lineHeight, lightInk }) {
    const beside = cellsNear(cells, band, lineHeight / 3);
    if (beside.length > 0) return beside.some((cell) => cell.lightInk === lightInk);
    const hasRoom = band.thickness > 1.3 * lineHeight || cellsNear(cells, band, 0.6 * lineHeight).length === 0;
    return hasRoom && band.length > 1.5 * lineHeight;
}

/** The bands of text that is past reading, among the marks and in the space that they and the cells leave. */
export async function findSmudges(sheet, marks, cells, usual) {
    const read = boxesOf(cells);
    const large = await findMarks(sheet, [...read, ...boxesOf(marks)], usual, CLOUD_SIZE);
    const clouds = large.filter(({ box, blurred }) => blurred && box.width > 3 * usual.lineHeight);
    const lost = [...marks, ...clouds].filter((mark) => isLostText(mark, usual) && !liesOn(mark.box, read));
    return joinNeighbours(bandsOf(lost), WORD_GAP).filter((band) => standsLikeText(band, cells, usual));
}
