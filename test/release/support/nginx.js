import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { freePort, startServer } from "./backend.js";
import { ROOT, scratchFolder } from "./shell.js";

/** nginx on loopback, with our settings but for their addresses, their paths and any `changes`. */
export async function startNginx([first, second = first], changes = {}) {
    const [folder, port] = [await scratchFolder(), await freePort()];
    const [settingsFile, logFile] = [join(folder, "nginx.conf"), join(folder, "access.log")];
    const replacements = {
        "/tmp/": `${folder}/`,
        "/dev/stdout": logFile,
        "listen 8080": `listen 127.0.0.1:${port}`,
        "backend-1:8090": `127.0.0.1:${first.port}`,
        "backend-2:8090": `127.0.0.1:${second.port}`,
        ...changes,
    };
    let settings = await readFile(join(ROOT, "nginx/nginx.conf"), "utf8");
    for (const [from, to] of Object.entries(replacements)) {
        if (!settings.includes(from)) throw new Error(`nginx.conf no longer holds "${from}"`);
        settings = settings.replaceAll(from, to);
    }
    await writeFile(settingsFile, settings);

    const env = { PATH: `${process.env.PATH}:/usr/sbin` };
    const server = await startServer(["nginx", "-c", settingsFile, "-e", "stderr", "-g", "daemon off;"], port, { env });
    return { ...server, logs: async () => server.output() + (await readFile(logFile, "utf8")) };
}
