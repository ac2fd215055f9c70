export const NOW = "2027-01-10T12:00:00.000Z";

export const sampleStatus = (fields) => ({
    now: NOW,
    today: "2027-01-10",
    data: "real",
    credits: [],
    feed: { updatedAt: NOW, silent: false },
    ...fields,
});

/** An account on its trial, or with `premium: false` a free one. */
export function sampleProfile({ premium = true, ...fields } = {}) {
    return {
        id: "u1",
        email: "giulia@novanta.example",
        displayName: "Giulia Moro",
        role: "user",
        language: "en",
        premium,
        plan: premium ? "trial" : "free",
        trialEndsAt: premium ? "2027-01-24T12:00:00.000Z" : "2026-12-01T12:00:00.000Z",
        trialDaysLeft: premium ? 14 : 0,
        premiumUntil: null,
        penaltyNotif: true,
        settledNotif: true,
        liveActivity: true,
        createdAt: NOW,
        serverTime: NOW,
        usage: {
            day: "2027-01-10",
            resetsAt: "2027-01-10T23:00:00.000Z",
            questionsUsed: 0,
            unlockedMatchIds: [],
            questions: premium ? { limit: 15, left: 15 } : { limit: 3, left: 3 },
            matches: premium ? { limit: null, left: null } : { limit: 5, left: 5 },
        },
        ...fields,
    };
}

/** A Match as the routes give it: Inter v Milan, this evening. */
export function sampleMatch({
    league = { id: "serie-a", name: "Serie A", country: "IT" },
    home = { id: "inter", name: "Inter" },
    away = { id: "milan", name: "Milan" },
    ...fields
} = {}) {
    return {
        id: "m1",
        league,
        leagueId: league.id,
        season: "2026/27",
        home,
        homeId: home.id,
        away,
        awayId: away.id,
        kickoff: "2027-01-10T19:45:00.000Z",
        dateOnly: false,
        day: "2027-01-10",
        status: "scheduled",
        period: null,
        minute: null,
        stoppage: null,
        scoreH: 0,
        scoreA: 0,
        penalty: "none",
        stadium: null,
        refereeId: null,
        weather: null,
        tv: [],
        version: 1,
        updatedAt: NOW,
        ...fields,
    };
}
