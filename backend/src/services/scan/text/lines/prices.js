import { parseOdds } from "@novanta/rules/money/odds.js";
import { rightOf } from "../../image/boxes.js";
import { sum } from "../../image/numbers.js";
import { areAligned } from "../legs/spacing.js";
import {
    carve,
    carveAll,
    cellsOf,
    holds,
    isPriced,
    listNearbyLines,
    loosely,
    mapCells,
    mapFreeCells,
    textOf,
    wholly,
} from "./cells.js";
import { KICK_OFF_TIME } from "./dotted-times.js";
import { HALF_AND_FULL } from "./teams.js";

const LABEL_WORDS = "(?:a )?quota|q[.]?t[aà]?|molt|coeff?(?:iciente?)?|(?:at )?odds(?: of)?|price(?: taken)?";
export const PRICE_LABEL = wholly(LABEL_WORDS);
const LABEL = `(?<label>(?:@|(?<!\\p{L}|match )(?:${loosely(LABEL_WORDS)}|q(?=[.:= ])|(?:at|sp)(?= )))[\\s.:=]*)`;
const ALONE = "(?![.,/]?\\d|\\p{L}|\\s?%)";

const pricePattern = (figure) => new RegExp(`${LABEL}?(?<figure>${figure})${ALONE}`, "giu");
const DECIMAL = pricePattern(
    "(?<![\\d.,/+]|(?:^|[\\s(\\p{L}])-)(?:\\d[\\do]{0,3}|(?<!\\p{L})[li])(?:[.,]|(?<=^\\d+)[.,] )[\\dol]{2}\\d?",
);
const FRACTION = pricePattern(
    "(?<![\\d.,/x-])[1-9]\\d{0,3}/[1-9]\\d{0,2}(?![+-])|(?<!\\p{L})(?:e[vu]n?s|evn|e[vu]ens|even money)",
);
/** "6-4" is also a score or a range. */
const DASHED_FRACTION = pricePattern("(?<![\\d.,/-])[1-9]\\d{0,2}(?:-| to )[1-9]\\d?(?=\\)?$)");
const AMERICAN = pricePattern("(?<![\\w.,])[+-][1-9]\\d{2,4}");
/** In "Isaac Price 2 or more", the figure is a quantity. */
const LABELLED = new RegExp(`(?!price [\\d.]+(?:\\+| \\p{L}))${LABEL}(?<figure>\\d{1,4}(?:[.,]\\d)?)${ALONE}`, "giu");
/** "185" has lost its point, and "3,9" may have lost a digit. */
const BROKEN = /(?<=^|\s)(?:[1-9]\d{2}|\d{1,2}[.,][1-46-9]?)$|^(?![012]$|12(?::12)?$)\d{1,2}(?:[.,][05]|[ :]\d\d)?$/g;

const LINE_WORD = /(?:over|under|\b[ou]|u\/[o0]|di|than|handicap|asiatico|line|goals?|gol)\W*$/i;

function parsePrice({ figure, label }, fields) {
    const value = parseOdds(
        /^e/i.test(figure)
            ? "evens"
            : figure
                  .replace(/(?<=\d)(?:-| to )/i, "/")
                  .replace(/o/gi, "0")
                  .replace(/[li]/gi, "1")
                  .replace(" ", ""),
    );
    return value !== null && { role: "price", value, label, ...fields, isSure: Boolean(label) || fields.isSure };
}

function describeDecimal({ groups, index, input, 0: printed }) {
    const price = /\d/.test(groups.figure) && parsePrice(groups, { style: "decimal", isSure: true });
    if (!price || groups.label) return price;
    // A trailing "X" is the button that removes the row.
    const endsCell = /^[^\p{L}\d]*(?: x)?$/iu.test(input.slice(index + printed.length));
    const couldBeLine = Number.isInteger(price.value * 4) && (!endsCell || LINE_WORD.test(input.slice(0, index)));
    return { ...price, isSure: !couldBeLine };
}

