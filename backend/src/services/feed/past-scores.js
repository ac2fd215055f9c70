import { hasStarted } from "@novanta/rules/match/clock.js";
import { matchFacts } from "@novanta/rules/match/facts.js";
import { exceeds, samePair } from "@novanta/rules/match/scores.js";

/** Play does not go back: what follows the break is the second half, and what follows extra time is extra time. */
function impliedPeriod(earlier, { extraTime, ended }, { status, minute }) {
    if (extraTime && hasStarted({ status })) return Math.max(earlier.period ?? 0, 3);
    return ended["1h"] && status === "live" && minute === undefined ? 2 : undefined;
}

/**
 * A snapshot with the scores at the break and after 90 minutes, where it leaves them out and the one before it shows
 * them. Otherwise a bare final score would settle a match on its extra time.
 */
export function withPastScores(earlier, given) {
    const { period, score, halfTimeScore } = given;
    if (!score || period === 1 || (period === 2 && halfTimeScore)) return given;

    const before = matchFacts(earlier);
    const snapshot = { ...given, period: period ?? impliedPeriod(earlier, before, given) };
    const now = matchFacts(snapshot);

    function pastScore(span) {
        const past = before.score[span];
        if (!past || now.score[span] || !now.ended[span] || exceeds(past, score)) return undefined;
        return before.ended[span] || samePair(past, score) ? past : undefined;
    }
    return {
        ...snapshot,
        halfTimeScore: halfTimeScore ?? pastScore("1h"),
        regularScore: given.regularScore ?? pastScore("match"),
    };
}
