import { expect, test } from "vitest";
import { joinSplitWords } from "../../src/services/scan/text/lines/split-words.js";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { photoOf, summaryOf } from "./typed-pages.js";

/** Reads `text` as a photo in which the detector ended a cell at each "^", which stands for one space. */
function readSplitRows(text) {
    const page = photoOf(text);
    for (const line of page.lines) {
        line.cells = line.cells.flatMap((cell) => {
            const characterWidth = cell.box.width / cell.text.length;
            return [...cell.text.matchAll(/[^^]+/g)].map(({ 0: part, index }) => ({
                text: part,
                box: { ...cell.box, x: cell.box.x + index * characterWidth, width: part.length * characterWidth },
            }));
        });
    }
    return summaryOf(readSlip([page]));
}

test.each([
    ["a market", "Leeds v Fulham\nBoth^Teams to Score    No    1.90", "Leeds/Fulham btts no @1.9"],
    ["a handicap", "Leeds - Fulham\n1X2^H(+1)    2    1.90", "Leeds/Fulham handicap 2 1 @1.9"],
    ["a team", "Bayer^Leverkusen vs Dortmund\n2    FINALE 1X2    1.90", "Bayer Leverkusen/Dortmund result 2 @1.9"],
])("%s that is split into two cells at a space is rejoined", (_kind, text, expectedRow) => {
    expect(readSplitRows(text)).toEqual([expectedRow]);
});

test.each([
    ["Corner s", "Corners"],
    ["HAND ICAP ASIATICO", "HANDICAP ASIATICO"],
    ["Fiorentina - I nter", "Fiorentina - Inter"],
    ["TWENTE - AJ AX", "TWENTE - AJAX"],
])("the stray space in %j is removed", (text, expectedText) => expect(joinSplitWords(text)).toBe(expectedText));

test.each(["SCORER S SMITH", "NO GOAL", "GOAL S. ROSSI", "Real Madrid", "entrambi i tempi"])(
    "%j keeps its spaces",
    (text) => {
        expect(joinSplitWords(text)).toBe(text);
    },
);

test("a pick that repeats a team is not joined to the match before it", () => {
    const rows = readSplitRows("Leeds v Fulham^Fulham    2.10\nDraw No Bet");
    expect(rows).toEqual(["Leeds/Fulham draw_no_bet 2 @2.1"]);
});

test("a digit split from a kick-off time is no pick", () => {
    expect(readSplitRows("Sat 1 6:00   Hull - Preston   X   Ft   3.50")).toEqual(["Hull/Preston result X @3.5"]);
});

test("an hour that touches a date is not its year", () => {
    const { rows } = readSlip([photoOf("Leeds v Fulham    10.01.19:45\nMatch Result: Draw    3.10")]);
    expect(rows[0].date).toEqual([{ day: 10, month: 1, year: null }]);
});
