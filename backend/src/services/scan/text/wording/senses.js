// Settles the tokens whose meaning depends on their neighbours.
import { tokenise } from "./tokens.js";

/** What a player can be backed to do. */
export const PLAYER_KINDS = ["scorer", "firstScorer", "scores", "booked", "count"];

export const isWhole = (token) => token?.kind === "number" && !/[.,]/.test(token.text);

const isNamePart = (token) => token?.kind === "word" || token?.kind === "initial";
const inSamePart = (token) => (token?.opensPart ? undefined : token);

/** "DI LORENZO", "O REILLY N." and "St Mirren" begin with words of the lexicon. */
function opensName(token, index, tokens) {
    const next = inSamePart(tokens[index + 1]);
    const isFirstName =
        /^marc$/i.test(token.text) && tokens.filter(({ kind }) => PLAYER_KINDS.includes(kind)).length > 1;
    if (next?.kind === "word" && isFirstName) return true;
    if (next?.kind !== "word" || !/^(D[aiAI]|D(el|EL)(la|LA)?|L[aeAE]|S[tT]|O)$/.test(token.text)) return false;
    return token.text !== "O" || token.opensPart;
}

/** Before an initial, even "DESTRO" or "UNDER" is a surname, and so is the end of "HEUNG-MIN". */
function isSurname(token, index, tokens) {
    const [initial, next] = [inSamePart(tokens[index + 1]), inSamePart(tokens[index + 2])];
    if (token.lead === "-" && token.text.length <= 3 && token.kind === "foreign") return isNamePart(tokens[index - 1]);
    const couldBeName = ["foreign", "bound"].includes(token.kind) && /^\p{L}{4,}$/u.test(token.text);
    return couldBeName && initial?.kind === "initial" && !isNamePart(next);
}

/** Joins unknown words and initials into one `words` token each run. */
function joinNames(tokens) {
    const joined = [];
    tokens.forEach((token, index) => {
        const last = joined.at(-1);
        const text = token.text + (token.kind === "initial" && !/^['’´`]/.test(tokens[index + 1]?.lead) ? "." : "");
        if (!isNamePart(token) && !opensName(token, index, tokens) && !isSurname(token, index, tokens))
            joined.push(token);
        else if (last?.kind !== "words" || token.opensPart || / - |\(/.test(token.lead)) {
            joined.push({ ...token, kind: "words", text });
        } else last.text += (last.text.endsWith(".") ? token.lead.slice(1) : token.lead) + text;
    });
    // A letter with a stop and no name beside it is that letter: "X." or "O. 2,5".
    return joined.map((token) => {
        const letter = /^\p{L}\.$/u.test(token.text) && tokenise(token.text[0])[0];
        return letter && letter.kind !== "word" ? { ...token, kind: letter.kind, value: letter.value } : token;
    });
}

/** In "2+ Shots" the plus means "or more". In "1+GOAL" it joins two picks. */
function meansOrMore(tokens, index) {
    const [plus, next] = [tokens[index], inSamePart(tokens[index + 1])];
    if (plus?.kind === "orMore") return true;
    if (plus?.kind !== "plus" || plus.opensPart) return false;
    if (next?.kind === "goal") return tokens.some(({ kind }) => ["words", "scores", "scorer"].includes(kind));
    return next
        ? ["count", "scorer", "filler", "words", "player", "keeper", "substitute"].includes(next.kind)
        : !plus.lead;
}

function joinMinimums(tokens) {
    const joined = [];
    for (let index = 0; index < tokens.length; index++) {
        const [token, next] = [tokens[index], tokens[index + 1]];
        const isMinimum = token.kind === "leastOf" ? isWhole(next) : isWhole(token) && meansOrMore(tokens, index + 1);
        joined.push(isMinimum ? { ...token, kind: "atLeast", value: token.value ?? next.value } : token);
        if (isMinimum) index++;
    }
    return joined;
}

function settle(token, index, tokens) {
    const [before, after] = [token.opensPart ? undefined : tokens[index - 1], inSamePart(tokens[index + 1])];
    const isPickOfTotal = token.opensPart && !after && tokens.some(({ kind }) => kind === "overUnder");
    if (token.text === "0" && isPickOfTotal) return { ...token, kind: "bound", value: "over" };
    if (token.kind === "number") {
        return { ...token, direction: before?.kind === "plus" ? 1 : /(-|\(- )$/.test(token.lead) ? -1 : 0 };
    }
    if (token.kind === "plus") return { ...token, kind: "and" };
    if (token.kind !== "overOrOr") return token;
    const isOperand = (other) => other && !["plus", "and", "slash", "overUnder"].includes(other.kind);
    const isOr = isOperand(before) && isOperand(after) && (after.kind !== "number" || isWhole(after));
    return isOr ? { ...token, kind: "or" } : { ...token, kind: "bound", value: "over" };
}

/** The tokens of a text with their senses settled. Each has the number of its `part`. */
export function meaningsOf(text, sideOf) {
    let part = 0;
    return joinMinimums(joinNames(tokenise(text, sideOf)))
        .map(settle)
        .map((token) => ({ ...token, part: (part += token.opensPart) }));
}
