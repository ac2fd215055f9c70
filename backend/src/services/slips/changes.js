/**
 * Adds a step to every edit and deletion of a slip: `step(ctx, { before, after })` runs inside its transaction, with
 * the slip's records. For a deletion `after` is null, and the row is still there.
 */
export function onSlipChange(ctx, step) {
    ctx.slipSteps = [...(ctx.slipSteps ?? []), step];
}

export async function runSlipSteps(ctx, change) {
    for (const step of ctx.slipSteps ?? []) await step(ctx, change);
}

/** Runs `work(ctx)`, which gives a slip's id, in a transaction. The owner's other devices then hear of it. */
export async function changeSlip(ctx, ownerId, work) {
    const id = await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
    ctx.live.toUser(ownerId, "slips", { ids: [id] });
    return id;
}
