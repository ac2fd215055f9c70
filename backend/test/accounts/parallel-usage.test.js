import { afterAll, beforeAll, expect, test } from "vitest";
import { fixture, smallSeason } from "../stats/league.js";
import { onPostgres, startTestApi } from "../support/api.js";

const CALLS = Array.from({ length: 50 }, (_, index) => index);
let instances;

beforeAll(async () => {
    const api = await startTestApi();
    const kickoffOf = (index) => new Date(Date.UTC(2027, 0, 11 + index * 7, 14)).toISOString();
    await api.feed(
        smallSeason(),
        CALLS.map((index) => fixture(`m${index}`, "inter", "milan", { kickoff: kickoffOf(index) })),
    );
    // The embedded database serves one instance alone.
    instances = [api, onPostgres ? await api.startSibling() : api];
});
afterAll(() => instances[0].close());

async function callInParallel({ token }, url, bodyOf) {
    const answers = await Promise.all(
        CALLS.map((index) => instances[index % 2].withToken(token).post(url, bodyOf(index))),
    );
    const counts = {};
    for (const { body } of answers) {
        const outcome = body.reason ?? "allowed";
        counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    return counts;
}

const usageOf = async (client) => (await client.get("/me")).body.usage;

test("of 50 parallel unlocks of different matches, five succeed", async () => {
    const free = await instances[0].signIn({ kind: "free" });
    const counts = await callInParallel(free, "/usage/unlock", (index) => ({ matchId: `m${index}` }));
    expect(counts).toEqual({ allowed: 5, unlock_limit: 45 });
    expect((await usageOf(free)).unlockedMatchIds).toHaveLength(5);
});

test("50 parallel unlocks of one match spend one", async () => {
    const free = await instances[0].signIn({ kind: "free" });
    expect(await callInParallel(free, "/usage/unlock", () => ({ matchId: "m0" }))).toEqual({ allowed: 50 });
    expect((await usageOf(free)).unlockedMatchIds).toEqual(["m0"]);
});

test.each([
    ["free", 3],
    ["premium", 15],
])("of 50 parallel questions from a %s account, %i are answered", async (kind, limit) => {
    const client = await instances[0].signIn({ kind });
    const counts = await callInParallel(client, "/assistant", () => ({ text: "How is Inter's form?", language: "en" }));
    expect(counts).toEqual({ allowed: limit, question_limit: 50 - limit });
    expect((await usageOf(client)).questionsUsed).toBe(limit);
});
