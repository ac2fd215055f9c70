import { nextRomeMidnight, romeDay } from "@novanta/rules/days.js";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, useCallback, useContext, useEffect, useMemo, useReducer } from "react";
import { statusQuery } from "@/interfaces/routes/status";

const ClockContext = createContext(null);

export function ClockProvider({ children }) {
    const client = useQueryClient();
    const now = useCallback(
        () => new Date(Date.now() + (client.getQueryData(statusQuery.queryKey)?.clockOffset || 0)),
        [client],
    );

    // The day is worked out again after each attempt to reach the backend, and at midnight.
    useQuery({ ...statusQuery, notifyOnChangeProps: ["data", "errorUpdatedAt"] });
    const [, passMidnight] = useReducer((count) => count + 1, 0);
    useEffect(() => {
        const timer = setTimeout(passMidnight, Math.max(nextRomeMidnight(now()) - now(), 1000));
        return () => clearTimeout(timer);
    });

    const today = romeDay(now());
    const clock = useMemo(() => ({ now, today }), [now, today]);
    return <ClockContext value={clock}>{children}</ClockContext>;
}

/** `{ now(), today }` on the backend's clock, whatever the phone's says. `today` is the Rome day. */
export const useClock = () => useContext(ClockContext);
