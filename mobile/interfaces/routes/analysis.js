import { keepPreviousData } from "@tanstack/react-query";
import { api } from "@/utils/request";

const at = (collection, id) => `/${collection}/${encodeURIComponent(id)}`;

/** For `useInfiniteQuery`. Its data is the first page with the items of all. */
const paged = (queryKey, readPage) => ({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    select: joinPages,
});

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) });

const asTyped = { placeholderData: keepPreviousData, gcTime: 60_000, meta: { persist: false } };

export const matchQuery = (id) => ({
    queryKey: ["match", id],
    queryFn: () => api.get(at("matches", id)),
    meta: { public: true },
});

export const matchAnalysisQuery = (id) => ({
    queryKey: ["matchAnalysis", id],
    queryFn: () => api.get(`${at("matches", id)}/analysis`),
});

export const unlockMatch = (matchId) => api.post("/usage/unlock", { matchId });

export const teamQuery = (id, scope) => ({
    queryKey: ["team", id, scope],
    queryFn: () => api.get(at("teams", id), scope),
    placeholderData: keepPreviousData,
});

export const playerQuery = (id, scope) => ({
    queryKey: ["player", id, scope],
    queryFn: () => api.get(at("players", id), scope),
    placeholderData: keepPreviousData,
});

export const nameSearchQuery = (q) => ({
    queryKey: ["nameSearch", q],
    queryFn: () => api.get("/search", { q }),
    ...asTyped,
});

export const fixturesQuery = (scope) =>
    paged(["fixtures", scope], (cursor) => api.get("/analysis", { ...scope, cursor }));

export const leaderboardQuery = (scope) =>
    paged(["leaderboard", scope], (cursor) => api.get("/leaderboards", { ...scope, cursor }));

export const filteredQuery = (filter) => ({
    ...paged(["filtered", filter], (cursor) => api.post("/filters", filter, { params: { cursor } })),
    ...asTyped,
});

export const presetsQuery = { queryKey: ["presets"], queryFn: async () => (await api.get("/presets")).items };
export const createPreset = (preset) => api.post("/presets", preset);
export const renamePreset = (id, name) => api.patch(at("presets", id), { name });
export const deletePreset = (id) => api.delete(at("presets", id));
