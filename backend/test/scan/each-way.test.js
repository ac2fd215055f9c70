import { expect, test } from "vitest";
import { readPhotos } from "./typed-pages.js";

test.each([
    { terms: "£5.00 E/W Single", expected: null },
    { terms: "Each Way: No", expected: "first_scorer" },
])("a first-scorer bet has the market $expected above $terms", ({ terms, expected }) => {
    const { rows } = readPhotos(`Arsenal v Chelsea\nSaka First Goalscorer    5/1\n${terms}\nTotal Stake    £10.00`);
    expect(rows[0].market).toBe(expected);
});
