import { sql } from "kysely";
import { notFound } from "../../refusal.js";
import { announceProfile } from "../accounts/accounts.js";
import { generateDisplayName } from "../accounts/display-names.js";
import { postsByIds } from "./present.js";
import { requireSomeoneElse } from "./relations.js";

const REPORTERS_TO_HIDE = 3;
const CASES_AT_ONCE = 50;

const isOpenOn = (subjectId) => sql`subject_id = ${subjectId} and not ruled`;

function insertReport({ db, clock }, report) {
    requireSomeoneElse(report.reporterId, report.authorId);
    return db.insertInto("reports").values({ ...report, createdAt: clock.now() });
}

/** Each person counts once for a post, even after a ruling. The lock makes reports that come together count up. */
export const reportPost = (ctx, reporterId, postId, reason) =>
    ctx.db.transaction().execute(async (db) => {
        const post = await db
            .selectFrom("posts")
            .select("authorId")
            .where("id", "=", postId)
            .where("withdrawn", "=", false)
            .forNoKeyUpdate()
            .executeTakeFirst();
        if (!post) throw notFound("post");
        await insertReport({ ...ctx, db }, { reporterId, authorId: post.authorId, postId, reason })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        await sql`
            update posts set moderation = 'held'
            where id = ${postId} and moderation is null
                and (select count(*) from reports where ${isOpenOn(postId)}) >= ${REPORTERS_TO_HIDE}`.execute(db);
    });

/** An author can offend again, so a new report reopens one that was ruled on. */
export async function reportAuthor(ctx, reporterId, id, reason) {
    const author = await ctx.db.selectFrom("users").select("id").where("id", "=", id).executeTakeFirst();
    if (!author) throw notFound("author");
    await insertReport(ctx, { reporterId, authorId: author.id, reason })
        .onConflict((conflict) => conflict.columns(["reporterId", "subjectId"]).doUpdateSet({ reason, ruled: false }))
        .execute();
}

/** What awaits a ruling, the most reported first. Ruling on these brings up the rest. */
export async function listCases(ctx, curatorId) {
    const { rows } = await sql`
        select subject_id as id, json_agg(reason order by reason) as reasons, min(reports.created_at) as since,
            json_build_object('id', users.id, 'displayName', display_name) as author, count(*) over () as total
        from reports join users on users.id = author_id
        where not ruled
        group by subject_id, users.id
        order by count(*) desc, since, subject_id limit ${CASES_AT_ONCE}`.execute(ctx.db);
    const posts = await postsByIds(
        ctx,
        curatorId,
        rows.map(({ id }) => id),
    );
    const items = rows.map((row) => ({ ...row, post: posts.find(({ id }) => id === row.id) ?? null }));
    return { items, next: null, total: rows[0]?.total ?? 0 };
}

/** "remove" takes a post out of Community for good, or replaces an author's name. "keep" shows a hidden post again. */
export async function ruleOn(ctx, subjectId, ruling) {
    const renamed = await ctx.db.transaction().execute(async (db) => {
        const moderation = ruling === "remove" ? "removed" : sql`nullif(moderation, 'held')`;
        await db.updateTable("posts").set({ moderation }).where("id", "=", subjectId).execute();
        const report = await db
            .updateTable("reports")
            .set({ ruled: true })
            .where(isOpenOn(subjectId))
            .returning("postId")
            .executeTakeFirst();
        if (!report) throw notFound("report");
        if (report.postId || ruling === "keep") return null;
        return db
            .updateTable("users")
            .set({ displayName: generateDisplayName() })
            .where("id", "=", subjectId)
            .returning("id")
            .executeTakeFirst();
    });
    if (renamed) await announceProfile(ctx, renamed.id);
}