/** "1/2" may be a pick and "11/10" a date. Among decimal or labelled prices they are; otherwise the leg decides. */
const describeFraction =
    (isUnlikePrices, lines) =>
    ({ groups }, cell) => {
        const isSure = !/^([12]\/[12]|[123]\d\/1[012])$/.test(groups.figure);
        const row = lines.findIndex(({ cells }) => cells.includes(cell));
        const isRepeated = () =>
            cellsOf(lines.slice(row, row + 2), "price").some(
                ({ value }) => Math.abs(value - parseOdds(groups.figure)) < 0.01,
            );
        return (
            (isSure || groups.label || !isUnlikePrices || isRepeated()) &&
            parsePrice(groups, { style: "fraction", isSure: isSure && !isUnlikePrices })
        );
    };

function describeBroken([text], isTyped) {
    const isShort = /^\d+[.,]\d$|^\d\d?$/.test(text);
    const value = parseOdds(isShort ? text : text.replace(/\D?(\d\d)$/, ".$1"));
    return value && { role: "price", value, style: "decimal", isSure: false, isShort, isBroken: !(isShort && isTyped) };
}

/** "4/6 (1.67)" is one price in two notations. */
function mergeNotations(line, row, lines) {
    const [first, second] = cellsOf([line], "price").slice(-2);
    if (!second || first.style === second.style || Math.abs(first.value - second.value) > 0.01) return line;
    // "1/2" and "2/1" are also half-time/full-time picks, so beside that market the two must be printed as one cell.
    const hasPickMarket = listNearbyLines(lines, row, 2).some(({ cells }) => HALF_AND_FULL.test(textOf(cells)));
    if (!first.isSure && hasPickMarket && second.box.x - rightOf(first.box) > 3 * (first.box.width / first.text.length))
        return line;
    const price = { ...(second.style === "fraction" ? second : first), isSure: true };
    return {
        ...line,
        cells: line.cells.filter((cell) => cell !== second).map((cell) => (cell === first ? price : cell)),
    };
}

/** Of two prices on a line, the first may be the bet's line: "Over  2.25  1.90". */
function doubtLeadingLines(line) {
    const isLine = (cell, next) =>
        next?.role === "price" && cell.style === "decimal" && Number.isInteger(cell.value * 4);
    return {
        ...line,
        cells: line.cells.map((cell, index) =>
            isLine(cell, line.cells[index + 1]) ? { ...cell, isSure: false } : cell,
        ),
    };
}

/** The lowest ratio of a printed return to stake x price, after a bookmaker's fee. */
const MIN_NET_RETURN_RATIO = 0.9;

/** Marks as noise a single's stake input after its price, "@ 1.60  25.00", if the printed return is their product. */
function markStakeInput(line, _row, lines) {
    const [price, amount, ...others] = cellsOf([line], "price");
    if (!amount || others.length > 0 || amount.label || !price.isSure) return line;
    const listTotals = (field) => cellsOf(lines, "total").filter((total) => total.field === field);
    const isOrderKnown = price.label || listTotals("stake").some(({ value }) => value === amount.value);
    const matchesReturn = listTotals("potentialReturn")
        .map(({ value }) => value / amount.value)
        .some((odds) => odds >= MIN_NET_RETURN_RATIO * price.value && odds < price.value + 0.01);
    if (!isOrderKnown || !matchesReturn) return line;
    return { ...line, cells: line.cells.map((cell) => (cell === amount ? { ...cell, role: "noise" } : cell)) };
}

/**
 * A number that could also be a line or a pick is a price when it ends its line in the column of the other prices.
 * So is a fraction such as "11/10" that the slip repeats as a decimal.
 */
