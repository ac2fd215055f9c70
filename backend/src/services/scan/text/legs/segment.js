// Cuts a slip's lines into legs. Every way of cutting has a cost and the cheapest wins, so no layout needs to be known.
import { rightOf } from "../../image/boxes.js";
import { maxBy, sum } from "../../image/numbers.js";
import { cellsOf, holds, isAllBlur, isPriced } from "../lines/cells.js";
import { HALF_AND_FULL } from "../lines/teams.js";
import { remembered } from "../remembered.js";
import { flagDisagreements, getSearchMargin, isOtherBet } from "./alternatives.js";
import { MISSING, SECOND_PRICE, isWholeRow, readLegAt } from "./block.js";
import { isBlurredLine } from "./blurs.js";
import { LEG_ROLES, ORDERS, costToSkip, getMinOrderCost, orderCost, spacingCosts } from "./costs.js";

const MOST_LINES = { leg: 8, unheadedBuilder: 14, builder: 32 };
const MOST_PLAIN_CELLS = 6;
const LEG_COST = 0.5;

/** False once the lines plainly hold two legs. */
function couldBeLeg(lines) {
    const priced = lines.filter(isPriced);
    const sureMatches = cellsOf(lines, "match").filter(({ strength }) => strength > 2);
    const mostMatches = cellsOf(lines, "wording").some(({ text }) => HALF_AND_FULL.test(text)) ? 2 : 1;
    if (new Set(sureMatches.map(({ teams }) => JSON.stringify(teams))).size > mostMatches) return false;
    if (lines.slice(0, 4).some((line) => holds(line, "builder"))) {
        return lines.length <= MOST_LINES.builder && priced.filter((line) => holds(line, "builder")).length < 2;
    }
    if (cellsOf(lines, "plain").length > MOST_PLAIN_CELLS) return false;
    if (lines.some(isWholeRow) && lines.some(isAllBlur)) return false;
    const pricedBets = priced.filter((line) => holds(line, "wording", "plain")).length;
    const mostLines = pricedBets ? MOST_LINES.leg : MOST_LINES.unheadedBuilder;
    return priced.length <= 2 && pricedBets <= 1 && lines.length <= mostLines;
}

/** A lower bound for the cost of `lines` as a leg, from their roles alone. Infinity if nothing anchors a leg there. */
function getMinCost(lines, { isTeam, betOf }) {
    const lacks = (...roles) => cellsOf(lines, ...roles).length === 0;
    const plainCells = cellsOf(lines, "plain");
    if (lacks("match", "blur", "price") && !plainCells.some(({ text }) => isTeam(text))) return Infinity;
    const isOutright = (cell) => cell.isOutright || betOf([cell.text]).isOutright;
    const lacksTeams = lacks("match", "blur", "plain") && !cellsOf(lines, "wording").some(isOutright);
    const hasSecondPrice = lacks("builder") && lines.filter(isPriced).length > 1;
    return LEG_COST + MISSING * (lacks("price", "blur") + lacksTeams) + SECOND_PRICE * hasSecondPrice;
}

/** Three blurred lines, or two with a price, at the edge of several bets that were read, are a leg of their own and not more conditions. */
function takesBlurredLeg(lines, from, to) {
    const block = lines.slice(from, to);
    const runOf = (some) => [...some, null].findIndex((line) => !line || !isBlurredLine(line));
    const [price] = cellsOf(block.filter(isPriced), "price");
    const isInPriceColumn = ({ box }) =>
        price && box.x > price.box.x - 2 * price.box.width && rightOf(box) > price.box.x;
    const hidesPrice = (run) =>
        cellsOf(run, "blur").some(isInPriceColumn) && !cellsOf(block, "wording", "mark").some(isInPriceColumn);
    function isLong(inside, outside) {
        const run = [inside, outside].flatMap((side) => side.slice(0, runOf(side)));
        return runOf(inside) > 0 && (run.length >= 3 || (run.length === 2 && hidesPrice(run)));
    }
    const isWhole =
        cellsOf(block, "builder").length > 0 || (cellsOf(block, "match").length > 0 && block.some(isPriced));
    return (
        isWhole &&
        cellsOf(block, "wording").length > 1 &&
        (isLong(block.toReversed(), lines.slice(to)) || isLong(block, lines.slice(0, from).reverse()))
    );
}

