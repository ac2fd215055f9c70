// Puts back together the names that were cut into tokens.
import { PLAYER_KINDS, holds, inSamePart } from "./kinds.js";
import { tokenise } from "./tokens.js";

/** Words of the lexicon that, beside an unknown word, are part of a name. */
const ALSO_NAMES = /^(destro|massimo|migliore|fin|min|ünder|marcin|a[iï]t)$/i;

const isNamePart = (token) => token?.kind === "word" || token?.kind === "initial";
const isCapitalised = (token) => isNamePart(token) && /^\p{Lu}/u.test(token.text);

/** "DI LORENZO", "O REILLY N." and "St Mirren" begin with words of the lexicon. */
function opensName(token, index, tokens) {
    const next = inSamePart(tokens[index + 1]);
    const isFirstName = /^marc$/i.test(token.text) && holds(tokens.toSpliced(index, 1), ...PLAYER_KINDS);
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

/** As in "LOOKMAN A. (ATA)". */
const isClubCode = (token, before) =>
    token.kind === "words" && before?.kind === "words" && /\([A-Z]{3}$/.test(token.lead + token.text);

/** Joins unknown words and initials into one `words` token each run. */
export function joinNames(tokens) {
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
