// Gives a role to the text that no other step has claimed.
import { rightOf } from "../../image/boxes.js";
import { cellsOf, holds, isPriced, mapCells, mapFreeCells, overlap } from "./cells.js";
import { PICK_COLUMN } from "./noise.js";
import { isMatchReport, mayBeResultLine, mayBeScore } from "./scores.js";
import { isCountry } from "./titles.js";

/** On a settled slip "Result: Draw" is the outcome. In a builder it is a condition. */
const OUTCOME_LABEL = /^(?:result|risultato|outcome) ?:/i;

/** An "X" after the price is the button that removes a row. Before the teams, a mark may be its number or an icon. */
function isFurniture(mark, line, lines) {
    if (mark === line.cells[0] && line.cells[1]?.role === "builder") return true;
    const [[match], [price]] = [cellsOf([line], "match"), cellsOf([line], "price")];
    const opensLeg = () => cellsOf(lines, "match").some(({ box }) => box.x > price.box.x - box.height);
    if (!(mark.box.x < match?.box.x)) return price?.isSure && mark.box.x > price.box.x && !opensLeg();
    const rows = lines.filter((other) => holds(other, "match"));
    return (
        !price || rows.every(({ cells }, index) => cells[0].text === String(index + 1) || /^x$/i.test(cells[0].text))
    );
}

/** A table may give a builder's heading a pick of its own: "My Combo  SI  4.50". */
const isAloneBesideHeading = (cell, line) =>
    holds(line, "builder") && line.cells.every((other) => other.role || other === cell);

const WEEKDAY = /^\(?(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun|lun|sab)(?:day)?\)?$/i;
const TEAM_TOTAL = /^total[es]? | total[es]?$/i;
const CODE = /\S*\d{3}(?![.,]5\b)\S*|\b\p{Lu}{3}\d\b/gu;

/** The role of text that no step has claimed. With a code such as "A:9385" or "FRA1" in it, it is rarely a bet. */
function getTextRole(text, { isTeam, roleOf, betOf }) {
    if (isTeam(text) && !/[\d+-]/.test(text)) return "plain";
    if (TEAM_TOTAL.test(text) && isTeam(text.replace(TEAM_TOTAL, ""))) return "wording";
    if (WEEKDAY.test(text)) return "time";
    const { role } = roleOf(text);
    const remainder = text.replace(CODE, "");
    if (remainder === text || role === "noise" || betOf([text]).named) return role;
    if (!/[\p{L}\d]/u.test(remainder)) return /\p{L}{4}/u.test(text) ? role : "noise";
    return betOf([remainder]).named || betOf([remainder]).market !== "other" ? role : "plain";
}

const followsBetAndPrice = (cell, { cells }) =>
    cells.slice(1, cells.indexOf(cell)).some(({ isSure, style }) => isSure || style === "fraction");

function mayBeTimesSign(cell, { cells }) {
    const next = cells[cells.indexOf(cell) + 1];
    return /^x$/i.test(cell.text) && next?.role === "price" && next.box.x - rightOf(cell.box) < cell.box.height / 4;
}

const labelsNextCell = (cell, { cells }) =>
    cell.text.endsWith(":") && ["match", "date", "time"].includes(cells[cells.indexOf(cell) + 1]?.role);

/** "1 6:00" is 16:00 with a stray space. */
function isDigitOfTime(cell, { cells }) {
    const next = cells[cells.indexOf(cell) + 1];
    const isAdjacent = next?.role === "time" && next.box.x - rightOf(cell.box) < cell.box.height / 2;
    return isAdjacent && /^(?:1\d|2[0-3]):\d\d$/.test(cell.text + next.text);
}

/** A cross in the top right corner of a leg is a button or a status, if the line below it has a pick. */
function isCornerCross(cell, line, lines, { betOf }) {
    const [match] = cellsOf([line], "match");
    if (!match || !/^x$/i.test(cell.text) || line.pageEdge - rightOf(cell.box) > cell.box.height) return false;
    const texts = lines[lines.indexOf(line) + 1]?.cells.filter(({ role }) => !role).map(({ text }) => text) ?? [];
    return texts.length > 0 && betOf(texts, match.teams).hasPick;
}

