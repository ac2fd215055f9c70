// Reads a builder in which each condition starts a line.
import { sum } from "../../image/numbers.js";
import { cellsOf, isAllBlur, textOf } from "../lines/cells.js";
import { isWrappedLine } from "../lines/paragraphs.js";
import { remembered } from "../remembered.js";
import { BLANK_BET, inDoubt, isCertain } from "../wording/read-bet.js";
import { isSound, isUnresolved } from "./bet.js";
import { isPair } from "./condition-lines.js";
import { findCheapestPartition, flagIncompleteRuns, memoizeByRun, mergeRuns } from "./condition-runs.js";
import {
    MERGED_CONDITION_COST,
    WHOLE_BET_COST,
    getBetIdentity,
    hidesConditions,
    isSelfContained,
    isWhole,
    readCondition,
    wrapsBeforePick,
} from "./conditions.js";
import { gapBetween } from "./spacing.js";

/** A builder prints all of its conditions in the same number of lines, apart from wrapping, and in the same order. */
const SHAPES = [{ lineCount: 1 }, { lineCount: 2, pickRow: 1 }, { lineCount: 2, pickRow: 0 }];
const REVERSED_ORDER_COST = 1.5;
const LINE_COUNT_COST = { wrapped: 0.15, extra: 0.7, lacking: 0.75 };
const MAX_REQUIRED_LINE_COST = 0.5;

/** The bet of `group`, with a flagged bet before or after it for a bare "1", "X" or "2" that it does not use. */
function listBetsWithUnusedSigns(group, readGroup) {
    const { bet } = readGroup(group);
    if (!isSound(bet)) return [bet];
    function readUnusedSign(line, otherLines) {
        const text = textOf(line.cells);
        if (otherLines.length === 0 || !/^[1X2]$/.test(text) || text === bet.pick) return [];
        const isUnused = getBetIdentity(readGroup(otherLines).bet ?? BLANK_BET) === getBetIdentity(bet);
        return isUnused ? [inDoubt(readGroup([line]).bet ?? BLANK_BET, "ambiguous")] : [];
    }
    return [...readUnusedSign(group[0], group.slice(1)), bet, ...readUnusedSign(group.at(-1), group.slice(0, -1))];
}

/**
 * Returns the cost of a group's layout: a bullet, a finished "market: pick" or a wide gap inside it, and its line count.
 * Without the group's `bet`, the cost is a lower bound.
 */
function createLayoutCost(lines, readGroup, { roleOf }) {
    const isWholeBet = (line) => isWhole(readGroup([line]));
    const isWholePair = (line) => isPair(line) && isWholeBet(line);
    const endsWithPick = ({ cells }) => roleOf(textOf(cells)).endsWithPick;
    const minGap = Math.min(...lines.slice(1).map((line, index) => gapBetween(lines[index], line)));
    const hasBullets = lines.filter(({ bulleted }) => bulleted).length > 1;
    const isTable = lines.some((line) => line.cells.length > 1 && isWholeBet(line));
    const isBoundary = (above, below) =>
        below.bulleted ||
        (endsWithPick(above) && !/^\d+[.,]5(?!\d)/.test(below.cells[0].text)) ||
        [above, below].every(isWholeBet) ||
        ([above, below].every(({ cells }) => cells.length > 1) && isTable && !isWrappedLine(above, below)) ||
        [above, below].every(({ cells }) => /\p{L}: ?\p{L}/u.test(textOf(cells)));
    const getJoinCost = (above, below) =>
        (isBoundary(above, below) ? 3 : 0) + (gapBetween(above, below) > 1.4 * minGap + 0.3);

    function getLineCountCost(group, lineCount, bet) {
        const hasSeveralMarkets =
            Boolean(bet) && isUnresolved(bet) && group.filter((line) => readGroup([line]).bet?.named).length > 1;
        const mergeCost =
            MERGED_CONDITION_COST *
            (hasSeveralMarkets || group.some(isWholePair) || group.filter(isWholeBet).length > 1);
        if (group.length < lineCount) return mergeCost || LINE_COUNT_COST.lacking;
        const wrapCount = group.slice(1).filter((line, index) => isWrappedLine(group[index], line)).length;
        const extraCount = Math.max(0, group.length - lineCount - wrapCount);
        return (
            LINE_COUNT_COST.wrapped * (group.length - lineCount - extraCount) +
            (mergeCost || LINE_COUNT_COST.extra) * extraCount
        );
    }

    return (group, lineCount, bet) =>
        sum(group.slice(1).map((line, index) => getJoinCost(group[index], line))) +
        getLineCountCost(group, lineCount, bet) +
        MERGED_CONDITION_COST * group.at(-1).cells.at(-1).text.endsWith(":") +
        0.6 * (hasBullets && !group[0].bulleted) +
        0.6 * (lines.some(endsWithPick) && !endsWithPick(group.at(-1)));
}

