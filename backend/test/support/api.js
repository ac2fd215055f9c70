import { randomUUID } from "node:crypto";
import { createScratchDatabase } from "@novanta/dev/database/scratch.js";
import { startStack } from "@novanta/dev/stack.js";
import { createTestAccount } from "@novanta/dev/test-accounts.js";
import { io } from "socket.io-client";
import { openSession } from "../../src/services/accounts/sessions.js";
import { createTestClock } from "./clock.js";

/** `client.post(url, body)` and its kin give `{ status, body, headers }`. A third argument goes to `app.inject`. */
function createClient(app, token) {
    const call =
        (method) =>
        async (url, payload, { headers, ...options } = {}) => {
            const bearer = token && { authorization: `Bearer ${token}` };
            const response = await app.inject({ method, url, payload, headers: { ...bearer, ...headers }, ...options });
            const isJson = response.headers["content-type"]?.includes("json");
            return {
                status: response.statusCode,
                body: isJson ? response.json() : response.body,
                headers: response.headers,
            };
        };
    return { get: call("GET"), post: call("POST"), put: call("PUT"), patch: call("PATCH"), delete: call("DELETE") };
}

/**
 * A backend on a database of its own: PostgreSQL where TEST_DATABASE_URL is set, else the embedded one.
 * The result calls routes as a guest; `signIn` gives a client with an account. Other options go to `startStack`.
 */
export async function startTestApi({ now = "2027-01-10T12:00:00Z", clock = createTestClock(now), ...options } = {}) {
    const serverUrl = options.settings?.DATABASE_URL ? null : process.env.TEST_DATABASE_URL;
    const scratch = serverUrl ? await createScratchDatabase(serverUrl) : null;
    const settings = { ...(scratch && { DATABASE_URL: scratch.url }), ...options.settings };
    const stack = await startStack({ ...options, settings, clock });
    const { app, ctx } = stack;
    const cleanUps = [];

    return {
        ...stack,
        ...createClient(app),
        clock,
        withToken: (token) => createClient(app, token),

        async signIn({ kind = "trial", email = `${randomUUID()}@novanta.example`, language } = {}) {
            const user = await createTestAccount(ctx, { kind, email, language });
            const token = await openSession(ctx, user.id);
            return { user, token, ...createClient(app, token) };
        },

        async feed(...snapshots) {
            const feeder = createClient(app, ctx.config.FEED_TOKEN);
            const { status, body } = await feeder.post("/feed/matches", { matches: snapshots.flat() });
            if (status >= 300 || body.rejected?.length) throw new Error(`The feed refused: ${JSON.stringify(body)}`);
            return body;
        },

        /** A connected socket. `received(event)` lists the payloads so far. */
        async openSocket(token) {
            const socket = io(stack.url, { transports: ["websocket"], auth: { token }, forceNew: true });
            const messages = [];
            socket.onAny((event, payload) => messages.push({ event, payload }));
            cleanUps.push(() => socket.close());
            await new Promise((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
            const received = (name) => messages.filter(({ event }) => event === name).map(({ payload }) => payload);
            return Object.assign(socket, { received });
        },

        /** Another instance on the same database and clock. Needs PostgreSQL. */
        async startSibling() {
            const { APP_SECRET, FEED_TOKEN } = ctx.config;
            const sibling = await startTestApi({ clock, settings: { ...settings, APP_SECRET, FEED_TOKEN } });
            cleanUps.push(sibling.close);
            return sibling;
        },

        async close() {
            await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
            await stack.close();
            await scratch?.drop();
        },
    };
}

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
