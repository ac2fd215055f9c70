/** A function that works out each key once. It lives as long as one reading, so it needs no limit. */
export function remembered(compute) {
    const results = new Map();
    return (key, ...rest) => {
        if (!results.has(key)) results.set(key, compute(key, ...rest));
        return results.get(key);
    };
}
