export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const getMean = (values) => sum(values) / values.length;

export function quantile(values, share) {
    const sorted = new Float32Array(values).sort();
    return sorted[Math.round((sorted.length - 1) * share)];
}

/** `quantile` for a Uint8Array, from its histogram in linear time. Returns -1 when `bytes` is empty. */
export function getByteQuantile(bytes, fraction) {
    const histogram = new Uint32Array(256);
    for (let index = 0; index < bytes.length; index++) histogram[bytes[index]]++;
    const rank = Math.round((bytes.length - 1) * fraction);
    let cumulativeCount = 0;
    for (let value = 0; value < histogram.length; value++) {
        cumulativeCount += histogram[value];
        if (cumulativeCount > rank) return value;
    }
    return -1;
}

export const median = (values) => quantile(values, 0.5);

export function maxBy(items, score) {
    const scores = items.map(score);
    return items[scores.indexOf(Math.max(...scores))];
}

/** The whole numbers from `first` to `last`, both included. */
export const range = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);
