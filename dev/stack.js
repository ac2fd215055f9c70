import { randomBytes } from "node:crypto";
import { buildApp } from "@novanta/backend/app.js";
import { readConfig } from "@novanta/backend/config.js";
import getPort from "get-port";
import { openEmbeddedPool } from "./database/embedded.js";
import { addInboxPage } from "./inbox/page.js";
import { startInbox } from "./inbox/smtp.js";
import { addWebApp } from "./web-host.js";

export const randomSecret = () => randomBytes(32).toString("hex");

/**
 * Starts the real backend with a local inbox. Unless `settings` names a DATABASE_URL it runs on the embedded
 * database, kept in `databaseFolder` or else in memory. With `webFolder` it also serves the app and the inbox page.
 * It listens once `prepare(ctx)` is done and `webFolder`, which may be a promise, is ready.
 */
export async function startStack({ settings = {}, databaseFolder, webFolder, clock, onMail, extend, prepare } = {}) {
    const pool = settings.DATABASE_URL ? undefined : await openEmbeddedPool(databaseFolder);
    const inbox = await startInbox({ onMail });
    const port = settings.PORT ?? (await getPort({ host: "127.0.0.1" }));
    const url = `http://127.0.0.1:${port}`;
    const config = readConfig({
        DATABASE_URL: "postgres://embedded",
        SMTP_URL: inbox.url,
        MAIL_FROM: "Novanta <hello@novanta.example>",
        APP_SECRET: randomSecret(),
        FEED_TOKEN: randomSecret(),
        PUBLIC_URL: url,
        APP_URL: `${url}/app`,
        PORT: port,
        LOG_LEVEL: "warn",
        ...settings,
    });

    const app = await buildApp({ config, pool, clock, extend });
    await prepare?.(app.ctx);
    if (webFolder) {
        addInboxPage(app, inbox);
        await addWebApp(app, await webFolder);
    }
    await app.listen({ host: config.HOST, port: config.PORT });

    async function close() {
        await app.close();
        await inbox.close();
    }

    return { app, ctx: app.ctx, url, inbox, close };
}
