// Keeps a place for each row that could not be read.
import { bottomOf } from "../../image/boxes.js";
import { cellsOf, endsHeader, holds, isAllBlur, isPriced } from "../lines/cells.js";
import { BLANK_BET } from "../wording/read-bet.js";
import { flagBetsBesideBlur, isUnread } from "./blurs.js";
import { measureLegs } from "./measure-legs.js";
import { boxAround, regionOf } from "./spacing.js";

export const blankLeg = (region, cause = "unreadable") => ({
    teams: null,
    bets: [{ ...BLANK_BET, doubts: { market: cause, pick: cause } }],
    price: { value: null, doubt: cause },
    lines: [],
    region,
});

/** Blank legs for the rows that a region has room for. */
function createBlankRows({ page, box }, { height, gap }, minCount = 1) {
    const count = Math.max(1, minCount, Math.round((box.height + gap / 2) / (height + gap)));
    const share = box.height / count;
    return Array.from({ length: count }, (_, index) =>
        blankLeg({ page, box: { ...box, y: box.y + index * share, height: share } }),
    );
}

/**
 * Accounts for lines that are in no leg. A price in the price column, a match in the match column, or unread ink about
 * as tall as a leg yields a blank row, which keeps the teams that were read.
 */
function findUnclaimedRows(lines, shape, isBetweenLegs) {
    // "2/1" may be a pick, but beside a blurred bet and in the price column it still shows a row.
    const hasBlurredBet = ["blur", "wording"].every((role) => cellsOf(lines, role).length > 0);
    const isRowPrice = (cell) =>
        shape.isLegPrice(cell) || (hasBlurredBet && !cell.isBroken && shape.endsLikePrice(cell));
    const isLegPart = (cell) =>
        cell.role === "price"
            ? isRowPrice(cell)
            : shape.isLegMatch(cell) || (isBetweenLegs && ["match", "wording"].includes(cell.role));
    const traces = lines.filter(
        (line) =>
            !holds(line, "total") &&
            (shape.orphanCodeLines.includes(line) ||
                line.cells.some((cell) => shape.isInColumn(cell) && (isUnread(cell) || isLegPart(cell)))),
    );
    if (!traces.length) return [];
    const region = regionOf(traces);
    const prices = cellsOf(traces, "price").filter(isRowPrice);
    const matches = cellsOf(traces, "match").filter(shape.isLegMatch);
    // Outside the legs, a number with only unknown words is a total under a label that we do not know.
    const hasBetText = lines.some(
        (line) =>
            holds(line, "wording", "mark") || (holds(line, "time") && isPriced(line)) || line.cells.some(isUnread),
    );
    const isRow =
        (prices.length > 0 && (isBetweenLegs || hasBetText)) ||
        matches.length > 0 ||
        traces.some((line) => shape.isBlurredRow(line) || shape.orphanCodeLines.includes(line)) ||
        region.box.height >= 0.6 * shape.height;
    if (!isRow) return [];
    const rows = createBlankRows(
        region,
        shape,
        Math.max(
            matches.length,
            Math.round(traces.filter(shape.isBlurredRow).length / shape.edgeLineCount) +
                (isBetweenLegs ? prices.length : 0),
        ),
    );
    return rows.length === matches.length ? rows.map((row, index) => ({ ...row, teams: matches[index].teams })) : rows;
}

const hasUnreadInk = (lines, shape) =>
    lines.some(({ cells }) => cells.some((cell) => isUnread(cell) && shape.isInColumn(cell)));

/** A row that has faded away leaves a gap in the rhythm of the others, and perhaps a trace of unread ink. */
function findFadedRows(above, below, lines, shape) {
    if (above.page !== below.page || cellsOf(lines, "total", "terms").length > 0) return [];
    const height = below.box.y - bottomOf(above.box) - 2 * shape.gap;
    const isEmpty = lines.reduce((sum, { box }) => sum + box.height, 0) <= 2 * shape.gap;
    const isRow = hasUnreadInk(lines, shape)
        ? height >= 0.6 * shape.height
        : shape.isRegular && isEmpty && height >= 0.8 * shape.height;
    const box = { ...shape.column.box, y: bottomOf(above.box) + shape.gap, height };
    return isRow ? createBlankRows({ page: above.page, box }, shape) : [];
}

/** Unread ink between an edge `leg` and the header or footer is a row, if one fits there. `outerLines` start at the leg. */
function findFadedEdgeRow(outerLines, { region }, shape) {
    const endIndex = outerLines.findIndex((line) => endsHeader(line) || holds(line, "money"));
    const lines = outerLines.slice(0, Math.max(0, endIndex));
    if (!hasUnreadInk(lines, shape) || outerLines[endIndex].page !== region.page) return [];
    const { box } = outerLines[endIndex];
    const room = Math.max(box.y - bottomOf(region.box), region.box.y - bottomOf(box)) - shape.gap;
    const pitch = shape.height + shape.gap;
    const hasOtherText = cellsOf(lines, "plain", "wording").some((cell) => !isUnread(cell) && !cell.isCaption);
    return room > 0.7 * pitch && room < 2 * pitch && !hasOtherText ? [blankLeg(regionOf(lines))] : [];
}

/** Returns the leading `outerLines` that could be one more leg: those near `region`, up to the totals or column headers. */
function listFringeLines(outerLines, { region }, shape) {
    const maxDistance = shape.height + shape.gap + shape.lineHeight;
    const isOutside = (line) =>
        line.page !== region.page ||
        holds(line, "total", "terms") ||
        line.cells.some(({ isColumnHeader }) => isColumnHeader) ||
        Math.max(bottomOf(line.box) - bottomOf(region.box), region.box.y - line.box.y) >
            maxDistance * (isAllBlur(line) ? 2 : 1);
    return outerLines.slice(0, outerLines.some(isOutside) ? outerLines.findIndex(isOutside) : undefined);
}