/**
 * The cheapest path over `steps`, each `{ from, to, cost, block? }` and sorted by `from`: `{ blocks, cost, alternatives }`.
 * An alternative is a block with the cost of the cheapest path through it.
 */
function findCheapestPath(steps, lineCount) {
    const prefixes = [{ blocks: [], cost: 0 }];
    for (const { from, to, cost, block } of steps) {
        const total = prefixes[from].cost + cost;
        if (total < (prefixes[to]?.cost ?? Infinity))
            prefixes[to] = { blocks: prefixes[from].blocks.concat(block ?? []), cost: total };
    }
    const suffixCosts = Array(lineCount + 1).fill(Infinity);
    suffixCosts[lineCount] = 0;
    for (const { from, to, cost } of steps.toReversed())
        suffixCosts[from] = Math.min(suffixCosts[from], cost + suffixCosts[to]);
    const alternatives = steps
        .filter(({ block }) => block)
        .map(({ from, to, cost, block }) => ({ block, cost: prefixes[from].cost + cost + suffixCosts[to] }));
    return { ...prefixes[lineCount], alternatives };
}

/** The runs of `lines` that start at `from` and may cost less as a leg than left out: `{ from, to, minCost }`. */
function listBlocks(lines, from, skipCosts, knowledge) {
    const blocks = [];
    for (let to = from + 1; to <= lines.length && couldBeLeg(lines.slice(from, to)); to++) {
        const minCost = getMinCost(lines.slice(from, to), knowledge);
        if (minCost < sum(skipCosts.slice(from, to)) && !takesBlurredLeg(lines, from, to))
            blocks.push({ from, to, minCost });
    }
    return blocks;
}

/** The legs, top to bottom. Each has the indexes of its first and last line, `firstRow` and `lastRow`. */
export function findLegs(lines, knowledge) {
    const rows = [...lines.keys()].filter((row) => holds(lines[row], ...LEG_ROLES));
    const candidates = rows.map((row) => lines[row]);
    const getSpacingCost = spacingCosts(lines, rows);
    const skipCosts = candidates.map((line) => costToSkip(line, knowledge));
    const blocksByStart = rows.map((_, from) => listBlocks(candidates, from, skipCosts, knowledge));
    const readings = new Map();

    function readLeg({ from, to }) {
        const leg = readLegAt(candidates.slice(from, to), lines, knowledge);
        // Any text reads as "other", so for that market the spacing is the only evidence against a stray line.
        const cost = LEG_COST + leg.cost + (isOtherBet(leg) && !leg.bets[0].named ? 2 : 1) * getSpacingCost(from, to);
        return { leg, costs: ORDERS.map((order) => cost + orderCost(order, leg, knowledge)) };
    }
    const getMinCosts = remembered(({ from, to, minCost }) =>
        ORDERS.map((order) => minCost + getSpacingCost(from, to) + getMinOrderCost(order, candidates.slice(from, to))),
    );
    const listSteps = (orderIndex) =>
        blocksByStart.flatMap((blocks, from) => [
            { from, to: from + 1, cost: skipCosts[from] },
            ...blocks.map((block) => ({
                from,
                to: block.to,
                block,
                cost: (readings.get(block)?.costs ?? getMinCosts(block))[orderIndex],
            })),
        ]);

    // Reading is slow, so a block counts at its lower bound until a path of nearly the least cost needs it.
    for (;;) {
        const paths = ORDERS.map((_, orderIndex) => findCheapestPath(listSteps(orderIndex), rows.length));
        const best = maxBy(paths, ({ cost }) => -cost);
        const legs = best.blocks.map((block) => readings.get(block)?.leg);
        const maxCost = legs.every(Boolean) ? best.cost + getSearchMargin(legs) : 0;
        const alternatives = paths.flatMap((path) => path.alternatives).filter(({ cost }) => cost < maxCost);
        const unreadBlocks = [...best.blocks, ...alternatives.map(({ block }) => block)].filter(
            (block) => !readings.has(block),
        );
        if (unreadBlocks.length === 0) {
            return flagDisagreements(
                legs,
                alternatives.map(({ block, cost }) => ({ leg: readings.get(block).leg, margin: cost - best.cost })),
            );
        }
        for (const block of new Set(unreadBlocks)) readings.set(block, readLeg(block));
    }
}
