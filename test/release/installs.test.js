import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test } from "vitest";
import { prepareSite, startInstance } from "./support/backend.js";
import { scanSaveAndSettle } from "./support/main-job.js";
import { ROOT, scratchFolder, shell } from "./support/shell.js";

async function runMainJob(cwd, command) {
    const site = await prepareSite();
    const instance = await startInstance(site, { cwd, command });
    await scanSaveAndSettle(instance.url, site);
    return { site, instance };
}

test("a clone of the last commit does the main job", async () => {
    const cwd = await scratchFolder();
    await shell(`git clone --depth 1 "${pathToFileURL(ROOT)}" .`, { cwd });
    await shell("npm ci --omit=dev --workspace backend --workspace rules", { cwd });
    const { instance } = await runMainJob(cwd, ["npm", "run", "serve"]);
    expect(await instance.stop()).toBe(0);
});

test("the package has no install script to run, and its command serves, imports and names curators", async () => {
    const cwd = await scratchFolder();
    const file = await shell(`node scripts/pack.js "${cwd}"`);
    await writeFile(join(cwd, "package.json"), "{}");

    // Scripts are the only way for an install to download more than packages. None runs until none is found.
    await shell(`npm install --ignore-scripts --no-audit "${file}"`, { cwd });
    const { packages } = JSON.parse(await readFile(join(cwd, "package-lock.json"), "utf8"));
    expect(Object.keys(packages)).toContain("node_modules/@novanta/backend/node_modules/onnxruntime-node");
    expect(Object.keys(packages).filter((path) => packages[path].hasInstallScript)).toEqual([]);
    await shell("npm ci --ignore-scripts=false --no-audit --offline", { cwd });

    const novanta = join(cwd, "node_modules/.bin/novanta");
    const { site } = await runMainJob(cwd, [novanta, "serve"]);
    const run = (words) => shell(`"${novanta}" ${words}`, { cwd, env: { ...site.settings, INIT_CWD: undefined } });
    await writeFile(join(cwd, "results.csv"), "Div,Date,HomeTeam,AwayTeam,FTHG,FTAG\nI1,20/08/2017,Roma,Lazio,2,1\n");
    expect(await run("import results.csv")).toContain("1 matches read, 1 new");
    expect(await run("curator grant ada@novanta.example")).toBe("Curators: ada@novanta.example");
});

/** Does a Dockerfile's COPY and RUN steps in a folder. */
async function replay(dockerfile, cwd) {
    for (const [, step, words] of dockerfile.matchAll(/^(COPY|RUN) (.+)$/gm)) {
        if (step === "RUN") {
            await shell(words, { cwd });
        } else {
            const sources = words.split(" ");
            const target = join(cwd, sources.pop());
            await shell(
                `mkdir -p "${target.endsWith("/") ? target : dirname(target)}" && cp -r ${sources.join(" ")} "${target}"`,
            );
        }
    }
}

test("the Dockerfile's steps give a healthy backend with no tool of development", async () => {
    const cwd = await scratchFolder();
    const dockerfile = (await readFile(join(ROOT, "Dockerfile"), "utf8")).replaceAll("\\\n", "");
    const listAfter = (step) => JSON.parse(dockerfile.match(new RegExp(`^${step} .*?(\\[.*)$`, "m"))[1]);
    await replay(dockerfile, cwd);
    const unwanted = ["@novanta/dev", "@electric-sql/pglite", "expo", "react-native", "vitest", "eslint"];
    expect(unwanted.filter((name) => existsSync(join(cwd, "node_modules", name)))).toEqual([]);

    const { instance } = await runMainJob(cwd, [...listAfter("ENTRYPOINT"), ...listAfter("CMD")]);
    const checkHealth = () =>
        shell('node -e "$CHECK"', { env: { PORT: instance.port, CHECK: listAfter("HEALTHCHECK").at(-1) } });
    await checkHealth();
    expect(await instance.stop()).toBe(0);
    await expect(checkHealth()).rejects.toThrow();
});
