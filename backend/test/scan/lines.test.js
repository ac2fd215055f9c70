import { expect, test } from "vitest";
import { groupLines } from "../../src/services/scan/image/lines.js";

const createCell = (text, x) => ({ text, box: { x, y: 0, width: 10 * text.length, height: 20 } });

test.each([
    { x: 0, expected: ["1X2 Finale"] },
    { x: 200, expected: ["1X2 Finale", "1X"] },
])("a cell at x = $x that repeats the start of its line leaves $expected", ({ x, expected }) => {
    const [{ cells }] = groupLines([createCell("1X2 Finale", 0), createCell("1X", x)]);
    expect(cells.map(({ text }) => text)).toEqual(expected);
});
