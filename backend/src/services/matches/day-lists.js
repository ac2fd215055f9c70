import { hash } from "node:crypto";
import LRU from "lru-cache";
import { findMatches } from "./matches.js";

const DAYS_KEPT = 64;

const entryOf = (match) => ({
    day: match.day,
    version: match.version,
    order: match.kickoff + match.id,
    json: JSON.stringify(match),
});

function keepNewer(list, match) {
    if (list.entries.get(match.id)?.version >= match.version) return;
    list.entries.set(match.id, entryOf(match));
    list.page = null;
}

function render(day, entries) {
    const items = [...entries.values()].filter((entry) => entry.day === day);
    items.sort((one, other) => (one.order < other.order ? -1 : 1));
    const body = Buffer.from(`{"items":[${items.map(({ json }) => json).join()}],"next":null}`);
    return { body, etag: `"${hash("sha1", body, "base64url")}"` };
}

/** Each day's list of matches, kept ready to send. A change replaces one match, so a busy day is never read again. */
export function createDayLists(ctx) {
    const lists = new LRU(DAYS_KEPT);

    function open(day) {
        const list = { entries: new Map(), page: null };
        list.loading = findMatches(ctx, (query) => query.where("day", "=", day)).then(
            (matches) => {
                for (const match of matches) keepNewer(list, match);
                list.loading = null;
            },
            (error) => {
                lists.del(day);
                throw error;
            },
        );
        lists.set(day, list);
        return list;
    }

    return {
        async page(day) {
            const list = lists.get(day) ?? open(day);
            await list.loading;
            list.page ??= render(day, list.entries);
            return list.page;
        },

        update(matches) {
            lists.forEach((list, day) => {
                // A list that is still loading may be about to receive a match that has since moved to another day.
                const concerns = (match) => match.day === day || list.loading || list.entries.has(match.id);
                for (const match of matches.filter(concerns)) keepNewer(list, match);
            });
        },

        clear: () => lists.reset(),
    };
}
