// Prepares the lines of a builder for the search for its conditions.
import { fold } from "../../../names/fold.js";
import { rightOf } from "../../image/boxes.js";
import { cellsOf, holds, mergeDoubts, pieceOf, textOf } from "../lines/cells.js";
import { getCenterX, isWrappedLine } from "../lines/paragraphs.js";
import { areAligned, gapBetween, getLeftX } from "./spacing.js";

const MIN_CONDITION_LENGTH = 6;
const MAX_STRAY_BLUR_ASPECT_RATIO = 10;

export const BARE_SIGN = /^(?:[1X2]|1X|X2|12)$/;
const COMMA = /(?<!\d)[,;]|[,;](?!\d)/g;
const SLASH = /(?:^| )\/+(?: |$)/g;
const LIST_SEPARATORS = [COMMA, /(?:^| )\+(?: |$)/g, /(?:^| )(?:&|and|e)(?: |$)|, /gi, SLASH];
const PICK_SEPARATOR = /\S(?: ?: | [-/»>] )\S|\S \((?:.*\p{L}.*|\d\d?|\d-\d)\)$/u;

export const isList = (cell) => cell.text.search(COMMA) >= 0;

/** Whether a line is in two parts, as a market and its pick are. */
export const isPair = ({ cells }) => cells.length > 1 || PICK_SEPARATOR.test(cells[0].text);

function isTableRow({ cells }) {
    const [left, right] = cells;
    return cells.length === 2 && right.box.x - rightOf(left.box) > right.box.height / 2;
}

/** Returns the market and the pick of `group`, each joined with the text that wraps below it, if it is a row of a table. */
export function listColumnForms([firstLine, ...otherLines]) {
    const tailCells = otherLines.flatMap(({ cells }) => cells);
    const columns = firstLine.cells.map((cell) => [
        cell,
        ...tailCells.filter(({ box }) => areAligned(cell.box, box, [getLeftX, rightOf])),
    ]);
    if (!isTableRow(firstLine) || tailCells.length === 0 || columns.flat().length !== tailCells.length + 2) return [];
    const joinColumn = (cells) => ({
        ...cells[0],
        role: cells.some(({ role }) => role === "wording") ? "wording" : cells[0].role,
        text: textOf(cells),
        ...mergeDoubts(cells),
    });
    return [columns.map(joinColumn)];
}

/** Some slips sum the conditions up in a line, and then list them. */
function dropSummary(lines) {
    const getKey = ({ cells }) => fold(textOf(cells)).replaceAll(" ", "");
    const isSummary = (line) =>
        line.cells.some(isList) &&
        lines.filter((other) => other !== line && getKey(other) && getKey(line).includes(getKey(other))).length > 1;
    const listed = lines.filter(({ place }) => place > 0);
    const isSummed = cellsOf(
        lines.filter(({ place }) => place < 0),
        "wording",
    ).some(isList);
    return isSummed && cellsOf(listed, "wording").length > 1 ? listed : lines.filter((line) => !isSummary(line));
}

/** A live slip counts each condition's progress on a bar below it. A pick has a label, or is aligned with other text. */
function dropProgressCounters(lines) {
    const textCells = cellsOf(lines, "wording", "plain");
    const isCounter = ({ role, box }) => role === "mark" && !textCells.some((cell) => areAligned(cell.box, box));
    const isListed = ({ bulleted, label, cells: [{ box }] }) =>
        label || (bulleted && textCells.some((cell) => box.x < cell.box.x + 2 * box.height));
    const expectsSign = (line) =>
        line && /1x2|esito|chance|risultato|somma|handicap|no bet|rimborso/i.test(textOf(line.cells));
    return lines.filter(
        (line, row) =>
            isListed(line) ||
            (row > 0 && / (?:by|di)$/i.test(textOf(lines[row - 1].cells))) ||
            !line.cells.every(isCounter) ||
            [lines[row - 1], lines[row + 1]].some(expectsSign),
    );
}

/** A bullet on every second line, from the second on, marks a pick and not the start of a condition. */
function dropPickBullets(lines) {
    const marksPicks =
        lines.at(-1)?.bulleted && lines.every(({ bulleted }, row) => !bulleted || lines[row - 1]?.bulleted === false);
    return marksPicks && lines.filter(({ bulleted }) => bulleted).length > 1
        ? lines.map((line) => ({ ...line, bulleted: false }))
        : lines;
}

/** A short blur on a line of its own that starts to the right of every condition is a damaged rule. */
function dropStrayBlurs(lines) {
    const starts = lines.filter((line) => holds(line, "wording")).map(({ cells }) => cells[0].box);
    const isStray = ({ role, box }) =>
        role === "blur" &&
        box.width < MAX_STRAY_BLUR_ASPECT_RATIO * box.height &&
        starts.every((start) => box.x > start.x + 4 * start.height) &&
        !cellsOf(lines, "wording").some((cell) => areAligned(cell.box, box));
    return starts.length > 0 ? lines.filter(({ cells }) => !cells.every(isStray)) : lines;
}

/** A score or a clock on the line of the match is its state of play. */
const dropMatchScore = (lines) =>
    lines.filter(({ isMatchLine, cells }) => !isMatchLine || !/^(?:\d-\d|[12][TH] \d\d?)$/.test(textOf(cells)));

