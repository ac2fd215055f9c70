// Picks so short that they mean something only under their market.
import { holds, inSamePart } from "./kinds.js";

const withHandicap = (sign) => ({ printed: [`${sign}H`, `H${sign}`], under: "handicap", kind: "sign", value: sign });

const SHORTHAND = [
    // A misread O.
    { printed: ["0"], under: "overUnder", kind: "bound", value: "over" },
    { printed: ["G"], under: "bothScore", kind: "both", value: "gg" },
    { printed: ["P"], under: "oddEven", kind: "parity", value: "even" },
    { printed: ["D"], under: "oddEven", kind: "parity", value: "odd" },
    { printed: ["S"], under: "range", kind: "answer", value: "yes" },
    ...[..."1X2"].map(withHandicap),
];

function standsAlone(token, index, tokens) {
    const after = inSamePart(tokens[index + 1]);
    return (token.opensPart || tokens[index - 1].kind === "plus") && (!after || after.kind === "plus");
}

/** Where an outcome is picked already, "1H" is the first half. */
const picksOutcome = (tokens) =>
    holds(tokens, "side", "sign") ||
    tokens.some(({ text, lead }) => /^[12]$/.test(text) && !/^$|-$/.test(lead)) ||
    /^[12]$/.test(tokens[0].text);

export function spellOut(token, index, tokens) {
    const short = SHORTHAND.find(({ printed, under }) => printed.includes(token.text) && holds(tokens, under));
    if (!short || !standsAlone(token, index, tokens) || (short.kind === "sign" && picksOutcome(tokens))) return token;
    return { ...token, kind: short.kind, value: short.value };
}
