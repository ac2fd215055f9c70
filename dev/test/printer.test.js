import { expect, test } from "vitest";
import { startTestApi } from "../../backend/test/support/api.js";
import { snapshot } from "../../backend/test/support/snapshots.js";
import { addPrinterPage } from "../printer/page.js";
import { SETS, printFromSet } from "../printer/sets.js";

test("a set's slip is the same each time", async () => {
    const [one, other] = await Promise.all([printFromSet("practice", 3), printFromSet("practice", 3)]);
    expect(one.label).toEqual(other.label);
    expect(one.image.equals(other.image)).toBe(true);
});

test("the held-out set shares no font or layout with the practice set", () => {
    const practised = Object.values(SETS.practice).flat();
    expect(
        Object.values(SETS["held-out"])
            .flat()
            .filter((name) => practised.includes(name)),
    ).toEqual([]);
});

test("the printer's page gives a photo once there is a match to bet on", async ({ onTestFinished }) => {
    const api = await startTestApi({ extend: addPrinterPage });
    onTestFinished(api.close);
    expect((await api.get("/printer")).status).toBe(404);

    await api.feed(snapshot());
    expect(await api.get("/printer?blur")).toMatchObject({ status: 200, headers: { "content-type": "image/jpeg" } });
});
