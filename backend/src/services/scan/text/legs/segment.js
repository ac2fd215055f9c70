// Cuts a slip's lines into legs. Every way of cutting has a cost and the cheapest wins, so no layout needs to be known.
import { maxBy, sum } from "../../image/numbers.js";
import { cellsOf, holds, isAllBlur, isPriced } from "../lines/cells.js";
import { HALF_AND_FULL } from "../lines/teams.js";
import { remembered } from "../remembered.js";
import { flagDisagreements, isOtherBet } from "./alternatives.js";
import { MISSING, SECOND_PRICE, isWholeRow, readBlock } from "./block.js";
import { LEG_ROLES, ORDERS, costToSkip, orderCost, spacingCosts } from "./costs.js";

const MOST_LINES = { leg: 8, unheadedBuilder: 14, builder: 32 };
const MOST_PLAIN_CELLS = 6;
const LEG_COST = 0.5;
const NO_LEG = { bets: [], lines: [], cost: Infinity };

/** False once the lines plainly hold two legs. */
function couldBeLeg(lines) {
    const priced = lines.filter(isPriced);
    const sureMatches = cellsOf(lines, "match").filter(({ strength }) => strength > 2);
    const mostMatches = cellsOf(lines, "wording").some(({ text }) => HALF_AND_FULL.test(text)) ? 2 : 1;
    if (new Set(sureMatches.map(({ text }) => text)).size > mostMatches) return false;
    if (lines.slice(0, 4).some((line) => holds(line, "builder"))) {
        return lines.length <= MOST_LINES.builder && priced.filter((line) => holds(line, "builder")).length < 2;
    }
    if (cellsOf(lines, "plain").length > MOST_PLAIN_CELLS) return false;
    if (lines.some(isWholeRow) && lines.some(isAllBlur)) return false;
    const pricedBets = priced.filter((line) => holds(line, "wording", "plain")).length;
    const mostLines = pricedBets ? MOST_LINES.leg : MOST_LINES.unheadedBuilder;
    return priced.length <= 2 && pricedBets <= 1 && lines.length <= mostLines;
}

/** Reading is slow, so it is spared where leaving the lines out is sure to cost less. */
function isWorthReading(lines, knowledge) {
    const lacks = (...roles) => cellsOf(lines, ...roles).length === 0;
    const namesTeam = cellsOf(lines, "plain").some(({ text }) => knowledge.isTeam(text));
    if (lacks("match", "blur", "price") && !namesTeam) return false;
    const hasSecondPrice = lacks("builder") && lines.filter(isPriced).length > 1;
    const leastCost = LEG_COST + MISSING * lacks("price", "blur") + SECOND_PRICE * hasSecondPrice;
    return leastCost < sum(lines.map((line) => costToSkip(line, knowledge)));
}

/** Three blurred lines in a row, at the edge of several bets that were read, are a leg of their own and not more conditions. */
function takesBlurredLeg(lines, from, to) {
    const block = lines.slice(from, to);
    const runOf = (some) => [...some, null].findIndex((line) => !line || !isAllBlur(line));
    const isLong = (inside, outside) => runOf(inside) > 0 && runOf(inside) + runOf(outside) >= 3;
    const isWhole =
        cellsOf(block, "builder").length > 0 || (cellsOf(block, "match").length > 0 && block.some(isPriced));
    return (
        isWhole &&
        cellsOf(block, "wording").length > 1 &&
        (isLong(block.toReversed(), lines.slice(to)) || isLong(block, lines.slice(0, from).reverse()))
    );
}

/**
 * The cheapest path over `steps`, each `{ from, to, cost, leg? }` and sorted by `from`: `{ legs, cost, alternatives }`.
 * An alternative is a leg with the cost of the cheapest path through it.
 */
function findCheapestPath(steps, lineCount) {
    const prefixes = [{ legs: [], cost: 0 }];
    for (const { from, to, cost, leg } of steps) {
        const total = prefixes[from].cost + cost;
        if (total < (prefixes[to]?.cost ?? Infinity))
            prefixes[to] = { legs: prefixes[from].legs.concat(leg ?? []), cost: total };
    }
    const suffixCosts = Array(lineCount + 1).fill(Infinity);
    suffixCosts[lineCount] = 0;
    for (const { from, to, cost } of steps.toReversed())
        suffixCosts[from] = Math.min(suffixCosts[from], cost + suffixCosts[to]);
    const alternatives = steps
        .filter(({ leg }) => leg)
        .map(({ from, to, cost, leg }) => ({ leg, cost: prefixes[from].cost + cost + suffixCosts[to] }));
    return { ...prefixes[lineCount], alternatives };
}

/** The legs, top to bottom. Each has the indexes of its first and last line, `firstRow` and `lastRow`. */
export function findLegs(lines, knowledge) {
    const rows = [...lines.keys()].filter((row) => holds(lines[row], ...LEG_ROLES));
    const candidates = rows.map((row) => lines[row]);
    const spacingCost = spacingCosts(lines, rows);
    const getLeg = remembered((_key, from, to) => {
        const block = candidates.slice(from, to);
        if (!couldBeLeg(block)) return null;
        if (!isWorthReading(block, knowledge) || takesBlurredLeg(candidates, from, to)) return NO_LEG;
        const leg = readBlock(block, knowledge);
        // Any text reads as "other", so for that market the spacing is the only evidence against a stray line.
        const spacingWeight = isOtherBet(leg) ? 2 : 1;
        const cost = LEG_COST + leg.cost + spacingWeight * spacingCost(from, to);
        return { ...leg, cost, firstRow: rows[from], lastRow: rows[to - 1] };
    });

    function listSteps(order, from) {
        const steps = [{ from, to: from + 1, cost: costToSkip(candidates[from], knowledge) }];
        for (let to = from + 1; to <= rows.length; to++) {
            const leg = getLeg(`${from} ${to}`, from, to);
            if (!leg) break;
            if (leg !== NO_LEG) steps.push({ from, to, leg, cost: leg.cost + orderCost(order, leg, knowledge) });
        }
        return steps;
    }

    const paths = ORDERS.map((order) =>
        findCheapestPath(
            rows.flatMap((_, from) => listSteps(order, from)),
            rows.length,
        ),
    );
    const best = maxBy(paths, ({ cost }) => -cost);
    const alternatives = paths.flatMap((path) =>
        path.alternatives.map(({ leg, cost }) => ({ leg, margin: cost - best.cost })),
    );
    return flagDisagreements(best.legs, alternatives);
}
