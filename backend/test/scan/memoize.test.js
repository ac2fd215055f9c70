import { expect, test, vi } from "vitest";
import { memoize } from "../../src/services/scan/text/memoize.js";

test("a repeated text is computed once", () => {
    const compute = vi.fn((text) => text.length);
    const getLength = memoize(compute);
    expect(["over", "under", "over"].map(getLength)).toEqual([4, 5, 4]);
    expect(compute).toHaveBeenCalledTimes(2);
});

test("an old result is evicted by many newer ones", () => {
    const wrapText = memoize((text) => ({ text }));
    const firstResult = wrapText("over");
    for (let index = 0; index < 5_000; index++) wrapText(String(index));
    expect(wrapText("over")).not.toBe(firstResult);
});
