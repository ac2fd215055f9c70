import { expect, test } from "vitest";
import { orient } from "../../src/services/scan/image/orient.js";

test("a rule that reads as one repeated letter does not decide which way is up", async () => {
    const photo = { data: new Uint8Array(400 * 100 * 3).fill(235), width: 400, height: 100 };
    const bands = [30, 70].map((y) => ({ x: 200, y, length: 300, thickness: 20, angle: 0, spine: [{ x: 200, y }] }));
    // Each band is read at the angle 0, and then at the angle PI.
    const texts = ["XXXXXXXXXXXXXX", "**************", "", "Quota 2,67"];
    const recognise = async () =>
        [...texts.shift()].map((character) => ({ character, shape: character, likelihood: 1 }));

    expect((await orient({ recognise }, photo, bands)).angle).toBe(Math.PI);
});
