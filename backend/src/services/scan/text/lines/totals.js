import { parseAmount } from "@novanta/rules/money/amounts.js";
import { parseOdds } from "@novanta/rules/money/odds.js";
import { carveAll, cellsOf, holds, mapFreeCells, overlap, pieceOf, textOf } from "./cells.js";
import { PRICE_LABEL } from "./prices.js";
import { readTotalLabel } from "./total-labels.js";

const CURRENCY = "(?:(?:\\bgh)?\\p{Sc}|euro?|gbp|usd|ngn)";
const RARER_CURRENCY = "(?:r|ksh|kes|ghs|tzs|ugx|aud|cad|chf)";
// A currency sign is often read as a letter.
const SIGN_BEFORE = `(?:\\(?${CURRENCY}\\)?|(?:e\\.|[efsn#]|${RARER_CURRENCY})(?=\\s?\\d))`;
const FIGURE =
    "(?!1x2(?![.,\\d]))[+]?\\d(?:[\\d.,/]|(?<=[\\d.,])(?<![.,]\\d\\d)o|(?<=[.,]) (?=\\d\\d\\b)| (?=[.,]?\\d{2,3}\\b))*";
const VALUE = `(?:${SIGN_BEFORE}[\\s:]*)?(?<figure>${FIGURE})(?:\\s?(?:${CURRENCY}|[ec](?!\\p{L})))?`;
const PERCENT = "\\(?\\+?(?<percent>\\d+(?:[.,]\\d+)?)\\s?%\\)?";
// "3 x £2.00" and "£2.00 each" are the stake of one combination.
const PER_UNIT =
    "(?<perUnit>\\s?(?:ea(?:ch)?|cad(?:auna|\\.)?|(?:per|a|/) ?(?:line|bet|colonna|comb(?:inazione|\\.)?))(?!\\p{L}))?";
const QUALIFIED_VALUE = `(?:(?<unitCount>\\d+) ?x ?(?!2(?![.,\\d])))?${VALUE}${PER_UNIT}`;
const LONE_VALUE = new RegExp(`^[@:=x+]?\\s?(?:${PERCENT}|${QUALIFIED_VALUE}(?: \\(\\D+)?)$`, "iu");
const MONEY = new RegExp(
    `${CURRENCY}\\s?\\d[\\d.,]*|(?<![\\d/])\\d[\\d.,]*\\s?${CURRENCY}(?![\\p{L}\\d])|^${RARER_CURRENCY} ?\\d+[.,]\\d\\d$|^\\d{1,3}(?:[.,]\\d{3})+[.,]\\d\\d$`,
    "giu",
);

const LABEL_WORD = "(?:[01]?\\p{L})+(?:0(?=[\\s:]|$))?(?!\\p{L})";
const WORD_START = new RegExp(LABEL_WORD, "gu");
const LABELLED_VALUE = new RegExp(
    `^(?<label>${LABEL_WORD}(?:[\\s.'(/+-]+${LABEL_WORD}){0,5}?)[\\s.:=@)]*(?:${PERCENT}[\\s:]*)?` +
        `(?:${QUALIFIED_VALUE}|${SIGN_BEFORE}?[%\\s.:=]*$)`,
    "iu",
);
/** In "Bet 559726" the number is the ticket's. */
const REFERENCE_NUMBER = /^#?\d{5,}$|\d{4}\//;
/** These also label a market or a price. */
const GENERIC_LABEL = /^(?:t[o0]t(?:ale?)?|scomm?(?:essa)?|somma|sum|prezzo|val(?:ore|ue)|due|gioc)$/i;
/** In "Wager: 4 Folds" and "Payout within 30 days" the number is no amount. */
const COUNTED_NOUN =
    /^[ -]?(?:fold|leg|bets|lines|selections|eventi|comb|days|months|years|hours|giorni|gg|mesi|anni)/i;
/** In "Unit stake (x3)" the number counts combinations. */
const UNIT_COUNT = /(?<=stake|puntata|importo) ?\(x ?\d+\)/i;
const PENCE = /(?<![\d.,])(\d?[05])p\b(?!\.m)/gi;

