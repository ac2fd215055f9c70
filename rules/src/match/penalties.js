import { momentOf } from "./timeline.js";

const RESULT_OF_EVENT = { goal: "scored", penalty_missed: "missed", penalty_cancelled: "cancelled" };

/** Each penalty once, whether the feed lists its award, its result or both. */
export function penaltiesOf(timeline) {
    const penalties = [];
    for (const { id, type, side, period, minute, added = null, penalty } of timeline) {
        const result = type === "penalty_awarded" ? "pending" : RESULT_OF_EVENT[type];
        if (!result) continue;
        const last = penalties[penalties.length - 1];
        if (result !== "pending" && last?.result === "pending") last.result = result;
        else if (type !== "goal" || penalty) penalties.push({ id, side, period, minute, added, result });
    }
    return penalties;
}

/** The badge of a match row follows its latest penalty. Nothing is pending once play has stopped. */
export function penaltyBadge(penalties, status) {
    const result = penalties[penalties.length - 1]?.result ?? "scored";
    return result === "scored" || (result === "pending" && status !== "live") ? "none" : result;
}

const SAME_PENALTY_MINUTES = 8;

const isSameEvent = (first, second) => (first.id ? first.id === second.id : momentOf(first) === momentOf(second));

/**
 * The listed penalties that are not among the known ones. A feed may swap an award for its result, or list it again
 * under another id, so one that appears close to where another has vanished is that same penalty.
 */
export function unseenPenalties(listed, known) {
    const vanished = new Set(known.filter((penalty) => !listed.some((other) => isSameEvent(penalty, other))));
    return listed.filter((penalty) => {
        if (known.some((other) => isSameEvent(penalty, other))) return false;
        const isNear = (other) => Math.abs(momentOf(other) - momentOf(penalty)) <= SAME_PENALTY_MINUTES;
        return !vanished.delete([...vanished].find(isNear));
    });
}
