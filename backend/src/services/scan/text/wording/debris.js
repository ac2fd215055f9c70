// Tokens that OCR adds to a bet, and that are no part of its wording.
import { holds, inSamePart, isWhole } from "./kinds.js";
import { looksMisread } from "./spelling.js";

/** The double chance "12" is the largest number that is a pick. */
const MAX_PICK_NUMBER = 12;
/** Token kinds that can follow a quantity, as in "25 or more shots" and "15 minutes". */
const QUANTITY_FOLLOWERS = ["count", "or", "and", "filler", "words"];

/** Whether the token is short enough to be an OCR error, if a bet leaves it unused. */
export function isSpeck({ kind, text }) {
    if (kind === "words") return looksMisread(text);
    return kind === "number" || (text.length === 1 && ["sign", "bound", "slash"].includes(kind));
}

/** Whether `token` is a number that opens a cell and is neither a pick nor a quantity: "05 Draw", "81 TEMPO". */
function isStrayNumber({ opensPart, value }, next) {
    const hasLeadingZero = value === 0 && next.kind === "number" && next.lead === "";
    const isTooLarge = value > MAX_PICK_NUMBER && next.lead === " " && !QUANTITY_FOLLOWERS.includes(next.kind);
    return opensPart && (hasLeadingZero || isTooLarge);
}

/** Whether the token at `index` is a letter fused to a word ("OESITO"), a misread initial ("MUNOZ 1.") or a stray number. */
export function isDebris(token, index, tokens) {
    const next = inSamePart(tokens[index + 1]);
    if (!next) return false;
    if (token.text === "&" && token.opensPart) return true;
    if (!isWhole(token)) return token.text.length === 1 && /^\p{L}{5}/u.test(token.text + next.lead + next.text);
    const isMisreadInitial = tokens[index - 1]?.kind === "words" && next.lead.startsWith(".");
    return isMisreadInitial || isStrayNumber(token, next);
}

/** Whether the last of `tokens` is a known word that is more likely misread: "Over 1O" for 10, "CARTELLINO: ST" for "SI". */
function hasMisreadEnding(tokens) {
    const [previous, last] = [tokens.at(-2), tokens.at(-1)];
    if (last.text === "O") return last.lead === "" && isWhole(previous);
    if (last.text !== "ST" || !last.opensPart || holds(tokens, "answer")) return false;
    return holds(tokens, "range", "and") || (holds(tokens, "words") && !holds(tokens, "bound", "atLeast"));
}

/** Whether the token at `index` shows that a character beside it is lost: "Over 2.", "Over 5 5", "1X2 1°", "U/ GOAL". */
function isRemnant(token, index, tokens) {
    const [previous, next] = [tokens[index - 1], inSamePart(tokens[index + 1])];
    // "Goals ih Match" is "in", not the first half.
    if (/^ih$/i.test(token.text)) return !token.opensPart && (token.text === "ih" || Boolean(next));
    if (/^st$/i.test(token.text)) return token.opensPart && /scorer|^g\/?s$/i.test(next?.text ?? "");
    if (/^[uo]$/i.test(token.text) && token.opensPart && token.trail === "" && next?.kind === "slash") return true;
    if (/^o$/i.test(token.text) && token.kind === "bound")
        return (
            token.trail !== "" &&
            !holds(tokens, "overUnder") &&
            tokens.every((other) => other.kind !== "number" || isWhole(other))
        );
    if (!isWhole(token)) return index === 0 && token.lead.includes("°");
    const isLine = ["bound", "beyond", "overUnder", "count"].includes(previous?.kind) || token.direction !== 0;
    const lacksFraction = /^[.,]\s*$/.test(token.trail) && !next;
    const lacksInteger = token.text === "5" && /(?:^|[\s|])[.,]$/.test(token.lead) && token.lead.length > 1;
    return token.trail.startsWith("°") || lacksInteger || (isLine && (lacksFraction || next?.text === "5"));
}

/** Whether `tokens` may read as a bet only because OCR lost or changed a character. */
export const hasMisreadToken = (tokens) => hasMisreadEnding(tokens) || tokens.some(isRemnant);
