// Splits a builder's lines into its conditions, which have no prices to tell them apart.
import { fold } from "../../../names/fold.js";
import { cellsOf, holds, pieceOf, textOf } from "../lines/cells.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import { chooseBet, isSound } from "./bet.js";
import { gapBetween } from "./spacing.js";

const MOST_LINES = 4;
const MERGED_CONDITION_COST = 2;
const MARKET_WITH_SEPARATOR = /\p{L}{3}(?: ?: ?| - )\S/u;
const MARKET_WITH_LINE = /\p{L}{4}.* (?:over|under) \d+[.,]5/iu;
const LIST_ITEM = /(?:[^,;]|(?<=\d),(?=\d))+/g;

export const isList = (cell) => /(?<!\d),|,(?!\d)/.test(cell.text);

/** "Arsenal to win, Over 2.5 Goals" is two conditions. */
function spreadLists(line) {
    if (line.cells.length !== 1 || !cellsOf([line], "wording").some(isList)) return line;
    const items = [...line.cells[0].text.matchAll(LIST_ITEM)].map((item) =>
        pieceOf(line.cells[0], item.index, item.index + item[0].length),
    );
    return items
        .filter(Boolean)
        .map((cell, index) => ({ ...line, bulleted: line.bulleted && index === 0, cells: [cell] }));
}

/** Some slips sum the conditions up in a line, and then list them. */
function withoutSummary(lines) {
    const keyOf = ({ cells }) => fold(textOf(cells)).replaceAll(" ", "");
    const repeats = (line) =>
        line.cells.some(isList) &&
        lines.filter((other) => other !== line && keyOf(other) && keyOf(line).includes(keyOf(other))).length > 1;
    const listed = lines.filter(({ place }) => place > 0);
    const isSummed = cellsOf(
        lines.filter(({ place }) => place < 0),
        "wording",
    ).some(isList);
    return isSummed && cellsOf(listed, "wording").length > 1 ? listed : lines.filter((line) => !repeats(line));
}

/** A live slip counts each condition's progress on a bar below it. A pick would stand in line with the words. */
function dropProgressCounters(lines) {
    const worded = cellsOf(lines, "wording");
    const isCounter = ({ role, box }) =>
        role === "mark" && !worded.some((cell) => Math.abs(cell.box.x - box.x) < box.height / 2);
    const isListed = ({ bulleted, cells: [{ box }] }) =>
        bulleted && worded.some((cell) => box.x < cell.box.x + 2 * box.height);
    const expectsSign = (line) => line && /1x2|esito|chance|risultato/i.test(textOf(line.cells));
    return lines.filter(
        (line, row) =>
            isListed(line) || !line.cells.every(isCounter) || [lines[row - 1], lines[row + 1]].some(expectsSign),
    );
}

/** A bullet on every second line, from the second on, marks a pick and not the start of a condition. */
function dropPickBullets(lines) {
    const marksPicks =
        lines.at(-1)?.bulleted && lines.every(({ bulleted }, row) => !bulleted || lines[row - 1]?.bulleted === false);
    return marksPicks && lines.filter(({ bulleted }) => bulleted).length > 1
        ? lines.map((line) => ({ ...line, bulleted: false }))
        : lines;
}

/** A blur on a line of its own that starts to the right of every condition is a damaged rule. */
function dropStrayBlurs(lines) {
    const starts = lines.filter((line) => holds(line, "wording")).map(({ cells }) => cells[0].box);
    const isStray = ({ role, box }) => role === "blur" && starts.every((start) => box.x > start.x + 4 * start.height);
    return starts.length > 0 ? lines.filter(({ cells }) => !cells.every(isStray)) : lines;
}

/** The number of lines that `bet` may span at no cost. Any text reads as "other", and two conditions can read as a combo. */
function getFreeLineCount({ market, doubts }) {
    if (market === "other" || doubts.market) return 1;
    return market === "combo" ? 2 : Infinity;
}

/** Whether `text` has both a market and a pick, however badly either was read. */
export const hasMarketAndPick = (text) => MARKET_WITH_SEPARATOR.test(text) || MARKET_WITH_LINE.test(text);

