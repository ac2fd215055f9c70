// Every leg prints its date, code, labels and price at the same offsets from its match. Where these landmarks stand
// with no match, a leg is too damaged to be found, and its lines are in no leg or in its neighbor's.
import { bottomOf, middleOf, rightOf } from "../../image/boxes.js";
import { maxBy, median } from "../../image/numbers.js";
import { cellsOf, holds } from "../lines/cells.js";
import { getCenterX } from "../lines/paragraphs.js";
import { inDoubt } from "../wording/read-bet.js";
import { isSound, isUnresolved } from "./bet.js";
import { readLegAt } from "./block.js";
import { isBlurredLine } from "./blurs.js";
import { LEG_ROLES } from "./costs.js";
import { listBodyLines, listOwnLines } from "./measure-legs.js";
import { areAligned, getLeftX } from "./spacing.js";

const MIN_PEER_COUNT = 2;
const MIN_PEER_RATIO = 0.6;
const MIN_EVIDENCE_COUNT = 2;
const EDGES = [getLeftX, rightOf, getCenterX];

const getFirstBox = (cell) => cell.firstBox ?? cell.box;
const getY = (cell) => middleOf(getFirstBox(cell));

const listLandmarkCells = (lines) =>
    cellsOf(lines, "date", "time", "noise", "price").filter((cell) =>
        cell.role === "price" ? cell.isSure : !cell.isStamp,
    );

/** Equal for a label and its repetitions, and for codes, dates or prices of one form. */
function getForm({ role, text }) {
    if (role === "price") return role;
    const label = role === "noise" && text.replace(/\P{L}/gu, "").toLowerCase();
    return label || `${role} ${text.match(/\d+/g)?.length}`;
}

const areAlike = (first, second) => areAligned(first.box, second.box, EDGES) && getForm(first) === getForm(second);

/**
 * The shape that the readable `legs` share, as `{ matches, landmarks, top, bottom, tolerance }`, or null if they are too
 * few. `top`, `bottom` and each landmark's `offset` are measured from the middle of the match.
 */
function measureTemplate(legs, lines) {
    const peers = legs.filter(
        (leg) => leg.bets.length === 1 && !isUnresolved(leg.bets[0]) && cellsOf(leg.lines, "match").length === 1,
    );
    if (peers.length < MIN_PEER_COUNT) return null;
    const matches = peers.map((peer) => cellsOf(peer.lines, "match")[0]);
    const tolerance = median(matches.map((match) => getFirstBox(match).height)) / 2;
    const landmarks = peers.flatMap((peer, index) =>
        listLandmarkCells(listOwnLines(peer, legs, lines)).map((cell) => ({
            cell,
            offset: getY(cell) - getY(matches[index]),
        })),
    );
    const countRepetitions = ({ cell, offset }) =>
        landmarks.filter((other) => Math.abs(offset - other.offset) < tolerance && areAlike(cell, other.cell)).length;
    // The shortest peer has no wrapped line, and no line of a lost leg.
    const getMinExtent = (getExtent) => Math.min(...peers.map((peer, index) => getExtent(peer, getY(matches[index]))));
    return {
        matches,
        tolerance,
        landmarks: landmarks
            .map((landmark) => ({ ...landmark, count: countRepetitions(landmark) }))
            .filter(({ count }) => count >= Math.max(MIN_PEER_COUNT, MIN_PEER_RATIO * peers.length)),
        top: -getMinExtent((peer, y) => y - peer.lines[0].box.y),
        bottom: getMinExtent((peer, y) => bottomOf(peer.lines.at(-1).box) - y),
    };
}

/** The y of the match of `leg`, or of each cell if it is certainly a builder. */
function listOccupiedPositions({ teams, bets, lines }) {
    const cells = lines.flatMap((line) => line.cells);
    const isBuilder = bets.length > 1 && (cellsOf(lines, "builder").length > 0 || !bets.some(isUnresolved));
    return cells.filter(({ text }) => isBuilder || (teams && text.includes(teams.home))).map(getY);
}

