import { toPage } from "../../paging.js";
import { findEntries } from "../performance/filter.js";
import { presentSlips } from "../slips/present.js";
import { slipRecordsByIds } from "../slips/records.js";

const newestFirst = (first, second) => second.settledAt - first.settledAt || second.number - first.number;

/** A page of the owner's settled slips that pass a filter, and the `count` of them all. */
export async function searchHistory(ctx, ownerId, { cursor, limit, ...filter }) {
    const found = await findEntries(ctx, ownerId, filter);
    const ahead = found.filter((entry) => !cursor || newestFirst(cursor, entry) < 0).sort(newestFirst);
    const { items, next } = toPage(ahead, limit, ({ settledAt, number }) => ({ settledAt, number }));
    const ids = items.map(({ id }) => id);
    const records = await slipRecordsByIds(ctx, ids);
    return { items: await presentSlips(ctx, records.sort(newestFirst)), next, count: found.length };
}
