// The production backend as a process of its own. Whatever is started here ends with the test.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createScratchDatabase } from "@novanta/dev/database/scratch.js";
import { startInbox } from "@novanta/dev/inbox/smtp.js";
import { randomSecret } from "@novanta/dev/stack.js";
import getPort from "get-port";
import { onTestFinished, vi } from "vitest";
import { clientOf } from "./client.js";
import { ROOT } from "./shell.js";

export const freePort = () => getPort({ host: "127.0.0.1" });

/** An empty database, an inbox, and the settings that have no default. */
export async function prepareSite(serverUrl = process.env.TEST_DATABASE_URL) {
    const inbox = await startInbox();
    onTestFinished(inbox.close);
    const settings = {
        DATABASE_URL: (await createScratchDatabase(serverUrl)).url,
        SMTP_URL: inbox.url,
        MAIL_FROM: "hello@novanta.example",
        APP_SECRET: randomSecret(),
        FEED_TOKEN: randomSecret(),
    };
    return { inbox, settings };
}

/** Starts a server and waits for /health on its port. `stop(signal)` gives its exit code. */
export async function startServer([program, ...args], port, options) {
    const child = spawn(program, args, { ...options, detached: true });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
    let ended = false;
    const closed = once(child, "close").finally(() => (ended = true));
    const exited = once(child, "exit");
    onTestFinished(async () => {
        if (!ended) process.kill(-child.pid, "SIGKILL");
        await closed;
    });

    const url = `http://127.0.0.1:${port}`;
    const isUp = () =>
        clientOf(url)
            .get("/health")
            .then(
                ({ status }) => status === 200,
                () => false,
            );
    await vi.waitUntil(() => ended || isUp(), { timeout: 120_000, interval: 200 });
    if (ended) throw new Error(`${program} did not start:\n${output}`);

    async function stop(signal = "SIGTERM") {
        child.kill(signal);
        const [code] = await exited;
        if (code === 0) await closed;
        return code;
    }

    return { url, port, stop, output: () => output };
}

/** An instance that sees no setting but the site's and those given. */
export async function startInstance(site, { command = ["node", "backend/server.js"], cwd = ROOT, settings } = {}) {
    const { PATH, HOME } = process.env;
    const env = { PATH, HOME, PORT: await freePort(), ...site.settings, ...settings };
    return startServer(command, env.PORT, { cwd, env });
}
