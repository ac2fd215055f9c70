import { hash, randomBytes } from "node:crypto";
import { sql } from "kysely";
import { withPremium } from "./accounts.js";

const hashOf = (token) => hash("sha256", String(token));

export const randomToken = () => randomBytes(32).toString("base64url");

export async function openSession({ db, clock }, userId) {
    const token = randomToken();
    await db
        .insertInto("sessions")
        .values({ tokenHash: hashOf(token), userId, createdAt: clock.now() })
        .execute();
    return token;
}

/** The account behind a token, with the `tokenHash` of this session, or null. */
export async function userOfToken(ctx, token) {
    if (!token) return null;
    const user = await ctx.db
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "sessions.userId")
        .selectAll("users")
        .select("tokenHash")
        .where("tokenHash", "=", hashOf(token))
        .executeTakeFirst();
    return user ? withPremium(ctx, user) : null;
}

export async function endSession({ db, bus }, { id, tokenHash }) {
    await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
    await bus.publish("signed_out", { userId: id });
}

/** Disconnects those of an audience's sockets whose session has ended. */
export async function dropSignedOutSockets({ db }, audience) {
    const sockets = (await audience.fetchSockets()).filter((socket) => socket.data.userId);
    if (sockets.length === 0) return;
    const hashes = sockets.map((socket) => hashOf(socket.handshake.auth.token));
    const sessions = await db
        .selectFrom("sessions")
        .select("tokenHash")
        .where("tokenHash", "=", sql`any(${hashes})`)
        .execute();
    const open = new Set(sessions.map((session) => session.tokenHash));
    for (const socket of sockets.filter((_, index) => !open.has(hashes[index]))) {
        // Its app reads the profile, meets a 401 and signs out.
        socket.emit("profile", {});
        socket.disconnect(true);
    }
}
