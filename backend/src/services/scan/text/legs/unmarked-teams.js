// Finds the teams of a leg that has no cell marked as a match. Costs are on the scale of costs.js.
import { clubKey } from "../../../names/clubs.js";
import { range } from "../../image/numbers.js";
import { cellsOf, holds, isPriced, overlap } from "../lines/cells.js";
import { areAligned, boxAround, gapBetween } from "./spacing.js";

const MAX_CHOICE_COUNT = 3;

/** Whether words of a bet stand between two cells, on their line or in their column. */
function hasBetBetween(pair, lines) {
    const cells = lines.flatMap((line) => line.cells);
    const isBetween = (cell) =>
        areAligned(pair[0].box, pair[1].box)
            ? pair.every((name) => overlap(cell, name))
            : overlap(cell, { box: boxAround(pair) });
    return cells
        .slice(...pair.map((cell) => cells.indexOf(cell)))
        .some((cell) => cell.role === "wording" && /\p{L}/u.test(cell.text) && isBetween(cell));
}

/** Each name with the next one in reading order, and with the next one in its column, beside which a bet may wrap. */
function listNamePairs(lines, { roleOf }) {
    const isName = ({ role, strength, text }) =>
        role === "plain" || (role === "match" && strength < 1) || (role === "wording" && roleOf(text).mayBeName);
    const names = lines.flatMap(({ cells }, row) => cells.filter(isName).map((cell) => ({ cell, row })));
    const isNear = (first, second) => second.row - first.row <= 2 && gapBetween(first.cell, second.cell) <= 2.5;
    const isNextInColumn = (first, second) =>
        areAligned(first.cell.box, second.cell.box) &&
        range(first.row + 1, second.row).every(
            (row) =>
                gapBetween(lines[row - 1], lines[row]) < 2.5 &&
                (row === second.row || !lines[row].cells.some((cell) => overlap(cell, first.cell))),
        );
    return names.flatMap((first, index) =>
        names
            .slice(index + 1)
            .filter((second, offset) => (offset === 0 && isNear(first, second)) || isNextInColumn(first, second))
            .map((second) => [first, second]),
    );
}

/** Pairs of names that are stacked or side by side with no separator. A weak match may be one hyphenated name. */
function findStackedTeams(lines, knowledge) {
    return listNamePairs(lines, knowledge).flatMap(([first, second]) => {
        const cells = [first.cell, second.cell];
        const [home, away] = cells.map(({ text }) => text.replace(/^(?:\d{3,}|vs?\.?)\s|\s(?:vs?\.?|\d)$/gi, ""));
        if (hasBetBetween(cells, lines) || clubKey(home) === clubKey(away)) return [];
        const isTableRow = second.row === first.row && holds(lines[second.row], "mark") && isPriced(lines[second.row]);
        const isDiagonal = !overlap(...cells) && gapBetween(...cells) > 0;
        const costByKnownTeamCount = [isTableRow || cellsOf(lines, "wording").length ? 1.6 : 3, 0.8, 0.1];
        const cost = costByKnownTeamCount[[home, away].filter(knowledge.isTeam).length];
        // The pick may repeat a team beside the stacked pair.
        const layoutCost = second.row === first.row ? 0.2 : 0.05 * gapBetween(...cells) + 1.5 * isDiagonal;
        return { teams: { home, away }, cells, cost: cost + layoutCost };
    });
}

/** Splits at a separator, or else at the line break of two stacked names that were joined as one. */
function splitNames({ text, firstText }) {
    const separator = [/ (?:-|vs?\.?) /i, / ?\/ ?/].find((pattern) => pattern.test(text));
    if (separator) return text.split(separator);
    return firstText ? [firstText, text.slice(firstText.length + 1)] : [text];
}

/** Text that is a match only in a leg that has no other: "Leeds/Fulham" is usually a pick, and "AB 70" is an unusual name. */
function findTeamsInText(lines, { isTeam, roleOf }) {
    const isName = (name) => isTeam(name) || (/\p{L}{2}/u.test(name) && roleOf(name).role !== "wording");
    return cellsOf(lines, "plain").flatMap((cell) => {
        const names = splitNames(cell);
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
