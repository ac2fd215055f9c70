import { mkdtemp, readFile, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportApp } from "@novanta/dev/export-app.js";
import { afterAll, beforeAll, expect, test } from "vitest";

const PLATFORMS = ["ios", "android"];
let output;

beforeAll(async () => {
    output = await mkdtemp(join(tmpdir(), "novanta-bundles-"));
    const { BILLING_MODULE, PUSH_CHANNEL_MODULE, ...defaults } = process.env;
    const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
    await exportApp([...platforms, ...bytecode, "--source-maps", "--output-dir", output], defaults);
});
afterAll(() => rm(output, { recursive: true }));

/** The files in a bundle, by their paths from the repository's root. */
async function sourcesOf(platform) {
    const folder = join(output, "_expo/static/js", platform);
    const maps = (await readdir(folder)).filter((name) => name.endsWith(".map"));
    const texts = await Promise.all(maps.map((name) => readFile(join(folder, name), "utf8")));
    return texts.flatMap((text) => JSON.parse(text).sources);
}

test.each(PLATFORMS)(
    "the %s release bundle holds the app, its rules and adapters, and nothing from dev/",
    async (platform) => {
        const sources = await sourcesOf(platform);
        const folders = new Set(
            sources.flatMap((path) => path.match(/^\/(?:node_modules\/@novanta\/)?([^/]+)\//)?.[1] ?? []),
        );
        expect([...folders].sort()).toEqual(["adapters", "mobile", "node_modules", "rules"]);
        expect(sources.filter((path) => /^\/(mobile|rules)\/test\//.test(path))).toEqual([]);
    },
);
