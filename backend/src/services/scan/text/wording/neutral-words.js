// Words that decorate the name of a market and change no rule. They are not in the lexicon, as a team's name may hold them.
import { foldedWords } from "../../../names/fold.js";
import { PICK_KINDS, PLAYER_KINDS, holds } from "./kinds.js";

/** A sport, a category of markets, an adjective or a prompt: "Calcio - 1X2", "Player Props - Shots", "Standard 1X2". */
const NEUTRAL_WORDS = new Set(
    `soccer football calcio main principale principali popular pre prematch in play fixed odds
    standard classic classico classica overall esteso estesa semplice secco mista straight individual additional lines
    start forecast predict indovina during do termine formazioni fatti`.split(/\s+/),
);
const NON_MARKET_KINDS = ["words", "filler", "foreign", "number", "and", "plus", "slash", ...PICK_KINDS];

/** "Total Corners (Both Teams)" is a sum, while "Both Teams Total Corners" may count each team. */
function followsTotal(tokens, index) {
    const previousTokens = tokens.slice(0, index);
    if (/^both$/i.test(tokens[index].text) && !/^(?:teams|goalkeeper)/i.test(tokens[index + 1]?.text)) return false;
    return holds(previousTokens, "count") && previousTokens.some(({ text }) => /total/i.test(text));
}

/** Each is neutral only where its predicate holds for the bet's tokens and its own index among them. */
const CONDITIONAL_WORDS = [
    [/^(?:stats|statistiche|props)$/i, (tokens) => holds(tokens, ...PLAYER_KINDS)],
    [/^to hit$/i, (tokens, index) => tokens[index + 1]?.kind === "number"],
    [/^special[is]$/i, (_tokens, index) => index === 0],
    [/^(?:double|abbinata|combinazione|combination|special)$/i, (tokens) => holds(tokens, "and", "plus")],
    [
        /^combined$/i,
        (tokens) =>
            !holds(tokens, "side", "player", "and") && tokens.filter(({ kind }) => kind === "words").length === 1,
    ],
    [/^(?:both|teams|entrambe le squadre)$/i, followsTotal],
    [
        /^(?:only|solo)$/i,
        (tokens, index) =>
            holds([tokens[index - 1], tokens[index + 1]].filter(Boolean), "fullTime") ||
            holds(tokens, "result", "firstScorer"),
    ],
    [
        /^(?:altri|other)$/i,
        (tokens, index) => index === 0 && holds(tokens, "bound") && /^(?:under|over|u\/o|goal)/i.test(tokens[1].text),
    ],
    [
        /^outright$/i,
        (tokens) => holds(tokens, "result", "fullTime") && !tokens.some(({ text }) => /^winner$/i.test(text)),
    ],
];

/** Whether the part that holds the token at `index` names a market. "Main St" is an address, although "ST" is a half. */
function hasMarketInPart(tokens, index) {
    const start = tokens.findLastIndex(({ opensPart }, position) => opensPart && position <= index);
    const end = tokens.findIndex(({ opensPart }, position) => opensPart && position > index);
    return tokens
        .slice(start, end < 0 ? undefined : end)
        .some(({ kind, text }) => !NON_MARKET_KINDS.includes(kind) && text.length > 2);
}

/** Returns `token` as a filler if it is a neutral word beside a market in `tokens`. */
export function markNeutralWord(token, index, tokens) {
    if (!["words", "foreign", "fragment", "outright"].includes(token.kind)) return token;
    const isNeutral =
        (token.kind === "words" && foldedWords(token.text).every((word) => NEUTRAL_WORDS.has(word))) ||
        CONDITIONAL_WORDS.some(([pattern, predicate]) => pattern.test(token.text) && predicate(tokens, index));
    return isNeutral && hasMarketInPart(tokens, index) ? { ...token, kind: "filler" } : token;
}