/** A condition starts, as at a bullet, where the first line's label recurs ("Sel:"), or after a labelled pick ("Tip:"). */
function markLabelsAsBullets(lines) {
    const followsPick = (line, above) => above?.label && !line.label && !isWrappedLine(above, line);
    const firstRow = lines.findIndex((line) => line.label || holds(line, "wording"));
    const [firstLabel, secondLabel] = [lines[firstRow]?.label, lines[firstRow + 1]?.label];
    const isStart = (line, row) =>
        firstLabel ? line.label === firstLabel : secondLabel && (row === firstRow || followsPick(line, lines[row - 1]));
    return lines.map((line, row) => (isStart(line, row) ? { ...line, bulleted: true } : line));
}

/**
 * Sets `isRequired` on each line that must be part of a condition although its words may be unknown. It is aligned with
 * a known condition and adjacent to another line, and either lies between known conditions or has their form.
 */
function markRequiredLines(lines, teams, { betOf, sideOf }) {
    const knownLines = lines.filter((line) => holds(line, "wording"));
    const hasConditionForm = (line) =>
        (isPair(line) && knownLines.some((other) => other !== line && isPair(other))) ||
        line.cells.some(({ text, doubts }) => doubts.length > 0 || betOf([text], teams).hasPick);
    function isRequired(line, row) {
        const isCaption = ({ isCaption, text }) => isCaption || sideOf(text, teams);
        if (line.place === 0 || textOf(line.cells).length < MIN_CONDITION_LENGTH || line.cells.every(isCaption))
            return false;
        const isAligned = knownLines.some(
            (other) =>
                other !== line &&
                (areAligned(other.box, line.box, [getLeftX, getCenterX]) ||
                    areAligned(other.cells[0].box, line.cells[0].box)),
        );
        const isAdjacent = [row - 1, row].some((index) => {
            const [above, below] = [lines[index], lines[index + 1]];
            return above && below && gapBetween(above, below) < 1;
        });
        const isInterior =
            row > lines.indexOf(knownLines[0]) && (row < lines.indexOf(knownLines.at(-1)) || line.place < 0);
        const isAboveSign = BARE_SIGN.test(textOf(lines[row + 1]?.cells ?? []));
        return isAligned && isAdjacent && (isInterior || isAboveSign || hasConditionForm(line));
    }
    return lines.map((line, row) => ({ ...line, isRequired: line.bulleted || isRequired(line, row) }));
}

export function prepareConditionLines(lines, teams, knowledge) {
    const steps = [
        dropStrayBlurs,
        dropSummary,
        dropMatchScore,
        dropProgressCounters,
        dropPickBullets,
        markLabelsAsBullets,
        markRequiredLines,
    ];
    return steps.reduce((result, step) => step(result, teams, knowledge), lines);
}

/** Splits `cell` at each `separator`. An item keeps the separator before it in `delimiter`, so that it can be rejoined. */
function splitCell(cell, separator) {
    const boundaries = [{ index: 0, 0: "" }, ...cell.text.matchAll(separator)];
    return boundaries.map(({ index, 0: delimiter }, position) => ({
        cell: pieceOf(cell, index + delimiter.length, boundaries[position + 1]?.index),
        delimiter,
    }));
}

function splitList(lines, separator) {
    const items = [];
    let delimiter = "";
    lines.forEach((line, row) => {
        const firstIndex = items.length;
        for (const part of line.cells.flatMap((cell) => splitCell(cell, separator))) {
            // In a list with another separator, a bar divides a market from its pick.
            delimiter += part.delimiter || (part.cell?.followsBar && separator !== COMMA ? ": " : " ");
            if (!part.cell) continue;
            const startsParagraph = items.length === firstIndex && row > 0 && !isWrappedLine(lines[row - 1], line);
            items.push({ ...part.cell, delimiter, startsParagraph });
            delimiter = "";
        }
    });
    return items;
}

/** Returns the items of `lines` as running text, "Arsenal to win, Over 2.5 Goals", once for each separator that occurs. */
export function listItemSequences(lines) {
    if (cellsOf(lines, "blur").length > 0 || lines.filter(({ bulleted }) => bulleted).length > 1) return [];
    // In a table of markets and picks, "&" and "+" join the parts of one combo.
    if (lines.filter((line) => isTableRow(line) && !line.cells[1].followsBar).length > Math.max(1, lines.length / 2))
        return [];
    const cells = cellsOf(lines, "wording");
    // Upright bars have already split a list into cells.
    const isUsed = (separator) =>
        cells.some(({ text, followsBar }) => text.search(separator) >= 0 || (separator === COMMA && followsBar));
    // One slash on every line divides a market from its pick.
    const texts = lines.map((line) => textOf(line.cells));
    const dividesPicks =
        texts.length > 1 &&
        texts.every((text) => text.match(SLASH)?.length === 1) &&
        !texts.every((text) => /: | - /.test(text));
    return LIST_SEPARATORS.filter((separator) => isUsed(separator) && !(separator === SLASH && dividesPicks)).map(
        (separator) => splitList(lines, separator),
    );
}
