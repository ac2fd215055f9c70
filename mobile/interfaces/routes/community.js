import { api } from "@/utils/request";

export const COMMUNITY = { queryKey: ["community"] };

/** Every query under this key holds a post or pages of posts. */
export const POSTS = { queryKey: [...COMMUNITY.queryKey, "posts"] };

const postUrl = (id) => `/community/posts/${encodeURIComponent(id)}`;
const authorUrl = (id) => `/community/authors/${encodeURIComponent(id)}`;

const reading = (url, { queryKey } = COMMUNITY) => ({
    queryKey: [...queryKey, url],
    queryFn: () => api.get(url),
    staleTime: 0,
});

/** For `useInfiniteQuery`. `which` has a `filter` or an `author`. */
export const postsQuery = (which) => ({
    queryKey: [...POSTS.queryKey, which],
    queryFn: ({ pageParam }) => api.get("/community", { ...which, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
    staleTime: 0,
});

export const postQuery = (id) => reading(postUrl(id), POSTS);
export const authorQuery = (id) => reading(authorUrl(id));
export const peopleQuery = reading("/community/people");
export const curatedRecordQuery = reading("/community/curated-record");
export const casesQuery = { ...reading("/curator/reports"), meta: { persist: false } };

export const MOST_POST_IDS = 100;

export const readPosts = async (ids) => (await api.get("/community", { ids: ids.join() })).items;
export const setPublished = (slipId, published) => api.post(`/slips/${slipId}/${published ? "publish" : "unpublish"}`);
export const copyPost = (id) => api.post(`/slips/${id}/copy`);
export const reportPost = (id, reason) => api.post(`${postUrl(id)}/report`, { reason });
export const reportAuthor = (id, reason) => api.post(`${authorUrl(id)}/report`, { reason });

const relation = (name) => (id, holds) => (holds ? api.put : api.delete)(`${authorUrl(id)}/${name}`);
export const setFollowing = relation("follow");
export const setBlocked = relation("block");

export const previewPick = (pick) => api.post("/curator/picks/preview", pick);
export const savePick = (id, pick) => (id ? api.put(`/curator/picks/${id}`, pick) : api.post("/curator/picks", pick));
export const deletePick = (id) => api.delete(`/curator/picks/${id}`);
export const ruleOn = (id, ruling) => api.post(`/curator/reports/${id}/ruling`, { ruling });
