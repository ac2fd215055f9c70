// Joins whole numbers with the words that make a limit or a range of them.
import { holds, inSamePart, isGoals, isWhole } from "./kinds.js";

/** In "2+ Shots" the plus means "or more". In "1+GOAL" it joins two picks. */
function meansOrMore(tokens, index) {
    const [plus, next] = [tokens[index], inSamePart(tokens[index + 1])];
    if (plus?.kind !== "plus" || plus.opensPart) return false;
    if (next?.kind === "goal") return holds(tokens, "words", "scores", "scorer");
    return next
        ? ["count", "scorer", "filler", "words", "player", "keeper", "substitute"].includes(next.kind)
        : !plus.lead;
}

/** The word that makes a limit of the whole number at `index`: "at least 2", "2+" or "2 goals or fewer". */
function limiterOf(tokens, index) {
    const [before, , next, second] = [-1, 0, 1, 2].map((offset) => tokens[index + offset]);
    if (["leastOf", "mostOf"].includes(before?.kind)) return before;
    const suffix = ["count", "goal"].includes(next?.kind) ? second : next;
    if (["orMore", "orFewer"].includes(suffix?.kind)) return suffix;
    return meansOrMore(tokens, index + 1) ? next : null;
}

export function joinLimits(tokens) {
    const limiters = tokens.map(
        (token, index) => (isWhole(token) || token.kind === "numeral") && limiterOf(tokens, index),
    );
    return tokens.flatMap((token, index) => {
        if (!limiters[index]) return limiters.includes(token) ? [] : token;
        const kind = ["mostOf", "orFewer"].includes(limiters[index].kind) ? "atMost" : "atLeast";
        const first = limiters[index] === tokens[index - 1] ? limiters[index] : token;
        return { ...first, kind, value: token.value };
    });
}

/** Merges the first range into a `pair` token: "between 1 and 3", "1 to 3", "da 1 a 3", "2 or 3 goals", "Multigol 1/3". */
export function joinRange(tokens) {
    const startIndex = tokens.findIndex((low, index) => {
        const [previous, , separator, high, next] = [-1, 0, 1, 2, 3].map((offset) => tokens[index + offset]);
        if (!isWhole(low) || !isWhole(high)) return false;
        if (/^(to|a)$/i.test(separator.text)) return true;
        if (separator.kind === "slash") return holds(tokens, "range") && !holds(tokens, "plus", "and", "pair");
        if (separator.kind === "and") return previous?.kind === "between";
        return (
            ["or", "overOrOr"].includes(separator.kind) &&
            high.value === low.value + 1 &&
            (next ? isGoals(next) : low.opensPart && tokens.some(({ value }) => value === "goals"))
        );
    });
    if (startIndex < 0) return tokens;
    const [low, , high] = tokens.slice(startIndex);
    return tokens.toSpliced(startIndex, 3, { ...low, kind: "pair", value: `${low.value}-${high.value}` });
}
