// The whole product, by the command that a newcomer runs: from a photo to a settled slip, on a real season.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { launchChromium } from "@novanta/dev/chromium.js";
import { printSlip } from "@novanta/dev/printer/print.js";
import { sharedPath } from "@novanta/dev/shared-data.js";
import getPort from "get-port";
import { expect, onTestFinished, test, vi } from "vitest";
import { fieldOf, saveSlip, upload } from "./support/editor.js";
import { openPhone } from "./support/phone.js";

const season = sharedPath("data/wyscout");
const EMAIL = "prima@novanta.example";
const MINUTE_MS = 60_000;

// The replay opens early in the matches of 18 April 2018. At this speed Napoli's tenth corner, in the 59th minute,
// comes two minutes later, and more than a minute before full time.
const SPEED = 30;

const LEGS = [
    { home: "Roma", away: "Genoa", market: "result", pick: "1", odds: 1.4, score: "2–1" },
    { home: "Fiorentina", away: "Lazio", market: "goals", pick: "over", line: 2.5, odds: 1.75, score: "3–4" },
    { home: "Napoli", away: "Udinese", market: "corners", pick: "over", line: 9.5, odds: 1.9, score: "4–2" },
];

/** Runs `npm start`, and gives a function that waits for it to print a pattern and returns the pattern's group. */
async function npmStart(...flags) {
    const child = spawn("npm", ["start", "--", ...flags], {
        cwd: new URL("../..", import.meta.url),
        env: { ...process.env, PORT: String(await getPort({ host: "127.0.0.1" })) },
        detached: true,
    });
    const closed = once(child, "close");
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
    onTestFinished(async () => {
        // npm passes no signal on through its shell, so the whole group is stopped.
        if (child.exitCode === null) process.kill(-child.pid);
        await closed;
    });

    return async (pattern) => {
        await vi.waitUntil(() => pattern.test(output) || child.exitCode !== null, { timeout: 10 * MINUTE_MS });
        expect(output).toMatch(pattern);
        return pattern.exec(output)[1];
    };
}

async function signIn(phone, printed) {
    await phone.tap("Sign in");
    await fieldOf(phone, "E-mail").fill(EMAIL);
    await phone.tap("I am 18 or older", "checkbox");
    await phone.tap("Send me a code");
    await phone.page.getByLabel("Code from the e-mail").fill(await printed(/Mail to .*(\d{6})/));
}

async function photoOfSlip(url) {
    const { items } = await (await fetch(`${url}/matches/search?q=Napoli+Udinese`)).json();
    const selections = LEGS.map((leg) => ({ ...leg, kickoff: items[0].kickoff }));
    return (await printSlip({ stake: 10, selections }, { blur: { row: 2, part: "odds" } })).image;
}

test.skipIf(!season)(
    "a photographed slip is corrected, followed and settled",
    { timeout: 20 * MINUTE_MS },
    async () => {
        const browser = await launchChromium();
        onTestFinished(() => browser.close());
        const printed = await npmStart("--season", season, "--memory", "--speed", String(SPEED));
        const url = await printed(/running at (\S+)\n/);
        const problems = [];
        const [phone, photo] = await Promise.all([
            openPhone(browser, { url, problems, path: "slips" }),
            photoOfSlip(url),
        ]);
        const { page, tap, see } = phone;
        page.setDefaultTimeout(5 * MINUTE_MS);

        await signIn(phone, printed);
        await tap("Scan a slip");
        await upload(phone, photo);
        await see("Complete this");
        expect(await page.getByRole("button", { name: "Save · 1 row to complete" }).isDisabled()).toBe(true);
        await fieldOf(phone, "Odds").fill("1,90");
        await saveSlip(phone);

        const rowShowing = (text) => page.getByRole("button").filter({ hasText: text, visible: true });
        const won = page.getByRole("img", { name: "Won", exact: true });
        const cornersInPlay = rowShowing("Corners Over 9.5").filter({ hasText: /\d'/ });
        await cornersInPlay.filter({ hasNot: won }).waitFor();
        await cornersInPlay.filter({ has: won }).waitFor();

        for (const { home, score, away } of LEGS) {
            await rowShowing(`${home} ${score} ${away}`).filter({ has: won, hasNotText: /\d'/ }).waitFor();
        }
        await see("returned");
        await see("€46.55");
        expect(problems).toEqual([]);
    },
);
