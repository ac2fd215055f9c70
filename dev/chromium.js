import { chromium } from "playwright-core";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

const QUIET_FLAGS = [
    "--disable-gpu",
    "--disable-quic",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
];

/** Starts the Chromium that CHROMIUM_PATH names, or else the one on PATH. */
export function launchChromium() {
    const executablePath =
        process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
    return chromium.launch({ executablePath, args: QUIET_FLAGS });
}
