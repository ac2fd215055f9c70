import { MOST_IDS, SLIPS_KEY, readSlips } from "@/interfaces/routes/slips";
import { socket } from "./socket";

const ALL = { queryKey: SLIPS_KEY };

// A slip that settles stays among the open ones for long enough to see how it ended.
const LINGER_MS = 5000;

const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** The slips in a query's data. */
export function slipsIn(data) {
    if (data?.pages) return data.pages.flatMap(slipsIn);
    return data?.selections ? [data] : (data?.items ?? []);
}

function mapSlips(data, change) {
    if (data.pages) return { ...data, pages: data.pages.map((page) => mapSlips(page, change)) };
    return data.items ? { ...data, items: data.items.map(change) } : change(data);
}

/** A query that holds none of the slips keeps its "updated" time. */
function changeSlips(client, queries, applies, change) {
    client.setQueriesData(queries, (data) =>
        slipsIn(data).some(applies) ? mapSlips(data, (slip) => (applies(slip) ? change(slip) : slip)) : undefined,
    );
}

/** The newest copy of a slip that any list holds, as a query's initial data. */
export function cachedSlip(client, id, queries = ALL) {
    const copies = client
        .getQueryCache()
        .findAll(queries)
        .map(({ state }) => ({
            initialData: slipsIn(state.data).find((slip) => slip.id === id),
            initialDataUpdatedAt: state.dataUpdatedAt,
        }));
    return copies.filter((copy) => copy.initialData).sort((a, b) => b.initialDataUpdatedAt - a.initialDataUpdatedAt)[0];
}

export function storeSlips(client, slips, queries = ALL) {
    const fresh = byId(slips);
    changeSlips(
        client,
        queries,
        ({ id }) => fresh.has(id),
        ({ id }) => fresh.get(id),
    );
}

export function storeMatches(client, matches, queries = ALL) {
    const fresh = byId(matches);
    const isBehind = ({ match }) => fresh.get(match?.id)?.version > match?.version;
    const catchUp = (row) => (isBehind(row) ? { ...row, match: fresh.get(row.match.id) } : row);
    changeSlips(
        client,
        queries,
        ({ selections }) => selections.some(isBehind),
        (slip) => ({ ...slip, selections: slip.selections.map(catchUp) }),
    );
}

// A read already under way may have been answered before the change, so it starts again.
async function rereadQueries(client, predicate) {
    await client.cancelQueries({ ...ALL, predicate });
    await client.invalidateQueries({ ...ALL, predicate });
}

const isUnsure = ({ state }) => state.fetchStatus === "fetching" || state.status === "error";

/** What decides which lists a slip belongs in. */
const placeOf = (slip) => slip && [slip.status, ...slip.selections.map(({ matchId }) => matchId)].join();

/** Reads slips again, with any list that they join or leave. Says whether one settled, whose lists must wait. */
async function reread(client, ids) {
    if (ids.includes(null) || ids.length > MOST_IDS) return rereadQueries(client);
    const mayBeBehind = client
        .getQueryCache()
        .findAll({ ...ALL, type: "active" })
        .some(isUnsure);
    const before = byId(ids.flatMap((id) => cachedSlip(client, id)?.initialData ?? []));
    const slips = await readSlips(ids);
    const after = byId(slips);
    const moved = ids.filter((id) => placeOf(after.get(id)) !== placeOf(before.get(id)));
    const hasSettled = ({ id, status }) => status !== "open" && before.get(id)?.status === "open";

    storeSlips(client, slips);
    if (mayBeBehind || moved.length > 0) {
        await rereadQueries(client, ({ state }) => !slipsIn(state.data).some(hasSettled));
    }
    return slips.some(hasSettled);
}

/** Keeps the cached slips and their matches in step with the socket, until the returned function is called. */
export function followSlips(client) {
    const waiting = new Set();
    let reading = false;
    let timer;

    function rereadLater() {
        clearTimeout(timer);
        timer = setTimeout(() => rereadQueries(client), LINGER_MS);
    }

    // One read at a time, so that an older answer never lands on a newer one. No ids means all of them.
    async function onSlips({ ids }) {
        (ids ?? [null]).forEach((id) => waiting.add(id));
        if (reading) return;
        reading = true;
        while (waiting.size > 0) {
            const batch = [...waiting];
            waiting.clear();
            const settled = await reread(client, batch).catch(() => rereadQueries(client));
            if (settled) rereadLater();
        }
        reading = false;
    }
    // A new minute must not make a query whose read failed look up to date.
    const onMatches = (matches) => storeMatches(client, matches, { ...ALL, predicate: ({ state }) => !state.error });

    socket.on("slips", onSlips).on("matches", onMatches);
    return () => {
        waiting.clear();
        clearTimeout(timer);
        socket.off("slips", onSlips).off("matches", onMatches);
    };
}
