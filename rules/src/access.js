import { DAY_MS } from "./days.js";

/**
 * Who gets what. The backend enforces this table and the app draws from it.
 * `true` is unlimited, `false` is locked, and a number is an allowance for one Rome day.
 */
export const FEATURES = {
    scores: { guest: true, free: true, premium: true },
    account: { guest: false, free: true, premium: true },
    slips: { guest: false, free: true, premium: true },
    performance: { guest: false, free: true, premium: true },
    community: { guest: false, free: true, premium: true },
    profiles: { guest: false, free: true, premium: true },
    matchAnalysis: { guest: false, free: 5, premium: true },
    assistant: { guest: false, free: 3, premium: 15 },
    cornersAndCards: { guest: false, free: false, premium: true },
    playerSignals: { guest: false, free: false, premium: true },
    signals: { guest: false, free: false, premium: true },
    leaderboards: { guest: false, free: false, premium: true },
    filters: { guest: false, free: false, premium: true },
    curation: { guest: false, free: true, premium: true, role: "curator" },
};

/** How many rows of a Premium ranking the assistant shows a free account. */
export const FREE_PREVIEW_ROWS = 3;

export const TRIAL_DAYS = 14;

const isAhead = (end, now) => end != null && now < new Date(end);

/** A trial runs for elapsed hours, whatever the clocks do. */
export const trialEnd = (start) => new Date(start.getTime() + TRIAL_DAYS * DAY_MS);

/** A day that has begun counts, so a new account reads 14 and its last hour reads 1. */
export function trialDaysLeft({ trialEndsAt }, now) {
    return Math.max(0, Math.ceil((new Date(trialEndsAt) - now) / DAY_MS));
}

export function planOf({ trialEndsAt, premiumUntil }, now) {
    if (isAhead(premiumUntil, now)) return "paid";
    return isAhead(trialEndsAt, now) ? "trial" : "free";
}

export const isPremium = (account, now) => planOf(account, now) !== "free";

/** `profile` is null for a guest. */
function tierOf(profile) {
    if (!profile) return "guest";
    return profile.premium ? "premium" : "free";
}

/** The day's allowance of a feature: 0 when it is locked, Infinity when it is unlimited. */
export function dailyLimit(feature, profile) {
    const allowance = FEATURES[feature][tierOf(profile)];
    return allowance === true ? Infinity : Number(allowance);
}

/** Why a feature is closed to this profile, or null when it is open. */
export function lockReason(feature, profile) {
    const { role } = FEATURES[feature];
    if (dailyLimit(feature, profile) === 0) return profile ? "premium_required" : "sign_in_required";
    return role && profile.role !== role ? `${role}_only` : null;
}
