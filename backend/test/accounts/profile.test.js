import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { openSession } from "../../src/services/accounts/sessions.js";
import { onPostgres, startTestApi } from "../support/api.js";

let api;
let otherInstance;

beforeAll(async () => {
    api = await startTestApi();
    otherInstance = onPostgres ? await api.startSibling() : api;
});
afterAll(() => api.close());

async function signInByMail(email) {
    await api.post("/auth/request", { email });
    const code = api.inbox.lastCodeFor(email.toLowerCase());
    const { token, profile } = (await api.post("/auth/verify", { email, code })).body;
    return { profile, ...api.withToken(token) };
}

describe("the profile", () => {
    test("shows a free account today's allowances and when they reset", async () => {
        const { body } = await (await api.signIn({ kind: "free" })).get("/me");
        expect(body).toMatchObject({ premium: false, plan: "free", trialDaysLeft: 0 });
        expect(body).not.toHaveProperty("tokenHash");
        expect(body.usage).toMatchObject({
            day: "2027-01-10",
            resetsAt: "2027-01-10T23:00:00.000Z",
            questions: { limit: 3, left: 3 },
            matches: { limit: 5, left: 5 },
        });
    });

    test("keeps changes, and tells the user's other devices", async () => {
        const user = await api.signIn();
        const socket = await otherInstance.openSocket(user.token);
        await user.patch("/me", { displayName: "  Niccolò   D'Amico ", language: "it", penaltyNotif: false });

        const { body } = await user.get("/me");
        expect(body).toMatchObject({
            displayName: "Niccolò D'Amico",
            language: "it",
            penaltyNotif: false,
            liveActivity: true,
        });
        await expect.poll(() => socket.received("profile")).toHaveLength(1);
    });

    test("cannot be given a role, an address or dates", async () => {
        const user = await api.signIn({ kind: "free" });
        const before = (await user.get("/me")).body;
        const later = "2099-01-01T00:00:00Z";
        await user.patch("/me", {
            role: "curator",
            premium: true,
            premiumUntil: later,
            trialEndsAt: later,
            email: "a@b.example",
        });
        expect((await user.get("/me")).body).toEqual(before);
    });
});

describe("a display name", () => {
    const rename = async (displayName, kind) => (await api.signIn({ kind })).patch("/me", { displayName });

    test.each([
        "Cassano 99",
        "Forza Arsenal",
        "Scunthorpe fan",
        "Analisi Serie A",
        "Sassuolo_1920",
        "Nazionale",
        "Cazorla",
        "Montenegro",
        "Assist man",
        "Asso di coppe",
        "Mediano 8455",
        "Claudio Canepa",
    ])("may be %s", async (name) => expect((await rename(name)).body.displayName).toBe(name));

    test.each([
        "fuck you",
        "Sh1t",
        "testa di cazzo",
        "V4ffanculo",
        "Strònzo",
        "puttana",
        "Porco Dio",
        "terrone",
        "Novanta Team",
        "Admin",
        "vinci.com",
        "tel 333 123 4567",
    ])("may not be %s", async (name) => expect((await rename(name)).body.reason).toBe("name_not_allowed"));

    test.each(["", " ", "x", "x".repeat(31), "<b>Leo</b>", "1234", "Le\u202eo", "\u3164\u3164"])(
        "cannot be %j",
        async (name) => {
            expect((await rename(name)).body.reason).toBe("invalid_input");
        },
    );

    test("may name Novanta when it is a curator's", async () => {
        expect((await rename("Redazione Novanta", "curator")).status).toBe(200);
    });
});

test("the contact address is that of the mail's sender unless a setting names another", async () => {
    expect((await api.get("/operator")).body).toEqual({ name: "Novanta", email: "hello@novanta.example" });
});

test("signing out ends that token and its sockets, and no other", async () => {
    const phone = await api.signIn();
    const tabletToken = await openSession(api.ctx, phone.user.id);
    const phoneSocket = await otherInstance.openSocket(phone.token);
    const tabletSocket = await otherInstance.openSocket(tabletToken);

    expect((await phone.post("/auth/sign-out")).status).toBe(204);
    await expect.poll(() => phoneSocket.connected).toBe(false);
    expect((await phone.get("/me")).status).toBe(401);
    expect((await api.withToken(tabletToken).get("/me")).status).toBe(200);
    expect(tabletSocket.connected).toBe(true);
});

describe("deleting the account", () => {
    test("ends every token and socket", async () => {
        const phone = await api.signIn();
        const tabletToken = await openSession(api.ctx, phone.user.id);
        const socket = await otherInstance.openSocket(tabletToken);

        expect((await phone.delete("/me")).status).toBe(204);
        await expect.poll(() => socket.connected).toBe(false);
        expect((await api.withToken(tabletToken).get("/me")).status).toBe(401);
    });

    test("gives no second trial", async () => {
        api.clock.set("2027-03-01T10:00:00Z");
        const first = await signInByMail("ritorno@novanta.example");
        await first.delete("/me");

        api.clock.set("2027-03-10T10:00:00Z");
        const second = await signInByMail("Ritorno@novanta.example");
        expect(second.profile).toMatchObject({ trialEndsAt: first.profile.trialEndsAt, trialDaysLeft: 5 });
        expect(second.profile.id).not.toBe(first.profile.id);
        await second.delete("/me");

        api.clock.set("2027-03-20T10:00:00Z");
        expect((await signInByMail("ritorno@novanta.example")).profile).toMatchObject({
            premium: false,
            trialDaysLeft: 0,
        });
    });
});
