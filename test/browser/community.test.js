import { expect, test } from "vitest";
import { comingMatch, feedIds, publishedSlip, readPost } from "../../backend/test/support/community.js";
import { placeSlip } from "../../backend/test/support/slips.js";
import { events } from "../../backend/test/support/snapshots.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();

const shown = (page, text) =>
    expect.poll(() => page.getByText(text, { exact: true }).filter({ visible: true }).count());

/** An empty Community, and an author who has saved a slip on a coming match. */
async function setScene(save = publishedSlip) {
    await app.api.ctx.db.deleteFrom("posts").execute();
    const [author, match] = [await app.api.signIn(), await comingMatch(app.api)];
    await author.patch("/me", { displayName: "Giulia Moro" });
    return { author, match, slip: await save(author, [match.bet("corners over 9.5")], { stake: 37 }) };
}

test("stoppage time and the outcome reach Community without a reload, and no money does", async () => {
    const { match } = await setScene();
    const { page, see, audit } = await app.open({ kind: "free", path: "community" });
    await see("Giulia Moro");
    await see("No bets are placed or accepted");

    await match.send({ status: "live", minute: 90, stoppage: 4, events: events(9, "corner", "home") });
    await see("90' +4");
    await see("9/9.5");
    expect(await audit()).toEqual([]);

    await match.send({ status: "ft", events: events(9, "corner", "home") });
    await shown(page, "Lost").toBe(1);
    expect(await page.locator("body").innerText()).not.toMatch(/€|pending/i);
});

test("a copy is in Slips with no stake, and editing it leaves the original alone", async () => {
    const { slip } = await setScene();
    const { page, tap, see, visit, account } = await app.open({ kind: "free", path: "community" });
    const ownSlips = async () => (await account.get("/slips")).body.items;
    await tap("Copy");
    await see("Edit slip");
    expect(await ownSlips()).toMatchObject([{ source: "copy", stake: 0, copiedFromId: slip.id }]);

    await page.getByText("Corners Over 9.5").filter({ visible: true }).last().click();
    await page.getByRole("textbox", { name: "Odds", exact: true }).fill("3.5");
    await page.getByRole("textbox", { name: "Stake", exact: true }).fill("4");
    await tap("Save slip");
    await expect.poll(ownSlips).toMatchObject([{ source: "copy", stake: 4, totalOdds: 3.5 }]);
    await visit("slips");
    await see("€14.00");
    expect(await slip.read()).toMatchObject({ stake: 37, totalOdds: 2 });
    expect((await readPost(account, slip)).totalOdds).toBe(2);
});

test("deleting an account takes its published slips out of Community", async () => {
    const { author, slip } = await setScene();
    const reader = await app.open({ kind: "free", path: "community" });
    await reader.see("Giulia Moro");
    await reader.tap("Live", "tab");

    const leaver = await app.open({ account: author, path: "profile" });
    await leaver.tap("Delete account");
    await leaver.tap("Delete for good");
    await leaver.see("Your account and its data have been deleted");

    await reader.tap("Community", "tab");
    await reader.see("Be the first to publish");
    await reader.visit(`post/${slip.id}`);
    await reader.see("This is no longer in Community");
});

test("a slip is published, shared and unpublished from its detail, and its loss stays in the record", async () => {
    const { author, match, slip } = await setScene(placeSlip);
    const permissions = ["clipboard-read", "clipboard-write"];
    const { page, tap, see, visit, audit } = await app.open({ account: author, path: `slip/${slip.id}`, permissions });
    await tap("Publish");
    await tap("Share");
    await see("ready to paste");
    const shared = await page.evaluate(() => navigator.clipboard.readText());
    expect(shared).toContain(`Corners Over 9.5\nFollow it on Novanta: ${app.api.url}/app/post/${slip.id}`);
    expect(shared).not.toContain("€");

    await match.send({ status: "ft" });
    await see("Lost");
    await tap("Unpublish");
    await see("still counts in your record");
    await page.getByRole("button", { name: "Unpublish" }).last().click();
    await expect.poll(() => feedIds(author)).toEqual([]);

    await visit(`author/${author.user.id}`);
    await see("1 settled");
    await see("One is no longer shown");
    expect(await audit()).toEqual([]);
});

test("a reader follows, blocks, unblocks and reports", async () => {
    await setScene();
    const { page, tap, see } = await app.open({ kind: "free", path: "community" });
    await tap("Follow");
    await tap("Following", "tab");
    await tap("Report or block");
    await tap("Block Giulia Moro");
    await tap("Block");
    await see("Nothing from people you follow");

    await tap("People");
    await tap("Unblock");
    await see("You haven't blocked anyone");
    await page.goBack();
    await tap("Everyone", "tab");
    await tap("Report or block");
    await tap("Report this slip");
    await tap("Spam or advertising", "radio");
    await tap("Send report");
    await see("Be the first to publish");
    await shown(page, "Curator").toBe(0);
});

test("a curator composes, previews and publishes a pick, which locks at kick-off and settles", async () => {
    const { author, match } = await setScene(placeSlip);
    const { page, tap, see, audit } = await app.open({ kind: "curator" });
    await tap("Curator", "tab");
    await tap("New pick");
    await page.getByRole("textbox", { name: "Title" }).fill("Goals at both ends");
    await tap("Close");
    await see("Discard your changes?");
    await tap("Cancel");

    await tap("Add a selection");
    await page.getByPlaceholder("Search one team or both").fill(match.home.name);
    await page.getByRole("dialog").getByText(match.home.name).first().click();
    await page
        .getByRole("button", { name: /Over 2\.5/ })
        .first()
        .click();
    await page.getByRole("textbox", { name: "Odds", exact: true }).fill("1,85");
    await tap("Preview");
    await see("For information only");
    expect(await feedIds(author)).toEqual([]);
    expect(await audit()).toEqual([]);

    await tap("Publish");
    await page.getByRole("button", { name: "Edit", exact: true }).waitFor();
    expect((await author.get("/community")).body.items).toMatchObject([
        { title: "Goals at both ends", totalOdds: 1.85 },
    ]);
    await match.send({ status: "ft", score: [2, 1] });
    await see("Locked at kick-off");
    await see("Won");
});

test("a curator rules on a slip that three people reported", async () => {
    const { author, slip } = await setScene();
    for (const reason of ["spam", "spam", "misleading"]) {
        await (await app.api.signIn()).post(`/community/posts/${slip.id}/report`, { reason });
    }
    const { tap, see, audit } = await app.open({ kind: "curator", path: "curator", language: "it", width: 320 });
    await tap("Segnalazioni · 1", "tab");
    await see("Spam o pubblicità · 2");
    expect(await audit()).toEqual([]);
    await tap("Mantieni");
    await see("Niente da esaminare");
    expect(await feedIds(author)).toEqual([slip.id]);
});