function confirmAlignedPrices(lines) {
    const surePrices = cellsOf(lines, "price").filter(({ isSure }) => isSure);
    function isInPriceColumn({ style, box }) {
        const similarPrices = surePrices.filter((price) => price.style === style);
        const alignedPrices = similarPrices.filter((price) => areAligned(price.box, box, [rightOf]));
        return alignedPrices.length > Math.max(1, similarPrices.length / 2);
    }
    const isRepeatedAsDecimal = ({ style, value, text }) =>
        style === "fraction" && text.length > 3 && surePrices.some((price) => Math.abs(price.value - value) < 0.01);
    return lines.map((line) => {
        const [price, ...others] = cellsOf([line], "price");
        if (
            !price ||
            others.length > 0 ||
            price.isBroken ||
            price.isShort ||
            ![isInPriceColumn, isRepeatedAsDecimal].some((test) => test(price))
        )
            return line;
        return { ...line, cells: line.cells.map((cell) => (cell === price ? { ...cell, isSure: true } : cell)) };
    });
}

/** Three prices that make a bookmaker's book are a match on offer, on the page behind the slip. */
function markOffer(line) {
    const prices = cellsOf([line], "price");
    const book = sum(prices.map(({ value }) => 1 / value));
    const isOffer =
        prices.length === 3 &&
        line.cells.filter(({ role, text }) => !role && text.length > 1).length <= 1 &&
        book > 1 &&
        book < 1.15;
    return isOffer ? { ...line, cells: line.cells.map((cell) => ({ ...cell, role: "noise" })) } : line;
}

/** "2" and "Even" are picks, and "1.00" a line, except at the end of a line in the column of the other prices. */
function markPriceColumn(lines) {
    const prices = cellsOf(lines, "price");
    return mapFreeCells(lines, (cell, line) => {
        const isInColumn = ({ box }) => areAligned(cell.box, box, [rightOf]);
        // An empty stake input.
        if (/^0[.,]00$/.test(cell.text) && line.cells.at(-2)?.isSure) return { ...cell, role: "noise" };
        const isLast = line.cells.length > 1 && cell === line.cells.at(-1) && !holds(line, "price");
        if (!isLast || !prices.some(isInColumn)) return cell;
        if (/^[01][.,]00$/.test(cell.text)) return { ...cell, role: "noise" };
        const pricedLines = lines.filter((other) => holds(other, "price"));
        if (!pricedLines.some(({ cells }) => cells.length === line.cells.length)) return cell;
        if (cell.text === "2" && prices.some(({ isShort }) => isShort) && line.cells.length > 2)
            return { ...cell, ...describeBroken([cell.text]) };
        const isEvens = /^even$/i.test(cell.text) && !lines.some(({ cells }) => /\bodd\b/i.test(textOf(cells)));
        return isEvens ? { ...cell, ...parsePrice({ figure: cell.text }, { style: "fraction", isSure: true }) } : cell;
    });
}

/** With several prices as short as "2.1" and none that ends in a zero, the slip omits trailing zeros. */
function confirmShortPrices(lines) {
    const prices = cellsOf(lines, "price").filter(({ style }) => style === "decimal");
    const shortPrices = prices.filter(({ isShort, text }) => isShort && /\d[.,][1-9]$/.test(text));
    if (shortPrices.length < 2 || prices.some(({ text }) => /[.,]\d?0$/.test(text))) return lines;
    return mapCells(lines, (cell) => (shortPrices.includes(cell) ? { ...cell, isBroken: false } : cell));
}

/** "6-4" is a price after a label, or as the last cell of several lines on a slip with fewer prices in other notations. */
function markDashedFractions(lines) {
    const lastCells = lines
        .filter(({ cells }) => cells.length > 1)
        .map(({ cells }) => cells.at(-1))
        .filter(({ role, text }) => !role && text.search(DASHED_FRACTION) === 0);
    const isNotation = lastCells.length > Math.max(1, 2 * lines.filter(isPriced).length);
    return carveAll(lines, DASHED_FRACTION, ({ groups }, cell) => {
        const isLone = / to /i.test(groups.figure) && !lines.some(isPriced);
        const isPrice = /@|odds|price/i.test(groups.label) || ((isNotation || isLone) && lastCells.includes(cell));
        return isPrice && parsePrice(groups, { style: "fraction", isSure: true });
    });
}

