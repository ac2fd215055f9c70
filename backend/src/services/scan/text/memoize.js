import LruCache from "lru-cache";

const MAX_ENTRY_COUNT = 2_000;

/** Caches the recent results of `compute`, a pure function of one string. Callers must not mutate a result. */
export function memoize(compute) {
    const results = new LruCache({ max: MAX_ENTRY_COUNT });
    return (text) => {
        if (!results.has(text)) results.set(text, compute(text));
        return results.get(text);
    };
}
