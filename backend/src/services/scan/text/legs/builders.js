// Reads a run of lines as a bet builder, with or without a heading. Costs are on the scale of costs.js.
import { middleOf } from "../../image/boxes.js";
import { cellsOf, holds, isAllBlur, textOf } from "../lines/cells.js";
import { BLANK_BET } from "../wording/read-bet.js";
import { isSound, isUnresolved } from "./bet.js";
import { isList } from "./condition-lines.js";
import { hasMarketAndPick } from "./conditions.js";
import { boxAround, gapBetween } from "./spacing.js";
import { MISSING_CONDITION_COST, readConditions } from "./split-conditions.js";

const NO_HEADING_COST = 0.5;

const isComplete = (bet) =>
    bet.unconfirmedField !== "market" &&
    (isSound(bet) || (bet.named && (bet.hasPick || bet.player) && !bet.doubts.pick));

/** The cells above a builder's heading that belong to something else, such as the leg before. */
function countForeignCells(lines) {
    const findRow = (...roles) => lines.findIndex((line) => holds(line, ...roles));
    const hasConditionsBelow = cellsOf(lines.slice(findRow("builder") + 1), "wording", "blur").length > 0;
    const startRow = hasConditionsBelow ? findRow("builder") : findRow("builder", "match", "price");
    return cellsOf(lines.slice(0, startRow), "wording", "blur").length;
}

/** `{ bets, cost }` for `lines` that hold a builder's heading. `betLines` are those lines without match and price. */
export function readBuilder(lines, betLines, teams, knowledge) {
    // With no teams, a blurred first line is the match and not a condition.
    const skipCount = Number(!teams && isAllBlur(lines[0]));
    const minCount = cellsOf(lines, "builder").every(({ isWeak }) => isWeak) ? 1 : 2;
    const {
        bets: conditions,
        cost,
        excusedCost,
    } = readConditions(betLines.slice(skipCount), teams, knowledge, minCount);
    const withSubstitute = cellsOf(lines, "noise").some(({ isSubstituteBadge }) => isSubstituteBadge);
    const bets = conditions.map((bet) => (bet.player && withSubstitute ? { ...bet, withSubstitute } : bet));
    const isCombinedMarket = minCount === 1 && ["combo", "other"].includes(bets[0]?.market);
    if (bets.length < 2 && !isCombinedMarket)
        return { bets: [bets[0] ?? BLANK_BET, BLANK_BET], cost: cost + MISSING_CONDITION_COST };
    // Under a heading, a condition that reads badly is still better kept than left out.
    return { bets, cost: (cost - excusedCost) / 2 + 2 * countForeignCells(lines.slice(skipCount)) };
}

/** Whether `line` ends in a colon and names none of our markets: "All to win:". */
const introducesList = ({ cells }, { betOf }) =>
    cells.at(-1).text.endsWith(":") && isUnresolved(betOf([textOf(cells)]));

/** Whether the price stands apart from every bet: on one side of them all, or centered beside several "market: pick" lines. */
function isSharedPrice(lines, teams, priceCell, { roleOf, sideOf }) {
    const wordings = cellsOf(lines, "wording");
    const isCentered = () =>
        Math.abs(middleOf(boxAround(wordings)) - middleOf(priceCell.box)) < priceCell.box.height / 4;
    if (wordings.filter(({ text }) => roleOf(text).endsWithPick).length > 1 && isCentered()) return true;

    const priceRow = lines.findIndex(({ cells }) => cells.includes(priceCell));
    const isHeading = ({ role, text, isCaption }) =>
        isCaption || text.endsWith(":") || (role === "plain" && !sideOf(text, teams));
    const hasBet = (part) => cellsOf(part, "wording").some((cell) => !isList(cell));
    const isBetweenBets = [lines.slice(0, priceRow), lines.slice(priceRow)].every(hasBet);
    return cellsOf([lines[priceRow]], "wording", "mark", "plain").every(isHeading) && !isBetweenBets;
}

/**
 * Reads whole bets with one price beside one of them as a builder, or returns null. Two bets joined by "&" are one
 * combined market, unless a heading precedes them or each has its own "market: pick". Stacked bets may be legs that lost their match and price, so that
 * reading `needsTotal` to confirm it.
 */
