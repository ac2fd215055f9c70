import { describe, expect, test } from "vitest";
import { readPhotos } from "./typed-pages.js";

const LEGS = [
    ["Torino - Roma", "1X2: 1                      2,00"],
    ["Lazio - Como", "U/O 2.5: Over               1,50"],
    ["Milan - Napoli", "GG/NG: GG                   3,10"],
].flatMap((leg) => [...leg, ""]);

const readLines = (...lines) => readPhotos(lines.join("\n"));
const readFooter = (...lines) => readLines(...LEGS, ...lines);

describe("of two amounts labelled as the stake", () => {
    const lines = ["IMPORTO EUR 14,50", "", ...LEGS, "Importo      7,50"];

    test("the one that makes the return is taken", () => {
        expect(readLines(...lines, "Vincita      69,75").stake).toBe(7.5);
    });

    test("neither is taken without a return", () => {
        expect(readLines(...lines).stake).toBeNull();
    });

    test("one that is a hundred times the other has lost its separator", () => {
        const slip = readFooter("Puntata      1.00", "Importo totale      100 €");
        expect(slip).toMatchObject({ stake: null, offers: { stake: 1 } });
    });

    test("a system takes the one that its combinations multiply to", () => {
        const slip = readFooter("BET          NO.     STAKE     COST", "DOUBLES      3       £1.00     £3.00");
        expect(slip).toMatchObject({ systemK: 2, stake: 3 });
    });
});

describe("a damaged stake is flagged, and the right one offered", () => {
    test.each(["50 €", "0 €"])("when only %s is left of it", (stake) => {
        const slip = readFooter(`Puntata      ${stake}`, "Vincita      69,75 €");
        expect(slip).toMatchObject({ stake: null, offers: { stake: 7.5 } });
    });

    test("when a system's combinations contradict it", () => {
        const slip = readFooter("Sistema 2 su 3", "Importo per comb.      1,00 €", "Importo totale      300 €");
        expect(slip).toMatchObject({ stake: null, offers: { stake: 3 } });
    });
});

test("a cover may follow a label of two words", () => {
    const { systemSizes } = readFooter("Full cover: Trixie", "Unit stake 1.00", "Outlay 4.00");
    expect(systemSizes.map(({ k }) => k)).toEqual([2, 3]);
});

test("a stain beside a single does not make it a system", () => {
    const stain = ["~~~~~~~~~~~~~", "~~~~~~~~~~~~~               ~~~~"];
    const slip = readLines("Singles", "", ...LEGS.slice(0, 3), ...stain, "", "Stake 5.00", "Possible Return 10.00");
    expect(slip).toMatchObject({ type: "single", stake: 5 });
});

test("an amount before a size's return is its whole stake, if that pays the return", () => {
    const slip = readFooter("Type        Bets     Stake     Pot. return", "Doubles     3        £3.00     £13.85");
    expect(slip).toMatchObject({ systemK: 2, stake: 3 });
});

test("a leg with a date and the word Combo is no size of a system", () => {
    const leg = ["10/11   Everton      Combo     1X + Over 2.5     1,63", "18:30   Tottenham", ""];
    expect(readFooter(...leg, "Triple      4 x € 0,50").rows).toHaveLength(4);
});

test("a pick above the label of the slip's type is no stake", () => {
    const { rows, stake } = readFooter(
        "Genoa - Pisa",
        "Draw No Bet                 1,80",
        "2",
        "Giocata      Multipla",
    );
    expect([rows.at(-1).pick, stake]).toEqual(["2", null]);
});

test("a stain is no leg of a system whose other prices pay the return", () => {
    const stain = ["~~~~~~~~~~~~~", "~~~~~~~~~~~~~               ~~~~"];
    const slip = readFooter(...stain, "", "Sistema 2 su 3", "Importo      3,00", "Vincita massima      13,85");
    expect(slip).toMatchObject({ systemK: 2, rows: { length: 3 } });
});

test("a stray banker's mark does not make a system of a multiple that pays the return", () => {
    const slip = readLines("F   Torino - Roma", ...LEGS.slice(1), "Puntata      10,00", "Vincita      93,00");
    expect(slip.type).toBe("multiple");
});

test("an initial F does not make a system of a treble", () => {
    expect(readLines("F   Torino - Roma", ...LEGS.slice(1), "1 X £5.00 TREBLE", "STAKE      £5.00").type).toBe(
        "multiple",
    );
});

test.each([
    ["return", ["STAKE      £2.00", "TOTAL STAKE      £20.46", "POTENTIAL RETURN"]],
    ["total odds", ["QUOTA COMPLESSIVA", "IMPORTO SCOMMESSO      9,31"]],
])("a stake that may be the %s on the wrong line is flagged", (_description, footer) => {
    const legs = LEGS.map((line) => line.replace("2,00", "2,01").replace("3,10", "3,09"));
    expect(readLines(...legs, ...footer).stake).toBeNull();
});

test("the denominator of a price is no amount, although a currency sign follows it", () => {
    expect(readLines("Arsenal v Chelsea - Draw @ 5/2 £5").rows).toMatchObject([{ odds: 3.5 }]);
});
