import { hash, randomBytes } from "node:crypto";
import { withPremium } from "./accounts.js";

export async function openSession({ db, clock }, userId) {
    const token = randomBytes(32).toString("base64url");
    await db
        .insertInto("sessions")
        .values({ tokenHash: hash("sha256", token), userId, createdAt: clock.now() })
        .execute();
    return token;
}

export async function userOfToken(ctx, token) {
    if (!token) return null;
    const user = await ctx.db
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "sessions.userId")
        .selectAll("users")
        .where("tokenHash", "=", hash("sha256", token))
        .executeTakeFirst();
    return user ? withPremium(ctx, user) : null;
}