/** On curled paper every price can land a row off, leaving one spare at one end and a leg without at the other. */
function flagShiftedPrices(legs, [before, after], shape) {
    const listSparePrices = (lines) =>
        cellsOf(
            lines.filter((line) => line.cells.length === 1 || holds(line, "builder")),
            "price",
        ).filter(shape.isLegPrice);
    const prices = [
        ...listSparePrices(before),
        ...legs.map(({ price }) => price).filter(({ value }) => value),
        ...listSparePrices(after),
    ];
    if (prices.length !== legs.length) return legs;
    return legs.map((leg, index) =>
        prices[index] === leg.price ? leg : { ...leg, price: { value: prices[index].value, doubt: "ambiguous" } },
    );
}

/** An unpaired match at one end, with a leg that found no match line, means that the legs between may each be one off. */
function flagShiftedMatches(legs) {
    const isUnpairedMatch = ({ teams, bets, price }) => teams && price.value === null && !bets[0].words;
    const lacksMatch = ({ lines }) => lines.length > 0 && cellsOf(lines, "match", "blur").length === 0;
    if (!legs.some(lacksMatch)) return legs;
    const isShifted = (index) =>
        (isUnpairedMatch(legs[0]) && index <= legs.findLastIndex(lacksMatch)) ||
        (isUnpairedMatch(legs.at(-1)) && index >= legs.findIndex(lacksMatch));
    return legs.map((leg, index) => (isShifted(index) ? { ...leg, isPairingUnclear: true } : leg));
}

/** A leg that has absorbed blurred lines may hide further rows: one for each spare price, or each leg's worth of height. */
function findAbsorbedRows(leg, legs, shape) {
    const blurredLines = leg.lines.filter(isAllBlur);
    if (blurredLines.length === 0 || leg.bets.length > 1) return [];
    const clearHeights = legs
        .filter(({ lines, bets }) => bets.length === 1 && !lines.some(isAllBlur))
        .map(({ region }) => region.box.height);
    const countByHeight =
        clearHeights.length > 0
            ? Math.floor((leg.region.box.height + shape.gap) / (Math.max(...clearHeights) + shape.gap) + 0.4)
            : 1;
    const edgeLines = leg.lines.filter((line) => isPriced(line) || shape.isBlurredRow(line));
    const countByPrice = Math.round(edgeLines.length / shape.edgeLineCount);
    return Array.from({ length: Math.max(countByHeight, countByPrice) - 1 }, () => blankLeg(regionOf(blurredLines)));
}

/** Keeps one row for unreadable fragments that together are no taller than a leg. */
function mergeFragments(legs, { height, gap }) {
    const isFragment = ({ bets, price }) => bets.length === 1 && bets[0].doubts.market && price.doubt;
    const merged = [];
    for (const leg of legs) {
        const above = merged.at(-1);
        const areFragments = above && [above, leg].every(isFragment) && above.region.page === leg.region.page;
        const box = areFragments && !(above.teams && leg.teams) && boxAround([above.region, leg.region]);
        if (box && box.height < height + gap)
            merged.splice(-1, 1, { ...(leg.teams ? leg : above), region: { ...leg.region, box } });
        else merged.push(leg);
    }
    return merged;
}

/** The legs, each with its `region`, and a blank leg wherever the image shows a row that gave nothing. */
export function addUnreadRows(found, lines) {
    const legs = found.map((leg) => ({ ...flagBetsBesideBlur(leg, found, lines), region: regionOf(leg.lines) }));
    if (!legs.length) {
        const traces = lines.filter((line) => holds(line, "blur", "wording", "match"));
        return traces.length > 0 ? [blankLeg(regionOf(traces))] : [];
    }
    const shape = measureLegs(legs, lines);
    const edges = [
        [lines.slice(0, legs[0].firstRow).reverse(), legs[0]],
        [lines.slice(legs.at(-1).lastRow + 1), legs.at(-1)],
    ];
    const fringes = [listFringeLines(...edges[0], shape).reverse(), listFringeLines(...edges[1], shape)];
    const shifted = flagShiftedPrices(legs, fringes, shape);
    if (shifted.some((leg, index) => leg !== legs[index])) return shifted;
    const inner = legs.flatMap((leg, index) => {
        const next = legs[index + 1];
        const ownRows = [leg, ...findAbsorbedRows(leg, legs, shape)];
        if (!next) return ownRows;
        const between = lines.slice(leg.lastRow + 1, next.firstRow);
        const rows = findUnclaimedRows(between, shape, true);
        return [...ownRows, ...(rows.length ? rows : findFadedRows(leg.region, next.region, between, shape))];
    });
    const [rowsAbove, rowsBelow] = edges.map(([outerLines, leg], index) => {
        const rows = findUnclaimedRows(fringes[index], shape);
        return rows.length > 0 ? rows : findFadedEdgeRow(outerLines, leg, shape);
    });
    return flagShiftedMatches(mergeFragments([...rowsAbove, ...inner, ...rowsBelow], shape));
}

/** Extends the region of a leg with no teams over an adjoining line of no leg that has a blur, as that may be its match. */
export const extendRegions = (legs, lines) =>
    legs.map((leg) => {
        if (leg.teams || leg.lines.length === 0) return leg;
        const blurredLines = [lines[leg.firstRow - 1], lines[leg.lastRow + 1]].filter(
            (line) =>
                line?.page === leg.region.page &&
                holds(line, "blur") &&
                legs.every((other) => !other.lines.includes(line)),
        );
        return {
            ...leg,
            region: { ...leg.region, box: boxAround([leg.region, ...blurredLines.flatMap(({ cells }) => cells)]) },
        };
    });
