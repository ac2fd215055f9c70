// The legs lie in one span of lines. Text in the header above it and the footer below it is in no leg, however much it
// resembles a match, a bet or a price.
import { maxBy, median, range } from "../../image/numbers.js";
import { isSound } from "../legs/bet.js";
import { gapBetween } from "../legs/spacing.js";
import { cellsOf, endsHeader, holds, isPriced, mapCells } from "./cells.js";

const TEXT_ROLES = ["match", "wording", "mark", "plain"];
const SYSTEM_TABLE = /^(?:s[iy]st?(?:em|\.)|combina[tz]ion[is]|colonne)/i;

const readLineBet = (line, { betOf }) => betOf(cellsOf([line], "wording", "mark").map(({ text }) => text));

const hasTeam = ({ cells }, { isTeam }) =>
    cells.some(({ role, strength, text }) => strength >= 2 || (role === "plain" && isTeam(text)));

/** Whether `line` may be part of the first leg. One word that is no pick is more likely the shop's name. */
function mayOpenLeg(line, knowledge) {
    if (holds(line, "match", "builder", "blur") || cellsOf([line], "price").some(({ isBroken }) => !isBroken))
        return true;
    if (hasTeam(line, knowledge) && !endsHeader(line)) return true;
    if (!holds(line, "wording")) return false;
    const { named, hasPick, doubts, words } = readLineBet(line, knowledge);
    return !doubts.market && (hasPick || (named && /[\d /-]/.test(words)));
}

/** Whether `line` is certainly part of a leg. */
function isLegLine(line, knowledge) {
    if (hasTeam(line, knowledge)) return true;
    if (!holds(line, "wording")) return false;
    const bet = readLineBet(line, knowledge);
    return (
        isSound(bet) ||
        bet.isOutright ||
        (bet.named && bet.hasPick && bet.words.includes(":") && !holds(line, "total")) ||
        (isPriced(line) && (bet.named || bet.hasPick))
    );
}

/** Before the words of a bet, a total's label with no amount labels a field of a leg. */
const isFieldLabel = (cell, { cells }) => cell.value === null && cell === cells[0] && cells[1]?.role === "wording";

const startsFooter = (line) =>
    holds(line, "terms", "money") ||
    SYSTEM_TABLE.test(line.cells[0]?.text) ||
    cellsOf([line], "total").some((cell) => cell.field !== "ignored" && !isFieldLabel(cell, line));

/** A price with no text beside it is kept, as a single may print its price among the totals. */
function markAsNoise(line) {
    const roles = holds(line, ...TEXT_ROLES) ? [...TEXT_ROLES, "price"] : [];
    return {
        ...line,
        cells: line.cells.map((cell) => (roles.includes(cell.role) ? { ...cell, role: "noise" } : cell)),
    };
}

/** Of `rows`, the one with clearly the widest gap above it, or undefined. */
function findWidestGap(rows, lines) {
    const getGap = (row) => gapBetween(lines[row - 1], lines[row]);
    const usualGap = median(range(1, lines.length - 1).map(getGap));
    const row = maxBy(rows, getGap);
    return row && getGap(row) > 1.5 * usualGap + 0.3 ? row : undefined;
}

const markAsPlain = (line) =>
    mapCells([line], (cell) => (cell.role === "wording" ? { ...cell, role: "plain" } : cell))[0];

/**
 * Marks the text of the header and the footer as noise. Between them and the legs, words beyond the widest gap become
 * plain text, which a leg takes only if it needs them.
 */
export function isolateBody(lines, knowledge) {
    const matchCount = cellsOf(lines, "match").filter(({ strength }) => strength >= 1).length;
    const hasSparePrice = matchCount > 0 && lines.filter(isPriced).length > matchCount;
    const omitPrices = (line) => ({ ...line, cells: line.cells.filter(({ role }) => role !== "price") });
    const firstTeamRow = lines.findIndex(
        (line) => hasTeam(line, knowledge) || isPriced(line) || holds(line, "blur", "match"),
    );
    const tableHeaderRow = lines.findIndex(
        ({ cells }, row) => row < firstTeamRow && cells.some((cell) => cell.isColumnHeader),
    );
    const firstLegRow = lines.findIndex(
        (line, row) => row > tableHeaderRow && mayOpenLeg(hasSparePrice ? omitPrices(line) : line, knowledge),
    );
    if (firstLegRow < 0) return lines;
    const lastLegRow = Math.max(
        firstLegRow,
        lines.findLastIndex((line) => isLegLine(line, knowledge)),
        lines.findIndex((line) => holds(line, "match") || hasTeam(line, knowledge)),
        lines.findIndex((line) => holds(line, "wording", "mark")),
    );
    const headerRow = lines.findLastIndex((line, row) => row < firstLegRow && endsHeader(line));
    const footerRow = [...lines, null].findIndex((line, row) => row > lastLegRow && (!line || startsFooter(line)));
    const lastBetRow = lines.findLastIndex(
        (line, row) => row <= lastLegRow || (row < footerRow && (holds(line, "mark") || mayOpenLeg(line, knowledge))),
    );
    const startRow = findWidestGap(range(Math.max(1, headerRow + 1), firstLegRow), lines);
    const endRow = findWidestGap(range(lastBetRow + 1, Math.min(footerRow, lines.length - 1)).reverse(), lines);
    return lines.map((line, row) => {
        if (row <= headerRow || row >= footerRow) return markAsNoise(line);
        return row < startRow || row >= endRow ? markAsPlain(line) : line;
    });
}
