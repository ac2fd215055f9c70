import { beforeAll, expect, test } from "vitest";
import { event, snapshot } from "../../backend/test/support/snapshots.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();

const club = (name) => ({ id: name.toLowerCase(), name });
const albion = { id: "albion", name: "Albion League", country: "GB-ENG" };
const fixture = (home, away, kickoff) =>
    snapshot({ id: home, league: albion, home: club(home), away: club(away), kickoff });
const derby = (fields) => snapshot({ status: "live", kickoff: "2027-01-10T10:30:00Z", ...fields });
const countOf = (page, text) =>
    expect.poll(() => page.getByText(text, { exact: true }).filter({ visible: true }).count());

beforeAll(() =>
    app.api.feed(
        derby(),
        fixture("Northgate", "Ashford", "2027-01-10T19:45:00Z"),
        fixture("Kingsmere", "Harwick", "2027-01-10T23:30:00Z"),
        fixture("Oakham", "Redcliff", "2027-03-28T21:30:00Z"),
    ),
);

test("a guest sees stoppage time and a penalty arrive without reloading", async () => {
    const { page, see, audit } = await app.open();
    await see("60'");
    const awarded = event("penalty_awarded", "home", 90);
    await app.api.feed(derby({ minute: 90, stoppage: 4, events: [awarded] }));
    await see("90' +4");
    await countOf(page, "Penalty").toBe(1);
    expect(await audit()).toEqual([]);

    await app.api.feed(derby({ minute: 90, stoppage: 4, events: [awarded, event("penalty_cancelled", "home", 90)] }));
    await see("VAR · no penalty");
});

test("in airplane mode the matches stay under a banner, and catch up afterwards", async () => {
    const { page, see, setOffline } = await app.open();
    await see("Inter");
    await setOffline(true);
    await see(/^Offline · updated \d\d:\d\d$/);
    await app.api.feed(derby({ minute: 77 }));
    await see("Northgate");

    await setOffline(false);
    await see("77'");
    await countOf(page, /updated/).toBe(0);
});

test("the cached day survives a restart while the backend is unreachable", async () => {
    const { page, see } = await app.open();
    await expect.poll(() => page.evaluate(() => localStorage.getItem("novanta.cache") ?? "")).toContain("Northgate");
    await page.route(/\/(matches|status)\b/, (route) => route.abort());
    await page.reload();
    await see("Northgate");
    await see(/^No answer from Novanta · updated \d\d:\d\d$/);
});

test("the league filter is remembered", async () => {
    const { page, tap, see, audit } = await app.open({ language: "it", width: 320 });
    await tap("Campionati");
    await page.getByRole("searchbox").fill("inghil");
    await countOf(page, "Italia").toBe(0);
    await tap(/Albion League/, "checkbox");
    expect(await audit()).toEqual([]);
    await tap("Fatto");

    await page.reload();
    await see("Northgate");
    await see("1 campionato");
    await countOf(page, "Inter").toBe(0);
});

test("the month marks the user's slips, and a match late on the day the clocks change stays on that day", async () => {
    const account = await app.api.signIn({ language: "it" });
    await account.post("/slips", {
        type: "single",
        stake: 5,
        selections: [{ matchId: "Oakham", market: "result", pick: "1", odds: 2 }],
    });
    const { tap, see, audit } = await app.open({ account, language: "it" });
    await tap("Calendario");
    await tap("Mese successivo");
    await tap("Mese successivo");
    await see("Marzo 2027");
    expect(await audit()).toEqual([]);

    await tap("Dom 28 marzo, 1 partita, In schedina");
    await tap("In schedina");
    await see("Oakham");
    await see("23:30");
});

test("a phone in New York lists a match once, on its Rome day, at its own time", async () => {
    const { page, tap, see } = await app.open({ timeZone: "America/New_York" });
    await see("14:45");
    await countOf(page, "Kingsmere").toBe(0);
    await tap("Mon 11 January");
    await expect.poll(() => page.getByRole("button", { name: /Kingsmere/ }).innerText()).toMatch(/18:30\s+10 Jan/);
});

test("a session ended elsewhere signs the phone out and empties its cache", async () => {
    const { page, account } = await app.open({ kind: "trial" });
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain(account.user.email);

    await account.post("/auth/sign-out");
    await page.getByRole("button", { name: "Your account" }).waitFor();
    expect(await stored()).not.toContain(account.user.email);
    expect(await stored()).not.toContain(account.token);
});

test("at midnight in Rome, today moves on", async () => {
    app.api.clock.set("2027-01-10T22:50:00Z");
    const { page, see } = await app.open();
    await page.clock.install();
    await page.reload();
    await see("Northgate");

    app.api.clock.advance({ minutes: 11 });
    await page.clock.fastForward("11:00");
    await see("Kingsmere");
    expect(await page.getByRole("button", { name: "Today 11 January", pressed: true }).count()).toBe(1);
});
