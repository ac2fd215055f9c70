import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "@/context/account";
import { slipCalendarQuery } from "@/interfaces/routes/live";

/** The days of a range that the user's slips touch, and how many slips each match is on. */
export function useSlipMarks(range) {
    const { signedIn } = useAccount();
    const focused = useIsFocused();
    // Slips are changed on other screens, so coming back to this one reads them again.
    const { data } = useQuery({
        ...slipCalendarQuery(range),
        enabled: signedIn && focused,
        staleTime: 0,
        placeholderData: keepPreviousData,
    });

    return useMemo(() => {
        const days = (signedIn && data?.days) || [];
        return {
            slipDays: new Set(days.map(({ day }) => day)),
            slipCounts: new Map(days.flatMap(({ matches }) => matches).map(({ id, slips }) => [id, slips])),
        };
    }, [data, signedIn]);
}
