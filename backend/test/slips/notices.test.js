import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { onPostgres, startTestApi } from "../support/api.js";
import { openMatch, placeSlip } from "../support/slips.js";
import { event } from "../support/snapshots.js";

let api, me, socket, match;
beforeAll(async () => (api = await startTestApi()));
afterAll(() => api.close());
beforeEach(async () => {
    [me, match] = [await api.signIn(), await openMatch(api)];
    socket = await api.openSocket(me.token);
});

const awarded = event("penalty_awarded", "home", 58, { id: "first" });
const another = event("penalty_awarded", "away", 63, { id: "second" });
const play = (...events) => match.send({ status: "live", events });
const heard = (name, from = socket) => expect.poll(() => from.received(name), { timeout: 10_000 });

test("owners hear which of their slips a match moved, and when one settles", async () => {
    const moved = await placeSlip(me, [match.bet("corners over 0.5")]);
    await placeSlip(me, [match.bet("corners_2h over 0.5")]);
    await match.send({ status: "live", period: 1, minute: 9, events: [event("corner", "home", 9)] });
    await heard("slips").toContainEqual({ ids: [moved.id], matchIds: [match.id] });
    await heard("settled").toEqual([
        { slipId: moved.id, type: "single", status: "won", returnAmount: 20, currency: "EUR" },
    ]);
});

test("each penalty is announced once, whatever the feed does with it afterwards", async () => {
    await placeSlip(me, [match.bet("result 1"), match.bet("btts yes")]);
    const newest = await placeSlip(me, [match.bet("other", { pick: "Rigore sì" })]);
    await play(awarded);
    await play(awarded);
    await play({ ...awarded, id: "renumbered" });
    const scored = event("goal", "home", 60, { id: "goal", penalty: true });
    await play(scored);
    await play(scored, another);
    await heard("penalty").toMatchObject([
        { slipId: newest.id, home: match.home.name, away: match.away.name, minute: 58, result: "pending" },
        { minute: 63, side: "away" },
    ]);
});

test("nothing is announced with the toggles off, for a closed slip, or from before the slip", async () => {
    const [muted, closed] = [await api.signIn(), await api.signIn()];
    await muted.patch("/me", { penaltyNotif: false, settledNotif: false });
    await play(awarded);
    const slips = await Promise.all([me, muted, closed].map((client) => placeSlip(client, [match.bet("result X")])));
    await closed.post(`/slips/${slips[2].id}/cash-out`, { amount: 5 });
    const silent = [await api.openSocket(muted.token), await api.openSocket(closed.token)];

    await play(awarded, another);
    await heard("penalty").toMatchObject([{ minute: 63 }]);
    await match.send({ status: "ft" });
    await heard("settled").toHaveLength(1);
    // An answer on a socket comes after all that was sent to it before.
    await Promise.all(silent.map((other) => other.emitWithAck("watch", [])));
    expect(silent.flatMap((other) => [...other.received("penalty"), ...other.received("settled")])).toEqual([]);
});

test.runIf(onPostgres)("another instance announces each penalty once, and none from before it started", async () => {
    await placeSlip(me, [match.bet("result X")]);
    await play(awarded);
    const sibling = await api.startSibling();
    const elsewhere = await sibling.openSocket(me.token);
    await sibling.feed(match.next({ status: "live", events: [awarded] }));
    await play(awarded, another);
    await heard("penalty", elsewhere).toMatchObject([{ minute: 63 }]);
    await match.send({ status: "ft" });
    await heard("settled", elsewhere).toHaveLength(1);
    expect([socket, elsewhere].map((each) => each.received("penalty").length)).toEqual([2, 1]);
});
