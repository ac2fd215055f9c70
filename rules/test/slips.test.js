import { describe, expect, test } from "vitest";
import { evaluateSlip, profitOf } from "../src/slips/evaluate.js";
import { slipInput } from "../src/slips/input.js";
import { slipProblems } from "../src/slips/problems.js";
import { bonusInPrintedOdds, bonusLapsed, potentialReturn, totalOddsOf } from "../src/slips/returns.js";
import { decidingFlags } from "../src/slips/status.js";
import { NAMED_COVERS, coverName, sizesAtUnitStake } from "../src/slips/systems.js";
import { bet } from "./support/bets.js";

const RESULTS = { W: "won", L: "lost", V: "void", w: "half_won", l: "half_lost", "?": null };

const legs = (...prices) => prices.map((odds, index) => bet("result 1", { matchId: `m${index}`, odds }));
const slip = (type, stake, selections, terms) => slipInput.parse({ type, stake, selections, ...terms });
const multiple = (stake, prices, terms) => slip("multiple", stake, legs(...prices), terms);
const system = (systemK, stake, selections) => slip("system", stake, selections, { systemK });

const cover = (name, selections) =>
    slip("system", null, selections, { systemSizes: sizesAtUnitStake(selections, NAMED_COVERS[name].sizes, 1) });

/** One letter of RESULTS for each selection. */
const played = (placed, letters) => ({
    ...placed,
    selections: placed.selections.map((selection, index) => ({ ...selection, result: RESULTS[letters[index]] })),
});

const builderLegs = ["result 1", "goals over 2.5", "scorer yes 1 h9"].map((text) =>
    bet(text, { matchId: "b", odds: null }),
);
const group = builderLegs.slice(0, 2).map((leg) => ({ ...leg, group: 1, groupOdds: 3 }));
const banker = bet("result 1", { matchId: "b", odds: 1.5, banker: true });
const twoPicks = (first, second) => [bet(first), bet(second, { odds: 3 }), bet("result 1", { matchId: "m2" })];

const SLIPS = {
    "a builder at 4.50": slip("builder", 10, builderLegs, { totalOdds: 4.5 }),
    "a builder repriced at 2.60": slip("builder", 10, builderLegs.slice(0, 2), { totalOdds: 2.6 }),
    "a builder in a multiple": slip("multiple", 10, [...group, ...legs(2)]),
    "a builder in a 2/3": system(2, 30, [...group, ...legs(2, 2)]),
    "a banker and 2/3": system(2, 30, [banker, ...legs(2, 2, 2)]),
    "doubles and a treble": slip("system", 7, legs(2, 2, 2), {
        systemSizes: [
            { k: 2, stake: 6 },
            { k: 3, stake: 1 },
        ],
    }),
    "a Trixie": cover("trixie", legs(2, 3, 4)),
    "a Patent": cover("patent", legs(2, 3, 4)),
    "a Yankee": cover("yankee", legs(2, 2, 2, 2)),
    "a Lucky 15": cover("lucky15", legs(2, 2, 2, 2)),
    "2/3 for 30": system(2, 30, legs(2, 2, 2)),
    "2/3 for 10": system(2, 10, legs(2, 2, 2)),
    "2/4": system(2, 6, legs(2, 2, 2, 2)),
    "3/5": system(3, 10, legs(2, 2, 2, 2, 2)),
    "15/30": system(15, 1, legs(...Array(30).fill(2))),
    "doubles with 1 and X on one match": system(2, 10, twoPicks("result 1", "result X")),
    "five legs with a 5% bonus": multiple(10, Array(5).fill(1.5), { bonusPercent: 5 }),
    "a double with a bonus of 3": multiple(10, [2, 2], { bonusAmount: 3 }),
    "2 at 1.85 and 1.75": multiple(2, [1.85, 1.75]),
    "10 at 2.01": multiple(10, [2.01]),
    "10 at 2.40": multiple(10, [2.4]),
    "10 at 1.90": multiple(10, [1.9]),
    "10 at 1.90 and 3.00": multiple(10, [1.9, 3]),
    "10 at 2.50 and 1.80": multiple(10, [2.5, 1.8]),
    "2,50 at 1,80": multiple("2,50", ["1,80"]),
    "3 at 1/3": multiple(3, ["1/3"]),
    "a free 10 at 3.00": multiple(10, [3], { freeBet: true }),
    "a free 2/3": { ...system(2, 30, legs(2, 2, 2)), freeBet: true },
    "no stake": multiple(0, [2]),
};