/** The part of the cost of `runs` that is no reason to leave a required line out of the builder. */
function getExcusedCost(runs, lineCount) {
    const isExcused = ({ group, bets }, index) =>
        bets.some(isUnresolved) &&
        group.length <= lineCount &&
        group.every(({ isRequired }) => isRequired) &&
        runs[index - 1]?.bets.some(isCertain) &&
        gapBetween(runs[index - 1].group.at(-1), group[0]) < 1;
    return sum(runs.filter(isExcused).map(({ cost }) => Math.max(0, cost - MAX_REQUIRED_LINE_COST)));
}

/** The readings of `lines` in which each condition starts a line, one for each of SHAPES. */
export function readStackedConditions(lines, teams, knowledge) {
    const readGroup = memoizeByRun(lines, (group) => readCondition(group, teams, knowledge));
    const getLayoutCost = createLayoutCost(lines, readGroup, knowledge);
    const arePairs = lines.filter(isPair).length > lines.length / 2;
    function readRun(group, lineCount) {
        const { bet, cost } = readGroup(group);
        if (!bet) return { bets: [], cost };
        if (bet === BLANK_BET)
            return { bets: [bet], cost: cost + LINE_COUNT_COST.lacking * (group.length < lineCount) };
        const isShort = group.length < lineCount || (arePairs && group.length === 1 && !isPair(group[0]));
        const lacksPick = isShort && !bet.hasPick && !bet.player;
        const isLong = group.length > lineCount;
        const mayHideBet = isLong && !wrapsBeforePick(group, 1) && group.some((line) => isWhole(readGroup([line])));
        const isUnused = ({ text, isCaption }) =>
            !isCaption && !bet.words?.includes(text.split(" ")[0]) && !knowledge.sideOf(text, teams);
        const checkedLines = isLong ? group.filter(({ isRequired }) => isRequired) : group;
        const skipsLine = group.length > 1 && cellsOf(checkedLines, "plain").some(isUnused);
        const isDoubtful = skipsLine || (bet.market === "other" && (lacksPick || mayHideBet));
        const bets = isDoubtful ? [inDoubt(bet, "ambiguous")] : listBetsWithUnusedSigns(group, readGroup);
        const spoilsCondition =
            isLong &&
            (bets.every(isUnresolved) ||
                (lineCount > 1 && !isWrappedLine(...group.slice(-2)) && !isWrappedLine(...group))) &&
            [group.slice(0, lineCount), group.slice(-lineCount)].some((part) => isSelfContained(part, readGroup));
        const isMerged = hidesConditions(group, readGroup);
        const mergeCount = spoilsCondition + isMerged;
        return {
            bets: isMerged ? [{ ...bets[0], isMerged }, ...bets.slice(1)] : bets,
            cost: cost + skipsLine + getLayoutCost(group, lineCount, bet) + MERGED_CONDITION_COST * mergeCount,
        };
    }
    const hasWholeLine = lines.some((line) => isWhole(readGroup([line])));
    const isReversed = (group, pickRow) =>
        group.length === 2 &&
        !group.some(isAllBlur) &&
        group.every((line, row) => Boolean(readGroup([line]).bet?.named) === (row === pickRow));
    const getRunReader = remembered((lineCount) => memoizeByRun(lines, (group) => readRun(group, lineCount)));
    return SHAPES.flatMap(({ lineCount, pickRow }) => {
        function readOrderedRun(group) {
            const { bets, cost } = getRunReader(lineCount)(group);
            return { bets, cost: cost + REVERSED_ORDER_COST * (lineCount > 1 && isReversed(group, pickRow)) };
        }
        // Lines without wording may be no condition, and then have no layout cost.
        const getMinCost = (group) =>
            WHOLE_BET_COST + (cellsOf(group, "wording").length > 0 ? getLayoutCost(group, lineCount) : 0);
        const runs = findCheapestPartition(lines, readOrderedRun, getMinCost);
        const isProven = runs.some(
            ({ group, bets }) => group.length >= lineCount && !group.every(isPair) && bets.some(isCertain),
        );
        if (lineCount > 1 && hasWholeLine && !isProven) return [];
        return { ...mergeRuns(flagIncompleteRuns(runs, readGroup)), excusedCost: getExcusedCost(runs, lineCount) };
    });
}
