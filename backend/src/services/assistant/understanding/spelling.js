import { distance } from "fastest-levenshtein";
import { isTransposition } from "../../names/words.js";
import { FOOTBALL_LEXICON, LEXICON, NEUTRAL_LEXICON, knownInflection } from "./lexicon.js";

const KEYBOARD = "qwertyuiop asdfghjkl zxcvbnm";
const SIMILAR_SOUNDS = ["aeiouy", "ijy", "ckq", "csz", "gj", "bv", "fvw", "dt", "bp"];
const ELISION = /^(l|d|dell|all|nell|sull|dall|quest|com|qual|dov)([aeiouh].*)$/;
/** Added to the cost of a slip, so that the commoner kind of word wins a tie. */
const HANDICAPS = { football: 0, team: 0.12, league: 0.12, player: 0.24, everyday: 0.36 };
/** Below this cost a misspelling is likelier than another form of a word that we know. */
const SMALL_SLIP = 1.15;
const withoutDoubles = (word) => word.replace(/(.)\1+/g, "$1");

const findFirstDifference = (typed, word) => [...typed].findIndex((letter, index) => letter !== word[index]);

function isNextKey(typed, word) {
    const index = findFirstDifference(typed, word);
    const keyDistance = Math.abs(KEYBOARD.indexOf(typed[index]) - KEYBOARD.indexOf(word[index]));
    return typed.length === word.length && keyDistance === 1;
}

function isSimilarSound(typed, word) {
    const index = findFirstDifference(typed, word);
    return SIMILAR_SOUNDS.some((letters) => letters.includes(typed[index]) && letters.includes(word[index]));
}

/** The cost of correcting `typed` to `word`. Short words allow fewer edits, since they are close to many others. */
function getEditCost(typed, word) {
    const editCount = distance(typed, word);
    if (editCount > 2) return Infinity;
    if (typed.length > 3 && withoutDoubles(typed) === withoutDoubles(word)) return 0.5;
    if (editCount === 2 && isTransposition(typed, word)) return 0.7;
    if (editCount === 2) return Math.min(typed.length, word.length - 1) >= 7 ? 2 : Infinity;
    if (word.length > typed.length) return 0.9;
    if (typed.length >= 4 && isNextKey(typed, word)) return 0.95;
    const isArbitrarySubstitution = typed.length === word.length && !isSimilarSound(typed, word);
    return typed.length >= (isArbitrarySubstitution ? 7 : 5) ? 1 : Infinity;
}

/** `learn` adds a word of a name. `respell` replaces each token that it does not know by the words that were meant. */
export function createSpeller() {
    const handicaps = new Map();
    const shelves = new Map();
    const shelfOf = (initial, length) => initial + length;
    const isKnown = (word) => handicaps.has(word);

    function learn(word, kind) {
        const shelf = shelfOf(word[0], word.length);
        if (!shelves.has(shelf)) shelves.set(shelf, []);
        if (!isKnown(word)) shelves.get(shelf).push(word);
        handicaps.set(word, Math.min(HANDICAPS[kind] ?? HANDICAPS.player, handicaps.get(word) ?? Infinity));
    }

    /** A misspelt word has its first letter in one of its first two places, and about the right length. */
    function candidates(typed) {
        const lengths = [-2, -1, 0, 1, 2].map((gap) => typed.length + gap);
        return [...new Set(typed.slice(0, 2))].flatMap((initial) =>
            lengths.flatMap((length) => shelves.get(shelfOf(initial, length)) ?? []),
        );
    }

    function nearest(typed) {
        let best = { cost: Infinity };
        for (const word of candidates(typed)) {
            const cost = getEditCost(typed, word) + handicaps.get(word);
            // An unknown name is often one letter from an everyday word: Rocchi, Alberto.
            const isFarFetched = handicaps.get(word) === HANDICAPS.everyday && typed.length < 8 && cost > 1.3;
            if (cost < best.cost && !isFarFetched) best = { word, cost };
        }
        return best;
    }

    /** Splits two words typed without a space. A short first half must be a grammar word: "regala" is not "re Gala". */
    function splitJoinedWords(typed) {
        const isCommon = (word) => handicaps.get(word) <= HANDICAPS.team;
        for (let cut = 2; cut <= typed.length - 3; cut++) {
            const halves = [typed.slice(0, cut), typed.slice(cut)];
            const isValidPrefix = cut > 2 || NEUTRAL_LEXICON.has(halves[0]);
            if (typed.length >= 6 && isValidPrefix && halves.every(isCommon)) return halves;
        }
    }

    /** The `words` that `typed` stands for. `isUncertain` marks a correction of what may be a valid, unlisted word. */
    function correctWord(typed) {
        if (isKnown(typed) || !/^[a-z]{3,24}$/.test(typed)) return { words: [typed] };
        if (typed.endsWith("s") && isKnown(typed.slice(0, -1))) return { words: [typed.slice(0, -1)] };
        const [, article, noun] = ELISION.exec(typed) ?? [];
        if (noun?.length > 3 && isKnown(noun)) return { words: [article, noun] };
        const { word, cost } = nearest(typed);
        if (cost < SMALL_SLIP)
            return { words: [word], isUncertain: typed.length <= 4 && !isTransposition(typed, word) };
        const correction = knownInflection(typed) ?? word;
        return correction ? { words: [correction], isUncertain: true } : { words: splitJoinedWords(typed) ?? [typed] };
    }

    function respellToken(token) {
        const { words, isUncertain } = correctWord(token.word);
        const literalWord = isUncertain ? token.word : undefined;
        return words.map((word) => ({ ...token, word, respelt: word !== token.word, literalWord }));
    }

    FOOTBALL_LEXICON.forEach((word) => learn(word, "football"));
    LEXICON.forEach((word) => learn(word, "everyday"));
    return { learn, respell: (tokens) => tokens.flatMap(respellToken) };
}
