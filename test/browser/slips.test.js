import { expect, test } from "vitest";
import { openMatch, placeSlip } from "../../backend/test/support/slips.js";
import { event, events, lineup } from "../../backend/test/support/snapshots.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();

const corners = (count, fields) => ({ status: "live", events: events(count, "corner", "home"), ...fields });
const homeWin = { status: "ft", events: [event("goal", "home", 10)] };
const newMatches = (count) => Promise.all(Array.from({ length: count }, () => openMatch(app.api)));

/** A phone on the Slips tab of a new account that holds one slip. */
async function openWith(selections, terms, options) {
    const account = await app.api.signIn({ kind: "trial", language: options?.language });
    const slip = await placeSlip(account, selections, terms);
    const phone = await app.open({ account, path: "slips", ...options });
    const choose = (name, role = "button") => phone.page.getByRole(role, { name }).click();
    return { ...phone, slip, choose };
}

test("corners Over 9.5 turns won at the tenth corner, before full time", async () => {
    const [match, later] = await newMatches(2);
    await match.send(corners(9));
    const { page, see, audit } = await openWith([later.bet("result 1"), match.bet("corners over 9.5")]);
    await see("Deciding · 1 more corner");
    expect(await audit()).toEqual([]);

    await match.send(corners(10, { minute: 71 }));
    await see("10/9.5");
    await see("71'");
    expect(await page.getByRole("img", { name: "Won", exact: true }).count()).toBe(1);
});

test("a system 2/3 at odds 2, 2, 2 with a stake of 30 returns 40 when two win", async () => {
    const matches = await newMatches(3);
    const selections = matches.map((match) => match.bet("result 1"));
    const { tap, see, choose, audit } = await openWith(selections, { type: "system", systemK: 2, stake: 30 });
    await see("€120.00");
    await app.api.feed(matches[0].next(homeWin), matches[1].next(homeWin), matches[2].next({ status: "ft" }));
    await see("No open slips");
    await tap("Settled", "tab");
    await choose(/System 2\/3/);
    for (const text of [/^Partial$/, /^€40\.00$/, "+€10.00", "3 combinations"]) await see(text);
    expect(await audit()).toEqual([]);
});

test("announced stoppage shows on the slip card and in its detail", async () => {
    const [match] = await newMatches(1);
    await match.send(corners(3));
    const { see, choose, audit } = await openWith([match.bet("result 1")], {}, { language: "it", width: 320 });
    await see("60'");
    await match.send(corners(3, { minute: 90, stoppage: 4 }));
    await choose(/90' \+4/);
    await see("Elimina schedina");
    await see("90' +4");
    expect(await audit()).toEqual([]);
});

test("a penalty shows its badge and one notification, and none with the toggle off", async () => {
    const [match] = await newMatches(1);
    await match.send({ status: "live" });
    const phone = await openWith([match.bet("result 1")], {}, { permissions: ["notifications"] });
    const { page, see, tap, choose, account } = phone;
    await see("Result 1");
    // A headless browser has nowhere to show a notification.
    await page.evaluate(() => {
        window.shown = [];
        window.Notification = function (title, { body }) {
            window.shown.push(Object.assign(this, { text: `${title}: ${body}`, close() {} }));
        };
    });
    const shown = () => page.evaluate(() => window.shown.map(({ text }) => text));
    const newest = await placeSlip(account, [match.bet("corners over 0.5")]);
    await see("Open · 2");

    const awarded = event("penalty_awarded", "home", 60);
    const notified = `Penalty to ${match.home.name}: ${match.home.name} – ${match.away.name} · 60'`;
    await match.send({ status: "live", events: [awarded] });
    await see(/^Penalty$/);
    await expect.poll(shown).toEqual([notified]);
    await page.evaluate(() => window.shown[0].onclick());
    await page.waitForURL(`**/slip/${newest.id}`);

    await tap("Back");
    await tap("Profile", "tab");
    await choose(/Penalties/, "switch");
    await expect.poll(async () => (await account.get("/me")).body.penaltyNotif).toBe(false);
    const again = [awarded, event("penalty_missed", "home", 61), event("penalty_awarded", "away", 80)];
    await match.send({ status: "live", minute: 80, events: again });
    await match.send({ status: "live", minute: 81, events: [again, event("corner", "away", 81)] });
    await expect.poll(shown).toEqual([notified, "Slip won: Single · €20.00 returned"]);
});

test("offline, slips stay under a banner, survive a restart and catch up afterwards", async () => {
    const [match] = await newMatches(1);
    await match.send(corners(7));
    const { page, see, setOffline } = await openWith([match.bet("corners over 9.5")]);
    await see("7/9.5");
    await setOffline(true);
    await see(/^Offline · updated \d\d:\d\d$/);
    await match.send(corners(8));
    await setOffline(false);
    await see("8/9.5");

    await expect.poll(() => page.evaluate(() => localStorage.getItem("novanta.cache"))).toContain('"liveValue":8');
    await page.route(/\/slips\?/, (route) => route.abort());
    await page.reload();
    await see(/^No answer from Novanta · updated \d\d:\d\d$/);
    await see("8/9.5");
});

test("the owner settles a bet that we cannot follow, corrects the amount paid and deletes the slip", async () => {
    const tennis = { eventName: "Tennis final", market: "other", pick: "Three sets to one", odds: 3.2 };
    const { page, tap, see, choose, audit } = await openWith([tennis]);
    await choose(/Tennis final/);
    await tap("Set the result");
    expect(await audit()).toEqual([]);
    await tap("Won", "radio");
    await see("+€22.00");

    await choose(/Amount paid/);
    await page.getByLabel("Amount (EUR)").fill("31,50");
    await tap("Save");
    await see("+€21.50");

    await tap("Delete slip");
    await tap("Delete");
    await see("No slips yet – scan your first");
});

test("a void selection asks for the new bonus and the builder's new odds", async () => {
    const lineups = { home: lineup("h"), away: lineup("a") };
    const [match, other] = [await openMatch(app.api, { lineups }), await openMatch(app.api)];
    const builder = ["result X", "goals under 2.5", "scorer yes 1 h15"].map((text) =>
        match.bet(text, { group: "a", groupOdds: 4.5 }),
    );
    const { page, tap, see, choose, slip } = await openWith([...builder, other.bet("result 1")], { bonusAmount: 5 });
    await choose(/Multiple/);
    await app.api.feed(match.next({ status: "ft" }), other.next(homeWin));

    await tap("Enter the new bonus");
    await page.getByLabel("Amount (EUR)").fill("1");
    await tap("Save");
    await see(/^€21\.00$/);

    await tap("Enter the new odds");
    await page.getByLabel("Odds", { exact: true }).fill("2,60");
    await tap("Save");
    await see("3 selections");
    expect(await slip.read()).toMatchObject({ totalOdds: 5.2, returnAmount: 57 });
});

test("scrolling reaches a slip beyond the first page", async () => {
    const [match] = await newMatches(1);
    const account = await app.api.signIn({ kind: "free" });
    for (let stake = 1; stake <= 32; stake += 1) await placeSlip(account, [match.bet("result 1")], { stake });
    const { page, see } = await app.open({ account, path: "slips" });
    await see("Open · 32");
    await page.mouse.move(200, 400);
    const scrollToOldest = () => page.mouse.wheel(0, 3000).then(() => page.getByText(/^€1\.00 ·/).count());
    await expect.poll(scrollToOldest).toBe(1);
});
