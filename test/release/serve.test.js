import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { Agent, request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { prepareSite, startInstance } from "./support/backend.js";
import { clientOf, nextEvent } from "./support/client.js";
import { scanSaveAndSettle } from "./support/main-job.js";
import { ROOT, scratchFolder } from "./support/shell.js";

const SERVE = ["npm", "run", "serve"];

// strace sees what JavaScript cannot: worker threads and native libraries. A name lookup shows as a connection.
test("by default it reaches only its database and mail server, and loads nothing from dev/", async () => {
    const [site, traceFile] = [await prepareSite(), join(await scratchFolder(), "trace")];
    const calls = "trace=connect,sendto,sendmsg,sendmmsg,openat";
    const strace = ["strace", "--daemonize", "--follow-forks", "--seccomp-bpf", "-e", calls, "-o", traceFile];
    const instance = await startInstance(site, { command: [...strace, ...SERVE] });

    const { bettor } = await scanSaveAndSettle(instance.url, site);
    const answer = await bettor.post("/assistant", { text: "How is Inter's form?", language: "en" });
    expect(answer.body.intent).toBe("team_form");
    await instance.stop();

    const trace = await readFile(traceFile, "utf8");
    const destinations = new Set(trace.match(/\{sa_family=AF_(INET6?|UNIX),[^}]*/g));
    const traced = (url) => `{sa_family=AF_INET, sin_port=htons(${new URL(url).port}), sin_addr=inet_addr("127.0.0.1")`;
    expect(destinations).toEqual(new Set([site.settings.DATABASE_URL, site.settings.SMTP_URL].map(traced)));

    const files = [...trace.matchAll(/openat\(\w+, "([^"]+)"/g)].map(([, path]) => path.replace(ROOT, ""));
    expect(files).toContain("backend/src/services/scan/workers/strip-worker.js");
    expect(
        files.filter((path) => /^(node_modules\/@novanta\/)?(dev|bench|adapters)\/(?!package\.json)/.test(path)),
    ).toEqual([]);
});

test("its fullest log holds no code, token, secret or address", async () => {
    const site = await prepareSite();
    const settings = { LOG_LEVEL: "debug", TRUST_PROXY: "127.0.0.1", PUBLIC_URL: "https://novanta.example" };
    const instance = await startInstance(site, { settings });
    const { bettor } = await scanSaveAndSettle(instance.url, site);

    const [guest, email, ip] = [clientOf(instance.url), "bruno@novanta.example", "203.0.113.7"];
    await guest.post("/auth/request", { email }, { "x-forwarded-for": ip });
    const [code, [, linkToken]] = [
        site.inbox.lastCodeFor(email),
        site.inbox.lastMailTo(email).text.match(/token=([\w-]+)/),
    ];
    for (const path of ["/auth/link", "/nowhere", "/matches/%zz"])
        await guest.get(`${path}?token=${linkToken}&email=${email}`);
    await guest.post("/auth/verify", { email: `${email}\u0000`, code });
    await bettor.post("/feed/matches", { matches: [] });
    await site.inbox.close();
    expect((await guest.post("/auth/request", { email })).status).toBe(503);
    await instance.stop();

    const log = instance.output().replace(/"pid":\d+/g, "");
    expect(log).toContain('"route":"/auth/link"');
    expect(log).toContain("a sign-in mail was not sent");
    const { APP_SECRET, FEED_TOKEN } = site.settings;
    for (const secret of ["@novanta.example", ip, `\\b${code}\\b`, linkToken, bettor.token, APP_SECRET, FEED_TOKEN]) {
        expect(log).not.toMatch(new RegExp(secret));
    }
});

/** A socket that never answers again, like a phone in a tunnel. */
async function openDeafSocket(url) {
    const headers = {
        connection: "upgrade",
        upgrade: "websocket",
        "sec-websocket-version": 13,
        "sec-websocket-key": btoa("0123456789abcdef"),
    };
    const [, connection] = await once(
        request(`${url}/socket.io/?EIO=4&transport=websocket`, { headers }).end(),
        "upgrade",
    );
    onTestFinished(() => void connection.destroy());
}

test("on SIGTERM a request under way finishes, sockets are told to reconnect, and it exits with 0", async () => {
    const site = await prepareSite();
    const instance = await startInstance(site, { command: SERVE });
    const { bettor, socket } = await scanSaveAndSettle(instance.url, site);
    await openDeafSocket(instance.url);

    const headers = {
        authorization: `Bearer ${bettor.token}`,
        "content-type": "application/json",
        expect: "100-continue",
    };
    const scan = request(`${instance.url}/slips/scan`, {
        method: "POST",
        headers,
        agent: new Agent({ keepAlive: true }),
    });
    await once(scan, "continue");

    const [disconnected, stopped] = [nextEvent(socket, "disconnect"), instance.stop()];
    await expect.poll(instance.output, { timeout: 10_000 }).toContain("stopping");
    expect(await disconnected).toBe("transport close");
    const [response] = await once(
        scan.end(JSON.stringify({ text: "Inter - Milan\nOver 2.5 1.72\nStake 5" })),
        "response",
    );
    expect(await json(response)).toMatchObject({ selections: [{ market: "goals", odds: 1.72 }] });
    expect(await stopped).toBe(0);
});
