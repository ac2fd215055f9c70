import { expect, test } from "vitest";
import { getSignalLevel } from "../src/stats/signal-levels.js";

test.each([
    [52, 50, "weak"],
    [54.4, 50, "weak"],
    [54.6, 50.4, "moderate"],
    [59, 50, "moderate"],
    [60, 50, "strong"],
])("an estimate of %d against a league rate of %d is a %s signal", (estimate, leagueRate, expected) => {
    expect(getSignalLevel({ estimate, leagueRate })).toBe(expected);
});
