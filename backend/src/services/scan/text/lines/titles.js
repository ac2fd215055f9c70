// Tells a match from a title of the same form: "Olanda - Eerste Divisie", or a shop's name and town.
import { clubKey } from "../../../names/clubs.js";
import { COUNTRIES } from "../../../names/known/countries.js";
import { cellsOf } from "./cells.js";

const COUNTRY_KEYS = new Set(COUNTRIES.map((row) => clubKey(row.split(/[|;]/)[0])));

/** Of two matches with no part of a bet between them, marks as a heading the one that starts with a country or the page. */
export function markTitles(lines, { isTeam, sideOf }) {
    const legCells = cellsOf(lines, "match", "price", "wording", "mark");
    const hasBlurBetween = (...pair) => {
        const [from, to] = pair
            .map((cell) => lines.findIndex(({ cells }) => cells.includes(cell)))
            .sort((a, b) => a - b);
        return cellsOf(lines.slice(from + 1, to), "blur").length > 0;
    };
    const titles = legCells.filter((cell, index) => {
        if (cell.role !== "match" || isTeam(cell.teams.away)) return false;
        const isOtherMatch = (other) =>
            other?.role === "match" && !sideOf(cell.teams.home, other.teams) && !hasBlurBetween(cell, other);
        if (COUNTRY_KEYS.has(clubKey(cell.teams.home)))
            return [legCells[index - 1], legCells[index + 1]].some(isOtherMatch);
        const isAligned = ({ role, box }) => role === "match" && Math.abs(box.x - cell.box.x) < 2 * box.height;
        return (
            index === 0 && !isTeam(cell.teams.home) && isOtherMatch(legCells[1]) && !legCells.slice(1).some(isAligned)
        );
    });
    return lines.map((line) => ({
        ...line,
        cells: line.cells.map((cell) => (titles.includes(cell) ? { ...cell, role: "heading", strength: 0 } : cell)),
    }));
}

/** Two unknown names count as much as a known team when they stand in the column of the slip's other matches. */
export function confirmAlignedMatches(lines) {
    const legCells = cellsOf(lines, "match", "price");
    const isBetweenPrices = (cell) =>
        [-1, 1].every((step) => legCells[legCells.indexOf(cell) + step]?.role !== "match");
    const matches = legCells.filter((cell) => cell.role === "match" && isBetweenPrices(cell));
    // The fraction of `strength` encodes the kind of separator.
    const isConfirmed = (cell) =>
        matches.includes(cell) &&
        matches.some(
            (other) =>
                other !== cell &&
                other.strength % 1 === cell.strength % 1 &&
                Math.abs(other.box.x - cell.box.x) < cell.box.height,
        );
    return lines.map((line) => ({
        ...line,
        cells: line.cells.map((cell) =>
            cell.strength < 1.5 && isConfirmed(cell) ? { ...cell, strength: cell.strength + 1 } : cell,
        ),
    }));
}
