import { expect, test } from "vitest";
import { rowsOf } from "./typed-pages.js";

test("a builder's combo whose market and pick both wrap is one condition", () => {
    const rows = rowsOf(
        "Milan - Napoli",
        "Bet Builder                                     2.25",
        "Both Teams To Score       Yes",
        "Double Chance & Total     Milan or Draw &",
        "Goals                     Over 3.5",
        "Total Corners             Over 8.5",
    );
    expect(rows).toEqual(["Milan/Napoli btts yes", "Milan/Napoli combo 1X+over 3.5", "Milan/Napoli corners over 8.5"]);
});
