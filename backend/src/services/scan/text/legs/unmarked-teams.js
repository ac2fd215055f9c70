// Finds the teams of a leg that has no cell marked as a match. Costs are on the scale of costs.js.
import { clubKey } from "../../../names/clubs.js";
import { cellsOf, holds, isPriced, overlap } from "../lines/cells.js";
import { boxAround, gapBetween } from "./spacing.js";

const MAX_CHOICE_COUNT = 3;

/** Whether words of a bet stand between two cells, on their line or in their column. */
function hasBetBetween(pair, lines) {
    const cells = lines.flatMap((line) => line.cells);
    const span = { box: boxAround(pair) };
    return cells
        .slice(...pair.map((cell) => cells.indexOf(cell)))
        .some((cell) => cell.role === "wording" && /\p{L}/u.test(cell.text) && overlap(cell, span));
}

/** Pairs of names that are stacked or side by side with no separator. A weak match may be one hyphenated name. */
function findStackedTeams(lines, { isTeam, roleOf }) {
    const isName = ({ role, strength, text }) =>
        role === "plain" || (role === "match" && strength < 1) || (role === "wording" && roleOf(text).mayBeName);
    const names = lines.flatMap(({ cells }, row) => cells.filter(isName).map((cell) => ({ cell, row })));
    return names.slice(1).flatMap((second, index) => {
        const cells = [names[index].cell, second.cell];
        const [home, away] = cells.map(({ text }) => text.replace(/^(?:\d{3,}|vs?\.?)\s|\s(?:vs?\.?|\d)$/gi, ""));
        const areApart = second.row - names[index].row > 2 || gapBetween(...cells) > 2.5;
        if (areApart || hasBetBetween(cells, lines) || clubKey(home) === clubKey(away)) return [];
        const isTableRow =
            second.row === names[index].row && holds(lines[second.row], "mark") && isPriced(lines[second.row]);
        const isDiagonal = !overlap(...cells) && gapBetween(...cells) > 0;
        const costByKnownTeamCount = [isTableRow || cellsOf(lines, "wording").length ? 1.6 : 3, 0.8, 0.1];
        const cost = costByKnownTeamCount[[home, away].filter(isTeam).length];
        return { teams: { home, away }, cells, cost: cost + 0.05 * gapBetween(...cells) + 1.5 * isDiagonal };
    });
}

/** Text that is a match only in a leg that has no other: "Leeds/Fulham" is usually a pick, and "AB 70" is an unusual name. */
function findTeamsInText(lines, { isTeam, roleOf }) {
    const isName = (name) => isTeam(name) || (/\p{L}{2}/u.test(name) && roleOf(name).role !== "wording");
    return cellsOf(lines, "plain").flatMap((cell) => {
        const names = cell.text.split(/ (?:-|vs?\.?) /i.test(cell.text) ? / (?:-|vs?\.?) /i : / ?\/ ?/);
        if (names.length !== 2 || !names.every(isName) || cell.doubts.length > 0) return [];
        const cost = 1.2 - 0.4 * names.filter(isTeam).length;
        return { teams: { home: names[0], away: names[1] }, cells: [cell], cost };
    });
}

/** The likeliest pairs of teams in `lines`, each as `{ teams, cells, cost }`. */
export const listUnmarkedTeams = (lines, knowledge) =>
    [...findStackedTeams(lines, knowledge), ...findTeamsInText(lines, knowledge)]
        .sort((a, b) => a.cost - b.cost)
        .slice(0, MAX_CHOICE_COUNT);
