import { z } from "zod";

function readCursor(text, check) {
    try {
        return JSON.parse(Buffer.from(text, "base64url").toString());
    } catch {
        check.addIssue("Pass back the `next` of an earlier page");
        return z.NEVER;
    }
}

/** The query fields of a paged list. `position` is the schema of what its cursor holds. */
export function pageQuery(position, { size = 30, maxSize = 100 } = {}) {
    return {
        cursor: z.string().max(1_000).transform(readCursor).pipe(position).optional(),
        limit: z.coerce.number().int().min(1).max(maxSize).default(size),
    };
}

/** Makes a page from up to `limit + 1` rows: the extra row shows that another page follows. */
export function toPage(rows, limit, positionOf) {
    const items = rows.slice(0, limit);
    const position = rows.length > limit ? JSON.stringify(positionOf(items.at(-1))) : null;
    return { items, next: position && Buffer.from(position).toString("base64url") };
}
