import { expect, test } from "vitest";
import { eraseFaintStrokes } from "../../src/services/scan/image/show-through.js";

const SIZE = 80;
const PAPER_LEVEL = 240;

/** Draws a horizontal bar of `thickness` pixels and grey `level`, and returns its level after erasing. */
function getLevelAfterErasing({ thickness, level }) {
    const rowBytes = SIZE * 3;
    const data = new Uint8Array(SIZE * rowBytes).fill(PAPER_LEVEL);
    data.fill(level, ((SIZE - thickness) / 2) * rowBytes, ((SIZE + thickness) / 2) * rowBytes);
    const result = eraseFaintStrokes({ data, width: SIZE, height: SIZE }, { opacity: 0.12, lineHeight: 40 });
    return result.data[(SIZE / 2) * rowBytes + rowBytes / 2];
}

test("a faint stroke is erased", () => {
    expect(getLevelAfterErasing({ thickness: 4, level: 216 })).toBe(PAPER_LEVEL);
});

test("a stroke of faded print is preserved", () => {
    expect(getLevelAfterErasing({ thickness: 4, level: 190 })).toBe(190);
});

test("a blur as faint as the erased strokes is preserved", () => {
    expect(getLevelAfterErasing({ thickness: 24, level: 216 })).toBe(216);
});
