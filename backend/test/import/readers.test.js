import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { matchFacts } from "@novanta/rules/match/facts.js";
import { describe, expect, it } from "vitest";
import { readJsonObjects } from "../../src/services/import/files.js";
import { readClubList, readOpenfootball } from "../../src/services/import/openfootball.js";
import { readResults } from "../../src/services/import/results-csv.js";
import { readWyscout } from "../../src/services/import/wyscout/read.js";
import { WYSCOUT, folderOf } from "./files.js";

describe("Wyscout", () => {
    it("derives a match from its events, and mends the set's faults", async () => {
        const [match] = await readWyscout(folderOf({ ...WYSCOUT, events: gzipSync(JSON.stringify(WYSCOUT.events)) }));
        expect(match).toMatchObject({
            kickoff: "2017-10-15T18:45:00.000Z",
            league: { name: "Serie A", country: "IT" },
            home: { name: "Inter", aliases: ["Internazionale", "FC Internazionale Milano"] },
            referee: { name: "Paolo Neri" },
            stadium: undefined,
            score: [2, 1],
            halfTimeScore: [1, 0],
        });
        const { stats, goals, players, penalties } = matchFacts(match);
        expect(goals).toMatchObject([
            { playerId: "wy22", assistId: "wy21", period: 1, minute: 45, added: 2 },
            { playerId: "wy12", side: "away", minute: 67 },
            { playerId: "wy12", side: "home", ownGoal: true },
        ]);
        expect(stats).toMatchObject({
            shots_on_target: { match: [1, 2] },
            saves: { match: [1, 0] },
            corners: { match: [1, 0] },
            fouls: { match: [1, 0] },
            cards: { match: [2, 0] },
        });
        expect(penalties).toMatchObject([{ side: "away", result: "missed" }]);
        expect(players.get("wy23")).toMatchObject({
            name: "Nicolò Calò 23",
            role: "MF",
            minutes: 29,
            counts: { reds: 0 },
        });
    });

    it.each(["events", "matches"])("finds the rest of the set beside the %s", async (name) => {
        const folder = folderOf(WYSCOUT);
        expect(await readWyscout(join(folder, name))).toEqual(await readWyscout(folder));
    });

    it("covers no statistic without the events", async () => {
        const { events, ...rest } = WYSCOUT;
        const [match] = await readWyscout(folderOf(rest));
        expect([match.score, matchFacts(match).stats.corners.match]).toEqual([[2, 1], null]);
    });

    it.each([
        ["empty", ""],
        ["an empty list", "[]"],
        ["an error page", "<html>Not found</html>"],
        ["a damaged archive", Buffer.from([0x1f, 0x8b, 1, 2, 3])],
    ])("names an events file that is %s", async (_kind, events) => {
        const folder = folderOf({ ...WYSCOUT, events });
        for (const path of [folder, join(folder, "matches")]) {
            await expect(readWyscout(path)).rejects.toThrow(/^events: (no events can be read|unknown compression)/);
        }
    });

    it("refuses events that are cut short, and a set with no teams", async () => {
        const { teams, ...rest } = WYSCOUT;
        const events = JSON.stringify(WYSCOUT.events).slice(0, -1);
        await expect(readWyscout(folderOf({ ...WYSCOUT, events }))).rejects.toThrow("events: The file is cut short.");
        await expect(readWyscout(folderOf(rest))).rejects.toThrow("teams.json");
    });

    it.each([
        ["eventSec", null],
        ["matchId", "77"],
        ["matchPeriod", "first"],
    ])("refuses an event whose %s is %j", async (field, value) => {
        const events = [{ ...WYSCOUT.events[0], [field]: value }];
        await expect(readWyscout(folderOf({ ...WYSCOUT, events }))).rejects.toThrow(
            `has ${field} ${JSON.stringify(value)}`,
        );
    });

    it("streams objects whatever their text holds", async () => {
        const objects = Array.from({ length: 9000 }, (_, index) => ({
            text: `é}]"\\`.repeat(index % 7),
            inner: [{ index }],
        }));
        const path = join(folderOf({ objects }), "objects");
        const chunks = [];
        for await (const chunk of readJsonObjects(path)) chunks.push(chunk);
        expect(chunks.length).toBeGreaterThan(3);
        expect(JSON.stringify(chunks.flat())).toBe(readFileSync(path, "utf8"));
    });
});

