import { startTestStore } from "@novanta/dev/billing/test-store.js";
import { beforeAll, expect, test } from "vitest";
import { fixture, smallSeason } from "../../backend/test/stats/league.js";
import { createTestClock } from "../../backend/test/support/clock.js";
import { event, lineup } from "../../backend/test/support/snapshots.js";
import { requestSignInCode } from "./support/sign-in.js";
import { setUpApp } from "./support/suite.js";

const clock = createTestClock("2027-01-10T12:00:00Z");
const store = await startTestStore(clock);
const app = setUpApp({ clock, settings: store.settings, extend: store.extend });

const VISITORS = ["bari", "como", "empoli", "genoa", "lecce", "monza"];
const lineups = { home: lineup("inter"), away: lineup("milan") };

beforeAll(() =>
    app.api.feed(
        ...smallSeason(),
        fixture("derby", "inter", "milan", { lineups, kickoff: "2027-01-11T19:45:00Z" }),
        fixture("debut", "pisa", "siena"),
        ...VISITORS.map((id, index) => fixture(id, "roma", id, { kickoff: `2027-01-10T${13 + index}:00:00Z` })),
    ),
);

const unlockedBy = async (account) => (await account.get("/me")).body.usage.unlockedMatchIds;
const button = (page, name) => page.getByRole("button", { name }).first();
const leftEdgeOfTab = async (page) => (await page.getByRole("tabpanel").boundingBox()).x;
const inPlay = (id, home, away, fields) =>
    fixture(id, home, away, { status: "live", kickoff: "2027-01-10T10:30:00Z", ...fields });

test("a free account opens five analyses, the sixth shows the paywall, and the first opens again", async () => {
    const { account, page, tap, see } = await app.open({ kind: "free", path: "analysis", height: 1300 });
    const open = (visitor) => button(page, visitor).click();

    for (const [index, visitor] of VISITORS.slice(0, 5).entries()) {
        await open(visitor);
        await see("The reading");
        await see(`${4 - index} of 5 free left today`);
        await tap("Back");
    }
    await open("monza");
    await see("Subscribe yearly");
    await tap("Close");
    await see("You have opened today's 5 free matches");
    await tap("Back");

    await open("bari");
    await see("The reading");
    expect(await unlockedBy(account)).toEqual(VISITORS.slice(0, 5));

    await tap("Back");
    await open("monza");
    await tap("Subscribe yearly");
    await tap("Pay");
    await see("Corners Over 9.5");
    await page.waitForURL(/match\/monza/);
});

test("a swipe, or a match with nothing to compare, spends nothing, and a tap on the tab spends one", async () => {
    const { account, page, tap, see, visit, audit } = await app.open({ kind: "free", path: "match/debut" });
    await tap("Analysis", "tab");
    await see("Nothing to compare yet");

    await visit("match/derby?tab=lineups");
    await button(page, "inter9").hover();
    await page.mouse.wheel(390, 0);
    await page.getByRole("tab", { name: "Analysis", selected: true }).waitFor();
    await button(page, "Open this analysis").waitFor();
    expect(await audit()).toEqual([]);
    expect(await unlockedBy(account)).toEqual([]);

    await tap("Analysis", "tab");
    await see("The reading");
    expect(await unlockedBy(account)).toEqual(["derby"]);
});

test("a guest who signs in from an analysis comes back to it", async () => {
    const phone = await app.open({ path: "match/derby" });
    const email = "ospite@novanta.example";
    await phone.tap("Analysis", "tab");
    await phone.tap("Sign in");
    await requestSignInCode(phone, email);
    await phone.page.getByLabel("Code from the e-mail").fill(app.api.inbox.lastCodeFor(email));
    await phone.page.getByRole("heading", { name: "The reading" }).waitFor();
    await expect.poll(() => leftEdgeOfTab(phone.page)).toBe(0);
});

