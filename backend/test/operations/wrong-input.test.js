import { stringify } from "node:querystring";
import { seededRandom } from "@novanta/dev/random.js";
import { afterAll, beforeAll, expect, test } from "vitest";
import { z } from "zod";
import { MAX_BATCH_BYTES } from "../../src/services/feed/intake.js";
import { startTestApi } from "../support/api.js";
import { comingMatch, publishedSlip } from "../support/community.js";
import { collectRoutes } from "../support/routes.js";
import { placeSlip } from "../support/slips.js";
import { lineup, snapshot } from "../support/snapshots.js";
import { FUZZ_SCALE, spoil } from "../support/spoil.js";

const TRIES = 20 * FUZZ_SCALE;
const SESSION_ENDERS = ["POST /auth/sign-out", "DELETE /me"];

const routes = [];
let api, curator, knownValues, idsByPath;

beforeAll(async () => {
    api = await startTestApi({ extend: collectRoutes(routes), settings: { LOG_LEVEL: "silent" } });
    curator = await api.signIn({ kind: "curator" });
    const author = await api.signIn();
    const match = await comingMatch(api, { lineups: { home: lineup("h"), away: lineup("a") } });
    const selections = [match.bet("goals over 2.5")];
    const [day, thresholds] = ["2027-01-10", { over_2_5: 65 }];
    knownValues = {
        ...{ type: "single", stake: 10, selections, thresholds, matchId: match.id, market: "corners" },
        ...{ email: "ada@novanta.example", code: "123456", date: day, from: day, to: day, matches: [snapshot()] },
    };
    const post = await publishedSlip(author, selections);
    idsByPath = [
        [/copy|posts|reports/, post.id],
        [/authors/, author.user.id],
        [/slips/, (await placeSlip(curator, selections)).id],
        [/presets/, (await curator.post("/presets", { name: "Goals", thresholds })).body.id],
        [/picks/, (await curator.post("/curator/picks", { title: "Goals", selections })).body.id],
        [/^\/teams/, match.home.id],
        [/^\/players/, "h9"],
        [/./, match.id],
    ];
});
afterAll(() => api.close());

/** A value that fits a JSON Schema, or nearly, with some of its optional fields. */
function sampleOf(schema, random) {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return sampleOf(random.pick(choices), random);
    if (schema.enum) return random.pick(schema.enum);
    if (schema.type === "array") return [sampleOf(schema.items ?? {}, random)];
    if (schema.type !== "object")
        return { string: "Aurelia", number: 2, integer: 2, boolean: true }[schema.type] ?? null;
    const fields = Object.entries(schema.properties ?? {}).filter(
        ([name]) => schema.required?.includes(name) || random.chance(0.3),
    );
    return Object.fromEntries(fields.map(([name, field]) => [name, knownValues[name] ?? sampleOf(field, random)]));
}

const nameOf = ({ method, url }) => `${method} ${url}`;
const idFor = ({ url }) => idsByPath.find(([path]) => path.test(url))[1];

function wrongRequests(route) {
    const random = seededRandom(nameOf(route));
    const parts = ["params", "querystring", "body"].filter((part) => route.schema[part]);
    const schemas = parts.map((part) => [
        part,
        z.toJSONSchema(route.schema[part], { io: "input", unrepresentable: "any" }),
    ]);
    return parts.flatMap((spoiled) =>
        Array.from({ length: TRIES }, () => {
            const request = Object.fromEntries(schemas.map(([part, schema]) => [part, sampleOf(schema, random)]));
            request.params = { id: idFor(route) };
            return { ...request, [spoiled]: spoil(request[spoiled], random) };
        }),
    );
}

async function tokenFor(route) {
    if (route.access === "feed") return api.ctx.config.FEED_TOKEN;
    return (SESSION_ENDERS.includes(nameOf(route)) ? await api.signIn() : curator).token;
}

async function send(route, { params, querystring, body, type = "application/json", payload = JSON.stringify(body) }) {
    const encode = (value) => encodeURIComponent(String(value).toWellFormed());
    const url = `${route.url.replace(/:\w+/g, encode(params?.id))}?${stringify(querystring, "&", "=", { encodeURIComponent: encode })}`;
    const client = api.withToken(await tokenFor(route));
    return client[route.method.toLowerCase()](url, payload, { headers: { "content-type": type } });
}

/** Sends each route its requests, deletions last, and lists the answers that `isRight` turns down. */
async function wrongAnswers(requestsFor, isRight) {
    const found = [];
    for (const route of routes.toSorted((one, other) => (one.method === "DELETE") - (other.method === "DELETE"))) {
        for (const request of requestsFor(route)) {
            const answer = await send(route, { params: { id: idFor(route) }, ...request });
            if (!isRight(answer, route))
                found.push(`${answer.status} from ${nameOf(route)} ${JSON.stringify(request).slice(0, 300)}`);
        }
    }
    return found;
}

const isRefusal = ({ status, body }) => status >= 400 && status < 500 && Boolean(body.reason && body.message);

test("no route fails on a wrong value in its path, query or body", { timeout: 120_000 * FUZZ_SCALE }, async () => {
    const reached = new Set();
    function isClear(answer, route) {
        if (answer.status < 300) reached.add(route);
        return answer.status < 300 || isRefusal(answer);
    }
    expect(await wrongAnswers(wrongRequests, isClear)).toEqual([]);
    // Inputs that every schema stopped would say nothing of the code behind.
    expect(reached.size).toBeGreaterThan(15);
});

test("every route that takes a body refuses a malformed one", async () => {
    const malformed = [
        { payload: '{"cut": ' },
        { payload: '{"__proto__": {"role": "curator"}}' },
        { payload: "[".repeat(50_000) + "]".repeat(50_000) },
        { payload: Buffer.from([0xff, 0xfe, 0x00]) },
        { payload: "words", type: "text/plain" },
        { payload: "<a/>", type: "application/xml" },
        { payload: "no boundary", type: "multipart/form-data" },
        { payload: "--x\r\nContent-Disposition: form-data; name=", type: "multipart/form-data; boundary=x" },
    ];
    expect(await wrongAnswers(({ schema }) => (schema.body ? malformed : []), isRefusal)).toEqual([]);
});

test("every route refuses an oversized body or id", async () => {
    const bodyFor = ({ access }) => ({ payload: " ".repeat((access === "feed" ? MAX_BATCH_BYTES : 256 * 1024) + 1) });
    const oversized = (route) => [
        ...(route.method === "GET" ? [] : [bodyFor(route)]),
        ...(route.schema.params ? [{ params: { id: "x".repeat(1_000) } }] : []),
    ];
    expect(await wrongAnswers(oversized, isRefusal)).toEqual([]);
});
