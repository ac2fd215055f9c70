export const DEFAULT_CURRENCY = "EUR";
export const LARGEST_AMOUNT = 100_000_000;

const CURRENCY_MARK = /^(?:[€£$]|eur|gbp|usd)|(?:[€£$]|euro?|gbp|usd)$/gi;
const AMOUNT = /^(\d*|[1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

export const toCents = (amount) => Math.round(amount * 100);

export const sumAmounts = (amounts) => amounts.reduce((cents, amount) => cents + toCents(amount), 0) / 100;

/** Whole cents from zero up, allowing for the dust that floating point leaves on a sum such as 0.1 + 0.2. */
export const isAmount = (value) =>
    Number.isFinite(value) && value >= 0 && value <= LARGEST_AMOUNT && Math.abs(toCents(value) - value * 100) < 1e-5;

/**
 * A typed amount in either language: "2,50", "2.50", "€ 1.234,56", "1,234.56". Else null.
 * Money has two decimals at most, so three digits after a mark are thousands.
 */
export function parseAmount(text) {
    const bare = text.trim().replace(CURRENCY_MARK, "").trim();
    const [, whole, thousandsMark, decimalMark, decimals] = AMOUNT.exec(bare) ?? [];
    if ((!whole && !decimals) || (thousandsMark && thousandsMark === decimalMark)) return null;
    return Number(`0${whole.replace(/\D/g, "")}.${decimals ?? ""}`);
}
