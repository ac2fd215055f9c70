const HEADROOM = 1.25;

/** Where a metric's bar ends: at 100 for a percentage, and for an average a little past the largest value or 1. */
export const barScale = ({ kind }, values) =>
    kind === "pct" ? 100 : HEADROOM * Math.max(1, ...values.map((value) => value ?? 0));
