import { describe, expect, test } from "vitest";
import { readSlip } from "../../src/services/scan/text/read-slip.js";
import { photoOf, readPhotos, rowsOf, summaryOf } from "./typed-pages.js";

const createLeg = (match, bet, price) => [match, `${bet.padEnd(36)}${price.padStart(6)}`];

const LEEDS = createLeg("Leeds v Fulham", "Match Result: Draw", "9/4");
const EVERTON = createLeg("Everton v Burnley", "Total Goals: Over 2.5", "4/5");
const ARSENAL = createLeg("Arsenal v Chelsea", "Both Teams To Score: No", "6/4");
const NAPOLI_FLAGGED = "Napoli/Torino result X @?";

describe("with no printed total", () => {
    test("a price in another notation than the others is flagged", () => {
        const rows = rowsOf(...LEEDS, ...createLeg("Napoli v Torino", "Match Result: Draw", "8.10"), ...EVERTON);
        expect(rows[1]).toBe(NAPOLI_FLAGGED);
    });

    test("a price far to the right of the price column is flagged", () => {
        const napoli = ["Napoli v Torino", `${"Match Result: Draw".padEnd(56)}7/2`];
        expect(rowsOf(...LEEDS, ...napoli, ...EVERTON, ...ARSENAL)[1]).toBe(NAPOLI_FLAGGED);
    });

    test("a price is flagged when its leg holds another", () => {
        expect(
            rowsOf(
                "Napoli v Torino     8.10",
                "Match Result: Draw     6/5",
                "Inter v Milan     4.80",
                "Match Result: Draw",
            )[0],
        ).toBe(NAPOLI_FLAGGED);
    });

    test("a whole number is flagged, as its end may be lost", () => {
        expect(rowsOf("Napoli v Torino", "Match Result: Draw     Odds: 5")).toEqual([NAPOLI_FLAGGED]);
    });

    test("a price on a line of its own is flagged when its bet is unreadable", () => {
        expect(rowsOf(...LEEDS, "Napoli v Torino", "Mtcb Rslf", "7/2")[1]).toBe("Napoli/Torino ? ? @?");
    });

    test("a bet that lost its match and its price is flagged", () => {
        const rows = rowsOf(...LEEDS, "", ...EVERTON, "", "~~~~~~~~~~~~~~", "~~~~~~~~", "Both Teams To Score");
        expect(new Set(rows.slice(2))).toEqual(new Set(["? ? ? @?"]));
    });

    test("a leg above the header is flagged", () => {
        const lines = [...ARSENAL, "", "DOUBLE     10/01/27 10:41", "", ...LEEDS, ...EVERTON];
        const { rows } = readPhotos(lines.join("\n"));
        expect(rows.map(({ isPairingUnclear }) => isPairingUnclear)).toEqual([true, false, false]);
    });
});

test("a whole number stands when the return confirms it", () => {
    const rows = rowsOf("Napoli v Torino", "Match Result: Draw     Odds: 5", "Stake £2.00", "To Return £10.00");
    expect(rows).toEqual(["Napoli/Torino result X @5"]);
});

describe("a leg that faded away", () => {
    const numberLeg = (code, [match, bet]) => [`${code}  ${match}`, `      ${bet}`];

    test("keeps its position when only its event code is left", () => {
        const rows = rowsOf(...numberLeg(4101, LEEDS), "4102", "", ...numberLeg(4103, EVERTON));
        expect(rows).toEqual(["Leeds/Fulham result X @3.25", "? ? ? @?", "Everton/Burnley goals over 2.5 @1.8"]);
    });

    test("does not lend its bet to the match above, where each price is beside its match", () => {
        const rows = rowsOf(
            "SYSTEM 2/3",
            ...["Leeds v Fulham               3.25", "Match Result: Draw"],
            ...["Everton v Burnley            1.80", "Total Goals: Over 2.5"],
            ...["                             2.50", "Both Teams To Score: No"],
        );
        expect(rows[2]).toMatch(/^\? btts/);
    });
});

test("a bare pick is flagged when its leg has room for a faded market", () => {
    const rows = rowsOf("SINGLE", "Leeds v Fulham", "", "Under 4.5     4/6", "Stake £6.00", "To Return £10.00");
    expect(rows).toEqual(["Leeds/Fulham ? ? ? @1.67"]);
});

