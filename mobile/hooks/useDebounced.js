import { useEffect, useState } from "react";

const PAUSE_MS = 200;

/** The value, once it has stopped changing: a search waits for a pause in the typing. */
export function useDebounced(value) {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [value]);
    return settled;
}
