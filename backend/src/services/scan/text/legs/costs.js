// What speaks against a way of cutting a slip. The scale: a leg costs about 2 for each of match, bet and price that
// it lacks, and leaving such a thing out of all legs costs more.
import { cellsOf, holds } from "../lines/cells.js";
import { isWrappedLine } from "../lines/paragraphs.js";
import { worthOf } from "./block.js";
import { isList } from "./condition-lines.js";
import { getWidestGap } from "./spacing.js";

export const LEG_ROLES = ["match", "price", "wording", "mark", "plain", "builder", "blur"];

const SKIPPED = { builder: 1.5, team: 0.8, blur: 0.6, plain: 0.4, mark: 0.4 };
const OUT_OF_ORDER = 4;
const BLUR_IN_PLACE_OF_MATCH = -0.8;
const SPACING = {
    perGap: 0.1,
    perWideGap: 0.6,
    widerThanAround: 0.8,
    perExcessGap: 0.5,
    acrossTotals: 1.5,
    endsInTotals: 3,
    startsInWrap: 0.8,
};

export function costToSkip(line, { roleOf, isTeam }) {
    const costs = line.cells.map((cell) => {
        if (cell.isCaption) return 0;
        if (cell.role === "match") return worthOf(cell);
        if (cell.role === "wording") return roleOf(cell.text).isAllKnown ? 2 : 1.6;
        if (cell.role === "plain" && isTeam(cell.text)) return SKIPPED.team;
        if (cell.role !== "price") return SKIPPED[cell.role] ?? 0;
        if (cell.label?.startsWith("@")) return 4.4;
        return cell.isSure ? 2.2 : 0.5;
    });
    // Many scraps on one line, such as a row of tabs, are no more of a leg than two.
    const [most = 0, next = 0] = costs.sort((a, b) => b - a);
    return most + next;
}

/** A slip keeps one order in all its legs: the match above its bet, below it, or between pick and market. */
export const ORDERS = ["above", "below", "between"];

export function orderCost(order, { teams, bets, lines, hasBetAbove, hasBetBelow }, { roleOf }) {
    if (!teams) {
        const place = { above: lines[0], below: lines.at(-1), between: lines[1] }[order];
        const isBlurred = place?.cells.some(
            ({ role, doubts }) => role === "blur" || (role === "plain" && doubts.length),
        );
        return isBlurred ? BLUR_IN_PLACE_OF_MATCH : 0;
    }
    if (bets.length > 1) return hasBetAbove && (hasBetBelow || order === "above") ? OUT_OF_ORDER : 0;
    if (order === "between") return hasBetAbove && hasBetBelow ? 0.2 : 1;

    // Slips that print the match last tend to put the pick first, and never write "market: pick".
    const priceRow = lines.findIndex((line) => holds(line, "price"));
    const isPickFirst = priceRow >= 0 && cellsOf(lines.slice(priceRow + 1), "wording").length > 0;
    if (order === "above") return OUT_OF_ORDER * hasBetAbove + 0.1 * isPickFirst;
    const isMarketFirst = cellsOf(lines, "wording").some(({ text }) => roleOf(text).endsWithPick);
    return OUT_OF_ORDER * hasBetBelow + 0.3 * !isPickFirst + 0.7 * isMarketFirst;
}

/** A lower bound for `orderCost`, before the `lines` are read. */
export function getMinOrderCost(order, lines) {
    const matchRow = lines.findIndex((line) => holds(line, "match"));
    const [match, ...otherMatches] = cellsOf(lines, "match");
    if (!(match?.strength >= 2) || otherMatches.length > 0) return orderCost(order, { teams: null, lines }, {});
    const [aboveCount, belowCount] = [lines.slice(0, matchRow), lines.slice(matchRow + 1)].map(
        (side) => side.filter((line) => holds(line, "wording")).length,
    );
    if (cellsOf(lines, "wording").some(isList)) return 0;
    if (order === "above") return aboveCount > 0 ? OUT_OF_ORDER : 0;
    const mayBeBuilder =
        cellsOf(lines, "builder").length > 0 || lines.filter((line) => holds(line, "wording")).length > 1;
    if (order === "between") return mayBeBuilder ? 0 : 0.2;
    return belowCount > 0 && (aboveCount > 0 || !mayBeBuilder) ? OUT_OF_ORDER : 0;
}

const isFooterLine = (line) =>
    cellsOf([line], "value").length > 1 ||
    (cellsOf([line], "total").some(({ value }) => value) && !holds(line, "price", "match"));

/** For the lines at `rows`, what the spacing says against a leg that runs from one place among them to another. */
export function spacingCosts(lines, rows) {
    const gaps = rows.slice(1).map((row, index) => getWidestGap(lines.slice(rows[index], row + 1)));
    const continuesBet = (row) =>
        row > 0 &&
        lines[row].cells.every(({ role }) => role === "wording") &&
        holds(lines[row - 1], "wording") &&
        isWrappedLine(lines[row - 1], lines[row]);
    return (from, to) => {
        const inside = gaps.slice(from, to - 1);
        const around = Math.min(gaps[from - 1] ?? Infinity, gaps[to - 1] ?? Infinity);
        const between = lines.slice(rows[from], rows[to - 1]).filter((line) => !holds(line, ...LEG_ROLES));
        return (
            inside.reduce((cost, gap) => cost + SPACING.perGap * gap + SPACING.perWideGap * Math.max(0, gap - 2), 0) +
            SPACING.widerThanAround * (Math.max(0, ...inside) > 1.3 * around + 0.3) +
            SPACING.perExcessGap * Math.min(1, Math.max(0, Math.max(0, ...inside) - around)) +
            SPACING.startsInWrap * continuesBet(rows[from]) +
            SPACING.acrossTotals * between.filter((line) => holds(line, "total", "terms")).length +
            SPACING.endsInTotals * (inside.length > 0 && isFooterLine(lines[rows[to - 1]]))
        );
    };
}