test("a note in the margin that would change a bet flags it", () => {
    const lines = [...LEEDS, ...EVERTON, ...ARSENAL, "Stake £6.00"].map((line) => `      ${line}`);
    const rows = rowsOf(...lines.with(3, `No    ${EVERTON[1]}`));
    expect(rows[1]).toBe("Everton/Burnley ? ? ? @1.8");
});

test("a doubtful word does not put in doubt a price that contains its characters", () => {
    const page = photoOf("Napoli v Torino\nMatch Result: Draw     0 3,10");
    Object.assign(page.lines[1].cells[1], { doubtful: true, doubts: ["0"] });
    expect(summaryOf(readSlip([page]))).toEqual(["Napoli/Torino result X @3.1"]);
});

test.each([
    ["@ 3, 19", 3.19],
    ["@ 9 /4", 3.25],
])("the price %j is joined across its space", (text, expectedOdds) => {
    expect(readPhotos(`Napoli v Torino\nMatch Result: Draw ${text}`).rows[0].odds).toBe(expectedOdds);
});

test("a stain read as a short word that would change a bet flags it", () => {
    const rows = rowsOf("Napoli - Torino", "Esito finale", "st", "X     3,10");
    expect(rows).toEqual(["Napoli/Torino ? ? @3.1"]);
});

test("doubtful text below a single is no row when the return is below stake times price", () => {
    const rows = rowsOf(
        "Single bet",
        ...LEEDS,
        "Ploaso selact anothor?",
        "combina tion?",
        "Stake £4.00",
        "To Return £12.35",
    );
    expect(rows).toEqual(["Leeds/Fulham result X @3.25"]);
});

test("prices that slid down one row are all flagged", () => {
    const rows = rowsOf(
        ...["Leeds v Fulham", "Match Result", "Draw"],
        ...["Everton v Burnley          9/4", "Match Result", "Draw"],
        ...["Napoli v Torino            5/2", "Match Result", "Draw                       2/1"],
    );
    expect(new Set(rows.map((row) => row.split("@")[1]))).toEqual(new Set(["?"]));
});

test("a trace of ink with room for a leg above the footer keeps a row", () => {
    const stackLeg = ([match, bet]) => [match, "Full Time", bet, ""];
    const rows = rowsOf(
        ...stackLeg(LEEDS),
        ...stackLeg(EVERTON),
        "~~~~~~~~~~~~",
        "Sun 10 Jan 15:00",
        "Cod. 1365",
        "",
        "Stake £3.00",
    );
    expect(rows).toEqual(["Leeds/Fulham result X @3.25", "Everton/Burnley goals over 2.5 @1.8", "? ? ? @?"]);
});

test("a number in the margin starts no leg", () => {
    const lines = [
        "Napoli v Torino",
        "Match Result",
        "Draw    Odds 3.10",
        "Leeds v Fulham",
        "Match Result",
        "Draw    Odds 3.00",
        "Stake £1.00",
        "To Return £9.30",
    ];
    const rows = rowsOf(...lines.map((line, row) => (row === 0 ? "5.38" : "").padEnd(8) + line));
    expect(rows).toEqual(["Napoli/Torino result X @3.1", "Leeds/Fulham result X @3"]);
});

test("a damaged line of a table keeps its own row", () => {
    const rows = rowsOf(
        "15:00  Lazio - Como        1X2           X       2.35",
        "15:00  ~~~~~  Stoccarda    uo 2.5        UNDER?",
        "18:30  Everton - Burnley   DRAW NO BET   1       1.37",
        "18:30  Verona - Lecce      1X2           2       1.40",
    );
    expect(rows.map((row) => row.split(" ")[0])).toEqual(["Lazio/Como", "?", "Everton/Burnley", "Verona/Lecce"]);
});

test("a recurring line that may name a market's variant is no caption", () => {
    const rows = rowsOf(
        "Torino - Roma",
        "Turbo Plus",
        "1X2: 1    1,85",
        "Milan - Napoli",
        "Turbo Plus",
        "U/O 2,5: OVER   2,00",
    );
    expect(rows).toEqual([
        expect.stringMatching(/^Torino\/Roma (\?|other)/),
        expect.stringMatching(/^Milan\/Napoli (\?|other)/),
    ]);
});

test("a blurred logo above the shop's name is no row", () => {
    const rows = rowsOf("~~~~~~~~~~", "STAN JAMESON", "Market Street", "Cashier Jo", "", ...LEEDS, "", ...EVERTON);
    expect(rows).toEqual(["Leeds/Fulham result X @3.25", "Everton/Burnley goals over 2.5 @1.8"]);
});
