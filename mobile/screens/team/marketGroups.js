import { METRIC_GROUPS } from "@novanta/rules/stats/metric-kinds.js";
import { TEAM_METRICS } from "@novanta/rules/stats/team-metrics.js";

const HEADLINES = ["over_2_5", "btts", "over_0_5_1h", "corners_over_9_5", "cards_over_4_5"];
const DEVIATIONS = 6;
const EVEN_CHANCE = 50;

// An Under only mirrors its Over, so it would tell the same story twice.
const isMirror = (key) => ["under", "no"].includes(TEAM_METRICS[key].selection?.pick);

/** The known metrics by group, after the `main` markets and those that stand out most. An empty group is left out. */
export function marketGroups(figures) {
    const known = Object.keys(TEAM_METRICS).filter((key) => figures[key]);
    const distance = (key) =>
        Math.abs(figures[key].delta) / (TEAM_METRICS[key].kind === "pct" ? EVEN_CHANCE : figures[key].league);
    const groups = [
        ["main", HEADLINES.filter((key) => figures[key])],
        [
            "standsOut",
            known
                .filter((key) => figures[key].standsOut && !isMirror(key))
                .sort((first, second) => distance(second) - distance(first))
                .slice(0, DEVIATIONS),
        ],
        ...Object.keys(METRIC_GROUPS).map((group) => [group, known.filter((key) => TEAM_METRICS[key].group === group)]),
    ];
    return new Map(groups.filter(([, keys]) => keys.length > 0));
}
