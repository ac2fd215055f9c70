import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { fixture, smallSeason } from "./league.js";

const SCORE_FIELDS = ["id", "seq", "kickoff", "league", "season", "home", "away", "status", "score"];
const scoreOf = (match) => Object.fromEntries(SCORE_FIELDS.map((field) => [field, match[field]]));

const THIN = {
    "scores alone": scoreOf,
    "scores and totals": (match) => ({ ...scoreOf(match), referee: match.referee, totals: { corners: [6, 4] } }),
    "goalless draws": (match) => ({ ...scoreOf(match), score: [0, 0], totals: { cards: [0, 0] } }),
    "line-ups without events": (match) => ({ ...scoreOf(match), lineups: match.lineups }),
    "events without line-ups": (match) => ({ ...match, lineups: undefined }),
};
const mixed = (match, index) => [...Object.values(THIN), (whole) => whole][index % 6](match);

const PATHS = [
    "/analysis?date=2027-01-10",
    "/matches/tonight",
    "/matches/tonight/analysis",
    "/matches/roma-milan-5",
    "/matches/roma-milan-5/analysis",
    "/teams/inter?split=home",
    "/leaderboards?of=teams&market=cards",
    "/leaderboards?of=players&market=shots",
    "/assistant/suggestions?language=en",
];

const QUESTIONS = {
    "how are inter doing": "team_form",
    "inter first half over 0.5": "team_market_pct",
    "average corners for milan": "team_market_pct",
    "when do inter score": "team_goal_bands",
    "inter milan head to head": "head_to_head",
    "preview inter v milan": "match_reading",
    "who shoots on target most for inter": "top_players",
    "which teams get the most cards": "top_teams",
    "strongest signal today": "strongest_signal",
    "best games for corners today": "strongest_signal",
    "who referees inter milan": "referee",
    "weather for inter milan": "weather",
    "roma result": "live_score",
};

describe.each(Object.entries({ ...THIN, "a mix of them": mixed }))("a source that gives %s", (_name, thin) => {
    let api, premium;

    beforeAll(async () => {
        api = await startTestApi();
        premium = await api.signIn();
        const tonight = fixture("tonight", "inter", "milan", { referee: { id: "r1", name: "Paolo Neri" } });
        await api.feed(smallSeason().map(thin), tonight);
    });
    afterAll(() => api.close());

    test("is enough for every analysis route", async () => {
        for (const path of PATHS) expect((await premium.get(path)).status, path).toBe(200);
        expect((await premium.post("/filters", { thresholds: { over_2_5: 10, corners: 8 } })).status).toBe(200);
    });

    test("is enough for the assistant to answer without holes", async () => {
        for (const [text, intent] of Object.entries(QUESTIONS)) {
            const { body } = await premium.post("/assistant", { text, language: "en" });
            expect(body, text).toMatchObject({ intent, text: expect.not.stringMatching(/NaN|undefined|null/) });
        }
    });
});
