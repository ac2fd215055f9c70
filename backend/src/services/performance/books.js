// A book is one person's settled slips, kept in memory as the entries that Performance and the search read.
import { romeDay } from "@novanta/rules/days.js";
import { sharesOf } from "@novanta/rules/performance/shares.js";
import LRU from "lru-cache";
import { readChanges, settledIds } from "./changes.js";
import { leagueFinder } from "./leagues.js";

const MOST_ENTRIES_KEPT = 100_000;

function entryOf(slip, leagueOf) {
    const { id, number, type, status, currency, selections } = slip;
    const leagues = selections.map(leagueOf);
    selections.forEach((selection, index) => (selection.league = leagues[index].id));
    const settledAt = Date.parse(slip.settledAt);
    const bets = selections.map(({ market, pick, line, names }) => ({ market, pick, line, names }));
    return {
        id,
        number,
        type,
        status,
        currency,
        settledAt,
        day: romeDay(settledAt),
        shares: sharesOf(slip),
        leagues,
        bets,
    };
}

async function refreshed(ctx, ownerId, kept) {
    const { leagues } = await ctx.names.current();
    const leagueList = JSON.stringify([...leagues.values()].map(({ id, name }) => id + name).sort());
    const { entries, horizon: since } = kept?.leagueList === leagueList ? kept : { entries: new Map() };

    const { slips, count, horizon } = await readChanges(ctx, ownerId, since);
    const leagueOf = leagueFinder(leagues);
    for (const slip of slips) entries.set(slip.id, entryOf(slip, leagueOf));
    if (entries.size > count) {
        const stillSettled = await settledIds(ctx, ownerId);
        for (const id of entries.keys()) if (!stillSettled.has(id)) entries.delete(id);
    }
    return { entries, horizon, leagueList };
}

export function openBooks(ctx) {
    const books = new LRU({ max: MOST_ENTRIES_KEPT, length: ({ entries }) => entries.size + 1 });
    const turns = new Map();
    ctx.bus.subscribe("resync", () => books.reset());

    async function read(ownerId) {
        const book = await refreshed(ctx, ownerId, books.get(ownerId));
        books.set(ownerId, book);
        return [...book.entries.values()];
    }

    return {
        /** The owner's entries as of now. Their reads take turns, so an older answer never lands on a newer one. */
        entriesOf(ownerId) {
            const turn = Promise.allSettled([turns.get(ownerId)]).then(() => read(ownerId));
            turns.set(ownerId, turn);
            return turn.finally(() => turns.get(ownerId) === turn && turns.delete(ownerId));
        },
    };
}
