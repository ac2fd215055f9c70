import { printSlip } from "@novanta/dev/printer/print.js";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { lineup, snapshot } from "../../backend/test/support/snapshots.js";
import { fieldOf, pasteSlip, saveSlip, upload } from "./support/editor.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();

const { kickoff } = snapshot();
const LEGS = [
    { home: "Inter", away: "Milan", kickoff, market: "result", pick: "1", odds: 1.7 },
    { home: "Roma", away: "Lazio", kickoff, market: "goals", pick: "over", line: 2.5, odds: 1.8 },
    { home: "Napoli", away: "Torino", kickoff, market: "corners", pick: "over", line: 9.5, odds: 2 },
];

const photoOf = async (options) => (await printSlip({ stake: 10, selections: LEGS }, options)).image;
const team = (name) => ({ id: name.toLowerCase(), name });

beforeAll(() =>
    app.api.feed(
        snapshot({ lineups: { home: lineup("h"), away: lineup("a") } }),
        ...LEGS.slice(1).map(({ home, away }, index) =>
            snapshot({ id: `m${index + 2}`, home: team(home), away: team(away) }),
        ),
    ),
);

const slipsOf = async ({ account }) => (await account.get("/slips")).body.items;

async function saved(phone) {
    const id = await saveSlip(phone);
    return (await slipsOf(phone)).find((slip) => slip.id === id);
}

