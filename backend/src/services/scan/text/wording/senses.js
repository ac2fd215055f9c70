// Settles the tokens whose meaning depends on their neighbours.
import { memoize } from "../memoize.js";
import { PLAYER_KINDS, holds, inSamePart, isWhole } from "./kinds.js";
import { joinLimits, joinRange } from "./limits.js";
import { joinNames, joinSlashedTeams } from "./names.js";
import { markNeutralWord } from "./neutral-words.js";
import { expandShorthand } from "./shorthand.js";
import { tokenise } from "./tokens.js";

/** "Total 2" is the away team's goals, when the line is printed elsewhere. */
const isTeamOfTotal = (token, before, tokens) =>
    /^total$/i.test(before?.text) &&
    before.opensPart &&
    /^ [12]$/.test(token.lead + token.text) &&
    tokens.some((other) => other.kind === "number" && other.value !== token.value);

/** By kind of token, the fields that its neighbours change. */
const SENSES = {
    number(token, { before, tokens }) {
        if (isTeamOfTotal(token, before, tokens)) return { kind: "side", value: token.value === 1 ? "home" : "away" };
        // A winning margin: "Arsenal to win by 1".
        if (/^(by|di)$/i.test(before?.text)) return { kind: "foreign" };
        if (token.text === "90" && holds(tokens, "result", "wins", "exactScore", "scorer", "doubleChance"))
            return { kind: "fullTime" };
        return { direction: before?.kind === "plus" ? 1 : /(-|\(- )$/.test(token.lead) ? -1 : 0 };
    },
    plus(_token, { before, after }) {
        const isSignOfLine =
            ["bound", "overUnder"].includes(before?.kind) && after?.kind === "number" && !isWhole(after);
        return { kind: isSignOfLine ? "filler" : "and" };
    },
    overOrOr(_token, { before, after }) {
        const isOperand = (other) => other && !["plus", "and", "slash", "overUnder"].includes(other.kind);
        const isOr = isOperand(before) && isOperand(after) && (after.kind !== "number" || isWhole(after));
        return isOr ? { kind: "or" } : { kind: "bound", value: "over" };
    },
    // In "segna un gol", which has no line, "un" is not Under.
    bound({ text }, { after, tokens }) {
        const isArticle = /^un$/i.test(text) && ["count", "goal"].includes(after?.kind) && !holds(tokens, "number");
        return isArticle && { kind: "atLeast", value: 1 };
    },
    // "Goalscorers: Kane - First", but "Leeds scores first" is another market.
    fragment: ({ text }, { after, tokens }) =>
        /^(first|1st|primo)$/i.test(text) &&
        !after &&
        holds(tokens, "scorer", "scores") && { kind: holds(tokens, "words") ? "firstScorer" : "foreign" },
    // Beside nothing but a name, "1st Goal" is the first scorer.
    firstGoal(_token, { before, after, tokens }) {
        if (before?.kind === "scorer" && before.opensPart && !after) return { kind: "firstScorer" };
        return { kind: holds(tokens, "words") && tokens.length === 2 ? "firstScorer" : "foreign" };
    },
    // "Leeds to score first" is about a team.
    firstScorer: ({ text }, { tokens }) =>
        /^(to score|segna)/i.test(text) && holds(tokens, "side") && !holds(tokens, "words") && { kind: "foreign" },
    // A foul conceded is one's own, and a goal or a corner is the other team's.
    concedes: (_token, { tokens }) => ({ kind: tokens.some(({ value }) => value === "fouls") ? "filler" : "foreign" }),
    // A card received is the player's own, but a foul received is an opponent's.
    receives: (_token, { tokens }) => ({ kind: tokens.some(({ value }) => value === "cards") ? "filler" : "foreign" }),
    // "N. Angoli" abbreviates "numero", but "N Gol" with nothing to count may be "No Gol".
    words: ({ text }, { after, tokens }) =>
        /^n\.?$/i.test(text) &&
        (after?.kind === "count" || (after?.kind === "goal" && holds(tokens, "number", "pair", "parity"))) && {
            kind: "filler",
        },
    // With no range, "FRA" is a league's code.
    between: (_token, { tokens }) => tokens.length <= 2 && !holds(tokens, "pair") && { kind: "words" },
    numeral: (_token, { before }) => before?.kind === "beyond" && { kind: "number", direction: 0 },
    // In "Goal in the 2nd half" and "Gol nel match", the goal is any goal and not the pick for both teams to score.
    filler: ({ text }, { before, tokens }) =>
        before?.kind === "goal" &&
        /^(in|nel|nella|scored)$/i.test(text) &&
        !holds(tokens, "bothScore") && { kind: "scored" },
    // "Gol di Rossi", "Gol Rossi M." and "Rossi in gol".
    goal(_token, { before, after, tokens }) {
        const isScoredBy =
            /^(di|by)\b/i.test(after?.text) ||
            /^in$/i.test(before?.text) ||
            (after?.kind === "words" && / \p{Lu}\.$/u.test(after.text));
        return isScoredBy && holds(tokens, "words") && !holds(tokens, "number", "atLeast") && { kind: "scores" };
    },
    foreign: ({ text }, { tokens }) =>
        /^(esatto|exact)$/i.test(text) &&
        (holds(tokens, "pair") || tokens.filter(isWhole).length === 2) &&
        !holds(tokens, "count", "goal") && { kind: "exactScore" },
    anyTime: (_token, { tokens }) => ({ kind: holds(tokens, "side", ...PLAYER_KINDS) ? "filler" : "scorer" }),
};

function settle(token, index, tokens) {
    const [before, after] = [token.opensPart ? undefined : tokens[index - 1], inSamePart(tokens[index + 1])];
    return { ...token, ...SENSES[token.kind]?.(token, { before, after, tokens }) };
}

function resolveTokens(text, sideOf) {
    const named = joinNames(joinSlashedTeams(tokenise(text, sideOf)).map(expandShorthand));
    let part = 0;
    return joinRange(joinLimits(named.map(markNeutralWord)))
        .map(settle)
        .map((token) => ({ ...token, part: (part += token.opensPart) }));
}

const resolveTokensWithoutTeams = memoize(resolveTokens);

/** The tokens of a text with their senses settled. Each has the number of its `part`. */
export const meaningsOf = (text, sideOf) => (sideOf ? resolveTokens(text, sideOf) : resolveTokensWithoutTeams(text));
