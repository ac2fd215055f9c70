// Cuts a slip's lines into legs. Every way of cutting has a cost: about 2 for a leg that lacks its match, bet or
// price, and more for leaving such a thing out of all legs. The cheapest wins, so no layout needs to be known.
import { cellsOf } from "../lines/cells.js";
import { HALF_AND_FULL } from "../lines/teams.js";
import { remembered } from "../remembered.js";
import { isWholeRow, readBlock, worthOf } from "./block.js";
import { gapBetween } from "./spacing.js";

const LEG_ROLES = ["match", "price", "wording", "mark", "plain", "builder", "blur"];
const MOST_LINES = { leg: 8, unheadedBuilder: 14, builder: 32 };
const MOST_PLAIN_CELLS = 6;
const LEG_COST = 0.5;
const CLEAR_MARGIN = 0.25;

function costToSkip(line, knowledge) {
    const costs = line.cells.map((cell) => {
        if (cell.role === "match") return worthOf(cell);
        if (cell.role === "price") return cell.label?.startsWith("@") ? 4.4 : cell.isSure ? 2.2 : 0.5;
        if (cell.role === "wording") return knowledge.roleOf(cell.text).isAllKnown ? 2 : 1.6;
        return { builder: 1.5, blur: 0.6, plain: 0.4, mark: 0.4 }[cell.role] ?? 0;
    });
    // Many scraps on one line, such as a row of tabs, are no more of a leg than two.
    const [most = 0, next = 0] = costs.sort((a, b) => b - a);
    return most + next;
}

/** A slip keeps one order in all its legs: the match above its bet, below it, or between pick and market. */
function orderCost(order, { teams, bets, lines, hasBetAbove, hasBetBelow }, knowledge) {
    if (bets.length > 1 && teams) return hasBetAbove && (hasBetBelow || order === "above") ? 4 : 0;
    if (!teams) {
        const place = { above: lines[0], below: lines.at(-1), between: lines[1] }[order];
        return place?.cells.some(({ role, doubts }) => role === "blur" || (role === "plain" && doubts.length))
            ? -0.8
            : 0;
    }
    const priceRow = lines.findIndex((line) => cellsOf([line], "price").length);
    const isPickFirst = priceRow >= 0 && cellsOf(lines.slice(priceRow + 1), "wording").length > 0;
    if (order === "above") return 4 * hasBetAbove + 0.1 * isPickFirst;
    if (order === "between") return hasBetAbove && hasBetBelow ? 0.2 : 1;
    const isMarketFirst = cellsOf(lines, "wording").some(({ text }) => knowledge.roleOf(text).endsWithPick);
    return 4 * hasBetBelow + 0.3 * !isPickFirst + 0.7 * isMarketFirst;
}

/** What the spacing says against a leg from one place to another: wide gaps, or the slip's totals, inside it. */
function spacingCosts(lines, rows) {
    const gaps = rows.slice(1).map((row, place) => {
        const span = lines.slice(rows[place], row + 1);
        return Math.max(...span.slice(1).map((line, index) => gapBetween(span[index], line)));
    });
    return (from, to) => {
        const inside = gaps.slice(from, to - 1);
        const around = Math.min(gaps[from - 1] ?? Infinity, gaps[to - 1] ?? Infinity);
        const between = lines.slice(rows[from], rows[to - 1]).filter((line) => !cellsOf([line], ...LEG_ROLES).length);
        return (
            inside.reduce((cost, gap) => cost + 0.1 * gap + 0.6 * Math.max(0, gap - 2), 0) +
            (Math.max(0, ...inside) > 1.3 * around + 0.3 ? 0.8 : 0) +
            (to - from > 1 && cellsOf([lines[rows[to - 1]]], "value").length > 1 ? 3 : 0) +
            (cellsOf(between, "total", "terms").length ? 1.5 : 0)
        );
    };
}

const isPriced = (line) => line.cells.some(({ role, isSure }) => role === "price" && isSure);

