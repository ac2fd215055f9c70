import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import lockfile from "proper-lockfile";
import { exportApp } from "./export-app.js";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const BUILDS = path.join(ROOT, "mobile", "dist");
const OUTPUT = path.join(BUILDS, "web");
const STAMP = path.join(OUTPUT, ".inputs");

const SOURCES = ["mobile", "rules/src", "adapters"];
const NOT_BUNDLED = /^(\..*|node_modules|dist|test|ios|android)$/;
const BUNDLED_SETTING = /^(EXPO_PUBLIC_.*|BILLING_MODULE|PUSH_CHANNEL_MODULE)$/;

async function filesUnder(folder) {
    const entries = await readdir(path.resolve(ROOT, folder), { withFileTypes: true });
    const lists = entries
        .filter(({ name }) => !NOT_BUNDLED.test(name))
        .map((entry) => (entry.isDirectory() ? filesUnder(`${folder}/${entry.name}`) : `${folder}/${entry.name}`));
    return (await Promise.all(lists)).flat();
}

async function hashInputs(env) {
    const chosen = [env.BILLING_MODULE, env.PUSH_CHANNEL_MODULE].filter(Boolean).map((file) => path.dirname(file));
    const folders = [...new Set([...SOURCES, ...chosen])].filter((folder) => existsSync(path.resolve(ROOT, folder)));
    const files = ["package-lock.json", ...(await Promise.all(folders.map(filesUnder))).flat()].sort();
    const contents = await Promise.all(files.map((file) => readFile(path.resolve(ROOT, file))));
    const settings = Object.entries(env).filter(([name]) => BUNDLED_SETTING.test(name));

    const hash = createHash("sha256").update(JSON.stringify([files, settings.sort()]));
    contents.forEach((content) => hash.update(content));
    return hash.digest("hex");
}

/** Gives the folder of the app's web build. It exports one, calling `onBuild` first, only when an input changed. */
export async function buildWebApp({ onBuild } = {}) {
    const env = { BILLING_MODULE: "dev/billing/client.js", ...process.env };

    await mkdir(BUILDS, { recursive: true });
    const unlock = await lockfile.lock(OUTPUT, {
        realpath: false,
        stale: 30_000,
        retries: { forever: true, factor: 1 },
    });
    try {
        const inputs = await hashInputs(env);
        if (!existsSync(STAMP) || (await readFile(STAMP, "utf8")) !== inputs) {
            onBuild?.();
            await exportApp(["--platform", "web", "--output-dir", OUTPUT], env);
            await writeFile(STAMP, inputs);
        }
        return OUTPUT;
    } finally {
        await unlock();
    }
}
