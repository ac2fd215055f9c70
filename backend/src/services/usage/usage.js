import { dailyLimit } from "@novanta/rules/access.js";
import { addDays, nextRomeMidnight, romeDay } from "@novanta/rules/days.js";
import { sql } from "kysely";
import { z } from "zod";
import { Refusal } from "../../refusal.js";
import { day, instant } from "../../schemas.js";

/** `limit` and `left` are null where there is no limit. */
const allowanceSchema = z.object({ limit: z.int().nullable(), left: z.int().nullable() });

export const usageSchema = z.object({
    day,
    resetsAt: instant,
    questionsUsed: z.int(),
    unlockedMatchIds: z.array(z.string()),
    questions: allowanceSchema,
    matches: allowanceSchema,
});

const hasEveryMatch = (user) => dailyLimit("matchAnalysis", user) === Infinity;

function allowance(feature, user, used) {
    const limit = dailyLimit(feature, user);
    return limit === Infinity ? { limit: null, left: null } : { limit, left: Math.max(0, limit - used) };
}

function describe(user, now, { questionsUsed = 0, unlockedMatchIds = [] } = {}) {
    return {
        day: romeDay(now),
        resetsAt: nextRomeMidnight(now),
        questionsUsed,
        unlockedMatchIds,
        questions: allowance("assistant", user, questionsUsed),
        matches: allowance("matchAnalysis", user, unlockedMatchIds.length),
    };
}

function questionLimit({ questions, resetsAt }) {
    const message = `You have asked today's ${questions.limit} questions.`;
    return new Refusal(403, "question_limit", message, { ...questions, resetsAt });
}

function unlockLimit({ matches, resetsAt }) {
    const message = `You have opened today's ${matches.limit} free matches.`;
    return new Refusal(403, "unlock_limit", message, { ...matches, resetsAt });
}

export async function usageOf({ db, clock }, user, now = clock.now()) {
    const row = await db
        .selectFrom("usage")
        .selectAll()
        .where("userId", "=", user.id)
        .where("day", "=", romeDay(now))
        .executeTakeFirst();
    return describe(user, now, row);
}

/** One statement checks and spends both counters, so parallel calls on any instance cannot pass a limit. */
async function spend(ctx, user, { questions, matchId }) {
    const now = ctx.clock.now();
    const limits = describe(user, now);
    const unlockedMatchIds = matchId && !hasEveryMatch(user) ? [matchId] : [];
    const alreadyOpen = sql`usage.unlocked_match_ids @> excluded.unlocked_match_ids`;

    const row = await ctx.db
        .insertInto("usage")
        .values({ userId: user.id, day: limits.day, questionsUsed: questions, unlockedMatchIds })
        .onConflict((conflict) =>
            conflict
                .columns(["userId", "day"])
                .doUpdateSet({
                    questionsUsed: sql`usage.questions_used + excluded.questions_used`,
                    unlockedMatchIds: sql`case when ${alreadyOpen} then usage.unlocked_match_ids
                        else usage.unlocked_match_ids || excluded.unlocked_match_ids end`,
                })
                .where(sql`(excluded.questions_used = 0 or usage.questions_used < ${limits.questions.limit})`)
                .where(sql`(${alreadyOpen} or cardinality(usage.unlocked_match_ids) < ${limits.matches.limit})`),
        )
        .returningAll()
        .executeTakeFirst();
    if (row) return describe(user, now, row);

    const usage = await usageOf(ctx, user, now);
    throw questions > usage.questions.left ? questionLimit(usage) : unlockLimit(usage);
}

export async function isUnlocked(ctx, user, matchId) {
    return hasEveryMatch(user) || (await usageOf(ctx, user)).unlockedMatchIds.includes(matchId);
}

/** Opens a match's analysis for today, or refuses with `unlock_limit`. Reopening is free. Gives the new usage. */
export function unlockMatch(ctx, user, matchId) {
    return spend(ctx, user, { questions: 0, matchId });
}

/** Refuses with `question_limit` before any work is done on an answer. Spends nothing, and gives the usage. */
export async function requireQuestion(ctx, user) {
    const usage = await usageOf(ctx, user);
    if (usage.questions.left === 0) throw questionLimit(usage);
    return usage;
}

/** Pays for a finished answer. A match's reading names its `matchId`, and spends an unlock too, or neither. */
export function spendQuestion(ctx, user, { matchId } = {}) {
    return spend(ctx, user, { questions: 1, matchId });
}

export async function forgetOldUsage({ db, clock }) {
    await db
        .deleteFrom("usage")
        .where("day", "<", addDays(romeDay(clock.now()), -1))
        .execute();
}
