import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { createMailer } from "../../src/services/sign-in/mail.js";
import { startTestApi } from "../support/api.js";

const PER_CLIENT = 8;
let api;
let clients = 0;

beforeAll(async () => {
    api = await startTestApi({ settings: { SIGN_IN_REQUESTS_PER_CLIENT: PER_CLIENT, LOG_LEVEL: "silent" } });
});
afterAll(() => api.close());

const newAddress = () => `${randomUUID()}@novanta.example`;
const request = (body, remoteAddress = `192.0.2.${++clients}`) => api.post("/auth/request", body, { remoteAddress });
const verify = (body) => api.post("/auth/verify", body);
const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

async function mailed(email = newAddress(), language = "en") {
    expect((await request({ email, language })).status).toBe(200);
    const mail = api.inbox.lastMailTo(email);
    const link = new URL(mail.text.match(/http\S+/)[0]);
    return { email, mail, link, code: api.inbox.lastCodeFor(email), token: link.searchParams.get("token") };
}

describe("a code", () => {
    test("makes an account with 14 days of Premium and a name that is not the address", async () => {
        const { email, code } = await mailed("giulia.verdi@novanta.example");
        const { token, profile } = (await verify({ email, code })).body;

        expect(profile).toMatchObject({ email, language: "en", role: "user", premium: true, premiumUntil: null });
        expect(profile).toMatchObject({ plan: "trial", trialDaysLeft: 14 });
        expect(new Date(profile.trialEndsAt) - api.clock.now()).toBe(336 * 3_600_000);
        expect(profile.displayName).not.toMatch(/giulia|verdi/i);
        expect((await api.withToken(token).get("/me")).body).toEqual(profile);
    });

    test("is read as people type it", async () => {
        const { code } = await mailed("marco@novanta.example");
        const typed = { email: " Marco@Novanta.Example ", code: `${code.slice(0, 3)} ${code.slice(3)}` };
        expect((await verify(typed)).body.profile.email).toBe("marco@novanta.example");
    });

    test("works once, also when sent in parallel", async () => {
        const { email, code, token } = await mailed();
        const answers = await times(4, () => verify({ email, code }));
        expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
        expect((await verify({ token })).body.reason).toBe("link_expired");
    });

    test("works for its own address alone", async () => {
        const { code } = await mailed();
        expect((await verify({ email: newAddress(), code })).status).toBe(400);
    });

    test("expires with its link after ten minutes", async () => {
        const { email, code, token } = await mailed();
        api.clock.advance({ minutes: 10 });
        expect((await verify({ email, code })).body.reason).toBe("code_expired");
        expect((await verify({ token })).body.reason).toBe("link_expired");
    });

    test("survives four wrong tries", async () => {
        const { email, code } = await mailed();
        await times(4, () => verify({ email, code: otherThan(code) }));
        expect((await verify({ email, code })).status).toBe(200);
    });

    test("is dead after five wrong tries, however fast, while its link still works", async () => {
        const { email, code, token } = await mailed();
        const answers = await times(30, () => verify({ email, code: otherThan(code) }));
        expect(answers.filter(({ body }) => body.reason === "wrong_code")).toHaveLength(4);
        expect(await verify({ email, code })).toMatchObject({ status: 429, body: { reason: "too_many_tries" } });
        expect((await verify({ token })).status).toBe(200);
    });

    test("is replaced by one asked for right after it", async () => {
        const first = await mailed();
        const { email, code } = await mailed(first.email);
        expect((await verify({ token: first.token })).status).toBe(400);
        expect((await verify({ email, code })).status).toBe(200);
    });

    test("is stored only as a hash, like its link and the session", async () => {
        const { email, code, token } = await mailed();
        const [pending] = await api.ctx.db.selectFrom("signInCodes").selectAll().where("email", "=", email).execute();
        const session = (await verify({ email, code })).body.token;
        const sessions = await api.ctx.db.selectFrom("sessions").selectAll().execute();
        const stored = [pending, ...sessions].flatMap(Object.values);
        for (const secret of [code, token, session]) expect(stored).not.toContain(secret);
    });
});

