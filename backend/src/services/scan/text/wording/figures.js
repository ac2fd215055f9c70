const SPLIT_LINE = /(?<![\d.,/])(\d{1,2}(?:[.,][05])?) ?\/ ?[+-]?(\d{1,2}(?:[.,][05])?)(?![\d.,/])/g;

function quarterLine(printed, ...halves) {
    const [first, second] = halves.slice(0, 2).map((half) => Number(half.replace(",", ".")));
    return second - first === 0.5 ? String(first + 0.25) : printed;
}

/** Writes lines as plain figures that stand apart: "2½" is 2.5, "-0.5/1" is -0.75, and "Saka1+" is "Saka 1+". */
export const plainFigures = (text) =>
    text
        .replace(/(?:(\d+) ?)?½/g, (_, whole = 0) => `${whole}.5`)
        .replace(/(\d\.[05]),(?=\d+\.[05])/g, "$1, ")
        .replace(/(?<=\p{L}{3})(?=\d\+)/gu, " ")
        .replace(SPLIT_LINE, quarterLine);
