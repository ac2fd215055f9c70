// Works out how many conditions a paragraph holds, from its legible and its blurred lines.
import { sum } from "../../image/numbers.js";
import { cellsOf, holds, listNearbyLines } from "../lines/cells.js";
import { BLANK_BET } from "../wording/read-bet.js";
import { isUnresolved } from "./bet.js";
import { isUnread } from "./blurs.js";
import { isPair } from "./condition-lines.js";
import { getWidestGap } from "./spacing.js";
import { readConditions } from "./split-conditions.js";

/** A narrower blur is a price, a time or a lone pick. */
const MIN_TEXT_ASPECT_RATIO = 4;
/** A wholly blurred leg is a builder only if it has this many lines more than a single leg. */
const MIN_SURPLUS_LINE_COUNT = 2;
const BET_ROLES = ["wording", "mark", "plain"];

/** Beside a blur, two unknown names may be the shop's and not the match. */
export const hasMatch = ({ teams }, { isTeam }) => Object.values(teams ?? {}).some(isTeam);
export const hasBlur = ({ cells }) => cells.some(isUnread);
const getWidth = (cells) => sum(cells.map(({ box }) => box.width));
const getBlurWidth = ({ cells }) => getWidth(cells.filter(isUnread));
export const createBlankBets = (count) => Array(Math.max(0, count)).fill(BLANK_BET);

/** The legible lines of `paragraph`, each with only the cells that could word a bet. */
export const listBetLines = (paragraph) =>
    paragraph
        .filter((line) => !hasBlur(line) && !holds(line, "heading", "date"))
        .map((line) => ({ ...line, place: 1, cells: cellsOf([line], ...BET_ROLES) }))
        .filter(({ cells }) => cells.length > 0);

/** The conditions of `betLines`, or none unless one of them has both a market and a pick. */
export function readLegibleConditions(betLines, teams, knowledge) {
    if (cellsOf(betLines, "wording").length === 0) return [];
    const bets = readConditions(betLines, teams, knowledge).bets.filter(
        ({ named, hasPick, doubts }) => named || hasPick || !doubts.market,
    );
    // Without `teams`, a market or a pick that names one is not recognised.
    const hasUnknownText =
        !teams && betLines.some((line) => isPair(line) || line.cells.some(({ text }) => knowledge.isTeam(text)));
    const isFull = ({ named, hasPick, player, doubts }) =>
        [named, hasPick || player, hasUnknownText && (named || doubts.market)].filter(Boolean).length > 1;
    return bets.some(isFull) || betLines.filter(({ bulleted }) => bulleted).length > 1 ? bets : [];
}

/** The blurred lines of `paragraph` that the lost match or the lost words of a single bet do not account for. */
function listSpareBlurredLines(paragraph, leg, knowledge) {
    const blurredLines = paragraph.filter(
        (line) => getBlurWidth(line) > MIN_TEXT_ASPECT_RATIO * line.box.height && !holds(line, "heading"),
    );
    // A bet that starts with a bullet is one of several.
    if (!hasMatch(leg, knowledge)) return listBetLines(paragraph)[0].bulleted ? blurredLines : blurredLines.slice(1);
    const isPriceApart = paragraph.some((line) => holds(line, "price") && !holds(line, "wording", "mark", "blur"));
    if (leg.bets.length === 1 && !(isPriceApart && leg.bets[0].doubts.market)) return [];
    const isBesideBet = (line) =>
        cellsOf(listNearbyLines(paragraph, paragraph.indexOf(line), 1), "wording").some(({ text }) =>
            /\p{L}/u.test(text),
        );
    return blurredLines.filter((line) => isBesideBet(line) && !holds(line, "match", "date", "time", "builder"));
}

/** The bets that `paragraph` shows, where `leg` is its last leg. A single leg has `legLineCount` lines. */
export function listExpectedBets(paragraph, leg, legLineCount, knowledge) {
    // Beyond a wide gap, a leg has taken in part of the next one.
    if (hasMatch(leg, knowledge) && getWidestGap(paragraph) >= 1) return [];
    const betLines = listBetLines(paragraph);
    const legibleBets = readLegibleConditions(betLines, leg.teams, knowledge);
    if (legibleBets.length === 0) {
        const surplusCount = paragraph.filter(hasBlur).length - legLineCount;
        return createBlankBets(
            surplusCount >= MIN_SURPLUS_LINE_COUNT && !hasMatch(leg, knowledge) ? surplusCount + 1 : 0,
        );
    }
    const blurredLine = listSpareBlurredLines(paragraph, leg, knowledge).at(-1);
    if (!blurredLine) return hasMatch(leg, knowledge) ? [] : legibleBets;
    // A lone bet beside the price is a single.
    if (betLines.length === 1 && paragraph.some((line) => line.box === betLines[0].box && holds(line, "price")))
        return [];
    const isRunningText = legibleBets.length > betLines.length;
    const hasRowForBlur = leg.bets.length > 1 && leg.lines.includes(blurredLine) && leg.bets.some(isUnresolved);
    if (hasRowForBlur && !isRunningText && hasMatch(leg, knowledge)) return [];
    const meanWidth = getWidth(cellsOf(betLines, ...BET_ROLES)) / legibleBets.length;
    const blankBets = createBlankBets(isRunningText ? Math.ceil(getBlurWidth(blurredLine) / meanWidth) : 1);
    const isBelow = hasMatch(leg, knowledge) && blurredLine.box.y > betLines[0].box.y;
    return isBelow ? [...legibleBets, ...blankBets] : [...blankBets, ...legibleBets];
}
