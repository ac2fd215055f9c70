// Keeps a flagged row for each condition of a builder that gave no text, from what the slip still shows of it.
import { middleOf } from "../../image/boxes.js";
import { median, range } from "../../image/numbers.js";
import { holds, textOf } from "../lines/cells.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import { readBlock } from "./block.js";
import { blankLeg } from "./holes.js";

/** The pitch across one missing line, as a multiple of the builder's line pitch. */
const MISSING_LINE_PITCH = { min: 1.7, max: 2.35 };
const MAX_REGULAR_PITCH = 1.35;
const MAX_PITCH_ERROR = 0.1;

const CONDITION_COUNT = /(?<![\d.,/])(\d)[ -]?(?:legs?|picks|selections|selezioni|esiti|eventi)\b|\bx(\d)(?![\d.,/])/i;

const isBuilder = ({ bets }) => bets.length > 1;
const isConditionLine = (line) =>
    holds(line, "wording", "mark", "plain") && !holds(line, "builder", "match", "price", "date");

const createBlurLine = (line, box) => ({ ...line, box, cells: [{ role: "blur", text: "", box, doubts: [] }] });

/** Returns a blurred line for the only gap of one line before a condition in `legLines`, if there is one. */
function findMissingLines(legLines) {
    const pitches = legLines.slice(1).map((line, index) => middleOf(line.box) - middleOf(legLines[index].box));
    const index = pitches.indexOf(Math.max(...pitches));
    const otherPitches = pitches.toSpliced(index, 1);
    const linePitch = median(otherPitches);
    const ratio = pitches[index] / linePitch;
    const [above, below] = legLines.slice(index);
    const isRegular = otherPitches.every((pitch) => pitch > 0 && pitch < MAX_REGULAR_PITCH * linePitch);
    const fitsLine = ratio > MISSING_LINE_PITCH.min && ratio < MISSING_LINE_PITCH.max;
    // A heading may be set apart from its conditions, but rarely by exactly one line.
    const isFirstCondition =
        Math.abs(ratio - 2) < MAX_PITCH_ERROR &&
        otherPitches.length > 1 &&
        !legLines.slice(0, index + 1).some((line) => holds(line, "wording"));
    if (!fitsLine || !isRegular || !isConditionLine(below) || !(isFirstCondition || isConditionLine(above))) return [];
    return [createBlurLine({ ...above, bulleted: false }, { ...above.box, y: above.box.y + pitches[index] / 2 })];
}

/** Returns a blurred line for each line in or directly below `leg` that has a condition's bullet or label and no bet. */
function findEmptyLines(leg, lines) {
    const conditionLines = leg.lines.filter(isConditionLine);
    const getMarker = ({ bulleted, cells: [first] }) => bulleted || (first?.isFieldLabel && first.text);
    const hasSameMarker = (line, other) =>
        getMarker(line) === getMarker(other) && Math.abs(line.box.x - other.box.x) < line.box.height / 2;
    return lines
        .slice(leg.firstRow, leg.lastRow + 2)
        .filter((line) => getMarker(line) && line.cells.every(({ role }) => role === "noise"))
        .filter((line) => conditionLines.some((other) => hasSameMarker(line, other)))
        .map((line) => createBlurLine(line, line.box));
}

/** Reads a builder again with a blur in place of each line that faded, or left only its bullet or label. */
export function addFadedConditions(legs, lines, knowledge) {
    return legs.map((leg) => {
        if (!isBuilder(leg)) return leg;
        const blurLines = [
            ...findMissingLines(lines.slice(leg.firstRow, leg.lastRow + 1)),
            ...findEmptyLines(leg, lines),
        ];
        if (blurLines.length === 0 || leg.lines[0].page !== leg.lines.at(-1).page) return leg;
        const { bets } = readBlock(
            [...leg.lines, ...blurLines].sort((a, b) => a.box.y - b.box.y),
            knowledge,
        );
        return bets.length >= leg.bets.length ? { ...leg, bets } : leg;
    });
}

/** Adds a blank condition for each that a builder's heading counts and the image does not show. */
export function addCountedConditions(legs) {
    return legs.map((leg) => {
        const heading = leg.lines.find((line) => holds(line, "builder"));
        const [, ...counts] = (heading && CONDITION_COUNT.exec(textOf(heading.cells))) ?? [];
        const missingCount = Number(counts.find(Boolean) ?? 0) - leg.bets.length;
        if (missingCount <= 0) return leg;
        return {
            ...leg,
            bets: [...leg.bets, ...range(1, missingCount).flatMap(() => blankLeg(null, "not_shown").bets)],
        };
    });
}

/** Flags each bet that was read from two conditions, and keeps a row for the second. */
export function addMergedConditions(legs) {
    const splitBet = (bet) => (bet.isMerged ? [inDoubt(bet, "ambiguous"), BLANK_BET] : bet);
    return legs.map((leg) => ({ ...leg, bets: leg.bets.flatMap(splitBet) }));
}
