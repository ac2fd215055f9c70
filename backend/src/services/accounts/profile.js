import { planOf, trialDaysLeft } from "@novanta/rules/access.js";
import { z } from "zod";
import { instant, language } from "../../schemas.js";
import { longestSubscription } from "../billing/ledger.js";
import { usageOf, usageSchema } from "../usage/usage.js";

export const profileSchema = z.object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(["user", "curator"]),
    language,
    penaltyNotif: z.boolean(),
    settledNotif: z.boolean(),
    liveActivity: z.boolean(),
    createdAt: instant,
    trialEndsAt: instant,
    premiumUntil: instant.nullable(),
    premium: z.boolean(),
    plan: z.enum(["free", "trial", "paid"]),
    trialDaysLeft: z.int(),
    subscription: z.object({ store: z.string(), period: z.string(), renews: z.boolean() }).nullable(),
    usage: usageSchema,
    serverTime: instant,
});

export async function profileOf(ctx, user) {
    const now = ctx.clock.now();
    return {
        ...user,
        plan: planOf(user, now),
        trialDaysLeft: trialDaysLeft(user, now),
        subscription: (user.premiumUntil && (await longestSubscription(ctx.db, user.id))) ?? null,
        usage: await usageOf(ctx, user),
        serverTime: now,
    };
}
