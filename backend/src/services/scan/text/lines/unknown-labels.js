// Labels outside our vocabulary: words that mean nothing in a bet, and that precede a colon or recur at one position.
import { rightOf } from "../../image/boxes.js";
import { QUALIFIER } from "../knowledge.js";
import { isSound, isUnresolved } from "../legs/bet.js";
import { holdsMisspelling } from "../wording/spelling.js";
import { carveAll, cellsOf, mapFreeCells, pieceOf } from "./cells.js";
import { describeLabel } from "./labels.js";
import { PRICE_LABEL } from "./prices.js";

const AFFIXES = [/^\(?(?:\p{L}{2,}|\d+)[.)]?(?= )/gu, /(?<= )(?:\(?\p{L}{2,}|\(\d+)[.)]?$/gu];
/** A number that is too large for a pick, and is no quantity such as "25 or more" or "90 minutes". "20 OVER" may be "2 O OVER". */
const COUPON_NUMBER =
    /^(?!20 (?:over|under|(?:no ?)?goa?l$|gg$|ng$))(?:1[3-9]|[2-9]\d)(?= [\p{L}\d])(?! (?:[oe] |or |and |to |de |min|tempo|half|tiri|shots|falli|fouls|corner|angoli|p[ou]i?nt|booking))/giu;
const TRAILING_CODE = /(?<=\p{L}.* - )\d{3,5}$/gu;
const UNKNOWN_LABEL = /^\p{L}[\p{L}.]+(?:(?: [\p{L}.]+){0,2}(?= ?: ?\S)| \d\d?(?=(?::| -) \S))/u;
const LAST_WORD = /(?<=^| )(?:\p{L}{1,2}|\p{L}[\p{L}.]*\.\p{L}+\.?|\p{L}{2,6}[.:]+):?$/u;
const MIN_LABEL_RATIO = 0.75;

/** Splits "Category: Match Result" at the colon. The unknown words become a cell that a leg may use or leave out. */
export function splitUnknownLabels(lines, { betOf, isTeam, roleOf }) {
    return mapFreeCells(lines, (cell) => {
        const [label] = UNKNOWN_LABEL.exec(cell.text) ?? [];
        if (!label || cell.doubts.length > 0 || roleOf(label).role !== "plain" || isTeam(label)) return cell;
        if (holdsMisspelling(label) || isSound(betOf([cell.text]))) return cell;
        return [pieceOf(cell, 0, label.length), pieceOf(cell, label.length)];
    });
}

const getShape = (affix) => affix?.toLowerCase().replace(/\d+/, "#");

function markAffix(lines, pattern, { betOf, isTeam, roleOf }) {
    const texts = lines.flatMap(({ cells }) => cells.filter(({ role }) => !role)).map(({ text }) => text);
    const getAffix = (text) => text.match(pattern)?.[0];
    const readRemainder = (text) => betOf([text.replace(pattern, "").trim()]);
    const isMeaningless = (affix) =>
        /\d/.test(affix) ? !/^\W*(?:[12]|12)\W*$/.test(affix) : !roleOf(affix).isAllKnown && !QUALIFIER.test(affix);
    const isReadable = (bet) => isSound(bet) || (bet.market === "other" && !isUnresolved(bet));
    const isMatchMarket = ({ named, market, player, doubts }) =>
        named && market !== "other" && !player && !doubts.player;
    return carveAll(lines, pattern, ([affix], cell) => {
        const similarTexts = texts.filter((text) => getShape(getAffix(text)) === getShape(affix));
        if (similarTexts.length < 2 || !similarTexts.map(getAffix).some(isMeaningless)) return null;
        if (roleOf(cell.text).isAllKnown && !/\d/.test(affix)) return null;
        if (isTeam(affix) || cellsOf(lines, "match").some(({ text }) => text.includes(affix))) return null;
        if (similarTexts.some((text) => isTeam(text) || isReadable(betOf([text])))) return null;
        const markets = new Set(
            similarTexts
                .map(readRemainder)
                .filter(isMatchMarket)
                .map(({ market }) => market),
        );
        return markets.size > 1 && (!/\d/.test(affix) || readRemainder(cell.text).named) && describeLabel();
    });
}

/** An unknown word or a code at one end of several cells could name a statistic or a player, but not of different markets. */
export const markRecurringAffixes = (lines, knowledge) =>
    AFFIXES.reduce((marked, pattern) => markAffix(marked, pattern, knowledge), lines);

/** Marks as noise a coupon's number before a bet, and an event's code after one. */
export function markCouponNumbers(lines) {
    const precedesDate = (cell) =>
        lines.some(({ cells }) => cells.includes(cell) && cells[cells.indexOf(cell) + 1]?.role === "date");
    const marked = carveAll(
        lines,
        TRAILING_CODE,
        ([code], cell) => (code.length > 3 || precedesDate(cell)) && { role: "noise" },
    );
    return carveAll(marked, COUPON_NUMBER, () => ({ role: "noise" }));
}

export function dropPriceLabels(lines, { betOf, isTeam, roleOf }) {
    const cells = lines.flatMap((line) => line.cells.filter((_, index) => line.cells[index + 1]?.isSure));
    const words = cells.map(({ role, text }) => !role && LAST_WORD.exec(text)?.[0].toUpperCase());
    const prices = cellsOf(lines, "price").filter(({ isSure }) => isSure);
    const hasRoundLabels = prices.filter(({ label }) => /^[@Q]\W*$/.test(label)).length >= prices.length / 2;
    // After a pick, "x" is a multiplication sign and not a draw.
    const followsPick = (cell) => {
        const lineCells = lines.find((line) => line.cells.includes(cell)).cells;
        const previous = lineCells[lineCells.indexOf(cell) - 1];
        const bet = betOf([cell.text.slice(0, -2) || (previous && !previous.role ? previous.text : "")]);
        return isSound(bet) || (bet.hasPick && !bet.named);
    };
    const isMeaningless = (word) =>
        /^x$/i.test(word)
            ? cells.some(followsPick)
            : ["plain", "noise"].includes(roleOf(word).role) && !betOf([word]).hasPick && !isTeam(word);
    const isLabel = (word) =>
        word &&
        words.filter((other) => other === word).length >= Math.max(2, MIN_LABEL_RATIO * cells.length) &&
        isMeaningless(word);
    return mapFreeCells(lines, (cell, line) => {
        const isBeforeWrappedPrice =
            cell === line.cells.at(-1) && lines[lines.indexOf(line) + 1]?.cells[0]?.role === "price";
        const lastWord = cell.text.split(" ").at(-1);
        if (isBeforeWrappedPrice && (PRICE_LABEL.test(lastWord) || /^(?:at|\/)$/i.test(lastWord)))
            return pieceOf(cell, 0, cell.text.length - lastWord.length);
        const price = line.cells[line.cells.indexOf(cell) + 1];
        // The labels "@" and "Q" are often read as a zero or an "O".
        const isRoundLabel = /(?:^|\) )0$/.test(cell.text) || (hasRoundLabels && /^[0OQ]$/.test(lastWord));
        const mayBeOver =
            cell.text.length === 1 && /^(?:U\/O|O\/U) [\d.,]+$/.test(line.cells[line.cells.indexOf(cell) - 1]?.text);
        if (
            isRoundLabel &&
            !(mayBeOver && !hasRoundLabels) &&
            price?.isSure &&
            !price.label &&
            price.box.x - rightOf(cell.box) < cell.box.height
        )
            return pieceOf(cell, 0, cell.text.length - 1);
        const word = words[cells.indexOf(cell)];
        if (!isLabel(word)) return cell;
        const remainder = pieceOf(cell, 0, cell.text.length - word.length);
        // "SOST." after "O SUO" completes a phrase.
        const endsPhrase = remainder && roleOf(remainder.text).looseWords > roleOf(cell.text).looseWords;
        return endsPhrase ? cell : remainder;
    });
}
