import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { resolveMatchId } from "../../src/services/matches/matches.js";
import { startTestApi } from "../support/api.js";
import { snapshot } from "../support/snapshots.js";

let api, provider;
let requests = [];
let answer = (response) => response.writeHead(204).end();

beforeAll(async () => {
    provider = createServer((request, response) => {
        requests.push(request);
        answer(response);
    }).listen(0, "127.0.0.1");
    await once(provider, "listening");
    const FEED_URL = `http://127.0.0.1:${provider.address().port}/live`;
    const timing = { FEED_POLL_SECONDS: 20, FEED_TIMEOUT_SECONDS: 2 };
    api = await startTestApi({
        settings: { FEED_URL, FEED_URL_AUTHORIZATION: "Bearer key", LOG_LEVEL: "silent", ...timing },
    });
    await pull();
});
beforeEach(() => {
    requests = [];
    api.clock.advance({ minutes: 1 });
});
afterAll(async () => {
    await api.close();
    provider.close();
});

const pull = () => api.ctx.jobs.run("pull feed");
const serve = (...matches) =>
    (answer = (response) => response.setHeader("etag", '"1"').end(JSON.stringify({ matches })));

it("stores the sound snapshots of an answer, and then asks only for changes", async () => {
    serve({ id: "bad" }, snapshot({ id: "pulled" }));
    await pull();
    await pull();
    expect(await resolveMatchId(api.ctx, "pulled")).toBe("pulled");
    expect(requests[1].headers).toMatchObject({ authorization: "Bearer key", "if-none-match": '"1"' });
});

it("waits longer after each failure in a row, up to a minute", async () => {
    answer = (response) => response.writeHead(503).end();
    const askedAt = [];
    for (let second = 0; second <= 140; second += 10) {
        await pull();
        if (requests.length > askedAt.length) askedAt.push(second);
        api.clock.advance({ seconds: 10 });
    }
    expect(askedAt).toEqual([0, 10, 30, 90]);
});

it.each([
    ["stalls", (response) => response.write('{"matches": [')],
    ["sends a page", (response) => response.end("<html>")],
    ["redirects", (response) => response.writeHead(302, { location: "/elsewhere" }).end()],
])("recovers from a provider that %s", async (id, fault) => {
    answer = fault;
    await pull();
    api.clock.advance({ minutes: 1 });
    serve(snapshot({ id }));
    await pull();
    expect(requests.map(({ url }) => url)).toEqual(["/live", "/live"]);
    expect(await resolveMatchId(api.ctx, id)).toBe(id);
});
