// Scoreboards: two team names with scores that would otherwise read as picks or prices.
import { enclose, middleOf, rightOf } from "../../image/boxes.js";
import { gapBetween } from "../legs/spacing.js";
import { mapFreeCells, overlap, textOf } from "./cells.js";
import { getCenterX } from "./paragraphs.js";
import { isNameText } from "./teams.js";

const SCORE = /^[\dO](?: \d){0,2}$/;
const MATCH_SEPARATOR = / (?:-|vs?\.?|[@:]) |\p{L}{3}-\p{L}{3}/iu;
const CENTER_TEXT = /^(?:\d ?[-:] ?\d|vs?\.?)$/i;
const MAX_STATUS_LENGTH = 3;

function readScoreRow({ cells }, { isTeam, roleOf }) {
    const freeCells = cells.filter(({ role }) => !role);
    const scores = freeCells.filter(({ text }) => SCORE.test(text));
    const isName = ({ text }) => isTeam(text) || (!MATCH_SEPARATOR.test(text) && roleOf(text).role === "plain");
    const name = scores.length > 0 && freeCells.find(isName);
    return name ? { name, scores } : null;
}

/** Marks as noise each column of scores, and a status such as "FT" between its two rows. */
export function markScoreboards(lines, knowledge) {
    const rows = lines.map((line) => readScoreRow(line, knowledge));
    const noiseCells = rows.flatMap((home, index) => {
        const awayIndex = rows[index + 1] ? index + 1 : index + 2;
        const away = rows[awayIndex];
        if (!home || !away || !overlap(home.name, away.name) || gapBetween(home.name, away.name) > 1.5) return [];
        const filterAligned = (cells, others) => cells.filter((cell) => others.some((other) => overlap(cell, other)));
        const scores = [...filterAligned(home.scores, away.scores), ...filterAligned(away.scores, home.scores)];
        const statuses = lines
            .slice(index + 1, awayIndex)
            .flatMap(({ cells }) => cells)
            .filter(
                ({ text, box }) =>
                    text.length <= MAX_STATUS_LENGTH && !/\d|evs/i.test(text) && box.x > rightOf(home.name.box),
            );
        return scores.length > 0 ? [...scores, ...statuses] : [];
    });
    return mapFreeCells(lines, (cell) => (noiseCells.includes(cell) ? { ...cell, role: "noise" } : cell));
}

/** Turns two names on either side of a centered score or kick-off time into one "home - away" cell. Either may wrap. */
export function joinCenteredScoreboards(lines, knowledge) {
    const cells = lines.flatMap((line) => line.cells);
    const pageCenter = getCenterX(enclose(cells.map(({ box }) => box)));
    const isCenter = ({ role, text, box }) =>
        (role ? ["time", "date"].includes(role) : CENTER_TEXT.test(text)) &&
        Math.abs(getCenterX(box) - pageCenter) < box.height;
    const isName = ({ text }) => !MATCH_SEPARATOR.test(text) && isNameText(text, knowledge);
    const replacements = new Map();
    for (const center of cells.filter(isCenter)) {
        const isLevel = ({ box }) => Math.abs(middleOf(box) - middleOf(center.box)) < 0.8 * box.height;
        const neighbors = cells.filter(
            (cell) => !cell.role && cell !== center && cell.text.length > 1 && isLevel(cell),
        );
        const sides = [true, false].map((isLeft) => neighbors.filter(({ box }) => box.x < center.box.x === isLeft));
        if (!sides.every((side) => side.length > 0 && isName({ text: textOf(side) }))) continue;
        for (const cell of center.role ? neighbors : [...neighbors, center]) replacements.set(cell, []);
        const box = enclose(neighbors.map((cell) => cell.box));
        replacements.set(sides[0][0], { ...sides[0][0], text: sides.map(textOf).join(" - "), box });
    }
    return mapFreeCells(lines, (cell) => replacements.get(cell) ?? cell);
}
