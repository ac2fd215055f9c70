import { describe, expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

const BLUR = "~".repeat(24);
const BLURRED_HEADING = [BLUR, "~~~~~~~~~~~~                     ~~~~"];
const FIRST_LEG = ["Leeds v Fulham", "Match Result: Draw               2.00", ""];
const SINGLE_FOOTER = ["", "Single", "Stake      10.00", "Potential Returns      45.00"];
const DOUBLE_FOOTER = ["", "Stake      10.00", "Potential Returns      90.00"];
const FLAGGED = expect.stringMatching(/^\S+ \? \?/);

const readLines = (...lines) => readPhotos(lines.join("\n"));

describe("a builder whose match, heading and first condition are blurred", () => {
    const lines = [...BLURRED_HEADING, BLUR, "Total Corners: Over 9.5", "Both Teams To Score: No"];

    test("keeps a row for each condition, and offers the legible ones", () => {
        const { type, rows } = readLines(...lines, ...SINGLE_FOOTER);
        expect(type).toBe("builder");
        expect(rows.map(({ market, offers }) => [market, offers.market])).toEqual([
            [null, undefined],
            [null, "corners"],
            [null, "btts"],
        ]);
    });

    test("keeps them beside another leg", () => {
        const rows = rowsOf(...FIRST_LEG, ...lines, ...DOUBLE_FOOTER);
        expect(rows).toEqual(["Leeds/Fulham result X @2", FLAGGED, FLAGGED, FLAGGED]);
    });
});

describe("a wholly blurred leg", () => {
    test("is one row when it is as tall as a single", () => {
        expect(rowsOf(...BLURRED_HEADING, BLUR, BLUR, ...SINGLE_FOOTER)).toHaveLength(1);
    });

    test("has another row for each further line", () => {
        expect(rowsOf(...BLURRED_HEADING, ...Array(5).fill(BLUR), ...SINGLE_FOOTER)).toHaveLength(4);
    });
});

test("a blurred line between an unknown heading and a whole bet is a condition", () => {
    const leg = ["Torino v Udinese", "Mega Mix                         4.50", BLUR, "Total Corners: Over 9.5"];
    expect(rowsOf(...leg, ...SINGLE_FOOTER)).toEqual([FLAGGED, FLAGGED]);
});

test("a blurred line of running text has as many rows as fit in it", () => {
    const conditions = "Double Chance: 1X + Total Goals: Over 2.5 +";
    const heading = ["Torino v Udinese", "Bet Builder                                4.50"];
    expect(rowsOf(...heading, conditions, "~".repeat(conditions.length - 4), ...SINGLE_FOOTER)).toHaveLength(4);
});

test("a single with only its match blurred stays one row", () => {
    const rows = rowsOf(...FIRST_LEG, BLUR, "Total Corners: Over 9.5          4.50", ...DOUBLE_FOOTER);
    expect(rows).toEqual(["Leeds/Fulham result X @2", "? corners over 9.5 @4.5"]);
});

test("an unreadable leg with two markets and their picks has two rows", () => {
    const leg = [
        "Torino v Udinese",
        "Total Corners",
        "Over 9.5                 4.50",
        "Double Chance",
        "1X",
        "Handicap",
    ];
    expect(rowsOf(...leg).length).toBeGreaterThan(1);
});
