import { holds, isWhole } from "./kinds.js";

/** The tokens of one bet. A reader takes those that it understands, and any left over count against it. */
export function bagOf(tokens) {
    const left = new Set(tokens.filter(({ kind }) => kind !== "filler" && kind !== "scored"));
    const takeIf = (test) => [...left].filter((token) => test(token) && left.delete(token));
    const take = (...kinds) => takeIf(({ kind }) => kinds.includes(kind));
    return {
        tokens,
        take,
        takeIf,
        has: (...kinds) => holds(tokens, ...kinds),
        takes: (...kinds) => take(...kinds).length > 0,
        values: (...kinds) => take(...kinds).map(({ value }) => value),
        leftOver: () => [...left],
    };
}

export const distinct = (values) => [...new Set(values)];

/** The value that all agree on. Null when there is none, or they disagree. */
export const agreed = (values) => (distinct(values).length === 1 ? values[0] : null);

/** "1", "X", "2", "1X", "12" or "X2" for a token that can stand for an outcome. */
export function signOf(token) {
    if (token.kind === "sign") return token.value;
    if (token.kind === "side") return token.value === "home" ? "1" : "2";
    return isWhole(token) && [1, 2, 12].includes(token.value) ? String(token.value) : null;
}

export const takeSigns = (bag) => bag.takeIf(signOf).map(signOf);

/** Two outcomes as a double chance: "X" and "1" are "1X". */
export const eitherOf = (signs) => [..."1X2"].filter((sign) => signs.join("").includes(sign)).join("");

/** Takes a kind of token only if all say the same, so that a bet on two halves or two teams is left over. */
export function takeAgreed(bag, kind) {
    const value = agreed(bag.tokens.filter((token) => token.kind === kind).map((token) => token.value));
    if (value !== null) bag.take(kind);
    return value;
}

/** A score or a range, also when it is printed "1 3" or "2:1". */
export function takePair(bag) {
    if (bag.has("pair")) return takeAgreed(bag, "pair");
    const numbers = bag.leftOver().filter(isWhole);
    const isPair = numbers.length === 2 && bag.tokens[bag.tokens.indexOf(numbers[0]) + 1] === numbers[1];
    return isPair
        ? bag
              .takeIf(isWhole)
              .map(({ value }) => value)
              .join("-")
        : null;
}

/** "At least 2" is Over 1.5, and "at most 2" is Under 2.5. */
export const takeLimits = (bag) => [
    ...bag.values("atLeast").map((count) => ({ pick: "over", line: count - 0.5 })),
    ...bag.values("atMost").map((count) => ({ pick: "under", line: count + 0.5 })),
];

/** The line. An Asian one may be printed as its two halves: "2.5, 3.0" is 2.75. */
export function lineAmong(values) {
    const [first, second, ...others] = distinct(values);
    if (second === undefined) return first ?? null;
    return others.length === 0 && Math.abs(first - second) === 0.5 ? (first + second) / 2 : null;
}
