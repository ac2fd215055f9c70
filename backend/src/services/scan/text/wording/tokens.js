// Cuts a text into the cheapest run of known phrases, numbers, team names and unknown words.
import { LEXICON } from "./lexicon.js";
import { mendSpelling } from "./spelling.js";
import { streamOf } from "./stream.js";

const COST = { token: 1, team: 1.5, lookalike: 0.6, straySpace: 1.5, unknown: 3, brokenWord: 3, brokenNumber: 9 };
const LOOKALIKES = { 0: "o", 1: "il", 5: "s", 6: "g", l: "1i", i: "1l" };
const MOST_TEAM_WORDS = 5;

const NUMBERS = [
    ["filler", /\d{1,2}esiti/y],
    ["pair", /(\d{1,2}|o)-(\d{1,2}|o)/y],
    ["pair", /(\d)-(\d)/y],
    ...[/\d/y, /\d+(\.\d+)?/y, /[\dol][\do]?\.[05]/y, /[\dol]\d?\.[27]5/y].map((pattern) => ["number", pattern]),
];

const trie = {};
for (const entry of LEXICON) {
    let node = trie;
    for (const word of entry.phrase.split(" ")) {
        for (const char of word) node = node[char] ??= {};
        node.endsWord = true;
    }
    node.entry ??= entry;
}

function phrasesAt(steps, from) {
    const found = [];
    function walk(node, to, cost, exact) {
        if (node.entry && exact) found.push({ kind: node.entry.kind, value: node.entry.value, to, cost });
        const step = steps[to];
        if (!step) return;
        const gap = to > from && step.gap;
        // A phrase may wrap onto the next line, but a figure there is a pick of its own.
        if (gap === "line" && [step, steps[to - 1]].some(({ isLetter, isSymbol }) => !isLetter && !isSymbol)) return;
        const isStray = gap === "line" || (gap && !node.endsWord && !step.isSymbol && !steps[to - 1].isSymbol);
        const price = cost + (isStray ? COST.straySpace : 0);
        if (node[step.char]) walk(node[step.char], to + 1, price, true);
        // A lone letter after a word is an initial: "KONATE I. MARCATORE" is not "1 MARCATORE".
        if (to === from && step.isLetter && step.gap === "space" && steps[to + 1]?.gap) return;
        for (const char of LOOKALIKES[step.char] ?? "") {
            if (node[char]) walk(node[char], to + 1, price + COST.lookalike, exact);
        }
    }
    walk(trie, from, COST.token, false);
    return found;
}

function numbersAt(steps, chars, from) {
    return NUMBERS.flatMap(([kind, pattern]) => {
        pattern.lastIndex = from;
        const [printed] = pattern.exec(chars) ?? [];
        const to = from + printed?.length;
        const isSplit = (step, index) => step.gap && /^[\dol]{2}$/.test(printed.slice(index, index + 2));
        if (!printed || steps.slice(from + 1, to).some(isSplit)) return [];
        const digits = printed.replaceAll("o", "0").replace("l", "1");
        const cost = COST.token + (digits === printed ? 0 : COST.lookalike);
        return { kind, value: kind === "number" ? Number(digits) : digits, to, cost };
    });
}

function wordEnd(steps, from) {
    let to = from + 1;
    while (steps[to] && !steps[to].gap) to++;
    return to;
}

function unknownAt(steps, from, text) {
    const { isLetter, gap, at } = steps[from];
    const isInitial = isLetter && gap && /[.'’´`]/.test(text[at + 1] ?? "") && steps[from + 1]?.char !== ".";
    const words = Array.from({ length: Math.min(wordEnd(steps, from) - from, 30) }, (_, index) => ({
        kind: "word",
        to: from + index + 1,
        cost: COST.unknown + index + 1,
    }));
    return isInitial ? [{ kind: "initial", to: from + 1, cost: COST.token - 0.1 }, ...words] : words;
}

function teamsAt(steps, from, text, sideOf) {
    if (!sideOf || !steps[from].gap) return [];
    const found = [];
    for (let to = from + 1, words = 0; to <= steps.length && words < MOST_TEAM_WORDS; to++) {
        const next = steps[to];
        if (next && !next.gap && (next.isLetter || !steps[to - 1].isLetter)) continue;
        const value = sideOf(text.slice(steps[from].at, steps[to - 1].at + 1));
        if (value) found.push({ kind: "side", value, isName: true, to, cost: COST.team });
        if (next?.gap === "line" || "/+".includes(next?.char)) break;
        words++;
    }
    return found;
}

/** What it costs to cut the text before step `at`, for a token of this kind and length. */
function cutCost(steps, at, kind, length) {
    const [before, after] = [steps[at - 1], steps[at]];
    if (!after || after.gap) return 0;
    if (before.isLetter && after.isLetter) return kind !== "word" && length >= 4 ? 1 : COST.brokenWord;
    if (before.char === "." || after.char === ".") return COST.brokenNumber;
    if (before.char === "-" || after.char === "-") return 0.2;
    if (kind === "word") return 1;
    return before.isLetter || after.isLetter ? 0.2 : 0.5;
}

function cheapestPath(steps, text, sideOf) {
    const chars = steps.map(({ char }) => char).join("");
    const best = [{ total: 0 }];
    for (let from = 0; from < steps.length; from++) {
        const options = [
            ...phrasesAt(steps, from),
            ...numbersAt(steps, chars, from),
            ...teamsAt(steps, from, text, sideOf),
            ...(chars[from] === "-" ? [{ kind: "filler", to: from + 1, cost: 0 }] : unknownAt(steps, from, text)),
        ];
        for (const option of options) {
            const { kind, to, cost } = option;
            const cuts = cutCost(steps, from, kind, to - from) + cutCost(steps, to, kind, to - from);
            const total = best[from].total + cost + cuts;
            if (total < (best[to]?.total ?? Infinity)) best[to] = { option, from, total };
        }
    }
    const path = [];
    for (let to = steps.length; to > 0; to = best[to].from) path.unshift({ ...best[to].option, from: best[to].from });
    return path;
}

/**
 * Tokens `{ kind, value, text, lead, opensPart }`. `lead` is what stands between a token and the one before, and a
 * part is a line or what follows a colon. `sideOf(text)` says which of the match's teams a text names.
 */
export function tokenise(printed, sideOf) {
    const text = mendSpelling(printed);
    const steps = streamOf(text);
    return cheapestPath(steps, text, sideOf).map(({ kind, value, isName, from, to }) => ({
        kind,
        value,
        isName,
        text: text.slice(steps[from].at, steps[to - 1].at + 1),
        lead: text.slice(from && steps[from - 1].at + 1, steps[from].at),
        opensPart: steps[from].gap === "line",
    }));
}
