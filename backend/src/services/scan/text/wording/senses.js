// Settles the tokens whose meaning depends on their neighbours.
import { tokenise } from "./tokens.js";

/** What a player can be backed to do. */
export const PLAYER_KINDS = ["scorer", "firstScorer", "scores", "booked", "count"];

/** A pick of one character that means something only under its market. The zero is a misread O. */
const LETTER_PICKS = new Map([
    ["0", ["overUnder", "bound", "over"]],
    ["G", ["bothScore", "both", "gg"]],
    ["P", ["oddEven", "parity", "even"]],
    ["D", ["oddEven", "parity", "odd"]],
]);

const ALSO_NAMES = /^(destro|massimo|migliore|fin|min|ünder|marcin|a[iï]t)$/i;

export const isWhole = (token) => token?.kind === "number" && !/[.,]/.test(token.text);

export const isGoals = (token) => token?.kind === "goal" || token?.value === "goals";

const isNamePart = (token) => token?.kind === "word" || token?.kind === "initial";
const isCapitalised = (token) => isNamePart(token) && /^\p{Lu}/u.test(token.text);
const inSamePart = (token) => (token?.opensPart ? undefined : token);

/** "DI LORENZO", "O REILLY N." and "St Mirren" begin with words of the lexicon. */
function opensName(token, index, tokens) {
    const next = inSamePart(tokens[index + 1]);
    const isFirstName =
        /^marc$/i.test(token.text) && tokens.filter(({ kind }) => PLAYER_KINDS.includes(kind)).length > 1;
    const isParticle =
        /^(d[ai]|del|della|l[ae])$/.test(token.text) && isCapitalised(tokens[index - 1]) && isCapitalised(next);
    const isClubPrefix = token.opensPart && /^(team|dc|un|tot)$/i.test(token.text);
    if (next?.kind === "word" && (isFirstName || isParticle || isClubPrefix)) return true;
    if (next?.kind !== "word" || !/^(D[aiAI]|D(el|EL)(la|LA)?|L[aeAE]|S[tT]|O)$/.test(token.text)) return false;
    return token.text !== "O" || token.opensPart;
}

/** Before an initial, even "DESTRO" or "UNDER" is a surname, and so is the end of "HEUNG-MIN". */
function isSurname(token, index, tokens) {
    const [initial, next] = [inSamePart(tokens[index + 1]), inSamePart(tokens[index + 2])];
    const isBesideName = isNamePart(initial) || (!token.opensPart && isNamePart(tokens[index - 1]));
    if (ALSO_NAMES.test(token.text) && isBesideName && tokens[index - 1]?.kind !== "number") return true;
    if (token.lead === "-" && token.text.length <= 3 && token.kind === "foreign") return isNamePart(tokens[index - 1]);
    const couldBeName = ["foreign", "bound"].includes(token.kind) && /^\p{L}{4,}$/u.test(token.text);
    return couldBeName && initial?.kind === "initial" && !isNamePart(next);
}

/** Letters with stops and no name beside them are those letters: "X.", "O. 2,5" or "P.T.". */
function withoutStops(token) {
    const [known, ...rest] = /^(\p{L}\.)+$/u.test(token.text) ? tokenise(token.text.replaceAll(".", "")) : [];
    return known && known.kind !== "word" && !rest.length ? { ...token, kind: known.kind, value: known.value } : token;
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
    return joined.map(withoutStops);
}

/** "Bodo/Glimt" is one team, where "Inter/Inter" is a team twice. */
function joinSlashedTeams(tokens) {
    const isInsideName = (index) => {
        const [first, slash, second] = [-1, 0, 1].map((offset) => tokens[index + offset]);
        const isBetweenNames = slash?.kind === "slash" && first?.isName && second?.isName;
        return isBetweenNames && first.value === second.value && first.text[0] !== second.text[0];
    };
    const dropped = new Set();
    tokens.forEach((_, index) => !dropped.has(index - 1) && isInsideName(index) && dropped.add(index).add(index + 1));
    return tokens.filter((_, index) => !dropped.has(index));
}

