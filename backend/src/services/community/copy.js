import { slipInput } from "@novanta/rules/slips/input.js";
import { ownedRecord } from "../slips/records.js";
import { createSlip } from "../slips/save.js";
import { betOf } from "./bets.js";
import { openPosts } from "./feed.js";

/** A new slip of the user's with the picks and odds of a post, or of a slip of their own, and no stake. */
export async function copySlip(ctx, userId, id) {
    const [post] = await openPosts(ctx, userId, [id]);
    const original = post ?? (await ownedRecord(ctx, userId, id));
    return createSlip(ctx, userId, slipInput.parse(betOf(original)), { source: "copy", copiedFromId: id });
}
