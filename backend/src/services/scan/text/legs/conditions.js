// Splits a builder's lines into its conditions, which have no prices to tell them apart.
import { maxBy, range, sum } from "../../image/numbers.js";
import { cellsOf, mergeDoubts, textOf } from "../lines/cells.js";
import { isWrappedLine } from "../lines/paragraphs.js";
import { remembered } from "../remembered.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import { chooseBet, isSound, isUnresolved } from "./bet.js";
import { listItemSequences, prepareConditionLines } from "./condition-lines.js";
import { gapBetween } from "./spacing.js";

const MAX_GROUP_SIZE = 4;
/** A builder prints all of its conditions in the same number of lines, apart from wrapping. */
const LINE_COUNTS = [1, 2];
const LINE_COUNT_COST = { wrapped: 0.15, extra: 0.7, lacking: 0.75 };
const MERGED_CONDITION_COST = 2;
const LIST_COST = 0.5;
export const MISSING_CONDITION_COST = 2;

const MARKET_WITH_SEPARATOR = /\p{L}{3}(?: ?: ?| - )\S/u;
const MARKET_WITH_LINE = /\p{L}{4}.* (?:over|under) \d+[.,]5/iu;
const PICK_SEPARATOR = /\S(?: ?: | [-/»>] )\S|\S \((?:.*\p{L}.*|\d\d?|\d-\d)\)$/u;
const TWO_PICKS = /(: | - ).+(?: [+&/]|,) .+\1/;

/** Whether `text` has both a market and a pick, however badly either was read. */
export const hasMarketAndPick = (text) => MARKET_WITH_SEPARATOR.test(text) || MARKET_WITH_LINE.test(text);

/** Equal for two printings of one bet. A bet in doubt equals no other. */
export const getBetIdentity = ({ market, pick, line, player, doubts }) =>
    doubts.market ? Symbol() : [market, pick, line, player].join();

/** Whether a line is in two parts, as a market and its pick are. */
const isPair = ({ cells }) => cells.length > 1 || PICK_SEPARATOR.test(cells[0].text);

/** Whether `group` is one "market: pick" whose market wraps before the line at `index`. */
const wrapsBeforePick = (group, index) =>
    !isPair(group[index - 1]) && isPair(group.at(-1)) && isWrappedLine(group[index - 1], group[index]);

const isWhole = ({ bet }) => Boolean(bet?.hasPick) && isSound(bet);

/** `{ bet, cost }` for the lines of `group` as one condition. `bet` is null for text that is no condition. */
export function readCondition(group, teams, knowledge) {
    const cells = cellsOf(group, "wording", "mark", "plain");
    const isBlurred = cellsOf(group, "blur").length > 0;
    if (cells.every(({ role, doubts }) => role !== "wording" && doubts.length && isBlurred))
        return { bet: BLANK_BET, cost: 0.3 * group.length ** 2 };
    const mayWrap = group[0].bulleted || (group.length === 2 && /: \p{L}+ \p{L}+\.?$/u.test(textOf(cells)));
    const { bet, cost } = chooseBet(cells, teams, knowledge, { isCondition: true, mayWrap });
    const isAside = cells.every(({ role, doubts }) => role !== "wording" && !doubts.length) && bet.doubts.market;
    const mayBeCondition = isBlurred || group[0].bulleted || MARKET_WITH_LINE.test(textOf(cells));
    if (isAside && !mayBeCondition) return { bet: null, cost: 0.85 * cells.length };
    const isBare = !bet.named && bet.market !== "other";
    // Two whole bets may also read as one that repeats itself.
    const ownCost = isSound(bet) && bet.hasPick ? -0.01 : 0.05;
    return {
        bet: isBlurred ? inDoubt(bet, "unreadable") : bet,
        cost: cost + 0.5 * isBare + isBlurred + ownCost + MERGED_CONDITION_COST * TWO_PICKS.test(textOf(cells)),
    };
}