/** Whether `line` is an unpriced match above bulleted conditions. A mark on it has no bullet, so it is a button. */
function headsBulletedConditions(line, lines) {
    const row = lines.indexOf(line);
    const isCondition = (other) => other?.bulleted && other.cells.length > 0 && !holds(other, "match");
    return holds(line, "match") && !holds(line, "price") && [lines[row + 1], lines[row + 2]].every(isCondition);
}

/** An edge on the table, to the left of every word, may be read as a digit. */
const mayBeEdge = ({ text, box }, lines) =>
    text === "1" &&
    lines.every(({ cells }) =>
        cells.every((cell) => !/\p{L}/u.test(cell.text) || cell.box.x > rightOf(box) + box.height),
    );

const mayBeRowNumber = (cell, { cells }) => cell === cells[0] && cell.text === "1" && cells[1]?.role === "match";

/** The cells after a price whose market has no pick before it. A column of only "X" needs a header to be picks. */
function listPicksAfterPrices(lines, { betOf }) {
    const picks = lines.flatMap(({ cells }) => {
        const [market, price, pick] = cells.slice(-3);
        if (!pick || pick.role || price.role !== "price" || market.role) return [];
        const { named, doubts, player } = betOf([market.text]);
        return named && doubts.pick && !doubts.market && !player && cells.slice(0, -3).every(({ role }) => role)
            ? pick
            : [];
    });
    const hasHeader = lines.some(({ cells }) => cells.at(-1)?.isColumnHeader && PICK_COLUMN.test(cells.at(-1).text));
    const isColumn =
        picks.length > lines.filter(isPriced).length / 2 && picks.some(({ text }) => !/^x$|\d ?[-:] ?\d/i.test(text));
    return hasHeader || isColumn ? picks : [];
}

/** Typed text has no buttons or live scores, so a sign or a score beside a builder's match is its first condition. */
export const splitMatchLinePicks = (lines) =>
    lines.flatMap((line, row) => {
        const pick = line.cells.at(-1);
        if (!headsBulletedConditions(line, lines) || !/^(?:[12x]|\d-\d)$/i.test(pick.text)) return line;
        const box = { ...pick.box, x: lines[row + 1].cells[0].box.x };
        return [
            { ...line, cells: line.cells.slice(0, -1) },
            { ...line, bulleted: true, cells: [{ ...pick, box }] },
        ];
    });

export function assignRoles(lines, knowledge) {
    const picks = listPicksAfterPrices(lines, knowledge);
    const hasBuilder = cellsOf(lines, "builder").length > 0;
    return mapFreeCells(lines, (cell, line) => {
        if (cell.text === "F" && holds(line, "match")) return { ...cell, role: "banker" };
        const role = getTextRole(cell.text, knowledge);
        if (picks.includes(cell)) return { ...cell, role };
        const isNoise =
            isMatchReport(cell, line, lines) ||
            isCornerCross(cell, line, lines, knowledge) ||
            (role === "mark" && headsBulletedConditions(line, lines)) ||
            isDigitOfTime(cell, line) ||
            (role === "plain" && labelsNextCell(cell, line) && !knowledge.isTeam(cell.text)) ||
            ((role === "mark" || /^(?:O|x ?\d|s[iì]|yes)$/i.test(cell.text)) && isAloneBesideHeading(cell, line)) ||
            ((role === "mark" || /^(?:O|x ?\d)$/i.test(cell.text)) && isFurniture(cell, line, lines));
        const mayBeOutcome = !hasBuilder && OUTCOME_LABEL.test(cell.text) && !holds(line, "price");
        return {
            ...cell,
            role: isNoise ? "noise" : role,
            isCaption:
                (cell.text.length <= 3 && followsBetAndPrice(cell, line)) ||
                mayBeTimesSign(cell, line) ||
                mayBeEdge(cell, lines) ||
                mayBeRowNumber(cell, line) ||
                (!hasBuilder && mayBeResultLine(line)),
            mayBeScore: mayBeScore(cell, line, knowledge) || mayBeOutcome,
        };
    });
}

