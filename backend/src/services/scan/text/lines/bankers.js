import { carveAll, cellsOf, joinAdjacentCells, mapFreeCells, overlap, textOf, wholly } from "./cells.js";
import { namesCompetition } from "./teams.js";

/** "Quota fissa" means fixed odds. */
export const BANKER_WORD =
    /(?<!\p{L}|quota )[<*]*(?:fiss[ao]|banker|bnkr?|bkr|fix)(?!\p{L})[)\]>*]*(?:\W+(?<answer>s[iì]|yes|no)$)?/giu;
const LETTER_MARK = /^[FB](?=\s(?<rest>.+)|$)|[[<{*]+[FB](?:[\]>}*]+|$)|^\(?[FB][)*]/gu;
/** These have other meanings too, so they count only on a system. "(F)" after both teams means women. */
const SYSTEM_MARK =
    /(?<!\(F\).*)\((?:[FB]|bank|base|fixed)\)?$|(?<=^|- )(?:bank|banco|base|fixed|fis)$|(?<=(?<! F)(?: - | vs? ).+ )F$|^\((?:bank|base|fixed)\)/giu;
const LEGEND = /^\W*[FB*]\W* ?[=:] ?(?:fiss|banker)/i;
const LEGS = "(?:eventi|avvenimenti|selezioni|partite|pronostici|esiti|selections|legs|picks|events)?";
const BANKER_SECTION = wholly(
    `${LEGS} (?:fiss[ei]|basi|bankers|banker(?= [slpe])|fixed(?= [slpe])) ${LEGS}(?: \\(\\d)?`,
);
const VARIABLE_SECTION = wholly(
    `${LEGS} (?:variabili|varianti|combinabili|combinat[ei]|liber[ei]|altr[ei]|non fiss[ei]|(?:in|a|del) sistema|a girare
    |non-? bankers?|others?|perm(?:ed|s)|variables?|remaining) ${LEGS}(?: \\(\\d+)?`,
);
const ASTERISK_LEGEND = wholly(
    "(?:denotes (?:a )?|indica (?:un[a]? )?)?(?:evento |selezione )?(?:fiss[aoe]|bankers?)(?: selection)?",
);
const ANSWER = /^(?:s[iì]|yes|no)$/i;

/** Joins a form's "Banker" to the "Yes" or "No" beside it. */
function joinAnswer(line) {
    const [label, answer, ...others] = line.cells;
    const isField =
        answer && others.length === 0 && ANSWER.test(answer.text) && /^(?:fissa|banker):?$/i.test(label.text);
    return isField ? { ...line, cells: [joinAdjacentCells(label, answer)] } : line;
}

/** In a table with a column for bankers, any entry under its header but "No" is a mark. */
function markBankerColumn(lines) {
    const isHeader = ({ isColumnHeader, text }) =>
        isColumnHeader && /^(?:fiss[ae]|bank(?:ers?)?|fix|bnkr?|bkr|base|[FB])[.?]?$/i.test(text);
    const header = cellsOf(lines, "noise").find(isHeader);
    return mapFreeCells(lines, (cell) => {
        if (!header || cell.box.y < header.box.y || cell.text.length > 3 || !overlap(header, cell)) return cell;
        return { ...cell, role: /^no?$/i.test(cell.text) ? "noise" : "banker" };
    });
}

/** Where a legend such as "* = fissa" defines it, an asterisk on another line is a mark. */
function markAsterisks(lines) {
    const legend = lines.findLast(({ hasAsterisk }) => hasAsterisk);
    if (!legend || !ASTERISK_LEGEND.test(textOf(legend.cells))) return lines;
    if (lines.some((line) => line !== legend && textOf(line.cells).search(BANKER_WORD) >= 0)) return lines;
    if (lines.filter(({ hasAsterisk }) => hasAsterisk).length < 2) return lines;
    return lines.map((line) => {
        if (line === legend) return { ...line, cells: line.cells.map((cell) => ({ ...cell, role: "noise" })) };
        const mark = { ...line.cells[0], text: "*", role: "banker" };
        return line.hasAsterisk ? { ...line, bulleted: false, cells: [mark, ...line.cells] } : line;
    });
}

/** Sets `section` on a heading above a group of legs: "bankers", or "variable" for the legs that are combined. */
function markSectionHeading(line) {
    const text = textOf(line.cells);
    const section = (BANKER_SECTION.test(text) && "bankers") || (VARIABLE_SECTION.test(text) && "variable");
    return section ? { ...line, cells: [{ ...line.cells[0], text, role: "noise", section }] } : line;
}

export function markBankers(lines, { isTeam, roleOf }) {
    const isSystem = lines.some(({ cells }) =>
        cells.some(({ isSize, role, text }) => isSize || (!role && /s[iy]stem/i.test(text))),
    );
    const opensRow = (rest) => namesCompetition(rest) || roleOf(rest.split(" ")[0]).isAllKnown;
    function mayBeMatch(text) {
        const [home, away] = text.split(/-|\svs?\.?\s/i).map((name) => name.trim());
        return away !== undefined && (isTeam(home) || !away || !roleOf(away).isAllKnown);
    }
    // Before a name that is no team's, "F" is an initial.
    const isInitial = (rest) => !(mayBeMatch(rest) || isTeam(rest) || (isSystem && opensRow(rest)));
    // "(SERIE" above "B)" is a wrapped league.
    const closesBracket = (cell) =>
        /^[FB]\)/.test(cell.text) &&
        lines.some(({ cells }, row) => lines[row + 1]?.cells.includes(cell) && /\([^)]*$/.test(textOf(cells)));
    function describeMark({ groups: { rest, answer } = {}, input }, cell) {
        if (LEGEND.test(input) || closesBracket(cell) || (rest && isInitial(rest))) return null;
        return { role: /^no$/i.test(answer) ? "noise" : "banker" };
    }
    const marked = [BANKER_WORD, LETTER_MARK, ...(isSystem ? [SYSTEM_MARK] : [])].reduce(
        (result, pattern) => carveAll(result, pattern, describeMark),
        markBankerColumn(markAsterisks(lines)).map(joinAnswer).map(markSectionHeading),
    );

    // A lone letter is easily misread, so another one in the column of the marks is a mark too, or a lookalike of one.
    const letters = cellsOf(marked, "banker").filter(({ text }) => text.length === 1);
    return mapFreeCells(marked, (cell) => {
        const alignedCount = /^[^12XxOU]\.?$/.test(cell.text)
            ? letters.filter((mark) => overlap(mark, cell)).length
            : 0;
        if (alignedCount > 1) return { ...cell, role: "banker" };
        return alignedCount === 1 && /^[EFP]/.test(cell.text) ? { ...cell, role: "banker", isLookalike: true } : cell;
    });
}
