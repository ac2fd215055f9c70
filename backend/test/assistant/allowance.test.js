import { randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";
import { startTestApi } from "../support/api.js";
import { assistantSeason } from "./season.js";

const NOON = "2027-01-10T12:00:00Z";
const FORM = "come sta l'inter";

let api;
beforeAll(async () => {
    api = await startTestApi({ now: NOON, settings: { LOG_LEVEL: "silent" } });
    await api.feed(assistantSeason());
});
afterEach(() => {
    api.clock.set(NOON);
    vi.restoreAllMocks();
});
afterAll(() => api.close());

async function signIn(kind = "free") {
    const user = await api.signIn({ kind });
    return {
        ...user,
        ask: (text, fields) => user.post("/assistant", { text, language: "it", ...fields }),
        usage: async () => (await user.get("/me")).body.usage,
        history: async () => (await user.get("/assistant/messages")).body.items,
    };
}

describe("the day's questions", () => {
    it("are three for a free account, until midnight in Rome", async () => {
        const { ask } = await signIn();
        for (const left of [2, 1, 0]) expect((await ask(FORM)).body).toMatchObject({ left, limit: 3 });
        expect(await ask(FORM)).toMatchObject({
            status: 403,
            body: { reason: "question_limit", resetsAt: "2027-01-10T23:00:00.000Z" },
        });
        api.clock.set("2027-01-10T23:00:00Z");
        expect((await ask(FORM)).body.left).toBe(2);
    });

    it("hold under parallel requests", async () => {
        const { ask, history } = await signIn();
        const replies = await Promise.all(Array.from({ length: 50 }, () => ask(FORM)));
        expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
        expect(replies.filter(({ status }) => status === 403)).toHaveLength(47);
        expect(await history()).toHaveLength(6);
    });

    it.each([
        ["ricetta della carbonara", "refusal"],
        ["dammi una vincita sicura", "refusal"],
        ["come sta il barcellona", "no_data"],
        ["meteo roma lazio", "no_data"],
        ["tiri di ferri", "clarification"],
    ])("are not used by %s", async (text, kind) => {
        const { ask } = await signIn();
        expect((await ask(text)).body).toMatchObject({ kind, citations: [], left: 3 });
    });

    it("are not used by a failure, even one that crosses midnight", async () => {
        const { ask, usage, history } = await signIn();
        const failOnce = (meanwhile) =>
            vi.spyOn(api.ctx.db, "transaction").mockImplementationOnce(() => {
                meanwhile?.();
                throw new Error("The connection was lost");
            });
        await ask(FORM);
        failOnce();
        expect((await ask(FORM)).status).toBe(500);
        expect((await usage()).questions.left).toBe(2);

        api.clock.set("2027-01-10T22:59:59Z");
        failOnce(() => api.clock.advance({ seconds: 2 }));
        expect((await ask(FORM)).status).toBe(500);
        expect((await usage()).questions).toEqual({ left: 3, limit: 3 });
        expect(await history()).toHaveLength(2);
    });

    it("are used once by a request that is sent again", async () => {
        const { ask, history } = await signIn();
        const id = randomUUID();
        const replies = [...(await Promise.all([ask(FORM, { id }), ask(FORM, { id })])), await ask(FORM, { id })];
        expect(replies.map(({ body }) => [body.id, body.left])).toEqual(Array(3).fill([replies[0].body.id, 2]));
        expect(await history()).toHaveLength(2);
    });

    it("never stand in the way of care", async () => {
        const { ask } = await signIn();
        for (let count = 0; count < 3; count++) await ask(FORM);
        const { body } = await ask("I can't stop gambling");
        expect(body).toMatchObject({
            kind: "care",
            intent: "out_of_scope",
            left: 0,
            text: expect.stringContaining("0808 8020 133"),
        });
    });
});

describe("a free account", () => {
    it.each([
        "media corner inter",
        "media cartellini in serie a",
        "corner in inter milan",
        "cartellini nei precedenti tra inter e milan",
        "quale squadra fa più over",
        "giocatori più ammoniti",
        "arbitri più severi",
        "segnali sui corner",
        "sartori over 1.5 tiri",
    ])("gets no number for %s, and pays nothing", async (text) => {
        const { body } = await (await signIn()).ask(text);
        expect(body).toMatchObject({
            kind: "locked",
            lock: { reason: "premium_required" },
            citations: [],
            cards: [],
            left: 3,
        });
        expect(body.text).not.toMatch(/\d/);
        expect((await (await signIn("trial")).ask(text)).body.kind).not.toBe("locked");
    });

    it("gets the top three shooters, and signals on goals only", async () => {
        const [free, trial] = [await signIn(), await signIn("trial")];
        const rows = async ({ ask }) => (await ask("chi tira di più in porta")).body.cards[0].items.length;
        expect([await rows(free), await rows(trial)]).toEqual([3, 4]);
        const { body } = await free.ask("segnale più forte di oggi");
        expect(body.kind).toBe("answer");
        expect(JSON.stringify(body)).not.toMatch(/angoli|corner|cartellini/i);
    });

    it("gets three rows of a top 10, where Premium gets up to ten", async () => {
        const [free, trial] = [await signIn(), await signIn("trial")];
        const rows = async ({ ask }, top) => (await ask(`${top} giocatori per voto`)).body.cards[0].items.length;
        expect([await rows(free, "top 10"), await rows(free, "top 2")]).toEqual([3, 2]);
        expect([await rows(trial, "top"), await rows(trial, "top 10"), await rows(trial, "top 50")]).toEqual([
            5, 10, 10,
        ]);
    });

    it("spends one of its matches on a reading, and is told when none is left", async () => {
        const { ask, usage, post } = await signIn();
        expect((await ask("come vedi inter milan")).body.text).not.toContain("segnale");
        expect((await usage()).unlockedMatchIds).toEqual(["derby"]);

        for (const matchId of ["inter-roma-4", "milan-lazio-4", "lazio-inter-5", "roma-milan-5"])
            await post("/usage/unlock", { matchId });
        expect((await ask("come vedi roma lazio")).body).toMatchObject({
            lock: { reason: "unlock_limit" },
            citations: [],
            left: 2,
        });
        expect((await ask("come vedi inter milan")).body).toMatchObject({ kind: "answer", left: 1 });
    });
});

describe("the chat", () => {
    it("is kept for its owner alone, newest first, until it is cleared", async () => {
        const user = await signIn();
        await user.ask(FORM);
        await user.ask("ciao");
        const { items, next } = (await user.get("/assistant/messages?limit=2")).body;
        expect(items.map(({ role }) => role)).toEqual(["assistant", "user"]);
        const earlier = (await user.get(`/assistant/messages?cursor=${next}`)).body;
        expect(earlier).toMatchObject({
            items: [{ intent: "team_form", link: { id: "inter" } }, { text: FORM }],
            next: null,
        });
        expect(await (await signIn()).history()).toEqual([]);

        await user.delete("/assistant/messages");
        expect(await user.history()).toEqual([]);
        expect((await user.usage()).questions.left).toBe(2);
    });

    it("forgets its subject after half an hour", async () => {
        const { ask } = await signIn();
        await ask(FORM);
        api.clock.advance({ minutes: 31 });
        expect((await ask("e l'over 2.5?")).body.kind).toBe("clarification");
    });

    it("refuses guests, and empty or endless questions, and takes odd characters", async () => {
        const { ask } = await signIn();
        expect((await api.post("/assistant", { text: FORM })).status).toBe(401);
        for (const text of ["", " \n ", "a".repeat(501), 7]) expect((await ask(text)).status).toBe(400);
        expect((await ask("come sta\u0000 l'inter \ud83d")).body.intent).toBe("team_form");
    });
});
