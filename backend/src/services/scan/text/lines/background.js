// Drops what lies beside the slip, such as an odds sheet under the paper that the image stage could not crop.
import { enclose, rightOf } from "../../image/boxes.js";
import { quantile } from "../../image/numbers.js";
import { mapCells, textOf } from "./cells.js";

const WORD = /\p{L}{3}/u;
const DECIMAL = /\d[.,]\d(?!\d\d)/g;
const MAX_DECIMALS_PER_LINE = 4;
const MIN_DECIMAL_COUNT = 8;
const MARGIN_QUANTILE = 0.2;

const hasWord = ({ text }) => WORD.test(text);
const countDecimals = (cells) => textOf(cells).match(DECIMAL)?.length ?? 0;

/** The first price after the last word of a line. */
const findTrailingPrice = ({ cells }) =>
    cells.slice(cells.findLastIndex(hasWord) + 1).find(({ text }) => /\d[.,]\d\d|\d\/\d/.test(text));

/** Drops columns of numbers outside the slip's words and price column, and any blur to the left of all text. */
export function dropBackground(lines) {
    const wordedLines = lines.filter(({ cells }) => cells.some(hasWord));
    if (wordedLines.length === 0) return lines;
    const cells = lines.flatMap((line) => line.cells);
    const wordsBox = enclose(cells.filter(hasWord).map(({ box }) => box));
    // The slip's own price is the nearest one, and at least every fourth line has it.
    const priceEdges = wordedLines.flatMap((line) => findTrailingPrice(line) ?? []).map(({ box }) => rightOf(box));
    const rightEdge = Math.max(rightOf(wordsBox), quantile(priceEdges, 0.2) ?? 0);
    const isOddsSheet = (side) => countDecimals(side) >= Math.max(MIN_DECIMAL_COUNT, wordedLines.length);
    const oddsSheetCells = [
        cells.filter(({ box }) => rightOf(box) < wordsBox.x),
        cells.filter(({ box }) => box.x > rightEdge),
    ]
        .filter(isOddsSheet)
        .flat();

    const textLeft = Math.min(...cells.filter(({ text }) => text).map(({ box }) => box.x));
    const isBackground = (cell) =>
        oddsSheetCells.includes(cell) || (cell.role === "blur" && rightOf(cell.box) < textLeft + cell.box.height / 2);
    const slipLines =
        oddsSheetCells.length > 0
            ? lines.slice(lines.indexOf(wordedLines[0]), lines.indexOf(wordedLines.at(-1)) + 1)
            : lines;
    return slipLines
        .filter((line) => wordedLines.includes(line) || countDecimals(line.cells) <= MAX_DECIMALS_PER_LINE)
        .map((line) => ({ ...line, cells: line.cells.filter((cell) => !isBackground(cell)) }))
        .filter((line) => line.cells.length > 0);
}

/** Sets `isInMargin` on cells wholly outside the width that the slip's lines share, such as notes in pen. */
export function markMarginCells(lines) {
    const boxes = lines.map(({ cells }) => enclose(cells.map(({ box }) => box)));
    const left = quantile(
        boxes.map(({ x }) => x),
        MARGIN_QUANTILE,
    );
    const right = quantile(boxes.map(rightOf), 1 - MARGIN_QUANTILE);
    return mapCells(lines, (cell) =>
        rightOf(cell.box) < left || cell.box.x > right ? { ...cell, isInMargin: true } : cell,
    );
}
