import Big from "big.js";
import fc from "fast-check";
import { expect, test } from "vitest";
import { marketCode } from "../src/markets/codes.js";
import { judge } from "../src/markets/judge.js";
import { tidySelection } from "../src/markets/selection.js";
import { MARKETS } from "../src/markets/table.js";
import { matchFacts } from "../src/match/facts.js";
import { settleSlip } from "../src/slips/returns.js";
import { evidentSettlement } from "../src/slips/status.js";
import { event, fullTime, live } from "./support/snapshots.js";

const holds = (numRuns, ...property) => fc.assert(fc.property(...property), { seed: 90, numRuns });
const between = (min, max) => fc.integer({ min, max });

const FACTORS = {
    won: (odds) => Big(odds),
    half_won: (odds) => Big(odds).plus(1).div(2),
    void: () => Big(1),
    half_lost: () => Big(0.5),
    lost: () => Big(0),
};

const leg = fc.record({
    matchId: between(1, 8).map(String),
    odds: between(101, 900).map((hundredths) => hundredths / 100),
    result: fc.constantFrom("won", "won", ...Object.keys(FACTORS)),
});

function listCombinations([first, ...rest], k) {
    if (k === 0) return [[]];
    if (!first) return [];
    const companions = rest.filter(({ matchId }) => matchId !== first.matchId);
    return [...listCombinations(companions, k - 1).map((others) => [first, ...others]), ...listCombinations(rest, k)];
}

test("a system's return is the sum over its listed combinations", () => {
    const [legs, bankers] = [fc.array(leg, { minLength: 2, maxLength: 7 }), fc.array(leg, { maxLength: 1 })];
    holds(500, legs, bankers, between(1, 4), between(0, 99_999), (others, fixed, systemK, cents) => {
        const combinations = listCombinations(others, systemK);
        fc.pre(combinations.length > 0);
        const paid = combinations
            .map((each) =>
                [...fixed, ...each].reduce((total, { result, odds }) => total.times(FACTORS[result](odds)), Big(cents)),
            )
            .reduce((total, amount) => total.plus(amount));
        const selections = [...others, ...fixed.map((each) => ({ ...each, matchId: "fixed", banker: true }))];
        const { returnAmount } = settleSlip({ type: "system", stake: cents / 100, systemK, selections });
        expect(returnAmount).toBe(paid.div(combinations.length).round(0, Big.roundDown).div(100).toNumber());
    });
});

test("a settlement that is evident from the results is the one that pricing gives", () => {
    const legs = fc.array(
        fc.oneof(
            leg,
            leg.map((each) => ({ ...each, result: null })),
        ),
        { minLength: 1, maxLength: 5 },
    );
    holds(500, fc.constantFrom("multiple", "builder", "system"), legs, (type, selections) => {
        const evident = evidentSettlement(
            type,
            selections.map(({ result }) => result),
        );
        fc.pre(evident !== null);
        expect(settleSlip({ type, stake: 1, systemK: 1, totalOdds: 2, selections })).toEqual(evident);
    });
});

const anyBet = fc
    .constantFrom(...Object.entries(MARKETS).filter(([, market]) => market.settle))
    .chain(([base, { picks, line, byTeam, byHalf }]) =>
        fc.record({
            market: fc
                .tuple(fc.constantFrom(null, "home", "away"), fc.constantFrom(null, "1h", "2h"))
                .map(([team, half]) => marketCode({ base, team: byTeam && team, half: byHalf && half })),
            pick: fc.constantFrom(...picks),
            line: between(1, 12).map((steps) => steps * line?.step),
            playerId: fc.constantFrom("h9", "h12", "a9"),
            withSubstitute: fc.boolean(),
        }),
    )
    .map(tidySelection);

const anyEvent = fc
    .tuple(
        fc.constantFrom("goal", "own_goal", "shot_on", "shot_off", "save", "corner", "foul", "yellow", "red"),
        fc.constantFrom("h9", "h4", "a9", "a4"),
        between(1, 90),
    )
    .map((parts) => event(...parts));

test("an early result equals the final one when nothing is retracted", () => {
    const [bets, events] = [
        fc.array(anyBet, { minLength: 40, maxLength: 40 }),
        fc.array(anyEvent, { minLength: 20, maxLength: 40 }),
    ];
    holds(150, bets, events, between(1, 90), (selections, all, minute) => {
        const soFar = live(
            minute,
            all.filter((each) => each.minute <= minute),
        );
        const [early, final] = [soFar, fullTime(all)].map(matchFacts);
        for (const selection of selections) {
            const { result } = judge(selection, final);
            expect(result).not.toBeNull();
            expect([null, result]).toContain(judge(selection, early).result);
            const ifAbandoned = judge(selection, early, { expired: true }).result;
            if (ifAbandoned === "won" || ifAbandoned === "lost") expect(ifAbandoned).toBe(result);
        }
    });
});
