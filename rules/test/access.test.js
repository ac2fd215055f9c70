import { expect, test } from "vitest";
import { dailyLimit, isPremium, lockReason } from "../src/access.js";

const free = { role: "user", premium: false };
const premium = { role: "user", premium: true };

test("Premium lasts until the trial or the paid period ends, whichever is later", () => {
    const now = new Date("2027-03-15T12:00:00Z");
    expect(isPremium({ trialEndsAt: "2027-03-15T12:00:01Z", premiumUntil: null }, now)).toBe(true);
    expect(isPremium({ trialEndsAt: "2027-03-15T12:00:00Z", premiumUntil: null }, now)).toBe(false);
    expect(isPremium({ trialEndsAt: "2027-03-01T00:00:00Z", premiumUntil: "2027-04-01T00:00:00Z" }, now)).toBe(true);
});

test.each([
    ["assistant", [0, 3, 15]],
    ["matchAnalysis", [0, 5, Infinity]],
])("the daily allowance of %s is %j for guest, free and Premium", (feature, limits) => {
    expect([null, free, premium].map((profile) => dailyLimit(feature, profile))).toEqual(limits);
});

test.each([
    ["scores", null, null],
    ["slips", null, "sign_in_required"],
    ["leaderboards", free, "premium_required"],
    ["leaderboards", premium, null],
    ["curation", premium, "curator_only"],
    ["curation", { ...free, role: "curator" }, null],
])("%s for %j is closed by %s", (feature, profile, reason) => {
    expect(lockReason(feature, profile)).toBe(reason);
});