/** In "2+ Shots" the plus means "or more". In "1+GOAL" it joins two picks. */
function meansOrMore(tokens, index) {
    const [plus, next] = [tokens[index], inSamePart(tokens[index + 1])];
    if (plus?.kind !== "plus" || plus.opensPart) return false;
    if (next?.kind === "goal") return tokens.some(({ kind }) => ["words", "scores", "scorer"].includes(kind));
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

function joinLimits(tokens) {
    const limiters = tokens.map((token, index) => isWhole(token) && limiterOf(tokens, index));
    return tokens.flatMap((token, index) => {
        if (!limiters[index]) return limiters.includes(token) ? [] : token;
        const kind = ["mostOf", "orFewer"].includes(limiters[index].kind) ? "atMost" : "atLeast";
        const first = limiters[index] === tokens[index - 1] ? limiters[index] : token;
        return { ...first, kind, value: token.value };
    });
}

/** "Between 1 and 3", "1 to 3", "da 1 a 3" and "2 or 3 goals" are ranges. */
function joinRange(tokens) {
    const at = tokens.findIndex((low, index) => {
        const [before, , joiner, high, after] = [-1, 0, 1, 2, 3].map((offset) => tokens[index + offset]);
        if (!isWhole(low) || !isWhole(high)) return false;
        if (/^(to|a)$/i.test(joiner.text)) return true;
        if (joiner.kind === "and") return before?.kind === "between";
        return ["or", "overOrOr"].includes(joiner.kind) && high.value === low.value + 1 && isGoals(after);
    });
    if (at < 0) return tokens;
    return tokens.toSpliced(at, 3, {
        ...tokens[at],
        kind: "pair",
        value: `${tokens[at].value}-${tokens[at + 2].value}`,
    });
}

/** "Total 2" is the away team's goals, when the line is printed elsewhere. */
const isTeamOfTotal = (token, before, tokens) =>
    /^total$/i.test(before?.text) &&
    before.opensPart &&
    /^ [12]$/.test(token.lead + token.text) &&
    tokens.some((other) => other.kind === "number" && other.value !== token.value);

/** In "segna un gol", which has no line, "un" is not Under. */
const isArticle = (token, after, tokens) =>
    /^un$/i.test(token.text) &&
    ["count", "goal"].includes(after?.kind) &&
    tokens.every(({ kind }) => kind !== "number");

function settle(token, index, tokens) {
    const [before, after] = [token.opensPart ? undefined : tokens[index - 1], inSamePart(tokens[index + 1])];
    const [market, kind, value] = (token.opensPart && !after && LETTER_PICKS.get(token.text)) || [];
    if (tokens.some((other) => other.kind === market)) return { ...token, kind, value };
    if (isTeamOfTotal(token, before, tokens))
        return { ...token, kind: "side", value: token.value === 1 ? "home" : "away" };
    if (token.kind === "number") {
        return { ...token, direction: before?.kind === "plus" ? 1 : /(-|\(- )$/.test(token.lead) ? -1 : 0 };
    }
    const isFirstOfScorers =
        /^(first|primo)$/i.test(token.text) && !after && tokens.some(({ kind }) => kind === "scorer");
    if (isFirstOfScorers) return { ...token, kind: "firstScorer" };
    if (token.kind === "anyTime") {
        return { ...token, kind: tokens.some((other) => PLAYER_KINDS.includes(other.kind)) ? "filler" : "scorer" };
    }
    if (isArticle(token, after, tokens)) return { ...token, kind: "atLeast", value: 1 };
    if (token.kind === "plus") {
        const isSignOfLine = before?.kind === "bound" && after?.kind === "number" && !isWhole(after);
        return { ...token, kind: isSignOfLine ? "filler" : "and" };
    }
    if (token.kind !== "overOrOr") return token;
    const isOperand = (other) => other && !["plus", "and", "slash", "overUnder"].includes(other.kind);
    const isOr = isOperand(before) && isOperand(after) && (after.kind !== "number" || isWhole(after));
    return isOr ? { ...token, kind: "or" } : { ...token, kind: "bound", value: "over" };
}

/** The tokens of a text with their senses settled. Each has the number of its `part`. */
export function meaningsOf(text, sideOf) {
    let part = 0;
    return joinRange(joinLimits(joinNames(joinSlashedTeams(tokenise(text, sideOf)))))
        .map(settle)
        .map((token) => ({ ...token, part: (part += token.opensPart) }));
}
