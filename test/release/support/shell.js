import { exec } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";

export const ROOT = fileURLToPath(new URL("../../..", import.meta.url));

/** Runs a command line and gives what it printed. */
export async function shell(line, { cwd = ROOT, env } = {}) {
    const { stdout } = await promisify(exec)(line, { cwd, env: { ...process.env, ...env } });
    return stdout.trim();
}

/** A folder that lasts as long as the test. */
export async function scratchFolder() {
    const folder = await mkdtemp(join(tmpdir(), "novanta-release-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    return folder;
}