function readBetsAroundPrice(betLines, teams, knowledge) {
    const hasHeading = betLines.length > 1 && betLines[0].cells.every(({ role }) => role === "plain");
    const conditionLines = betLines.slice(Number(hasHeading));
    const text = conditionLines
        .flatMap(({ cells }) => cells.map((cell) => (cell.followsBar ? ": " : " ") + cell.text))
        .join("");
    const items = text.split(/ (?:[&+]|and) /i);
    const isListed =
        isList({ text }) || items.length > (hasHeading || items.every((item) => /\S: \S/.test(item)) ? 1 : 2);
    const isStacked =
        conditionLines.length > 1 && betLines.slice(1).every((line, row) => gapBetween(betLines[row], line) < 1);
    if (!isListed && !isStacked) return null;
    const { bets, cost } = readConditions(betLines, teams, knowledge);
    if ((!isListed && bets.some(({ doubts }) => doubts.pick)) || bets.filter(isComplete).length < 2) return null;
    if (bets.length > conditionLines.length) return isListed ? { bets, cost: cost / 2 } : null;
    const [firstBox, lastBox] = [conditionLines[0], conditionLines.at(-1)].map(({ cells }) => cells[0].box);
    // An indented first line is the end of the builder before.
    const isFirstIndented = firstBox.x - lastBox.x > firstBox.height / 2;
    return isStacked && !isFirstIndented ? { bets, cost: cost / 2 + NO_HEADING_COST, needsTotal: true } : null;
}

/** `{ bets, cost }` when the lines read better as several conditions than as the `single` bet, and otherwise null. */
export function readUnheadedBuilder(lines, betLines, { teams, priceCell, single }, knowledge) {
    if (single.cost < NO_HEADING_COST) return null;
    if (betLines.length < 2 || (priceCell && !(teams && isSharedPrice(lines, teams, priceCell, knowledge))))
        return teams && readBetsAroundPrice(betLines, teams, knowledge);
    const priceLine = lines.find(({ cells }) => cells.includes(priceCell));
    // Unknown words beside the shared price are the bookmaker's own name for a builder.
    const isHeading = (line) =>
        line.box === priceLine?.box && (!holds(line, "wording", "blur") || introducesList(line, knowledge));
    const conditionLines = betLines.filter((line) => !isHeading(line));
    const conditions = readConditions(conditionLines, teams, knowledge);
    const { bets } = conditions;
    const cost = conditions.cost + NO_HEADING_COST;
    const namedBets = bets.filter(({ named }) => named);
    if (!teams) {
        // Without `teams`, a condition that names a team is not recognised, but it still needs a row.
        const keptBets = bets.filter(({ named, words }) => named || (words && hasMarketAndPick(words)));
        return keptBets.length > 1 ? { bets: [BLANK_BET, ...keptBets], cost: Math.min(single.cost, cost) } : null;
    }

    // Lines of "market: pick" that cannot be read as one bet are conditions, however badly each was read.
    const colonLineCount = betLines.filter((line) =>
        cellsOf([line], "wording").some(({ text }) => /\p{L}: \S/u.test(text)),
    ).length;
    if (colonLineCount > 1 && bets.length >= colonLineCount && single.bets[0].doubts.market)
        return { bets, cost: Math.min(single.cost, cost) };

    const pickedBets = bets.filter(({ words, hasPick }) => words && (hasPick || hasMarketAndPick(words)));
    if (isUnresolved(single.bets[0]) && pickedBets.length > 1 && conditionLines.length > 2 && bets.some(isSound))
        return { bets, cost: Math.min(single.cost, cost) };

    // The words may instead be a pick beside its own price, such as a player's name.
    const isPriceOfOneBet =
        conditionLines.length < betLines.length && readConditions(betLines, teams, knowledge).cost < conditions.cost;
    if (isPriceOfOneBet || namedBets.filter(({ doubts }) => !doubts.pick).length < 2) return null;
    // Any text reads as one "other" market, however many bets it contains.
    const hidesBets = !isSound(single.bets[0]) && bets.filter(isComplete).length > 1;
    return hidesBets || cost < single.cost ? { bets, cost } : null;
}
