import { expect, test } from "vitest";
import { groupLines } from "../../src/services/scan/image/lines.js";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { photoOf, readPhotos, rowsOf, summaryOf } from "./typed-pages.js";

const SLIP = [
    "Double",
    "Everton v Tottenham",
    "Total Goals O/U 1.5",
    "Over                     2/1",
    "Lazio v Como",
    "Both Teams To Score",
    "Yes                      1/2",
    "Total Stake            £5.00",
    "Potential Returns     £22.50",
];
const EXPECTED_ROWS = ["Everton/Tottenham goals over 1.5 @3", "Lazio/Como btts yes @1.5"];

/** The page of SLIP, with `texts` in a column at `x` that has a line pitch of its own. */
function createPageWithColumn(texts, x) {
    const cells = photoOf(SLIP.join("\n")).lines.flatMap((line) => line.cells);
    const column = texts.map((text, index) => ({ text, box: { x, y: 38 + 43 * index, width: 70, height: 20 } }));
    return { lines: groupLines([...cells, ...column]), smudges: [] };
}

test.each([
    { side: "left", x: -100 },
    { side: "right", x: 310 },
])("the edge of another slip on the $side joins no leg", ({ x }) => {
    const page = createPageWithColumn(["2.50", "Under", "3.50", "1st Half"], x);
    expect(summaryOf(readSlip([page]))).toEqual(EXPECTED_ROWS);
});

test("prices that are centered beside their legs are kept", () => {
    const page = createPageWithColumn([], 0);
    const cells = page.lines
        .flatMap((line) => line.cells)
        .map((cell) =>
            /^\d\/\d$/.test(cell.text) ? { ...cell, box: { ...cell.box, x: 320, y: cell.box.y - 13 } } : cell,
        );
    expect(summaryOf(readSlip([{ ...page, lines: groupLines(cells) }]))).toEqual(EXPECTED_ROWS);
});

test("a column of matches is kept when the totals align with the column of bets", () => {
    const rows = rowsOf(
        "Evento                   Scommessa                Quota",
        "Torino - Roma            Under Over (Over 1.5)     2,00",
        "10/01/2027 20:45",
        "Lazio - Como             Esito partita (2)         3,00",
        "10/01/2027 18:30",
        "                                       Importo: 10,00 €",
        "                         Vincita potenziale: 60,00 EURO",
    );
    expect(rows).toEqual(["Torino/Roma goals over 1.5 @2", "Lazio/Como result 2 @3"]);
});

test("a row of numbers above the slip is no price of its first leg", () => {
    const rows = rowsOf("6.56   7.85   5.91", "Lazio v Como", "Match Result", "Draw    5/2");
    expect(rows).toEqual(["Lazio/Como result X @3.5"]);
});

test("the footer of the bet above is not this slip's", () => {
    const lines = ["Stake £20.00    Returns £64.00", "", ...SLIP];
    expect(readPhotos(lines.join("\n"))).toMatchObject({ stake: 5, warnings: [] });
});

test("the heading of the bet below adds no rows", () => {
    expect(rowsOf(...SLIP, "", "5 Fold")).toEqual(EXPECTED_ROWS);
});

test("a promotion below the totals is no leg", () => {
    expect(rowsOf(...SLIP, "Double the odds if your", "first goalscorer scores again")).toEqual(EXPECTED_ROWS);
});

test.each(["DEBIT CARD             5.00", "CLUB CARD              5.00"])("%j below the totals is no leg", (line) => {
    expect(rowsOf(...SLIP, line)).toEqual(EXPECTED_ROWS);
});

test("a loyalty card above totals that head the slip is no leg", () => {
    const rows = rowsOf("CORRAL    Connect card", "Total Stake £5.00", "Draw     5/2", "Match Result", "Lazio v Como");
    expect(rows).toEqual(["Lazio/Como result X @3.5"]);
});

test("a footer of only amounts is kept", () => {
    const legs = SLIP.slice(1, 7);
    expect(readPhotos([...legs, "", "10,00 € x 4,50 = 45,00 €"].join("\n")).stake).toBe(10);
});

test("an edge on the table that is read as 1 is not the pick", () => {
    const rows = rowsOf(
        "        Sampdoria vs Catanzaro",
        "1       Handicap Result (-2)",
        "        X              @9/2",
    );
    expect(rows).toEqual(["Sampdoria/Catanzaro handicap X -2 @5.5"]);
});
