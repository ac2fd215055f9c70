import { HIT_RATES, PLAYER_METRICS } from "@novanta/rules/stats/player-metrics.js";
import { PLAYER_VALUES } from "./digest.js";
import { figureOf } from "./figures.js";

export const suitsRole = (key, role) => (PLAYER_METRICS[key].role ?? role) === role;

/** `{ key, value, total, sample }` for each hit rate that one player's appearances can give. */
export function hitRatesOf(appearances, role) {
    return Object.entries(HIT_RATES).flatMap(([key, { count, atLeast }]) => {
        const index = PLAYER_VALUES.indexOf(count);
        const known = appearances.map(({ values }) => values[index]).filter((value) => value !== null);
        const figure = figureOf(known.filter((value) => value >= atLeast).length, known.length, "pct");
        return figure && suitsRole(count, role) ? [{ key, ...figure }] : [];
    });
}
