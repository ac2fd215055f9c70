import { correctCharacters } from "./misread-characters.js";

const SPLIT_LINE = /(?<![\d.,/])(\d{1,2}(?:[.,][05])?) ?\/ ?[+-]?(\d{1,2}(?:[.,][05])?)(?![\d.,/])/g;

function mergeSplitLine(printed, firstText, secondText) {
    const [first, second] = [firstText, secondText].map((text) => Number(text.replace(",", ".")));
    return second - first === 0.5 ? String(first + 0.25) : printed;
}

/** A mark between a market and its pick. A plain ">" or "<" before a number is excluded, as it may be a comparison. */
const DIVIDER = /[-=>]>+|\/{2,}|[→»›]|[<>](?! ?(?:\d|[ols][.,]5))/gi;
/** A line break inside brackets or inside "90 Mins" only wraps the text. */
const WRAPPING_BREAK = /(?<=\([^()\n]*)\n(?=[^()\n]*\))|(?<= 90)\n(?=min)/gi;
/** "Risultato esatto (26)" offers 26 scores. */
const OUTCOME_COUNT = /(?<=esatto) \(\d\d\)/gi;
const EARLY_PAYOUT_BADGE = /(?<=chance|segnano|teams to score) \+2$/gim;
/** A cell such as "NO.142", in which "no" is not an answer, or a code after a market. */
const EVENT_NUMBER = /^no\. ?\d+$| - \d{4,5}$/gim;
/** In "Scomm. 2: Goal", the number counts conditions. */
const NUMBERED_LABEL = /^(?:scomm|sel|cond|pron|merc|market|leg|part|bet)\p{L}*\.? ?\d ?: (?=\S)/gimu;
/** The picks that a market offers, printed in its name: "Double Chance 1X/12/X2", "Draw No Bet 1/2". */
const OPTION_LISTS =
    /1X ?[/-] ?(?:12 ?[/-] ?X2|X2 ?[/-] ?12)|(?<=no bet \(?)(?:1\/2|home\/away)|(?:1\/2|home\/away)(?= \(?draw no bet)/gi;

const normaliseSymbols = (text) =>
    text
        .replace(/[\p{Pd}−]/gu, "-")
        .replace(/[×✕]/g, "X")
        .replace(/[ºª]/g, "°")
        .replace(/(?<!handicap ?)(?:\+ ?\/ ?-|- ?\/ ?\+|±)/gi, " u/o ")
        .replace(/>=|≥/g, " at least ")
        .replace(/<=|≤/g, " at most ")
        .replace(/<([^<>\n]+)>(?! ?\d)/g, "\n$1\n")
        .replace(WRAPPING_BREAK, " ")
        .replace(DIVIDER, "\n")
        .replace(/^will (?!.* to )(?=.*\?$)/gim, "")
        .replace(/(?<=handicap.*(?:[\n:] ?|[+-]\d\)? )[1X2]) (?=H$)/gi, "")
        .replace(
            /(?<=[+-]\d|\d°) \(?(?=X\)?$)|(?<=\p{L} ?[+-]\d) - (?=[12]$)|(?<=^(?:pi[uù]|meno)) \((?=\p{L}{3})/giu,
            "\n",
        )
        .replace(/(?<=[Pp]layer|PLAYER)['’][sS]|(?<=\p{Ll}) \([HA]\)(?=\n)/gu, "")
        .replace(/(?<=handicap.*\d:\d) - (?=[12]$)|(?<=^goa?l) - (?=goa?l no)/gi, "\n")
        .replace(/(?<=squadra )1°(?= goa?l)/gi, "primo")
        .replace(OPTION_LISTS, "")
        .replace(/(?<=teams to score): (?=both\n)/gi, " ")
        .replace(/\bno\. ?(?=goals|corners|cards|shots|fouls|saves)/gi, "number of ")
        .replace(EVENT_NUMBER, "")
        .replace(EARLY_PAYOUT_BADGE, "")
        .replace(NUMBERED_LABEL, "")
        .replace(OUTCOME_COUNT, "");

/** Rewrites symbols and numbers in ASCII: "2½" is 2.5, "−0.5/1" is -0.75, "1×2" is 1X2 and "Saka1+" is "Saka 1+". */
export const normaliseNumbers = (text) =>
    correctCharacters(normaliseSymbols(text))
        .replace(/(?<=\d) (?=[.,] ?5(?!\d))/g, "")
        .replace(/(?<=[+-]\d[.,]) (?=[27]5(?!\d))/g, "")
        .replace(/(?<=\d[.,]5)(?=[12]°)/g, " ")
        .replace(/(?:(\d+) ?)?(?:½|(?<=(?:over|under) \d+ )1\/2)/gi, (_, integer = 0) => `${integer}.5`)
        .replace(/(\d\.[05]),(?=\d+\.[05])/g, "$1, ")
        .replace(/(?<=\p{L}{3})(?=\d\+)/gu, " ")
        .replace(SPLIT_LINE, mergeSplitLine);