/** For each landmark in `lines` that belongs to none of `legs`, the y at which its match should be. */
function listImpliedPositions(legs, lines, { landmarks, top, bottom, tolerance }) {
    const occupiedPositions = legs.flatMap(listOccupiedPositions);
    const isVacant = (y) => occupiedPositions.every((position) => Math.abs(position - y) >= bottom - top);
    return listLandmarkCells(lines).flatMap((cell) => {
        const [likeliest, ...others] = landmarks
            .filter((landmark) => areAlike(cell, landmark.cell))
            .sort((a, b) => b.count - a.count || Math.abs(a.offset) - Math.abs(b.offset));
        if (!likeliest) return [];
        // A landmark between two legs has an offset from each, and only the likelier one counts.
        const isAlias = (other) =>
            landmarks.some(
                (landmark) =>
                    landmark.cell === other.cell &&
                    landmark !== other &&
                    Math.abs(landmark.offset - likeliest.offset) < tolerance,
            );
        const ownLandmarks = [likeliest, ...others.filter((other) => !isAlias(other))];
        return ownLandmarks.every(({ offset }) => isVacant(getY(cell) - offset)) ? getY(cell) - likeliest.offset : [];
    });
}

/** The lines of the likeliest lost leg, or undefined. Its evidence is its landmarks, and text where a match or a bet belongs. */
function findLostLines(legs, lines, template) {
    const { matches, top, bottom, tolerance } = template;
    const bodyLines = listBodyLines(legs, lines);
    const positions = listImpliedPositions(legs, bodyLines, template);
    const candidates = positions.map((y) => {
        const isInside = ({ box }) => middleOf(box) > y + top && middleOf(box) < y + bottom;
        const isLevel = (otherY) => Math.abs(otherY - y) < tolerance;
        const legLines = bodyLines.filter((line) => isInside(line) && holds(line, ...LEG_ROLES));
        const hasName = cellsOf(legLines, "plain").some(
            (cell) => isLevel(getY(cell)) && matches.some(({ box }) => areAligned(cell.box, box, EDGES)),
        );
        const isInterior = y > getY(matches[0]) && y < getY(matches.at(-1));
        const hasBet = cellsOf(legLines, "wording").length > 0 || (isInterior && legLines.length > 1);
        // The lines may be the wrapped end of a bet that reads well.
        const mayBeWrapped =
            !hasName && legs.some((leg) => isSound(leg.bets[0]) && legLines.every((line) => leg.lines.includes(line)));
        return { legLines, evidenceCount: positions.filter(isLevel).length + hasName + hasBet - mayBeWrapped };
    });
    const isFound = (legLines) =>
        legs.some((leg) => leg.lines.filter((line) => legLines.includes(line)).length > leg.lines.length / 2);
    // `addUnreadRows` accounts for blurred lines.
    const isLost = (legLines) => legLines.length > 0 && !legLines.some(isBlurredLine) && !isFound(legLines);
    const lostLegs = candidates.filter(
        ({ legLines, evidenceCount }) => evidenceCount >= MIN_EVIDENCE_COUNT && isLost(legLines),
    );
    return maxBy(lostLegs, ({ evidenceCount }) => evidenceCount)?.legLines;
}

/** Gives each lost leg a flagged row. A neighbor that held some of its lines is read again without them, and flagged too. */
export function restoreLostLegs(legs, lines, knowledge) {
    const isOneColumn = lines.every(({ page, isColumn }) => page === lines[0].page && !isColumn);
    const template = isOneColumn && measureTemplate(legs, lines);
    const lostLines = template && findLostLines(legs, lines, template);
    if (!lostLines) return legs;

    function readFlaggedLeg(legLines) {
        const leg = readLegAt(legLines, lines, knowledge);
        return { ...leg, bets: leg.bets.map((bet) => inDoubt(bet, "unreadable")) };
    }
    const otherLegs = legs.flatMap((leg) => {
        const isLostLine = (line) => lostLines.includes(line);
        if (!leg.lines.some(isLostLine)) return leg;
        return [
            leg.lines.slice(0, leg.lines.findIndex(isLostLine)),
            leg.lines.slice(leg.lines.findLastIndex(isLostLine) + 1),
        ]
            .filter((part) => part.length > 0)
            .map(readFlaggedLeg)
            .filter(({ teams, price }) => teams || price.box);
    });
    const restoredLegs = [...otherLegs, readFlaggedLeg(lostLines)].sort((a, b) => a.firstRow - b.firstRow);
    return restoredLegs.length > legs.length ? restoreLostLegs(restoredLegs, lines, knowledge) : restoredLegs;
}
