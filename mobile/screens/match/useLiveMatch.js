import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useRooms } from "@/hooks/useRooms";
import { useSocketEvent } from "@/hooks/useSocketEvent";
import { matchQuery } from "@/interfaces/routes/analysis";

/** A match and its query. A pushed score or minute shows at once, while the detail behind it is read again. */
export function useLiveMatch(matchId) {
    const query = useQuery({ ...matchQuery(matchId), staleTime: 0 });
    const { data, refetch } = query;
    const [pushed, setPushed] = useState(null);
    const id = data?.id ?? matchId;
    const version = data?.version;

    useRooms([`match:${id}`]);
    useSocketEvent("matches", (matches) => {
        const update = matches.findLast((match) => match.id === id);
        if (update) setPushed((last) => (last?.version >= update.version ? last : update));
    });

    useEffect(() => {
        if (pushed?.version > version) refetch({ cancelRefetch: false });
    }, [pushed, refetch, version]);

    return { query, match: pushed?.version > version ? { ...data, ...pushed } : data };
}
