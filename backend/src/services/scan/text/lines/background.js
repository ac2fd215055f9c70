// Drops print that lies around the slip, such as an odds sheet or another slip that the image stage could not crop.
import { intersect, middleOf, rightOf } from "../../image/boxes.js";
import { groupLines } from "../../image/lines.js";
import { maxBy, quantile } from "../../image/numbers.js";
import { areAligned, boxAround, gapBetween, getLeftX } from "../legs/spacing.js";
import { mapCells, overlap, textOf } from "./cells.js";
import { readTotalLabel } from "./total-labels.js";

const WORD = /\p{L}{3}/u;
const DECIMAL = /\d[.,]\d(?!\d\d)/g;
const PRICE = /\d[.,]\d\d|\d\/\d/;
const LEG_PRICE = /(?<![\d/.:£€] ?)(?:\d+[.,]\d\d|[1-9]\d?\/[1-9]\d?)\W?$/;
const MIN_ALIGNED_CELL_COUNT = 3;
const MAX_DECIMALS_PER_LINE = 4;
const MIN_DECIMAL_COUNT = 8;
const MIN_OFFSET_CELL_COUNT = 2;
const MARGIN_QUANTILE = 0.2;

// In line heights.
const MAX_BASELINE_OFFSET = 0.25;
const MAX_NUMBER_LINE_GAP = 2.5;

const hasWord = ({ text }) => WORD.test(text);
const isWordedLine = ({ cells }) => cells.some(hasWord);
const countDecimals = (cells) => textOf(cells).match(DECIMAL)?.length ?? 0;
/** A sign or a banker's mark may be centered beside its leg, but is shorter. */
const isLongText = ({ text }) => text.length > 3;
const listCells = (lines) => lines.flatMap(({ cells }) => cells);
const isOffset = ({ box }, cells) =>
    cells.every((cell) => Math.abs(middleOf(cell.box) - middleOf(box)) > MAX_BASELINE_OFFSET * box.height);

/** The first price after the last word of a line. */
const findTrailingPrice = ({ cells }) =>
    cells.slice(cells.findLastIndex(hasWord) + 1).find(({ text }) => PRICE.test(text));

/** The columns of numbers outside the words and the price column of `lines`. */
function listOddsSheetCells(lines) {
    const [cells, wordedLines] = [listCells(lines), lines.filter(isWordedLine)];
    const wordsBox = boxAround(cells.filter(hasWord));
    // The slip's own price is the nearest one, and at least every fourth line has it.
    const priceEdges = wordedLines.flatMap((line) => findTrailingPrice(line) ?? []).map(({ box }) => rightOf(box));
    const rightEdge = Math.max(rightOf(wordsBox), quantile(priceEdges, 0.2) ?? 0);
    return [cells.filter(({ box }) => rightOf(box) < wordsBox.x), cells.filter(({ box }) => box.x > rightEdge)]
        .filter((side) => countDecimals(side) >= Math.max(MIN_DECIMAL_COUNT, wordedLines.length))
        .flat();
}

/** Whether `cell` starts with the label of a stake or a return. */
function isTotalLabel({ text }) {
    const { field, unknownWords } = readTotalLabel(text.split(/\d/)[0]);
    return ["stake", "potentialReturn"].includes(field) && unknownWords.length === 0;
}

/** Groups `cells` into columns, left to right, so that no cell spans two. */
function groupColumns(cells) {
    const columns = [];
    for (const cell of cells.toSorted((a, b) => a.box.x - b.box.x)) {
        if (columns.at(-1)?.some((other) => overlap(cell, other))) columns.at(-1).push(cell);
        else columns.push([cell]);
    }
    return columns;
}

/**
 * The cells of another paper beside the slip: columns that have their own baselines, and lie beyond a margin at which
 * the slip's totals and legs are aligned.
 */
