import { useEffect, useEffectEvent, useRef, useState } from "react";

/** Calls `onReveal` with the view in `rowRef` after the list's first layout, and again for each new `focus`. */
export function useReveal(focus, onReveal) {
    const rowRef = useRef(null);
    const [hasLayout, setHasLayout] = useState(false);
    const revealRow = useEffectEvent(() => rowRef.current && onReveal?.(rowRef.current));

    useEffect(() => {
        if (hasLayout) revealRow();
    }, [hasLayout, focus]);

    return { rowRef, onListLayout: () => setHasLayout(true) };
}
