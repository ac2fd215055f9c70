import { carveAll, cellsOf, mapFreeCells, overlap } from "./cells.js";
import { namesCompetition } from "./teams.js";

/** "Quota fissa" means fixed odds, and "(F)" after both teams means women. */
const BANKER =
    /^(?:\(?[FB]\)?|\[[FB]\])(?=\s(?<rest>.+)|$)|\[[FB]\]$|(?<!\(F\).*)(?<closing>\(F\))$|(?<!\p{L}|[qQ](?:uota|UOTA) )(?:F(?:iss[ao]|ISS[AO])|fiss[ao]|[bB]anker|BANKER)(?!\p{L})/gu;
const LEGEND = /^\W*[FB*]\W* ?[=:] ?(?:fiss|banker)/i;

export function markBankers(lines, { isTeam, roleOf }) {
    const isSystem = cellsOf(lines, "terms").some(({ isSize }) => isSize);
    const opensRow = (rest) => namesCompetition(rest) || roleOf(rest.split(" ")[0]).isAllKnown;
    // Before a name that is no team's, "F" is an initial.
    const isMark = ({ rest, closing }) =>
        rest ? /-|\svs?\s/i.test(rest) || isTeam(rest) || (isSystem && opensRow(rest)) : isSystem || !closing;
    const marked = carveAll(
        lines,
        BANKER,
        ({ groups, input }) => isMark(groups) && !LEGEND.test(input) && { role: "banker" },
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
