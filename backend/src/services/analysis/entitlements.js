import { lockReason } from "@novanta/rules/access.js";
import { TEAM_METRICS } from "@novanta/rules/stats/team-metrics.js";

export const isOpen = (feature, user) => !lockReason(feature, user);

/** Those of the features that this account lacks, so that a screen can offer them. */
export const lockedAmong = (features, user) => features.filter((feature) => !isOpen(feature, user));

/** The team metrics that this account may see. The others are never worked out for it. */
export function openMetrics(user) {
    return Object.keys(TEAM_METRICS).filter((key) => isOpen(TEAM_METRICS[key].feature, user));
}