/** "Bet: 55.00" is a stake, but "bet365", "Bet: 1X2", "Giocata: 2" and "To Win 2nd Half" are not. */
const PICK_AFTER_LABEL = /^(?: ?\+)?\d{3}$|^\W*(?:(?:1|2|12)$|\d+(?:\s?[-/+(]|\s?(?!eur|gbp|usd|[ec]$)\p{L}))/iu;

function parseValue(field, { figure, percent, unitCount, perUnit }) {
    // "70 36" and "080" have lost a decimal separator, or are not amounts.
    const digits = /\d \d\d$|^0\d+$/.test(figure) ? null : figure?.replace(/o/gi, "0").replace(/ |[.,]$/g, "");
    const asAmount = digits && parseAmount(digits.replace("+", ""));
    const value = field === "totalOdds" && digits ? (parseOdds(digits) ?? asAmount) : asAmount;
    return {
        field: field === "stake" && (unitCount || perUnit) ? "unitStake" : field,
        value: value ?? null,
        ...(percent && { percent: parseAmount(percent) }),
    };
}

/** Whether `word` ends a phrase of a bet that starts in `textBefore`, as "Bet" does in "Draw No Bet finale". */
function continuesBet(textBefore, word, { roleOf }) {
    const { role, isOnePhrase } = roleOf(textBefore + word);
    return /\p{L}/u.test(textBefore) && role === "wording" && (isOnePhrase || /no bet$/i.test(textBefore + word));
}

/** Splits `cell` around each label of a total, taking the longest run of known words as the label. */
function splitAtTotals(cell, knowledge) {
    if (!cell) return [];
    for (const { index, 0: word } of cell.text.matchAll(WORD_START)) {
        const match = LABELLED_VALUE.exec(cell.text.slice(index));
        if (!match || REFERENCE_NUMBER.test(match.groups.figure) || GENERIC_LABEL.test(match.groups.label)) continue;
        const { field, isDistinctive, unknownWords, isGrandTotal } = readTotalLabel(match.groups.label);
        const [before, after] = [cell.text.slice(0, index), cell.text.slice(index + match.groups.label.length)];
        const isPromotion = field === "bonus" && /(?:\p{L}+ ){3}$/u.test(before);
        const mayBeOfBet = !isDistinctive && (/\p{L}/u.test(before) || PICK_AFTER_LABEL.test(after));
        if (!field || unknownWords.length > 0 || mayBeOfBet || isPromotion) continue;
        // "Rimborso con X" is a market, not a refund.
        const isMarket = field === "ignored" && knowledge.betOf([match.groups.label]).market === "draw_no_bet";
        if (isMarket || continuesBet(before, word, knowledge)) continue;
        const end = index + match[0].length;
        if (COUNTED_NOUN.test(cell.text.slice(end)) && /^\d+$/.test(match.groups.figure)) continue;
        const total = {
            ...pieceOf(cell, index, end),
            role: "total",
            isGrandTotal,
            isDistinctive,
            ...parseValue(field, match.groups),
        };
        return [
            ...splitAtTotals(pieceOf(cell, 0, index), knowledge),
            total,
            ...splitAtTotals(pieceOf(cell, end), knowledge),
        ];
    }
    return [cell];
}

const isValue = (cell) =>
    Boolean(cell) && !cell.role && LONE_VALUE.test(cell.text) && !REFERENCE_NUMBER.test(cell.text);

/** Whether `cell` is a stain or a remnant of a leader: a few non-digits, or doubtful text with no amount in it. */
const isStrayText = (cell) => /^\D{1,3}$/.test(cell.text) || (cell.doubts.length > 0 && !/\d[.,]\d\d/.test(cell.text));

/** Returns the cells of `label`'s value: the next on its line, or else the nearest straight below or above it. */
function findValueCells(label, lines, row) {
    const { cells } = lines[row];
    const previous = cells[cells.indexOf(label) - 1];
    // "£10.00 Stake" has its value first.
    if (cells.at(-1).value === null && isValue(previous) && previous.text.search(MONEY) >= 0) return [previous];
    const followingCells = cells.slice(cells.indexOf(label) + 1);
    const rest = followingCells.filter((cell) => !isStrayText(cell) || cell === followingCells.findLast(isValue));
    if (isValue(rest[0])) return rest.slice(0, rest[0].text.includes("%") && isValue(rest[1]) ? 2 : 1);
    const isUnread = rest[0] && (rest[0].role === "blur" || (!rest[0].role && /\d[.,]\d\d/.test(rest[0].text)));
    if (label.field === "ignored" || isUnread) return [];
    // A narrow receipt wraps the amount to the right of the next line.
    const [wrapped, ...otherCells] = lines[row + 1]?.cells ?? [];
    // With a spare amount above the label, each amount may be on the line before its own.
    const mayLackCurrency =
        label.isDistinctive && /[.,]\d\d$/.test(wrapped?.text) && !isValue(lines[row - 1]?.cells[0]);
    if (
        cells.length === 1 &&
        otherCells.length === 0 &&
        isValue(wrapped) &&
        wrapped.box.x > label.box.x &&
        !overlap(wrapped, label) &&
        (wrapped.text.search(MONEY) >= 0 || mayLackCurrency)
    )
        return [wrapped];
    const distance = ({ box }) => Math.abs(box.y + box.height / 2 - label.box.y - label.box.height * 0.6);
    // A cell in another column can form a line of its own between a label and its value.
    const findAlignedLine = (step) =>
        [lines[row + step], lines[row + 2 * step]].find((line) => line?.cells.some((cell) => overlap(cell, label)));
    const isHeaderRow = cellsOf([lines[row]], "total").length > 2;
    // Above a bare "Bet" or "Giocata" may be the last leg's price or pick.
    return [findAlignedLine(1), /^bet$|^(?:giocata|scommessa)\b/i.test(label.text) ? undefined : findAlignedLine(-1)]
        .filter((line, index) =>
            line?.cells.every(
                (cell) =>
                    (isHeaderRow && index === 0) ||
                    isValue(cell) ||
                    cell.role === "value" ||
                    (!/\d/.test(cell.text) && cell.box.x > label.box.x),
            ),
        )
        .flatMap((line) => line.cells.filter((cell) => isValue(cell) && overlap(cell, label)))
        .filter((cell) => distance(cell) < 3 * Math.max(cell.box.height, label.box.height))
        .sort((a, b) => distance(a) - distance(b))
        .slice(0, 1);
}

/** Beside "Stake" or "Returns", a bare "Odds" is the price of the whole slip. */
function markBareOdds(lines) {
    const hasLabel = (line) =>
        cellsOf([line], "total").some(
            ({ field, isDistinctive }) =>
                field === "potentialReturn" || (isDistinctive && !["ignored", "balance"].includes(field)),
        );
    const isFooter = (line) => hasLabel(line) && line.cells.filter(({ role }) => !role).length === 1;
    return mapFreeCells(lines, (cell, line) =>
        PRICE_LABEL.test(cell.text) && isFooter(line)
            ? { ...cell, role: "total", field: "totalOdds", value: null }
            : cell,
    );
}

const AMOUNT_LINE = new RegExp(`^(?<label>\\p{L}\\D*?)[\\s.:=]*${VALUE}\\W*$`, "iu");
const MAX_UNKNOWN_WORD_COUNT = 3;

/**
 * Marks an amount whose label has unknown words, such as "Importo venduto", or is generic.
 * It needs other evidence: a currency, an adjacent total, or a round amount after the last price.
 */
function markInferredTotals(lines, { isTeam, roleOf }) {
    const lastValueRow = lines.findLastIndex((line) => line.cells.some(isValue) && !holds(line, "total"));
    const hasStake = cellsOf(lines, "total").some(({ field }) => field === "stake");
    return lines.map((line, row) => {
        const text = textOf(line.cells);
        const { groups } = (line.cells.every(({ role }) => !role) && AMOUNT_LINE.exec(text)) || {};
        if (!groups) return line;
        const isGeneric = GENERIC_LABEL.test(groups.label);
        const { field, unknownWords } = readTotalLabel(isGeneric ? "stake" : groups.label);
        const isOfLeg = (word) => isTeam(word) || roleOf(word).role === "wording";
        if (!field || unknownWords.length > MAX_UNKNOWN_WORD_COUNT || unknownWords.some(isOfLeg)) return line;
        const hasCurrency = text.search(MONEY) >= 0;
        const isBesideTotals = [lines[row - 1], lines[row + 1]].some((other) => other && holds(other, "total"));
        const isFinalStake =
            field === "stake" && (isGeneric || !hasStake) && row >= lastValueRow && /[.,][05]0$/.test(groups.figure);
        const isInFooter =
            isBesideTotals && !isGeneric && !(hasStake && field === "stake") && /[.,]\d\d$/.test(groups.figure);
        if (!hasCurrency && !isFinalStake && !isInFooter) return line;
        const doubts = line.cells.flatMap((cell) => cell.doubts);
        const total = {
            text,
            box: line.box,
            doubts,
            role: "total",
            isInferred: true,
            isUncertain: unknownWords.length > 0,
            ...parseValue(field === "bonus" ? "unassigned" : field, groups),
        };
        return { ...line, cells: [total] };
    });
}

/** "To win" with no amount beside or below it is a market, and "Bet" above "Builder" is a wrapped heading. */
function isPartOfLeg(cell, line, lines) {
    if (!/^(?:to win|bet)$/i.test(cell.text)) return false;
    const cellBelow = lines[lines.indexOf(line) + 1]?.cells.find((other) => overlap(cell, other));
    if (/^bet$/i.test(cell.text)) return /^builder/i.test(cellBelow?.text);
    return !isValue(cellBelow) && !isValue(line.cells[line.cells.indexOf(cell) + 1]);
}

/** Marks labelled sums as "total" cells with a `field` and a `value`, and other sums of money as "money". */
export function markTotals(lines, knowledge) {
    const convertPence = (text) => text.replace(PENCE, (_, pence) => `£${(pence / 100).toFixed(2)}`);
    const splitLines = mapFreeCells(lines, (cell, line) =>
        isPartOfLeg(cell, line, lines)
            ? cell
            : splitAtTotals({ ...cell, text: convertPence(cell.text).replace(UNIT_COUNT, "") }, knowledge),
    );
    const labelled = markInferredTotals(markBareOdds(splitLines), knowledge);
    labelled.forEach(({ cells }, row) => {
        for (const label of cells.filter(({ role, value }) => role === "total" && value === null)) {
            const valueCells = findValueCells(label, labelled, row);
            // A fraction beside the label of an amount is a leg's price.
            if (label.field !== "totalOdds" && valueCells.some(({ text }) => /\d\/\d/.test(text))) continue;
            for (const cell of valueCells) {
                Object.assign(label, parseValue(label.field, LONE_VALUE.exec(cell.text).groups), {
                    doubts: cell.doubts,
                });
                cell.role = "value";
            }
        }
    });
    return carveAll(labelled, MONEY, ([text]) => ({ role: "money", value: parseAmount(text) }));
}
