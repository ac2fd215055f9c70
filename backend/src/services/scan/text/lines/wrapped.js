// Puts together text that wraps inside its own column.
import { clubProfile } from "../../../names/clubs.js";
import { isSound } from "../legs/bet.js";
import { areAligned, gapBetween } from "../legs/spacing.js";
import { cellsOf, holds, isPriced, mapFreeCells, mergeDoubts, overlap, textOf } from "./cells.js";
import { isNextParagraphLine, isWrappedCell } from "./paragraphs.js";

/** One cell from two lines of text. It keeps the boxes of its first and last line for later joins. */
export const joinCells = (upper, lower, delimiter = " ") => ({
    ...upper,
    text: upper.text + delimiter + lower.text,
    box: { ...upper.box, height: lower.box.y + lower.box.height - upper.box.y },
    firstText: upper.firstText ?? upper.text,
    firstBox: upper.firstBox ?? upper.box,
    lastBox: lower.lastBox ?? lower.box,
    ...mergeDoubts([upper, lower]),
});

/** Another column's text may be set half a line down, and so come between two lines of this one. */
function findCellBelow(cell, line, lines) {
    const [next, afterNext] = lines.slice(lines.indexOf(line) + 1);
    const findOverlappingCell = (lower) => lower?.cells.find((other) => overlap(cell, other));
    const nextLineCell = findOverlappingCell(next);
    const below = nextLineCell ?? findOverlappingCell(afterNext);
    const maxGap = nextLineCell ? 1.3 : 0.95;
    if (below && below.role !== "price" && gapBetween(cell, below) < maxGap) return below;
    // After a label or a market, text wraps back to the margin of its run.
    const first = cell === line.cells.findLast(({ role }) => !role) && next?.cells[0];
    return first && isNextParagraphLine({ cell, line }, { cell: first, line: next }) ? first : undefined;
}

/** Joins each cell to the one below it, where `getDelimiter(cell, below, line, lowerLine)` gives something to join them with. */
export function joinDownwards(lines, getDelimiter) {
    const moved = new Set();
    return mapFreeCells(lines, (cell, line) => {
        if (moved.has(cell)) return [];
        const below = findCellBelow(cell, line, lines);
        const lowerLine = lines.find(({ cells }) => cells.includes(below));
        const isJoinable = below && !below.role && ![line, lowerLine].every(isPriced);
        const delimiter = isJoinable && getDelimiter(cell, below, line, lowerLine);
        if (!delimiter) return cell;
        moved.add(below);
        return joinCells(cell, below, delimiter);
    });
}

const listFreeTexts = ({ cells }) => cells.filter(({ role }) => !role).map(({ text }) => text);

