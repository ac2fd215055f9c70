import { useEffect, useState } from "react";
import { useOnline } from "./useOnline";

const SLOW_MS = 4000;

/** Whether a query's data may be out of date: the phone is offline, or its refresh failed or is slow. */
export function useStale({ data, isError, isFetching }) {
    const online = useOnline();
    const [slow, setSlow] = useState(false);

    useEffect(() => {
        if (!isFetching) return;
        const timer = setTimeout(() => setSlow(true), SLOW_MS);
        return () => {
            clearTimeout(timer);
            setSlow(false);
        };
    }, [isFetching]);

    return data !== undefined && (!online || isError || slow);
}
