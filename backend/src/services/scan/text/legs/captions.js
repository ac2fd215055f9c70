// A slip is a repetition. Text that stands at the same position in its legs, and is part of no bet that we can read,
// may be a caption: a venue, a status or a code under a label that we do not know.
import { QUALIFIER } from "../knowledge.js";
import { cellsOf, mapCells } from "../lines/cells.js";
import { isSound, isUnresolved } from "./bet.js";
import { getBetIdentity } from "./conditions.js";
import { findLegs } from "./segment.js";

const MIN_LEG_RATIO = 0.75;
const MAX_ROW_DISTANCE = 4;
const MAX_ATTEMPT_COUNT = 4;
/** Bookmakers name their own variants of a market with these. */
const RULE_VARIANT = /\b(?:plus|ultra|duo|special[ei]?|tempi supplementari|extra time)\b/i;
const MINUTE_RANGE = /(?:primi|ultimi|first|last|after|dopo|\d ?-) ?\d+ ?(?:min|')/i;

const getForm = ({ text }) => text.split(":")[0].replace(/\d+/g, "#");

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
                addCell(getForm(cell), cell);
            }
        });
    }
    const minSize = Math.max(2, MIN_LEG_RATIO * legs.filter(({ teams }) => teams).length);
    return [...groups.values()].filter(({ size }) => size >= minSize).map((cells) => [...cells]);
}

const areIdentical = (cells) => cells.every(({ text }) => text === cells[0].text);
const haveOneForm = (cells) => cells.every((cell) => getForm(cell) === getForm(cells[0]));
const isUnsupported = (bet) => isUnresolved(bet) || bet.market === "other";

/** The recurring groups that spoil a bet, and in which no cell is a team or part of one of our markets. */
function listCaptionCandidates(legs, lines, { betOf, isTeam, roleOf }) {
    const listBets = (cell) => legs.find((leg) => leg.lines.some(({ cells }) => cells.includes(cell)))?.bets ?? [];
    const listUsingBets = (cell) => listBets(cell).filter((bet) => !isUnresolved(bet) && bet.words.includes(cell.text));
    const changesMarket = ({ text }) => [QUALIFIER, RULE_VARIANT, MINUTE_RANGE].some((pattern) => pattern.test(text));
    const isBetText = ({ text }) => (betOf([text]).named && !betOf([text]).doubts.market) || roleOf(text).isAllKnown;
    return listRecurringGroups(legs, lines).filter((cells) => {
        if (!cells.flatMap(listBets).some(isUnsupported)) return false;
        if (cells.some((cell) => isTeam(cell.text) || changesMarket(cell))) return false;
        const usingBets = cells.flatMap(listUsingBets);
        if (!haveOneForm(cells)) return usingBets.length === 0 && !cells.some(isBetText);
        // A statistic that we cannot settle may recur in every leg too.
        const mayBeMarket =
            areIdentical(cells) && roleOf(cells[0].text).isAllKnown && !betOf([cells[0].text]).doubts.market;
        return usingBets.every(isUnsupported) && !mayBeMarket && !cells.some(({ text }) => isSound(betOf([text])));
    });
}

/**
 * Whether `retriedLegs` keep every readable bet of `legs` and add more, of different markets. A bare pick counts only
 * if the removed text `isLabel`, as any other text may be its unknown market.
 */
function isImprovement(retriedLegs, legs, isLabel) {
    const isReadable = (bet) => isSound(isLabel ? { ...bet, named: true } : bet);
    const [retriedBets, bets] = [retriedLegs, legs].map((someLegs) =>
        someLegs.flatMap((leg) => (leg.teams ? leg.bets.filter(isReadable) : [])),
    );
    const identities = retriedBets.map(getBetIdentity);
    return (
        retriedBets.length > bets.length &&
        new Set(retriedBets.map(({ market }) => market)).size > 1 &&
        bets.every((bet) => identities.includes(getBetIdentity(bet)))
    );
}

/** Returns `{ legs, lines }`, where each caption that kept a bet from being read has become noise. */
export function findLegsWithoutCaptions(lines, knowledge, legs = findLegs(lines, knowledge)) {
    if (!legs.some(({ bets }) => bets.some(isUnsupported))) return { legs, lines };
    const groups = listCaptionCandidates(legs, lines, knowledge).slice(0, MAX_ATTEMPT_COUNT);
    for (const cells of groups.length > 1 ? [...groups, groups.flat()] : groups) {
        const retriedLines = mapCells(lines, (cell) => (cells.includes(cell) ? { ...cell, role: "noise" } : cell));
        const isLabel = areIdentical(cells) && !lines.some((line) => cells.includes(line.cells.at(-1)));
        const retriedLegs = findLegs(retriedLines, knowledge);
        if (isImprovement(retriedLegs, legs, isLabel))
            return findLegsWithoutCaptions(retriedLines, knowledge, retriedLegs);
    }
    return { legs, lines };
}
