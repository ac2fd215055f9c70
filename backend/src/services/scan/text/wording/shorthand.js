// Picks so short that they mean something only under their market.
import { holds, inSamePart } from "./kinds.js";

/** A token whose text matches `pattern` becomes `kind` and `value` when the bet has a token of `marketKind`. */
const SHORTHAND = [
    // "0" is a misread "O".
    { pattern: /^(0|pi[uù]|more|higher)$/i, marketKind: "overUnder", kind: "bound", value: "over" },
    { pattern: /^(meno|less|fewer|lower)$/i, marketKind: "overUnder", kind: "bound", value: "under" },
    { pattern: /^fuori$/i, marketKind: "result", kind: "sign", value: "2" },
    { pattern: /^nessun goa?l$/i, marketKind: "bothScore", kind: "both", value: "ng" },
    ...["doubleChance", "halfFull"].map((marketKind) => ({ pattern: /^pari$/i, marketKind, kind: "sign", value: "X" })),
    { pattern: /^multi$/i, marketKind: "pair", kind: "range" },
    { pattern: /^G$/, marketKind: "bothScore", kind: "both", value: "gg" },
    { pattern: /^P$/, marketKind: "oddEven", kind: "parity", value: "even" },
    { pattern: /^D$/, marketKind: "oddEven", kind: "parity", value: "odd" },
    { pattern: /^S$/, marketKind: "range", kind: "answer", value: "yes" },
    { pattern: /^[SY]$/, marketKind: "bothScore", kind: "answer", value: "yes" },
    { pattern: /^N$/, marketKind: "bothScore", kind: "answer", value: "no" },
    ...["result", "halfFull"].flatMap((marketKind) => [
        { pattern: /^H$/, marketKind, kind: "sign", value: "1" },
        { pattern: /^D$/, marketKind, kind: "sign", value: "X" },
        { pattern: /^A$/, marketKind, kind: "sign", value: "2" },
    ]),
    ...[..."1X2"].map((value) => ({
        pattern: new RegExp(`^(${value}H|H${value})$`),
        marketKind: "handicap",
        kind: "sign",
        value,
    })),
];

function standsAlone(token, index, tokens, marketKind) {
    const isBoundary = (neighbour) => !neighbour || ["plus", "slash"].includes(neighbour.kind);
    const next = inSamePart(tokens[index + 1]);
    const opensPick =
        token.opensPart ||
        token.lead.endsWith("(") ||
        isBoundary(tokens[index - 1]) ||
        tokens[index - 1].kind === marketKind;
    // "Più 2,5" carries its line.
    return opensPick && (isBoundary(next) || (token.text.length > 2 && ["number", "pair"].includes(next.kind)));
}

/** Where an outcome is picked already, "1H" is the first half. */
const picksOutcome = (tokens) =>
    holds(tokens, "side", "sign") ||
    tokens.some(({ text, lead }) => /^[12]$/.test(text) && !/^$|-$/.test(lead)) ||
    /^[12]$/.test(tokens[0].text);

export function expandShorthand(token, index, tokens) {
    const rule = SHORTHAND.find(({ pattern, marketKind }) => pattern.test(token.text) && holds(tokens, marketKind));
    if (
        !rule ||
        !standsAlone(token, index, tokens, rule.marketKind) ||
        (rule.kind === "sign" && token.kind !== "parity" && picksOutcome(tokens))
    )
        return token;
    return { ...token, kind: rule.kind, value: rule.value };
}
