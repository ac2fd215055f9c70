// Reads a group of a builder's lines as one condition, and says whether it is exactly one.
import { maxBy, range } from "../../image/numbers.js";
import { cellsOf, textOf } from "../lines/cells.js";
import { isWrappedLine } from "../lines/paragraphs.js";
import { BLANK_BET, inDoubt, isCertain } from "../wording/read-bet.js";
import { chooseBet, isSound, isUnresolved } from "./bet.js";
import { isPair, listColumnForms } from "./condition-lines.js";

export const MERGED_CONDITION_COST = 2;
/** Negative, as two whole bets may also read as one that repeats itself. */
export const WHOLE_BET_COST = -0.01;

const MARKET_WITH_SEPARATOR = /\p{L}{3}(?: ?: ?| - )\S/u;
const MARKET_WITH_LINE = /\p{L}{4}.* (?:over|under) \d+[.,]5/iu;
const WRAPPED_PICK = /: \p{L}+ \p{L}+\.?$|\(\p{L}+(?: \p{L}+)+\)$/u;
const TWO_PICKS = /(: | - ).+(?: [+&/]|,) .+\1/;

/** Whether `text` has both a market and a pick, however badly either was read. */
export const hasMarketAndPick = (text) => MARKET_WITH_SEPARATOR.test(text) || MARKET_WITH_LINE.test(text);

/** Equal for two printings of one bet. A bet in doubt equals no other. */
export const getBetIdentity = ({ market, pick, line, player, doubts }) =>
    doubts.market ? Symbol() : [market, pick, line, player].join();

/** Whether `group` is one "market: pick" whose market wraps before the line at `index`. */
export const wrapsBeforePick = (group, index) =>
    !isPair(group[index - 1]) && isPair(group.at(-1)) && isWrappedLine(group[index - 1], group[index]);

export const isWhole = ({ bet }) => Boolean(bet?.hasPick) && isSound(bet);

/** `{ bet, cost }` for the lines of `group` as one condition. `bet` is null for text that is no condition. */
export function readCondition(group, teams, knowledge) {
    const cells = cellsOf(group, "wording", "mark", "plain");
    const isBlurred = cellsOf(group, "blur").length > 0;
    if (cells.every(({ role, doubts }) => role !== "wording" && doubts.length && isBlurred))
        return { bet: BLANK_BET, cost: 0.3 * group.length ** 2 };
    const mayWrap = group[0].bulleted || (group.length === 2 && WRAPPED_PICK.test(textOf(cells)));
    const { bet, cost } = maxBy(
        [...(isBlurred ? [] : listColumnForms(group)), cells].map((form) =>
            chooseBet(form, teams, knowledge, { isCondition: true, mayWrap }),
        ),
        (choice) => -choice.cost,
    );
    const isAside = cells.every(({ role, doubts }) => role !== "wording" && !doubts.length) && bet.doubts.market;
    const mayBeCondition =
        isBlurred ||
        group[0].bulleted ||
        group.some(({ isRequired }) => isRequired) ||
        MARKET_WITH_LINE.test(textOf(cells));
    if (isAside && !mayBeCondition) return { bet: null, cost: 0.85 * cells.length };
    const isBare = !bet.named && bet.market !== "other";
    // In a table row, the market and the pick may each have a label.
    const hasTwoPicks = (group.length === 1 ? cells : [{ text: textOf(cells) }]).some(({ text }) =>
        TWO_PICKS.test(text),
    );
    const ownCost = isSound(bet) && bet.hasPick ? WHOLE_BET_COST : 0.05;
    return {
        bet: isBlurred ? inDoubt(bet, "unreadable") : bet,
        cost: cost + 0.5 * isBare + isBlurred + ownCost + MERGED_CONDITION_COST * hasTwoPicks,
    };
}

/** Whether the first line of `group` is another market, which lost its pick and adds nothing to the bet below it. */
function startsWithOtherMarket(group, readGroup) {
    if (group.length < 2) return false;
    const [head, tail, whole] = [group.slice(0, 1), group.slice(1), group].map((part) => readGroup(part).bet);
    const isOtherMarket = head?.named && head.doubts.pick && !head.doubts.market && !whole.market.includes(head.market);
    return Boolean(isOtherMarket && tail?.named) && getBetIdentity(tail) === getBetIdentity(whole);
}

/** Whether `group` is a certain bet with a market and a pick. Any text reads as "other", so that must be in two parts. */
export function isSelfContained(group, readGroup) {
    const { bet } = readGroup(group);
    if (!bet || !isCertain(bet) || !(bet.hasPick || bet.player)) return false;
    return bet.market !== "other" || group.length > 1 || isPair(group[0]);
}

/** Whether the first line of `group` names one of our markets with no pick, and the second names another market. */
function hasTwoMarkets(group, readGroup) {
    const [first, second] = group.slice(0, 2).map((line) => readGroup([line]).bet);
    if (!first?.named || first.market === "other" || first.hasPick || first.unconfirmedField) return false;
    return Boolean(second?.named) && (group.length > 2 || isPair(group[1])) && !isWrappedLine(...group);
}

/** Whether `group` is two conditions. Any text reads as "other". */
export function hidesConditions(group, readGroup) {
    const { bet } = readGroup(group);
    if (!bet) return false;
    if (isSound(bet)) return startsWithOtherMarket(group, readGroup);
    const isCondition = (line) =>
        hasMarketAndPick(textOf(line.cells)) || (readGroup([line]).bet?.named && / \(\S+$/.test(textOf(line.cells)));
    if (isUnresolved(bet) && group.filter(isCondition).length > 1) return true;
    if (hasTwoMarkets(group, readGroup)) return true;
    function isComplete(part) {
        const partBet = readGroup(part).bet;
        if (!partBet || (partBet.doubts.pick && !partBet.doubts.market)) return false;
        const signs = [partBet.named, partBet.hasPick || partBet.player, part.some(isPair)];
        return isSound(partBet) || signs.filter(Boolean).length > 1;
    }
    return range(1, group.length - 1).some((index) => {
        const parts = [group.slice(0, index), group.slice(index)];
        if (!wrapsBeforePick(group, index) && parts.every(isComplete)) return true;
        const isOtherCondition = (part) => isSelfContained(part, readGroup) && readGroup(part).bet.market === "other";
        return parts.some(isOtherCondition) && !isWrappedLine(group[index - 1], group[index]);
    });
}
