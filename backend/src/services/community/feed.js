import { sql } from "kysely";
import { toPage } from "../../paging.js";
import { notFound } from "../../refusal.js";
import { postsByIds } from "./present.js";
import { hiddenFrom } from "./relations.js";

/** Picks speak for the team, so a block between their curator and the reader leaves them in view. */
const isShownTo = (readerId) => sql`(
    listed
    and (kind = 'curated' or posts.author_id not in ${hiddenFrom(readerId)})
    and posts.id not in (select subject_id from reports where reporter_id = ${readerId}))`;

function pageOfIds(readerId, { filter, author, cursor, limit }) {
    const newest = (condition) => sql`
        select id, number from posts
        where ${condition} and ${isShownTo(readerId)} ${cursor === undefined ? sql`` : sql`and number < ${cursor}`}
        order by number desc limit ${limit + 1}`;

    // Each author's newest come from their own index: walking the whole feed would be slow for those who seldom post.
    const slipsBy = (authorIds) => sql`
        select newest.* from (${authorIds}) as authors (id),
            lateral (${newest(sql`kind = 'slip' and author_id = authors.id`)}) as newest
        order by number desc limit ${limit + 1}`;

    if (author) return slipsBy(sql`select id from users where id = ${author}`);
    if (filter === "following") return slipsBy(sql`select author_id from follows where follower_id = ${readerId}`);
    return newest(filter === "curated" ? sql`kind = 'curated'` : sql`true`);
}

/** Those of the posts that the reader may open. Authors still see their own when reports have hidden them. */
export async function openPosts(ctx, readerId, ids) {
    const { rows } = await sql`
        select id from posts
        where id = any(${ids}) and (${isShownTo(readerId)} or author_id = ${readerId} and not withdrawn)`.execute(
        ctx.db,
    );
    return postsByIds(
        ctx,
        readerId,
        rows.map(({ id }) => id),
    );
}

export async function postOf(ctx, readerId, id) {
    const [post] = await openPosts(ctx, readerId, [id]);
    if (!post) throw notFound("post");
    return post;
}

/** Newest first. A post's number only rises, so one that arrives meanwhile cannot disturb the pages that follow. */
export async function listPosts(ctx, readerId, query) {
    if (query.ids) return { items: await openPosts(ctx, readerId, query.ids), next: null };
    const { rows } = await pageOfIds(readerId, query).execute(ctx.db);
    const { items, next } = toPage(rows, query.limit, ({ number }) => number);
    return {
        items: await postsByIds(
            ctx,
            readerId,
            items.map(({ id }) => id),
        ),
        next,
    };
}
