import { expect, test, vi } from "vitest";
import { authorUrl, comingMatch, feedIds, publishedSlip, readPost } from "../support/community.js";
import { placeSlip } from "../support/slips.js";
import { setUpScene } from "./scene.js";

const scene = setUpScene();

test("a slip is in the feed only while it is published, and only its owner decides", async () => {
    const { author, reader, match } = scene;
    const { id } = await placeSlip(author, [match.bet("result 1")]);
    for (const action of ["publish", "copy"]) expect((await reader.post(`/slips/${id}/${action}`)).status).toBe(404);
    expect(await feedIds(reader)).not.toContain(id);

    expect((await author.post(`/slips/${id}/publish`)).body).toMatchObject({ id, published: true });
    expect((await reader.post(`/slips/${id}/unpublish`)).status).toBe(404);
    expect(await feedIds(reader)).toContain(id);

    expect((await author.post(`/slips/${id}/unpublish`)).body).toMatchObject({ published: false, publishedAt: null });
    expect(await feedIds(reader)).not.toContain(id);
    expect((await reader.post(`/slips/${id}/copy`)).status).toBe(404);
});

test("money, corrections and addresses stay private, and the computed result shows", async () => {
    const { api, author, reader, match } = scene;
    const other = await comingMatch(api);
    const systemSizes = [
        { k: 1, stake: 731.17 },
        { k: 2, stake: 42.42 },
    ];
    const selections = [match.bet("result 1"), other.bet("result 1")];
    const slip = await publishedSlip(author, selections, { type: "system", stake: null, systemSizes });
    for (const each of [match, other]) await each.send({ status: "ft", score: [0, 1] });
    await author.patch(`/slips/${slip.id}/corrections`, {
        selections: [{ id: slip.selections[0].id, manualResult: "won" }],
    });
    await author.post(`/slips/${slip.id}/cash-out`, { amount: 999.99 });

    expect(await readPost(reader, slip)).toMatchObject({
        status: "lost",
        selections: [{ state: "lost" }, { state: "lost" }],
    });
    const seen = JSON.stringify([(await reader.get("/community")).body, (await reader.get(authorUrl(author))).body]);
    expect(seen).not.toMatch(/stake|return|profit|cashOut|manual|bonus|currency|@|731\.17|42\.42|773\.59|999\.99/i);
});

test("a watcher of the match hears that outcomes moved, and finds the result at once", async () => {
    const { api, reader, match, publish } = scene;
    const slip = await publish();
    const socket = await api.openSocket(reader.token);
    await socket.emitWithAck("watch", [`match:${match.id}`]);
    await match.send({ status: "ft", score: [1, 0] });
    await vi.waitFor(() => expect(socket.received("outcomes")).toEqual([{ matchIds: [match.id] }]));
    expect((await reader.get(`/community?ids=${slip.id}`)).body.items).toMatchObject([{ id: slip.id, status: "won" }]);
});

test("a slip whose match ends without the data it needs is unverified", async () => {
    const { author, reader, match } = scene;
    const slip = await publishedSlip(author, [match.bet("corners over 9.5")]);
    expect((await readPost(reader, slip)).unverified).toBe(false);
    await match.send({ status: "ft", score: [1, 0], covers: [] });
    expect(await readPost(reader, slip)).toMatchObject({ unverified: true, selections: [{ waiting: "unverified" }] });
});

test("the owner's own words do not reach the feed", async () => {
    const { author, reader, match, publish } = scene;
    const selections = [{ matchId: match.id, market: "other", pick: "Visit my channel", odds: 2 }];
    const { id } = await placeSlip(author, selections);
    expect((await author.post(`/slips/${id}/publish`)).body.reason).toBe("not_publishable");
    const edit = await author.put(`/slips/${(await publish()).id}`, { type: "single", stake: 1, selections });
    expect(edit.body.reason).toBe("unpublish_first");

    const named = await publishedSlip(author, [match.bet("scorer yes", { playerName: "www.tips.bet" })]);
    expect(JSON.stringify(await readPost(reader, named))).not.toContain("tips.bet");
});

test("a copy has no stake, and neither it nor the original follows the other", async () => {
    const { author, reader, match, publish } = scene;
    const slip = await publish();
    const { status, body: copy } = await reader.post(`/slips/${slip.id}/copy`);
    expect(status).toBe(201);
    expect(copy).toMatchObject({
        source: "copy",
        stake: 0,
        copiedFromId: slip.id,
        published: false,
        ownerId: reader.user.id,
    });

    await reader.put(`/slips/${copy.id}`, { type: "single", stake: 5, selections: [match.bet("result 2")] });
    expect((await readPost(reader, slip)).selections[0].pick).toBe("1");
    await author.delete("/me");
    expect(await feedIds(reader)).not.toContain(slip.id);
    expect((await reader.get(`/slips/${copy.id}`)).body).toMatchObject({ stake: 5, source: "copy" });
});

test("a copy keeps the shape and odds of a builder and of a system", async () => {
    const { api, author, reader, match } = scene;
    const [second, third] = [await comingMatch(api), await comingMatch(api)];
    const pair = (fields) => ["result 1", "goals over 2.5"].map((text) => match.bet(text, { odds: null, ...fields }));
    const legs = [
        ...pair({ group: "mine", groupOdds: 4 }),
        second.bet("result X"),
        third.bet("result 2", { banker: true }),
    ];
    const systemSizes = [
        { k: 1, stake: 2 },
        { k: 2, stake: 1 },
    ];
    for (const slip of [
        await publishedSlip(author, pair(), { type: "builder", totalOdds: 3.4 }),
        await publishedSlip(author, legs, { type: "system", stake: 3, systemSizes }),
    ]) {
        const { type, totalOdds, combinations } = slip;
        expect((await reader.post(`/slips/${slip.id}/copy`)).body).toMatchObject({
            type,
            totalOdds,
            combinations,
            stake: 0,
        });
    }
});

test.each(["all", "following"])("pages of %s neither skip nor repeat while posts arrive", async (filter) => {
    const { api, author, reader, publish } = scene;
    const authors = [author, await api.signIn()];
    for (const each of authors) await reader.put(`${authorUrl(each)}/follow`);
    for (let count = 0; count < 5; count++) await publish(authors[count % 2]);
    const expected = await feedIds(reader, `filter=${filter}&limit=100`);

    const seen = [];
    for (let cursor = ""; cursor !== null; await publish()) {
        const { items, next } = (await reader.get(`/community?filter=${filter}&limit=2${cursor}`)).body;
        seen.push(...items.map(({ id }) => id));
        cursor = next && `&cursor=${next}`;
    }
    expect(seen.length).toBeGreaterThanOrEqual(5);
    expect(seen).toEqual(expected);
});

test("following shows an author's slips until they are unfollowed", async () => {
    const { author, reader, curator, publish } = scene;
    const slip = await publish();
    await publish(curator);
    await reader.put(`${authorUrl(author)}/follow`);
    await reader.put(`${authorUrl(author)}/follow`);
    expect(await feedIds(reader, "filter=following")).toEqual([slip.id]);
    expect(await feedIds(reader, `author=${author.user.id}`)).toEqual([slip.id]);
    expect((await reader.get(authorUrl(author))).body).toMatchObject({ following: true, followers: 1 });

    await reader.delete(`${authorUrl(author)}/follow`);
    expect(await feedIds(reader, "filter=following")).toEqual([]);
    expect((await reader.put(`${authorUrl(reader)}/follow`)).body.reason).toBe("own_account");
});
