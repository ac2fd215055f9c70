// Splits a builder's lines into its conditions, which have no prices to tell them apart.
import { maxBy, range } from "../../image/numbers.js";
import { mergeDoubts } from "../lines/cells.js";
import { isSound } from "./bet.js";
import { listItemSequences, prepareConditionLines } from "./condition-lines.js";
import { findCheapestPartition, memoizeByRun, mergeRuns } from "./condition-runs.js";
import { MERGED_CONDITION_COST, hidesConditions, isSelfContained, isWhole, readCondition } from "./conditions.js";
import { readStackedConditions } from "./stacked-conditions.js";

const LIST_COST = 0.5;
export const MISSING_CONDITION_COST = 2;

/** Reads the `items` of running text. A separator may also be part of a condition, as in "Vardy, Jamie" and "1 + Over". */
function readListedConditions(items, teams, knowledge) {
    const lines = items.map((item) => ({ cells: [item], box: item.box }));
    // Unknown words are a heading, unless a separator adjoins them or they are the market of the pick after them.
    function isListItem(item) {
        const nextItem = items[items.indexOf(item) + 1];
        if ([item, nextItem].some((cell) => cell?.delimiter.trim())) return true;
        const nextBet = nextItem && !nextItem.startsParagraph && knowledge.betOf([nextItem.text], teams);
        return Boolean(nextBet) && nextBet.hasPick && !nextBet.named;
    }
    const readGroup = memoizeByRun(lines, (group) => {
        const cells = group.flatMap((line) => line.cells);
        const text = cells.map((cell, index) => (index > 0 ? cell.delimiter : "") + cell.text).join("");
        const role = cells.length > 1 || isListItem(cells[0]) ? "wording" : cells[0].role;
        const cell = { ...cells[0], role, text, ...mergeDoubts(cells) };
        return readCondition([{ cells: [cell] }], teams, knowledge);
    });
    const isComplete = (group) => isSelfContained(group, readGroup);
    const runs = findCheapestPartition(lines, (group) => {
        const { bet, cost: betCost } = readGroup(group);
        const breakCount = group.slice(1).filter(({ cells }) => cells[0].startsParagraph).length;
        const splitAt = (index) => [group.slice(0, index), group.slice(index)];
        const isBoundary = (index) =>
            /[/,]/.test(group[index].cells[0].delimiter) &&
            (bet?.market === "combo" || splitAt(index).every(isComplete));
        const spansBoundary = range(1, group.length - 1).some(isBoundary);
        const joinCost = breakCount + (bet && isSound(bet) && !spansBoundary ? 0 : 0.55 * (group.length - 1));
        const spoilsCondition =
            Boolean(bet?.doubts.market) &&
            range(1, group.length - 1).some(
                (index) => group[index].cells[0].delimiter.trim() && splitAt(index).some(isComplete),
            );
        const isMerged = hidesConditions(group, readGroup);
        return {
            bets: bet ? [{ ...bet, isMerged }] : [],
            cost: betCost + joinCost + MERGED_CONDITION_COST * (spoilsCondition || isMerged),
        };
    });
    const { bets, cost } = mergeRuns(runs);
    return { bets, cost: cost + LIST_COST, excusedCost: 0 };
}

/** A "market - pick" that wraps before its dash looks like two bulleted conditions: one with no pick, one with no market. */
function dropWrappedDashBullets(lines, teams, knowledge) {
    const readGroup = (group) => readCondition(group, teams, knowledge);
    function isWrappedPick(above, line) {
        if (!above || !line.bulleted || !line.hasLeadingDash) return false;
        const [market, pick] = [above, line].map((part) => readGroup([part]).bet);
        const areHalves = market && !isSound(market) && pick && !pick.named;
        return areHalves && isWhole(readGroup([above, line]));
    }
    return lines.map((line, row) => (isWrappedPick(lines[row - 1], line) ? { ...line, bulleted: false } : line));
}

/** `{ bets, cost, excusedCost }`. Each line has a `place`: above the match (negative), on its line, or below it. */
export function readConditions(printedLines, teams, knowledge, minCount = 1) {
    const lines = dropWrappedDashBullets(prepareConditionLines(printedLines, teams, knowledge), teams, knowledge);
    const readings = [
        ...readStackedConditions(lines, teams, knowledge),
        ...listItemSequences(lines).map((items) => readListedConditions(items, teams, knowledge)),
    ];
    // Any text reads as one "other" bet, so a reading gains for each market that it recognises.
    const getGain = (bets) => 0.4 * bets.filter(isSound).length;
    return maxBy(
        readings,
        ({ bets, cost }) => getGain(bets) - cost - MISSING_CONDITION_COST * (bets.length < minCount),
    );
}
