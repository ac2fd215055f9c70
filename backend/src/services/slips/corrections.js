import { isCorrected } from "@novanta/rules/slips/evaluate.js";
import { notFound } from "../../refusal.js";
import { settleSlips } from "../settlement/slips.js";
import { changeSlip } from "./changes.js";
import { slipOf } from "./read.js";
import { lockedRecord } from "./records.js";

async function applyCorrections(ctx, ownerId, slipId, { selections = [], ...amounts }) {
    const slip = await lockedRecord(ctx, ownerId, slipId);
    for (const { id, manualResult } of selections) {
        const selection = slip.selections.find((each) => each.id === id);
        if (!selection) throw notFound("selection");
        selection.manualResult = manualResult;
        await ctx.db
            .updateTable("selections")
            .set({ manualResult })
            .where("slipId", "=", slipId)
            .where("id", "=", id)
            .execute();
    }
    const corrected = isCorrected({ ...slip, ...amounts });
    await ctx.db
        .updateTable("slips")
        .set({ ...amounts, corrected })
        .where("id", "=", slipId)
        .execute();
    await settleSlips(ctx, [slipId]);
    return slipId;
}

/**
 * Records the owner's word: `cashOut`, `manualReturn`, `manualBonus`, or `selections` of `{ id, manualResult }`.
 * Null takes one back, and an absent one stays as it is.
 */
export async function correctSlip(ctx, ownerId, id, corrections) {
    await changeSlip(ctx, ownerId, (inTransaction) => applyCorrections(inTransaction, ownerId, id, corrections));
    return slipOf(ctx, ownerId, id);
}