/** False once the lines plainly hold two legs. */
function couldBeLeg(lines) {
    const isBuilder = cellsOf(lines.slice(0, 4), "builder").length > 0;
    const priced = lines.filter(isPriced);
    const pricedBets = priced.filter((line) => cellsOf([line], "wording", "plain").length).length;
    const matches = new Set(
        cellsOf(lines, "match")
            .filter(({ strength }) => strength > 2)
            .map(({ text }) => text),
    );
    if (matches.size > 1 + cellsOf(lines, "wording").some(({ text }) => HALF_AND_FULL.test(text))) return false;
    if (isBuilder)
        return (
            lines.length <= MOST_LINES.builder && priced.filter((line) => cellsOf([line], "builder").length).length < 2
        );
    const isAllBlur = ({ cells }) => cells.every(({ role }) => role === "blur");
    if (cellsOf(lines, "plain").length > MOST_PLAIN_CELLS || (lines.some(isWholeRow) && lines.some(isAllBlur)))
        return false;
    return (
        priced.length <= 2 &&
        pricedBets <= 1 &&
        lines.length <= (pricedBets ? MOST_LINES.leg : MOST_LINES.unheadedBuilder)
    );
}

const NO_LEG = { bets: [], lines: [], cost: Infinity };

/** What the lines cost as a leg at the very least, known without reading them. */
function leastCostOf(lines, { isTeam }) {
    const lacks = (...roles) => cellsOf(lines, ...roles).length === 0;
    const pricedLines = lines.filter(isPriced).length;
    const lacksTeams = lacks("match", "blur", "price") && !cellsOf(lines, "plain").some(({ text }) => isTeam(text));
    if (lacksTeams) return Infinity;
    return LEG_COST + 2 * lacks("price", "blur") + (lacks("builder") && pricedLines > 1 ? 4 : 0);
}

const pairingOf = ({ legs }) => JSON.stringify(legs.map(({ teams, price }) => [teams, price.value]));

/** The legs, top to bottom. Each has the indexes of its first and last line, `firstRow` and `lastRow`. */
export function findLegs(lines, knowledge) {
    const rows = [...lines.keys()].filter((row) => cellsOf([lines[row]], ...LEG_ROLES).length);
    const spacingCost = spacingCosts(lines, rows);
    const legAt = remembered((_key, from, to) => {
        const block = rows.slice(from, to).map((row) => lines[row]);
        if (!couldBeLeg(block)) return null;
        if (leastCostOf(block, knowledge) >= block.reduce((cost, line) => cost + costToSkip(line, knowledge), 0))
            return NO_LEG;
        const leg = readBlock(block, knowledge);
        return {
            ...leg,
            cost: LEG_COST + leg.cost + spacingCost(from, to),
            firstRow: rows[from],
            lastRow: rows[to - 1],
        };
    });

    function cheapestCut(order) {
        const best = [{ legs: [], cost: 0 }];
        const offer = (to, legs, cost) => cost < (best[to]?.cost ?? Infinity) && (best[to] = { legs, cost });
        for (let from = 0; from < rows.length; from++) {
            const { legs, cost } = best[from];
            offer(from + 1, legs, cost + costToSkip(lines[rows[from]], knowledge));
            for (let to = from + 1; to <= rows.length; to++) {
                const leg = legAt(`${from} ${to}`, from, to);
                if (!leg) break;
                offer(to, [...legs, leg], cost + leg.cost + orderCost(order, leg, knowledge));
            }
        }
        return best[rows.length];
    }

    const [best, next] = ["above", "below", "between"].map(cheapestCut).sort((a, b) => a.cost - b.cost);
    const isClose = next.cost - best.cost < CLEAR_MARGIN && pairingOf(next) !== pairingOf(best);
    const isAgreed = (leg) => next.legs.some((other) => pairingOf({ legs: [other] }) === pairingOf({ legs: [leg] }));
    return best.legs.map((leg) => ({ ...leg, isPairingUnclear: isClose && !isAgreed(leg) }));
}
