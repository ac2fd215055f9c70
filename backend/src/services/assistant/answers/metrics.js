import { teamMetric } from "@novanta/rules/stats/team-metrics.js";
import { isOpen } from "../../analysis/entitlements.js";
import { locked, mentions, missing } from "./parts.js";

const USUAL_LINES = { goals: 2.5, corners: 9.5, cards: 4.5, yellow_cards: 3.5 };

export const isCount = (stat) => Boolean(stat) && stat !== "points" && teamMetric(stat)?.kind === "avg";

const keyOf = (...parts) => parts.filter(Boolean).join("_").replace(".", "_");

function countKey(question, half, usualSide) {
    const { stat = "goals", pick, line, side } = question.market;
    const usualLine = half ? 0.5 : USUAL_LINES[stat];
    const isOwnLine =
        side && line !== undefined && (stat === "goals" || line < USUAL_LINES[stat] - 2 || !USUAL_LINES[stat]);
    if (line || (pick && usualLine)) return keyOf(stat, isOwnLine && side, pick ?? "over", line ?? usualLine, half);
    const asksHowOften =
        stat === "goals" && (mentions(question, "rate") || (half && !side && !mentions(question, "average")));
    if (asksHowOften) return keyOf(stat, side, "over", 0.5, half);
    const isOfMatch = mentions(question, "inMatches") || (stat === "goals" && mentions(question, "average"));
    return keyOf(stat, side ?? (!isOfMatch && usualSide), half);
}

/** The team metrics that a question names, each with its `key`: two for both halves or "gg e over". Null if not kept. */
export function teamMetricsOf(question, usualSide = "for") {
    const { stat = "goals", half } = question.market;
    const halves = half === "each" ? ["1h", "2h"] : [half];
    const keys = halves.map((one) => (isCount(stat) ? countKey(question, one, usualSide) : keyOf(stat, one)));
    if (/btts/.test(stat) && question.market.pick)
        keys.push(countKey({ ...question, market: { ...question.market, stat: "goals" } }));
    const metrics = keys
        .map((key) => key.replace(/^goals_(?=over|under)/, ""))
        .map((key) => teamMetric(key) && { key, ...teamMetric(key) });
    return metrics.every(Boolean) ? metrics : null;
}

/** The reply to give instead, when these metrics are not kept or not open to the account. */
export function obstacleTo(turn, metrics) {
    if (!metrics) return missing(turn, "statistic");
    const closed = metrics.find(({ feature }) => !isOpen(feature, turn.user));
    return closed && locked(turn, closed.feature);
}
