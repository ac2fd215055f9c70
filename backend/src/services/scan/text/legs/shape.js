// A slip prints its legs in one shape, which shows what a surplus line in one of them is.
import { cellsOf, endsHeader, holds } from "../lines/cells.js";
import { isNextParagraphLine, isWrappedLine } from "../lines/paragraphs.js";
import { isSound, isUnresolved } from "./bet.js";
import { readLegAt } from "./block.js";
import { LEG_ROLES } from "./costs.js";
import { getWidestGap } from "./spacing.js";

/** In line heights: how much wider than any gap inside a leg the gap to the header or the footer must be. */
const MIN_EDGE_GAP_EXCESS = 0.7;

const isCoreLine = (line, { teams, price }) =>
    line.cells.some(
        ({ box, text }) => box === price.box || (teams && Object.values(teams).some((name) => text.includes(name))),
    );

/** The indexes in `leg.lines` of the first and the last line that holds its teams or its price. */
const findCoreRange = (leg) => [
    leg.lines.findIndex((line) => isCoreLine(line, leg)),
    leg.lines.findLastIndex((line) => isCoreLine(line, leg)),
];

/** `leg` with only `keptLines`, if the others are legible and a whole bet is left. */
function trimLeg(leg, keptLines, lines, knowledge) {
    const surplusCells = leg.lines.filter((line) => !keptLines.includes(line)).flatMap(({ cells }) => cells);
    const isUnclear = ({ role, doubts, mayBeClock }) => role === "blur" || mayBeClock || doubts.length > 0;
    if (surplusCells.length === 0 || surplusCells.some(isUnclear)) return leg;
    const trimmed = readLegAt(keptLines, lines, knowledge);
    const [bet] = trimmed.bets;
    const isWhole = isSound(bet) || (bet.market === "other" && bet.hasPick && !isUnresolved(bet));
    return isWhole ? { ...trimmed, isPairingUnclear: leg.isPairingUnclear } : leg;
}

/** Cuts an unreadable leg down to the shape of the readable ones, if that leaves a whole bet. The surplus is a button or a notice. */
export function trimToCommonShape(legs, lines, knowledge) {
    const peers = legs.filter(({ teams, bets }) => teams && bets.length === 1 && isSound(bets[0]));
    if (peers.length === 0) return legs;
    const leadCount = Math.max(...peers.map((peer) => findCoreRange(peer)[0]));
    const tailCount = Math.max(...peers.map((peer) => peer.lines.length - findCoreRange(peer)[1]));
    return legs.map((leg) => {
        if (!leg.teams || leg.bets.length > 1 || !isUnresolved(leg.bets[0])) return leg;
        const [first, last] = findCoreRange(leg);
        const [from, to] = [Math.max(0, first - leadCount), Math.min(leg.lines.length, last + tailCount)];
        const cutsWrap = [from, to].some(
            (index) =>
                leg.lines[index - 1] && leg.lines[index] && isWrappedLine(leg.lines[index - 1], leg.lines[index]),
        );
        return cutsWrap ? leg : trimLeg(leg, leg.lines.slice(from, to), lines, knowledge);
    });
}

/** Releases the edge lines that hold only a caption or a code, as their date may be the neighboring leg's. */
export const releaseIdleLines = (legs, lines) =>
    legs.map((leg) => {
        const isIdle = ({ role, text, box, isCaption, isBroken }) =>
            !LEG_ROLES.includes(role) ||
            ((isCaption || isBroken) && box !== leg.price.box && !leg.bets.some(({ words }) => words?.includes(text)));
        const isUsed = (line) => isCoreLine(line, leg) || !line.cells.every(isIdle);
        const usedLines = leg.lines.slice(leg.lines.findIndex(isUsed), leg.lines.findLastIndex(isUsed) + 1);
        if (usedLines.length === 0) return leg;
        return {
            ...leg,
            lines: usedLines,
            firstRow: lines.indexOf(usedLines[0]),
            lastRow: lines.indexOf(usedLines.at(-1)),
        };
    });

const mayHoldStrayText = ({ bets: [bet], lines }, peers) =>
    isUnresolved(bet) ||
    bet.mayBeTeamMarket ||
    (bet.market === "other" && bet.cellCount > 2) ||
    (peers.length > 0 && peers.every((peer) => peer.lines.length < lines.length));

/** Cuts from an unreadable or overlong first or last leg the lines beyond a wide gap or a total, if that leaves a whole bet. */
export function trimEdgeLegs(legs, lines, knowledge) {
    const getGap = (span) => (span.slice(1, -1).some(endsHeader) ? Infinity : getWidestGap(span));
    return legs.map((leg) => {
        const peers = legs.filter((other) => other !== leg && other.bets.length === 1);
        if (!leg.teams || leg.bets.length > 1 || !mayHoldStrayText(leg, peers)) return leg;
        const rows = leg.lines.map((line) => lines.indexOf(line));
        const gapsAbove = rows.map((row, index) => (index ? getGap(lines.slice(rows[index - 1], row + 1)) : 0));
        const [first, last] = findCoreRange(leg);
        const maxGap = Math.max(0.3, ...gapsAbove.slice(first + 1, last + 1)) + MIN_EDGE_GAP_EXCESS;
        const from = gapsAbove.findLastIndex((gap, index) => leg === legs[0] && index <= first && gap > maxGap);
        const to = gapsAbove.findIndex((gap, index) => leg === legs.at(-1) && index > last && gap > maxGap);
        const keptLines = leg.lines.slice(Math.max(0, from), to < 0 ? undefined : to);
        return trimLeg(leg, keptLines, lines, knowledge);
    });
}

/** The heading or the unused text that continues the paragraph of `leg`'s match. */
function findTextBelowMatch(leg, legs, lines) {
    const line = leg.lines.find((legLine) => holds(legLine, "match"));
    const nextLine = line && lines[lines.indexOf(line) + 1];
    if (!nextLine || legs.some((other) => other !== leg && other.lines.includes(nextLine))) return undefined;
    return cellsOf([nextLine], "plain", "heading").find(
        (cell) =>
            !leg.bets.some(({ words }) => words?.includes(cell.text)) &&
            isNextParagraphLine({ cell: cellsOf([line], "match")[0], line }, { cell, line: nextLine }),
    );
}

/** A word below an unknown away team is the rest of its name, if the bet has no use for it and most legs have no such text. */
export function completeAwayNames(legs, lines, { isTeam }) {
    const cells = legs.map((leg) => findTextBelowMatch(leg, legs, lines));
    if (cells.filter(Boolean).length > legs.length / 2) return legs;
    return legs.map((leg, index) => {
        const cell = cells[index];
        const isNamePart = cell?.role === "plain" && !cell.isCaption && /^\p{Lu}[\p{L}'-]+$/u.test(cell.text);
        if (!isNamePart || !leg.teams || isTeam(leg.teams.away) || !leg.bets.every(isSound)) return leg;
        return { ...leg, teams: { ...leg.teams, away: `${leg.teams.away} ${cell.text}` } };
    });
}
