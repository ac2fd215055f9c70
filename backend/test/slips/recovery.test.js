import { snapshotSchema } from "@novanta/rules/match/snapshot.js";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { commitSnapshots } from "../../src/services/feed/store.js";
import { onPostgres, startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";
import { event, events } from "../support/snapshots.js";

let api, other, me;
beforeAll(async () => {
    api = await startTestApi();
    other = onPostgres ? await api.startSibling() : api;
    me = await api.signIn();
});
afterAll(() => api.close());

const HOME_WIN = { status: "ft", score: [1, 0] };
const several = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));

async function statusesOn({ id }) {
    const { items } = (await me.get(`/slips?matchId=${id}`)).body;
    return [...new Set(items.map(({ status }) => status))];
}

test("a snapshot stored just before a crash is settled by the sweep that runs at start", async () => {
    const match = await openMatch(api);
    await placeSlip(me, [match.bet("result 1")]);
    await commitSnapshots(api.ctx, [snapshotSchema.parse(match.next(HOME_WIN))], "feed");
    await (onPostgres ? api.startSibling() : api.ctx.jobs.run("settlement sweep"));
    await expect.poll(() => statusesOn(match), { timeout: 5_000 }).toEqual(["won"]);
});

test("two matches that end together settle every slip that they share", async () => {
    const [first, second] = [await openMatch(api), await openMatch(api)];
    await several(15, () => placeSlip(me, [first.bet("result 1"), second.bet("result 1")]));
    await Promise.all([api.feed(first.next(HOME_WIN)), other.feed(second.next(HOME_WIN))]);
    expect(await statusesOn(first)).toEqual(["won"]);
});

test("slips saved while their match is being settled are settled too", async () => {
    const match = await openMatch(api);
    await several(20, (index) =>
        index === 10
            ? other.feed(match.next(HOME_WIN))
            : placeSlip(me, [match.bet(`goals under ${1.5 + (index % 7)}`)]),
    );
    expect(await statusesOn(match)).toEqual(["won"]);
});

test("snapshots repeated or reordered end in the same result", async () => {
    const story = [
        { status: "ht", events: events(3, "corner", "home") },
        { status: "live", events: [events(3, "corner", "home"), event("goal", "away", 50)] },
        { status: "live", events: events(2, "corner", "home") },
        { status: "ft", events: [events(2, "corner", "home"), event("goal", "home", 88)] },
    ];
    const orders = fc.shuffledSubarray([0, 1, 1, 2, 3, 3], { minLength: 6 });
    const property = fc.asyncProperty(orders, async (order) => {
        const match = await openMatch(api);
        const slip = await placeSlip(me, [match.bet("result 1"), match.bet("corners_1h under 2.5")]);
        const snapshots = story.map(match.next);
        for (const index of order) await api.feed(snapshots[index]);
        expect(await slip.read()).toMatchObject({ status: "won", returnAmount: 40 });
    });
    await fc.assert(property, { seed: 90, numRuns: 8 });
});
