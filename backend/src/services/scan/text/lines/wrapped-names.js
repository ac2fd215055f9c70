// Puts together a match whose names run on to a second line.
import { clubKey } from "../../../names/clubs.js";
import { rightOf } from "../../image/boxes.js";
import { holds } from "./cells.js";
import { namesCompetition } from "./teams.js";
import { cellBelow, joinDownwards } from "./wrapped.js";

const TWO_SIDES = /^(?<home>.*\p{L}.*?)(?:\s(?:vs?\.?|[@:])\s|\s?-\s?)(?<away>\p{L}[\p{L}\d .'&]*)$/iu;
const NAME = /^(?:[\p{L}&]|\d\d+ )[\p{L}\d .'&-]+$/u;
const FIRM_SEPARATOR = /\S (?:-|vs?\.?) /i;
const INITIAL = / \p{L}\.$/u;
const NARROWEST_COLUMN = 20;
const SECOND_SIDE = /^vs?\.?\s\p{L}[\p{L}\d .'&-]+$/iu;

const sidesOf = ({ text }) => TWO_SIDES.exec(text)?.groups;

/** Whether the layout alone says that a name runs on: its next word had no room, and shorter matches have no such line. */
function overflowTest(lines, { roleOf }) {
    const isPlain = ({ role, text }) => !role && roleOf(text).role === "plain" && !namesCompetition(text);
    const isName = (cell) => cell && NAME.test(cell.text) && isPlain(cell);
    const startsRow = (cell) =>
        sidesOf(cell) ||
        INITIAL.test(cell.text) ||
        lines.some((line) => line.cells.includes(cell) && holds(line, "price"));
    const matches = lines.flatMap((line) =>
        line.cells
            .filter((cell) => sidesOf(cell) && isPlain(cell))
            .map((cell) => ({ cell, below: cellBelow(cell, line, lines) })),
    );
    const edge = Math.max(...matches.map(({ cell }) => rightOf(cell.box)));
    const firstWordWidth = ({ text, box }) => (box.width * (text.split(" ")[0].length + 1.5)) / text.length;
    const followed = matches.filter(({ below }) => isName(below) && !startsRow(below));
    const full = followed.filter(
        ({ cell, below }) =>
            rightOf(cell.box) + firstWordWidth(below) > edge && (cell.text + below.text).length >= NARROWEST_COLUMN,
    );
    const isLineOfItsOwn =
        new Set(followed.map(({ below }) => below.text)).size <= followed.length / 2 ||
        followed.length - full.length > (matches.length - full.length) / 2;
    const isSameParagraph = ({ box }, next) =>
        Math.abs(next.box.height / box.height - 1) < 0.25 &&
        next.box.y < box.y + 1.7 * box.height &&
        next.box.x < box.x + 2.5 * box.height;
    return (cell, below) => !isLineOfItsOwn && full.some((each) => each.cell === cell) && isSameParagraph(cell, below);
}

/** In a table, two teams may stand one above the other at the start of a row. */
function areStacked(cell, below, line, { isTeam }) {
    const [next, afterNext] = line.cells.slice(line.cells.indexOf(cell) + 1);
    const opensRow = afterNext && !next.role && holds(line, "price");
    const areTeams = () => [cell, below].every(({ text }) => isTeam(text)) && !isTeam(`${cell.text} ${below.text}`);
    return opensRow && areTeams() && clubKey(cell.text) !== clubKey(below.text);
}

/** Joins "Werder Bremen v RB" to the "Leipzig" below it. */
export function joinWrappedNames(lines, knowledge) {
    const { isTeam, roleOf, sideOf } = knowledge;
    const overflows = overflowTest(lines, knowledge);
    const isSide = ({ text }) => isTeam(text) || roleOf(text).role === "plain";
    function runsOn(cell, below) {
        const teams = sidesOf(cell);
        if (!teams || (isTeam(cell.text) && !FIRM_SEPARATOR.test(cell.text))) return false;
        if (isTeam(`${teams.away} ${below.text}`)) return true;
        return overflows(cell, below) && !isTeam(teams.away) && !sideOf(below.text, teams);
    }
    return joinDownwards(lines, (cell, below, line) => {
        if (!NAME.test(below.text) || FIRM_SEPARATOR.test(below.text)) return null;
        if (/ vs?\.?$/i.test(cell.text)) return " ";
        if (cell.openEnd && isSide(cell) && isSide(below) && !FIRM_SEPARATOR.test(cell.text))
            return ` ${cell.openEnd} `;
        if ((SECOND_SIDE.test(below.text) && isSide(cell)) || runsOn(cell, below)) return " ";
        return areStacked(cell, below, line, knowledge) && " - ";
    });
}
