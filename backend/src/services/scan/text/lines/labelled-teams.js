import { gapBetween } from "../legs/spacing.js";
import { mapFreeCells, pieceOf } from "./cells.js";
import { isNameText } from "./teams.js";
import { joinCells } from "./wrapped.js";

const TEAM_FIELD =
    /^(?:(?<home>home(?: team)?|(?:squadra (?:di )?|sq\. ?)?casa|(?:team|squadra) [1a])|(?<away>away(?: team)?|(?:squadra |sq\. ?)?(?:ospit[ei]|trasferta)|(?:team|squadra) [2b]))(?:(?: ?: ?|(?<space> ))(?<value>.+)|:?$)/i;

/** Turns "Home: Leeds" and "Away: Fulham", on one line or two, into one "home - away" cell. */
export function joinLabelledTeams(lines, knowledge) {
    const fields = lines.flatMap(({ cells }) =>
        cells.flatMap((cell, index) => {
            const { home, away, space, value } = (!cell.role && TEAM_FIELD.exec(cell.text)?.groups) || {};
            const name = value ? pieceOf(cell, cell.text.length - value.length) : cells[index + 1];
            const isField =
                (home || away) &&
                name &&
                !name.role &&
                (space
                    ? knowledge.isTeam(name.text) && !knowledge.isTeam(cell.text)
                    : isNameText(name.text, knowledge));
            return isField ? { isHome: Boolean(home), name, cells: [cell, name] } : [];
        }),
    );
    const replacements = new Map();
    fields.slice(1).forEach((away, index) => {
        const home = fields[index];
        if (!home.isHome || away.isHome || gapBetween(home.name, away.name) > 1.5) return;
        for (const cell of [...home.cells, ...away.cells]) replacements.set(cell, []);
        replacements.set(home.cells[0], joinCells(home.name, away.name, " - "));
    });
    return mapFreeCells(lines, (cell) => replacements.get(cell) ?? cell).filter(({ cells }) => cells.length > 0);
}
