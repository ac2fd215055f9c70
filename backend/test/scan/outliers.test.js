import { expect, test } from "vitest";
import { flagStrayNames } from "../../src/services/scan/text/legs/outliers.js";
import { rowsOf } from "./typed-pages.js";

function createLeg(teams, role, text) {
    const cells = [{ role, text, box: { x: 0, y: 0, width: 200, height: 20 } }];
    return { teams, bets: [{ market: "btts", named: true, doubts: {} }], price: {}, lines: [{ cells }] };
}

test("a leg whose unknown teams are in none of its cells is flagged", () => {
    const legs = [
        createLeg({ home: "Lazio", away: "Como" }, "match", "Lazio v Como"),
        createLeg({ home: "Leg 1:", away: "Leg 3:" }, "plain", "Leg 1"),
    ];
    const flaggedLegs = flagStrayNames(legs, [], { isTeam: () => false });
    expect(flaggedLegs.map(({ isPairingUnclear }) => Boolean(isPairingUnclear))).toEqual([false, true]);
});

test("a misread bet that takes a line from above its match is flagged", () => {
    const header = "Modalità: Banco";
    const otherLegs = ["Lazio - Como", "GG/NG: GG          1,80", "Verona - Lecce", "ESITO FINALE: X    3,10"];
    const [firstRow] = rowsOf(header, "Torino - Roma", "U/O 05 CASA: UNDER 7,03", ...otherLegs);
    expect(firstRow).toBe("Torino/Roma ? ? @7.03");
});
