import { sql } from "kysely";
import { Refusal, notFound } from "../../refusal.js";

export const MOST_FOLLOWS = 500;

/** The ids of those whom the user has blocked, and of those who have blocked the user. */
export const hiddenFrom = (userId) => sql`(
    select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId})`;

export const isFollowedBy = (userId) =>
    sql`exists (select from follows where follower_id = ${userId} and follows.author_id = users.id)`;

export function requireSomeoneElse(userId, authorId) {
    if (userId === authorId) throw new Refusal(400, "own_account", "You cannot follow, block or report yourself.");
}

/** Locks both accounts for `work(db)`, so that a follow cannot slip past a block made at the same moment. */
function between(ctx, userId, authorId, work) {
    requireSomeoneElse(userId, authorId.toLowerCase());
    return ctx.db.transaction().execute(async (db) => {
        const { rows } = await sql`
            select id from users where id in (${userId}, ${authorId}) order by id for no key update`.execute(db);
        if (rows.length < 2) throw notFound("author");
        await work(db);
    });
}

export const follow = (ctx, userId, authorId) =>
    between(ctx, userId, authorId, async (db) => {
        const { rows } = await sql`
            select ${authorId}::uuid in ${hiddenFrom(userId)} as hidden, count(*) as others
            from follows where follower_id = ${userId} and author_id <> ${authorId}`.execute(db);
        const [{ hidden, others }] = rows;
        if (hidden) throw notFound("author");
        if (others >= MOST_FOLLOWS) {
            throw new Refusal(409, "follow_limit", `You can follow ${MOST_FOLLOWS} authors.`, { limit: MOST_FOLLOWS });
        }
        await sql`insert into follows values (${userId}, ${authorId}) on conflict do nothing`.execute(db);
    });

export async function unfollow({ db }, userId, authorId) {
    await db.deleteFrom("follows").where("followerId", "=", userId).where("authorId", "=", authorId).execute();
}

export const block = (ctx, userId, authorId) =>
    between(ctx, userId, authorId, async (db) => {
        await sql`insert into blocks values (${userId}, ${authorId}) on conflict do nothing`.execute(db);
        await unfollow({ db }, userId, authorId);
        await unfollow({ db }, authorId, userId);
    });

export async function unblock({ db }, userId, authorId) {
    await db.deleteFrom("blocks").where("blockerId", "=", userId).where("blockedId", "=", authorId).execute();
}

export async function peopleOf({ db }, userId) {
    const named = (ids) =>
        db.selectFrom("users").select(["id", "displayName"]).where("id", "in", ids).orderBy("displayName").execute();
    const [following, blocked] = await Promise.all([
        named(db.selectFrom("follows").select("authorId").where("followerId", "=", userId)),
        named(db.selectFrom("blocks").select("blockedId").where("blockerId", "=", userId)),
    ]);
    return { following, blocked };
}