/** Whether the first line of `group` is another market, which lost its pick and adds nothing to the bet below it. */
function startsWithOtherMarket(group, readGroup) {
    if (group.length < 2) return false;
    const [head, tail, whole] = [group.slice(0, 1), group.slice(1), group].map((part) => readGroup(part).bet);
    const isOtherMarket = head?.named && head.doubts.pick && !head.doubts.market && !whole.market.includes(head.market);
    return Boolean(isOtherMarket && tail?.named) && getBetIdentity(tail) === getBetIdentity(whole);
}

/** Whether `group` is two conditions. Any text reads as "other". */
function hidesConditions(group, readGroup) {
    const { bet } = readGroup(group);
    if (!bet) return false;
    if (isSound(bet)) return startsWithOtherMarket(group, readGroup);
    const isCondition = (line) =>
        hasMarketAndPick(textOf(line.cells)) || (readGroup([line]).bet?.named && / \(\S+$/.test(textOf(line.cells)));
    if (isUnresolved(bet) && group.filter(isCondition).length > 1) return true;
    function isComplete(part) {
        const partBet = readGroup(part).bet;
        if (!partBet || (partBet.doubts.pick && !partBet.doubts.market)) return false;
        const signs = [partBet.named, partBet.hasPick || partBet.player, part.some(isPair)];
        return isSound(partBet) || signs.filter(Boolean).length > 1;
    }
    return range(1, group.length - 1).some(
        (index) => !wrapsBeforePick(group, index) && [group.slice(0, index), group.slice(index)].every(isComplete),
    );
}

/** The bet of `group`, with a flagged bet before or after it for a bare "1", "X" or "2" that it does not use. */
function listBetsWithUnusedSigns(group, readGroup) {
    const { bet } = readGroup(group);
    function readUnusedSign(line, otherLines) {
        const text = textOf(line.cells);
        if (otherLines.length === 0 || !/^[1X2]$/.test(text) || text === bet.pick) return [];
        const isUnused = getBetIdentity(readGroup(otherLines).bet ?? BLANK_BET) === getBetIdentity(bet);
        return isUnused ? [inDoubt(readGroup([line]).bet ?? BLANK_BET, "ambiguous")] : [];
    }
    return [...readUnusedSign(group[0], group.slice(1)), bet, ...readUnusedSign(group.at(-1), group.slice(0, -1))];
}

/** The cheapest `{ bets, cost }` over all partitions of `lines` into runs. `readRun` gives a `cost` and a `bet` or `bets`. */
function findCheapestPartition(lines, readRun) {
    const prefixes = [{ bets: [], cost: 0 }];
    for (let to = 1; to <= lines.length; to++) {
        for (let from = Math.max(0, to - MAX_GROUP_SIZE); from < to; from++) {
            const { bet, bets, cost } = readRun(lines.slice(from, to));
            const total = prefixes[from].cost + cost;
            if (total < (prefixes[to]?.cost ?? Infinity))
                prefixes[to] = { bets: prefixes[from].bets.concat(bets ?? bet ?? []), cost: total };
        }
    }
    const { bets, cost } = prefixes.at(-1);
    return { bets: [...new Map(bets.map((bet) => [getBetIdentity(bet), bet])).values()], cost };
}

function memoizeByRun(lines, readRun) {
    const readOnce = remembered((_key, run) => readRun(run));
    return (run) => readOnce(`${lines.indexOf(run[0])} ${run.length}`, run);
}

/** Returns the cost of a group's layout: a bullet, a finished "market: pick" or a wide gap inside it, and its line count. */
function createLayoutCost(lines, readGroup, { roleOf }) {
    const isWholeBet = (line) => isWhole(readGroup([line]));
    const isWholePair = (line) => isPair(line) && isWholeBet(line);
    const endsWithPick = ({ cells }) => roleOf(textOf(cells)).endsWithPick;
    const minGap = Math.min(...lines.slice(1).map((line, index) => gapBetween(lines[index], line)));
    const hasBullets = lines.filter(({ bulleted }) => bulleted).length > 1;
    const isBoundary = (above, below) =>
        below.bulleted ||
        (endsWithPick(above) && !/^\d+[.,]5(?!\d)/.test(below.cells[0].text)) ||
        [above, below].every(isWholeBet) ||
        [above, below].every(({ cells }) => /\p{L}: ?\p{L}/u.test(textOf(cells)));
    const getJoinCost = (above, below) =>
        (isBoundary(above, below) ? 3 : 0) + (gapBetween(above, below) > 1.4 * minGap + 0.3);

    function getLineCountCost(group, lineCount) {
        const hasSeveralMarkets =
            isUnresolved(readGroup(group).bet) && group.filter((line) => readGroup([line]).bet?.named).length > 1;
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

    return (group, lineCount) =>
        sum(group.slice(1).map((line, index) => getJoinCost(group[index], line))) +
        getLineCountCost(group, lineCount) +
        0.6 * (hasBullets && !group[0].bulleted) +
        0.6 * (lines.some(endsWithPick) && !endsWithPick(group.at(-1)));
}

/** The readings of `lines` in which each condition starts a line, one for each of LINE_COUNTS. */
function readStackedConditions(lines, teams, knowledge) {
    const readGroup = memoizeByRun(lines, (group) => readCondition(group, teams, knowledge));
    const getLayoutCost = createLayoutCost(lines, readGroup, knowledge);
    const arePairs = lines.filter(isPair).length > lines.length / 2;
    return LINE_COUNTS.map((lineCount) =>
        findCheapestPartition(lines, (group) => {
            const { bet, cost } = readGroup(group);
            if (!bet || bet === BLANK_BET) return { bet, cost };
            const isShort = group.length < lineCount || (arePairs && group.length === 1 && !isPair(group[0]));
            const lacksPick = isShort && !bet.hasPick && !bet.player;
            const mayHideBet =
                group.length > lineCount &&
                !wrapsBeforePick(group, 1) &&
                group.some((line) => isWhole(readGroup([line])));
            const checkedBet = bet.market === "other" && (lacksPick || mayHideBet) ? inDoubt(bet, "ambiguous") : bet;
            return {
                bets: isSound(bet) ? listBetsWithUnusedSigns(group, readGroup) : [checkedBet],
                cost:
                    cost + getLayoutCost(group, lineCount) + MERGED_CONDITION_COST * hidesConditions(group, readGroup),
            };
        }),
    );
}

/** Reads the `items` of running text. A separator may also be part of a condition, as in "Vardy, Jamie" and "1 + Over". */
function readListedConditions(items, teams, knowledge) {
    const lines = items.map((item) => ({ cells: [item], box: item.box }));
    const readGroup = memoizeByRun(lines, (group) => {
        const cells = group.flatMap((line) => line.cells);
        const text = cells.map((cell, index) => (index > 0 ? cell.delimiter : "") + cell.text).join("");
        const role = cells.length > 1 || cells[0].delimiter.trim() ? "wording" : cells[0].role;
        const cell = { ...cells[0], role, text, ...mergeDoubts(cells) };
        return readCondition([{ cells: [cell] }], teams, knowledge);
    });
    const { bets, cost } = findCheapestPartition(lines, (group) => {
        const { bet, cost: betCost } = readGroup(group);
        const breakCount = group.slice(1).filter(({ cells }) => cells[0].startsParagraph).length;
        const isFalseCombo =
            bet?.market === "combo" && group.slice(1).some(({ cells }) => /[/,]/.test(cells[0].delimiter));
        const joinCost = breakCount + (bet && isSound(bet) && !isFalseCombo ? 0 : 0.55 * (group.length - 1));
        return { bet, cost: betCost + joinCost + MERGED_CONDITION_COST * hidesConditions(group, readGroup) };
    });
    return { bets, cost: cost + LIST_COST };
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

/** `{ bets, cost }`. Each line has a `place`: above the match (negative), on its line, or below it. */
export function readConditions(printedLines, teams, knowledge, minCount = 1) {
    const lines = dropWrappedDashBullets(prepareConditionLines(printedLines), teams, knowledge);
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
