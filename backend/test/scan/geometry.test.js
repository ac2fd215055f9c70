import fc from "fast-check";
import { expect, test } from "vitest";
import { fitBend } from "../../src/services/scan/image/bend.js";
import { fitLean } from "../../src/services/scan/image/lean.js";
import { groupLines } from "../../src/services/scan/image/lines.js";
import { range } from "../../src/services/scan/image/numbers.js";

const LINE = 30;

test("the bend of a curled page puts a far price on its own row", () => {
    const isUndone = (bow, tilt) => {
        const fall = (x, y) => bow * (x / 500 - 1) ** 2 + tilt * (x / 500 - 1) * (y / 800);
        const band = (from, to, y) => {
            const spine = range(from / 50, to / 50).map((step) => ({ x: step * 50, y: y + fall(step * 50, y) }));
            const x = (from + to) / 2;
            return { x, y: y + fall(x, y), length: to - from, thickness: LINE, spine };
        };
        const rows = range(0, 20).map((row) => [band(0, row % 3 ? 400 : 700, row * 40), band(900, 1000, row * 40)]);
        const drop = fitBend(rows.flat());
        const level = ({ x, y }) => y - drop(x, y);
        return rows.every(([words, price]) => Math.abs(level(words) - level(price)) < LINE / 3);
    };
    const amount = fc.integer({ min: -50, max: 50 });
    fc.assert(fc.property(amount, amount, isUndone), { seed: 1, numRuns: 15 });
});

test("margins that narrow with perspective are found", () => {
    const bands = range(-10, 10).map((row) => ({ x: 500, y: row * 50, length: 900 + row * 10 }));
    const shift = fitLean(bands, LINE);
    expect(shift(50, 500)).toBeCloseTo(-50, -1.1);
    expect(shift(950, 500)).toBeCloseTo(50, -1.1);
});

test("a price between two stacked lines joins one and does not merge them", () => {
    const cell = (text, x, y) => ({ text, box: { x, y, width: 100, height: LINE } });
    const lines = groupLines([cell("1.85", 600, 11), cell("Milan", 0, 24), cell("Inter", 0, 0)]);
    expect(lines.map(({ cells }) => cells.map(({ text }) => text))).toEqual([["Inter", "1.85"], ["Milan"]]);
});
