// Exact fractions of BigInts, `[numerator, denominator]`. Decimals would not do: a price of 1/3 and a stake
// shared by three combinations have no decimal form, and both must pay to the cent.

export const ZERO = [0n, 1n];
export const ONE = [1n, 1n];
export const HALF = [1n, 2n];

const PLAIN_DECIMAL = /^(\d+)(?:\.(\d{1,9}))?$/;
const MOST_TERMS = 40;
const DIGITS_KEPT = 20;

function greatestDivisor(first, second) {
    while (second !== 0n) [first, second] = [second, first % second];
    return first;
}

/** The simplest fraction that rounds to the number, by continued fractions. */
function simplestFraction(number) {
    let [before, last] = [ZERO, [1n, 0n]];
    let rest = number;
    for (let term = 0; term < MOST_TERMS && Number.isFinite(rest); term += 1) {
        const whole = BigInt(Math.floor(rest));
        [before, last] = [last, [whole * last[0] + before[0], whole * last[1] + before[1]]];
        if (Math.abs(Number(last[0]) / Number(last[1]) - number) <= 2 * Number.EPSILON * number) break;
        rest = 1 / (rest - Math.floor(rest));
    }
    return last;
}

/** What a number of zero or more stands for: 1.85 is 185/100, and 1.3333333333333333 is 4/3. */
export function exact(number) {
    const [, whole, decimals = ""] = PLAIN_DECIMAL.exec(String(number)) ?? [];
    return whole ? [BigInt(whole + decimals), BigInt(10 ** decimals.length)] : simplestFraction(number);
}

export const times = ([a, b], [c, d]) => [a * c, b * d];

export const dividedBy = (value, [c, d]) => times(value, [d, c]);

export function plus([a, b], [c, d]) {
    const common = greatestDivisor(b, d);
    return [a * (d / common) + c * (b / common), (b / common) * d];
}

export const minus = (value, [c, d]) => plus(value, [-c, d]);

export const sum = (values) => values.reduce(plus, ZERO);

export const product = (values) => values.reduce(times, ONE);

export const toNumber = ([a, b]) => Number(`${BigInt(`${a}${"0".repeat(DIGITS_KEPT)}`) / b}e-${DIGITS_KEPT}`);

/** An amount of money: cut, never rounded up, to the cent. */
export const toMoney = ([a, b]) => Number((a * 100n) / b) / 100;
