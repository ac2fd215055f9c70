import { isPublishable } from "@novanta/rules/community.js";
import { sql } from "kysely";
import { Refusal } from "../../refusal.js";
import { changeSlip } from "../slips/changes.js";
import { slipOf } from "../slips/read.js";
import { lockedRecord } from "../slips/records.js";
import { betOf, hasKickedOff, isSameBet } from "./bets.js";

export function requirePublishable(slip) {
    if (isPublishable(slip)) return;
    throw new Refusal(409, "not_publishable", "Community takes only what match data can settle, and no imports.");
}

const postOfSlip = ({ db }, { id }) => db.selectFrom("posts").selectAll().where("id", "=", id).executeTakeFirst();

const updatePost = ({ db }, { id }, changes) => db.updateTable("posts").set(changes).where("id", "=", id).execute();

/** The bet that stays in the author's record whatever they do, or null while the post can still be taken back. */
async function bindingBet(ctx, post) {
    if (!post?.inRecord) return null;
    return post.betAtKickoff ?? ((await hasKickedOff(ctx, post.bet)) ? post.bet : null);
}

/** The columns of a post that shows `bet` from now on. `mark` is what it is called if that is after kick-off. */
async function showing(ctx, post, bet, mark) {
    const binding = await bindingBet(ctx, post);
    const columns = { bet: JSON.stringify(bet), betAtKickoff: null, inRecord: true, late: null };
    if (!binding) return (await hasKickedOff(ctx, bet)) ? { ...columns, inRecord: false, late: mark } : columns;
    if (await isSameBet(ctx, bet, binding)) return { ...columns, bet: JSON.stringify(binding) };
    return { ...columns, betAtKickoff: JSON.stringify(binding), late: "changed" };
}

/** Gives the time of publication. A post that stayed in the record goes back to its old time and place in the feed. */
async function publish(ctx, slip) {
    const post = await postOfSlip(ctx, slip);
    if (post?.moderation === "removed") throw new Refusal(409, "post_removed", "A curator removed this slip.");
    if (slip.publishedAt) return slip.publishedAt;
    requirePublishable(slip);

    const publishedAt = post?.inRecord ? post.publishedAt : ctx.clock.now();
    const columns = { ...(await showing(ctx, post, betOf(slip), "posted")), publishedAt, withdrawn: false };
    if (post) {
        await updatePost(ctx, post, { ...columns, ...(!post.inRecord && { number: sql`default` }) });
    } else {
        const identity = { id: slip.id, kind: "slip", authorId: slip.ownerId };
        await ctx.db
            .insertInto("posts")
            .values({ ...identity, ...columns })
            .execute();
    }
    return publishedAt;
}

async function withdraw(ctx, slip) {
    const post = await postOfSlip(ctx, slip);
    if (post && !post.withdrawn) {
        await updatePost(ctx, post, { withdrawn: true, inRecord: Boolean(await bindingBet(ctx, post)) });
    }
    return null;
}

async function changePublication(ctx, ownerId, id, change) {
    await changeSlip(ctx, ownerId, async (inTransaction) => {
        const publishedAt = await change(inTransaction, await lockedRecord(inTransaction, ownerId, id));
        await inTransaction.db.updateTable("slips").set({ publishedAt }).where("id", "=", id).execute();
        return id;
    });
    return slipOf(ctx, ownerId, id);
}

export const publishSlip = (ctx, ownerId, id) => changePublication(ctx, ownerId, id, publish);
export const unpublishSlip = (ctx, ownerId, id) => changePublication(ctx, ownerId, id, withdraw);

async function followEdit(ctx, slip) {
    if (!isPublishable(slip)) {
        throw new Refusal(409, "unpublish_first", "Unpublish the slip to add a selection that you settle yourself.");
    }
    const [post, bet] = [await postOfSlip(ctx, slip), betOf(slip)];
    if (await isSameBet(ctx, bet, post.bet)) return;
    await updatePost(ctx, post, await showing(ctx, post, bet, post.late ?? "changed"));
}

async function followDeletion(ctx, slip) {
    await withdraw(ctx, slip);
    await ctx.db.deleteFrom("posts").where("id", "=", slip.id).where("inRecord", "=", false).execute();
    await ctx.db.deleteFrom("reports").where("postId", "=", slip.id).execute();
}

/** Keeps a post in step with its slip, inside the transaction that edits or deletes the slip. */
export async function followSlipChange(ctx, { before, after }) {
    if (!after) await followDeletion(ctx, before);
    else if (after.publishedAt) await followEdit(ctx, after);
}
