// Each reader takes a row and a column. It gives null for an empty cell, and throws a RowFault for one it cannot read.
import { HOUR_MS, addDays, romeOffset } from "@novanta/rules/days.js";
import { parseAmount, toCents } from "@novanta/rules/money/amounts.js";
import { parseDecimal } from "@novanta/rules/money/numbers.js";
import { parseOdds } from "@novanta/rules/money/odds.js";
import { readTime } from "../../import/dates.js";
import { ANSWERS, OUTCOMES, TYPES } from "../words.js";
import { RowFault } from "./faults.js";

const AMBIGUOUS = Symbol("ambiguous");
const CURRENCIES = { EUR: /€|(?<![a-z])euro?(?![a-z])/i, GBP: /£|gbp/i, USD: /\$|usd/i };
const TIME = /(?:,?\s+|T)(\d{1,2}[:.]\d{2}(?:[:.](\d{2}))?(?:\s*[ap]\.?m\.?)?)$/i;
const ZONED = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const EARLIEST_DAY = "1990-01-01";

const reader = (parse) => (row, column) => {
    if (!row.cells[column]) return null;
    const value = parse(row.cells[column], row.sheet);
    if (value === AMBIGUOUS) throw new RowFault("ambiguous", row, column);
    if (value == null) throw new RowFault("unreadable", row, column);
    return value;
};

export const currencyIn = (text = "") => Object.keys(CURRENCIES).find((code) => CURRENCIES[code].test(text));

/** A formula leaves returns such as 6,475, so the sheet's decimal mark decides whether three digits are thousands. */
function magnitudeOf(text, decimalMark) {
    const [, mark] = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text) ?? [];
    if (!mark) return parseAmount(text) ?? parseDecimal(text);
    if (!decimalMark || (mark === decimalMark && text.endsWith("0"))) return AMBIGUOUS;
    return mark === decimalMark ? parseDecimal(text) : parseAmount(text);
}

function parseMoney(text, { decimalMark }) {
    const bare = text.replace(CURRENCIES[currencyIn(text)] ?? "", "").replace(/\s/g, "");
    const unsigned = bare.replace(/^[-−–+]|-$|^\((.*)\)$/, "$1");
    const amount = magnitudeOf(unsigned, decimalMark);
    if (typeof amount !== "number") return amount;
    const isLoss = unsigned !== bare && !bare.startsWith("+");
    return (isLoss ? 0 - toCents(amount) : toCents(amount)) / 100;
}

function romeInstant(text, readDay) {
    const [clock = "", time = "12:00", seconds = "00"] = TIME.exec(text) ?? [];
    const day = readDay(text.slice(0, text.length - clock.length).replace(/^(\d{5})[.,]\d+$/, "$1"));
    if (addDays(day, 0) !== day) return null;
    const wallClock = Date.parse(`${day}T${readTime(time)}:${seconds}Z`);
    return new Date(wallClock - romeOffset(wallClock - 2 * HOUR_MS) * 60_000);
}

function parseInstant(text, { readDay }) {
    try {
        const instant = ZONED.test(text) ? new Date(text) : romeInstant(text, readDay);
        return instant >= new Date(EARLIEST_DAY) ? instant : null;
    } catch {
        return null;
    }
}

/** V and P are vinta and persa in an Italian sheet. Beside W and L, V is void and P may be push or pending. */
function parseOutcome(text, { outcomeWords, headings }) {
    const letter = text.toLowerCase();
    if (letter === "n") return outcomeWords.has("y") ? "lost" : AMBIGUOUS;
    if (letter !== "v" && letter !== "p") return OUTCOMES.read(text);
    if (outcomeWords.has("w") || outcomeWords.has("l")) return letter === "v" ? "void" : AMBIGUOUS;
    const isItalian = /^(esito|risultato|stato|v)/i.test(headings.result ?? headings.status);
    if (!isItalian && !(outcomeWords.has("v") && outcomeWords.has("p"))) return AMBIGUOUS;
    return letter === "v" ? "won" : "lost";
}

/** "2/3", or each size with its stake as an export writes them. */
function parseSystem(text) {
    const systemSizes = [...text.matchAll(/(\d{1,2}): ?([\d.,]+)/g)].map(([, k, stake]) => ({ k, stake }));
    const [, systemK] = /^(\d+) ?(?:\/|su|of) ?\d+$/i.exec(text) ?? [];
    return systemK || systemSizes.length > 0 ? { systemK, systemSizes } : null;
}

export const readMoney = reader(parseMoney);
export const readOdds = reader(parseOdds);
export const readInstant = reader(parseInstant);
export const readOutcome = reader(parseOutcome);
export const readSystem = reader(parseSystem);
export const readType = reader(TYPES.read);
export const readFlag = reader(ANSWERS.read);
export const readCurrency = reader((text) => currencyIn(text) ?? /^[A-Z]{3}$/.exec(text.toUpperCase())?.[0]);
