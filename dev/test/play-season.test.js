import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestApi } from "../../backend/test/support/api.js";
import { playSeason } from "../season/index.js";

let api, season, stateFolder;
beforeAll(async () => {
    api = await startTestApi({ now: "2027-01-10T12:10:00Z" });
    stateFolder = await mkdtemp(join(tmpdir(), "novanta-season-"));
    season = await playSeason(api.ctx, { stateFolder });
});
afterAll(async () => {
    await season.stop();
    await api.close();
    await rm(stateFolder, { recursive: true });
});

const matchesOn = async (date = "2027-01-10") => (await api.get(`/matches?date=${date}`)).body.items;
const noonMatch = async () => (await matchesOn()).find(({ kickoff }) => kickoff === "2027-01-10T12:00:00.000Z");

async function restart(pause, speed) {
    await season.stop();
    api.clock.advance(pause);
    season = await playSeason(api.ctx, { stateFolder, speed });
}

it("opens on matches that are finished, live and to come, and says that they are samples", async () => {
    expect((await matchesOn()).map(({ status }) => status)).toEqual(
        expect.arrayContaining(["ft", "live", "scheduled"]),
    );
    expect((await api.get("/status")).body).toMatchObject({ data: "sample", feed: { silent: false } });
});

it("follows the clock", async () => {
    api.clock.advance({ minutes: 5 });
    await season.catchUp();
    expect(await noonMatch()).toMatchObject({ status: "live", minute: 16 });
});

it("carries on after a restart, at whatever speed", async () => {
    await restart({ minutes: 1 }, 10);
    api.clock.advance({ minutes: 2 });
    await season.catchUp();
    expect(await noonMatch()).toMatchObject({ minute: 37 });

    await restart({ minutes: 3 }, 1);
    expect(await noonMatch()).toMatchObject({ minute: 40 });
    const begun = (await matchesOn()).map(
        ({ status, kickoff }) => (status !== "scheduled") === new Date(kickoff) <= api.clock.now(),
    );
    expect(begun).not.toContain(false);
});

it("finishes what it left open, however long it was stopped", async () => {
    await restart({ days: 90 }, 1);
    expect(new Set((await matchesOn("2027-01-15")).map(({ status }) => status))).toEqual(new Set(["ft"]));
    expect((await matchesOn("2027-04-10")).map(({ status }) => status)).toContain("live");
});
