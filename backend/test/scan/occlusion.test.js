import { expect, test } from "vitest";
import { isOccluded } from "../../src/services/scan/image/occlusion.js";

const [WIDTH, HEIGHT] = [400, 100];
const BAND = { x: 200, y: 50, length: 300, thickness: 30, angle: 0 };

/** Soft strokes fill the text's rows, so that no pixel between them has the screen's colour. */
function getDenseTextLevel(x, y) {
    const isText = Math.abs(x - BAND.x) < 145 && Math.abs(y - BAND.y) < 12;
    return isText ? 140 + 100 * Math.sin(x / 2) : 0;
}

test("dense, soft text on a dark screen is not occluded", () => {
    const data = new Uint8Array(WIDTH * HEIGHT * 3).map((_, index) => {
        const pixel = Math.floor(index / 3);
        return getDenseTextLevel(pixel % WIDTH, Math.floor(pixel / WIDTH));
    });
    expect(isOccluded({ data, width: WIDTH, height: HEIGHT }, BAND)).toBe(false);
});
