import { expect, test } from "vitest";
import { readPhotos } from "./typed-pages.js";

const listOfferedPicks = (...lines) =>
    readPhotos([...lines, "Quota 4.50", "Puntata 10€"].join("\n")).rows.flatMap(({ offers }) => offers.pick ?? []);

test("Goal on a line of its own below a total keeps a flagged row", () => {
    expect(listOfferedPicks("Inter - Milan", "Bet Builder", "1X", "Over 2.5", "Goal")).toEqual(["yes"]);
});

test.each([
    { sign: "1", expected: ["1"] },
    { sign: "X", expected: [] },
])("$sign after a photographed builder's match offers $expected", ({ sign, expected }) => {
    expect(listOfferedPicks(`Inter - Milan    ${sign}`, "Bet Builder", "- Over 2.5", "- GG")).toEqual(expected);
});
