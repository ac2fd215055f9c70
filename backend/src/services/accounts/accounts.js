import { isPremium, trialEnd } from "@novanta/rules/access.js";
import { generateDisplayName, requireDecentName } from "./display-names.js";
import { keyedHash } from "./keyed-hash.js";

export function withPremium({ clock }, user) {
    return { ...user, premium: isPremium(user, clock.now()) };
}

/** When an address's one trial ends. The first call starts it. */
async function trialEndOf(ctx, email) {
    const emailHash = keyedHash(ctx, "trial", email);
    const { endsAt } = await ctx.db
        .insertInto("trials")
        .values({ emailHash, endsAt: trialEnd(ctx.clock.now()) })
        .onConflict((conflict) => conflict.column("emailHash").doUpdateSet({ emailHash }))
        .returning("endsAt")
        .executeTakeFirstOrThrow();
    return endsAt;
}

/** The account of an address, made on its first sign-in. */
export async function ensureAccount(ctx, { email, language }) {
    const trialEndsAt = await trialEndOf(ctx, email);
    const user = await ctx.db
        .insertInto("users")
        .values({ email, language, trialEndsAt, displayName: generateDisplayName(), createdAt: ctx.clock.now() })
        .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow();
    return withPremium(ctx, user);
}

export async function updateAccount(ctx, user, changes) {
    if (Object.keys(changes).length === 0) return user;
    if (changes.displayName) requireDecentName(changes.displayName, user);
    await ctx.db.updateTable("users").set(changes).where("id", "=", user.id).execute();
    announceProfile(ctx, user.id);
    return { ...user, ...changes };
}

/** Tells a user's open apps to read their profile again. */
export function announceProfile({ live }, userId) {
    return live.toUser(userId, "profile", {});
}

/** Every table that points to a user cascades from this one row. */
export async function deleteAccount({ db, bus }, { id, email }) {
    await db.transaction().execute(async (trx) => {
        await trx.deleteFrom("signInCodes").where("email", "=", email).execute();
        await trx.deleteFrom("users").where("id", "=", id).execute();
    });
    await bus.publish("signed_out", { userId: id });
}
