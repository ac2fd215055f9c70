import { launchChromium } from "@novanta/dev/chromium.js";
import { buildWebApp } from "@novanta/dev/web-build.js";
import { startTestApi } from "../../../backend/test/support/api.js";
import { openPhone } from "./phone.js";

/** The backend, the app's web build and a browser, for a test or a plain script. Options go to `startTestApi`. */
export async function startApp(options) {
    const webFolder = await buildWebApp();
    const [api, browser] = await Promise.all([startTestApi({ webFolder, ...options }), launchChromium()]);
    const problems = [];

    return {
        api,

        /**
         * Opens `path` on a new phone: as a guest, as a new account of a `kind`, or as an `account` of `api.signIn`.
         * The other options are `language`, `width`, `height`, `timeZone` and `permissions`.
         */
        async open({ kind, account: given, ...phone } = {}) {
            const account = given ?? (kind && (await api.signIn({ kind, language: phone.language })));
            return {
                account,
                ...(await openPhone(browser, { url: api.url, problems, token: account?.token, ...phone })),
            };
        },

        /** Closes every phone, and gives their console errors and their requests to outside hosts. */
        async closePhones() {
            await Promise.all(browser.contexts().map((context) => context.close()));
            return problems.splice(0);
        },

        async close() {
            await browser.close();
            await api.close();
        },
    };
}
