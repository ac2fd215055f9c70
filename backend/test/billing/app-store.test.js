import { startAppStore } from "@novanta/dev/billing/app-store.js";
import { createSigner } from "@novanta/dev/billing/signer.js";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { openStores } from "../../src/services/billing/billing.js";
import { startTestApi } from "../support/api.js";
import { createTestClock } from "../support/clock.js";

const on = (day) => `2027-${day}T00:00:00.000Z`;
const clock = createTestClock(on("04-01"));
let apple;
let api;

beforeAll(async () => {
    apple = await startAppStore(clock);
    api = await startTestApi({ clock, settings: { ...apple.settings, LOG_LEVEL: "silent" } });
});
beforeEach(() => {
    clock.set(on("04-01"));
    apple.outage.active = false;
});
afterAll(() => api.close().then(apple.close));

const claim = (client, receipt) => client.post("/billing/purchases", receipt);
const deliver = (notification) => api.post("/billing/app-store/notifications", notification);
const notify = async (...event) => deliver(await apple.notification(...event));
const profileOf = async (client) => (await client.get("/me")).body;
const premiumUntil = async (client) => (await profileOf(client)).premiumUntil;
const amend = (id, part, fields) => Object.assign(apple.subscriptions.get(id)[part], fields);

async function subscriber(order) {
    const client = await api.signIn({ kind: "free" });
    const id = apple.charge({ accountId: client.user.id, ...order });
    const receipt = await apple.receipt(id);
    return { client, id, receipt, answer: await claim(client, receipt) };
}

function refund(id, day) {
    clock.set(on(day));
    amend(id, "transaction", { revocationDate: clock.now().getTime() });
    return apple.notification("REFUND", id);
}

describe("a purchase", () => {
    test("gives Premium until it expires, and leaves the trial alone", async () => {
        const { client, answer } = await subscriber();
        expect(answer.body).toEqual({ status: "active" });
        expect(await profileOf(client)).toMatchObject({
            premium: true,
            plan: "paid",
            premiumUntil: on("05-01"),
            trialEndsAt: client.user.trialEndsAt.toISOString(),
            subscription: { store: "app_store", period: "monthly", renews: true },
        });
    });

    test("reaches an open app that never reported it", async () => {
        const client = await api.signIn({ kind: "free" });
        const socket = await api.openSocket(client.token);
        await notify("SUBSCRIBED", apple.charge({ accountId: client.user.id.toUpperCase() }));
        await expect.poll(() => socket.received("profile")).toHaveLength(1);
        expect(await premiumUntil(client)).toBe(on("05-01"));
    });

    test("is granted while Apple is down, and checked once Apple is back", async () => {
        apple.outage.active = true;
        const { client, id } = await subscriber();
        expect(await premiumUntil(client)).toBe(on("05-01"));

        apple.outage.active = false;
        await refund(id, "04-01");
        clock.advance({ minutes: 10 });
        await api.ctx.jobs.run("subscriptions");
        expect(await premiumUntil(client)).toBe(on("04-01"));
    });

    test.each([
        { bundleId: "another.app" },
        { productId: "coins" },
        { environment: "Sandbox" },
        { environment: "Xcode" },
    ])("with %j changes nothing", async (fields) => {
        const { client, answer } = await subscriber(fields);
        expect([answer.body.reason, await premiumUntil(client)]).toEqual(["purchase_not_ours", null]);
    });

    test("that someone else signed changes nothing", async () => {
        const client = await api.signIn({ kind: "free" });
        const { transaction } = apple.subscriptions.get(apple.charge());
        const receipt = await (await createSigner()).sign({ ...transaction, signedDate: transaction.purchaseDate });
        expect((await claim(client, { store: "app_store", receipt })).body.reason).toBe("purchase_invalid");
        expect((await deliver({ signedPayload: receipt })).body.reason).toBe("purchase_invalid");
        expect(await premiumUntil(client)).toBeNull();
    });
});

describe("a subscription's owner", () => {
    test("is the account that it was bought for", async () => {
        const [buyer, other] = [await api.signIn({ kind: "free" }), await api.signIn({ kind: "free" })];
        const receipt = await apple.receipt(apple.charge({ accountId: buyer.user.id }));
        expect(await claim(other, receipt)).toMatchObject({ status: 409, body: { reason: "purchase_taken" } });
        expect([await premiumUntil(buyer), await premiumUntil(other)]).toEqual([on("05-01"), null]);
    });

    test("frees it for a restore by deleting the account, and renewals follow it", async () => {
        const { client, id, receipt } = await subscriber();
        await client.delete("/me");
        const successor = await api.signIn({ kind: "free" });
        expect((await claim(successor, receipt)).body.status).toBe("active");

        clock.set(on("05-01"));
        await notify("DID_RENEW", apple.charge({ id }));
        expect(await premiumUntil(successor)).toBe(on("06-01"));
    });

    test("changes when the same Apple ID pays again for another account", async () => {
        const { client: first, id, receipt } = await subscriber();
        const oldNotification = await apple.notification("SUBSCRIBED", id);
        clock.set(on("07-01"));
        const { client: second } = await subscriber({ id });
        await deliver(oldNotification);

        expect((await claim(first, receipt)).status).toBe(409);
        expect([await premiumUntil(first), await premiumUntil(second)]).toEqual([null, on("08-01")]);
    });
});

