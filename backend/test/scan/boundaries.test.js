import { expect, test } from "vitest";
import { isWithinSide } from "../../src/services/scan/image/boundaries.js";

const TRACED_X = 200;

function createRightSide(visibleX) {
    return {
        inward: -1,
        getDepth: ({ x }) => TRACED_X - x,
        isVisible: (startY, endY, offsetX) => TRACED_X + offsetX === visibleX,
    };
}

test.each([
    { visibleX: 215, expected: true },
    { visibleX: TRACED_X, expected: false },
    { visibleX: null, expected: false },
])("isWithinSide is $expected at x = 205 when the paper's edge shows at $visibleX", ({ visibleX, expected }) => {
    expect(isWithinSide(createRightSide(visibleX), { x: 205, y: 100 })).toBe(expected);
});
