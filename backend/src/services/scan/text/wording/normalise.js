const SPLIT_LINE = /(?<![\d.,/])(\d{1,2}(?:[.,][05])?) ?\/ ?[+-]?(\d{1,2}(?:[.,][05])?)(?![\d.,/])/g;

function mergeSplitLine(printed, firstText, secondText) {
    const [first, second] = [firstText, secondText].map((text) => Number(text.replace(",", ".")));
    return second - first === 0.5 ? String(first + 0.25) : printed;
}

/** Letters in positions where only a digit is valid, such as "l,5", "l-3", "(-l)", "l°T", "1X2: l", "2.S" and "9O". */
const MISREAD_DIGITS = [
    [/(?<!\p{L})[lI](?=[.,]5(?![\d+])|\+ |°|-\d(?![.,]\d)|\/[12X](?!\p{L})|2$|st\b)/gu, "1"],
    [/(?<=[\d( ]-|[12X]\/)[lI](?![\p{L}\d.'])|(?<=: ?)[lI](?=$| \+)/gu, "1"],
    [/(?<=\d[.,][27]?)S(?![\p{L}.])|(?<!\p{L})S(?=[.,]5(?![\d+]))/gu, "5"],
    [/(?<=\b9|\d\.)O(?![\p{L}/.])|(?<=\b9)o(?= ?[Mm]in)|(?<![\p{L}/])O(?=:\d\b)/gu, "0"],
];

/** Digits in positions where none is valid: "Result 8 Total Goals", "MUNOZ 1. U/O", "20 OVER 2.5: SI" and the row number in "01 Leeds". */
const FALSE_DIGITS = [
    [/(?<=(?:chance|result) )[80](?= (?:total|both|btts|over\/|under\/))/gi, "&"],
    [/(?<=(?:chance|result) & .*\p{L} )[80](?= (?:(?:over|under) \d+[.,]5|yes$|no$))/gimsu, "&"],
    [/(?<=\p{L} )8(?= (?:(?:over|under) \d+[.,]5|yes|no)\b.*(?:chance|result) & )/gisu, "&"],
    [
        /(?<=(?<!\p{L})(?!SQUADRA|TEAM|TEMPO|ESITO|SEGNO)\p{Lu}{3,} )1(?=\. (?:U\/[O0] |SEGNA|CARTELLINO|AMMONITO))/gmu,
        "I",
    ],
    [
        /(?<=(?:marcatore|scorer|doppietta|tripletta|ammonito|booked)\W+\p{L}{3,} )0(?=\.$)|(?<=\p{L}{3} )0(?=\. (?:u\/o|segna|cartellino|ammonito|marc))/giu,
        "O",
    ],
    [/\b8(?=TTS)/g, "B"],
    [/^(?:01|[3-9][.)]) (?=\p{L}{2})/gu, ""],
    [/(?<=(?:^|finale )[1X2]) ?[0O] ?(?=(?:[o0]ver|under|(?:no ?)?goa?l|gg|ng)\b.*\b(?:s[iì]|no):?$)/gimsu, " O "],
    [/(?<=^(?:s[iì]|no)\n[1X2]) ?0 (?=over|under|(?:no ?)?goa?l$)/gimu, " O "],
    [/(?<=\p{L} )0(?= pareggio)|(?<=pareggio )0(?= \p{L})/giu, "o"],
];

const correctDigits = (text) =>
    [...MISREAD_DIGITS, ...FALSE_DIGITS].reduce(
        (result, [pattern, replacement]) => result.replace(pattern, replacement),
        text,
    );

/** A mark between a market and its pick. A plain ">" or "<" before a number is excluded, as it may be a comparison. */
const DIVIDER = /[-=>]>+|\/{2,}|[→»›]|[<>](?! ?(?:\d|[ols][.,]5))/gi;
const BREAK_IN_BRACKETS = /(?<=\([^()\n]*)\n(?=[^()\n]*\))/g;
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
        .replace(BREAK_IN_BRACKETS, " ")
        .replace(DIVIDER, "\n")
        .replace(/^will (?!.* to )(?=.*\?$)/gim, "")
        .replace(/(?<=handicap.*(?:[\n:] ?|[+-]\d\)? )[1X2]) (?=H$)/gi, "")
        .replace(
            /(?<=[+-]\d|\d°) \(?(?=X\)?$)|(?<=\p{L} ?[+-]\d) - (?=[12]$)|(?<=^(?:pi[uù]|meno)) \((?=\p{L}{3})/giu,
            "\n",
        )
        .replace(/(?<=[Pp]layer|PLAYER)['’][sS]|(?<=\p{Ll}) \([HA]\)(?=\n)/gu, "")
        .replace(/(?<=squadra )1°(?= goa?l)/gi, "primo")
        .replace(OPTION_LISTS, "")
        .replace(/(?<=teams to score): (?=both\n)/gi, " ")
        .replace(/\bno\. ?(?=goals|corners|cards|shots|fouls|saves)/gi, "number of ")
        .replace(EVENT_NUMBER, "")
        .replace(EARLY_PAYOUT_BADGE, "")
        .replace(NUMBERED_LABEL, "")
        // "OVER O 5" is a line of 0.5 that has lost its decimal separator, not a line of 5.
        .replace(/(?<=(?:ver|under|u\/o) [ol])\s(?=5\b)/gi, ".")
        .replace(/(?<=(?:TOTAL|MATCH|\.5) (?:GOAL|CORNER|CARD|SHOT)) S$/gm, "S")
        .replace(/(?<=\b\p{Lu})I(?=[^\P{Ll}aeiou]+\b)/gu, "l")
        .replace(/\bS[O0](?=\.? (?:CASA|OSP))/g, "SQ")
        .replace(/(?<=^\d)(?=(?:to|or?) (?:\d|more|pi[uù]))/gim, " ")
        .replace(/(?<!\d)0(?=['’]\p{Lu})/gu, "O");

/** Rewrites symbols and numbers in ASCII: "2½" is 2.5, "−0.5/1" is -0.75, "1×2" is 1X2 and "Saka1+" is "Saka 1+". */
export const normaliseNumbers = (text) =>
    correctDigits(normaliseSymbols(text))
        .replace(/(?<=\d) (?=[.,] ?5(?!\d))/g, "")
        .replace(/(?<=[+-]\d[.,]) (?=[27]5(?!\d))/g, "")
        .replace(/(?<=\d[.,]5)(?=[12]°)/g, " ")
        .replace(/(?:(\d+) ?)?(?:½|(?<=(?:over|under) \d+ )1\/2)/gi, (_, integer = 0) => `${integer}.5`)
        .replace(/(\d\.[05]),(?=\d+\.[05])/g, "$1, ")
        .replace(/(?<=\p{L}{3})(?=\d\+)/gu, " ")
        .replace(SPLIT_LINE, mergeSplitLine);
