// What stands at the edge of each row and only looks like a pick: its number, and the cross that removes it.
import { rightOf } from "../../image/boxes.js";
import { maxBy } from "../../image/numbers.js";
import { cellsOf, listNearbyLines, mapFreeCells, overlap, pieceOf, textOf } from "./cells.js";

const ROW_NUMBER =
    /^(?:[#[(]|(?:leg|se[lcz](?:e?[cz]?t?ione?)?|evento?|match|partita|parte?|riga|line|item|game|gara|n[or]?|(?:esito|scelta|pick|condi[tz]ione?|pronostico)(?= \d+: (?:\p{L}|1X2)))[.°]? ?)?(\d\d?|[A-J](?![.\p{L}]))(?:[.)\]](?!\d+(?![-/X\d]))\s?|(?<=\p{L} \d+) (?:of|di) \d+(?=$| \()|$|\s(?:- )?|(?<=\d)(?=\p{L}{3})|(?<=\p{L} \d+): )/iu;
/** A single is numbered too, but "1." also begins "1. FC Köln" and "1. Tempo". */
const LONE_ROW_NUMBER = /^(?:0?1|a(?=\)))(?:\)|\.(?! (?:f[cs]v?\b|t\b|tempo|half|marc|goa?l))) \p{L}/iu;
/** A pick with its price, or a system's size. */
const FALSE_ROW_NUMBER = /^\(?\d[.)]? [x\W]*\d+[.,/]\d+$|^\d+ ?(?:su|di|of|out of|from|-?folds?)\b/i;
const LEADING_STROKE = /^[1ILl](?: |$)/;
const TRAILING_STROKE = / [1ILl]$/;
const ICON = /^[^FB ] [\p{L}\d]/u;
/** A cross or a ring before a pick that is complete without it. "X Under 2.5" and "X Goal" may be combos with a draw. */
const ICON_BEFORE_PICK =
    /^(?!x (?:(?:over|under) \d|(?:no ?)?go))[xo0] (?:over|under|s[iì]|yes|no|(?:no ?)?goa?l|\d ?- ?\d|[12x]\/[12x])\b/i;
const SIGN_MARKET = /result|handicap|draw_no_bet|double_chance|ht_ft|combo|other/;
const SCORE = /^\d ?[-:] ?\d$/;
const CROSS = /^x(?:\s|$)/i;

const endsWithPrice = ({ cells }) => /\d[.,/]\d/.test(cells.at(-1).text);

const withoutOpening = (lines, cells, pattern) =>
    mapFreeCells(lines, (cell) => (cells.includes(cell) ? pieceOf(cell, pattern.exec(cell.text)[0].length) : cell));

function numberOf({ text }) {
    const [, label] = ROW_NUMBER.exec(text) ?? [];
    return Number(label) || "ABCDEFGHIJ".indexOf(label?.toUpperCase()) + 1;
}

const formOf = ({ text }) =>
    ROW_NUMBER.exec(text)?.[0]
        .toLowerCase()
        .replace(/\d+|\b[a-j]\b|\s/g, "");

const isNumeric = ({ text }) => /\d/.test(ROW_NUMBER.exec(text)[1]);

/** The cells that count up from this one in its column and its form, if they are too many to be chance. */
function countFrom(first, below) {
    const numbered = [first];
    const isBare = !formOf(first) && !first.text.startsWith("0");
    for (const cell of below.filter(
        (other) => formOf(other) === formOf(first) && isNumeric(other) === isNumeric(first),
    )) {
        if (first.text.startsWith("0") && !/^\d\d/.test(cell.text)) continue;
        const step = numberOf(cell) - numberOf(numbered.at(-1));
        // A blurred row takes its number with it.
        const isNext = step === 1 || (step === 2 && !isBare) || (step > 1 && step < 5 && numbered.length > 2);
        if (isNext && Math.abs(cell.box.x - numbered.at(-1).box.x) < 0.8 * Math.max(first.box.height, cell.box.height))
            numbered.push(cell);
    }
    return numbered.length >= (isBare ? 3 : 2) || LONE_ROW_NUMBER.test(first.text) ? numbered : [];
}

