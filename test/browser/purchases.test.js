import { startTestStore } from "@novanta/dev/billing/test-store.js";
import { expect, test } from "vitest";
import { createTestClock } from "../../backend/test/support/clock.js";
import { setUpApp } from "./support/suite.js";

const clock = createTestClock("2027-01-10T12:00:00Z");
const store = await startTestStore(clock);
const app = setUpApp({ clock, settings: store.settings, extend: store.extend });

const premiumUntil = async (account) => (await account.get("/me")).body.premiumUntil;
const notify = async (...event) => app.api.post("/billing/app-store/notifications", await store.notification(...event));

async function openPaywall() {
    const phone = await app.open({ kind: "free", path: "profile" });
    await phone.tap("See plans");
    return phone;
}

test("a cancelled or declined purchase changes nothing, and a paid one returns to where the user was", async () => {
    const { account, page, tap, see } = await openPaywall();
    await tap("Subscribe yearly");
    await tap("Cancel");
    await tap("Subscribe yearly");
    await tap("Decline the card");
    await see("The purchase didn't go through");
    expect(await premiumUntil(account)).toBeNull();

    await page.getByRole("radio", { name: /Monthly/ }).click();
    await tap("Subscribe monthly");
    await tap("Pay");
    await see("Premium is active");
    await page.waitForURL(/\/app\/profile$/);
    await see("Renews on 10 February 2027");
    expect(await premiumUntil(account)).toBe("2027-02-10T12:00:00.000Z");
});

test("a pending purchase starts Premium by itself once it is approved", async () => {
    const { account, tap, see } = await openPaywall();
    await tap("Subscribe yearly");
    await tap("Approve it later");
    await see("waiting for your payment to be approved");
    expect(await premiumUntil(account)).toBeNull();
    await see("Renews on 10 January 2028");
});

test("a payment that did not reach the backend is reported again without paying again", async () => {
    const { page, tap, see } = await openPaywall();
    await page.route("**/billing/purchases", (route) => route.abort(), { times: 1 });
    await tap("Subscribe yearly");
    await tap("Pay");
    await tap("Try again");
    await see("Renews on 10 January 2028");
});

test("a subscription can be restored to another account only once its owner is deleted", async () => {
    const { account: buyer, page, visit, tap, see } = await openPaywall();
    await tap("Restore purchases");
    await see("no active subscription");
    await tap("Subscribe yearly");
    await tap("Pay");
    await see("Premium is active");

    const successor = await app.api.signIn({ kind: "free" });
    await page.addInitScript((token) => {
        localStorage.removeItem("novanta.cache");
        localStorage.setItem("novanta.token", token);
    }, successor.token);
    await visit("premium");
    await tap("Restore purchases");
    await see("belongs to another Novanta account");

    await buyer.delete("/me");
    await tap("Restore purchases");
    await see("Premium is active");
    expect(await premiumUntil(successor)).toBe("2028-01-10T12:00:00.000Z");
});

test("Premium starts with the store's word and ends with a refund, in an open app", async () => {
    const { account, see } = await app.open({ kind: "free", path: "profile" });
    await see("3/3");
    const id = store.charge({ accountId: account.user.id });
    await notify("SUBSCRIBED", id);
    await see("15/15");

    store.subscriptions.get(id).transaction.revocationDate = clock.now().getTime();
    await notify("REFUND", id);
    await see("Free plan");
    expect((await account.get("/me")).body.premium).toBe(false);
});

test("a trial ends on time in an open app", async () => {
    const account = await app.api.signIn({ kind: "trial" });
    clock.advance({ days: 14, seconds: -2 });
    const { see } = await app.open({ account, path: "profile" });
    await see("1 day left");
    clock.advance({ seconds: 2 });
    await see("Free plan");
});
