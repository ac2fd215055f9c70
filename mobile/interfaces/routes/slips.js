import { api } from "@/utils/request";

const PAGE_SIZE = 30;
const RETRY_MS = 15_000;

// The socket announces each change once, so a read that failed is tried again until it is answered.
const FRESHNESS = {
    staleTime: 0,
    refetchInterval: ({ state: { error } }) => (error && error.status !== 404 ? RETRY_MS : false),
};

/** Every query under this key holds a slip, a page of slips or several pages, and is kept live. */
export const SLIPS_KEY = ["slips"];

/** For `useInfiniteQuery`. The filter has a `status` of "open" or "settled", or a `matchId`. */
export const slipsQuery = (filter) => ({
    queryKey: [...SLIPS_KEY, "list", filter],
    queryFn: ({ pageParam }) => api.get("/slips", { ...filter, limit: PAGE_SIZE, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    ...FRESHNESS,
});

export const slipQuery = (id) => ({
    queryKey: [...SLIPS_KEY, "one", id],
    queryFn: () => api.get(`/slips/${encodeURIComponent(id)}`),
    ...FRESHNESS,
});

export const MOST_IDS = 50;

export const readSlips = async (ids) => (await api.get("/slips", { ids: ids.join(), limit: MOST_IDS })).items;
export const replaceSlip = (id, slip) => api.put(`/slips/${id}`, slip);
export const deleteSlip = (id) => api.delete(`/slips/${id}`);
export const correctSlip = (id, corrections) => api.patch(`/slips/${id}/corrections`, corrections);

/** An `amount` of null takes the cash-out back. */
export const cashOutSlip = (id, amount) =>
    amount === null ? api.delete(`/slips/${id}/cash-out`) : api.post(`/slips/${id}/cash-out`, { amount });
