import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { onPostgres, startTestApi } from "../support/api.js";
import { createTestClock } from "../support/clock.js";
import { startGooglePlay } from "./google-play-mock.js";

const [APRIL, MAY, JUNE] = ["04", "05", "06"].map((month) => `2027-${month}-01T00:00:00.000Z`);
const NEXT_YEAR = "2028-04-01T00:00:00.000Z";
const clock = createTestClock(APRIL);
let play;
let api;

beforeAll(async () => {
    play = await startGooglePlay(clock);
    api = await startTestApi({ clock, settings: { ...play.settings, LOG_LEVEL: "silent" } });
});
beforeEach(() => {
    clock.set(APRIL);
    Object.assign(play.outage, { GET: false, POST: false });
});
afterAll(() => api.close().then(play.close));

const claim = (client, receipt) => client.post("/billing/purchases", { store: "google_play", receipt });
const profileOf = async (client) => (await client.get("/me")).body;
const push = async (...message) => api.post("/billing/google-play/notifications", ...(await play.push(...message)));
const changed = (purchaseToken) => ({ subscriptionNotification: { purchaseToken } });
const isAcknowledged = (token) => play.purchases.get(token).acknowledgementState.endsWith("_ACKNOWLEDGED");

async function subscriber(fields) {
    const client = await api.signIn({ kind: "free" });
    const token = play.put({ until: MAY, accountId: client.user.id, ...fields });
    return { client, token, answer: await claim(client, token) };
}

describe("a purchase", () => {
    test("gives Premium until it expires, and is acknowledged", async () => {
        const { client, token, answer } = await subscriber();
        expect(answer.body).toEqual({ status: "active" });
        expect(await profileOf(client)).toMatchObject({
            premium: true,
            premiumUntil: MAY,
            subscription: { store: "google_play", period: "monthly", renews: true },
        });
        expect(isAcknowledged(token)).toBe(true);
    });

    test("is granted when its acknowledgement fails, and any instance retries until it succeeds", async () => {
        play.outage.POST = true;
        const { client, token } = await subscriber();
        clock.advance({ minutes: 10 });
        await api.ctx.jobs.run("subscriptions");
        expect([(await profileOf(client)).premium, isAcknowledged(token)]).toEqual([true, false]);

        play.outage.POST = false;
        clock.advance({ minutes: 10 });
        const restarted = onPostgres ? await api.startSibling() : api;
        await restarted.ctx.jobs.run("subscriptions");
        expect(isAcknowledged(token)).toBe(true);
    });

    test("gives nothing while it is pending, and Premium once it is paid", async () => {
        const { client, token, answer } = await subscriber({ status: "PENDING", accountId: undefined });
        expect([answer.body.status, (await profileOf(client)).premiumUntil, isAcknowledged(token)]).toEqual([
            "pending",
            null,
            false,
        ]);

        await push(changed(play.put({ token, until: MAY })));
        expect([(await profileOf(client)).premiumUntil, isAcknowledged(token)]).toEqual([MAY, true]);
    });

    test.each([
        ["a test purchase", { testPurchase: {} }],
        ["another product", { lineItems: [{ productId: "coins", expiryTime: MAY }] }],
    ])("is refused when it is %s", async (_name, fields) => {
        const { client, answer } = await subscriber(fields);
        expect([answer.body.reason, (await profileOf(client)).premiumUntil]).toEqual(["purchase_not_ours", null]);
    });

    test.each(["made-up", "..", "a/../../voidedpurchases"])("is refused with the token %s", async (token) => {
        expect((await claim(await api.signIn(), token)).status).toBe(400);
    });

    test("belongs to one account, even when ten claim it at once", async () => {
        const token = play.put({ until: MAY });
        const clients = await Promise.all(Array.from({ length: 10 }, () => api.signIn({ kind: "free" })));
        const answers = await Promise.all(clients.map((client) => claim(client, token)));
        expect(answers.filter(({ body }) => body.reason === "purchase_taken")).toHaveLength(9);
        expect((await Promise.all(clients.map(profileOf))).filter(({ premium }) => premium)).toHaveLength(1);
    });

    test("is not acknowledged while no account has it", async () => {
        const token = play.put({ until: MAY, accountId: "not one of ours" });
        expect((await push(changed(token))).status).toBe(200);
        expect(isAcknowledged(token)).toBe(false);
    });
});

