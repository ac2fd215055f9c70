import { expect, test } from "vitest";
import { flagOutliers } from "../../src/services/scan/text/legs/outliers.js";

function createLeg(teams, role, text) {
    const cells = [{ role, text, box: { x: 0, y: 0, width: 200, height: 20 } }];
    return { teams, bets: [{ market: "btts", named: true, doubts: {} }], price: {}, lines: [{ cells }] };
}

test("a leg whose unknown teams are in none of its cells is flagged", () => {
    const legs = [
        createLeg({ home: "Lazio", away: "Como" }, "match", "Lazio v Como"),
        createLeg({ home: "Leg 1:", away: "Leg 3:" }, "plain", "Leg 1"),
    ];
    const flaggedLegs = flagOutliers(legs, [], { isTeam: () => false });
    expect(flaggedLegs.map(({ isPairingUnclear }) => isPairingUnclear)).toEqual([false, true]);
});
