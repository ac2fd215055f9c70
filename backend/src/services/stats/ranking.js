const USUAL_MIN_SAMPLE = 5;

/** Five matches; early in a season, half of the most that anyone has played. */
export const defaultMinSample = (mostPlayed) => Math.max(1, Math.min(USUAL_MIN_SAMPLE, Math.ceil(mostPlayed / 2)));

/** Orders rows by value. Among equals the larger sample comes first, and then the id, so that pages never shift. */
function byValue(order) {
    const direction = order === "asc" ? 1 : -1;
    return (first, second) =>
        direction * (first.value - second.value) || second.sample - first.sample || (first.id < second.id ? -1 : 1);
}

/** The best `limit` rows, each with its rank. Equal values share one. */
export function topRows(rows, { order, limit }) {
    const top = rows.toSorted(byValue(order)).slice(0, limit);
    let rank = 0;
    return top.map((row, index) => {
        if (row.value !== top[index - 1]?.value) rank = index + 1;
        return { rank, ...row };
    });
}
