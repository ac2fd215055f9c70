import { keepPreviousData } from "@tanstack/react-query";
import { api } from "@/utils/request";
import { SLIPS_KEY, slipsQuery } from "./slips";

const FILE_TIMEOUT_MS = 120_000;

/** `range` has the Rome days `from` and `to`, or neither. The data keeps it: it stays on show while the next loads. */
export const performanceQuery = (range) => ({
    queryKey: ["performance", range],
    queryFn: async () => ({ ...(await api.get("/performance", range)), range }),
    placeholderData: keepPreviousData,
    staleTime: 0,
});

/** For `useInfiniteQuery`: the settled slips that pass a filter. */
export const historyQuery = (filter) => ({
    ...slipsQuery(filter),
    queryKey: [...SLIPS_KEY, "history", filter],
    queryFn: ({ pageParam }) => api.get("/slips/history", { ...filter, cursor: pageParam ?? undefined }),
    placeholderData: keepPreviousData,
    gcTime: 300_000,
    meta: { persist: false },
});

// Bytes, since reading it as text would drop the mark that tells a spreadsheet its encoding.
export const downloadHistory = (language) =>
    api.get("/slips/export", { language }, { responseType: "arraybuffer", timeout: FILE_TIMEOUT_MS });

function sendFile(url, file) {
    const form = new FormData();
    form.append("file", file);
    return api.post(url, form, { timeout: FILE_TIMEOUT_MS, headers: { "Content-Type": "multipart/form-data" } });
}

export const previewImport = (file) => sendFile("/slips/import/preview", file);
export const importHistory = (file) => sendFile("/slips/import", file);
