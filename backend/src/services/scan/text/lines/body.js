// The legs lie in one span of lines. Text in the header above it and the footer below it is in no leg, however much it
// resembles a match, a bet or a price.
import { isSound } from "../legs/bet.js";
import { cellsOf, holds, isPriced } from "./cells.js";

const TEXT_ROLES = ["match", "wording", "mark", "plain"];
const SYSTEM_TABLE = /^(?:s[iy]stem|combina[tz]ion[is]|colonne)/i;

const readLineBet = (line, { betOf }) => betOf(cellsOf([line], "wording", "mark").map(({ text }) => text));

const hasTeam = ({ cells }, { isTeam }) =>
    cells.some(({ role, strength, text }) => strength >= 2 || (role === "plain" && isTeam(text)));

/** Whether `line` may be part of the first leg. */
function mayOpenLeg(line, knowledge) {
    if (holds(line, "match", "price", "builder", "blur") || hasTeam(line, knowledge)) return true;
    if (!holds(line, "wording")) return false;
    const { named, hasPick, doubts } = readLineBet(line, knowledge);
    return named || (hasPick && !doubts.market);
}

/** Whether `line` is certainly part of a leg. */
function isLegLine(line, knowledge) {
    if (hasTeam(line, knowledge)) return true;
    if (!holds(line, "wording")) return false;
    const bet = readLineBet(line, knowledge);
    return isSound(bet) || bet.isOutright || (isPriced(line) && (bet.named || bet.hasPick));
}

const endsHeader = ({ cells }) =>
    cells.some((cell) => ["terms", "total"].includes(cell.role) || cell.isColumnHeader || cell.isStamp);

const startsFooter = (line) =>
    holds(line, "terms", "money") ||
    SYSTEM_TABLE.test(line.cells[0]?.text) ||
    cellsOf([line], "total").some(({ field }) => field !== "ignored");

/** A price with no text beside it is kept, as a single may print its price among the totals. */
function markAsNoise(line) {
    const roles = holds(line, ...TEXT_ROLES) ? [...TEXT_ROLES, "price"] : [];
    return {
        ...line,
        cells: line.cells.map((cell) => (roles.includes(cell.role) ? { ...cell, role: "noise" } : cell)),
    };
}

/** Marks the text of the header and the footer as noise. */
export function isolateBody(lines, knowledge) {
    const firstLegRow = lines.findIndex((line) => mayOpenLeg(line, knowledge));
    const lastLegRow = Math.max(
        lines.findLastIndex((line) => isLegLine(line, knowledge)),
        lines.findIndex((line) => holds(line, "match") || hasTeam(line, knowledge)),
        lines.findIndex((line) => holds(line, "wording", "mark")),
    );
    const headerRow = lines.findLastIndex((line, row) => row < firstLegRow && endsHeader(line));
    const footerRow = lines.findIndex((line, row) => lastLegRow >= 0 && row > lastLegRow && startsFooter(line));
    return lines.map((line, row) =>
        row < headerRow || (footerRow >= 0 && row >= footerRow) ? markAsNoise(line) : line,
    );
}