/** Joins "TIRI" to the "IN PORTA" below it, as together they leave fewer words unexplained. */
export function joinWrappedPhrases(lines, { roleOf, betOf, isTeam }) {
    const loose = (...cells) => roleOf(textOf(cells)).looseWords;
    const isPhraseIncomplete = (cell, below) =>
        / (?:[&/+e]|(?<![:>-] )o|or|and)$/i.test(cell.text) ||
        (!isTeam(below.text) && loose(cell, below) < loose(cell) + loose(below));
    const isPartOfName = ({ text }) => roleOf(text).isAllKnown && !betOf([text]).hasPick;
    const isOneName = (cell, below) => roleOf(textOf([cell, below])).isOnePhrase && [cell, below].every(isPartOfName);
    const names = cellsOf(lines, "match").flatMap(({ teams }) => Object.values(teams));
    function splitsTeam(cell, below) {
        if (names.includes(textOf([cell, below]))) return true;
        const halves = [/(?<=\S[ /])\p{L}+\.?$/u.exec(cell.text)?.[0], /^\p{L}+/u.exec(below.text)?.[0]];
        return halves.every(Boolean) && names.some((name) => name.includes(halves.join(" ")));
    }
    function splitsPlayer(cell, below, line, lowerLine) {
        const firstName = betOf([cell.text]).player ?? cell.text;
        const isLoneWord = /^\p{L}{3,}$/u.test(firstName) && cell.text.endsWith(firstName);
        const isSurname = /^(?:\p{L}{2,3} )?[\p{L}'-]+$/u.test(below.text);
        if (
            !isLoneWord ||
            !isSurname ||
            ![firstName, below.text].every((text) => !isTeam(text) && roleOf(text).role !== "wording")
        )
            return false;
        return isWrappedCell({ cell, line }, { cell: below, line: lowerLine });
    }
    function wrapsBelowPick(cell, below, line, lowerLine) {
        const isMarket =
            isPriced(line) &&
            line.cells.at(-1).role === "price" &&
            cell !== line.cells.at(-2) &&
            roleOf(cell.text).role === "wording";
        const isTail = listFreeTexts(lowerLine).length === 1 && ["mark", "wording"].includes(roleOf(below.text).role);
        return isMarket && isTail && isWrappedCell({ cell, line }, { cell: below, line: lowerLine });
    }
    function startsRow(cell, below, line, lowerLine) {
        if ([line, lowerLine].every((someLine) => someLine.cells.some(({ strength }) => strength >= 2))) return true;
        const arePairs = [line, lowerLine].every((someLine) => listFreeTexts(someLine).length > 1);
        if (lowerLine.bulleted || !arePairs) return lowerLine.bulleted;
        const hasOwnPick =
            isSound(betOf(listFreeTexts(line))) && roleOf(listFreeTexts(lowerLine).at(-1)).role !== "plain";
        return hasOwnPick || !isWrappedCell({ cell, line }, { cell: below, line: lowerLine });
    }
    // A filler word such as "Totali" would be noise on a line of its own.
    const wrapsBeforeFiller = (cell, below, line, lowerLine) =>
        roleOf(cell.text).role === "wording" &&
        /^\p{L}{4,}$/u.test(below.text) &&
        roleOf(below.text).role === "noise" &&
        lowerLine.cells.length === 1 &&
        isWrappedCell({ cell, line }, { cell: below, line: lowerLine });
    const completesTeam = (cell, below) =>
        [cell, below].every(({ text }) => roleOf(text).role === "plain" && /^\p{L}{4,}$/u.test(text)) &&
        Boolean(clubProfile(textOf([cell, below])).known);
    const closesBracket = (cell, below) => /\([^)]*$/.test(cell.text) && /^[^(]*\)/.test(below.text);
    const spoilsBet = (cell, below) => isSound(betOf([cell.text])) && betOf([textOf([cell, below])]).market === "other";
    const checks = [
        wrapsBelowPick,
        isPhraseIncomplete,
        isOneName,
        splitsTeam,
        splitsPlayer,
        wrapsBeforeFiller,
        closesBracket,
        completesTeam,
    ];
    const getDelimiter = (cell, below, line, lowerLine) =>
        !startsRow(cell, below, line, lowerLine) &&
        checks.some((check) => check(cell, below, line, lowerLine)) &&
        !(holds(lowerLine, "total") && spoilsBet(cell, below)) &&
        " ";
    // The second pass adds a third line.
    return joinDownwards(joinDownwards(lines, getDelimiter), getDelimiter);
}

const isFree = ({ role, isSure }) => !role || (role === "price" && !isSure);

const findColumnIndex = (row, { box }) => row.cells.findLastIndex((cell) => cell.box.x <= box.x + 1.5 * box.height);

/** Under a row that holds match, bet and price, any bare text runs on from it. Under another, two columns must. */
function runsOn(line, row) {
    if (!row || line.bulleted || !line.cells.every(isFree) || !holds(row, "price")) return false;
    // Two cells under one belong to a table with other columns, such as a builder's conditions.
    if (new Set(line.cells.map((cell) => findColumnIndex(row, cell))).size < line.cells.length) return false;
    // A bar that is not below a bar of `row` is in running text, and no rule of a table.
    const isStrayBar = (cell) => cell.followsBar && !row.cells.some(({ box }) => areAligned(box, cell.box));
    if (!holds(row, "match") && line.cells.some(isStrayBar)) return false;
    if (holds(row, "match")) return row.cells.some(({ role }) => !role);
    const columns = new Set(
        line.cells.filter(({ text }) => text.length > 2).map((cell) => row.cells[findColumnIndex(row, cell)]),
    );
    const isWrapped = (cell) => row.cells.some((upper) => isWrappedCell({ cell: upper, line: row }, { cell, line }));
    return columns.size > 1 && [...columns].every((cell) => cell && !cell.role) && line.cells.some(isWrapped);
}

/** In a table, joins what runs on below a row to the cell of its column. */
export function joinWrappedRows(lines, { isTeam, betOf }) {
    let row = null;
    function moveCellUp(cell) {
        const index = findColumnIndex(row, cell);
        const above = row.cells[index];
        if (!above || above.role) return false;
        row.cells[index] = joinCells(above, cell);
        return true;
    }
    // A team below the match starts another row, whose separator and price were lost.
    const startsRow = ({ cells: [first] }) =>
        first && isTeam(first.text) && (!holds(row, "match") || row.cells[findColumnIndex(row, first)]?.strength > 2);
    const isWholeBet = (line) => isSound(betOf(listFreeTexts(line), cellsOf([row], "match")[0]?.teams));
    return lines.map((line, index) => {
        if (
            runsOn(line, row) &&
            !startsRow(line) &&
            ![line, row].every(isWholeBet) &&
            gapBetween(lines[index - 1], line) < 1
        )
            return { ...line, cells: line.cells.filter((cell) => !moveCellUp(cell)) };
        row = { ...line, cells: [...line.cells] };
        return row;
    });
}
