import { useRef } from "react";

/** Layout handlers that tell `onReveal`, once, how far down the list's parent the row that first had `key` lies. */
export function useReveal(key, onReveal) {
    const found = useRef({ key });

    function note(part, { nativeEvent }) {
        found.current[part] = nativeEvent.layout.y;
        const { list, leg } = found.current;
        if (list === undefined || leg === undefined) return;
        found.current = {};
        onReveal?.(list + leg);
    }

    return {
        list: (event) => note("list", event),
        leg: (rows, event) => rows.some((row) => row.key === found.current.key) && note("leg", event),
    };
}