function readGroup(group, teams, knowledge) {
    const cells = cellsOf(group, "wording", "mark", "plain");
    const isBlurred = cellsOf(group, "blur").length > 0;
    if (cells.every(({ role, doubts }) => role !== "wording" && doubts.length && isBlurred))
        return { bet: BLANK_BET, cost: 0.3 * group.length ** 2 };
    const mayWrap = group[0].bulleted || (group.length === 2 && /: \p{L}+ \p{L}+\.?$/u.test(textOf(cells)));
    const { bet, cost } = chooseBet(cells, teams, knowledge, { isCondition: true, mayWrap });
    const isAside = cells.every(({ role, doubts }) => role !== "wording" && !doubts.length) && bet.doubts.market;
    const mayBeCondition = isBlurred || group[0].bulleted || MARKET_WITH_LINE.test(textOf(cells));
    if (isAside && !mayBeCondition) return { bet: null, cost: 0.5 * cells.length };
    const lengthCost = 0.55 * Math.max(0, group.length - getFreeLineCount(bet));
    const isUnrecognised = bet.doubts.market || (bet.market === "other" && !bet.named);
    const conditionCount = isUnrecognised ? group.filter((line) => hasMarketAndPick(textOf(line.cells))).length : 1;
    const mergeCost = MERGED_CONDITION_COST * Math.max(0, conditionCount - 1);
    const isBare = !bet.named && bet.market !== "other";
    // Two whole bets may also read as one that repeats itself.
    const ownCost = isSound(bet) && bet.hasPick ? -0.01 : 0.05;
    return {
        bet: isBlurred ? inDoubt(bet, "unreadable") : bet,
        cost: cost + lengthCost + mergeCost + 0.5 * isBare + isBlurred + ownCost,
    };
}

/** What the layout says against a group: a bullet, a finished "market: pick" or a wide gap inside it. */
function createLayoutCost(lines, teams, knowledge) {
    const isWholeBet = ({ cells }) => {
        const bet = knowledge.betOf(
            cells.map(({ text }) => text),
            teams,
        );
        return isSound(bet) && bet.hasPick;
    };
    const closes = (line) => knowledge.roleOf(line.cells.map(({ text }) => text).join(" ")).endsWithPick;
    const leastGap = Math.min(...lines.slice(1).map((line, index) => gapBetween(lines[index], line)));
    const [hasBullets, hasClosers] = [lines.filter(({ bulleted }) => bulleted).length > 1, lines.some(closes)];
    const joinCost = (above, below) =>
        3 *
            (below.bulleted ||
                (closes(above) && !/^\d+[.,]5(?!\d)/.test(below.cells[0].text)) ||
                [above, below].every(isWholeBet) ||
                [above, below].every(({ cells }) => /\p{L}: ?\p{L}/u.test(textOf(cells)))) +
        (gapBetween(above, below) > 1.4 * leastGap + 0.3);
    return (group) =>
        group.slice(1).reduce((cost, line, index) => cost + joinCost(group[index], line), 0) +
        0.6 * (hasBullets && !group[0].bulleted) +
        0.6 * (hasClosers && !closes(group.at(-1)));
}

/** Equal for two printings of one bet. A bet in doubt equals no other. */
export const identityOf = ({ market, pick, line, player, doubts }) =>
    doubts.market ? Symbol() : [market, pick, line, player].join();

/** `{ bets, cost }`. Each line has a `place`: above the match (negative), on its line, or below it. */
export function readConditions(printed, teams, knowledge) {
    const lines = dropPickBullets(dropProgressCounters(withoutSummary(dropStrayBlurs(printed)))).flatMap(spreadLists);
    const layoutCost = createLayoutCost(lines, teams, knowledge);
    const best = [{ bets: [], cost: 0 }];
    for (let to = 1; to <= lines.length; to++) {
        for (let from = Math.max(0, to - MOST_LINES); from < to; from++) {
            const group = lines.slice(from, to);
            const { bet, cost } = readGroup(group, teams, knowledge);
            const total = best[from].cost + cost + (bet === BLANK_BET ? 0 : layoutCost(group));
            if (total < (best[to]?.cost ?? Infinity)) best[to] = { bets: [...best[from].bets, bet], cost: total };
        }
    }
    const { bets, cost } = best.at(-1);
    return { bets: [...new Map(bets.filter(Boolean).map((bet) => [identityOf(bet), bet])).values()], cost };
}
