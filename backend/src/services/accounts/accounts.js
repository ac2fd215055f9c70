import { randomInt } from "node:crypto";
import { TRIAL_DAYS, isPremium } from "@novanta/rules/access.js";

export function withPremium({ clock }, user) {
    return { ...user, premium: isPremium(user, clock.now()) };
}

/** The account of an address, made with its trial on the first sign-in. */
export async function ensureAccount(ctx, { email, language }) {
    const now = ctx.clock.now();
    const user = await ctx.db
        .insertInto("users")
        .values({
            email,
            language,
            displayName: `Tifoso ${randomInt(1000, 10_000)}`,
            trialEndsAt: new Date(now.getTime() + TRIAL_DAYS * 86_400_000),
            createdAt: now,
        })
        .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow();
    return withPremium(ctx, user);
}
