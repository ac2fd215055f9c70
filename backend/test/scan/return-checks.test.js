import { describe, expect, test } from "vitest";
import { readPhotos } from "./typed-pages.js";

const LEGS = ["Torino - Udinese", "1X2: 1    1,85", "Roma - Lazio", "1X2: X    3,10", "Lecce - Pisa", "1X2: 2    2,45"];

const readFooter = (...lines) => readPhotos([...LEGS, ...lines].join("\n"));
const listPrices = ({ rows }) => rows.map(({ odds }) => odds);

// A stake of 10 returns 140,50.
describe("a multiple with no total odds", () => {
    test("has its prices flagged and offered when nothing explains its return", () => {
        const { rows } = readFooter("Puntata 10,00", "Vincita 61,37");
        expect(rows).toMatchObject([1.85, 3.1, 2.45].map((odds) => ({ odds: null, offers: { odds } })));
    });

    test.each([
        ["tax", "133,48"],
        ["a lost digit", "40,50"],
        ["a payout limit", "25.000,00"],
    ])("keeps its prices when %s explains its return", (_cause, amount) => {
        expect(listPrices(readFooter("Puntata 10,00", `Vincita ${amount}`))).toEqual([1.85, 3.1, 2.45]);
    });

    test("has its stake flagged when one digit of it explains its return", () => {
        expect(readFooter("Puntata 70,00", "Vincita 140,50")).toMatchObject({ stake: null, offers: { stake: 10 } });
    });
});

test("prices that exceed the total odds are flagged although another price is unread", () => {
    const slip = readFooter("Genoa - Como", "1X2: 1    ~~~~", "Quota totale 6,20");
    expect(listPrices(slip)).toEqual([null, null, null, null]);
});

test("a priced row with no bet is dropped when the other prices make the total", () => {
    expect(listPrices(readFooter("Cronaca - Provincia", "pagina    19,45", "Quota totale 14,05"))).toEqual([
        1.85, 3.1, 2.45,
    ]);
});

test("an amount with no match is dropped when the other prices make the total", () => {
    expect(listPrices(readFooter("Quota totale 14,05", "Punti extra    17,50"))).toEqual([1.85, 3.1, 2.45]);
});

test("a fractional price that has lost a digit is flagged, with the price that pays the return", () => {
    const legs = ["Leeds v Fulham", "Match Result: Leeds    1/10", "Everton v Arsenal", "Match Result: Draw    8/13"];
    const { rows } = readPhotos([...legs, "Stake 10.00", "Returns 33.92"].join("\n"));
    expect(rows[0]).toMatchObject({ odds: null, offers: { odds: 2.1 } });
});

test("total odds that are rounded to a fraction flag no price", () => {
    expect(listPrices(readFooter("Stake 10.00", "Total odds 13/1"))).toEqual([1.85, 3.1, 2.45]);
});

test("an unprinted bonus of a round percentage flags no price", () => {
    const legs = [
        "Leeds v Fulham",
        "Draw    6/4",
        "Everton v Arsenal",
        "Draw    2/1",
        "Wolves v Chelsea",
        "Draw    3/1",
        "Burnley v Brighton",
        "Draw    1/1",
    ];
    const slip = readPhotos([...legs, "Stake 10.00", "Returns 660.00"].join("\n"));
    expect(listPrices(slip)).toEqual([2.5, 3, 4, 2]);
});

test("a cash-out flags no price", () => {
    expect(listPrices(readFooter("Stake 10.00", "Cashed Out", "Returned 31.40"))).toEqual([1.85, 3.1, 2.45]);
});

test("a double whose return has an unprinted bonus gains no row", () => {
    expect(readPhotos([...LEGS.slice(0, 4), "Stake 1.00", "Pot. Win 5.96"].join("\n")).rows).toHaveLength(2);
});

// Three doubles of 10 return 178,62.
describe("a system", () => {
    const readSystem = (amount) => readFooter("Sistema 2/3", "Importo totale 30,00", `Vincita max ${amount}`);

    test("keeps the prices that pay its maximum return", () => {
        expect(listPrices(readSystem("178,62"))).toEqual([1.85, 3.1, 2.45]);
    });

    test("keeps its prices when the return is that of its best combination", () => {
        expect(listPrices(readSystem("75,95"))).toEqual([1.85, 3.1, 2.45]);
    });

    test("offers the fractional price of which one digit explains its maximum return", () => {
        const legs = [
            "Leeds v Fulham",
            "Draw    9/5",
            "Everton v Arsenal",
            "Draw    6/4",
            "Wolves v Chelsea",
            "Draw    8/13",
        ];
        const { rows } = readPhotos([...legs, "3 Doubles", "Total stake 30.00", "Returns 174.13"].join("\n"));
        expect(rows[0]).toMatchObject({ odds: null, offers: { odds: 3.25 } });
    });

    test("offers the stake of which one digit explains its maximum return", () => {
        const slip = readFooter("Sistema 2/3", "Importo totale 90,00", "Vincita max 178,62");
        expect(slip).toMatchObject({ stake: null, offers: { stake: 30 } });
    });

    test("offers the price of which one digit explains its maximum return", () => {
        expect(readSystem("150,87").rows[0]).toMatchObject({ odds: null, offers: { odds: 1.35 } });
    });

    test("has its prices flagged when nothing explains its maximum return", () => {
        expect(listPrices(readSystem("71,13"))).toEqual([null, null, null]);
    });
});

test("the 1 of 1X2 is not the amount of a label before it", () => {
    const { rows } = readPhotos("Torino - Udinese\nScommessa base 1X2\nX    3,10\nPuntata 5,00\nVincita 15,50");
    expect(rows[0].market).not.toBe("double_chance");
});

test("an amount to the right of the line below its label is that label's value", () => {
    expect(readFooter("IMPORTO SCOMMESSO", "                    10,00").stake).toBe(10);
});

test("Rimborso X is a market and not the label of a refund", () => {
    expect(readPhotos("Torino - Udinese\nRIMBORSO X    2    2,22").rows).toMatchObject([
        { market: "draw_no_bet", pick: "2" },
    ]);
});

test("a number of days after Payout is not the return", () => {
    expect(listPrices(readFooter("Stake 5.00", "Payout within 30 days"))).toEqual([1.85, 3.1, 2.45]);
});

test.each(["All Doubles (3)", "Doubles from 3 selections", "Doppie su 3 eventi"])(
    "%s is a system's size",
    (heading) => {
        expect(readFooter(heading, "Total stake 3.00").systemK).toBe(2);
    },
);

test("a bare Bet does not take the price above it for its amount", () => {
    expect(listPrices(readPhotos("Leeds v Fulham\nMatch Betting\n3.30    Draw\nBet\nTotal Stake    £20.00"))).toEqual([
        3.3,
    ]);
});

test("a count after the label of the unit stake is not its amount", () => {
    expect(readFooter("Doubles", "Unit stake (x3)    1.00", "Total stake    3.00").systemK).toBe(2);
});
