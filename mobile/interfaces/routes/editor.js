import { keepPreviousData } from "@tanstack/react-query";
import { api } from "@/utils/request";

const SCAN_TIMEOUT_MS = 90_000;

const search = (url, q) => ({
    queryKey: ["editorSearch", url, q],
    queryFn: async ({ signal }) => (await api.get(url, { q }, { signal })).items,
    placeholderData: keepPreviousData,
    gcTime: 300_000,
    meta: { persist: false },
});

export const matchSearchQuery = (text) => search("/matches/search", text);

export const squadSearchQuery = (matchId, text) => ({
    ...search(`/matches/${encodeURIComponent(matchId)}/players`, text),
    enabled: Boolean(matchId),
});

export const lastCurrencyQuery = {
    queryKey: ["lastCurrency"],
    queryFn: async () => (await api.get("/slips", { limit: 1 })).items[0]?.currency ?? null,
};

/** Reads `files` (parts of a form) or pasted `text` into an unsaved slip. */
export function scanSlip({ files, text, signal }) {
    const options = { signal, timeout: SCAN_TIMEOUT_MS };
    if (!files) return api.post("/slips/scan", { text }, options);
    const form = new FormData();
    files.forEach((file) => form.append("image", file));
    // Android sends no form under axios's default type. Each platform adds the boundary itself.
    return api.post("/slips/scan", form, { ...options, headers: { "Content-Type": "multipart/form-data" } });
}

export const createSlip = (slip) => api.post("/slips", slip);
