import { expect, test } from "vitest";
import { requestSignInCode } from "./support/sign-in.js";
import { setUpApp } from "./support/suite.js";

const app = setUpApp();

const accountExists = async ({ user }) =>
    Boolean(await app.api.ctx.db.selectFrom("users").select("id").where("id", "=", user.id).executeTakeFirst());

test("a new account shows a trial with 14 days left, and the paywall shows no charge", async () => {
    const phone = await app.open();
    const { page, tap, see, audit } = phone;
    await tap("Your account");
    expect(await audit()).toEqual([]);
    await requestSignInCode(phone, "Nuova@novanta.example");

    const code = app.api.inbox.lastCodeFor("nuova@novanta.example");
    await page.keyboard.type(code === "000000" ? "000001" : "000000");
    await see("Tries left: 4");
    expect(await audit()).toEqual([]);
    await page.getByLabel("Code from the e-mail").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await page.waitForURL(/\/app\/live/);

    await tap("Profile", "tab");
    await see("Premium trial");
    await see("14 days left");
    expect(await audit()).toEqual([]);
    await tap("See plans");
    await see("Trial: 14 days left · no card, no charge");
    await see("€39.99");
    expect(await audit()).toEqual([]);
});

test("no code is sent until the user confirms being 18, and signing in returns to where they were", async () => {
    const email = "ritorno@novanta.example";
    const phone = await app.open({ path: "profile" });
    const { page, tap, see } = phone;
    await tap("Sign in");
    await page.getByRole("textbox", { name: "E-mail" }).fill(email);
    await tap("Send me a code");
    await see("Accounts are for adults");
    expect(app.api.inbox.lastMailTo(email)).toBeUndefined();

    await requestSignInCode(phone, email);
    await page.keyboard.type(app.api.inbox.lastCodeFor(email));
    await see("Premium trial");
    expect(page.url()).toMatch(/\/app\/profile$/);
});

test("the mailed link signs in once, even after a scanner has fetched it", async () => {
    await app.api.post("/auth/request", { email: "link@novanta.example", language: "it" });
    const [link] = app.api.inbox.lastMailTo("link@novanta.example").text.match(/http\S+/);
    expect((await fetch(link)).status).toBe(200);

    for (const outcome of ["Accesso eseguito: hai 14 giorni di Premium", "Il link è scaduto o è già stato usato"]) {
        const { page, tap, see } = await app.open({ language: "it" });
        await page.goto(link);
        await tap("Apri Novanta", "link");
        await see(outcome);
    }
});

test("the name, language and alerts are kept in the account", async () => {
    const { account, page, tap, see } = await app.open({
        kind: "free",
        path: "profile",
        permissions: ["notifications"],
    });
    await tap("Change your name");
    await page.getByRole("textbox", { name: "Display name" }).fill("Novanta Staff");
    await tap("Save");
    await see("Choose another name");
    await page.getByRole("textbox", { name: "Display name" }).fill("Giulia Moro");
    await tap("Save");
    await tap("Penalties", "switch");
    await tap("Italiano");
    await see("Piano gratuito");

    const getProfile = async () => (await account.get("/me")).body;
    await expect.poll(getProfile).toMatchObject({
        displayName: "Giulia Moro",
        language: "it",
        penaltyNotif: false,
    });
});

test("signing out ends the session on the backend too", async () => {
    const { account, tap, see } = await app.open({ kind: "trial", path: "profile" });
    await tap("Sign out");
    await tap("Yes, sign out");
    await expect.poll(async () => (await account.get("/me")).status).toBe(401);
    await tap("Profile", "tab");
    await see("Sign in to continue");
});

test("deleting the account warns about the store, and signs out every open phone", async () => {
    const { account, tap, see } = await app.open({ kind: "premium", path: "profile" });
    const tablet = await app.open({ account, path: "profile" });
    await tablet.see("Active until");

    await tap("Delete account");
    await see("cancel it separately in the App Store or Google Play");
    await tap("Cancel");
    expect(await accountExists(account)).toBe(true);

    await tap("Delete account");
    await tap("Delete for good");
    await see("Your account and its data have been deleted");
    expect(await accountExists(account)).toBe(false);
    await tablet.page.getByRole("button", { name: "Your account" }).waitFor();
});
