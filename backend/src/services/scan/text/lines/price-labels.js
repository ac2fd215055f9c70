// Learns a slip's own label for prices: the short word that precedes each of them and means nothing in a bet.
import { rightOf } from "../../image/boxes.js";
import { mapFreeCells, pieceOf } from "./cells.js";
import { PRICE_LABEL } from "./prices.js";

const LAST_WORD = /(?<=^| )(?:\p{L}{1,2}|\p{L}[\p{L}.]*\.\p{L}+\.?|\p{L}{2,6}[.:]+):?$/u;
const MIN_SHARE = 0.75;

export function dropPriceLabels(lines, { betOf, isTeam, roleOf }) {
    const cells = lines.flatMap((line) => line.cells.filter((_, index) => line.cells[index + 1]?.isSure));
    const words = cells.map(({ role, text }) => !role && LAST_WORD.exec(text)?.[0]);
    const isLabel = (word) =>
        word &&
        words.filter((other) => other === word).length >= Math.max(2, MIN_SHARE * cells.length) &&
        ["plain", "noise"].includes(roleOf(word).role) &&
        !betOf([word]).hasPick &&
        !isTeam(word);
    return mapFreeCells(lines, (cell, line) => {
        const isBeforeWrappedPrice =
            cell === line.cells.at(-1) && lines[lines.indexOf(line) + 1]?.cells[0]?.role === "price";
        const [lastWord] = cell.text.split(" ").slice(-1);
        if (isBeforeWrappedPrice && (PRICE_LABEL.test(lastWord) || /^at$/i.test(lastWord)))
            return pieceOf(cell, 0, cell.text.length - lastWord.length);
        const price = line.cells[line.cells.indexOf(cell) + 1];
        // "@" is often read as a zero.
        if (cell.text === "0" && price?.isSure && price.box.x - rightOf(cell.box) < cell.box.height) return [];
        const word = words[cells.indexOf(cell)];
        if (!isLabel(word)) return cell;
        const remainder = pieceOf(cell, 0, cell.text.length - word.length);
        // "SOST." after "O SUO" completes a phrase.
        const endsPhrase = remainder && roleOf(remainder.text).looseWords > roleOf(cell.text).looseWords;
        return endsPhrase ? cell : remainder;
    });
}
