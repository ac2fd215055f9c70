import { afterAll, beforeAll, expect, it } from "vitest";
import { result } from "../stats/league.js";
import { startTestApi } from "../support/api.js";
import { assistantSeason } from "./season.js";

let api;
beforeAll(async () => {
    api = await startTestApi();
    const lastSeasonWin = result(-24, "inter", "lazio", [2, 0], { season: "2025/26" });
    await api.feed(assistantSeason(), lastSeasonWin);
});
afterAll(() => api.close());

async function askQuestion(text) {
    const user = await api.signIn();
    return (await user.post("/assistant", { text, language: "en" })).body;
}

const UNSUPPORTED_FILTER = { kind: "no_data", text: expect.stringMatching(/^I can't filter the numbers that way/) };

it("answers for a date range inside an earlier season", async () => {
    expect((await askQuestion("inter points in may 2026")).text).toContain("3 points");
});

it.each(["inter points in 2026", "inter over 2.5 in 2026", "in which minutes did inter score in 2026"])(
    "declines %j, whose date range spans two seasons",
    async (text) => expect(await askQuestion(text)).toMatchObject(UNSUPPORTED_FILTER),
);

it("declines a player's figures filtered by both an opponent and a date range", async () => {
    expect(await askQuestion("sartori goals against milan since 25 november")).toMatchObject(UNSUPPORTED_FILTER);
});
