import { HOUR_MS } from "../days.js";

// The two clocks of settlement. `match` is `{ snapshot, callOffs, finishedAt, updatedAt }`; times are milliseconds.

const CALL_OFF_GRACE_MS = 48 * HOUR_MS;
const CORRECTION_WINDOW_MS = 72 * HOUR_MS;

const NEVER_PLAYED = { status: "postponed" };

const isCalledOff = ({ status }) => status === "postponed" || status === "abandoned";
const hasBegun = ({ status }) => status !== "scheduled" && status !== "postponed";
const deadlineOf = (kickoff) => Date.parse(kickoff) + CALL_OFF_GRACE_MS;

/** The kick-offs that were called off, in order. A new date counts too, for as long as the match stays off. */
function calledOffKickoffs({ snapshot, callOffs }) {
    const kickoffs = callOffs.map(({ kickoff }) => kickoff);
    const isNew = isCalledOff(snapshot) && kickoffs[kickoffs.length - 1] !== snapshot.kickoff;
    return isNew ? [...kickoffs, snapshot.kickoff] : kickoffs;
}

/** Which attempt to play the match a bet made now is on: 0 for the first date, 1 after one call-off. */
export const currentAttempt = (match) => calledOffKickoffs(match).length - (isCalledOff(match.snapshot) ? 1 : 0);

/** What must be remembered from one snapshot to the next, since each replaces the last. */
export function nextHistory({ begunAt, abandoned, closesAt } = {}, match) {
    const { snapshot, finishedAt, updatedAt } = match;
    const isClosed = Boolean(closesAt) && updatedAt > closesAt;
    return {
        begunAt: hasBegun(snapshot) ? (begunAt ?? updatedAt) : null,
        abandoned: snapshot.status === "abandoned" ? { attempt: match.callOffs.length - 1, snapshot } : abandoned,
        closesAt: isClosed ? closesAt : finishedAt && finishedAt + CORRECTION_WINDOW_MS,
    };
}

/** The snapshot that an attempt ended on when its 48 hours ran out, or null while its bets stand. */
function expiredOn(attempt, match, { begunAt, abandoned }, now) {
    const { snapshot, finishedAt, updatedAt } = match;
    const kickoff = calledOffKickoffs(match)[attempt];
    if (!kickoff) return null;
    const deadline = deadlineOf(kickoff);

    if (abandoned?.attempt === attempt) {
        if ((finishedAt ?? now) < deadline) return null;
        return updatedAt < deadline && hasBegun(snapshot) ? snapshot : abandoned.snapshot;
    }
    const startedAt = begunAt && (snapshot.kickoff === kickoff ? begunAt : Date.parse(snapshot.kickoff));
    if ((startedAt ?? now) >= deadline) return NEVER_PLAYED;
    // It started in time, so its bets share the fate of the attempt that followed.
    return startedAt && expiredOn(attempt + 1, match, { begunAt, abandoned }, now);
}

/** How to judge an attempt's bets: on which `snapshot`, with which options, and whether results are `frozen`. */
export function termsOf(attempt, match, history, now) {
    const { closesAt } = history;
    const lastSnapshot = expiredOn(attempt, match, history, now);
    const expired = Boolean(lastSnapshot);
    return {
        snapshot: lastSnapshot ?? match.snapshot,
        expired,
        final: Boolean(closesAt) && now >= closesAt,
        frozen: (expired && lastSnapshot !== NEVER_PLAYED) || (Boolean(closesAt) && match.updatedAt > closesAt),
    };
}

/** When the match must next be judged again with no news from the feed, or null. */
export function nextDeadline(match, { closesAt }, now) {
    const ahead = [...calledOffKickoffs(match).map(deadlineOf), closesAt].filter((time) => time > now);
    return ahead.length > 0 ? Math.min(...ahead) : null;
}
