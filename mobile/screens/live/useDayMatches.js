import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRooms } from "@/hooks/useRooms";
import { dayQuery } from "@/interfaces/routes/live";
import { socket } from "@/utils/socket";
import { applyUpdates, keepNewest } from "./dayList";

// On a busy evening updates come by the hundred each second, so they are drawn in batches.
const BATCH_MS = 150;
const REREAD_MS = 5 * 60_000;

function followUpdates(client, day) {
    const { queryKey } = dayQuery(day);
    const waiting = new Map();
    let timer = null;

    function flush() {
        // What arrives before the list waits for it.
        timer = client.getQueryState(queryKey)?.status === "pending" ? setTimeout(flush, BATCH_MS) : null;
        if (timer) return;
        client.setQueryData(queryKey, (matches) => matches && applyUpdates(day, matches, waiting.values()));
        waiting.clear();
    }

    function collect(matches) {
        for (const match of matches) {
            if (!(waiting.get(match.id)?.version > match.version)) waiting.set(match.id, match);
        }
        timer ??= setTimeout(flush, BATCH_MS);
    }

    socket.on("matches", collect);
    return () => {
        clearTimeout(timer);
        socket.off("matches", collect);
    };
}

/** The query of a day's matches, kept up to date by the socket. */
export function useDayMatches(day) {
    const client = useQueryClient();
    // Under another screen the cache moves on, and nothing is drawn until the list is back in view.
    const notifyOnChangeProps = useIsFocused() ? undefined : [];
    useRooms([`day:${day}`]);
    useEffect(() => followUpdates(client, day), [client, day]);
    // A day hears no updates while another is shown, so going back to it always reads it again.
    return useQuery({
        ...dayQuery(day),
        staleTime: 0,
        refetchInterval: REREAD_MS,
        structuralSharing: keepNewest,
        notifyOnChangeProps,
    });
}
