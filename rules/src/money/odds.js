import { exact, toMoney } from "./exact.js";
import { decimalText, parseDecimal } from "./numbers.js";

export const SHORTEST_ODDS = 1.01;
export const LONGEST_ODDS = 100_000;

export const isOdds = (value) => Number.isFinite(value) && value >= SHORTEST_ODDS && value <= LONGEST_ODDS;

const fromFraction = (profit, stake) => (profit + stake) / stake;

function readPrice(text) {
    if (/^(evs|evens?)$/i.test(text)) return 2;
    const fraction = /^(\d+) ?\/ ?(\d+)$/.exec(text);
    if (fraction) return fromFraction(Number(fraction[1]), Number(fraction[2]));
    if (!/^[+−-]/.test(text)) return parseDecimal(text);
    const american = parseDecimal(text);
    if (!Number.isInteger(american) || Math.abs(american) < 100) return null;
    return american > 0 ? fromFraction(american, 100) : fromFraction(100, -american);
}

/**
 * A typed price as decimal odds: "1,85", "1.85", "17/20", "EVS", "+125". Else null.
 * The number is not rounded, so settlement gets the fraction back from it: keep it as it is.
 */
export function parseOdds(text) {
    const odds = readPrice(text.replace("@", "").trim());
    return isOdds(odds) ? odds : null;
}

/** Odds for display, cut to two decimals as slips print them: "6,46". */
export const oddsLabel = (odds, language) => decimalText(toMoney(exact(odds)).toFixed(2), language);

/** Odds for a text field: what parses back to the same price, so "1,85", but "2/7" for 1.2857…. */
export function oddsInputText(odds, language) {
    const decimals = [2, 3, 4].find((count) => Number(odds.toFixed(count)) === odds);
    if (decimals) return decimalText(odds.toFixed(decimals), language);
    const [numerator, denominator] = exact(odds);
    return `${numerator - denominator}/${denominator}`;
}
