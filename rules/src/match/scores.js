import { bySpan, tally } from "./timeline.js";

const OPPONENT = { home: "away", away: "home" };

export const samePair = (first, second) => first[0] === second[0] && first[1] === second[1];
export const exceeds = (first, second) => first[0] > second[0] || first[1] > second[1];

/** Goals in order. `side` is the side that gains, for an own goal too. */
export function goalsOf(timeline) {
    return timeline
        .filter(({ type }) => type === "goal" || type === "own_goal")
        .map(({ id, type, side, playerId, assistId, period, minute, added, penalty }) => ({
            id,
            side: type === "own_goal" ? OPPONENT[side] : side,
            playerId: playerId ?? null,
            assistId: assistId ?? null,
            period,
            minute,
            added: added ?? null,
            ownGoal: type === "own_goal",
            penalty: Boolean(penalty),
        }));
}

function spanScores({ status, score, regularScore, halfTimeScore }, goals, period, goalsCovered) {
    if (period === 0) return bySpan(() => null);
    const everyGoalListed = goalsCovered || (score && samePair(tally(goals), score));
    const counted = (span) => (everyGoalListed ? tally(goals, span) : null);

    const match = (period > 2 ? regularScore : (score ?? regularScore)) ?? counted("match");
    const inFirstHalf = period === 1 && status !== "ht";
    const first = inFirstHalf ? match : (halfTimeScore ?? (period === 1 ? match : counted("1h")));
    const second = match && first && !exceeds(first, match) ? [match[0] - first[0], match[1] - first[1]] : null;
    return { match, "1h": first, "2h": second };
}

export function scoresOf(snapshot, goals, period, goalsCovered) {
    const score = spanScores(snapshot, goals, period, goalsCovered);
    const scoreLags = bySpan((span) => Boolean(score[span]) && exceeds(tally(goals, span), score[span]));
    const goalsMissing = goalsCovered && Boolean(score.match) && exceeds(score.match, tally(goals, "match"));
    return { score, scoreLags, disputed: scoreLags.match || goalsMissing };
}
