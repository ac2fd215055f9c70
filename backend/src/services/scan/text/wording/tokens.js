// Cuts a text into the cheapest run of known phrases, numbers, team names and unknown words.
import { LEXICON } from "./lexicon.js";
import { normaliseNumbers } from "./normalise.js";
import { correctSpelling } from "./spelling.js";
import { streamOf } from "./stream.js";

const COST = {
    token: 1,
    team: 1.5,
    lookalike: 0.6,
    straySpace: 1.5,
    unknown: 3,
    name: 6.5,
    brokenWord: 3,
    brokenNumber: 9,
};
const LOOKALIKES = new Map(Object.entries({ 0: "o", 1: "il", 5: "s", 6: "g", 8: "b", l: "1i/", i: "1l/", q: "o" }));
/** Rarer confusions, which would turn one short phrase into another. */
const LOOKALIKES_IN_LONG_PHRASES = new Map(Object.entries({ t: "i", c: "g" }));
const MOST_TEAM_WORDS = 5;

const NUMBERS = [
    ["filler", /\d{1,2}esiti/y],
    ["pair", /(\d{1,2}|o)-(\d{1,2}|o)/y],
    ["pair", /(\d)-(\d)/y],
    ...[/\d/y, /[1-9]\d/y, /(?!0\d)\d+(\.\d+)?/y, /[1-9l]?[\dol]\.[05]/y, /[1-9]?[\dol]\.[27]5/y].map((pattern) => [
        "number",
        pattern,
    ]),
];

/** "o" and "l" are digits only in a score or a decimal. */
const NUMBER_START = /^(?:\d|o-|[ol][\dol]?\.)/;

const createNode = () => ({ next: new Map(), endsWord: false, entry: null });

const trie = createNode();
for (const entry of LEXICON) {
    let node = trie;
    for (const word of entry.phrase.split(" ")) {
        for (const char of word) {
            if (!node.next.has(char)) node.next.set(char, createNode());
            node = node.next.get(char);
        }
        node.endsWord = true;
    }
    node.entry ??= entry;
}

const option = (kind, to, cost, value, isName = false) => ({ kind, to, cost, value, isName });

const startsWord = (steps, at) => !steps[at]?.isLetter || steps[at].gap || !steps[at - 1].isLetter;
const isWholeWord = (steps, from, to) => startsWord(steps, from) && startsWord(steps, to);

/** Whether `entry`, matched from step `from` to step `to` at `cost`, respects the word boundaries of the text. */
function fitsWordBoundaries({ phrase, standsAlone }, steps, from, to, cost) {
    if (standsAlone) return isWholeWord(steps, from, to) && (cost === COST.token || to - from > 3);
    if (startsWord(steps, to) || phrase.includes("/")) return true;
    // "ASSIST EDIN" is not "assisted" and "in".
    const lastWordLength = phrase.length - phrase.lastIndexOf(" ") - 1;
    return !steps.slice(to + 1 - lastWordLength, to).some(({ gap }) => gap === "space");
}

function findPhrases(steps, from) {
    const matches = [];
    function walkTrie(node, to, cost, requiredExactCount) {
        if (node.entry && requiredExactCount <= 0 && fitsWordBoundaries(node.entry, steps, from, to, cost))
            matches.push(option(node.entry.kind, to, cost, node.entry.value));
        const step = steps[to];
        if (!step) return;
        const gap = to > from && step.gap;
        // A phrase may wrap onto the next line, but a number there is a separate pick.
        if (gap === "line" && [step, steps[to - 1]].some(({ isLetter, isSymbol }) => !isLetter && !isSymbol)) return;
        // An "S" or a 5 after a whole phrase is no plural ending: "SCORER S SMITH", "OVER 5".
        if (gap && node.entry && "s5".includes(step.char) && isWholeWord(steps, to, to + 1) && !steps[to - 1].isSymbol)
            return;
        const isStrayGap = gap === "line" || (gap && !node.endsWord && !step.isSymbol && !steps[to - 1].isSymbol);
        const nextCost = cost + (isStrayGap ? COST.straySpace : 0);
        if (node.next.has(step.char)) walkTrie(node.next.get(step.char), to + 1, nextCost, requiredExactCount - 1);
        const rareNode = gap !== "line" && node.next.get(LOOKALIKES_IN_LONG_PHRASES.get(step.char));
        if (rareNode) walkTrie(rareNode, to + 1, nextCost + 2 * COST.lookalike, requiredExactCount + 2);
        // A single letter after a word is an initial: "KONATE I. MARCATORE" is not "1 MARCATORE".
        if (to === from && step.isLetter && step.gap === "space" && steps[to + 1]?.gap) return;
        for (const char of LOOKALIKES.get(step.char) ?? "") {
            if (node.next.has(char))
                walkTrie(node.next.get(char), to + 1, nextCost + COST.lookalike, requiredExactCount);
        }
    }
    walkTrie(trie, from, COST.token, 1);
    return matches;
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
        return option(kind, to, cost, kind === "number" ? Number(digits) : digits);
    });
}

