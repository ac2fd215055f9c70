// Keeps a row for each condition of a builder that reads as one unreadable leg or as several, because its match,
// heading or price is blurred or unknown.
import { bottomOf, middleOf } from "../../image/boxes.js";
import { median, sum } from "../../image/numbers.js";
import { cellsOf, endsHeader, holds } from "../lines/cells.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import {
    createBlankBets,
    hasBlur,
    hasMatch,
    listBetLines,
    listExpectedBets,
    readLegibleConditions,
} from "./expected-conditions.js";
import { boxAround, gapBetween, regionOf } from "./spacing.js";

/** Assumed for a single leg where no other leg shows how many lines one takes. */
const DEFAULT_LEG_LINE_COUNT = 4;
/** In line heights. */
const LINE_PITCH = 1.2;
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

/** Gives each unread builder among `legs` a flagged row for every condition that its lines show. */
export function addUnreadConditions(legs, lines, knowledge) {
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
