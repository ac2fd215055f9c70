import { expect, test } from "vitest";
import { slipInput } from "../src/slips/input.js";
import { buildersToReprice, repriced } from "../src/slips/reprice.js";
import { settleSlip } from "../src/slips/returns.js";
import { bet } from "./support/bets.js";

const BETS = ["scorer yes 1 h9", "result 1", "goals over 2.5"];

const members = (results, fields) =>
    results.map((result, index) => bet(BETS[index], { result, odds: null, ...fields }));
const builder = (...results) => ({ type: "builder", stake: 10, totalOdds: 4.5, selections: members(results) });
const double = (...results) => ({
    type: "multiple",
    stake: 10,
    selections: [
        ...members(results, { group: "a", groupOdds: 4.5 }),
        bet("result 1", { matchId: "m2", result: "won" }),
    ],
});

test.each([
    [builder("void", "won", "won"), "builder", 26],
    [builder("void", "won"), "single", 26],
    [double("void", "won", "won"), "multiple", 52],
    [double("void", "won"), "multiple", 52],
])("a builder repriced at 2.60 pays at that price (%#)", (slip, type, returnAmount) => {
    const changed = repriced(slip, buildersToReprice(slip)[0], 2.6);
    expect(slipInput.parse(changed).type).toBe(type);
    expect(settleSlip(changed)).toEqual({ status: "won", returnAmount });
});

test("a builder that is lost, wholly void or not void at all has no new price", () => {
    const slips = [builder("void", "lost"), builder("void", "void"), builder("won", null)];
    expect(slips.flatMap(buildersToReprice)).toEqual([]);
});
