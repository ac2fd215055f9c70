import { bottomOf, rightOf } from "../../image/boxes.js";
import { median } from "../../image/numbers.js";
import { cellsOf, endsHeader, holds } from "../lines/cells.js";
import { isUnread, isUnreadLine } from "./blurs.js";
import { boxAround } from "./spacing.js";

const isEventCode = ({ role, text }) => role === "noise" && /^\D{0,5}\d{3,}\W?$/.test(text);

/** The rows of the last header line above `legs` and of the first footer line below them. Each is -1 if absent. */
export const findBodyEdges = (legs, lines) => [
    lines.findLastIndex((line, row) => row < legs[0].firstRow && endsHeader(line)),
    lines.findIndex((line, row) => row > legs.at(-1).lastRow && holds(line, "total", "terms")),
];

/** The lines of `leg`, and the line on either side if it is in none of `legs`. */
export const listOwnLines = (leg, legs, lines) =>
    lines
        .slice(Math.max(0, leg.firstRow - 1), leg.lastRow + 2)
        .filter((line) => legs.every((other) => other === leg || !other.lines.includes(line)));

export function listBodyLines(legs, lines) {
    const [headerRow, footerRow] = findBodyEdges(legs, lines);
    return lines.slice(headerRow + 1, footerRow < 0 ? undefined : footerRow);
}

/** The usual height, gap and columns of `legs`, with tests for whether a line or a cell outside them fits a leg. */
export function measureLegs(legs, slipLines) {
    const gaps = legs.flatMap(({ region, lastRow }, index) => {
        const next = slipLines.find(
            (line, row) => row === legs[index + 1]?.firstRow || (row > lastRow && isUnreadLine(line)),
        );
        return next?.page === region.page ? [Math.max(0, next.box.y - bottomOf(region.box))] : [];
    });
    const lineHeight = median(legs.flatMap(({ lines }) => lines.map(({ box }) => box.height)));
    const height = median(legs.map(({ region }) => region.box.height));
    const gap = gaps.length > 2 ? median(gaps) : Math.min(...gaps, gaps.length > 1 ? Infinity : 2.5 * lineHeight);
    const priceEdges = legs.filter(({ price }) => price.box).map(({ price }) => rightOf(price.box));
    const column = { box: boxAround(legs.map(({ region }) => region)) };
    const isInColumn = (cell) => cell.box.x < rightOf(column.box) && rightOf(cell.box) > column.box.x;
    const endsLikePrice = ({ box }) => priceEdges.some((edge) => Math.abs(edge - rightOf(box)) < lineHeight);
    const isLegPrice = (cell) => cell.isSure && endsLikePrice(cell);
    const legMatches = legs.flatMap(({ lines }) => cellsOf(lines, "match"));
    // A shop's name and address can look like a match, but they stand above a first leg that starts with its match.
    const isHeader = ({ box, strength }) => strength < 2 && box.y < legs[0].region.box.y && !legs[0].hasBetAbove;
    const isLegMatch = (cell) =>
        cell.strength >= 1 &&
        !isHeader(cell) &&
        legMatches.every(({ text }) => text !== cell.text) &&
        legMatches.some(({ box }) => Math.abs(box.x - cell.box.x) < lineHeight);
    const isBlurredRow = (line) =>
        isUnreadLine(line) &&
        line.cells.length > 1 &&
        line.cells.some((blur) => endsLikePrice(blur) && blur.box.width < 4 * lineHeight);
    const legCodes = legs.map(({ lines }) => lines.map(({ cells }) => cells[0]).find(isEventCode)).filter(Boolean);
    const loneCodeLines = slipLines.filter(
        ({ cells: [cell, ...others] }) =>
            cell &&
            others.every(isUnread) &&
            isEventCode(cell) &&
            legCodes.filter(({ box }) => Math.abs(box.x - cell.box.x) < lineHeight).length >
                Math.max(1, legs.length / 2),
    );
    return {
        // Where each leg starts with an event code, a code alone is all that is left of a leg.
        orphanCodeLines: loneCodeLines.length <= legs.length / 2 ? loneCodeLines : [],
        lineHeight,
        height,
        gap,
        isRegular: legs.length > 2 && gaps.length > 1 && !legs.some(({ lines }) => lines[0].isColumn),
        column,
        isInColumn,
        endsLikePrice,
        isLegPrice,
        isLegMatch,
        isBlurredRow,
        // A date or a time may end in the price column too.
        edgeLineCount: Math.max(
            1,
            median(legs.map(({ lines }) => lines.filter(({ cells }) => cells.some(endsLikePrice)).length)),
        ),
    };
}
