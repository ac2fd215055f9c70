import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { sql } from "kysely";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { importPath } from "../../src/services/import/import.js";
import { findMatches, resolveTeamId } from "../../src/services/matches/matches.js";
import { startTestApi } from "../support/api.js";
import { snapshot } from "../support/snapshots.js";
import { WYSCOUT, folderOf } from "./files.js";

let api;
beforeAll(async () => {
    api = await startTestApi();
});
beforeEach(async () => {
    await sql`truncate leagues, teams, listed_clubs cascade`.execute(api.ctx.db);
    await api.ctx.bus.publish("resync", {});
});
afterAll(() => api.close());

const load = (files) => importPath(api.ctx, folderOf(files));
const allMatches = () => findMatches(api.ctx, (query) => query);
const teamNames = async () =>
    (await api.ctx.db.selectFrom("teams").select("name").execute()).map(({ name }) => name).sort();

const results = (...rows) => ({ table: ["Div,Date,HomeTeam,AwayTeam,FTHG,FTAG,HC,AC", ...rows].join("\n") });
const DERBY = {
    round: "Matchday 8",
    date: "2017-10-15",
    time: "20:45",
    team1: "FC Internazionale Milano",
    team2: "AC Milan",
};
const season = (...matches) => ({
    list: { name: "Italian Serie A 2017/18", matches: matches.map((match) => ({ ...DERBY, ...match })) },
});
const fedDerby = (fields) => snapshot({ season: "2017/18", kickoff: "2017-10-15T18:45:00Z", ...fields });

describe("one match from four sources", () => {
    const sources = {
        wyscout: () => load(WYSCOUT),
        openfootball: () => load(season({ score: { ht: [1, 0], ft: [2, 1] } })),
        results: () => load(results("I1,15/10/2017,Inter,Milan,2,1,1,0")),
        feed: () => api.feed(fedDerby({ seq: 1, status: "ft", score: [2, 1], halfTimeScore: undefined, covers: [] })),
    };

    it.each([
        "wyscout openfootball results feed",
        "feed results openfootball wyscout",
        "results wyscout feed openfootball",
        "openfootball feed wyscout results",
    ])("stays one, under the feed's ids, and loses nothing: %s", async (order) => {
        for (const name of order.split(" ")) await sources[name]();
        const matches = await allMatches();
        expect(matches).toMatchObject([
            { leagueId: "serie-a", homeId: "inter", awayId: "milan", dateOnly: false, refereeId: "wy5" },
        ]);
        expect(await teamNames()).toEqual(["Inter", "Milan"]);
        expect(await resolveTeamId(api.ctx, "wy2")).toBe("inter");
        for (const id of ["m1", "wy77"]) {
            expect((await api.get(`/matches/${id}`)).body).toMatchObject({
                id: matches[0].id,
                stats: { corners: [1, 0], saves: [1, 0] },
            });
        }

        for (const name of order.split(" ")) await sources[name]();
        expect(await allMatches()).toEqual(matches);
    });
});

describe("one club under two names", () => {
    it("is known from a list of aliases", async () => {
        const clubs = "= Italy\nVigor Lamezia, Lamezia\n  | Biancoverdi Calabria\n";
        await load({
            ...results("I2,01/09/2018,Biancoverdi Calabria,Bari,1,0"),
            ...season({ team1: "Vigor Lamezia" }),
            clubs,
        });
        expect(await teamNames()).toEqual(["AC Milan", "Bari", "Vigor Lamezia"]);
    });

    it("is known from its fixtures", async () => {
        await load(season({ team1: "Pro Patria et Libertate" }));
        await load(results("I1,15/10/2017,Pro Patria,Milan,0,4"));
        expect(await allMatches()).toMatchObject([{ status: "ft", scoreA: 4, kickoff: "2017-10-15T18:45:00.000Z" }]);
    });
});

describe("what is never merged", () => {
    it.each([
        ["in two countries", "E0,12/08/2017,Arsenal,Burnley,1,0", "Argentina Primera", "Arsenal"],
        ["of one city", "F1,12/08/2017,Paris SG,Metz,1,0", "French Ligue 1", "Paris FC"],
        ["of men and women", "I1,12/08/2017,Juventus,Lecce,1,0", "Italian Serie A Femminile", "Juventus"],
        [
            "that play on the same day",
            "E0,15/10/2017,Liverpool,Burnley,1,0",
            "English Counties League",
            "AFC Liverpool",
        ],
    ])("like-named clubs %s", async (_, row, name, team1) => {
        await load(results(row));
        await load({ list: { name, matches: [{ ...DERBY, team1, team2: "Somebody" }] } });
        expect(await teamNames()).toHaveLength(4);
    });

    it("a league match, its return, and a cup tie in the same week", async () => {
        await load(results("I1,15/10/2017,Inter,Milan,2,1", "I1,04/04/2018,Milan,Inter,0,0"));
        await api.feed(
            fedDerby({ league: { id: "cup", name: "Coppa Italia", country: "IT" }, kickoff: "2017-10-18T18:45:00Z" }),
        );
        expect([(await allMatches()).length, await teamNames()]).toEqual([3, ["Inter", "Milan"]]);
    });

    it("like-named leagues of two countries", async () => {
        await load(results("E1,15/10/2017,Hull,Leeds,2,1", "I1,15/10/2017,Inter,Milan,2,1"));
        await load(results("SC1,15/10/2017,Falkirk,Morton,2,1", "Brazil Serie A,15/10/2017,Bahia,Santos,2,1"));
        expect((await api.get("/leagues")).body.items).toHaveLength(4);
    });
});

describe("importing again", () => {
    it("takes a new date and a result, which an older file cannot undo", async () => {
        await load(season({}));
        await load(season({ date: "2017-11-29", score: { ft: [2, 1] } }));
        expect(await load(season({}))).toMatchObject({ changed: 0 });
        expect(await allMatches()).toMatchObject([{ day: "2017-11-29", status: "ft" }]);
    });

    it("takes a corrected score, and keeps counts that the new file lacks", async () => {
        await load(results("I1,15/10/2017,Inter,Milan,2,1,7,3"));
        await load(results("I1,15/10/2017,Inter,Milan,3,2"));
        const [{ id }] = await allMatches();
        expect((await api.get(`/matches/${id}`)).body).toMatchObject({ scoreH: 3, stats: { corners: [7, 3] } });
    });

    it("finds a postponed match where another source has it played", async () => {
        await load(season({ status: "postponed" }));
        await load(results("I1,29/11/2017,Inter,Milan,2,1"));
        expect(await allMatches()).toMatchObject([{ day: "2017-11-29", status: "ft" }]);
    });
});

describe("bad input", () => {
    it("costs only the files that are broken", async () => {
        const outcome = await load({
            ...results("I1,15/10/2017,Inter,Milan,2,1"),
            broken: '{"team1": ',
            cut: gzipSync("Div").subarray(0, 8),
            notes: "Hello",
            own: [snapshot()],
        });
        expect(outcome).toMatchObject({
            changed: 2,
            faults: [expect.stringMatching(/^broken: .*JSON/), expect.stringMatching(/^cut: /)],
        });
    });

    it("is named when there is nothing to import", async () => {
        await expect(load({ notes: "Hello" })).rejects.toThrow("holds no match data");
        await expect(importPath(api.ctx, join(folderOf({}), "absent"))).rejects.toThrow(/Cannot open .*absent/);
    });
});