describe("a notification", () => {
    test.each([
        ["ACTIVE", JUNE, JUNE],
        ["IN_GRACE_PERIOD", JUNE, JUNE],
        ["CANCELED", MAY, MAY],
        ["ON_HOLD", MAY, APRIL],
        ["PAUSED", MAY, APRIL],
        ["EXPIRED", MAY, APRIL],
        ["SOMETHING_NEW", JUNE, MAY],
    ])("of the state %s until %s leaves Premium until %s", async (status, until, premiumUntil) => {
        const { client, token } = await subscriber();
        play.put({ token, status, until });
        await Promise.all([push(changed(token)), push(changed(token))]);
        expect(await profileOf(client)).toMatchObject({ premiumUntil });
    });

    test("is to be sent again, and changes nothing, while Play is down", async () => {
        const { client, token } = await subscriber();
        play.outage.GET = true;
        expect((await push(changed(token))).status).toBe(503);
        expect((await claim(client, token)).body.reason).toBe("store_unavailable");
        expect((await profileOf(client)).premiumUntil).toBe(MAY);
    });

    test.each([
        { aud: "another-service" },
        { email: "someone@else.example" },
        { email_verified: false },
        { iss: "https://else.example" },
        { exp: 1 },
    ])("is refused when its token has %j", async (claims) =>
        expect((await push({}, claims)).body.reason).toBe("purchase_invalid"),
    );

    test("is refused without Google's signature", async () => {
        const [body] = await play.push({});
        expect((await api.post("/billing/google-play/notifications", body)).body.reason).toBe("purchase_invalid");
        expect((await push({}, {}, play.strangersKey)).body.reason).toBe("purchase_invalid");
    });

    test("is taken and ignored when it is a test, or for another app", async () => {
        const { client, token } = await subscriber();
        play.put({ token, until: JUNE });
        expect((await push({ testNotification: {} })).status).toBe(200);
        expect((await push({ ...changed(token), packageName: "another.app" })).status).toBe(200);
        expect((await profileOf(client)).premiumUntil).toBe(MAY);
    });
});

test("a change of plan retires the old token for good, once it is paid", async () => {
    const { client, token: yearly } = await subscriber({ period: "yearly", until: NEXT_YEAR });
    const monthly = play.put({ status: "PENDING", linkedPurchaseToken: yearly });
    await push(changed(monthly));
    expect((await profileOf(client)).premiumUntil).toBe(NEXT_YEAR);

    await push(changed(play.put({ token: monthly, until: MAY })));
    await claim(client, yearly);
    expect(await profileOf(client)).toMatchObject({ premiumUntil: MAY, subscription: { period: "monthly" } });
});

describe("a voided order", () => {
    const order = (purchaseToken, number) => ({ purchaseToken, orderId: `GPA.${purchaseToken}..${number}` });

    test("ends Premium until the next paid renewal, unless it is an older one", async () => {
        const { client, token } = await subscriber({ order: 1 });
        await push({ voidedPurchaseNotification: order(token, 0) });
        expect((await profileOf(client)).premium).toBe(true);

        await push({ voidedPurchaseNotification: order(token, 1) });
        expect((await claim(client, token)).body.status).toBe("ended");

        await push(changed(play.put({ token, until: JUNE, order: 2 })));
        expect((await profileOf(client)).premiumUntil).toBe(JUNE);
    });

    test("is found in the daily list when its notification is lost", async () => {
        const subscribers = [await subscriber(), await subscriber()];
        play.voided.push(order("long-gone", 0), ...subscribers.map(({ token }) => order(token, 0)));
        await api.ctx.jobs.run("voided-orders");
        for (const { client } of subscribers) expect((await profileOf(client)).premium).toBe(false);
    });
});
