// Corrects characters and spaces that OCR got wrong, where the words around them allow only one reading.

/** Letters in positions where only a digit is valid, such as "l,5", "l-3", "(-l)", "l°T", "1X2: l", "2.S" and "9O". */
const MISREAD_DIGITS = [
    [/(?<!\p{L})[lI](?=[.,]5(?![\d+])|\+ |°|-\d(?![.,]\d)|\/[12X](?!\p{L})|2$|st\b)/gu, "1"],
    [/(?<=[\d( ]-|[12X]\/)[lI](?![\p{L}\d.'])|(?<=: ?)[lI](?=$| \+)/gu, "1"],
    [/(?<=\d[.,][27]?)S(?![\p{L}.])|(?<!\p{L})S(?=[.,]5(?![\d+]))/gu, "5"],
    [/(?<=\b9|\d\.)O(?![\p{L}/.])|(?<=\b9)o(?= ?[Mm]in)|(?<![\p{L}/])O(?=:\d\b)/gu, "0"],
    [/(?<=vince(?:nte)? a )O(?![\p{L}'])/giu, "0"],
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
    // "20 OVER 2.5: SI"
    [/(?<=(?:^|finale )[1X2]) ?[0O] ?(?=(?:[o0]ver|under|(?:no ?)?goa?l|gg|ng)\b.*\b(?:s[iì]|no):?$)/gimsu, " O "],
    // "1 0 OVER 2,5"
    [/(?:(?<=^(?:s[iì]|no)\n[1X2])|(?<=(?:^|\s)[1X2]) )0 (?=over|under|(?:no ?)?goa?l$)/gimu, " O "],
    // "Como 0 Pareggio"
    [/(?<=\p{L} )0(?= pareggio)|(?<=pareggio )0(?= \p{L})/giu, "o"],
    // "DOPPIA CHANCE: 1 0 2" and "10 2"
    [/(?<=doppia ch.*[\p{L}1]\s)0(?=\s[\p{L}2])|(?<=[\p{L}1]\s)0(?=\s[\p{L}2].*doppia ch)/gisu, "o"],
    [/(?<=doppia ch.*\b1)0(?= [X2]$)/gis, " o"],
    // "0 1.5" and "U/O 3,5 - 0"
    [/^0(?= \d+[.,]5$)|(?<=[uo]\/[uo].*[.,]5 - )0$/gim, "O"],
    // "DC & U/O 3,5: 1X 8 OVER"
    [/(?<=&.*\s[1X2]{1,2} )8(?= (?:over|under|(?:no ?)?goa?l|gg|ng)\b)/gis, "&"],
];

const MISREAD_SPACES = [
    // "OVER O 5" is a line of 0.5 that has lost its decimal separator, not a line of 5.
    [/(?<=(?:ver|under|u\/o) [ol])\s(?=5\b)/gi, "."],
    [/(?<=(?:TOTAL|MATCH|\.5) (?:GOAL|CORNER|CARD|SHOT)) S$/gm, "S"],
    // "Gole Over" and "1to 3 Goals"
    [/(?<=\b(?:(?:no)?goa?l|dc|gg|ng))(?=e (?:over|under|(?:no)?goa?l|u\/o))/gi, " "],
    [/(?<=^\d)(?=(?:to|or?) (?:\d|more|pi[uù]))/gim, " "],
];

/** "GIs" for "Gls", "Odd Of Even", "SO. CASA" for "SQ. CASA" and "0'Hara". */
const MISREAD_LETTERS = [
    [/(?<=\b\p{Lu})I(?=[^\P{Ll}aeiou]+\b)/gu, "l"],
    [/(?<=odd o)f(?= even)/gi, "r"],
    [/\bS[O0](?=\.? (?:CASA|OSP))/g, "SQ"],
    [/(?<!\d)0(?=['’]\p{Lu})/gu, "O"],
];

const CORRECTIONS = [...MISREAD_SPACES, ...MISREAD_LETTERS, ...MISREAD_DIGITS, ...FALSE_DIGITS];

export const correctCharacters = (text) =>
    CORRECTIONS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
