import { once } from "node:events";
import { request } from "node:http";
import { expect, test } from "vitest";
import { snapshot } from "../../backend/test/support/snapshots.js";
import { prepareSite, startInstance } from "./support/backend.js";
import { clientOf, formOf } from "./support/client.js";
import { scanSaveAndSettle, slipImage } from "./support/main-job.js";
import { startNginx } from "./support/nginx.js";

const MB = 2 ** 20;

async function startBehindNginx({ settings, changes } = {}) {
    const site = await prepareSite();
    const instance = await startInstance(site, { settings: { TRUST_PROXY: "127.0.0.1", ...settings } });
    const nginx = await startNginx([instance], changes);
    return { site, instance, nginx, guest: clientOf(nginx.url) };
}

const refusal = (status, reason) => ({ status, body: { reason, message: expect.any(String) } });

test("sockets, the largest uploads and a large feed pass, and JSON is compressed", async () => {
    const { site, nginx, guest } = await startBehindNginx();
    const { bettor } = await scanSaveAndSettle(nginx.url, site);

    const largest = Buffer.concat([await slipImage()], 15 * MB);
    const scan = await bettor.post("/slips/scan", formOf("image", ...Array(6).fill(largest)));
    expect(scan).toMatchObject({ status: 200, body: { stake: 10 } });
    expect(await guest.post("/slips/scan", formOf("image", largest))).toMatchObject(refusal(401, "sign_in_required"));
    expect(await guest.post("/slips/import/preview", formOf("file", Buffer.alloc(20 * MB)))).toMatchObject(
        refusal(401, "sign_in_required"),
    );

    const batch = { matches: [snapshot({ id: "m2" })], padding: " ".repeat(63 * MB) };
    expect((await clientOf(nginx.url, site.settings.FEED_TOKEN).post("/feed/matches", batch)).body).toMatchObject({
        stored: 1,
    });
    expect((await guest.get("/openapi.json")).headers.get("content-encoding")).toBe("gzip");
});

test("its own refusals have our shape, and its logs hold no query or address", async () => {
    // With next to no refill, the burst runs out however slow the machine is.
    const { instance, nginx, guest } = await startBehindNginx({ changes: { "rate=200r/s": "rate=1r/m" } });
    const query = "?token=private";
    expect(await guest.post(`/auth/verify${query}`, { token: "x".repeat(MB) })).toMatchObject(
        refusal(413, "too_large"),
    );
    expect(await guest.get(`/health${query}${"x".repeat(10_000)}`)).toMatchObject(refusal(414, "too_large"));
    expect(await guest.get(`/%zz${query}`)).toMatchObject(refusal(400, "invalid_input"));
    expect(await guest.get("/health", undefined, { cookie: "x".repeat(10_000) })).toMatchObject(
        refusal(400, "invalid_input"),
    );
    expect(await guest.get("/_refusal")).toMatchObject(refusal(404, "not_found"));

    await instance.stop();
    expect(await guest.get(`/auth/link${query}`)).toMatchObject(refusal(502, "unavailable"));
    for (let count = 0; count < 1_005; count++) await guest.get("/health");
    expect(await guest.get(`/health${query}`)).toMatchObject(refusal(429, "too_many_requests"));

    await nginx.stop();
    expect(await nginx.logs()).toContain('"request":"POST /auth/verify","status":"413"');
    expect(await nginx.logs()).not.toMatch(/private|127\.0\.0\.1/);
});

test("the backend limits each client by its own address, whatever it claims", async () => {
    const { nginx } = await startBehindNginx({ settings: { SIGN_IN_REQUESTS_PER_CLIENT: 1 } });

    async function askForCode(localAddress, claimed) {
        const headers = { "content-type": "application/json", "x-forwarded-for": claimed };
        const asking = request(`${nginx.url}/auth/request`, { method: "POST", localAddress, headers });
        const [response] = await once(asking.end(JSON.stringify({ email: "ada@novanta.example" })), "response");
        return response.resume().statusCode;
    }

    expect(await askForCode("127.0.0.2", "203.0.113.1")).toBe(200);
    expect(await askForCode("127.0.0.2", "203.0.113.2")).toBe(429);
    expect(await askForCode("127.0.0.3", "203.0.113.1")).toBe(200);
});
