import { sampleMatch } from "./samples";

const match = sampleMatch();
const { home, away, league } = match;
const striker = { id: "p9", name: "Luca De Santis" };
const period = { from: "2026-11-01T14:00:00Z", to: "2027-01-03T14:00:00Z" };
const goalBands = { for: [4, 5, 7, 5, 6, 11], against: [2, 3, 5, 3, 4, 7], sample: 10 };
const result = { matchId: "m0", kickoff: period.to, league, home, away, score: [3, 1], atHome: true, result: "W" };
const form = { home: "WWDLW", away: "LDWLL" };
const selection = { market: "goals", pick: "over", line: 2.5 };
const rate = (total, fields) => ({ value: total * 10, total, sample: 10, ...fields });
const signal = { metric: "btts", estimate: 61, leagueRate: 52, leagueSample: 90, home: rate(7), away: null, selection };
const page = (items, fields) => ({ items, next: null, count: items.length, leagues: [league], ...fields });

function squad(side) {
    const roles = ["GK", "DF", "DF", "DF", "DF", "MF", "MF", "MF", "FW", "FW", "FW"];
    const blank = { side, rating: 6.4, goals: 0, ownGoals: 0, assists: 0, card: null, cameOn: null, wentOff: null };
    return {
        starters: roles.map((role, index) => ({ ...blank, id: side + index, name: `Player ${side}${index}`, role })),
        bench: [
            { ...blank, id: `${side}12`, name: `Reserve ${side}`, role: null, cameOn: { minute: 70, added: null } },
        ],
    };
}

/** A match of which the source gives no detail, unless `fields` adds some. */
export const sampleDetail = (fields) => ({
    ...match,
    form,
    halfTimeScore: null,
    regularScore: null,
    referee: null,
    stats: {},
    scorers: [],
    booked: [],
    bestPlayers: [],
    worstPlayers: [],
    timeline: [],
    lineups: null,
    hasAnalysis: true,
    ...fields,
});

const goal = { key: "g", type: "goal", side: "home", period: 1, minute: 45, added: 2, player: striker, score: [1, 0] };
const card = { key: "c", type: "second_yellow", side: "away", period: 2, minute: 80, player: null, score: null };

export const liveDetail = sampleDetail({
    status: "live",
    period: 2,
    minute: 89,
    scoreH: 1,
    halfTimeScore: [1, 0],
    weather: { tempC: 6, condition: "rain" },
    referee: { id: "r1", name: "Paolo Neri", cards: { value: 4.8, total: 48, sample: 10, league: 4.1 } },
    stats: { corners: [7, 4], corners_1h: [5, 1] },
    scorers: [{ key: "s", side: "home", player: striker, ownGoal: false, goals: [goal] }],
    booked: [card],
    bestPlayers: [{ ...striker, side: "home", rating: 7.5 }],
    timeline: [goal, card],
    lineups: { home: squad("home"), away: squad("away") },
});

const profile = { team: home, league, split: "all", matches: 10, ...period, nextMatch: match, locked: [] };

export const analysisRoutes = {
    "GET /slips": page([]),
    "GET /matches/m1": sampleDetail(),
    "GET /matches/m1/analysis": {
        reading: { en: "Goals stand out.", it: "Spiccano i gol." },
        home: { team: home, split: "home", matches: 10, goalBands },
        away: { team: away, split: "away", matches: 10, goalBands: null },
        comparison: [{ metric: "over_2_5", home: rate(8, { league: 51 }), away: rate(7, { league: 51 }), selection }],
        headToHead: { matches: 1, wins: [1, 0], draws: 0, figures: {}, lastMatches: [result] },
        signals: [signal],
        playerSignals: [rate(9, { key: "shots_2", side: "home", player: striker })],
        locked: [],
    },
    "GET /teams/inter": {
        ...profile,
        form: form.home,
        record: { won: 6, drawn: 2, lost: 2, goalsFor: 19, goalsAgainst: 12 },
        figures: { over_2_5: rate(7, { league: 51, leagueSample: 90, delta: 19, standsOut: true }) },
        goalBands,
        lastMatches: [result],
        seasons: [],
    },
    "GET /players/p9": {
        ...profile,
        player: striker,
        role: "FW",
        figures: { shots: { value: 3.2, total: 32, sample: 10, norm: 1.9, normSample: 400, band: "above" } },
        hitRates: [rate(8, { key: "shots_on_target_1" })],
        lastMatches: [{ ...result, values: { shots: 4 } }],
    },
    "GET /analysis": page([{ match, form, hasAnalysis: true, signal }], { date: match.day }),
    "GET /search": { teams: [], players: [{ ...striker, role: "FW", team: home }] },
    "GET /leaderboards": page([rate(8, { rank: 1, ...home, league })], {
        of: "teams",
        market: "over_2_5",
        minSample: 5,
    }),
    "GET /presets": page([]),
    "POST /filters": ({ body }) => {
        const numbers = [{ metric: "over_2_5", value: 60, home: rate(7), away: rate(5) }];
        return page(body.thresholds.over_2_5 <= 60 ? [{ match, numbers }] : [], { considered: 12 });
    },
};
