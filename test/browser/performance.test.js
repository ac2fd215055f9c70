import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { settleThreeSlips } from "../../backend/test/support/history.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();

async function openWithHistory(options) {
    const account = await app.api.signIn({ language: options.language });
    await settleThreeSlips(app.api, account);
    return app.open({ account, ...options });
}

async function chooseFile({ page, tap }, button, buffer) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(button)]);
    await chooser.setFiles({ name: "bets.csv", mimeType: "text/csv", buffer });
}

test("three slips settle, and Performance shows their hit rate by market and by odds band", async () => {
    const { account, page, tap, see, audit } = await app.open({ kind: "free", path: "slips" });
    await tap("Performance");
    await see("No slips settled on these days");
    await settleThreeSlips(app.api, account);
    for (const text of ["+€2.00", "6.7%", "75%", "Goals · 50% of 2", "Result · 100% of 2"]) await see(text);
    expect(await audit()).toEqual([]);

    await tap("Odds", "tab");
    for (const band of ["Below 1.50", "1.50 – 1.99", "2.00 – 3.00"]) await see(`${band} · 100% of 1`);
    await page.getByText("Above 3.00 · 0% of 1").click();
    await see(/^1 slip · /);
    await see("Kingsport 0–0 Redcliffe");
});

test("a range of dates is picked in the calendar", async () => {
    const { page, tap, see, audit } = await openWithHistory({ path: "profile" });
    await page.getByRole("button", { name: /Performance/ }).click();
    await tap("Dates");
    await tap("Fri 8 January");
    await tap("Sat 2 January");
    expect(await audit()).toEqual([]);
    await tap("Show 2 Jan – 8 Jan");
    await tap("Show all time");
    await see("3 slips · €30 staked");
});

test("the Settled list is searched and filtered", async () => {
    const { page, tap, see, audit } = await openWithHistory({ path: "slips" });
    await tap("Settled", "tab");
    await page.getByRole("searchbox").fill("atletico over");
    await see(/^2 slips$/);
    await tap("Won");
    await see(/^1 slip$/);
    await tap("Filters");
    await tap("Premier League");
    await tap("Show 0 slips");
    await see("No slips found");
    await tap("Clear filters");
    await see("+€2.00 from 3 slips");
    expect(await audit()).toEqual([]);
});

test("an export is imported by another account, after a preview that names a bad row", async () => {
    const owner = await openWithHistory({ path: "performance", language: "it" });
    const [download] = await Promise.all([
        owner.page.waitForEvent("download"),
        owner.page.getByText("Esporta le schedine").click(),
    ]);
    const file = await readFile(await download.path(), "utf8");
    expect(download.suggestedFilename()).toBe("novanta-2027-01-10.csv");
    expect(file).toMatch(/^\uFEFFGiocata il;/);

    const newcomer = await app.open({ kind: "free", path: "import" });
    await chooseFile(newcomer, "Choose a file", Buffer.from("a shopping list"));
    await newcomer.see("We found no row of headings");
    await chooseFile(newcomer, "Choose another file", Buffer.from(`${file}2027-01-02;;;;Pisa – Bari;X;tre;Persa;5`));
    await newcomer.see("“tre” isn't valid under Quota.");
    expect(await newcomer.audit()).toEqual([]);
    await newcomer.tap("Import 3 slips");
    await newcomer.tap("See your Performance");
    await newcomer.see("Goals · 50% of 2");

    await newcomer.page.getByText("Import a history").click();
    await chooseFile(newcomer, "Choose a file", Buffer.from(file));
    await newcomer.see("This file has no new slips.");
});
