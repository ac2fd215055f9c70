// `npm start`: the real backend and the app's web build on one address, with every stand-in switched on.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { runCommand } from "@novanta/backend/command.js";
import getPort, { portNumbers } from "get-port";
import { startTestStore } from "./billing/test-store.js";
import { startSampleAuthors } from "./community/index.js";
import { addPrinterPage } from "./printer/page.js";
import { playSeason } from "./season/index.js";
import { randomSecret, startStack } from "./stack.js";
import { readStartOptions } from "./start-options.js";
import { ACCOUNT_KINDS, createTestAccount } from "./test-accounts.js";
import { buildWebApp } from "./web-build.js";

/** The secret keys the record of used trials, so it has to outlive a restart. */
function keptSecret(folder) {
    const file = join(folder, "app-secret");
    mkdirSync(folder, { recursive: true });
    if (!existsSync(file)) writeFileSync(file, randomSecret(), { mode: 0o600 });
    return readFileSync(file, "utf8");
}

/** Only these come from the environment: a stray DATABASE_URL must not get samples and test accounts. */
async function ownSettings(dataFolder) {
    const { HOST, PORT, FEED_TOKEN, LOG_LEVEL } = process.env;
    const settings = {
        HOST,
        FEED_TOKEN,
        LOG_LEVEL,
        PORT: Number(PORT) || (await getPort({ host: "127.0.0.1", port: portNumbers(8090, 8190) })),
        APP_SECRET: dataFolder && keptSecret(dataFolder),
    };
    return Object.fromEntries(Object.entries(settings).filter(([, value]) => value));
}

const welcome = (url) => `
Novanta is running at ${url}

  Sign in with any e-mail address: its mail is printed here, and shown at /inbox.
  Test accounts: ${Object.keys(ACCOUNT_KINDS).join(", ")}, each @novanta.example.
  A photo of a slip on today's matches, to scan, is at /printer.
`;

await runCommand(async () => {
    const { speed, seasonFolder, dataFolder } = readStartOptions(process.argv.slice(2), process.env.INIT_CWD ?? ".");
    let season, authors;

    async function prepare(ctx) {
        for (const kind of Object.keys(ACCOUNT_KINDS)) await createTestAccount(ctx, { kind });
        season = await playSeason(ctx, {
            folder: seasonFolder,
            speed,
            stateFolder: dataFolder,
            onProgress: console.log,
        });
        authors = seasonFolder ? null : await startSampleAuthors(ctx);
    }

    const store = await startTestStore();
    // Another process builds the app while this one stores the season.
    const webFolder = buildWebApp({ onBuild: () => console.log("Building the app, which can take two minutes") });
    const starting = startStack({
        settings: { ...store.settings, ...(await ownSettings(dataFolder)) },
        databaseFolder: dataFolder && join(dataFolder, "database"),
        webFolder,
        prepare,
        onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
        extend(app) {
            store.extend(app);
            addPrinterPage(app);
        },
    });
    const [stack] = await Promise.all([starting, webFolder]);

    let stopping;
    const stop = () => (stopping ??= Promise.all([season.stop(), authors?.stop()]).then(stack.close));
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
    console.log(welcome(stack.url));
});
