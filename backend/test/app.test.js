import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { z } from "zod";
import { pageQuery, toPage } from "../src/paging.js";
import { instant, listOf } from "../src/schemas.js";
import { onPostgres, startTestApi } from "./support/api.js";

let api;
let unruledRouteError;

function addProbeRoutes(app) {
    const echo = { body: z.object({ text: z.string().max(5) }), response: { 200: z.object({ at: instant }) } };
    app.post("/probe/echo", { config: { access: "leaderboards" }, schema: echo }, async (request) => {
        await sql`select ${request.body.text}::text`.execute(app.ctx.db);
        return { at: app.ctx.clock.now(), secret: "kept in" };
    });

    const numbers = { querystring: z.object(pageQuery(z.int())), response: { 200: listOf(z.int()) } };
    app.get("/probe/numbers", { config: { access: "public" }, schema: numbers }, ({ query: { cursor = 0, limit } }) =>
        toPage([1, 2, 3].slice(cursor), limit, (number) => number),
    );

    try {
        app.get("/probe/unruled", () => "open");
    } catch (error) {
        unruledRouteError = error;
    }
}

beforeAll(async () => {
    api = await startTestApi({ extend: addProbeRoutes, settings: { LOG_LEVEL: "silent" } });
});
afterAll(() => api.close());

describe("the gate", () => {
    test("refuses a route that states no rule", () => {
        expect(unruledRouteError.message).toBe("GET /probe/unruled states no access rule");
    });

    test("asks a guest to sign in, and a free account to subscribe", async () => {
        const free = await api.signIn({ kind: "free" });
        expect(await api.post("/probe/echo")).toMatchObject({ status: 401, body: { reason: "sign_in_required" } });
        expect(await free.post("/probe/echo")).toMatchObject({ status: 403, body: { reason: "premium_required" } });
    });
});

describe("answers", () => {
    test("hold only the fields of their schema", async () => {
        const user = await api.signIn();
        expect((await user.post("/probe/echo", { text: "ciao" })).body).toEqual({ at: "2027-01-10T12:00:00.000Z" });
    });

    test.each([
        ["a text over its limit", '{"text":"too long"}', 400, "invalid_input"],
        ["broken JSON", '{"text":', 400, "invalid_input"],
        ["no body", "", 400, "invalid_input"],
        ["a NUL character", '{"text":"\\u0000"}', 400, "invalid_input"],
        ["an oversized body", JSON.stringify({ text: "x".repeat(300_000) }), 413, "too_large"],
    ])("give a reason for %s", async (_name, body, status, reason) => {
        const user = await api.signIn();
        const response = await user.post("/probe/echo", body, { headers: { "content-type": "application/json" } });
        expect(response).toMatchObject({ status, body: { reason, message: expect.any(String) } });
    });

    test("give a reason for an unknown route", async () => {
        expect(await api.get("/nowhere")).toMatchObject({ status: 404, body: { reason: "not_found" } });
    });

    test("come in pages joined by a cursor", async () => {
        const first = (await api.get("/probe/numbers?limit=2")).body;
        expect(first.items).toEqual([1, 2]);
        expect((await api.get(`/probe/numbers?limit=2&cursor=${first.next}`)).body).toEqual({ items: [3], next: null });
        expect((await api.get("/probe/numbers?cursor=nonsense")).status).toBe(400);
    });
});

describe("sockets", () => {
    test("refuse an unknown token", async () => {
        await expect(api.openSocket("unknown")).rejects.toThrow("sign_in_required");
    });

    test("cannot watch another user's room", async () => {
        const socket = await api.openSocket();
        expect(await socket.emitWithAck("watch", ["user:someone"])).toBe(false);
        expect(await socket.emitWithAck("watch", ["day:2027-01-10"])).toBe(true);
    });

    test("get their user's events, from any instance", async () => {
        const { user, token } = await api.signIn();
        const socket = await api.openSocket(token);
        const sender = onPostgres ? await api.startSibling() : api;
        await sender.ctx.live.toUser(user.id, "probe", { goals: 2 });
        await expect.poll(() => socket.received("probe")).toEqual([{ goals: 2 }]);
    });
});