/** Where most prices end their lines, a number that starts one is no sure price. */
function doubtLeadingPrices(lines) {
    const listPricesAt = (index) =>
        lines.flatMap(({ cells }) => (cells.length > 1 && cells.at(index).isSure ? cells.at(index) : []));
    const [leadingPrices, trailingPrices] = [listPricesAt(0), listPricesAt(-1)];
    if (trailingPrices.length < 2 * leadingPrices.length) return lines;
    return mapCells(lines, (cell) => (leadingPrices.includes(cell) && !cell.label ? { ...cell, isSure: false } : cell));
}

/** Marks "price" cells. One that is not `isSure` counts only for a leg with no other. Typed text loses no digits. */
export function markPrices(lines, { isTyped }) {
    let marked = carveAll(lines, DECIMAL, describeDecimal);
    // Counts lines, as one row of an odds sheet behind the slip can hold more prices than the slip does.
    // Beside a fraction, a decimal is its other notation or a kick-off time.
    const countPricedLines = (pricedLines, style) =>
        pricedLines.filter(({ cells }) => {
            const styles = cells
                .filter(
                    ({ isSure, text }, index) =>
                        isSure && !(index === 0 && cells.length > 1 && KICK_OFF_TIME.test(text)),
                )
                .map((cell) => cell.style);
            return styles.includes(style) && (style === "fraction" || !styles.includes("fraction"));
        }).length;
    const withFractions = carveAll(marked, FRACTION, describeFraction(false, marked));
    // An amount that lost its currency sign looks like a decimal price, so one does not outweigh several fractions.
    const fractionCount = cellsOf(withFractions, "price").filter(({ style }) => style === "fraction").length;
    const amongDecimals =
        countPricedLines(withFractions, "decimal") >
        Math.max(countPricedLines(withFractions, "fraction"), fractionCount / 2);
    const labelled = cellsOf(withFractions, "price").filter(({ label }) => label).length;
    const amongLabelled = labelled > 1 && labelled >= countPricedLines(withFractions, "fraction");
    marked = carveAll(marked, FRACTION, describeFraction(amongDecimals || amongLabelled, marked));
    marked = carveAll(marked, AMERICAN, ({ groups }) =>
        parsePrice(groups, { style: "american", isSure: !amongDecimals }),
    );
    marked = carveAll(markDashedFractions(marked), LABELLED, ({ groups }) =>
        isTyped || /^\d\d?$/.test(groups.figure)
            ? parsePrice(groups, { style: "decimal" })
            : describeBroken([groups.figure]),
    );
    marked = mapFreeCells(marked, (cell, line) => {
        if (PRICE_LABEL.test(cell.text)) return { ...cell, role: "noise", isPriceLabel: true };
        const isLast = cell === line.cells.findLast(({ role }) => role !== "blur") && !holds(line, "price");
        return isLast ? carve(cell, BROKEN, (match) => describeBroken(match, isTyped)) : cell;
    });
    marked = doubtLeadingPrices(confirmShortPrices(markPriceColumn(marked)));
    return confirmAlignedPrices(marked.map(markOffer).map(mergeNotations).map(doubtLeadingLines).map(markStakeInput));
}

/** In "Isaac Price 4.50", "Price" is a surname, unless other prices have that label too. */
export function restoreSurnames(lines, { isTeam, roleOf }) {
    const [price, ...otherPrices] = cellsOf(lines, "price").filter(({ label }) => /^price $/i.test(label));
    if (!price || otherPrices.length > 0) return lines;
    const { cells } = lines.find((line) => line.cells.includes(price));
    const name = cells[cells.indexOf(price) - 1];
    const isLoneWord = name && !name.role && price.box.x - rightOf(name.box) < 1 && /^\p{L}+\.?$/u.test(name.text);
    if (!isLoneWord || isTeam(name.text) || roleOf(name.text).isAllKnown) return lines;
    return mapCells(lines, (cell) => {
        if (cell === name) return { ...name, text: `${name.text} ${price.label.trim()}` };
        return cell === price ? { ...price, label: undefined } : cell;
    });
}
