// Cuts a slip's lines into legs. Every way of cutting has a cost and the cheapest wins, so no layout needs to be known.
import { sum } from "../../image/numbers.js";
import { cellsOf, holds } from "../lines/cells.js";
import { HALF_AND_FULL } from "../lines/teams.js";
import { remembered } from "../remembered.js";
import { MISSING, SECOND_PRICE, isAllBlur, isPriced, isWholeRow, readBlock } from "./block.js";
import { LEG_ROLES, ORDERS, costToSkip, orderCost, spacingCosts } from "./costs.js";

const MOST_LINES = { leg: 8, unheadedBuilder: 14, builder: 32 };
const MOST_PLAIN_CELLS = 6;
const LEG_COST = 0.5;
const CLEAR_MARGIN = 0.25;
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

const pairingOf = ({ teams, price }) => JSON.stringify([teams, price.value]);

/** The legs, top to bottom. Each has the indexes of its first and last line, `firstRow` and `lastRow`. */
export function findLegs(lines, knowledge) {
    const rows = [...lines.keys()].filter((row) => holds(lines[row], ...LEG_ROLES));
    const candidates = rows.map((row) => lines[row]);
    const spacingCost = spacingCosts(lines, rows);
    const legAt = remembered((_key, from, to) => {
        const block = candidates.slice(from, to);
        if (!couldBeLeg(block)) return null;
        if (!isWorthReading(block, knowledge) || takesBlurredLeg(candidates, from, to)) return NO_LEG;
        const leg = readBlock(block, knowledge);
        const cost = LEG_COST + leg.cost + spacingCost(from, to);
        return { ...leg, cost, firstRow: rows[from], lastRow: rows[to - 1] };
    });

    function cheapestCut(order) {
        const best = [{ legs: [], cost: 0 }];
        function offer(to, legs, cost) {
            if (cost < (best[to]?.cost ?? Infinity)) best[to] = { legs, cost };
        }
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

    const [best, next] = ORDERS.map(cheapestCut).sort((a, b) => a.cost - b.cost);
    const rival = next.cost - best.cost < CLEAR_MARGIN ? next : best;
    const agreed = new Set(rival.legs.map(pairingOf));
    return best.legs.map((leg) => ({ ...leg, isPairingUnclear: !agreed.has(pairingOf(leg)) }));
}
