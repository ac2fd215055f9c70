import { sql } from "kysely";
import { notFound } from "../../refusal.js";
import { recordOf } from "./record.js";
import { hiddenFrom, isFollowedBy } from "./relations.js";

export async function authorOf(ctx, readerId, id) {
    const author = await ctx.db
        .selectFrom("users")
        .select(["id", "displayName", isFollowedBy(readerId).as("following")])
        .select(sql`(select count(*) from follows where author_id = users.id)`.as("followers"))
        .where("id", "=", id)
        .where("id", "not in", hiddenFrom(readerId))
        .executeTakeFirst();
    if (!author) throw notFound("author");
    return { ...author, record: await recordOf(ctx, { kind: "slip", authorId: id }) };
}
