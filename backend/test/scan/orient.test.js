import { expect, test } from "vitest";
import { orient } from "../../src/services/scan/image/orient.js";

const PHOTO = { data: new Uint8Array(400 * 100 * 3).fill(235), width: 400, height: 100 };
const BANDS = [30, 70].map((y) => ({ x: 200, y, length: 300, thickness: 20, angle: 0, spine: [{ x: 200, y }] }));

/** Each model's texts are its readings of each of BANDS at the angle 0, and then at the angle PI. */
async function findAngle(textsByModel) {
    const recognise = async (_, modelName) =>
        [...textsByModel[modelName].shift()].map((character) => ({ character, shape: character, likelihood: 1 }));
    return (await orient({ recognise }, PHOTO, BANDS)).angle;
}

test("a rule that reads as one repeated letter does not decide which way is up", async () => {
    const slip = ["XXXXXXXXXXXXXX", "**************", "", "Quota 2,67"];
    expect(await findAngle({ slip, general: ["", "", "", ""] })).toBe(Math.PI);
});

test("the general model decides which way is up when the slip model has no clear lead", async () => {
    const slip = ["espe", "Se", "ITo", "10"];
    expect(await findAngle({ slip, general: ["", "squadre", "", "Quota 2,67"] })).toBe(Math.PI);
});
