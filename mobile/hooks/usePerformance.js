import { useQuery } from "@tanstack/react-query";
import { performanceQuery } from "@/interfaces/routes/performance";
import { useSocketEvent } from "./useSocketEvent";

/** The query of Performance over a range of days, read again whenever a slip changes. */
export function usePerformance({ from, to } = {}) {
    const query = useQuery(performanceQuery({ from, to }));
    useSocketEvent("slips", () => query.refetch());
    return query;
}
