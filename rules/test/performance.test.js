import fc from "fast-check";
import { expect, test } from "vitest";
import { sumAmounts } from "../src/money/amounts.js";
import { bandOf } from "../src/performance/bands.js";
import { reportsOf } from "../src/performance/report.js";
import { sharesOf } from "../src/performance/shares.js";
import { evaluateSlip, profitOf } from "../src/slips/evaluate.js";

const leg = (result, odds = 2, fields) => ({ market: "result", league: "serie-a", result, odds, ...fields });

function settled(selections, terms) {
    const slip = { type: "multiple", stake: 10, currency: "EUR", day: "2027-01-10", selections, ...terms };
    return { ...slip, ...evaluateSlip(slip) };
}

const reports = (...slips) => reportsOf(slips.map((slip) => ({ ...slip, shares: sharesOf(slip) })));
const report = (...slips) => reports(...slips)[0];
const double = (over) => settled([leg("won", 1.4), leg(over, 2.5, { market: "goals", league: "premier" })]);

test("a won double gives each leg half its stake and half its profit", () => {
    const { total, byMarket, byOdds, byLeague } = report(double("won"));
    const half = { staked: 5, profit: 12.5 };
    expect(total).toEqual({ slips: 1, staked: 10, profit: 25, roi: 250, won: 2, lost: 0, hitRate: 100 });
    expect(byMarket).toMatchObject([
        { key: "goals", ...half },
        { key: "result", ...half },
    ]);
    expect(byOdds).toMatchObject([
        { key: "<1.5", ...half },
        { key: "2-3", ...half },
    ]);
    expect(byLeague).toMatchObject([
        { key: "premier", ...half },
        { key: "serie-a", ...half },
    ]);
});

test("the winning leg of a lost double keeps its hit and shares the loss", () => {
    expect(report(double("lost")).byMarket).toMatchObject([
        { key: "goals", profit: -5, roi: -100, hitRate: 0 },
        { key: "result", profit: -5, roi: -100, hitRate: 100 },
    ]);
});

test("spare cents go to the first legs, and void legs take none", () => {
    const shares = sharesOf(settled([leg("void"), leg("won"), leg("lost"), leg(null)]));
    expect(shares.map(({ staked }) => staked)).toEqual([0, 334, 333, 333]);
    expect(shares.map(({ profit }) => profit)).toEqual([0, -334, -333, -333]);
});

test("a builder's selections divide its share and use its price", () => {
    const inBuilder = (market) => leg("won", null, { market, group: "a", groupOdds: 3.5 });
    expect(sharesOf(settled([inBuilder("goals_1h"), inBuilder("corners"), leg("won")]))).toMatchObject([
        { market: "goals", band: ">3", staked: 250, profit: 1500 },
        { market: "corners", band: ">3", staked: 250, profit: 1500 },
        { market: "result", band: "2-3", staked: 500, profit: 3000 },
    ]);
});

test("the edges of the odds bands", () => {
    expect([1.49, 1.5, 1.99, 2, 3, 3.01].map(bandOf)).toEqual(["<1.5", "1.5-2", "1.5-2", "2-3", "2-3", ">3"]);
});

test.each([
    ["a void slip stakes nothing", leg("void"), {}, { staked: 0, profit: 0, roi: null, hitRate: null }],
    ["a void that the bookmaker did not repay", leg("void"), { manualReturn: 0 }, { staked: 10, profit: -10 }],
    ["a cash-out above the stake", leg("lost"), { cashOut: 17.4 }, { profit: 7.4, hitRate: 0 }],
    ["a cash-out below the stake", leg("won"), { cashOut: 4 }, { profit: -6, hitRate: 100 }],
    ["a cash-out at the stake", leg("won"), { cashOut: 10 }, { staked: 0, profit: 0, hitRate: 100 }],
    ["a won free bet", leg("won", 3), { freeBet: true }, { staked: 0, profit: 20, roi: null }],
    ["a lost free bet", leg("lost", 3), { freeBet: true }, { staked: 0, profit: 0, hitRate: 0 }],
    ["a win with no stake", leg("won"), { stake: 0 }, { profit: 0, hitRate: 100, roi: null }],
    ["a half win is a hit", leg("half_won", 1.9), {}, { profit: 4.5, hitRate: 100 }],
    ["a half loss costs money and is no miss", leg("half_lost", 1.9), {}, { profit: -5, roi: -50, hitRate: null }],
])("%s", (_name, selection, terms, figures) => {
    expect(report(settled([selection], terms)).total).toMatchObject(figures);
});

test("currencies are never added", () => {
    expect(reports(settled([leg("lost")], { stake: 5, currency: "GBP" }), settled([leg("won")]))).toMatchObject([
        { currency: "EUR", total: { profit: 10 } },
        { currency: "GBP", total: { profit: -5 } },
    ]);
});

test("the curve is the profit so far, day by day", () => {
    const on = (day, result) => settled([leg(result, 3)], { day });
    expect(report(on("2027-01-03", "won"), on("2027-01-01", "lost"), on("2027-01-03", "won")).curve).toEqual([
        { day: "2027-01-01", profit: -10 },
        { day: "2027-01-03", profit: 30 },
    ]);
});

const hundredths = (min, max) => fc.integer({ min, max }).map((count) => count / 100);

const anySelection = fc.record({
    market: fc.constantFrom("result", "goals", "corners_1h", "other"),
    league: fc.constantFrom("a", "b", "c"),
    result: fc.constantFrom("won", "won", "lost", "void", "half_won", "half_lost", null),
    odds: hundredths(101, 600),
    group: fc.constantFrom(null, null, "builder"),
    groupOdds: fc.constant(3.33),
});

const anyTerms = fc.record({
    type: fc.constantFrom("multiple", "system", "builder"),
    systemK: fc.constant(1),
    totalOdds: hundredths(101, 900),
    stake: hundredths(0, 9999),
    freeBet: fc.boolean(),
    cashOut: fc.option(hundredths(0, 9999), { freq: 2 }),
    currency: fc.constantFrom("EUR", "GBP"),
    day: fc.constantFrom("2027-01-01", "2027-01-02"),
});

const anySlip = fc
    .tuple(fc.array(anySelection, { minLength: 1, maxLength: 7 }), anyTerms)
    .map(([selections, terms]) => settled(selections, terms))
    .filter(({ status }) => status !== "open");

test("every table and the curve add up to the total, to the cent", () => {
    const addsUp = (slips) => {
        for (const { currency, total, byMarket, byOdds, byLeague, curve } of reports(...slips)) {
            expect(total.profit).toBe(sumAmounts(slips.filter((slip) => slip.currency === currency).map(profitOf)));
            expect(curve.at(-1).profit).toBe(total.profit);
            for (const field of ["staked", "profit", "won", "lost"]) {
                const sums = [byMarket, byOdds, byLeague].map((rows) => sumAmounts(rows.map((row) => row[field])));
                expect(sums).toEqual(Array(3).fill(total[field]));
            }
        }
    };
    fc.assert(fc.property(fc.array(anySlip, { minLength: 1 }), addsUp), { seed: 90, numRuns: 300 });
});
