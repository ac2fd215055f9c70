import fc from "fast-check";
import { expect, test } from "vitest";
import { parseAmount } from "../src/money/amounts.js";
import { exact, times, toMoney } from "../src/money/exact.js";
import { oddsInputText, oddsLabel, parseOdds } from "../src/money/odds.js";

test.each([
    ["1,85", 1.85],
    ["1.85", 1.85],
    [" @1.85 ", 1.85],
    ["17/20", 1.85],
    ["EVS", 2],
    ["evens", 2],
    ["+125", 2.25],
    ["-200", 1.5],
    ["1", null],
    ["1/0", null],
    ["+50", null],
    ["-1.5", null],
    ["1,8,5", null],
    ["1e3", null],
    ["", null],
])("odds %j are %s", (text, odds) => expect(parseOdds(text)).toBe(odds));

test.each([
    ["2,50", 2.5],
    ["2.5", 2.5],
    ["1.234,56", 1234.56],
    ["1,234.56", 1234.56],
    ["1 234,56", 1234.56],
    ["1.000", 1000],
    ["€ 10", 10],
    ["10,00 €", 10],
    [",5", 0.5],
    ["10,", 10],
    ["0", 0],
    ["0,125", null],
    ["1.234.56", null],
    ["-5", null],
    ["1€0", null],
    [",", null],
    ["", null],
])("the amount %j is %s", (text, amount) => expect(parseAmount(text)).toBe(amount));

test("odds are shown cut, as slips print them", () => {
    expect([oddsLabel(6.467, "it"), oddsLabel(1.15, "en"), oddsLabel(2, "en")]).toEqual(["6,46", "1.15", "2.00"]);
});

test("any fractional price pays to the cent, and survives the editor's field", () => {
    const [profits, stakes] = [fc.integer({ min: 10, max: 5000 }), fc.integer({ min: 1, max: 1000 })];
    const property = fc.property(profits, stakes, (profit, stake) => {
        const odds = JSON.parse(JSON.stringify(parseOdds(`${profit}/${stake}`)));
        expect(toMoney(times(exact(odds), exact(stake)))).toBe(profit + stake);
        expect(parseOdds(oddsInputText(odds, "it"))).toBe(odds);
    });
    fc.assert(property, { seed: 90, numRuns: 3000 });
});
