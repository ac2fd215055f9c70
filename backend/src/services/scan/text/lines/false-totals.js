// Words such as "Bet" and "Giocata" label the stake in a footer, but also occur in legs.
import { cellsOf, mapCells, textOf } from "./cells.js";
import { describeLabel } from "./labels.js";
import { isWrappedCell } from "./paragraphs.js";

/** A total's label with no amount is part of a bet if it names a market ("To win") or continues a phrase ("DRAW NO", "BET"). */
function restoreBetWords(lines, { betOf, roleOf }) {
    return mapCells(lines, (cell, line) => {
        if (cell.role !== "total" || cell.value !== null) return cell;
        const above = lines[lines.indexOf(line) - 1];
        const isContinued = (upper) =>
            !upper.role &&
            isWrappedCell({ cell: upper, line: above }, { cell, line }) &&
            roleOf(textOf([upper, cell])).isAllKnown;
        const next = line.cells[line.cells.indexOf(cell) + 1];
        const precedesPick =
            cell.field === "ignored" && next && !next.role && /\p{L}/u.test(next.text) && betOf([next.text]).hasPick;
        const isMarket = precedesPick || (betOf([cell.text]).named && !cell.isDistinctive);
        return isMarket || above?.cells.some(isContinued) ? { ...cell, role: undefined, field: undefined } : cell;
    });
}

/** A stake's label before the words of a bet, or before a pick on several lines, labels that bet. */
function restoreBetLabels(lines, { betOf }) {
    const fields = lines
        .map(({ cells }) => cells)
        .filter(
            ([label, next]) =>
                next && label.field === "stake" && !(label.isDistinctive && next.role) && !/\d/.test(label.text),
        );
    const listValues = ([{ text }]) => fields.filter(([label]) => label.text === text).map(([, value]) => value);
    const isBet = ({ role, text }) => !role && (betOf([text]).named || betOf([text]).hasPick);
    const areSigns = (values) => values.length > 1 && values.every(({ text }) => /^(?:1|2|12)$/.test(text));
    const betFields = fields.filter((field) => listValues(field).some(isBet) || areSigns(listValues(field)));
    const isAmount = ({ role, text }) => role && !/^(?:1|2|12|[12]\/[12])$/.test(text);
    return lines.map((line) => {
        const [label, value, ...otherCells] = line.cells;
        if (!betFields.includes(line.cells) || isAmount(value)) return line;
        const cells = [{ ...label, ...describeLabel(), field: null }, { ...value, role: undefined }, ...otherCells];
        return { ...line, cells };
    });
}

export const restoreFalseTotals = (lines, knowledge) => restoreBetLabels(restoreBetWords(lines, knowledge), knowledge);

/** Between a match and its price, "Doppia" is short for the market "doppia chance", and not the slip's type. */
export function restoreFalseTerms(lines) {
    const cells = cellsOf(lines, "match", "price", "terms", "total");
    return mapCells(lines, (cell) => {
        if (cell.role !== "terms" || !/^doppia$/i.test(cell.text)) return cell;
        const [previous, next] = [-1, 1].map((step) => cells[cells.indexOf(cell) + step]);
        return previous?.strength >= 2 && next?.role === "price" ? { ...cell, role: undefined } : cell;
    });
}
