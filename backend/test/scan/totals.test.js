import { describe, expect, test } from "vitest";
import { readPhotos } from "./typed-pages.js";

// The prices multiply to 6.6822.
const LEGS = [
    ...["TORINO - UDINESE", "ESITO FINALE 1X2      1        1,85"],
    ...["ROMA - LAZIO", "U/O 2,5               OVER     2,10"],
    ...["LECCE - PISA", "GOAL/NO GOAL          GOAL     1,72"],
];

/** Reads LEGS above `footer`, in which " | " separates the lines. */
const readFooter = (footer) => readPhotos([...LEGS, ...footer.split(" | ")].join("\n"));

describe("the stake", () => {
    test.each([
        ["an abbreviated label", "IMP. SCOMM.    10,00", 10],
        ["a label without vowels", "Ttl Stk    10.00", 10],
        ["a label that lost its spaces", "IMP0RTOGIOCATO    10,00", 10],
        ["an unknown word and a return", "Importo venduto    10,00 € | Vincita    66,82", 10],
        ["a label after its amount", "£10.00 Stake", 10],
        ["a currency between label and colon", "IMPORTO € :    10,00", 10],
        ["a paid return", "Puntata    10,00 | Totale pagato    66,82", 10],
        ["a logo that looks like a label", "bet +355 | Payment:    10€", 10],
        ["an amount wrapped to the right", "IMPORTO |                     3.00 EUR", 3],
        ["pence", "Stake    50p", 0.5],
        ["the stake of a single line", "1 line at £10.00 per line", 10],
        ["a return that mentions it", "Returns incl. stake    £66.82 | Stake    £10.00", 10],
        ["a ticket number after the same label", "Bet 559726 | Total due    £10.00", 10],
        ["an input box that has no label", "1000 | Payout    6,682.20", 1000],
        ["a leg counter in the title", "Betslip 3 | Amount    10.00", 10],
        ["unknown labels whose amounts fit the prices", "Obolo    10,00 | Bottino    66,82", 10],
    ])("is read with %s", (_kind, footer, expected) => {
        expect(readFooter(footer).stake).toBe(expected);
    });

    test("is missing when two stakes differ, although one would pay the other", () => {
        const slip = readPhotos("Arsenal v Chelsea\nMatch Result: Arsenal    2.00\nStake £5\nTotal Stake £10");
        expect(slip.stake).toBeNull();
    });

    test.each([
        ["no printed amount confirms an unknown label", "Obolo    10,00 | Bottino    71,15"],
        ["its label has an unknown word", "Importo ricarica    50,00 €"],
        ["only a payout is printed", "Paid out    £60.00"],
        ["a bare total equals the return", "Vincita    66,80 | Totale    66,80 €"],
    ])("is missing when %s", (_reason, footer) => {
        expect(readFooter(footer).stake).toBeNull();
    });

    test("is only offered when the return implies it and it is not printed", () => {
        expect(readFooter("Vincita    66,82")).toMatchObject({ stake: null, offers: { stake: 10 } });
    });
});

describe("the bonus", () => {
    test.each([
        ["a return that includes it", "Bonus    3,34 | Vincita con bonus    70,16", 3.34],
        ["a return that excludes it", "Vincita senza bonus    66,82 | Bonus    3,34", 3.34],
        ["an unknown label", "Regalo    3,34 | Vincita    70,16", 3.34],
        ["a round amount that the return leaves out", "Bonus    15,00 | Vincita    66,82", null],
        ["a multiplier", "Bonus    x1,05 | Vincita    70,16", null],
        ["a bonus balance", "Saldo bonus    25,00 | Vincita    66,82", null],
    ])("is read beside %s", (_kind, footer, bonusAmount) => {
        expect(readFooter(`Puntata    10,00 | ${footer}`)).toMatchObject({ bonusAmount, warnings: [] });
    });
});

test("a return without the stake confirms the prices", () => {
    expect(readFooter("Puntata    10,00 | Vincita netta    56,82").warnings).toEqual([]);
});

test("a basket that lists other sizes is a multiple when its return says so", () => {
    expect(readFooter("Singles | Doubles (x3) | Stake    £10.00 | To Return    £66.82").type).toBe("multiple");
});

describe("a system", () => {
    test.each([
        "Sistema 1 errore | Importo    6,00",
        "Double (3 bets) | Total Stake    £6.00",
        "3 x £2.00 Dbls",
        "Wager: 2 Folds    Bets: 3    Unit: £2.00 | Total Stake    £6.00",
        "Bet 1 of 1: Doubles | Stake    £6.00",
        "Request: Doubles x3    Unit: £2.00",
        "Perm 2 of 3 | Stake    £2.00 each",
        "Sistema 2/3 | 3 combinazioni x 2,00 €",
        "Doubles | Stake    £2.00 | Total    £6.00",
        "Sistema 2/3 | Obolo    6,00 | Vincita massima    21,35",
    ])("of doubles is read from %s", (footer) => {
        expect(readFooter(footer)).toMatchObject({ type: "system", systemK: 2, stake: 6 });
    });

    test.each([
        "3 Doppie da 1,00 € | 1 Tripla da 1,00 €",
        "Doppie | 3 combinazioni x 1,00 € | Triple | 1 combinazione x 1,00 € | Importo totale    4,00",
        "Sistema | Importo    4,00 | Vincita massima    17,36",
        "Doppie    3    1,00 €    10,68 € | Triple    1    1,00 €    6,68 € | Costo del sistema    4,00 €",
        "Sistema | Blocco A    Importo 1,00 | Blocco B    Importo 1,00 | Importo    4,00 | Vincita max    17,36",
        "Doubles & Treble | Unit Stake    £1.00",
        "Sistema 2,3/3 | Importo per colonna    1,00",
        "COMB. 2 SU 3    N. 3    IMP. 1,00 | COMB. 3 SU 3    N. 1    IMP. 1,00 | PUNTATA    4,00",
    ])("of two sizes is read from %s", (footer) => {
        expect(readFooter(footer).systemSizes).toEqual([
            { k: 2, stake: 3 },
            { k: 3, stake: 1 },
        ]);
    });

    test.each([
        ["its combinations do not fit", "Sistema | Doppie    2 comb. x 3,00 €"],
        ["its stakes do not add up", "Sistema 2/3 | Importo per colonna    1,00 | Importo totale    4,00"],
        ["it counts a banker that no leg is marked as", "Sistema 2/3 | Fisse: 1"],
    ])("has no size when %s", (_reason, footer) => {
        expect(readFooter(footer)).toMatchObject({ type: "system", systemK: null });
    });

    test("without a heading is offered the size that pays the printed return", () => {
        const slip = readFooter("Importo    6,00 | Vincita massima    21,35");
        expect(slip).toMatchObject({ type: "system", systemK: null, offers: { systemK: 2 } });
    });
});

test.each([
    "Accettata il 17 ottobre 2026 alle ore 14.30",
    "Registrata: sab 17 ott '26, 14:30",
    "Issued 17OCT26 14:30",
    "Struck: Saturday 17th of October 2026, 2.30pm",
    "2026-10-17T14:32:11Z",
])("the day of placing is read from %s", (footer) => {
    expect(readFooter(`Importo    5,00 | ${footer}`).placed).toEqual([{ day: 17, month: 10, year: 2026 }]);
});
