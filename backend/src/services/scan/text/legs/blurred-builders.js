// Keeps a row for each condition of a builder whose match, heading or price is blurred or unknown, and which therefore reads as
// one unreadable leg or as several.
import { bottomOf, middleOf } from "../../image/boxes.js";
import { median, sum } from "../../image/numbers.js";
import { cellsOf, endsHeader, holds, listNearbyLines } from "../lines/cells.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import { isUnresolved } from "./bet.js";
import { isUnread } from "./blurs.js";
import { isPair } from "./condition-lines.js";
import { boxAround, gapBetween, getWidestGap, regionOf } from "./spacing.js";
import { readConditions } from "./split-conditions.js";

/** A narrower blur is a price, a time or a lone pick. */
const MIN_TEXT_ASPECT_RATIO = 4;
/** Assumed for a single leg where no other leg shows how many lines one takes. */
const DEFAULT_LEG_LINE_COUNT = 4;
/** A wholly blurred leg is a builder only if it has this many lines more than a single leg. */
const MIN_SURPLUS_LINE_COUNT = 2;
/** In line heights. */
const LINE_PITCH = 1.2;
const BET_ROLES = ["wording", "mark", "plain"];

/** Beside a blur, two unknown names may be the shop's and not the match. */
const hasMatch = ({ teams }, { isTeam }) => Object.values(teams ?? {}).some(isTeam);
const hasBlur = ({ cells }) => cells.some(isUnread);
const getWidth = (cells) => sum(cells.map(({ box }) => box.width));
const getBlurWidth = ({ cells }) => getWidth(cells.filter(isUnread));
const createBlankBets = (count) => Array(Math.max(0, count)).fill(BLANK_BET);

const containsLine = ({ lines, region }, line) =>
    lines.includes(line) ||
    (line.page === region?.page && middleOf(line.box) > region.box.y && middleOf(line.box) < bottomOf(region.box));

/** The lines of `group`, extended over the adjacent lines that belong to none of `legs`. */
function listParagraphLines(group, legs, lines) {
    const rows = [...lines.keys()].filter((row) => group.some((leg) => containsLine(leg, lines[row])));
    if (rows.length === 0) return [];
    const isFree = (line) =>
        line && !endsHeader(line) && !holds(line, "match") && !legs.some((leg) => containsLine(leg, line));
    let [first, last] = [rows[0], rows.at(-1)];
    while (isFree(lines[first - 1]) && gapBetween(lines[first - 1], lines[first]) < 1) first--;
    while (isFree(lines[last + 1]) && gapBetween(lines[last], lines[last + 1]) < 1) last++;
    return lines.slice(first, last + 1);
}

/** Stacked teams and wrapped text have been joined, so `paragraph` may be taller than its number of lines shows. */
function countPrintedLines(paragraph) {
    const pitch = LINE_PITCH * median(paragraph.map(({ box }) => box.height));
    return Math.max(paragraph.length, Math.round(boxAround(paragraph).height / pitch));
}

/** Groups each run of `legs` with no match and no price before its last, as they may be pieces of one builder. */
function groupFragments(legs, knowledge) {
    const groups = [];
    legs.forEach((leg, index) => {
        const previous = legs[index - 1];
        if (previous?.price.doubt && !hasMatch(previous, knowledge) && !hasMatch(leg, knowledge))
            groups.at(-1).push(leg);
        else groups.push([leg]);
    });
    return groups;
}

/** The legible lines of `paragraph`, each with only the cells that could word a bet. */
const listBetLines = (paragraph) =>
    paragraph
        .filter((line) => !hasBlur(line) && !holds(line, "heading", "date"))
        .map((line) => ({ ...line, place: 1, cells: cellsOf([line], ...BET_ROLES) }))
        .filter(({ cells }) => cells.length > 0);

/** The conditions of `betLines`, or none unless one of them has both a market and a pick. */
function readLegibleConditions(betLines, teams, knowledge) {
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
    const isBesideBet = (line) => cellsOf(listNearbyLines(paragraph, paragraph.indexOf(line), 1), "wording").length > 0;
    return blurredLines.filter((line) => isBesideBet(line) && !holds(line, "match", "date", "time", "builder"));
}

/** The bets that `paragraph` shows, where `leg` is its first leg. A single leg has `legLineCount` lines. */
function listExpectedBets(paragraph, leg, legLineCount, knowledge) {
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

const flagBets = (bets) => bets.map((bet) => inDoubt(bet, "unreadable"));

/** Returns `leg` with at least as many bets as `expectedBets`. Without a match, they may be split in the wrong places. */
function padLeg(leg, expectedBets, knowledge) {
    const blankBets = createBlankBets(expectedBets.length - leg.bets.length);
    if (leg.bets.length > 1 && hasMatch(leg, knowledge))
        return {
            ...leg,
            bets: expectedBets[0] === BLANK_BET ? [...blankBets, ...leg.bets] : [...leg.bets, ...blankBets],
        };
    const bets = blankBets.length > 0 ? expectedBets : leg.bets;
    if (bets.length < 2) return leg;
    // The price is the builder's only if this is a builder.
    const price =
        leg.bets.length > 1 ? leg.price : { ...leg.price, doubt: leg.price.doubt ?? "ambiguous", isLegible: false };
    return { ...leg, price, bets: flagBets(bets) };
}

/** Gives an unreadable `leg` a row for each market that it names, if it names several and has a pick for two. */
function splitUnreadableLeg(leg, knowledge) {
    if (leg.bets.length > 1 || !leg.bets[0].doubts.market) return leg;
    const bets = readLegibleConditions(listBetLines(leg.lines), leg.teams, knowledge);
    const markets = new Set(
        bets.flatMap(({ market, named, hasPick, player }) => (named && (hasPick || player) ? market : [])),
    );
    return markets.size > 1 ? padLeg(leg, bets, knowledge) : leg;
}

/** Gives each blurred builder among `legs` a flagged row for every condition that its lines show. */
export function addBlurredConditions(legs, lines, knowledge) {
    const lineCounts = legs
        .filter(({ teams, bets }) => teams && bets.length === 1)
        .map((leg) => countPrintedLines(listParagraphLines([leg], legs, lines)));
    const legLineCount = lineCounts.length > 0 ? median(lineCounts) : DEFAULT_LEG_LINE_COUNT;
    const isSingle = cellsOf(lines, "terms").some(({ legCount }) => legCount === 1);
    return groupFragments(legs, knowledge).flatMap((group) => {
        const paragraph = listParagraphLines(group, legs, lines);
        const blurredLineCount = paragraph.filter(hasBlur).length;
        if (blurredLineCount === 0) return group.map((member) => splitUnreadableLeg(member, knowledge));
        const leg = group.at(-1);
        const expectedBets = listExpectedBets(paragraph, leg, (isSingle ? 1 : group.length) * legLineCount, knowledge);
        if (group.length === 1) return padLeg(leg, expectedBets, knowledge);
        // Two legs without a match take more blurred lines than one whole leg.
        if (expectedBets.length > 1 && (isSingle || blurredLineCount <= legLineCount))
            return {
                ...padLeg(leg, expectedBets, knowledge),
                region: regionOf(paragraph.filter(({ cells }) => cells.length > 0)),
            };
        const otherBetCount = sum(group.slice(0, -1).map(({ bets }) => bets.length));
        return group.with(-1, padLeg(leg, expectedBets.slice(otherBetCount), knowledge));
    });
}
