import { api } from "@/utils/request";

export const profileQuery = { queryKey: ["me"], queryFn: ({ signal }) => api.get("/me", undefined, { signal }) };

export const patchProfile = (changes) => api.patch("/me", changes);