test.each([
    ["a builder at 4.50", "WWW", "won", 45],
    ["a builder at 4.50", "WWV", "void", 10],
    ["a builder at 4.50", "W?V", "open", null],
    ["a builder at 4.50", "WLV", "lost", 0],
    ["a builder repriced at 2.60", "WW", "won", 26],
    ["a builder in a multiple", "WWW", "won", 60],
    ["a builder in a multiple", "WVW", "won", 20],
    ["a builder in a 2/3", "WWWL", "partial", 60],
    ["a banker and 2/3", "WWWL", "partial", 60],
    ["a banker and 2/3", "L???", "lost", 0],
    ["doubles and a treble", "WWW", "won", 32],
    ["doubles and a treble", "WWL", "partial", 8],
    ["a Trixie", "WWW", "won", 50],
    ["a Patent", "WWW", "won", 59],
    ["a Yankee", "WWWL", "partial", 20],
    ["a Lucky 15", "WWWL", "partial", 26],
    ["a Lucky 15", "LLL?", "open", null],
    ["a Lucky 15", "LLLL", "lost", 0],
    ["2/3 for 30", "WWW", "won", 120],
    ["2/3 for 30", "WWL", "partial", 40],
    ["2/3 for 30", "WW?", "open", null],
    ["2/3 for 30", "WWV", "won", 80],
    ["2/3 for 30", "WVL", "partial", 20],
    ["2/3 for 30", "VVL", "partial", 10],
    ["2/3 for 30", "VVV", "void", 30],
    ["2/3 for 10", "WWL", "partial", 13.33],
    ["2/3 for 10", "WWW", "won", 40],
    ["3/5", "LL???", "open", null],
    ["3/5", "LLL??", "lost", 0],
    ["15/30", "W".repeat(30), "won", 32768],
    ["15/30", `L${"W".repeat(29)}`, "partial", 16384],
    ["doubles with 1 and X on one match", "LWW", "partial", 30],
    ["five legs with a 5% bonus", "WWWWW", "won", 79.73],
    ["five legs with a 5% bonus", "WWWWV", "won", 50.62],
    ["a double with a bonus of 3", "WW", "won", 43],
    ["2 at 1.85 and 1.75", "WW", "won", 6.47],
    ["10 at 2.01", "W", "won", 20.1],
    ["10 at 2.40", "W", "won", 24],
    ["10 at 1.90", "w", "won", 14.5],
    ["10 at 1.90", "l", "partial", 5],
    ["10 at 1.90 and 3.00", "l?", "open", null],
    ["10 at 1.90 and 3.00", "lW", "partial", 15],
    ["10 at 2.50 and 1.80", "VW", "won", 18],
    ["10 at 2.50 and 1.80", "L?", "lost", 0],
    ["2,50 at 1,80", "W", "won", 4.5],
    ["3 at 1/3", "W", "won", 4],
    ["a free 10 at 3.00", "W", "won", 20],
    ["a free 10 at 3.00", "V", "void", 0],
    ["a free 10 at 3.00", "L", "lost", 0],
    ["a free 2/3", "WWL", "partial", 30],
    ["no stake", "W", "won", 0],
])("%s, with results %s, is %s and returns %s", (name, letters, status, returnAmount) => {
    expect(slipProblems(SLIPS[name])).toEqual({ rows: [], faults: [] });
    expect(evaluateSlip(played(SLIPS[name], letters))).toMatchObject({ status, returnAmount });
});

describe("odds and potential return", () => {
    test("total odds are the best return on a unit, with no bonus", () => {
        const names = [
            "2/3 for 30",
            "2 at 1.85 and 1.75",
            "a builder at 4.50",
            "a double with a bonus of 3",
            "no stake",
        ];
        expect(names.map((name) => totalOddsOf(SLIPS[name]))).toEqual([4, 3.2375, 4.5, 4, 2]);
    });

    test("the potential return falls with each lost leg", () => {
        expect(potentialReturn(played(SLIPS["2/3 for 30"], "L??"))).toBe(40);
    });

    test.each([
        ["result 1", "result X", 30],
        ["corners over 9.5", "corners under 9.5", 30],
        ["result 1", "goals over 2.5", 50],
        ["corners over 7.5", "corners under 9.5", 50],
    ])("%s and %s on one match can return %s", (first, second, most) => {
        expect(potentialReturn(system(2, 10, twoPicks(first, second)))).toBe(most);
    });

    test("a printed total above the product is offered as a bonus", () => {
        expect(bonusInPrintedOdds(multiple(10, [3, 6.1]), 22.26)).toBe(39.6);
        expect(bonusInPrintedOdds(SLIPS["2 at 1.85 and 1.75"], 3.24)).toBeNull();
    });

    test("a cover is known by its sizes and its one unit stake", () => {
        const names = ["a Trixie", "a Lucky 15", "doubles and a treble", "10 at 2.01"];
        expect(names.map((name) => coverName(SLIPS[name]))).toEqual(["Trixie", "Lucky 15", null, null]);
        expect(SLIPS["a Yankee"].stake).toBe(11);
    });
});

