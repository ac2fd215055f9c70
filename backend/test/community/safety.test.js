import { expect, test } from "vitest";
import { authorUrl, feedIds, readPost } from "../support/community.js";
import { setUpScene } from "./scene.js";

const scene = setUpScene();

const report = (client, { id }) => client.post(`/community/posts/${id}/report`, { reason: "spam" });
const rule = ({ id }, ruling) => scene.curator.post(`/curator/reports/${id}/ruling`, { ruling });
const caseOf = async ({ id }) =>
    (await scene.curator.get("/curator/reports")).body.items.find((each) => each.id === id);

async function reportByThree(slip) {
    const reporters = await Promise.all([1, 2, 3].map(() => scene.api.signIn()));
    await Promise.all(reporters.map((reporter) => report(reporter, slip)));
    return reporters;
}

test("one person's three reports are one, and hide the slip from that person alone", async () => {
    const { author, reader, curator, publish } = scene;
    const slip = await publish();
    await Promise.all([1, 2, 3].map(() => report(reader, slip)));
    expect(await feedIds(reader)).not.toContain(slip.id);
    expect(await feedIds(curator)).toContain(slip.id);
    expect(await caseOf(slip)).toMatchObject({ reasons: ["spam"], post: { id: slip.id, moderation: null } });
    expect((await report(author, slip)).body.reason).toBe("own_account");
});

test("three people hide a slip until a curator keeps it, and cannot hide it again", async () => {
    const { author, reader, publish } = scene;
    const slip = await publish();
    const reporters = await reportByThree(slip);
    await author.post(`/slips/${slip.id}/unpublish`);
    await author.post(`/slips/${slip.id}/publish`);
    expect(await feedIds(reader)).not.toContain(slip.id);
    expect((await reader.post(`/slips/${slip.id}/copy`)).status).toBe(404);
    expect((await readPost(author, slip)).moderation).toBe("held");

    await rule(slip, "keep");
    await Promise.all(reporters.map((reporter) => report(reporter, slip)));
    expect(await feedIds(reader)).toContain(slip.id);
    expect((await rule(slip, "remove")).status).toBe(404);
    expect(await feedIds(reader)).toContain(slip.id);
});

test("a removed slip cannot come back, and its loss still counts", async () => {
    const { author, reader, match, publish } = scene;
    const slip = await publish();
    await match.send({ status: "ft", score: [0, 1] });
    await reportByThree(slip);
    await rule(slip, "remove");
    await author.post(`/slips/${slip.id}/unpublish`);
    expect((await author.post(`/slips/${slip.id}/publish`)).body.reason).toBe("post_removed");
    expect((await reader.get(authorUrl(author))).body.record).toMatchObject({ settled: 1, won: 0 });
});

test("a curator can replace a reported author's name", async () => {
    const { author, reader } = scene;
    await author.patch("/me", { displayName: "Sure Wins" });
    await reader.post(`${authorUrl(author)}/report`, { reason: "misleading" });
    expect(await caseOf(author.user)).toMatchObject({ post: null, author: { displayName: "Sure Wins" } });
    await rule(author.user, "remove");
    expect((await reader.get(authorUrl(author))).body.displayName).toMatch(/^\w+ \d{4}$/);
    expect(await caseOf(author.user)).toBeUndefined();
});

test("a block hides both people from each other and ends their follows", async () => {
    const { author, reader, publish } = scene;
    const sides = [
        { viewer: reader, other: author, slip: await publish(author) },
        { viewer: author, other: reader, slip: await publish(reader) },
    ];
    for (const { viewer, other } of sides) await viewer.put(`${authorUrl(other)}/follow`);
    await reader.put(`${authorUrl(author)}/block`);
    await author.delete(`${authorUrl(reader)}/block`);

    for (const { viewer, other, slip } of sides) {
        expect(await feedIds(viewer)).not.toContain(slip.id);
        expect((await viewer.get(authorUrl(other))).status).toBe(404);
        expect((await viewer.put(`${authorUrl(other)}/follow`)).status).toBe(404);
        expect((await viewer.post(`/slips/${slip.id}/copy`)).status).toBe(404);
    }
    expect((await reader.get("/community/people")).body).toMatchObject({
        following: [],
        blocked: [{ id: author.user.id }],
    });
    expect((await author.get("/community/people")).body).toEqual({ following: [], blocked: [] });

    await reader.delete(`${authorUrl(author)}/block`);
    for (const { viewer, slip } of sides) expect(await feedIds(viewer)).toContain(slip.id);
});
