import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, test, vi } from "vitest";
import { setRole } from "../../src/services/community/curators.js";
import { onPostgres } from "../support/api.js";
import { authorUrl, comingMatch, feedIds, readPost } from "../support/community.js";
import { event } from "../support/snapshots.js";
import { setUpScene } from "./scene.js";

const scene = setUpScene();

const pickOn = (match, fields) => ({
    title: "Home comfort",
    note: "Unbeaten in six.",
    selections: [match.bet("result 1")],
    ...fields,
});
const publishPick = async () => (await scene.curator.post("/curator/picks", pickOn(scene.match))).body;

test("a preview stores nothing, and a published pick can be read and copied", async () => {
    const { curator, reader, match, publish } = scene;
    const preview = await curator.post("/curator/picks/preview", pickOn(match));
    expect(preview.body).toMatchObject({ title: "Home comfort", status: "open", selections: [{ matchId: match.id }] });
    expect(await feedIds(reader)).toEqual([]);

    const [pick, slip] = [await publishPick(), await publish()];
    expect(await feedIds(reader)).toEqual([slip.id, pick.id]);
    expect(await feedIds(reader, "filter=curated")).toEqual([pick.id]);
    expect((await reader.post(`/slips/${pick.id}/copy`)).body).toMatchObject({ source: "copy", stake: 0 });
});

test("a pick settles, and stays out of its curator's slips, notices and record", async () => {
    const { api, curator, reader, match } = scene;
    const pick = await publishPick();
    const socket = await api.openSocket(curator.token);
    await socket.emitWithAck("watch", [`match:${match.id}`]);
    const penalty = event("penalty_awarded", "home", 50);
    await match.send({ status: "live", events: [penalty] });
    await match.send({ status: "ft", events: [penalty, event("goal", "home", 51)] });
    await vi.waitFor(() => expect(socket.received("outcomes")).toHaveLength(2));

    expect((await readPost(reader, pick)).status).toBe("won");
    expect((await reader.get("/community/curated-record")).body).toMatchObject({ settled: 1, won: 1 });
    expect(["slips", "settled", "penalty"].flatMap(socket.received)).toEqual([]);
    expect((await curator.get("/slips")).body.items).toEqual([]);
    expect((await reader.get(authorUrl(curator))).body.record.settled).toBe(0);
});

test("a pick can be changed or deleted until kick-off, and not after", async () => {
    const { api, curator, reader, match } = scene;
    const [kept, deleted] = [await publishPick(), await publishPick()];
    const url = `/curator/picks/${kept.id}`;
    expect((await curator.put(url, pickOn(match, { title: "Second thoughts" }))).body.title).toBe("Second thoughts");
    await curator.delete(`/curator/picks/${deleted.id}`);
    expect(await feedIds(reader)).not.toContain(deleted.id);

    await match.send({ status: "live" });
    expect((await curator.put(url, pickOn(await comingMatch(api)))).body.reason).toBe("pick_locked");
    expect((await curator.delete(url)).body.reason).toBe("pick_locked");
    expect((await publishPick()).reason).toBe("match_started");
});

test("the routes for picks cannot touch a user's slip, and name what a pick lacks", async () => {
    const { curator, match, publish } = scene;
    expect((await curator.delete(`/curator/picks/${(await publish()).id}`)).status).toBe(404);
    for (const title of [" ", "a\u0000b", "a".repeat(81)]) {
        expect((await curator.post("/curator/picks", pickOn(match, { title }))).status).toBe(400);
    }
    const unpriced = pickOn(match, { selections: [match.bet("result 1", { odds: null })] });
    expect((await curator.post("/curator/picks", unpriced)).body.reason).toBe("incomplete_selection");
});

test("a curator who loses the role is refused at once", async () => {
    await setRole(scene.api.ctx, scene.curator.user.email, "user");
    expect((await publishPick()).reason).toBe("curator_only");
});

test.runIf(onPostgres)("the operator's command grants and removes the role, and the open app is told", async () => {
    const { api, reader } = scene;
    const command = fileURLToPath(new URL("../../curator.js", import.meta.url));
    const env = { DATABASE_URL: api.ctx.config.DATABASE_URL };
    const run = (...words) => promisify(execFile)(process.execPath, [command, ...words], { env });
    const socket = await api.openSocket(reader.token);

    expect((await run("grant", reader.user.email.toUpperCase())).stdout).toContain(reader.user.email);
    await vi.waitFor(() => expect(socket.received("profile")).toHaveLength(1));
    expect((await run("remove", reader.user.email)).stdout).not.toContain(reader.user.email);
    await expect(run("grant", "nobody@novanta.example")).rejects.toThrow("No account has the address");
});
