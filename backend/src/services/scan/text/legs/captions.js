// A slip is a repetition. Text that stands at the same position in its legs, and is part of no bet that we can read,
// may be a caption: a venue, a status or a code under a label that we do not know.
import { cellsOf, mapCells } from "../lines/cells.js";
import { isSound } from "./bet.js";
import { identityOf } from "./conditions.js";
import { findLegs } from "./segment.js";

const MIN_LEG_RATIO = 0.75;
const MAX_ROW_DISTANCE = 4;
const MAX_ATTEMPT_COUNT = 4;

const listSoundBets = (legs) => legs.flatMap(({ bets, teams }) => (teams ? bets.filter(isSound) : []));

const isUnresolved = ({ bets }) =>
    bets.some(({ market, named, doubts }) => doubts.market || (market === "other" && !named));

/** Groups the text cells around `legs` by their position relative to the match line, and by their text without digits. */
function listRecurringGroups(legs, lines) {
    const groups = new Map();
    const addCell = (key, cell) => groups.set(key, new Set(groups.get(key)).add(cell));
    for (const leg of legs.filter(({ teams }) => teams)) {
        const matchLine = leg.lines.find(({ cells }) => cells.some(({ text }) => text.includes(leg.teams.home)));
        const matchRow = lines.indexOf(matchLine);
        lines.forEach((line, row) => {
            if (Math.abs(row - matchRow) > MAX_ROW_DISTANCE && !leg.lines.includes(line)) return;
            for (const cell of cellsOf([line], "wording", "plain")) {
                addCell(`${row - matchRow} ${line.cells.indexOf(cell)} ${line.cells.length}`, cell);
                addCell(cell.text.split(":")[0].replace(/\d+/g, "#"), cell);
            }
        });
    }
    const minSize = Math.max(2, MIN_LEG_RATIO * legs.filter(({ teams }) => teams).length);
    return [...groups.values()].filter(({ size }) => size >= minSize).map((cells) => [...cells]);
}

/** The recurring groups that an unresolved leg has absorbed, and in which no cell is a market, a pick or a team. */
function listCaptionCandidates(legs, lines, { betOf, isTeam, roleOf }) {
    const isUsedBy = (leg, cell, test) =>
        leg.lines.some(({ cells }) => cells.includes(cell)) &&
        leg.bets.some((bet) => test(bet) && bet.words?.includes(cell.text));
    const isBetText = (cell) =>
        (betOf([cell.text]).named && !betOf([cell.text]).doubts.market) ||
        roleOf(cell.text).isAllKnown ||
        isTeam(cell.text) ||
        legs.some((leg) => isUsedBy(leg, cell, isSound));
    const unresolvedCells = cellsOf(
        legs.filter(isUnresolved).flatMap((leg) => leg.lines),
        "wording",
        "plain",
    );
    return listRecurringGroups(legs, lines).filter(
        (cells) => cells.some((cell) => unresolvedCells.includes(cell)) && !cells.some(isBetText),
    );
}

/** Whether `retriedLegs` keep every sound bet of `legs` and add more. No one word modifies two different markets. */
function isImprovement(retriedLegs, legs) {
    const [retriedBets, bets] = [retriedLegs, legs].map(listSoundBets);
    const identities = retriedBets.map(identityOf);
    return (
        retriedBets.length > bets.length &&
        new Set(retriedBets.map(({ market }) => market)).size > 1 &&
        bets.every((bet) => identities.includes(identityOf(bet)))
    );
}

/** Returns `{ legs, lines }`, where each caption that kept a bet from being read has become noise. */
export function findLegsWithoutCaptions(lines, knowledge, legs = findLegs(lines, knowledge)) {
    if (!legs.some(isUnresolved)) return { legs, lines };
    for (const cells of listCaptionCandidates(legs, lines, knowledge).slice(0, MAX_ATTEMPT_COUNT)) {
        const retriedLines = mapCells(lines, (cell) => (cells.includes(cell) ? { ...cell, role: "noise" } : cell));
        const retriedLegs = findLegs(retriedLines, knowledge);
        if (isImprovement(retriedLegs, legs)) return findLegsWithoutCaptions(retriedLines, knowledge, retriedLegs);
    }
    return { legs, lines };
}
