// Puts together text that wraps inside its own column.
import { clubKey } from "../../../names/clubs.js";
import { gapBetween } from "../legs/spacing.js";
import { holds, mapFreeCells, overlap, textOf } from "./cells.js";

const AFTER_SEPARATOR = /\p{L}.*(?:\svs?\.?\s|-)\s*([\p{L} .'&]+)$/iu;
const NAME = /^\p{L}[\p{L}\d .'&]{2,}$/u;

const joined = (cell, rest, glue = " ") => ({
    ...cell,
    text: cell.text + glue + rest.text,
    box: { ...cell.box, height: rest.box.y + rest.box.height - cell.box.y },
    doubts: [...cell.doubts, ...rest.doubts],
});

/** What joins a cell to the name below it, where the two make up a match. */
function glueOf(cell, below, line, { isTeam }) {
    const [, start] = AFTER_SEPARATOR.exec(cell.text) ?? [];
    if (/\svs?\.?$/i.test(cell.text) || (start && isTeam(`${start} ${below.text}`))) return " ";
    const [next, afterNext] = line.cells.slice(line.cells.indexOf(cell) + 1);
    const opensRow = afterNext && !next.role && holds(line, "price");
    const areTeams = () => [cell, below].every(({ text }) => isTeam(text)) && !isTeam(`${cell.text} ${below.text}`);
    return opensRow && areTeams() && clubKey(cell.text) !== clubKey(below.text) ? " - " : null;
}

/** Another column's text may be set half a line down, and so come between two lines of this one. */
function cellBelow(cell, [next, afterNext]) {
    const under = (line) => line?.cells.find((other) => overlap(cell, other));
    const further = under(afterNext);
    return under(next) ?? (further?.box.y < cell.box.y + 1.8 * cell.box.height ? further : undefined);
}

/** Joins each cell to the one below it, where `glueFor(cell, below, line)` gives something to join them with. */
function joinDownwards(lines, glueFor) {
    const moved = new Set();
    return mapFreeCells(lines, (cell, line) => {
        if (moved.has(cell)) return [];
        const below = cellBelow(cell, lines.slice(lines.indexOf(line) + 1));
        const glue = below && !below.role && glueFor(cell, below, line);
        if (!glue) return cell;
        moved.add(below);
        return joined(cell, below, glue);
    });
}

/** Joins "Werder Bremen v RB" to the "Leipzig" below it. */
export function joinWrappedNames(lines, knowledge) {
    return joinDownwards(lines, (cell, below, line) => NAME.test(below.text) && glueOf(cell, below, line, knowledge));
}

/** Joins "TIRI" to the "IN PORTA" below it, as together they leave fewer words unexplained. */
export function joinWrappedPhrases(lines, { roleOf }) {
    const loose = (...cells) => roleOf(textOf(cells)).looseWords;
    const isCutShort = (cell, below) => / [&/+]$/.test(cell.text) || loose(cell, below) < loose(cell) + loose(below);
    return joinDownwards(lines, (cell, below) => isCutShort(cell, below) && " ");
}

const isFree = ({ role, isSure }) => !role || (role === "price" && !isSure);

const placeAbove = (row, { box }) => row.cells.findLastIndex((cell) => cell.box.x <= box.x + 1.5 * box.height);

/** Under a row that holds match, bet and price, any bare text runs on from it. Under another, two columns must. */
function runsOn(line, row) {
    if (!row || line.bulleted || !line.cells.every(isFree) || !holds(row, "price")) return false;
    if (holds(row, "match")) return row.cells.some(({ role }) => !role);
    const columns = new Set(
        line.cells.filter(({ text }) => text.length > 2).map((cell) => row.cells[placeAbove(row, cell)]),
    );
    return columns.size > 1 && [...columns].every((cell) => cell && !cell.role);
}

/** In a table, joins what runs on below a row to the cell of its column. */
export function joinWrappedRows(lines, { isTeam }) {
    let row = null;
    function moveUp(rest) {
        const place = placeAbove(row, rest);
        const above = row.cells[place];
        const away = above?.teams && `${above.teams.away} ${rest.text}`;
        if (!above || (above.role && !(away && NAME.test(rest.text) && isTeam(away)))) return false;
        row.cells[place] = { ...joined(above, rest), ...(away && { teams: { ...above.teams, away } }) };
        return true;
    }
    return lines.map((line, index) => {
        if (runsOn(line, row) && gapBetween(lines[index - 1], line) < 1)
            return { ...line, cells: line.cells.filter((cell) => !moveUp(cell)) };
        row = { ...line, cells: [...line.cells] };
        return row;
    });
}
