import { useEffect, useEffectEvent } from "react";
import { socket } from "@/utils/socket";

export function useSocketEvent(event, handler) {
    const onEvent = useEffectEvent(handler);
    useEffect(() => {
        const listener = (payload) => onEvent(payload);
        socket.on(event, listener);
        return () => socket.off(event, listener);
    }, [event]);
}