function unknownAt(steps, from, text) {
    const { isLetter, gap, at } = steps[from];
    const isInitial = isLetter && gap && /[.']/.test(text[at + 1] ?? "") && steps[from + 1]?.char !== ".";
    const found = isInitial ? [option("initial", from + 1, COST.token - 0.1)] : [];
    for (let to = from + 1; to <= steps.length; to++) {
        const ends = !steps[to] || steps[to].gap;
        // A short capitalised word is rather a name than phrases run together: "Steven" is not "St even".
        const isName = gap && ends && /^\p{Lu}\p{Ll}{2,7}$/u.test(text.slice(at, steps[to - 1].at + 1));
        found.push(option("word", to, isName ? COST.name : COST.unknown + to - from));
        if (ends) break;
    }
    return found;
}

function teamsAt(steps, from, text, sideOf) {
    if (!sideOf || !steps[from].gap || steps[from].isSymbol) return [];
    const found = [];
    for (let to = from + 1, words = 0; to <= steps.length && words < MOST_TEAM_WORDS; to++) {
        const next = steps[to];
        if (next && !next.gap && (next.isLetter || !steps[to - 1].isLetter)) continue;
        const value = !steps[to - 1].isSymbol && sideOf(text.slice(steps[from].at, steps[to - 1].at + 1));
        if (value) found.push(option("side", to, COST.team, value, true));
        if (next?.gap === "line" || "/+".includes(next?.char) || text.startsWith(" - ", steps[to - 1].at + 1)) break;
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
    const best = Array.from({ length: steps.length + 1 }, (_, to) => ({
        last: null,
        from: 0,
        total: to ? Infinity : 0,
    }));
    function offer(from, options) {
        for (const last of options) {
            const { kind, to, cost } = last;
            // Of two equal cuts, the one that fills phrases from the left wins: "1 TEMPO 2" is "1 TEMPO" and "2".
            const total =
                best[from].total +
                cost -
                from / 1e6 +
                cutCost(steps, from, kind, to - from) +
                cutCost(steps, to, kind, to - from);
            if (total < best[to].total) best[to] = { last, from, total };
        }
    }
    for (let from = 0; from < steps.length; from++) {
        offer(from, findPhrases(steps, from));
        if (NUMBER_START.test(chars.slice(from, from + 3))) offer(from, numbersAt(steps, chars, from));
        offer(from, teamsAt(steps, from, text, sideOf));
        if (chars[from] === "-") offer(from, [option("filler", from + 1, 0)]);
        else if (steps[from].gap || best[from].last.kind !== "word") offer(from, unknownAt(steps, from, text));
    }
    const path = [];
    for (let to = steps.length; to > 0; to = best[to].from) path.unshift(best[to]);
    return path;
}

/**
 * Returns tokens `{ kind, value, text, lead, trail, opensPart, isName, isFuzzyName }`. `lead` and `trail` are the text
 * between a token and its neighbors, and a part starts at a line break or a colon. `sideOf` comes from `createSideMatcher`.
 */
export function tokenise(printed, sideOf) {
    const text = correctSpelling(normaliseNumbers(printed));
    const steps = streamOf(text);
    return cheapestPath(steps, text, sideOf).map(({ from, last: { kind, value, isName, to } }) => {
        const tokenText = text.slice(steps[from].at, steps[to - 1].at + 1);
        // A team's name that has lost its spaces ("Laziovincente") is first split off as an unknown word.
        const side = kind === "word" && !isWholeWord(steps, from, to) && sideOf?.(tokenText, { strict: true });
        return {
            kind: side ? "side" : kind,
            value: side || value,
            isName: Boolean(side) || isName,
            isFuzzyName: isName && !sideOf(tokenText, { strict: true }),
            text: tokenText,
            lead: text.slice(from && steps[from - 1].at + 1, steps[from].at),
            trail: text.slice(steps[to - 1].at + 1, steps[to]?.at),
            opensPart: steps[from].gap === "line",
        };
    });
}
