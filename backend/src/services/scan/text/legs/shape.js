// A slip prints its legs in one shape, which shows what a surplus line in one of them is.
import { cellsOf, holds } from "../lines/cells.js";
import { isNextParagraphLine, isWrappedLine } from "../lines/paragraphs.js";
import { isSound, isUnresolved } from "./bet.js";
import { readLegAt } from "./block.js";
import { gapBetween } from "./spacing.js";

const isCoreLine = (line, { teams, price }) =>
    line.cells.some(
        ({ box, text }) => box === price.box || (teams && Object.values(teams).some((name) => text.includes(name))),
    );

/** The indexes in `leg.lines` of the first and the last line that holds its teams or its price. */
const findCoreRange = (leg) => [
    leg.lines.findIndex((line) => isCoreLine(line, leg)),
    leg.lines.findLastIndex((line) => isCoreLine(line, leg)),
];

/** Cuts an unreadable leg down to the shape of the readable ones, if that leaves a whole bet. The surplus is a button or a notice. */
export function trimToCommonShape(legs, lines, knowledge) {
    const peers = legs.filter(({ teams, bets }) => teams && bets.length === 1 && isSound(bets[0]));
    const leadCount = Math.max(0, ...peers.map((peer) => findCoreRange(peer)[0]));
    const tailCount =
        peers.length > 0 ? Math.max(...peers.map((peer) => peer.lines.length - findCoreRange(peer)[1])) : Infinity;
    return legs.map((leg) => {
        if (!leg.teams || leg.bets.length > 1 || !isUnresolved(leg.bets[0])) return leg;
        const [first, last] = findCoreRange(leg);
        // With no leg to compare, only a header beyond a wide gap is cut.
        if (
            peers.length === 0 &&
            !(leg === legs[0] && first > 1 && gapBetween(leg.lines[first - 1], leg.lines[first]) > 1)
        )
            return leg;
        const [from, to] = [Math.max(0, first - leadCount), Math.min(leg.lines.length, last + tailCount)];
        const keptLines = leg.lines.slice(from, to);
        const surplusCells = leg.lines.filter((line) => !keptLines.includes(line)).flatMap(({ cells }) => cells);
        const cutsWrap = [from, to].some(
            (index) =>
                leg.lines[index - 1] && leg.lines[index] && isWrappedLine(leg.lines[index - 1], leg.lines[index]),
        );
        if (
            surplusCells.length === 0 ||
            cutsWrap ||
            surplusCells.some(({ role, doubts, mayBeClock }) => role === "blur" || mayBeClock || doubts.length > 0)
        )
            return leg;
        const trimmed = readLegAt(keptLines, lines, knowledge);
        return isSound(trimmed.bets[0]) ? { ...trimmed, isPairingUnclear: leg.isPairingUnclear } : leg;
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
