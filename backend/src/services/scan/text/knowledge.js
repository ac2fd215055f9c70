import { clubProfile } from "../../names/clubs.js";
import { foldedWords } from "../../names/fold.js";
import { memoize } from "./memoize.js";
import { remembered } from "./remembered.js";
import { PLAYER_KINDS } from "./wording/kinds.js";
import { readBet } from "./wording/read-bet.js";
import { meaningsOf } from "./wording/senses.js";
import { createSideMatcher } from "./wording/sides.js";

const MUTE_KINDS = ["words", "filler", "number", "and", "or", "slash", "team", "player"];
/** "Melbourne Victory", "Team Altamura", "Tre Fiori". */
const NAME_KINDS = ["wins", "foreign", "fragment", "filler", "team", "numeral"];
/** These only open a name, as in "Casa Pia" and "Odd Grenland". So do two letters that are no pick: "DC United". */
const PREFIX_KINDS = ["side", "parity"];
const ENDS_WITH_PICK =
    /(?!(?<= \d):\d$):\s?(?!\d\+ )(?:s[iìl1]|no|yes|[o0]ver|under|(?:no ?)?goa?l|gg|ng|[12x]{1,2}|\d-\d|[12x]\/[12x])(?:\s?\+.*|\s\d+[.,]5)?$/i;
/** Words that change any market, so that they may recur in every leg and still be no label. */
export const QUALIFIER = /^(?:lay|banca)$|\b(?:periodo?|halbzeit|frazione|mi-temps|tiempo)\b/i;
const PICK_WITH_LINE = /\b(?:over|under) \d+[.,]5/i;
const FIGURES_OF_BET =
    /^(?:[12] ?)?\(?(?:[+-]\d|\d{1,2}[.,][05]|(?<=\()0\))[\d.,]*\)?$|^[12] ?(?:\/|or?) ?[12]$|^\(?\d ?: ?\d\)?$|^12\W+12\)?$|^[HDA][/-][HDA]$/;

const lengthOf = (tokens) => tokens.reduce((sum, { text }) => sum + text.length, 0);

/** "wording" belongs to a bet, a "mark" or "plain" text may, and "noise" does not. */
function roleOfText(text, tokens) {
    if (/^(?:\+?\d{1,2}°?|\(\+2|\+2\)|\((?:[12X]|12)\)?|[xXPDGYNS]|[12X]H|H[12X])[.:]?$/.test(text)) return "mark";
    if (
        QUALIFIER.test(text) ||
        ENDS_WITH_PICK.test(text) ||
        PICK_WITH_LINE.test(text) ||
        [text, text.replace(/^\((.*)\)$/, "$1")].some((form) => FIGURES_OF_BET.test(form))
    )
        return "wording";
    const unknown = tokens.filter(({ kind }) => kind === "words");
    const telling = tokens.filter(({ kind }) => !MUTE_KINDS.includes(kind));
    const isAboutPlayer = unknown.length === 1 && telling.some(({ kind }) => PLAYER_KINDS.includes(kind));
    if (isAboutPlayer || (telling.length && lengthOf(telling) >= 0.4 * lengthOf(unknown))) return "wording";
    if (!unknown.length) {
        const figures = text.replace(/^[\p{L}\s:.]+/u, "");
        return figures !== text && (/^(?:\d|12)$/.test(figures) || FIGURES_OF_BET.test(figures)) ? "wording" : "noise";
    }
    return lengthOf(unknown) < 3 || text.split(" ").length > 9 ? "noise" : "plain";
}

/** Whether `tokens` are unknown words with one word of the lexicon that a club's name may hold. */
function isNameWithKeyword(tokens) {
    const [keyword, ...others] = tokens.filter(({ kind, text }) => kind !== "words" && text !== "-");
    if (!keyword || others.length > 0 || tokens.length === 1 || !/^\p{L}+$/u.test(keyword.text)) return false;
    if (NAME_KINDS.includes(keyword.kind)) return true;
    const isPrefix = PREFIX_KINDS.includes(keyword.kind) || /^(?!gg|ng|no|si|ov|un)\p{L}{2}$/iu.test(keyword.text);
    return isPrefix && keyword === tokens[0];
}

const classifyText = memoize((text) => {
    const tokens = meaningsOf(text);
    const unknown = tokens.filter(({ kind }) => kind === "words").flatMap((token) => foldedWords(token.text));
    return {
        role: roleOfText(text, tokens),
        unknown,
        mayBeName: isNameWithKeyword(tokens),
        isOnePhrase: tokens.length === 1,
        isAllKnown: unknown.length === 0,
        looseWords: unknown.length + tokens.filter(({ kind }) => kind === "fragment").length,
        endsWithPick: ENDS_WITH_PICK.test(text),
    };
});

/**
 * What the reading of one slip knows of words and teams. `isListed(name)` adds the teams that we hold matches of.
 * Typed text has lost no pick, so there, as in a builder, "Both teams to score" means yes.
 */
export function createKnowledge(isListed = () => false, isTyped = false) {
    const sidesOf = remembered((_key, teams) => teams && createSideMatcher(teams));
    const bets = remembered((_key, parts, teams, isCondition) =>
        readBet(parts, { sideOf: sidesOf(JSON.stringify(teams), teams), isCondition: isCondition || isTyped }),
    );
    return {
        isTeam: remembered(
            (name) => /\p{L}.*\p{L}/u.test(name) && (Boolean(clubProfile(name).known) || isListed(name)),
        ),
        roleOf: classifyText,
        sideOf: (text, teams) => sidesOf(JSON.stringify(teams), teams)?.(text),
        betOf: (parts, teams, isCondition = false) =>
            bets(JSON.stringify([parts, teams, isCondition]), parts, teams, isCondition),
    };
}
