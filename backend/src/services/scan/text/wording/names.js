// Puts back together the names that were cut into tokens.
import { PLAYER_KINDS, holds, inSamePart } from "./kinds.js";
import { tokenise } from "./tokens.js";

/** Lexicon words that are also personal names, and belong to an adjacent unknown word. */
const NAME_HOMOGRAPH = /^(destro|massimo|migliore|campo|ten|otto|fin|min|ünder|marcin|ed|a[iï]t)$/i;
/** Surnames whose "O'" may have lost its apostrophe. Before any other word, "O" may be the Italian "or". */
const IRISH_SURNAME =
    /^(br[iy][ae]n|conn(or|ell)|do(nnell|wda)|har[ae]|keeffe|leary|neill?|nien|re?ill?e?y|shea|sullivan|toole)$/i;
/** Markets that require a player. */
const PLAYER_MARKET_KINDS = ["scorer", "firstScorer", "booked"];

const isNamePart = (token) => token?.kind === "word" || token?.kind === "initial";
const isCapitalised = (token) => isNamePart(token) && /^\p{Lu}/u.test(token.text);
const isAdjacent = (token) => !token.opensPart && /^\.?[ '’-]?$/.test(token.lead);

/** Whether `token` is a particle or a club's prefix: "DI LORENZO", "O REILLY N.", "St Mirren", "DC United". */
function isNamePrefix({ text, opensPart }, { previous, next }) {
    if (next?.kind !== "word") return false;
    if (previous?.kind === "goal" && previous.opensPart && /^di$/i.test(text)) return false;
    if (text === "O") return opensPart || IRISH_SURNAME.test(next.text);
    if (/^(d[ai]|del|della|l[ae])$/.test(text)) return isCapitalised(previous) && isCapitalised(next);
    return (
        /^(D[aiAI]|D([ae]l|[AE]L)(l[aeo]|L[AEO])?|D(egli|EGLI)|L[aeAE]|S[tT]|A[lL]|Ed)$/.test(text) ||
        (opensPart && /^(team|dc|un|tot)$/i.test(text))
    );
}

/** Whether punctuation binds a short `token` to a name: "HEUNG-MIN", "In-Beom", "An. Miranchuk", "A. N'Diaye". */
function isNameSyllable({ kind, text, lead }, { previous, next }) {
    if (!["filler", "foreign"].includes(kind) || text.replace(". ", "").length > 3) return false;
    if (lead === "-" && isNamePart(previous)) return true;
    return kind === "filler" && next?.kind === "word" && (next.lead === "-" || /^\p{L}{1,2}\./u.test(text + next.lead));
}

/** Whether a pick word such as "Pari", "Ng" or "Under" has no function among the bet's `otherTokens`. */
function isRedundantPick({ kind, text }, { next, otherTokens }) {
    const hasPlayerMarket = holds(otherTokens, ...PLAYER_MARKET_KINDS);
    const hasPlayerStatistic = otherTokens.some(({ kind, value }) => kind === "count" && value !== "goals");
    if (/^marc$/i.test(text)) return holds(otherTokens, ...PLAYER_KINDS);
    if (/^gol$/i.test(text)) return holds(otherTokens, "booked");
    if (!/^(pari|even|odd|ng|under|over|o|u)$/i.test(text) || (kind === "overOrOr" && next)) return false;
    if (hasPlayerMarket) return !holds(otherTokens, "number", "overUnder", "oddEven", "bothScore");
    return hasPlayerStatistic && holds(otherTokens, "atLeast") && kind !== "overOrOr";
}

/** Whether a capital "A" or "E" next to a bare surname is an initial that has lost its period: "HAALAND E". */
function isBareInitial({ text }, { otherTokens }) {
    const countKinds = (...kinds) => otherTokens.filter(({ kind }) => kinds.includes(kind)).length;
    return (
        /^[AE]$/.test(text) && countKinds("word", "initial") === 1 && countKinds(...PLAYER_KINDS, "goal", "side") === 1
    );
}

/** Whether the token at `index` is part of a name, although it may match the lexicon. */
function isInName(tokens, index) {
    const token = tokens[index];
    if (isNamePart(token)) return true;
    const [previous, next] = [token.opensPart ? undefined : tokens[index - 1], inSamePart(tokens[index + 1])];
    const context = { previous, next, otherTokens: tokens.toSpliced(index, 1) };
    if (!previous && !next)
        return /^(pari|ng)$/i.test(token.text) && !holds(tokens, "word") && isRedundantPick(token, context);
    if (!isNamePart(previous) && !isNamePart(next)) return false;
    if (NAME_HOMOGRAPH.test(token.text) && tokens[index - 1]?.kind !== "number") return true;
    if (isNamePrefix(token, context) || isNameSyllable(token, context)) return true;
    // A word directly before a final initial is a surname: "UNDER C.", "PARI F.".
    const canBeSurname =
        ["foreign", "bound", "parity", "both"].includes(token.kind) && /^(\p{L}{4,}|ng)$/iu.test(token.text);
    if (canBeSurname && next?.kind === "initial" && !isNamePart(inSamePart(tokens[index + 2]))) return true;
    const touchesName = (isNamePart(previous) && isAdjacent(token)) || (isNamePart(next) && isAdjacent(next));
    return touchesName && (token.isFuzzyName || isRedundantPick(token, context) || isBareInitial(token, context));
}

/** Letters with stops and no name beside them are those letters: "X.", "O. 2,5" or "P.T.". */
function withoutStops(token) {
    const [known, ...rest] = /^(\p{L}\. ?)+$/u.test(token.text) ? tokenise(token.text.replace(/[. ]/g, "")) : [];
    return known && known.kind !== "word" && !rest.length ? { ...token, kind: known.kind, value: known.value } : token;
}

/** A three-letter club code, as in "LOOKMAN A. (ATA)". "(ALL.)" abbreviates "allenatore", a coach. */
const isClubCode = (token, before) =>
    token.kind === "words" && before?.kind === "words" && /\((?!ALL)[A-Z]{3}$/.test(token.lead + token.text);

/** Joins unknown words and initials into one `words` token each run. */
export function joinNames(tokens) {
    const joined = [];
    tokens.forEach((token, index) => {
        const last = joined.at(-1);
        const text = token.text + (token.kind === "initial" && !/^['’´`]/.test(tokens[index + 1]?.lead) ? "." : "");
        if (!isInName(tokens, index)) joined.push(token);
        else if (last?.kind !== "words" || token.opensPart || / - |\(/.test(token.lead)) {
            joined.push({ ...token, kind: "words", text });
        } else last.text += (last.text.endsWith(".") ? token.lead.slice(1) : token.lead) + text;
    });
    return joined.filter((token, index) => !isClubCode(token, joined[index - 1])).map(withoutStops);
}

/** "Bodo/Glimt" is one team, where "Inter/Inter" is a team twice. */
export function joinSlashedTeams(tokens) {
    const joined = [];
    for (const token of tokens) {
        const [first, slash] = joined.slice(-2);
        const isSameTeam = slash?.kind === "slash" && first.isName && token.isName && first.value === token.value;
        if (isSameTeam && first.text[0] !== token.text[0]) joined.pop();
        else joined.push(token);
    }
    return joined;
}
