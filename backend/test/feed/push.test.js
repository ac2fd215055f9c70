import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createIntake } from "../../src/services/feed/intake.js";
import { matchesByIds, resolveMatchId } from "../../src/services/matches/matches.js";
import { matchSchema } from "../../src/services/matches/schema.js";
import { onPostgres, startTestApi } from "../support/api.js";
import { event, lineup, snapshot } from "../support/snapshots.js";

let api;
beforeAll(async () => {
    api = await startTestApi();
});
afterAll(() => api.close());

const push = (matches) => api.withToken(api.ctx.config.FEED_TOKEN).post("/feed/matches", { matches });
const matchOf = async (id) => (await matchesByIds(api.ctx, [id]))[0];
const rowOf = (table, id) => api.ctx.db.selectFrom(table).selectAll().where("id", "=", id).executeTakeFirst();
const idsOn = async (date, client = api) => (await client.get(`/matches?date=${date}`)).body.items.map(({ id }) => id);

describe("POST /feed/matches", () => {
    it("needs the feed's token", async () => {
        const user = await api.signIn();
        expect((await user.post("/feed/matches", { matches: [snapshot()] })).status).toBe(401);
    });

    it("keeps a batch that shared its write with one that could not be stored", async () => {
        await sql`alter table matches add check (id <> 'unstorable')`.execute(api.ctx.db);
        const intake = createIntake(api.ctx);
        const receive = (id) => intake.receive([snapshot({ id, kickoff: "2027-05-01T18:00:00Z" })]);
        expect(await Promise.allSettled([receive("unstorable"), receive("sound")])).toMatchObject([
            { status: "rejected" },
            { value: { stored: 1, ignored: 0 } },
        ]);
    });

    it("stores a snapshot as a Match", async () => {
        const events = [event("goal", "home", 67), event("penalty_awarded", "away", 90)];
        await api.feed(
            snapshot({ status: "live", minute: 90, stoppage: 4, events, tv: ["Canale Sport"], weather: null }),
        );
        const [match] = (await api.get("/matches")).body.items;
        expect(matchSchema.parse(match)).toEqual(match);
        expect(match).toMatchObject({
            id: "m1",
            league: { id: "serie-a", name: "Serie A", country: "IT" },
            home: { id: "inter", name: "Inter" },
            kickoff: "2027-01-10T19:45:00.000Z",
            minute: 90,
            stoppage: 4,
            scoreH: 1,
            scoreA: 0,
            penalty: "pending",
            weather: null,
            tv: ["Canale Sport"],
        });
        expect(await resolveMatchId(api.ctx, "m1")).toBe("m1");
        expect(await resolveMatchId(api.ctx, "nobody")).toBeNull();
    });

    it("ignores a seq that is not above the last, in one batch or across them", async () => {
        const at = (seq) => snapshot({ id: "ordered", seq, status: "live", minute: seq });
        expect(await api.feed(at(5), at(7), at(6))).toMatchObject({ stored: 2, ignored: 1 });
        const { version } = await matchOf("ordered");
        expect(await api.feed(at(7))).toMatchObject({ stored: 0, ignored: 1 });
        expect(await matchOf("ordered")).toMatchObject({ minute: 7, version });
    });

    it("drops a goal that the next snapshot leaves out", async () => {
        await api.feed(snapshot({ id: "review", status: "live", events: [event("goal", "home", 50)] }));
        await api.feed(snapshot({ id: "review", status: "live" }));
        expect(await matchOf("review")).toMatchObject({ scoreH: 0 });
    });

    it("names each bad snapshot and keeps the rest", async () => {
        const { status, body } = await push([
            snapshot({ id: "no-zone", kickoff: "2027-01-10T19:45:00" }),
            snapshot({ id: 42 }),
            null,
            snapshot({ id: "nul", stadium: "a\0b" }),
            snapshot({ id: "alone", away: { id: "inter", name: "Inter" } }),
        ]);
        expect([status, body.stored]).toEqual([200, 1]);
        expect(body.rejected.map(({ index, id, message }) => [index, id, message.split(":")[0]])).toEqual([
            [0, "no-zone", "kickoff"],
            [2, null, "snapshot"],
            [3, "nul", "stadium"],
            [4, "alone", "away.id"],
        ]);
        expect(await matchOf("42")).toBeDefined();
    });

    it("refuses a batch with nothing valid", async () => {
        expect(await push([{ id: "bare" }])).toMatchObject({ status: 400, body: { rejected: [{ id: "bare" }] } });
        expect(await push([])).toMatchObject({ status: 200, body: { stored: 0 } });
    });

    it("keeps the kick-off that was called off, and when the match finished", async () => {
        const moved = { id: "snow", kickoff: "2027-02-03T17:30:00Z" };
        await api.feed(snapshot({ id: "snow" }), snapshot({ ...moved, status: "postponed" }), snapshot(moved));
        expect((await rowOf("matches", "snow")).calledOffKickoff).toEqual(new Date("2027-01-10T19:45:00Z"));

        await api.feed(snapshot({ ...moved, status: "ft" }));
        const whistle = api.clock.now();
        api.clock.advance({ minutes: 1 });
        await api.feed(snapshot({ ...moved, status: "ft", score: [1, 0] }));
        expect((await rowOf("matches", "snow")).finishedAt).toEqual(whistle);
    });

    it("gives a player the club of his latest line-up, whichever arrives first", async () => {
        await api.feed(snapshot({ id: "later", lineups: { home: lineup("p"), away: [] } }));
        await api.feed(snapshot({ id: "earlier", kickoff: "2026-09-01T18:00:00Z", lineups: { away: lineup("p") } }));
        expect(await rowOf("players", "p9")).toMatchObject({ role: "FW", teamId: "inter" });
    });

    it("ends on the highest seq when requests race", async () => {
        const feeders = onPostgres ? [api, await api.startSibling()] : [api];
        const home = { id: "racers", name: "Racers" };
        const seqs = [3, 9, 1, 12, 7, 11, 2, 5];
        const at = (seq) => snapshot({ id: "race", seq, home, status: "live", minute: seq });
        await Promise.all(seqs.map((seq, index) => feeders[index % feeders.length].feed(at(seq))));
        expect(await matchOf("race")).toMatchObject({ minute: 12 });
    });
});