describe("openfootball", () => {
    const fixture = {
        round: "Matchday 1",
        date: "2017-08-12",
        time: "15:00",
        team1: "Everton FC",
        team2: "Stoke City",
    };
    const read = (fields, name = "English Premier League 2017/18") =>
        readOpenfootball({ name, matches: [{ ...fixture, ...fields }] }).snapshots[0];

    it.each([
        [
            { score: {} },
            {
                status: "scheduled",
                season: "2017/18",
                kickoff: "2017-08-12T14:00:00.000Z",
                league: { name: "Premier League" },
            },
        ],
        [{ score: { ft: [0, 0] } }, { status: "ft", halfTimeScore: [0, 0] }],
        [{ score: { ft: [1, 0] } }, { score: [1, 0], halfTimeScore: undefined }],
        [{ score: { ht: [0, 0], ft: [1, 1], et: [2, 2], p: [4, 3] } }, { score: [2, 2], regularScore: [1, 1] }],
        [{ status: "awarded", score: { ft: [3, 0] } }, { status: "abandoned" }],
        [{ time: undefined }, { dateOnly: true }],
    ])("reads %j", (fields, expected) => expect(read(fields)).toMatchObject(expected));

    it("takes a club's country from the end of its name", () => {
        expect(read({ team1: "AS Monaco (MCO)" }, "UEFA Champions League 2017/18")).toMatchObject({
            kickoff: "2017-08-12T13:00:00.000Z",
            league: { name: "Champions League" },
            home: { id: "fr-as-monaco", name: "AS Monaco" },
        });
    });

    it("reads a list of clubs", () => {
        const text = "=====\n=  Italy\n== Lazio ==\nAS Roma, 1927, Roma  # note\n  | Roma | AS Rom [de]\n";
        expect(readClubList(text)).toEqual([{ name: "AS Roma", country: "IT", aliases: ["Roma", "AS Rom"] }]);
    });
});

describe("a table of results", () => {
    const HEADING = "Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG,HTHG,HTAG,HC,AC,HS,AS,HY,AY,HR,AR";
    const ROW = "I1,15/10/2017,19:45,Inter,Milan,3,2,1,0,5,4,,,2,1,0,1";
    const plain = readResults(`${HEADING}\n${ROW}`);

    it("gives totals, with a blank as unknown, and times as British", () => {
        expect(plain.snapshots).toMatchObject([
            { kickoff: "2017-10-15T18:45:00.000Z", score: [3, 2], season: "2017/18" },
        ]);
        expect(plain.snapshots[0].totals).toEqual({ corners: [5, 4], cards: [2, 2] });
    });

    it.each([
        "15/10/17",
        "2017-10-15",
        "15.10.2017",
        "10/15/2017",
        "15-Oct-17",
        "15 ottobre 2017",
        "October 15 2017",
        "43023",
    ])("reads the date %s", (date) =>
        expect(readResults(`${HEADING}\n${ROW.replace("15/10/2017", date)}`)).toEqual(plain),
    );

    it("reads what a spreadsheet saves", () => {
        const lines = [
            "Risultati,,",
            "",
            HEADING.toLowerCase(),
            ",,,",
            ROW.replace("19:45", "7:45:00 PM"),
            "Totale,,,,,3,2",
        ];
        expect(readResults(lines.join("\r\n").replaceAll(",", ";").replace(";5;", ";5,0;"))).toEqual(plain);
    });

    it.each([
        ["15/10/2017", "31/02/2018", "2018-02-31 is not a day"],
        ["15/10/2017", "soon", 'Date "soon"'],
        ["19:45", "25:00", "25:00 is not a time"],
        [",3,2,", ",3,,", "FTAG"],
        [",3,2,", ",0,2,", "half-time score"],
        [",3,2,", ",4,2,", "contradicts line 2"],
        [",5,4,", ",5.5,4,", 'HC "5.5"'],
        ["Inter", "Inter, Milano", "more cells"],
    ])("names the line where %s becomes %s, and keeps the rest", (right, wrong, cause) => {
        const { snapshots, faults } = readResults([HEADING, ROW, ROW.replace(right, wrong)].join("\n"));
        expect(snapshots).toEqual(plain.snapshots);
        expect(faults).toEqual([expect.stringMatching(new RegExp(`^line 3: .*${cause}`))]);
    });

    it("keeps a season whole when it runs into July", () => {
        const rows = ["28/06/2020", "13/07/2020", "26/09/2020"].map((date) => ROW.replace("15/10/2017", date));
        const seasons = readResults([HEADING, ...rows].join("\n")).snapshots.map(({ season }) => season);
        expect(seasons).toEqual(["2019/20", "2019/20", "2020/21"]);
    });
});
