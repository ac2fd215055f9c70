// Scoreboards: two team names with scores that would otherwise read as picks or prices.
import { enclose, middleOf, rightOf } from "../../image/boxes.js";
import { gapBetween } from "../legs/spacing.js";
import { joinAdjacentCells, mapFreeCells, overlap, textOf } from "./cells.js";
import { getCenterX } from "./paragraphs.js";
import { isNameText } from "./teams.js";
import { joinCells } from "./wrapped.js";

const SCORE = /^[\dOo](?: \d){0,2}$/;
const MATCH_SEPARATOR = / (?:-|vs?\.?|[@:]) |\p{L}{3}-\p{L}{3}/iu;
const CENTER_TEXT = /^(?:[\do] ?[-:] ?[\do]|vs?\.?)$/i;
const STATUS = /^(?!evs)\D{1,3}$/i;

const isSingleName = (text, knowledge) => !MATCH_SEPARATOR.test(text) && isNameText(text, knowledge);

function readScoreRow({ cells }, knowledge) {
    const freeCells = cells.filter(({ role }) => !role);
    const scores = freeCells.filter(({ text }) => SCORE.test(text));
    const [name, ...others] = freeCells.filter((cell) => !scores.includes(cell) && cell.text.length > 2);
    const isRow = name && scores.length > 0 && others.length === 0;
    return isRow && isSingleName(name.text, knowledge) ? { name, scores } : null;
}

/** Turns two stacked names with aligned scores into one "home - away" cell, without the scores or a status such as "FT". */
export function joinStackedScoreboards(lines, knowledge) {
    const rows = lines.map((line) => readScoreRow(line, knowledge));
    const replacements = new Map();
    rows.forEach((home, index) => {
        const awayIndex = rows[index + 1] ? index + 1 : index + 2;
        const away = rows[awayIndex];
        if (!home || !away || replacements.has(home.name) || gapBetween(home.name, away.name) > 1.5) return;
        if (!overlap(home.name, away.name) || !overlap(home.scores.at(-1), away.scores.at(-1))) return;
        const statuses = lines
            .slice(index + 1, awayIndex)
            .flatMap(({ cells }) => cells)
            .filter(({ text, box }) => STATUS.test(text) && box.x > rightOf(home.name.box));
        for (const cell of [...home.scores, ...away.scores, ...statuses, away.name])
            replacements.set(cell, { ...cell, role: "noise" });
        replacements.set(home.name, joinCells(home.name, away.name, " - "));
    });
    return mapFreeCells(lines, (cell) => replacements.get(cell) ?? cell);
}

/** Turns two names on either side of a centered score or kick-off time into one "home - away" cell. Either may wrap. */
export function joinCenteredScoreboards(lines, knowledge) {
    const cells = lines.flatMap((line) => line.cells);
    const pageCenter = getCenterX(enclose(cells.map(({ box }) => box)));
    const isCenter = ({ role, text, box }) =>
        (role ? ["time", "date"].includes(role) : CENTER_TEXT.test(text)) &&
        Math.abs(getCenterX(box) - pageCenter) < box.height;
    const replacements = new Map();
    for (const center of cells.filter(isCenter)) {
        const isLevel = ({ box }) => Math.abs(middleOf(box) - middleOf(center.box)) < 0.8 * box.height;
        const neighbors = cells.filter(
            (cell) => !cell.role && cell !== center && cell.text.length > 1 && isLevel(cell),
        );
        const sides = [
            neighbors.filter(({ box }) => box.x < center.box.x),
            neighbors.filter(({ box }) => box.x >= center.box.x),
        ];
        if (!sides.every((side) => side.length > 0 && isSingleName(textOf(side), knowledge))) continue;
        for (const cell of center.role ? neighbors : [...neighbors, center]) replacements.set(cell, []);
        const box = enclose(neighbors.map((cell) => cell.box));
        replacements.set(sides[0][0], { ...sides[0][0], text: sides.map(textOf).join(" - "), box });
    }
    return mapFreeCells(lines, (cell) => replacements.get(cell) ?? cell);
}

/** Joins a team to a cell that holds the score and the other team: "Man City", "1-1 Wolves". */
export function joinSplitScoreboards(lines, { isTeam }) {
    return lines.map((line) => {
        if (line.cells.length !== 2 || line.cells.some(({ role }) => role)) return line;
        const names = textOf(line.cells).split(/ \d ?[-:] ?\d /);
        return names.length === 2 && names.every(isTeam)
            ? { ...line, cells: [joinAdjacentCells(...line.cells)] }
            : line;
    });
}