async function tapInSheet({ page }, ...names) {
    for (const name of names) await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

async function typeOdds({ page }, odds) {
    await page.locator('[aria-label="Odds"]:focus').waitFor();
    await page.keyboard.type(odds);
}

async function enterHomeWins(phone, prices) {
    for (const [index, odds] of prices.entries()) {
        if (index > 0) await phone.tap("Add a selection");
        await tapInSheet(phone, new RegExp(`${LEGS[index].home} – `), `1 ${LEGS[index].home}`);
        await typeOdds(phone, odds);
    }
}

test("a photo's blurred third row is flagged, and Save stays disabled until it is filled in", async () => {
    const phone = await app.open({ kind: "free", path: "scan" });
    const { page, see, tap, audit } = phone;
    await see("One photo");
    expect(await audit()).toEqual([]);
    await upload(phone, await photoOf({ blur: { row: 2 } }));

    await see("Complete this");
    await see("Over 2.5 goals");
    await page.getByRole("button", { name: /This row on your slip/ }).waitFor();
    const blocked = page.getByRole("button", { name: "Save · 1 row to complete" });
    expect(await blocked.isDisabled()).toBe(true);
    expect(await audit()).toEqual([]);

    await tap("Match: Choose");
    await page.getByRole("searchbox").fill("napoli");
    await tapInSheet(phone, /Napoli – Torino/, "Corners");
    expect(await audit()).toEqual([]);
    await tapInSheet(phone, "Over 9.5");
    expect(await blocked.isDisabled()).toBe(true);
    await typeOdds(phone, "2,00");
    await see("€61.20");

    const slip = await saved(phone);
    expect(slip).toMatchObject({ type: "multiple", source: "scan", stake: 10, totalOdds: 6.12 });
    expect(slip.selections[2]).toMatchObject({ matchId: "m3", market: "corners", pick: "over", line: 9.5, odds: 2 });
});

test("blurred odds open with the caret in them and the likely price one tap away", async () => {
    const phone = await app.open({ kind: "free", path: "scan" });
    await upload(phone, await photoOf({ blur: { row: 2, part: "odds" } }));
    await phone.see("The odds are hard to read");
    await phone.page.locator('[aria-label="Odds"]:focus').waitFor();
    expect(await fieldOf(phone, "Odds").inputValue()).toBe("");

    await phone.tap("View the photo");
    await phone.page.getByRole("img", { name: "Photo 1 of your slip" }).waitFor();
    expect(await phone.audit()).toEqual([]);
    await phone.tap("Close");
    await phone.tap(/Use 2.00/);
    expect((await saved(phone)).totalOdds).toBe(6.12);

    await phone.visit("scan");
    await upload(phone, await photoOf());
    await phone.see("You have already saved this slip.");
});

test("offline, Scan shows an error and keeps the photo, which is then sent shrunk", async () => {
    const phone = await app.open({ kind: "free", path: "scan" });
    const { page, see, tap, setOffline } = phone;
    const large = await sharp(await photoOf())
        .resize(3600, 3600, { fit: "outside" })
        .toBuffer();
    await see("One photo");
    await setOffline(true);
    await upload(phone, large);
    await see("You seem to be offline");
    expect(await phone.audit()).toEqual([]);

    await setOffline(false);
    await tap("Try again");
    await see("€61.20");
    await tap("View the photo");
    const sent = page.getByRole("img", { name: "Photo 1 of your slip" });
    const megapixels = () => sent.evaluate((image) => (image.naturalWidth * image.naturalHeight) / 1e6);
    await expect.poll(megapixels).toBeCloseTo(6, 1);
});

test("pasted matches that are not covered are kept as printed, all at once", async () => {
    const phone = await app.open({ kind: "free", path: "scan" });
    const text = "Pergolettese - Lumezzane\nEsito finale 1  2,00\nArzignano - Renate\nOver 2,5  1,50\nPuntata 5,00";
    await pasteSlip(phone, text);
    await phone.see("Save · 2 rows to complete");
    await phone.tap("Keep all");
    const { selections } = await saved(phone);
    expect(selections.map(({ eventName }) => eventName)).toEqual(["Pergolettese – Lumezzane", "Arzignano – Renate"]);
});

test("a draft survives leaving, a restart, a new scan and a lost answer, and is saved once", async () => {
    const phone = await app.open({ kind: "free", path: "editor" });
    const { page, see, tap, visit } = phone;
    await enterHomeWins(phone, ["1,85"]);
    await fieldOf(phone, "Stake").fill("2,50");
    await tap("Back");

    await visit("scan");
    await upload(phone, await photoOf());
    await tap("Keep my draft");
    await tap("Start again");
    await tap(/Continue your draft/);
    await see("as you left it");
    await see("€4.62");

    const loseAnswer = (route) => route.fetch().then(() => route.abort());
    await page.route("**/slips", loseAnswer, { times: 1 });
    await tap("Save slip");
    await see("You seem to be offline");
    await page.reload();
    await saveSlip(phone);
    expect(await slipsOf(phone)).toMatchObject([{ stake: 2.5, totalOdds: 1.85 }]);

    await visit("editor");
    await see("Which match?");
});

test.each([
    { taps: ["1 Inter"], bet: { market: "result", pick: "1" } },
    { taps: ["Corners", "1st half", "Over 5.5"], bet: { market: "corners_1h", pick: "over", line: 5.5 } },
    { taps: ["Scorer", "2+ goals", /Player h9/], bet: { market: "scorer", line: 2, playerId: "h9" } },
])("a manual single on $bet.market takes at most eight taps from the Slips tab", async ({ taps, bet }) => {
    const phone = await app.open({ kind: "free", path: "slips" });
    const { page, tap } = phone;
    await page.evaluate(() => {
        window.taps = 0;
        window.addEventListener("pointerdown", () => (window.taps += 1), true);
    });
    await tap("New");
    await tap(/Manual/);
    await tapInSheet(phone, /Inter – Milan/, ...taps);
    await typeOdds(phone, "17/20");
    await fieldOf(phone, "Stake").click();
    await page.keyboard.type("10");
    await phone.see("€18.50");

    expect(await saved(phone)).toMatchObject({
        type: "single",
        source: "manual",
        selections: [{ ...bet, odds: 1.85 }],
    });
    expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(8);
});

test("a number field keeps a digit typed in the same task as its focus event", async () => {
    const phone = await app.open({ kind: "free", path: "editor" });
    await enterHomeWins(phone, ["2"]);
    const stakeField = fieldOf(phone, "Stake");

    await stakeField.evaluate(async (input) => {
        input.focus();
        document.execCommand("insertText", false, "1");
        // Timers set by the focus handler fire before this one.
        await new Promise((resolve) => setTimeout(resolve));
    });
    await phone.page.keyboard.type("0");

    expect(await stakeField.inputValue()).toBe("10");
});

test("typing in a number field after a tap replaces its value", async () => {
    const phone = await app.open({ kind: "free", path: "editor" });
    await enterHomeWins(phone, ["1.85"]);
    const oddsField = fieldOf(phone, "Odds");
    await oddsField.blur();

    await oddsField.tap();
    await phone.page.keyboard.type("3");

    expect(await oddsField.inputValue()).toBe("3");
});

test("a 2/3 system is saved, and then edited into a Trixie", async () => {
    const phone = await app.open({ kind: "free", path: "editor" });
    await enterHomeWins(phone, ["2", "3", "4"]);
    await phone.tap("System");
    await phone.see("3 combinations");
    await fieldOf(phone, "Stake").fill("30");
    await phone.see("€260.00");
    expect(await phone.audit()).toEqual([]);
    const slip = await saved(phone);
    expect(slip).toMatchObject({ type: "system", systemK: 2, systemN: 3, stake: 30 });

    await phone.visit(`editor?slipId=${slip.id}`);
    await phone.tap("Trixie");
    await fieldOf(phone, "Unit stake").fill("1");
    await phone.see("€50.00");
    await saveSlip(phone);
    expect(await slipsOf(phone)).toMatchObject([{ id: slip.id, stake: 4, combinations: 4 }]);
});

test("a bet builder has one price, alone or inside a multiple", async () => {
    const phone = await app.open({ kind: "free", path: "editor" });
    const { page, tap, see } = phone;
    await tapInSheet(phone, /Inter – Milan/, "1 Inter");
    await tap("Bet builder");
    await tap("Add a selection");
    await tapInSheet(phone, "Player carded", "Yes");
    await page.getByRole("searchbox").fill("Zanzibar");
    await tapInSheet(phone, /Keep “Zanzibar”/);
    await fieldOf(phone, "Total odds").fill("3");
    await fieldOf(phone, "Stake").fill("10");
    const slip = await saved(phone);
    expect(slip).toMatchObject({ type: "builder", potentialReturn: 30, selections: [{}, { playerName: "Zanzibar" }] });

    await phone.visit(`editor?slipId=${slip.id}`);
    await tap("Multiple");
    expect(await fieldOf(phone, "Odds of the bet builder").inputValue()).toBe("3.00");
    await tap("Add a selection");
    await tapInSheet(phone, /Roma – Lazio/, "X Draw");
    await typeOdds(phone, "2");
    await see("€60.00");
    expect(await phone.audit()).toEqual([]);
    const { type, selections } = await saved(phone);
    expect([type, ...selections.map(({ groupOdds }) => groupOdds)]).toEqual(["multiple", 3, 3, null]);
});