/** Where no bet is printed beside a date, any text there is a league, a venue or a code. */
function listDatedCaptions(lines, { roleOf, betOf, isTeam, sideOf }) {
    const datedLines = lines.filter((line) => holds(line, "date", "time") && !holds(line, "price"));
    const isOfBet = ({ market, hasPick, player, isOutright }) => market !== "other" || hasPick || player || isOutright;
    if (cellsOf(datedLines, "wording").some(({ text }) => roleOf(text).isAllKnown || isOfBet(betOf([text])))) return [];
    // Stacked teams may have their date beside them.
    const roles =
        cellsOf(lines, "match").length < lines.filter(isPriced).length / 2 ? ["wording"] : ["wording", "plain"];
    const hasEveryMatch = cellsOf(lines, "match").length >= lines.filter(isPriced).length;
    const isPlaying = (text) => cellsOf(lines, "match").some(({ teams }) => sideOf(text, teams));
    return cellsOf(datedLines, ...roles).filter(
        ({ text }) => !isTeam(text) || (isCountry(text) && !isPlaying(text) && hasEveryMatch),
    );
}

/** Unknown text that most legs repeat is no player's name. */
function listRepeatedCaptions(lines, { isTeam }) {
    const cells = cellsOf(lines, "plain");
    const matchCount = new Set(cellsOf(lines, "match").map(({ text }) => text)).size;
    const countPricesAbove = (cell) =>
        lines
            .slice(
                0,
                lines.findIndex((line) => line.cells.includes(cell)),
            )
            .filter(isPriced).length;
    return cells.filter(({ text }) => {
        const legIndexes = new Set(cells.filter((cell) => cell.text === text).map(countPricesAbove));
        return matchCount > 1 && legIndexes.size > Math.max(1, lines.filter(isPriced).length / 2) && !isTeam(text);
    });
}

const MAX_CODE_LENGTH = 5;

/** Short text to the left of its leg's match, in a column that mostly holds codes and dates, is a code too. */
export function markMisreadCodes(lines) {
    const leadingCells = lines.flatMap((line, row) => {
        // A row of a table may have its match on the line above.
        const legLines = row > 0 && line.cells.length > 2 ? [lines[row - 1], line] : [line];
        const match = cellsOf(legLines, "match").at(-1);
        return match ? line.cells.filter(({ box }) => rightOf(box) < match.box.x + box.height / 2) : [];
    });
    const mayBeCode = ({ role, text }) =>
        text.length <= MAX_CODE_LENGTH && (role === "plain" || /^\p{Lu}{3} \d$/u.test(text));
    return mapCells(lines, (cell) => {
        if (!leadingCells.includes(cell) || !mayBeCode(cell)) return cell;
        const column = leadingCells.filter((other) => other !== cell && overlap(cell, other));
        const codeCount = column.filter(({ role }) => ["noise", "date", "time"].includes(role)).length;
        return codeCount >= Math.max(1, column.length / 2) ? { ...cell, role: "noise" } : cell;
    });
}

/** Sets `isCaption` on text that a leg may leave out at no cost. */
export function markCaptions(lines, knowledge) {
    const [dated, repeated] = [listDatedCaptions, listRepeatedCaptions].map((listCaptions) =>
        listCaptions(lines, knowledge),
    );
    // A single has no other leg to show that its market is not printed beside the date.
    const isNeverMarket = (cell) =>
        dated.includes(cell) && (lines.filter(isPriced).length > 1 || !cell.text.includes(" "));
    return mapCells(lines, (cell) =>
        dated.includes(cell) || repeated.includes(cell)
            ? { ...cell, role: "plain", isCaption: true, isNeverMarket: isNeverMarket(cell) }
            : cell,
    );
}
