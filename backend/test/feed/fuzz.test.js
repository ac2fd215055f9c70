import { seededRandom } from "@novanta/dev/random.js";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { importPath } from "../../src/services/import/import.js";
import { WYSCOUT, folderOf } from "../import/files.js";
import { startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";
import { event, lineup, snapshot } from "../support/snapshots.js";
import { FUZZ_SCALE, spoil, spoilText } from "../support/spoil.js";

const PLAY = {
    lineups: { home: lineup("h"), away: lineup("a") },
    referee: { id: "r1", name: "Paolo Neri" },
    weather: { tempC: 6, condition: "rain" },
    stadium: "Comunale",
    tv: ["Canale Sport"],
    totals: { corners: [5, 3] },
    events: [
        event("goal", "home", 12, { playerId: "h9", assistId: "h8" }),
        event("penalty_awarded", "away", 45, { added: 2 }),
        event("substitution", "home", 55, { playerId: "h15", offId: "h9" }),
    ],
};
const FIXTURES = {
    name: "Serie A 2017/18",
    matches: [{ date: "2017-08-20", time: "18:00", team1: "Roma", team2: "Lazio", score: { ht: [1, 0], ft: [2, 1] } }],
};
const RESULTS = "Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG,HC,AC\nI1,15/10/2017,19:45,Torino,Lecce,3,2,5,4\n";
const CLUBS = "= Italy\n\nAS Roma, 1927\n  | Roma | AS Rom\n";

const SPOILED_FILES = {
    snapshots: (random) => ({ file: [spoil(snapshot({ id: "imported", status: "ft", ...PLAY }), random)] }),
    Wyscout(random) {
        const name = random.pick(Object.keys(WYSCOUT));
        const content = WYSCOUT[name];
        return {
            ...WYSCOUT,
            [name]: typeof content === "string" ? spoilText(content, random) : (spoil(content, random) ?? ""),
        };
    },
    openfootball: (random) => ({ file: spoil(FIXTURES, random) ?? "" }),
    results: (random) => ({ file: spoilText(RESULTS, random) }),
    clubs: (random) => ({ file: spoilText(CLUBS, random) }),
};

vi.setConfig({ testTimeout: 120_000 * FUZZ_SCALE });

let api, loggedErrors;
beforeAll(async () => {
    api = await startTestApi({ settings: { LOG_LEVEL: "silent" } });
    loggedErrors = vi.spyOn(api.ctx.log, "error");
});
afterAll(() => api.close());

test("a spoiled snapshot is refused, or else stored, settled and served", async () => {
    const random = seededRandom("snapshots");
    const [feeder, bettor] = [api.withToken(api.ctx.config.FEED_TOKEN), await api.signIn()];
    const statuses = new Set();
    for (let round = 0; round < 8 * FUZZ_SCALE; round++) {
        const match = await openMatch(api);
        await placeSlip(bettor, [match.bet(random.pick(["scorer yes 1 h9", "corners over 8.5", "ht_ft 1/1"]))]);
        for (const status of ["scheduled", "live", "ht", "live", "abandoned", "ft", "ft"]) {
            const spoiled = spoil(match.next({ status, ...PLAY }), random);
            const answer = await feeder.post("/feed/matches", { matches: [spoiled] });
            const read = await bettor.get(`/matches/${match.id}`);
            expect([answer.status, read.status], JSON.stringify(spoiled)?.slice(0, 3_000)).toEqual([
                expect.toBeOneOf([200, 400]),
                200,
            ]);
            // Refused one by one, since a batch that fails as a whole would take sound snapshots with it.
            if (answer.status === 400)
                expect(answer.body.rejected, JSON.stringify(spoiled)?.slice(0, 3_000)).toHaveLength(1);
            statuses.add(answer.status);
        }
    }
    expect(statuses).toEqual(new Set([200, 400]));
    expect(loggedErrors).not.toHaveBeenCalled();
});

test("a club list with a NUL is left out by name", async () => {
    const { faults } = await importPath(api.ctx, folderOf({ clubs: CLUBS.replace("AS", "A\0S") }));
    expect(faults).toEqual(["clubs: It holds a NUL character, which cannot be stored."]);
});

test.each(Object.keys(SPOILED_FILES))("a spoiled %s file never stops an import", async (format) => {
    const random = seededRandom(format);
    for (let round = 0; round < 20 * FUZZ_SCALE; round++) {
        const files = { ...SPOILED_FILES[format](random), sound: RESULTS };
        const outcome = await importPath(api.ctx, folderOf(files)).catch((error) => error);
        expect(outcome.matches, `${outcome.message} ${JSON.stringify(files).slice(0, 1_000)}`).toBeTruthy();
    }
    expect(loggedErrors).not.toHaveBeenCalled();
});
