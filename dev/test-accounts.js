import { DAY_MS } from "@novanta/rules/days.js";
import { ensureAccount } from "@novanta/backend/services/accounts/accounts.js";

/** Each kind of account, as the days until its trial and its paid period end. */
export const ACCOUNT_KINDS = {
    trial: { trialDays: 14 },
    free: { trialDays: -30 },
    premium: { trialDays: -30, paidDays: 365 },
    lapsed: { trialDays: -60, paidDays: -1 },
    curator: { trialDays: -30, paidDays: 365, role: "curator" },
};

/** Makes an account of one kind. It has no password or fixed code: it signs in by mail like any other. */
export async function createTestAccount(ctx, { kind, email = `${kind}@novanta.example`, language = "en" }) {
    const { trialDays, paidDays, role = "user" } = ACCOUNT_KINDS[kind];
    const inDays = (days) => (days === undefined ? null : new Date(ctx.clock.now().getTime() + days * DAY_MS));
    const { id } = await ensureAccount(ctx, { email, language });
    return ctx.db
        .updateTable("users")
        .set({ role, trialEndsAt: inDays(trialDays), premiumUntil: inDays(paidDays) })
        .where("id", "=", id)
        .returningAll()
        .executeTakeFirstOrThrow();
}