/** Drops "1.", "2." or "A)", "B)", where they count up. A bare "1" and "2" may be picks. */
export function dropRowNumbers(lines, { betOf }) {
    const isPickBeforeMarket = ({ text }) =>
        /^[12] [-(]/.test(text) && betOf([text.slice(3)]).named && !betOf([text.slice(3)]).hasPick;
    const openers = lines
        .filter(({ cells }) => !FALSE_ROW_NUMBER.test(textOf(cells)))
        .map(({ cells }) => cells[0])
        .filter((cell) => !isPickBeforeMarket(cell));
    const counts = openers.map((cell, row) =>
        [1, 2].includes(numberOf(cell)) ? countFrom(cell, openers.slice(row + 1)) : [],
    );
    // Each builder numbers its own conditions, so a punctuated form may count up several times.
    const listItems = counts.flat().filter(formOf);
    const numbered = [...listItems, ...(maxBy(counts, ({ length }) => length) ?? [])];
    const bulletedLines = lines.map((line) => (listItems.includes(line.cells[0]) ? { ...line, bulleted: true } : line));
    return withoutOpening(bulletedLines, numbered, ROW_NUMBER).filter(({ cells }) => cells.length);
}

/** A single is numbered too. Its bare "1" shows as a row number only by spoiling a market that takes no such pick. */
export function dropLoneRowNumber(lines, { betOf }) {
    function isRowNumber({ text }) {
        if (!/^1 \p{L}/u.test(text)) return false;
        const [bet, remainder] = [text, text.slice(2)].map((betText) => betOf([betText]));
        const isSpoiled = Object.keys(bet.doubts).length > Object.keys(remainder.doubts).length;
        return isSpoiled && remainder.named && !SIGN_MARKET.test(remainder.market) && !remainder.player;
    }
    if (cellsOf(lines, "match").filter(({ strength }) => strength >= 2).length > 1) return lines;
    return withoutOpening(lines, lines.flatMap(({ cells }) => cells.slice(0, 1)).filter(isRowNumber), /^1 /);
}

/** The cells that stand in the column of this one's first character. */
const inColumnOf = ({ box }, cells) =>
    cells.filter((cell) => overlap(cell, { box: { ...box, width: Math.min(box.width, box.height) } }));

/** The lone strokes at the start and end of a line's cells, each with the `box` of its character. */
function listStrokes({ cells }) {
    return cells.flatMap((cell, index) => {
        const width = cell.box.height / 2;
        const [first, last] = [LEADING_STROKE, TRAILING_STROKE].map((pattern) => pattern.exec(cell.text)?.[0].trim());
        return [
            cell.barBox && index > 0 && { char: "|", box: cell.barBox },
            first &&
                !cell.barBox && {
                    char: first,
                    box: { ...cell.box, width },
                    cell,
                    previous: cells[index - 1],
                    isLeading: true,
                },
            last && { char: last, box: { ...cell.box, x: rightOf(cell.box) - width, width }, cell },
        ].filter(Boolean);
    });
}

/** An upright rule is often read as "1" or "L". Unlike home wins, a column of them stands after picks, or among true bars. */
export function dropRules(lines, { betOf }) {
    const strokes = lines.flatMap(listStrokes);
    const bars = lines
        .filter(endsWithPrice)
        .flatMap(listStrokes)
        .filter(({ char }) => char === "|");
    const letters = strokes.filter(({ char }) => /\p{L}/u.test(char));
    const afterPicks = strokes.filter(({ previous }) => previous && betOf([previous.text]).hasPick);
    const countAligned = ({ box }, others) =>
        others.filter((other) => Math.abs(other.box.x - box.x) < 0.75 * box.height).length;
    const rules = strokes.filter(
        (stroke) =>
            countAligned(stroke, bars) > 0 || countAligned(stroke, letters) > 1 || countAligned(stroke, afterPicks) > 2,
    );
    return mapFreeCells(lines, (cell) => {
        const edges = rules.filter((rule) => rule.cell === cell);
        if (edges.length === 0) return cell;
        const start = edges.some(({ isLeading }) => isLeading) ? 2 : 0;
        return pieceOf(cell, start, cell.text.length - (edges.every(({ isLeading }) => isLeading) ? 0 : 2));
    }).filter((line) => line.cells.length);
}

/** A column of crosses in the margin holds draws only if the slip's other picks stand in it too. */
export function dropCrosses(lines, { betOf }) {
    const cells = lines.flatMap((line) => line.cells);
    const free = cells.filter(({ role }) => !role);
    const left = Math.min(...cells.map(({ box }) => box.x));
    const right = Math.max(...cells.map(({ box }) => rightOf(box)));
    const isInMargin = ({ text, box }) =>
        Math.min(box.x - left, text.length === 1 ? right - rightOf(box) : Infinity) < 1.5 * box.height;
    const crosses = free.filter((cell) => CROSS.test(cell.text) && isInMargin(cell));
    if (crosses.length < 2) return lines;

    const isPick = (text) => /^[12X]$/i.test(text) || betOf([text]).hasPick;
    const picks = free.filter(({ text }) => !CROSS.test(text) && !SCORE.test(text) && isPick(text));
    const remainders = crosses
        .map(({ text }) => text.replace(CROSS, ""))
        .filter((text) => /^(?!or? |e |and )[\p{L}\d]/iu.test(text));
    const hasOtherPicks = picks.length > 0 || remainders.some(isPick);
    const isButton = (cross) =>
        inColumnOf(cross, crosses).length > 1 && hasOtherPicks && inColumnOf(cross, picks).length === 0;
    return withoutOpening(lines, crosses.filter(isButton), CROSS);
}

/** Drops an icon read as a cell's first character: a doubtful one, a cross or a ring, hanging to the left of other lines' text. */
export function dropIcons(lines) {
    const pricedLines = lines.filter((line) => line.cells.length > 1 && endsWithPrice(line));
    const hangingLines = lines.filter(({ cells: [cell] }, row) => {
        const isIndented = ({ cells: [other] }) => {
            const indent = (other.box.x - cell.box.x) / cell.box.height;
            return indent > 0.7 && indent < 2.5 && overlap(other, cell);
        };
        return ICON.test(cell.text) && [...pricedLines, ...listNearbyLines(lines, row, 1)].some(isIndented);
    });
    const hasSureIcon = (line) => {
        const [{ text, doubts }] = line.cells;
        return (
            doubts.includes(text[0]) ||
            ((ICON_BEFORE_PICK.test(text) || /^x \p{Lu}/u.test(text)) && endsWithPrice(line))
        );
    };
    const getCharacter = ({ cells }) => cells[0].text[0].toLowerCase();
    const characters = hangingLines.filter(hasSureIcon).map(getCharacter);
    const isRepeated = (line) => /^[xo] \p{L}{2}/iu.test(line.cells[0].text) && characters.includes(getCharacter(line));
    const icons = hangingLines.filter((line) => hasSureIcon(line) || isRepeated(line)).map(({ cells }) => cells[0]);
    return mapFreeCells(lines, (cell) =>
        icons.includes(cell)
            ? pieceOf({ ...cell, doubts: cell.doubts.filter((word) => word !== cell.text[0]) }, 2)
            : cell,
    );
}
