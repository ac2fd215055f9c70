import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi } from "../support/api.js";
import { collectRoutes } from "../support/routes.js";

const VISITORS = ["guest", "free", "lapsed", "trial", "premium", "curator"];

// Written out apart from the access table, so that a slip in either one shows.
const FOR_ALL = {};
const FOR_ACCOUNTS = { guest: "sign_in_required" };
const FOR_PREMIUM = { ...FOR_ACCOUNTS, free: "premium_required", lapsed: "premium_required" };
const refusing = (visitors, reason) => Object.fromEntries(visitors.map((visitor) => [visitor, reason]));

const REFUSALS_BY_ACCESS = {
    public: FOR_ALL,
    scores: FOR_ALL,
    account: FOR_ACCOUNTS,
    slips: FOR_ACCOUNTS,
    performance: FOR_ACCOUNTS,
    community: FOR_ACCOUNTS,
    profiles: FOR_ACCOUNTS,
    matchAnalysis: FOR_ACCOUNTS,
    assistant: FOR_ACCOUNTS,
    cornersAndCards: FOR_PREMIUM,
    playerSignals: FOR_PREMIUM,
    signals: FOR_PREMIUM,
    leaderboards: FOR_PREMIUM,
    filters: FOR_PREMIUM,
    curation: { ...FOR_ACCOUNTS, ...refusing(["free", "lapsed", "trial", "premium"], "curator_only") },
    feed: refusing(VISITORS, "wrong_feed_token"),
};
const GATE_REASONS = Object.values(REFUSALS_BY_ACCESS).flatMap(Object.values);

const routes = [];
let api;

beforeAll(async () => {
    api = await startTestApi({ extend: collectRoutes(routes) });
});
afterAll(() => api.close());

/** A new account each time, since some routes end the session. */
async function visit(kind, { method, url }) {
    const client = kind === "guest" ? api : await api.signIn({ kind });
    const { status, body } = await client[method.toLowerCase()](url.replace(/:\w+/g, randomUUID()));
    if (status >= 500) return `failed with ${status}`;
    return GATE_REASONS.includes(body.reason) ? body.reason : "let in";
}

test.each(VISITORS)("every route treats the %s visitor as its rule says", async (kind) => {
    const [seen, expected] = [{}, {}];
    for (const route of routes) {
        const name = `${route.method} ${route.url}`;
        expect(REFUSALS_BY_ACCESS, `the rule of ${name}`).toHaveProperty(route.access);
        expected[name] = REFUSALS_BY_ACCESS[route.access][kind] ?? "let in";
        seen[name] = await visit(kind, route);
    }
    expect(seen).toEqual(expected);
    expect(seen).toHaveProperty(["DELETE /me"]);
});

test.each([
    ["guest", /^\/(me|usage|slips|assistant|community|performance|teams|players)\b|analysis|purchases/],
    ["free", /^\/(leaderboards|filters|presets)\b/],
    ["premium", /^\/curat(or|ion)\b/],
    ["curator", /^\/feed\b/],
])("the %s visitor is kept out of all of %s", (kind, urls) => {
    const matching = routes.filter(({ url }) => urls.test(url));
    expect(matching.filter(({ access }) => !REFUSALS_BY_ACCESS[access][kind])).toEqual([]);
});

test("without a token, only signing in and the stores can write", () => {
    const openWrites = routes.filter(({ method, access }) => method !== "GET" && !REFUSALS_BY_ACCESS[access].guest);
    expect(openWrites.map(({ url }) => url).sort()).toEqual([
        "/auth/request",
        "/auth/verify",
        "/billing/app-store/notifications",
        "/billing/google-play/notifications",
    ]);
});
