import { api } from "@/utils/request";

/** The backend's time and the state of its match data. `clockOffset` is how far the phone's clock is behind. */
export const statusQuery = {
    queryKey: ["status"],
    async queryFn() {
        const status = await api.get("/status");
        return { ...status, clockOffset: Date.parse(status.now) - Date.now() };
    },
    refetchInterval: 60_000,
    meta: { public: true },
};