describe("the paid period", () => {
    test("moves once for a renewal that is delivered three times", async () => {
        const { client, id } = await subscriber();
        clock.set(on("05-01"));
        const renewal = await apple.notification("DID_RENEW", apple.charge({ id }));
        const answers = await Promise.all([renewal, renewal, renewal].map(deliver));
        expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
        expect(await premiumUntil(client)).toBe(on("06-01"));
    });

    test("moves for a renewal whose notification is lost", async () => {
        const { client, id } = await subscriber();
        clock.set(on("05-01"));
        apple.charge({ id });
        await api.ctx.jobs.run("subscriptions");
        expect(await premiumUntil(client)).toBe(on("06-01"));
    });

    test("runs to its end after renewal is switched off", async () => {
        const { client, id } = await subscriber();
        clock.set(on("04-10"));
        amend(id, "renewal", { autoRenewStatus: 0 });
        await notify("DID_CHANGE_RENEWAL_STATUS", id);
        expect(await profileOf(client)).toMatchObject({ premiumUntil: on("05-01"), subscription: { renews: false } });
        clock.set(on("05-01"));
        expect(await profileOf(client)).toMatchObject({ premium: false, plan: "free" });
    });

    test("covers a grace period, which a receipt alone does not take away", async () => {
        const { client, id } = await subscriber();
        clock.set(on("05-01"));
        amend(id, "renewal", { gracePeriodExpiresDate: Date.parse(on("05-17")) });
        await notify("DID_FAIL_TO_RENEW", id);

        clock.set(on("05-03"));
        apple.outage.active = true;
        await claim(client, await apple.receipt(id));
        expect(await premiumUntil(client)).toBe(on("05-17"));
    });

    test("is that of the new plan after a change, even a shorter one", async () => {
        const { client, id } = await subscriber({ period: "yearly" });
        clock.set(on("04-10"));
        await notify("DID_CHANGE_RENEWAL_PREF", apple.charge({ id, period: "monthly" }));
        expect(await premiumUntil(client)).toBe(on("05-10"));
    });

    test("ends with a refund, and returns when the refund is reversed", async () => {
        const { client, id } = await subscriber();
        await deliver(await refund(id, "04-10"));
        expect(await profileOf(client)).toMatchObject({ premium: false, premiumUntil: on("04-10") });

        clock.set(on("04-12"));
        amend(id, "transaction", { revocationDate: undefined });
        await notify("REFUND_REVERSED", id);
        expect(await premiumUntil(client)).toBe(on("05-01"));
    });

    test("is not revived by a receipt from before the refund, even on a new account with Apple down", async () => {
        const { client, id, receipt } = await subscriber();
        await deliver(await refund(id, "04-10"));
        await client.delete("/me");
        apple.outage.active = true;
        expect((await claim(await api.signIn({ kind: "free" }), receipt)).body.status).toBe("ended");
    });

    test("is the same in whatever order the notifications arrive", async () => {
        const orders = fc.shuffledSubarray([0, 0, 1, 2, 2, 3], { minLength: 6 });
        const endsAtTheRefund = fc.asyncProperty(orders, async (order) => {
            clock.set(on("04-01"));
            const client = await api.signIn({ kind: "free" });
            const id = apple.charge({ accountId: client.user.id });
            const history = [await apple.notification("SUBSCRIBED", id)];
            for (const [day, period] of [
                ["05-01", "monthly"],
                ["05-10", "yearly"],
            ]) {
                clock.set(on(day));
                history.push(await apple.notification("DID_RENEW", apple.charge({ id, period })));
            }
            history.push(await refund(id, "05-20"));

            for (const index of order) await deliver(history[index]);
            expect(await premiumUntil(client)).toBe(on("05-20"));
        });
        await fc.assert(endsAtTheRefund, { seed: 90, numRuns: 8 });
    });

    test("is untouched by a test notification, or one for another app", async () => {
        const { client, id } = await subscriber();
        await refund(id, "04-10");
        expect((await notify("TEST")).status).toBe(200);
        expect((await notify("REFUND", id, { appAppleId: 1 })).status).toBe(200);
        expect(await premiumUntil(client)).toBe(on("05-01"));
    });
});

describe("settings", () => {
    const storesWith = (changes) => openStores({ ...api.ctx, config: { ...api.ctx.config, ...changes } });

    test("leave a store off unless they name it", async () => {
        const answer = await claim(await api.signIn(), { store: "google_play", receipt: "token" });
        expect(answer).toMatchObject({ status: 404, body: { reason: "purchases_unavailable" } });
    });

    test("for half a store stop the start", async () => {
        await expect(storesWith({ APP_STORE_KEY_ID: undefined })).rejects.toThrow("APP_STORE_KEY_ID is missing");
    });

    test("can allow the sandbox, where App Review buys", async () => {
        const stores = await storesWith({ ACCEPT_TEST_PURCHASES: true });
        const { receipt } = await apple.receipt(apple.charge({ environment: "Sandbox" }));
        expect(await stores.app_store.readReceipt(receipt)).toMatchObject({
            sandbox: true,
            endsAt: new Date(on("05-01")),
        });
    });
});
