import { seededRandom } from "@novanta/dev/random.js";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { settleThreeSlips, upload, workbook } from "../support/history.js";
import { FUZZ_SCALE, spoilText } from "../support/spoil.js";

const ROWS = [
    ["Date", "Match", "Market", "Odds", "Stake", "Result"],
    ["15/10/2026", "Inter - Milan", "Over 2.5", 1.85, 10, "won"],
];

let api, exported;
beforeAll(async () => {
    api = await startTestApi();
    const bettor = await api.signIn();
    await settleThreeSlips(api, bettor);
    exported = (await bettor.get("/slips/export")).body;
});
afterAll(() => api.close());

const withWrongByte = (bytes, random) => bytes.with(random.int(0, bytes.length - 1), random.int(0, 255));

const SPOILED_FILES = {
    "our own export": (random) => spoilText(exported, random),
    "a typed CSV": (random) => spoilText(ROWS.join("\n"), random),
    "a workbook": (random) => withWrongByte(workbook({ Bets: ROWS }), random),
};

test.each(Object.keys(SPOILED_FILES))(
    "%s, spoiled, is refused or leaves a history that reads",
    { timeout: 120_000 * FUZZ_SCALE },
    async (kind) => {
        const [random, bettor] = [seededRandom(kind), await api.signIn()];
        for (let round = 0; round < 25 * FUZZ_SCALE; round++) {
            const file = SPOILED_FILES[kind](random);
            expect((await upload(bettor, file)).status, `round ${round}`).toBeLessThan(500);
        }
        for (const path of ["/slips/history", "/slips/export", "/performance"])
            expect((await bettor.get(path)).status, path).toBe(200);
        expect((await bettor.get("/slips?limit=100")).body.items).not.toEqual([]);
    },
);
