import axe from "axe-core";

const LOCALES = { en: "en-GB", it: "it-IT" };

// Chromium itself logs each refusal and lost connection, both of which the app is meant to meet.
const NETWORK_NOTE = /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection to .* failed/;

function recordProblems(page, origin, problems) {
    page.on("pageerror", (error) => problems.push(`uncaught: ${error.stack}`));
    page.on("console", (message) => {
        if (["error", "warning"].includes(message.type()) && !NETWORK_NOTE.test(message.text())) {
            problems.push(`console: ${message.text()}`);
        }
    });
    const isOutside = ({ host, protocol }) => /^(http|ws)/.test(protocol) && host !== new URL(origin).host;
    page.on("websocket", (socket) => isOutside(new URL(socket.url())) && problems.push(`outside: ${socket.url()}`));
    return page.route(isOutside, (route) => {
        problems.push(`outside: ${route.request().url()}`);
        return route.abort();
    });
}

/** Axe's serious and critical findings on the page as it is now. */
async function audit(page) {
    // Text that is still fading in has no contrast to measure.
    await page.waitForFunction(() =>
        document
            .getAnimations()
            .every(({ effect, playState }) => playState !== "running" || effect.getTiming().iterations === Infinity),
    );
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run());
    return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
        );
}

export async function openPhone(
    browser,
    {
        url,
        problems,
        token,
        path = "",
        language = "en",
        width = 390,
        height = 844,
        timeZone = "Europe/Rome",
        permissions,
    },
) {
    const localStorage = token ? [{ name: "novanta.token", value: token }] : [];
    const context = await browser.newContext({
        viewport: { width, height },
        deviceScaleFactor: 2,
        hasTouch: true,
        locale: LOCALES[language],
        timezoneId: timeZone,
        permissions,
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    });
    const page = await context.newPage();
    await recordProblems(page, url, problems);

    const visit = (address) => page.goto(`${url}/app/${address}`);
    await visit(path);
    return {
        page,
        visit,
        tap: (name, role = "button") => page.getByRole(role, { name, exact: true }).click(),
        see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
        setOffline: (offline) => context.setOffline(offline),
        audit: () => audit(page),
    };
}