describe("the owner's word", () => {
    test.each([
        [{ cashOut: 17.4 }, "L", "won", 7.4],
        [{ cashOut: 10 }, "?", "void", 0],
        [{ cashOut: 4 }, "?", "partial", -6],
        [{ cashOut: 6.5 }, "W", "partial", -3.5],
        [{ cashOut: 0 }, "W", "lost", -10],
        [{ manualReturn: 0 }, "V", "lost", -10],
        [{ freeBet: true, cashOut: 4 }, "?", "won", 4],
    ])("%j on a result of %s is %s with a profit of %s", (word, letter, status, profit) => {
        const plain = played({ ...SLIPS["10 at 1.90"], freeBet: word.freeBet }, letter);
        const evaluation = evaluateSlip({ ...plain, ...word });
        expect([evaluation.status, profitOf({ ...plain, ...evaluation })]).toEqual([status, profit]);
        expect(evaluation.computed).toEqual(evaluateSlip(plain).computed);
    });

    test("a corrected selection changes their result and not the computed one", () => {
        const corrected = played(SLIPS["10 at 1.90"], "L");
        corrected.selections[0].manualResult = "won";
        expect(evaluateSlip(corrected)).toEqual({
            status: "won",
            returnAmount: 19,
            computed: { status: "lost", returnAmount: 0 },
        });
    });

    test("a bonus that a void leg removed takes their new figure", () => {
        const lapsed = played(SLIPS["five legs with a 5% bonus"], "WWWWV");
        expect(bonusLapsed(lapsed)).toBe(true);
        expect(evaluateSlip({ ...lapsed, manualBonus: 2 })).toMatchObject({
            returnAmount: 52.62,
            computed: { returnAmount: 50.62 },
        });
    });
});

test.each([
    ["a builder at 4.50", "W??", "-DD"],
    ["a builder at 4.50", "L??", "---"],
    ["10 at 2.50 and 1.80", "??", "DD"],
    ["a banker and 2/3", "????", "D---"],
    ["2/3 for 30", "???", "---"],
    ["2/3 for 30", "L??", "-DD"],
    ["2/3 for 30", "W??", "-DD"],
    ["2/3 for 30", "WW?", "--D"],
    ["2/4", "WW??", "----"],
    ["2/4", "WWL?", "----"],
])("in %s with results %s, the deciding selections are %s", (name, letters, expected) => {
    const flags = decidingFlags(played(SLIPS[name], letters));
    expect(flags.map((deciding) => (deciding ? "D" : "-")).join("")).toBe(expected);
});

test.each([
    ["stake_missing", multiple(null, [2, 2])],
    ["single_has_many", slip("single", 1, legs(2, 2))],
    ["builder_odds_missing", slip("builder", 1, builderLegs)],
    ["builder_spans_matches", slip("builder", 1, legs(2, 2), { totalOdds: 3 })],
    ["builder_odds_differ", slip("multiple", 1, [group[0], { ...group[1], groupOdds: 4 }])],
    ["bonus_twice", multiple(1, [2, 2], { bonusAmount: 1, bonusPercent: 1 })],
    ["system_too_large", system(2, 1, legs(...Array(31).fill(2)))],
    ["system_size", system(4, 1, legs(2, 2, 2))],
    ["system_size", system(null, 1, legs(2, 2, 2))],
    ["system_stakes", { ...SLIPS["a Trixie"], stake: 5 }],
    ["banker_shares_match", system(1, 1, [banker, { ...banker, banker: false }])],
])("a slip is refused for %s", (fault, faulty) => expect(slipProblems(faulty).faults).toEqual([fault]));
