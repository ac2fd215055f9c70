import { api } from "@/utils/request";

export const messagesQuery = {
    queryKey: ["assistant", "messages"],
    queryFn: ({ pageParam, signal }) => api.get("/assistant/messages", { cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: ({ next }) => next,
};

export const suggestionsQuery = (language) => ({
    queryKey: ["assistant", "suggestions", language],
    queryFn: async () => (await api.get("/assistant/suggestions", { language })).items,
    meta: { persist: false },
});

export const postQuestion = (question) => api.post("/assistant", question);
export const deleteMessages = () => api.delete("/assistant/messages");
