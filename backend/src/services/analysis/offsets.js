import { z } from "zod";
import { pageQuery, toPage } from "../../paging.js";

const DEEPEST_ROW = 20_000;

/** Paging for a list that is worked out whole: the cursor is the number of rows already given. */
export const offsetQuery = pageQuery(z.int().min(0).max(DEEPEST_ROW), { size: 50, maxSize: 200 });

export function pageAt(rows, { cursor = 0, limit }) {
    return toPage(rows.slice(cursor, Math.min(cursor + limit + 1, DEEPEST_ROW)), limit, () => cursor + limit);
}
