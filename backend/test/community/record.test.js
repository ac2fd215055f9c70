import { expect, test } from "vitest";
import { authorUrl, comingMatch, feedIds, publishedSlip, readPost } from "../support/community.js";
import { lineup } from "../support/snapshots.js";
import { setUpScene } from "./scene.js";

const scene = setUpScene();

const record = async () => (await scene.reader.get(authorUrl(scene.author))).body.record;
const finish = (score) => scene.match.send({ status: "ft", score });
const edit = ({ id }, selection, stake = 10) =>
    scene.author.put(`/slips/${id}`, { type: "single", stake, selections: [selection] });

const MOVES = {
    unpublish: ({ id }) => scene.author.post(`/slips/${id}/unpublish`),
    publish: ({ id }) => scene.author.post(`/slips/${id}/publish`),
    delete: ({ id }) => scene.author.delete(`/slips/${id}`),
    backTheWinner: (slip) => edit(slip, scene.match.bet("result 2")),
    moveToAnotherMatch: async (slip) => edit(slip, (await comingMatch(scene.api)).bet("result 1")),
    cashOut: ({ id }) => scene.author.post(`/slips/${id}/cash-out`, { amount: 50 }),
};

test.each([
    "unpublish",
    "delete",
    "cashOut",
    "backTheWinner",
    "unpublish publish",
    "unpublish backTheWinner publish",
    "moveToAnotherMatch unpublish",
    "moveToAnotherMatch moveToAnotherMatch delete",
    "unpublish moveToAnotherMatch publish unpublish delete",
])("a loss stays in the record after: %s", async (moves) => {
    const slip = await scene.publish();
    await finish([0, 1]);
    for (const move of moves.split(" ")) expect((await MOVES[move](slip)).status).toBeLessThan(300);
    expect(await record()).toMatchObject({ settled: 1, won: 0, hitRate: 0, recent: ["lost"] });
});

test("a slip published after kick-off is marked and left out, even while the feed is late", async () => {
    scene.api.clock.advance({ minutes: 60 });
    const slip = await scene.publish();
    await finish([1, 0]);
    expect(await readPost(scene.reader, slip)).toMatchObject({ status: "won", late: "posted" });
    expect(await record()).toMatchObject({ settled: 0, hitRate: null });
});

test("a slip taken back before kick-off does not count when it returns as a winner", async () => {
    const slip = await scene.publish();
    await MOVES.unpublish(slip);
    await finish([1, 0]);
    await MOVES.publish(slip);
    expect((await readPost(scene.reader, slip)).late).toBe("posted");
    expect((await record()).settled).toBe(0);
});

test("an edit counts before kick-off; afterwards a new stake is free, and new odds are marked", async () => {
    const { match, reader } = scene;
    const slip = await scene.publish();
    await edit(slip, match.bet("result 2", { odds: 3 }));
    await finish([0, 1]);
    await edit(slip, match.bet("result 2", { odds: 3 }), 25);
    expect((await readPost(reader, slip)).late).toBeNull();

    await edit(slip, match.bet("result 2", { odds: 30 }));
    expect(await readPost(reader, slip)).toMatchObject({ late: "changed", totalOdds: 30 });
    expect(await record()).toMatchObject({ settled: 1, won: 1, medianOdds: 3, notShown: 1 });
});

test("a player whom the line-ups have since identified is no change of pick", async () => {
    const { author, reader, match } = scene;
    const slip = await publishedSlip(author, [match.bet("scorer yes", { playerName: "Dario Ferri" })]);
    const home = lineup("h").map((player) => (player.id === "h9" ? { ...player, name: "Dario Ferri" } : player));
    await match.send({ status: "live", lineups: { home, away: lineup("a") } });
    await edit(slip, match.bet("scorer yes - h9"), 25);
    expect(await readPost(reader, slip)).toMatchObject({ late: null, selections: [{ playerId: "h9" }] });
});

test("a slip on a coming match cannot be turned into one that has already won", async () => {
    const slip = await scene.publish();
    const played = await comingMatch(scene.api);
    await played.send({ status: "ft", score: [1, 0] });
    await edit(slip, played.bet("result 1"));
    expect(await readPost(scene.reader, slip)).toMatchObject({ status: "won", late: "changed" });
    expect((await record()).settled).toBe(0);
});

test("publishing a win again neither counts it twice nor lifts it in the feed", async () => {
    const [first, second] = [await scene.publish(), await scene.publish()];
    await finish([1, 0]);
    await MOVES.unpublish(first);
    await MOVES.publish(first);
    expect(await feedIds(scene.reader, "limit=2")).toEqual([second.id, first.id]);
    expect(await record()).toMatchObject({ settled: 2, won: 2, notShown: 0 });
});
