// Keeps a flagged row for each condition of a builder that gave no text, from what the slip still shows of it.
import { bottomOf } from "../../image/boxes.js";
import { median, range } from "../../image/numbers.js";
import { cellsOf, holds, textOf } from "../lines/cells.js";
import { BLANK_BET, inDoubt } from "../wording/read-bet.js";
import { readBlock } from "./block.js";
import { blankLeg } from "./holes.js";

const MAX_MISSING_LINE_COUNT = 2;
/** As a share of the builder's line pitch. */
const MAX_PITCH_ERROR = 0.3;

const CONDITION_COUNT = /(?<![\d.,/])(\d)[ -]?(?:legs?|picks|selections|selezioni|esiti|eventi)\b|\bx(\d)(?![\d.,/])/i;

const isBuilder = ({ bets }) => bets.length > 1;
const isConditionLine = (line) =>
    holds(line, "wording", "mark", "plain") && !holds(line, "builder", "match", "price", "date");

const createBlurLine = (line, box) => ({ ...line, box, cells: [{ role: "blur", text: "", box, doubts: [] }] });

/** The white below the line at `row`, in pixels. It is unknown at the end of an image. */
function getGapBelow(lines, row) {
    const [line, next] = lines.slice(row);
    return next?.page === line.page ? next.box.y - bottomOf(line.box) : 0;
}

/**
 * Returns a blurred line for each line that fits in a gap beside a condition of `leg`. A gap inside the builder is
 * compared with its other gaps, and the one below it with every other gap among `legs`.
 */
function findMissingLines(leg, legs, lines) {
    const innerRows = range(leg.firstRow, leg.lastRow - 1);
    if (innerRows.length < 2) return [];
    const pitch =
        median(innerRows.map((row) => lines[row].box.height)) +
        Math.min(...innerRows.map((row) => getGapBelow(lines, row)));
    const allRows = range(legs[0].firstRow, legs.at(-1).lastRow - 1);
    const hasPeerGap = leg !== legs.at(-1) && legs.length > 2;
    return [...innerRows, ...(hasPeerGap ? [leg.lastRow] : [])].flatMap((row) => {
        const otherRows = (row === leg.lastRow ? allRows : innerRows).filter((other) => other !== row);
        const surpluses = otherRows.map((other) => (getGapBelow(lines, row) - getGapBelow(lines, other)) / pitch);
        const surplus = row === leg.lastRow ? Math.min(...surpluses) : median(surpluses);
        const lineCount = Math.round(surplus);
        const isWidest = Math.min(...surpluses) > MAX_PITCH_ERROR;
        const fitsLines =
            isWidest && lineCount <= MAX_MISSING_LINE_COUNT && Math.abs(surplus - lineCount) < MAX_PITCH_ERROR;
        // A second heading belongs to the footer.
        const endsAtFooter = holds(lines[row + 1], "builder") && cellsOf(leg.lines, "builder").length > 1;
        if (endsAtFooter || !fitsLines || !lines.slice(row, row + 2).some(isConditionLine)) return [];
        const { box } = lines[row];
        return range(1, lineCount).map((index) =>
            createBlurLine({ ...lines[row], bulleted: false }, { ...box, y: box.y + index * pitch }),
        );
    });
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
        const blurLines = [...findMissingLines(leg, legs, lines), ...findEmptyLines(leg, lines)];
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
