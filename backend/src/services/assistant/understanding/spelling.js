import { distance } from "fastest-levenshtein";
import { knownInflection } from "./lexicon.js";

const ELISION = /^(l|d|dell|all|nell|sull|dall|quest|com|qual|dov)([aeiouh].*)$/;
/** Below this cost a misspelling is likelier than another form of a word that we know. */
const SMALL_SLIP = 1.15;
const withoutDoubles = (word) => word.replace(/(.)\1+/g, "$1");

function isSwap(typed, word) {
    const at = [...typed].findIndex((letter, index) => letter !== word[index]);
    return typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2) === word;
}

/** How unlikely it is that `word` was meant. Short words are too close to each other to allow much. */
function slipCost(typed, word) {
    const slips = Math.abs(typed.length - word.length) > 2 ? Infinity : distance(typed, word);
    if (slips > 2) return Infinity;
    if (typed.length > 3 && withoutDoubles(typed) === withoutDoubles(word)) return 0.5;
    if (slips === 2 && isSwap(typed, word)) return 0.7;
    if (slips === 2) return Math.min(typed.length, word.length - 1) >= 7 ? 2 : Infinity;
    if (word.length > typed.length) return 0.9;
    return typed.length >= 5 ? 1 : Infinity;
}

/** `vocabularies` are sets of words, the likeliest first. `respell` gives the known word or words that were meant. */
export function createSpeller(vocabularies) {
    const isKnown = (word) => vocabularies.some((words) => words.has(word));
    const byInitial = new Map();
    for (const [rank, words] of vocabularies.entries()) {
        for (const word of words) {
            if (!byInitial.has(word[0])) byInitial.set(word[0], []);
            byInitial.get(word[0]).push({ word, handicap: rank * 0.12 });
        }
    }

    function nearest(typed) {
        let best = { cost: Infinity };
        for (const initial of new Set(typed.slice(0, 2))) {
            for (const { word, handicap } of byInitial.get(initial) ?? []) {
                const cost = slipCost(typed, word) + handicap;
                if (cost < best.cost) best = { word, cost };
            }
        }
        return best;
    }

    function unglued(typed) {
        const isCommon = (word) => vocabularies.slice(0, 2).some((words) => words.has(word));
        for (let cut = 2; cut <= typed.length - 3; cut++) {
            const halves = [typed.slice(0, cut), typed.slice(cut)];
            if (typed.length >= 6 && halves.every(isCommon)) return halves;
        }
    }

    function respell(typed) {
        if (isKnown(typed) || !/^[a-z]{3,24}$/.test(typed)) return [typed];
        if (typed.endsWith("s") && isKnown(typed.slice(0, -1))) return [typed.slice(0, -1)];
        const [, article, noun] = ELISION.exec(typed) ?? [];
        if (noun?.length > 3 && isKnown(noun)) return [article, noun];
        const { word, cost } = nearest(typed);
        const meant = cost < SMALL_SLIP ? word : (knownInflection(typed) ?? word);
        return meant ? [meant] : (unglued(typed) ?? [typed]);
    }

    return (tokens) =>
        tokens.flatMap((token) =>
            respell(token.word).map((word) => ({ ...token, word, respelt: word !== token.word })),
        );
}
