import { expect, test } from "vitest";
import { listGaps } from "../../src/services/scan/image/gaps.js";

test("the gap after a line reaches a column that only the survey detected", () => {
    const bands = [{ x: 250, y: 50, length: 300, thickness: 20, angle: 0, spine: [] }];
    const inkMap = { depth: new Uint8Array(1000 * 100), width: 1000, height: 100, scale: 1 };
    expect(listGaps(bands, 20, inkMap).at(-1)).toMatchObject({ left: 400, right: 940 });
});
