// What a slip says of itself as a whole.
import { reconcileTotals } from "./arithmetic.js";
import { anywhere, cellsOf, holds, textOf } from "./lines/cells.js";
import { PRICE_LABEL } from "./lines/prices.js";

const CURRENCIES = { EUR: /€|\beur\b|\d\s?euro/i, GBP: /£|\bgbp/i, USD: /\$\s?\d|\busd/i, NGN: /₦|\bngn/i };
const FREE_BET = anywhere(
    `(?:free bet(?: stake| used| applied)|bet credits? used|^free bet|free bet\\)|(?:giocata|scommessa) gratuita)
    (?!\\D*(?:0[.,]00|no$|available|balance|disponibile))`,
);
const ITALIAN = anywhere("quota|puntata|importo|vincita|esito|calcio|giocato|multipla|singola|tempo");
/** A return that is a multiple of this is the bookmaker's limit, and says nothing of the prices. */
const PAYOUT_LIMIT_STEP = 5_000;

const isClear = ({ value, doubts, field, isUncertain }) =>
    value !== null && !(isUncertain && field === "stake") && !doubts.some((word) => /\d/.test(word));
const isPayoutLimit = ({ field, value }) => field === "potentialReturn" && value > 0 && value % PAYOUT_LIMIT_STEP === 0;
const getPriority = ({ isAside, isInferred, isGrandTotal }) => (isAside || isInferred ? 0 : isGrandTotal ? 2 : 1);

function legCountOf(lines) {
    const counts = cellsOf(lines, "terms").map(
        (terms) =>
            terms.cover?.legs ??
            (terms.isSize ? terms.ratio?.[1] : null) ??
            terms.legCount ??
            (terms.isMultiple && terms.text.includes("(") ? terms.count : null),
    );
    return Math.max(0, ...counts.filter(Boolean)) || null;
}

/** Whether a stake or return label recurs with another value, and with a price between the two. */
function hasSeveralBets(lines) {
    const cells = cellsOf(lines, "total", "price", "match");
    const getLabel = ({ field, text, isAside }) => field + (isAside ? "" : text.replace(/\P{L}/gu, "").toLowerCase());
    const amounts = cells.filter((cell) => ["stake", "potentialReturn"].includes(cell.field) && isClear(cell));
    const hasLegBetween = (first, second) =>
        cells.slice(cells.indexOf(first), cells.indexOf(second)).some(({ role }) => role !== "total");
    return amounts.some((first) =>
        amounts.some(
            (second) =>
                getLabel(first) === getLabel(second) && first.value !== second.value && hasLegBetween(first, second),
        ),
    );
}

/** An amount beside a size is that size's, but "Sistema 2/3" may also head the only stake of the slip. */
function listSlipTotals(lines) {
    const getLinesWithout = (isSize) => lines.filter((line) => !cellsOf([line], "terms").some(isSize));
    const totals = cellsOf(
        getLinesWithout(({ k, ratio }) => k || ratio),
        "total",
    );
    return totals.some(({ field }) => field === "stake")
        ? totals
        : cellsOf(
              getLinesWithout(({ k }) => k),
              "total",
          );
}

/** Whether a "terms" cell is like "3 bets x £2.00". Beside "Treble", a bare number may be the price. */
const holdsUnitStake = (cell) =>
    !cell.isSize &&
    cell.combinations &&
    cell.amounts.length === 1 &&
    (!cell.isFold || /[€£$]/.test(cell.text)) &&
    isClear(cell);

/** A stake in an input box has no decimals, so it was taken for a pick or a code. */
const listFooterIntegers = (lines) =>
    cellsOf(lines.slice(lines.findLastIndex((line) => holds(line, "match")) + 1), "mark", "noise", "plain").flatMap(
        ({ text }) => /(?<=^|\p{L}:? )\d{1,5}$/u.exec(text)?.map(Number) ?? [],
    );

function readLabelledTerms(lines) {
    const sums = listSlipTotals(lines);
    const all = (field) =>
        sums
            .filter((cell) => cell.field === field && cell.value !== null && !isPayoutLimit(cell))
            .sort((a, b) => getPriority(b) - getPriority(a) || Boolean(b.isDistinctive) - Boolean(a.isDistinctive));
    const sum = (field) => all(field).find(isClear)?.value ?? null;
    // A currency sign is often lost, so in "Double 10,00" a round figure may be the stake.
    const mayBeStake = ({ isAside, text }) => isAside && /^[^@]*[.,][05]0$/.test(text) && !all("stake").length;
    const texts = lines.map(({ cells }) => textOf(cells));
    const says = (pattern) => texts.some((text) => text.search(pattern) >= 0);
    const labelledStakes = all("stake").filter(({ isInferred }) => !isInferred);
    const terms = cellsOf(lines, "terms");
    const unitStake = sum("unitStake") ?? terms.find(holdsUnitStake)?.amounts[0] ?? null;
    const hasSeveralStakedSizes = terms.filter(({ isSize, amounts }) => isSize && amounts.length > 0).length > 1;
    const isOneCombination =
        terms.some(({ combinations }) => combinations === 1) &&
        !terms.some(({ isSize, combinations }) => isSize || combinations > 1);
    return {
        stake: sum("stake") || (isOneCombination ? unitStake : null),
        isStakeInferred: Boolean(all("stake").find(isClear)?.isInferred),
        mayStakeBePayout: /paid|pagat/i.test(all("stake").find(isClear)?.text),
        inferredStakes: all("stake")
            .filter(({ isInferred }) => isInferred)
            .map(({ value }) => value),
        clearStakes: labelledStakes.filter(isClear).map(({ value }) => value),
        unclearStake: all("stake")[0]?.value ?? null,
        stakes: labelledStakes
            .filter((cell) => getPriority(cell) === getPriority(labelledStakes.at(-1)))
            .map(({ value }) => value),
        unitStake,
        totalOdds: all("totalOdds").every(mayBeStake) ? null : sum("totalOdds"),
        isTotalLabelled: all("totalOdds").every(({ isAside, text }) => !isAside && !PRICE_LABEL.test(text)),
        hasSeveralBets: hasSeveralBets(lines),
        bonus: sum("bonus") || null,
        bonusPercent: sums.find(({ field, percent }) => field === "bonus" && percent)?.percent ?? null,
        potentialReturn: sum("potentialReturn") || null,
        returns: all("potentialReturn")
            .filter(isClear)
            .map(({ value }) => value)
            .filter(Boolean),
        unlabelled: [
            ...[...all("unassigned"), ...all("ignored"), ...all("stake").filter(({ isUncertain }) => isUncertain)].map(
                ({ value }) => value,
            ),
            ...cellsOf(lines, "money", "price").map(({ value }) => value),
            ...terms.flatMap(({ amounts, isSize }) => (isSize && hasSeveralStakedSizes ? [] : amounts)),
            ...listFooterIntegers(lines),
        ],
        legCount: legCountOf(lines),
        currency: Object.keys(CURRENCIES).find((code) => says(CURRENCIES[code])) ?? null,
        freeBet: says(FREE_BET),
        isBoosted: says(/boost|maggiorat/i),
        isCashedOut: says(/cashed out|incassat[ao]/i),
        isItalian: says(ITALIAN),
        isSettled: cellsOf(lines, "settled").some(({ text }) => !/settled/i.test(text)),
    };
}

/** Returns the totals and terms that `lines` print. Given the slip's `legs`, it also finds totals under unknown labels. */
export const readPrinted = (lines, legs = []) => reconcileTotals(readLabelledTerms(lines), legs);
