import { printSlip } from "@novanta/dev/printer/print.js";
import { beforeAll, expect, test } from "vitest";
import { snapshot } from "../../backend/test/support/snapshots.js";
import { pasteSlip, saveSlip, upload } from "./support/editor.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();

const PAIRINGS = [
    ["Inter", "Milan"],
    ["Roma", "Lazio"],
    ["Napoli", "Torino"],
    ["Genoa", "Parma"],
    ["Como", "Lecce"],
];
const HOME_WIN = "Esito finale 1  2,00";
const UNKNOWN_BET = "U/O 3.5 NUTMEGS: OVER  1,85";

const createTeam = (name) => ({ id: name.toLowerCase(), name });
const openScanScreen = () => app.open({ kind: "free", path: "scan", width: 320, height: 568 });
const formatLegs = (bets, pairings = PAIRINGS) =>
    bets.map((bet, index) => `${pairings[index].join(" - ")}\n${bet}`).join("\n");

/** Waits, without scrolling, until all of the element is visible. */
async function waitUntilInView({ page }, locator) {
    await page.waitForFunction(
        (element) => {
            const { x, width, top, bottom } = element.getBoundingClientRect();
            return [top + 1, bottom - 1].every((y) => element.contains(document.elementFromPoint(x + width / 2, y)));
        },
        await locator.elementHandle(),
    );
}

const waitForButtonInView = (phone, name) => waitUntilInView(phone, phone.page.getByRole("button", { name }));

beforeAll(() =>
    app.api.feed(
        ...PAIRINGS.map(([home, away]) => snapshot({ id: home, home: createTeam(home), away: createTeam(away) })),
    ),
);

test("an unknown market is kept in its printed words with one tap", async () => {
    const phone = await openScanScreen();
    await pasteSlip(phone, `${formatLegs([UNKNOWN_BET])}\nPuntata 10,00`);
    await phone.tap(/Keep “U\/O 3.5 NUTMEGS: OVER”/);

    const { body } = await phone.account.get(`/slips/${await saveSlip(phone)}`);
    expect(body.selections).toMatchObject([{ matchId: "Inter", market: "other", pick: "U/O 3.5 NUTMEGS: OVER" }]);
});

test("choosing the reverse fixture asks for the pick again", async () => {
    const phone = await openScanScreen();
    await pasteSlip(phone, `Milan - Inter\n${HOME_WIN}\nPuntata 10,00`);
    await phone.tap(/Inter – Milan/);
    await phone.tap(/Use Result 2 Milan/);

    const { body } = await phone.account.get(`/slips/${await saveSlip(phone)}`);
    expect(body.selections).toMatchObject([{ matchId: "Inter", market: "result", pick: "2" }]);
});

test("completing a row scrolls to the offer of the next flagged row", async () => {
    const phone = await openScanScreen();
    const bets = [UNKNOWN_BET, HOME_WIN, HOME_WIN, HOME_WIN, "U/O 1.5 NUTMEGS: UNDER  2,10"];
    await pasteSlip(phone, `${formatLegs(bets)}\nPuntata 10,00`);
    await phone.tap(/Keep “U\/O 3.5/);
    await waitForButtonInView(phone, /Keep “U\/O 1.5/);
});

test("a mismatch with the printed total is in view after the last row is completed", async () => {
    const phone = await openScanScreen();
    const bets = [HOME_WIN, HOME_WIN, HOME_WIN, HOME_WIN, "Over 2,5  185"];
    await pasteSlip(phone, `${formatLegs(bets)}\nQuota totale 29,60\nPuntata 10,00`);
    await waitForButtonInView(phone, /Use 1.85/);
    await phone.page.locator('[aria-label="Odds"]:focus').fill("3");
    await waitUntilInView(phone, phone.page.getByText("Your slip shows total odds of 29.60"));
});

test("the editor opens with Keep all in view when several matches are not found", async () => {
    const phone = await openScanScreen();
    const pairings = [...PAIRINGS.slice(0, 3), ["Pergolettese", "Lumezzane"], ["Arzignano", "Renate"]];
    await pasteSlip(phone, `${formatLegs(Array(5).fill(HOME_WIN), pairings)}\nPuntata 10,00`);
    await phone.see("Save · 2 rows to complete");
    expect(await phone.audit()).toEqual([]);
    await waitForButtonInView(phone, "Keep all");
});

test("manual entry is in view after a file is refused", async () => {
    const phone = await openScanScreen();
    await upload(phone, Buffer.from("not an image"));
    await phone.see("That file isn't a photo");
    await waitForButtonInView(phone, /Type it in/);
});

test("tapping a crop shows it enlarged", async () => {
    const phone = await openScanScreen();
    const { kickoff } = snapshot();
    const selections = PAIRINGS.map(([home, away]) => ({ home, away, kickoff, market: "result", pick: "1", odds: 2 }));
    const { image } = await printSlip({ stake: 10, selections }, { blur: { row: 2, part: "odds" } });
    await upload(phone, image);
    await phone.tap(/This row on your slip/);

    const enlargedCrop = phone.page.getByRole("dialog").getByRole("img", { name: "This row on your slip" });
    expect((await enlargedCrop.boundingBox()).width).toBeGreaterThan(500);
});