describe("a link", () => {
    test("is not used up by being fetched, and then signs in once", async () => {
        const { email, link, token } = await mailed();
        for (const page of await times(2, () => api.get(link.pathname + link.search))) {
            expect(page.body).toContain(`href="${api.ctx.config.APP_URL}/sign-in?token=${token}"`);
        }
        expect((await verify({ token })).body.profile.email).toBe(email);
        expect((await verify({ token })).status).toBe(400);
    });

    test("comes from PUBLIC_URL and never from the request", async () => {
        const email = newAddress();
        await api.post("/auth/request", { email }, { headers: { host: "elsewhere.example" } });
        expect(api.inbox.lastMailTo(email).text).toContain(`${api.url}/auth/link?`);
    });

    test("is left out without PUBLIC_URL", async () => {
        const { PUBLIC_URL } = api.ctx.config;
        onTestFinished(() => Object.assign(api.ctx.config, { PUBLIC_URL }));
        delete api.ctx.config.PUBLIC_URL;
        const email = newAddress();
        await request({ email });
        const { text, html } = api.inbox.lastMailTo(email);
        expect(text + html).not.toMatch(/http|href/);
    });

    test("puts no markup from its query on the page", async () => {
        expect((await api.get(`/auth/link?token=${encodeURIComponent('"><b>')}`)).status).toBe(400);
    });
});

describe("asking for a code", () => {
    test.each([
        ["en", /^\d{6} is your Novanta code$/],
        ["it", /^\d{6} è il tuo codice Novanta$/],
    ])("sends a mail in %s", async (language, subject) => {
        const { mail, code } = await mailed(newAddress(), language);
        expect(mail.subject).toMatch(subject);
        expect(mail.html).toContain(code);
    });

    test("answers alike for known and unknown addresses", async () => {
        const { user } = await api.signIn();
        const [known, unknown] = [await request({ email: user.email }), await request({ email: newAddress() })];
        expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
    });

    test.each(["", "marco", "marco@", "a@b.example, c@d.example", "a@b.example\nBcc: c@d.example", 7, null])(
        "refuses the address %j",
        async (email) => {
            expect(await request({ email })).toMatchObject({ status: 400, body: { reason: "invalid_input" } });
        },
    );

    test("stops at five a quarter of an hour and twenty a day for one address", async () => {
        const email = newAddress();
        const sent = [];
        for (let quarter = 0; quarter < 5; quarter++) {
            const answers = await times(7, () => request({ email }));
            sent.push(answers.filter(({ status }) => status === 200).length);
            api.clock.advance({ minutes: 15 });
        }
        expect(sent).toEqual([5, 5, 5, 5, 0]);
        expect((await request({ email })).body).toMatchObject({
            reason: "too_many_codes",
            resetsAt: expect.any(String),
        });
    });

    test("does not count the codes that were used", async () => {
        const email = newAddress();
        for (let round = 0; round < 6; round++) {
            expect((await verify({ token: (await mailed(email)).token })).status).toBe(200);
        }
    });

    test.each([
        ["an IPv4 address", () => "198.51.100.7"],
        ["an IPv6 network", (index) => `2001:db8:1:2::${index + 1}`],
    ])("stops at the limit for %s", async (_name, addressOf) => {
        const answers = await times(PER_CLIENT + 2, (index) => request({ email: newAddress() }, addressOf(index)));
        expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
    });

    test("costs neither the last code nor a request when the mail fails", async () => {
        const { email, code } = await mailed();
        const sendMail = vi.spyOn(api.ctx.mailer, "sendMail").mockRejectedValue(new Error("down"));
        onTestFinished(() => sendMail.mockRestore());
        for (let round = 0; round < 6; round++) expect((await request({ email })).status).toBe(503);
        expect((await verify({ email, code })).status).toBe(200);
    });

    test("says so when the mail server knows no such address", async () => {
        const onRcptTo = (_address, _connection, refuse) => refuse(new Error("No such user"));
        const smtp = new SMTPServer({ disabledCommands: ["AUTH", "STARTTLS"], disableReverseLookup: true, onRcptTo });
        const server = smtp.listen(0, "127.0.0.1");
        await once(server, "listening");
        const { mailer, config } = api.ctx;
        onTestFinished(() => {
            api.ctx.mailer = mailer;
            server.close();
        });
        api.ctx.mailer = createMailer({ ...config, SMTP_URL: `smtp://127.0.0.1:${server.address().port}` });
        expect(await request({ email: newAddress() })).toMatchObject({
            status: 400,
            body: { reason: "address_refused" },
        });
    });

    test("says so when the mail server is down", async () => {
        await api.inbox.close();
        expect(await request({ email: newAddress() })).toMatchObject({
            status: 503,
            body: { reason: "mail_unavailable" },
        });
    });
});
