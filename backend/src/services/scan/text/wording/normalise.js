const SPLIT_LINE = /(?<![\d.,/])(\d{1,2}(?:[.,][05])?) ?\/ ?[+-]?(\d{1,2}(?:[.,][05])?)(?![\d.,/])/g;

function quarterLine(printed, ...halves) {
    const [first, second] = halves.slice(0, 2).map((half) => Number(half.replace(",", ".")));
    return second - first === 0.5 ? String(first + 0.25) : printed;
}

/** An "l" or "I" in a position where only the digit 1 is valid: "l,5", "l-3", "2-l", "l/X", "l+ Shots" and "1X2: l". */
const MISREAD_ONE =
    /(?<!\p{L})[lI](?=[.,]5(?![\d+])|\+ |-\d(?![.,]\d)|\/[12X](?!\p{L}))|(?<=\d-|[12X]\/)[lI](?![\p{L}\d.])|(?<=: ?)[lI]$/gu;

/** Rewrites symbols and numbers in ASCII: "2½" is 2.5, "−0.5/1" is -0.75, "1×2" is 1X2 and "Saka1+" is "Saka 1+". */
export const normaliseNumbers = (text) =>
    text
        .replace(/[\p{Pd}−]/gu, "-")
        .replace(/[×✕]/g, "X")
        .replace(/[ºª]/g, "°")
        .replace(MISREAD_ONE, "1")
        .replace(/(?<=\d) (?=[.,]5(?!\d))/g, "")
        .replace(/(?<=\d[.,])S(?![\p{L}.])/gu, "5")
        .replace(/(?:(\d+) ?)?½/g, (_, integer = 0) => `${integer}.5`)
        .replace(/(\d\.[05]),(?=\d+\.[05])/g, "$1, ")
        .replace(/(?<=\p{L}{3})(?=\d\+)/gu, " ")
        .replace(SPLIT_LINE, quarterLine);
