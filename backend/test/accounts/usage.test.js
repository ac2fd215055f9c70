import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { withPremium } from "../../src/services/accounts/accounts.js";
import { isUnlocked, requireQuestion, spendQuestion, unlockMatch, usageOf } from "../../src/services/usage/usage.js";
import { startTestApi } from "../support/api.js";

let api;
let ctx;

beforeAll(async () => {
    api = await startTestApi();
    ({ ctx } = api);
});
beforeEach(() => api.clock.set("2027-01-10T12:00:00Z"));
afterAll(() => api.close());

const account = async (kind) => withPremium(ctx, (await api.signIn({ kind })).user);

async function repeat(count, call) {
    for (let index = 1; index <= count; index++) await call(index);
}

describe("unlocks", () => {
    test("cover five matches a day, and reopening one is free", async () => {
        const user = await account("free");
        await repeat(10, (index) => unlockMatch(ctx, user, `m${Math.ceil(index / 2)}`));

        await expect(unlockMatch(ctx, user, "m6")).rejects.toMatchObject({
            status: 403,
            reason: "unlock_limit",
            details: { resetsAt: new Date("2027-01-10T23:00:00Z") },
        });
        expect((await unlockMatch(ctx, user, "m1")).matches).toEqual({ limit: 5, left: 0 });
        expect([await isUnlocked(ctx, user, "m1"), await isUnlocked(ctx, user, "m6")]).toEqual([true, false]);
    });

    test("are not spent under Premium, so five remain when it ends", async () => {
        const user = await account("trial");
        await repeat(8, (index) => unlockMatch(ctx, user, `m${index}`));
        expect(await isUnlocked(ctx, user, "m9")).toBe(true);
        expect((await usageOf(ctx, { ...user, premium: false })).matches).toEqual({ limit: 5, left: 5 });
    });
});

describe("questions", () => {
    test.each([
        ["free", 3],
        ["lapsed", 3],
        ["trial", 15],
        ["premium", 15],
    ])("of a %s account stop at %i", async (kind, limit) => {
        const user = await account(kind);
        await repeat(limit, () => spendQuestion(ctx, user));
        const refusal = { reason: "question_limit", details: { limit, left: 0 } };
        await expect(requireQuestion(ctx, user)).rejects.toMatchObject(refusal);
        await expect(spendQuestion(ctx, user)).rejects.toMatchObject(refusal);
    });

    test("asked under Premium leave none, and no debt, when it ends", async () => {
        const user = await account("trial");
        await repeat(7, () => spendQuestion(ctx, user));
        expect((await unlockMatch(ctx, { ...user, premium: false }, "m1")).questions).toEqual({ limit: 3, left: 0 });
    });
});

describe("a reading", () => {
    test("spends a question and an unlock", async () => {
        const usage = await spendQuestion(ctx, await account("free"), { matchId: "m1" });
        expect(usage).toMatchObject({ questionsUsed: 1, unlockedMatchIds: ["m1"] });
    });

    test("spends no question when no unlock is left", async () => {
        const user = await account("free");
        await repeat(5, (index) => unlockMatch(ctx, user, `m${index}`));
        await expect(spendQuestion(ctx, user, { matchId: "m6" })).rejects.toMatchObject({ reason: "unlock_limit" });
        expect((await spendQuestion(ctx, user, { matchId: "m5" })).questionsUsed).toBe(1);
    });

    test("spends no unlock when no question is left", async () => {
        const user = await account("free");
        await repeat(3, () => spendQuestion(ctx, user));
        await expect(spendQuestion(ctx, user, { matchId: "m1" })).rejects.toMatchObject({ reason: "question_limit" });
        expect((await usageOf(ctx, user)).unlockedMatchIds).toEqual([]);
    });
});

test.each([
    ["23", "2018-03-24T23:00:00Z", "2018-03-25T22:00:00Z"],
    ["25", "2017-10-28T22:00:00Z", "2017-10-29T23:00:00Z"],
])("a Rome day of %s hours has one allowance", async (_hours, start, end) => {
    api.clock.set(start);
    const user = await account("free");
    await repeat(3, (index) => spendQuestion(ctx, user, { matchId: `m${index}` }));

    api.clock.set(new Date(end) - 1);
    expect(await usageOf(ctx, user)).toMatchObject({ questions: { left: 0 }, resetsAt: new Date(end) });
    api.clock.set(end);
    expect(await usageOf(ctx, user)).toMatchObject({ questions: { left: 3 }, matches: { left: 5 } });
});
