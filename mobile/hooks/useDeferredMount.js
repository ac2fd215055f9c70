import { useDeferredValue } from "react";

/** False in a component's first render, then true in an interruptible render. For work that the first frame omits. */
export const useDeferredMount = () => useDeferredValue(true, false);