test("announced stoppage shows in Match detail", async () => {
    await app.api.feed(inPlay("late", "parma", "udinese", { minute: 89 }));
    const { see, audit } = await app.open({ path: "match/late" });
    await see("89'");
    await app.api.feed(inPlay("late", "parma", "udinese", { minute: 90, stoppage: 4 }));
    await see("90' +4");
    expect(await audit()).toEqual([]);
});

test("scorers keep their place as goals and a penalty follow", async () => {
    const goal = (side, minute, playerId) => event("goal", side, minute, { playerId });
    const play = (events) =>
        app.api.feed(inPlay("open", "torino", "napoli", { lineups: { home: lineup("t"), away: lineup("n") }, events }));
    const early = [goal("home", 10, "t9"), goal("away", 20, "n9"), goal("home", 30, "t8")];
    await play(early);
    const { page, see } = await app.open({ path: "match/open" });
    const places = () => Promise.all(["t9", "n9", "t8"].map((id) => button(page, `Player ${id}`).boundingBox()));
    await see("Scorers");
    const before = await places();

    await play([...early, goal("home", 50, "t8"), goal("away", 55, "n7"), event("penalty_awarded", "home", 60)]);
    await see("30', 50'");
    expect(await places()).toEqual(before);
});

test("a name in the line-up opens the player, then his team, and Back returns to the line-ups", async () => {
    const { page, tap, see, audit } = await app.open({ kind: "trial", path: "match/derby" });
    await tap("Line-ups", "tab");
    expect(await audit()).toEqual([]);
    await button(page, "inter9").click();
    await see("Against his role");
    await see("in 5 of the last 6");
    expect(await audit()).toEqual([]);

    await tap("Inter");
    await see("Against the league");
    expect(await audit()).toEqual([]);
    await tap("Back");
    await tap("Back");
    await page.getByRole("tab", { name: "Line-ups", selected: true }).waitFor();
    await expect.poll(() => leftEdgeOfTab(page)).toBe(0);
});

test("a match shows the user's selections on it, and none of the slip's others", async () => {
    const account = await app.api.signIn({ kind: "free" });
    const over = (matchId, line) => ({ matchId, market: "goals", pick: "over", line, odds: 2 });
    await account.post("/slips", { type: "multiple", stake: 10, selections: [over("derby", 2.5), over("bari", 3.5)] });
    const { page, see } = await app.open({ account, path: "match/derby" });
    await see("Over 2.5");
    expect(await page.getByText("Over 3.5").count()).toBe(0);
});

test("a market explains its sample, and starts a slip", async () => {
    const { page, tap, see } = await app.open({ kind: "trial", path: "match/derby?tab=analysis" });
    await button(page, "100% Over 2.5 100%").click();
    await see("Inter at home: 100% (3 of 3 matches)");
    await tap("Add to a slip");
    await see("Complete this");
    await see(/· Over$/);
    expect(await page.getByRole("textbox", { name: "Line", exact: true }).inputValue()).toBe("2.5");
});

test("a preset is saved, applied after a restart, renamed and deleted", async () => {
    const { account, page, tap, see, visit, audit } = await app.open({ kind: "trial", path: "filters" });
    const saved = async () => (await account.get("/presets")).body.items;
    async function name(text) {
        await page.getByRole("textbox", { name: "Name" }).fill(text);
        await tap("Save");
        await page.getByRole("textbox").waitFor({ state: "detached" });
    }

    await tap("Raise Over 2.5");
    await tap("Goals");
    await tap("Lower Goals");
    await tap("Lower Goals");
    await tap("Save preset");
    await name("Goal fests");
    expect(await saved()).toMatchObject([{ name: "Goal fests", thresholds: { over_2_5: 65, goals: 2.8 } }]);

    await visit("filters");
    await tap("Goal fests");
    await see("≥ 2.8");
    await see("No match fits");
    await tap("3 days");
    await see(/^1 match$/);
    expect(await audit()).toEqual([]);

    await tap("Rename preset");
    await name("Overs");
    expect(await saved()).toMatchObject([{ name: "Overs" }]);
    await tap("Delete preset");
    await tap("Delete");
    await see("Save preset");
    expect(await saved()).toEqual([]);
});
