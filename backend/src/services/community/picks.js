// A curated pick is a post with no slip behind it, so nothing that reads a curator's slips can meet one.
import { slipInput } from "@novanta/rules/slips/input.js";
import { Refusal, notFound } from "../../refusal.js";
import { outcomeIdsFor } from "../settlement/outcomes.js";
import { checkedSlip } from "../slips/check.js";
import { betOf, hasKickedOff } from "./bets.js";
import { postsByIds, presentPosts } from "./present.js";
import { requirePublishable } from "./publishing.js";

async function checkedPick(ctx, selections) {
    const type = selections.length > 1 ? "multiple" : "single";
    const slip = await checkedSlip(ctx, slipInput.parse({ type, stake: 0, selections }));
    requirePublishable(slip);
    if (await hasKickedOff(ctx, betOf(slip))) {
        throw new Refusal(409, "match_started", "A pick can hold only matches that have not kicked off.");
    }
    return slip;
}

async function lockUnstartedPick(ctx, id) {
    const pick = await ctx.db
        .selectFrom("posts")
        .select("bet")
        .where("id", "=", id)
        .where("kind", "=", "curated")
        .forUpdate()
        .executeTakeFirst();
    if (!pick) throw notFound("pick");
    if (await hasKickedOff(ctx, pick.bet)) throw new Refusal(409, "pick_locked", "A pick is locked at kick-off.");
}

const newPick = ({ clock }, curatorId) => ({ kind: "curated", authorId: curatorId, publishedAt: clock.now() });

/** The pick as readers would see it, or the refusal that publishing would meet. Stores nothing. */
export async function previewPick(ctx, curatorId, { selections, ...words }) {
    const bet = betOf(await checkedPick(ctx, selections));
    const row = { ...newPick(ctx, curatorId), ...words, id: "preview", bet, late: null, moderation: null };
    const [post] = await presentPosts(ctx, [row]);
    return post;
}

/** Publishes a new pick, or replaces the one with `replacedId`. */
export async function savePick(ctx, curatorId, { selections, ...words }, replacedId) {
    const slip = await checkedPick(ctx, selections);
    const { id } = await ctx.db.transaction().execute(async (db) => {
        const outcomeIds = await outcomeIdsFor({ ...ctx, db }, slip.selections);
        if (replacedId) await lockUnstartedPick({ ...ctx, db }, replacedId);
        const columns = { ...words, bet: JSON.stringify(betOf({ ...slip, outcomeIds })) };
        const write = replacedId
            ? db.updateTable("posts").set(columns).where("id", "=", replacedId)
            : db.insertInto("posts").values({ ...newPick(ctx, curatorId), ...columns });
        return write.returning("id").executeTakeFirstOrThrow();
    });
    const [post] = await postsByIds(ctx, curatorId, [id]);
    return post;
}

export const deletePick = (ctx, id) =>
    ctx.db.transaction().execute(async (db) => {
        await lockUnstartedPick({ ...ctx, db }, id);
        await db.deleteFrom("posts").where("id", "=", id).execute();
    });