describe("GET /matches", () => {
    it("lists the Rome day, and follows a match that moves", async () => {
        await api.feed(snapshot({ id: "late", kickoff: "2018-04-14T22:30:00Z" }));
        expect([await idsOn("2018-04-14"), await idsOn("2018-04-15")]).toEqual([[], ["late"]]);
        await api.feed(snapshot({ id: "late", kickoff: "2018-04-14T23:59:00+02:00" }));
        expect([await idsOn("2018-04-14"), await idsOn("2018-04-15")]).toEqual([["late"], []]);
        expect((await api.get("/matches?date=2018-02-30")).status).toBe(400);
    });

    it("answers 304 until the day changes", async () => {
        const headers = { "if-none-match": (await api.get("/matches")).headers.etag };
        expect((await api.get("/matches", undefined, { headers })).status).toBe(304);
        await api.feed(snapshot({ id: "extra" }));
        expect((await api.get("/matches", undefined, { headers })).status).toBe(200);
    });

    it("shows a large batch on every instance", async () => {
        const reader = onPostgres ? await api.startSibling() : api;
        expect(await idsOn("2027-03-01", reader)).toEqual([]);
        const ids = Array.from({ length: 300 }, (_, index) => `${"long-id-".repeat(10)}${1000 + index}`);
        await api.feed(ids.map((id) => snapshot({ id, kickoff: "2027-03-01T14:00:00Z" })));
        await expect.poll(() => idsOn("2027-03-01", reader)).toEqual(ids);
    });

    it("tells the day that a match has left", async () => {
        await api.feed(snapshot({ id: "moving", kickoff: "2027-04-01T18:00:00Z" }));
        const socket = await api.openSocket();
        await socket.emitWithAck("watch", ["day:2027-04-01"]);
        await api.feed(snapshot({ id: "moving", kickoff: "2027-04-08T18:00:00Z" }));
        await expect.poll(() => socket.received("matches")).toMatchObject([[{ id: "moving", day: "2027-04-08" }]]);
    });

    it("pushes changes to the rooms of the day and of the match", async () => {
        const [byDay, byMatch] = [await api.openSocket(), await api.openSocket()];
        await byDay.emitWithAck("watch", ["day:2027-01-10"]);
        await byMatch.emitWithAck("watch", ["match:second"]);
        await api.feed(snapshot({ id: "first" }), snapshot({ id: "second" }));
        const heard = (socket) =>
            socket
                .received("matches")
                .flat()
                .map(({ id }) => id);
        await expect.poll(() => [heard(byDay), heard(byMatch)]).toEqual([["first", "second"], ["second"]]);
    });
});
