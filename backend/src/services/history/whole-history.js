import { presentSlips } from "../slips/present.js";
import { findSlipRecords } from "../slips/records.js";
import { fixtureName } from "./cell-text.js";

const SLIPS_AT_ONCE = 500;

function withNames(selection) {
    const { match, player } = selection;
    return {
        ...selection,
        ...(match && { eventName: fixtureName(match), leagueName: match.league.name }),
        ...(player && { playerName: player.name }),
    };
}

/** Every slip of the owner in batches, in the order saved. Each selection has its event, league and player in words. */
export async function* wholeHistory(ctx, ownerId) {
    const after = (number) =>
        findSlipRecords(ctx, (query) =>
            query.where("ownerId", "=", ownerId).where("number", ">", number).orderBy("number").limit(SLIPS_AT_ONCE),
        );
    for (let records = await after(0); records.length > 0; records = await after(records.at(-1).number)) {
        const slips = await presentSlips(ctx, records);
        yield slips.map((slip) => ({ ...slip, selections: slip.selections.map(withNames) }));
    }
}