function listCellsBeyondMargins(lines) {
    const totalLines = lines.filter(({ cells }) => cells.some(isTotalLabel));
    const columns = groupColumns(listCells(lines));
    const mainIndex = columns.indexOf(maxBy(columns, (column) => column.filter(hasWord).length));

    const isInTotals = (cell) => listCells(totalLines).includes(cell);
    const listLegPrices = (cells) => cells.filter((cell) => LEG_PRICE.test(cell.text) && !isInTotals(cell));

    function isMargin(slipCells, getEdge) {
        const slipBox = boxAround(slipCells);
        const alignedCells = slipCells.filter(({ box }) => areAligned(slipBox, box, [getEdge]));
        return (
            new Set(alignedCells.map(({ text }) => text)).size >= MIN_ALIGNED_CELL_COUNT &&
            alignedCells.some(isInTotals)
        );
    }
    function listOuterCells(innerCells, outerColumns, getEdge) {
        const index = outerColumns.findIndex((column, position) => {
            const slipCells = [innerCells, ...outerColumns.slice(0, position)].flat();
            // A column of the slip itself has a cell level with the price of every leg.
            return (
                column.filter((cell) => isOffset(cell, slipCells)).length >= MIN_OFFSET_CELL_COUNT &&
                listLegPrices(slipCells).some((price) => isOffset(price, column)) &&
                column.some(isLongText) &&
                isMargin(slipCells, getEdge)
            );
        });
        return index < 0 ? [] : outerColumns.slice(index).flat();
    }
    const rightCells = listOuterCells(columns[mainIndex], columns.slice(mainIndex + 1), rightOf);
    const innerCells = columns
        .slice(mainIndex)
        .flat()
        .filter((cell) => !rightCells.includes(cell));
    return [...listOuterCells(innerCells, columns.slice(0, mainIndex).reverse(), getLeftX), ...rightCells];
}

/** `page` without the cells and smudges of its background. */
export function dropBackground(page) {
    const { lines, smudges } = page;
    const wordedSpan = lines.slice(lines.findIndex(isWordedLine), lines.findLastIndex(isWordedLine) + 1);
    if (wordedSpan.length === 0) return page;
    const sideCells = new Set([...listOddsSheetCells(lines), ...listCellsBeyondMargins(wordedSpan)]);
    function isBackgroundLine(line) {
        const decimalCount = isWordedLine(line) ? 0 : countDecimals(line.cells);
        if (wordedSpan.includes(line)) return decimalCount > MAX_DECIMALS_PER_LINE;
        // The last line of a slip may hold the amounts of the labels above it.
        const isDistant = line.box.y < wordedSpan[0].box.y || gapBetween(wordedSpan.at(-1), line) > MAX_NUMBER_LINE_GAP;
        return (
            sideCells.size > 0 ||
            decimalCount > (isDistant && !/[^\d.,\s]/.test(textOf(line.cells)) ? 1 : MAX_DECIMALS_PER_LINE)
        );
    }
    const slipLines = lines.filter((line) => !isBackgroundLine(line));
    const slipCells = listCells(slipLines).filter((cell) => !sideCells.has(cell));
    const slipBox = boxAround(slipCells);
    // A blurred price may lie to the right of all legible text.
    const isOnSlip = (box) =>
        rightOf(box) >= slipBox.x + box.height / 2 &&
        (intersect(box, slipBox).width > 0 || ![...sideCells].some((cell) => overlap(cell, { box })));
    return {
        lines: sideCells.size > 0 ? groupLines(slipCells) : slipLines,
        smudges: smudges.filter(isOnSlip),
    };
}

/** Sets `isInMargin` on cells wholly outside the width that the slip's lines share, such as notes in pen. */
export function markMarginCells(lines) {
    const boxes = lines.map(({ cells }) => boxAround(cells));
    const left = quantile(
        boxes.map(({ x }) => x),
        MARGIN_QUANTILE,
    );
    const right = quantile(boxes.map(rightOf), 1 - MARGIN_QUANTILE);
    return mapCells(lines, (cell) =>
        rightOf(cell.box) < left || cell.box.x > right ? { ...cell, isInMargin: true } : cell,
    );
}
